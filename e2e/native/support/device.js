import { Directory, File, Paths } from 'expo-file-system';

const freshDevice = () => ({
  online: true,
  permissions: { camera: true, photos: true, location: true, notifications: true },
  position: { latitude: -6.8161, longitude: 39.2803 },
  secrets: new Map(),
  /** Files that the next pickers return, as `{ name, type, bytes }`. With none, a picker is cancelled. */
  picks: [],
  /** Keeps the next camera or gallery in front of the app, so that it does not answer. */
  staysInPicker: false,
  /** The library's own state, which lasts until the app is loaded again. */
  picker: { isOpen: false, isRegistered: true },
  /** The photo that the library hands to an app that was ended behind the camera. */
  interruptedPick: null,
  /** How often the app has asked to be loaded again. */
  reloads: 0,
  /** What another app has shared: texts, and files as `{ name, type, bytes }`. */
  incoming: [],
  /** What went to the share sheet, as `{ uri, bytes, ...options }`. */
  shared: [],
  /** Pending system notifications by their identifier. */
  notifications: new Map(),
  /** The options of the date dialog that Android is showing. */
  dateDialog: null,
});

/** The state behind the stand-ins for native modules. Tests read and set it. */
export const device = freshDevice();

export const resetDevice = () => Object.assign(device, freshDevice());

const listeners = new Set();

export function subscribe(topic, listener) {
  const entry = { topic, listener };
  listeners.add(entry);
  return { remove: () => listeners.delete(entry) };
}

export function publish(topic, value) {
  for (const entry of [...listeners]) if (entry.topic === topic) entry.listener(value);
}

export const askPermission = (name) => async () => {
  const granted = device.permissions[name];
  return {
    granted,
    status: granted ? 'granted' : 'denied',
    canAskAgain: granted,
    expires: 'never',
  };
};

let cachedFiles = 0;

export function writeToCache(name, bytes, folderName = 'Sample') {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, `${++cachedFiles}.${name.split('.').pop()}`);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export const readFile = (uri) => Buffer.from(new File(uri).bytesSync());
