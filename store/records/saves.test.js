// A save of several edits reaches the server whole or not at all.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { paperEdits } from '../../domain/records/paperEdits.js';
import { filesOf } from '../../domain/records/papers.js';
import { DAY } from '../../domain/time.js';
import { ApiError } from '../../utils/ApiError.js';
import { picked, sorted } from '../testing/device.js';
import { photo, shareOneServer } from '../testing/household.js';

const { server, withVehicle } = await shareOneServer();

const page = { ...photo, uri: 'picked' };
const DATES = { type: 'insurance', issueDate: '2027-01-01', expiryDate: '2027-12-31' };

/** Saves the device's one paper as its form does. `choose` gives the files to end with. */
function saveForm(device, fields, choose) {
  const [vehicleRecord] = device.records();
  const [before] = vehicleRecord.documents;
  const filesBefore = before ? filesOf(vehicleRecord, before) : [];
  const ids = { documentId: before?.id ?? randomUUID(), vehicleId: vehicleRecord.vehicle.id };
  return device.save(
    paperEdits({ ...ids, fields, files: choose(filesBefore), before, filesBefore }),
  );
}

const urlsOf = ([vehicleRecord]) =>
  filesOf(vehicleRecord, vehicleRecord.documents[0]).map(({ fileUrl }) => fileUrl);

/** One phone moves the issue date on; the other removes the front page and sets an earlier expiry. */
async function withClash() {
  const home = await withVehicle();
  const { phone, other } = home;
  await saveForm(phone, DATES, () => [page, page]);
  await phone.sync();
  await other.sync();
  const [front, back] = urlsOf(phone.records());
  await saveForm(other, { issueDate: '2027-06-01' }, (files) => files);
  await other.sync();
  await saveForm(phone, { expiryDate: '2027-03-01' }, (files) => files.slice(1));
  await phone.sync();
  return { ...home, front, back };
}

test('a refused save deletes no page, and its correction sends all of it', async () => {
  const { account, phone, held, front, back } = await withClash();
  assert.deepEqual(phone.states(), ['refused', 'waiting']);
  assert.deepEqual(urlsOf(await held()), [front, back]);
  assert.deepEqual(urlsOf(phone.records()), [back]);

  await saveForm(phone, { expiryDate: '2028-05-31' }, (files) => [...files, page]);
  await phone.sync();
  const records = await held();
  assert.deepEqual(sorted(phone.records()), records);
  assert.equal(records[0].documents[0].expiryDate, '2028-05-31');
  const [first, ...rest] = urlsOf(records);
  assert.deepEqual([first, rest.length], [back, 1]);

  await server.clock.advance(3 * DAY);
  const later = await server.signIn(account);
  assert.equal((await later.get(back)).status, 200);
});

test('a correction that is refused again also deletes nothing', async () => {
  const { phone, other, held, front, back } = await withClash();
  await saveForm(phone, { expiryDate: '2027-07-01' }, (files) => [...files, page]);
  await saveForm(other, { issueDate: '2027-08-01' }, (files) => files);
  await other.sync();
  await phone.sync();
  assert.deepEqual(phone.states(), ['refused', 'waiting', 'waiting']);
  assert.deepEqual(urlsOf(await held()), [front, back]);
});

test('discarding a refused save brings back every page', async () => {
  const { phone, front, back } = await withClash();
  await phone.discard(phone.edits()[0].key);
  assert.deepEqual(phone.edits(), []);
  assert.deepEqual(urlsOf(phone.records()), [front, back]);
});

test('a paper waits for its refused page, and goes once that is removed', async () => {
  const { phone, held } = await withVehicle();
  await saveForm(phone, DATES, () => [page, { ...picked(Buffer.from('no picture')), uri: 'x' }]);
  await phone.sync();
  assert.deepEqual(phone.states(), ['waiting', 'refused']);
  assert.deepEqual((await held())[0].documents, []);

  await saveForm(phone, {}, (files) => files.slice(0, 1));
  await phone.sync();
  assert.deepEqual(phone.edits(), []);
  assert.equal(urlsOf(await held()).length, 1);
});

test('a batch that must shrink never cuts a save in two', async () => {
  const { phone, vehicle, held } = await withVehicle();
  const service = (description) => ({
    resource: 'service-records',
    action: 'create',
    fields: { vehicleId: vehicle.id, date: '2026-12-01', description },
  });
  for (const names of ['abc', 'def']) await phone.save([...names].map(service));
  const tooLarge = new ApiError({ status: 413, reason: 'file_too_large' });
  phone.intercept = ({ body }, send) => (body.edits.length > 4 ? Promise.reject(tooLarge) : send());
  phone.calls.length = 0;
  await phone.sync();
  assert.deepEqual(
    phone.callsOf('sync').map(({ body }) => body.edits.length),
    [3, 3],
  );
  assert.equal((await held())[0].serviceRecords.length, 6);
});
