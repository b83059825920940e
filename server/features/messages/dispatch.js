import { DAY, later, millisOf, MINUTE, SECOND } from '../../../domain/time.js';
import { backoff, claimDue, hasDue, recordOutcome } from './outbox.js';
import { SENT, wasAnswered } from './outcomes.js';
import { noteTries } from './tries.js';

// Shorter than the ten seconds that a shutdown waits for work in hand.
const SEND_TIMEOUT = 8 * SECOND;
const FIRST_PAUSE = 5 * SECOND;
const LONGEST_PAUSE = 5 * MINUTE;
// A notice's words, such as "expires tomorrow", are true of the day on which it is sent.
const LONGEST_LIFE = DAY;

/**
 * The timed task that sends one channel's due messages. While the gateway takes none, it pauses
 * and then tries a single message, so that an outage does not churn through the whole queue.
 */
export function dispatcher(app, channel, { send, fit, atOnce }, kinds) {
  let failures = 0;
  let pausedUntil = '';
  // Outlives a failed write, so that a database outage does not lose a message that must be retried.
  let unrecorded = [];

  async function attempt(message) {
    const { recipient: to, subject, text } = message;
    const left = Math.max(millisOf(message.expiresAt) - app.clock.millis(), 0);
    const lifeMs = Math.min(left, LONGEST_LIFE);
    return { message, ...(await send({ to, subject, text: fit(text), lifeMs }, SEND_TIMEOUT)) };
  }

  async function recordResults() {
    if (unrecorded.length === 0) return;
    await app.transaction(async (tx) => {
      for (const { message, outcome } of unrecorded) {
        await recordOutcome(tx, message, outcome, app.clock.now());
      }
      await noteTries(tx, channel, unrecorded, app.clock.now());
    });
    unrecorded = [];
  }

  function watchGateway(results) {
    const { outcome, detail } = results.find((result) => result.outcome !== SENT) ?? {};
    if (outcome) app.log.warn({ channel, outcome, detail }, 'a message was not sent');
    failures = results.some(wasAnswered) ? 0 : failures + 1;
    if (failures > 0) {
      pausedUntil = later(app.clock.now(), backoff(failures, FIRST_PAUSE, LONGEST_PAUSE));
    }
  }

  return async (now) => {
    await recordResults();
    if (now < pausedUntil || !(await hasDue(app.db, channel, now))) return false;
    const limit = failures > 0 ? 1 : atOnce;
    const { toSend, claimedAny } = await app.transaction((tx) =>
      claimDue(tx, app.config, { channel, kinds, limit, now }),
    );
    unrecorded = await Promise.all(toSend.map(attempt));
    if (toSend.length > 0) watchGateway(unrecorded);
    await recordResults();
    return claimedAny;
  };
}
