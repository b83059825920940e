// Calendar dates are `YYYY-MM-DD` strings: they compare as text and belong to no time zone.
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';

const DAY_MS = 86_400_000;
const pad = (number) => String(number).padStart(2, '0');
const joinDate = (year, month, day) => `${year}-${pad(month)}-${pad(day)}`;

export function dateParts(date) {
  return { year: +date.slice(0, 4), month: +date.slice(5, 7), day: +date.slice(8, 10) };
}

/** Noon in the device's own zone, where no clock change can move the day. For date pickers too. */
export function toLocalDate(date) {
  const { year, month, day } = dateParts(date);
  return new Date(year, month - 1, day, 12);
}

export const fromLocalDate = (local) =>
  joinDate(local.getFullYear(), local.getMonth() + 1, local.getDate());

export const addDays = (date, days) => fromLocalDate(addDaysToDate(toLocalDate(date), days));

/** Clamps to the end of a shorter month. */
export const addMonths = (date, months) =>
  fromLocalDate(addMonthsToDate(toLocalDate(date), months));

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Days since 1970, for rules that walk through many dates. */
export const dayNumber = (date) => Date.parse(date) / DAY_MS;

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

const MONTH_NAMES = [
  'january januari',
  'february februari',
  'march machi',
  'april aprili',
  'may mei',
  'june juni',
  'july julai',
  'august agosti',
  'september septemba',
  'october oktoba',
  'november novemba',
  'december desemba disemba',
].map((names) => names.split(' '));

const monthNumber = (word) =>
  MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun|juma|alhamisi|ijumaa)[a-z]*[.,\s]+/;
const TIME_OF_DAY = /[t,\s]+\d{1,2}:\d\d.*$/;

function splitDate(text) {
  const bare = text.toLowerCase().trim().replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
  // A number pad may have no separator.
  const digitsOnly =
    /^(\d\d)(\d\d)((?:19|20)\d\d)$/.exec(bare) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(bare);
  if (digitsOnly) return digitsOnly.slice(1);
  return bare.replace(/(\d)(?:st|nd|rd|th)\b/, '$1').match(/\d+|[a-z]+/g) ?? [];
}

function orderParts([first, second, third], monthFirst) {
  if (/^\d{4}$/.test(first)) return [first, second, third];
  const startsWithMonth = /^[a-z]/.test(first) || (monthFirst && /^\d/.test(second));
  return startsWithMonth ? [third, first, second] : [third, second, first];
}

/** Reads a date as people write it, day first unless told otherwise: `{ value }` or `{ problem }`. */
export function readDate(text, { monthFirst = false } = {}) {
  const parts = splitDate(String(text));
  if (parts.length !== 3) return { problem: 'date_unclear' };
  const [yearText, monthText, dayText] = orderParts(parts, monthFirst);
  const month = /^[a-z]{3}/.test(monthText) ? monthNumber(monthText) : Number(monthText);
  if (!month || !/^(?:\d\d|\d{4})$/.test(yearText) || !/^\d\d?$/.test(dayText)) {
    return { problem: 'date_unclear' };
  }
  const century = Number(yearText) < 70 ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  if (year < 1900 || year > 2100) return { problem: 'date_year' };
  if (!isExists(year, month - 1, Number(dayText))) return { problem: 'date_impossible' };
  return { value: joinDate(year, month, Number(dayText)) };
}
