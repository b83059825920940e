import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../context/dialogs';
import { WORK_KINDS } from '../../../domain/workKinds.js';
import { useServiceRecordForm } from '../../../hooks/owner/useServiceRecordForm';
import { useFormat } from '../../../hooks/useFormat';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { FileField } from '../../ui/FileField';
import { Form } from '../../ui/Form';
import { MoneyField } from '../../ui/MoneyField';
import { NumberField } from '../../ui/NumberField';
import { Plate } from '../../ui/Plate';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';
import { ConfirmationWarning } from './ConfirmationWarning';
import { GarageField } from './GarageField';
import { ReminderEffect } from './ReminderEffect';

export function ServiceRecordForm({ vehicle, record, receipts, faultId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { form, today, lastReading, vehicleRecord } = useServiceRecordForm({
    vehicleId: vehicle.id,
    record,
    receipts,
    faultId,
    onSaved() {
      toast(t('history.form.saved'), { tone: 'good' });
      navigation.goBack();
    },
  });
  const chosenKinds = useWatch({ control: form.control, name: 'kinds' });
  const inWords = (kinds) => kinds.map((kind) => t(`work.${kind}`)).join(', ');

  // The kinds word the description until the owner writes one.
  function describe(kinds) {
    if (!['', inWords(chosenKinds)].includes(form.getValues('description') ?? '')) return;
    form.setValue('description', inWords(kinds), { shouldValidate: kinds.length > 0 });
  }

  function setKinds(kinds) {
    describe(kinds);
    form.setValue('kinds', kinds, { shouldDirty: true });
  }

  return (
    <Screen
      title={record ? t('history.form.edit') : t('history.add')}
      right={<Plate plate={vehicle.plate} />}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        {record && <ConfirmationWarning record={record} />}
        <ChoiceField
          multiple
          scroll
          name="kinds"
          label={t('history.field.kinds')}
          hint={chosenKinds.length > 0 ? inWords(chosenKinds) : undefined}
          options={WORK_KINDS.map((kind) => ({ value: kind, label: t(`work.${kind}`) }))}
          onChange={describe}
        />
        <TextField multiline name="description" label={t('history.field.description')} />
        <NumberField
          name="odometerKm"
          label={t('history.field.odometerKm')}
          suffix="km"
          hint={
            lastReading && t('history.form.lastReading', { km: format.km(lastReading.odometerKm) })
          }
        />
        <ReminderEffect
          form={form}
          vehicleRecord={vehicleRecord}
          record={record}
          onKinds={setKinds}
        />
        <MoneyField name="costTzs" label={t('history.field.costTzs')} />
        <DateField name="date" label={t('history.field.date')} max={today} />
        <GarageField />
        <FileField multiple name="receipts" label={t('history.field.receipts')} />
      </Form>
    </Screen>
  );
}
