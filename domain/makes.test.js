import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAKES, modelsOf } from './makes.js';
import { RESOURCES } from './records/resources.js';

const names = RESOURCES.vehicles.fields.pick({ make: true, model: true });

test('a known make and model are stored the same in any letter case', () => {
  for (const make of MAKES) {
    for (const model of modelsOf(make)) {
      const typed = { make: ` ${make.toUpperCase()}`, model: model.toLowerCase() };
      assert.deepEqual(names.parse(typed), { make, model });
    }
  }
  assert.ok(modelsOf('toyota ').includes('IST'));
});

test('any other make and model stay as they were typed', () => {
  const typed = { make: 'FAW', model: 'j6P' };
  assert.deepEqual(names.parse(typed), typed);
  assert.deepEqual(modelsOf('constructor'), []);
});
