import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileOf, overlays, screens } from './registry.js';

const listed = (folder) =>
  readdirSync(new URL(folder, import.meta.url), { recursive: true })
    .map((file) => file.replaceAll(path.sep, '/'))
    .filter((file) => file.endsWith('.js'));

const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index);

test('screens have names and paths of their own', () => {
  assert.deepEqual(repeated(screens.map(({ name }) => name)), []);
  assert.deepEqual(repeated(screens.map((screen) => screen.path.replace(/:\w+/g, ':'))), []);
});

test('every route has its file, and every screen its route', () => {
  const files = listed('../screens');
  const lazy = [...screens, ...overlays].filter(({ bundled }) => !bundled).map(fileOf);
  assert.deepEqual(
    lazy.filter((file) => !files.includes(file)),
    [],
  );

  const bundled = screens.filter((screen) => screen.bundled).map(({ name }) => `${name}Screen.js`);
  const isRouted = (file) => lazy.includes(file) || bundled.includes(path.basename(file));
  assert.deepEqual(
    files.filter((file) => file.endsWith('Screen.js') && !isRouted(file)),
    [],
  );
});
