import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '../../../domain/time.js';
import { addVehicle, SAMPLE_VEHICLE, uploadPhoto } from '../../samples/vehicles.js';
import { serverFor } from '../../testing/server.js';

async function setUp(t) {
  const server = await serverFor(t);
  const owner = await server.signUp();
  const vehicle = await addVehicle(owner, { plate: 't 123 abc', odometerKm: '128,400 km' });
  const add = (resource, fields) =>
    owner.create(`/${resource}`, { vehicleId: vehicle.id, ...fields });
  const list = async (path) => (await owner.must('GET', path)).items;
  return { server, owner, vehicle, add, list };
}

const refusalOf = ({ status, body }) => [status, body.reason, body.fields];

test("a plate is normalised, and unique among one owner's living vehicles", async (t) => {
  const { server, owner, vehicle } = await setUp(t);
  assert.deepEqual([vehicle.plate, vehicle.odometerKm], ['T123ABC', 128400]);
  const twin = { ...SAMPLE_VEHICLE, plate: 'T-123-abc' };
  const taken = [409, 'plate_taken', { plate: 'plate_taken' }];
  assert.deepEqual(refusalOf(await owner.post('/vehicles', twin)), taken);
  assert.equal((await (await server.signUp()).post('/vehicles', twin)).status, 201);

  await owner.must('DELETE', `/vehicles/${vehicle.id}`);
  const racers = await Promise.all(Array.from({ length: 8 }, () => owner.post('/vehicles', twin)));
  assert.deepEqual(racers.map(({ status }) => status).sort(), [201, ...Array(7).fill(409)]);
  assert.deepEqual(refusalOf(await owner.post(`/vehicles/${vehicle.id}/restore`)), taken);
});

test('a repeated create gives the first record, and cannot set what the server owns', async (t) => {
  const { owner, add, list } = await setUp(t);
  const claims = { bookingId: randomUUID(), confirmation: { garageName: 'Sample' } };
  const fields = {
    id: randomUUID(),
    date: '5/3/2026',
    description: 'Oil',
    costTzs: '85k',
    ...claims,
  };
  const [first, second] = await Promise.all([1, 2].map(() => add('service-records', fields)));
  assert.deepEqual(second, first);
  assert.deepEqual(await list('/service-records'), [first]);
  assert.deepEqual(
    [first.date, first.costTzs, first.bookingId, first.confirmation],
    ['2026-03-05', 85000, null, null],
  );
  const other = await addVehicle(owner, { plate: 'T2', ownerId: randomUUID() });
  assert.equal(other.ownerId, owner.user.id);
});

test('bad input names each field and its cause, and stores nothing', async (t) => {
  const { owner, vehicle, add, list } = await setUp(t);
  const post = async (path, fields) =>
    refusalOf(await owner.post(path, { vehicleId: vehicle.id, ...fields }));
  assert.deepEqual(
    await post('/service-records', { date: '31/02/2026', description: 'a\0', costTzs: '9,99' }),
    [
      400,
      'invalid',
      { date: 'date_impossible', description: 'not_valid', costTzs: 'money_unclear' },
    ],
  );
  assert.deepEqual((await post('/documents', { type: 'insurance' }))[2], {
    fileUrl: 'file_or_expiry_required',
  });
  assert.equal(
    (await post('/documents', { type: 'other', fileUrl: '/files/none' }))[1],
    'file_missing',
  );
  assert.deepEqual([await list('/documents'), await list('/service-records')], [[], []]);

  const paper = await add('documents', {
    type: 'insurance',
    issueDate: '2026-06-01',
    expiryDate: '2027-05-31',
  });
  const early = await owner.patch(`/documents/${paper.id}`, { expiryDate: '2026-05-31' });
  assert.deepEqual(early.body.fields, { expiryDate: 'expiry_before_issue' });
});

test("nobody attaches another account's file", async (t) => {
  const { server, owner, vehicle } = await setUp(t);
  const fileUrl = await uploadPhoto(await server.signUp());
  const reply = await owner.post('/documents', { vehicleId: vehicle.id, type: 'other', fileUrl });
  assert.equal(reply.body.reason, 'file_missing');
});

