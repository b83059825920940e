import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { byDrivingTime, nextInLine } from './matching.js';

const settings = { seed: 112, numRuns: 200 };
const degrees = (min, max) => fc.double({ min, max, noNaN: true });
const place = fc.record({ lat: degrees(-11, -1), lng: degrees(30, 40) });
const responders = fc
  .array(place, { minLength: 1, maxLength: 8 })
  .map((places) => places.map((position, id) => ({ id, ...position })));

test('when every offer times out, each round asks everyone once, nearest first', () => {
  fc.assert(
    fc.property(responders, place, (all, target) => {
      const round = nextInLine(all, { target, missedBy: [] });
      assert.ok(round.every((one, at) => at === 0 || round[at - 1].distanceKm <= one.distanceKm));
      const missedBy = [];
      while (missedBy.length < 2 * all.length) {
        missedBy.push(nextInLine(all, { target, missedBy })[0].id);
      }
      assert.deepEqual(
        missedBy,
        [...round, ...round].map(({ id }) => id),
      );
    }),
    settings,
  );
});

test('driving times reorder the line, and those without one keep their order behind', () => {
  assert.deepEqual(byDrivingTime([...'abcde'], [90, null, 0]), [...'cabde']);
});
