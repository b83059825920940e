import { z } from 'zod';
import { amendmentFields } from '../../../domain/bookings/amendment.js';
import { id } from '../../../domain/fields.js';
import { notInFuture } from '../../../domain/records/resources/defineResource.js';
import { forbidden, invalid } from '../../../domain/refusal.js';
import { dateInTanzania } from '../../../domain/time.js';
import { number, numberOrNull, pageOf, string, stringOrNull } from '../../answers.js';
import { wholeList } from '../../database/paging.js';
import { followAttestation } from '../bills/bills.js';
import { amendAttestation } from './attest.js';
import { versionsOf } from './queries.js';

const version = z.object({
  bookingId: string,
  version: number,
  action: string,
  at: string,
  reason: stringOrNull,
  garageId: string,
  garageName: stringOrNull,
  plate: stringOrNull,
  make: stringOrNull,
  model: stringOrNull,
  date: string,
  odometerKm: numberOrNull,
  description: string,
  kinds: z.array(string),
});

const listSchema = {
  summary: 'Each version of what the garage attested of a job, oldest first',
  params: z.object({ id }),
  response: { 200: pageOf(version) },
};
const amendSchema = {
  summary: 'Correct what my garage attested of a finished job',
  body: amendmentFields.partial(),
};

export default async function attestationRoutes(app) {
  const { jobs } = app.bookings;

  app.get('/bookings/:id/attestation', { schema: listSchema }, async ({ userId, params }) => {
    const job = await jobs.load(userId, params.id);
    return wholeList(await versionsOf(app.db, job.id));
  });

  async function amend(tx, found, { body }) {
    if (!found.parties.includes('provider')) throw forbidden();
    const problems = notInFuture(body, dateInTanzania(app.clock.now()));
    if (problems) throw invalid(problems);
    const kinds = body.kinds && [...new Set(body.kinds)];
    if (!(await amendAttestation(app, tx, found, { ...body, kinds }))) return;
    const { odometerKm = found.job.odometerKm, description = found.job.description } = body;
    await followAttestation(app, tx, found.job);
    await jobs.update(tx, found.job, { odometerKm, description });
  }
  jobs.serveChange(amendSchema, amend, { path: '/attestation' });
}
