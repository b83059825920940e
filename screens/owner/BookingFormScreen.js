import { useTranslation } from 'react-i18next';
import { BookingForm } from '../../components/owner/bookings/BookingForm';
import { GarageNotListed } from '../../components/owner/garages/GarageNotListed';
import { QueryFallback } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useGarage } from '../../hooks/owner/useGarages';

export default function BookingFormScreen({ route }) {
  const { t } = useTranslation();
  const { garageId, ...wanted } = route.params;
  const garage = useGarage(garageId);

  if (garage.error?.reason === 'not_found') return <GarageNotListed wanted={wanted} />;
  if (garage.data) return <BookingForm key={garageId} garage={garage.data} wanted={wanted} />;
  return (
    <Screen title={t('bookings.form.title')}>
      <QueryFallback query={garage} />
    </Screen>
  );
}
