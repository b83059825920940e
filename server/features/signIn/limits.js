import { Refusal } from '../../../domain/refusal.js';
import { HOUR, later, millisOf, MINUTE } from '../../../domain/time.js';
import { lockAllowance } from '../../database/allowances.js';

export const MAX_GUESSES = 5;

const LIMITS = {
  guesses: { most: MAX_GUESSES, reason: 'too_many_guesses' },
  codes: { most: 5, reason: 'too_many_codes' },
  // Generous, because many subscribers share one carrier address.
  network: { most: 300, reason: 'too_many_codes' },
};

/**
 * One hourly limit on a contact, account or address, locked until the transaction ends. The hour
 * runs from the first use, and nothing that happens in it makes it longer. `refusal` is set once
 * the limit is reached.
 */
export async function lockLimit(app, tx, name, subject) {
  const now = app.clock.now();
  const id = `${name}/${app.tokens.sign('limit', subject)}`;
  const { used, lapsesAt } = await lockAllowance(tx, id, { now, lapsesAt: later(now, HOUR) });
  const { most, reason } = LIMITS[name];
  const minutes = Math.ceil((millisOf(lapsesAt) - millisOf(now)) / MINUTE);
  return { id, refusal: used >= most && new Refusal(429, reason, { params: { minutes } }) };
}
