import { useTranslation } from 'react-i18next';
import { ImportedMoney } from '../../components/owner/imports/ImportedMoney';
import { ImportSteps } from '../../components/owner/imports/ImportSteps';
import { WhoseSheet } from '../../components/owner/imports/WhoseSheet';
import { vehicleLine } from '../../domain/vehicleName.js';
import { useVehicleRecord } from '../../hooks/useVehicleRecords';

/** Into the vehicle with `vehicleId`, or into those of `ownerId` that the sheet's plates name. */
export default function MoneyImportScreen({ route }) {
  const { t } = useTranslation();
  const vehicleId = route.params?.vehicleId;
  const vehicle = useVehicleRecord(vehicleId)?.vehicle;

  function rendererFor(rows) {
    const withPlate = rows.some((row) => row.vehicleId !== vehicleId);
    const renderRow = (row) => <ImportedMoney row={row} withPlate={withPlate} />;
    return renderRow;
  }
  const steps = (ownerId, subtitle) => (
    <ImportSteps
      target="money"
      source={{ path: '/money/import', list: 'entries', managedFor: ownerId, vehicleId }}
      ownerId={ownerId}
      subtitle={subtitle ?? t('history.allVehicles')}
      rendererFor={rendererFor}
    />
  );
  if (vehicleId) return steps(vehicle?.ownerId, vehicle ? vehicleLine(vehicle) : '');
  return <WhoseSheet>{steps}</WhoseSheet>;
}
