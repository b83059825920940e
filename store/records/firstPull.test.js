import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lostConnection, sorted, startDevice } from '../testing/device.js';
import { addFleet } from '../testing/fleet.js';
import { shareOneServer } from '../testing/household.js';

const { server, household, withVehicle } = await shareOneServer();

const changesOf = (phone) => phone.callsOf('sync').flatMap(({ answer }) => answer.changes);

test('a new phone gets every paper before any history, all at once, and nothing deleted', async () => {
  const { account, phone } = await household();
  await addFleet(account, { vehicles: 2, records: 100 });
  await phone.sync();
  const { vehicle, serviceRecords } = phone.records()[0];
  const paper = { resource: 'documents', action: 'create' };
  const fields = { vehicleId: vehicle.id, type: 'other', expiryDate: '2027-09-01' };
  for (let save = 0; save < 3; save += 1) await phone.save(Array(200).fill({ ...paper, fields }));
  await phone.remove('service-records', serviceRecords[0]);
  await phone.sync();

  const papersShown = new Set();
  const onState = ({ records }) => papersShown.add(records.flatMap((one) => one.documents).length);
  const fresh = await startDevice(server, await server.signIn(account), { onState });
  fresh.intercept = (call, send) =>
    fresh.calls.length ? Promise.reject(lostConnection()) : send();
  assert.equal(await fresh.sync(), false);
  fresh.intercept = null;
  await fresh.sync();

  assert.deepEqual([...papersShown], [0, 600]);
  const resources = changesOf(fresh).map(({ resource }) => resource);
  assert.equal(resources.lastIndexOf('documents'), 601);
  assert.equal(resources.length, 602 + 199 + resources.filter((name) => /odo/.test(name)).length);
  assert.deepEqual(sorted(fresh.records()), sorted(phone.records()));
});

test('what is deleted while a new phone is still pulling leaves it', async () => {
  const { account, phone, other, held } = await household();
  await addFleet(account, { vehicles: 1, records: 600 });
  await phone.sync();
  other.intercept = async (call, send) => {
    const answer = await send();
    other.intercept = null;
    await account.must('DELETE', `/service-records/${answer.changes.at(-1).id}`);
    return answer;
  };
  await other.sync();
  assert.equal(other.records()[0].serviceRecords.length, 599);
  assert.deepEqual(sorted(other.records()), await held());
});

test('a kind of entry that a phone did not know arrives once it does, and only then', async () => {
  const { phone, other, vehicle } = await withVehicle();
  await phone.addService(vehicle);
  await phone.sync();
  other.intercept = async (call, send) => {
    const answer = await send();
    return { ...answer, changes: answer.changes.map((one) => ({ ...one, resource: 'new-kind' })) };
  };
  await other.sync();
  other.intercept = null;
  await other.sync();
  assert.deepEqual(other.records()[0].serviceRecords, []);

  // The upgrade: the name that it noted is now one that it knows.
  for (const [key, text] of other.disk.entries) {
    other.disk.entries.set(key, text.replace('new-kind', 'service-records'));
  }
  await other.restart();
  await other.sync();
  assert.deepEqual(sorted(other.records()), sorted(phone.records()));
  await other.sync();
  assert.deepEqual(other.callsOf('sync').at(-1).answer.changes, []);
});

test('a long history is stored in growing steps, and a pull that breaks off loses nothing', async () => {
  const { account, phone } = await household();
  await addFleet(account, { vehicles: 2, records: 2500 });
  phone.intercept = (call, send) =>
    phone.calls.length === 7 ? Promise.reject(lostConnection()) : send();
  assert.equal(await phone.sync(), false);
  phone.intercept = null;
  await phone.restart();
  await phone.sync();
  const stores = phone.disk.written.filter(([key]) => key.endsWith('/head')).length;
  assert.ok(stores < phone.callsOf('sync').length - 1);
  await phone.restart();
  assert.equal(phone.records().flatMap((one) => one.serviceRecords).length, 5000);
});
