import { ImportedVehicle } from '../../components/owner/imports/ImportedVehicle';
import { ImportSteps } from '../../components/owner/imports/ImportSteps';

const renderRow = (row) => <ImportedVehicle row={row} />;

/** With `ownerId`, into the fleet that I manage for that owner. */
export default function FleetImportScreen({ route }) {
  const ownerId = route.params?.ownerId;
  return (
    <ImportSteps
      target="fleet"
      source={{ path: '/vehicles/import', list: 'vehicles', managedFor: ownerId }}
      ownerId={ownerId}
      rendererFor={() => renderRow}
    />
  );
}
