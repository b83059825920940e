// What an owner, a manager and a driver each get on their phone, and may do from it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeManager } from '../../server/samples/sharing.js';
import { SAMPLE_VEHICLE } from '../../server/samples/vehicles.js';
import { sorted } from '../testing/device.js';
import { photo, shareOneServer } from '../testing/household.js';

const { server, withVehicle, join, grant } = await shareOneServer();

const LICENCE = { type: 'licence', preset: 'driving_licence' };
const counts = ([record]) =>
  ['documents', 'serviceRecords', 'reminders'].map((list) => record[list].length);

async function withPapers() {
  const home = await withVehicle();
  const { phone, vehicle } = home;
  const insurance = await phone.addPaper(vehicle, {}, photo);
  const licence = await phone.addPaper(vehicle, LICENCE, photo);
  await phone.addService(vehicle, { odometerKm: 90_000 });
  for (const paper of [insurance, licence])
    await phone.update('reminders', paper, { leadDays: 30 });
  await phone.sync();
  return { ...home, insurance, licence };
}

test('a manager gets all but personal papers, and a driver only the papers', async () => {
  const { phone, vehicle, licence } = await withPapers();
  const [manager, driver] = [await join(vehicle, 'manager'), await join(vehicle, 'driver')];
  assert.deepEqual(counts(phone.records()), [2, 1, 2]);
  assert.deepEqual(counts(manager.phone.records()), [1, 1, 1]);
  assert.deepEqual(counts(driver.phone.records()), [1, 0, 0]);
  const { fileUrl } = phone.records()[0].documents.find(({ id }) => id === licence.id);
  for (const url of [fileUrl, `/documents/${licence.id}`, `/reminders/${licence.id}`]) {
    assert.equal((await manager.account.get(url)).status, 404);
  }
  assert.equal((await manager.account.delete(`/documents/${licence.id}`)).status, 404);
});

test('a personal paper that a manager adds is hidden from drivers only', async () => {
  const { phone, vehicle } = await withVehicle();
  const [manager, driver] = [await join(vehicle, 'manager'), await join(vehicle, 'driver')];
  const paper = await manager.phone.addPaper(vehicle, { type: 'other', title: 'Deed' }, photo);
  const phones = [manager.phone, phone, driver.phone];
  async function papersHeld() {
    for (const one of [phone, ...phones]) await one.sync();
    return phones.map((one) => one.records()[0].documents.length);
  }
  assert.deepEqual(await papersHeld(), [1, 1, 0]);
  await phone.update('documents', paper, { personal: false });
  assert.deepEqual(await papersHeld(), [1, 1, 1]);
  await phone.update('documents', paper, { personal: true });
  assert.deepEqual(await papersHeld(), [0, 1, 0]);
});

test('phone and server refuse the same things', async () => {
  const { vehicle, insurance } = await withPapers();
  const [manager, driver] = [await join(vehicle, 'manager'), await join(vehicle, 'driver')];
  const paper = { vehicleId: vehicle.id, type: 'insurance', expiryDate: '2027-09-01' };
  const attempts = [
    [manager, 'vehicles', 'delete', vehicle.id],
    [driver, 'documents', 'create', crypto.randomUUID(), paper],
    [driver, 'documents', 'delete', insurance.id],
    [driver, 'vehicles', 'update', vehicle.id, { model: 'Vitz' }],
  ];
  for (const [{ phone, account }, resource, action, recordId, fields] of attempts) {
    const edit = { id: crypto.randomUUID(), resource, action, recordId, fields };
    await assert.rejects(phone.save([edit]), { reason: 'forbidden' });
    const { results } = await account.create('/me/sync', { edits: [edit] });
    assert.equal(results[0].reason, 'forbidden');
  }
});

test('the server stamps who made an entry and who last changed it, whatever is sent', async () => {
  const { account, vehicle } = await withVehicle();
  const manager = (await join(vehicle, 'manager')).account;
  const fields = { vehicleId: vehicle.id, date: '2027-01-01', description: 'Tyres' };
  const made = await manager.create('/service-records', { ...fields, createdBy: account.user.id });
  await server.clock.advance(90_000);
  const changed = await account.must('PATCH', `/service-records/${made.id}`, { costTzs: 5000 });
  assert.deepEqual(
    [changed.createdBy, changed.createdAt, changed.updatedBy, changed.updatedAt],
    [manager.user.id, made.createdAt, account.user.id, server.clock.now()],
  );
});

test("a manager's vehicle and files are the owner's, and stay when the manager goes", async () => {
  const { account, phone, vehicle, held } = await withVehicle();
  const manager = await join(vehicle, 'manager');
  const added = await manager.phone.addVehicle({ plate: 'T777MGR', managedFor: account.user.id });
  await manager.phone.addPaper(added, {}, photo);
  await manager.phone.addVehicle({ plate: 'T888OWN' });
  await manager.phone.sync();
  const { fileUrl } = (await held()).flatMap(({ documents }) => documents)[0];
  assert.equal((await manager.account.get(fileUrl)).status, 200);

  await manager.end();
  await manager.phone.sync();
  assert.deepEqual(
    manager.phone.records().map((one) => one.vehicle.plate),
    ['T888OWN'],
  );
  assert.equal((await manager.account.get(fileUrl)).status, 404);
  const again = { ...SAMPLE_VEHICLE, plate: 'T999AAA', managedFor: account.user.id };
  assert.equal((await manager.account.post('/vehicles', again)).status, 404);
  await manager.account.must('DELETE', '/me');
  await phone.sync();
  assert.equal(phone.records().length, 2);
  assert.equal((await account.get(fileUrl)).status, 200);
});

test('a driver cannot make a paper that they see into a file of their own', async () => {
  const { vehicle } = await withPapers();
  const { account, phone } = await join(vehicle, 'driver');
  const { fileUrl } = phone.records()[0].documents[0];
  const own = await account.create('/vehicles', SAMPLE_VEHICLE);
  const copy = await account.post('/documents', { vehicleId: own.id, type: 'other', fileUrl });
  assert.equal(copy.body.reason, 'file_missing');
});

test('a phone follows its holder from driver to manager and back', async () => {
  const { vehicle } = await withPapers();
  const { account, phone, held } = await join(vehicle, 'driver');
  const end = await makeManager(server.app, vehicle.ownerId, account);
  await grant(vehicle, account, '2099-01-01T00:00:00.000Z');
  for (const [role, expected] of [
    ['manager', [1, 1, 1]],
    ['driver', [1, 0, 0]],
  ]) {
    await phone.sync();
    await phone.restart();
    assert.equal(phone.records()[0].access.role, role);
    assert.deepEqual(counts(phone.records()), expected);
    assert.deepEqual(sorted(phone.records()), await held());
    await end();
  }
});
