// The way in to a garage's own jobs. Each is a booking, so /bookings/:id/… serves the rest.
import { z } from 'zod';
import { changeFields } from '../../../domain/bookings/fields.js';
import { jobCardFields } from '../../../domain/bookings/jobCards.js';
import { choice, id, instant, optional } from '../../../domain/fields.js';
import { pageOf } from '../../answers.js';
import { jobPageQuery } from '../jobs/reads.js';
import { assertJobCard, jobCards } from './jobCards.js';

const base = '/job-cards';
const schemas = {
  write: {
    summary: 'Write a job for a walk-in, or with a slot for a phone call',
    body: jobCardFields.extend({ id: id.optional(), slotStart: optional(instant) }),
  },
  list: {
    summary: "My garage's job cards",
    querystring: jobPageQuery.extend({ state: choice(['open', 'ended']).optional() }),
  },
  one: { summary: 'One of my job cards', params: z.object({ id }) },
  change: {
    summary: 'Correct a job card, or change it as an accepted booking is changed',
    body: changeFields.merge(jobCardFields.omit({ description: true }).partial()),
  },
};

export default async function jobCardRoutes(app, { jobs, changes }) {
  const cards = jobCards(app, jobs);

  async function change(tx, found, { body }) {
    assertJobCard(found.job);
    const { plate, customerName, customerPhone, photoUrls, ...asked } = body;
    // On finishing, these two are what was done and the reading then.
    const { description, odometerKm } = body.status === 'completed' ? {} : body;
    const details = { plate, customerName, customerPhone, photoUrls, description, odometerKm };
    const job = await cards.correct(tx, found, details);
    await changes.change(tx, { ...found, job }, asked);
  }

  const answering = (schema, answer) => ({ schema: { ...schema, response: { 200: answer } } });
  const write = (tx, { userId, body }) => cards.write(tx, userId, body);

  jobs.serveCreate(schemas.write, write, { base });
  jobs.serveChange(schemas.change, change, { base });
  app.get(base, answering(schemas.list, pageOf(jobs.answer)), ({ userId, query }) =>
    jobs.list(app.db, userId, { ...query, as: 'garage', onlyJobCards: true }),
  );
  app.get(`${base}/:id`, answering(schemas.one, jobs.answer), async ({ userId, params }) =>
    assertJobCard(await jobs.load(userId, params.id)),
  );
}
