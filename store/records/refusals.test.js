import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ApiError } from '../../utils/ApiError.js';
import { picked, sorted } from '../testing/device.js';
import { photo, shareOneServer } from '../testing/household.js';

const { household, withVehicle } = await shareOneServer();

/** Both phones add T123ABC, and the second has a paper, a record and another vehicle behind it. */
async function withDuplicatePlate() {
  const home = await household();
  const { phone, other } = home;
  const existing = await other.addVehicle();
  await other.sync();
  const twin = await phone.addVehicle();
  await phone.addService(twin);
  await phone.addPaper(twin, {}, photo);
  await phone.addVehicle({ plate: 'T999ZZZ' });
  await phone.sync();
  return { ...home, existing, twin };
}

const withPlate = (records, plate) => records.find(({ vehicle }) => vehicle.plate === plate);
const counts = ({ documents, serviceRecords }) => [documents.length, serviceRecords.length];

test('behind a duplicate plate its papers wait, others go on, and they can be moved', async () => {
  const { phone, existing, held } = await withDuplicatePlate();
  await phone.restart();
  assert.deepEqual(phone.states(), ['refused', 'waiting', 'waiting']);
  assert.ok(withPlate(await held(), 'T999ZZZ'));
  const [{ key, refusal, existingVehicleId, waitingCount }] = phone.edits();
  assert.deepEqual(
    [refusal.reason, existingVehicleId, waitingCount],
    ['plate_taken', existing.id, 2],
  );

  await phone.moveToVehicle(key, existingVehicleId);
  await phone.sync();
  const records = await held();
  assert.deepEqual(counts(withPlate(records, 'T123ABC')), [1, 1]);
  assert.deepEqual(sorted(phone.records()), records);
});

test('saving the refused vehicle with another plate sends it and all that waited', async () => {
  const { phone, twin, held } = await withDuplicatePlate();
  await phone.update('vehicles', twin, { ...twin, plate: 't 124 abc' });
  await phone.sync();
  assert.deepEqual(counts(withPlate(await held(), 'T124ABC')), [1, 1]);
  assert.deepEqual(phone.edits(), []);
});

test('a retry succeeds once the plate is free', async () => {
  const { phone, other, existing, twin, held } = await withDuplicatePlate();
  await other.remove('vehicles', existing);
  await other.sync();
  await phone.retry(phone.edits()[0].key);
  await phone.sync();
  assert.deepEqual(counts((await held()).find(({ vehicle }) => vehicle.id === twin.id)), [1, 1]);
});

test('discarding takes the waiting edits and their files, and deleting the vehicle does not', async () => {
  const { phone, twin } = await withDuplicatePlate();
  await phone.remove('vehicles', twin);
  assert.equal(phone.disk.files.size, 1);
  await phone.discard(phone.edits()[0].key);
  assert.deepEqual([phone.edits(), phone.disk.files.size], [[], 0]);
});

test('a plate that this phone already has is refused at once, beside its field', async () => {
  const { phone } = await withVehicle();
  await assert.rejects(phone.addVehicle({ plate: 't 123 abc' }), {
    fields: { plate: 'plate_taken' },
  });
});

test('a refused change holds up no other change of the record', async () => {
  const { phone, other, vehicle, held } = await withVehicle();
  await other.addVehicle({ plate: 'T555EEE' });
  await other.sync();
  await phone.update('vehicles', vehicle, { plate: 'T555EEE', make: 'Honda' });
  await phone.sync();
  await phone.update('vehicles', vehicle, { model: 'Fit' });
  await phone.sync();
  assert.deepEqual(phone.states(), ['refused']);
  assert.equal(withPlate(await held(), 'T123ABC').vehicle.model, 'Fit');

  await phone.update('vehicles', vehicle, { plate: 'T556EEE' });
  await phone.sync();
  assert.equal(withPlate(await held(), 'T556EEE').vehicle.make, 'Honda');
  assert.deepEqual(phone.edits(), []);
});

test('two phones edit different fields, one from a form opened before the other synced', async () => {
  const { phone, other, vehicle, held } = await withVehicle();
  const opened = await phone.addService(vehicle, { costTzs: 50_000 });
  await phone.sync();
  await other.sync();
  await other.update('service-records', opened, { costTzs: '85,000/=' });
  await other.sync();
  await phone.sync();
  const typed = { ...opened, description: 'Oil and filter' };
  await phone.update('service-records', opened, typed, { before: opened });
  await phone.sync();
  const [{ costTzs, description }] = (await held())[0].serviceRecords;
  assert.deepEqual([costTzs, description], [85_000, 'Oil and filter']);
});

test('an edit to what another phone deleted revives nothing, and keeps what was typed', async () => {
  const { phone, other, vehicle, held } = await withVehicle();
  const service = await other.addService(vehicle);
  await other.sync();
  await phone.sync();
  await other.remove('service-records', service);
  await other.sync();
  await phone.update('service-records', service, { costTzs: 90_000 });
  await phone.sync();

  const [{ refusal, fields, correctable }] = phone.edits();
  assert.deepEqual([refusal.reason, fields, correctable], ['deleted', { costTzs: 90_000 }, false]);
  assert.deepEqual([phone.records()[0].serviceRecords, (await held())[0].serviceRecords], [[], []]);
});

test('a refused upload is a refused edit, which another file corrects', async () => {
  const { phone, vehicle, held } = await withVehicle();
  const paper = await phone.addPaper(vehicle, { number: 'A1' }, picked(Buffer.from('not a photo')));
  await phone.addService(vehicle);
  await phone.sync();
  assert.deepEqual(
    phone.edits().map(({ refusal }) => refusal.reason),
    ['file_type'],
  );

  await phone.update('documents', paper, paper, { file: photo });
  await phone.sync();
  const [record] = await held();
  assert.deepEqual([counts(record), record.documents[0].number], [[1, 1], 'A1']);
});

test('a file that the server no longer has is uploaded again', async () => {
  const { phone, vehicle, held } = await withVehicle();
  await phone.addPaper(vehicle, {}, photo);
  phone.intercept = async () => {
    phone.intercept = null;
    return { url: `/files/${vehicle.id}`, type: 'image/jpeg', previews: [] };
  };
  await phone.sync();
  assert.deepEqual([phone.edits(), (await held())[0].documents.length], [[], 1]);
});

test('an upload that keeps failing holds up no other edit, and later undoes none', async () => {
  const { phone, vehicle, held } = await withVehicle();
  const paper = await phone.addPaper(vehicle);
  await phone.update('documents', paper, { number: 'old' }, { file: photo });
  await phone.update('documents', paper, { number: 'new' });
  const failure = new ApiError({ status: 507, reason: 'server_storage_full' });
  phone.intercept = ({ kind }, send) => (kind === 'upload' ? Promise.reject(failure) : send());
  await phone.sync();
  assert.deepEqual([phone.states(), phone.getState().problem], [['pending'], failure]);

  phone.intercept = null;
  await phone.sync();
  const [{ number, fileType }] = (await held())[0].documents;
  assert.deepEqual([number, fileType], ['new', 'image/jpeg']);
});

test('a batch that is too large for a proxy goes in smaller ones', async () => {
  const { phone, vehicle, held } = await withVehicle();
  for (let count = 0; count < 7; count += 1) await phone.addService(vehicle);
  const tooLarge = new ApiError({ status: 413, reason: 'body_too_large' });
  phone.intercept = ({ body }, send) => (body.edits.length > 2 ? Promise.reject(tooLarge) : send());
  await phone.sync();
  assert.equal((await held())[0].serviceRecords.length, 7);
});
