// What a driver has paid and owes. It needs only what that driver sees, so both sides get one figure.
import { dayNumber } from '../dates.js';
import { DAYS_PER } from '../records/resources/hesabu.js';
import { countedHandIns, inEntryOrder, turnOfEntry } from './handIns.js';

const sumOf = (entries) => entries.reduce((sum, { amountTzs }) => sum + amountTzs, 0);

/** A turn's rates and excused days, oldest first. */
export function termsOf({ rates, excusedDays }, turn) {
  const own = (all) => all.filter((one) => one.assignmentId === turn.id).sort(inEntryOrder);
  return { rates: own(rates), excusedDays: own(excusedDays) };
}

/** A turn's counted hand-ins up to a date, oldest first. */
export function paymentsOf(vehicleRecord, turn, date) {
  const turnOf = turnOfEntry(vehicleRecord);
  return countedHandIns(vehicleRecord)
    .filter((one) => one.date <= date && turnOf(one)?.id === turn.id)
    .sort(inEntryOrder);
}

/** Says whether a day is excused. Days must be asked in order. */
function excuserOf(excusedDays) {
  let [next, last] = [0, -Infinity];
  return (day) => {
    for (; next < excusedDays.length && dayNumber(excusedDays[next].date) <= day; next += 1) {
      last = Math.max(last, dayNumber(excusedDays[next].until ?? excusedDays[next].date));
    }
    return day <= last;
  };
}

/**
 * What a rate has made due by `today`, as `{ days, amountTzs }`. A day or week is due on its last day.
 * A week that is cut short is due for its days, on the day after, so that no earlier balance changes.
 */
function chargesOf({ amountTzs, per, first, last }, today, isExcused) {
  const length = DAYS_PER[per];
  const charges = [];
  for (let start = first; start <= last; start += length) {
    const end = Math.min(start + length - 1, last);
    if (Math.min(start + length - 1, last + 1) > today) break;
    let days = 0;
    for (let day = start; day <= end; day += 1) days += isExcused(day) ? 0 : 1;
    charges.push({ days, end, amountTzs: Math.round((amountTzs * days) / length) });
  }
  return charges;
}

/** The rates that have held on some day up to `date`, each with its `first` and `last` day's number. */
function stretchesOf(rates, { since, lastDay }, date) {
  const end = lastDay ? dayNumber(lastDay) : Infinity;
  return rates
    .map((rate, index) => ({
      ...rate,
      first: Math.max(dayNumber(rate.date), dayNumber(since)),
      last: Math.min(rates[index + 1] ? dayNumber(rates[index + 1].date) - 1 : Infinity, end),
    }))
    .filter(({ first, last }) => first <= Math.min(last, dayNumber(date)));
}

/** Payments settle the oldest days first. Gives the charges that are left, each with its unpaid `days`. */
function unpaidOf(charges, paidTzs) {
  let left = paidTzs;
  return charges.flatMap(({ days, end, amountTzs }) => {
    const unpaid = amountTzs - Math.max(left, 0);
    left -= amountTzs;
    return unpaid > 0 ? [{ end, days: Math.ceil((unpaid * days) / amountTzs) }] : [];
  });
}

/**
 * A turn's hesabu at the end of `date`, or null before it has a rate. It counts from `since`, the first
 * rate's day. `owedTzs` is negative when paid ahead; `mkataba` is `{ totalTzs, paidTzs }` or null.
 */
export function balanceOf(vehicleRecord, turn, date) {
  const { rates, excusedDays } = termsOf(vehicleRecord, turn);
  const stretches = stretchesOf(rates, turn, date);
  if (stretches.length === 0) return null;

  const isExcused = excuserOf(excusedDays);
  const charges = [];
  let [dueTzs, dueBeforeMkataba] = [0, null];
  for (const rate of stretches) {
    dueBeforeMkataba = rate.totalTzs ? (dueBeforeMkataba ?? dueTzs) : null;
    const most = rate.totalTzs ? dueBeforeMkataba + rate.totalTzs : Infinity;
    for (const charge of chargesOf(rate, dayNumber(date), isExcused)) {
      const amountTzs = Math.max(0, Math.min(charge.amountTzs, most - dueTzs));
      charges.push({ ...charge, amountTzs });
      dueTzs += amountTzs;
    }
  }

  const [rate, since] = [stretches.at(-1), stretches[0].date];
  const paidTzs = sumOf(paymentsOf(vehicleRecord, turn, date).filter((one) => one.date >= since));
  const unpaid = unpaidOf(charges, paidTzs);
  return {
    since,
    rate,
    dueTzs,
    paidTzs,
    owedTzs: dueTzs - paidTzs,
    daysBehind: unpaid.reduce((sum, { days }) => sum + days, 0),
    isDueToday: unpaid[0]?.end === dayNumber(date),
    mkataba: rate.totalTzs
      ? { totalTzs: rate.totalTzs, paidTzs: Math.max(0, paidTzs - dueBeforeMkataba) }
      : null,
  };
}
