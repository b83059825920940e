import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, later, MINUTE } from '../../../domain/time.js';
import { UNDO_WITHIN } from '../../../domain/undo.js';
import { askForHelp } from '../../samples/emergencies.js';
import { addVehicle } from '../../samples/vehicles.js';
import { assertRefused } from '../../testing/bookings.js';
import { JOB_WORLDS, moveJob } from '../../testing/jobWorlds.js';
import { serverFor } from '../../testing/server.js';

const undo = ({ provider, url }, status, account = provider) =>
  account.post(`${url}/undo`, { status });
const noticesOf = async (account) => (await account.must('GET', '/notices')).items;

/** For each of the provider's moves, the shortest way to it and through it. */
function waysThrough({ statuses, first }) {
  const ways = [[first]];
  const reached = new Set();
  for (const way of ways) {
    if (reached.has(way.at(-1))) continue;
    reached.add(way.at(-1));
    ways.push(...statuses.movesFor(way.at(-1), ['provider']).map((status) => [...way, status]));
  }
  return ways.slice(1);
}

for (const [type, kind] of Object.entries(JOB_WORLDS)) {
  for (const way of waysThrough(kind)) {
    const [from, to] = way.slice(-2);
    test(`${type}: taking back ${from} → ${to}`, async (t) => {
      const server = await serverFor(t);
      const world = await kind.make(server);
      const { owner, url, effects } = world;
      const seen = async () => {
        const { steps, updatedAt, ...job } = await owner.must('GET', url);
        const told = (await noticesOf(owner)).filter((notice) => notice.type !== 'stepUndone');
        return { job, told: told.map(({ key }) => key).sort(), effects: await effects() };
      };
      await moveJob(world, ...way.slice(1, -1));
      const before = await seen();
      const moved = await moveJob(world, to);
      // A responder who drops out has handed the request on.
      if (to === 'searching') return assertRefused(undo(world, to), 404, 'not_found');

      assert.equal(moved.undo.status, from);
      await assertRefused(undo(world, to, owner), 403, 'forbidden');
      for (const attempt of ['first', 'repeated']) {
        const { body } = await undo(world, to);
        assert.deepEqual([body.status, body.undo], [from, null], `${attempt}: ${body.reason}`);
      }
      assert.deepEqual(await seen(), before);
      assert.equal((await owner.must('GET', url)).steps.at(-1).undone.status, to);
      assert.equal(
        (await noticesOf(owner)).filter((notice) => notice.type === 'stepUndone').length,
        1,
      );
      await assertRefused(undo(world, from), 409, 'undo_too_late');

      assert.equal((await moveJob(world, to)).status, to);
      await server.clock.advance(UNDO_WITHIN);
      await assertRefused(undo(world, to), 409, 'undo_too_late');
    });
  }
}

async function anotherOwnerAsks({ server, request }, path) {
  const other = await server.signUp();
  return other.create(path, { ...request, vehicleId: (await addVehicle(other)).id });
}
const accept = async (world, path, status) =>
  moveJob({ ...world, url: `${path}/${(await anotherOwnerAsks(world, path)).id}` }, status);
const subjectOf = (subjectType, { url }) => ({ subjectType, subjectId: url.split('/').at(-1) });
const DONE = ['accepted', 'in_progress', 'completed'];

