import { notFound } from '../../../domain/refusal.js';
import { readPage } from '../../database/paging.js';

const reviews = (db) =>
  db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .innerJoin('providers', 'providers.id', 'reviews.providerId')
    .selectAll('reviews')
    .select(['users.displayName', 'providers.businessName']);

/** An author's own reviews, a provider's own, and those of any approved provider. */
const visibleTo = (db, userId) =>
  reviews(db).where((eb) =>
    eb.or({ authorId: userId, 'providers.userId': userId, verification: 'approved' }),
  );

/** Others see only the author's first name, and nothing of the job. */
function describeReview({ displayName, authorId, subjectType, subjectId, ...review }, viewerId) {
  const authorName = displayName?.split(/\s/)[0] ?? null;
  return {
    ...review,
    authorName,
    ...(authorId === viewerId && { authorId, subjectType, subjectId }),
  };
}

export async function loadReview(db, viewerId, id) {
  const row = await visibleTo(db, viewerId).where('reviews.id', '=', id).executeTakeFirst();
  if (!row) throw notFound();
  return describeReview(row, viewerId);
}

export async function listReviews(db, viewerId, { providerId, subjectType, subjectId, ...page }) {
  const mine = {
    authorId: viewerId,
    ...(subjectType && { subjectType }),
    ...(subjectId && { subjectId }),
  };
  const query = visibleTo(db, viewerId).where((eb) => eb.and(providerId ? { providerId } : mine));
  const order = { by: 'reviews.createdAt', id: 'reviews.id' };
  const { items, nextCursor } = await readPage(query, page, order);
  return { items: items.map((row) => describeReview(row, viewerId)), nextCursor };
}

const providerIdsOf = (db, userId) =>
  db.selectFrom('providers').select('id').where('userId', '=', userId);

/** Those that the person wrote, and those of their businesses, which hold their replies. */
export async function collectReviews(db, userId) {
  const rows = await reviews(db)
    .where((eb) => eb('authorId', '=', userId).or('providerId', 'in', providerIdsOf(db, userId)))
    .execute();
  return rows.map((row) => describeReview(row, userId));
}

/** The stars stay in the average; the person's words go. */
export async function eraseWords(tx, userId) {
  await tx.updateTable('reviews').set({ comment: null }).where('authorId', '=', userId).execute();
  const theirs = providerIdsOf(tx, userId);
  await tx.updateTable('reviews').set({ reply: null }).where('providerId', 'in', theirs).execute();
}
