import { createLocks } from './createLocks.js';

/** What browser tabs need to share one storage. A phone runs one copy, so nobody is listening. */
export const tabs = {
  withLock: createLocks(),
  announce() {},
  listen: () => () => {},
};
