// A reading is what the dashboard showed. One with `oldOdometerKm` is the first of a new odometer,
// fitted when the old one showed that much; so distances come from `distanceTravelled`, never from
// subtracting two readings.
import { addDays, daysBetween } from '../dates.js';
import { READING_RESOURCES } from './resources.js';
import { recordsOf } from './vehicleRecord.js';

// More than a long-haul lorry covers, so a leap this large is probably a mistyped digit.
const LEAP = { km: 5000, kmPerDay: 1000 };

/** How many of the latest readings and replacements say how a vehicle is driven now. */
export const RECENT = { readings: 500, replacements: 100 };
// A service is put before at most this many higher readings of its day.
const MOST_PASSED = 50;

const compareText = (a = '', b = '') => (a < b ? -1 : Number(a > b));

/** Service records, oldest first; within one day the odometer tells the order. */
export const byDate = (a, b) =>
  compareText(a.date, b.date) ||
  (a.odometerKm ?? 0) - (b.odometerKm ?? 0) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id);

const byEntry = (a, b) =>
  compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt) || byDate(a, b);

/** A driver gets the reading of an entry that they do not see as a copy, under the vehicle's id. */
const isCopy = ({ id, vehicleId }) => Boolean(id) && id === vehicleId;

/** The kind of entry that a reading is, since a service or an expense can carry one. */
export function resourceOfReading(reading) {
  if ('description' in reading) return 'service-records';
  return 'amountTzs' in reading ? 'expenses' : 'odometer-readings';
}

export const isCarried = (reading) =>
  isCopy(reading) || resourceOfReading(reading) !== 'odometer-readings';

export const isReplacement = ({ oldOdometerKm }) => typeof oldOdometerKm === 'number';

/** Oldest first. One told twice on a day, as from two phones, happened once. */
export function replacementsIn(readings) {
  const told = readings.filter(isReplacement).sort(byEntry);
  return told.filter(({ date }, index) => date !== told[index + 1]?.date);
}

/** On the day of a replacement, a reading belongs to the odometer that it is closer to. */
function isBefore(replacement, { date, odometerKm }) {
  if (date !== replacement.date) return date < replacement.date;
  const gapTo = (km) => Math.abs(odometerKm - km);
  return gapTo(replacement.oldOdometerKm) < gapTo(replacement.odometerKm);
}

const carriedOver = (replacements) =>
  replacements.reduce((sum, { oldOdometerKm, odometerKm }) => sum + oldOdometerKm - odometerKm, 0);

/**
 * Given a vehicle's readings, the function that says how far it had travelled at any
 * `{ date, odometerKm }`: what its first odometer would have shown, had it never been replaced.
 */
export function distanceTravelled(readings) {
  const replacements = replacementsIn(readings);
  const carried = [0];
  for (const one of replacements) carried.push(carried.at(-1) + carriedOver([one]));
  return (reading) => {
    let [fitted, most] = [0, replacements.length];
    while (fitted < most) {
      const middle = (fitted + most) >> 1;
      if (isBefore(replacements[middle], reading)) most = middle;
      else fitted = middle + 1;
    }
    return reading.odometerKm + carried[fitted];
  };
}

/** Each reading as `{ date, travelledKm }`. */
export function withDistances(readings) {
  const travelledAt = distanceTravelled(readings);
  return readings.map((reading) => ({ date: reading.date, travelledKm: travelledAt(reading) }));
}

/** What the dashboard showed, or will show, at a distance travelled. */
export function odometerKmAt(readings, travelledKm) {
  const travelledAt = distanceTravelled(readings);
  const fitted = replacementsIn(readings).filter((one) => travelledAt(one) < travelledKm);
  return travelledKm - carriedOver(fitted);
}

/** A service or a fill is often written down after the drive home, and then came before that higher reading. */
const wasDrivenOnTo = (service, { date, odometerKm }) =>
  date === service.date &&
  odometerKm > service.odometerKm &&
  odometerKm - service.odometerKm <= LEAP.kmPerDay;

/** Oldest first. Within one day the one entered last stands, even if it is lower. */
function inOrder(readings) {
  const replacedOn = new Map(replacementsIn(readings).map((one) => [one.date, one]));
  const sideOf = (reading) => {
    const replacement = replacedOn.get(reading.date);
    if (!replacement || replacement === reading) return 0;
    return isBefore(replacement, reading) ? -1 : 1;
  };
  const sorted = readings.sort(
    (a, b) => compareText(a.date, b.date) || sideOf(a) - sideOf(b) || byEntry(a, b),
  );
  const ordered = [];
  for (const reading of sorted) {
    const staysAfter = (one) =>
      !isCarried(reading) || isReplacement(one) || !wasDrivenOnTo(reading, one);
    const earliest = Math.max(0, ordered.length - MOST_PASSED);
    let at = ordered.length;
    while (at > earliest && !staysAfter(ordered[at - 1])) at -= 1;
    ordered.splice(at, 0, reading);
  }
  return ordered;
}

