import { SECOND } from '../../../domain/time.js';

const MAX_ACCOUNTS = 50_000;
// Processes' clocks differ a little, and an event reaches each of them a moment after its commit.
const LEEWAY = 5 * SECOND;

/** When each account last had an event. For a time that this process did not hear, it assumes one. */
export function createNewsTimes(millis, maxAccounts = MAX_ACCOUNTS) {
  // Oldest first.
  const lastAt = new Map();
  let heardSince = millis();

  return {
    note(userId) {
      lastAt.delete(userId);
      lastAt.set(userId, millis());
      if (lastAt.size <= maxAccounts) return;
      // Half at once: finding a Map's first key gets slow after many single deletions.
      for (const [id, at] of [...lastAt].slice(0, maxAccounts / 2)) {
        lastAt.delete(id);
        heardSince = Math.max(heardSince, at);
      }
    },
    noteGap: () => (heardSince = millis()),
    hasNews: (userId, since) =>
      since > millis() + LEEWAY || Math.max(heardSince, lastAt.get(userId) ?? 0) >= since - LEEWAY,
  };
}
