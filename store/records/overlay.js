// What the user sees: the server's records with this device's unsent edits laid over them.
import { applyEdit } from '../../domain/records/applyEdit.js';
import {
  childrenOf,
  emptyVehicleRecord,
  findRecord,
  withChanges,
} from '../../domain/records/vehicleRecord.js';
import { Refusal } from '../../domain/refusal.js';

/** Stands in for the fields that the server derives from a file. */
function fileFacts({ fields, file }) {
  if (!('fileUrl' in fields)) return null;
  const { type = file?.type ?? null, previews = [], previewProblem = null } = file?.uploaded ?? {};
  return { fileType: type, previews, previewProblem };
}

/**
 * The VehicleRecord after one queued edit. Throws a Refusal where the server would refuse.
 * `accessTo(ownerId)` is the user's access to a vehicle of that owner.
 */
export function withEdit(vehicleRecord, edit, accessTo) {
  const { resource, recordId: id, fields } = edit;
  const find = (name, wanted) => findRecord(vehicleRecord, name, wanted);
  const access = accessTo(vehicleRecord.vehicle?.ownerId ?? fields.managedFor);
  // A refused change is shown as typed, whatever rule it broke, so that its form can correct it.
  const refusedOver = edit.refusal && edit.action === 'update' && find(resource, id);
  const result = refusedOver
    ? { ...refusedOver, ...fields }
    : applyEdit(edit, { find, access, now: edit.madeAt });
  const deleted = result ? [] : childrenOf(vehicleRecord, resource, id);
  return withChanges(vehicleRecord, [
    { resource, id, record: result && { ...result, ...fileFacts(edit) } },
    ...deleted.map((child) => ({ resource: child.resource, id: child.record.id, record: null })),
  ]);
}

function withEditIfPossible(vehicleRecord, edit, accessTo) {
  // A refused delete or restore did not happen.
  if (edit.refusal && edit.action !== 'create' && edit.action !== 'update') return vehicleRecord;
  try {
    return withEdit(vehicleRecord, edit, accessTo);
  } catch (error) {
    if (error instanceof Refusal) return vehicleRecord;
    throw error;
  }
}

export const isSameList = (a, b) => a.length === b.length && a.every((one, at) => one === b[at]);

const NOTHING = emptyVehicleRecord();
const ageOf = ({ vehicle }) => vehicle.createdAt + vehicle.id;

/**
 * `(serverRecords, edits) => VehicleRecord[]`, oldest vehicle first, each with the user's `access`.
 * An unchanged one is reused.
 */
export function createOverlay(accessTo) {
  let previous = new Map();

  function show(input) {
    const record = input.reduce((sofar, edit) => withEditIfPossible(sofar, edit, accessTo));
    return { ...record, access: accessTo(record.vehicle?.ownerId) };
  }

  const isCurrent = ({ input, shown }, wanted) =>
    isSameList(input, wanted) && shown.access.role === accessTo(shown.vehicle?.ownerId).role;

  return (byVehicle, edits) => {
    const inputs = new Map([...byVehicle].map(([id, base]) => [id, [base]]));
    for (const edit of edits) {
      if (!inputs.has(edit.vehicleId)) inputs.set(edit.vehicleId, [NOTHING]);
      inputs.get(edit.vehicleId).push(edit);
    }
    previous = new Map(
      [...inputs].map(([id, input]) => {
        const known = previous.get(id);
        return [id, known && isCurrent(known, input) ? known : { input, shown: show(input) }];
      }),
    );
    return [...previous.values()]
      .map(({ shown }) => shown)
      .filter(({ vehicle }) => vehicle)
      .sort((a, b) => (ageOf(a) < ageOf(b) ? -1 : 1));
  };
}
