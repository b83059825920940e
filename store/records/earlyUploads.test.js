import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lostConnection } from '../testing/device.js';
import { photo, shareOneServer } from '../testing/household.js';

const { withVehicle } = await shareOneServer();
const file = { ...photo, uri: 'picked' };
const formPart = async () => new File([photo.bytes], 'photo.jpg', { type: photo.type });

/** Saves a paper while its file is still on its way to be read. `end(send)` finishes that upload. */
async function saveDuringUpload(end) {
  const { phone } = await withVehicle();
  let release;
  const saved = new Promise((resolve) => (release = resolve));
  phone.intercept = (_call, send) => {
    phone.intercept = null;
    return saved.then(() => end(send));
  };
  const early = phone.uploadEarly(file, formPart).catch(() => null);
  const vehicleId = phone.records()[0].vehicle.id;
  await phone.create('documents', { vehicleId, type: 'insurance' }, file);
  const synced = phone.sync();
  release();
  await synced;
  const uploads = phone.callsOf('upload').map(({ answer }) => answer.url);
  return { early: await early, uploads, paper: phone.records()[0].documents[0] };
}

test('a file that was sent to be read is not sent again', async () => {
  const { early, uploads, paper } = await saveDuringUpload((send) => send());
  assert.deepEqual([uploads, paper.fileUrl], [[early.url], early.url]);
});

test('if that upload fails, the queue sends the file', async () => {
  const { uploads, paper } = await saveDuringUpload(() => Promise.reject(lostConnection()));
  assert.deepEqual(uploads, [paper.fileUrl]);
});
