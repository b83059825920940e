import { useTranslation } from 'react-i18next';
import { QuoteForm } from '../../components/garage/bookings/QuoteForm';
import { FreshRecord } from '../../components/ui/FreshRecord';
import { useGarageBooking } from '../../hooks/garage/useBookings';

export default function QuoteFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useGarageBooking(route.params.id);
  return (
    <FreshRecord query={query} title={t('bookings.garage.quote.title')}>
      <QuoteForm booking={query.data} onDone={() => navigation.goBack()} />
    </FreshRecord>
  );
}
