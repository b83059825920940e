import { useTranslation } from 'react-i18next';
import { BookingDetail } from '../../components/garage/bookings/BookingDetail';
import { QueryFallback } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useGarageBooking } from '../../hooks/garage/useBookings';

/** One booking, for the garage's operator or its mechanic. */
export default function GarageBookingScreen({ route }) {
  const { t } = useTranslation();
  const query = useGarageBooking(route.params.id);
  const isShut = [403, 404].includes(query.error?.status);
  if (query.data && !isShut) return <BookingDetail query={query} />;
  return (
    <Screen title={t('bookings.garage.one')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
