import { readConfig } from './config.js';
import { explain } from './operations/explain.js';
import { buildOnStoredData, serve } from './serve.js';

try {
  const config = readConfig(process.env);
  if (process.argv.includes('--demo')) {
    // Only a checkout has the demo.
    const { buildDemo, DEMO_CODE } = await import('./demo/buildDemo.js');
    await serve(await buildDemo(config));
    console.log(`Demo: nothing is kept. Sign in as owner@example.com with the code ${DEMO_CODE}.`);
  } else {
    await serve(await buildOnStoredData(config));
  }
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
