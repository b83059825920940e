import { useSyncExternalStore } from 'react';
import { MINUTE, SECOND, toInstant } from '../domain/time.js';
import { currentMillis, useClockOffset } from '../store/clock';
import { useConnection } from '../store/connection';

function subscribe(onTick) {
  const timer = setInterval(onTick, 10 * SECOND);
  // Timers stand still while a phone sleeps.
  const stops = [useConnection.subscribe(onTick), useClockOffset.subscribe(onTick)];
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}

/** `read(millis)`, drawn again only when it changes. */
export const useClock = (read) => useSyncExternalStore(subscribe, () => read(currentMillis()));

/** The current instant, to the minute. */
export const useNow = () => useClock((millis) => toInstant(Math.floor(millis / MINUTE) * MINUTE));
