import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, addMonths } from '../dates.js';
import { instantInTanzania } from '../time.js';
import { applyEdit } from './applyEdit.js';
import { noticesAhead, remindersToTell } from './reminderNotices.js';
import { remindersOf, statusFields } from './reminders.js';
import { RESOURCES } from './resources.js';
import { emptyVehicleRecord } from './vehicleRecord.js';

const TODAY = '2027-01-06';
const vehicle = { ...RESOURCES.vehicles.defaults, id: 'car', plate: 'T123ABC' };

function seriesOf(fields) {
  let stored = { ...RESOURCES.reminders.defaults, id: 'loan', vehicleId: 'car', ...fields };
  const now = () => instantInTanzania(series.today, '10:00');
  const record = () => ({ ...emptyVehicleRecord(vehicle), reminders: [stored] });
  const find = (resource) => (resource === 'vehicles' ? vehicle : stored);
  const series = {
    today: TODAY,
    shown: () => remindersOf(record(), { now: now() })[0],
    nextNotice: () => noticesAhead(remindersToTell(record(), { now: now() })[0], now())[0],
    edit(changes) {
      const edit = { resource: 'reminders', action: 'update', recordId: 'loan', fields: changes };
      stored = applyEdit(edit, { find, access: { userId: 'me', role: 'owner' }, now: now() });
    },
    mark: (status, reminder = series.shown()) => series.edit(statusFields(reminder, status)),
  };
  return series;
}

test('raising the lead days keeps a time that is overdue', () => {
  const series = seriesOf({ dueDate: '2027-01-01', repeatMonths: 1 });
  series.edit({ leadDays: 30 });
  assert.equal(series.shown().dueDate, '2027-01-01');
});

test('setting the date back takes back a Done, and the 31st stays the 31st', () => {
  const series = seriesOf({ dueDate: '2027-01-31', repeatMonths: 1 });
  for (const dueDate of ['2027-01-31', '2027-02-28']) {
    series.mark('done');
    series.edit({ dueDate });
    assert.equal(series.shown().dueDate, dueDate);
    series.mark('done');
  }
  assert.equal(series.shown().dueDate, '2027-03-31');
});

test('a series stopped for months goes on from its latest time', () => {
  const series = seriesOf({ dueDate: '2026-06-10', repeatMonths: 1 });
  series.edit({ status: 'dismissed', closedFor: '2026-07-10' });
  series.mark('scheduled');
  assert.equal(series.shown().dueDate, '2026-12-10');
});

test('only its owner moves a repeating reminder, one time at a time, and it never falls silent', () => {
  const kinds = fc.constantFrom('wait', 'lead', 'done', 'twice', 'undone', 'back', 'date');
  const steps = fc.array(fc.tuple(kinds, fc.integer({ min: 1, max: 90 })), { maxLength: 20 });
  const start = fc.integer({ min: -100, max: 60 }).map((days) => addDays(TODAY, days));
  const property = fc.property(start, fc.constantFrom(1, 3, 12), steps, (first, months, moves) => {
    const series = seriesOf({ dueDate: first, repeatMonths: months });
    const listFrom = (date) => Array.from({ length: 70 }, (_, at) => addMonths(date, at * months));
    let [done, owed] = [[], listFrom(first)];
    for (const [kind, number] of moves) {
      const seen = series.shown();
      if (kind === 'wait') series.today = addDays(series.today, number);
      if (kind === 'lead') series.edit({ leadDays: number });
      if (['done', 'twice', 'undone'].includes(kind)) series.mark('done', seen);
      if (kind === 'twice') series.mark('done', seen);
      if (kind === 'undone') series.mark('scheduled', seen);
      if (kind === 'done' || kind === 'twice') done.push(owed.shift());
      if (kind === 'back' && done.length > 0) {
        owed.unshift(done.pop());
        series.edit({ dueDate: owed[0] });
      }
      if (kind === 'date') {
        [done, owed] = [[], listFrom(addDays(seen.dueDate, number))];
        series.edit({ dueDate: owed[0] });
      }
      assert.equal(series.shown().dueDate, owed[0]);
      const ahead = owed.find((date) => date > series.today);
      assert.equal(series.nextNotice().params.dueDate, ahead);
    }
  });
  fc.assert(property, { seed: 20270106, numRuns: 150 });
});
