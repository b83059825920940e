import { useTranslation } from 'react-i18next';
import { SaleForm } from '../../components/owner/sales/SaleForm';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { may } from '../../domain/records/access.js';
import { useVehicleRecord } from '../../hooks/useVehicleRecords';

export default function SellVehicleScreen({ route }) {
  const { t } = useTranslation();
  const { vehicle, access } = useVehicleRecord(route.params.vehicleId) ?? {};
  if (!may(access, 'dispose') || vehicle.deletedAt)
    return <RecordNotHere title={t('vehicles.gone')} />;
  return <SaleForm vehicle={vehicle} />;
}
