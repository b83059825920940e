import { useTranslation } from 'react-i18next';
import { PassOn } from '../../components/owner/sales/PassOn';
import { PastRecord } from '../../components/owner/sales/PastRecord';
import { DeleteVehicleButton } from '../../components/owner/vehicles/DeleteVehicleButton';
import { RecordNotHere } from '../../components/owner/vehicles/RecordNotHere';
import { Plate } from '../../components/ui/Plate';
import { Screen } from '../../components/ui/Screen';
import { currentOdometerKm } from '../../domain/records/odometer.js';
import { vehicleName } from '../../domain/vehicleName.js';
import { useFormat } from '../../hooks/useFormat';
import { useSoldVehicleRecords } from '../../hooks/useVehicleRecords';

export default function SoldVehicleScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const record = useSoldVehicleRecords().find((one) => one.vehicle.id === route.params.vehicleId);
  if (!record) return <RecordNotHere title={t('vehicles.gone')} />;
  const { vehicle } = record;
  const facts = [
    t('sales.soldOn', { date: format.date(vehicle.soldOn) }),
    format.km(currentOdometerKm(record)),
  ];
  return (
    <Screen
      scroll={false}
      title={vehicleName(vehicle)}
      subtitle={facts.filter(Boolean).join(' · ')}
      right={<Plate plate={vehicle.plate} />}
    >
      <PastRecord record={record} footer={<DeleteVehicleButton vehicle={vehicle} />}>
        <PassOn vehicle={vehicle} />
      </PastRecord>
    </Screen>
  );
}
