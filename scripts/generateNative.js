// Generates android/ and ios/. Expo's own command also adds itself and React Native to
// `dependencies`, which every install of the server would then fetch.
import { readFileSync, writeFileSync } from 'node:fs';
import { inRoot } from './lib/project.js';
import { runTool } from './lib/run.js';

const manifest = readFileSync(inRoot('package.json'));
process.on('exit', () => writeFileSync(inRoot('package.json'), manifest));
runTool('expo', ['prebuild', '--no-install', ...process.argv.slice(2)]);
