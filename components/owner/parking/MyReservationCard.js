import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { providerName } from '../../jobs/parties';
import { ReservationCard } from '../../parking/ReservationCard';

export function MyReservationCard({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ReservationCard
      reservation={reservation}
      title={providerName(reservation.provider, t)}
      onPress={() => navigation.navigate('Reservation', { id: reservation.id })}
    />
  );
}
