// What a single cell holds, whatever the sheet is about.
import { addDays, readDate } from '../../../../domain/dates.js';
import { namesOtherCurrency, readMoney } from '../../../../domain/money.js';
import { tidy } from '../../../../domain/numbers.js';
import { normalisePlate } from '../../../../domain/plate.js';

const MOST_SHOWN = 60;
const UNKNOWN = /^(?:[-–—?]*|n\/?a|none|nil|unknown|haijulikani|hakuna|haina)$/i;
const SCALED = /\b000s?\b|thousand|million|elfu|laki|milioni/i;
// The whole cell must say so: Total is also a brand of oil.
const TOTAL =
  /^(?:\d{4} )?(?:grand |sub[- ]?)?(?:totals?|sum|jumla)(?::? (?:kuu|ndogo|y?ote|zote|ya|za|gharama|matumizi|mwaka|mwezi|magari|costs?|spent|amount|expenses?|for|the|year|month|vehicles|\d{1,4}|\(?t[sz][hs]\)?))* ?:?$/;

export const isFilled = (cell) => String(cell ?? '').trim() !== '';
export const isUnknown = (text) => UNKNOWN.test(text);
export const saysTotal = (cell) => TOTAL.test(tidy(cell ?? '').slice(0, 100));
export const textAt = (cells, column) => String(cells[column?.index] ?? '').trim();
export const shortened = (text) => text.slice(0, MOST_SHOWN);

/** Also reads the day number that Excel saves for a date cell that has lost its format. */
export function readCellDate(text, monthFirst) {
  if (/^[345]\d{4}(?:\.\d+)?$/.test(text)) return { value: addDays('1899-12-30', parseInt(text)) };
  return text ? readDate(text.slice(0, 100), { monthFirst }) : { problem: 'required' };
}

/** Excel's 1.18200E+05 as a number. 1.18E+05 has lost digits, and stays the problem that it is. */
export function withoutExponent(cell) {
  const [, decimals, power] = /^\d\.(\d+)e\+?(\d\d?)$/i.exec(cell) ?? [];
  return decimals?.length >= Number(power) ? Number(cell) : cell;
}

export const isDate = (text) => [false, true].some((order) => readCellDate(text, order).value);
export const isAmount = (text) =>
  /^\D{0,9}\d[^a-z]*[a-z.]{0,9}$/i.test(text) && readMoney(text).problem !== 'money_unclear';
export const isPlate = (text) => /^[A-Z]{1,4}\d{2,5}[A-Z]{0,3}$/.test(normalisePlate(text));

/** The reason why amounts under this heading are not plain shillings, or false. */
export const unitProblem = (heading) =>
  (namesOtherCurrency(heading) && 'money_currency') ||
  (SCALED.test(heading) && 'import_scaled_amounts');

export const problemAt = ({ line, cells }, column, reason, field = column?.field) => ({
  line,
  field,
  column: column?.heading,
  value: shortened(textAt(cells, column)),
  reason,
});
