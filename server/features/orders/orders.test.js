import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { holdsStock } from '../../../domain/parts/orders.js';
import { addSupplier, orderOf } from '../../samples/parts.js';
import { decideAsAdmin } from '../../samples/providers.js';
import { serverFor } from '../../testing/server.js';
import { deleteAccount } from '../account/deletion.js';

const move = (account, { id }, status) => account.patch(`/orders/${id}`, { status });
const refusalOf = ({ status, body }) => `${status} ${body.reason}`;
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

async function openShop(t) {
  const server = await serverFor(t);
  const owner = await server.signUp();
  const supplier = await addSupplier(server.app, await server.signUp());
  const pads = await supplier.addPart();
  const stockOf = async ({ id }) => {
    const part = server.app.db.selectFrom('parts').select('stock').where('id', '=', id);
    return (await part.executeTakeFirst()).stock;
  };
  const order = (...lines) => owner.create('/orders', orderOf(...lines));
  const pay = ({ id }) =>
    supplier.post('/payments', { subjectType: 'order', subjectId: id, method: 'cash' });
  const reload = ({ id }) => owner.must('GET', `/orders/${id}`);
  return { server, owner, supplier, pads, stockOf, order, pay, reload };
}

test('an order runs from placed to delivered and paid, at the prices when placed', async (t) => {
  const { owner, supplier, pads, stockOf, pay, reload } = await openShop(t);
  const items = [{ partId: pads.id, qty: 2, priceTzs: 1 }];
  const body = { id: randomUUID(), items, totalTzs: 2, delivery: 'delivery', address: 'Sinza' };
  const [order] = await Promise.all([owner.create('/orders', body), owner.create('/orders', body)]);
  assert.equal((await supplier.must('GET', '/orders?as=supplier')).items.length, 1);
  assert.deepEqual([order.totalTzs, await stockOf(pads)], [170000, 2]);
  assert.equal(refusalOf(await pay(order)), '409 payment_not_due');
  assert.equal((await move(owner, order, 'confirmed')).status, 403);

  await supplier.must('PATCH', `/parts/${pads.id}`, { priceTzs: 99000 });
  await Promise.all([move(supplier, order, 'confirmed'), move(supplier, order, 'confirmed')]);
  assert.equal(await stockOf(pads), 0);
  await supplier.must('DELETE', `/parts/${pads.id}`);
  for (const status of ['ready', 'delivered']) await move(supplier, order, status);
  await Promise.all([pay(order), pay(order)]);

  const done = await reload(order);
  assert.deepEqual([done.status, done.payment.amountTzs], ['delivered', 170000]);
  assert.deepEqual(done.items, [{ partId: pads.id, name: pads.name, qty: 2, priceTzs: 85000 }]);
  assert.equal((await owner.must('GET', '/payments')).items.length, 1);
  const told = async (account) =>
    (await account.must('GET', '/notices')).items
      .filter(({ type }) => type === 'order')
      .map(({ params }) => params.context)
      .sort();
  assert.deepEqual(await told(owner), ['confirmed', 'delivered', 'ready_delivery']);
  assert.deepEqual(await told(supplier), ['placed']);
});

test('an order that cannot be met as shown is refused whole', async (t) => {
  const { server, owner, supplier, pads, order } = await openShop(t);
  const foreign = await (await addSupplier(server.app, await server.signUp())).addPart();
  const dear = await supplier.addPart({ priceTzs: 2e9 });
  const cases = [
    [orderOf([pads, 3]), '409 order_over_stock'],
    [orderOf([pads, 2], [pads, 1]), '409 order_over_stock'],
    [orderOf([pads, 1], [foreign, 1]), '409 order_two_suppliers'],
    [orderOf([pads, 1], [{ id: randomUUID() }, 1]), '409 order_part_gone'],
    [
      { delivery: 'pickup', items: [{ partId: pads.id, qty: 1, shownPriceTzs: 85001 }] },
      '409 order_price_changed',
    ],
    [{ ...orderOf([pads, 1]), shownTotalTzs: 84999 }, '409 order_price_rose'],
    [orderOf([dear, 2]), '409 order_too_large'],
    [{ ...orderOf([pads, 1]), delivery: 'delivery', address: ' ' }, '400 invalid'],
    [orderOf([pads, 0]), '400 invalid'],
    [orderOf([pads, 2], [pads, -1]), '400 invalid'],
    [orderOf(), '400 invalid'],
  ];
  for (const [body, refusal] of cases) {
    assert.equal(refusalOf(await owner.post('/orders', body)), refusal);
  }
  assert.deepEqual((await owner.must('GET', '/orders')).items, []);

  for (let count = 0; count < 20; count += 1) await order([pads, 1], [pads, 1]);
  const oneMore = await owner.post('/orders', orderOf([pads, 1]));
  assert.equal(refusalOf(oneMore), '409 too_many_open_jobs');
});

test('of several orders for the last part, one is confirmed', async (t) => {
  const { server, supplier, pads, stockOf } = await openShop(t);
  const last = await supplier.addPart({ stock: 1 });
  const place = async () =>
    (await server.signUp()).create('/orders', orderOf([pads, 1], [last, 1]));
  const orders = await Promise.all(Array.from({ length: 5 }, place));
  const replies = await Promise.all(orders.map((order) => move(supplier, order, 'confirmed')));
  assert.deepEqual(statusesOf(replies), [200, 409, 409, 409, 409]);
  assert.deepEqual([await stockOf(last), await stockOf(pads)], [0, 1]);
});