test("an expiry date makes a reminder, which follows the document's changes", async (t) => {
  const { owner, add, list } = await setUp(t);
  const { id } = await add('documents', { type: 'insurance', expiryDate: '2027-01-26' });
  const summary = async () =>
    (await list('/reminders')).map((r) => [r.kind, r.dueDate, r.notifyOn, r.status, r.documentId]);
  assert.deepEqual(await summary(), [['insurance', '2027-01-26', '2027-01-12', 'scheduled', id]]);

  await owner.must('PATCH', `/reminders/${id}`, { status: 'dismissed' });
  assert.deepEqual(await summary(), [['insurance', '2027-01-26', null, 'dismissed', id]]);
  await owner.must('PATCH', `/documents/${id}`, { expiryDate: '2027-03-01' });
  assert.deepEqual(await summary(), [['insurance', '2027-03-01', '2027-02-15', 'scheduled', id]]);

  const moved = await owner.patch(`/reminders/${id}`, { dueDate: '2027-04-01' });
  assert.equal(moved.body.reason, 'reminder_follows_source');
  await owner.must('DELETE', `/documents/${id}`);
  assert.deepEqual(await summary(), []);
});

test('the odometer follows the latest-dated reading, and a corrected typo', async (t) => {
  const { server, owner, vehicle, add, list } = await setUp(t);
  const km = async () => (await list('/vehicles'))[0].odometerKm;
  await add('service-records', { date: '2026-01-01', description: 'Old', odometerKm: 100000 });
  assert.equal(await km(), 128400);
  await server.clock.advance(DAY);
  await owner.must('PATCH', `/vehicles/${vehicle.id}`, { odometerKm: 301464 });
  assert.equal(await km(), 301464);
  await owner.must('PATCH', `/vehicles/${vehicle.id}`, { odometerKm: 130146 });
  assert.equal(await km(), 130146);
  assert.equal((await list('/odometer-readings')).length, 2);
});

test('a deleted vehicle can be restored whole for 30 days, and is then gone', async (t) => {
  const { server, owner, vehicle, add, list } = await setUp(t);
  const paper = await add('documents', { type: 'insurance', expiryDate: '2028-01-01' });
  const path = `/vehicles/${vehicle.id}`;
  await owner.must('DELETE', path);
  assert.deepEqual(
    [await list('/vehicles'), await list('/documents'), await list('/reminders')],
    [[], [], []],
  );
  assert.equal((await list('/vehicles?deleted=true'))[0].id, vehicle.id);
  assert.equal((await owner.patch(path, { make: 'Late edit' })).body.reason, 'deleted');

  await server.clock.advance(29 * DAY);
  await owner.must('POST', `${path}/restore`);
  assert.deepEqual(await list('/documents'), [paper]);

  await owner.must('DELETE', path);
  const { cursor } = await owner.create('/me/sync', {});
  await server.clock.advance(30 * DAY);
  assert.equal((await owner.post(`${path}/restore`)).status, 404);
  const { changes } = await owner.create('/me/sync', { cursor });
  assert.deepEqual(changes, [
    { resource: 'vehicles', id: vehicle.id, vehicleId: vehicle.id, record: null },
  ]);
});

test('a list pages newest first with no gap or repeat, also after a restart', async (t) => {
  const { server, owner, vehicle, add } = await setUp(t);
  const dates = ['2026-03-01', '2026-01-01', '2026-03-01', '2026-02-01', '2026-03-01'];
  for (const date of dates) await add('service-records', { date, description: 'Oil' });
  await server.restart();
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const query = `vehicleId=${vehicle.id}&limit=2${cursor && `&cursor=${cursor}`}`;
    const page = await owner.must('GET', `/service-records?${query}`);
    seen.push(...page.items);
    cursor = page.nextCursor;
  }
  assert.deepEqual(
    seen.map(({ date }) => date),
    dates.toSorted().reverse(),
  );
  assert.equal(new Set(seen.map(({ id }) => id)).size, dates.length);
  assert.equal((await owner.get('/service-records?cursor=nonsense')).body.reason, 'bad_cursor');
});
