import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { DAY } from '../domain/time.js';
import { connect } from '../store/testing/device.js';
import { shareOneServer } from '../store/testing/household.js';
import { createMemoryDisk } from '../store/testing/memoryDisk.js';
import { createLocks } from './createLocks.js';

const { server } = await shareOneServer();

async function signedIn(target = server) {
  const account = await server.signUp();
  const device = { secrets: createMemoryDisk().mount().secrets, withLock: createLocks() };
  const openTab = (as = account) => connect(target, as, device);
  return { account, openTab, ...(await openTab()) };
}

function countRenewals(...apis) {
  const renewals = [];
  for (const api of apis) {
    api.interceptors.request.use((config) => {
      if (config.url === '/auth/refresh') renewals.push(config);
      return config;
    });
  }
  return renewals;
}

/** Something that is not our server, answering in its place. */
async function impostor(t, answer) {
  const listener = createServer((request, response) => answer(request, response));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  t.after(() => listener.close().closeAllConnections());
  return { url: `http://127.0.0.1:${listener.address().port}` };
}

test('parallel requests in two tabs renew an expired token once', async () => {
  const { api, openTab } = await signedIn();
  const tab = await openTab();
  const renewals = countRenewals(api, tab.api);
  await server.clock.advance(DAY);
  await Promise.all([api, api, api, tab.api, tab.api].map((client) => client.get('/vehicles')));
  assert.equal(renewals.length, 1);
});

test('a tab that slept through several renewals is still signed in', async () => {
  const { api, openTab } = await signedIn();
  const sleeper = await openTab();
  for (let day = 0; day < 3; day += 1) {
    await api.get('/vehicles');
    await server.clock.advance(DAY);
  }
  assert.equal((await sleeper.api.get('/vehicles')).status, 200);
});

test('a tab never sends its request as the account that signed in after it', async () => {
  const { api, openTab } = await signedIn();
  await openTab(await server.signUp());
  await server.clock.advance(DAY);
  await assert.rejects(api.get('/vehicles'), { reason: 'signed_out' });
});

test('a refused refresh token ends the session', async () => {
  const { account, api, credentials } = await signedIn();
  await account.create('/auth/sign-out-everywhere');
  await assert.rejects(api.get('/vehicles'), { reason: 'signed_out' });
  assert.equal(await credentials.load(), null);
  const { user, refreshToken } = account;
  const ending = { userId: user.id, reason: 'signed_out_everywhere', refreshToken };
  assert.deepEqual(await credentials.ending(), ending);
});

test('a slow renewal outlasts the request that began it, and serves the next', async (t) => {
  let hold;
  const asked = new Promise((resolve) => (hold = resolve));
  const target = await impostor(t, ({ url, headers }, response) => {
    if (url === '/auth/refresh') hold(response);
    else response.writeHead(headers.authorization === 'Bearer new' ? 200 : 401).end();
  });
  const { api } = await signedIn(target);
  const renewals = countRenewals(api);
  api.defaults.timeout = 500;
  await assert.rejects(api.get('/vehicles'), { reason: 'timeout' });
  const patient = api.get('/vehicles', { timeout: 10_000 });
  (await asked).end(JSON.stringify({ accessToken: 'new', refreshToken: 'next' }));
  assert.equal((await patient).status, 200);
  assert.equal(renewals.length, 1);
});

const TROUBLES = {
  offline: (response) => response.destroy(),
  timeout: () => {},
  server_unavailable: (response) => response.writeHead(502).end('Bad gateway'),
};

for (const [reason, answer] of Object.entries(TROUBLES)) {
  test(`a renewal that ends in ${reason} signs nobody out`, async (t) => {
    const target = await impostor(t, ({ url }, response) =>
      url === '/auth/refresh' ? answer(response) : response.writeHead(401).end(),
    );
    const { api, credentials } = await signedIn(target);
    if (reason === 'timeout') api.defaults.timeout = 200;
    await assert.rejects(api.get('/vehicles'), { reason });
    assert.ok(await credentials.load());
  });
}

test('a carrier’s page in place of the answer counts as offline', async (t) => {
  const target = await impostor(t, (_, response) =>
    response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Nunua bando</h1>'),
  );
  const { api } = await signedIn(target);
  await assert.rejects(api.get('/vehicles'), { reason: 'offline' });
});

test('a refusal keeps its reason and fields, also when bytes were asked for', async () => {
  const { account, api } = await signedIn();
  const refusal = await api.post('/vehicles', {}).catch((error) => error);
  assert.deepEqual(
    [refusal.status, refusal.reason, refusal.fields.plate],
    [400, 'invalid', 'required'],
  );
  const download = api.get(`/files/${account.user.id}`, { responseType: 'arraybuffer' });
  await assert.rejects(download, { status: 404, reason: 'not_found' });
});
