import { z } from 'zod';
import { formatBillNumber } from '../../../domain/bills/bill.js';
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { choice, id, wholeNumber } from '../../../domain/fields.js';
import { forbidden, notFound, Refusal } from '../../../domain/refusal.js';
import { languageQuery, sendPage, servePages, tokenParams } from '../../pages/servePages.js';
import { textsIn } from '../../texts.js';
import { findProvider } from '../providers/queries.js';
import { jobPageBody } from './jobPage.js';
import { findBillWithPayments, findJobByToken, jobPagePath } from './queries.js';
import { billAsText, billInWords, contactOf } from './words.js';

const RENDERER = new URL('renderBill.js', import.meta.url);

const reading = {
  params: tokenParams,
  querystring: languageQuery.extend({
    version: wholeNumber(1, 1000).optional(),
    stale: z.string().optional(),
  }),
};
const answering = {
  params: tokenParams.extend({ quoteId: id }),
  querystring: languageQuery,
  body: z.object({ status: choice(['approved', 'declined']) }),
};

export function serveJobPages(app, extraCards) {
  const { db } = app;

  async function requireJob(token) {
    const job = await findJobByToken(db, token);
    if (!job) throw notFound();
    return job;
  }

  async function languageOf({ userId }) {
    const user = db.selectFrom('users').select('language').where('id', '=', userId);
    return (await user.executeTakeFirst()).language;
  }

  async function loadPage({ params: { token }, query }) {
    const job = await requireJob(token);
    const provider = await findProvider(db, job.garageId);
    const language = query.language ?? (await languageOf(provider));
    const bill = await findBillWithPayments(db, job.id);
    const shown = bill && (bill.versions[query.version - 1] ?? bill.versions.at(-1));
    const billWords = bill && billInWords(bill, shown, provider, language);
    const path = jobPagePath(token);
    return { token, path, job, provider, language, t: textsIn(language), bill, shown, billWords };
  }

  async function loadBillPage(request) {
    const page = await loadPage(request);
    if (!page.bill) throw notFound();
    return page;
  }

  async function showJob(request, reply) {
    const page = await loadPage(request);
    const extras = await Promise.all(extraCards.map((card) => card(page)));
    return sendPage(reply, {
      language: page.language,
      title: page.shown?.garageName ?? page.provider.businessName,
      subtitle: contactOf(page.provider),
      plate: page.job.plate,
      body: jobPageBody(page, { isStale: Boolean(request.query.stale), extras }),
    });
  }

  async function showText(request, reply) {
    const { billWords } = await loadBillPage(request);
    return reply.type('text/plain; charset=utf-8').send(billAsText(billWords));
  }

  async function showPdf(request, reply) {
    const { job, bill, billWords: words, language, t } = await loadBillPage(request);
    // The time is the garage's to share among its links, apart from its operator's own.
    const turn = { accountId: job.garageId };
    const bytes = await app.inWorker(RENDERER, 'renderBill', { words, language }, turn);
    const name = t('bills.title', { number: formatBillNumber(bill.number) });
    reply.header('content-disposition', `inline; filename="${name}.pdf"`);
    return reply.type('application/pdf').send(Buffer.from(bytes));
  }

  /** The form names its quote, so it cannot answer one that has changed since the page was read. */
  async function answerQuote({ params, query, body }, reply) {
    const { jobs, changes } = app.bookings;
    const job = await requireJob(params.token);
    // The garage holds the link too, so an owner who booked in the app answers there.
    if (!isJobCard(job)) throw forbidden();
    const back = new URLSearchParams(query.language && { language: query.language });
    try {
      await app.transaction(async (tx) => {
        const found = { ...(await jobs.lockAsSystem(tx, job.id)), parties: ['owner'] };
        await changes.answer(tx, found, { id: params.quoteId, status: body.status });
      });
    } catch (error) {
      if (!(error instanceof Refusal && error.status === 409)) throw error;
      back.set('stale', '1');
    }
    return reply.redirect(`${jobPagePath(params.token)}?${back}`, 303);
  }

  return servePages(app, 'job', (pages) => {
    pages.get('/:token', { schema: reading }, showJob);
    pages.get('/:token/bill.txt', { schema: reading }, showText);
    pages.get('/:token/bill.pdf', { schema: reading }, showPdf);
    pages.post('/:token/quotes/:quoteId', { schema: answering }, answerQuote);
  });
}
