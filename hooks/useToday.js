import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dateInTanzania, MINUTE } from '../domain/time.js';

function subscribe(check) {
  const timer = setInterval(check, MINUTE);
  const wakeUps = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    wakeUps?.remove();
  };
}

/** Today's date in Tanzania, which moves on while the app stays open. */
export const useToday = () => useSyncExternalStore(subscribe, () => dateInTanzania(Date.now()));
