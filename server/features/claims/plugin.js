// A walk-in customer keeps a finished job in their vehicle's record: by the job's link, or by an offer.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { id, optional, plate } from '../../../domain/fields.js';
import { notFound } from '../../../domain/refusal.js';
import { dateInTanzania } from '../../../domain/time.js';
import { boolean, NO_CONTENT, numberOrNull, string, stringOrNull } from '../../answers.js';
import { tokenParams } from '../../pages/servePages.js';
import { findJobByToken } from '../bills/queries.js';
import { findOwnProvider, findProvider } from '../providers/queries.js';
import { commitThenRefuse } from '../signIn/codes.js';
import { claimJob, findJob, lockForClaim, previewClaim } from './claim.js';
import { keepCard } from './keepCard.js';
import {
  addressingOffers,
  checkPlate,
  closeOfferOf,
  endingOffers,
  eraseOffers,
  followJobCard,
  requireOffer,
} from './offers.js';

const place = z.object({ vehicleId: stringOrNull, recordId: stringOrNull });
const work = z.object({
  ...{ plate: string, description: string },
  ...{ odometerKm: numberOrNull, costTzs: numberOrNull },
});
const preview = place.extend({
  garageName: stringOrNull,
  date: string,
  work: work.nullable(),
  isKept: boolean,
});

const params = z.object({ id });
const schemas = {
  previewLink: {
    summary: "What keeping the job of this link would add to my vehicle's record",
    ...{ body: tokenParams, response: { 200: preview } },
  },
  claimLink: {
    summary: "Keep the job of this link in my vehicle's record, adding the vehicle if need be",
    ...{ body: tokenParams, response: { 200: place } },
  },
  offer: {
    summary: 'A job offered to my phone number; `work` is null unless I had a vehicle of its plate',
    ...{ params, response: { 200: preview } },
  },
  accept: {
    summary: "Keep an offered job in my vehicle's record",
    ...{ params, body: z.object({ plate: optional(plate) }), response: { 200: place } },
  },
  decline: { summary: 'Decline an offered job', params, response: NO_CONTENT },
};

async function claims(app) {
  const { db } = app;
  const viewerOf = ({ userId }) => ({ userId, now: app.clock.now() });

  async function read(jobId) {
    const job = await findJob(db, jobId);
    return { job, provider: await findProvider(db, job.garageId) };
  }

  async function requireLinked(tx, { token }) {
    const job = await findJobByToken(tx, token);
    if (!job) throw notFound();
    return job.id;
  }

  async function claim(tx, viewer, found) {
    const kept = await claimJob(app, tx, viewer, found);
    await closeOfferOf(app, tx, found.job.id);
    return kept;
  }

  // The token comes in a body, which no log holds.
  app.post('/job-claims/preview', { schema: schemas.previewLink }, async (request) =>
    previewClaim(db, viewerOf(request), await read(await requireLinked(db, request.body))),
  );

  app.post('/job-claims', { schema: schemas.claimLink }, (request) =>
    app.transaction(async (tx) => {
      const viewer = viewerOf(request);
      const found = await lockForClaim(app, tx, viewer, await requireLinked(tx, request.body));
      // The garage may have erased the link while we waited for the lock.
      await requireLinked(tx, request.body);
      return claim(tx, viewer, found);
    }),
  );

  app.get('/record-offers/:id', { schema: schemas.offer }, async (request) => {
    const offer = await requireOffer(db, request, request.params.id);
    const found = await read(offer.bookingId);
    if (offer.knowsPlate) return previewClaim(db, viewerOf(request), found);
    return {
      ...{ garageName: found.provider.businessName, date: dateInTanzania(found.job.endedAt) },
      ...{ work: null, vehicleId: null, recordId: null, isKept: false },
    };
  });

  async function lockOffer(tx, request) {
    const find = () => requireOffer(tx, request, request.params.id);
    const found = await lockForClaim(app, tx, viewerOf(request), (await find()).bookingId);
    return { found, offer: await find() };
  }

  app.post('/record-offers/:id/accept', { schema: schemas.accept }, (request) =>
    commitThenRefuse(app, async (tx) => {
      const { offer, found } = await lockOffer(tx, request);
      const refusal = await checkPlate(app, tx, offer, found.job, request.body.plate);
      return refusal ?? claim(tx, viewerOf(request), found);
    }),
  );

  app.delete('/record-offers/:id', { schema: schemas.decline }, async (request, reply) => {
    await app.transaction(async (tx) =>
      closeOfferOf(app, tx, (await lockOffer(tx, request)).offer.bookingId),
    );
    return reply.code(204).send();
  });

  app.bills.addToPage(keepCard);
  app.bookings.onSaved((tx, job, before) => followJobCard(app, tx, job, before));
  app.timedWork.addForRows('addressing record offers', addressingOffers(app));
  app.timedWork.addForRows('ending record offers', endingOffers(app));

  app.accountData.register('jobClaims', {
    collect: (tx, userId) =>
      tx.selectFrom('jobClaims').select(['id', 'createdAt']).where('userId', '=', userId).execute(),
    async erase(tx, userId) {
      await tx
        .updateTable('jobClaims')
        .set({ userId: null })
        .where('userId', '=', userId)
        .execute();
      await eraseOffers(app, tx, (eb) => eb('userId', '=', userId));
      const garage = await findOwnProvider(tx, userId, 'garage');
      if (!garage) return;
      const jobIds = tx.selectFrom('bookings').select('id').where('garageId', '=', garage.id);
      await eraseOffers(app, tx, (eb) => eb('bookingId', 'in', jobIds));
    },
  });
}

export default fp(claims, { name: 'claims', dependencies: ['bookings', 'bills', 'notices'] });
