// After the server was restored from a backup: finds what only this device holds, and queues it as
// offers. The old copy and its cursor stay until that is stored, so a run that is cut short starts over.
import { MAX_IDS_PER_QUESTION, entryKey, findLost } from '../../domain/records/lostEntries.js';
import { RESOURCE_NAMES } from '../../domain/records/resources.js';
import { recordsOf } from '../../domain/records/vehicleRecord.js';
import { toInstant } from '../../domain/time.js';
import { ApiError } from '../../utils/ApiError.js';
import { accountPrefix } from '../accountKeys.js';
import { createCache } from './createCache.js';
import { createQueue } from './createQueue.js';
import { summary } from './draftEdits.js';
import { fileNameOf, queuedFileName, queuedUrl } from './fileNames.js';
import { LOST } from './offers.js';
import { markCompared, markUncompared } from './uncompared.js';

const storageFull = () => Promise.reject(new ApiError({ reason: 'storage_full' }));

/** All that the server holds, as one page. */
async function pullAll(transport) {
  const pages = [];
  let all = {};
  do {
    const page = await transport.sync({ cursor: all.cursor, edits: [] });
    pages.push(page.changes);
    all = { ...all, ...page };
  } while (all.more);
  return { ...all, changes: pages.flat(), morePapers: false };
}

/** What an account that the server has lost left on this device. */
async function openFormer(accountId, { storage, openFiles, newId }) {
  const cache = createCache({ accountId, storage, newId });
  const queue = createQueue({ accountId, storage });
  await Promise.all([cache.load(), queue.refresh()]);
  return { accountId, cache, edits: queue.edits(), files: openFiles(accountId) };
}

async function eraseFormer({ accountId, files }, storage) {
  for (const name of await files.names()) await files.remove(name);
  await storage.removeMany(await storage.keys(accountPrefix(accountId)));
}

/**
 * The entries to compare, and the vehicles that are `unshared`: of those, only what the user made
 * is compared, in the role that they had, so that it can be sent once they have that role again.
 */
function entriesOf(source, { accountId: userId }, { managed = [], changes }) {
  const seen = new Set(changes.filter(({ record }) => record).map(({ vehicleId }) => vehicleId));
  const isOwn = (id) => id === source.accountId;
  const unshared = [];
  const entries = [...source.cache.byVehicle.values()].flatMap((vehicleRecord) => {
    const { vehicle } = vehicleRecord;
    const { id, ownerId, deletedAt, createdBy } = vehicle ?? {};
    const isUnshared = vehicle && !isOwn(ownerId) && !managed.includes(ownerId) && !seen.has(id);
    if (isUnshared && !isOwn(createdBy)) unshared.push(vehicle);
    const fleets = isUnshared ? source.cache.position().managed : managed;
    const otherRole = fleets.includes(ownerId) ? 'manager' : 'driver';
    const access = { userId, role: isOwn(ownerId) ? 'owner' : otherRole };
    return (deletedAt ? ['vehicles'] : RESOURCE_NAMES).flatMap((resource) =>
      recordsOf(vehicleRecord, resource)
        .filter((record) => !isUnshared || isOwn(record.createdBy))
        .map((held) => (isOwn(held.updatedBy) ? { ...held, updatedBy: userId } : held))
        .map((record) => ({ resource, record, access })),
    );
  });
  return { entries, unshared };
}

