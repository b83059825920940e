import { addIndex, key, refersTo, required, withDefault } from './frozen/columns.js';

const BATCH = 500;
const EAST_AFRICA_MS = 3 * 60 * 60 * 1000;

async function createTables(db) {
  // Rows are only ever added. They refer to nothing, so that they outlive the job's parties.
  await db.schema
    .createTable('attestations')
    .addColumn('bookingId', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('action', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('garageId', 'text', required)
    .addColumn('garageName', 'text')
    .addColumn('plate', 'text')
    .addColumn('make', 'text')
    .addColumn('model', 'text')
    .addColumn('date', 'text', required)
    .addColumn('odometerKm', 'integer')
    .addColumn('description', 'text', required)
    .addColumn('kinds', 'text', required)
    .addPrimaryKeyConstraint('attestations_key', ['bookingId', 'version'])
    .execute();
  await addIndex(db, 'attestations', ['garageId']).execute();

  // Whose vehicle a job was done on, and how its owner described it then. It goes with the vehicle.
  await db.schema
    .createTable('attestedVehicles')
    .addColumn('bookingId', 'text', key)
    .addColumn('vehicleId', 'text', (column) => refersTo('vehicles.id')(column).onDelete('cascade'))
    .addColumn('recordId', 'text')
    .addColumn('make', 'text')
    .addColumn('model', 'text')
    .addColumn('chassisNumber', 'text')
    .addColumn('ownBusiness', 'integer', withDefault(0))
    .execute();
  await addIndex(db, 'attestedVehicles', ['vehicleId']).execute();
}

/** A record that still has its confirmation is as the garage wrote it. Else only the booking tells. */
function attestedIn(job, record) {
  const { garageId, plate, make, model, odometerKm, description } = job;
  const intact = record?.confirmation && record;
  const finishedOn = new Date(Date.parse(job.endedAt) + EAST_AFRICA_MS).toISOString().slice(0, 10);
  return {
    ...{ garageId, plate, make, model, odometerKm, description },
    garageName: intact?.confirmation.garageName ?? job.businessName,
    date: intact?.date ?? finishedOn,
    kinds: intact?.kinds ?? [],
  };
}

/** Takes the owner's next version, so that their phones fetch the record again. */
async function pointRecordAt(db, { recordId: id, ownerId }, record, attested) {
  const { garageId, garageName, plate } = attested;
  const agrees =
    record.date === attested.date &&
    record.odometerKm === attested.odometerKm &&
    record.description.includes(attested.description) &&
    (record.garageName ?? garageName) === garageName;
  const body = JSON.stringify({
    ...record,
    confirmation: agrees ? { garageId, garageName, plate } : null,
    attestation: { ...attested, correction: null },
  });
  const { recordVersion: version } = await db
    .updateTable('users')
    .set((eb) => ({ recordVersion: eb('recordVersion', '+', 1) }))
    .where('id', '=', ownerId)
    .returning('recordVersion')
    .executeTakeFirst();
  await db
    .updateTable('records')
    .set({ body, version })
    .where((eb) => eb.and({ id, resource: 'service-records' }))
    .execute();
}

async function moveConfirmation(db, job) {
  const { id: bookingId, vehicleId, recordId, make, model, ownBusiness } = job;
  const stored = JSON.parse(job.body);
  const record = stored?.bookingId === bookingId ? stored : null;
  const attested = attestedIn(job, record);
  const first = { bookingId, version: 1, action: 'attested', at: job.endedAt };
  await db
    .insertInto('attestations')
    .values({ ...first, ...attested, kinds: JSON.stringify(attested.kinds) })
    .execute();
  if (!vehicleId) return;
  await db
    .insertInto('attestedVehicles')
    .values({ bookingId, vehicleId, recordId, make, model, ownBusiness })
    .execute();
  if (record && !ownBusiness) await pointRecordAt(db, job, record, attested);
}

export async function up(db) {
  await createTables(db);
  const finished = db
    .selectFrom('bookings')
    .innerJoin('providers', 'providers.id', 'bookings.garageId')
    .leftJoin('vehicles', 'vehicles.id', 'bookings.vehicleId')
    .leftJoin('records', (join) =>
      join.onRef('records.id', '=', 'recordId').on('resource', '=', 'service-records'),
    )
    .select(['garageId', 'recordId', 'ownBusiness', 'endedAt', 'description', 'make', 'model'])
    .select(['bookings.id', 'bookings.ownerId', 'bookings.plate', 'bookings.odometerKm'])
    .select(['businessName', 'vehicles.id as vehicleId', 'body'])
    .where('bookings.status', '=', 'completed')
    .where('description', 'is not', null)
    .orderBy('bookings.id')
    .limit(BATCH);
  for (let after = ''; after !== undefined;) {
    const jobs = await finished.where('bookings.id', '>', after).execute();
    for (const job of jobs) await moveConfirmation(db, job);
    after = jobs.at(-1)?.id;
  }
}
