import assert from 'node:assert/strict';
import { test } from 'node:test';
import { paperStanding } from '../records/papers.js';
import { remindersOf } from '../records/reminders.js';
import { emptyVehicleRecord } from '../records/vehicleRecord.js';
import { filtersOf, passes } from './filters.js';
import { byUrgency, fleetRow, matchesSearch } from './rows.js';

const viewer = { today: '2027-01-11', now: '2027-01-11T09:00:00.000Z', leadDays: 14 };
const createdAt = '2026-01-01T09:00:00.000Z';
const entries = (list = [], prefix) =>
  list.map((entry, at) => ({ id: `${prefix}${at}`, createdAt, ...entry }));
const insurance = (expiryDate, issueDate) => ({ type: 'insurance', expiryDate, issueDate });

function rowOf({ documents, assignments, serviceRecords, ...facts }) {
  const vehicle = { id: 'v', plate: 'T101DAA', serviceEveryMonths: 6, serviceEveryKm: null };
  const record = {
    ...emptyVehicleRecord({ ...vehicle, ...facts }),
    access: { role: 'owner' },
    documents: entries(documents, 'paper'),
    assignments: entries(assignments, 'driver'),
    serviceRecords: entries(serviceRecords, 'service'),
  };
  return fleetRow(paperStanding(record, viewer), remindersOf(record, viewer), viewer);
}
const cellOf = (row, name) => row.cells.find(({ column }) => column === name);

test('a cell shows the end of unbroken cover, and is never in order without cover', () => {
  const cases = [
    [[], 'missing', null, undefined],
    [[insurance(null)], 'undated', null, false],
    [[insurance('2027-01-10')], 'expired', '2027-01-10', true],
    [[insurance('2027-01-11')], 'expiring', '2027-01-11', true],
    [[insurance('2028-01-31', '2027-02-01')], 'upcoming', null, false],
    [
      [insurance('2027-01-20'), insurance('2028-01-20', '2027-01-21')],
      'current',
      '2028-01-20',
      true,
    ],
    [[insurance('2027-03-20'), insurance('2028-03-31', '2027-04-01')], 'gap', '2027-03-20', false],
  ];
  for (const [documents, ...expected] of cases) {
    const { state, date, isRenewable } = cellOf(rowOf({ documents }), 'insurance');
    assert.deepEqual([state, date, isRenewable], expected);
  }
});

test('only a commercial vehicle lacks a LATRA licence, and no deadline is left out', () => {
  assert.equal(cellOf(rowOf({ use: 'private' }), 'latra'), undefined);
  const row = rowOf({
    use: 'commercial',
    documents: [
      { type: 'other', preset: 'fire_extinguisher', expiryDate: '2027-05-01' },
      { type: 'registration' },
    ],
    serviceRecords: [{ date: '2026-06-01', odometerKm: null, kinds: ['service'] }],
  });
  assert.deepEqual(row.cells.map(({ column, state }) => `${column} ${state}`).sort(), [
    'inspection missing',
    'insurance missing',
    'latra missing',
    'other current',
    'service overdue',
  ]);
  assert.deepEqual([passes(row, 'expired'), passes(row, '2027-01')], [false, true]);
});

test('the licence is that of today’s driver, even when another vehicle carries its reminder', () => {
  const row = rowOf({
    assignments: [
      { name: 'Former', since: '2026-01-01', licenceExpiryDate: '2026-05-01' },
      {
        name: 'Now',
        since: '2026-06-01',
        licenceExpiryDate: '2027-01-20',
        remindedElsewhere: true,
      },
      { name: 'Next', since: '2027-03-01' },
    ],
  });
  const { state, date } = cellOf(row, 'licence');
  assert.deepEqual([row.driver.name, state, date], ['Now', 'expiring', '2027-01-20']);
});

test('rows come most urgent first, and filters count vehicles', () => {
  const inspection = { type: 'inspection', expiryDate: '2027-02-02' };
  const rows = [
    [],
    [insurance('2027-02-20'), inspection],
    [insurance('2028-01-31', '2027-02-01')],
    [insurance('2027-01-08'), inspection],
  ].map((documents) => rowOf({ documents }));
  assert.deepEqual(
    rows.sort(byUrgency).map(({ group }) => group),
    ['expired', 'upcoming', '2027-02', 'undated'],
  );
  assert.deepEqual(
    filtersOf(rows, viewer.today, '2027-01').map(({ value, count }) => `${value} ${count}`),
    ['all 4', 'expired 1', '2027-01 0', '2027-02 2', 'missing 2'],
  );
});

test('a search finds a plate however it is spaced, a make and a driver', () => {
  const assignments = [{ name: 'Juma Ng’ombe', since: '2026-01-01' }];
  const row = rowOf({ make: 'Toyota', model: 'Coaster', assignments });
  for (const typed of ['', 't 101', 'T-101-daa', 'coast', 'ngombe juma', 'toyota 101']) {
    assert.ok(matchesSearch(row, typed), typed);
  }
  for (const typed of ['t 102', 'bajaj', 'juma hiace', '日本']) {
    assert.ok(!matchesSearch(row, typed), typed);
  }
});
