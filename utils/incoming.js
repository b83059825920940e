// What other apps share. Android's library holds it only in memory, so it is put aside at once: the
// app may be ended while its user reads a sign-in code.
import { isRunningInExpoGo } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import { INCOMING, SHARED_IN } from '../constants/cacheFolders';
import { ApiError } from './ApiError.js';
import { newId } from './newId';
import { storage } from './storage';

const KEY = 'incoming';

const isFile = ({ value }) => /^(content|file):/.test(value);
const cacheFile = (folder, id) => new File(Paths.cache, folder, id);
const createFolder = (name) => new Directory(Paths.cache, name).create({ idempotent: true });

let lastTurn = Promise.resolve();
const inTurn = (work) => (lastTurn = lastTurn.then(work, work));

async function copyAside({ contentUri, originalName }) {
  const name = originalName ?? 'photo';
  const id = `${newId()}${name.match(/\.\w+$/)?.[0] ?? ''}`;
  // The library lists a file also when it could not read it. That one is refused by name later.
  const source = new File(contentUri);
  if (source.exists) await source.copy(cacheFile(INCOMING, id));
  return { id, name };
}

async function putAside(at) {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;
  try {
    createFolder(INCOMING);
    // Resolving a text that is a web address would fetch it.
    const resolved = payloads.some(isFile) ? await getResolvedSharedPayloadsAsync() : [];
    const files = await Promise.all(resolved.filter(isFile).map(copyAside));
    const text = payloads.find((payload) => !isFile(payload))?.value;
    await storage.set(KEY, [...((await storage.get(KEY)) ?? []), { at, files, text }]);
  } finally {
    clearSharedPayloads();
  }
}

/** Calls `onArrival` now and whenever something may have come. Returns the way to stop. */
export function watchIncoming({ now, onArrival, onError }) {
  // Expo Go takes no shares, and on iOS throws when asked for them.
  if (isRunningInExpoGo()) return () => {};
  const look = () =>
    inTurn(() => putAside(now())).then(onArrival, () =>
      onError(new ApiError({ reason: 'share_failed' })),
    );
  look();
  // The library announces a share with a link of its own.
  const links = Linking.addEventListener(
    'url',
    ({ url }) => url.includes('expo-sharing') && look(),
  );
  const states = AppState.addEventListener('change', (state) => state === 'active' && look());
  return () => [links, states].forEach((subscription) => subscription.remove());
}

export const hasIncoming = async () => (await storage.get(KEY)) !== null;

/** The waiting shares, once: each `{ at, files, text }`, with files for `readyFile`. */
export const takeIncoming = () =>
  inTurn(async () => {
    const shares = await storage.get(KEY);
    if (!shares) return [];
    await storage.remove(KEY);
    // From here on they are the account's, and its sign-out erases them.
    createFolder(SHARED_IN);
    for (const file of shares.flatMap(({ files }) => files)) {
      const [waiting, taken] = [cacheFile(INCOMING, file.id), cacheFile(SHARED_IN, file.id)];
      if (waiting.exists) await waiting.move(taken);
      file.uri = taken.uri;
    }
    return shares;
  });
