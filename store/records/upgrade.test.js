// phone-0.1.json is a phone's storage as version 0.1 left it. Never regenerate it: a release that
// changes what is stored adds a file of its own.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { serverFor } from '../../server/testing/server.js';
import { onServer, sorted, startDevice } from '../testing/device.js';
import { createMemoryDisk } from '../testing/memoryDisk.js';

const stored = readFileSync(new URL('../testing/phone-0.1.json', import.meta.url), 'utf8');

test('the unsent edits and files of version 0.1 are shown, and reach the server', async (t) => {
  const server = await serverFor(t, { listen: true });
  const account = await server.signUp();
  const { alreadyOnServer, entries, files } = JSON.parse(
    stored.replaceAll(JSON.parse(stored).accountId, account.user.id),
  );
  await account.create('/me/sync', { edits: alreadyOnServer });
  const disk = createMemoryDisk(entries);
  for (const [path, base64] of files) disk.files.set(path, Buffer.from(base64, 'base64'));

  const phone = await startDevice(server, account, { disk });
  assert.deepEqual(phone.states(), ['refused', 'waiting', 'pending', 'pending']);
  await phone.sync();
  await phone.moveToVehicle(phone.edits()[0].key, phone.edits()[0].existingVehicleId);
  await phone.sync();

  const records = await onServer(server, account);
  const withPlate = (plate) => records.find(({ vehicle }) => vehicle.plate === plate);
  assert.equal(withPlate('T123ABC').serviceRecords[0].costTzs, 85_000);
  assert.equal(withPlate('T123ABC').documents[0].fileType, 'image/jpeg');
  assert.equal(withPlate('T555EEE').serviceRecords[0].description, 'New battery');
  assert.deepEqual(sorted(phone.records()), records);
});
