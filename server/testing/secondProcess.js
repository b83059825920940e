import { buildApp } from '../buildApp.js';
import { localClient } from '../samples/localClient.js';

/** node:test options for a test of several processes. */
export const needsPostgres = {
  skip:
    !process.env.TEST_DATABASE_URL && 'set TEST_DATABASE_URL: several processes need PostgreSQL',
};

/**
 * Another listening server with its own connections and memory, on the database, files and clock of
 * `server`, and closed before it. `as(account)` calls it with that account's sign-in.
 */
export async function addProcess(server) {
  const app = await buildApp(server.config, { millis: server.app.clock.millis });
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  server.others.push(app);
  const as = (account) => localClient(app, () => account.accessToken);
  return { app, url, as, anonymous: localClient(app) };
}
