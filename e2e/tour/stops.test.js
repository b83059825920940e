import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { inRoot } from '../../scripts/lib/project.js';
import { STOPS } from './stops.js';

// The route files import React Native, so they are read as text.
async function registeredScreens() {
  const files = await readdir(inRoot('navigation/routes'));
  const sources = await Promise.all(
    files.map((file) => readFile(inRoot('navigation/routes', file), 'utf8')),
  );
  return [...sources.join().matchAll(/\bname: '(\w+)'/g)].map(([, name]) => name);
}

test('the tour stops at every registered screen, and at no other', async () => {
  const toured = new Set(STOPS.map(({ screen }) => screen.split('/')[0]));
  assert.deepEqual([...toured].sort(), (await registeredScreens()).sort());
});
