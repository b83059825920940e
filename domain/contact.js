import { withoutInvisible } from './invisible.js';

const TANZANIA = /^(?:\+?255)?0?(\d{9})$/;
const ABROAD = /^\+(?!255)[1-9]\d{7,14}$/;

/** Reads a number into E.164; one with no country code is Tanzanian. `{ value }` or `{ problem }`. */
export function readPhone(typed, { allowLandline = false } = {}) {
  const compact = withoutInvisible(typed)
    .replace(/[\s().\-\u2010-\u2015]/g, '')
    .replace(/^00/, '+');
  const national = TANZANIA.exec(compact)?.[1];
  if (national && (allowLandline ? /^[267]/ : /^[67]/).test(national)) {
    return { value: `+255${national}` };
  }
  return ABROAD.test(compact) ? { value: compact } : { problem: 'phone_invalid' };
}

/** `+255754123456` as people write it: `0754 123 456`. */
export const formatPhone = (phone) => phone.replace(/^\+255(\d{3})(\d{3})(\d{3})$/, '0$1 $2 $3');

export function readEmail(typed) {
  const value = withoutInvisible(typed).trim().toLowerCase();
  const isAddress = value.length <= 254 && /^[\w.%+'-]+@(?:[a-z\d-]+\.)+[a-z]{2,}$/.test(value);
  return isAddress ? { value } : { problem: 'email_invalid' };
}
