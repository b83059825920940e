import fp from 'fastify-plugin';
import { Refusal } from '../../domain/refusal.js';
import { SECOND } from '../../domain/time.js';

const TIME_LIMIT = 30 * SECOND;

/**
 * `app.inWorker(moduleUrl, exportName, input)` runs heavy work off the thread that answers requests.
 * Threads start on first use and end when idle. The job may throw a Refusal.
 */
export default fp(async (app) => {
  let pool;

  async function startPool() {
    const { Piscina } = await import('piscina');
    return new Piscina({
      filename: new URL('../runJob.js', import.meta.url).href,
      minThreads: 0,
      maxThreads: 2,
      maxQueue: 32,
      idleTimeout: 60 * SECOND,
      resourceLimits: { maxOldGenerationSizeMb: 512 },
    });
  }

  app.decorate('inWorker', async (moduleUrl, name, input) => {
    const workers = await (pool ??= startPool());
    if (workers.queueSize >= workers.options.maxQueue) throw new Refusal(503, 'unavailable');
    const job = { module: String(moduleUrl), name, input };
    const { value, refusal } = await workers.run(job, { signal: AbortSignal.timeout(TIME_LIMIT) });
    if (refusal) throw new Refusal(refusal.status, refusal.reason, refusal);
    return value;
  });
  app.addHook('onClose', async () => (await pool)?.destroy());
});
