import { randomUUID } from 'node:crypto';
import { averageRating } from '../providers/views.js';

const mechanicsWhere = (db, columns) =>
  db
    .selectFrom('mechanics')
    .innerJoin('users', 'users.id', 'mechanics.userId')
    .innerJoin('providers', 'providers.id', 'mechanics.garageId')
    .select(['mechanics.id', 'garageId', 'mechanics.userId', 'mechanics.createdAt'])
    .select(['users.displayName', 'providers.businessName'])
    .where((eb) => eb.and({ ...columns, endedAt: null }))
    .orderBy('users.displayName')
    .orderBy('mechanics.id');

export const mechanicsOfGarage = (db, garageId) => mechanicsWhere(db, { garageId }).execute();

/** One row for each garage that this person works at. */
export const postsOfUser = (db, userId) =>
  mechanicsWhere(db, { 'mechanics.userId': userId }).execute();

export const findPost = (db, id) => mechanicsWhere(db, { 'mechanics.id': id }).executeTakeFirst();

export const findMechanic = (db, garageId, id) =>
  mechanicsWhere(db, { garageId, 'mechanics.id': id }).executeTakeFirst();

/** A mechanic's rating is that of the reviews of the bookings that they were assigned. */
export async function withRatings(db, mechanics) {
  if (mechanics.length === 0) return [];
  const ids = mechanics.map(({ id }) => id);
  // Not a join, which SQLite would start from every review.
  const stars = db
    .selectFrom('reviews')
    .select('stars')
    .where('subjectType', '=', 'booking')
    .whereRef('subjectId', '=', 'bookings.id');
  const totals = await db
    .selectFrom('bookings')
    .select('mechanicId')
    .select(({ fn }) => [fn.sum(stars).as('starsTotal'), fn.count(stars).as('ratingCount')])
    .where('mechanicId', 'in', ids)
    .groupBy('mechanicId')
    .execute();
  return mechanics.map((mechanic) => {
    const total = totals.find(({ mechanicId }) => mechanicId === mechanic.id) ?? { ratingCount: 0 };
    return { ...mechanic, ratingAvg: averageRating(total), ratingCount: total.ratingCount };
  });
}

/** One who comes back has their old post, with its jobs and rating. */
export const insertMechanic = (tx, row) =>
  tx
    .insertInto('mechanics')
    .values({ id: randomUUID(), ...row })
    .onConflict((conflict) =>
      conflict
        .columns(['garageId', 'userId'])
        .doUpdateSet({ endedAt: null, createdAt: row.createdAt })
        .where('mechanics.endedAt', 'is not', null),
    )
    .execute();

/** The row stays, to name who did past jobs. */
export const endPost = (tx, id, endedAt) =>
  tx
    .updateTable('mechanics')
    .set({ endedAt })
    .where((eb) => eb.and({ id, endedAt: null }))
    .returning('id')
    .executeTakeFirst();

export const erasePosts = (tx, userId) =>
  tx.deleteFrom('mechanics').where('userId', '=', userId).execute();
