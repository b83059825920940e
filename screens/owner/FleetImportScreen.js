import { ImportedVehicle } from '../../components/owner/imports/ImportedVehicle';
import { ImportSteps } from '../../components/owner/imports/ImportSteps';
import { WhoseSheet } from '../../components/owner/imports/WhoseSheet';

const renderRow = (row) => <ImportedVehicle row={row} />;

export default function FleetImportScreen() {
  return (
    <WhoseSheet>
      {(ownerId, subtitle) => (
        <ImportSteps
          target="fleet"
          source={{ path: '/vehicles/import', list: 'vehicles', managedFor: ownerId }}
          ownerId={ownerId}
          subtitle={subtitle}
          rendererFor={() => renderRow}
        />
      )}
    </WhoseSheet>
  );
}
