import { explain } from './operations/explain.js';
import { serve } from './serve.js';

try {
  await serve({ demo: process.argv.includes('--demo') });
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
