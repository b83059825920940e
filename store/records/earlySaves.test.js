import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startDevice } from '../testing/device.js';
import { shareOneServer } from '../testing/household.js';

const { server, household } = await shareOneServer();
const VEHICLES = 101;
const service = (vehicleId, description) => ({
  resource: 'service-records',
  action: 'create',
  fields: { vehicleId, date: '2026-12-01', description },
});

test('a save does not wait for a long history, unless it needs it', async () => {
  const { account, phone } = await household();
  const vehicles = await phone.save(
    Array.from({ length: VEHICLES }, (_, index) => ({
      resource: 'vehicles',
      action: 'create',
      fields: { plate: `T${100 + index}AAA` },
    })),
  );
  const [old] = await phone.save(vehicles.map(({ id }) => service(id, 'Old')));
  await phone.sync();
  const worksIn = (store) =>
    store
      .getState()
      .records.find(({ vehicle }) => vehicle.id === old.vehicleId)
      .serviceRecords.map(({ description }) => description)
      .sort();

  let meanwhile, correction;
  // The history is not read until this returns.
  async function whenIdle(store) {
    await store.save([service(old.vehicleId, 'New')]);
    meanwhile = [worksIn(store), store.getState().hasHistory];
    const fields = { description: 'Corrected' };
    correction = store.save([
      { resource: 'service-records', action: 'update', recordId: old.id, fields },
    ]);
  }
  const started = await startDevice(server, account, { disk: phone.disk, whenIdle });
  await correction;
  assert.deepEqual(meanwhile, [['New'], false]);
  assert.deepEqual(worksIn(started), ['Corrected', 'New']);

  const again = await startDevice(server, account, { disk: phone.disk });
  await again.sync();
  assert.deepEqual([worksIn(again), again.edits()], [['Corrected', 'New'], []]);
});
