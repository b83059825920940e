import { resourcesWhere } from '../../domain/records/resources.js';
import { withRecords } from '../../domain/records/vehicleRecord.js';
import { ApiError } from '../../utils/ApiError.js';
import { accountLock, OWN_LICENCE, valueKey } from '../accountKeys.js';
import { createCache } from './createCache.js';
import { createEarlyUploads } from './createEarlyUploads.js';
import { createFileKeeper } from './createFileKeeper.js';
import { createPaperFetcher } from './createPaperFetcher.js';
import { createQueue } from './createQueue.js';
import { isSameValue } from './createReplica.js';
import { describeEdits } from './describeEdits.js';
import { draftEdits } from './draftEdits.js';
import { exchange } from './exchange.js';
import { discardOffers, sendOffers } from './offers.js';
import { createOverlay, isSameList } from './overlay.js';
import * as rules from './queueRules.js';
import { recover } from './recover.js';

export const EMPTY_STATE = {
  records: [],
  edits: [],
  shared: [],
  managed: [],
  people: {},
  hasPapers: false,
  hasHistory: false,
  caughtUp: false,
  syncing: false,
  recovering: false,
  papersAway: [],
  download: null,
  problem: null,
  storageFull: false,
};

const storageFull = () => new ApiError({ reason: 'storage_full' });

const HISTORY = resourcesWhere(({ tier }) => tier === 'history');

/** Part of a history would give a wrong odometer and service date, so none of it is shown. */
function withoutPartialHistory(byVehicle, arriving) {
  const shown = new Map(byVehicle);
  for (const id of arriving.filter((one) => shown.has(one))) {
    shown.set(
      id,
      HISTORY.reduce((rest, name) => withRecords(rest, name, []), shown.get(id)),
    );
  }
  return shown;
}

/**
 * One account's vehicle records on one device. Every state is handed to `onState`.
 * `formerAccounts()` gives the ids of its holder's lost accounts, and `openFiles(id)` their files.
 */
