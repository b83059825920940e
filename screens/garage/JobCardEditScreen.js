import { useTranslation } from 'react-i18next';
import { JobCardForm } from '../../components/garage/bookings/JobCardForm';
import { FreshRecord } from '../../components/ui/FreshRecord';
import { useGarageBooking } from '../../hooks/garage/useBookings';

export default function JobCardEditScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useGarageBooking(route.params.id);
  const job = query.data;
  return (
    <FreshRecord query={query} title={t('board.form.correct')}>
      <JobCardForm garageId={job?.garageId} job={job} onDone={navigation.goBack} />
    </FreshRecord>
  );
}
