// Run at each release. Later versions must open what it stores: server/operations/upgrade.test.js.
import path from 'node:path';
import { STORED_SERVERS, storeServer } from '../server/testing/storedServer.js';
import { version } from '../server/version.js';

const folder = path.join(STORED_SERVERS, version);
await storeServer(folder);
console.log(`Stored the demo's data in ${path.relative('.', folder)}. Commit it.`);
