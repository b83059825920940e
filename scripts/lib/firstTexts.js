// Picks the texts that a browser needs before the first screen. The rest come with the lazy screens.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import en from '../../locales/en/index.js';
import sw from '../../locales/sw/index.js';
import { inRoot, readIfThere } from './project.js';

const EAGER_IMPORT = /(?:\bfrom |^import |\brequire\()'(\.[^']*)'/gm;
// A key such as 'home.title', or the start of one, as in `preset.${name}`.
const KEY = /['`](\w+\.[\w.]*)(?:'|\$\{)/g;

function resolve(importer, name) {
  const base = path.resolve(path.dirname(importer), name);
  return [base, `${base}.web.js`, `${base}.js`, path.join(base, 'index.js')].find(
    (file) => file.endsWith('.js') && existsSync(file),
  );
}

/** The keys, and starts of keys, that a module and all that it loads without `import()` name. */
export function keysNamedFrom(entry) {
  const files = new Set([entry]);
  const keys = new Set();
  for (const file of files) {
    const source = readFileSync(file, 'utf8');
    for (const [, key] of source.matchAll(KEY)) keys.add(key);
    for (const [, name] of source.matchAll(EAGER_IMPORT)) {
      const imported = resolve(file, name);
      if (imported) files.add(imported);
    }
  }
  return [...keys];
}

/** The part of a tree of texts that lies under these keys, with their plural and context forms. */
export function textsUnder(keys, tree, prefix = '') {
  const isNamed = (whole) =>
    keys.some(
      (key) =>
        whole.startsWith(key) && (/[._]$/.test(key) || /^($|[._])/.test(whole.slice(key.length))),
    );
  const kept = Object.entries(tree).flatMap(([name, value]) => {
    if (typeof value === 'string') return isNamed(prefix + name) ? [[name, value]] : [];
    const inner = textsUnder(keys, value, `${prefix}${name}.`);
    return Object.keys(inner).length > 0 ? [[name, inner]] : [];
  });
  return Object.fromEntries(kept);
}

export function writeFirstTexts() {
  const keys = keysNamedFrom(inRoot('index.js'));
  mkdirSync(inRoot('assets/texts'), { recursive: true });
  for (const [language, features] of Object.entries({ en, sw })) {
    const file = inRoot(`assets/texts/firstTexts-${language}.json`);
    const json = JSON.stringify(features.map((texts) => textsUnder(keys, texts)));
    if (readIfThere(file) !== json) writeFileSync(file, json);
  }
}
