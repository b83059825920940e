import { z } from 'zod';
import { bookingFields, changeFields, reasonField } from '../../../domain/bookings/fields.js';
import { quoteFields } from '../../../domain/bookings/quotes.js';
import { choice, date, id, instant, optional, text } from '../../../domain/fields.js';
import { pageOf } from '../../answers.js';
import { wholeList } from '../../database/paging.js';
import { slotsOfService } from '../garages/services.js';
import { findListedProvider } from '../providers/queries.js';
import { pastWorkAnswer, slotAnswer } from './answers.js';
import { listSlots } from './bays.js';
import { cancelWishes } from './cancelWishes.js';
import { assertOpen, assertParty } from './checks.js';
import { listPastWork } from './dashboard.js';

const CHANGES = ['status', 'slotStart', 'mechanicId', 'outOfBay', 'bayUntil'];
const inPerson = z.boolean().optional();
const params = z.object({ id });
const schemas = {
  slots: {
    summary: "A day's slots that have not begun, with the bays left in each",
    params,
    querystring: z.object({ date, service: optional(text(500)) }),
    response: { 200: pageOf(slotAnswer) },
  },
  request: {
    summary: 'Ask a garage for a slot',
    body: bookingFields.extend({ id: id.optional(), garageId: id }),
  },
  change: {
    summary: "Move a booking's status, change its slot or bay, or assign its mechanic",
    body: changeFields.refine((body) => CHANGES.some((name) => body[name] !== undefined), {
      path: ['status'],
      message: 'required',
    }),
  },
  askToCancel: {
    summary: 'Ask the garage to cancel my booking',
    body: z.object({ reason: reasonField }),
  },
  closeWish: {
    summary: 'Decline a wish to cancel, with a reason, or withdraw mine',
    body: z.object({ status: choice(['declined', 'withdrawn']), reason: reasonField }),
  },
  propose: {
    summary: 'Propose another time, which holds once the other side agrees',
    body: z.object({ slotStart: instant }),
  },
  answerProposal: {
    summary: 'Agree to a proposed time or decline it, or withdraw mine',
    body: z.object({ slotStart: instant, status: choice(['agreed', 'declined', 'withdrawn']) }),
  },
  keep: { summary: 'Keep a booking that no longer fits my hours or bays' },
  quote: {
    summary: 'Send a quote for the whole booking, in place of an unanswered one',
    body: quoteFields.extend({ id: id.optional(), inPerson }),
  },
  answer: {
    summary: 'Approve or decline a quote, or note what the customer of a job card said in person',
    params: params.extend({ quoteId: id }),
    body: z.object({ status: choice(['approved', 'declined']), inPerson }),
  },
  pastWork: {
    summary: "This garage's earlier work on the booked vehicle",
    params,
    response: { 200: pageOf(pastWorkAnswer) },
  },
};

export default async function bookingRoutes(app, { jobs, clashes, times, changes }) {
  const wishes = cancelWishes(app, jobs);

  function keep(tx, found) {
    assertParty(found, 'provider');
    assertOpen(found.job);
    return clashes.keep(tx, found.job);
  }

  const withBody = (change) => (tx, found, request) => change(tx, found, request.body);

  app.get('/garages/:id/slots', { schema: schemas.slots }, async ({ params, query }) => {
    const garage = await findListedProvider(app.db, params.id, 'garage');
    const slots = await slotsOfService(app.db, garage.id, query.service);
    return wholeList(
      await listSlots(app.db, garage.id, { date: query.date, slots }, app.clock.now()),
    );
  });

  jobs.serveCreate(schemas.request, (tx, { userId, body }) => changes.request(tx, userId, body));
  jobs.serveChange(schemas.change, withBody(changes.change));
  for (const [method, path, schema, change] of [
    ['POST', '/cancel-request', schemas.askToCancel, wishes.ask],
    ['PATCH', '/cancel-request', schemas.closeWish, wishes.close],
    ['POST', '/proposal', schemas.propose, times.propose],
    ['PATCH', '/proposal', schemas.answerProposal, times.answer],
    ['POST', '/keep', schemas.keep, keep],
  ]) {
    jobs.serveChange(schema, withBody(change), { method, path });
  }
  jobs.serveChange(schemas.quote, withBody(changes.sendQuote), {
    method: 'POST',
    path: '/quotes',
    status: 201,
  });
  jobs.serveChange(
    schemas.answer,
    (tx, found, request) =>
      changes.answer(tx, found, { id: request.params.quoteId, ...request.body }),
    { path: '/quotes/:quoteId' },
  );
  app.get('/bookings/:id/past-work', { schema: schemas.pastWork }, async ({ userId, params }) =>
    wholeList(await listPastWork(app.db, await jobs.load(userId, params.id))),
  );
}
