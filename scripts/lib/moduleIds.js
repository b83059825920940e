import { createHash } from 'node:crypto';
import path from 'node:path';
import { root } from './project.js';

const ID_COUNT = 1_000_000;

const ids = new Map();
const taken = new Set();

/**
 * A module's number, from its path. Metro counts upwards instead, so that one new file renumbers
 * every chunk, and an update makes each browser download all of them again.
 */
export function moduleIdOf(file) {
  if (!ids.has(file)) {
    const name = path.relative(root, file).replaceAll(path.sep, '/');
    let id = createHash('sha1').update(name).digest().readUInt32BE() % ID_COUNT;
    while (taken.has(id)) id += 1;
    taken.add(id);
    ids.set(file, id);
  }
  return ids.get(file);
}
