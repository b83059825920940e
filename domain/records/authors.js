// Who made the entries of a vehicle's record.
import { RESOURCE_NAMES } from './resources.js';
import { recordsOf } from './vehicleRecord.js';

/** The `createdBy` of what came with a purchase. Null would mean an entry from before stamps were kept. */
export const EARLIER_OWNER = 'earlier-owner';

/** `{ maker, changer }`, each `{ userId }`, a garage's `{ name }`, or null. */
export function authorsOf({ createdBy, updatedBy, bookingId, garageName, attestation }) {
  const garage = bookingId && (attestation?.garageName ?? garageName);
  const isNamed = createdBy && createdBy !== EARLIER_OWNER;
  return {
    maker: garage ? { name: garage } : isNamed ? { userId: createdBy } : null,
    changer: updatedBy && updatedBy !== createdBy ? { userId: updatedBy } : null,
  };
}

/** `people` has, by id, everyone but the viewer and garages who has made an entry. */
export function isKeptByMany(vehicleRecord, people) {
  if (Object.keys(people).length === 0) return false;
  const isByOther = ({ createdBy, updatedBy }) => createdBy in people || updatedBy in people;
  return RESOURCE_NAMES.some((resource) => recordsOf(vehicleRecord, resource).some(isByOther));
}
