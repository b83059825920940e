import { setTimeout as sleep } from 'node:timers/promises';
import { CODE_LIFE_MINUTES } from '../../../domain/account.js';
import { conflict, Refusal } from '../../../domain/refusal.js';
import { MINUTE, SECOND } from '../../../domain/time.js';
import { HELD, NOT_TAKEN, SENT, UNCONFIRMED } from './outcomes.js';
import { returnCodeSms, takeCodeSms } from './smsCaps.js';
import { noteTries } from './tries.js';

// Two tries fit in the 15 seconds that the app waits.
const TIMEOUT = 6 * SECOND;
const RETRY_AFTER = SECOND / 2;
// A code that arrives at all leaves time to type it.
const LIFE = (CODE_LIFE_MINUTES - 2) * MINUTE;

async function sendTwiceAtMost(send, message) {
  const first = await send(message, TIMEOUT);
  if (first.outcome !== NOT_TAKEN) return first;
  await sleep(RETRY_AFTER);
  return send(message, TIMEOUT);
}

const noteTry = (app, channel, result) =>
  app.transaction((tx) => noteTries(tx, channel, [result], app.clock.now()));

async function sendNow(app, { send, fit }, { channel, to, subject, text }) {
  const result = await sendTwiceAtMost(send, { to, subject, text: fit(text), lifeMs: LIFE });
  await noteTry(app, channel, result);
  return result;
}

function assertReaches({ reaches }, to) {
  if (!reaches(to)) throw new Refusal(400, 'sms_country', { fields: { phone: 'sms_country' } });
}

/** Sends an admin's test as a code is sent, and gives `{ outcome, detail }`. */
export async function sendTest(app, sender, message) {
  if (!sender) throw conflict('no_sender');
  assertReaches(sender, message.to);
  const { outcome, detail } = await sendNow(app, sender, message);
  return { outcome, detail: detail ? String(detail) : null };
}

/**
 * Sends a one-time code while its request waits. It never joins the queue, so no backlog delays it,
 * its text is never stored, and a failure reaches the person who asked.
 */
export async function sendCode(app, sender, message) {
  const { channel, to } = message;
  assertReaches(sender, to);
  const isCapped = channel === 'sms';
  if (isCapped && !(await app.transaction((tx) => takeCodeSms(tx, app.config, app.clock.now())))) {
    const detail = 'SMS_CODES_PER_DAY is used up for now';
    app.log.warn(detail);
    await noteTry(app, channel, { outcome: NOT_TAKEN, detail });
    throw new Refusal(429, 'sms_codes_used_up');
  }
  const { outcome, detail } = await sendNow(app, sender, message);
  if (outcome === SENT) return;
  app.log.warn({ channel, outcome, detail }, 'a code was not sent');
  if (outcome === UNCONFIRMED || outcome === HELD) throw new Refusal(503, 'code_unconfirmed');
  if (isCapped) await returnCodeSms(app.db);
  if (outcome === NOT_TAKEN) throw new Refusal(503, 'code_not_sent');
  throw new Refusal(400, 'contact_unreachable');
}
