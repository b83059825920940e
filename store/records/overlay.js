// What the owner sees: the server's records with this device's unsent edits laid over them.
import { applyEdit, isDeletedWith } from '../../domain/records/applyEdit.js';
import { RESOURCE_NAMES, emptyVehicleRecord } from '../../domain/records/resources.js';
import { Refusal } from '../../domain/refusal.js';
import { recordsOf, withRecords } from './buckets.js';

export const findRecord = (vehicleRecord, resource, id) =>
  recordsOf(vehicleRecord, resource).find((record) => record.id === id);

/** Stands in for the fields that the server derives from a file. */
function fileFacts({ fields, file }) {
  if (!('fileUrl' in fields)) return null;
  const { type = file?.type ?? null, previews = [], previewProblem = null } = file?.uploaded ?? {};
  return { fileType: type, previews, previewProblem };
}

function withoutChildren(vehicleRecord, { resource, recordId }) {
  return RESOURCE_NAMES.reduce((rest, name) => {
    const records = recordsOf(rest, name);
    const kept = records.filter((record) => !isDeletedWith(resource, recordId, name, record));
    return kept.length === records.length ? rest : withRecords(rest, name, kept);
  }, vehicleRecord);
}

/** The VehicleRecord after one queued edit. Throws a Refusal where the server would refuse. */
export function withEdit(vehicleRecord, edit, userId) {
  const { resource, recordId } = edit;
  const find = (name, id) => findRecord(vehicleRecord, name, id);
  // A refused change is shown as typed, whatever rule it broke, so that its form can correct it.
  const refusedOver = edit.refusal && edit.action === 'update' && find(resource, recordId);
  const result = refusedOver
    ? { ...refusedOver, ...edit.fields }
    : applyEdit(edit, { find, userId, now: edit.madeAt });
  const records = recordsOf(vehicleRecord, resource);
  if (!result) {
    const kept = records.filter(({ id }) => id !== recordId);
    return withoutChildren(withRecords(vehicleRecord, resource, kept), edit);
  }
  const record = { ...result, ...fileFacts(edit) };
  const next = find(resource, recordId)
    ? records.map((one) => (one.id === recordId ? record : one))
    : [...records, record];
  return withRecords(vehicleRecord, resource, next);
}

function withEditIfPossible(vehicleRecord, edit, userId) {
  // A refused delete or restore did not happen.
  if (edit.refusal && edit.action !== 'create' && edit.action !== 'update') return vehicleRecord;
  try {
    return withEdit(vehicleRecord, edit, userId);
  } catch (error) {
    if (error instanceof Refusal) return vehicleRecord;
    throw error;
  }
}

export const isSameList = (a, b) => a.length === b.length && a.every((one, at) => one === b[at]);

const NOTHING = emptyVehicleRecord(null);
const ageOf = ({ vehicle }) => vehicle.createdAt + vehicle.id;

/** `(serverRecords, edits) => VehicleRecord[]`, oldest vehicle first; an unchanged one is reused. */
export function createOverlay(userId) {
  let previous = new Map();
  return (byVehicle, edits) => {
    const inputs = new Map([...byVehicle].map(([id, base]) => [id, [base]]));
    for (const edit of edits) {
      if (!inputs.has(edit.vehicleId)) inputs.set(edit.vehicleId, [NOTHING]);
      inputs.get(edit.vehicleId).push(edit);
    }
    previous = new Map(
      [...inputs].map(([id, input]) => {
        const known = previous.get(id);
        if (known && isSameList(known.input, input)) return [id, known];
        const shown = input.reduce((record, edit) => withEditIfPossible(record, edit, userId));
        return [id, { input, shown }];
      }),
    );
    return [...previous.values()]
      .map(({ shown }) => shown)
      .filter(({ vehicle }) => vehicle)
      .sort((a, b) => (ageOf(a) < ageOf(b) ? -1 : 1));
  };
}
