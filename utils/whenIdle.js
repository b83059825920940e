import { AppState } from 'react-native';

// A screen that never rests must not hold the work up for ever.
const LONGEST_WAIT_MS = 1000;

/** Resolves once the screen has nothing to draw. */
export const whenIdle = () =>
  new Promise((resolve) => {
    // Out of sight nothing is drawn, and timers all but stop.
    if (AppState.currentState !== 'active') resolve();
    // Safari has no idle callback.
    else if (!globalThis.requestIdleCallback) setTimeout(resolve);
    else globalThis.requestIdleCallback(resolve, { timeout: LONGEST_WAIT_MS });
  });
