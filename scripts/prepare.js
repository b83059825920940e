// npm runs this after every install in a checkout, and before it packs a git dependency, for which
// it runs no `prepack`. Only that clone, which npm makes inside its cache, needs the web build.
import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { root } from './lib/project.js';

const cache = process.env.npm_config_cache;
const prefix = process.env.npm_config_global_prefix ?? '';
const isNpmsClone = cache && existsSync(cache) && root.startsWith(realpathSync(cache) + path.sep);

/** With --global, npm replaces the folder that it is filling by a link to this clone, then deletes the clone. */
function isLinkedGlobally() {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const link = path.join(prefix, lib, 'node_modules', process.env.npm_package_name);
  return existsSync(link) && realpathSync(link) === path.resolve(root);
}

if (isNpmsClone && isLinkedGlobally()) {
  console.error('npm cannot install this from git with --global. Leave that flag out, or run');
  console.error('`npm pack <git URL>` and install the .tgz with --global.');
  process.exit(1);
}
if (isNpmsClone) await import('./build.js');
