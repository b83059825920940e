import { groupThousands, splitNumber, tidy } from './numbers.js';

// Fits a 32-bit integer column.
export const MAX_TZS = 2_000_000_000;

const SHILLINGS = '(?:t\\.? ?shs?|shs?|tzs|shilingi|shillings?)\\.?';
const MARKS = new RegExp(`^${SHILLINGS} ?| ?(?:/[=-]|=)? ?(?:${SHILLINGS})?$`, 'g');
const OTHER_CURRENCY =
  /[$¢-¥\u20a0-\u20bf]|(?:^|[^a-z])(?:usd|eur|gbp|kes|ksh|ugx|ush|rwf|zar|zmw|aed|jpy|inr|cny|dol+a)/i;
const SCALES = { k: 1e3, elfu: 1e3, laki: 1e5, m: 1e6, mil: 1e6, milioni: 1e6, million: 1e6 };
const AMOUNT = '(\\d+(?:[.,]\\d{1,2})?)';
const SCALE_FIRST = new RegExp(`^(elfu|laki|milioni) ?${AMOUNT}$`);
const SCALE_LAST = new RegExp(`^${AMOUNT} ?(${Object.keys(SCALES).join('|')})$`);

function readScaled(text) {
  const [, scale, amount] = SCALE_FIRST.exec(text) ?? [];
  const [, lastAmount, lastScale] = SCALE_LAST.exec(text) ?? [];
  if (!scale && !lastScale) return null;
  return Math.round(Number((amount ?? lastAmount).replace(',', '.')) * SCALES[scale ?? lastScale]);
}

function readWhole(text) {
  const number = splitNumber(text);
  return number && Number(number.decimals) === 0 ? number.whole : null;
}

export const namesOtherCurrency = (text) => OTHER_CURRENCY.test(text);

// A number's point is never a thousands mark, and a spreadsheet's sum can be a hair off.
const asText = (typed) =>
  typeof typed === 'number' ? typed.toFixed(4).replace(/\.0000$/, '') : tidy(typed);

/** Reads whole shillings as people write them: `{ value }` or `{ problem }`. */
export function readMoney(typed) {
  const text = asText(typed);
  if (namesOtherCurrency(text)) return { problem: 'money_currency' };
  const bare = text.replace(MARKS, '');
  if (/^[-−(]/.test(bare)) return { problem: 'money_negative' };
  const value = readScaled(bare) ?? readWhole(bare);
  if (value === null) return { problem: 'money_unclear' };
  return value > MAX_TZS ? { problem: 'money_too_large' } : { value };
}

export const formatMoney = (amountTzs) =>
  `${amountTzs < 0 ? '−' : ''}TSh ${groupThousands(Math.abs(amountTzs))}`;
