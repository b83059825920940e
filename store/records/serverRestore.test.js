import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rewindPoint } from '../../server/testing/operations.js';
import { serverFor } from '../../server/testing/server.js';
import { lostConnection, onServer, sorted, startDevice } from '../testing/device.js';

test('a phone that is ahead of a restored server ends like it, and sends its queue', async (t) => {
  const server = await serverFor(t, { listen: true });
  const owner = await server.signUp();
  const phone = await startDevice(server, owner);
  const vehicle = await phone.addVehicle();
  const changed = await phone.addService(vehicle, { description: 'Before the backup' });
  await phone.sync();
  const rewind = await rewindPoint(t, server);

  await phone.update('service-records', changed, { description: 'Changed later' });
  await phone.addService(vehicle, { description: 'Added later' });
  await phone.sync();
  phone.intercept = () => Promise.reject(lostConnection());
  await phone.addService(vehicle, { description: 'Queued' });
  await rewind();
  phone.intercept = null;

  assert.ok(await phone.sync());
  const descriptions = phone.records()[0].serviceRecords.map(({ description }) => description);
  assert.deepEqual(descriptions.sort(), ['Before the backup', 'Queued']);
  assert.deepEqual(phone.edits(), []);
  assert.deepEqual(sorted(phone.records()), await onServer(server, owner));
});
