import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError, toast } from '../../../context/dialogs';
import { MAX_SLOTS, serviceFields, serviceLabel } from '../../../domain/garages/services.js';
import { WORK_KINDS } from '../../../domain/workKinds.js';
import { useGarageSettings } from '../../../hooks/garage/useGarageSettings';
import { useZodForm } from '../../../hooks/useZodForm';
import { usePriceText } from '../../owner/garages/GarageCard';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldFrame } from '../../ui/FieldFrame';
import { Form, useField } from '../../ui/Form';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { MoneyField } from '../../ui/MoneyField';
import { SectionTitle } from '../../ui/SectionTitle';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

const BLANK = { name: '', priceFromTzs: '', slots: 1 };

function SlotsField({ slotMinutes }) {
  const { t } = useTranslation();
  const { value, onChange } = useField('slots');
  const label = t('board.slots');
  return (
    <FieldFrame label={label} hint={t('garages.minutes', { minutes: value * slotMinutes })}>
      <Stepper label={label} value={value} onChange={onChange} min={1} max={MAX_SLOTS} />
    </FieldFrame>
  );
}

export function ServiceEditor({ garage }) {
  const { t } = useTranslation();
  const priceText = usePriceText();
  const { saveService, removeService } = useGarageSettings(garage.id);
  const [sheet, setSheet] = useState({ visible: false });
  const close = () => setSheet({ ...sheet, visible: false });
  const form = useZodForm({
    schema: serviceFields,
    defaults: BLANK,
    onSubmit: (values) => saveService(values).then(close),
  });

  function open(service) {
    form.reset({
      name: service?.name ?? '',
      priceFromTzs: service?.priceFromTzs ?? '',
      slots: service?.slots ?? 1,
    });
    setSheet({ visible: true, service });
  }

  async function remove(service) {
    await removeService(service);
    const undo = { label: t('common.undo'), onPress: () => saveService(service).catch(showError) };
    toast(t('garages.serviceRemoved', { service: serviceLabel(service.name, t) }), {
      action: undo,
    });
  }

  const notOffered = WORK_KINDS.filter((kind) =>
    garage.services.every(({ name }) => name !== kind),
  );
  return (
    <>
      <SectionTitle>{t('garages.services')}</SectionTitle>
      <Card list>
        {garage.services.map((service) => (
          <ListRow
            key={service.id}
            title={serviceLabel(service.name, t)}
            subtitle={priceText(service)}
            onPress={() => open(service)}
            action={
              <IconButton
                icon="trash-outline"
                color="secondary"
                label={t('garages.removeService', { service: serviceLabel(service.name, t) })}
                onPress={() => remove(service).catch(showError)}
              />
            }
          />
        ))}
      </Card>
      <Button icon="add" label={t('garages.addService')} onPress={() => open()} />
      <Sheet
        visible={sheet.visible}
        onClose={close}
        form={form}
        title={sheet.service ? serviceLabel(sheet.service.name, t) : t('garages.addService')}
        footer={<SubmitButton form={form} />}
      >
        <Form form={form}>
          {sheet.service ? null : (
            <TextField
              name="name"
              label={t('garages.serviceName')}
              hint={t('garages.serviceHint')}
              suggestions={notOffered.map((kind) => serviceLabel(kind, t))}
            />
          )}
          <MoneyField
            name="priceFromTzs"
            label={t('garages.priceFrom')}
            hint={t('garages.priceHint')}
          />
          <SlotsField slotMinutes={garage.slotMinutes} />
        </Form>
      </Sheet>
    </>
  );
}
