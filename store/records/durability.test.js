import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { createLocks } from '../../utils/createLocks.js';
import { lostConnection, sorted, startDevice } from '../testing/device.js';
import { addFleet } from '../testing/fleet.js';
import { photo, shareOneServer } from '../testing/household.js';

const { server, household, withVehicle } = await shareOneServer();
const cacheKeys = ({ disk }) => [...disk.entries.keys()].filter((key) => key.includes('/cache/'));

test('a queued photo outlives the app being killed at any write of its sync', async () => {
  let wasKilled = true;
  for (let writes = 0; wasKilled; writes += 1) {
    const { account, phone, held } = await household();
    await phone.addPaper(await phone.addVehicle(), {}, photo);
    phone.cutPowerAfter(writes);
    wasKilled = !(await phone.sync());
    await phone.restart();

    const [shown] = phone.records()[0].documents;
    const name = await phone.ensureFile(shown.fileUrl);
    assert.deepEqual(phone.disk.files.get(`${account.user.id}/${name}`), photo.bytes);
    assert.equal(await phone.sync(), true);
    const [{ documents }] = await held();
    assert.equal(documents.length, 1);
    assert.equal((await account.get(documents[0].fileUrl)).status, 200);
    assert.deepEqual(phone.edits(), []);
  }
});

const CACHE_ACCIDENTS = {
  'is cleared': (phone) => cacheKeys(phone).forEach((key) => phone.disk.entries.delete(key)),
  'is of another format': (phone) =>
    cacheKeys(phone).forEach((key) => {
      phone.disk.entries.set(key.replace(/cache\/\d+/, 'cache/0'), '{"some":"other layout"}');
      phone.disk.entries.delete(key);
    }),
  'has a damaged entry': (phone) =>
    phone.disk.entries.set(
      cacheKeys(phone).find((key) => key.includes('history')),
      '[["service-rec',
    ),
};

for (const [accident, happen] of Object.entries(CACHE_ACCIDENTS)) {
  test(`unsent edits are sent, and the rest pulled again, when the cache ${accident}`, async () => {
    const { phone, other, vehicle, held } = await withVehicle();
    await phone.addService(vehicle);
    const dropped = await phone.addPaper(vehicle, { title: 'Deleted elsewhere' });
    await phone.sync();
    await other.sync();
    await other.remove('documents', dropped);
    await other.sync();
    await phone.update('vehicles', vehicle, { model: 'Vitz' });
    await phone.addPaper(vehicle, {}, photo);

    happen(phone);
    await phone.restart();
    assert.deepEqual(phone.states(), ['pending', 'pending']);
    await phone.sync();

    const [record] = await held();
    assert.equal(record.vehicle.model, 'Vitz');
    assert.deepEqual([record.documents.length, record.serviceRecords.length], [1, 1]);
    assert.deepEqual(sorted(phone.records()), [record]);
    assert.ok(cacheKeys(phone).every((key) => !key.includes('cache/0')));
  });
}

test('with storage full, a save fails, says so and shows nothing as saved', async () => {
  const { phone, vehicle } = await withVehicle();
  phone.disk.hasRoomForFiles = false;
  await assert.rejects(phone.addPaper(vehicle, {}, photo), { reason: 'storage_full' });

  Object.assign(phone.disk, { hasRoomForFiles: true, capacity: phone.disk.size() });
  await assert.rejects(phone.addPaper(vehicle, {}, photo), { reason: 'storage_full' });
  assert.deepEqual([phone.records()[0].documents, phone.edits()], [[], []]);
  assert.equal(phone.disk.files.size, 0);
});

test('history that fills the storage makes way for an edit, and papers still open offline', async () => {
  const { account, phone, held } = await household();
  await addFleet(account, { vehicles: 1, records: 60 });
  await phone.sync();
  phone.disk.capacity = phone.disk.size();

  await phone.addPaper(phone.records()[0].vehicle);
  assert.equal(await phone.sync(), true);
  assert.equal(phone.getState().storageFull, true);
  await phone.restart();
  assert.equal(phone.records()[0].documents.length, 1);

  phone.disk.capacity = Infinity;
  await phone.sync();
  await phone.restart();
  assert.deepEqual(sorted(phone.records()), await held());
});

