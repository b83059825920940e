// Anyone reports a review, and an admin hides or keeps it. A report is a row only while it waits.
import { z } from 'zod';
import { withReason } from '../../../domain/desk.js';
import { flag, id } from '../../../domain/fields.js';
import { forbidden } from '../../../domain/refusal.js';
import { NO_CONTENT, number, pageOf, strings } from '../../answers.js';
import { pageQuery } from '../../database/paging.js';
import { recordAct } from '../desk/acts.js';
import { adminIds, requireAdmin } from '../providers/queries.js';
import { lockLivingUser } from '../sessions/users.js';
import { listForAdmin, loadReview } from './queries.js';
import { addToRating, announce, lockReview } from './writeReview.js';

const noticeKeyOf = (reviewId) => `review:${reviewId}:reported`;

async function report(app, tx, { userId, reviewId, reason }) {
  await lockLivingUser(tx, userId);
  await loadReview(tx, userId, reviewId);
  const { review } = await lockReview(tx, reviewId);
  if (review.hiddenAt) return;
  await tx
    .insertInto('reviewReports')
    .values({ reviewId, userId, reason, createdAt: app.clock.now() })
    .onConflict((conflict) => conflict.columns(['reviewId', 'userId']).doUpdateSet({ reason }))
    .execute();
  const notice = { key: noticeKeyOf(reviewId), type: 'reviewReported', link: 'admin/reviews' };
  const admins = await adminIds(tx);
  await app.notices.send(
    tx,
    admins.map((adminId) => ({ ...notice, userId: adminId })),
  );
}

async function decide(app, tx, { userId: actorId, reviewId, reason }, hides) {
  const { provider, review } = await lockReview(tx, reviewId);
  if ([provider.userId, review.authorId].includes(actorId)) throw forbidden('own_review_decision');
  const reports = tx.deleteFrom('reviewReports').where('reviewId', '=', reviewId);
  const wasReported = (await reports.executeTakeFirst()).numDeletedRows > 0;
  await app.notices.retract(tx, await adminIds(tx), noticeKeyOf(reviewId));
  const changes = hides !== Boolean(review.hiddenAt);
  if (!changes && !wasReported) return;
  const act = hides ? 'reviewHidden' : 'reviewKept';
  const userId = review.authorId;
  await recordAct(app, tx, { act, userId, actorId, reason, detail: provider.businessName });
  if (!changes) return;

  const hiddenAt = hides ? app.clock.now() : null;
  await tx.updateTable('reviews').set({ hiddenAt }).where('id', '=', reviewId).execute();
  const count = hides ? -1 : 1;
  await addToRating(app, tx, provider, { stars: count * review.stars, count });
  announce(app, tx, provider, review);
  const key = `review:${reviewId}:hidden`;
  const link = `review/${review.subjectType}/${review.subjectId}`;
  if (!hides) await app.notices.retract(tx, [userId], key);
  else await app.notices.send(tx, [{ userId, key, type: act, params: { reason }, link }]);
}

export function addModerationRoutes(app, reviewAnswer) {
  const preValidation = ({ userId }) => requireAdmin(app.db, userId);
  function addAct(path, summary, run, options) {
    const schema = { summary, params: z.object({ id }), body: withReason, response: NO_CONTENT };
    app.post(path, { schema, ...options }, async ({ userId, params, body }, reply) => {
      await app.transaction((tx) => run(tx, { userId, reviewId: params.id, ...body }));
      return reply.code(204).send();
    });
  }
  addAct('/reviews/:id/report', 'Report a review to the admins', (tx, act) => report(app, tx, act));
  const deciding = (hides) => (tx, act) => decide(app, tx, act, hides);
  addAct('/admin/reviews/:id/hide', 'Hide a review', deciding(true), { preValidation });
  addAct('/admin/reviews/:id/keep', 'Keep a review, or show it again', deciding(false), {
    preValidation,
  });

  const schema = {
    summary: 'The reported reviews, or the hidden ones',
    querystring: pageQuery.extend({ hidden: flag.default(false) }),
    response: { 200: pageOf(reviewAnswer.extend({ reportCount: number, reasons: strings })) },
  };
  app.get('/admin/reviews', { schema, preValidation }, ({ query }) => listForAdmin(app.db, query));
}
