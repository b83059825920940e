import { holdsStock } from '../../../domain/parts/orders.js';
import { conflict } from '../../../domain/refusal.js';
import { lockRow } from '../../database/portable.js';

export const overStock = ({ id, name, stock }) =>
  conflict('order_over_stock', { params: { partId: id, name, stock } });

const addToStock = (tx, partId, amount) =>
  tx
    .updateTable('parts')
    .set((eb) => ({ stock: eb('stock', '+', amount) }))
    .where('id', '=', partId)
    .execute();

async function take(tx, { partId, name, qty }) {
  const part = await lockRow(tx, 'parts', partId);
  if (!part) throw conflict('order_part_removed', { params: { name } });
  if (qty > part.stock) throw overStock(part);
  await addToStock(tx, partId, -qty);
}

/** Takes an order's parts when it is confirmed, and gives them back when it is then cancelled. */
export async function moveStock(tx, order, before) {
  const holds = holdsStock(order.status);
  if (holds === holdsStock(before?.status)) return;
  for (const item of JSON.parse(order.items)) {
    await (holds ? take(tx, item) : addToStock(tx, item.partId, item.qty));
  }
}
