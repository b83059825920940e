/** Short enough to read out at a counter. */
export const orderTitle = (order, t) =>
  t('orders.number', { number: order.id.slice(0, 6).toUpperCase() });

export const lineText = ({ qty, name }, t) => t('orders.line', { qty, name });

export function itemsText({ items }, t) {
  const first = lineText(items[0], t);
  return items.length > 1 ? t('orders.andMore', { first, others: items.length - 1 }) : first;
}
