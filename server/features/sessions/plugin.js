import { z } from 'zod';
import { text } from '../../../domain/fields.js';
import { ENDING } from '../../../domain/sessionEndings.js';
import { DAY } from '../../../domain/time.js';
import { endSessions, expireIdleSessions, refreshSession, signOut } from './sessions.js';

const withRefreshToken = (summary) => ({
  config: { public: true },
  schema: { summary, body: z.object({ refreshToken: text(200) }) },
});

export default async function sessions(app) {
  app.post('/auth/refresh', withRefreshToken('Trade a refresh token for new tokens'), ({ body }) =>
    refreshSession(app, body.refreshToken),
  );

  app.post('/auth/sign-out', withRefreshToken('End this sign-in'), async ({ body }, reply) => {
    await signOut(app, body.refreshToken);
    return reply.code(204).send();
  });

  const everywhere = { schema: { summary: 'End every sign-in of this account' } };
  app.post('/auth/sign-out-everywhere', everywhere, async ({ userId }, reply) => {
    await app.transaction((tx) => endSessions(app, tx, { userId }, ENDING.everywhere));
    return reply.code(204).send();
  });

  const expireIdle = (now) => expireIdleSessions(app, now);
  app.timedWork.add('expiring idle sessions', expireIdle, { everyMs: DAY });
}
