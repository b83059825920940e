// Who made the entries of a vehicle's record.
import { RESOURCE_NAMES } from './resources.js';
import { recordsOf } from './vehicleRecord.js';

/** `{ maker, changer }`, each `{ userId }`, a garage's `{ name }`, or null. */
export function authorsOf({ createdBy, updatedBy, bookingId, garageName, attestation }) {
  const garage = bookingId && (attestation?.garageName ?? garageName);
  return {
    maker: garage ? { name: garage } : createdBy ? { userId: createdBy } : null,
    changer: updatedBy && updatedBy !== createdBy ? { userId: updatedBy } : null,
  };
}

/** `people` has, by id, everyone but the viewer and garages who has made an entry. */
export function isKeptByMany(vehicleRecord, people) {
  if (Object.keys(people).length === 0) return false;
  const isByOther = ({ createdBy, updatedBy }) => createdBy in people || updatedBy in people;
  return RESOURCE_NAMES.some((resource) => recordsOf(vehicleRecord, resource).some(isByOther));
}
