import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyEdit, parseEditFields } from '../records/applyEdit.js';
import { standingOf } from './attestation.js';
import { attestedWords } from './attestedWords.js';

const vehicle = { id: 'car', ownerId: 'owner', plate: 'T123ABC', make: 'Toyota' };
const facts = { date: '2027-01-04', odometerKm: 84_000, description: 'Oil', kinds: ['oil_change'] };
const confirmation = { garageId: 'garage', garageName: 'Sample garage', plate: 'T123ABC' };
const attestation = { ...confirmation, ...facts, make: 'Toyota' };
const record = {
  id: 'job',
  vehicleId: 'car',
  ...facts,
  garageName: 'Sample garage',
  confirmation,
  attestation,
};

function edited(before, given) {
  const edit = { resource: 'service-records', action: 'update', recordId: 'job', fields: given };
  const find = (resource) => (resource === 'vehicles' ? vehicle : before);
  const context = { access: { role: 'owner', userId: 'owner' }, find, now: '2027-01-06T07:00:00Z' };
  return applyEdit({ ...edit, fields: parseEditFields(edit) }, context);
}

test('a garage vouches only for the plate and make that it saw', () => {
  const changes = [
    { make: 'TOYOTA', model: 'IST' },
    { plate: 'T456DEF' },
    { make: 'Subaru' },
    { make: null },
  ];
  assert.deepEqual(
    changes.map((change) => standingOf(record, { ...vehicle, ...change })),
    ['confirmed', 'otherVehicle', 'otherVehicle', 'otherVehicle'],
  );
});

test('a record that 0.1.0 left on a phone shows the garage’s reading beside an offline edit', () => {
  const changed = edited({ ...record, attestation: undefined }, { odometerKm: 34_000 });
  assert.deepEqual(
    [standingOf(changed, vehicle), changed.attestation.odometerKm],
    ['changed', 84_000],
  );
});

test('after any edits, whatever differs from the garage’s word has that word beside it', () => {
  const change = fc.record(
    {
      date: fc.constantFrom(facts.date, '2026-01-04'),
      odometerKm: fc.constantFrom(84_000, 34_000, null),
      description: fc.constantFrom('Oil', 'Oil and a new engine', 'Gearbox'),
      kinds: fc.constantFrom(facts.kinds, ['oil_change', 'repairs']),
      garageName: fc.constantFrom('Sample garage', 'Main dealer'),
      costTzs: fc.nat(1_000_000),
      attestation: fc.constant(null),
    },
    { requiredKeys: [] },
  );
  const t = (key, values) => `${key} ${JSON.stringify(values)}`;
  const holds = (changes) => {
    const after = changes.reduce(edited, record);
    const { standing, detail } = attestedWords(after, vehicle, { t, language: 'en' });
    const differs = (name) => String(after[name]) !== String(record[name]);
    assert.deepEqual(after.attestation, attestation);
    assert.equal(Boolean(after.confirmation), standing === 'confirmed');
    assert.equal(Boolean(detail), [...Object.keys(facts), 'garageName'].some(differs));
    if (differs('date') || differs('odometerKm')) assert.equal(standing, 'changed');
    if (differs('odometerKm')) assert.match(detail, /84,000/);
  };
  fc.assert(fc.property(fc.array(change, { maxLength: 5 }), holds), { seed: 2027, numRuns: 200 });
});
