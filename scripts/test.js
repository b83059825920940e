// node scripts/test.js [lint|node|native|browser] [files and flags for that stage's tool]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { buildWeb } from './lib/buildWeb.js';
import { installLibraries } from './lib/install.js';
import { isTestFile, listFiles, root } from './lib/project.js';
import { run, runTool } from './lib/run.js';

const notSource = /^(\.|node_modules$|dist$|data$|android$|ios$)/;
const sourceFolders = () => readdirSync(root).filter((name) => !notSource.test(name));

const stages = {
  lint(args) {
    const targets = args.length > 0 ? args : ['.'];
    runTool('prettier', ['--check', '--ignore-unknown', ...targets]);
    runTool('eslint', ['--max-warnings=0', ...targets]);
  },

  node(args) {
    const flags = args.filter((arg) => arg.startsWith('-'));
    const paths = args.filter((arg) => !flags.includes(arg));
    const missing = paths.find((entry) => !existsSync(entry));
    if (missing) throw new Error(`No such file or folder: ${missing}`);
    const files = listFiles(paths.length > 0 ? paths : sourceFolders()).filter(isTestFile);
    if (files.length === 0) throw new Error('No *.test.js file found.');
    // Node would leave one core idle, which is half of a small machine.
    const options = ['--test-reporter=spec', `--test-concurrency=${availableParallelism()}`];
    run(process.execPath, ['--test', ...options, ...flags, ...files]);
  },

  async native(args) {
    const { subsetFonts } = await import('./lib/subsetFonts.js');
    await subsetFonts();
    runTool('jest', args);
  },

  async browser(args) {
    const { installChromium } = await import('./lib/chromium.js');
    installChromium();
    // The whole suite tests the build that ships; chosen files make do with a quick one.
    await buildWeb({ quick: args.length > 0 });
    runTool('@playwright/test', ['test', ...args]);
  },
};

const [stage, ...args] = process.argv.slice(2);
if (stage && !Object.hasOwn(stages, stage)) {
  console.error(`Unknown stage "${stage}". The stages are: ${Object.keys(stages).join(', ')}.`);
  process.exit(2);
}

async function runStage(name) {
  console.log(`\n== ${name} ==`);
  await stages[name](args);
}

async function runAll() {
  // Lint and the web build each keep about one core busy, so they run side by side.
  const building = once(fork(new URL('build.js', import.meta.url)), 'exit');
  await runStage('lint');
  const [status] = await building;
  if (status !== 0) process.exit(1);
  for (const name of ['node', 'native', 'browser']) await runStage(name);
}

installLibraries();
await (stage ? runStage(stage) : runAll());