function entriesWithReading(vehicleRecord) {
  const all = READING_RESOURCES.flatMap((resource) => recordsOf(vehicleRecord, resource)).filter(
    ({ odometerKm }) => odometerKm !== null,
  );
  // A driver's copy of the latest reading may repeat their own fuel entry, which they already have.
  const copy = all.find(isCopy);
  const hasOriginal =
    copy && vehicleRecord.expenses?.some(({ createdAt }) => createdAt === copy.createdAt);
  return hasOriginal ? all.filter((one) => one !== copy) : all;
}

/** Every known reading of a VehicleRecord, whichever kind of entry carries it, oldest first. */
export const readingsOf = (vehicleRecord) => inOrder(entriesWithReading(vehicleRecord));

const byArrival = (a, b) =>
  compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

/** The RECENT part of `readingsOf`. Reminders use no more, so the server need read no more. */
export function recentReadingsOf(vehicleRecord) {
  const all = entriesWithReading(vehicleRecord);
  const replacements = all.filter(isReplacement).sort(byDate).slice(-RECENT.replacements);
  return inOrder([...new Set([...replacements, ...all.sort(byArrival).slice(-RECENT.readings)])]);
}

export const currentOdometerKm = (vehicleRecord) =>
  recentReadingsOf(vehicleRecord).at(-1)?.odometerKm ?? null;

/**
 * The reading that a new one of `date` takes the place of: its author's own, if nothing was entered
 * for that day since.
 */
export function readingToOverwrite(readings, { date, userId }) {
  const [last, previous] = readings
    .filter((reading) => reading.date === date)
    .sort((a, b) => byEntry(b, a));
  if (!last || last.createdAt === previous?.createdAt) return null;
  return last.updatedBy === userId && !isCarried(last) && !isReplacement(last) ? last : null;
}

// Sorts after every instant.
const NOT_ENTERED_YET = 'later';

/**
 * Why a form should question a new or edited reading, or null: `{ doubt, date, km }`, the doubt being
 * `lower`, `higher` or `leap`, and the rest the reading that it disagrees with.
 */
export function doubtAbout(readings, given) {
  const stored = readings.find(({ id }) => id === given.id);
  const reading = { createdAt: NOT_ENTERED_YET, ...stored, ...given };
  const all = inOrder([...readings.filter((one) => one !== stored), reading]);
  const travelledAt = distanceTravelled(all);
  const [before, after] = [-1, 1].map((step) => all[all.indexOf(reading) + step]);
  const against = (doubt, { date, odometerKm }, km = odometerKm) => ({ doubt, date, km });

  const driven = before && travelledAt(reading) - travelledAt(before);
  if (driven < 0) return against('lower', before);
  if (after && travelledAt(after) < travelledAt(reading)) {
    return against('higher', after, after.oldOdometerKm ?? after.odometerKm);
  }
  const isLeap = before && driven > LEAP.km + LEAP.kmPerDay * daysBetween(before.date, given.date);
  return isLeap ? against('leap', before) : null;
}

/** Each two neighbours of sorted `readings` between which the distance runs backwards. */
export function backwardSteps(readings) {
  const travelledAt = distanceTravelled(readings);
  return readings
    .slice(1)
    .map((reading, index) => [readings[index], reading])
    .filter(([earlier, later]) => travelledAt(later) < travelledAt(earlier));
}

// A few days say little about how a vehicle is driven.
const MIN_DAYS_FOR_A_PACE = 7;

/** Kilometres a day over about the last year of `withDistances`, or null when they cannot tell. */
export function dailyKm(distances) {
  const last = distances.at(-1);
  if (!last) return null;
  const yearBefore = addDays(last.date, -365);
  const latestUsable = addDays(last.date, -MIN_DAYS_FOR_A_PACE);
  const usable = distances.filter(
    ({ date, travelledKm }) => travelledKm < last.travelledKm && date <= latestUsable,
  );
  const first = usable.find(({ date }) => date >= yearBefore) ?? usable.at(-1);
  return first ? (last.travelledKm - first.travelledKm) / daysBetween(first.date, last.date) : null;
}
