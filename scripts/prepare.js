// npm runs this after every install in a checkout, and before it packs a git dependency, for which
// it runs no `prepack`. Only that clone, which npm makes inside its cache, needs the web build.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { root } from './lib/project.js';

const cache = process.env.npm_config_cache;
const prefix = process.env.npm_config_global_prefix ?? '';
const isNpmsClone = cache && existsSync(cache) && root.startsWith(realpathSync(cache) + path.sep);

/** With --global, npm links the package to this clone, installs through the link, and deletes the clone. */
function undoGlobalLink() {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const link = path.join(prefix, lib, 'node_modules', process.env.npm_package_name);
  if (!existsSync(link) || realpathSync(link) !== path.resolve(root)) return;
  unlinkSync(link);
  mkdirSync(link);
}

if (isNpmsClone) {
  undoGlobalLink();
  await import('./build.js');
}
