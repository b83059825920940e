import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readPaper } from './readPaper.js';

const load = (path) => JSON.parse(readFileSync(new URL(path, import.meta.url)));

for (const { today, cases } of ['../cases/paper-texts.json', './wordings.json'].map(load)) {
  for (const { case: name, text, fields } of cases) {
    test(`reads a text: ${name}`, () => {
      const reading = readPaper({ text }, { today });
      const read = Object.fromEntries(Object.keys(fields).map((field) => [field, reading[field]]));
      assert.deepEqual(read, fields);
    });
  }
}
