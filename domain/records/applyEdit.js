// How one edit changes one record. The device runs this to show an edit at once, the server to keep it.
import { z } from 'zod';
import * as field from '../fields.js';
import { conflict, invalid, notFound, parseOrRefuse } from '../refusal.js';
import { DAY, dateInTanzania, later, toInstant } from '../time.js';
import { fieldsForNewDate } from './repeats.js';
import { RESOURCES, RESOURCE_NAMES, RESTORE_DAYS, vehicleIdOf } from './resources.js';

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
export function referencedIds({ resource, recordId, fields }) {
  const parentField = RESOURCES[resource].parent?.field;
  return [recordId, fields?.vehicleId, parentField && fields?.[parentField]].filter(Boolean);
}

const gone = () => conflict('deleted');
const differs = (a, b) => JSON.stringify(a) !== JSON.stringify(b);

function living(record) {
  if (record === undefined) throw notFound();
  if (record === null || record.deletedAt) throw gone();
  return record;
}

function checked(resource, record, now) {
  const problems = RESOURCES[resource].check(record, dateInTanzania(now));
  if (problems) throw invalid(problems);
  return record;
}

function create({ resource, recordId, fields }, { find, userId, now }) {
  const { defaults, parent } = RESOURCES[resource];
  const existing = find(resource, recordId);
  if (existing !== undefined) throw existing ? conflict('id_taken') : gone();
  if (resource !== 'vehicles') living(find('vehicles', fields.vehicleId));
  if (
    parent &&
    living(find(parent.resource, fields[parent.field])).vehicleId !== fields.vehicleId
  ) {
    throw notFound();
  }
  const owner = resource === 'vehicles' && { ownerId: userId };
  const record = { id: recordId, ...owner, ...defaults, ...fields, createdAt: toInstant(now) };
  return checked(resource, record, now);
}

/** A derived reminder has its source's id, and no stored record until its owner changes it. */
function unchangedReminder(id, find) {
  const document = find('documents', id);
  const vehicleId = document === undefined ? id : living(document).vehicleId;
  return { id, vehicleId, derived: true, leadDays: null, status: 'scheduled', closedFor: null };
}

function findEditable({ resource, recordId }, find) {
  const stored = find(resource, recordId);
  const isUnchangedReminder = resource === 'reminders' && stored === undefined;
  const record = isUnchangedReminder ? unchangedReminder(recordId, find) : living(stored);
  living(find('vehicles', vehicleIdOf(resource, record)));
  return record;
}

const DERIVED_REMINDER_FIELDS = ['leadDays', 'status', 'closedFor'];

function update(edit, { find, userId, now }) {
  const { resource, fields } = edit;
  const before = findEditable(edit, find);
  const changed = Object.keys(fields).filter((name) => differs(fields[name], before[name]));
  const record = { ...before, ...fields };
  if (before.derived && changed.some((name) => !DERIVED_REMINDER_FIELDS.includes(name))) {
    throw conflict('reminder_follows_source');
  }
  if (resource === 'reminders' && fields.dueDate && !fields.status) {
    Object.assign(record, fieldsForNewDate(before, record));
  }
  // A driver's name does not stay on a figure that someone else has changed.
  if (record.enteredBy !== userId && changed.length > 0) delete record.enteredBy;
  // The garage vouched for the facts as they were.
  if (record.confirmation && changed.length > 0) record.confirmation = null;
  return checked(resource, record, now);
}

function remove(edit, { find, now }) {
  const stored = find(edit.resource, edit.recordId);
  if (stored === null || stored?.deletedAt) return stored;
  const record = findEditable(edit, find);
  if (record.derived) throw conflict('reminder_follows_source');
  return edit.resource === 'vehicles' ? { ...record, deletedAt: toInstant(now) } : null;
}

export const restorableUntil = (vehicle) => later(vehicle.deletedAt, RESTORE_DAYS * DAY);

function restore({ resource, recordId }, { find, now }) {
  const vehicle = resource === 'vehicles' ? find(resource, recordId) : undefined;
  if (vehicle === undefined) throw notFound();
  if (!vehicle || (vehicle.deletedAt && restorableUntil(vehicle) <= toInstant(now))) throw gone();
  return { ...vehicle, deletedAt: null };
}

const ACTIONS = { create, update, delete: remove, restore };

/**
 * The record after an edit whose fields came from `parseEditFields`, or null when it is deleted.
 * `find(resource, id)` gives a record, null for a deleted one, or undefined. Throws a Refusal.
 * A plate's uniqueness and the viewer's access are the caller's to check.
 */
export const applyEdit = (edit, { find, userId, now }) =>
  ACTIONS[edit.action](edit, { find, userId, now });

/** Whether `record` of `resource` goes when the record `parentId` of `parentResource` is deleted. */
export function isDeletedWith(parentResource, parentId, resource, record) {
  if (resource === 'reminders') return parentResource === 'documents' && record.id === parentId;
  const { parent } = RESOURCES[resource];
  return parent?.resource === parentResource && record[parent.field] === parentId;
}
