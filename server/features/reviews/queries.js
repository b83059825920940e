import { notFound } from '../../../domain/refusal.js';
import { readPage } from '../../database/paging.js';

const ORDER = { by: 'reviews.createdAt', id: 'reviews.id' };
const REASONS_SHOWN = 5;

const reviews = (db) =>
  db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .innerJoin('providers', 'providers.id', 'reviews.providerId')
    .selectAll('reviews')
    .select(['users.displayName', 'providers.businessName']);

/** An author's own reviews, a provider's own, and those of any approved provider. Only its author sees a hidden one. */
const visibleTo = (db, userId) =>
  reviews(db).where((eb) =>
    eb('authorId', '=', userId).or(
      eb.or({ 'providers.userId': userId, verification: 'approved' }).and('hiddenAt', 'is', null),
    ),
  );

/** Others see only the author's first name, and nothing of the job. */
function describeReview(row, viewerId) {
  const { displayName, authorId, subjectType, subjectId, hiddenAt, ...review } = row;
  const authorName = displayName?.split(/\s/)[0] ?? null;
  return {
    ...review,
    authorName,
    ...(authorId === viewerId && { authorId, subjectType, subjectId }),
    ...(hiddenAt && { hiddenAt }),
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
  const visible = visibleTo(db, viewerId);
  const query = providerId
    ? visible.where('providerId', '=', providerId).where('hiddenAt', 'is', null)
    : visible.where((eb) => eb.and(mine));
  const { items, nextCursor } = await readPage(query, page, ORDER);
  return { items: items.map((row) => describeReview(row, viewerId)), nextCursor };
}

async function reportsOf(db, reviewId) {
  const reports = db.selectFrom('reviewReports').where('reviewId', '=', reviewId);
  const counted = reports.select(({ fn }) => fn.countAll().as('reportCount'));
  const first = await reports.select('reason').orderBy('createdAt').limit(REASONS_SHOWN).execute();
  return { ...(await counted.executeTakeFirst()), reasons: first.map(({ reason }) => reason) };
}

export async function listForAdmin(db, { hidden, ...page }) {
  const query = hidden
    ? reviews(db).where('hiddenAt', 'is not', null)
    : reviews(db).where('reviews.id', 'in', db.selectFrom('reviewReports').select('reviewId'));
  const { items, nextCursor } = await readPage(query, page, ORDER);
  const withReports = async (row) => ({ ...describeReview(row), ...(await reportsOf(db, row.id)) });
  return { items: await Promise.all(items.map(withReports)), nextCursor };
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
