import { useTranslation } from 'react-i18next';
import { JobList } from '../../components/jobs/JobList';
import { MyReservationCard } from '../../components/owner/parking/MyReservationCard';
import { Screen } from '../../components/ui/Screen';
import { RESERVATION } from '../../constants/jobKinds';

export default function MyReservationsScreen({ navigation }) {
  const { t } = useTranslation();
  const action = { label: t('parking.find'), onPress: () => navigation.navigate('ParkingSearch') };
  return (
    <Screen title={t('parking.mine')} scroll={false} actions={[{ ...action, icon: 'add' }]}>
      <JobList
        kind={RESERVATION}
        as="owner"
        renderJob={(reservation) => <MyReservationCard reservation={reservation} />}
        empty={{
          icon: 'car-outline',
          title: t('parking.none'),
          message: t('parking.noneHelp'),
          action,
        }}
      />
    </Screen>
  );
}
