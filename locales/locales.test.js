import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import en from './en/index.js';
import sw from './sw/index.js';

const root = fileURLToPath(new URL('..', import.meta.url));
const APP_FOLDERS = ['components', 'context', 'hooks', 'navigation', 'screens', 'store', 'utils'];

function sourcesIn(folder) {
  const directory = path.join(root, folder);
  return (existsSync(directory) ? readdirSync(directory, { recursive: true }) : [])
    .filter((name) => name.endsWith('.js') && !name.endsWith('.test.js'))
    .map((name) => path.join(directory, name));
}

const leavesOf = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : leavesOf(value, `${prefix}${key}.`),
  );

async function serverTexts(language) {
  const files = sourcesIn(`locales/${language}/server`).filter(
    (file) => !file.endsWith('index.js'),
  );
  const modules = await Promise.all(files.map((file) => import(pathToFileURL(file))));
  return modules.map((module) => module.default);
}

const flatten = (features) => features.flatMap((texts) => leavesOf(texts));
const app = { en: flatten(en), sw: flatten(sw) };
const server = { en: flatten(await serverTexts('en')), sw: flatten(await serverTexts('sw')) };

const placeholdersOf = (text) => [...new Set(text.match(/{{.+?}}/g))].sort().join(' ');
const shapeOf = (texts) => new Set(texts.map(([key, text]) => `${key} ${placeholdersOf(text)}`));
const lacking = (from, other) => [...from].filter((item) => !other.has(item));

for (const [name, texts] of Object.entries({ app, server })) {
  test(`the ${name}'s texts have the same keys and placeholders in both languages`, () => {
    const [english, swahili] = [shapeOf(texts.en), shapeOf(texts.sw)];
    assert.deepEqual(
      { onlyEnglish: lacking(english, swahili), onlySwahili: lacking(swahili, english) },
      { onlyEnglish: [], onlySwahili: [] },
    );
  });
}

test('no text is empty, and no feature overwrites the text of another', () => {
  for (const texts of [app.en, app.sw]) {
    const kept = new Map(texts);
    const faulty = texts.filter(([key, text]) => !text.trim() || kept.get(key) !== text);
    assert.deepEqual(
      faulty.map(([key]) => key),
      [],
    );
  }
});

function unknownKeys(folders, texts) {
  const known = new Set(texts.map(([key]) => key.replace(/_(zero|one|other)$/, '')));
  for (const [key] of texts) known.add(key);
  // Calls of t(), and the keys that route entries carry.
  const use = /(?:\bt\(\s*|\b(?:label|hint): )'(\w+(?:\.\w+)+)'/g;
  return folders
    .flatMap(sourcesIn)
    .flatMap((file) =>
      [...readFileSync(file, 'utf8').matchAll(use)]
        .filter(([, key]) => !known.has(key))
        .map(([, key]) => `${path.relative(root, file)}: ${key}`),
    );
}

test('every literal key in the app has a text', () => {
  assert.deepEqual(unknownKeys(APP_FOLDERS, app.en), []);
});

test('every literal key in the server has a text', () => {
  assert.deepEqual(unknownKeys(['server'], [...app.en, ...server.en]), []);
});
