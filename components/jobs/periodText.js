import { dateInTanzania } from '../../domain/time.js';

/** From when to when. A period within one day names the day once. */
export function periodText({ start, end }, t, format) {
  const isOneDay = dateInTanzania(start) === dateInTanzania(end);
  const until = isOneDay ? format.time(end) : format.dateTime(end);
  return t('jobs.period', { start: format.dateTime(start), end: until });
}
