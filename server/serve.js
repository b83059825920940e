import closeWithGrace from 'close-with-grace';
import { buildApp } from './buildApp.js';
import { ConfigError } from './config.js';
import { checkStoredData } from './operations/storedData.js';
import { hasWebApp } from './plugins/webApp.js';

export async function buildOnStoredData(config) {
  console.log(await checkStoredData(config));
  return buildApp(config);
}

/** Serves until a signal ends the process. */
export async function serve(app) {
  const { port, host } = app.config;
  closeWithGrace({ delay: 10_000, logger: false }, async ({ err }) => {
    if (err) app.log.error({ err }, 'stopping after an unexpected error');
    await app.close();
  });

  const address = await app.listen({ port, host }).catch(async (error) => {
    await app.close();
    throw new ConfigError(`Cannot listen on ${host}:${port} (${error.code}). Set PORT or HOST.`);
  });
  console.log(hasWebApp(app.config) ? `Open ${address}/app/` : `The API is at ${address}`);
}
