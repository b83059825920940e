// A refresh token is `session.generation.signature`, so none is stored and each can be issued again.
import { randomUUID, timingSafeEqual } from 'node:crypto';
import { Refusal } from '../../../domain/refusal.js';
import { DAY, later } from '../../../domain/time.js';
import { lockRow } from '../../database/portable.js';

export const SESSION_IDLE_LIFE = 400 * DAY;

const refreshTokenOf = (app, id, generation) =>
  `${id}.${generation}.${app.tokens.sign('refresh', `${id}.${generation}`)}`;

const tokensOf = (app, { id, userId, generation }) => ({
  accessToken: app.tokens.accessTokenFor(userId, id),
  refreshToken: refreshTokenOf(app, id, generation),
});

function readRefreshToken(app, token) {
  const [id, generation] = token.split('.');
  const [given, expected] = [token, refreshTokenOf(app, id, generation)].map((t) => Buffer.from(t));
  const isOurs = given.length === expected.length && timingSafeEqual(given, expected);
  return isOurs ? { id, generation: Number(generation) } : null;
}

export async function startSession(app, db, userId) {
  const session = { id: randomUUID(), userId, generation: 0, refreshedAt: app.clock.now() };
  await db.insertInto('sessions').values(session).execute();
  return { sessionId: session.id, ...tokensOf(app, session) };
}

/** Ends the sessions that match `{ id }` or `{ userId }`, with their tokens and sockets. */
export async function endSessions(app, tx, match) {
  const ended = await tx
    .updateTable('sessions')
    .set({ revokedAt: app.clock.now() })
    .where((eb) => eb.and(match))
    .where('revokedAt', 'is', null)
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of ended) {
    app.tokens.rememberEnded(id);
    app.events.publish(tx, [userId], 'session.ended', { id });
  }
}

/** A socket may still be open on a sign-in that nobody renews. */
export const forgetIdleSessions = (app, now) =>
  app.transaction(async (tx) => {
    const idle = tx
      .deleteFrom('sessions')
      .where('refreshedAt', '<', later(now, -SESSION_IDLE_LIFE));
    for (const { id, userId } of await idle.returning(['id', 'userId']).execute()) {
      app.events.publish(tx, [userId], 'session.ended', { id });
    }
  });

export async function signOut(app, refreshToken) {
  const claim = readRefreshToken(app, refreshToken);
  if (claim) await app.transaction((tx) => endSessions(app, tx, { id: claim.id }));
}

/**
 * A token stays good until its successor has been used, so parallel requests and a lost reply get
 * the same successor. An older one has been copied, and ends the session.
 */
export async function refreshSession(app, refreshToken) {
  const claim = readRefreshToken(app, refreshToken);
  const rotate = async (tx) => {
    const now = app.clock.now();
    const session = await lockRow(tx, 'sessions', claim.id);
    if (!session || session.revokedAt || later(session.refreshedAt, SESSION_IDLE_LIFE) < now)
      return;
    if (claim.generation < session.generation - 1) return endSessions(app, tx, { id: claim.id });
    const next = { generation: claim.generation + 1, refreshedAt: now };
    await tx.updateTable('sessions').set(next).where('id', '=', claim.id).execute();
    return tokensOf(app, { ...session, ...next });
  };
  const tokens = claim && (await app.transaction(rotate));
  if (!tokens) throw new Refusal(401, 'session_ended');
  return tokens;
}
