import { z } from 'zod';
import * as field from '../fields.js';
import { statusTable } from '../statusTable.js';

export const MAX_ORDER_LINES = 30;
export const DELIVERY_KINDS = ['pickup', 'delivery'];
export const ORDER_STEPS = ['placed', 'confirmed', 'ready', 'delivered'];

export const orderStatuses = statusTable({
  placed: { confirmed: ['provider'], cancelled: ['owner', 'provider'] },
  confirmed: { ready: ['provider'], cancelled: ['owner', 'provider'] },
  ready: { delivered: ['provider'], cancelled: ['provider'] },
});

/** From its confirmation on, an order's parts are out of the stock, and it can be paid. */
export const holdsStock = (status) => ORDER_STEPS.indexOf(status) > 0;

export const totalOf = (lines) => lines.reduce((sum, { qty, priceTzs }) => sum + qty * priceTzs, 0);

/** One line for each part, so that two lines cannot each pass the check against its stock. */
export function mergeLines(lines) {
  const merged = new Map();
  for (const line of lines) {
    const earlier = merged.get(line.partId);
    merged.set(line.partId, { ...line, ...earlier, qty: (earlier?.qty ?? 0) + line.qty });
  }
  return [...merged.values()];
}

const handoverShape = {
  delivery: field.choice(DELIVERY_KINDS),
  address: field.optional(field.text(200)),
  phone: field.optional(field.businessPhone),
};

const withAddressIfDelivered = (shape) =>
  z.object(shape).refine(({ delivery, address }) => delivery === 'pickup' || address, {
    path: ['address'],
    message: 'order_address_required',
  });

export const handoverFields = withAddressIfDelivered(handoverShape);

const line = z.object({
  partId: field.id,
  qty: field.wholeNumber(1, 1e9),
  shownPriceTzs: field.money
    .describe('The price that the buyer saw; any other is refused')
    .optional(),
});

export const newOrder = withAddressIfDelivered({
  ...handoverShape,
  id: field.id.optional(),
  supplierId: field.id.optional(),
  items: z.array(line).min(1).max(MAX_ORDER_LINES).transform(mergeLines),
  shownTotalTzs: field
    .wholeNumber(0, Number.MAX_SAFE_INTEGER)
    .describe('The total that the buyer saw; an order that would cost more is refused')
    .optional(),
});

export const orderMove = z.object({
  status: field.choice(orderStatuses.statuses),
  reason: field.optional(field.text(300)),
});
