import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProvider } from '../../samples/providers.js';
import { addSampleJob } from '../../testing/sampleJob.js';
import { serverFor } from '../../testing/server.js';

async function setUp(t) {
  const server = await serverFor(t);
  const [owner, operator] = [await server.signUp(), await server.signUp()];
  const garage = await addProvider(server.app, operator, 'garage');
  const job = (who, fields) => addSampleJob(server.app, who, garage, fields);
  return { server, owner, operator, job };
}

test('a payment is recorded once, by the provider, at the price of the job', async (t) => {
  const { owner, operator, job } = await setUp(t);
  const body = { ...job(owner), method: 'mobile_money' };
  assert.equal((await owner.post('/payments', body)).status, 403);
  const early = { ...job(owner, { payable: false }), method: 'cash' };
  assert.equal((await operator.post('/payments', early)).body.reason, 'payment_not_due');
  const taps = await Promise.all(
    Array.from({ length: 10 }, () => operator.create('/payments', body)),
  );
  assert.equal(new Set(taps.map(({ id }) => id)).size, 1);
  for (const [account, query] of [
    [owner, ''],
    [owner, '?as=owner'],
    [operator, '?as=garage'],
  ]) {
    const { items } = await account.must('GET', `/payments${query}`);
    assert.deepEqual(
      items.map(({ amountTzs }) => amountTzs),
      [3000],
    );
  }
});

test("a day's takings run from midnight to midnight in Tanzania, and are one provider's", async (t) => {
  const { server, owner, operator, job } = await setUp(t);
  for (const [at, method, amountTzs] of [
    ['2027-01-06T23:59:59+03:00', 'cash', 1],
    ['2027-01-07T00:00:00+03:00', 'cash', 20],
    ['2027-01-07T12:00:00+03:00', 'mobile_money', 300],
    ['2027-01-07T23:59:59+03:00', 'cash', 4000],
    ['2027-01-08T00:00:00+03:00', 'card', 50_000],
  ]) {
    await server.clock.set(at);
    await operator.create('/payments', { ...job(owner, { amountTzs }), method });
  }
  const day = '?as=garage&date=2027-01-07';
  assert.deepEqual(await operator.must('GET', `/payments/takings${day}`), {
    totalTzs: 4320,
    byMethod: { cash: 4020, mobile_money: 300, card: 0 },
  });
  const { items } = await operator.must('GET', `/payments${day}`);
  assert.deepEqual(
    items.map(({ amountTzs }) => amountTzs),
    [4000, 300, 20],
  );
  await addProvider(server.app, owner, 'garage');
  assert.equal((await owner.must('GET', `/payments/takings${day}`)).totalTzs, 0);
});
