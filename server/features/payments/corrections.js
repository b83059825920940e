// Both run under the lock of the payment's job.
import { conflict } from '../../../domain/refusal.js';
import { findProvider } from '../providers/queries.js';
import { announcePayment } from './payments.js';

const MAX_CORRECTIONS = 10;

/** Changes `method` or `amountTzs`, and tells the payer. The old values stay, with `alsoWas`, as a trace. */
export async function correctPayment(app, tx, payment, changes, alsoWas) {
  const { id, method, amountTzs, payerId, providerId, subjectType, subjectId } = payment;
  const earlier = JSON.parse(payment.corrections);
  if (earlier.length >= MAX_CORRECTIONS) throw conflict('too_many_corrections');
  const corrections = [...earlier, { at: app.clock.now(), method, amountTzs, ...alsoWas }];
  const row = await tx
    .updateTable('payments')
    .set({ ...changes, corrections: JSON.stringify(corrections) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  announcePayment(app, tx, row);
  if (!payerId) return row;

  const { userId, businessName: business } = await findProvider(tx, providerId);
  await app.notices.retract(tx, [payerId], `payment:${id}`);
  await app.notices.send(tx, [
    {
      userId: payerId,
      fromUserId: userId,
      key: `payment:${id}`,
      type: 'paymentCorrected',
      params: { business, amountTzs: row.amountTzs, methodKey: `payments.method.${row.method}` },
      link: `${subjectType}s/${subjectId}`,
    },
  ]);
  return row;
}

/** For a payment that was part of a step which is taken back. The job's steps keep the trace. */
export async function removePayment(app, tx, subject) {
  const removal = tx.deleteFrom('payments').where((eb) => eb.and(subject));
  const row = await removal.returningAll().executeTakeFirst();
  await app.notices.retract(tx, [row.payerId], `payment:${row.id}`);
  announcePayment(app, tx, row);
}
