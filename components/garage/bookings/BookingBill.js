import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { Amendments } from '../attestations/Amendments';

export function BookingBill({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <SectionTitle>{t('bookings.garage.finish.description')}</SectionTitle>
      <Card>
        {booking.description ? <Text variant="paragraph">{booking.description}</Text> : null}
        <DetailRow
          label={t('bookings.garage.finish.odometer')}
          value={format.km(booking.odometerKm)}
        />
        <Divider dashed />
        <DetailRow
          total
          label={t('bookings.garage.finish.cost')}
          value={format.money(booking.costTzs)}
        />
      </Card>
      <Amendments booking={booking} />
    </>
  );
}
