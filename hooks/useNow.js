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

const thisMinute = () => toInstant(Math.floor(Date.now() / MINUTE) * MINUTE);

/** The current instant, to the minute. */
export const useNow = () => useSyncExternalStore(subscribe, thisMinute);
