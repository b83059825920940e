// What becomes of queued edits. Each function takes the queue in order and returns the next one.
import { referencedIds } from '../../domain/records/applyEdit.js';

const isSameRecord = (a, b) => a.resource === b.resource && a.recordId === b.recordId;
const bringsRecord = ({ action }) => action === 'create' || action === 'restore';

/** For each edit that must wait, by key: the stopped edit that would have brought its record. */
export function findBlockers(edits, isStopped = (edit) => edit.refusal) {
  const blockerByRecord = new Map();
  const blockers = new Map();
  for (const edit of edits) {
    const blocker = [edit.vehicleId, ...referencedIds(edit)]
      .map((id) => blockerByRecord.get(id))
      .find(Boolean);
    if (blocker) blockers.set(edit.key, blocker);
    if (bringsRecord(edit) && (blocker || isStopped(edit))) {
      blockerByRecord.set(edit.recordId, blocker ?? edit);
    }
  }
  return blockers;
}

function dependantsOf(edits, key) {
  const blockers = findBlockers(edits, (edit) => edit.key === key);
  return edits.filter((edit) => blockers.has(edit.key));
}

/** The server answers an id that it knows from memory, so another attempt needs another id. */
function reissued({ refusal: _refusal, ...edit }, newId) {
  return { ...edit, id: newId() };
}

const withoutUpload = ({ file: { uploaded: _uploaded, ...file }, ...edit }) => ({
  ...edit,
  file,
});

function withoutFields(edit, names) {
  const fields = Object.entries(edit.fields).filter(([name]) => !names.includes(name));
  const file = names.includes('fileUrl') ? undefined : edit.file;
  return { ...edit, fields: Object.fromEntries(fields), file };
}

/** An update that was left behind must not later overwrite the `applied` edit that passed it. */
function superseded(edit, applied, newId) {
  if (edit.action !== 'update' || !isSameRecord(edit, applied)) return edit;
  if (applied.action === 'delete') return null;
  const names = Object.keys(applied.fields).filter((name) => name in edit.fields);
  if (names.length === 0) return edit;
  const rest = withoutFields(edit, names);
  return Object.keys(rest.fields).length > 0 ? reissued(rest, newId) : null;
}

/** Takes in the server's results. Applied edits stay until the pull has caught up with them. */
export function settle(edits, results, { isApplied, newId }) {
  const refusals = new Map(
    results.filter(({ status }) => status !== 'applied').map((result) => [result.id, result]),
  );
  const blockers = findBlockers(edits, (edit) => refusals.has(edit.id));
  let next = [];
  let leftBehind = false;
  for (const edit of edits) {
    const refusal = refusals.get(edit.id);
    if (isApplied(edit)) {
      if (leftBehind) {
        next = next.map((one) => (isApplied(one) ? one : superseded(one, edit, newId)));
        next = next.filter(Boolean);
      }
      next.push(edit);
      continue;
    }
    leftBehind = true;
    if (blockers.has(edit.key)) {
      next.push(reissued(edit, newId));
    } else if (refusal?.reason === 'file_missing' && edit.file?.uploaded) {
      next.push(reissued(withoutUpload(edit), newId));
    } else if (refusal) {
      const { reason, fields, params } = refusal;
      next.push({ ...edit, refusal: { reason, fields, params } });
    } else {
      next.push(edit);
    }
  }
  return next;
}

export function retry(edits, key, newId) {
  return edits.map((edit) => (edit.key === key && edit.refusal ? reissued(edit, newId) : edit));
}

/** Only an edit known not to have applied can go. Those that wait for it go with it. */
export function discard(edits, key) {
  const edit = edits.find((one) => one.key === key);
  if (!edit?.refusal && !findBlockers(edits).has(key)) return edits;
  const leaving = new Set([edit, ...dependantsOf(edits, key)]);
  return edits.filter((one) => !leaving.has(one));
}

/** Gives up a refused new vehicle, and points the edits that waited for it at `vehicleId`. */
export function moveToVehicle(edits, key, vehicleId, newId) {
  const refused = edits.find((edit) => edit.key === key);
  if (!refused?.refusal || refused.resource !== 'vehicles' || refused.action !== 'create') {
    return edits;
  }
  return edits
    .filter((edit) => !isSameRecord(edit, refused))
    .map((edit) => {
      if (edit.vehicleId !== refused.recordId) return edit;
      // The service reminder has its vehicle's id.
      const recordId = edit.recordId === refused.recordId ? vehicleId : edit.recordId;
      const fields = edit.action === 'create' ? { ...edit.fields, vehicleId } : edit.fields;
      return reissued({ ...edit, vehicleId, recordId, fields }, newId);
    });
}

function corrects(edit, refused) {
  const names = Object.keys(edit.fields);
  if (refused.action === 'create') return true;
  if (refused.action !== 'update') return false;
  const faulty = Object.keys(refused.refusal.fields ?? {});
  return (
    names.length === 0 || names.some((name) => name in refused.fields || faulty.includes(name))
  );
}

/** Adds a new edit. Saving a refused record again corrects the refused edit where it stands. */
export function enqueue(edits, edit, newId) {
  const refusals = edits.filter((one) => one.refusal && isSameRecord(one, edit));
  const appended = { ...edit, order: (edits.at(-1)?.order ?? 0) + 1 };

  const unborn = edit.action === 'delete' && refusals.find(({ action }) => action === 'create');
  if (unborn) {
    // A deleted vehicle can be restored, so the papers that wait for it are not thrown away.
    const hasPapers = edit.resource === 'vehicles' && dependantsOf(edits, unborn.key).length > 0;
    if (!hasPapers) return discard(edits, unborn.key);
  }
  if (edit.action !== 'update') return [...edits, appended];

  const changesSomething = Object.keys(edit.fields).length > 0;
  const refused = refusals.find((one) => corrects(edit, one));
  if (!refused) return changesSomething ? [...edits, appended] : edits;

  const corrected = {
    ...reissued(refused, newId),
    fields: { ...refused.fields, ...edit.fields },
    file: 'fileUrl' in edit.fields ? edit.file : refused.file,
    about: edit.about,
  };
  const next = edits.map((one) => (one === refused ? corrected : one));
  const isOvertaken = edits.some((one) => one.order > refused.order && isSameRecord(one, edit));
  return isOvertaken && changesSomething ? [...next, appended] : next;
}
