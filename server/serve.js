import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { buildApp } from './buildApp.js';
import { ConfigError, readConfig } from './config.js';
import { checkStoredData } from './operations/storedData.js';
import { keepHeapSmall } from './frugalHeap.js';
import { hasWebApp } from './plugins/webApp.js';

/** Serves until a signal ends the process. The demo keeps its files in a folder that goes with it. */
export async function serve({ demo }) {
  keepHeapSmall();
  const config = readConfig(process.env, { demo });
  if (demo) config.dataDir = await mkdtemp(path.join(tmpdir(), 'gari-langu-demo-'));
  else console.log(await checkStoredData(config));
  const app = await buildApp(config);
  const close = async () => {
    await app.close();
    if (demo) await rm(config.dataDir, { recursive: true, force: true });
  };
  closeWithGrace({ delay: 10_000, logger: false }, async ({ err }) => {
    if (err) app.log.error({ err }, 'stopping after an unexpected error');
    await close();
  });
  if (demo) await (await import('./demo/fillDemo.js')).fillDemo(app);

  const address = await app
    .listen({ port: config.port, host: config.host })
    .catch(async (error) => {
      await close();
      const problem = `Cannot listen on ${config.host}:${config.port} (${error.code}).`;
      throw new ConfigError(`${problem} Set PORT or HOST.`);
    });
  console.log(hasWebApp(config) ? `Open ${address}/app/` : `The API is at ${address}`);
  if (demo)
    console.log('Demo: nothing is kept. Sign in as owner@example.com with the code 123456.');
}
