import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, instantInTanzania, later } from '../../../domain/time.js';
import { moveBooking } from '../../samples/bookings.js';
import { addProvider } from '../../samples/providers.js';
import { assertRefused, idsAt, noticeTypes, worldFor } from '../../testing/bookings.js';

const thursday = (time) => instantInTanzania('2027-01-07', time);
const friday = (time) => instantInTanzania('2027-01-08', time);
const load = (account, { id }) => account.must('GET', `/bookings/${id}`);
const propose = (account, { id }, slotStart) =>
  account.post(`/bookings/${id}/proposal`, { slotStart });
const answer = (account, { id }, slotStart, status) =>
  account.patch(`/bookings/${id}/proposal`, { slotStart, status });
const toAnswer = ({ operator, garage }) =>
  idsAt(operator, `/garages/${garage.id}/bookings?view=new`);
const reschedule = async ({ operator, garage }, schedule) =>
  (await operator.must('PATCH', `/garages/${garage.id}`, schedule)).bookingsHit;
const timesTold = async (account, type) =>
  (await noticeTypes(account)).filter((told) => told === type).length;

async function freeOn({ owner, garage }, date) {
  const { items } = await owner.must('GET', `/garages/${garage.id}/slots?date=${date}`);
  return items.map(({ free }) => free).join('');
}

test('a closed day puts its bookings in doubt until each is kept, moved or cancelled', async (t) => {
  const world = await worldFor(t);
  const { owner, operator, book } = world;
  const at = (time, ...statuses) => book({ slotStart: thursday(time) }, ...statuses);
  const [kept, moved, cancelled] = [
    await at('08:00', 'accepted'),
    await at('09:00', 'accepted'),
    await at('10:00', 'accepted'),
  ];
  const request = await at('11:00');
  await book({ slotStart: friday('08:00') }, 'accepted');

  assert.equal(await reschedule(world, { closedDays: ['2027-01-07'] }), 4);
  assert.deepEqual(await toAnswer(world), [kept.id, moved.id, cancelled.id, request.id]);
  assert.equal((await load(owner, kept)).clash, 'closed');
  assert.equal(await reschedule(world, { bays: 3 }), 4);
  assert.equal(await timesTold(owner, 'bookingInDoubt'), 4);

  await assertRefused(owner.post(`/bookings/${kept.id}/keep`), 403, 'forbidden');
  await operator.create(`/bookings/${kept.id}/keep`);
  await propose(operator, moved, friday('09:00'));
  await operator.must('PATCH', `/bookings/${cancelled.id}`, {
    status: 'cancelled',
    reason: 'Shut',
  });
  await moveBooking(operator, request, 'accepted');
  assert.deepEqual(await toAnswer(world), []);
  assert.equal(await timesTold(owner, 'bookingStands'), 1);
  const { slotStart, clash } = (await answer(owner, moved, friday('09:00'), 'agreed')).body;
  assert.deepEqual([slotStart, clash], [friday('09:00'), null]);
  assert.equal(await reschedule(world, { bays: 2 }), 0);
});

test('shorter hours hit only what runs past them, and undoing them clears the doubt', async (t) => {
  const world = await worldFor(t);
  const week = (closes) => ({ hours: Array(7).fill({ opens: '08:00', closes }) });
  await world.book({ slotStart: thursday('11:00') }, 'accepted');
  const late = await world.book({ slotStart: thursday('12:00') }, 'accepted');
  assert.equal(await reschedule(world, week('12:30')), 1);
  assert.deepEqual(await toAnswer(world), [late.id]);
  assert.equal(await reschedule(world, week('13:00')), 0);
  assert.equal(await timesTold(world.owner, 'bookingStands'), 1);
});

test('fewer bays hit the last to book, until another makes room', async (t) => {
  const world = await worldFor(t);
  const first = await world.book({}, 'accepted');
  await world.server.clock.advance(1);
  const last = await world.book({}, 'accepted');
  assert.equal(await reschedule(world, { bays: 1 }), 1);
  assert.equal((await load(world.owner, last)).clash, 'no_bay');
  await world.operator.must('PATCH', `/bookings/${first.id}`, {
    status: 'cancelled',
    reason: 'Full',
  });
  assert.equal((await load(world.owner, last)).clash, null);
});

