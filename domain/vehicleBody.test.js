import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOf } from './vehicleBody.js';

test('a body that nobody chose follows from the plate, make and model', () => {
  const cases = [
    ['T123ABC', null, null, 'car'],
    ['T123ABC', 'Toyota', 'IST', 'car'],
    ['MC255DWA', null, null, 'motorcycle'],
    ['MC255DWA', 'Bajaj', 'Boxer', 'motorcycle'],
    ['MC157DIA', 'Bajaj', 'RE', 'bajaji'],
    ['MC157DIA', 'TVS King', null, 'bajaji'],
    ['T101DAA', 'Toyota', 'Coaster', 'bus'],
    ['T101DAA', 'Mitsubishi Fuso', 'Rosa', 'bus'],
    ['T330DZB', 'Mitsubishi', 'Fuso', 'lorry'],
  ];
  for (const [plate, make, model, body] of cases) {
    assert.equal(bodyOf({ plate, make, model, body: null }), body, `${plate} ${make} ${model}`);
  }
});

test('a chosen body stands', () => {
  assert.equal(bodyOf({ plate: 'T262DXA', make: 'Toyota', model: 'Hiace', body: 'car' }), 'car');
});
