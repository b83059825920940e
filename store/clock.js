// The app's one source of the time. A phone's own clock can be a day or a year out.
import { create } from 'zustand';
import { api } from '../utils/api';
import { createClock } from '../utils/createClock.js';
import { storage } from '../utils/storage';

/** The device's own clock, right or wrong: only for measuring a wait. */
// eslint-disable-next-line no-restricted-syntax -- the one place that reads it
export const deviceMillis = () => Date.now();

/** Milliseconds to add to the device's clock; 0 while it is right. */
export const useClockOffset = create(() => 0);

const clock = createClock({
  deviceMillis,
  steadyMillis: () => performance.now(),
  storage,
  onChange: (offset) => useClockOffset.setState(offset),
});
clock.follow(api);

/** Milliseconds by the server's clock once that has been heard, offline and after a restart too. */
export const currentMillis = clock.now;

export const restoreClock = clock.restore;
