// Walks every route with no token, as a stranger, as a driver of the vehicle and as a former driver.
// Each feature's accessCases.js gives rows of `{ route, url?, body?, stranger, driver? }`, the last
// two being statuses, or `{ route, public: true }`. A route with no row fails the test.
// A row with `endsSignIn` is tried on accounts of its own.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAccessWorld, loadAccessRows, SECRET } from './testing/accessWorld.js';
import { serverFor } from './testing/server.js';

test('nobody reaches what is not theirs, by any route', async (t) => {
  const routes = new Map();
  const onRoute = ({ method, url, config }) =>
    method !== 'HEAD' && routes.set(`${method} ${url}`, Boolean(config?.public));
  const server = await serverFor(t, { prepare: (app) => app.addHook('onRoute', onRoute) });
  const world = await createAccessWorld(server);
  const rows = await loadAccessRows(world);
  const recordOfOwner = async () => (await world.owner.create('/me/sync', {})).changes;
  const before = await recordOfOwner();

  await t.test('the table has every route, and agrees on which are public', () => {
    const listed = new Map(rows.map((row) => [row.route, Boolean(row.public)]));
    assert.deepEqual(listed, routes);
  });

  for (const row of rows.filter((candidate) => !candidate.public)) {
    const [method, path] = row.route.split(' ');
    const url = row.url ?? path;
    await t.test(`${method} ${path}`, async () => {
      assert.equal((await server.anonymous.send(method, url, row.body)).status, 401);
      for (const viewer of ['stranger', 'formerDriver', 'driver']) {
        const account = row.endsSignIn ? await server.signUp() : world[viewer];
        const { status, bytes, body } = await account.send(method, url, row.body);
        assert.equal(status, row[viewer] ?? row.stranger, `as ${viewer}: ${JSON.stringify(body)}`);
        const hidden = viewer === 'driver' ? [SECRET] : [SECRET, world.document.fileUrl];
        for (const text of hidden) assert.ok(!bytes.includes(text), `${viewer} saw ${text}`);
      }
    });
  }

  assert.deepEqual(await recordOfOwner(), before);
});
