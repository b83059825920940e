import { createHmac } from 'node:crypto';
import jwt from '@fastify/jwt';
import fp from 'fastify-plugin';
import { Refusal } from '../../domain/refusal.js';
import { later, millisOf, MINUTE, SECOND } from '../../domain/time.js';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

/** Every route needs a bearer token unless its config says `public: true`. Sets `request.userId`. */
export default fp(async (app) => {
  const secret = app.settings.signingSecret;
  // Expiry is checked below, against the injected clock.
  await app.register(jwt, { secret, verify: { cache: 10_000, ignoreExpiration: true } });

  // Sessions that ended while their access tokens still live, so that no request needs the database.
  const endedSessions = new Map();
  function rememberEnded(sessionId) {
    const now = app.clock.now();
    for (const [id, forgetAt] of endedSessions) {
      if (forgetAt > now) break;
      endedSessions.delete(id);
    }
    endedSessions.set(sessionId, later(now, ACCESS_TOKEN_LIFE));
  }
  async function loadEnded() {
    const since = later(app.clock.now(), -ACCESS_TOKEN_LIFE);
    const ended = app.db.selectFrom('sessions').select('id').where('revokedAt', '>', since);
    for (const { id } of await ended.execute()) rememberEnded(id);
  }
  app.events.onEvent(({ type, data }) => type === 'session.ended' && rememberEnded(data.id));
  app.events.onGap(loadEnded);
  await loadEnded();

  app.decorate('tokens', {
    rememberEnded,
    hasEnded: (sessionId) => endedSessions.has(sessionId),
    /** A keyed hash, for refresh tokens and stored codes. */
    sign: (purpose, text) =>
      createHmac('sha256', secret).update(`${purpose}:${text}`).digest('base64url'),
    accessTokenFor(userId, sessionId) {
      const exp = Math.floor((millisOf(app.clock.now()) + ACCESS_TOKEN_LIFE) / SECOND);
      return app.jwt.sign({ sub: userId, sid: sessionId, exp }, { noTimestamp: true });
    },
  });

  function verify(token) {
    try {
      return app.jwt.verify(token);
    } catch {
      throw new Refusal(401, 'unauthenticated');
    }
  }

  app.decorateRequest('userId', null);
  app.decorateRequest('sessionId', null);
  app.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (config.public || request.is404) return;
    const { sub, sid, exp } = verify(
      config.tokenInQuery
        ? request.query.token
        : request.headers.authorization?.slice('Bearer '.length),
    );
    if (endedSessions.has(sid)) throw new Refusal(401, 'session_ended');
    if (exp * SECOND <= app.clock.millis()) throw new Refusal(401, 'token_expired');
    request.userId = sub;
    request.sessionId = sid;
  });
});
