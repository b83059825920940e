import { useTranslation } from 'react-i18next';
import { DEFAULT_LEAD_DAYS } from '../../../domain/records/reminders.js';
import { repeatText } from '../../../domain/records/reminderWords.js';
import { useLeadDays } from '../../../hooks/owner/useReminders';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { NumberField } from '../../ui/NumberField';
import { TextField } from '../../ui/TextField';

const USUAL_REPEATS = [1, 3, 6, 12];
const SUGGESTIONS = ['tyres', 'loan', 'parking'];

function CustomFields({ repeatMonths }) {
  const { t } = useTranslation();
  const repeats = [...new Set([...USUAL_REPEATS, repeatMonths ?? 1])];
  return (
    <>
      <TextField
        name="title"
        label={t('reminders.form.title')}
        suggestions={SUGGESTIONS.map((name) => t(`reminders.form.suggestions.${name}`))}
      />
      <DateField name="dueDate" label={t('reminders.form.dueDate')} />
      <ChoiceField
        name="repeatMonths"
        label={t('reminders.form.repeat')}
        options={[
          { value: null, label: t('reminders.form.once') },
          ...repeats.map((months) => ({ value: months, label: repeatText(months, t) })),
        ]}
      />
    </>
  );
}

function IntervalFields() {
  const { t } = useTranslation();
  return (
    <>
      <NumberField name="serviceEveryMonths" label={t('reminders.form.months')} />
      <NumberField
        name="serviceEveryKm"
        suffix="km"
        label={t('reminders.form.km')}
        hint={t('reminders.form.kmHint')}
      />
    </>
  );
}

export function ReminderFields({ source, stored }) {
  const { t } = useTranslation();
  const days = useLeadDays() ?? DEFAULT_LEAD_DAYS;
  return (
    <>
      {source === 'custom' && <CustomFields repeatMonths={stored?.repeatMonths} />}
      {source === 'service' && <IntervalFields />}
      <NumberField
        name="leadDays"
        label={t('reminders.form.leadDays')}
        placeholder={String(days)}
        hint={t('reminders.form.leadDaysHint', { days })}
      />
    </>
  );
}
