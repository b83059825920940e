// A sheet with a column for each day, or for each vehicle, becomes one with a row for each amount.
import { readDate } from '../../../../../domain/dates.js';
import { isAmount, isDate, isFilled, isPlate } from '../../read/cells.js';
import { HEADER_WITHIN, MAX_ROWS, tooManyRows, unreadable } from '../../read/limits.js';

const MONTH_AND_YEAR = /\b([a-z]{3,9}|\d\d?(?=[-/.]))\W{1,3}(\d{4})\b/gi;
const textOf = (cell) => String(cell ?? '').trim();
const isWrittenDate = (text) => /\d\D/.test(text) && isDate(text);
const isSum = (text) =>
  /\d{3}/.test(text) && isAmount(text) && !isWrittenDate(text) && !isPlate(text);
const placesOf = (cells, fits) => cells.flatMap((cell, at) => (fits(textOf(cell)) ? at : []));
const isRun = (places) => places.length > 1 && places.at(-1) - places[0] === places.length - 1;

/** YYYY-MM, from a title such as "Hesabu Machi 2026". */
function monthIn(titles) {
  const months = [...titles.matchAll(MONTH_AND_YEAR)].flatMap(
    ([, month, year]) => readDate(`01-${month}-${year}`).value ?? [],
  );
  if (new Set(months).size !== 1) throw unreadable('import_which_month');
  return months[0].slice(0, 7);
}

/** For headings that are dates, plates or the days of a month: which of these, and their `places`. */
function acrossIn(cells) {
  if (placesOf(cells, isSum).length > 0) return null;
  const dates = placesOf(cells, isWrittenDate);
  if (dates[0] > 0 && (isRun(dates) || dates.length > 2)) return { heading: 'Date', places: dates };
  const plates = placesOf(cells, isPlate);
  if (plates[0] > 0 && plates.length > 1) return { heading: 'Plate', places: plates };
  const days = placesOf(cells, (text) => /^\d\d?$/.test(text));
  const follows = (at, nth) => nth === 0 || cells[at] - cells[days[nth - 1]] === 1;
  const areDays = dates.length === 0 && days.length > 2 && days.every(follows);
  return areDays ? { heading: 'Date', places: days, areDays } : null;
}

function unfold([header, ...rows], { heading, places }, labelAt) {
  const leftOf = (cells) => Array.from({ length: places[0] }, (_, at) => cells[at] ?? '');
  const [first, ...others] = leftOf(header.cells);
  const unnamed =
    heading === 'Plate' ? 'Date' : isPlate(textOf(rows[0]?.cells[0])) ? 'Plate' : 'Notes';
  const unfolded = [{ ...header, cells: [first || unnamed, ...others, heading, 'Amount'] }];
  let above = [];
  for (const { line, cells } of rows) {
    const filled = places.filter((place) => isFilled(cells[place]));
    if (acrossIn(cells)) {
      const isRepeat = cells.join() === header.cells.join();
      if (!isRepeat) unfolded.push({ line, cells, startsTable: true });
    } else if (filled.length === 0) {
      unfolded.push({ line, cells: leftOf(cells) });
    } else {
      // A plate is often written once for its lines of income and of costs.
      const left = leftOf(cells).map((cell, at) =>
        !isFilled(cell) && isPlate(textOf(above[at])) ? above[at] : cell,
      );
      above = left;
      unfolded.push(...filled.map((at) => ({ line, cells: [...left, labelAt(at), cells[at]] })));
    }
    if (unfolded.length > 2 * MAX_ROWS) throw tooManyRows();
  }
  return unfolded;
}

export function unfoldColumns(rows, sheetName = '') {
  const isEntry = ({ cells }) =>
    [isWrittenDate, isSum].every((fits) => placesOf(cells, fits).length);
  const at = rows.slice(0, HEADER_WITHIN).findIndex((row) => acrossIn(row.cells) || isEntry(row));
  const across = at >= 0 && acrossIn(rows[at].cells);
  if (!across) return rows;
  const titles = [sheetName, ...rows.slice(0, at + 1).flatMap(({ cells }) => cells)];
  const month = across.areDays && monthIn(titles.join(' | '));
  const labelAt = (place) => {
    const label = textOf(rows[at].cells[place]);
    return month ? `${month}-${label.padStart(2, '0')}` : label;
  };
  return [...rows.slice(0, at), ...unfold(rows.slice(at), across, labelAt)];
}
