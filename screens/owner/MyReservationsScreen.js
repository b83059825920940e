import { useTranslation } from 'react-i18next';
import { JobList } from '../../components/jobs/JobList';
import { ReservationCard } from '../../components/parking/ReservationCard';
import { Screen } from '../../components/ui/Screen';
import { RESERVATIONS } from '../../constants/reservations';

export default function MyReservationsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('parking.mine')} scroll={false}>
      <JobList
        keepOffline
        kind={RESERVATIONS}
        as="owner"
        renderJob={(reservation) => (
          <ReservationCard
            reservation={reservation}
            title={reservation.provider.businessName ?? t('jobs.formerProvider')}
            onPress={() => navigation.navigate('Reservation', { id: reservation.id })}
          />
        )}
        empty={{
          icon: 'car-outline',
          title: t('parking.none'),
          message: t('parking.noneHelp'),
          action: { label: t('parking.find'), onPress: () => navigation.navigate('ParkingSearch') },
        }}
      />
    </Screen>
  );
}
