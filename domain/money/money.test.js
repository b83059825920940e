import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates.js';
import { readLitres } from '../litres.js';
import { nextService } from '../records/nextService.js';
import * as odometer from '../records/odometer.js';
import { withDefaults } from '../records/resources.js';
import { EXPENSE_KINDS } from '../records/resources/money.js';
import { emptyVehicleRecord } from '../records/vehicleRecord.js';
import { economyOf, lastPrice } from './fuel.js';
import { linesOf, sumsBy, sumsOf } from './ledger.js';

const { cases } = JSON.parse(readFileSync(new URL('../cases/fuel.json', import.meta.url)));
const day = (index) => addDays('2026-01-01', index);
const entries = (resource, list, common) =>
  list.map((fields, index) =>
    withDefaults(resource, { id: `${resource}${index}`, date: day(index), ...common, ...fields }),
  );
const withFills = (fills, vehicle) => ({
  ...emptyVehicleRecord(withDefaults('vehicles', { id: 'car', ...vehicle })),
  expenses: entries('expenses', fills, { kind: 'fuel', amountTzs: 30_000 }),
});
const full = (odometerKm, litres = 30, more) => ({ odometerKm, litres, fullTank: true, ...more });
const figureOf = (fills) => economyOf(withFills(fills))?.kmPerLitre ?? null;

for (const { case: name, fills, kmPerLitre } of cases) {
  test(`km per litre: ${name}`, () => assert.equal(figureOf(fills), kmPerLitre));
}

test('a stretch with unknown litres, two fuels or a mistyped reading is left out', () => {
  assert.equal(figureOf([full(1000), {}, full(1900), full(2320)]), 14);
  assert.equal(figureOf([full(1000), { litres: 9, fuelUnit: 'kg' }, full(1900), full(2320)]), 14);
  assert.equal(figureOf([full(1000), full(14_200), full(1840), full(2260), full(2680)]), 14);
  assert.equal(figureOf([full(1420, 30, { date: day(0) }), full(1000, 5, { date: day(0) })]), 14);
});

test('a new odometer between two fills loses no distance', () => {
  const record = withFills([full(90_000), full(120, 30, { date: day(9) })]);
  record.odometerReadings = [{ id: 'new', date: day(5), odometerKm: 0, oldOdometerKm: 90_300 }];
  assert.equal(economyOf(record).kmPerLitre, 14);
});

test('1,000 km and five fills by the shilling give an estimate, at the last known price', () => {
  const fills = [{ odometerKm: 0, pricePerLitreTzs: 3000 }, {}, {}, {}, { odometerKm: 1000 }];
  assert.deepEqual(economyOf(withFills(fills, { fuel: 'cng' })), {
    kmPerLitre: 25,
    unit: 'kg',
    isEstimate: true,
    worse: null,
  });
  assert.equal(figureOf(fills.filter((_, index) => index !== 1)), null);
  assert.equal(figureOf(fills.with(4, { odometerKm: 999 })), null);
  assert.equal(figureOf(fills.with(2, { missedFill: true })), null);
  const thirsty = [...fills, ...Array(7).fill({}), { odometerKm: 2000 }];
  assert.deepEqual(economyOf(withFills(thirsty)).worse, {
    from: day(4),
    to: day(12),
    kmPerLitre: 12.5,
    usual: 25,
  });
});

test('a far worse stretch is named, and an ordinary bad one is not', () => {
  const worseAfter = (km) => economyOf(withFills([0, 420, 840, km].map((one) => full(one)))).worse;
  assert.deepEqual(worseAfter(1110), { from: day(2), to: day(3), kmPerLitre: 9, usual: 14 });
  assert.equal(worseAfter(1200), null);
});

test('the last price is remembered for each fuel', () => {
  const record = withFills([
    { pricePerLitreTzs: 2900 },
    { litres: 10 },
    { litres: 20, fuelUnit: 'kg' },
    {},
  ]);
  assert.deepEqual([lastPrice(record, 'litre'), lastPrice(record, 'kg')], [3000, 1500]);
});

test('litres are read as people write them', () => {
  for (const typed of ['12.5', '12,5', '12.500 L', 'lita 12.5', 12.5])
    assert.deepEqual(readLitres(typed), { value: 12.5 });
  for (const typed of ['1,200', '0', '-3'])
    assert.equal(readLitres(typed).problem, 'litres_unclear');
  assert.equal(readLitres('5 gal').problem, 'litres_gallons');
});

test('a reading with fuel is the odometer’s, is never overwritten, and starts no service wait', () => {
  const record = withFills([{ odometerKm: 500, updatedBy: 'me', createdAt: 'then' }]);
  assert.equal(odometer.currentOdometerKm(record), 500);
  assert.equal(odometer.readingToOverwrite(record.expenses, { date: day(0), userId: 'me' }), null);
  assert.equal(nextService(record), null);
  record.odometerReadings = [
    { id: 'car', vehicleId: 'car', date: day(0), odometerKm: 5000, createdAt: 'then' },
  ];
  assert.deepEqual(odometer.readingsOf(record), record.expenses);
});

test('a paper’s cost that two phones added counts once', () => {
  const premium = { kind: 'insurance', documentId: 'cover' };
  assert.equal(sumsOf(linesOf(withFills([premium, premium]))).costTzs, 30_000);
});

test('months, kinds, vehicles and drivers all sum to the same total', () => {
  const date = fc.nat(800).map(day);
  const amountTzs = fc.integer({ min: 1, max: 5_000_000 });
  const some = (fields) => fc.array(fc.record(fields));
  const vehicle = fc.record({
    expenses: some({ date, amountTzs, kind: fc.constantFrom(...EXPENSE_KINDS) }),
    handIns: some({ date, amountTzs, received: fc.boolean() }),
    serviceRecords: some({ date, costTzs: fc.option(amountTzs) }),
    assignments: some({ since: date, until: fc.option(date) }),
  });
  const sum = (rows, name) => rows.reduce((total, row) => total + (row[name] ?? 0), 0);
  function addsUp(vehicles) {
    const all = (list) => vehicles.flatMap((one) => one[list]);
    const incomeTzs = sum(
      all('handIns').filter(({ received }) => received),
      'amountTzs',
    );
    const costTzs = sum(all('expenses'), 'amountTzs') + sum(all('serviceRecords'), 'costTzs');
    const lines = vehicles.flatMap((lists, vehicleId) => {
      const named = (entry, index) => ({ ...entry, vehicleId, id: `${vehicleId}/${index}` });
      return linesOf(
        Object.fromEntries(Object.entries(lists).map(([name, list]) => [name, list.map(named)])),
      );
    });
    for (const what of ['month', 'kind', 'vehicle', 'driver']) {
      const rows = sumsBy(lines, what);
      assert.deepEqual(sumsOf(rows), { incomeTzs, costTzs, netTzs: sum(rows, 'netTzs') });
    }
  }
  fc.assert(fc.property(fc.array(vehicle, { maxLength: 4 }), addsUp), { seed: 2027, numRuns: 100 });
});
