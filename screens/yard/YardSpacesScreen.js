import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProviderGate } from '../../components/providers/ProviderGate';
import { Button } from '../../components/ui/Button';
import { Form } from '../../components/ui/Form';
import { MoneyField } from '../../components/ui/MoneyField';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { SwitchField } from '../../components/ui/SwitchField';
import { TextField } from '../../components/ui/TextField';
import { SpaceRow } from '../../components/yard/parking/SpaceRow';
import { spaceFields } from '../../domain/parking/spaces.js';
import { useZodForm } from '../../hooks/useZodForm';
import { useSpaceEdits, useSpaces } from '../../hooks/yard/useParking';

const BLANK = { label: '', hourlyRateTzs: '', active: true };

function Spaces({ yard }) {
  const { t } = useTranslation();
  const query = useSpaces();
  const { save, remove } = useSpaceEdits();
  const [editedId, setEditedId] = useState(null);
  const [visible, setVisible] = useState(false);
  const close = () => setVisible(false);
  const form = useZodForm({
    schema: spaceFields,
    defaults: BLANK,
    onSubmit: (values) => save(editedId, values).then(close),
  });

  function edit({ id, label, hourlyRateTzs, active }) {
    form.reset({ label, hourlyRateTzs, active });
    setEditedId(id);
    setVisible(true);
  }
  const add = () => edit({ ...BLANK, hourlyRateTzs: query.items.at(-1)?.hourlyRateTzs ?? '' });

  return (
    <Screen
      title={t('parking.yard.spaces')}
      subtitle={yard.businessName}
      scroll={false}
      footer={<Button icon="add" label={t('parking.yard.addSpace')} onPress={add} />}
    >
      <QueryList
        query={query}
        renderItem={(space) => (
          <SpaceRow space={space} onEdit={() => edit(space)} onRemove={() => remove(space.id)} />
        )}
        empty={{
          icon: 'grid-outline',
          title: t('parking.yard.noSpaces'),
          message: t('parking.yard.noSpacesHelp'),
        }}
      />
      <Sheet
        visible={visible}
        form={form}
        onClose={close}
        title={editedId ? t('parking.yard.editSpace') : t('parking.yard.addSpace')}
        footer={<SubmitButton form={form} />}
      >
        <Form form={form}>
          <TextField
            name="label"
            label={t('parking.yard.label')}
            hint={t('parking.yard.labelHint')}
          />
          <MoneyField
            name="hourlyRateTzs"
            label={t('parking.yard.rate')}
            hint={t('parking.yard.rateHint')}
          />
          <SwitchField name="active" label={t('parking.yard.active')} />
        </Form>
      </Sheet>
    </Screen>
  );
}

export default function YardSpacesScreen() {
  return (
    <ProviderGate servesJobs role="yard">
      {(yard) => <Spaces yard={yard} />}
    </ProviderGate>
  );
}
