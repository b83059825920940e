import { namesMiles } from '../../../../../domain/distance.js';
import { guessKinds } from '../../../../../domain/history/guessKinds.js';
import { HAND_IN, SERVICE } from '../../../../../domain/money/ledger.js';
import { RESOURCES } from '../../../../../domain/records/resources.js';
import { isUnknown, problemAt, withoutExponent } from '../../read/cells.js';

const YES = /^(?:y|yes|true|1|x|ndi[oy]o?|full)$/i;
// Shillings for a litre or a kilogram. A price outside these was paid in another currency, or for a gallon.
export const LOWEST_PRICE = 500;
const HIGHEST_PRICE = 8000;

function fieldsOf({ kind, amountTzs, date, note, label }, { text, cell }) {
  if (kind === HAND_IN) return ['hand-ins', { date, amountTzs, note }];
  const odometerKm = cell('odometerKm');
  if (kind === SERVICE) {
    const description = note || label;
    const kinds = guessKinds(description.slice(0, 2000));
    return ['service-records', { date, costTzs: amountTzs, odometerKm, description, kinds }];
  }
  const unit = ['litres', 'kg'].find((field) => cell(field) !== null);
  const quantity = unit && cell(unit);
  const fill = kind === 'fuel' && {
    litres: typeof quantity === 'number' ? Number(quantity.toFixed(3)) : quantity,
    fuelUnit: { litres: 'litre', kg: 'kg' }[unit],
    fullTank: YES.test(text('fullTank')),
    missedFill: YES.test(text('missedFill')),
  };
  return ['expenses', { date, kind, amountTzs, note, odometerKm, ...fill }];
}

/** One amount of a row as `{ resource, fields }`, or `{ problems }`. */
export function readEntry(row, { byField, today }, text, sum) {
  const columnOf = (field) => byField.get(field)?.[0];
  const cell = (field) =>
    isUnknown(text(field)) || /^0(?:\.0+)?$/.test(text(field))
      ? null
      : withoutExponent(row.cells[columnOf(field).index]);
  const [resource, given] = fieldsOf(sum, { text, cell });
  const { fields: schema, check } = RESOURCES[resource];
  const { data, error } = schema.safeParse(given);
  const unitOf = (field) => `${columnOf(field)?.heading} ${text('unit')}`;
  const price = data?.litres && data.amountTzs / data.litres;
  const reasons = {
    ...Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
    ...check(given, today),
    ...((price < LOWEST_PRICE || price > HIGHEST_PRICE) &&
      price && { litres: 'import_fuel_price' }),
    ...(given.litres && /gal/i.test(unitOf('litres')) && { litres: 'litres_gallons' }),
    ...(given.odometerKm && namesMiles(unitOf('odometerKm')) && { odometerKm: 'km_miles' }),
  };
  const columns = {
    note: columnOf('notes'),
    litres: columnOf(given.fuelUnit === 'kg' ? 'kg' : 'litres'),
  };
  const problems = Object.entries(reasons).map(([field, reason]) =>
    problemAt(row, columns[field] ?? columnOf(field) ?? sum.column, reason),
  );
  return problems.length > 0 ? { problems } : { resource, fields: data };
}