async function findLostIn(source, device, page) {
  const { transport, now } = device;
  const { entries, unshared } = entriesOf(source, device, page);
  const names = new Set(await source.files.names());
  const hasFile = (url) => Boolean(url) && names.has(fileNameOf(url));

  const onServer = new Map(page.changes.map((change) => [entryKey(change), change.record]));
  for (const one of unshared) onServer.set(entryKey({ resource: 'vehicles', id: one.id }), one);
  const absent = entries
    .filter(({ resource, record }) => !onServer.has(entryKey({ resource, id: record.id })))
    .map(({ record }) => record.id);
  while (absent.length > 0) {
    for (const known of await transport.known(absent.splice(0, MAX_IDS_PER_QUESTION))) {
      if (!onServer.has(entryKey(known))) onServer.set(entryKey(known), null);
    }
  }
  const urls = page.changes.map(({ record }) => record?.fileUrl).filter(hasFile);
  const sizes = await transport.sizes(urls);
  const isFileLost = (url) => sizes.get(url) === null;
  const lost = findLost(entries, { onServer, hasFile, isFileLost, now: now() });
  return lost.map((one) => ({ ...one, source }));
}

const offerKey = ({ resource, action, recordId }) => `lost-${action}-${resource}-${recordId}`;

async function toOffer({ edit, held, stored, source }, { files, newId, now }) {
  const { fileUrl } = edit.fields;
  const file = fileUrl ? { name: queuedFileName(now(), newId()), type: held.fileType } : undefined;
  if (file) await files.copy(fileNameOf(fileUrl), file.name, source.accountId).catch(storageFull);
  const { createdAt, updatedAt } = held;
  return {
    ...edit,
    key: offerKey(edit),
    id: newId(),
    fields: { ...edit.fields, ...(file && { fileUrl: queuedUrl(file.name) }) },
    file,
    madeAt: (edit.action === 'create' ? createdAt : updatedAt) ?? toInstant(now()),
    about: summary(source.cache.byVehicle.get(edit.vehicleId), held),
    refusal: { reason: LOST },
    lost: { createdAt, updatedAt, serverFileUrl: stored?.fileUrl },
  };
}

/** Offers go before the edits that were waiting, which were made on top of them. */
async function queueOffers(lost, formers, device) {
  const { queue, files } = device;
  const queued = new Set(queue.edits().map(({ key }) => key));
  const isNew = ({ key }) => !queued.has(key);
  const inherited = [];
  for (const { accountId, edits } of formers) {
    for (const edit of edits.filter(isNew)) {
      const name = edit.file?.name;
      if (name && (await device.openFiles(accountId).has(name))) {
        await files.copy(name, name, accountId).catch(storageFull);
      }
      inherited.push(edit);
    }
  }
  // An edit whose answer never came is still queued, and brings its entry back by itself.
  const underWay = [...inherited, ...queue.edits()].filter(
    (edit) => edit.lost || edit.action === 'create',
  );
  const taken = new Set(underWay.map(offerKey));
  const offers = [];
  for (const one of lost) {
    if (!taken.has(offerKey(one.edit))) offers.push(await toOffer(one, device));
  }
  if (offers.length + inherited.length === 0) return;
  const next = [...offers, ...inherited, ...queue.edits()];
  const place = ({ edit }) => offerKey(edit);
  const places = new Map(lost.map((one, at) => [place(one), at - lost.length]));
  const ordered = next
    .map((edit, at) => ({ ...edit, order: places.get(edit.key) ?? at }))
    .sort((a, b) => a.order - b.order);
  // Not `writeQueue`: the history that it would give up for room may be the only copy.
  await queue.replace(ordered).catch(storageFull);
}

/** `formerIds` are accounts of the same person that were made after the backup, and so are gone. */
export async function recover(device, formerIds) {
  const { cache, transport, storage, applied, locked, writeCache, announce } = device;
  await locked(() => markUncompared(storage, device.accountId)).catch(storageFull);
  const page = await pullAll(transport);
  const formers = await Promise.all(formerIds.map((id) => openFormer(id, device)));
  const lost = [];
  for (const source of [device, ...formers]) lost.push(await findLostIn(source, device, page));

  await locked(async () => {
    await queueOffers(lost.flat(), formers, device);
    announce();
    applied.clear();
    cache.restartPull();
    cache.takePage(page);
    await writeCache();
    await markCompared(storage, device.accountId);
    for (const former of formers) await eraseFormer(former, storage);
  });
}
