// Turns what a form saves into queued edits, or throws the Refusal that the server would give.
import { parseEditFields } from '../../domain/records/applyEdit.js';
import { RESOURCES } from '../../domain/records/resources.js';
import { isInUse } from '../../domain/records/resources/vehicles.js';
import { emptyVehicleRecord, findRecord } from '../../domain/records/vehicleRecord.js';
import { conflict, invalid, notFound } from '../../domain/refusal.js';
import { toInstant } from '../../domain/time.js';
import { isSameValue } from './createReplica.js';
import { isQueuedUrl, queuedFileName, queuedUrl } from './fileNames.js';
import { withEdit } from './overlay.js';

/** The owner's other vehicle in use that has this one's plate. */
export const plateHolder = (vehicleRecords, { id, ownerId, plate }) =>
  vehicleRecords
    .map(({ vehicle }) => vehicle)
    .find((one) => one.id !== id && isInUse(one) && one.ownerId === ownerId && one.plate === plate);

function locate(vehicleRecords, { resource, action, recordId, fields }) {
  if (action === 'create' && resource === 'vehicles') {
    return vehicleRecords.find(({ vehicle }) => vehicle.id === recordId) ?? emptyVehicleRecord();
  }
  const holdsIt = (one) =>
    findRecord(one, resource, recordId) ??
    RESOURCES[resource].implied?.(recordId, (name, id) => findRecord(one, name, id));
  const found = vehicleRecords.find((one) =>
    action === 'create' ? one.vehicle.id === fields.vehicleId : holdsIt(one),
  );
  if (!found) throw action === 'create' ? notFound() : conflict('deleted');
  return found;
}

function ownFields({ action, before }, parsed, current, file) {
  // A form may hand back the address of a queued file, which only this device knows.
  const isBorrowed = ([name, value]) => name === 'fileUrl' && !file && isQueuedUrl(value);
  const entries = Object.entries(parsed);
  if (action === 'create') {
    if (entries.some(isBorrowed)) throw invalid({ fileUrl: 'file_required' });
    return parsed;
  }
  const shown = before ?? current ?? {};
  return Object.fromEntries(
    entries.filter((entry) => !isBorrowed(entry) && !isSameValue(entry[1], shown[entry[0]])),
  );
}

/** Enough to name the edit in a list, even when its record is gone. */
export function summary({ vehicle }, { title, description, preset, type, date } = {}) {
  const name = (title ?? description)?.slice(0, 80);
  return { plate: vehicle.plate, name, preset, type, date };
}

/** For each request `{ edit, picked, record }`: what to queue, the file to keep, and the outcome. */
export function draftEdits(vehicleRecords, requests, { accessTo, now, newId }) {
  let shown = vehicleRecords;
  return requests.map((request) => {
    const { resource, action, recordId = newId(), file: picked } = request;
    const file = picked ? { name: queuedFileName(now, newId()), type: picked.type } : undefined;
    const given = { ...request.fields, ...(file && { fileUrl: queuedUrl(file.name) }) };
    const parsed = parseEditFields({ resource, action, fields: given });
    const before = locate(shown, { resource, action, recordId, fields: parsed });
    const current = findRecord(before, resource, recordId);
    const fields = ownFields(request, parsed, current, file);

    const edit = { resource, action, recordId, fields, file, madeAt: toInstant(now) };
    const after = withEdit(before, edit, accessTo);
    const claimsPlate = resource === 'vehicles' && (action === 'restore' || 'plate' in fields);
    if (claimsPlate && isInUse(after.vehicle) && plateHolder(shown, after.vehicle)) {
      throw conflict('plate_taken', { fields: { plate: 'plate_taken' } });
    }
    shown = [...shown.filter((one) => one !== before), after];

    const record = findRecord(after, resource, recordId);
    const key = newId();
    const about = summary(after, record ?? current);
    return {
      edit: { key, id: key, ...edit, vehicleId: after.vehicle.id, about },
      picked,
      record: record ?? null,
    };
  });
}
