import { parseArgs } from 'node:util';
import { buildWeb } from './lib/buildWeb.js';
import { installLibraries } from './lib/install.js';

const { values } = parseArgs({ options: { quick: { type: 'boolean' } } });

installLibraries();
await buildWeb(values);
