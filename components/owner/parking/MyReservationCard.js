import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReservationCard } from '../../parking/ReservationCard';

export function MyReservationCard({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ReservationCard
      reservation={reservation}
      title={reservation.provider.businessName ?? t('jobs.formerProvider')}
      onPress={() => navigation.navigate('Reservation', { id: reservation.id })}
    />
  );
}
