import { z } from 'zod';
import { bookingFields, completionFields, reasonField } from '../../../domain/bookings/fields.js';
import { quoteFields } from '../../../domain/bookings/quotes.js';
import { bookingStatuses } from '../../../domain/bookings/statuses.js';
import { choice, id, instant, optional } from '../../../domain/fields.js';
import { bookingChanges } from './changes.js';
import { listPastWork } from './dashboard.js';

const params = z.object({ id });
const schemas = {
  request: {
    summary: 'Ask a garage for a slot',
    body: bookingFields.extend({ id: id.optional(), garageId: id }),
  },
  change: {
    summary: "Move a booking's status, change its slot, or assign its mechanic",
    params,
    body: completionFields
      .partial()
      .extend({
        status: choice(bookingStatuses.statuses).optional(),
        reason: reasonField,
        slotStart: instant.optional(),
        mechanicId: optional(id),
      })
      .refine((body) => body.status || body.slotStart || body.mechanicId !== undefined, {
        path: ['status'],
        message: 'required',
      }),
  },
  askToCancel: {
    summary: 'Ask the garage to cancel my booking',
    params,
    body: z.object({ reason: reasonField }),
  },
  quote: {
    summary: 'Send a quote for the whole job, in place of an unanswered one',
    params,
    body: quoteFields.extend({ id: id.optional() }),
  },
  answer: {
    summary: 'Approve or decline a quote',
    params: params.extend({ quoteId: id }),
    body: z.object({ status: choice(['approved', 'declined']) }),
  },
  pastWork: { summary: "This garage's earlier work on the booked vehicle", params },
};

export default async function bookingRoutes(app, { jobs }) {
  const changes = bookingChanges(app, jobs);

  /** Applies a change to the locked booking, and gives the booking as it then is. */
  async function apply({ userId, params }, change, input) {
    await app.transaction(async (tx) => change(tx, await jobs.lock(tx, userId, params.id), input));
    return jobs.load(userId, params.id);
  }

  app.post('/bookings', { schema: schemas.request }, async ({ userId, body }, reply) => {
    const booking = await app.transaction((tx) => changes.request(tx, userId, body));
    return reply.code(201).send(await jobs.load(userId, booking.id));
  });
  app.patch('/bookings/:id', { schema: schemas.change }, (request) =>
    apply(request, changes.change, request.body),
  );
  app.post('/bookings/:id/cancel-request', { schema: schemas.askToCancel }, (request) =>
    apply(request, changes.askToCancel, request.body),
  );
  app.post('/bookings/:id/quotes', { schema: schemas.quote }, async (request, reply) =>
    reply.code(201).send(await apply(request, changes.sendQuote, request.body)),
  );
  app.patch('/bookings/:id/quotes/:quoteId', { schema: schemas.answer }, (request) =>
    apply(request, changes.answer, { id: request.params.quoteId, ...request.body }),
  );
  app.get('/bookings/:id/past-work', { schema: schemas.pastWork }, async ({ userId, params }) => ({
    items: await listPastWork(app.db, await jobs.load(userId, params.id)),
    nextCursor: null,
  }));
}
