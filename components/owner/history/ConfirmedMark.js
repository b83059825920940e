import { useTranslation } from 'react-i18next';
import { isConfirmed } from '../../../domain/history/timeline.js';
import { Pill } from '../../ui/Pill';

export function ConfirmedMark({ record, vehicle }) {
  const { t } = useTranslation();
  return isConfirmed(record, vehicle) ? <Pill tone="good" label={t('history.confirmed')} /> : null;
}
