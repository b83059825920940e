import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../../../domain/refusal.js';
import { SECOND } from '../../../domain/time.js';
import { NOT_TAKEN, SENT, UNCONFIRMED } from './outcomes.js';
import { returnCodeSms, takeCodeSms } from './smsCaps.js';

// Two tries fit in the 15 seconds that the app waits.
const TIMEOUT = 6 * SECOND;
const RETRY_AFTER = SECOND / 2;

async function sendTwiceAtMost(send, message) {
  const first = await send(message, TIMEOUT);
  if (first.outcome !== NOT_TAKEN) return first;
  await sleep(RETRY_AFTER);
  return send(message, TIMEOUT);
}

/**
 * Sends a one-time code while its request waits. It never joins the queue, so no backlog delays it,
 * its text is never stored, and a failure reaches the person who asked.
 */
export async function sendCode(app, { send, fit, reaches }, { channel, to, subject, text }) {
  if (!reaches(to)) throw new Refusal(400, 'sms_country', { fields: { phone: 'sms_country' } });
  const isCapped = channel === 'sms';
  if (isCapped && !(await app.transaction((tx) => takeCodeSms(tx, app.config, app.clock.now())))) {
    app.log.warn('SMS_CODES_PER_DAY is used up for now');
    throw new Refusal(429, 'sms_codes_used_up');
  }
  const { outcome, detail } = await sendTwiceAtMost(send, { to, subject, text: fit(text) });
  if (outcome === SENT) return;
  app.log.warn({ channel, outcome, detail }, 'a code was not sent');
  if (outcome === UNCONFIRMED) throw new Refusal(503, 'code_unconfirmed');
  if (isCapped) await returnCodeSms(app.db);
  if (outcome === NOT_TAKEN) throw new Refusal(503, 'code_not_sent');
  throw new Refusal(400, 'contact_unreachable');
}
