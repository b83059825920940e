// node scripts/test.js [lint|node|native|browser] [files and flags for that stage's tool]
import { existsSync, readdirSync } from 'node:fs';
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
    run(process.execPath, ['--test', '--test-reporter=spec', ...flags, ...files]);
  },

  native: (args) => runTool('jest', args),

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

installLibraries();
for (const name of stage ? [stage] : Object.keys(stages)) {
  console.log(`\n== ${name} ==`);
  await stages[name](args);
}
