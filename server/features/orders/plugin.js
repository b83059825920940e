import fp from 'fastify-plugin';
import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { holdsStock, newOrder, orderMove, orderStatuses } from '../../../domain/parts/orders.js';
import { conflict } from '../../../domain/refusal.js';
import { serveJobs } from '../jobs/serveJobs.js';
import { placeOrder } from './placeOrder.js';
import { moveStock } from './stock.js';
import { paymentOf, tellOfMove } from './tell.js';

const placeSchema = { summary: 'Order parts of one supplier, at its prices', body: newOrder };
const moveSchema = {
  summary: 'Confirm, ready, deliver or cancel an order',
  params: z.object({ id }),
  body: orderMove,
};

// Only the supplier can give money back, so only the supplier cancels a paid order.
const describe = (order) => ({
  ...order,
  items: JSON.parse(order.items),
  moves: order.payment && !order.parties.includes('provider') ? [] : order.moves,
});

async function serveOrders(app) {
  const orders = serveJobs(app, {
    type: 'order',
    table: 'orders',
    role: 'supplier',
    providerColumn: 'supplierId',
    statuses: orderStatuses,
    abandonedStatus: () => 'cancelled',
    personalColumns: ['address', 'phone'],
    isPaid: true,
    describe: (db, views) => views.map(describe),
    async moved(tx, order, before, by) {
      await moveStock(tx, order, before);
      await tellOfMove(app, tx, order, by);
    },
  });

  async function moveOrder(tx, userId, orderId, { status, reason }) {
    const locked = await orders.lock(tx, userId, orderId);
    await orders.move(tx, locked, status, async () => {
      if (status !== 'cancelled') return {};
      const isSupplier = locked.parties.includes('provider');
      if (!isSupplier && (await paymentOf(tx, locked.job))) throw conflict('order_paid');
      return { reason: reason ?? null };
    });
  }

  app.post('/orders', { schema: placeSchema }, async ({ userId, body }, reply) => {
    const order = await app.transaction((tx) => placeOrder(tx, orders, userId, body));
    return reply.code(201).send(await orders.load(userId, order.id));
  });
  app.patch('/orders/:id', { schema: moveSchema }, async ({ userId, params, body }) => {
    await app.transaction((tx) => moveOrder(tx, userId, params.id, body));
    return orders.load(userId, params.id);
  });

  app.payments.subject('order', async (tx, orderId) => {
    const { job } = (await orders.lockAsSystem(tx, orderId)) ?? {};
    return (
      job && {
        ownerId: job.ownerId,
        providerId: job.supplierId,
        amountTzs: job.totalTzs,
        payable: holdsStock(job.status),
      }
    );
  });
}

export default fp(serveOrders, { name: 'orders', dependencies: ['providers', 'payments'] });
