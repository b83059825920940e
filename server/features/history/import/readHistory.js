import { readMoney } from '../../../../domain/money.js';
import { tidy } from '../../../../domain/numbers.js';
import { columnsOf, isHeader } from './columns.js';
import { findTable, isFilled } from './findTable.js';
import { MAX_ROWS, tooManyRows, unreadable } from './limits.js';
import { readCsv } from './readCsv.js';
import { readCellDate, readRow, textAt } from './readRow.js';

// The whole cell must say so: Total is also a brand of oil.
const TOTAL =
  /^(?:\d{4} )?(?:grand |sub[- ]?)?(?:totals?|sum|jumla)(?: (?:kuu|ndogo|ya|gharama|mwaka|costs?|spent|amount|for|\d{4}|\(?t[sz][hs]\)?))* ?:?$/;

const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;

async function readSheets(bytes) {
  if (!isZip(bytes)) return [readCsv(bytes)];
  return (await import('./readWorkbook.js')).readWorkbook(bytes);
}

/** Leaves out totals, repeated headings, and captions such as a year or a footer. */
function dataRows({ rows, columns }) {
  let sum = 0;
  return rows.filter(({ cells }) => {
    const date = textAt(cells, columns.date);
    const cost = readMoney(textAt(cells, columns.costTzs).slice(0, 100)).value;
    if (/\d+\D+\d+\D+\d|^\d{5,8}$/.test(date.slice(0, 100))) {
      sum += cost ?? 0;
      return true;
    }
    const filled = cells.filter(isFilled);
    const isCaption = date !== '' && !/^\d+[^\d ]/.test(date);
    if (filled.length === 1 && (isCaption || cost === sum)) return false;
    return !filled.some((cell) => TOTAL.test(tidy(cell))) && !isHeader(cells);
  });
}

/** The order that the column's own dates prove. With no proof, `assumed` names the one that was taken. */
function dateOrderOf(rows, column, asked = /mm\W+dd\W+yy/i.test(column.heading)) {
  const readings = rows.map(({ cells }) =>
    [false, true].map((monthFirst) => readCellDate(textAt(cells, column), monthFirst).value),
  );
  const dayOnly = readings.filter(([day, month]) => day && !month).length;
  const monthOnly = readings.filter(([day, month]) => month && !day).length;
  if (dayOnly > 0 !== monthOnly > 0) return { monthFirst: monthOnly > 0, assumed: null };
  const matters = readings.some(([day, month]) => day !== month);
  const order = asked ? 'monthFirst' : 'dayFirst';
  return { monthFirst: asked, assumed: matters ? order : null };
}

/** A worker's job: the service records that a CSV or .xlsx file holds, and its problems by line. */
export async function readHistory({ bytes, sheet, monthFirst, today, plate }) {
  const tables = (await readSheets(bytes)).map(findTable).filter(Boolean);
  const found = tables.find(({ name }) => !sheet || name === sheet);
  if (!found) throw unreadable('import_no_headings');
  const table = { ...found, columns: columnsOf(found.header) };
  const rows = dataRows(table);
  if (rows.length > MAX_ROWS) throw tooManyRows();

  const order = dateOrderOf(rows, table.columns.date, monthFirst);
  const read = rows.map((row) => readRow(row, table, { ...order, today, plate }));
  const used = Object.values(table.columns).map(({ index }) => index);
  const isIgnored = (_, index) =>
    !used.includes(index) && rows.some(({ cells }) => isFilled(cells[index]));
  return {
    records: read.flatMap(({ record }) => record ?? []),
    problems: read.flatMap(({ problems }) => problems ?? []),
    assumedDateOrder: order.assumed,
    ignoredColumns: table.header.filter(isIgnored).filter(isFilled).map(String),
    sheet: table.name ?? null,
    sheets: tables.flatMap(({ name }) => name ?? []),
  };
}
