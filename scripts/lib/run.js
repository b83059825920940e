import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { inRoot, root } from './project.js';

/** Runs a command in the project's root and says whether it succeeded. */
export function succeeds(command, args, { env, ...options } = {}) {
  const settings = { cwd: root, stdio: 'inherit', env: { ...process.env, ...env }, ...options };
  return spawnSync(command, args, settings).status === 0;
}

/** Like `succeeds`, but a failure ends this process: the command has already said why. */
export function run(command, args, options) {
  if (succeeds(command, args, options)) return;
  console.error(`\nFailed: ${[path.basename(command), ...args.slice(0, 3)].join(' ')}`);
  process.exit(1);
}

/** The script behind an installed package's command; Node runs it alike on every system. */
export function toolScript(packageName) {
  const folder = inRoot('node_modules', packageName);
  const { bin } = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));
  return path.join(folder, typeof bin === 'string' ? bin : Object.values(bin)[0]);
}

export const runTool = (packageName, args, options) =>
  run(process.execPath, [toolScript(packageName), ...args], options);
