import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { standingOf } from '../../../domain/history/attestation.js';
import { migrate, migrationNames, withConnection } from '../../database/open.js';
import { makePrivateFolder } from '../../operations/disk.js';
import { SAMPLE_WORK } from '../../samples/bookings.js';
import { emptyPlace, switchTo } from '../../testing/operations.js';
import { serverFor } from '../../testing/server.js';
import { attestationsOfVehicle } from './queries.js';

// Already the next day in Tanzania.
const createdAt = '2026-12-01T21:30:00.000Z';
const [ownerId, operatorId, garageId, vehicleId] = [1, 2, 3, 4].map(() => randomUUID());
const car = { plate: 'T123ABC', make: 'Toyota', model: 'IST' };
const garage = { garageId, garageName: 'Sample garage' };

/** What each owner did to their copy under 0.1.0, and its standing afterwards. Null deletes it. */
const CASES = [
  [{ confirmation: { ...garage, plate: car.plate } }, 'confirmed'],
  [{ costTzs: 1 }, 'confirmed'],
  [{ odometerKm: 78_500 }, 'changed'],
  [{ garageName: 'Main dealer' }, 'changed'],
  [{}, null, { ownBusiness: 1 }],
  [null],
].map(([edited, standing, booked]) => {
  const [id, recordId] = [randomUUID(), randomUUID()];
  const record = edited && {
    ...{ ...SAMPLE_WORK, ...garage, id: recordId, vehicleId, bookingId: id, createdAt },
    ...{ date: '2026-12-02', kinds: ['oil_change'], confirmation: null, ...edited },
  };
  const booking = {
    ...{ ...SAMPLE_WORK, ...car, id, recordId, ownerId, garageId, vehicleId },
    ...{ status: 'completed', steps: '[]', serviceName: 'service', ownBusiness: 0, ...booked },
    ...{ createdAt, updatedAt: createdAt, endedAt: createdAt },
    ...{ slotStart: createdAt, slotEnd: createdAt },
  };
  return { record, booking, standing };
});

const rowOf = (resource, id, record) => ({
  ...{ vehicleId, resource, id, ownerId, sortKey: '', version: 1, audience: 'owner' },
  body: record && JSON.stringify(record),
});

const STORED = {
  users: [ownerId, operatorId].map((id) => ({
    id,
    email: `${id}@example.com`,
    createdAt,
    recordVersion: 1,
  })),
  providers: {
    ...{ id: garageId, userId: operatorId, role: 'garage', businessName: garage.garageName },
    ...{ searchText: '', lat: 0, lng: 0, band: 0, x: 1, y: 0, z: 0 },
    ...{ verification: 'approved', appliedAt: createdAt, createdAt },
  },
  vehicles: { id: vehicleId, ownerId, plate: car.plate },
  bookings: CASES.map(({ booking }) => booking),
  records: [
    rowOf('vehicles', vehicleId, { ...car, id: vehicleId, ownerId, createdAt }),
    ...CASES.map(({ booking, record }) => rowOf('service-records', booking.recordId, record)),
  ],
};

test('the confirmations of 0.1.0 become attestations, also those that an edit wiped', async (t) => {
  const place = await emptyPlace(t);
  const names = (await migrationNames()).slice(0, 16);
  await makePrivateFolder(place.dataDir);
  await withConnection(place, async (db) => {
    await migrate(db, place.databaseUrl ? 'postgres' : 'sqlite', { names });
    for (const [table, rows] of Object.entries(STORED))
      await db.insertInto(table).values(rows).execute();
  });
  const server = await serverFor(t);
  await switchTo(server, place);

  const owner = await server.signIn({ user: STORED.users[0] });
  for (const { record, standing } of CASES.filter((one) => one.record)) {
    const stored = await owner.must('GET', `/service-records/${record.id}`);
    assert.deepEqual(
      [standingOf(stored, car), Boolean(stored.confirmation), stored.odometerKm],
      [standing, standing === 'confirmed', record.odometerKm],
    );
  }
  const { db } = server.app;
  const attested = (await attestationsOfVehicle(db, vehicleId)).map(
    ({ date, odometerKm, make, garageName }) => [date, odometerKm, make, garageName],
  );
  assert.deepEqual(attested, Array(5).fill(['2026-12-02', 128_500, 'Toyota', 'Sample garage']));
  // A phone that had pulled everything is sent the records that changed.
  const resent = await db.selectFrom('records').select('id').where('version', '>', 1).execute();
  assert.equal(resent.length, 4);

  // The same jobs put their owner on the garage's list of customers.
  const operator = await server.signIn({ user: STORED.users[1] });
  const { items } = await operator.must('GET', '/customers?q=t+123');
  assert.deepEqual(
    items.map(({ plates, jobCount }) => [plates, jobCount]),
    [[[car.plate], CASES.length]],
  );
});
