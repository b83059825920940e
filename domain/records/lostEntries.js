// What a phone holds and a server that was restored from a backup does not, as edits that put it back.
import { Refusal } from '../refusal.js';
import { may } from './access.js';
import { applyEdit, parseEditFields } from './applyEdit.js';
import { RESOURCES, vehicleIdOf, withDefaults } from './resources.js';

/** For `/me/sync/known` and `/files/sizes`. */
export const MAX_IDS_PER_QUESTION = 200;

export const entryKey = ({ resource, id }) => `${resource}/${id}`;

const differs = (a, b) => JSON.stringify(a ?? null) !== JSON.stringify(b ?? null);
const wasChanged = ({ createdAt, updatedAt }) => updatedAt > createdAt;
/** Another phone has put the entry back, and the server's stamps are those of that moment. */
const wasSentAgain = (held, stored) => stored.createdAt > held.createdAt;

/** Entries of release 0.1.0 have no stamp, so either may be the later one, and the user is asked. */
function isLater(held, stored) {
  if (wasSentAgain(held, stored)) return wasChanged(held) && !wasChanged(stored);
  return !stored.updatedAt || held.updatedAt > stored.updatedAt;
}

/** The fields, the file apart, in which `held` differs from `stored`. */
export const differingFields = (resource, held, stored) =>
  Object.fromEntries(
    Object.keys(RESOURCES[resource].fields.shape)
      .filter((name) => name !== 'fileUrl' && differs(held[name], stored[name]))
      .map((name) => [name, held[name] ?? null]),
  );

/** `{ fields, withFile }`: what the server's copy of an entry lacks of the phone's. */
export function lostChanges(resource, held, stored) {
  const later = isLater(held, stored);
  const fields = later ? differingFields(resource, held, stored) : {};
  if (wasSentAgain(held, stored)) return { fields, withFile: !stored.fileUrl };
  if (later && stored.fileUrl && !held.fileUrl) fields.fileUrl = null;
  return { fields, withFile: later && differs(held.fileUrl, stored.fileUrl) };
}

function editsFor({ resource, record: held }, { find, access, hasFile, isFileLost }) {
  const { createSchema, implied } = RESOURCES[resource];
  const standIn = implied?.(held.id, find);
  const stored = find(resource, held.id) ?? (standIn && withDefaults(resource, standIn));
  const edit = (action, fields = {}, withFile = false) => {
    const file = withFile && hasFile(held.fileUrl) && { fileUrl: held.fileUrl };
    return { resource, action, recordId: held.id, fields: { ...fields, ...file } };
  };
  if (held.deletedAt)
    return stored && !stored.deletedAt && isLater(held, stored) ? [edit('delete')] : [];
  if (!stored) {
    const given = { ...held, fileUrl: null };
    if (access.role === 'manager') given.managedFor = held.ownerId;
    const names = Object.keys(createSchema.shape).filter((name) => differs(given[name], null));
    return [edit('create', Object.fromEntries(names.map((name) => [name, given[name]])), true)];
  }
  const { fields, withFile } = lostChanges(resource, held, stored);
  const update = edit(
    'update',
    fields,
    withFile || (held.fileUrl === stored.fileUrl && isFileLost(held.fileUrl)),
  );
  return [
    ...(stored.deletedAt && isLater(held, stored) ? [edit('restore')] : []),
    ...(Object.keys(update.fields).length > 0 ? [update] : []),
  ];
}

/** Parents come before their children, and a deleted vehicle frees its plate before another takes it. */
function stageOf({ resource, record }) {
  if (resource === 'vehicles') return Number(!record.deletedAt);
  const { parent } = RESOURCES[resource];
  return parent ? stageOf({ resource: parent.resource }) + 1 : 2;
}

// Cover and the odometer depend on which entry came last, so that order is kept.
const inOrder = (a, b) =>
  stageOf(a) - stageOf(b) || ((a.record.createdAt ?? '') < (b.record.createdAt ?? '') ? -1 : 1);

/**
 * `{ edit, held, stored }` for each edit that the user may make and the server would take, in order.
 * `entries` are the phone's, each `{ resource, record, access }`. `onServer` maps an `entryKey` to the
 * server's record, or to null for one that was deleted. A `fileUrl` in an edit names the phone's copy.
 */
export function findLost(entries, { onServer, hasFile, isFileLost, now }) {
  const expected = new Map(onServer);
  const find = (resource, id) => expected.get(entryKey({ resource, id }));
  const lost = [];
  for (const entry of [...entries].sort(inOrder)) {
    const { resource, record: held, access } = entry;
    const stored = find(resource, held.id);
    if (stored === null || !may(access, 'update', resource, held)) continue;
    for (const edit of editsFor(entry, { find, access, hasFile, isFileLost })) {
      try {
        const after = applyEdit({ ...edit, fields: parseEditFields(edit) }, { find, access, now });
        expected.set(entryKey({ resource, id: held.id }), after);
        lost.push({ edit: { ...edit, vehicleId: vehicleIdOf(resource, held) }, held, stored });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
  }
  return lost;
}
