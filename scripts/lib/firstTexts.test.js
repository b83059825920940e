import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keysNamedFrom, textsUnder } from './firstTexts.js';
import { inRoot } from './project.js';

test('the first texts are those of the first screens, the tabs and every error', () => {
  const keys = keysNamedFrom(inRoot('index.js'));
  const first = ['papers.show', 'account.signIn.headline', 'parking.yard.spaces', 'errors.'];
  assert.deepEqual(
    first.filter((key) => !keys.includes(key)),
    [],
  );
  assert.ok(!keys.some((key) => key.startsWith('cart.')));
});

test('a key brings its forms and what lies under it, and not its neighbours', () => {
  const tree = {
    a: { day_one: '1', day_other: '2', days: '3', kind: { x: '4' } },
    b: { y: '5' },
    c: { z: '6' },
  };
  assert.deepEqual(textsUnder(['a.day', 'a.kind', 'b.'], tree), {
    a: { day_one: '1', day_other: '2', kind: { x: '4' } },
    b: { y: '5' },
  });
});
