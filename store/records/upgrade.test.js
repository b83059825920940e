// phone-0.1.json is a phone's storage as version 0.1 left it. Never regenerate it: a release that
// changes what is stored adds a file of its own.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { RESOURCE_NAMES } from '../../domain/records/resources.js';
import { recordsOf } from '../../domain/records/vehicleRecord.js';
import { placeWith, switchTo } from '../../server/testing/operations.js';
import { serverFor, startTestServer } from '../../server/testing/server.js';
import { STORED_SERVERS } from '../../server/testing/storedServer.js';
import { lostConnection, onServer, sorted, startDevice } from '../testing/device.js';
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
  for (const [name, base64] of files) disk.files.set(name, Buffer.from(base64, 'base64'));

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

// Made by release 0.1.0 itself, as the owner on the server data of that release.
// `shown` is what it showed. The files that it had downloaded are emptied, to keep this small.
const released = new URL('../testing/phone-0.1.0.json', import.meta.url);

test('a phone as release 0.1.0 left it opens whole offline, and then syncs', async (t) => {
  const { user, now, entries, files, shown } = JSON.parse(readFileSync(released, 'utf8'));
  const place = await placeWith(t, path.join(STORED_SERVERS, '0.1.0'));
  const server = await startTestServer({ listen: true, now });
  try {
    await switchTo(server, place);
    const account = await server.signIn({ user });
    const disk = createMemoryDisk(entries);
    for (const [name, base64] of files) disk.files.set(name, Buffer.from(base64, 'base64'));
    const phone = await startDevice(server, account, { disk });
    phone.intercept = () => Promise.reject(lostConnection());

    function assertShowsAll(unstable) {
      const all = (records) =>
        sorted(records)
          .sort((a, b) => (a.vehicle.id < b.vehicle.id ? -1 : 1))
          .flatMap((one) => RESOURCE_NAMES.flatMap((name) => recordsOf(one, name)));
      const [before, after] = [all(shown), all(phone.records())];
      assert.equal(after.length, before.length);
      before.forEach((record, at) => {
        for (const name of Object.keys(record).filter((one) => !unstable.includes(one))) {
          assert.deepEqual([name, after[at][name]], [name, record[name]]);
        }
      });
    }
    assertShowsAll(['enteredBy']);
    assert.deepEqual(phone.states(), Array(5).fill('pending'));
    assert.ok(phone.getState().hasHistory);
    for (const { fileUrl } of phone.records().flatMap(({ documents }) => documents)) {
      if (fileUrl) await phone.ensureFile(fileUrl);
    }

    phone.intercept = null;
    assert.ok(await phone.sync());
    await phone.syncFiles();
    assert.deepEqual([phone.edits(), phone.callsOf('download')], [[], []]);
    assertShowsAll(['enteredBy', 'createdAt', 'fileUrl']);
    assert.deepEqual(sorted(phone.records()), await onServer(server, account));
  } finally {
    await server.close();
  }
});
