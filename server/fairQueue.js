/**
 * Gives one turn at a time, and shares the time evenly among accounts however much each sends.
 * Each account has a meter of the time that it has used, and the job that would end lowest on its
 * account's meter goes next. So a short job passes long ones, but not for ever.
 */
export function createFairQueue(millis = () => performance.now()) {
  const waiting = new Set();
  const meters = new Map();
  // What an account would have used by now, had it always taken its share. Nobody starts below it.
  let evenShare = 0;
  let isBusy = false;

  const endOf = ({ accountId, expectedMs }) => meters.get(accountId) + expectedMs;

  async function serve() {
    isBusy = true;
    while (waiting.size > 0) {
      const job = [...waiting].reduce((best, other) => (endOf(other) < endOf(best) ? other : best));
      const accounts = new Set([...waiting].map(({ accountId }) => accountId));
      waiting.delete(job);
      const start = millis();
      await job.take();
      const used = millis() - start;
      meters.set(job.accountId, meters.get(job.accountId) + used);
      evenShare += used / accounts.size;
    }
    meters.clear();
    isBusy = false;
  }

  return {
    waiting,
    /** Gives what `work()` gives, once it has had its turn. `details` are kept on the waiting job. */
    add: ({ accountId, expectedMs = 0, ...details }, work) =>
      new Promise((resolve, reject) => {
        const take = () => Promise.resolve().then(work).then(resolve, reject);
        const isWaiting = [...waiting].some((job) => job.accountId === accountId);
        if (!isWaiting) meters.set(accountId, Math.max(meters.get(accountId) ?? 0, evenShare));
        waiting.add({ ...details, accountId, expectedMs, take });
        if (!isBusy) serve();
      }),
  };
}
