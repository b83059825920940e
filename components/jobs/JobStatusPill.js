import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/Pill';

const STATUSES_OF_TONE = {
  warning: ['requested', 'placed', 'searching', 'awaiting_parts'],
  good: ['completed', 'delivered', 'resolved'],
  bad: ['declined', 'no_show', 'unassigned'],
  neutral: ['cancelled'],
};

const toneOf = (status) =>
  Object.keys(STATUSES_OF_TONE).find((tone) => STATUSES_OF_TONE[tone].includes(status)) ?? 'accent';

export function JobStatusPill({ kind, job }) {
  const { t } = useTranslation();
  return <Pill tone={toneOf(job.status)} label={t(`${kind.texts}.status.${job.status}`)} />;
}
