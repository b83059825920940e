import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, addMonths, daysBetween } from '../dates.js';
import { instantInTanzania } from '../time.js';
import { nextService } from './nextService.js';
import { noticeDue, noticesAhead, remindersToTell } from './reminderNotices.js';
import { remindersOf, statusFields } from './reminders.js';
import { RESOURCES } from './resources.js';
import { emptyVehicleRecord } from './vehicleRecord.js';

const TODAY = '2027-01-06';
const RUNS = { seed: 20270106, numRuns: 150 };
const at = (date, time = '10:00') => instantInTanzania(date, time);

let lastId = 0;
const make = (resource, fields) => ({
  ...RESOURCES[resource].defaults,
  id: `id-${++lastId}`,
  createdAt: at(fields.date ?? TODAY),
  ...fields,
});
const paper = (expiryDate, more) => make('documents', { type: 'insurance', expiryDate, ...more });
const service = (date, odometerKm = null, kinds = ['service']) =>
  make('service-records', { date, odometerKm, kinds });
const reading = (date, odometerKm) => make('odometer-readings', { date, odometerKm });
const custom = (dueDate, more) => make('reminders', { title: 'Loan', dueDate, ...more });
const recordOf = (lists, vehicle) => ({
  ...emptyVehicleRecord(make('vehicles', { id: 'car', plate: 'T123ABC', ...vehicle })),
  ...lists,
});
const firstOf = (record, now = at(TODAY), leadDays) => remindersOf(record, { now, leadDays })[0];
const dateNear = (min, max) => fc.integer({ min, max }).map((days) => addDays(TODAY, days));

test('a paper that expires in 20 days is told of in 6, then on the day', () => {
  const record = recordOf({ documents: [paper('2027-01-26')] });
  const standing = (now) => [firstOf(record, now).status, firstOf(record, now).notifyOn];
  assert.deepEqual(standing(at(TODAY, '01:00')), ['scheduled', '2027-01-12']);
  assert.deepEqual(standing(at('2027-01-12', '07:59')), ['scheduled', '2027-01-12']);
  assert.deepEqual(standing(at('2027-01-12', '08:00')), ['sent', '2027-01-26']);
  assert.deepEqual(standing(at('2027-01-26', '08:00')), ['sent', '2027-01-27']);
  assert.deepEqual(standing(at('2027-01-27', '08:00')), ['sent', '2027-02-02']);
  assert.deepEqual(standing(at('2027-02-02', '08:00')), ['sent', null]);
});

test('a licence makes a custom reminder with its title, and a paper with no expiry makes none', () => {
  const documents = [paper('2028-01-01', { type: 'licence', title: 'LATRA' }), paper(null)];
  const found = remindersOf(recordOf({ documents }), { now: at(TODAY) });
  assert.deepEqual(
    found.map(({ kind, title }) => [kind, title]),
    [['custom', 'LATRA']],
  );
});

test('own lead days outlast the setting, and a dismissal ends with its expiry date', () => {
  const document = paper('2027-03-01');
  const changes = { id: document.id, derived: true, leadDays: 3, status: 'scheduled' };
  const withChanges = (more, expiryDate = document.expiryDate) =>
    recordOf({ documents: [{ ...document, expiryDate }], reminders: [{ ...changes, ...more }] });
  assert.equal(firstOf(recordOf({ documents: [document] }), at(TODAY), 28).notifyOn, '2027-02-01');
  assert.equal(firstOf(withChanges(), at(TODAY), 28).notifyOn, '2027-02-26');

  const dismissed = statusFields(firstOf(withChanges()), 'dismissed');
  assert.equal(firstOf(withChanges(dismissed)).status, 'dismissed');
  assert.equal(firstOf(withChanges(dismissed, '2028-03-01')).status, 'scheduled');
});

test('a repeating reminder moves on when done, and resumes where it was stopped', () => {
  let stored = custom('2027-01-31', { repeatMonths: 1 });
  const current = () => firstOf(recordOf({ reminders: [stored] }));
  function mark(status, reminder = current()) {
    stored = { ...stored, ...statusFields(reminder, status) };
    return [current().dueDate, current().status];
  }
  assert.deepEqual(mark('done'), ['2027-02-28', 'scheduled']);
  const february = current();
  assert.deepEqual(mark('done'), ['2027-03-31', 'scheduled']);
  assert.deepEqual(mark('scheduled', february), ['2027-02-28', 'scheduled']);
  assert.deepEqual(mark('dismissed'), ['2027-02-28', 'dismissed']);
  assert.deepEqual(mark('scheduled'), ['2027-02-28', 'scheduled']);
});

