import { dateInTanzania } from '../domain/time.js';
import { useClock } from './useNow';

/** Today's date in Tanzania, which moves on while the app stays open. */
export const useToday = () => useClock(dateInTanzania);
