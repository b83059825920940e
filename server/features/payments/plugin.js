// Payments are recorded, never collected: one for each reservation, order or hire, and any
// number for a garage's bill, whose subject has an `afterPart` (see parts.js).
// Inside a move of its own, such as a check-out, a feature calls payments.js:
//
//   await recordPayment(app, tx, { subjectType, subjectId, payerId, providerId, amountTzs, method, recordedBy });
//
// The provider records one with `POST /payments` for a kind of job that has a `bill`.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { choice, date, id, money } from '../../../domain/fields.js';
import { formatMoney } from '../../../domain/money.js';
import { paymentMethod } from '../../../domain/providers/payments.js';
import { PROVIDER_ROLES } from '../../../domain/roles.js';
import { subjectFields } from '../../../domain/providers/reviews.js';
import { conflict, forbidden, invalid, notFound } from '../../../domain/refusal.js';
import { pageOf } from '../../answers.js';
import { pageQuery } from '../../database/paging.js';
import { lockRow } from '../../database/portable.js';
import { refuseChangedCreate } from '../../database/repeats.js';
import { assertMayServeJobs, providersOfUser } from '../providers/queries.js';
import { createSubjects } from '../jobs/subjects.js';
import { PAID_JOBS, paymentAnswer, takingsAnswer } from './answers.js';
import { correctPayment } from './corrections.js';
import { assertPartFits, recordPart } from './parts.js';
import {
  collectPayments,
  describePayment,
  listPayments,
  loadPayment,
  recordPayment,
  takingsOn,
} from './payments.js';

/** A job is named by `reservationId`, `bookingId` and the like, or by `subjectType` and `subjectId`. */
const jobFields = subjectFields
  .extend(Object.fromEntries(PAID_JOBS.map((type) => [`${type}Id`, id])))
  .partial();

function withSubject(fields) {
  const type = PAID_JOBS.find((name) => fields[`${name}Id`]);
  const subjectType = type === 'jobCard' ? 'booking' : type;
  return type ? { ...fields, subjectType, subjectId: fields[`${type}Id`] } : fields;
}

function assertWhole({ amountTzs }, givenTzs = amountTzs) {
  if (givenTzs === amountTzs) return;
  throw conflict('payment_amount_differs', { params: { total: formatMoney(amountTzs) } });
}

const schemas = {
  list: {
    summary: 'Payments that I made or received, or only those of one of my roles',
    querystring: pageQuery.merge(jobFields).extend({
      as: choice(['owner', ...PROVIDER_ROLES]).optional(),
      date: date.optional(),
    }),
    response: { 200: pageOf(paymentAnswer) },
  },
  takings: {
    summary: 'What one of my provider roles took on a day, by method',
    querystring: z.object({ as: choice(PROVIDER_ROLES), date }),
    response: { 200: takingsAnswer },
  },
  one: { summary: 'A payment', params: z.object({ id }), response: { 200: paymentAnswer } },
  correct: {
    summary:
      "Correct, as the provider, a payment's method, or its amount on a garage's bill; a trace stays",
    params: z.object({ id }),
    body: z
      .object({ method: paymentMethod, amountTzs: money })
      .partial()
      .refine((body) => Object.keys(body).length > 0, { path: ['method'], message: 'required' }),
    response: { 200: paymentAnswer },
  },
  create: {
    summary:
      "Record, as the provider, that a job was paid; only a garage's bill can be paid in parts",
    body: jobFields.extend({
      id: id.optional(),
      method: paymentMethod,
      amountTzs: money.optional(),
    }),
    response: { 201: paymentAnswer },
  },
};

async function payments(app) {
  const subjects = createSubjects();
  app.decorate('payments', { subject: subjects.register });

  async function recordAsProvider(tx, userId, body) {
    if (!body.subjectId) throw invalid({ subjectId: 'required' });
    await refuseChangedCreate(tx, userId, 'payments', body);
    const bill = await subjects.load(tx, body);
    const { ownerId, providerId, amountTzs, payable } = bill;
    const provider = (await providersOfUser(tx, userId)).find((own) => own.id === providerId);
    if (!provider) throw ownerId === userId ? forbidden() : notFound();
    assertMayServeJobs(provider);
    if (!payable) throw conflict('payment_not_due');
    const payment = { ...body, payerId: ownerId, providerId, recordedBy: userId };
    if (bill.afterPart) return recordPart(app, tx, bill, payment);
    assertWhole(bill, body.amountTzs);
    return recordPayment(app, tx, { ...payment, amountTzs });
  }

  async function correct(tx, userId, paymentId, body) {
    const seen = await loadPayment(tx, userId, paymentId);
    if (seen.recordedBy !== userId) throw forbidden();
    // Read again under its job's lock, since a check-out may just have been taken back.
    const bill = await subjects.load(tx, seen);
    const row = await lockRow(tx, 'payments', paymentId);
    if (!row) throw notFound();
    const { method = row.method, amountTzs = row.amountTzs } = body;
    if (method === row.method && amountTzs === row.amountTzs) return describePayment(row);
    if (bill.afterPart) await assertPartFits(tx, bill, row, amountTzs);
    else assertWhole(row, amountTzs);
    const corrected = await correctPayment(app, tx, row, { method, amountTzs });
    await bill.afterPart?.();
    return describePayment(corrected);
  }

  app.patch('/payments/:id', { schema: schemas.correct }, ({ userId, params, body }) =>
    app.transaction((tx) => correct(tx, userId, params.id, body)),
  );
  app.get('/payments', { schema: schemas.list }, ({ userId, query }) =>
    listPayments(app.db, userId, withSubject(query)),
  );
  app.get('/payments/takings', { schema: schemas.takings }, ({ userId, query }) =>
    takingsOn(app.db, userId, query),
  );
  app.get('/payments/:id', { schema: schemas.one }, ({ userId, params }) =>
    loadPayment(app.db, userId, params.id),
  );
  app.post('/payments', { schema: schemas.create }, async ({ userId, body }, reply) =>
    reply
      .code(201)
      .send(await app.transaction((tx) => recordAsProvider(tx, userId, withSubject(body)))),
  );

  // A payment is the other party's record too, and holds no name of its own.
  app.accountData.register('payments', { collect: collectPayments });
}

export default fp(payments, { name: 'payments' });
