import { groupBy } from '../../domain/groupBy.js';
import { RESOURCES } from '../../domain/records/resources.js';
import { millisOf } from '../../domain/time.js';
import { accountPrefix } from '../accountKeys.js';
import { PAPERS_BUCKET, bucketOf, packBucket, unpackBucket } from './buckets.js';
import { createReplica, isSameValue } from './createReplica.js';
import { readEntries } from './readEntries.js';

/** Raise this when the cache's layout changes: it is then pulled again, and the queue is untouched. */
const FORMAT = 1;
const ENTRIES_PER_READ = 100;
// A long pull's pages are stored once they add this share to what is held. Each page touches most
// entries, so storing every one would take time by the square of the history.
const SHARE_WORTH_STORING = 0.25;
// Reading fewer records than this holds up nothing that the user would notice.
const RECORDS_BETWEEN_PAUSES = 1000;
// `skipped` are the kinds of entry that arrived unknown. Release 0.1.0 did not note them: null.
const NO_POSITION = {
  cursor: null,
  // Kept when `cursor` is dropped. The server refuses it after a restore, which the device must
  // learn before a pull from the start erases what the server lacks.
  lastCursor: null,
  shared: [],
  managed: [],
  // By id, the names of the others who made entries, and of the owners in `managed`.
  people: {},
  endedShares: [],
  skipped: null,
  caughtUp: false,
  // The vehicles whose history has only partly come.
  arriving: [],
};

const isKnown = (resource) => Object.hasOwn(RESOURCES, resource);
const isPapers = (name) => name.endsWith(PAPERS_BUCKET);
const isHistory = (name) => !isPapers(name);
const entryOf = ({ vehicleId, resource, id }) => `${vehicleId}/${bucketOf(resource, id)}`;
const vehicleOf = (name) => name.split('/')[0];
const recordKey = ({ resource, id }) => `${resource}/${id}`;

/**
 * The device's copy of what the server holds, and how far the pull has come.
 * `whenIdle()` resolves once the screen has nothing to draw.
 */
