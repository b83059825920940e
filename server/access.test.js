// Walks every route with no token, and as a stranger, a driver, a manager, and a former one of each.
// The vehicle's seller, and the buyer of another of the owner's, are strangers too.
// Each feature's accessCases.js gives rows of `{ route, url?, body?, stranger, driver?, manager? }`, the
// last three being statuses, or `{ route, public: true }`. A route with no row fails the test.
// Unless a row says otherwise, a manager is let in where it names a booking, hire or entry of the owner's
// that is not personal, or the fleet as `managedFor`, and is a stranger elsewhere.
// A row with `endsSignIn` is tried on accounts of its own.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPersonal } from '../domain/records/paperPresets.js';
import { createAccessWorld, loadAccessRows, PERSONAL, SECRET } from './testing/accessWorld.js';
import { serverFor } from './testing/server.js';

const names = ({ url, body }, changes) =>
  changes.some(({ id, record }) =>
    [id, record?.fileUrl].some((text) => text && JSON.stringify([url, body]).includes(text)),
  );

function personalAmong(changes) {
  const papers = changes.filter((one) => one.resource === 'documents' && isPersonal(one.record));
  return changes.filter(({ id, record }) =>
    papers.some((paper) => paper.id === id || paper.id === record?.documentId),
  );
}

// A manager's deletions succeed, so they come last, the newest entry first.
function inManagersOrder(rows) {
  const isDelete = ({ route }) => route.startsWith('DELETE');
  const isSync = ({ route }) => route === 'POST /me/sync';
  const others = rows.filter((row) => !isDelete(row) && !isSync(row));
  return [...others, ...rows.filter(isDelete).reverse(), ...rows.filter(isSync)];
}

test('nobody reaches what is not theirs, by any route', async (t) => {
  const routes = new Map();
  const onRoute = ({ method, url, config }) =>
    method !== 'HEAD' && routes.set(`${method} ${url}`, Boolean(config?.public));
  const server = await serverFor(t, { prepare: (app) => app.addHook('onRoute', onRoute) });
  const world = await createAccessWorld(server);
  const rows = await loadAccessRows(world);
  const guarded = rows.filter((row) => !row.public);
  const recordOfOwner = async () => (await world.owner.create('/me/sync', {})).changes;
  const before = await recordOfOwner();

  async function send(account, { route, url, body, endsSignIn }) {
    const [method, path] = route.split(' ');
    const sender = endsSignIn && account.user ? await server.signUp() : account;
    return sender.send(method, url ?? path, body);
  }

  await t.test('the table has every route, and agrees on which are public', () => {
    const listed = new Map(rows.map((row) => [row.route, Boolean(row.public)]));
    assert.deepEqual(listed, routes);
  });

  for (const row of guarded) {
    await t.test(row.route, async () => {
      assert.equal((await send(server.anonymous, row)).status, 401);
      for (const viewer of [
        'stranger',
        'seller',
        'buyer',
        'formerDriver',
        'formerManager',
        'driver',
      ]) {
        const { status, bytes, body } = await send(world[viewer], row);
        assert.equal(status, row[viewer] ?? row.stranger, `as ${viewer}: ${JSON.stringify(body)}`);
        const hidden = viewer === 'driver' ? [SECRET] : [SECRET, world.document.fileUrl];
        for (const text of hidden) assert.ok(!bytes.includes(text), `${viewer} saw ${text}`);
      }
    });
  }
  assert.deepEqual(await recordOfOwner(), before);

  const personal = personalAmong(before);
  const jobsAt = async (path) => (await world.owner.must('GET', path)).items;
  const fleet = [...before, ...(await jobsAt('/bookings')), ...(await jobsAt('/hires'))];
  for (const row of inManagersOrder(guarded)) {
    await t.test(`${row.route} as a manager`, async () => {
      const { status, bytes, body } = await send(world.manager, row);
      const isLetIn =
        !row.manager &&
        (names(row, fleet) || row.url?.includes('managedFor=')) &&
        !names(row, personal);
      const said = `${status} for ${row.url}: ${JSON.stringify(body)}`;
      if (isLetIn) assert.ok(status < 500 && ![401, 403, 404].includes(status), said);
      else assert.equal(status, row.manager ?? row.stranger, said);
      assert.ok(!bytes.includes(PERSONAL), 'a manager saw a personal paper');
    });
  }
  assert.deepEqual(personalAmong((await recordOfOwner()).filter(({ record }) => record)), personal);
  assert.equal((await world.owner.get(`/vehicles/${world.vehicle.id}`)).body.deletedAt, null);
});
