import { ApiError } from '../../utils/ApiError.js';
import { accountLock, OWN_LICENCE, valueKey } from '../accountKeys.js';
import { createCache } from './createCache.js';
import { createFileKeeper } from './createFileKeeper.js';
import { createQueue } from './createQueue.js';
import { describeEdits } from './describeEdits.js';
import { draftEdits } from './draftEdits.js';
import { exchange } from './exchange.js';
import { createOverlay, isSameList } from './overlay.js';
import * as rules from './queueRules.js';

export const EMPTY_STATE = {
  records: [],
  edits: [],
  shared: [],
  hasPapers: false,
  hasHistory: false,
  caughtUp: false,
  syncing: false,
  problem: null,
  storageFull: false,
};

const storageFull = () => new ApiError({ reason: 'storage_full' });

/** One account's vehicle records on one device. Every state is handed to `onState`. */
export function createRecordStore(platform) {
  const { accountId, storage, files, transport, tabs, newId } = platform;
  const { now, clockRead, onState = () => {} } = platform;
  const { withLock } = tabs;
  const topic = `records/${accountId}`;
  let closed = false;
  const isClosed = () => closed;

  const cache = createCache({ accountId, storage, newId });
  const queue = createQueue({ accountId, storage });
  const keeper = createFileKeeper({ accountId, files, transport, withLock, now, isClosed });
  const overlay = createOverlay(cache.accessTo);
  // Ids that the server has applied. Their edits are still shown until the pull brings the result.
  const applied = new Set();
  let state = EMPTY_STATE;
  let unsent = [];
  let filesCheckedFor = null;
  let nextSync = null;

  function publish(changes) {
    const ended = cache.endedShares(now());
    const shown = overlay(cache.byVehicle, queue.edits()).filter(
      ({ vehicle }) => !ended.includes(vehicle.id),
    );
    const records = isSameList(shown, state.records) ? state.records : shown;
    const nowUnsent = queue.edits().filter(({ id }) => !applied.has(id));
    const isUnchanged =
      isSameList(nowUnsent, unsent) && (records === state.records || unsent.length === 0);
    unsent = nowUnsent;
    const edits = isUnchanged ? state.edits : describeEdits(unsent, records);
    const { shared, caughtUp } = cache.position();
    state = { ...state, records, edits, shared, caughtUp, ...changes };
    if (!closed) onState(state);
  }

  const opened = withLock(accountLock(accountId), async () => {
    await Promise.all([queue.refresh(), clockRead]);
    await cache.load(() => publish({ hasPapers: true }));
  })
    .catch((problem) => publish({ problem }))
    .then(() => publish({ hasPapers: true, hasHistory: true }));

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
      try {
        await cache.evictHistory();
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

  /** Saves all of `requests` or none. Resolves to their records once they are stored for good. */
  const save = (requests) =>
    locked(async () => {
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
      return drafts.map(({ record }) => record);
    });

  const changeQueue =
    (rule) =>
    (...details) =>
      locked(() => writeQueue(rule(queue.edits(), ...details, newId)));

  async function runSync() {
    publish({ syncing: true });
    const device = { cache, queue, files, transport, applied, newId };
    const problem = await exchange({ ...device, locked, writeQueue, writeCache }).then(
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
    await locked(() => cache.isWhole() && clearUnusedFiles());
    await keeper.downloadPapers(() => state.records);
    filesCheckedFor = records;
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
    retry: changeQueue(rules.retry),
    discard: changeQueue(rules.discard),
    moveToVehicle: changeQueue(rules.moveToVehicle),
    sync,
    syncFiles,
    dropEndedShares,
    ensureFile: (url) => keeper.open(url, state.records),
    close() {
      closed = true;
      stopListening();
    },
  };
}
