// The table `toldDeadlines`: a row for each thing said to a person about a deadline that stands.
import { sql } from 'kysely';
import { inChunks } from '../../database/portable.js';

const TABLE = 'toldDeadlines';

export const topicOf = ({ userId, topic }) => `${userId} ${topic}`;
export const entryOf = ({ userId, noticeKey }) => `${userId} ${noticeKey}`;
export const itemOf = ({ key, said }) => ({ key, ...JSON.parse(said) });

export const rowsOfUser = (db, userId) =>
  db.selectFrom(TABLE).selectAll().where('userId', '=', userId);

export const rowsOfEntries = (db, userId, noticeKeys) =>
  rowsOfUser(db, userId).where('noticeKey', 'in', noticeKeys).execute();

export async function rowsOfSubjects(db, source, ids) {
  if (ids.length === 0) return [];
  const rows = db.selectFrom(TABLE).selectAll().where('subjectId', 'in', ids);
  return rows.where('source', '=', source).execute();
}

export async function add(tx, rows) {
  for (const chunk of inChunks(rows)) {
    const insert = tx.insertInto(TABLE).values(chunk);
    await insert.onConflict((conflict) => conflict.doNothing()).execute();
  }
}

export const reword = (tx, { userId, key }, said) =>
  tx
    .updateTable(TABLE)
    .set({ said: JSON.stringify(said) })
    .where((eb) => eb.and({ userId, key }))
    .returning(['userId', 'noticeKey'])
    .execute();

/** Gives the entry of each as it is now: another process may just have gathered it. */
export async function forget(tx, rows) {
  const gone = [];
  for (const { userId, key } of rows) {
    const row = tx.deleteFrom(TABLE).where((eb) => eb.and({ userId, key }));
    gone.push(...(await row.returning(['userId', 'noticeKey']).execute()));
  }
  return gone;
}

export const dueRows = (db, dueBy) =>
  db.selectFrom(TABLE).select('userId').where('dueAt', '<=', dueBy).orderBy('dueAt');

const unsentOf = (tx, userIds) =>
  tx.updateTable(TABLE).where('userId', 'in', userIds).where('dueAt', 'is not', null);

/** All that these people have not been sent. A second process waits for the rows, and finds none. */
export const claimUnsent = (tx, userIds) =>
  unsentOf(tx, userIds).set({ dueAt: null }).returningAll().execute();

export async function change(tx, userId, keys, fields) {
  for (const chunk of inChunks(keys)) {
    const rows = tx.updateTable(TABLE).where('userId', '=', userId).where('key', 'in', chunk);
    await rows.set(fields).execute();
  }
}

/** Each of these people's rows that has no entry yet is one by itself. */
export async function showSingly(tx, userIds) {
  if (userIds.length === 0) return;
  const rows = tx.updateTable(TABLE).where('userId', 'in', userIds);
  await rows
    .where((eb) => eb.and({ noticeKey: null, dueAt: null }))
    .set({ noticeKey: sql.ref('key') })
    .execute();
}

/** A person's own rows, and those of others about their vehicles. */
export async function erase(tx, userId) {
  const vehicles = tx.selectFrom('vehicles').select('id').where('ownerId', '=', userId);
  await tx.deleteFrom(TABLE).where('subjectId', 'in', vehicles).execute();
  await tx.deleteFrom(TABLE).where('userId', '=', userId).execute();
}