test('an accepted booking moves only when the other side agrees to the time that it saw', async (t) => {
  const world = await worldFor(t);
  const { owner, operator } = world;
  const booking = await world.book({}, 'accepted');
  await assertRefused(propose(owner, booking, booking.slotStart), 400, 'slot_unchanged');
  await propose(owner, booking, friday('09:00'));
  await propose(owner, booking, friday('10:00'));
  assert.deepEqual(await toAnswer(world), [booking.id]);
  assert.equal((await load(owner, booking)).slotStart, booking.slotStart);
  await assertRefused(answer(owner, booking, friday('10:00'), 'agreed'), 403, 'forbidden');
  await assertRefused(
    answer(operator, booking, friday('09:00'), 'agreed'),
    409,
    'proposal_changed',
  );

  await answer(operator, booking, friday('10:00'), 'declined');
  assert.equal(await timesTold(owner, 'timeDeclined'), 1);
  await propose(operator, booking, friday('11:00'));
  for (const attempt of ['first', 'repeated']) {
    const { body } = await answer(owner, booking, friday('11:00'), 'agreed');
    assert.deepEqual([body.slotStart, body.proposal], [friday('11:00'), null], attempt);
  }
  assert.equal(await timesTold(operator, 'timeAgreed'), 1);
  assert.deepEqual(
    [await freeOn(world, '2027-01-07'), await freeOn(world, '2027-01-08')],
    ['222222222', '222122222'],
  );
  await moveBooking(operator, booking, 'in_progress');
  await assertRefused(propose(owner, booking, friday('12:00')), 409, 'move_not_allowed');
});

test('an agreed time accepts a request, unless its bays have gone meanwhile', async (t) => {
  const { owner, operator, book } = await worldFor(t);
  const booking = await book();
  const slotStart = friday('09:00');
  await propose(operator, booking, slotStart);
  await book({ slotStart });
  await book({ slotStart });
  await assertRefused(answer(owner, booking, slotStart, 'agreed'), 409, 'slot_taken');
  await propose(operator, booking, friday('10:00'));
  assert.equal((await answer(owner, booking, friday('10:00'), 'agreed')).body.status, 'accepted');
});

test('a wish to cancel is counted until it is declined, withdrawn or granted', async (t) => {
  const world = await worldFor(t);
  const { owner, operator, garage } = world;
  const booking = await world.book({}, 'accepted');
  const wish = `/bookings/${booking.id}/cancel-request`;
  const count = async () =>
    (await operator.must('GET', `/garages/${garage.id}/bookings/counts`)).new;
  await owner.create(wish, {});
  assert.equal(await count(), 1);
  await assertRefused(operator.patch(wish, { status: 'declined' }), 400, 'required');
  await assertRefused(operator.patch(wish, { status: 'withdrawn' }), 403, 'forbidden');
  await operator.must('PATCH', wish, { status: 'declined', reason: 'Parts are bought' });
  assert.deepEqual(
    [await count(), (await load(owner, booking)).cancelRefusal],
    [0, 'Parts are bought'],
  );
  await owner.create(wish, {});
  await owner.must('PATCH', wish, { status: 'withdrawn' });
  assert.equal(await count(), 0);
  await owner.create(wish, {});
  await operator.must('PATCH', `/bookings/${booking.id}`, { status: 'cancelled' });
  assert.deepEqual([await count(), await timesTold(owner, 'bookingCancelAgreed')], [0, 1]);
});

test('a missed booking ends two days on, unless it is begun or a new time is proposed', async (t) => {
  const { server, owner, operator, book } = await worldFor(t);
  const missed = await book({}, 'accepted');
  const proposed = await book({}, 'accepted');
  const begun = await book({ slotStart: thursday('09:00') }, 'accepted', 'in_progress');
  await propose(owner, proposed, later(friday('09:00'), 7 * DAY));
  const statuses = () =>
    Promise.all([missed, proposed, begun].map(async (one) => (await load(owner, one)).status));
  await server.clock.set(later(missed.slotEnd, 2 * DAY - HOUR));
  assert.deepEqual(await statuses(), ['accepted', 'accepted', 'in_progress']);
  await server.clock.advance(2 * HOUR);
  assert.deepEqual(await statuses(), ['cancelled', 'accepted', 'in_progress']);
  for (const account of [owner, operator])
    assert.equal(await timesTold(account, 'bookingNeverStarted'), 1);
});

test('work begun a day early gives up its slot and holds a bay now', async (t) => {
  const world = await worldFor(t);
  const booking = await world.book({}, 'accepted');
  await world.server.clock.advance(HOUR / 2);
  await moveBooking(world.operator, booking, 'in_progress');
  assert.deepEqual(
    [await freeOn(world, '2027-01-06'), await freeOn(world, '2027-01-07')],
    ['122222', '222222222'],
  );
});

test('one vehicle takes one bay at a time, at any garage', async (t) => {
  const { server, owner, operator, garage, request, book } = await worldFor(t);
  const other = await addProvider(server.app, await server.signUp(), 'garage');
  const replies = await Promise.all(
    [garage, garage, other].map(({ id }) => owner.post('/bookings', { ...request, garageId: id })),
  );
  assert.deepEqual(replies.map(({ body }) => body.reason).sort(), [
    null,
    'vehicle_booked',
    'vehicle_booked',
  ]);
  const next = await book({ slotStart: thursday('09:00') }, 'accepted');
  await assertRefused(propose(owner, next, request.slotStart), 409, 'vehicle_booked');

  await moveBooking(operator, next, 'in_progress');
  await book({ slotStart: thursday('10:00') }, 'accepted', 'in_progress');
  assert.equal((await operator.must('GET', `/garages/${garage.id}/bookings/counts`)).baysBusy, 1);
});
