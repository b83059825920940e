import { useTranslation } from 'react-i18next';
import { toast } from '../../../context/dialogs';
import { amendmentFields } from '../../../domain/bookings/amendment.js';
import { WORK_KINDS } from '../../../domain/workKinds.js';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { Form } from '../../ui/Form';
import { NumberField } from '../../ui/NumberField';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

/** Mounted for each use, so that it starts from the `latest` version. */
export function AmendSheet({ latest, amend, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const { date, odometerKm, description, kinds } = latest;
  const form = useZodForm({
    schema: amendmentFields,
    defaults: { date, odometerKm: odometerKm ?? '', description, kinds, reason: '' },
    async onSubmit(values) {
      await amend(values);
      toast(t('attestations.amend.done'), { tone: 'good' });
      onClose();
    },
  });
  return (
    <Sheet
      visible
      onClose={onClose}
      form={form}
      title={t('attestations.amend.open')}
      subtitle={t('attestations.amend.help')}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        <NumberField name="odometerKm" label={t('history.field.odometerKm')} suffix="km" />
        <TextField multiline name="description" label={t('bookings.garage.finish.description')} />
        <ChoiceField
          multiple
          scroll
          name="kinds"
          label={t('history.field.kinds')}
          options={WORK_KINDS.map((value) => ({ value, label: t(`work.${value}`) }))}
        />
        <DateField name="date" label={t('history.field.date')} max={today} />
        <TextField name="reason" label={t('attestations.amend.reason')} />
      </Form>
    </Sheet>
  );
}
