// Chooses a paper's start and expiry, and leaves out what the paper itself does not bear out.
import { addDays, addMonths, daysBetween } from '../dates.js';
import { groupBy } from '../groupBy.js';
import { neverExpires, PAPER_PRESETS } from '../records/paperPresets.js';
import { withRoles } from './dateRoles.js';
import { cellAt, confidenceOf } from './sheet.js';
import { findDates, findLengths } from './writtenDates.js';

// More dates than these make a statement or a list, not one paper.
const MOST_DATES = 120;
const SHORTER_MONTHS = { 12: [1, 2, 3, 4, 6, 9], 60: [12, 36] };
// How far OCR must trust a date that nothing bears out, and one that a less usual length does.
const SURE = 0.85;
const LIKELY = 0.6;
const BOUGHT_AHEAD_MONTHS = 4;
const OLDEST_MONTHS = 15 * 12;

const lastDayOf = (start, { months, days = 0 }) => addDays(addMonths(start, months), days - 1);

/** Most papers end on the day before the anniversary, and some on it. */
const lasts = (start, end, length) => [0, 1].includes(daysBetween(lastDayOf(start, length), end));

const differInOneDigit = (a, b) => [...a].filter((digit, at) => digit !== b[at]).length === 1;

/** One for each value, at its clearest place; a date that is written twice is sure. */
function distinct(dates, role) {
  const ofRole = dates.filter((date) => date.role === role && date.value);
  return [...groupBy(ofRole, (date) => date.value).values()].map((same) => ({
    ...same.reduce((best, date) => (date.confidence > best.confidence ? date : best)),
    ...(same.length > 1 && { confidence: 1, isRepeated: true }),
  }));
}

const only = (items) => (items.length === 1 ? items[0] : null);

function isUsual(start, end, { months, stated }) {
  // The anniversary is also what a misread last digit gives.
  const fits = (length) =>
    end.confidence >= LIKELY
      ? lasts(start.value, end.value, length)
      : lastDayOf(start.value, length) === end.value;
  if (fits({ months }) || stated.some(fits)) return true;
  const isShorter = SHORTER_MONTHS[months].some((shorter) => fits({ months: shorter }));
  return isShorter && Math.min(start.confidence, end.confidence) >= LIKELY;
}

/** Cover can run for any number of days, but a misread date looks just like that. */
function isBelievable(start, end, { months, isScanned }) {
  if (end.value <= start.value || end.value > addMonths(start.value, months + 3)) return false;
  const isAmerican =
    start.monthFirst &&
    end.monthFirst &&
    [months, ...SHORTER_MONTHS[months]].some((n) =>
      lasts(start.monthFirst, end.monthFirst, { months: n }),
    );
  if (isAmerican) return false;
  if (!isScanned || (start.isRepeated && end.isRepeated)) return true;
  const isNearMiss = [0, 1].some((days) =>
    differInOneDigit(lastDayOf(start.value, { months, days }), end.value),
  );
  return !isNearMiss && Math.min(start.confidence, end.confidence) >= SURE;
}

function fromLength(sheet, start, { stated }) {
  const length = only([
    ...groupBy(stated, ({ months, days }) => `${months} ${days}`).values(),
  ])?.[0];
  if (!length || Math.min(start.confidence, confidenceOf(sheet, length)) < SURE) return null;
  // Small print counts days for many things.
  const linesApart = cellAt(sheet, length.start).line.index - cellAt(sheet, start.start).line.index;
  if (Math.abs(linesApart) > (length.days ? 1 : 3)) return null;
  return { start: length.start, end: length.end, value: lastDayOf(start.value, length) };
}

/** Where labels are lost, two dates that span the usual length to the day can only be the period. */
function unlabelledPeriod(dates, { months }) {
  const among = (...roles) => roles.flatMap((role) => distinct(dates, role));
  const ends = among('end').length ? among('end') : among(null);
  const starts = among('start').length ? among('start') : among('issued', null);
  const pairs = starts.flatMap((issueDate) => {
    const lastDay = lastDayOf(issueDate.value, { months });
    const expiryDate = ends.find(
      ({ value, role }) => value === lastDay && !(role && issueDate.role),
    );
    return expiryDate ? { issueDate, expiryDate } : [];
  });
  return among('end').length > 1 ? null : only(pairs);
}

function choose(sheet, dates, kind, rules) {
  const [named, ends, issues] = ['start', 'end', 'issued'].map((role) => distinct(dates, role));
  // Cover is often bought days before it starts; other papers run from their issue.
  const starts = named.length || kind.type === 'insurance' ? named : issues;
  const sure = (date) => (date?.confidence >= SURE ? date : null);
  if (neverExpires(kind)) return { issueDate: sure(only(issues)) };

  const pairs = starts.flatMap((start) =>
    ends
      .filter((end) => isUsual(start, end, rules))
      .map((end) => ({ issueDate: start, expiryDate: end })),
  );
  const [start, end] = [only(starts), only(ends)];
  // Only OCR excuses a second, different expiry: in exact text it is another vehicle's or paper's.
  const isExplained = ({ expiryDate }) =>
    ends.every((other) => other === expiryDate || (sheet.isScanned && !sure(other)));
  if (pairs.length > 1) return { expiryDate: end };
  if (pairs.length) return isExplained(pairs[0]) ? pairs[0] : {};
  const unlabelled = unlabelledPeriod(dates, rules);
  if (unlabelled) return unlabelled;
  if (start && end && isBelievable(start, end, rules)) return { issueDate: start, expiryDate: end };
  if (start && !ends.length) {
    return { issueDate: sure(start), expiryDate: fromLength(sheet, start, rules) };
  }
  if (!end) return {};
  if (starts.length) {
    const outweighs = sheet.isScanned && end.isRepeated && !starts.some(sure);
    return { expiryDate: outweighs ? end : null };
  }
  if (issues.some(({ value }) => value > end.value)) return {};
  const isBorneOut = [...issues, ...distinct(dates, null)].some((date) =>
    isUsual(date, end, rules),
  );
  // A smudged label may be that of another paper's expiry.
  const isClear = sure(end) && end.labelConfidence >= LIKELY;
  return { expiryDate: isBorneOut || end.isRepeated || isClear ? end : null };
}

/** `{ issueDate, expiryDate }`, each `{ value, start, end }` or missing. */
export function findPeriod(sheet, kind, today) {
  const found = findDates(sheet);
  if (found.length > MOST_DATES) return {};
  // One date that can only be month first puts every other date in numbers in doubt.
  const isMonthFirst = !sheet.isScanned && found.some(({ value }) => !value);
  const dates = withRoles(sheet, found, kind).map((date) =>
    isMonthFirst && date.monthFirst && date.value !== date.monthFirst
      ? { ...date, value: date.value ? null : date.monthFirst }
      : date,
  );
  const months = PAPER_PRESETS[kind.preset]?.months ?? 12;
  const stated = findLengths(sheet)
    .slice(0, MOST_DATES)
    .filter(
      (length) => length.months <= months && length.days <= 366 && length.months + length.days,
    );
  const period = choose(sheet, dates, kind, { months, stated, isScanned: sheet.isScanned });
  const { issueDate, expiryDate } = period;
  const isOutOfReach =
    issueDate?.value > addMonths(today, BOUGHT_AHEAD_MONTHS) ||
    expiryDate?.value > addMonths(today, months + BOUGHT_AHEAD_MONTHS) ||
    expiryDate?.value < addMonths(today, -OLDEST_MONTHS);
  return isOutOfReach ? {} : period;
}
