import { isInUse } from '../../domain/records/resources/vehicles.js';
import { findRecord } from '../../domain/records/vehicleRecord.js';
import { plateHolder } from './draftEdits.js';
import { isOffer } from './offers.js';
import { findBlockers } from './queueRules.js';

/** The queue as screens see it: each edit is `pending`, `waiting` for a refused one, `refused` or `lost`. */
export function describeEdits(edits, vehicleRecords) {
  const blockers = findBlockers(edits);
  const blockerKeys = [...blockers.values()].map(({ key }) => key);

  function describeRefusal({ key, resource, action, recordId, vehicleId, refusal }) {
    const shown = vehicleRecords.find(({ vehicle }) => vehicle.id === vehicleId);
    const isTwin = shown && action === 'create' && refusal.reason === 'plate_taken';
    const isShown = shown && isInUse(shown.vehicle) && findRecord(shown, resource, recordId);
    return {
      state: 'refused',
      // The server answers "not found" for a vehicle to which this account has lost access.
      ...(!shown && refusal.reason === 'not_found' && { refusal: { reason: 'access_ended' } }),
      waitingCount: blockerKeys.filter((blocker) => blocker === key).length,
      correctable: Boolean(isShown) && (action === 'create' || action === 'update'),
      existingVehicleId: isTwin ? plateHolder(vehicleRecords, shown.vehicle)?.id : undefined,
    };
  }

  return edits.map((edit) => {
    if (isOffer(edit)) return { ...edit, ...describeRefusal(edit), state: 'lost' };
    if (edit.refusal) return { ...edit, ...describeRefusal(edit) };
    return { ...edit, state: blockers.has(edit.key) ? 'waiting' : 'pending' };
  });
}
