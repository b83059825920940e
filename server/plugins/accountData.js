import fp from 'fastify-plugin';

/**
 * Each feature says what it holds about a person, for "download my data" and "delete my account":
 * `collect(db, userId)` gives JSON, and `erase(tx, userId, formerUser)` removes or anonymises it,
 * unless it is another person's record too, or goes with another part.
 */
export default fp(async (app) => {
  const parts = new Map();
  app.decorate('accountData', { parts, register: (name, part) => parts.set(name, part) });
});
