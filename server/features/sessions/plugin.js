import { z } from 'zod';
import { text } from '../../../domain/fields.js';
import { ENDING } from '../../../domain/sessionEndings.js';
import { DAY } from '../../../domain/time.js';
import { NO_CONTENT } from '../../answers.js';
import { tokensAnswer } from './answers.js';
import { endSessions, expireIdleSessions, refreshSession, signOut } from './sessions.js';

const withRefreshToken = (summary, response) => ({
  config: { public: true },
  schema: { summary, body: z.object({ refreshToken: text(200) }), response },
});

export default async function sessions(app) {
  const refresh = withRefreshToken('Trade a refresh token for new tokens', { 200: tokensAnswer });
  app.post('/auth/refresh', refresh, ({ body }) => refreshSession(app, body.refreshToken));

  const here = withRefreshToken('End this sign-in', NO_CONTENT);
  app.post('/auth/sign-out', here, async ({ body }, reply) => {
    await signOut(app, body.refreshToken);
    return reply.code(204).send();
  });

  const everywhere = {
    schema: { summary: 'End every sign-in of this account', response: NO_CONTENT },
  };
  app.post('/auth/sign-out-everywhere', everywhere, async ({ userId }, reply) => {
    await app.transaction((tx) => endSessions(app, tx, { userId }, ENDING.everywhere));
    return reply.code(204).send();
  });

  const expireIdle = (now) => expireIdleSessions(app, now);
  app.timedWork.add('expiring idle sessions', expireIdle, { everyMs: DAY });
}
