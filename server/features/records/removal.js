// Rows go a batch to a transaction, so that a large account holds nobody up.
import { sql } from 'kysely';

const BATCH = 200;
const BATCHES_AT_A_GO = 25;

/** Removes a batch of the rows that meet `condition`. `living` of them were not deleted already. */
export async function removeSomeRows(tx, condition) {
  const some = tx.selectFrom('records').select(['id', 'resource']).where(condition).limit(BATCH);
  const removed = await tx
    .deleteFrom('records')
    .where(sql`(id, resource)`, 'in', some)
    .returning((eb) => eb('body', 'is not', null).as('wasLiving'))
    .execute();
  return {
    living: removed.filter(({ wasLiving }) => wasLiving).length,
    isAll: removed.length < BATCH,
  };
}

async function removeSomePurgedIds(tx, ownerId) {
  const some = tx.selectFrom('purgedIds').select('id').where('ownerId', '=', ownerId).limit(BATCH);
  const removed = await tx
    .deleteFrom('purgedIds')
    .where('id', 'in', some)
    .returning('id')
    .execute();
  return removed.length < BATCH;
}

/** With its vehicles gone, nobody can reach the account's records. */
export async function erase(tx, userId) {
  await tx.deleteFrom('vehicles').where('ownerId', '=', userId).execute();
  for (const table of ['vehicleGrants', 'editResults']) {
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await removeSomeRows(tx, (eb) => eb('ownerId', '=', userId));
}

/** Goes on with what `erase` left of a deleted account. True while some is still left. */
export async function eraseMore(app, userId) {
  const step = async (tx) =>
    (await removeSomeRows(tx, (eb) => eb('ownerId', '=', userId))).isAll &&
    removeSomePurgedIds(tx, userId);
  for (let batch = 0; batch < BATCHES_AT_A_GO; batch += 1) {
    if (await app.transaction(step)) return false;
  }
  return true;
}
