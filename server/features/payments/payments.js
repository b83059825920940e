import { randomUUID } from 'node:crypto';
import { PAYMENT_METHODS } from '../../../domain/providers/payments.js';
import { notFound } from '../../../domain/refusal.js';
import { DAY, instantInTanzania, later } from '../../../domain/time.js';
import { keepDeclared } from '../../answers.js';
import { readPage } from '../../database/paging.js';
import { alreadyReceived } from '../../database/repeats.js';
import { providersOfUser, requireServingProvider } from '../providers/queries.js';
import { findAbout } from '../jobs/subjects.js';
import { paymentAnswer } from './answers.js';

/** Names the job as the data model does: `reservationId`, `orderId`, `hireId` or `bookingId`. */
export const describePayment = (row) =>
  keepDeclared(paymentAnswer, {
    ...row,
    [`${row.subjectType}Id`]: row.subjectId,
    // Only a job card's customer pays without an account.
    ...(!row.payerId && { jobCardId: row.subjectId }),
    corrections: JSON.parse(row.corrections),
  });

export function announcePayment(app, tx, row) {
  const userIds = [row.payerId, row.recordedBy].filter(Boolean);
  app.events.publish(tx, userIds, 'payment.recorded', describePayment(row));
}

/** Records a job's one payment, or its `part`th. A repeat gives the first, unless it names another method. */
export async function recordPayment(app, tx, payment) {
  const { subjectType, subjectId, payerId, providerId, amountTzs, method, recordedBy } = payment;
  const facts = { subjectType, subjectId, payerId, providerId, amountTzs, method, recordedBy };
  const added = await tx
    .insertInto('payments')
    .values({
      id: payment.id ?? randomUUID(),
      ...facts,
      part: payment.part ?? 0,
      at: app.clock.now(),
    })
    .onConflict((conflict) => conflict.columns(['subjectType', 'subjectId', 'part']).doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!added) {
    const first = await findAbout(tx, 'payments', facts);
    if (first.method !== method) throw alreadyReceived(first.id);
    return describePayment(first);
  }
  announcePayment(app, tx, added);
  return describePayment(added);
}

/** The payments of a page of jobs, by the job's id. */
export async function paymentsFor(db, subjectType, subjectIds) {
  if (subjectIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('payments')
    .selectAll()
    .where('subjectType', '=', subjectType)
    .where('subjectId', 'in', subjectIds)
    .execute();
  return new Map(rows.map((row) => [row.subjectId, describePayment(row)]));
}

const payments = (db) =>
  db
    .selectFrom('payments')
    .innerJoin('providers', 'providers.id', 'payments.providerId')
    .leftJoin('bills', 'bills.bookingId', 'payments.subjectId')
    .selectAll('payments')
    .select(['businessName', 'bills.number as billNumber', 'bills.plate']);

const involving = (db, userId) =>
  payments(db).where((eb) =>
    eb.or([
      eb('payerId', '=', userId),
      eb('providerId', 'in', db.selectFrom('providers').select('id').where('userId', '=', userId)),
    ]),
  );

export async function loadPayment(db, userId, id) {
  const row = await involving(db, userId).where('payments.id', '=', id).executeTakeFirst();
  if (!row) throw notFound();
  return describePayment(row);
}

/** A condition for each of the viewer's roles, or for the one that is asked for. */
async function sidesOf(db, userId, role) {
  const asOwner = { payerId: userId };
  if (role === 'owner') return [asOwner];
  if (role) return [{ providerId: (await requireServingProvider(db, userId, role)).id }];
  return [asOwner, ...(await providersOfUser(db, userId)).map(({ id }) => ({ providerId: id }))];
}

function onDate(query, date) {
  const start = instantInTanzania(date, '00:00');
  return query.where('at', '>=', start).where('at', '<', later(start, DAY));
}

/** What a provider took on a day in Tanzania, by method. */
export async function takingsOn(db, userId, { as: role, date }) {
  const { id } = await requireServingProvider(db, userId, role);
  const sums = await onDate(db.selectFrom('payments').where('providerId', '=', id), date)
    .select((eb) => ['method', eb.fn.sum('amountTzs').as('amountTzs')])
    .groupBy('method')
    .execute();
  const byMethod = Object.fromEntries(PAYMENT_METHODS.map((method) => [method, 0]));
  for (const { method, amountTzs } of sums) byMethod[method] = amountTzs;
  return { totalTzs: sums.reduce((total, { amountTzs }) => total + amountTzs, 0), byMethod };
}

export async function listPayments(db, userId, { as: role, subjectId, date, ...page }) {
  const all = date ? onDate(payments(db), date) : payments(db);
  const sides = (await sidesOf(db, userId, role)).map((side) =>
    all.where((eb) => eb.and({ ...side, ...(subjectId && { subjectId }) })),
  );
  const { items, nextCursor } = await readPage(sides, page, { by: 'at', id: 'payments.id' });
  return { items: items.map(describePayment), nextCursor };
}

export const collectPayments = async (db, userId) =>
  (await involving(db, userId).execute()).map(describePayment);
