// One review for each completed job. A feature names its kind of job (plugin dependency: 'reviews'):
//
//   app.reviews.subject('booking', async (tx, id) => ({ ownerId, providerId, completed }));
//
// Give undefined for an unknown id, and `ownBusiness: true` when the owner works for that provider.
import fp from 'fastify-plugin';
import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { replyFields, reviewFields, subjectFields } from '../../../domain/providers/reviews.js';
import { number, pageOf, string, stringOrNull } from '../../answers.js';
import { pageQuery } from '../../database/paging.js';
import { refuseChangedCreate } from '../../database/repeats.js';
import { createSubjects } from '../jobs/subjects.js';
import { lockLivingUser } from '../sessions/users.js';
import { addModerationRoutes } from './moderation.js';
import { collectReviews, eraseWords, listReviews, loadReview } from './queries.js';
import { createReview, editReview } from './writeReview.js';

const reviewAnswer = z.object({
  id: string,
  providerId: string,
  businessName: stringOrNull,
  authorName: stringOrNull,
  stars: number,
  comment: stringOrNull,
  reply: stringOrNull,
  createdAt: string,
  editedAt: stringOrNull,
  // For its author alone.
  authorId: string.optional(),
  subjectType: string.optional(),
  subjectId: string.optional(),
  hiddenAt: string.optional(),
});

const params = z.object({ id });
const schemas = {
  list: {
    summary: "A provider's reviews, or without providerId my own",
    querystring: pageQuery.merge(subjectFields.extend({ providerId: id }).partial()),
    response: { 200: pageOf(reviewAnswer) },
  },
  one: { summary: 'A review', params, response: { 200: reviewAnswer } },
  create: {
    summary: 'Review a completed job of mine, once',
    body: reviewFields.merge(subjectFields).extend({ id: id.optional() }),
    response: { 201: reviewAnswer },
  },
  edit: {
    summary: 'Change my review, or reply as the provider',
    params,
    body: reviewFields.partial().merge(replyFields),
    response: { 200: reviewAnswer },
  },
};

async function reviews(app) {
  const subjects = createSubjects();
  app.decorate('reviews', { subject: subjects.register });

  app.get('/reviews', { schema: schemas.list }, ({ userId, query }) =>
    listReviews(app.db, userId, query),
  );
  app.get('/reviews/:id', { schema: schemas.one }, (request) =>
    loadReview(app.db, request.userId, request.params.id),
  );
  app.post('/reviews', { schema: schemas.create }, async ({ userId, body }, reply) => {
    const reviewId = await app.transaction(async (tx) => {
      await lockLivingUser(tx, userId);
      await refuseChangedCreate(tx, userId, 'reviews', body);
      return createReview(app, tx, {
        authorId: userId,
        subject: await subjects.load(tx, body),
        body,
      });
    });
    return reply.code(201).send(await loadReview(app.db, userId, reviewId));
  });
  app.patch('/reviews/:id', { schema: schemas.edit }, async (request) => {
    const { userId, body } = request;
    await app.transaction((tx) => editReview(app, tx, { userId, id: request.params.id, body }));
    return loadReview(app.db, userId, request.params.id);
  });

  addModerationRoutes(app, reviewAnswer);

  app.accountData.register('reviews', { collect: collectReviews, erase: eraseWords });
  app.accountData.register('reviewReports', {
    collect: (db, userId) =>
      db.selectFrom('reviewReports').selectAll().where('userId', '=', userId).execute(),
    erase: (tx, userId) => tx.deleteFrom('reviewReports').where('userId', '=', userId).execute(),
  });
}

export default fp(reviews, { name: 'reviews' });
