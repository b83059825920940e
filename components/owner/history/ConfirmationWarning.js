import { useTranslation } from 'react-i18next';
import { isConfirmed } from '../../../domain/history/timeline.js';
import { Notice } from '../../ui/Notice';

export function ConfirmationWarning({ record, vehicle }) {
  const { t } = useTranslation();
  if (!isConfirmed(record, vehicle)) return null;
  const garage = record.confirmation.garageName;
  return <Notice tone="warning" message={t('history.form.losesMark', { garage })} />;
}
