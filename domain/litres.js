import { tidy } from './numbers.js';

const MAX_LITRES = 2000;
const UNIT = /^(?:lita|kilo) ?| ?(?:l|lt|ltrs?|lita|lit(?:er|re)s?|kgs?|kilo)\.?$/g;
// Pumps show up to three decimals, so "12.345" is never thousands. "1,200" could be either.
const QUANTITY = /^\d+(?:\.\d+|,\d{1,2})?$/;

/** Reads litres, or kilograms of gas, as people write them: `{ value }` or `{ problem }`. */
export function readLitres(typed) {
  const text = tidy(String(typed));
  if (/gal/.test(text)) return { problem: 'litres_gallons' };
  const bare = text.replace(UNIT, '');
  const value = QUANTITY.test(bare) && Number(Number(bare.replace(',', '.')).toFixed(3));
  if (!value) return { problem: 'litres_unclear' };
  return value > MAX_LITRES ? { problem: 'too_large' } : { value };
}
