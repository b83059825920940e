import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { inRoot, listFiles, root } from './lib/project.js';

const IMPORT = /(?:\bfrom '|^import '|\bimport\('|(?:\.url\)|\.meta)\.resolve\(\s*['`])([^'`]+)/gm;
const RELATIVE_SCRIPT = /'(\.\.?\/[^']+\.js)'/g;

const manifest = JSON.parse(readFileSync(inRoot('package.json')));
const listing = execSync('npm pack --dry-run --json --ignore-scripts', { cwd: root });
const packed = JSON.parse(listing)[0].files.map((file) => file.path);
const sources = packed.filter((file) => /^(server|domain|locales)\/.*\.js$/.test(file));

const found = (pattern) =>
  sources.flatMap((file) =>
    [...readFileSync(inRoot(file), 'utf8').matchAll(pattern)].map(([, name]) => ({ file, name })),
  );

test('the package holds its command, all that the server loads, and no tests or demo', () => {
  const imported = found(RELATIVE_SCRIPT).map(({ file, name }) =>
    path.posix.join(file, '..', name),
  );
  const loadedByName = listFiles(['server', 'locales'])
    .map((file) => path.relative(root, file).replaceAll(path.sep, '/'))
    .filter((file) => /^server\/migrations\/\d|\/plugin\.js$|^locales\/(en|sw)\//.test(file));
  const needed = [...Object.values(manifest.bin), ...imported, ...loadedByName];

  assert.ok(imported.includes('server/runJob.js'));
  assert.deepEqual(
    needed.filter((file) => !packed.includes(file)),
    ['server/demo/buildDemo.js'],
    'A helper that only tests use belongs in server/testing/.',
  );
  assert.deepEqual(
    packed.filter((file) =>
      /\.test\.js$|\/(testing|cases|demo|samples)\/|accessCases|^data\//.test(file),
    ),
    [],
  );
});

test('the server imports only dependencies, and none of them needs Expo or React', () => {
  const libraries = found(IMPORT).filter(({ name }) => !name.startsWith('.') && !isBuiltin(name));
  const isDependency = ({ name }) => /^(@[^/]+\/)?[^/]+/.exec(name)[0] in manifest.dependencies;
  const { packages } = JSON.parse(readFileSync(inRoot('package-lock.json')));
  const installed = Object.keys(packages).filter((folder) => !packages[folder].dev);

  assert.ok(libraries.some(({ name }) => name === 'fastify'));
  assert.deepEqual(
    libraries.filter((library) => !isDependency(library)),
    [],
  );
  assert.deepEqual(
    installed.filter((folder) =>
      /node_modules\/(expo(-[^/]+)?|@expo\/.*|react.*|metro.*)$/.test(folder),
    ),
    [],
  );
});
