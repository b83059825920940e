// East Africa Time is UTC+3 all year, so a fixed offset is exact and needs no `Intl`.
// An instant may be a Date, an ISO string or milliseconds; instants are returned as ISO strings.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The answer to every request but a GET or HEAD tells the server's time here, in milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';
/** How long `GET /me/news` waits for news: less than the minute after which proxies give up. */
export const NEWS_WAIT_MS = 50 * SECOND;

export const millisOf = (instant) => new Date(instant).getTime();
export const toInstant = (instant) => new Date(instant).toISOString();
export const later = (instant, millis) => toInstant(millisOf(instant) + millis);

const wallClock = (instant) => later(instant, 3 * HOUR);

export const dateInTanzania = (instant) => wallClock(instant).slice(0, 10);

/** `HH:mm` */
export const timeInTanzania = (instant) => wallClock(instant).slice(11, 16);

export const instantInTanzania = (date, time) => toInstant(`${date}T${time}:00+03:00`);

function partOfDay(hour) {
  if (hour >= 19 || hour < 4) return 'usiku';
  if (hour < 6) return 'alfajiri';
  if (hour < 12) return 'asubuhi';
  return hour < 16 ? 'mchana' : 'jioni';
}

/** Swahili counts hours from six: `08:30` is `saa 2:30 asubuhi`. */
export function swahiliTime(time) {
  const hour = Number(time.slice(0, 2));
  return `saa ${(hour + 6) % 12 || 12}:${time.slice(3, 5)} ${partOfDay(hour)}`;
}

/** Swahili shows both clocks, because people miss appointments over the six hours between them. */
export const formatTime = (time, language) =>
  language === 'sw' ? `${swahiliTime(time)} (${time})` : time;
