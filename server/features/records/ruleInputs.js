// The least of a vehicle's record from which a rule gives what it gives from the whole. Each query
// walks an index to a fixed limit, so a long history costs no more than a short one.
import { sql } from 'kysely';
import { may } from '../../../domain/records/access.js';
import { RECENT } from '../../../domain/records/odometer.js';
import { precompiled } from '../../database/precompiled.js';
import { seenBy, sightOf } from './access.js';
import { livingRecords, vehicleRecordOf } from './queries.js';
import { BODY, recordIn } from './rows.js';

const readings = (db, { vehicleId }) =>
  db.selectFrom('records').where('vehicleId', '=', vehicleId).where('odometerKm', 'is not', null);

const inOrder = (query, direction, columns) =>
  columns.reduce((ordered, column) => ordered.orderBy(column, direction), query);

const newestReadings = (query) =>
  inOrder(query, 'desc', ['sortKey', 'createdAt', 'id'])
    .select(['id', ...BODY])
    .limit(RECENT.readings);

const readRecent = precompiled((db, values) =>
  newestReadings(readings(db, values).where(seenBy(values))),
);

const readDay = precompiled((db, values) =>
  newestReadings(readings(db, values).where('sortKey', '=', values.date)),
);

const readLastDay = precompiled((db, values) => {
  const seen = readings(db, values).where(seenBy(values));
  return newestReadings(
    seen.where('sortKey', '=', seen.select('sortKey').orderBy('sortKey', 'desc').limit(1)),
  );
});

const landmarks = (direction) =>
  precompiled((db, values) =>
    inOrder(db.selectFrom('records'), direction, [
      'sortKey',
      sql`coalesce("odometerKm", 0)`,
      'createdAt',
      'id',
    ])
      .select(['id', ...BODY])
      .where((eb) => eb.and({ landmark: values.landmark, vehicleId: values.vehicleId }))
      .limit(values.limit),
  );
const [readFirst, readLast] = ['asc', 'desc'].map(landmarks);

const readPapers = precompiled((db, values) =>
  livingRecords(db)
    .select(BODY)
    .where('vehicleId', '=', values.vehicleId)
    .where('resource', 'in', ['vehicles', 'documents', 'reminders', 'assignments'])
    .where(seenBy(values)),
);

const valuesOf = ({ id, access }) => ({ vehicleId: id, ...sightOf(access) });

async function recentRows(db, values) {
  const replacements = { ...values, landmark: 'replacement', limit: RECENT.replacements };
  const rows = [...(await readRecent(db, values)), ...(await readLast(db, replacements))];
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** A VehicleRecord of the entries last made for one day that have a reading. */
export const loadReadingsOn = async (db, vehicleId, date) =>
  vehicleRecordOf(await readDay(db, { vehicleId, date }));

/** A VehicleRecord that serves `currentOdometerKm`. `vehicle` is `{ id, access }`. */
export async function loadForOdometer(db, vehicle) {
  const rows = await readLastDay(db, valuesOf(vehicle));
  return vehicleRecordOf(
    rows.length < RECENT.readings ? rows : await recentRows(db, valuesOf(vehicle)),
  );
}

async function startOfServiceWait(db, { vehicleId }) {
  const [routine] = await readLast(db, { vehicleId, landmark: 'routine', limit: 1 });
  return routine ?? (await readFirst(db, { vehicleId, landmark: 'unknown', limit: 1 }))[0];
}

/** A VehicleRecord that serves `remindersOf` and `remindersToTell`. `vehicle` is `{ id, access }`. */
export async function loadForReminders(db, vehicle) {
  const values = valuesOf(vehicle);
  const papers = vehicleRecordOf(await readPapers(db, values));
  const start =
    papers.vehicle && may(vehicle.access, 'keep') && (await startOfServiceWait(db, values));
  if (!start) return papers;
  const rows = papers.vehicle.serviceEveryKm === null ? [] : await recentRows(db, values);
  // Other services count only as readings, so nothing need guess at their words again.
  const odometerReadings = rows.filter(({ id }) => id !== start.id).map(recordIn);
  return { ...papers, serviceRecords: [recordIn(start)], odometerReadings };
}
