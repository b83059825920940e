import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { expoExport } from './expoExport.js';
import { hashFiles, inRoot, listAppFiles, listFiles, readIfThere } from './project.js';

export const webFolder = inRoot('dist/web');
const draftFolder = inRoot('dist/web-draft');
const stampFile = inRoot('dist/web.stamp');

const buildSettings = [
  'app.config.js',
  'babel.config.cjs',
  'metro.config.cjs',
  'package-lock.json',
  'assets/mark.svg',
  'public',
  'scripts/lib',
];

/**
 * Builds the web app unless it is up to date. A quick build leaves out tree shaking and
 * brotli; a full build of the same sources serves for it too.
 */
export async function buildWeb({ quick = false } = {}) {
  const sources = hashFiles([...listAppFiles(), ...listFiles(buildSettings)]);
  const wanted = quick ? `${sources} quick` : sources;
  const built = readIfThere(inRoot('dist/web/index.html')) && readIfThere(stampFile);
  if (built === wanted || built === sources) return;

  console.log(`Building the web app${quick ? ' (quick)' : ''}…`);
  const startedAt = Date.now();
  mkdirSync(inRoot('dist'), { recursive: true });
  expoExport({ platform: 'web', folder: draftFolder, shake: !quick });
  const { finishWebExport } = await import('./finishWebExport.js');
  await finishWebExport(draftFolder, { quick });

  // A failed build leaves the last good one in place.
  rmSync(webFolder, { recursive: true, force: true });
  renameSync(draftFolder, webFolder);
  writeFileSync(stampFile, wanted);
  console.log(`Built dist/web in ${Math.round((Date.now() - startedAt) / 1000)} s.`);
}
