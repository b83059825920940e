import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addSupplier, orderOf } from '../server/samples/parts.js';
import { serverFor } from '../server/testing/server.js';
import { ApiError, noAnswer } from './ApiError.js';
import { byEditing, correctionOfJob } from './corrections.js';
import { sendRepeatable } from './repeats.js';

/** A form on a line whose next requests meet the fates in `line`: lost there, lost back, or offline. */
function formFor(account, path, { correction, answer = true, besides } = {}) {
  const form = { line: [], asked: [] };
  let attempt;
  const memory = { get: () => attempt, set: (next) => (attempt = next) };

  async function send({ method, path: url, body, params }) {
    const fate = form.line.shift();
    if (fate === 'offline') throw new ApiError({ reason: 'offline' });
    if (fate === 'there') throw noAnswer();
    const query = params ? `?${new URLSearchParams(params)}` : '';
    const reply = await account.send(method.toUpperCase(), url + query, body);
    if (fate === 'back') throw noAnswer();
    if (reply.status >= 400) throw new ApiError({ ...reply.body, status: reply.status });
    return reply.body;
  }

  const correctionFor = (found) => correction ?? correctionOfJob(found, 'Replaced');
  const ask = (found) => form.asked.push(found) && answer;
  form.submit = (values, id = attempt?.id ?? randomUUID(), replacing) => {
    const anew = (params) => form.submit(values, randomUUID(), params);
    const request = { method: 'post', path, body: { id, ...values }, anew, replacing };
    return sendRepeatable(request, { send, memory, besides, correctionFor, ask });
  };
  form.lose = (values, ...line) => {
    form.line = line;
    return assert.rejects(form.submit(values), { reason: 'no_answer' });
  };
  return form;
}

test('a change after a lost reply', async (t) => {
  const server = await serverFor(t);
  const supplier = await addSupplier(server.app, await server.signUp());
  const pads = await supplier.addPart({ stock: 9 });
  const priced = (priceTzs) => ({ name: 'Disc', category: pads.category, stock: 1, priceTzs });
  const ordersOf = async (owner) =>
    (await owner.must('GET', '/orders')).items
      .map(({ status, items }) => status + items[0].qty)
      .sort();

  await t.test('shows the try that arrived, among several, and applies the change', async () => {
    const form = formFor(supplier, '/parts', { correction: byEditing() });
    await form.lose(priced(9), 'there');
    await form.lose(priced(1_500_000), 'back');
    await form.lose(priced(150_000), 'offline');
    assert.equal((await form.submit(priced(150_000))).priceTzs, 150_000);
    const [{ arrived, names }] = form.asked;
    assert.deepEqual([arrived.priceTzs, names], [1_500_000, ['priceTzs']]);
  });

  await t.test('asks nothing when the first never arrived, or differs in no choice', async () => {
    for (const [fate, besides, price] of [
      ['there', [], 2],
      ['back', ['priceTzs'], 1],
    ]) {
      const form = formFor(supplier, '/parts', { besides });
      await form.lose(priced(1), fate);
      assert.deepEqual([(await form.submit(priced(2))).priceTzs, form.asked], [price, []]);
    }
  });

  await t.test('finishes a correction whose own reply was lost', async () => {
    const form = formFor(supplier, '/parts', { correction: byEditing() });
    await form.lose(priced(1), 'back');
    await form.lose(priced(2), null, null, 'back');
    assert.equal((await form.submit(priced(1))).priceTzs, 1);
    assert.equal(form.asked.length, 1);
  });

  await t.test('leaves the orders that the user chose', async () => {
    for (const [answer, orders] of [
      [true, ['cancelled1', 'placed2']],
      [false, ['placed1']],
      ['both', ['placed1', 'placed2']],
    ]) {
      const owner = await server.signUp();
      const form = formFor(owner, '/orders', { answer });
      await form.lose(orderOf([pads, 1]), 'back');
      await form.submit(orderOf([pads, 2]));
      assert.deepEqual(await ordersOf(owner), orders);
    }
  });

  await t.test('keeps the first when its replacement is refused, and then asks again', async () => {
    const owner = await server.signUp();
    const form = formFor(owner, '/orders');
    await form.lose(orderOf([pads, 1]), 'back');
    await assert.rejects(form.submit(orderOf([pads, 10])), { status: 409 });
    assert.deepEqual(await ordersOf(owner), ['placed1']);
    await form.submit(orderOf([pads, 2]));
    assert.deepEqual([await ordersOf(owner), form.asked.length], [['cancelled1', 'placed2'], 2]);
  });

  await t.test('replaces nobody else’s job', async () => {
    const [owner, stranger] = [await server.signUp(), await server.signUp()];
    const { id } = await owner.create('/orders', orderOf([pads, 1]));
    assert.equal((await stranger.post(`/orders?replaces=${id}`, orderOf([pads, 2]))).status, 404);
    assert.deepEqual([await ordersOf(owner), await ordersOf(stranger)], [['placed1'], []]);
  });

  await t.test('orders once, wherever the line drops while replacing', async () => {
    for (const fate of ['there', 'back']) {
      for (const passed of [0, 1, 2]) {
        const owner = await server.signUp();
        const form = formFor(owner, '/orders');
        await form.lose(orderOf([pads, 1]), 'back');
        await form.lose(orderOf([pads, 2]), ...Array(passed), fate);
        await form.submit(orderOf([pads, 2]));
        assert.deepEqual(await ordersOf(owner), ['cancelled1', 'placed2']);
      }
    }
  });
});
