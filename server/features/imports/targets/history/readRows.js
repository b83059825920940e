import { namesMiles } from '../../../../../domain/distance.js';
import { guessKinds } from '../../../../../domain/history/guessKinds.js';
import { tidy } from '../../../../../domain/numbers.js';
import { normalisePlate } from '../../../../../domain/plate.js';
import { RESOURCES } from '../../../../../domain/records/resources.js';
import { WORK_KINDS } from '../../../../../domain/workKinds.js';
import en from '../../../../../locales/en/fields.js';
import sw from '../../../../../locales/sw/fields.js';
import { unguardFormula } from '../../../history/formulaGuard.js';
import {
  isFilled,
  isUnknown,
  problemAt,
  readCellDate,
  saysTotal,
  textAt,
  withoutExponent,
} from '../../read/cells.js';
import { hasSpilled } from '../../read/spilled.js';
import { readCost } from './readCost.js';

const { fields: schema, check } = RESOURCES['service-records'];
const DITTO = /^(?:|["”〃]|''|,,|-?\/\/-?|-?do-?|ditto)$/i;
const NUMBER_FIELDS = ['costTzs', 'unitPriceTzs', 'partsTzs', 'labourTzs', 'odometerKm'];
const KIND_BY_LABEL = new Map(
  WORK_KINDS.flatMap((kind) => [en, sw].map(({ work }) => [tidy(work[kind]), kind])),
);

/** In our own export the kinds are named, and none means none. */
function kindsOf(named, description) {
  const labels = named?.split(/[,;]/).map(tidy).filter(Boolean);
  if (labels?.every((label) => KIND_BY_LABEL.has(label))) {
    return labels.map((label) => KIND_BY_LABEL.get(label));
  }
  return guessKinds(`${description}. ${named ?? ''}`.slice(0, 2000));
}

function textsOf({ cells }, { byField }) {
  // Our own export, known by its column of kinds, keeps even its no-break spaces.
  const spaced = (value) => (byField.has('kinds') ? value : value.replaceAll('\u00a0', ' '));
  return (field) =>
    (byField.get(field) ?? [])
      .map((column) => spaced(unguardFormula(textAt(cells, column))))
      .filter(Boolean)
      .join('\n');
}

/** A row that is no service: a total, or a caption such as a year or a footer. */
function roleOf({ cells }, text, { isSum, byField }) {
  const date = text('date').slice(0, 100);
  if (/\d+\D+\d+\D+\d|^\d{5,8}$|^\d+\W*[a-z]{3,}\W*\d|^[a-z]{3,}\W+\d+\D+\d/i.test(date)) {
    const isNamed = text('description') ? saysTotal(text('description')) : cells.some(saysTotal);
    if (!isNamed || byField.has('kinds')) return 'service';
    if (isSum) return 'total';
    return text('odometerKm') ? 'service' : 'doubtful';
  }
  const isAlone = cells.filter(isFilled).length === 1;
  if (isAlone && date !== '' && !/^\d+[^\d ]/.test(date)) return 'caption';
  if (isSum && !text('description') && !text('notes')) return 'total';
  const isGarage = (cell) => cell === text('garageName') && text('description');
  return cells.some((cell) => saysTotal(cell) && !isGarage(cell)) ? 'total' : 'service';
}

function readService(row, table, { text, cost, date, plate }) {
  const { byField, hasSections, today } = table;
  const columnOf = (field) => byField.get(field)?.[0];
  const reading = columnOf('odometerKm');
  const named = byField.has('kinds') ? text('kinds') : undefined;
  const hasReading = !isUnknown(text('odometerKm')) && !DITTO.test(text('odometerKm'));
  const given = {
    date: date.value,
    odometerKm: hasReading ? withoutExponent(row.cells[reading.index]) : null,
    description: [text('description'), text('notes')].filter(Boolean).join('\n') || named,
    costTzs: cost.value,
    kinds: kindsOf(named, text('description') || text('notes')),
    garageId: text('garageId'),
    garageName: text('garageName'),
  };
  const { data, error } = schema.safeParse(given);
  const inMiles = hasReading && namesMiles(`${reading.heading} ${text('unit')}`);
  const reasons = {
    ...Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
    ...(date.problem ? { date: date.problem } : check(given, today)),
    ...(inMiles && { odometerKm: 'km_miles' }),
  };
  const problems = [
    ...Object.entries(reasons).map(([field, why]) => problemAt(row, columnOf(field), why, field)),
    ...cost.problems,
  ];
  if (problems.length > 0) return { problems };
  const odometerKm = hasSections && data.odometerKm === 0 ? null : data.odometerKm;
  const plateAt = columnOf('plate') && problemAt(row, columnOf('plate'));
  return { row: { line: row.line, plate, plateAt, fields: { ...data, odometerKm } } };
}

/** `{ row }` or `{ problems }` for each service of the table. */
export function readRows(table) {
  const results = [];
  const sums = { all: 0, sinceTotal: 0, visit: 0 };
  let visit = null;
  for (const row of table.rows) {
    const text = textsOf(row, table);
    const cost = readCost(row, table);
    const isSum = cost.value > 0 && Object.values(sums).includes(cost.value);
    const role = roleOf(row, text, { ...table, isSum });
    if (role === 'total') sums.sinceTotal = 0;
    if (role === 'doubtful')
      results.push({ problems: [{ line: row.line, reason: 'import_total' }] });
    if (role !== 'service') {
      visit = null;
      continue;
    }
    // The date is often written once for a visit. Another reading or plate is another visit.
    const plate = normalisePlate(text('plate'));
    const isSameVisit =
      visit &&
      DITTO.test(text('date')) &&
      (!plate || plate === visit.plate) &&
      (DITTO.test(text('odometerKm')) || text('odometerKm') === visit.reading);
    if (!isSameVisit) {
      const date = readCellDate(text('date'), table.monthFirst);
      visit = { date, plate, reading: text('odometerKm') };
      sums.visit = 0;
    }
    for (const name of Object.keys(sums)) sums[name] += cost.value ?? 0;
    results.push(
      hasSpilled(row.cells, table, NUMBER_FIELDS)
        ? { problems: [{ line: row.line, reason: 'import_extra_cells' }] }
        : readService(row, table, { ...visit, text, cost }),
    );
  }
  return results;
}
