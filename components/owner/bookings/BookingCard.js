import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { timeOf } from '../../../domain/bookings/hold.js';
import { serviceLabel } from '../../../domain/garages/services.js';
import { useFormat } from '../../../hooks/useFormat';
import { JobCard } from '../../jobs/JobCard';
import { providerName } from '../../jobs/parties';
import { BookingPill } from './BookingPill';

export function BookingCard({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <JobCard
      job={booking}
      pill={<BookingPill booking={booking} />}
      title={serviceLabel(booking.serviceName, t)}
      lines={[
        providerName(booking.provider, t),
        format.dateTime(timeOf(booking)),
        format.money(booking.costTzs),
      ]}
      onPress={() => navigation.navigate('Booking', { id: booking.id })}
    />
  );
}
