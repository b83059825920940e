import { useTranslation } from 'react-i18next';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { VehicleForm } from '../../components/owner/vehicles/VehicleForm';
import { useVehicleStanding } from '../../hooks/owner/usePapers';

export default function VehicleFormScreen({ route }) {
  const { t } = useTranslation();
  const vehicleId = route.params?.vehicleId;
  const standing = useVehicleStanding(vehicleId);
  if (vehicleId && !standing?.isOwner) return <RecordNotHere title={t('vehicles.gone')} />;
  return <VehicleForm key={vehicleId} vehicle={standing?.vehicle} />;
}
