import fp from 'fastify-plugin';
import { newOrder, orderMove } from '../../../domain/parts/orders.js';
import { conflict } from '../../../domain/refusal.js';
import { serveJobs } from '../jobs/serveJobs.js';
import { orderKind, paymentOf } from './kind.js';
import { placeOrder } from './placeOrder.js';

const schemas = {
  place: { summary: 'Order parts of one supplier, at its prices', body: newOrder },
  move: { summary: 'Confirm, ready, deliver or cancel an order', body: orderMove },
};

async function orders(app) {
  const jobs = serveJobs(app, orderKind);

  jobs.serveCreate(schemas.place, (tx, { userId, body }) => placeOrder(tx, jobs, userId, body));
  jobs.serveChange(schemas.move, (tx, found, { body: { status, reason } }) =>
    jobs.move(tx, found, status, async () => {
      if (status !== 'cancelled') return {};
      const isSupplier = found.parties.includes('provider');
      if (!isSupplier && (await paymentOf(tx, found.job))) throw conflict('order_paid');
      return { reason };
    }),
  );
}

export default fp(orders, { name: 'orders', dependencies: ['providers', 'payments'] });
