import { setMaxListeners } from 'node:events';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import fp from 'fastify-plugin';
import { later, MINUTE, SECOND } from '../../domain/time.js';
import { isDiskFull, isUnavailable } from '../database/portable.js';

const BATCH = 50;
const RETRY_AFTER = MINUTE;
const STUCK_AFTER = 15 * MINUTE;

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

  async function runBatch(task) {
    task.busySince = app.clock.now();
    try {
      const result = await task.run(task.busySince);
      task.hasFailed = false;
      return result;
    } catch (error) {
      task.hasFailed = true;
      throw error;
    } finally {
      task.busySince = null;
    }
  }

  const isFailing = ({ hasFailed, setAside, busySince }) =>
    hasFailed ||
    setAside?.size > 0 ||
    (busySince && later(busySince, STUCK_AFTER) < app.clock.now());

  async function drain(task) {
    // Requests are answered between batches.
    while (!signal.aborted && (await runBatch(task)) === true) await nextTurn();
  }

  function runInTurn(task) {
    const run = task.lastRun.then(() => drain(task));
    task.lastRun = run.catch((error) => app.log.error({ err: error }, `${task.name} failed`));
    return run;
  }

  async function repeat(task) {
    while (!signal.aborted) {
      await Promise.allSettled([runInTurn(task)]);
      await Promise.allSettled([sleep(task.everyMs, null, { signal })]);
    }
  }

  function add(name, run, { everyMs = SECOND, setAside } = {}) {
    tasks.push({ name, run, everyMs, setAside, lastRun: Promise.resolve() });
  }

  /**
   * `due(now)` is a query for rows with an `id`, and `handle(tx, row, now)` locks one and makes it no
   * longer due, or does a part and gives true. A row that fails is set aside for a while, so
   * that it holds up no other.
   */
  function addForRows(name, { due, handle, ...options }) {
    const retryAt = new Map();
    async function run(now) {
      for (const [id, at] of retryAt) if (at <= now) retryAt.delete(id);
      const limit = BATCH + retryAt.size;
      const rows = await due(now).limit(limit).execute();
      let isUnfinished = false;
      for (const row of rows.filter(({ id }) => !retryAt.has(id))) {
        try {
          if ((await app.transaction((tx) => handle(tx, row, now))) === true) isUnfinished = true;
        } catch (error) {
          if (isUnavailable(error) || isDiskFull(error)) throw error;
          retryAt.set(row.id, later(now, RETRY_AFTER));
          app.log.error({ err: error, id: row.id }, `${name} failed for one row`);
        }
      }
      return isUnfinished || rows.length === limit;
    }
    add(name, run, { ...options, setAside: retryAt });
  }

  app.decorate('timedWork', {
    add,
    addForRows,
    /** The names of this process's tasks that failed when last run, or are stuck. */
    failing: () => tasks.filter(isFailing).map(({ name }) => name),
    /** Runs everything that is due now, twice over, since one task may make work for another. */
    async runDue() {
      for (const task of [...tasks, ...tasks]) await runInTurn(task);
    },
  });

  app.addHook('onListen', async () => tasks.forEach(repeat));
  app.addHook('onClose', async () => {
    closing.abort();
    await Promise.all(tasks.map(({ lastRun }) => lastRun));
  });
});