const MEANWHILE = [
  [
    'booking',
    ['declined'],
    'undo_taken',
    async (world) => {
      await anotherOwnerAsks(world, '/bookings');
      await anotherOwnerAsks(world, '/bookings');
    },
  ],
  [
    'booking',
    DONE,
    'undo_reviewed',
    (world) => world.owner.create('/reviews', { ...subjectOf('booking', world), stars: 4 }),
  ],
  [
    'booking',
    DONE,
    'undo_record_changed',
    async ({ server, owner, effects }) => {
      await server.clock.advance(MINUTE);
      await owner.must('PATCH', `/service-records/${(await effects())[0].id}`, { kinds: [] });
    },
  ],
  ['booking', ['declined'], 'undo_too_late', ({ owner }) => owner.must('DELETE', '/me')],
  [
    'hire',
    ['accepted', 'cancelled'],
    'driver_not_available',
    (world) => accept(world, '/hires', 'accepted'),
  ],
  ['reservation', ['cancelled'], 'undo_taken', (world) => anotherOwnerAsks(world, '/reservations')],
  [
    'reservation',
    ['checked_in', 'completed'],
    'undo_taken',
    (world) => accept(world, '/reservations', 'checked_in'),
  ],
  [
    'order',
    ['confirmed', 'cancelled'],
    'order_over_stock',
    (world) => accept(world, '/orders', 'confirmed'),
  ],
  [
    'order',
    ['confirmed'],
    'undo_paid',
    (world) => world.provider.create('/payments', { ...subjectOf('order', world), method: 'cash' }),
  ],
  [
    'emergency',
    ['en_route', 'on_site', 'resolved'],
    'undo_taken',
    ({ server }) => askForHelp(server),
  ],
];

for (const [type, way, reason, happen] of MEANWHILE) {
  test(`${type}: ${way.at(-1)} stands when ${reason}`, async (t) => {
    const server = await serverFor(t);
    const world = { server, ...(await JOB_WORLDS[type].make(server)) };
    await moveJob(world, ...way);
    await happen(world);
    await assertRefused(undo(world, way.at(-1)), 409, reason);
    assert.equal((await moveJob(world)).status, way.at(-1));
  });
}

test('a yard corrects a check-out time and a method, and the owner sees both', async (t) => {
  const server = await serverFor(t);
  const world = await JOB_WORLDS.reservation.make(server);
  const { owner, provider, url } = world;
  const { checkedInAt } = await moveJob(world, 'checked_in');
  await server.clock.advance(3 * HOUR);
  const { payment, checkedOutAt } = await moveJob(world, 'completed');
  const leftAfter = (account, span) =>
    account.patch(`${url}/check-out`, { checkedOutAt: later(checkedInAt, span) });
  const paidBy = (account, method) => account.patch(`/payments/${payment.id}`, { method });

  await assertRefused(leftAfter(owner, HOUR), 403, 'forbidden');
  await assertRefused(paidBy(owner, 'card'), 403, 'forbidden');
  await assertRefused(leftAfter(provider, -MINUTE), 400, 'check_out_time_range');
  await assertRefused(leftAfter(provider, 4 * HOUR), 400, 'check_out_time_range');
  for (let tries = 0; tries < 2; tries++) {
    await leftAfter(provider, HOUR);
    await paidBy(provider, 'card');
  }

  const seen = await owner.must('GET', url);
  const at = server.clock.now();
  assert.deepEqual(
    [seen.charge.amountTzs, seen.payment.amountTzs, seen.payment.method],
    [1000, 1000, 'card'],
  );
  assert.deepEqual(seen.payment.corrections, [
    { at, amountTzs: 3000, method: 'cash', checkedOutAt },
    { at, amountTzs: 1000, method: 'cash' },
  ]);
  const told = (await noticesOf(owner)).filter(({ type }) => type === 'paymentCorrected');
  assert.deepEqual(
    told.map(({ params }) => params.methodKey),
    ['payments.method.card'],
  );
});

test('a delivered order is listed as unpaid until its payment is recorded', async (t) => {
  const world = await JOB_WORLDS.order.make(await serverFor(t));
  const unpaid = async (account) =>
    (await account.must('GET', '/orders?state=unpaid')).items.length;
  await moveJob(world, 'confirmed', 'ready', 'delivered');
  assert.deepEqual([await unpaid(world.owner), await unpaid(world.provider)], [1, 1]);
  await world.provider.create('/payments', { ...subjectOf('order', world), method: 'cash' });
  assert.equal(await unpaid(world.owner), 0);
});
