// The daily caps on SMS. Days are Tanzania's, and codes and notices never share a count.
import {
  DAY,
  dateInTanzania,
  instantInTanzania,
  later,
  timeInTanzania,
} from '../../../domain/time.js';
import { lockAllowance, spendAllowance } from '../../database/allowances.js';

const CODES = 'sms/codes';
const NOTICES = 'sms/notices';
const MAX_NOTICES_PER_ACCOUNT = 30;

const shareOf = (userId) => `${NOTICES}/${userId}`;

export const tomorrowAt = (now, time) => instantInTanzania(dateInTanzania(later(now, DAY)), time);

const lockForToday = (tx, id, now) =>
  lockAllowance(tx, id, { now, lapsesAt: tomorrowAt(now, '00:00') });

/** Half the cap is released hour by hour, so that a flood cannot stop sign-in for the whole day. */
export async function takeCodeSms(tx, { smsCodesPerDay }, now) {
  const hoursLeft = 23 - Number(timeInTanzania(now).slice(0, 2));
  const heldBack = hoursLeft * Math.floor(smsCodesPerDay / 48);
  const { used } = await lockForToday(tx, CODES, now);
  if (used >= smsCodesPerDay - heldBack) return false;
  await spendAllowance(tx, CODES);
  return true;
}

export const returnCodeSms = (db) => spendAllowance(db, CODES, -1);

/** An account's share is a tenth of the cap, and 30 at most. */
export async function takeNoticeSms(tx, { smsNoticesPerDay }, { userId }, now) {
  const share = Math.min(MAX_NOTICES_PER_ACCOUNT, Math.ceil(smsNoticesPerDay / 10));
  if ((await lockForToday(tx, NOTICES, now)).used >= smsNoticesPerDay) return false;
  if ((await lockForToday(tx, shareOf(userId), now)).used >= share) return false;
  for (const id of [NOTICES, shareOf(userId)]) await spendAllowance(tx, id);
  return true;
}

export async function returnNoticeSms(tx, { userId }) {
  for (const id of [NOTICES, shareOf(userId)]) await spendAllowance(tx, id, -1);
}
