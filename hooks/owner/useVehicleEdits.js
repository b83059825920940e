import { newId } from '../../utils/newId';
import { useRecordEdits } from '../useRecordEdits';
import { useToday } from '../useToday';

/** `add` and `update` resolve to the vehicle's id. */
export function useVehicleEdits() {
  const { save } = useRecordEdits();
  const today = useToday();
  const edit = (action, recordId, more) => ({ resource: 'vehicles', action, recordId, ...more });

  async function add({ ownerId, odometerKm = null, ...details }) {
    const fields = { ...details, managedFor: ownerId };
    const vehicleId = newId();
    const reading = {
      resource: 'odometer-readings',
      action: 'create',
      fields: { vehicleId, date: today, odometerKm },
    };
    await save([edit('create', vehicleId, { fields }), ...(odometerKm === null ? [] : [reading])]);
    return vehicleId;
  }

  async function update(before, fields) {
    await save([edit('update', before.id, { fields, before })]);
    return before.id;
  }

  return {
    add,
    update,
    remove: (vehicleId) => save([edit('delete', vehicleId)]),
    restore: (vehicleId) => save([edit('restore', vehicleId)]),
  };
}
