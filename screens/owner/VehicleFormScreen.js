import { useTranslation } from 'react-i18next';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { VehicleForm } from '../../components/owner/vehicles/VehicleForm';
import { may } from '../../domain/records/access.js';
import { useVehicleStanding } from '../../hooks/owner/usePapers';

export default function VehicleFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const vehicleId = route.params?.vehicleId;
  const standing = useVehicleStanding(vehicleId);
  if (vehicleId && !may(standing?.access, 'keep'))
    return <RecordNotHere title={t('vehicles.gone')} />;
  const onSaved = route.params?.after === 'back' ? navigation.goBack : undefined;
  return (
    <VehicleForm
      key={vehicleId}
      vehicle={standing?.vehicle}
      fleetOwnerId={route.params?.ownerId}
      onSaved={onSaved}
    />
  );
}
