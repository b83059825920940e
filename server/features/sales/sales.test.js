import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { test } from 'node:test';
import { costPerKm } from '../../../domain/history/costs.js';
import { emptyVehicleRecord } from '../../../domain/records/vehicleRecord.js';
import { DAY } from '../../../domain/time.js';
import { inviteAccount, inviteAndAccept } from '../../samples/invitations.js';
import { makeManager, shareVehicle } from '../../samples/sharing.js';
import { addVehicle, uploadPhoto } from '../../samples/vehicles.js';
import { SECRET } from '../../testing/accessWorld.js';
import { assertRefused, idsAt, worldFor } from '../../testing/bookings.js';
import { deleteAccount } from '../account/deletion.js';
import { attestationsOfVehicle } from '../attestations/queries.js';
import { fileIdOf } from '../files/files.js';
import { filePath } from '../files/fileStore.js';
import { trailOf } from '../proofs/trail.js';

const itemsAt = async (account, url) => (await account.must('GET', url)).items;
const accept = (account, { id }) => account.patch(`/invitations/${id}`, { status: 'accepted' });

async function forSale(t) {
  const world = await worldFor(t);
  const { server, owner, vehicle } = world;
  const [buyer, driver] = [await server.signUp(), await server.signUp()];
  await shareVehicle(owner, driver, vehicle);
  const add = (path, fields, account = owner) =>
    account.create(path, { vehicleId: vehicle.id, ...fields });
  const date = '2026-11-01';
  const service = await add('/service-records', {
    date,
    description: 'Oil change',
    costTzs: 77_777,
    odometerKm: 120_000,
  });
  await add('/receipts', { serviceRecordId: service.id, fileUrl: await uploadPhoto(owner) });
  const fill = { date: '2026-12-01', kind: 'fuel', amountTzs: 55_555, odometerKm: 121_000 };
  const fuel = await add('/expenses', { ...fill, note: SECRET }, driver);
  for (const type of ['insurance', 'inspection']) {
    const fileUrl = await uploadPhoto(owner);
    await add('/documents', { type, expiryDate: '2027-09-01', number: SECRET, fileUrl });
  }
  const turn = await add('/assignments', { name: SECRET, since: date });
  const subject = { kind: 'sale', subjectId: vehicle.id };
  return {
    ...world,
    buyer,
    driver,
    service,
    fuel,
    turn,
    subject,
    url: `/vehicles/${vehicle.id}/sale`,
  };
}

test('a sold vehicle is readable, still and out of use, until the sale is undone', async (t) => {
  const { server, owner, driver, buyer, vehicle, service, turn, subject, url } = await forSale(t);
  const manager = await server.signUp();
  await makeManager(server.app, owner.user.id, manager);
  const { soldOn } = await owner.create(url, {});
  assert.equal((await owner.create(url, {})).soldOn, soldOn);
  for (const account of [owner, driver, manager]) {
    for (const path of ['/vehicles', '/reminders'])
      assert.deepEqual(await idsAt(account, path), []);
  }
  assert.deepEqual(await idsAt(owner, '/vehicles?sold=true'), [vehicle.id]);
  assert.deepEqual(await idsAt(owner, `/service-records?vehicleId=${vehicle.id}`), [service.id]);
  assert.equal((await owner.must('GET', `/assignments/${turn.id}`)).until, soldOn);
  await assertRefused(
    owner.patch(`/service-records/${service.id}`, { costTzs: 1 }),
    409,
    'vehicle_sold',
  );
  const share = { ...subject, kind: 'vehicle', email: 'friend@example.com' };
  await assertRefused(owner.send('POST', '/invitations', share), 409, 'vehicle_sold');

  const offer = await inviteAccount(owner, buyer, subject);
  const twin = await addVehicle(owner);
  await assertRefused(owner.send('DELETE', url), 409, 'plate_taken');
  await owner.must('DELETE', `/vehicles/${twin.id}`);
  assert.equal((await owner.must('DELETE', url)).soldOn, null);
  await assertRefused(accept(buyer, offer), 404, 'invitation_gone');
  assert.notDeepEqual(await idsAt(owner, '/reminders'), []);
  assert.deepEqual(await idsAt(driver, '/vehicles'), []);
});

test('an open booking comes first', async (t) => {
  const { owner, buyer, subject, url, book } = await forSale(t);
  const offer = await inviteAccount(owner, buyer, subject);
  const { id } = await book({});
  await assertRefused(owner.send('POST', url, {}), 409, 'sale_has_open_jobs');
  await assertRefused(accept(buyer, offer), 409, 'sale_waits_for_seller');
  await owner.must('PATCH', `/bookings/${id}`, { status: 'cancelled' });
  assert.equal((await accept(buyer, offer)).status, 200);
});

