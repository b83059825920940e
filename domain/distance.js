import { groupThousands, splitNumber, tidy } from './numbers.js';

const MAX_KM = 5_000_000;
const UNIT = /^(?:kms?|kilomita) ?| ?(?:kms?\.?|kilomita|kilomet(?:er|re)s?)$/g;

export const namesMiles = (text) => /(?:^|[^a-z])(?:mi|miles?|maili)(?![a-z])/i.test(text);

/** Reads whole kilometres as people write them: `{ value }` or `{ problem }`. */
export function readKilometres(typed) {
  // A number's point is never a thousands mark.
  const text = tidy(typeof typed === 'number' ? Math.floor(typed) : typed);
  if (namesMiles(text)) return { problem: 'km_miles' };
  const bare = text.replace(UNIT, '');
  const number = splitNumber(bare.replace(/^(\d+) ?k$/, (_, thousands) => `${thousands}000`));
  // Odometers show tenths; two decimals are more likely a group with a digit missing.
  if (!number || !/^(?:\d?|00)$/.test(number.decimals)) return { problem: 'km_unclear' };
  return number.whole > MAX_KM ? { problem: 'km_too_large' } : { value: number.whole };
}

export const formatKm = (km) => `${groupThousands(km)} km`;
