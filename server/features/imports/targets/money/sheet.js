import { HAND_IN } from '../../../../../domain/money/ledger.js';
import { isAmount } from '../../read/cells.js';
import historySheet from '../history/sheet.js';
import { unfoldColumns } from './acrossTheTop.js';
import { SPENDING, WORDS } from './kinds.js';
import { moneyOfSections } from './otherApps.js';
import { readRows } from './readRows.js';
import { AMOUNT_FIELDS, KIND_OF_FIELD } from './readSums.js';

const { date, plate, currency, unit, odometerKm } = historySheet.columns;
// Days off are often marked in words, so one amount is enough.
const holdsAmounts = (values) =>
  values.length === 0 || values.some((text) => isAmount(text) || /^\d\.\d+e/i.test(text));
const amounts = (...patterns) => ({
  many: true,
  headings: patterns.map((pattern) => [pattern, holdsAmounts]),
});
const TOTAL = /\b(?:total|jumla)\b/i;

export default {
  fromSections: moneyOfSections,
  reshape: unfoldColumns,
  otherHeadings:
    /\b(?:baki|salio|balance|left|net|profit|faida|deni|owed|arrears|expected|target|lengo|next|due|economy|efficiency|per|trip|id)\b|\b(?:price|bei)\b.*\b(?:l|lita|lit(?:re|er))$|^unit price$/,
  columns: {
    date,
    plate,
    currency,
    unit,
    kind: {
      headings: [
        /^(?:kind|type|category|aina|kundi)(?: (?:of|ya) (?!gari|vehicle|fuel|mafuta|payment|malipo)\w+)?$|^(?:expense|cost) (?:type|category)$/,
      ],
    },
    litres: {
      isFact: true,
      headings: [/\b(?:lit(?:re|er)s?|lita|ltrs?|volume|gallons?|fuel consumed)\b/],
    },
    kg: { headings: [/^(?:kgs?|kilo)$/] },
    odometerKm,
    fullTank: { headings: [/^(?:full(?: tank)?|is fill to ?full|tanki (?:limejaa|kamili))$/] },
    missedFill: { isHidden: true, headings: [/^missed(?: fill| fuel up)?$/] },
    ...Object.fromEntries(
      Object.entries(KIND_OF_FIELD).map(([field, kind]) => [field, amounts(WORDS[kind])]),
    ),
    incomeTzs: amounts(WORDS[HAND_IN], /^(?:received|money in|iliyopokelewa)$/),
    costTzs: amounts(SPENDING, /^(?:money out|price|bei)$/),
    amountTzs: {
      required: true,
      or: AMOUNT_FIELDS,
      isFact: true,
      headings: [/^(?:amount(?: paid)?|kiasi|malipo|pesa|fedha|t?shs?|tzs)$/, /^(?:total|jumla)$/],
    },
    notes: {
      many: true,
      headings: [
        /^(?:notes?|remarks?|comments?|maoni|description|details?|particulars|items?|maelezo.*)$/,
        SPENDING,
      ],
    },
  },

  /** A total beside its parts would count them twice. */
  settle(columns) {
    const sums = columns.filter(({ field }) => AMOUNT_FIELDS.includes(field));
    const isIncome = ({ field }) => field === 'incomeTzs';
    for (const total of sums.filter(({ heading, rank }) => rank >= 0 && TOTAL.test(heading))) {
      const isPart = (one) =>
        one !== total &&
        one.field &&
        (total.field === 'amountTzs' || isIncome(one) === isIncome(total));
      if (sums.some(isPart)) total.field = null;
    }
    for (const column of columns.filter(({ rank }) => rank >= 0)) {
      const isWeight = /\bkgs?\b/i.test(column.heading);
      if (isWeight && column.field === 'fuelTzs') column.field = 'kg';
      if (
        /\((?:l|lita|lit(?:re|er)s?|(?:u[sk] )?gal\w*)\)/i.test(column.heading) &&
        column.field === 'fuelTzs'
      )
        column.field = 'litres';
    }
  },

  readRows,
};
