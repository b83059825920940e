import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import en from '../../locales/en/hesabu.js';
import { createTranslator } from '../../locales/createTranslator.js';
import { addDays } from '../dates.js';
import { turnsOf } from '../drivers/assignments.js';
import { withDefaults } from '../records/resources.js';
import { emptyVehicleRecord } from '../records/vehicleRecord.js';
import { countedHandIns, waitingHandIns } from './handIns.js';
import { balanceOf } from './hesabu.js';
import { statementOf } from './statement.js';

const day = (index) => addDays('2026-12-01', index);
const entries = (resource, list, common) =>
  list.map(({ on = 0, ...fields }, index) =>
    withDefaults(resource, { id: `${resource}${index}`, date: day(on), ...common, ...fields }),
  );
const own = { assignmentId: 'juma' };
const recordOf = ({ rates = [], excused = [], paid = [], handover }) => ({
  ...emptyVehicleRecord(withDefaults('vehicles', { id: 'boda', plate: 'MC255DWA' })),
  assignments: entries('assignments', [
    { id: 'juma', name: 'Juma', since: day(0), driverUserId: 'driver' },
    ...(handover ? [{ id: 'next', since: day(handover) }] : []),
  ]),
  rates: entries('rates', rates, own),
  excusedDays: entries(
    'excused-days',
    excused.map(({ on, more }) => ({ on, until: day(on + more) })),
    own,
  ),
  handIns: entries('hand-ins', paid, { received: true, amountTzs: 10_000 }),
});
function balanceOn(story, today) {
  const record = recordOf(story);
  const balance = balanceOf(record, turnsOf(record)[0], day(today));
  return balance && { ...balance, rate: balance.rate.amountTzs };
}

/** The owner's notebook, filled in one evening at a time. */
function notebook({ rates, excused, paid, handover = Infinity }, today) {
  const debts = [];
  let [rate, open, due, cash, start, underMkataba] = [null, [], 0, 0, null, null];
  function close() {
    const days = open.filter(Boolean).length;
    let amount = Math.round((rate.amountTzs * days) / (rate.per === 'week' ? 7 : 1));
    if (rate.totalTzs) amount = Math.max(0, Math.min(amount, rate.totalTzs - underMkataba));
    if (rate.totalTzs) underMkataba += amount;
    debts.push({ amount, days });
    [due, open] = [due + amount, []];
  }
  for (let on = 0; on <= today; on += 1) {
    const next = on < handover && rates.find((one) => one.on === on);
    if (open.length > 0 && (next || on === handover)) close();
    if (next)
      [rate, start, underMkataba] = [next, start ?? on, next.totalTzs ? (underMkataba ?? 0) : null];
    if (!rate || on >= handover) continue;
    for (const one of paid) cash += one.on === on ? one.amountTzs : 0;
    open.push(!excused.some((one) => one.on <= on && on <= one.on + one.more));
    if (open.length === (rate.per === 'week' ? 7 : 1)) close();
  }
  if (!rate) return null;
  let [left, daysBehind] = [cash, 0];
  for (const { amount, days } of debts) {
    for (let nth = 1; nth <= days; nth += 1)
      daysBehind += amount > 0 && left * days < amount * nth ? 1 : 0;
    left -= amount;
  }
  const towards = rate.totalTzs ? Math.max(0, cash - (due - underMkataba)) : undefined;
  return [due, cash, daysBehind, towards];
}

const on = fc.nat(60);
const amountTzs = fc.constantFrom(0, 10_000, 15_000, 65_000);
const rate = fc.record({
  on,
  amountTzs,
  per: fc.constantFrom('day', 'week'),
  totalTzs: fc.constantFrom(null, 100_000, 400_000),
});
const story = fc.record({
  rates: fc.uniqueArray(rate, { selector: (one) => one.on, maxLength: 4 }),
  excused: fc.array(fc.record({ on, more: fc.nat(9) }), { maxLength: 3 }),
  paid: fc.array(fc.record({ on, amountTzs })),
  handover: fc.option(fc.integer({ min: 1, max: 60 }), { nil: undefined }),
});
const seeded = { seed: 17, numRuns: 400 };

