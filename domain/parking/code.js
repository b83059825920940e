import { typed } from '../fields.js';

const CODE_LENGTH = 6;
// No 0 O Q D, 1 I L, 2 Z, 5 S, 8 B, G or U V, which are taken for one another.
const CHARACTERS = '34679ACEFHJKMNPRTWXY';

/** `pick(n)` gives a whole number below n. */
export const makeCode = (pick) =>
  Array.from({ length: CODE_LENGTH }, () => CHARACTERS[pick(CHARACTERS.length)]).join('');

function readCode(input) {
  const value = String(input)
    .replace(/[\s.-]/g, '')
    .toUpperCase();
  const isCode = value.length === CODE_LENGTH && /^[A-Z\d]+$/.test(value);
  return isCode ? { value } : { problem: 'parking_code_form' };
}

export const reservationCode = typed(readCode, 'A reservation code, in any letter case');
