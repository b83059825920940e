// What a garage vouches for in a service record. The record carries a copy of its `attestation`, which
// only the server writes, so that a phone can compare the two without a network.

const sameMake = (a, b) => a.toLowerCase() === b?.toLowerCase();

/** A make that was unknown to the garage cannot have changed. */
export const isAttestedVehicle = ({ plate, make }, vehicle) =>
  plate === vehicle.plate && (!make || sameMake(make, vehicle.make));

/** The owner may add a note to the garage's words. The cost is not attested. */
const agrees = ({ date, odometerKm, description, garageName, attestation }) =>
  date === attestation.date &&
  odometerKm === attestation.odometerKm &&
  description.includes(attestation.description) &&
  (garageName ?? attestation.garageName) === attestation.garageName;

/** A record's `confirmation`: who confirms it and for which plate, while it agrees with them. */
export function confirmationOf(record) {
  if (!record.attestation || !agrees(record)) return null;
  const { garageId, garageName, plate } = record.attestation;
  return { garageId, garageName, plate };
}

/** A record that release 0.1.0 left on a phone kept its confirmation only while it was unchanged. */
export function withAttestation(stored) {
  if (!stored.confirmation || stored.attestation) return stored;
  const { confirmation, date, odometerKm, description, kinds } = stored;
  const unknown = { make: null, model: null, correction: null };
  const attestation = { ...confirmation, ...unknown, date, odometerKm, description, kinds };
  return { ...stored, attestation };
}

/** 'confirmed', 'changed' or 'otherVehicle'; null for a record that is only the owner's word. */
export function standingOf(record, vehicle) {
  if (!record.attestation) return null;
  if (!isAttestedVehicle(record.attestation, vehicle)) return 'otherVehicle';
  return agrees(record) ? 'confirmed' : 'changed';
}

export const isConfirmed = (record, vehicle) => standingOf(record, vehicle) === 'confirmed';
