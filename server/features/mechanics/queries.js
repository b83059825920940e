import { randomUUID } from 'node:crypto';

const mechanicsWhere = (db, columns) =>
  db
    .selectFrom('mechanics')
    .innerJoin('users', 'users.id', 'mechanics.userId')
    .innerJoin('providers', 'providers.id', 'mechanics.garageId')
    .selectAll('mechanics')
    .select(['users.displayName', 'providers.businessName'])
    .where((eb) => eb.and(columns))
    .orderBy('users.displayName')
    .orderBy('mechanics.id');

export const mechanicsOfGarage = (db, garageId) => mechanicsWhere(db, { garageId }).execute();

/** One row for each garage that this person works at. */
export const postsOfUser = (db, userId) =>
  mechanicsWhere(db, { 'mechanics.userId': userId }).execute();

export const findPost = (db, id) => mechanicsWhere(db, { 'mechanics.id': id }).executeTakeFirst();

export const findMechanic = (db, garageId, id) =>
  mechanicsWhere(db, { garageId, 'mechanics.id': id }).executeTakeFirst();

export const insertMechanic = (tx, row) =>
  tx
    .insertInto('mechanics')
    .values({ id: randomUUID(), ...row })
    .onConflict((conflict) => conflict.columns(['garageId', 'userId']).doNothing())
    .execute();

export const deleteMechanic = (tx, id) =>
  tx.deleteFrom('mechanics').where('id', '=', id).returning('id').executeTakeFirst();
