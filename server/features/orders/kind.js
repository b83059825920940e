// Orders as a kind of job: see ../jobs/serveJobs.js.
import { z } from 'zod';
import { holdsStock, orderStatuses } from '../../../domain/parts/orders.js';
import { number, string, stringOrNull } from '../../answers.js';
import { otherParty } from '../jobs/notices.js';
import { findAbout } from '../jobs/subjects.js';
import { moveStock } from './stock.js';

export const paymentOf = (db, order) =>
  findAbout(db, 'payments', { subjectType: 'order', subjectId: order.id });

const describeOrder = (order) => ({
  ...order,
  items: JSON.parse(order.items),
  // Like the account's own number, it is the supplier's to call only while the order is open.
  phone: order.endedAt && !order.parties.includes('owner') ? null : order.phone,
  // Only the supplier can give money back, so only the supplier cancels a paid order.
  moves: order.payment && !order.parties.includes('provider') ? [] : order.moves,
});

async function wordingOf(tx, order) {
  if (order.status === 'ready') return `ready_${order.delivery}`;
  return order.status === 'cancelled' && (await paymentOf(tx, order)) ? 'refund' : order.status;
}

async function noticesOfMove(order, { tx, by }) {
  const params = { context: await wordingOf(tx, order), totalTzs: order.totalTzs };
  return [{ to: [otherParty(by)], type: 'order', params }];
}

export const orderKind = {
  type: 'order',
  table: 'orders',
  role: 'supplier',
  providerColumn: 'supplierId',
  statuses: orderStatuses,
  fields: {
    items: z.array(z.object({ partId: string, name: string, qty: number, priceTzs: number })),
    totalTzs: number,
    delivery: string,
    address: stringOrNull,
    phone: stringOrNull,
  },
  abandonedStatus: () => 'cancelled',
  noticesOfMove,
  personalColumns: ['address', 'phone'],
  bill: ({ totalTzs, status }) => ({ amountTzs: totalTzs, payable: holdsStock(status) }),
  finishViews: (db, views) => views.map(describeOrder),
  moved: moveStock,
};