export function createRecordStore(platform) {
  const { accountId, storage, files, transport, tabs, newId } = platform;
  const { now, clockRead, onState = () => {}, formerAccounts = async () => [] } = platform;
  const { withLock } = tabs;
  const topic = `records/${accountId}`;
  let closed = false;
  const isClosed = () => closed;

  const cache = createCache(platform);
  const queue = createQueue({ accountId, storage });
  const keeper = createFileKeeper({ accountId, files, transport, withLock, now, isClosed });
  const earlyUploads = createEarlyUploads(transport);
  const overlay = createOverlay(cache.accessTo);
  // Ids that the server has applied. Their edits are still shown until the pull brings the result.
  const applied = new Set();
  let state = EMPTY_STATE;
  let unsent = [];
  let filesCheckedFor = null;
  let nextSync = null;
  let isLoaded = false;
  let formerIds = null;
  // While the history is being read: the vehicles without it, and the last save made meanwhile.
  let papersOnly = null;
  let earlySave = null;
  let takesEarlySaves = false;

  const fetcher = createPaperFetcher({
    ...platform,
    isClosed,
    ensure: keeper.ensure,
    currentRecords: () => state.records,
    report(changes) {
      if (Object.keys(changes).every((name) => isSameValue(changes[name], state[name]))) return;
      state = { ...state, ...changes };
      if (!closed) onState(state);
    },
  });

  function publish(changes) {
    const ended = cache.endedShares(now());
    const { shared, managed, people, caughtUp, arriving } = cache.position();
    const held = withoutPartialHistory(papersOnly ?? cache.byVehicle, arriving);
    const shown = overlay(held, queue.edits()).filter(({ vehicle }) => !ended.includes(vehicle.id));
    const records = isSameList(shown, state.records) ? state.records : shown;
    const nowUnsent = queue.edits().filter(({ id }) => !applied.has(id));
    const isUnchanged =
      isSameList(nowUnsent, unsent) && (records === state.records || unsent.length === 0);
    unsent = nowUnsent;
    const edits = isUnchanged ? state.edits : describeEdits(unsent, records);
    const hasHistory = isLoaded && arriving.length === 0;
    state = { ...state, records, edits, shared, managed, people, caughtUp, hasHistory, ...changes };
    if (!closed) onState(state);
  }

  const opened = withLock(accountLock(accountId), async () => {
    await Promise.all([queue.refresh(), clockRead]);
    try {
      await cache.load(() => {
        papersOnly = new Map(cache.byVehicle);
        takesEarlySaves = true;
        publish({ hasPapers: true });
      });
    } finally {
      takesEarlySaves = false;
      await earlySave;
      papersOnly = null;
    }
  })
    .catch((problem) => publish({ problem }))
    .then(() => {
      isLoaded = true;
      publish({ hasPapers: true });
      return fetcher.survey().catch(() => {});
    });

  /** Runs `task` alone among all tabs, on the newest stored state, and shows what it changed. */
  async function locked(task) {
    await opened;
    return withLock(accountLock(accountId), async () => {
      if (closed) throw new ApiError({ reason: 'signed_out' });
      await Promise.all([queue.refresh(), cache.refresh()]);
      try {
        return await task();
      } finally {
        publish();
      }
    });
  }

  async function writeQueue(next) {
    const before = queue.edits();
    if (isSameList(next, before)) return;
    await queue.replace(next).catch(async () => {
      if (papersOnly) throw storageFull();
      try {
        if (!state.recovering) await cache.evictHistory();
        await queue.replace(next);
      } catch {
        throw storageFull();
      }
    });
    tabs.announce(topic);
    const kept = new Set(next.map(({ file }) => file?.name));
    await removeFiles(before.filter(({ file }) => !kept.has(file?.name)));
  }

  // A file that cannot be removed now is cleared with the unused ones.
  const removeFiles = (edits) =>
    Promise.allSettled(edits.map(({ file }) => file && files.remove(file.name)));

  /** A cache that cannot be stored still serves from memory, and the queue still drains. */
  async function writeCache() {
    cache.dropEndedShares(now());
    try {
      if (await cache.write()) tabs.announce(topic);
      state = { ...state, storageFull: false };
    } catch {
      state = { ...state, storageFull: true };
    }
  }

  async function saveNow(requests) {
    publish();
    const drafts = draftEdits(state.records, requests, {
      accessTo: cache.accessTo,
      now: now(),
      newId,
    });
    const edits = drafts.map(({ edit }) => edit);
    try {
      for (const { edit, picked } of drafts) {
        if (picked) await files.keep(edit.file.name, picked);
      }
      await writeQueue(rules.enqueue(queue.edits(), edits, newId));
    } catch (error) {
      await removeFiles(edits);
      throw error instanceof ApiError ? error : storageFull();
    }
    drafts.forEach(({ edit, picked }) => picked && earlyUploads.queuedAs(edit.file.name, picked));
    return drafts.map(({ record }) => record);
  }

  /** Under the lock that opening holds. Null if it fails, since the history may be what it lacks. */
  async function saveEarly(requests) {
    const records = takesEarlySaves && !closed ? await saveNow(requests).catch(() => null) : null;
    // Later saves must not pass one that waits.
    if (records) publish();
    else takesEarlySaves = false;
    return records;
  }

  /** Saves all of `requests` or none. Resolves to their records once they are stored for good. */
  function save(requests) {
    const inTurn = () => locked(() => saveNow(requests));
    if (isLoaded) return inTurn();
    earlySave = Promise.resolve(earlySave).then(() => saveEarly(requests));
    return earlySave.then((records) => records ?? inTurn());
  }

  const changeQueue =
    (rule) =>
    (...details) =>
      locked(() => writeQueue(rule(queue.edits(), ...details, newId)));

  const device = { ...platform, cache, queue, applied, locked, writeQueue, writeCache };

  async function recoverLost() {
    publish({ recovering: true });
    await recover({ ...device, announce: () => tabs.announce(topic) }, formerIds);
    formerIds = [];
    publish({ recovering: false });
  }

  async function exchangeAll() {
    await opened;
    if (formerIds?.length !== 0) formerIds = await formerAccounts();
    if (formerIds.length > 0) await recoverLost();
    // What fails here is tried again after the sync.
    const onPapers = () => fetcher.fetch().catch(() => {});
    await exchange({ ...device, recover: recoverLost, onPapers, earlyUploads });
    // Another tab may have finished what this one began.
    publish({ recovering: false });
  }

  async function runSync() {
    publish({ syncing: true });
    const problem = await exchangeAll().then(
      () => null,
      (error) => error,
    );
    publish({ syncing: false, problem });
    return !problem;
  }

  /** Resolves to whether it succeeded. Calls made during a run share one further run. */
  function sync() {
    nextSync ??= withLock(`sync/${accountId}`, () => {
      nextSync = null;
      return runSync();
    });
    return nextSync;
  }

  async function clearUnusedFiles() {
    const ownLicence = await storage.get(valueKey(accountId, OWN_LICENCE));
    await keeper.clearUnused([...cache.byVehicle.values()], queue.edits(), {
      queueIsWhole: queue.isWhole(),
      ownPapers: ownLicence ? [ownLicence] : [],
    });
  }

  /** After a sync: clears the files that nothing names, and downloads the papers that are missing. */
  async function syncFiles() {
    const { records } = state;
    if (records === filesCheckedFor) return;
    await locked(() => cache.isWhole() && !state.recovering && clearUnusedFiles());
    if (await fetcher.fetch()) filesCheckedFor = records;
  }

  const dropEndedShares = () =>
    locked(async () => {
      if (!cache.endedShares(now()).some((id) => cache.byVehicle.has(id))) return;
      await writeCache();
      await clearUnusedFiles();
    });

  const stopListening = tabs.listen(topic, () => locked(() => {}).catch(() => {}));

  return {
    opened,
    getState: () => state,
    save,
    uploadEarly: earlyUploads.start,
    retry: changeQueue(rules.retry),
    discard: changeQueue(rules.discard),
    moveToVehicle: changeQueue(rules.moveToVehicle),
    sendOffers: changeQueue(sendOffers),
    discardOffers: changeQueue(discardOffers),
    answerDownload: async (agrees) => state.download && fetcher.answer(state.download, agrees),
    sync,
    syncFiles,
    dropEndedShares,
    async ensureFile(url) {
      const name = await keeper.open(url, state.records);
      if (state.download) await fetcher.survey();
      return name;
    },
    close() {
      closed = true;
      stopListening();
    },
  };
}
