import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates.js';
import { costPerKm } from '../history/costs.js';
import { reminderEffect } from '../history/reminderEffect.js';
import { nextService } from './nextService.js';
import * as odometer from './odometer.js';

const SEEDED = { seed: 2027, numRuns: 200 };

let entries = 0;
function reading(date, odometerKm, more) {
  const id = String((entries += 1)).padStart(9, '0');
  return { id, createdAt: id, date, odometerKm, ...more };
}
const work = (date, odometerKm, description = 'Oil change') =>
  reading(date, odometerKm, { description, kinds: [], costTzs: 50_000 });
const recordOf = (...all) => ({
  vehicle: { serviceEveryMonths: 6, serviceEveryKm: 5000 },
  serviceRecords: all.filter(odometer.isCarried),
  odometerReadings: all.filter((one) => !odometer.isCarried(one)),
});
const due = (...all) => {
  const { dueDate, dueKm } = nextService(recordOf(...all));
  return [dueDate, dueKm];
};

test('work of no known kind starts the first wait, and never postpones one', () => {
  const wipers = (date) => work(date, null, 'Replaced wiper blades');
  assert.deepEqual(due(wipers('2026-08-01'), wipers('2026-12-01')), ['2027-02-01', null]);
  assert.deepEqual(due(work('2026-09-01', 1000), wipers('2026-12-01')), ['2027-03-01', 6000]);
  assert.equal(nextService(recordOf(work('2026-09-01', null, 'Car wash'))), null);

  const day = fc.nat(300).map((days) => addDays('2026-01-01', days));
  const earlier = fc.tuple(day, fc.constantFrom('Oil change', 'Towing'));
  const holds = (others, date) => {
    const records = others.map(([on, words]) => work(on, null, words));
    return due(...records, wipers(date))[0] <= due(...records)[0];
  };
  fc.assert(fc.property(fc.array(earlier, { minLength: 1 }), day, holds), SEEDED);
});

test('a service with no reading counts from the nearest one', () => {
  const known = [work('2026-06-01', 100_000), reading('2026-11-28', 104_500)];
  const unread = work('2026-12-01', null);
  assert.deepEqual(due(...known, unread), ['2027-06-01', 109_500]);
  assert.equal(due(...known, unread, reading('2026-12-02', 104_700))[1], 109_700);
  // Old readings of a hard-driven vehicle must not make it due before it was serviced.
  const old = [reading('2026-01-01', 0), reading('2026-01-11', 1000)];
  assert.equal(due(...old, unread)[0], '2027-01-20');
});

test("a day's last entry stands, though a service may be written down after the drive home", () => {
  const day = '2027-01-06';
  const current = (...all) => odometer.currentOdometerKm(recordOf(...all));
  assert.equal(current(work(day, 130_000), reading(day, 129_900)), 129_900);
  assert.equal(current(reading(day, 182_000), reading(day, 128_000)), 128_000);
  assert.equal(current(reading(day, 182_000), work(day, 128_000)), 128_000);
  assert.equal(current(reading(day, 128_040), work(day, 128_000)), 128_040);
});

test('the limit moves to a new odometer, unless the old one had passed it', () => {
  const fitted = (oldOdometerKm) => reading('2026-10-01', 0, { oldOdometerKm });
  const service = work('2026-09-01', 180_000);
  assert.deepEqual(due(service, fitted(180_300), reading('2026-12-01', 9000)), [
    '2026-12-01',
    4700,
  ]);
  assert.deepEqual(due(service, fitted(186_000)), ['2026-10-01', 185_000]);
});

test('on the day of a replacement each reading finds its odometer, and two phones tell of one', () => {
  const day = '2026-10-01';
  const fitted = () => reading(day, 0, { oldOdometerKm: 180_300 });
  const readings = odometer.readingsOf(
    recordOf(reading(day, 40), fitted(), fitted(), work(day, 180_290)),
  );
  const distances = readings.map(odometer.distanceTravelled(readings));
  assert.deepEqual([distances[0], Math.max(...distances)], [180_290, 180_340]);
});

test('replacing odometers changes no distance, date, cost per km or question', () => {
  const leg = fc.record({
    days: fc.integer({ min: 1, max: 40 }),
    km: fc.nat(3000),
    isService: fc.boolean(),
    newOneShows: fc.option(fc.nat(300_000), { freq: 2 }),
  });
  const holds = (legs, further) => {
    let [date, travelled, shown] = ['2025-01-01', 100_000, 100_000];
    const [kept, replaced] = [[work(date, shown)], [work(date, shown)]];
    for (const { days, km, isService, newOneShows } of legs) {
      [date, travelled, shown] = [addDays(date, days), travelled + km, shown + km];
      const make = isService ? work : reading;
      const isReplaced = !isService && newOneShows !== null;
      kept.push(make(date, travelled));
      replaced.push(
        isReplaced ? reading(date, newOneShows, { oldOdometerKm: shown }) : make(date, shown),
      );
      if (isReplaced) shown = newOneShows;
    }
    const [plain, record] = [recordOf(...kept), recordOf(...replaced.reverse())];
    const [plainReadings, readings] = [plain, record].map(odometer.readingsOf);
    assert.deepEqual(odometer.withDistances(readings), odometer.withDistances(plainReadings));
    assert.deepEqual(odometer.backwardSteps(readings), []);
    assert.equal(odometer.currentOdometerKm(record), shown);
    assert.equal(costPerKm(record), costPerKm(plain));

    const [expected, next] = [plain, record].map(nextService);
    assert.deepEqual([next.dueDate, next.cycle], [expected.dueDate, expected.cycle]);
    if (expected.dueKm > travelled) assert.equal(next.dueKm - shown, expected.dueKm - travelled);
    const doubt = (known, km) =>
      odometer.doubtAbout(known, { date: addDays(date, 1), odometerKm: km + further })?.doubt;
    assert.equal(doubt(readings, shown), doubt(plainReadings, travelled));
  };
  const further = fc.integer({ min: -5000, max: 12_000 });
  fc.assert(fc.property(fc.array(leg, { maxLength: 12 }), further, holds), SEEDED);
});

test('a form is told what its record will do to the reminder', () => {
  const serviced = recordOf(work('2026-09-01', 1000));
  const effect = (record, description, more, stored) => {
    const typed = { kinds: [], description, date: '06/01/2027', odometerKm: '', ...more };
    const { counts, outcome } = reminderEffect(record, typed, stored);
    return [counts, outcome];
  };
  assert.deepEqual(effect(serviced, 'Fan belt'), [false, 'stays']);
  assert.deepEqual(effect(serviced, 'Oil change', { odometerKm: '2,000' }), [true, 'moves']);
  assert.deepEqual(effect(serviced, 'Oil change', { date: '01/01/2026' }), [true, 'stays']);
  assert.deepEqual(effect(serviced, 'Oil change', { date: '06/' }), [true, null]);
  assert.deepEqual(effect(serviced, 'Car wash', {}, serviced.serviceRecords[0]), [false, 'none']);
  assert.deepEqual(effect(recordOf(), 'Fan belt'), [true, 'starts']);
  assert.deepEqual(effect(recordOf(), ''), [false, 'none']);
});
