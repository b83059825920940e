import { useSyncExternalStore } from 'react';
import { MINUTE, SECOND, toInstant } from '../domain/time.js';
import { useConnection } from '../store/connection';

function subscribe(onTick) {
  const timer = setInterval(onTick, 10 * SECOND);
  // Timers stand still while a phone sleeps.
  const stop = useConnection.subscribe(onTick);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** `read(millis)`, drawn again only when it changes. */
export const useClock = (read) => useSyncExternalStore(subscribe, () => read(Date.now()));

/** The current instant, to the minute. */
export const useNow = () => useClock((millis) => toInstant(Math.floor(millis / MINUTE) * MINUTE));
