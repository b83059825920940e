import { useTranslation } from 'react-i18next';
import { daysBetween } from '../../../domain/dates.js';
import { isOpen } from '../../../domain/records/reminders.js';
import { reminderHeading, reminderName } from '../../../domain/records/reminderWords.js';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';

const ICONS = {
  service: 'water-outline',
  insurance: 'shield-checkmark-outline',
  inspection: 'checkmark-done-outline',
  registration: 'card-outline',
};
const iconOf = ({ kind, documentId }) =>
  ICONS[kind] ?? (documentId ? 'document-text-outline' : 'alarm-outline');

function pillOf(reminder, days, t) {
  const { source, status, renewed, leadDays } = reminder;
  if (!isOpen(reminder)) {
    return { tone: 'neutral', label: t(`reminders.status.${renewed ? 'renewed' : status}`) };
  }
  if (days > leadDays) return null;
  if (days < 0) {
    return {
      tone: 'bad',
      label: t(`reminders.${['document', 'licence'].includes(source) ? 'expired' : 'overdue'}`),
    };
  }
  const label = [t('common.today'), t('common.tomorrow')][days] ?? t('reminders.days', { days });
  return { tone: 'warning', label };
}

function deadlineText({ dueDate, dueKm, dueByKm }, t, format) {
  const date = format.date(dueDate);
  if (!dueKm) return date;
  return t(dueByKm ? 'reminders.kmAround' : 'reminders.dateOrKm', { date, km: format.km(dueKm) });
}

/** The screen where a reminder is dealt with, as the arguments of `navigate`. */
export function destinationOf({ id, source, vehicleId, documentId }) {
  if (source === 'document') return ['DocumentDetail', { documentId }];
  if (source === 'licence') return ['Assignment', { id }];
  if (source === 'service') return ['BookService', { vehicleId }];
  return ['ReminderForm', { reminderId: id }];
}

export function ReminderRow({ reminder, withPlate, plateFirst, ...rest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = daysBetween(useToday(), reminder.dueDate);
  const pill = pillOf(reminder, days, t);
  // A plate is never broken across lines.
  const plate = withPlate && format.plate(reminder.vehicle.plate).replaceAll(' ', '\u00a0');
  const heading = isOpen(reminder)
    ? reminderHeading(reminder, t, days < 0)
    : reminderName(reminder, t);
  const deadline = deadlineText(reminder, t, format);
  const details = plateFirst
    ? `${heading}\n${deadline}`
    : [deadline, plate].filter(Boolean).join(' · ');
  return (
    <ListRow
      icon={iconOf(reminder)}
      tone={isOpen(reminder) ? undefined : 'neutral'}
      title={plateFirst ? plate : heading}
      subtitle={details}
      right={pill && <Pill {...pill} />}
      {...rest}
    />
  );
}
