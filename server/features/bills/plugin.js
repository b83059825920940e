// A garage's bills, and the page that a job's link opens. Finishing a job calls bills.js.
// Another feature (plugin dependency: 'bills') adds a card at the foot of that page with:
//
//   app.bills.addToPage(async ({ job, bill, token, path, language, t }) => html`<section class="card">…</section>`);
import fp from 'fastify-plugin';
import { z } from 'zod';
import { billCorrectionFields } from '../../../domain/bills/bill.js';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { daysBetween } from '../../../domain/dates.js';
import { choice, date, id, wholeNumber } from '../../../domain/fields.js';
import { forbidden, invalid, notFound } from '../../../domain/refusal.js';
import { fileOf, keepDeclared } from '../../answers.js';
import { pageQuery } from '../../database/paging.js';
import { XLSX_TYPE } from '../../workbook.js';
import { assertParty } from '../bookings/checks.js';
import { findOwnProvider, requireServingProvider } from '../providers/queries.js';
import { billAnswer, debtsAnswer } from './answers.js';
import { correctBill, saveBill } from './bills.js';
import { serveJobPages } from './pageRoutes.js';
import { describeBill, findBill, findBillWithPayments, listDebts, maySeeMoney } from './queries.js';
import { billSheets } from './sheets.js';

const WORKBOOK = new URL('../../workbook.js', import.meta.url);
const MAX_EXPORT_DAYS = 366;

const schemas = {
  one: {
    summary: "A job's bill, with each of its versions and payments",
    params: z.object({ id }),
    response: { 200: billAnswer },
  },
  correct: {
    summary: "Correct a bill's lines or next service, by a version after the one that I saw",
    body: billCorrectionFields.partial().extend({ version: wholeNumber(1, 1000) }),
  },
  debts: {
    summary: "My garage's bills that are not fully paid, oldest first, with their sum",
    querystring: pageQuery,
    response: { 200: debtsAnswer },
  },
  workbook: {
    summary: "My garage's bills and payments of up to a year, and who owes, as an Excel workbook",
    querystring: z.object({ from: date, to: date, language: choice(['en', 'sw']).default('en') }),
    response: fileOf(XLSX_TYPE),
  },
};

async function bills(app) {
  const { db } = app;
  const { jobs } = app.bookings;
  const extraCards = [];
  app.decorate('bills', { addToPage: (card) => extraCards.push(card) });
  await serveJobPages(app, extraCards);

  app.payments.subject('booking', async (tx, bookingId) => {
    const { job } = (await jobs.lockAsSystem(tx, bookingId)) ?? {};
    if (!job) return undefined;
    const bill = await findBill(tx, bookingId);
    return {
      // A payment would tell the garage whose account keeps its job card.
      ownerId: isJobCard(job) ? null : job.ownerId,
      providerId: job.garageId,
      amountTzs: bill?.totalTzs,
      payable: Number.isInteger(bill?.totalTzs),
      async afterPart() {
        await saveBill(tx, bill);
        await jobs.update(tx, job, {});
      },
    };
  });

  app.get('/bookings/:id/bill', { schema: schemas.one }, async ({ userId, params }) => {
    if (!maySeeMoney(await jobs.load(userId, params.id))) throw forbidden();
    const bill = await findBillWithPayments(db, params.id);
    if (!bill) throw notFound();
    return keepDeclared(billAnswer, bill);
  });

  function correct(tx, found, { body }) {
    assertParty(found, 'provider');
    return correctBill(app, tx, found, body);
  }
  jobs.serveChange(schemas.correct, correct, { path: '/bill' });

  const garageIdOf = async (userId) => (await requireServingProvider(db, userId, 'garage')).id;

  app.get('/debts', { schema: schemas.debts }, async ({ userId, query }) =>
    listDebts(db, await garageIdOf(userId), query),
  );

  app.get('/bills.xlsx', { schema: schemas.workbook }, async ({ userId, query }, reply) => {
    const garageId = await garageIdOf(userId);
    const days = daysBetween(query.from, query.to);
    if (days < 0) throw invalid({ to: 'until_before_since' });
    if (days >= MAX_EXPORT_DAYS) throw invalid({ to: 'over_a_year' });
    const sheets = await billSheets(db, garageId, query);
    const bytes = await app.inWorker(WORKBOOK, 'workbookOf', sheets, { accountId: userId });
    reply.header('content-disposition', 'attachment; filename="bills.xlsx"');
    return reply.type(XLSX_TYPE).send(Buffer.from(bytes));
  });

  // A bill is the other party's record too, and names no customer.
  app.accountData.register('bills', {
    async collect(source, userId) {
      const garage = await findOwnProvider(source, userId, 'garage');
      const booked = source.selectFrom('bookings').select('id').where('ownerId', '=', userId);
      const rows = await source
        .selectFrom('bills')
        .selectAll()
        .where((eb) => eb('bookingId', 'in', booked).or('garageId', '=', garage?.id ?? ''))
        .execute();
      return keepDeclared(z.array(billAnswer), rows.map(describeBill));
    },
    /** A garage that closes its account ends the links of its job cards that no account keeps. */
    async erase(tx, userId) {
      const garage = await findOwnProvider(tx, userId, 'garage');
      if (!garage) return;
      const cards = tx.selectFrom('bookings').select('id');
      const unkept = cards.where((eb) => eb.and({ garageId: garage.id, ownerId: null }));
      await tx.deleteFrom('jobLinks').where('bookingId', 'in', unkept).execute();
    },
  });
}

export default fp(bills, { name: 'bills', dependencies: ['bookings', 'payments'] });
