// How one edit changes one record. The device runs this to show an edit at once, the server to keep it.
import { z } from 'zod';
import * as field from '../fields.js';
import { conflict, forbidden, invalid, notFound, parseOrRefuse } from '../refusal.js';
import { DAY, dateInTanzania, later, toInstant } from '../time.js';
import { may } from './access.js';
import { parentIdOf, RESOURCES, RESOURCE_NAMES, vehicleIdOf, withDefaults } from './resources.js';
import { RESTORE_DAYS } from './resources/vehicles.js';

export const MAX_EDITS_PER_SYNC = 200;

export const editSchema = z.object({
  id: field.text(64),
  resource: z.enum(RESOURCE_NAMES),
  action: z.enum(['create', 'update', 'delete', 'restore']),
  recordId: field.id,
  fields: z.record(z.unknown()).nullish(),
});

/** The edit's fields as they are stored. Those that the server owns are dropped. */
export function parseEditFields({ resource, action, fields }) {
  const { createSchema, updateSchema } = RESOURCES[resource];
  if (action !== 'create' && action !== 'update') return {};
  const parsed = parseOrRefuse(action === 'create' ? createSchema : updateSchema, fields ?? {});
  return Object.fromEntries(Object.entries(parsed).filter(([, value]) => value !== undefined));
}

/** The ids of the records that must exist before this edit can apply, and its own. */
export const referencedIds = ({ resource, recordId, fields }) =>
  [recordId, fields?.vehicleId, fields && parentIdOf(resource, fields)].filter(Boolean);

const gone = () => conflict('deleted');
const differs = (a, b) => JSON.stringify(a) !== JSON.stringify(b);

function living(record) {
  if (record === undefined) throw notFound();
  if (record === null || record.deletedAt) throw gone();
  return record;
}

function assertUnsold(vehicle) {
  if (vehicle.soldOn) throw conflict('vehicle_sold');
}

function assertMay({ access }, action, resource, record) {
  if (!may(access, action, resource, record)) throw forbidden();
}

function checked({ resource, action }, given, context) {
  const record = { ...given, ...RESOURCES[resource].asSavedBy(given, context.access) };
  assertMay(context, action, resource, record);
  const problems = RESOURCES[resource].check(record, dateInTanzania(context.now));
  if (problems) throw invalid(problems);
  return record;
}

const changeStamps = ({ access, now }) => ({ updatedBy: access.userId, updatedAt: toInstant(now) });

/** A new entry with its defaults and stamps. Only for fields that the server itself has checked. */
export const newRecord = (resource, fields, { access, now }) =>
  withDefaults(resource, {
    ...fields,
    createdBy: access.userId,
    createdAt: toInstant(now),
    ...changeStamps({ access, now }),
  });

/** A driver adds files only to an entry that they may change. */
function assertParentIsOpen({ resource }, record, context) {
  const { parent } = RESOURCES[resource];
  if (!parent || parent.field === 'id') return;
  const found = living(context.find(parent.resource, record[parent.field]));
  if (found.vehicleId !== record.vehicleId) throw notFound();
  assertMay(context, 'update', parent.resource, found);
}

function create(edit, context) {
  const { resource, recordId: id } = edit;
  const { managedFor, ...fields } = edit.fields;
  const { find, access } = context;
  assertMay(context, 'create', resource);
  const existing = find(resource, id);
  if (existing !== undefined) throw existing ? conflict('id_taken') : gone();
  if (resource !== 'vehicles') assertUnsold(living(find('vehicles', fields.vehicleId)));
  assertParentIsOpen(edit, fields, context);
  const owner = resource === 'vehicles' && { ownerId: managedFor ?? access.userId };
  return checked(edit, newRecord(resource, { id, ...owner, ...fields }, context), context);
}

function findEditable(edit, context) {
  const { resource, action, recordId } = edit;
  const { find } = context;
  const stored = find(resource, recordId);
  const found = stored === undefined ? RESOURCES[resource].implied?.(recordId, find) : stored;
  const record = withDefaults(resource, living(found));
  assertMay(context, action, resource, record);
  const vehicle = living(find('vehicles', vehicleIdOf(resource, record)));
  if (resource !== 'vehicles' || action !== 'delete') assertUnsold(vehicle);
  assertParentIsOpen(edit, record, context);
  return record;
}

function update(edit, context) {
  const { resource, fields } = edit;
  const before = findEditable(edit, context);
  const changed = Object.keys(fields).filter((name) => differs(fields[name], before[name]));
  const after = { ...before, ...fields, ...(changed.length > 0 && changeStamps(context)) };
  const following = RESOURCES[resource].afterChange({ before, after, fields, changed });
  return checked(edit, { ...after, ...following }, context);
}

function remove(edit, context) {
  const stored = context.find(edit.resource, edit.recordId);
  if (stored === null || stored?.deletedAt) return stored;
  const record = findEditable(edit, context);
  if (record.derived) throw conflict('reminder_follows_source');
  if (edit.resource !== 'vehicles') return null;
  return { ...record, ...changeStamps(context), deletedAt: toInstant(context.now) };
}

export const restorableUntil = (vehicle) => later(vehicle.deletedAt, RESTORE_DAYS * DAY);

function restore({ resource, recordId }, context) {
  const vehicle = resource === 'vehicles' ? context.find(resource, recordId) : undefined;
  if (vehicle === undefined) throw notFound();
  assertMay(context, 'restore', resource);
  if (vehicle && !vehicle.deletedAt) return vehicle;
  if (!vehicle || restorableUntil(vehicle) <= toInstant(context.now)) throw gone();
  return { ...vehicle, ...changeStamps(context), deletedAt: null };
}

const ACTIONS = { create, update, delete: remove, restore };

/**
 * The record after an edit whose fields came from `parseEditFields`, or null when it is deleted.
 * `context` is `{ access, now, find }`; `find(resource, id)` gives a record that the editor sees, null
 * for a deleted one, or undefined. Throws a Refusal. A plate's uniqueness is the caller's to check.
 */
export const applyEdit = (edit, context) => ACTIONS[edit.action](edit, context);
