import { newId } from '../../utils/newId';
import { useRecordEdits } from '../useRecordEdits';
import { useToday } from '../useToday';

export function useVehicleEdits() {
  const { save } = useRecordEdits();
  const today = useToday();
  const edit = (action, recordId, more) => ({ resource: 'vehicles', action, recordId, ...more });

  /** Resolves to the new vehicle's id. */
  async function add({ odometerKm = null, ...fields }) {
    const vehicleId = newId();
    const reading = {
      resource: 'odometer-readings',
      action: 'create',
      fields: { vehicleId, date: today, odometerKm },
    };
    await save([edit('create', vehicleId, { fields }), ...(odometerKm === null ? [] : [reading])]);
    return vehicleId;
  }

  return {
    add,
    update: (before, fields) => save([edit('update', before.id, { fields, before })]),
    remove: (vehicleId) => save([edit('delete', vehicleId)]),
    restore: (vehicleId) => save([edit('restore', vehicleId)]),
  };
}
