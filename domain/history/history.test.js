import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates.js';
import { currentOdometerKm, doubtAbout } from '../records/odometer.js';
import { WORK_KINDS } from '../workKinds.js';
import * as costs from './costs.js';
import { guessKinds } from './guessKinds.js';

const seeded = { seed: 2027, numRuns: 200 };
const service = (date, odometerKm, costTzs) => ({ id: date, date, odometerKm, costTzs });
const SERVICES = [
  service('2026-03-05', 118_000, 95_000),
  service('2026-07-18', 124_000, 380_000),
  service('2026-08-01', null, 20_000),
  service('2026-09-02', 126_000, null),
];
const vehicleWith = (serviceRecords) => ({ serviceRecords, odometerReadings: [] });

test('every breakdown adds up to the total', () => {
  const record = fc.record({
    date: fc.nat(339).map((days) => addDays('2026-02-01', days)),
    costTzs: fc.option(fc.nat()),
    kinds: fc.subarray(WORK_KINDS),
    vehicleId: fc.constantFrom('a', 'b'),
  });
  const breakdowns = [
    costs.costsByKind,
    costs.costsByYear,
    costs.costsByVehicle,
    costs.costsByMonth,
  ];
  const addsUp = (records) =>
    breakdowns.every(
      (breakdown) =>
        breakdown(records, '2027-01-06').reduce((sum, { totalTzs }) => sum + totalTzs, 0) ===
        costs.totalCost(records),
    );
  fc.assert(fc.property(fc.array(record), addsUp), seeded);
});

test('the order of entry changes neither the reading nor the cost per km', () => {
  const holds = (records) =>
    currentOdometerKm(vehicleWith(records)) === 126_000 &&
    costs.costPerKm(vehicleWith(records)) === 50;
  fc.assert(fc.property(fc.shuffledSubarray(SERVICES, { minLength: 4 }), holds), seeded);
});

test('there is no cost per km from one reading, or across a reading that runs backwards', () => {
  assert.equal(costs.costPerKm(vehicleWith(SERVICES.slice(0, 1))), null);
  assert.equal(
    costs.costPerKm(vehicleWith([...SERVICES, service('2026-10-01', 119_000, 1)])),
    null,
  );
});

test('a reading is questioned when it runs backwards or leaps', () => {
  const readings = SERVICES.filter(({ odometerKm }) => odometerKm);
  const doubt = (date, odometerKm, id) => doubtAbout(readings, { id, date, odometerKm })?.doubt;
  assert.equal(doubt('2026-10-01', 125_000), 'lower');
  assert.equal(doubt('2026-05-01', 125_000), 'higher');
  assert.equal(doubt('2026-10-01', 301_464), 'leap');
  assert.equal(doubt('2026-10-01', 130_146), undefined);
  assert.equal(doubt('2026-09-02', 125_000, '2026-09-02'), undefined);
});

test('kinds of work are told from English and Swahili words', () => {
  for (const [description, ...kinds] of [
    ['Oil and filter', 'oil_change'],
    ['Kubadilisha oili ya injini', 'oil_change'],
    ['Gearbox oil change', 'gearbox'],
    ['Kubadilisha oili ya giaboksi', 'gearbox'],
    ['A/C service', 'air_conditioning'],
    ['Oil leak', 'engine'],
    ['Engine wash', 'car_wash'],
    ['Kuziba pancha ya tairi', 'puncture'],
    ['Sevisi na breki', 'service', 'brakes'],
    ['New washer and coil'],
  ]) {
    assert.deepEqual(guessKinds(description), kinds, description);
  }
});
