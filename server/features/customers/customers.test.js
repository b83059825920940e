import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesCustomer } from '../../../domain/customers.js';
import { DAY } from '../../../domain/time.js';
import { moveBooking, SAMPLE_WORK } from '../../samples/bookings.js';
import { offersTo } from '../../samples/claims.js';
import { addMechanic } from '../../samples/mechanics.js';
import { addProvider } from '../../samples/providers.js';
import { uploadPhoto } from '../../samples/vehicles.js';
import { assertRefused, worldFor } from '../../testing/bookings.js';

const DONE = ['in_progress', 'completed'];
const neema = { customerName: 'Neema Ng’wandu', customerPhone: '0754 111 222' };
const itemsOf = async (account, url) => (await account.must('GET', url)).items;
const listed = async (operator, q = '') =>
  (await itemsOf(operator, `/customers?${new URLSearchParams({ q })}`))
    .map(({ name, phone, plates, jobCount }) => [name, phone, plates.toSorted().join(), jobCount])
    .sort();

test('the list follows the jobs, and is searched as on the phone', async (t) => {
  const { operator, walkIn } = await worldFor(t);
  await walkIn(neema, ...DONE);
  await walkIn({ plate: 'T200AAA', customerPhone: '+255754111222' });
  await walkIn({ plate: 'T300AAA' });
  const slip = await walkIn({ plate: 'T400AAA', customerName: 'Juma' });
  const hers = [neema.customerName, '+255754111222', 'T200AAA,T907CBA', 2];
  assert.deepEqual(await listed(operator), [['Juma', null, 'T400AAA', 1], hers]);

  const all = await itemsOf(operator, '/customers');
  const typings = ['ngwandu NEE', '0754 111', '+255 754 111 222', 't 907 cba', '907', 'neema 907'];
  for (const typed of typings) {
    assert.deepEqual(await listed(operator, typed), [hers], typed);
    assert.equal(all.filter((one) => matchesCustomer(one, typed)).length, 1, typed);
  }
  assert.deepEqual(await listed(operator, 'z_%'), []);

  await operator.must('PATCH', `/job-cards/${slip.id}`, neema);
  assert.deepEqual(await listed(operator), [[...hers.slice(0, 2), 'T200AAA,T400AAA,T907CBA', 3]]);
});

test('an owner is listed with no number, apart from walk-ins, until their account goes', async (t) => {
  const ownerFields = { displayName: 'Asha', phone: '+255754111222' };
  const { operator, owner, vehicle, book, walkIn } = await worldFor(t, {}, { ownerFields });
  const booking = await book();
  assert.deepEqual(await listed(operator), []);
  await moveBooking(operator, booking, 'accepted', ...DONE);
  await walkIn(neema);
  await owner.must('PATCH', '/me', { displayName: 'Asha Mushi' });
  assert.deepEqual(await listed(operator, 'mushi'), [['Asha Mushi', null, vehicle.plate, 1]]);
  await owner.must('DELETE', '/me');
  await operator.create('/payments', { bookingId: booking.id, amountTzs: 1000, method: 'cash' });
  assert.deepEqual(await listed(operator), [[neema.customerName, '+255754111222', 'T907CBA', 1]]);
});

test('a mechanic and another garage see no customer', async (t) => {
  const { server, operator, garage, walkIn } = await worldFor(t);
  await walkIn(neema, ...DONE);
  const [{ id }] = await itemsOf(operator, '/customers');
  const [mechanic, rival] = [await server.signUp(), await server.signUp()];
  await addMechanic(operator, garage.id, mechanic);
  await addProvider(server.app, rival, 'garage');
  assert.deepEqual(await listed(rival), []);
  for (const [account, status] of [
    [mechanic, 403],
    [rival, 404],
  ]) {
    assert.equal((await account.get(`/customers/${id}/jobs`)).status, status);
    assert.equal((await account.delete(`/customers/${id}`)).status, status);
  }
  assert.equal((await mechanic.get('/customers')).status, 403);
});

