import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';
import { createBookingWorld, moveBooking } from '../../samples/bookings.js';
import { addMechanic } from '../../samples/mechanics.js';
import { serverFor } from '../../testing/server.js';

const line = (amountTzs, description = 'Labour') => ({ description, amountTzs });

async function setUp(t) {
  const server = await serverFor(t);
  const world = await createBookingWorld(server, { ownerFields: { phone: '+255754000111' } });
  const { operator } = world;
  return {
    ...world,
    finished: (fields) => world.walkIn(fields, 'in_progress', 'completed'),
    pay: ({ id }, amountTzs, more) =>
      operator.post('/payments', { jobCardId: id, amountTzs, method: 'cash', ...more }),
    billOf: ({ id }) => operator.must('GET', `/bookings/${id}/bill`),
    correct: ({ id }, body) => operator.send('PATCH', `/bookings/${id}/bill`, body),
    undo: ({ id }) => operator.post(`/bookings/${id}/undo`, { status: 'completed' }),
  };
}

test('finishing bills the approved lines, less what was not charged', async (t) => {
  const { operator, walkIn, billOf } = await setUp(t);
  const card = await walkIn({}, 'in_progress');
  assert.deepEqual([card.billUrl, card.balanceTzs], [null, null]);
  const items = [line(80_000, 'Oil'), line(20_000)];
  await operator.create(`/bookings/${card.id}/quotes`, { items, inPerson: true });
  const path = `/job-cards/${card.id}`;
  const work = { status: 'completed', costTzs: 95_000, odometerKm: 90_000, kinds: ['service'] };
  const behind = await operator.send('PATCH', path, { ...work, nextServiceKm: 5000 });
  assert.deepEqual(behind.body.fields, { nextServiceKm: 'next_service_behind' });

  const done = await operator.must('PATCH', path, { ...work, nextServiceKm: 95_000 });
  assert.deepEqual([done.billNumber, done.balanceTzs, done.billUrl], [1, 95_000, card.pageUrl]);
  const [bill] = (await billOf(card)).versions;
  assert.deepEqual(
    [bill.items, bill.discountTzs, bill.odometerKm, bill.nextServiceDate, bill.nextServiceKm],
    [items, 5000, 90_000, '2027-07-06', 95_000],
  );
});

test('numbers neither repeat nor skip under a race, or when a finish is taken back', async (t) => {
  const { operator, walkIn, finished, billOf, undo, pay } = await setUp(t);
  const cards = [];
  for (let index = 0; index < 8; index += 1) {
    const { id } = await walkIn({ plate: `T10${index}AAA` });
    cards.push(
      await operator.must('PATCH', `/bookings/${id}`, { status: 'in_progress', outOfBay: true }),
    );
  }
  const done = await Promise.all(
    [...cards, ...cards].map((card) => moveBooking(operator, card, 'completed')),
  );
  const numbers = done.map(({ billNumber }) => billNumber);
  assert.deepEqual(numbers.slice(0, 8), numbers.slice(8));
  assert.deepEqual(numbers.slice(8).sort(), [1, 2, 3, 4, 5, 6, 7, 8]);

  const { body: reopened } = await undo(cards[0]);
  assert.deepEqual([reopened.billUrl, reopened.balanceTzs], [null, null]);
  assert.equal((await pay(reopened, 1)).body.reason, 'payment_not_due');
  assert.equal((await operator.must('GET', '/debts')).owedTzs, 7 * 95_000);
  assert.equal((await finished()).billNumber, 9);
  assert.equal((await moveBooking(operator, reopened, 'completed')).billNumber, numbers[0]);
  const actions = (await billOf(reopened)).versions.map(({ action }) => action);
  assert.deepEqual(actions, ['issued', 'withdrawn', 'issued']);

  const { body: payment } = await pay(reopened, 1000);
  assert.equal((await undo(reopened)).body.reason, 'undo_paid');
  await operator.must('PATCH', `/payments/${payment.id}`, { amountTzs: 0 });
  assert.equal((await undo(reopened)).status, 200);
  const revived = await operator.send('PATCH', `/payments/${payment.id}`, { amountTzs: 5 });
  assert.equal(revived.body.reason, 'payment_not_due');
});

test('a race for what is left has one winner, and a repeat records once', async (t) => {
  const { finished, pay, billOf } = await setUp(t);
  const card = await finished();
  const six = (send) => Promise.all(Array.from({ length: 6 }, send));
  const id = randomUUID();
  for (const { body } of await six(() => pay(card, 20_000, { id }))) {
    assert.deepEqual([body.id, body.jobCardId], [id, card.id]);
  }
  const outcomes = (await six(() => pay(card, 50_000))).map(({ body }) => body.reason ?? 'paid');
  assert.deepEqual(outcomes.sort(), ['paid', ...Array(5).fill('payment_over_bill')]);
  assert.equal((await pay(card, 0)).status, 400);
  assert.equal((await pay(card)).body.amountTzs, 25_000);
  assert.equal((await pay(card, 1)).body.reason, 'bill_paid');
  assert.equal((await billOf(card)).balanceTzs, 0);
});

