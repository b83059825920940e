import { groupBy } from '../../../../domain/groupBy.js';
import { tidy } from '../../../../domain/numbers.js';
import { invalid } from '../../../../domain/refusal.js';
import { digestOf } from '../digest.js';
import { readCellDate, textAt } from './cells.js';
import { columnsOf, missingFrom } from './columns.js';
import { findTable } from './findTable.js';
import { MAX_ROWS, tooManyRows, unreadable } from './limits.js';
import { readCsv } from './readCsv.js';

const MARKED_ROWS = 50;

const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;

async function readSheets(bytes, target) {
  if (!isZip(bytes)) return [readCsv(bytes, target)];
  return (await import('./readWorkbook.js')).readWorkbook(bytes);
}

/**
 * The user's choice, or the order that the dates prove, or the `usual` one. `assumed` names it
 * unless it makes no difference or is plainly day first: one slip can look like proof of month first.
 */
function dateOrderOf(rows, columns, { chosen, usual }) {
  const readings = rows.flatMap(({ cells }) =>
    columns.map((column) =>
      [false, true].map((order) => readCellDate(textAt(cells, column), order).value),
    ),
  );
  const provesDay = readings.some(([day, month]) => day && !month);
  const provesMonth = readings.some(([day, month]) => month && !day);
  const monthFirst = chosen ?? (provesDay === provesMonth ? usual : provesMonth);
  const matters = readings.some(([day, month]) => day !== month);
  const isPlain = provesDay && !provesMonth && chosen === undefined;
  const order = monthFirst ? 'monthFirst' : 'dayFirst';
  return { monthFirst, assumed: matters && !isPlain ? order : null };
}

/**
 * A worker's job: the rows of a CSV or .xlsx file as the target of that name reads them, and its
 * problems by line. `choices` are the user's; `earlier` are the `memory` of past imports, newest first.
 */
export async function readSheet({ bytes, targetName, choices, earlier, today }) {
  const { default: target } = await import(`../targets/${targetName}/sheet.js`);
  const fields = Object.keys(target.columns);
  if (Object.values(choices.columns).some((field) => field && !fields.includes(field))) {
    throw invalid({ columns: 'not_valid' });
  }
  const tables = (await readSheets(bytes, target)).flatMap((one) => findTable(target, one) ?? []);
  const table = choices.sheet
    ? tables.find(({ name }) => name === choices.sheet)
    : (tables.find(({ isKnown }) => isKnown) ?? tables[0]);
  if (!table) throw unreadable('import_no_headings');

  const layout = digestOf(table.header.map((cell) => tidy(cell)));
  const alike = earlier.filter((memory) => memory.layout === layout);
  const chosen = { ...alike[0]?.columns, ...choices.columns };
  // An answer given now takes a field from the column that an earlier answer gave it to.
  for (const [index, field] of Object.entries(chosen)) {
    const isRetaken = !(index in choices.columns) && Object.values(choices.columns).includes(field);
    if (field && isRetaken) delete chosen[index];
  }
  const { columns, rivals } = columnsOf(target, table, chosen);
  const read = columns.filter(({ field }) => field);
  const byField = groupBy(read, ({ field }) => field);
  const missing = missingFrom(target, byField);

  const dates = read.filter(({ field }) => target.columns[field].isDate);
  const telling = read.filter((one) => dates.includes(one) || target.columns[one.field].required);
  const marks = table.rows.map(({ cells }) => digestOf(telling.map((one) => textAt(cells, one))));
  // Common headings say nothing of who wrote the dates. A row in common does.
  const known = new Set(marks);
  const usual =
    alike.find((memory) => memory.marks.some((mark) => known.has(mark)))?.monthFirst ??
    dates.some(({ heading }) => /mm\W+dd\W+yy/i.test(heading));
  const { monthFirst, assumed } = dateOrderOf(table.rows, dates, {
    chosen: choices.monthFirst,
    usual,
  });

  const results =
    missing.length > 0 || rivals ? [] : target.readRows({ ...table, byField, monthFirst, today });
  if (results.length > MAX_ROWS) throw tooManyRows();
  return {
    rows: results.flatMap(({ row }) => row ?? []),
    problems: results.flatMap(({ problems }) => problems ?? []),
    memory: {
      layout,
      columns: chosen,
      monthFirst,
      marks: [...new Set([...marks.slice(0, MARKED_ROWS), ...marks.slice(-MARKED_ROWS)])],
    },
    understood: {
      columns: columns.map(({ index, heading, sample, field }) => ({
        index,
        heading,
        sample,
        field,
      })),
      fields: fields.filter((field) => !target.columns[field].isHidden || byField.has(field)),
      repeatable: fields.filter((field) => target.columns[field].many),
      missing,
      rivals,
      ignoredColumns: columns
        .filter(({ field, heading, sample }) => !field && heading && sample)
        .map(({ heading }) => heading),
      assumedDateOrder: assumed,
      sheet: table.name ?? null,
      sheets: tables.flatMap(({ name }) => name ?? []),
    },
  };
}
