import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, later, millisOf } from '../../domain/time.js';
import { samplePhoto } from '../../server/samples/vehicles.js';
import { picked, startDevice } from '../testing/device.js';
import { addFleet } from '../testing/fleet.js';
import { photo, shareOneServer } from '../testing/household.js';

const { server, household, withVehicle, grant } = await shareOneServer();

async function syncAll(device) {
  await device.sync();
  await device.syncFiles();
}

test('papers are downloaded once, current ones first, and never by the phone that sent them', async () => {
  const { phone, other, vehicle } = await withVehicle();
  await phone.addPaper(vehicle, { title: 'Old', expiryDate: '2026-01-01' }, photo);
  await phone.addPaper(vehicle, { title: 'Current' }, picked(await samplePhoto('blue')));
  const { id: serviceRecordId } = await phone.addService(vehicle);
  const receipt = picked(await samplePhoto('red'));
  await phone.create('receipts', { vehicleId: vehicle.id, serviceRecordId }, receipt);
  await syncAll(phone);
  await syncAll(other);
  await other.restart();
  await syncAll(other);

  const [{ documents, receipts }] = other.records();
  const urlOf = (title) => documents.find((document) => document.title === title).fileUrl;
  await other.ensureFile(urlOf('Old'));
  await Promise.all([other.ensureFile(receipts[0].fileUrl), other.ensureFile(receipts[0].fileUrl)]);
  assert.deepEqual(
    other.callsOf('download').map(({ body }) => body),
    [urlOf('Current'), urlOf('Old'), receipts[0].fileUrl],
  );
  assert.deepEqual([phone.callsOf('download'), phone.disk.files.size], [[], 3]);
});

test('a deleted paper takes its pages and their files from both phones', async () => {
  const { phone, other, vehicle } = await withVehicle();
  const paper = await phone.addPaper(vehicle, {}, photo);
  await phone.create('document-pages', { vehicleId: vehicle.id, documentId: paper.id }, photo);
  await syncAll(phone);
  await syncAll(other);
  await phone.remove('documents', paper);
  assert.deepEqual(phone.records()[0].documentPages, []);
  await syncAll(phone);
  await syncAll(other);
  assert.deepEqual([phone.disk.files.size, other.disk.files.size], [0, 0]);
});

test('a cold start shows papers before history', async () => {
  const { account, phone, vehicle } = await withVehicle();
  await phone.addPaper(vehicle);
  await phone.addService(vehicle);
  await phone.sync();
  const seen = [];
  const onState = ({ records: [{ documents, serviceRecords }], hasHistory }) =>
    seen.push([documents.length, serviceRecords.length, hasHistory]);
  await startDevice(server, account, { disk: phone.disk, onState });
  assert.deepEqual(seen, [
    [1, 0, false],
    [1, 1, true],
  ]);
});

test('one edit rewrites one entry of history, and leaves other records the same objects', async () => {
  const { account, phone } = await household();
  await addFleet(account, { vehicles: 2, records: 100 });
  await phone.sync();
  const [first, second] = phone.records();
  phone.disk.written.length = 0;
  await phone.sync();
  assert.deepEqual(phone.disk.written, []);

  await phone.update('service-records', first.serviceRecords[0], { costTzs: 1 });
  await phone.sync();
  const kinds = phone.disk.written.map(([key]) => key.match(/queue|history|papers|head/)[0]);
  assert.deepEqual(kinds, ['queue', 'history', 'head']);
  assert.equal(phone.records()[1], second);
  assert.equal(phone.records()[0].documents, first.documents);
  assert.equal(phone.records()[0].serviceRecords[1], first.serviceRecords[1]);
});

async function withDriver(until, options) {
  const { phone, vehicle } = await withVehicle();
  await phone.addPaper(vehicle, {}, photo);
  await phone.sync();
  const account = await server.signUp();
  const revoke = await grant(vehicle, account, until);
  const driver = await startDevice(server, account, options);
  await syncAll(driver);
  assert.deepEqual([driver.records().length, driver.disk.files.size], [1, 1]);
  return { driver, revoke, vehicle };
}

function assertGone({ disk, records }, vehicle) {
  assert.deepEqual([records(), disk.files.size], [[], 0]);
  assert.ok([...disk.entries.values()].every((text) => !text.includes(vehicle.plate)));
}

test('a vehicle that is no longer shared leaves the phone with its files', async () => {
  const { driver, revoke, vehicle } = await withDriver(null);
  await revoke();
  await syncAll(driver);
  assertGone(driver, vehicle);
});

test('so does a paper that was shown after a start with no network', async () => {
  const { driver, revoke, vehicle } = await withDriver(null);
  await driver.restart();
  await driver.ensureFile(driver.records()[0].documents[0].fileUrl);
  await revoke();
  await syncAll(driver);
  assertGone(driver, vehicle);
});

test('a share ends offline, and comes back whole if only the phone’s clock was ahead', async () => {
  let ahead = 0;
  const now = () => millisOf(server.clock.now()) + ahead;
  const { driver, vehicle } = await withDriver(later(server.clock.now(), HOUR), { now });
  ahead = DAY;
  await driver.restart();
  assert.deepEqual(driver.records(), []);
  await driver.dropEndedShares();
  assertGone(driver, vehicle);

  ahead = 0;
  await syncAll(driver);
  assert.deepEqual([driver.records()[0].documents.length, driver.disk.files.size], [1, 1]);
});

test('a vehicle deleted for 30 days goes with all its records', async () => {
  const { phone, vehicle } = await withVehicle();
  await phone.addPaper(vehicle, {}, photo);
  await phone.remove('vehicles', vehicle);
  await syncAll(phone);
  assert.deepEqual([phone.records()[0].documents.length, phone.disk.files.size], [1, 1]);
  await server.clock.advance(32 * DAY);
  await syncAll(phone);
  assertGone(phone, vehicle);
});
