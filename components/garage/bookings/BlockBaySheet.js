import { useTranslation } from 'react-i18next';
import { blockFields } from '../../../domain/bookings/fields.js';
import { DAY, HOUR, later } from '../../../domain/time.js';
import { useNow } from '../../../hooks/useNow';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { DateTimeField } from '../../ui/DateTimeField';
import { Form } from '../../ui/Form';
import { Sheet } from '../../ui/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';

const LENGTHS = { hour: HOUR, hours: 3 * HOUR, day: DAY, days: 3 * DAY };

/** Mounted for each use, so that it starts from the present minute. */
export function BlockBaySheet({ visible, onClose, block }) {
  const { t } = useTranslation();
  const now = useNow();
  const today = useToday();
  const form = useZodForm({
    schema: blockFields,
    defaults: { start: now, end: later(now, HOUR), note: '' },
    onSubmit: (values) => block(values).then(onClose),
  });

  function lastFor(length) {
    const start = blockFields.shape.start.safeParse(form.getValues('start')).data ?? now;
    form.setValue('end', later(start, length), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      form={form}
      title={t('bookings.garage.bays.block')}
      footer={<SubmitButton form={form} />}
    >
      <Form form={form}>
        <DateTimeField name="start" label={t('bookings.garage.bays.from')} min={today} />
        <ChipRow scroll>
          {Object.entries(LENGTHS).map(([name, length]) => (
            <Chip
              key={name}
              label={t(`bookings.garage.bays.length.${name}`)}
              onPress={() => lastFor(length)}
            />
          ))}
        </ChipRow>
        <DateTimeField name="end" label={t('bookings.garage.bays.until')} min={today} />
        <TextField
          name="note"
          label={t('bookings.garage.bays.note')}
          hint={t('bookings.garage.bays.noteHint')}
        />
      </Form>
    </Sheet>
  );
}
