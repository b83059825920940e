// An offer is a queued edit that would put back what a restored server has lost. It is held as a
// refused edit is, until the user sends or discards it. Its `lost` has the stamps of the phone's copy.
import { differingFields, entryKey, lostChanges } from '../../domain/records/lostEntries.js';
import { RESOURCE_NAMES } from '../../domain/records/resources.js';
import { recordsOf } from '../../domain/records/vehicleRecord.js';
import { findBlockers, reissued } from './queueRules.js';

export const LOST = 'lost_in_restore';

export const isOffer = ({ refusal }) => refusal?.reason === LOST;

export const sendOffers = (edits, newId) =>
  edits.map((edit) => (isOffer(edit) ? reissued(edit, newId) : edit));

/** Later edits to a discarded entry cannot apply, and are dropped too. */
export function discardOffers(edits) {
  const dependants = findBlockers(edits, isOffer);
  return edits.filter((edit) => !isOffer(edit) && !dependants.has(edit.key));
}

function stillLacking({ resource, action, fields, lost }, stored) {
  if (action === 'create') return lostChanges(resource, { ...fields, ...lost }, stored);
  const hasSameFile = (stored.fileUrl ?? null) === (lost.serverFileUrl ?? null);
  const differing = differingFields(resource, { ...stored, ...fields }, stored);
  const dropsFile = fields.fileUrl === null && hasSameFile && { fileUrl: null };
  return { fields: { ...differing, ...dropsFile }, withFile: hasSameFile };
}

/** The offer, less what the server has by now; null if that is all of it. */
function narrowed(edit, stored, newId) {
  const { action, refusal, lost } = edit;
  if (refusal.reason === 'deleted') return null;
  if (!stored || !(isOffer(edit) || refusal.reason === 'id_taken')) return edit;
  if (action === 'delete' || action === 'restore') {
    return Boolean(stored.deletedAt) === (action === 'delete') ? null : edit;
  }
  const lacking = stillLacking(edit, stored);
  const file = lacking.withFile ? edit.file : undefined;
  const fields = { ...lacking.fields, ...(file && { fileUrl: edit.fields.fileUrl }) };
  const count = Object.keys(fields).length;
  if (count === 0) return null;
  if (action === 'update' && count === Object.keys(edit.fields).length) return edit;
  return {
    ...edit,
    id: newId(),
    action: 'update',
    fields,
    file,
    refusal: { reason: LOST },
    lost: { ...lost, serverFileUrl: stored.fileUrl },
  };
}

const isHeldOffer = ({ lost, refusal }) => Boolean(lost && refusal);

/** Takes out what another phone has sent or deleted meanwhile. `byVehicle` is the server's state. */
export function withoutNeedlessOffers(edits, byVehicle, newId) {
  const vehicleIds = new Set(edits.filter(isHeldOffer).map(({ vehicleId }) => vehicleId));
  const stored = new Map();
  for (const vehicleId of [...vehicleIds].filter((id) => byVehicle.has(id))) {
    for (const resource of RESOURCE_NAMES) {
      for (const record of recordsOf(byVehicle.get(vehicleId), resource)) {
        stored.set(entryKey({ resource, id: record.id }), record);
      }
    }
  }
  const storedFor = ({ resource, recordId: id }) => stored.get(entryKey({ resource, id }));
  return edits
    .map((edit) => (isHeldOffer(edit) ? narrowed(edit, storedFor(edit), newId) : edit))
    .filter(Boolean);
}