test('a stock edit never undoes a confirmation that it did not see', async (t) => {
  const { supplier, stockOf, order } = await openShop(t);
  for (let round = 0; round < 6; round += 1) {
    const part = await supplier.addPart({ stock: 5 });
    const placed = await order([part, 2]);
    const confirming = move(supplier, placed, 'confirmed');
    if (round === 0) await confirming;
    const edit = await supplier.patch(`/parts/${part.id}`, { stock: 10, stockWas: 5 });
    await confirming;
    if (round === 0) assert.deepEqual(edit.body.params, { stock: 3 });
    assert.equal(await stockOf(part), edit.status === 200 ? 8 : 3);
  }
});

test('an order for a removed part cannot be confirmed, and can be cancelled', async (t) => {
  const { supplier, pads, order } = await openShop(t);
  const [early, late] = [await order([pads, 1]), await order([pads, 1])];
  await move(supplier, early, 'confirmed');
  await supplier.must('DELETE', `/parts/${pads.id}`);
  assert.equal(refusalOf(await move(supplier, late, 'confirmed')), '409 order_part_removed');
  for (const one of [early, late])
    assert.equal((await move(supplier, one, 'cancelled')).status, 200);
});

test('only the supplier cancels a paid order, and the payment stays on record', async (t) => {
  const { owner, supplier, pads, stockOf, order, pay, reload } = await openShop(t);
  const raced = await order([pads, 1]);
  await move(supplier, raced, 'confirmed');
  const replies = await Promise.all([pay(raced), move(owner, raced, 'cancelled')]);
  assert.equal(replies.filter(({ status }) => status === 409).length, 1);
  await move(supplier, raced, 'cancelled');

  const paid = await order([pads, 2]);
  await move(supplier, paid, 'confirmed');
  await pay(paid);
  assert.deepEqual((await reload(paid)).moves, []);
  assert.equal(refusalOf(await move(owner, paid, 'cancelled')), '409 order_paid');
  const { body } = await move(supplier, paid, 'cancelled');
  assert.deepEqual([body.payment.amountTzs, await stockOf(pads)], [170000, 2]);
  const notices = (await owner.must('GET', '/notices')).items;
  const ofPaid = notices.filter(({ link }) => link === `orders/${paid.id}`);
  assert.ok(ofPaid.some(({ params }) => params.context === 'refund'));
});

test('a withdrawn supplier loses its open orders, and gets their stock back', async (t) => {
  const { server, owner, supplier, pads, stockOf, order, reload } = await openShop(t);
  const open = await order([pads, 2]);
  await move(supplier, open, 'confirmed');
  await decideAsAdmin(server.app, supplier.profile, 'Sold false parts');
  assert.deepEqual([(await reload(open)).status, await stockOf(pads)], ['cancelled', 2]);
  assert.equal(refusalOf(await owner.post('/orders', orderOf([pads, 1]))), '409 order_part_gone');
  assert.equal((await supplier.get('/orders?as=supplier')).status, 403);
});

test("a deleted account leaves the other party's order, without its details", async (t) => {
  const { server, owner, supplier, pads, stockOf, order, reload } = await openShop(t);
  const leaver = await server.signUp();
  const handover = { delivery: 'delivery', address: 'Sinza', phone: '0754 123 456' };
  const theirs = await leaver.create('/orders', { ...orderOf([pads, 1]), ...handover });
  await move(supplier, theirs, 'confirmed');
  await deleteAccount(server.app, leaver.user.id);
  const { status, address, phone } = await supplier.must('GET', `/orders/${theirs.id}`);
  assert.deepEqual([status, address, phone, await stockOf(pads)], ['cancelled', null, null, 2]);

  const mine = await order([pads, 1]);
  await move(supplier, mine, 'confirmed');
  await deleteAccount(server.app, supplier.user.id);
  const left = await reload(mine);
  assert.deepEqual([left.status, left.items], ['cancelled', mine.items]);
  assert.deepEqual((await owner.must('GET', '/parts')).items, []);
});

test('whatever moves are tried at once, stock and orders add up to what there was', async (t) => {
  const { server, supplier, stockOf } = await openShop(t);
  const STOCK = 4;
  const quantities = fc.array(fc.integer({ min: 1, max: STOCK }), { minLength: 3, maxLength: 3 });
  const status = fc.constantFrom('confirmed', 'confirmed', 'ready', 'delivered', 'cancelled');
  const moves = fc.array(fc.tuple(fc.nat(2), status), { minLength: 4, maxLength: 12 });
  const property = fc.asyncProperty(quantities, moves, async (wanted, tries) => {
    const [buyer, part] = [await server.signUp(), await supplier.addPart({ stock: STOCK })];
    const orders = await Promise.all(
      wanted.map((n) => buyer.create('/orders', orderOf([part, n]))),
    );
    const replies = await Promise.all(tries.map(([n, to]) => move(supplier, orders[n], to)));
    assert.ok(replies.every((reply) => [200, 409].includes(reply.status)));
    const holding = (await buyer.must('GET', '/orders')).items.filter((o) => holdsStock(o.status));
    const taken = holding.reduce((sum, { items }) => sum + items[0].qty, 0);
    assert.equal((await stockOf(part)) + taken, STOCK);
  });
  await fc.assert(property, { seed: 16, numRuns: 15 });
});

test("a supplier has the order's phone number only while it is open", async (t) => {
  const { owner, supplier, pads, reload } = await openShop(t);
  const phone = '+255754123456';
  const items = [{ partId: pads.id, qty: 1 }];
  const order = await owner.create('/orders', { items, delivery: 'pickup', phone });
  assert.equal((await move(supplier, order, 'confirmed')).body.phone, phone);
  assert.equal((await move(supplier, order, 'cancelled')).body.phone, null);
  assert.equal((await reload(order)).phone, phone);
});
