import { useTranslation } from 'react-i18next';
import { RESERVATION } from '../../constants/jobKinds';
import { isOverstaying } from '../../domain/parking/reservations.js';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { JobCard } from '../jobs/JobCard';

export function ReservationCard({ reservation, title, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { start, end, code, spaceLabel: label, payment, endedAt } = reservation;
  const lines = [
    `${format.dateTime(start)} – ${format.dateTime(end)}`,
    !endedAt && `${t('parking.spaceNamed', { label })} · ${t('parking.codeIs', { code })}`,
    isOverstaying(reservation, now) && t('parking.overstay'),
    payment && `${t('parking.paid')}: ${format.money(payment.amountTzs)}`,
  ];
  return (
    <JobCard kind={RESERVATION} job={reservation} title={title} lines={lines} onPress={onPress} />
  );
}
