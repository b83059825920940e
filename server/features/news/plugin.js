// For a client whose socket is down: one small question in place of fetching every screen again.
// Every process hears every event, so any of them can answer.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { wholeNumber } from '../../../domain/fields.js';
import { NEWS_WAIT_MS } from '../../../domain/time.js';
import { boolean, number } from '../../answers.js';
import { createNewsTimes } from './createNewsTimes.js';

const MAX_WAITING_PER_ACCOUNT = 20;

const schema = {
  summary: 'Whether the account has had an event since a time. With none, it waits for one',
  querystring: z.object({
    since: wholeNumber(0, Number.MAX_SAFE_INTEGER)
      .default(0)
      .describe('The `at` of the last answer'),
  }),
  response: { 200: z.object({ hasNews: boolean, at: number }) },
};

export default fp(async (app) => {
  const { millis } = app.clock;
  const times = createNewsTimes(millis);
  // By account, `{ until, wake }`, oldest first.
  const waiting = new Map();

  function wake(userId, isOver = () => true) {
    if (!waiting.has(userId)) return;
    const staying = [];
    waiting.get(userId).forEach((one, at) => (isOver(one, at) ? one.wake() : staying.push(one)));
    if (staying.length > 0) waiting.set(userId, staying);
    else waiting.delete(userId);
  }
  const wakeAll = (isOver) => [...waiting.keys()].forEach((userId) => wake(userId, isOver));

  function waitForNews(userId) {
    if (waiting.get(userId)?.length >= MAX_WAITING_PER_ACCOUNT) wake(userId, (_, at) => at === 0);
    return new Promise((resolve) => {
      const one = { until: millis() + NEWS_WAIT_MS, wake: resolve };
      waiting.set(userId, [...(waiting.get(userId) ?? []), one]);
    });
  }

  app.events.onEvent(({ userIds }) => {
    for (const userId of userIds) {
      times.note(userId);
      wake(userId);
    }
  });
  function afterGap() {
    times.noteGap();
    wakeAll();
  }
  app.events.onGap(afterGap);
  app.addHook('preClose', async () => afterGap());
  app.timedWork.add('ending waits for news', () => wakeAll(({ until }) => until <= millis()));

  app.get('/me/news', { schema }, async ({ userId, query: { since } }) => {
    if (!times.hasNews(userId, since)) await waitForNews(userId);
    return { hasNews: times.hasNews(userId, since), at: millis() };
  });
});
