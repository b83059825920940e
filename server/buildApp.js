import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { z } from 'zod';
import { string } from './answers.js';
import { SERVER_TIME_HEADER } from '../domain/time.js';
import { openDatabase } from './database/open.js';
import { randomCode } from './features/signIn/codes.js';
import { withoutPageToken } from './pages/servePages.js';
import accountData from './plugins/accountData.js';
import authentication from './plugins/authentication.js';
import errors, { sendError } from './plugins/errors.js';
import limits from './plugins/limits.js';
import openapi from './plugins/openapi.js';
import sockets from './plugins/sockets.js';
import timedWork from './plugins/timedWork.js';
import transactions from './plugins/transactions.js';
import webApp from './plugins/webApp.js';
import workers from './plugins/workers.js';

const MAX_BODY_BYTES = 2 * 1024 * 1024;
const SLOWEST_UPLOAD_MS = 10 * 60_000;

const healthAnswer = z.object({ status: string, demo: z.object({ code: string }).optional() });

// A query may hold a token or a position, and a database error's details may quote a document.
const logSerializers = {
  req: ({ method, url }) => ({ method, path: withoutPageToken(url.split('?')[0]) }),
  err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
};

/**
 * The whole server, ready to listen. `millis` is its clock and `makeCode` its source of one-time
 * codes. `prepare(app)` runs before any plugin, and `extend` is a plugin that comes after them all.
 */
export async function buildApp(config, options = {}) {
  const { millis = Date.now, makeCode = randomCode, logStream, prepare, extend } = options;
  const db = await openDatabase(config);
  const app = Fastify({
    logger: { level: config.logLevel, serializers: logSerializers, stream: logStream },
    // Loading every feature can pass the usual ten seconds on a busy machine.
    pluginTimeout: 0,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    trustProxy: config.trustedProxies ?? false,
    frameworkErrors: sendError,
  });
  app.addHook('onClose', () => db.destroy());
  prepare?.(app);

  const settings = await db.selectFrom('settings').selectAll().execute();
  app.decorate('config', config);
  app.decorate('db', db);
  app.decorate('settings', Object.fromEntries(settings.map(({ id, value }) => [id, value])));
  app.decorate('clock', { millis, now: () => new Date(millis()).toISOString() });
  app.decorate('makeCode', makeCode);
  app.decorate('health', { status: 'ok' });

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    // Only where no cache on the way can hand the answer out again later.
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      reply.header(SERVER_TIME_HEADER, millis());
    }
    done();
  });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  const shared = [errors, transactions, timedWork, workers, accountData, authentication, limits];
  for (const plugin of [...shared, openapi, sockets, webApp]) await app.register(plugin);

  const health = {
    config: { public: true },
    schema: { summary: 'Whether the server is up', response: { 200: healthAnswer } },
  };
  app.get('/health', health, () => app.health);

  await app.register(autoload, {
    dir: fileURLToPath(new URL('features', import.meta.url)),
    matchFilter: /[\\/]plugin\.js$/,
    dirNameRoutePrefix: false,
    forceESM: true,
  });
  if (extend) await app.register(extend);
  return app.ready();
}
