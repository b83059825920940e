import { readMoney } from '../../../../../domain/money.js';
import { isUnknown, problemAt, textAt, unitProblem, withoutExponent } from '../../read/cells.js';

const FREE = /^(?:free|bure)$/i;
const QUANTITY = /^x? ?(\d{1,4}(?:[.,]\d\d?)?) ?[a-z.]{0,8}$/i;

/** `{ value, problems }`: the row's total, or else what its price, parts and labour come to. */
export function readCost(row, { byField }) {
  const problems = [];
  const text = (column) => textAt(row.cells, column);
  const filled = (field) => (byField.get(field) ?? []).filter((one) => !isUnknown(text(one)));

  function amountIn(column) {
    const units = `${column.heading} ${filled('currency').map(text)}`;
    const cell = FREE.test(text(column)) ? 0 : withoutExponent(row.cells[column.index]);
    const { value, problem } = readMoney(cell);
    const reason = unitProblem(units) || problem;
    if (reason) problems.push(problemAt(row, column, reason));
    return value ?? 0;
  }

  function quantity() {
    const [column] = filled('quantity');
    const count = column ? QUANTITY.exec(text(column))?.[1] : '1';
    if (!count) problems.push(problemAt(row, column, 'import_quantity'));
    return Number(count?.replace(',', '.') ?? 0);
  }

  const [total] = filled('costTzs');
  if (total) return { value: amountIn(total), problems };
  const parts = filled('partsTzs');
  // Beside a unit price, the parts' column already holds the product.
  const goods = parts.length > 0 ? [] : filled('unitPriceTzs');
  const amounts = [
    ...goods.map((column) => Math.round(amountIn(column) * quantity())),
    ...[...parts, ...filled('labourTzs')].map(amountIn),
  ];
  return { value: amounts.length > 0 ? amounts.reduce((a, b) => a + b) : null, problems };
}
