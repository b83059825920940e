// A bill that may be paid in parts. Each function runs under the lock of the payment's job.
import { formatMoney } from '../../../domain/money.js';
import { conflict, invalid } from '../../../domain/refusal.js';
import { findRepeatedCreate } from '../../database/repeatedCreate.js';
import { describePayment, recordPayment } from './payments.js';

const MAX_PARTS = 50;

const sumOf = (parts) => parts.reduce((sum, { amountTzs }) => sum + amountTzs, 0);

export async function partsOf(db, { subjectType, subjectId }) {
  const all = db.selectFrom('payments').selectAll().orderBy('part');
  const rows = await all.where((eb) => eb.and({ subjectType, subjectId })).execute();
  return rows.map(describePayment);
}

export const paidFor = async (db, subject) => sumOf(await partsOf(db, subject));

function assertWithin(leftTzs, amountTzs) {
  if (amountTzs <= leftTzs) return;
  throw conflict('payment_over_bill', { params: { total: formatMoney(leftTzs) } });
}

/** With no amount, all that is left. */
export async function recordPart(app, tx, bill, payment) {
  const { id, providerId } = payment;
  const repeated = await findRepeatedCreate(tx, 'payments', id, ['providerId', providerId]);
  if (repeated) return describePayment(repeated);
  if (payment.amountTzs === 0) throw invalid({ amountTzs: 'payment_empty' });
  const earlier = await partsOf(tx, payment);
  const leftTzs = bill.amountTzs - sumOf(earlier);
  if (leftTzs === 0) throw conflict('bill_paid');
  const amountTzs = payment.amountTzs ?? leftTzs;
  assertWithin(leftTzs, amountTzs);
  if (earlier.length >= MAX_PARTS && amountTzs < leftTzs) throw conflict('too_many_payments');
  const added = await recordPayment(app, tx, { ...payment, amountTzs, part: earlier.length });
  await bill.afterPart();
  return added;
}

/** A part may be corrected to nothing, when it was recorded by mistake. */
export async function assertPartFits(tx, bill, payment, amountTzs) {
  if (!bill.payable) throw conflict('payment_not_due');
  assertWithin(bill.amountTzs - (await paidFor(tx, payment)) + payment.amountTzs, amountTzs);
}
