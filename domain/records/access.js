// Who may do what with a vehicle's record. Routes, the sync and screens all ask `may`.
// An `access` is `{ userId, role }`, the role being 'owner', 'manager' or 'driver' of that vehicle.
import { RESOURCES } from './resources.js';

/**
 * An audience includes those narrower than itself: what drivers see, managers and the owner see too.
 * From widest to narrowest they are in alphabetical order, so code and SQL compare them as text.
 */
export const AUDIENCE_OF_ROLE = { driver: 'drivers', manager: 'managers', owner: 'owner' };
export const widerOf = (a, b) => (a < b ? a : b);
const narrowerOf = (a, b) => (a > b ? a : b);

/** `{ audience, driverId }`: who sees an entry. `parent` is the same of its parent, if it has one. */
export function readersOf(resource, record, parent) {
  const { audienceOf, driverOf } = RESOURCES[resource];
  const audience = audienceOf(record);
  if (!parent) return { audience, driverId: driverOf(record) ?? null };
  return { audience: narrowerOf(audience, parent.audience), driverId: parent.driverId };
}

export const isAmong = ({ userId, role }, { audience, driverId }) =>
  audience <= AUDIENCE_OF_ROLE[role] || (Boolean(driverId) && driverId === userId);

const ROLES_FOR = {
  /** The day's work: papers, history, reminders, imports and exports, bookings and drivers. */
  keep: ['owner', 'manager'],
  /** Deleting, restoring or selling the vehicle, and choosing its managers. */
  dispose: ['owner'],
};

function mayAsDriver({ userId }, act, resource, record) {
  const { driverMayEnter, parent } = RESOURCES[resource];
  const mayEnter = driverMayEnter ?? RESOURCES[parent?.resource]?.driverMayEnter;
  if (!mayEnter || !record) return Boolean(mayEnter) && act === 'create';
  return record.updatedBy === userId && (driverMayEnter?.(record) ?? true);
}

/**
 * `may(access, 'keep')` or `'dispose'` for the vehicle as a whole; `may(access, act, resource, record?)`
 * to 'create', 'update', 'delete' or 'restore' an entry. Nobody may write what they could not then see.
 */
export function may(access, act, resource, record) {
  if (!resource) return ROLES_FOR[act].includes(access?.role);
  if (!access) return false;
  if (resource === 'vehicles' && (act === 'delete' || act === 'restore')) {
    return may(access, 'dispose');
  }
  if (record && !isAmong(access, readersOf(resource, record))) return false;
  return may(access, 'keep') || mayAsDriver(access, act, resource, record);
}
