// What becomes of a paper that was read: which vehicle it goes to, and whether it is already there.
import { paperEdits } from './paperEdits.js';
import { isSameNumber, placePaper } from './paperPlace.js';
import { isOneAtATime, isPersonal, kindOf, neverExpires } from './paperPresets.js';
import { filesOf } from './papers.js';
import { RESOURCES } from './resources.js';

/** In place of a vehicle's id: the vehicle is added with the paper. */
export const NEW_VEHICLE = 'new';
export const VEHICLE_FACTS = ['plate', 'make', 'model', 'year', 'chassisNumber'];
const PAPER_FACTS = ['type', 'preset', 'issueDate', 'expiryDate', 'number', 'issuer'];

/** Those of the reading's facts that an entry would take. */
function factsOf(reading, resource, names) {
  const { shape } = RESOURCES[resource].fields;
  const parsed = names.map((name) => [name, shape[name].safeParse(reading[name]).data]);
  return Object.fromEntries(parsed.filter(([, value]) => value));
}

export const documentsOf = (records, vehicleId) =>
  records.find(({ vehicle }) => vehicle.id === vehicleId)?.documents ?? [];

/** The vehicle's id, `NEW_VEHICLE`, or null when the user must be asked. */
export function vehicleFor(plate, records, openId) {
  const ids = records
    .filter(({ vehicle }) => !plate || vehicle.plate === plate)
    .map(({ vehicle }) => vehicle.id);
  if (ids.includes(openId)) return openId;
  if (ids.length === 0) return NEW_VEHICLE;
  return ids.length === 1 ? ids[0] : null;
}

/** The stored paper of which `paper` is another copy. Two drivers' licences can end on one day. */
export function findCopy(documents, paper) {
  if (!paper.expiryDate && !neverExpires(paper)) return undefined;
  const agree = (a, b) => !a || !b || a === b;
  return documents.find(
    (other) =>
      kindOf(other) === kindOf(paper) &&
      other.expiryDate === (paper.expiryDate ?? null) &&
      agree(other.issueDate, paper.issueDate) &&
      (isSameNumber(other, paper) || (isOneAtATime(paper) && !(other.number && paper.number))),
  );
}

/** The form's values that a reading gives. `records` are the vehicles that the user may add to. */
export function valuesOfReading(reading, records, openId) {
  const paper = factsOf(reading, 'documents', PAPER_FACTS);
  const vehicle = factsOf(reading, 'vehicles', VEHICLE_FACTS);
  const vehicleId = vehicleFor(vehicle.plate, records, openId);
  const isEarlierYear = (other) => kindOf(other) === kindOf(paper) && isSameNumber(other, paper);
  const renews = !isOneAtATime(paper) && documentsOf(records, vehicleId).some(isEarlierYear);
  return { ...paper, ...vehicle, vehicleId, renews };
}

/** A second copy brings only what the stored paper lacks. */
function editsForCopy(record, copy, fields, files) {
  const lacking = Object.entries(fields).filter(([name, value]) => value && !copy[name]);
  const added = filesOf(record, copy).length === 0 ? files : [];
  const update = { resource: 'documents', action: 'update', recordId: copy.id };
  const paper = { documentId: copy.id, fields: Object.fromEntries(lacking), before: copy };
  if (added.length > 0) return paperEdits({ ...paper, vehicleId: copy.vehicleId, files: added });
  return lacking.length > 0 ? [{ ...update, fields: paper.fields }] : [];
}

/**
 * `{ vehicleId, edits }` for the document form's `values`, a new vehicle included. `first` is the paper
 * that the form started from, and `before` the same when it is edited. With `once`, no copy is made.
 */
export function editsOfForm(records, values, { first, before, filesBefore, once, today, newId }) {
  const { vehicleId: chosen, plate, make, model, year, chassisNumber, ...paper } = values;
  const { files, renews, replaces, again, ...fields } = paper;
  // An earlier paper of the same stack may have brought the vehicle.
  const knownId = chosen === NEW_VEHICLE ? vehicleFor(plate, records) : chosen;
  const isNew = knownId === NEW_VEHICLE || !knownId;
  const vehicleId = isNew ? newId() : knownId;
  const documents = documentsOf(records, vehicleId);

  const copy = once && !again && findCopy(documents, fields);
  if (copy) {
    const record = records.find(({ vehicle }) => vehicle.id === vehicleId);
    return { vehicleId, edits: editsForCopy(record, copy, fields, files) };
  }

  const documentId = before?.id ?? newId();
  const typed = { ...first, ...fields, id: documentId };
  const { links, replaced } = placePaper(documents, typed, { renews, replaces, today });
  const stored = { documentId, vehicleId, fields: { ...fields, ...links } };
  const edits = paperEdits({ ...stored, files, before, filesBefore, replaced });
  const vehicle = { resource: 'vehicles', action: 'create', recordId: vehicleId };
  const details = { plate, make, model, year, chassisNumber };
  return { vehicleId, edits: isNew ? [{ ...vehicle, fields: details }, ...edits] : edits };
}

/**
 * For each `{ reading, file }` of a stack, its `values` and `state`: `ready` to save as read,
 * a `copy` with nothing to add, or `unsure` until the user has said what is missing.
 */
export function planStack(papers, records, openId) {
  const planned = [];
  return papers.map(({ reading, file }) => {
    const read = valuesOfReading(reading ?? {}, records, openId);
    const values = { ...read, personal: isPersonal(read), files: file ? [file] : [] };
    const place = read.vehicleId === NEW_VEHICLE ? read.plate : read.vehicleId;
    const isWhole = read.type && (read.expiryDate || (file && neverExpires(read)));
    if (!place || !isWhole) return { values, state: 'unsure' };
    const earlier = planned.filter((one) => one.place === place);
    const copy = findCopy([...earlier, ...documentsOf(records, read.vehicleId)], read);
    planned.push({ expiryDate: null, ...read, place, fileUrl: file });
    return { values, state: copy && (copy.fileUrl || !file) ? 'copy' : 'ready' };
  });
}
