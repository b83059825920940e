import { setMaxListeners } from 'node:events';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import fp from 'fastify-plugin';
import { SECOND } from '../../domain/time.js';

/**
 * Time-driven work. A task claims the rows whose time has come inside a transaction, so that it
 * survives a restart and runs once among several processes, and returns true while more are due.
 */
export default fp(async (app) => {
  const tasks = [];
  const closing = new AbortController();
  const { signal } = closing;
  // Each task sleeps on this signal, and Node warns of a leak from the eleventh.
  setMaxListeners(0, signal);

  async function drain(task) {
    // Requests are answered between batches.
    while (!signal.aborted && (await task.run(app.clock.now())) === true) await nextTurn();
  }

  function runInTurn(task) {
    const run = task.settled.then(() => drain(task));
    task.settled = run.catch((error) => app.log.error({ err: error }, `${task.name} failed`));
    return run;
  }

  async function repeat(task) {
    while (!signal.aborted) {
      await Promise.allSettled([runInTurn(task)]);
      await Promise.allSettled([sleep(task.everyMs, null, { signal })]);
    }
  }

  app.decorate('timedWork', {
    add(name, run, { everyMs = SECOND } = {}) {
      tasks.push({ name, run, everyMs, settled: Promise.resolve() });
    },
    /** Runs everything that is due now, twice over, since one task may make work for another. */
    async runDue() {
      for (const task of [...tasks, ...tasks]) await runInTurn(task);
    },
  });

  app.addHook('onListen', async () => tasks.forEach(repeat));
  app.addHook('onClose', async () => {
    closing.abort();
    await Promise.all(tasks.map(({ settled }) => settled));
  });
});
