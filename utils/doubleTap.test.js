import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTapWatch, DOUBLE_TAP_MS } from './doubleTap.js';

for (const [platform, clock] of [
  ['a phone', 'timestamp'],
  ['a browser', 'timeStamp'],
]) {
  /** Which of these `[time, y, repeatKey]` presses count. */
  function counted(...presses) {
    const isSecondTap = createTapWatch();
    return presses.map(
      ([at, y, key]) => !isSecondTap({ nativeEvent: { pageX: y, pageY: y, [clock]: at } }, key),
    );
  }

  test(`on ${platform}, only a quick tap in the same place is dropped`, () => {
    assert.deepEqual(counted([0, 200], [300, 210], [DOUBLE_TAP_MS, 200]), [true, false, true]);
    assert.deepEqual(counted([0, 200], [100, 248]), [true, true]);
  });

  test(`on ${platform}, a stepper repeats until it turns into something else`, () => {
    const taps = counted([0, 200, 'fewer'], [150, 200, 'fewer'], [300, 200, 'remove']);
    assert.deepEqual(taps, [true, true, false]);
  });

  test(`on ${platform}, a keyboard is never held up`, () => {
    assert.deepEqual(counted([0, 0], [50, 0]), [true, true]);
  });
}
