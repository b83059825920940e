// The signed-in account's record store, as zustand state, and when it syncs.
import { create } from 'zustand';
import { BOOKING, HIRE } from '../constants/jobKinds';
import { ENDING } from '../domain/sessionEndings.js';
import { MINUTE, SECOND, millisOf } from '../domain/time.js';
import { api } from '../utils/api';
import { ApiError } from '../utils/ApiError.js';
import { openFileStore } from '../utils/files';
import { isMetered, watchMetered } from '../utils/network';
import { newId } from '../utils/newId';
import { storage } from '../utils/storage';
import { tabs } from '../utils/tabs';
import { whenIdle } from '../utils/whenIdle';
import { currentMillis, restoreClock, useClockOffset } from './clock';
import { useConnection } from './connection';
import { forgetAnswersUnder } from './keptAnswers';
import { RESYNC, onRealtime } from './realtime';
import { EMPTY_STATE, createRecordStore } from './records/createRecordStore.js';
import { createTransport } from './records/createTransport.js';
import { findFormerAccounts, markUnknown } from './records/formerAccounts.js';
import { currentAccountId, useSession } from './session';

const FIRST_RETRY_MS = 5 * SECOND;
const LONGEST_RETRY_MS = 5 * MINUTE;

export const useRecordState = create(() => EMPTY_STATE);

let account = null;

/** `{ store, files, sync }` of the signed-in account. */
export function currentRecords() {
  if (!account) throw new ApiError({ status: 401, reason: 'signed_out' });
  return account;
}

function openAccount(accountId) {
  const { user } = useSession.getState();
  const files = openFileStore(accountId);
  const transport = createTransport(api, accountId);
  const onState = (state) => useRecordState.setState(state);
  const platform = { accountId, storage, files, transport, tabs, newId, onState };
  const store = createRecordStore({
    ...platform,
    isMetered,
    whenIdle,
    openFiles: openFileStore,
    formerAccounts: () => findFormerAccounts(storage, user),
    now: currentMillis,
    clockRead: restoreClock(),
  });
  let isOpen = true;
  let retryDelay = FIRST_RETRY_MS;
  let retryTimer;
  let shareTimer;

  function retryLater() {
    clearTimeout(retryTimer);
    if (isOpen) retryTimer = setTimeout(sync, retryDelay);
    retryDelay = Math.min(retryDelay * 2, LONGEST_RETRY_MS);
  }

  async function sync() {
    if (!isOpen || !useConnection.getState().online) return;
    const succeeded = await store.sync();
    const filesSynced = store.syncFiles();
    if (!succeeded) retryLater();
    filesSynced.then(() => {
      if (succeeded) retryDelay = FIRST_RETRY_MS;
    }, retryLater);
  }

  // Timers stand still while a phone sleeps, so a distant end is approached a minute at a time.
  async function followShares() {
    await store.dropEndedShares().catch(() => {});
    clearTimeout(shareTimer);
    const waits = store
      .getState()
      .shared.map(({ until }) => millisOf(until ?? 0) - currentMillis())
      .filter((wait) => wait > 0);
    if (isOpen && waits.length > 0)
      shareTimer = setTimeout(followShares, Math.min(MINUTE, ...waits));
  }

  // A fleet's bookings and hires leave with it. The user's own are fetched again.
  const forgetManagedJobs = () =>
    Promise.all([BOOKING, HIRE].map(({ path }) => forgetAnswersUnder(path, accountId))).catch(
      console.warn,
    );

  const stops = [
    onRealtime('record.changed', sync),
    onRealtime(RESYNC, sync),
    watchMetered((metered) => !metered && store.getState().download && sync()),
    useConnection.subscribe((now, before) => {
      const wokeUp = now.foreground && !before.foreground;
      if (wokeUp) followShares();
      if (wokeUp || (now.online && !before.online)) sync();
    }),
    // A share that a wrong clock ended is fetched again.
    useClockOffset.subscribe(() => followShares().then(sync)),
    useRecordState.subscribe((now, before) => {
      if (now.shared !== before.shared && now.shared.length > 0) followShares();
      if (before.managed.some((ownerId) => !now.managed.includes(ownerId))) forgetManagedJobs();
    }),
  ];
  sync();

  function close() {
    isOpen = false;
    store.close();
    stops.forEach((stop) => stop());
    clearTimeout(retryTimer);
    clearTimeout(shareTimer);
    useRecordState.setState(EMPTY_STATE);
  }

  return { accountId, store, files, sync, close };
}

function follow(accountId) {
  if (account?.accountId === accountId) return;
  account?.close();
  account = accountId ? openAccount(accountId) : null;
}

/** Switches with the session in the same tick, so no render shows one account another's records. */
export function watchRecords() {
  follow(currentAccountId());
  const stop = useSession.subscribe(({ user, ending }) => {
    follow(user?.id);
    if (ending?.reason === ENDING.unknown) markUnknown(storage, ending.userId).catch(console.warn);
  });
  return () => {
    stop();
    follow(undefined);
  };
}
