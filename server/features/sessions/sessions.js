// A refresh token is `session.generation.signature`, so none is stored and each can be issued again.
import { randomUUID, timingSafeEqual } from 'node:crypto';
import { Refusal } from '../../../domain/refusal.js';
import { ENDING, erasesDevice } from '../../../domain/sessionEndings.js';
import { DAY, later } from '../../../domain/time.js';
import { lockRow } from '../../database/portable.js';
import { noteUse } from './lastUse.js';

export const SESSION_IDLE_LIFE = 400 * DAY;
// A phone that lay in a drawer can still learn why it was signed out.
const REMEMBERED_FOR = 5 * 365 * DAY;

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
  const now = app.clock.now();
  const session = { id: randomUUID(), userId, generation: 0, startedAt: now, refreshedAt: now };
  await noteUse(db, userId, now);
  await db.insertInto('sessions').values(session).execute();
  return { sessionId: session.id, ...tokensOf(app, session) };
}

async function endLiveSessions(app, tx, matches, endReason) {
  const ended = await tx
    .updateTable('sessions')
    .set({ revokedAt: app.clock.now(), endReason })
    .where(matches)
    .where('revokedAt', 'is', null)
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of ended) {
    app.tokens.rememberEnded(id);
    app.events.publish(tx, [userId], 'session.ended', { id });
  }
}

async function endMatching(app, tx, matches, endReason) {
  await endLiveSessions(app, tx, matches, endReason);
  if (!erasesDevice(endReason)) return;
  // The order to erase is also for devices that have yet to hear of an earlier ending.
  await tx
    .updateTable('sessions')
    .set({ endReason })
    .where(matches)
    .where('endReason', '!=', ENDING.deleted)
    .execute();
}

/** Ends the sessions that match `{ id }` or `{ userId }`, with their tokens and sockets. */
export const endSessions = (app, tx, match, endReason) =>
  endMatching(app, tx, (eb) => eb.and(match), endReason);

export const endSessionsStartedAfter = (app, tx, userId, since, endReason) =>
  endMatching(app, tx, (eb) => eb('userId', '=', userId).and('startedAt', '>', since), endReason);

/** The devices of a reinstated account are asked to sign in again. */
export const releaseSuspended = (tx, userId) =>
  tx
    .updateTable('sessions')
    .set({ endReason: ENDING.ended })
    .where((eb) => eb.and({ userId, endReason: ENDING.suspended }))
    .execute();

/** A socket may still be open on a sign-in that nobody renews. */
export const expireIdleSessions = (app, now) =>
  app.transaction(async (tx) => {
    const idleFor = (time) => (eb) => eb('refreshedAt', '<', later(now, -time));
    await endLiveSessions(app, tx, idleFor(SESSION_IDLE_LIFE), ENDING.expired);
    await tx.deleteFrom('sessions').where(idleFor(REMEMBERED_FOR)).execute();
  });

export async function signOut(app, refreshToken) {
  const claim = readRefreshToken(app, refreshToken);
  if (claim) await app.transaction((tx) => endSessions(app, tx, { id: claim.id }, ENDING.ended));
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
    if (!session) return { ending: ENDING.unknown };
    if (session.revokedAt) return { ending: session.endReason ?? ENDING.ended };
    if (later(session.refreshedAt, SESSION_IDLE_LIFE) < now) return { ending: ENDING.expired };
    if (claim.generation < session.generation - 1) {
      await endSessions(app, tx, { id: claim.id }, ENDING.ended);
      return { ending: ENDING.ended };
    }
    const next = { generation: claim.generation + 1, refreshedAt: now };
    await tx.updateTable('sessions').set(next).where('id', '=', claim.id).execute();
    return { userId: session.userId, tokens: tokensOf(app, { ...session, ...next }) };
  };
  const { userId, tokens, ending } = claim
    ? await app.transaction(rotate)
    : { ending: ENDING.unknown };
  // Not a 401, so that the phone stays signed in: its papers still open, and its edits wait.
  if (ending === ENDING.suspended) throw new Refusal(423, ending);
  if (ending) throw new Refusal(401, ending);
  // After the commit, since all other work locks a user before their sessions.
  await app.transaction((tx) => noteUse(tx, userId, app.clock.now()));
  return tokens;
}
