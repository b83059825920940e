// A phone names who made each entry without a network, so a pull brings the names that it needs.
import { inChunks } from '../../database/portable.js';

// Read from the JSON, which a pull does not parse. In a user's text, these quotes would be escaped.
const MADE_BY = /"createdBy":"([^"]+)"/;
const CHANGED_BY = /"updatedBy":"([^"]+)"/;
// A garage's work goes by the garage's name, which the entry holds.
const BY_GARAGE = /^\{"resource":"service-records".*"bookingId":"/;

function authorsOf(change) {
  const [maker, changer] = [MADE_BY, CHANGED_BY].map((pattern) => pattern.exec(change)?.[1]);
  return BY_GARAGE.test(change) ? [changer !== maker && changer] : [maker, changer];
}

/** `{ people }`, names by id, for the other authors of `changes` and for `ownerIds`; or nothing. */
export async function peopleIn(db, viewerId, changes, ownerIds = []) {
  const ids = [...new Set([...ownerIds, ...changes.flatMap(authorsOf)])];
  const people = {};
  for (const chunk of inChunks(ids.filter((id) => id && id !== viewerId))) {
    const users = db.selectFrom('users').select(['id', 'displayName']).where('id', 'in', chunk);
    for (const { id, displayName } of await users.execute()) people[id] = displayName;
  }
  return Object.keys(people).length > 0 ? { people } : undefined;
}
