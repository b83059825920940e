import { withoutInvisible } from './invisible.js';

const PLAIN = /^(\d+)(?:[.,](\d{1,2}))?$/;
const GROUPED = /^([1-9]\d{0,2}([,. '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;

/**
 * Splits a typed number into its whole part and its decimals, or gives null.
 * A mark before three digits groups thousands; before one or two it starts the decimals.
 */
export function splitNumber(text) {
  const plain = PLAIN.exec(text);
  if (plain) return { whole: Number(plain[1]), decimals: plain[2] ?? '' };
  const grouped = GROUPED.exec(text);
  return grouped && { whole: Number(grouped[1].replace(/\D/g, '')), decimals: grouped[3] ?? '' };
}

export const groupThousands = (number) =>
  String(Math.round(number)).replace(/\B(?=(?:\d{3})+$)/g, ',');

/** Lower case, with each run of any kind of space as one plain space. */
export const tidy = (text) => withoutInvisible(text).toLowerCase().replace(/\s+/g, ' ').trim();
