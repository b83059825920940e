import assert from 'node:assert/strict';
import { test } from 'node:test';
import { vehicleLine, vehicleName } from './vehicleName.js';

test('a vehicle is named by as much as is known of it', () => {
  const names = (make, model) =>
    [vehicleName, vehicleLine].map((name) => name({ plate: 'T123ABC', make, model }));
  assert.deepEqual(names('Toyota', 'Vitz'), ['Toyota Vitz', 'T 123 ABC · Toyota Vitz']);
  assert.deepEqual(names(null, 'Vitz'), ['Vitz', 'T 123 ABC · Vitz']);
  assert.deepEqual(names(null, null), ['T 123 ABC', 'T 123 ABC']);
});
