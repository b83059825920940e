import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, instantInTanzania, later } from '../../../domain/time.js';
import { moveBooking } from '../../samples/bookings.js';
import { addMechanic } from '../../samples/mechanics.js';
import { decideAsAdmin } from '../../samples/providers.js';
import { assertRefused, idsAt, noticeTypes, worldFor } from '../../testing/bookings.js';
import { openSocket } from '../../testing/socket.js';
import { wordingInto } from '../../testing/messages.js';
import { fitOneSms } from '../messages/smsText.js';

const patch = (account, { id }, body) => account.patch(`/bookings/${id}`, body);
const load = (account, { id }) => account.must('GET', `/bookings/${id}`);
const cancel = { status: 'cancelled' };

test('the owner hears each move live and as a notice, and no step can be skipped', async (t) => {
  const { server, owner, operator, book } = await worldFor(t, { listen: true });
  const booking = await book();
  const socket = await openSocket(server, owner);
  await assertRefused(patch(owner, booking, { status: 'accepted' }), 403, 'forbidden');
  await assertRefused(patch(operator, booking, { status: 'in_progress' }), 409, 'move_not_allowed');
  await assertRefused(patch(operator, booking, { status: 'declined' }), 400, 'required');

  for (const status of ['accepted', 'in_progress', 'awaiting_parts', 'in_progress', 'completed']) {
    await moveBooking(operator, booking, status, status);
    // On PostgreSQL the event of the request itself may come after the socket opened.
    while ((await socket.next('booking.updated')).status !== status);
  }
  assert.equal((await load(owner, booking)).steps.length, 6);
  const heard = (await noticeTypes(owner)).map((type) => type.replace('booking', ''));
  assert.deepEqual(heard.sort(), ['Accepted', 'AwaitingParts', 'Completed', 'Resumed', 'Started']);
  await assertRefused(patch(operator, booking, cancel), 409, 'move_not_allowed');
});

test('an owner cancels a request in good time, and otherwise can only ask', async (t) => {
  const { server, owner, operator, request, book } = await worldFor(t);
  const [early, late] = [await book(), await book()];
  await server.clock.set(later(request.slotStart, -2 * HOUR));
  assert.equal((await patch(owner, early, cancel)).body.status, 'cancelled');
  await server.clock.advance(1);
  assert.deepEqual((await load(owner, late)).moves, []);
  await assertRefused(patch(owner, late, cancel), 409, 'too_late_to_cancel');
  const slotStart = later(request.slotStart, DAY);
  await assertRefused(patch(owner, late, { slotStart }), 409, 'too_late_to_move');

  await moveBooking(operator, late, 'accepted');
  await assertRefused(patch(owner, late, cancel), 403, 'forbidden');
  await assertRefused(patch(owner, late, { slotStart }), 409, 'move_not_allowed');
  await assertRefused(patch(operator, late, cancel), 400, 'required');
  await owner.create(`/bookings/${late.id}/cancel-request`, { reason: 'Travelling' });
  const asked = await load(operator, late);
  assert.deepEqual([asked.status, asked.cancelAskReason], ['accepted', 'Travelling']);
  assert.ok((await noticeTypes(operator)).includes('bookingCancelAsked'));
  assert.equal((await patch(operator, late, cancel)).status, 200);
});

test('a garage accepts only the slot that it saw, and cannot change it', async (t) => {
  const { owner, operator, request, book } = await worldFor(t);
  const booking = await book();
  const slotStart = later(request.slotStart, DAY);
  await assertRefused(patch(operator, booking, { slotStart }), 403, 'forbidden');
  await patch(owner, booking, { slotStart });
  const stale = { status: 'accepted', slotStart: request.slotStart };
  await assertRefused(patch(operator, booking, stale), 409, 'slot_changed');
  assert.equal((await patch(operator, booking, { ...stale, slotStart })).status, 200);
});

test('of an accept and a cancel at once, one wins', async (t) => {
  const { owner, operator, book } = await worldFor(t);
  const booking = await book();
  const replies = await Promise.all([
    patch(owner, booking, cancel),
    patch(operator, booking, { status: 'accepted' }),
  ]);
  assert.equal(replies.filter(({ status }) => status === 200).length, 1);
  assert.equal((await load(owner, booking)).steps.length, 2);
});

test('an unanswered request lapses at its start, also across a restart', async (t) => {
  const { server, owner, operator, request, book } = await worldFor(t);
  const [unanswered, accepted] = [await book(), await book({}, 'accepted')];
  await server.restart({ at: request.slotStart });
  await assertRefused(patch(operator, unanswered, { status: 'accepted' }), 409, 'booking_lapsed');
  await server.clock.advance(0);
  assert.equal((await load(owner, unanswered)).status, 'declined');
  assert.equal((await load(owner, accepted)).status, 'accepted');
  assert.deepEqual(await noticeTypes(owner), ['bookingLapsed', 'bookingAccepted']);
});

