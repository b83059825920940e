import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { CallButton } from '../../ui/CallButton';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Divider } from '../../ui/Divider';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useBookingWords } from './bookingWords';

/** The customer, their notes, and as much of the vehicle as a garage may see. */
export function RequestFacts({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { vehicle, customer } = useBookingWords(booking);
  const facts = [
    [t('bookings.garage.vehicle'), [vehicle, booking.year].filter(Boolean).join(' ')],
    [t('vehicles.fuel'), booking.fuel && t(`fuel.${booking.fuel}`)],
    [t('bookings.garage.lastOdometer'), format.km(booking.lastOdometerKm)],
    [t('bookings.garage.customer'), customer],
    [t('bookings.garage.phone'), format.phone(booking.owner.phone)],
  ].filter(([, value]) => value);
  return (
    <>
      <SectionTitle>{t('bookings.garage.facts')}</SectionTitle>
      <Card>
        {booking.notes ? (
          <>
            <Text variant="paragraph">{booking.notes}</Text>
            <Divider dashed />
          </>
        ) : null}
        {facts.map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
        <CallButton phone={booking.owner.phone} />
      </Card>
    </>
  );
}
