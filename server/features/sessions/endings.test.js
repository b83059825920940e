import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../domain/time.js';
import { serverFor } from '../../testing/server.js';
import { SESSION_IDLE_LIFE } from './sessions.js';

async function setUp(t) {
  const server = await serverFor(t);
  const account = await server.signUp();
  async function endingOf({ refreshToken }) {
    const { status, body } = await server.anonymous.post('/auth/refresh', { refreshToken });
    assert.equal(status, 401);
    return body.reason;
  }
  return { server, account, endingOf };
}

test('a phone learns of the order to erase, however long it was away', async (t) => {
  const { server, account, endingOf } = await setUp(t);
  await (await server.signIn(account)).create('/auth/sign-out-everywhere');
  assert.equal(await endingOf(account), 'signed_out_everywhere');
  await server.clock.advance(SESSION_IDLE_LIFE + DAY);
  assert.equal(await endingOf(account), 'signed_out_everywhere');
  await (await server.signIn(account)).delete('/me');
  assert.equal(await endingOf(account), 'account_deleted');
});

test('an idle sign-in has only expired, until the account signs out everywhere', async (t) => {
  const { server, account, endingOf } = await setUp(t);
  await server.clock.advance(SESSION_IDLE_LIFE + DAY);
  assert.equal(await endingOf(account), 'session_expired');
  await (await server.signIn(account)).create('/auth/sign-out-everywhere');
  assert.equal(await endingOf(account), 'signed_out_everywhere');
});

test('a sign-in that the server cannot find or did not sign is unknown', async (t) => {
  const { server, account, endingOf } = await setUp(t);
  assert.equal(await endingOf({ refreshToken: `${account.refreshToken}x` }), 'session_unknown');
  await server.app.db.deleteFrom('sessions').execute();
  assert.equal(await endingOf(account), 'session_unknown');
});

test('signing out here gives no order to erase', async (t) => {
  const { server, account, endingOf } = await setUp(t);
  await server.anonymous.create('/auth/sign-out', { refreshToken: account.refreshToken });
  assert.equal(await endingOf(account), 'session_ended');
});
