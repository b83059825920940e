import { precompiled } from '../../database/precompiled.js';
import { BODY, recordIn, ruleColumns } from './rows.js';

const BATCH = 500;

const fillRow = precompiled((db, { id, resource, createdAt, odometerKm, amountTzs, landmark }) =>
  db
    .updateTable('records')
    .set({ createdAt, odometerKm, amountTzs, landmark })
    // Another process may have rewritten it since it was read.
    .where((eb) => eb.and({ id, resource, landmark: 'unread' })),
);

/** Works out the `ruleColumns` of rows that a migration left unread, since it may run no live rule. */
export async function fillColumns(app) {
  const unread = app.db
    .selectFrom('records')
    .select(['id', ...BODY])
    .where('landmark', '=', 'unread');
  for (;;) {
    const rows = await unread.limit(BATCH).execute();
    if (rows.length === 0) return;
    await app.transaction(async (tx) => {
      for (const row of rows)
        await fillRow(tx, { ...row, ...ruleColumns(row.resource, recordIn(row)) });
    });
  }
}
