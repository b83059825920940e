// When a reminder may make a phone ring.
import { addDays } from './dates.js';
import { dateInTanzania, instantInTanzania, MINUTE, timeInTanzania, toInstant } from './time.js';

export const NOTICE_HOUR = 8;
export const NOTICE_TIME = `0${NOTICE_HOUR}:00`;
const NIGHTFALL = '21:00';

/** How long something just typed in has to stand, as it may be a typo or half of a history. */
export const SETTLING_TIME = 10 * MINUTE;

/** The instant itself by day, and the next morning by night. */
export function byDay(instant) {
  const [date, time] = [dateInTanzania(instant), timeInTanzania(instant)];
  if (time < NOTICE_TIME) return instantInTanzania(date, NOTICE_TIME);
  return time < NIGHTFALL ? toInstant(instant) : instantInTanzania(addDays(date, 1), NOTICE_TIME);
}
