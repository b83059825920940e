import { findAbout } from '../providers/subjects.js';

export const paymentOf = (db, order) =>
  findAbout(db, 'payments', { subjectType: 'order', subjectId: order.id });

async function wordingOf(tx, order) {
  if (order.status === 'ready') return `ready_${order.delivery}`;
  return order.status === 'cancelled' && (await paymentOf(tx, order)) ? 'refund' : order.status;
}

/** Tells the other party of an order's new status. */
export async function tellOfMove(app, tx, order, by) {
  const supplier = await tx
    .selectFrom('providers')
    .select('userId')
    .where('id', '=', order.supplierId)
    .executeTakeFirst();
  const toSupplier = by === 'owner' || by === 'owner_gone';
  await app.notices.send(tx, [
    {
      userId: toSupplier ? supplier.userId : order.ownerId,
      key: `order:${order.id}:${order.status}`,
      type: 'order',
      params: { context: await wordingOf(tx, order), totalTzs: order.totalTzs },
      link: `orders/${order.id}`,
      switch: toSupplier ? 'requests' : 'updates',
    },
  ]);
}