test('a garage cannot reopen a job on a sold vehicle', async (t) => {
  const { owner, operator, url, book } = await forSale(t);
  const { id } = await book({}, 'accepted', 'in_progress', 'completed');
  const undo = () => operator.send('POST', `/bookings/${id}/undo`, { status: 'completed' });
  await owner.create(url, {});
  await assertRefused(undo(), 409, 'undo_too_late');
  await owner.must('DELETE', url);
  assert.equal((await undo()).status, 200);
});

test('the buyer gets the history with its times, and nothing of the seller', async (t) => {
  const { server, owner, operator, driver, buyer, vehicle, service, fuel, subject, url, book } =
    await forSale(t);
  const booking = await book({}, 'accepted', 'in_progress', 'completed');
  await inviteAndAccept(owner, buyer, subject);
  const { changes, bytes } = await buyer
    .create('/me/sync', {})
    .then((body) => ({ ...body, bytes: JSON.stringify(body) }));
  for (const text of [
    SECRET,
    owner.user.id,
    driver.user.id,
    vehicle.id,
    service.id,
    '/files/',
    ':77777',
    ':55555',
  ]) {
    assert.ok(!bytes.includes(text), text);
  }
  const all = (name) =>
    changes.filter(({ resource }) => resource === name).map(({ record }) => record);
  assert.equal(
    all('service-records').find(({ bookingId }) => !bookingId).createdAt,
    service.createdAt,
  );
  assert.equal(
    all('odometer-readings').find(({ date }) => date === fuel.date).createdAt,
    fuel.createdAt,
  );
  assert.equal(all('odometer-readings')[0].createdBy, 'earlier-owner');
  const deadlines = await itemsAt(buyer, '/reminders');
  assert.deepEqual(deadlines.map(({ kind }) => kind).sort(), ['inspection', 'service']);
  assert.equal((await buyer.get(`/bookings/${booking.id}`)).status, 404);
  await assertRefused(owner.send('DELETE', url), 409, 'sale_taken_over');

  await operator.must('PATCH', `/bookings/${booking.id}/attestation`, { odometerKm: 128_050 });
  const [attested] = await attestationsOfVehicle(server.app.db, all('vehicles')[0].id);
  const copy = await buyer.must('GET', `/service-records/${attested.recordId}`);
  assert.deepEqual([copy.odometerKm, copy.costTzs, copy.bookingId], [128_050, null, booking.id]);

  assert.equal((await buyer.create('/me/sync', {})).people, undefined);

  const edits = [service.id, copy.id].map((recordId) => ({
    id: randomUUID(),
    resource: 'service-records',
    action: 'delete',
    recordId,
  }));
  const { results } = await owner.create('/me/sync', { edits });
  assert.deepEqual(
    results.map(({ status }) => status),
    ['refused', 'refused'],
  );
});

test('ticked costs and receipts join the buyer’s own vehicle, and outlive the seller', async (t) => {
  const { server, owner, buyer, subject } = await forSale(t);
  const own = await addVehicle(buyer, { make: null, year: 2013 });
  await inviteAndAccept(owner, buyer, { ...subject, costs: true, receipts: true });
  await deleteAccount(server.app, owner.user.id);
  const vehicles = await itemsAt(buyer, '/vehicles');
  assert.deepEqual(
    vehicles.map(({ id, make, year }) => [id, make, year]),
    [[own.id, 'Toyota', 2013]],
  );
  const [[service], [receipt]] = [
    await itemsAt(buyer, '/service-records'),
    await itemsAt(buyer, '/receipts'),
  ];
  assert.deepEqual([service.costTzs, receipt.serviceRecordId], [77_777, service.id]);
  assert.equal((await buyer.get(receipt.fileUrl)).status, 200);
  await buyer.must('PATCH', `/vehicles/${own.id}`, {
    purchaseDate: null,
    purchaseOdometerKm: null,
  });
  assert.equal((await buyer.must('GET', `/vehicles/${own.id}/money`)).costTzs, 0);
});

