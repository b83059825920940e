// Far more than a phone sends between a lost reply and its retry.
export const REMEMBERED_EDITS = 20_000;

/** By id, the refusal or null of each of these edits that the account has sent before. */
export async function recallResults(tx, userId, ids) {
  const known = await tx
    .selectFrom('editResults')
    .select(['id', 'refusal'])
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return new Map(known.map(({ id, refusal }) => [id, JSON.parse(refusal)]));
}

/** Stores `{ id, refusal }` for each new edit and forgets the oldest. Needs the account's lock. */
export async function rememberResults(tx, userId, results) {
  if (results.length === 0) return;
  const { last } = await tx
    .selectFrom('editResults')
    .select((eb) => eb.fn.max('serial').as('last'))
    .where('userId', '=', userId)
    .executeTakeFirst();
  const rows = results.map(({ id, refusal }, index) => ({
    userId,
    id,
    refusal: refusal && JSON.stringify(refusal),
    serial: last + index + 1,
  }));
  await tx.insertInto('editResults').values(rows).execute();

  const forgetUpTo = rows.at(-1).serial - REMEMBERED_EDITS;
  if (forgetUpTo <= 0) return;
  await tx
    .deleteFrom('editResults')
    .where('userId', '=', userId)
    .where('serial', '<=', forgetUpTo)
    .execute();
}
