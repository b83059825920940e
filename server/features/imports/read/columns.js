// What each column of a sheet is taken for. A target declares its columns by field:
//
//   headings   patterns for a heading's words, the best first. `[pattern, holds]` fits only where
//              `holds(values)` for the column's first values. A heading goes to the first field that fits.
//   required   nothing can be imported without it, or without one of the fields in `or`
//   isDate     its cells take part in deciding the sheet's date order
//   many       several columns can be this
//   isFact     between two equally good columns the user is asked
//   isHidden   not offered to the user
import { tidy } from '../../../../domain/numbers.js';
import { isDate, isFilled, isUnknown, shortened, textAt } from './cells.js';

const UNITS = /\b(?:in|kwa|t?shs?|tzs|shilingi|usd|kes|ksh|eur|gbp|ugx|dd|mm|yyyy|yy)\b/g;
const WRITTEN_DATE = /\d+[-/.]\d+[-/.]\d/;
const SAMPLED_ROWS = 200;

function wordsIn(text) {
  const words = tidy(text.replace(/([a-z])([A-Z][a-z])/g, '$1 $2').replace(/[^a-z]+/gi, ' '));
  return tidy(words.replace(UNITS, '')) || words;
}

function meaningOf(target, cell, values) {
  if (typeof cell !== 'string' || cell.length > 60 || WRITTEN_DATE.test(cell)) return null;
  const words = wordsIn(cell.replace(/\([^)]*\)/, '')) || wordsIn(cell);
  if (target.otherHeadings.test(wordsIn(cell))) return null;
  for (const [field, { headings }] of Object.entries(target.columns)) {
    const rank = headings.findIndex((heading) => {
      const [pattern, holds] = [heading].flat();
      return pattern.test(words) && (!holds || !values || holds(values));
    });
    if (rank >= 0) return { field, rank };
  }
  return null;
}

/** The fields that a row would name if it were the headings. */
export const fieldsNamedBy = (target, cells) =>
  new Set(cells.flatMap((cell) => meaningOf(target, cell)?.field ?? []));

export const missingFrom = (target, fields) =>
  Object.entries(target.columns)
    .filter(([, { required }]) => required)
    .filter(([field, { or = [] }]) => ![field, ...or].some((one) => fields.has(one)))
    .map(([field]) => field);

export const holdsDate = (cells) =>
  cells.some((cell) => typeof cell === 'string' && /\d\D/.test(cell) && isDate(cell));

export const isHeader = (target, cells) =>
  !holdsDate(cells) && missingFrom(target, fieldsNamedBy(target, cells)).length === 0;

/** Of the columns that claim one field, the best keeps it. Gives two that nothing tells apart. */
function settleClaims(target, columns) {
  let rivals = null;
  for (const [field, { many, isFact }] of Object.entries(target.columns)) {
    const claims = columns.filter((column) => column.field === field);
    const [best, ...others] = claims.sort((a, b) => a.rank - b.rank);
    if (many || others.length === 0) continue;
    for (const other of others) other.field = null;
    if (isFact && best.rank === others[0].rank) {
      best.field = null;
      rivals ??= { first: best.heading, second: others[0].heading };
    }
  }
  return rivals;
}

/**
 * `columns` are `{ index, heading, sample, field }`, `field` being null for one that is not read.
 * `chosen` holds the user's own answers by index, `''` for "not read".
 */
export function columnsOf(target, { header, rows }, chosen) {
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), header.length);
  const columns = Array.from({ length: Math.min(width, 200) }, (_, index) => {
    const filled = rows.filter(({ cells }) => isFilled(cells[index])).slice(0, SAMPLED_ROWS);
    const texts = filled.map(({ cells }) => shortened(textAt(cells, { index })));
    const values = texts.filter((text) => !isUnknown(text));
    const meaning =
      index in chosen
        ? { field: chosen[index] || null, rank: -1 }
        : meaningOf(target, header[index], values);
    const heading = textAt(header, { index }).slice(0, 100);
    return { index, heading, sample: values[0] ?? '', field: null, ...meaning };
  });
  const rivals = settleClaims(target, columns);
  target.settle?.(columns.filter(({ field }) => field));
  return { columns: columns.filter(({ heading, sample }) => heading || sample), rivals };
}