test('a step with one bad edit saves none of them', async () => {
  const { phone, vehicle } = await withVehicle();
  const documentId = randomUUID();
  const fields = { vehicleId: vehicle.id, type: 'insurance' };
  const step = [
    { resource: 'documents', action: 'create', recordId: documentId, fields, file: photo },
    { resource: 'document-pages', action: 'create', fields: { ...fields, documentId } },
  ];
  await assert.rejects(phone.save(step), { reason: 'invalid', fields: { fileUrl: 'required' } });
  assert.deepEqual([phone.edits(), phone.disk.files.size], [[], 0]);
});

test('a batch whose reply was lost applies once, and undoes no later edit', async () => {
  const { phone, other, vehicle, held } = await withVehicle();
  await phone.addService(vehicle);
  await phone.update('vehicles', vehicle, { model: 'Vitz' });
  phone.loseNextReply();
  assert.equal(await phone.sync(), false);
  await other.update('vehicles', vehicle, { model: 'Passo' });
  await other.sync();

  await phone.sync();
  const [record] = await held();
  assert.deepEqual([record.vehicle.model, record.serviceRecords.length], ['Passo', 1]);
  assert.deepEqual(sorted(phone.records()), [record]);
});

test('the queue goes on when the token expires in the middle of it', async () => {
  const { phone, vehicle, held } = await withVehicle();
  await phone.addPaper(vehicle, {}, photo);
  await phone.addPaper(vehicle, {}, photo);
  const firstToken = phone.disk.secrets.get('session').accessToken;
  phone.intercept = async (_, send) => {
    await server.clock.advance(DAY);
    return send();
  };
  assert.equal(await phone.sync(), true);
  assert.notEqual(phone.disk.secrets.get('session').accessToken, firstToken);
  assert.equal((await held())[0].documents.length, 2);
});

test('after the session has ended, the queue waits for its own account, unseen by another', async () => {
  const { account, phone, vehicle, held } = await withVehicle();
  await phone.addPaper(vehicle, {}, photo);
  await account.create('/auth/sign-out-everywhere');
  assert.equal(await phone.sync(), false);

  const stranger = await startDevice(server, await server.signUp(), { disk: phone.disk });
  await stranger.sync();
  await stranger.syncFiles();
  assert.deepEqual([stranger.records(), stranger.edits()], [[], []]);

  const back = await startDevice(server, await server.signIn(account), { disk: phone.disk });
  await back.sync();
  assert.match((await held())[0].documents[0].fileUrl, /^\/files\//);
});

test('an edit made while a sync is running is kept and sent', async () => {
  const { phone, vehicle, held } = await withVehicle();
  await phone.update('vehicles', vehicle, { model: 'Vitz' });
  phone.intercept = async (_, send) => {
    phone.intercept = null;
    const answer = await send();
    await phone.update('vehicles', vehicle, { model: 'Passo' });
    return answer;
  };
  await phone.sync();
  assert.equal(phone.records()[0].vehicle.model, 'Passo');
  assert.equal((await held())[0].vehicle.model, 'Passo');
});

test('an applied edit stays on screen while the pull is pages behind, also after a restart', async () => {
  const { account, phone, vehicle, held } = await withVehicle();
  await addFleet(account, { vehicles: 1, records: 600 });
  await phone.update('vehicles', vehicle, { model: 'Vitz' });
  phone.intercept = ({ body }, send) =>
    body.edits.length > 0 ? send() : Promise.reject(lostConnection());
  await phone.sync();
  const shownModel = () =>
    phone.records().find((one) => one.vehicle.id === vehicle.id).vehicle.model;
  assert.deepEqual([shownModel(), phone.edits()], ['Vitz', []]);

  await phone.restart();
  assert.equal(shownModel(), 'Vitz');
  phone.intercept = null;
  await phone.sync();
  assert.deepEqual(sorted(phone.records()), await held());
});

for (const [kind, withLock] of [
  ['with', createLocks()],
  ['without', undefined],
]) {
  test(`two tabs ${kind} Web Locks lose none of each other's edits`, async () => {
    const { account, phone, vehicle, held } = await withVehicle();
    const openTab = () => startDevice(server, account, { disk: phone.disk, withLock });
    const tabs = [await openTab(), await openTab()];
    for (let round = 0; round < 3; round += 1) {
      await Promise.all(tabs.map((tab) => tab.addService(vehicle).then(tab.sync)));
    }
    for (const tab of tabs) await tab.sync();

    const records = await held();
    assert.equal(records[0].serviceRecords.length, 6);
    for (const tab of [...tabs, await openTab()]) assert.deepEqual(sorted(tab.records()), records);
  });
}