test('a service that the buyer had typed is kept once, with their cost and receipt', async (t) => {
  const { server, owner, buyer, vehicle, service, subject, book } = await forSale(t);
  await book({}, 'accepted', 'in_progress', 'completed');
  const job = (await itemsAt(owner, '/service-records')).find(({ bookingId }) => bookingId);
  await server.clock.advance(8 * DAY);
  const own = await addVehicle(buyer, { odometerKm: null, purchaseDate: job.date });
  const type = (fields) => buyer.create('/service-records', { vehicleId: own.id, ...fields });
  const oil = await type({ date: service.date, description: 'oil  CHANGE', costTzs: 70_000 });
  const { date, odometerKm, kinds } = job;
  const paid = await type({ date, odometerKm, kinds, description: 'Oili', costTzs: 90_000 });
  const other = await type({ date, odometerKm, description: 'Tyres', kinds: ['tyres'] });
  const receipt = { vehicleId: own.id, serviceRecordId: oil.id };
  await buyer.create('/receipts', { ...receipt, fileUrl: await uploadPhoto(buyer) });
  await server.clock.advance(8 * DAY);
  await inviteAndAccept(owner, buyer, { ...subject, costs: true, receipts: true });

  const ids = await idsAt(buyer, '/service-records');
  assert.deepEqual(ids.sort(), [oil.id, paid.id, other.id].sort());
  const read = ({ id }) => buyer.must('GET', `/service-records/${id}`);
  const FACTS = ['createdAt', 'updatedAt', 'odometerKm', 'description', 'confirmation', 'costTzs'];
  const factsOf = (record) => FACTS.map((name) => record[name]);
  assert.deepEqual(factsOf(await read(oil)), factsOf({ ...service, costTzs: 70_000 }));
  assert.deepEqual(factsOf(await read(paid)), factsOf({ ...job, costTzs: 90_000 }));
  const parents = (await itemsAt(buyer, '/receipts')).map((one) => one.serviceRecordId);
  assert.deepEqual(parents, [oil.id, oil.id]);
  assert.equal((await attestationsOfVehicle(server.app.db, own.id))[0].recordId, paid.id);
  assert.deepEqual(await trailOf(server.app.db, own.id), []);
  assert.equal((await buyer.must('GET', `/vehicles/${own.id}/money`)).costTzs, 90_000);
  assert.equal((await idsAt(owner, `/service-records?vehicleId=${vehicle.id}`)).length, 2);
});

test('a receipt whose file is lost stays behind, and the rest goes', async (t) => {
  const { server, owner, buyer, vehicle, service, subject } = await forSale(t);
  const fileUrl = await uploadPhoto(owner);
  await owner.create('/receipts', { vehicleId: vehicle.id, serviceRecordId: service.id, fileUrl });
  await rm(filePath(server.app.config.dataDir, fileIdOf(fileUrl)));
  await inviteAndAccept(owner, buyer, { ...subject, receipts: true });
  const receipts = await itemsAt(buyer, '/receipts');
  assert.equal(receipts.length, 1);
  assert.equal((await buyer.get(receipts[0].fileUrl)).status, 200);
});

test('of two buyers who each tap twice, one gets it once', async (t) => {
  const { server, owner, buyer, subject } = await forSale(t);
  const buyers = [buyer, await server.signUp()];
  const offers = [
    await inviteAccount(owner, buyers[0], subject),
    await inviteAccount(owner, buyers[1], subject),
  ];
  const replies = await Promise.all([0, 1, 0, 1].map((at) => accept(buyers[at], offers[at])));
  assert.equal(replies.filter(({ status }) => status === 200).length, 1);
  assert.ok(replies.every(({ status }) => status < 500));
  const got = await Promise.all(buyers.map((one) => idsAt(one, '/service-records')));
  assert.equal(got.flat().length, 1);
});

test('a sale that does not fit leaves everything as it was', async (t) => {
  const { server, owner, buyer, driver, vehicle, subject } = await forSale(t);
  const offer = await inviteAccount(owner, buyer, { ...subject, receipts: true });
  await server.app.db
    .updateTable('files')
    .set({ bytes: 2 ** 31 - 1 })
    .execute();
  await assertRefused(accept(buyer, offer), 413, 'file_quota');
  assert.deepEqual(await idsAt(buyer, '/vehicles'), []);
  assert.deepEqual(await idsAt(buyer, '/invitations'), [offer.id]);
  assert.deepEqual(await idsAt(driver, '/vehicles'), [vehicle.id]);
});

test('a lowered reading follows the vehicle to its buyer', async (t) => {
  const { server, owner, service, subject } = await forSale(t);
  await server.clock.advance(8 * DAY);
  await owner.must('PATCH', `/service-records/${service.id}`, { odometerKm: 70_000 });
  const friend = await server.signUp();
  await inviteAndAccept(owner, friend, subject);
  const [copy] = await itemsAt(friend, '/service-records');
  const [{ recordId, kind, was }] = await trailOf(server.app.db, copy.vehicleId);
  assert.deepEqual([recordId, kind, was.odometerKm], [copy.id, 'lowered', 120_000]);
});

test('costs and cost per km start at the purchase', async (t) => {
  const { owner, vehicle, service, fuel } = await forSale(t);
  const url = `/vehicles/${vehicle.id}`;
  await assertRefused(owner.patch(url, { purchaseOdometerKm: 120_500 }), 400, 'required');
  const bought = await owner.must('PATCH', url, {
    purchaseDate: '2026-11-15',
    purchaseOdometerKm: 120_500,
  });
  assert.equal((await owner.must('GET', `${url}/money`)).costTzs, 55_555);
  const record = { ...emptyVehicleRecord(bought), serviceRecords: [service], expenses: [fuel] };
  assert.equal(costPerKm(record), 55_555 / 500);
});
