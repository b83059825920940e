import { readLitres } from '../../../../../domain/litres.js';
import { namesOtherCurrency, readMoney } from '../../../../../domain/money.js';
import { SERVICE } from '../../../../../domain/money/ledger.js';
import { EXPENSE_KINDS } from '../../../../../domain/records/resources/money.js';
import { isUnknown, textAt, unitProblem, withoutExponent } from '../../read/cells.js';
import { LOWEST_PRICE } from './readEntry.js';

export const KIND_OF_FIELD = Object.fromEntries(
  [SERVICE, ...EXPENSE_KINDS].map((kind) => [`${kind}Tzs`, kind]),
);
export const AMOUNT_FIELDS = [...Object.keys(KIND_OF_FIELD), 'incomeTzs', 'costTzs', 'amountTzs'];

// No coin is smaller. Less is thousands, or another currency.
const LEAST_TZS = 50;
const total = (sums) => sums.reduce((all, { value = 0 }) => all + value, 0);

/** `{ column, value }` or `{ column, problem }` for each amount of a row that is not nothing. */
function sumsIn({ cells }, { byField, titles }) {
  const currency = textAt(cells, byField.get('currency')?.[0]);
  const columns = AMOUNT_FIELDS.flatMap((field) => byField.get(field) ?? []);
  return columns
    .filter((column) => !isUnknown(textAt(cells, column)))
    .map((column) => ({ column, ...readMoney(withoutExponent(cells[column.index])) }))
    .filter(({ value }) => value !== 0)
    .map((sum) => ({
      ...sum,
      problem:
        unitProblem(`${sum.column.heading} ${currency}`) ||
        (namesOtherCurrency(titles) && 'money_currency') ||
        sum.problem ||
        (sum.value < LEAST_TZS && 'import_tiny_amount'),
    }));
}

const partsOf = (sums) => sums.filter(({ column }) => column.field in KIND_OF_FIELD);
const costsOf = (sums) => sums.filter(({ column }) => column.field === 'costTzs');

/** Whether "Matumizi" is the sum of columns such as "Mafuta", and not what was spent besides. */
function costsIncludeParts(allSums) {
  const rests = allSums
    .filter((sums) => partsOf(sums).length > 0)
    .map((sums) => total(costsOf(sums)) - total(partsOf(sums)));
  return rests.includes(0) && rests.filter((rest) => rest >= 0).length * 2 > rests.length;
}

function withoutTotal(sums) {
  const [cost] = costsOf(sums);
  if (!cost || cost.problem) return sums;
  const rest = { ...cost, value: cost.value - total(partsOf(sums)) };
  const isWhole = partsOf(sums).every(({ problem }) => !problem);
  return [...sums.filter((sum) => sum !== cost), ...(rest.value > 0 && isWhole ? [rest] : [])];
}

/** Drivvo, Fuelio and LubeLogger name no currency. The price of their fuel gives it away for all rows. */
function isForeign({ rows, byField }, allSums) {
  const prices = rows.flatMap(({ cells }, at) => {
    const { value: litres } = readLitres(textAt(cells, byField.get('litres')?.[0]));
    const paid = allSums[at].find(({ column }) => column.field !== 'incomeTzs');
    if (!litres || !paid) return [];
    return (paid.value ?? Number(textAt(cells, paid.column).replace(',', '.'))) / litres;
  });
  return prices.filter((price) => price < LOWEST_PRICE).length * 2 > prices.length;
}

/** For each row of the table, its amounts as `sumsIn` gives them, without any that only totals others. */
export function sumsByRow(table) {
  const allSums = table.rows.map((row) => sumsIn(row, table));
  if (isForeign(table, allSums)) {
    return allSums.map((sums) => sums.map(({ column }) => ({ column, problem: 'money_currency' })));
  }
  return costsIncludeParts(allSums) ? allSums.map(withoutTotal) : allSums;
}
