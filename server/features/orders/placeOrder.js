import { MAX_TZS, formatMoney } from '../../../domain/money.js';
import { totalOf } from '../../../domain/parts/orders.js';
import { conflict } from '../../../domain/refusal.js';
import { partsOnSale } from '../parts/queries.js';
import { overStock } from './stock.js';

const partsOf = (tx, lines) =>
  partsOnSale(tx)
    .where(
      'id',
      'in',
      lines.map(({ partId }) => partId),
    )
    .execute();

async function priceLines(tx, lines, supplier) {
  const parts = await partsOf(tx, lines);
  return lines.map(({ partId, qty, shownPriceTzs }) => {
    const part = parts.find(({ id }) => id === partId);
    if (!part || !supplier) throw conflict('order_part_gone');
    if (part.supplierId !== supplier.id) throw conflict('order_two_suppliers');
    if (qty > part.stock) throw overStock(part);
    if ((shownPriceTzs ?? part.priceTzs) !== part.priceTzs) throw conflict('order_price_changed');
    return { partId, name: part.name, qty, priceTzs: part.priceTzs };
  });
}

export async function placeOrder(tx, orders, userId, body) {
  const { delivery, address, phone, shownTotalTzs = Infinity } = body;
  const supplierId = body.supplierId ?? (await partsOf(tx, body.items))[0]?.supplierId;
  return orders.create(tx, userId, { ...body, supplierId }, async ({ provider }) => {
    const items = await priceLines(tx, body.items, provider);
    const totalTzs = totalOf(items);
    if (totalTzs > MAX_TZS) throw conflict('order_too_large');
    if (totalTzs > shownTotalTzs) {
      throw conflict('order_price_rose', { params: { total: formatMoney(totalTzs) } });
    }
    return {
      status: 'placed',
      items: JSON.stringify(items),
      totalTzs,
      delivery,
      address: delivery === 'delivery' ? address : null,
      phone,
    };
  });
}
