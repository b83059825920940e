import { currentGrants } from '../records/access.js';

const grantsWithNames = (db, now) =>
  currentGrants(db, now)
    .innerJoin('users', 'users.id', 'vehicleGrants.userId')
    .select(['vehicleId', 'plate', 'userId', 'displayName', 'contact', 'until'])
    .orderBy('displayName')
    .orderBy('userId');

// A share has no end, so it outlasts any hire.
const outlasts = (grant, other) => other.until !== null && (grant.until ?? '9') > other.until;

/** Who has access to a vehicle, one entry a person. `until` is set for access through a hire. */
export async function peopleWithAccess(db, now, vehicleId) {
  const people = new Map();
  for (const grant of await grantsWithNames(db, now).where('vehicleId', '=', vehicleId).execute()) {
    const known = people.get(grant.userId);
    if (!known || outlasts(grant, known)) people.set(grant.userId, grant);
  }
  return [...people.values()];
}

export async function collectShares(db, now, userId) {
  const grants = grantsWithNames(db, now);
  return {
    given: await grants.where('ownerId', '=', userId).execute(),
    received: await grants.where('userId', '=', userId).execute(),
  };
}
