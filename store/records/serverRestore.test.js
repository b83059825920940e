import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RESOURCES, RESOURCE_NAMES } from '../../domain/records/resources.js';
import { recordsOf } from '../../domain/records/vehicleRecord.js';
import { loseFile, rewindPoint } from '../../server/testing/operations.js';
import { ApiError } from '../../utils/ApiError.js';
import { profileKey } from '../accountKeys.js';
import { eraseAccountData } from '../eraseAccountData.js';
import { lostConnection, onServer, sorted, startDevice } from '../testing/device.js';
import { photo, shareOneServer } from '../testing/household.js';
import { markUnknown } from './formerAccounts.js';

const { server, withVehicle, grant, join } = await shareOneServer();

async function syncAll(...phones) {
  for (const phone of phones) {
    if (!(await phone.sync())) throw phone.getState().problem;
    await phone.syncFiles();
  }
}

/** What a user entered: stamps and the addresses of files are new once it is sent again. */
const contentOf = (vehicleRecords) =>
  RESOURCE_NAMES.map((resource) =>
    vehicleRecords
      .flatMap((one) => recordsOf(one, resource))
      .map((record) => [
        record.id,
        Boolean(record.deletedAt),
        ...Object.keys(RESOURCES[resource].fields.shape).map((name) =>
          name === 'fileUrl' ? Boolean(record.fileUrl) : record[name],
        ),
      ])
      .sort(),
  );

const offersOf = (phone) =>
  phone
    .edits()
    .filter(({ state }) => state === 'lost')
    .map(({ action, resource }) => `${action} ${resource}`);

async function addOneOfEachKind(phone, plate) {
  const vehicle = await phone.addVehicle({ plate });
  const vehicleId = vehicle.id;
  const paper = await phone.addPaper(vehicle, {}, photo);
  await phone.create('document-pages', { vehicleId, documentId: paper.id }, photo);
  await phone.update('reminders', paper, { leadDays: 30 });
  await phone.create('reminders', { vehicleId, title: 'Tyres', dueDate: '2027-05-01' });
  const service = await phone.addService(vehicle);
  await phone.create('receipts', { vehicleId, serviceRecordId: service.id }, photo);
  await phone.create('odometer-readings', { vehicleId, date: '2027-01-02', odometerKm: 9000 });
}

// One restore serves every case: each sets its phones up before it, and is checked after it.
const cases = [];
const afterRestore = (name, steps) => cases.push({ name, steps: steps() });

afterRestore(
  'what only the phone holds is kept, offered, and sent once by two phones',
  async function* () {
    const { phone, other, vehicle, held } = await withVehicle();
    const changed = await phone.addService(vehicle, { description: 'Before the backup' });
    const sold = await phone.addVehicle({ plate: 'T900AAA' });
    await syncAll(phone);
    yield;
    await phone.update('service-records', changed, { description: 'Changed later' });
    await phone.remove('vehicles', sold);
    await addOneOfEachKind(phone, 'T900AAA');
    await syncAll(phone, other);
    await phone.addService(phone.records().at(-1).vehicle, { description: 'Queued' });
    const before = contentOf(phone.records());
    yield;
    await syncAll(phone, other);
    await phone.restart();
    assert.equal(offersOf(phone).length, 10);
    assert.equal(phone.states().at(-1), 'waiting');
    assert.deepEqual(contentOf(phone.records()).slice(1), before.slice(1));
    assert.equal((await held()).flatMap(({ documents }) => documents).length, 0);

    await Promise.all([phone.sendOffers(), other.sendOffers()]);
    await syncAll(phone, other, phone);
    assert.deepEqual([phone.edits(), other.edits()], [[], []]);
    assert.deepEqual(contentOf(await held()), before);
    assert.deepEqual(sorted(other.records()), await held());
  },
);