test('the balance is that of a notebook kept day by day', () => {
  const same = (told, today) => {
    const got = balanceOn(told, today);
    const figures = got && [got.dueTzs, got.paidTzs, got.daysBehind, got.mkataba?.paidTzs];
    assert.deepEqual(figures, notebook(told, today));
  };
  fc.assert(fc.property(story, fc.nat(80), same), seeded);
});

test('a new rate or driver leaves every earlier day’s balance as it was', () => {
  const stays = (told, today, next) => {
    const from = today + 1 + (next.on % 3);
    const rates = [...told.rates, { ...next, on: from }];
    const handover = Math.min(told.handover ?? from, from);
    assert.deepEqual(balanceOn({ ...told, rates }, today), balanceOn(told, today));
    assert.deepEqual(balanceOn({ ...told, handover }, today), balanceOn(told, today));
  };
  fc.assert(fc.property(story, on, rate, stays), seeded);
});

const [owners, clerks] = [{ createdBy: 'owner' }, { createdBy: 'clerk' }];
const sent = (fields) => ({ byDriver: true, createdBy: 'driver', ...fields });
for (const [name, paid, counted, asked] of [
  ['entered by both', [{}, sent({ received: false })], 1, 1],
  ['entered by both, and received on a phone that knew only one', [{}, sent()], 1, 1],
  ['said to be the same, a day apart', [{ on: 1 }, sent({ sameAsId: 'hand-ins0' })], 1, 0],
  ['by the owner and a manager', [owners, clerks], 1, 1],
  ['by them and the driver', [owners, clerks, sent({})], 1, 2],
  ['by them on two days', [owners, { ...clerks, on: 1 }], 2, 0],
  ['twice by the owner alone', [owners, owners], 2, 0],
  ['twice by owner and manager', [owners, owners, clerks, clerks], 2, 2],
  ['a manager’s, the same', [owners, { ...clerks, sameAsId: 'hand-ins0' }], 1, 0],
  ['a manager’s, apart', [owners, { ...clerks, apartFromId: 'hand-ins0' }], 2, 0],
  ['the same as one since deleted', [sent({ sameAsId: 'gone' })], 1, 0],
  ['said to be two', [{}, sent({ apartFromId: 'hand-ins0' })], 2, 0],
  ['equal, on following days', [{ on: 1 }, sent()], 2, 1],
  ['equal, a week apart', [{ on: 7 }, sent()], 2, 0],
  ['two by the owner', [{}, {}], 2, 0],
  ['two by the driver, one also by the owner', [{}, sent(), sent()], 2, 1],
  [
    'told from yesterday’s, then entered again',
    [{}, sent({ on: 1, apartFromId: 'hand-ins0' }), { on: 1 }],
    2,
    1,
  ],
]) {
  test(`hand-ins: ${name}`, () => {
    const record = recordOf({ paid });
    assert.equal(countedHandIns(record).length, counted);
    assert.equal(waitingHandIns(record).filter(({ twin }) => twin).length, asked);
  });
}

test('a statement carries the earlier debt into its period', () => {
  const rates = [{ amountTzs: 10_000, per: 'day', totalTzs: 3_000_000 }];
  const record = recordOf({ rates, excused: [{ on: 4, more: 1 }], paid: [{}, { on: 3 }] });
  const t = createTranslator({ en: [en] }).getFixedT('en');
  const period = { from: day(3), to: day(6) };
  const text = statementOf(record, turnsOf(record)[0], period, { t, language: 'en' });
  assert.equal(
    text.replaceAll('\u00a0', ' '),
    `Hesabu: Juma, MC 255 DWA
4 Dec 2026 – 7 Dec 2026
TSh 10,000 a day, from 1 Dec 2026
Excused: 5 Dec 2026 – 6 Dec 2026

Owed before: TSh 20,000
Due: TSh 20,000
Paid: TSh 10,000
• 4 Dec 2026: TSh 10,000

Owed: TSh 30,000
3 days behind
Mkataba: TSh 20,000 of TSh 3,000,000`,
  );
});
