import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, later, MINUTE } from '../time.js';
import { givesPapers, hirePrice, periodProblems, whyNoPapers } from './hire.js';

const NOW = '2027-01-06T07:00:00.000Z';
const period = (from, length) => ({ start: later(NOW, from), end: later(NOW, from + length) });
const minutes = (max) => fc.integer({ min: 1, max: max / MINUTE }).map((count) => count * MINUTE);
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 6 });

test('a hire costs the fewest whole days that cover it', () => {
  assert.deepEqual(hirePrice(period(0, DAY), 40000), { days: 1, priceTzs: 40000 });
  assert.deepEqual(hirePrice(period(0, DAY + MINUTE), 40000), { days: 2, priceTzs: 80000 });
  check(minutes(365 * DAY), minutes(90 * DAY), (from, length) => {
    const { days } = hirePrice(period(from, length), 1000);
    return days * DAY >= length && (days - 1) * DAY < length;
  });
});

test('a period is refused by the field that is wrong', () => {
  const cases = [
    [period(-10 * MINUTE, HOUR), null],
    [period(365 * DAY, 90 * DAY), null],
    [period(-HOUR, DAY), { start: 'hire_in_past' }],
    [period(366 * DAY, DAY), { start: 'hire_too_far' }],
    [period(DAY, -HOUR), { end: 'hire_too_short' }],
    [period(0, 91 * DAY), { end: 'hire_too_long' }],
  ];
  for (const [given, problems] of cases) assert.deepEqual(periodProblems(given, NOW), problems);
});

test('papers go only with an active, ticked hire, from an hour before its start to its end', () => {
  const statuses = fc.constantFrom('requested', 'accepted', 'active', 'completed', 'cancelled');
  check(statuses, fc.boolean(), minutes(12 * HOUR), (status, sharePapers, elapsed) => {
    const hire = { ...period(4 * HOUR, 4 * HOUR), status, sharePapers };
    const expected =
      status === 'active' && sharePapers && elapsed >= 3 * HOUR && elapsed < 8 * HOUR;
    return givesPapers(hire, later(NOW, elapsed)) === expected;
  });
});

test('a driver with no papers is told the true reason', () => {
  const at = (hour) => `2027-01-06T${hour}:00:00.000Z`;
  const hire = { status: 'active', sharePapers: true, start: at(12), end: at(15) };
  const why = (hour, more) => whyNoPapers({ ...hire, ...more }, at(hour));
  assert.deepEqual([why(10), why(11), why(15)], ['early', 'notFetched', 'ended']);
  assert.equal(why(12, { status: 'accepted' }), 'notStarted');
  assert.equal(why(12, { sharePapers: false }), 'notShared');
});