afterRestore('a second phone adds only what the first one lacked', async function* () {
  const { account, phone, other, vehicle, held } = await withVehicle();
  yield;
  const service = await phone.addService(vehicle);
  await phone.addPaper(vehicle, {}, photo);
  await phone.sync();
  await other.sync();
  await phone.update('service-records', service, { costTzs: 5000 });
  await phone.sync();
  yield;
  await phone.sync();
  await other.sync();
  await other.sendOffers();
  await syncAll(other, phone);
  assert.deepEqual(offersOf(phone).sort(), ['update documents', 'update service-records']);
  await phone.sendOffers();
  await syncAll(phone);
  const [{ documents, serviceRecords }] = await held();
  assert.equal((await account.get(documents[0].fileUrl)).status, 200);
  assert.deepEqual(
    serviceRecords.map(({ costTzs }) => costTzs),
    [5000],
  );
});

afterRestore('what was deleted or changed before the backup is not offered', async function* () {
  const { phone, other, vehicle, held } = await withVehicle();
  const [paper, service] = [
    await phone.addPaper(vehicle, {}, photo),
    await phone.addService(vehicle),
  ];
  await phone.update('reminders', paper, { leadDays: 30 });
  await syncAll(phone, other);
  await phone.remove('documents', paper);
  await phone.update('service-records', service, { costTzs: 1 });
  await syncAll(phone);
  yield;
  yield;
  await syncAll(other);
  assert.deepEqual([other.edits(), other.disk.files.size], [[], 0]);
  assert.deepEqual(sorted(other.records()), await held());
});

afterRestore('a photo whose bytes the server lost is sent again', async function* () {
  const { account, phone, vehicle } = await withVehicle();
  await phone.addPaper(vehicle, {}, photo);
  await syncAll(phone);
  yield;
  yield;
  const fileUrl = () => phone.records()[0].documents[0].fileUrl;
  await loseFile(server, fileUrl());
  await syncAll(phone);
  assert.deepEqual(offersOf(phone), ['update documents']);
  await phone.sendOffers();
  await syncAll(phone);
  assert.equal((await account.get(fileUrl())).status, 200);
});

afterRestore('a manager and a driver offer only what their roles may send', async function* () {
  const { phone, vehicle, held } = await withVehicle();
  const [manager, driver] = [await join(vehicle, 'manager'), await join(vehicle, 'driver')];
  const reading = { vehicleId: vehicle.id, date: '2027-01-02', odometerKm: 9000 };
  yield;
  await phone.addVehicle({ plate: 'T901AAA' });
  await phone.addPaper(vehicle);
  await phone.addPaper(vehicle, { type: 'licence' });
  await phone.create('odometer-readings', reading);
  await driver.phone.create('odometer-readings', { ...reading, date: '2027-01-03' });
  await syncAll(phone, driver.phone, manager.phone);
  yield;
  await syncAll(driver.phone, manager.phone);
  assert.deepEqual(offersOf(driver.phone), ['create odometer-readings']);
  assert.equal(offersOf(manager.phone).length, 4);
  for (const one of [driver.phone, manager.phone]) {
    await one.sendOffers();
    await syncAll(one);
    assert.deepEqual(one.edits(), []);
  }
  assert.equal((await held()).length, 2);
  await syncAll(phone);
  assert.deepEqual(offersOf(phone), ['create documents']);
  await phone.discardOffers();
  assert.deepEqual(sorted(phone.records()), await held());
});

afterRestore('what was entered under a share that the server lost is kept', async function* () {
  const { phone, vehicle, held } = await withVehicle();
  const reading = { vehicleId: vehicle.id, date: '2027-01-02', odometerKm: 9000 };
  const account = await server.signUp();
  yield;
  await grant(vehicle, account);
  const driver = await startDevice(server, account);
  await phone.addPaper(vehicle);
  await syncAll(phone, driver);
  const entry = await driver.create('odometer-readings', reading);
  await syncAll(driver);
  yield;
  await syncAll(driver);
  assert.deepEqual([driver.records(), offersOf(driver)], [[], ['create odometer-readings']]);
  await grant(vehicle, account);
  await driver.sendOffers();
  await syncAll(driver);
  assert.equal(recordsOf((await held())[0], 'odometer-readings').at(-1).id, entry.id);
});