test('a mechanic sees and moves only assigned bookings, until removed', async (t) => {
  const { server, owner, operator, garage, book } = await worldFor(t);
  const fundi = await server.signUp({ displayName: 'Sample fundi' });
  const { id: mechanicId } = await addMechanic(operator, garage.id, fundi);
  const [booking, other] = [await book(), await book({}, 'accepted')];
  await assertRefused(patch(owner, booking, { mechanicId }), 403, 'forbidden');
  const outsider = { status: 'accepted', mechanicId: owner.user.id };
  await assertRefused(patch(operator, booking, outsider), 400, 'mechanic_not_yours');
  assert.equal((await load(owner, booking)).status, 'requested');
  await patch(operator, booking, { status: 'accepted', mechanicId });

  assert.equal((await load(owner, booking)).mechanic.displayName, 'Sample fundi');
  assert.deepEqual(await idsAt(fundi, '/bookings?as=mechanic'), [booking.id]);
  assert.deepEqual(await idsAt(fundi, '/bookings'), [booking.id]);
  await assertRefused(patch(fundi, other, { status: 'in_progress' }), 404, 'not_found');
  await assertRefused(patch(fundi, booking, { ...cancel, reason: 'No' }), 403, 'forbidden');
  const quote = { items: [{ description: 'Pads', amountTzs: 1 }] };
  await assertRefused(fundi.post(`/bookings/${booking.id}/quotes`, quote), 403, 'forbidden');
  await moveBooking(fundi, booking, 'in_progress');

  await operator.must('DELETE', `/mechanics/${mechanicId}`);
  await assertRefused(fundi.get(`/bookings/${booking.id}`), 404, 'not_found');
  assert.deepEqual(await idsAt(fundi, '/bookings?as=mechanic'), []);
  assert.equal((await load(operator, booking)).mechanicId, null);
});

test('a mechanic who is taken off is told, and one who is removed stays on past jobs', async (t) => {
  const { server, owner, operator, garage, book } = await worldFor(t);
  const fundi = await server.signUp({ displayName: 'Sample fundi' });
  const { id: mechanicId } = await addMechanic(operator, garage.id, fundi);
  const [done, other] = [await book({}, 'accepted'), await book({}, 'accepted')];
  for (const booking of [done, other]) await patch(operator, booking, { mechanicId });
  await patch(operator, other, { mechanicId: null });
  assert.ok((await noticeTypes(fundi)).includes('bookingUnassigned'));

  await moveBooking(fundi, done, 'in_progress', 'completed');
  await operator.must('DELETE', `/mechanics/${mechanicId}`);
  assert.equal((await load(owner, done)).mechanic.displayName, 'Sample fundi');
  await assertRefused(fundi.get(`/bookings/${done.id}`), 404, 'not_found');
  await assertRefused(patch(operator, other, { mechanicId }), 400, 'mechanic_not_yours');
  assert.equal((await addMechanic(operator, garage.id, fundi)).id, mechanicId);
  await fundi.must('DELETE', '/me');
  assert.equal((await load(operator, done)).mechanic, null);
});

test("a garage's lists hold each booking once, by East Africa's day", async (t) => {
  const { server, operator, garage, book } = await worldFor(t);
  const friday = { slotStart: instantInTanzania('2027-01-08', '08:00') };
  const lists = {
    new: [await book(friday)],
    today: [await book({}, 'accepted')],
    done: [await book(friday, 'accepted', 'in_progress', 'completed')],
    upcoming: [await book(friday, 'accepted')],
  };
  const monday = { slotStart: instantInTanzania('2027-01-11', '08:00') };
  lists.today.push(await book(monday, 'accepted', 'in_progress'));
  await server.clock.set(instantInTanzania('2027-01-07', '00:00'));

  const url = `/garages/${garage.id}/bookings`;
  for (const [view, bookings] of Object.entries(lists)) {
    const ids = bookings.map(({ id }) => id);
    assert.deepEqual(await idsAt(operator, `${url}?view=${view}`), ids, view);
  }
  const counts = { new: 1, today: 2, upcoming: 1, done: 1, baysBusy: 1, bays: 2 };
  assert.deepEqual(await operator.must('GET', `${url}/counts`), counts);
});

test('a withdrawn garage or a deleted owner ends open bookings, and the other hears', async (t) => {
  const withdrawn = await worldFor(t);
  const booking = await withdrawn.book({}, 'accepted');
  await decideAsAdmin(withdrawn.server.app, withdrawn.garage, 'Licence expired');
  assert.equal((await load(withdrawn.owner, booking)).status, 'cancelled');
  assert.ok((await noticeTypes(withdrawn.owner)).includes('bookingGarageGone'));

  const { owner, operator, book } = await worldFor(t);
  const left = await book({ notes: 'Ask for Sample user' });
  await owner.must('DELETE', '/me');
  const { status, notes, owner: customer } = await load(operator, left);
  assert.deepEqual([status, notes, customer.displayName], ['cancelled', null, null]);
  assert.ok((await noticeTypes(operator)).includes('bookingWithdrawn'));
});

test('the garage gets an SMS unless it opts out, and the owner where chosen', async (t) => {
  const { server, owner, operator, book } = await worldFor(t, undefined, {
    ownerFields: { phone: '+255754000001', language: 'sw' },
    operatorFields: { phone: '+255754000002' },
  });
  const sent = [];
  server.app.messages.canSend = (channel) => channel === 'sms';
  server.app.messages.queue = wordingInto(sent);
  await book({}, 'accepted');
  await operator.must('PATCH', '/me', { requestsBySms: false });
  await owner.must('PATCH', '/me', { updatesBySms: true });
  await book({}, 'accepted');
  assert.deepEqual(
    sent.map(({ to, text }) => `${to} ${fitOneSms(text)}`),
    [
      '+255754000002 New booking request: T 123 ABC, Thu 7 Jan, 08:00. Open it to accept or decline.',
      '+255754000001 Sample garage imekubali miadi ya T 101 SPR: Alh 7 Jan, saa 2:00 asubuhi (08:00).',
    ],
  );
});
