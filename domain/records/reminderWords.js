import { nameOf } from './reminders.js';

export function reminderName(reminder, t) {
  const { name, nameKey } = nameOf(reminder);
  return name ?? t(nameKey);
}

/** "Insurance expires", "Service due", or a custom reminder's title. */
export const reminderHeading = (reminder, t, isPast = false) =>
  t(`reminders.${isPast ? 'headingPast' : 'heading'}.${reminder.source}`, {
    name: reminderName(reminder, t),
  });

export function repeatText(months, t) {
  if (months === 1) return t('reminders.everyMonth');
  return months === 12 ? t('reminders.everyYear') : t('reminders.everyMonths', { months });
}
