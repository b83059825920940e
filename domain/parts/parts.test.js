import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countIn, EMPTY_CART, quantityIn, reviewCart, withQuantity } from './cart.js';
import { fitsMake, partChanges, partFields, typedMakes } from './catalogue.js';
import { MAX_ORDER_LINES, mergeLines, totalOf } from './orders.js';

const RUNS = { seed: 16, numRuns: 300 };
const partNumber = (number, terms) => {
  const supplier = { id: number < 5 ? 'first' : 'second' };
  return { id: `part ${number}`, supplierId: supplier.id, supplier, ...terms };
};
const terms = fc.record({ stock: fc.nat(6), priceTzs: fc.integer({ min: 1, max: 500_000 }) });
const anyPart = fc.tuple(fc.nat(5), terms).map((facts) => partNumber(...facts));
const taps = fc.array(fc.tuple(anyPart, fc.nat(9)), { maxLength: 20 });
const anyCart = taps.map((all) =>
  all.reduce((cart, tap) => withQuantity(cart, ...tap), EMPTY_CART),
);

test('a cart holds each part once, from one supplier, and never more than its stock', () => {
  const property = fc.property(anyCart, anyPart, fc.nat(9), (before, added, wanted) => {
    const cart = withQuantity(before, added, wanted);
    assert.equal(quantityIn(cart, added.id), Math.min(wanted, added.stock));
    assert.equal(new Set(cart.lines.map(({ part }) => part.id)).size, cart.lines.length);
    for (const { part, qty } of cart.lines) {
      assert.equal(part.supplierId, cart.supplier.id);
      assert.ok(qty >= 1 && qty <= part.stock);
    }
    if (before.supplier?.id !== added.supplierId) return;
    const others = (of) => countIn(of) - quantityIn(of, added.id);
    assert.equal(others(cart), others(before));
  });
  fc.assert(property, RUNS);
});

test('a full cart refuses another part, and still changes those that it has', () => {
  const partAt = (n) => ({ ...partNumber(0, { stock: 5, priceTzs: 1 }), id: n });
  let cart = EMPTY_CART;
  for (let n = 0; n < MAX_ORDER_LINES; n += 1) cart = withQuantity(cart, partAt(n), 1);
  assert.throws(() => withQuantity(cart, partAt(-1), 1), { reason: 'cart_full' });
  assert.equal(countIn(withQuantity(cart, partAt(0), 3)), MAX_ORDER_LINES + 2);
});

test('a reviewed cart can be ordered as it stands, and marks every line that differs', () => {
  const fate = fc.oneof(fc.constant({}), fc.constant(null), terms);
  const fates = fc.array(fate, { minLength: 6, maxLength: 6 });
  const property = fc.property(anyCart, fates, (cart, changes) => {
    const now = cart.lines.map(({ part }, n) => changes[n] && { ...part, ...changes[n] });
    const review = reviewCart(cart, now.filter(Boolean));
    let total = 0;
    cart.lines.forEach(({ part, qty }, n) => {
      const line = review.lines[n];
      assert.equal(line.qty, Math.min(qty, now[n]?.stock ?? 0));
      assert.equal(Boolean(line.shortage), line.qty < qty);
      const isRepriced = now[n] && now[n].priceTzs !== part.priceTzs;
      assert.equal(line.formerPriceTzs, isRepriced ? part.priceTzs : undefined);
      for (let piece = 0; piece < line.qty; piece += 1) total += now[n].priceTzs;
    });
    assert.equal(review.totalTzs, total);
    assert.ok(review.items.every(({ qty }) => qty > 0));
    assert.ok(review.hasChanged || total === reviewCart(cart).totalTzs);
  });
  fc.assert(property, RUNS);
});

test('merging lines keeps the total, and names each part once', () => {
  const line = fc.record({ partId: fc.nat(4), qty: fc.integer({ min: 1, max: 1000 }) });
  const priced = (lines) => lines.map((one) => ({ ...one, priceTzs: 1009 ** (one.partId % 3) }));
  const property = fc.property(fc.array(line), (lines) => {
    const merged = mergeLines(lines);
    assert.equal(totalOf(priced(merged)), totalOf(priced(lines)));
    assert.equal(merged.length, new Set(lines.map(({ partId }) => partId)).size);
  });
  fc.assert(property, RUNS);
});

test('a part is read as suppliers type it', () => {
  const typed = { name: ' Pads ', category: 'Brakes', priceTzs: '85,000/=', stock: '1,200' };
  const compatibleMakes = typedMakes.parse('TOYOTA, toyota; vw / Hino,');
  assert.deepEqual(partFields.parse({ ...typed, compatibleMakes }), {
    name: 'Pads',
    category: 'Brakes',
    priceTzs: 85000,
    stock: 1200,
    compatibleMakes: ['Toyota', 'Volkswagen', 'Hino'],
  });
  for (const wrong of [{ stock: -1 }, { stock: 1.5 }, { stock: 100_001 }, { priceTzs: 0 }]) {
    assert.equal(partChanges.safeParse(wrong).success, false, JSON.stringify(wrong));
  }
  assert.deepEqual(partChanges.parse({ stock: 0 }), { stock: 0 });
  assert.ok(fitsMake({ compatibleMakes: ['Land Rover'] }, 'landrover'));
  assert.ok(!fitsMake({ compatibleMakes: ['Land Rover'] }, 'Rover'));
});
