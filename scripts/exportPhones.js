import { exportForPhone } from './lib/exportForPhone.js';
import { installLibraries } from './lib/install.js';

installLibraries();
for (const platform of ['android', 'ios']) console.log(`Exported ${exportForPhone(platform)}`);
