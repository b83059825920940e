import { ConfigError } from './config.js';
import { serve } from './serve.js';

try {
  await serve({ demo: process.argv.includes('--demo') });
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
