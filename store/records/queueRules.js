// What becomes of queued edits. Each function takes the queue in order and returns the next one.
import { referencedIds } from '../../domain/records/applyEdit.js';
import { GROUP_REFUSED, inGroups } from '../../domain/records/groups.js';

const isSameRecord = (a, b) => a.resource === b.resource && a.recordId === b.recordId;
const bringsRecord = ({ action }) => action === 'create' || action === 'restore';
const neededIds = (edit) => [edit.vehicleId, ...referencedIds(edit)];

/**
 * For each edit that must wait, by key: the stopped edit of its own save, or the one that would have
 * brought a record that its save needs.
 */
export function findBlockers(edits, isStopped = (edit) => edit.refusal) {
  const blockerByRecord = new Map();
  const blockers = new Map();
  for (const group of inGroups(edits)) {
    const blocker =
      group
        .flatMap(neededIds)
        .map((id) => blockerByRecord.get(id))
        .find(Boolean) ?? group.find(isStopped);
    if (!blocker) continue;
    for (const edit of group) {
      if (edit !== blocker) blockers.set(edit.key, blocker);
      if (bringsRecord(edit)) blockerByRecord.set(edit.recordId, blocker);
    }
  }
  return blockers;
}

/** The keys of the edits that cannot apply without the one of this key. */
const dependantsOf = (edits, key) => findBlockers(edits, (edit) => edit.key === key);

const without = (edits, key, dependants) =>
  edits.filter((edit) => edit.key !== key && !dependants.has(edit.key));

/**
 * The server repeats its stored result for an edit id that it has seen, so a retry needs a new id.
 */
export function reissued({ refusal: _refusal, ...edit }, newId) {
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

/**
 * An older update that is still queued must not later overwrite the fields of a newer, `applied`
 * one.
 */
function superseded(edit, applied, newId) {
  if (edit.action !== 'update' || !isSameRecord(edit, applied)) return edit;
  if (applied.action === 'delete') return null;
  const names = Object.keys(applied.fields).filter((name) => name in edit.fields);
  if (names.length === 0) return edit;
  const rest = withoutFields(edit, names);
  return Object.keys(rest.fields).length > 0 ? reissued(rest, newId) : null;
}

/** Takes in the server's results. Applied edits stay until the pull has caught up with them. */
export function takeResults(edits, results, { isApplied, newId }) {
  const refusals = new Map(
    results.filter(({ status }) => status !== 'applied').map((result) => [result.id, result]),
  );
  const isSound = (id) => refusals.get(id)?.reason === GROUP_REFUSED;
  const blockers = findBlockers(edits, ({ id }) => refusals.has(id) && !isSound(id));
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
    if (blockers.has(edit.key) || isSound(edit.id)) {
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

/** Only an edit known not to have applied can go. Its save, and what waits for it, go too. */
export function discard(edits, key) {
  const edit = edits.find((one) => one.key === key);
  if (!edit?.refusal && !findBlockers(edits).has(key)) return edits;
  return without(edits, key, dependantsOf(edits, key));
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

/** Saving a refused record again corrects the refused edit where it stands. */
function enqueueOne(edits, edit, newId) {
  const refusals = edits.filter((one) => one.refusal && isSameRecord(one, edit));
  const appended = { ...edit, order: (edits.at(-1)?.order ?? 0) + 1 };

  const unborn = edit.action === 'delete' && refusals.find(({ action }) => action === 'create');
  if (unborn) {
    // The rest of its save stays: removing a refused page must not cost the paper.
    const ungrouped = edits.map((one) => ({ ...one, group: undefined }));
    const dependants = dependantsOf(ungrouped, unborn.key);
    // A deleted vehicle can be restored, so the papers that wait for it are not thrown away.
    const hasPapers = edit.resource === 'vehicles' && dependants.size > 0;
    if (!hasPapers) return without(edits, unborn.key, dependants);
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

/** Adds the edits of one save. One that corrects a refused save becomes one group with it. */
export function enqueue(edits, save, newId) {
  if (save.length === 1) return enqueueOne(edits, save[0], newId);
  const group = newId();
  const next = save.reduce((all, edit) => enqueueOne(all, { ...edit, group }, newId), edits);

  const refusedKeys = new Set(edits.filter(({ refusal }) => refusal).map(({ key }) => key));
  const firstCorrected = next.findIndex(({ key, refusal }) => refusedKeys.has(key) && !refusal);
  if (firstCorrected < 0) return next;
  // A group applies at the place of its first edit, so what the save builds on must come along.
  const needed = new Set(save.flatMap(neededIds));
  const touched = new Set(
    next.slice(firstCorrected).filter(({ recordId }) => needed.has(recordId)),
  );
  const joining = new Set(
    inGroups(next)
      .filter((members) => members.some((edit) => touched.has(edit)))
      .flat(),
  );
  return next.map((edit) => (joining.has(edit) ? { ...edit, group } : edit));
}
