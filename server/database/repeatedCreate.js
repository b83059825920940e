import { conflict } from '../../domain/refusal.js';

/**
 * The row that this user already made under the `id` that a create brings, if any: a double tap or
 * a lost reply must not make a second. Call it after taking the transaction's lock.
 */
export async function findRepeatedCreate(tx, table, id, [userColumn, userId]) {
  if (!id) return undefined;
  const row = await tx.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  if (row && row[userColumn] !== userId) throw conflict('id_taken');
  return row;
}
