// Counts that every process shares, and that start again once they lapse.

/** `{ used, lapsesAt }`, locked until the transaction ends. A new count lapses at `lapsesAt`. */
export function lockAllowance(tx, id, { now, lapsesAt }) {
  const unlessFresh = (eb, column) =>
    eb
      .case()
      .when(eb.or([eb('allowances.lapsesAt', '<=', now), eb('allowances.used', '=', 0)]))
      .then(eb.ref(`excluded.${column}`))
      .else(eb.ref(`allowances.${column}`))
      .end();
  return tx
    .insertInto('allowances')
    .values({ id, used: 0, lapsesAt })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        used: unlessFresh(eb, 'used'),
        lapsesAt: unlessFresh(eb, 'lapsesAt'),
      })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A negative `amount` gives some back. */
export const spendAllowance = (db, id, amount = 1) =>
  db
    .updateTable('allowances')
    .set((eb) => ({ used: eb('used', '+', amount) }))
    .where('id', '=', id)
    .where('used', '>=', -amount)
    .execute();

export const resetAllowances = (db, ids) =>
  db.updateTable('allowances').set({ used: 0 }).where('id', 'in', ids).execute();

export const forgetLapsedAllowances = (db, now) =>
  db.deleteFrom('allowances').where('lapsesAt', '<=', now).execute();
