import { addDays, readDate } from '../../../../domain/dates.js';
import { namesMiles } from '../../../../domain/distance.js';
import { guessKinds } from '../../../../domain/history/guessKinds.js';
import { namesOtherCurrency } from '../../../../domain/money.js';
import { tidy } from '../../../../domain/numbers.js';
import { normalisePlate } from '../../../../domain/plate.js';
import { RESOURCES } from '../../../../domain/records/resources.js';
import { WORK_KINDS } from '../../../../domain/workKinds.js';
import en from '../../../../locales/en/fields.js';
import sw from '../../../../locales/sw/fields.js';
import { unguardFormula } from '../formulaGuard.js';
import { isFilled } from './findTable.js';

const { fields: schema, check } = RESOURCES['service-records'];
const MOST_SHOWN = 60;
const UNKNOWN = /^(?:[-–—?]*|n\/?a|unknown|haijulikani)$/i;
const FREE = /^(?:free|bure)$/i;
const SCALED = /\b000s?\b|thousand|million|elfu|laki|milioni/i;
const KIND_BY_LABEL = new Map(
  WORK_KINDS.flatMap((kind) => [en, sw].map(({ work }) => [tidy(work[kind]), kind])),
);

export const textAt = (cells, column) => String(cells[column?.index] ?? '').trim();

/** Also reads the day number that Excel saves for a date cell that has lost its format. */
export function readCellDate(text, monthFirst) {
  if (/^[345]\d{4}(?:\.\d+)?$/.test(text)) return { value: addDays('1899-12-30', parseInt(text)) };
  return text ? readDate(text.slice(0, 100), { monthFirst }) : { problem: 'required' };
}

/** Excel's 1.18200E+05 as a number. 1.18E+05 has lost digits, and stays the problem that it is. */
function withoutExponent(cell) {
  const [, decimals, power] = /^\d\.(\d+)e\+?(\d\d?)$/i.exec(cell) ?? [];
  return decimals?.length >= Number(power) ? Number(cell) : cell;
}

/** In our own export the kinds are named, and none means none. */
function kindsOf(named, description) {
  const labels = named?.split(/[,;]/).map(tidy).filter(Boolean);
  if (labels?.every((label) => KIND_BY_LABEL.has(label))) {
    return labels.map((label) => KIND_BY_LABEL.get(label));
  }
  return guessKinds(`${description}. ${named ?? ''}`.slice(0, 2000));
}

/** Whether an unquoted comma has moved cells out from under their headings. */
function hasSpilled(cells, { header, columns, delimiter }) {
  if (!delimiter) return false;
  if (cells.slice(header.length).some(isFilled)) return true;
  const isSplit = ({ index }) =>
    /^\D*\d{1,3}$/.test(cells[index]) &&
    /^\d{2,3}(?:\D|$)/.test(cells[index + 1]) &&
    (cells.length > header.length || !isFilled(header[index + 1]));
  return delimiter === ',' && [columns.costTzs, columns.odometerKm].filter(Boolean).some(isSplit);
}

/** What a heading, or a column of units, says against a value that looks fine by itself. */
function unitProblems(text, { costTzs, odometerKm }, columns) {
  const inMiles =
    odometerKm !== null && namesMiles(`${columns.odometerKm.heading} ${text('unit')}`);
  const costHeading = costTzs === null ? '' : `${columns.costTzs.heading} ${text('currency')}`;
  return {
    ...(inMiles && { odometerKm: 'km_miles' }),
    ...(SCALED.test(costHeading) && { costTzs: 'import_scaled_amounts' }),
    ...(namesOtherCurrency(costHeading) && { costTzs: 'money_currency' }),
  };
}

/** `{ record }` or `{ problems }` for one row of `table`. */
export function readRow({ line, cells }, table, { monthFirst, today, plate }) {
  const { columns, isDrivvo } = table;
  if (hasSpilled(cells, table)) return { problems: [{ line, reason: 'import_extra_cells' }] };

  // Our own export, known by its column of kinds, keeps even its no-break spaces.
  const spaced = (value) => (columns.kinds ? value : value.replaceAll('\u00a0', ' '));
  const text = (field) => spaced(unguardFormula(textAt(cells, columns[field])));
  const amount = (field) =>
    UNKNOWN.test(text(field)) ? null : withoutExponent(cells[columns[field].index]);
  const date = readCellDate(text('date'), monthFirst);
  const named = columns.kinds && text('kinds');
  const given = {
    date: date.value,
    odometerKm: amount('odometerKm'),
    description: [text('description'), text('notes')].filter(Boolean).join('\n') || named,
    costTzs: FREE.test(text('costTzs')) ? 0 : amount('costTzs'),
    kinds: kindsOf(named, text('description') || text('notes')),
    garageId: text('garageId'),
    garageName: text('garageName'),
  };

  const { data, error } = schema.safeParse(given);
  const isOtherVehicle = text('plate') && normalisePlate(text('plate')) !== plate;
  const reasons = {
    ...Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
    ...(date.problem ? { date: date.problem } : check(given, today)),
    ...unitProblems(text, given, columns),
    ...(isOtherVehicle && { plate: 'import_other_vehicle' }),
  };
  const problems = Object.entries(reasons).map(([field, reason]) => ({
    line,
    field,
    column: columns[field]?.heading,
    value: text(field).slice(0, MOST_SHOWN),
    reason,
  }));
  if (problems.length > 0) return { problems };
  const odometerKm = isDrivvo && data.odometerKm === 0 ? null : data.odometerKm;
  return { record: { line, ...data, odometerKm } };
}