test('no payments and corrections take what is paid above the bill', async (t) => {
  const { operator, finished, pay, billOf, correct } = await setUp(t);
  const steps = fc.array(fc.tuple(fc.constantFrom('pay', 'mend', 'bill'), fc.nat(12)), {
    minLength: 5,
    maxLength: 8,
  });
  const holds = fc.asyncProperty(steps, async (list) => {
    const card = await finished();
    for (const [step, tens] of list) {
      const { versions, payments } = await billOf(card);
      const amountTzs = tens * 10_000;
      const sending = {
        pay: () => pay(card, amountTzs),
        mend: () => operator.send('PATCH', `/payments/${payments[0]?.id}`, { amountTzs }),
        bill: () => correct(card, { version: versions.length, items: [line(amountTzs)] }),
      };
      assert.ok((await sending[step]()).status < 500);
      const bill = await billOf(card);
      const paidTzs = bill.payments.reduce((sum, payment) => sum + payment.amountTzs, 0);
      assert.ok(paidTzs <= bill.totalTzs);
      assert.equal(bill.balanceTzs, bill.totalTzs - paidTzs);
    }
  });
  await fc.assert(holds, { seed: 1, numRuns: 8 });
});

test("a correction is a new version, and the owner's record follows it", async (t) => {
  const { owner, operator, book, correct } = await setUp(t);
  const booking = await book({}, 'accepted', 'in_progress');
  const path = `/bookings/${booking.id}`;
  const { quotes } = await operator.create(`${path}/quotes`, { items: [line(100_000)] });
  await owner.must('PATCH', `${path}/quotes/${quotes[0].id}`, { status: 'approved' });
  const { recordId } = await moveBooking(operator, booking, 'completed');
  await operator.create('/payments', { bookingId: booking.id, amountTzs: 40_000, method: 'card' });

  const reasonOf = async (body) => (await correct(booking, { version: 1, ...body })).body.reason;
  assert.equal(await reasonOf({ items: [line(120_000)] }), 'bill_over_quote');
  assert.equal(await reasonOf({ discountTzs: 70_000 }), 'bill_below_paid');
  assert.equal((await owner.send('PATCH', `${path}/bill`, { version: 1 })).status, 403);
  for (const tap of [1, 2]) assert.equal(await reasonOf({ discountTzs: 30_000 }), null, `${tap}`);
  assert.equal(await reasonOf({ discountTzs: 20_000 }), 'bill_changed');

  const bill = await owner.must('GET', `${path}/bill`);
  assert.deepEqual(
    bill.versions.map(({ totalTzs }) => totalTzs),
    [95_000, 70_000],
  );
  assert.deepEqual([bill.number, bill.paidTzs, bill.balanceTzs], [1, 40_000, 30_000]);
  assert.equal((await owner.must('GET', `/service-records/${recordId}`)).costTzs, 70_000);
  await operator.must('PATCH', `${path}/attestation`, { odometerKm: 128_600 });
  const amended = (await owner.must('GET', `${path}/bill`)).versions.at(-1);
  assert.deepEqual([amended.version, amended.odometerKm, amended.totalTzs], [3, 128_600, 70_000]);
  const { items } = await owner.must('GET', '/notices');
  assert.ok(items.some(({ type }) => type === 'billCorrected'));
});

test('who owes, oldest first, and the same in Excel', async (t) => {
  const { server, operator, book, finished, pay } = await setUp(t);
  const first = await finished({ customerName: '=1+1', customerPhone: '0754 000 222' });
  await pay(first, 15_000);
  await pay(await finished());
  await server.clock.advance(1000);
  await book({}, 'accepted', 'in_progress', 'completed');

  const { items, owedTzs } = await operator.must('GET', '/debts');
  assert.deepEqual(
    items.map(({ number, customerPhone, balanceTzs }) => [number, customerPhone, balanceTzs]),
    [
      [1, '+255754000222', 80_000],
      [3, '+255754000111', 95_000],
    ],
  );
  assert.equal(owedTzs, 175_000);
  const takings = await operator.must('GET', '/payments/takings?as=garage&date=2027-01-06');
  assert.equal(takings.totalTzs, 110_000);

  const { bytes } = await operator.get('/bills.xlsx?from=2027-01-06&to=2027-01-06');
  const lastCells = async (name) =>
    (await readSheet(bytes, name)).slice(1).map((row) => row.at(-1));
  assert.deepEqual(await lastCells('Bills'), [80_000, 0, 95_000]);
  assert.deepEqual((await lastCells('Payments')).sort(), [15_000, 95_000]);
  assert.equal((await readSheet(bytes, 'Who owes'))[1][3], '=1+1');
});

test('a mechanic finishes a job, and sees no takings, debts or link', async (t) => {
  const { server, operator, garage, walkIn, pay } = await setUp(t);
  const mechanic = await server.signUp();
  const { id: mechanicId } = await addMechanic(operator, garage.id, mechanic);
  const card = await walkIn();
  await operator.must('PATCH', `/bookings/${card.id}`, { mechanicId });
  const done = await moveBooking(mechanic, card, 'in_progress', 'completed');
  assert.deepEqual([done.balanceTzs, done.billUrl, done.pageUrl], [null, null, null]);
  assert.equal((await pay(card, 1000)).status, 201);

  for (const path of [
    '/debts',
    `/bookings/${card.id}/bill`,
    '/payments/takings?as=garage&date=2027-01-06',
    '/bills.xlsx?from=2027-01-06&to=2027-01-06',
  ]) {
    assert.equal((await mechanic.get(path)).status, 403, path);
  }
  assert.deepEqual((await mechanic.must('GET', '/payments')).items, []);
  assert.equal(
    (await mechanic.post('/payments', { jobCardId: card.id, method: 'cash' })).status,
    404,
  );
});
