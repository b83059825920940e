import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { editsOfForm, NEW_VEHICLE, planStack, valuesOfReading, vehicleFor } from './readPapers.js';

const COVER = {
  type: 'insurance',
  issueDate: '2026-09-04',
  expiryDate: '2027-09-03',
  number: 'S-1',
};
const LICENCE = { type: 'licence', preset: 'driving_licence', expiryDate: '2027-02-01' };
const file = { uri: 'picked', type: 'application/pdf' };

const record = (id, plate, ...documents) => ({
  vehicle: { id, plate },
  documents: documents.map((paper, at) => ({ id: `${id}${at}`, vehicleId: id, ...paper })),
  documentPages: [],
});
const two = [record('a', 'T123ABC'), record('b', 'T456DEF')];

function editsOf(records, reading, more) {
  const values = { ...valuesOfReading(reading, records), files: [], ...more };
  return editsOfForm(records, values, { once: true, today: '2027-01-11', newId: randomUUID }).edits;
}
const actionsOf = (edits) => edits.map(({ action, resource }) => `${action} ${resource}`);

test('the plate picks the vehicle, and without one only the open or only vehicle is taken', () => {
  assert.equal(vehicleFor('T456DEF', two, 'a'), 'b');
  assert.equal(vehicleFor('T999ZZZ', two, 'a'), NEW_VEHICLE);
  assert.equal(vehicleFor(null, two, 'b'), 'b');
  assert.equal(vehicleFor(null, two.slice(0, 1)), 'a');
  assert.equal(vehicleFor(null, two), null);
  assert.equal(vehicleFor('T123ABC', [two[0], record('c', 'T123ABC')]), null);
});

test('an unknown plate brings its vehicle in the same save, with no fuel', () => {
  const [vehicle, paper] = editsOf(two, { ...COVER, plate: 'T999ZZZ', make: 'TOYOTA', year: 9 });
  assert.deepEqual(JSON.parse(JSON.stringify(vehicle.fields)), {
    plate: 'T999ZZZ',
    make: 'Toyota',
  });
  assert.equal(paper.fields.vehicleId, vehicle.recordId);
});

test('a second copy adds only what the first lacks, unless it is kept on purpose', () => {
  const fromSms = [record('a', 'T123ABC', COVER)];
  const withFile = [record('a', 'T123ABC', { ...COVER, fileUrl: '/files/1' })];
  assert.deepEqual(editsOf(fromSms, COVER), []);
  assert.deepEqual(editsOf(withFile, { ...COVER, number: 's 1' }, { files: [file] }), []);
  const [added] = editsOf(fromSms, { ...COVER, issuer: 'Sample' }, { files: [file] });
  assert.deepEqual([added.recordId, added.file, added.fields.issuer], ['a0', file, 'Sample']);
  for (const edits of [
    editsOf(withFile, COVER, { files: [file], again: true }),
    editsOf(withFile, { ...COVER, number: 'S-2' }),
    editsOf(withFile, { ...COVER, issueDate: '2027-09-04', expiryDate: '2028-09-03' }),
  ]) {
    assert.deepEqual(actionsOf(edits), ['create documents']);
  }
});

test('a licence renews the one of its number, and never another driver’s', () => {
  const later = { ...LICENCE, expiryDate: '2027-06-01', number: '2' };
  const records = [record('a', 'T123ABC', { ...LICENCE, number: '1' }, later)];
  const seriesOf = (paper) => editsOf(records, { ...LICENCE, ...paper })[0].fields.seriesId;
  assert.equal(seriesOf({ number: '2', expiryDate: '2032-06-01' }), 'a1');
  assert.equal(seriesOf({ number: '3', expiryDate: '2032-06-01' }), null);
  assert.equal(seriesOf({ number: '3' }), null);
});

test('a stack saves what was read whole, once, and asks about the rest', () => {
  const papers = [
    { ...COVER, plate: 'T123ABC' },
    { ...COVER, plate: 'T999ZZZ' },
    { ...COVER, plate: 'T999ZZZ' },
    { type: 'registration', plate: 'T999ZZZ' },
    { ...COVER, plate: 'T456DEF', expiryDate: null },
    COVER,
    undefined,
  ].map((reading) => ({ reading, file }));
  assert.deepEqual(
    planStack(papers, two).map(({ state }) => state),
    ['ready', 'ready', 'copy', 'ready', 'unsure', 'unsure', 'unsure'],
  );
});
