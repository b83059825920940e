import { useTranslation } from 'react-i18next';
import { RESERVATION } from '../../constants/jobKinds';
import { isOverstaying } from '../../domain/parking/reservations.js';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { JobCard } from '../jobs/JobCard';
import { periodText } from '../jobs/periodText';

export function ReservationCard({ reservation, title, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { code, spaceLabel: label, payment, endedAt } = reservation;
  const lines = [
    periodText(reservation, t, format),
    !endedAt && `${t('parking.spaceNamed', { label })} · ${t('parking.codeIs', { code })}`,
    isOverstaying(reservation, now) && t('parking.overstay'),
    payment && `${t('parking.paid')}: ${format.money(payment.amountTzs)}`,
  ];
  return (
    <JobCard kind={RESERVATION} job={reservation} title={title} lines={lines} onPress={onPress} />
  );
}
