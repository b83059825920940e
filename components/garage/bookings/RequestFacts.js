import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { useFormat } from '../../../hooks/useFormat';
import { isProvider } from '../../jobs/parties';
import { Button } from '../../ui/Button';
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
  const navigation = useNavigation();
  const isCard = isJobCard(booking);
  const mayCorrect = isCard && isProvider(booking) && !booking.endedAt;
  const facts = [
    [t('bookings.garage.vehicle'), [vehicle, booking.year].filter(Boolean).join(' ')],
    [t('vehicles.fuel'), booking.fuel && t(`fuel.${booking.fuel}`)],
    [
      isCard ? t('board.arrivalReading') : t('bookings.garage.lastOdometer'),
      format.km(booking.lastOdometerKm),
    ],
    [t('bookings.garage.customer'), customer],
    [t('bookings.garage.phone'), format.phone(booking.owner.phone)],
  ].filter(([, value]) => value);
  if (facts.length === 0 && !mayCorrect) return null;
  return (
    <>
      <SectionTitle>{isCard ? t('board.details') : t('bookings.garage.facts')}</SectionTitle>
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
        {mayCorrect && (
          <Button
            variant="quiet"
            icon="create-outline"
            label={t('board.form.correct')}
            onPress={() => navigation.navigate('JobCardEdit', { id: booking.id })}
          />
        )}
      </Card>
    </>
  );
}
