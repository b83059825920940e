import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withDefaults } from '../records/resources.js';

const kindsRead = (description, kinds, more) =>
  withDefaults('service-records', { id: 'a', description, kinds, ...more }).kinds;

test('what release 0.1.0 wrongly guessed to be routine no longer is', () => {
  assert.deepEqual(kindsRead('Radiator service', ['service', 'engine']), ['engine']);
  assert.deepEqual(kindsRead('Oil top up', ['oil_change']), []);
});

test('right guesses, own ticks, garages’ records and newer entries stand', () => {
  for (const [description, kinds, more] of [
    ['Full service and brakes', ['service', 'brakes']],
    ['Radiator service', ['service']],
    ['Wiper blades', ['oil_change']],
    ['Radiator service', ['service', 'engine'], { bookingId: 'b' }],
    ['Radiator service', ['service', 'engine'], { updatedAt: '2027-01-06T07:00:00.000Z' }],
  ]) {
    assert.deepEqual(kindsRead(description, kinds, more), kinds);
  }
});