test('a service is due six months on, clamped to the end of February', () => {
  const dueAfter = (date) => nextService(recordOf({ serviceRecords: [service(date)] })).dueDate;
  assert.equal(dueAfter('2026-08-31'), '2027-02-28');
  assert.equal(dueAfter('2027-08-31'), '2028-02-29');
  assert.equal(nextService(recordOf({})), null);
});

test('months or kilometres, whichever comes first; a corrected typo corrects the date', () => {
  const dueWith = (...odometerReadings) => {
    const lists = { serviceRecords: [service('2026-12-01', 128_000)], odometerReadings };
    const { dueDate, dueByKm } = nextService(recordOf(lists, { serviceEveryKm: 3000 }));
    return [dueDate, dueByKm];
  };
  assert.deepEqual(dueWith(), ['2027-06-01', false]);
  assert.deepEqual(dueWith(reading('2026-12-31', 128_100)), ['2027-06-01', false]);
  assert.deepEqual(dueWith(reading('2026-12-31', 129_500)), ['2027-01-30', true]);
  assert.deepEqual(dueWith(reading('2026-12-31', 301_464)), ['2026-12-31', true]);
  assert.deepEqual(dueWith(reading('2026-12-31', 130_146)), ['2027-01-12', true]);
});

test('a drifting estimate is told once; one put well off again is told anew', () => {
  function keyOn(date, ...later) {
    const odometerReadings = [reading('2026-12-31', 129_500), ...later];
    const lists = { serviceRecords: [service('2026-12-01', 128_000)], odometerReadings };
    const record = recordOf(lists, { serviceEveryKm: 3000 });
    return noticeDue(remindersToTell(record, { now: at(date) })[0], at(date))?.key;
  }
  const [lead, due] = [keyOn('2027-01-16'), keyOn('2027-01-30')];
  assert.equal(keyOn('2027-01-25', reading('2027-01-25', 130_600)), lead);
  assert.equal(keyOn('2027-02-05', reading('2027-02-05', 131_200)), due);
  const parked = reading('2027-01-31', 129_600);
  assert.equal(keyOn('2027-01-31', parked), undefined);
  assert.ok(![undefined, lead, due].includes(keyOn('2027-04-30', parked)));
});

test('the order of entry, a back-dated record and a car wash never move the service', () => {
  const history = fc.array(fc.tuple(dateNear(-900, 0), fc.nat(300_000)), { minLength: 1 });
  const property = fc.property(history, dateNear(-900, 0), (entries, washedOn) => {
    const serviceRecords = entries.map(([date, km]) => service(date, km));
    const dates = entries.map(([date]) => date).sort();
    const extras = [service(addDays(dates[0], -1)), service(washedOn, null, ['car_wash'])];
    const shuffled = [...extras, ...[...serviceRecords].reverse()];
    assert.equal(nextService(recordOf({ serviceRecords })).dueDate, addMonths(dates.at(-1), 6));
    for (const serviceEveryKm of [null, 3000]) {
      const due = nextService(recordOf({ serviceRecords }, { serviceEveryKm }));
      assert.deepEqual(
        nextService(recordOf({ serviceRecords: shuffled }, { serviceEveryKm })),
        due,
      );
      assert.ok(due.dueDate >= dates.at(-1) && due.dueDate <= addMonths(dates.at(-1), 6));
    }
  });
  fc.assert(property, RUNS);
});

test('waking only for the next notice tells exactly what a phone schedules ahead', () => {
  const repeats = fc.option(fc.integer({ min: 1, max: 12 }), { freq: 3 });
  const lead = fc.integer({ min: 1, max: 90 });
  const property = fc.property(
    dateNear(-400, 200),
    repeats,
    lead,
    (date, repeatMonths, leadDays) => {
      const record = recordOf({ reminders: [custom(date, { repeatMonths, leadDays })] });
      const reminderAt = (now) => remindersToTell(record, { now })[0];
      const planned = noticesAhead(reminderAt(at(TODAY)), at(TODAY), 6);
      let now = at(TODAY);
      for (const notice of planned) {
        now = noticesAhead(reminderAt(now), now)[0].at;
        const told = noticeDue(reminderAt(now), now);
        assert.deepEqual([now, told.key, told.params], [notice.at, notice.key, notice.params]);
        assert.ok(told.params.days <= leadDays);
      }
      assert.equal(new Set(planned.map(({ key }) => key)).size, planned.length);
      assert.ok(planned.length > 0 || daysBetween(TODAY, date) <= 0);
    },
  );
  fc.assert(property, RUNS);
});
