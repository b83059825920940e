import { formatPhone } from '../../../../../domain/contact.js';
import { driverOn } from '../../../../../domain/drivers/assignments.js';
import { monthOf, resultSince } from '../../../../../domain/money/ledger.js';
import { formatPlate } from '../../../../../domain/plate.js';
import { textsIn } from '../../../../texts.js';
import { loadForSums } from '../../../money/queries.js';
import { CHOICES, DATES, DETAILS, DRIVER, PAPERS } from './fields.js';
import { coverEnds, loadFleet } from './loadFleet.js';

const ONLY_IF_FILLED = ['body', 'zanzibar_road_licence', 'fire_extinguisher', 'comesa_card'];

function rowOf(record, today, t) {
  const { vehicle, documents } = record;
  const driver = driverOn(record, today);
  const row = { ...vehicle, plate: formatPlate(vehicle.plate) };
  for (const [field, { labels }] of Object.entries(CHOICES)) {
    row[field] &&= t(`${labels}.${row[field]}`);
  }
  for (const kind of Object.keys(PAPERS)) row[kind] = coverEnds(documents, kind)[0]?.to;
  for (const [field, name] of Object.entries(DRIVER)) row[field] = driver?.[name];
  row.driverPhone &&= formatPhone(row.driverPhone);
  return row;
}

/** An owner's vehicles as a sheet for `workbookOf`, under headings that the import knows, and the month's result. */
export async function fleetSheet(db, { ownerId, access, language, today }) {
  const t = textsIn(language);
  const living = db
    .selectFrom('vehicles')
    .select('id')
    .where('deletedAt', 'is', null)
    .where('soldOn', 'is', null);
  const ids = (await living.where('ownerId', '=', ownerId).execute()).map(({ id }) => id);
  const rows = [...(await loadFleet(db, ids, access)).values()]
    .map((record) => rowOf(record, today, t))
    .sort((a, b) => a.plate.localeCompare(b.plate));
  const from = `${monthOf(today)}-01`;
  for (const row of rows) row.result = resultSince(await loadForSums(db, row.id, { from }), from);
  const typeOf = (key) => (DATES.includes(key) ? 'date' : { year: 'number' }[key]);
  const columns = ['plate', ...DETAILS, ...Object.keys(PAPERS), ...Object.keys(DRIVER)]
    .filter((key) => !ONLY_IF_FILLED.includes(key) || rows.some((row) => row[key]))
    .map((key) => ({ key, heading: t(`imports.field.${key}`), type: typeOf(key) }));
  if (rows.some(({ result }) => result !== null)) {
    const heading = `${t('fleet.column.result')} (${monthOf(today)})`;
    columns.push({ key: 'result', heading, type: 'money' });
  }
  return { name: t('imports.sheetName'), columns, rows };
}
