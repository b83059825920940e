import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { DAY } from '../../../domain/time.js';
import { localClient } from '../../samples/localClient.js';
import { serverFor } from '../../testing/server.js';
import { openSocket } from '../../testing/socket.js';

const refresh = (server, { refreshToken }) =>
  server.anonymous.post('/auth/refresh', { refreshToken });
const readMe = (server, { accessToken }) => localClient(server.app, () => accessToken).get('/me');

test('parallel refreshes, a lost reply and months offline sign nobody out', async (t) => {
  const server = await serverFor(t);
  const account = await server.signUp();
  const answers = await Promise.all([1, 2, 3].map(() => refresh(server, account)));
  assert.equal(new Set(answers.map(({ body }) => body.refreshToken)).size, 1);
  assert.notEqual(answers[0].body.refreshToken, account.refreshToken);
  await server.clock.advance(200 * DAY);
  await server.restart();
  assert.equal((await readMe(server, answers[0].body)).body.reason, 'token_expired');
  assert.equal((await readMe(server, (await refresh(server, account)).body)).status, 200);
});

test('a token used after its successor ends that sign-in and no other', async (t) => {
  const server = await serverFor(t);
  const account = await server.signUp();
  const otherPhone = await server.signIn(account);
  const { body: newest } = await refresh(server, (await refresh(server, account)).body);
  for (const tokens of [account, newest]) assert.equal((await refresh(server, tokens)).status, 401);
  assert.equal((await readMe(server, newest)).body.reason, 'session_ended');
  assert.equal((await refresh(server, otherPhone)).status, 200);
});

test('an altered token is refused and ends nothing', async (t) => {
  const server = await serverFor(t);
  const account = await server.signUp();
  const altered = { refreshToken: account.refreshToken.replace('.0.', '.1.') };
  assert.equal((await refresh(server, altered)).status, 401);
  await server.anonymous.post('/auth/sign-out', altered);
  assert.equal((await refresh(server, account)).status, 200);
});

test('signing out ends tokens and sockets, here or everywhere, for good', async (t) => {
  const server = await serverFor(t, { listen: true });
  const first = await server.signUp();
  const [second, third] = [await server.signIn(first), await server.signIn(first)];
  const closing = [];
  for (const phone of [first, second])
    closing.push(once((await openSocket(server, phone)).socket, 'close'));

  await server.anonymous.create('/auth/sign-out', { refreshToken: first.refreshToken });
  assert.equal((await closing[0])[0], 4401);
  assert.equal((await second.get('/me')).status, 200);
  await third.create('/auth/sign-out-everywhere');
  assert.equal((await closing[1])[0], 4401);

  await server.restart();
  for (const phone of [first, second, third]) {
    assert.equal((await phone.get('/me')).status, 401);
    assert.equal((await refresh(server, phone)).status, 401);
    await assert.rejects(openSocket(server, phone), /401/);
  }
});

test('the log holds no token', async (t) => {
  let log = '';
  const logStream = { write: (line) => (log += line) };
  const server = await serverFor(t, { listen: true, env: { LOG_LEVEL: 'info' }, logStream });
  const account = await server.signUp();
  const { accessToken, refreshToken } = account;
  await openSocket(server, account);
  await assert.rejects(openSocket(server, { accessToken: `${accessToken}x` }), /401/);
  await account.get(`/nowhere?token=${accessToken}`);
  await fetch(`${server.url}/ws?token=${accessToken}`);
  const { body: renewed } = await refresh(server, account);
  assert.match(log, /"path":"\/ws"/);
  for (const token of [accessToken, refreshToken, ...Object.values(renewed)])
    assert.ok(!log.includes(token));
});
