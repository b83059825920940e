// npm runs this after every install in a checkout, and before it packs a git dependency, for which
// it runs no `prepack`. Only that clone, which npm makes inside its cache, needs the web build.
import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { root } from './lib/project.js';

const cache = process.env.npm_config_cache;
const isNpmsClone = cache && existsSync(cache) && root.startsWith(realpathSync(cache) + path.sep);

if (isNpmsClone) await import('./build.js');
