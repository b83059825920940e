import { useTranslation } from 'react-i18next';
import { RESERVATION } from '../../constants/jobKinds';
import { chargeFor } from '../../domain/parking/charge.js';
import { hadNoSpace, isOverstaying } from '../../domain/parking/reservations.js';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { JobSteps } from '../jobs/JobSteps';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const USUAL_PATH = ['reserved', 'checked_in', 'completed'];

/** `[text key, charge]`, or nothing when nothing is owed. */
function totalOf({ status, start, end, checkedInAt, hourlyRateTzs, charge }, now) {
  if (status === 'reserved') return ['parking.expected', chargeFor(start, end, hourlyRateTzs)];
  if (status !== 'checked_in') return charge ? ['parking.paid', charge] : [];
  const byThisClock = chargeFor(checkedInAt, now, hourlyRateTzs);
  return ['parking.soFar', byThisClock.hours > charge.hours ? byThisClock : charge];
}

/** The status, place, times and amount: once the vehicle has left, its receipt. */
export function ReservationFacts({ reservation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { provider, status, checkedInAt, checkedOutAt, payment } = reservation;
  const [totalLabel, total] = totalOf(reservation, now);
  const facts = {
    date: format.date(payment?.at),
    place: provider.businessName
      ? `${provider.businessName}, ${provider.address}`
      : t('parking.formerYard'),
    space: reservation.spaceLabel,
    vehicle: format.plate(reservation.plate),
    from: !checkedInAt && format.dateTime(reservation.start),
    checkedInAt: format.dateTime(checkedInAt),
    until: !checkedOutAt && format.dateTime(reservation.end),
    checkedOutAt: format.dateTime(checkedOutAt),
    rate: t('parking.perHour', { rate: format.money(reservation.hourlyRateTzs) }),
    howLong: total?.hours,
    paidBy: payment && t(`payments.method.${payment.method}`),
  };
  return (
    <>
      <JobSteps kind={RESERVATION} job={reservation} path={USUAL_PATH} />
      {status === 'no_show' ? <Text color="secondary">{t('parking.noShowHelp')}</Text> : null}
      {hadNoSpace(reservation) ? <Text color="secondary">{t('parking.noSpaceHelp')}</Text> : null}
      {isOverstaying(reservation, now) ? (
        <Notice tone="warning" title={t('parking.overstay')} message={t('parking.overstayHelp')} />
      ) : null}
      <Card>
        {Object.entries(facts).map(([name, value]) =>
          value ? <DetailRow key={name} label={t(`parking.${name}`)} value={value} /> : null,
        )}
        {total ? (
          <>
            <Divider dashed />
            <DetailRow total label={t(totalLabel)} value={format.money(total.amountTzs)} />
          </>
        ) : null}
      </Card>
    </>
  );
}
