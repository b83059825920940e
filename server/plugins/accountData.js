import fp from 'fastify-plugin';

/**
 * Each feature says what it holds about a person, for "download my data" and "delete my account":
 * `collect(db, userId)` gives JSON, and `erase(tx, userId, formerUser)` removes or anonymises it,
 * unless it is another person's record too, or goes with another part.
 *
 * A part that may be large gives `streams(db, userId, { t, pathOf })` in place of `collect`: pieces of
 * text by file name. `nameFile(db, fileId, t)` gives the folder and name of an upload that it knows.
 */
export default fp(async (app) => {
  const parts = new Map();
  app.decorate('accountData', { parts, register: (name, part) => parts.set(name, part) });
});
