import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/server.js';
import { openSocket } from '../testing/socket.js';

test('transactions that arrive together succeed or fail alone, with their events', async (t) => {
  const server = await serverFor(t, { listen: true });
  const { app } = server;
  const account = await server.signUp();
  const socket = await openSocket(server, account);
  const attempt = (id) =>
    app.transaction(async (tx) => {
      await tx.insertInto('settings').values({ id, value: 'trial' }).execute();
      app.events.publish(tx, [account.user.id], 'trial', { id });
      if (id === 'b') throw new Error('changed its mind');
    });

  const outcomes = await Promise.allSettled(['a', 'b', 'c'].map(attempt));
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  const kept = app.db.selectFrom('settings').select('id').where('value', '=', 'trial');
  assert.deepEqual(await kept.orderBy('id').execute(), [{ id: 'a' }, { id: 'c' }]);

  await attempt('last');
  while ((await socket.next('trial')).id !== 'last');
  assert.deepEqual(socket.received.map(({ data }) => data.id).sort(), ['a', 'c', 'last']);
});
