import { HAND_IN, SERVICE } from '../../../../../domain/money/ledger.js';
import { normalisePlate } from '../../../../../domain/plate.js';
import { unguardFormula } from '../../../history/formulaGuard.js';
import { isFilled, problemAt, readCellDate, saysTotal, textAt } from '../../read/cells.js';
import { MAX_ROWS, tooManyRows } from '../../read/limits.js';
import { hasSpilled } from '../../read/spilled.js';
import { isKindLabel, kindIn, sideIn } from './kinds.js';
import { readEntry } from './readEntry.js';
import { AMOUNT_FIELDS, KIND_OF_FIELD, sumsByRow } from './readSums.js';

const PLATE_IN_TITLE = /\b(?:T|MC) ?\d{3} ?[A-Z]{3}\b/gi;

function plateIn(title) {
  const plates = new Set(title.match(PLATE_IN_TITLE)?.map(normalisePlate));
  return plates.size === 1 ? [...plates][0] : undefined;
}

/** Undefined when nothing tells whether the amount came in or went out. */
function kindOf({ field }, text, side) {
  if (field in KIND_OF_FIELD) return KIND_OF_FIELD[field];
  const own = { incomeTzs: 'in', costTzs: 'out' }[field];
  if (own === 'in') return HAND_IN;
  const named = kindIn(text('kind')) ?? (text('litres') || text('kg') ? 'fuel' : undefined);
  const likely = named ?? kindIn(text('notes'));
  const way = own ?? sideIn(text('kind')) ?? (named ? undefined : side);
  if (way === 'in') return HAND_IN;
  if (way === 'out') return likely && likely !== HAND_IN ? likely : 'other';
  return likely ?? (sideIn(text('notes')) && 'other');
}

/** A sheet's own word for the kind is kept where ours says less. */
function noteOf({ field, heading }, kind, text) {
  const label = field in KIND_OF_FIELD ? heading : text('kind');
  const isKept = ['other', SERVICE].includes(kind) && !isKindLabel(label) && !sideIn(label);
  return {
    label: label || heading,
    note: [isKept && label, text('notes')].filter(Boolean).join(' · '),
  };
}

function readSum(row, table, { text, date, plate, side }, { column, value, problem }) {
  const kind = kindOf(column, text, side);
  const reason = problem || (!kind && 'import_in_or_out');
  if (reason) return { problems: [problemAt(row, column, reason)] };
  const sum = { column, kind, date, amountTzs: value, ...noteOf(column, kind, text) };
  const { resource, fields, problems } = readEntry(row, table, text, sum);
  if (problems) return { problems };
  const plateAt = problemAt(row, table.byField.get('plate')?.[0]);
  return {
    row: {
      line: row.line,
      plate,
      plateAt: { ...plateAt, value: plate },

      resource,
      fields,
    },
  };
}

function isTotal({ cells }, text) {
  // Total is also a filling station.
  const isFill = text('date') && (text('litres') || text('fuelTzs') || kindIn(text('kind')));
  return cells.some((cell) => saysTotal(cell) && !(isFill && cell === text('notes')));
}

/** `{ row }` or `{ problems }` for each amount of the table. */
export function readRows(table) {
  const { byField, rows, monthFirst } = table;
  const titles = `${table.name ?? ''} | ${table.titles}`;
  const allSums = sumsByRow({ ...table, titles });
  const sides = AMOUNT_FIELDS.filter((field) => byField.has(field));
  const results = [];
  const above = { side: sideIn(titles), plate: plateIn(titles), date: null };
  for (const [at, row] of rows.entries()) {
    const text = (field) =>
      (byField.get(field) ?? [])
        .map((column) => unguardFormula(textAt(row.cells, column)))
        .filter(Boolean)
        .join(' · ');
    const filled = row.cells.filter(isFilled);
    const caption = filled.length === 1 && allSums[at].length === 0 ? String(filled[0]) : '';
    const isOtherSide = sides.join() === { in: 'costTzs', out: 'incomeTzs' }[sideIn(caption)];
    const isCaption = caption && !text('notes') && !readCellDate(caption, monthFirst).value;
    // Under other headings the columns may mean something else.
    if (row.startsTable || /^(?:date|tarehe)$/i.test(text('date')) || (isCaption && isOtherSide)) {
      results.push({ problems: [{ line: row.line, reason: 'import_second_table' }] });
      break;
    }
    if (isCaption) {
      Object.assign(above, {
        side: sideIn(caption) ?? above.side,
        plate: plateIn(caption) ?? above.plate,
        date: null,
      });
      continue;
    }
    if (isTotal(row, text)) {
      above.date = null;
      continue;
    }
    // A date is often written once for a day's lines. One with no words at all may be a total.
    const isSameDay =
      !text('date') && above.date && (text('kind') || text('notes') || text('plate'));
    const date = isSameDay ? above.date : readCellDate(text('date'), monthFirst);
    const plate = normalisePlate(text('plate')) || (isSameDay ? above.dayPlate : above.plate);
    Object.assign(above, { date, dayPlate: plate });
    const sums = allSums[at];
    if (hasSpilled(row.cells, table, [...AMOUNT_FIELDS, 'odometerKm'])) {
      results.push({ problems: [{ line: row.line, reason: 'import_extra_cells' }] });
    } else if (sums.length === 0 && (text('litres') || text('kg'))) {
      results.push({ problems: [{ line: row.line, reason: 'import_no_amount' }] });
    } else if (sums.length > 0 && date.problem) {
      results.push({ problems: [problemAt(row, byField.get('date')[0], date.problem)] });
    } else {
      const facts = { text, date: date.value, plate, side: above.side };
      results.push(...sums.map((sum) => readSum(row, table, facts, sum)));
    }
    if (results.length > MAX_ROWS) throw tooManyRows();
  }
  return results;
}
