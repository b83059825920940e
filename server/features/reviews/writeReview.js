import { randomUUID } from 'node:crypto';
import { conflict, forbidden, notFound } from '../../../domain/refusal.js';
import { lockRow } from '../../database/portable.js';
import { findRepeatedCreate } from '../../database/repeatedCreate.js';
import { assertApproved, updateProvider } from '../providers/queries.js';
import { findAbout } from '../jobs/subjects.js';

// Totals are whole numbers changed under the provider's lock, so the average cannot drift.
export async function addToRating(app, tx, provider, { stars, count }) {
  await updateProvider(tx, provider.id, {
    starsTotal: provider.starsTotal + stars,
    ratingCount: provider.ratingCount + count,
  });
  app.events.publish(tx, [provider.userId], 'provider.updated', { id: provider.id });
}

export const announce = (app, tx, provider, { id, authorId }) =>
  app.events.publish(tx, [provider.userId, authorId], 'review.updated', { id });

/** Gives the review's id. */
export async function createReview(app, tx, { authorId, subject, body }) {
  if (subject.ownerId !== authorId) throw notFound();
  if (!subject.completed || !subject.providerId) throw conflict('review_too_early');
  const provider = await lockRow(tx, 'providers', subject.providerId);
  if (provider.userId === authorId || subject.ownBusiness) throw forbidden('own_business_review');
  const repeated = await findRepeatedCreate(tx, 'reviews', body.id, ['authorId', authorId]);
  if (repeated?.subjectId === body.subjectId) return repeated.id;
  if (await findAbout(tx, 'reviews', body)) throw conflict('already_reviewed');

  const id = body.id ?? randomUUID();
  const review = { ...body, id, authorId, providerId: provider.id, createdAt: app.clock.now() };
  await tx.insertInto('reviews').values(review).execute();
  await addToRating(app, tx, provider, { stars: review.stars, count: 1 });
  announce(app, tx, provider, review);
  await app.notices.send(tx, [
    {
      userId: provider.userId,
      key: `review:${id}`,
      type: 'reviewReceived',
      params: { stars: review.stars },
      link: `reviews/of/${provider.id}`,
    },
  ]);
  return id;
}

export async function lockReview(tx, id) {
  const named = tx.selectFrom('reviews').select('providerId').where('id', '=', id);
  const { providerId } = (await named.executeTakeFirst()) ?? {};
  if (!providerId) throw notFound();
  const provider = await lockRow(tx, 'providers', providerId);
  return { provider, review: await lockRow(tx, 'reviews', id) };
}

/** The author changes `stars` and `comment`; the provider, `reply`. */
export async function editReview(app, tx, { userId, id, body: { reply, ...opinion } }) {
  const { provider, review } = await lockReview(tx, id);
  const save = (columns) => tx.updateTable('reviews').set(columns).where('id', '=', id).execute();

  if (userId === review.authorId) {
    if (reply !== undefined) throw forbidden();
    if (Object.entries(opinion).every(([name, value]) => value === review[name])) return;
    await save({ ...opinion, editedAt: app.clock.now() });
    const stars = (opinion.stars ?? review.stars) - review.stars;
    if (!review.hiddenAt) await addToRating(app, tx, provider, { stars, count: 0 });
  } else if (userId === provider.userId && !review.hiddenAt) {
    assertApproved(provider);
    if (reply === undefined || Object.keys(opinion).length > 0) throw forbidden();
    await save({ reply });
    const notice = {
      userId: review.authorId,
      key: `review:${id}:reply`,
      type: 'reviewAnswered',
      fromUserId: userId,
      params: { business: provider.businessName },
      link: `review/${review.subjectType}/${review.subjectId}`,
    };
    if (reply) await app.notices.send(tx, [notice]);
  } else {
    throw notFound();
  }
  announce(app, tx, provider, review);
}