test('a vehicle is due back by its last bill, until it comes in', async (t) => {
  const { server, operator, walkIn } = await worldFor(t);
  const due = async (account = operator) =>
    (await itemsOf(account, '/customers/due-back')).map((one) => [one.name, one.dueBackOn]);
  const finish = (job, fields) =>
    operator.must('PATCH', `/bookings/${job.id}`, {
      status: 'completed',
      ...SAMPLE_WORK,
      ...fields,
    });
  const job = await walkIn(neema, 'in_progress');
  await finish(job, { nextServiceDate: '2027-01-21' });
  assert.deepEqual(await due(), []);
  await operator.must('PATCH', `/bookings/${job.id}/bill`, {
    version: 1,
    nextServiceDate: '2027-01-20',
  });
  const hers = [[neema.customerName, '2027-01-20']];
  assert.deepEqual(await due(), hers);

  await server.clock.advance(1000);
  const puncture = await walkIn({ description: 'Puncture' }, 'in_progress');
  assert.deepEqual(await due(), []);
  await finish(puncture, { description: 'Puncture', kinds: [] });
  assert.deepEqual(await due(), hers);

  await server.clock.advance(103 * DAY);
  assert.deepEqual(await due(await server.signIn(operator)), hers);
  await server.clock.advance(2 * DAY);
  assert.deepEqual(await due(await server.signIn(operator)), []);
});

test('erasing takes name, number, photos, links and offers, and leaves bills and sums', async (t) => {
  const { server, operator, walkIn } = await worldFor(t);
  const { app } = server;
  const holder = await server.signUp({ phone: '+255754111222' });
  const photoUrl = await uploadPhoto(operator);
  const open = await walkIn({ ...neema, photoUrls: [photoUrl] }, 'in_progress');
  const [{ id }] = await itemsOf(operator, '/customers');
  await assertRefused(operator.delete(`/customers/${id}`), 409, 'customer_has_open_job');
  const job = await moveBooking(operator, open, 'completed');
  await operator.create('/payments', { jobCardId: job.id, amountTzs: 5000, method: 'cash' });
  assert.equal((await offersTo(app, holder)).length, 1);
  const bill = await operator.must('GET', `/bookings/${job.id}/bill`);

  await operator.must('DELETE', `/customers/${id}`);
  assert.deepEqual(await operator.must('GET', `/bookings/${job.id}/bill`), bill);
  assert.equal((await operator.must('GET', '/debts')).owedTzs, SAMPLE_WORK.costTzs - 5000);
  assert.deepEqual(await offersTo(app, holder), []);
  assert.equal((await operator.get(photoUrl)).status, 404);
  assert.equal((await app.inject(job.pageUrl)).statusCode, 404);
  const { pageUrl } = await operator.must('GET', `/bookings/${job.id}`);
  assert.equal((await app.inject(pageUrl)).statusCode, 200);
  for (const { name } of await app.db.introspection.getTables()) {
    const stored = JSON.stringify(await app.db.selectFrom(name).selectAll().execute());
    if (name !== 'users') assert.doesNotMatch(stored, /neema|754111222/i, name);
  }
});

test('an erased owner is named nowhere at the garage, keeps their record, and may book again', async (t) => {
  const ownerFields = { displayName: 'Asha', phone: '+255754111222' };
  const { operator, owner, book } = await worldFor(t, {}, { ownerFields });
  const job = await book({ notes: 'Ask for Asha' }, 'accepted', ...DONE);
  await operator.must('DELETE', `/customers/${(await itemsOf(operator, '/customers'))[0].id}`);
  await operator.create('/payments', { bookingId: job.id, amountTzs: 1000, method: 'cash' });
  for (const url of ['/customers', '/bookings', '/debts', '/notices', '/payments?as=garage']) {
    assert.doesNotMatch(JSON.stringify(await operator.must('GET', url)), /Asha|754111222/, url);
  }
  assert.equal((await owner.must('GET', `/bookings/${job.id}`)).notes, 'Ask for Asha');
  assert.ok((await itemsOf(owner, '/service-records'))[0].confirmation);
  await book({}, 'accepted');
  assert.equal((await itemsOf(operator, '/customers'))[0].jobCount, 1);
});

test('a customer’s jobs say what is left to pay', async (t) => {
  const { server, operator, walkIn } = await worldFor(t);
  const customer = { customerName: 'Sample customer' };
  const { id, costTzs } = await walkIn(customer, 'in_progress', 'completed');
  await operator.create('/payments', { bookingId: id, amountTzs: 40_000, method: 'cash' });
  await server.clock.advance(1000);
  await walkIn(customer);
  const [listed] = (await operator.must('GET', '/customers')).items;
  const { items } = await operator.must('GET', `/customers/${listed.id}/jobs`);
  assert.deepEqual(
    items.map(({ balanceTzs }) => balanceTzs),
    [null, costTzs - 40_000],
  );
});
