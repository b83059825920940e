// Far more than a phone sends between a lost reply and its retry.
export const REMEMBERED_EDITS = 20_000;

/** Stores `{ id, refusal }` for each new edit and forgets the oldest. Needs the account's lock. */
export async function rememberResults(tx, userId, results) {
  if (results.length === 0) return;
  const { last } = await tx
    .selectFrom('editResults')
    .select((eb) => eb.fn.max('serial').as('last'))
    .where('userId', '=', userId)
    .executeTakeFirst();
  const rows = results.map((result, index) => ({ ...result, userId, serial: last + index + 1 }));
  await tx.insertInto('editResults').values(rows).execute();

  const forgetUpTo = rows.at(-1).serial - REMEMBERED_EDITS;
  if (forgetUpTo <= 0) return;
  await tx
    .deleteFrom('editResults')
    .where('userId', '=', userId)
    .where('serial', '<=', forgetUpTo)
    .execute();
}
