import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_SCALE, moveView, WHOLE } from './zoom.js';

const frame = { width: 300, height: 400 };

test('what lies under the fingers stays under them', () => {
  const { scale, x, y } = moveView(WHOLE, { factor: 2, from: { x: 50, y: -80 } }, frame);
  assert.deepEqual([50 * scale + x, -80 * scale + y], [50, -80]);
});

test('no gestures lose the picture', () => {
  const place = fc.integer({ min: -900, max: 900 });
  const point = fc.record({ x: place, y: place });
  const change = fc.record({ from: point, to: point, factor: fc.constantFrom(0, 0.5, 1, 3) });
  const wide = { width: 600, height: 200 };
  const property = fc.property(fc.array(change), (changes) => {
    const { scale, x, y } = changes.reduce((view, one) => moveView(view, one, frame, wide), WHOLE);
    assert.ok(scale >= 1 && scale <= MAX_SCALE);
    assert.ok(Math.abs(x) <= 150 * (scale - 1) + 1e-9);
    assert.ok(Math.abs(y) <= Math.max(0, 50 * scale - 200) + 1e-9);
  });
  fc.assert(property, { seed: 1 });
});
