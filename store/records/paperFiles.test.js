import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lostConnection } from '../testing/device.js';
import { addFleet } from '../testing/fleet.js';
import { photo, shareOneServer } from '../testing/household.js';

const { server, household, withVehicle } = await shareOneServer();
const MB = 2 ** 20;

/** A second phone on mobile data, with three papers to fetch of which it is told each is `bytes`. */
async function onMobileData(bytes) {
  const { phone, other, vehicle } = await withVehicle();
  for (const type of ['insurance', 'inspection', 'registration']) {
    await phone.addPaper(vehicle, { type }, photo);
  }
  await phone.sync();
  other.isMetered = true;
  other.intercept = async ({ kind, body }, send) =>
    kind === 'sizes' ? new Map(body.map((url) => [url, bytes])) : send();
  await other.sync();
  await other.syncFiles();
  return other;
}

const standing = (phone) => {
  const { download, papersAway } = phone.getState();
  return [download, papersAway.length, phone.callsOf('download').length];
};

test('up to 20 MB come unasked', async () => {
  assert.deepEqual(standing(await onMobileData(6 * MB)), [null, 0, 3]);
});

test('more waits for a yes, which outlives a restart and covers no later download', async () => {
  const phone = await onMobileData(7 * MB);
  assert.deepEqual(standing(phone), [{ bytes: 21 * MB, isPutOff: false }, 3, 0]);
  await phone.answerDownload(true);
  await phone.restart();
  assert.deepEqual(standing(phone), [null, 3, 0]);
  await phone.syncFiles();
  assert.deepEqual(standing(phone), [null, 0, 3]);
  assert.ok([...phone.disk.entries.keys()].every((key) => !key.includes('downloadAnswer')));
});

test('what is put off is not asked again, and comes on Wi-Fi', async () => {
  const phone = await onMobileData(7 * MB);
  await phone.answerDownload(false);
  await phone.restart();
  await phone.syncFiles();
  assert.deepEqual(standing(phone), [{ bytes: 21 * MB, isPutOff: true }, 3, 0]);
  phone.isMetered = false;
  await phone.syncFiles();
  assert.deepEqual(standing(phone), [null, 0, 3]);
});

test('sizes and known entries are told only to those who may see them', async () => {
  const { account, phone, vehicle } = await withVehicle();
  await phone.addPaper(vehicle, {}, photo);
  await phone.sync();
  const { fileUrl } = phone.records()[0].documents[0];
  async function ask(client) {
    const urls = [fileUrl, `${fileUrl}/pages/1`, 'nonsense'];
    const sizes = await client.create('/files/sizes', { urls });
    const known = await client.create('/me/sync/known', { ids: [vehicle.id] });
    return [...sizes.bytes, known.items.length];
  }
  assert.deepEqual(await ask(account), [(await account.get(fileUrl)).bytes.length, null, null, 1]);
  assert.deepEqual(await ask(await server.signUp()), [null, null, null, 0]);
});

test('files come while the history is on its way, and none of that is shown until all is', async () => {
  const { account, phone, other } = await household();
  const [id] = await addFleet(account, { vehicles: 1, records: 600 });
  await phone.sync();
  await phone.addPaper({ id }, {}, photo);
  await phone.addPaper({ id }, { expiryDate: '2026-01-01' }, photo);
  await phone.sync();
  let resolve;
  const downloaded = new Promise((done) => (resolve = done));
  other.intercept = async ({ kind, body }, send) => {
    if (kind === 'download') return send().finally(resolve);
    return body.cursor ? downloaded.then(() => Promise.reject(lostConnection())) : send();
  };
  const history = () => [other.getState().hasHistory, other.records()[0].serviceRecords.length];
  await other.sync();
  await other.syncFiles();
  await other.restart();
  assert.deepEqual([history(), other.callsOf('download').length], [[false, 0], 1]);
  other.intercept = null;
  await other.sync();
  assert.deepEqual(history(), [true, 600]);
});

for (const order of ['delete, add', 'add, delete']) {
  test(`offline on a full account, "${order}" makes room for the new paper`, async (t) => {
    const { account, phone, vehicle } = await withVehicle();
    const old = await phone.addPaper(vehicle, {}, photo);
    await phone.sync();
    const { bytes } = await account.get(phone.records()[0].documents[0].fileUrl);
    const { storagePerAccountMb } = server.app.config;
    t.after(() => Object.assign(server.app.config, { storagePerAccountMb }));
    server.app.config.storagePerAccountMb = (1.5 * bytes.length) / MB;

    const steps = {
      delete: () => phone.remove('documents', old),
      add: () => phone.addPaper(vehicle, {}, photo),
    };
    for (const step of order.split(', ')) await steps[step]();
    await steps.add();
    await phone.sync();
    assert.deepEqual(
      phone.edits().map(({ refusal }) => refusal.reason),
      ['file_quota'],
    );
  });
}
