import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, later, MINUTE } from '../time.js';
import { chargeFor } from './charge.js';
import { makeCode, reservationCode } from './code.js';
import { labelKeyOf } from './spaces.js';

const NOON = '2027-01-06T09:00:00.000Z';
const check = (...property) => fc.assert(fc.property(...property), { seed: 7 });
const chargeAfter = (millis, rate = 1000) => chargeFor(NOON, later(NOON, millis), rate);

test('the charge is for the fewest whole hours that cover the stay', () => {
  check(fc.integer({ min: 1, max: 10 * DAY }), fc.nat(1_000_000), (stay, rate) => {
    const { hours, amountTzs } = chargeAfter(stay, rate);
    assert.ok(Number.isInteger(hours) && (hours - 1) * HOUR < stay && stay <= hours * HOUR);
    assert.equal(amountTzs, hours * rate);
  });
  const stays = [0, HOUR, HOUR + 1, 2 * HOUR + 10 * MINUTE];
  assert.deepEqual(
    stays.map((stay) => chargeAfter(stay).amountTzs),
    [1000, 1000, 2000, 3000],
  );
});

test('a code has no look-alike characters, and is read in any case or spacing', () => {
  check(fc.array(fc.nat(), { minLength: 6, maxLength: 6 }), fc.nat(6), (picks, cut) => {
    const left = [...picks];
    const code = makeCode((size) => left.pop() % size);
    assert.match(code, /^[^0OQD1IL2Z5S8BGUV]{6}$/);
    const typed = ` ${code.slice(0, cut).toLowerCase()}-${code.slice(cut)} `;
    assert.equal(reservationCode.parse(typed), code);
  });
  assert.equal(reservationCode.safeParse('ACE34').error.issues[0].message, 'parking_code_form');
});

test('labels sort by their numbers', () => {
  assert.ok(labelKeyOf('a 2') < labelKeyOf('A10'));
});
