// The vehicle record's part of "download my data". It may be larger than memory, so it goes page by page.
import { garageNameOf } from '../../../domain/history/timeline.js';
import { formatPlate } from '../../../domain/plate.js';
import { reminderName } from '../../../domain/records/reminderWords.js';
import { parentIdOf, RESOURCE_NAMES, RESOURCES } from '../../../domain/records/resources.js';
import { makeAndModel } from '../../../domain/vehicleName.js';
import { csvOf } from '../../spreadsheet.js';
import { fileIdOf } from '../files/files.js';
import { findRows, livingRecords, pagesOf } from './queries.js';
import { BODY, jsonIn, recordIn } from './rows.js';

const COLUMNS = [
  'plate',
  'entry',
  'date',
  'ends',
  'description',
  'odometerKm',
  'amountTzs',
  'number',
  'from',
  'note',
  'file',
];

const vehiclesOf = (db, ownerId) =>
  db
    .selectFrom('vehicles')
    .select(['id', 'plate'])
    .where('ownerId', '=', ownerId)
    .orderBy('plate')
    .execute();

async function* recordsJson(db, userId) {
  const vehicles = await vehiclesOf(db, userId);
  for (const resource of RESOURCE_NAMES) {
    yield `${resource === RESOURCE_NAMES[0] ? '{' : ','}\n"${resource}": [`;
    let comma = '';
    for (const { id } of vehicles) {
      for await (const rows of pagesOf(db, id, resource)) {
        if (rows.length === 0) continue;
        yield `${comma}\n${rows.map(jsonIn).join(',\n')}`;
        comma = ',';
      }
    }
    yield '\n]';
  }
  yield '\n}\n';
}

function nameOfEntry(resource, entry, t) {
  if (resource === 'expenses') return t(`money.kind.${entry.kind}`);
  if (resource === 'hand-ins' && !entry.received) return t('recordsFile.notReceived');
  if (resource !== 'documents') return t(`recordsFile.entry.${resource}`);
  return reminderName({ ...entry, source: 'document', documentType: entry.type }, t);
}

const lineOf = (resource, entry, { t, pathOf }) => ({
  entry: nameOfEntry(resource, entry, t),
  date: entry.date ?? entry.issueDate ?? entry.since,
  ends: entry.expiryDate ?? entry.dueDate ?? entry.licenceExpiryDate,
  description: entry.plate
    ? [makeAndModel(entry), entry.year].filter(Boolean).join(' ')
    : (entry.description ?? entry.title ?? entry.name),
  odometerKm: entry.odometerKm,
  amountTzs: entry[RESOURCES[resource].amount],
  number: entry.number ?? entry.chassisNumber ?? entry.phone,
  from: entry.issuer ?? garageNameOf(entry),
  note: entry.note,
  file: pathOf(fileIdOf(entry.fileUrl)),
});

async function* lines(db, userId, context) {
  for (const { id, plate } of await vehiclesOf(db, userId)) {
    for (const resource of RESOURCE_NAMES) {
      for await (const rows of pagesOf(db, id, resource)) {
        // What is stored of a derived reminder is only its settings.
        const entries = rows.map(recordIn).filter(({ derived }) => !derived);
        yield entries.map((entry) => ({
          plate: formatPlate(plate),
          ...lineOf(resource, entry, context),
        }));
      }
    }
  }
}

export function streams(db, userId, context) {
  const headings = Object.fromEntries(
    COLUMNS.map((key) => [key, context.t(`recordsFile.column.${key}`)]),
  );
  return {
    'records.json': recordsJson(db, userId),
    'records.csv': csvOf(headings, lines(db, userId, context)),
  };
}

/** `[plate, name]` for a file that an entry names. A further page is named after its paper. */
export async function nameFile(db, fileId, t) {
  const row = await livingRecords(db)
    .innerJoin('vehicles', 'vehicles.id', 'records.vehicleId')
    .select(['plate', ...BODY])
    .where('fileId', '=', fileId)
    .limit(1)
    .executeTakeFirst();
  if (!row) return undefined;
  const own = recordIn(row);
  const { parent } = RESOURCES[row.resource];
  const parents = parent ? await findRows(db, [parentIdOf(row.resource, own)]) : [];
  const named = parents.find(({ resource, body }) => body && resource === parent.resource) ?? row;
  const entry = recordIn(named);
  const isFurtherPage = named !== row && entry.fileUrl;
  const words = [
    nameOfEntry(named.resource, entry, t),
    entry.date ?? entry.expiryDate ?? entry.issueDate,
    isFurtherPage && t('recordsFile.page', { page: own.position + 1 }),
  ];
  return [formatPlate(row.plate), words.filter(Boolean).join(' ')];
}
