import { screens, tabsOf } from './registry';
import { screenComponents } from './screenComponents';

// Lets the screen that has just opened finish drawing.
const SETTLE_MS = 600;

/**
 * Readies the screens that a role is likely to open next, one at a time, and returns the way to
 * stop. Only a browser that has the app stored does so: there it saves a wait and costs no data.
 */
export function loadAhead(role) {
  const names = [...screens.filter(({ ahead }) => ahead === role), ...tabsOf(role)].map(
    ({ name }) => name,
  );

  async function loadNext() {
    if (!globalThis.navigator?.serviceWorker?.controller) return;
    // A screen that fails here is tried again when it is opened.
    while (names.length > 0) await screenComponents[names.shift()].preload?.().catch(() => {});
  }

  const timer = setTimeout(loadNext, SETTLE_MS);
  return () => {
    clearTimeout(timer);
    names.length = 0;
  };
}
