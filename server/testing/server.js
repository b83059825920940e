import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { millisOf } from '../../domain/time.js';
import { buildApp } from '../buildApp.js';
import { readConfig } from '../config.js';
import { buildDemo } from '../demo/buildDemo.js';
import { createUser } from '../features/sessions/users.js';
import { clientFor, localClient } from '../samples/localClient.js';
import { checkAnswers } from './checkAnswers.js';
import { createTestDatabase } from './database.js';

/** A Wednesday, 10:00 in Tanzania. */
export const TEST_START = '2027-01-06T07:00:00.000Z';

/**
 * The real server on a database of its own: SQLite, or PostgreSQL when TEST_DATABASE_URL is set.
 * Its clock stands still until moved. With `listen`, timed work also runs by itself.
 * `checked: false` leaves out checkAnswers.js, which a real server does not run.
 */
export async function startTestServer(options = {}) {
  const {
    listen = false,
    demo = false,
    now = TEST_START,
    checked = true,
    env = {},
    webDir,
    ...hooks
  } = options;
  const dataDir = await mkdtemp(path.join(tmpdir(), 'gari-langu-test-'));
  const database = demo ? null : await createTestDatabase();
  const environment = { LOG_LEVEL: 'error', RATE_LIMIT_PER_MINUTE: '1000000', ...env };
  if (database) environment.DATABASE_URL = database.url;
  const config = { ...readConfig(environment), dataDir, ...(webDir && { webDir }) };
  let millis = millisOf(now);
  let port = 0;

  const server = {
    config,
    others: [],
    clock: {
      now: () => server.app.clock.now(),
      /** Moves the clock, then runs the work that has come due. */
      set(instant) {
        millis = millisOf(instant);
        return server.app.timedWork.runDue();
      },
      advance: (duration) => server.clock.set(millis + duration),
    },
    /** A new account as a client: see localClient.js. */
    async signUp(fields = {}) {
      const email = fields.phone ? null : `${randomUUID().slice(0, 8)}@example.com`;
      const account = { displayName: 'Sample user', email, ...fields };
      return clientFor(current, await createUser(server.app.db, account, server.clock.now()));
    },
    /** Another sign-in of the same account, as on a second phone. */
    signIn: ({ user }) => clientFor(current, user),
    /** Stops and starts on the same data and port; `at` is the time when it comes back. */
    async restart({ at = millis } = {}) {
      await server.app.close();
      millis = millisOf(at);
      await start();
    },
    async close() {
      for (const app of [...server.others, server.app]) await app.close();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true, maxRetries: 3 });
    },
  };
  // Clients outlive a restart.
  const current = new Proxy({}, { get: (_, name) => server.app[name] });
  server.anonymous = localClient(current);

  function prepare(app) {
    if (checked) checkAnswers(app);
    hooks.prepare?.(app);
  }

  async function start() {
    server.app = await (demo ? buildDemo : buildApp)(config, {
      millis: () => millis,
      ...hooks,
      prepare,
    });
    if (!listen) return;
    server.url = await server.app.listen({ port, host: '127.0.0.1' });
    port = server.app.server.address().port;
  }

  await start();
  return server;
}

/** The same, closed when the node:test context `t` ends. */
export async function serverFor(t, options) {
  const server = await startTestServer(options);
  t.after(server.close);
  return server;
}
