import fp from 'fastify-plugin';
import { Refusal } from '../../domain/refusal.js';
import { SECOND } from '../../domain/time.js';
import { createFairQueue } from '../fairQueue.js';
import { TooHeavy } from '../runJob.js';

// A thread each, so that what is over in a moment never waits for what is not.
const TIME_LIMITS = { quick: 4 * SECOND, heavy: 30 * SECOND };
const MAX_WAITING = 32;
const MAX_WAITING_FOR_AN_ACCOUNT = 8;

async function startThread() {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('../runJob.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 60 * SECOND,
    resourceLimits: { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 8 },
  });
}

function createLane(timeLimit) {
  const queue = createFairQueue();
  let thread;
  let isOwnThread = false;

  async function endThread() {
    const ending = thread;
    thread = undefined;
    await (await ending)?.destroy();
  }

  async function run(moduleUrl, name, input, cancel) {
    const pool = await (thread ??= startThread());
    const timeout = AbortSignal.timeout(timeLimit);
    const signal = cancel ? AbortSignal.any([timeout, cancel]) : timeout;
    const { value, refusal, isTooHeavy } = await pool
      .run({ module: String(moduleUrl), name, input }, { signal })
      .catch((error) => {
        if (timeout.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
          return { isTooHeavy: true };
        }
        throw error;
      });
    if (isTooHeavy) {
      // Only a thread's end gives its memory back at once.
      await endThread();
      throw new TooHeavy(`${name} ran out of time or memory`);
    }
    if (refusal) throw new Refusal(refusal.status, refusal.reason, refusal);
    return value;
  }

  function assertRoomFor(accountId) {
    const callers = [...queue.waiting].filter(({ isBackground }) => !isBackground);
    const own = callers.filter((job) => accountId && job.accountId === accountId);
    if (callers.length >= MAX_WAITING || own.length >= MAX_WAITING_FOR_AN_ACCOUNT) {
      throw new Refusal(503, 'unavailable');
    }
  }

  async function inTurn(job, work) {
    if (!job.isBackground) assertRoomFor(job.accountId);
    const { needsOwnThread = false } = job;
    return queue.add(job, async () => {
      if (needsOwnThread !== isOwnThread) await endThread();
      isOwnThread = needsOwnThread;
      return work(run);
    });
  }

  return { inTurn, endThread };
}

/**
 * Heavy work, off the thread that answers requests. Threads start on first use and end when idle.
 *
 * `app.inWorker(moduleUrl, exportName, input, job)` waits for a turn and gives the result. It throws
 * the job's own Refusal, a 503 when the queue is full, or TooHeavy; waiting is never on the clock.
 * `job` is `{ accountId, lane: 'quick' | 'heavy', expectedMs, needsOwnThread }`. Jobs with the last share
 * a thread only with each other, so that their memory never adds to what other jobs have left behind.
 *
 * `app.inTurn(job, async (run) => …)` holds a turn around `run(moduleUrl, exportName, input, signal)`,
 * for work that claims a row first. With `isBackground` it is never refused and takes no caller's place.
 */
export default fp(async (app) => {
  const lanes = new Map(Object.entries(TIME_LIMITS).map(([name, ms]) => [name, createLane(ms)]));

  app.decorate('inTurn', ({ lane = 'heavy', ...job }, work) => lanes.get(lane).inTurn(job, work));
  app.decorate('inWorker', (moduleUrl, name, input, job = {}) =>
    app.inTurn(job, (run) => run(moduleUrl, name, input)),
  );
  app.addHook('onClose', () => Promise.all([...lanes.values()].map((lane) => lane.endThread())));
});
