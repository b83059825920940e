import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { isProvider } from '../../jobs/parties';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { Amendments } from '../attestations/Amendments';
import { GarageBill } from '../bills/GarageBill';

/** For a mechanic, and for a job from before there were bills. */
function WorkDone({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <SectionTitle>{t('bookings.garage.finish.description')}</SectionTitle>
      <Card>
        {booking.description ? <Text variant="paragraph">{booking.description}</Text> : null}
        {booking.odometerKm !== null && (
          <DetailRow
            label={t('bookings.garage.finish.odometer')}
            value={format.km(booking.odometerKm)}
          />
        )}
        <Divider dashed />
        <DetailRow
          total
          label={t('bookings.garage.finish.cost')}
          value={format.money(booking.costTzs)}
        />
      </Card>
    </>
  );
}

export function BookingBill({ booking }) {
  const hasBill = booking.billUrl && isProvider(booking);
  return (
    <>
      {hasBill ? <GarageBill booking={booking} /> : <WorkDone booking={booking} />}
      <Amendments booking={booking} />
    </>
  );
}