afterRestore('signing out erases nothing until the comparison is over', async function* () {
  const { phone, vehicle } = await withVehicle();
  yield;
  await phone.addPaper(vehicle, {}, photo);
  await syncAll(phone);
  yield;
  const signOut = () =>
    eraseAccountData(phone.disk.mount(vehicle.ownerId), vehicle.ownerId, {}).then(phone.restart);
  phone.intercept = (call, send) =>
    call.kind === 'known' ? Promise.reject(lostConnection()) : send();
  await phone.sync();
  await signOut();
  phone.intercept = null;
  await syncAll(phone);
  await signOut();
  assert.deepEqual([phone.records(), offersOf(phone)], [[], ['create documents']]);
  assert.ok(await phone.disk.mount(vehicle.ownerId).files.has(phone.edits()[0].file.name));
});

afterRestore('an app that is killed at any write loses nothing', async function* () {
  const { phone, held } = await withVehicle();
  yield;
  await addOneOfEachKind(phone, 'T902AAA');
  await syncAll(phone);
  const before = contentOf(phone.records());
  yield;
  phone.intercept = (call, send) =>
    call.kind === 'known' ? Promise.reject(lostConnection()) : send();
  assert.deepEqual([await phone.sync(), phone.getState().recovering], [false, true]);
  phone.intercept = null;
  for (let writes = 0; writes < 12; writes += 1) {
    phone.cutPowerAfter(writes);
    await phone.sync();
    await phone.restart();
    assert.deepEqual(contentOf(phone.records()), before);
  }
  assert.equal(offersOf(phone).length, 8);
  await phone.sendOffers();
  await syncAll(phone);
  assert.deepEqual(contentOf(await held()), before);
});

afterRestore(
  'an account made after the backup passes only to the same contact',
  async function* () {
    yield;
    const { account, phone, vehicle } = await withVehicle();
    await addOneOfEachKind(phone, 'T903AAA');
    await syncAll(phone);
    await phone.addPaper(vehicle, { title: 'Queued' }, photo);
    const before = contentOf(phone.records());
    const { disk } = phone;
    const { user } = account;
    const { storage } = disk.mount(user.id);
    await storage.set(profileKey(user.id), { user });
    await markUnknown(storage, user.id);
    yield;
    const stranger = await startDevice(server, await server.signUp(), { disk });
    await syncAll(stranger);
    assert.deepEqual([stranger.records(), stranger.edits()], [[], []]);

    const again = await server.signUp({ email: user.email });
    const same = await startDevice(server, again, { disk });
    await syncAll(same);
    assert.deepEqual(contentOf(same.records()), before);
    assert.ok(
      [...disk.entries.keys(), ...disk.files.keys()].every((key) => !key.includes(user.id)),
    );
    await same.sendOffers();
    await syncAll(same);
    assert.deepEqual([same.edits(), contentOf(await onServer(server, again))], [[], before]);
  },
);

afterRestore('a copy that has lost part of its storage still keeps the rest', async function* () {
  const { phone, vehicle } = await withVehicle();
  yield;
  await phone.addService(vehicle);
  await phone.addPaper(vehicle);
  await syncAll(phone);
  phone.disk.entries.delete([...phone.disk.entries.keys()].find((key) => key.includes('history')));
  await phone.restart();
  yield;
  await syncAll(phone);
  assert.deepEqual(offersOf(phone), ['create documents']);
});

afterRestore('a cursor that is only too old erases what the server lacks', async function* () {
  const { phone, vehicle } = await withVehicle();
  yield;
  await phone.addService(vehicle);
  await syncAll(phone);
  yield;
  phone.intercept = () => {
    phone.intercept = null;
    throw new ApiError({ status: 400, reason: 'bad_cursor', params: { cause: 'too_old' } });
  };
  await syncAll(phone);
  assert.deepEqual([phone.edits(), phone.records()[0].serviceRecords], [[], []]);
});

test('after the server is restored from a backup', async (t) => {
  for (const { steps } of cases) await steps.next();
  const rewind = await rewindPoint(t, server);
  await server.clock.advance(60_000);
  for (const { steps } of cases) await steps.next();
  await rewind();
  await server.clock.advance(60_000);
  for (const { name, steps } of cases) await t.test(name, () => steps.next());
});
