import { useTranslation } from 'react-i18next';
import { BookingForm } from '../../components/owner/bookings/BookingForm';
import { GarageNotListed } from '../../components/owner/garages/GarageNotListed';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useGarage } from '../../hooks/owner/useGarages';
import { useHistory } from '../../hooks/owner/useHistory';

export default function BookingFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { garageId, ...wanted } = route.params;
  const garage = useGarage(garageId);
  const history = useHistory();
  const vehicles = [...history.vehicles.values()];
  const awaited = [garage, history.query].find(({ data }) => !data);

  if (garage.error?.reason === 'not_found') return <GarageNotListed wanted={wanted} />;
  if (!awaited && vehicles.length > 0) {
    return <BookingForm key={garageId} garage={garage.data} vehicles={vehicles} wanted={wanted} />;
  }
  return (
    <Screen title={t('bookings.form.title')} subtitle={garage.data?.businessName}>
      {awaited ? (
        <QueryFallback query={awaited} />
      ) : (
        <EmptyState
          icon="car-outline"
          title={t('bookings.form.noVehicle')}
          message={t('bookings.form.noVehicleHelp')}
          action={{
            label: t('bookings.form.addVehicle'),
            onPress: () => navigation.navigate('VehicleForm'),
          }}
        />
      )}
    </Screen>
  );
}
