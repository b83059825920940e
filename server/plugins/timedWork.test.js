import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../domain/time.js';
import { createBookingWorld } from '../samples/bookings.js';
import { serverFor } from '../testing/server.js';

test('a row that fails holds up no other, and is tried again later', async (t) => {
  const server = await serverFor(t, { env: { LOG_LEVEL: 'silent' } });
  const { request, book } = await createBookingWorld(server);
  const bookings = [await book(), await book()];
  const { db } = server.app;
  const setSteps = (steps) =>
    db.updateTable('bookings').set({ steps }).where('id', '=', bookings[0].id).execute();
  const statuses = async () => {
    const rows = await db.selectFrom('bookings').select(['id', 'status']).execute();
    return bookings.map(({ id }) => rows.find((row) => row.id === id).status);
  };

  await setSteps('damaged');
  await server.clock.set(request.slotStart);
  assert.deepEqual(await statuses(), ['requested', 'declined']);
  await setSteps('[]');
  await server.clock.advance(HOUR);
  assert.deepEqual(await statuses(), ['declined', 'declined']);
});
