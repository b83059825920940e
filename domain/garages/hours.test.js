import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { later, MINUTE } from '../time.js';
import { DEFAULT_SCHEDULE, openAt, scheduleFields, slotStartsOn } from './hours.js';

test('opening hours are in East Africa Time', () => {
  const times = ['06T04:59', '06T05:00', '06T13:59', '06T14:00', '10T07:00'];
  const open = times.map((time) => openAt(`2027-01-${time}:00Z`)(DEFAULT_SCHEDULE));
  assert.deepEqual(open, [false, true, true, false, false]);
});

test('slots fill the open hours and never pass closing', () => {
  const hour = fc.integer({ min: 0, max: 23 });
  const property = fc.property(
    hour,
    hour,
    fc.integer({ min: 15, max: 240 }),
    (a, b, slotMinutes) => {
      const [opens, closes] = [Math.min(a, b), Math.max(a, b) + 1];
      const hours = Array(7).fill({ opens: `${opens}:00`, closes: `${closes}:00` });
      const schedule = scheduleFields.parse({ ...DEFAULT_SCHEDULE, hours, slotMinutes });
      const starts = slotStartsOn(schedule, '2027-01-06');
      assert.equal(starts.length, Math.floor(((closes - opens) * 60) / slotMinutes));
      for (const start of starts) {
        assert.ok(
          openAt(start)(schedule) && openAt(later(start, slotMinutes * MINUTE - 1))(schedule),
        );
      }
      assert.deepEqual(slotStartsOn({ ...schedule, closedDays: ['2027-01-06'] }, '2027-01-06'), []);
    },
  );
  fc.assert(property, { seed: 5 });
});
