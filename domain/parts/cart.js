// A cart is `{ supplier, lines }`, and a line is `{ part, qty }`, the part being as its buyer last saw it.
import { conflict } from '../refusal.js';
import { MAX_ORDER_LINES, totalOf } from './orders.js';

export const EMPTY_CART = { supplier: null, lines: [] };

export const quantityIn = (cart, partId) =>
  cart.lines.find(({ part }) => part.id === partId)?.qty ?? 0;

export const countIn = (cart) => cart.lines.reduce((sum, { qty }) => sum + qty, 0);

export const isFromOtherSupplier = (cart, part) =>
  cart.lines.length > 0 && cart.supplier.id !== part.supplierId;

export function withoutPart(cart, partId) {
  const lines = cart.lines.filter(({ part }) => part.id !== partId);
  return lines.length > 0 ? { supplier: cart.supplier, lines } : EMPTY_CART;
}

/** The cart with `wanted` of this part, or all its stock if that is less. Another supplier's lines go. */
export function withQuantity(cart, part, wanted) {
  const qty = Math.min(wanted, part.stock);
  if (qty < 1) return withoutPart(cart, part.id);
  const kept = isFromOtherSupplier(cart, part) ? [] : cart.lines;
  const index = kept.findIndex((line) => line.part.id === part.id);
  if (index < 0 && kept.length >= MAX_ORDER_LINES) {
    throw conflict('cart_full', { params: { max: MAX_ORDER_LINES } });
  }
  const lines = [...kept];
  lines[index < 0 ? kept.length : index] = { part, qty };
  return { supplier: part.supplier, lines };
}

function reviewLine({ part: seen, qty: wanted }, part) {
  if (!part) return { part: seen, qty: 0, shortage: 'gone' };
  const qty = Math.min(wanted, part.stock);
  return {
    part,
    qty,
    ...(qty < wanted && { shortage: qty > 0 ? 'fewer' : 'soldOut' }),
    ...(part.priceTzs !== seen.priceTzs && { formerPriceTzs: seen.priceTzs }),
  };
}

/**
 * The cart as it can be ordered now, given those of its parts that are still on sale. A line tells
 * what changed since it was added: `formerPriceTzs`, and a `shortage` of fewer, soldOut or gone.
 */
export function reviewCart(cart, onSale = cart.lines.map(({ part }) => part)) {
  const byId = new Map(onSale.map((part) => [part.id, part]));
  const lines = cart.lines.map((line) => reviewLine(line, byId.get(line.part.id)));
  const items = lines
    .filter(({ qty }) => qty > 0)
    .map(({ part, qty }) => ({ partId: part.id, qty, priceTzs: part.priceTzs }));
  return {
    supplier: onSale[0]?.supplier ?? cart.supplier,
    lines,
    items,
    totalTzs: totalOf(items),
    hasChanged: lines.some(({ shortage, formerPriceTzs }) => shortage || formerPriceTzs),
  };
}
