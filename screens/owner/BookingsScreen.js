import { useTranslation } from 'react-i18next';
import { JobList } from '../../components/jobs/JobList';
import { BookingCard } from '../../components/owner/bookings/BookingCard';
import { Screen } from '../../components/ui/Screen';
import { BOOKING } from '../../constants/jobKinds';

export default function BookingsScreen({ navigation }) {
  const { t } = useTranslation();
  const findGarage = {
    label: t('garages.find'),
    onPress: () => navigation.navigate('GarageSearch'),
  };

  return (
    <Screen title={t('bookings.title')} scroll={false} actions={[{ ...findGarage, icon: 'add' }]}>
      <JobList
        kind={BOOKING}
        as="owner"
        renderJob={(booking) => <BookingCard booking={booking} />}
        empty={{
          icon: 'construct-outline',
          title: t('bookings.none'),
          message: t('bookings.noneHelp'),
          action: findGarage,
        }}
      />
    </Screen>
  );
}
