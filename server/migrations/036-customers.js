import { randomUUID } from 'node:crypto';
import { addIndex, key, mayReferTo, refersTo, required, withDefault } from './frozen/columns.js';

const TAKEN_ON = ['accepted', 'in_progress', 'awaiting_parts', 'completed'];

async function createCustomers(db) {
  // Worked out from the jobs that name each, so that the list reads no jobs.
  await db.schema
    .createTable('customers')
    .addColumn('id', 'text', key)
    .addColumn('garageId', 'text', refersTo('providers.id'))
    .addColumn('knownBy', 'text', required)
    .addColumn('ownerId', 'text', mayReferTo('users.id'))
    .addColumn('name', 'text')
    .addColumn('phone', 'text')
    .addColumn('plates', 'text', withDefault('[]'))
    .addColumn('searchText', 'text', withDefault(''))
    .addColumn('jobCount', 'integer', withDefault(0))
    .addColumn('lastJobAt', 'text', required)
    .execute();
  await addIndex(db, 'customers', ['garageId', 'knownBy']).unique().execute();
  await addIndex(db, 'customers', ['garageId', 'lastJobAt', 'id']).execute();
  await addIndex(db, 'customers', ['ownerId']).execute();

  const bookings = db.schema.alterTable('bookings');
  await bookings.addColumn('customerId', 'text').execute();
  await bookings.addColumn('customerErased', 'integer', withDefault(0)).execute();
  await bookings.addColumn('dueBackOn', 'text').execute();
  await addIndex(db, 'bookings', ['customerId', 'createdAt', 'id']).execute();
  await addIndex(db, 'bookings', ['garageId', 'dueBackOn', 'id']).execute();
}

async function createClaims(db) {
  // Apart from the job's row, so that nothing the garage reads changes with them.
  await db.schema
    .createTable('jobClaims')
    .addColumn('id', 'text', (column) => key(column).references('bookings.id'))
    .addColumn('userId', 'text', mayReferTo('users.id'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema
    .createTable('recordOffers')
    .addColumn('id', 'text', key)
    .addColumn('bookingId', 'text', refersTo('bookings.id'))
    .addColumn('phone', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('userId', 'text', mayReferTo('users.id'))
    .addColumn('knowsPlate', 'integer', withDefault(0))
    .addColumn('wrongPlates', 'integer', withDefault(0))
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'jobClaims', ['userId']).execute();
  await addIndex(db, 'recordOffers', ['bookingId']).unique().execute();
  await addIndex(db, 'recordOffers', ['userId']).execute();
  await addIndex(db, 'recordOffers', ['status', 'createdAt']).execute();
}

async function listEarlierOwners(db) {
  const isTakenOn = (eb) => eb('origin', '=', 'app').and('status', 'in', TAKEN_ON);
  const pairs = db
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.ownerId')
    .select(['garageId', 'ownerId'])
    .distinct()
    .where('deletedAt', 'is', null)
    .where(isTakenOn);
  for (const pair of await pairs.execute()) {
    const id = randomUUID();
    const jobs = await db
      .updateTable('bookings')
      .set({ customerId: id })
      .where((eb) => eb.and(pair))
      .where(isTakenOn)
      .returning(['plate', 'createdAt'])
      .execute();
    jobs.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
    const plates = [...new Set(jobs.map(({ plate }) => plate))].filter(Boolean);
    await db
      .insertInto('customers')
      .values({
        ...{ id, ...pair, knownBy: `account ${pair.ownerId}` },
        ...{ plates: JSON.stringify(plates), searchText: plates.join(' ').toLowerCase() },
        ...{ jobCount: jobs.length, lastJobAt: jobs[0].createdAt },
      })
      .execute();
  }
}

export async function up(db) {
  await createCustomers(db);
  await createClaims(db);
  await listEarlierOwners(db);
}
