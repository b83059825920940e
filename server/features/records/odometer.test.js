import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { extractText } from 'unpdf';
import { fileForm } from '../../samples/localClient.js';
import { shareVehicle } from '../../samples/sharing.js';
import { addVehicle } from '../../samples/vehicles.js';
import { startTestServer } from '../../testing/server.js';

const TODAY = '2027-01-06';
const server = await startTestServer();
after(server.close);

async function sharedVehicle() {
  const [owner, driver] = [await server.signUp(), await server.signUp()];
  const vehicle = await addVehicle(owner, { serviceEveryKm: 5000 });
  await shareVehicle(owner, driver, vehicle);
  const vehicleId = vehicle.id;
  const url = `/vehicles/${vehicleId}`;
  return {
    ...{ owner, driver, vehicleId, url },
    addService: (fields) => owner.create('/service-records', { vehicleId, ...fields }),
    addReading: (fields, by = owner) => by.create('/odometer-readings', { vehicleId, ...fields }),
    shown: () =>
      Promise.all([owner, driver].map(async (one) => (await one.must('GET', url)).odometerKm)),
    async due() {
      const [{ dueDate, dueKm }] = (await owner.must('GET', '/reminders')).items;
      return [dueDate, dueKm];
    },
  };
}

test('other work leaves the reminder alone, by REST, sync and import alike', async () => {
  const { owner, vehicleId, url, addService, due } = await sharedVehicle();
  await addService({ date: '2026-09-01', odometerKm: 100_000, description: 'Kumwaga oili' });
  await addService({ date: '2026-10-01', description: 'Replaced wiper blades' });
  const fields = { vehicleId, date: '2026-11-01', description: 'Radiator service' };
  const edit = { id: 'a', resource: 'service-records', action: 'create', recordId: randomUUID() };
  await owner.create('/me/sync', { edits: [{ ...edit, fields }] });
  await owner.post(`${url}/import`, fileForm('Date,Description\n2026-12-01,Oil top up', 'history'));
  assert.equal((await owner.must('GET', '/service-records')).items.length, 4);
  assert.deepEqual(await due(), ['2027-03-01', 105_000]);
});

test("an owner's lower reading stands, beside the driver's of that day", async () => {
  const { owner, driver, url, addReading, shown } = await sharedVehicle();
  const theirs = await addReading({ date: TODAY, odometerKm: 182_000 }, driver);
  for (const odometerKm of [128_000, 127_000]) {
    await owner.must('PATCH', url, { odometerKm });
    assert.deepEqual(await shown(), [odometerKm, odometerKm]);
  }
  assert.equal((await owner.must('GET', '/odometer-readings')).items.length, 2);
  const theirUrl = `/odometer-readings/${theirs.id}`;
  assert.deepEqual(await owner.must('GET', theirUrl), theirs);
  assert.equal(
    (await owner.must('PATCH', theirUrl, { odometerKm: 126_000 })).updatedBy,
    owner.user.id,
  );
});

test('a replaced odometer carries the limit across, and the exports say so', async () => {
  const { owner, driver, vehicleId, url, addService, addReading, shown, due } =
    await sharedVehicle();
  await addService({ date: '2026-09-01', odometerKm: 180_000, description: 'Oil change' });
  const fitted = { vehicleId, date: '2026-10-01', odometerKm: 0, oldOdometerKm: 180_300 };
  assert.equal((await driver.post('/odometer-readings', fitted)).status, 403);
  await addReading(fitted);
  await addService({ date: '2026-12-01', odometerKm: 9000, description: 'Brake pads' });
  assert.deepEqual(await due(), ['2026-12-01', 4700]);
  assert.deepEqual(await shown(), [9000, 9000]);

  for (const language of ['en', 'sw']) {
    const { bytes } = await owner.get(`${url}/history.csv?language=${language}`);
    assert.match(String(bytes), /2026-12-01,9000,189300,/);
    const { body } = await owner.post(`${url}/import?dryRun=true`, fileForm(bytes, 'history'));
    assert.deepEqual([body.alreadyStored, body.problems], [2, []]);
  }
  const pdf = new Uint8Array((await owner.get(`${url}/history.pdf`)).bytes);
  const { text } = await extractText(pdf, { mergePages: true });
  assert.match(text, /replaced on 1 Oct 2026 at 180,300 km.*Total distance: 189,300 km/s);
  assert.doesNotMatch(text, /lower than/);
});
