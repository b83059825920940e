import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

export const inRoot = (...parts) => path.join(root, ...parts);

/** What the app's bundle is made from. */
export const appSources = [
  'index.js',
  'App.js',
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'utils',
  'constants',
  'domain',
  'locales',
];

export const isTestFile = (file) => file.endsWith('.test.js');

/** The files at or under the given paths, as sorted absolute paths. */
export function listFiles(paths) {
  return paths
    .map((entry) => path.resolve(root, entry))
    .filter((entry) => existsSync(entry))
    .flatMap((entry) =>
      statSync(entry).isDirectory()
        ? readdirSync(entry, { recursive: true }).map((name) => path.join(entry, name))
        : [entry],
    )
    .filter((file) => statSync(file).isFile())
    .sort();
}

export const listAppFiles = () => listFiles(appSources).filter((file) => !isTestFile(file));

export function hashFiles(files) {
  const hash = createHash('sha1');
  for (const file of files) hash.update(path.relative(root, file)).update(readFileSync(file));
  return hash.digest('hex');
}

export const readIfThere = (file) => (existsSync(file) ? readFileSync(file, 'utf8') : undefined);
