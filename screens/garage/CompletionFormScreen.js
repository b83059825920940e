import { useTranslation } from 'react-i18next';
import { CompletionForm } from '../../components/garage/bookings/CompletionForm';
import { FreshRecord } from '../../components/ui/FreshRecord';
import { useGarageBooking } from '../../hooks/garage/useBookings';

export default function CompletionFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useGarageBooking(route.params.id);
  return (
    <FreshRecord query={query} title={t('bookings.garage.finish.title')}>
      <CompletionForm booking={query.data} onDone={() => navigation.goBack()} />
    </FreshRecord>
  );
}
