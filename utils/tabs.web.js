import { createEmitter } from './createEmitter.js';
import { createLocks } from './createLocks.js';

const fromOtherTabs = createEmitter();
const channel = new BroadcastChannel('garage-tabs');
channel.onmessage = ({ data }) => fromOtherTabs.emit(data.topic, data.message);

export const tabs = {
  // Web Locks exist only on HTTPS and localhost.
  withLock: navigator.locks ? (name, task) => navigator.locks.request(name, task) : createLocks(),
  announce: (topic, message) => channel.postMessage({ topic, message }),
  listen: fromOtherTabs.on,
};
