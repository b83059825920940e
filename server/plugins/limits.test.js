// The limits that docs/operating.md states.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { REMEMBERED_EDITS } from '../features/records/editResults.js';
import { SESSION_IDLE_LIFE } from '../features/sessions/sessions.js';
import { serverFor } from '../testing/server.js';
import { openSocket } from '../testing/socket.js';

const unknownEdit = () => ({ id: randomUUID() });

test('a forwarded address counts only from a trusted proxy, and each account has its own rate', async (t) => {
  const env = { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.2, ::1/128' };
  const server = await serverFor(t, { env });
  async function lastOf21(remoteAddress, forwardedFor) {
    let reply;
    for (let count = 0; count < 21; count += 1) {
      const headers = { 'x-forwarded-for': forwardedFor(count) };
      reply = await server.app.inject({ url: '/openapi.json', remoteAddress, headers });
    }
    return reply.statusCode;
  }

  assert.equal(await lastOf21('127.0.0.3', (count) => `127.0.1.${count}`), 429);
  assert.equal(await lastOf21('127.0.0.2', (count) => `127.0.1.${count}`), 200);
  assert.equal(await lastOf21('127.0.0.2', (count) => `127.0.1.${count}, 127.0.2.1`), 429);

  const [first, second] = [await server.signUp(), await server.signUp()];
  assert.equal((await first.get('/me')).status, 200);
  const refused = await first.get('/me');
  assert.deepEqual([refused.status, 'retry-after' in refused.headers], [429, true]);
  assert.equal((await second.get('/me')).status, 200);
});

test('pages, bodies, batches, remembered edits and sockets keep their bounds', async (t) => {
  const server = await serverFor(t, {
    listen: true,
    env: { HTTPS_ONLY: 'true', LOG_LEVEL: 'silent' },
  });
  const owner = await server.signUp();
  const sync = (edits) => owner.post('/me/sync', { edits });

  const { headers } = await server.anonymous.get('/');
  assert.match(headers['content-security-policy'], /default-src 'self'.*frame-ancestors 'none'/);
  assert.match(headers['strict-transport-security'], /max-age/);

  assert.equal((await owner.patch('/me', { displayName: 'x'.repeat(2 ** 21) })).status, 413);
  assert.equal((await sync(Array.from({ length: 201 }, unknownEdit))).status, 400);

  const [oldest, kept, newest] = [unknownEdit(), unknownEdit(), unknownEdit()];
  const { db } = server.app;
  await sync([oldest, kept]);
  await db
    .updateTable('editResults')
    .set({ serial: REMEMBERED_EDITS })
    .where('id', '=', kept.id)
    .execute();
  await sync([newest]);
  const remembered = db.selectFrom('editResults').select('id').orderBy('serial');
  assert.deepEqual(await remembered.execute(), [kept, newest]);

  async function closeCodeAfter(act) {
    const { socket, send } = await openSocket(server, owner);
    const closed = once(socket, 'close');
    await act(send);
    return (await closed)[0];
  }
  const flood = (send) => Array.from({ length: 121 }, () => send('sample'));
  assert.equal(await closeCodeAfter((send) => send('sample', 'x'.repeat(4096))), 1009);
  assert.equal(await closeCodeAfter(flood), 1008);
  assert.equal(await closeCodeAfter(() => server.clock.advance(SESSION_IDLE_LIFE + DAY)), 4401);
});
