import { buildWeb } from './lib/buildWeb.js';
import { installLibraries } from './lib/install.js';

installLibraries();
await buildWeb();
// In this process, so that the server gets its arguments and signals first hand.
await import('../server/main.js');