export function createCache({ accountId, storage, newId, whenIdle = async () => {} }) {
  const anyFormatPrefix = `${accountPrefix(accountId)}cache/`;
  const prefix = `${anyFormatPrefix}${FORMAT}/`;
  const headKey = `${prefix}head`;
  const keyOf = (name) => prefix + name;

  const replica = createReplica();
  const unwritten = new Set();
  let stored = new Set();
  let position = NO_POSITION;
  let writtenPosition = position;
  let revision = null;
  // While pulling from the start over an old copy: the records that the server has not yet named.
  let unconfirmed = null;
  // Pages of papers that wait for the rest: half of a vehicle's papers would give a false verdict.
  // Pages of a long history wait here too.
  let heldBack = null;

  const readHead = () => storage.get(headKey).catch(() => null);
  const change = (changes) => replica.apply(changes).forEach((one) => unwritten.add(entryOf(one)));

  async function readBuckets(names) {
    const changes = [];
    for (let start = 0; start < names.length; start += ENTRIES_PER_READ) {
      const some = names.slice(start, start + ENTRIES_PER_READ);
      (await readEntries(storage, some.map(keyOf))).forEach((tables, index) => {
        if (!tables) return stored.delete(some[index]);
        stored.add(some[index]);
        return changes.push(unpackBucket(vehicleOf(some[index]), tables));
      });
    }
    const found = changes.flat();
    const wanted = new Set(names);
    const present = new Set(found.map(recordKey));
    const absent = (one) => wanted.has(entryOf(one)) && !present.has(recordKey(one));
    const held = replica.removals([...new Set(names.map(vehicleOf))]);
    replica.apply([...held.filter(absent), ...found]);
    return found.length;
  }

  /** A vehicle at a time, giving way to the screen: someone may be waiting for a paper. */
  async function readHistory(names) {
    let unpaused = names.length > ENTRIES_PER_READ ? RECORDS_BETWEEN_PAUSES : 0;
    for (const own of groupBy(names, vehicleOf).values()) {
      if (unpaused >= RECORDS_BETWEEN_PAUSES) {
        await whenIdle();
        unpaused = 0;
      }
      unpaused += await readBuckets(own);
    }
  }

  function adopt(head) {
    const isWhole = head && stored.size >= head.entries;
    position = { ...NO_POSITION, ...head?.position, ...(!isWhole && { cursor: null }) };
    if (!isWhole || !position.caughtUp) position.arriving = [...replica.byVehicle.keys()];
    writtenPosition = position;
    revision = head?.revision ?? null;
    unconfirmed = null;
    heldBack = null;
  }

  /** Papers are read first and reported through `onPapers`: they are what a checkpoint needs. */
  async function load(onPapers = () => {}) {
    const [head, keys] = await Promise.all([readHead(), storage.keys(anyFormatPrefix)]);
    const found = keys
      .filter((key) => key.startsWith(prefix) && key !== headKey)
      .map((key) => key.slice(prefix.length));
    const names = [...new Set([...found, ...stored, ...unwritten])];
    stored = new Set();
    unwritten.clear();
    await readBuckets(names.filter(isPapers));
    position = { ...NO_POSITION, ...head?.position };
    onPapers();
    await readHistory(names.filter(isHistory));
    adopt(head);
    await storage.removeMany(keys.filter((key) => !key.startsWith(prefix)));
  }

  /** Takes in what another tab has written. Returns whether there was anything. */
  async function refresh() {
    const head = await readHead();
    if ((head?.revision ?? null) === revision) return false;
    if (head && head.previous === revision && unwritten.size === 0) {
      await readBuckets(head.changed);
      adopt(head);
    } else {
      await load();
    }
    return true;
  }

  async function writeBuckets(names) {
    const packed = names.map((name) => {
      const [vehicleId, bucket] = name.split('/');
      const vehicleRecord = replica.byVehicle.get(vehicleId);
      return [name, vehicleRecord ? packBucket(vehicleRecord, bucket) : []];
    });
    const emptied = packed.filter(([, tables]) => tables.length === 0).map(([name]) => name);
    const filled = packed.filter(([, tables]) => tables.length > 0);
    await storage.removeMany(emptied.map(keyOf));
    emptied.forEach((name) => stored.delete(name));
    await storage.setMany(filled.map(([name, tables]) => [keyOf(name), tables]));
    filled.forEach(([name]) => stored.add(name));
  }

  /** The cursor is written last, so that a write cut short is only pulled again. False if no need. */
  async function write() {
    if (unwritten.size === 0 && isSameValue(position, writtenPosition)) return false;
    const changed = [...unwritten];
    await writeBuckets(changed.filter(isPapers));
    await writeBuckets(changed.filter(isHistory));
    const head = {
      position: unconfirmed ? { ...position, cursor: null } : position,
      entries: stored.size,
      revision: newId(),
      previous: revision,
      changed,
    };
    await storage.set(headKey, head);
    unwritten.clear();
    revision = head.revision;
    writtenPosition = position;
    return true;
  }

  /** The user's access to a vehicle of this owner; with none given, to one of their own. */
  function accessTo(ownerId = accountId) {
    const otherRole = position.managed.includes(ownerId) ? 'manager' : 'driver';
    return { userId: accountId, role: ownerId === accountId ? 'owner' : otherRole };
  }

  const hasMissedAKind = () =>
    Boolean(position.cursor) && (position.skipped?.some(isKnown) ?? true);

  /** What the next pull asks for. */
  function request() {
    const cursor = heldBack?.cursor ?? position.cursor;
    return { ...(cursor && { cursor }), ...(!heldBack && hasMissedAKind() && { fromStart: true }) };
  }

  /** A vehicle whose role has changed is sent afresh, with what the new role sees. */
  function dropLostVehicles({ shared, managed = [] }) {
    const keepsRole = ({ id, ownerId }) =>
      position.managed.includes(ownerId) === managed.includes(ownerId) &&
      (managed.includes(ownerId) || shared.some(({ vehicleId }) => vehicleId === id));
    const lost = [...replica.byVehicle]
      .filter(([, { vehicle }]) => vehicle && vehicle.ownerId !== accountId && !keepsRole(vehicle))
      .map(([id]) => id);
    change(replica.removals(lost));
    position = { ...position, shared, managed };
  }

  const canWait = ({ more, shared, changes }) =>
    more &&
    !shared &&
    position.cursor &&
    changes.length < replica.size() * SHARE_WORTH_STORING &&
    changes.every(({ resource }) => RESOURCES[resource]?.tier === 'history');

  function takePage(answer) {
    const changes = [...(heldBack?.changes ?? []), ...answer.changes];
    const people = (heldBack?.people || answer.people) && { ...heldBack?.people, ...answer.people };
    const page = { ...heldBack, ...answer, changes, people };
    heldBack = answer.morePapers || canWait(page) ? page : null;
    if (heldBack) return;

    const isFromStart = !position.cursor || hasMissedAKind();
    if (!position.cursor) {
      const old = replica.removals();
      unconfirmed = old.length > 0 ? new Map(old.map((one) => [recordKey(one), one])) : null;
    }
    if (page.shared) dropLostVehicles(page);
    const whole = new Set(replica.byVehicle.keys());
    position.arriving.forEach((id) => whole.delete(id));
    const known = changes.filter(({ resource }) => isKnown(resource));
    known.forEach((one) => unconfirmed?.delete(recordKey(one)));
    change(known);
    const erased = known.filter(({ resource, record }) => resource === 'vehicles' && !record);
    change(replica.removals(erased.map(({ id }) => id)));
    if (unconfirmed && !page.more) {
      change([...unconfirmed.values()]);
      unconfirmed = null;
    }
    const unknown = changes.map(({ resource }) => resource).filter((name) => !isKnown(name));
    position = {
      ...position,
      people: people ? { ...position.people, ...people } : position.people,
      cursor: page.cursor,
      lastCursor: page.cursor,
      skipped: [...new Set([...(isFromStart ? [] : position.skipped), ...unknown])],
      caughtUp: position.caughtUp || !page.more,
      arriving: page.more ? [...replica.byVehicle.keys()].filter((id) => !whole.has(id)) : [],
    };
  }

  function restartPull() {
    position = { ...position, cursor: null };
    heldBack = null;
  }

  const endedShares = (now) =>
    position.shared
      .filter(({ until }) => until && millisOf(until) <= now)
      .map(({ vehicleId }) => vehicleId);

  function dropEndedShares(now) {
    const ended = endedShares(now);
    change(replica.removals(ended));
    // A wrong clock may have ended a share early here. The server would not send its records again
    // unasked.
    const resumed = position.shared.some(
      ({ vehicleId }) => position.endedShares.includes(vehicleId) && !ended.includes(vehicleId),
    );
    position = { ...position, endedShares: ended };
    if (resumed) restartPull();
  }

  /** Gives up stored history, which the server can send again, to make room for an edit. */
  async function evictHistory() {
    const names = [...stored].filter(isHistory);
    await storage.removeMany(names.map(keyOf));
    for (const name of names) {
      stored.delete(name);
      unwritten.add(name);
    }
  }

  return {
    byVehicle: replica.byVehicle,
    position: () => position,
    /** False until a pull has come to its end, so that some records may still be missing. */
    isWhole: () => position.caughtUp && Boolean(position.cursor) && !unconfirmed,
    accessTo,
    request,
    restartPull,
    load,
    refresh,
    write,
    takePage,
    endedShares,
    dropEndedShares,
    evictHistory,
  };
}
