import rateLimit from '@fastify/rate-limit';
import fp from 'fastify-plugin';
import { MINUTE } from '../../domain/time.js';

// Many subscribers share one carrier address.
const ACCOUNTS_PER_ADDRESS = 20;

export default fp(async (app) => {
  const { rateLimitPerMinute } = app.config;
  await app.register(rateLimit, {
    timeWindow: MINUTE,
    cache: 50_000,
    keyGenerator: (request) => request.userId ?? request.ip,
    max: (request) => rateLimitPerMinute * (request.userId ? 1 : ACCOUNTS_PER_ADDRESS),
    // Each header costs prepaid data on every reply.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
});
