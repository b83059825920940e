import { addIndex, key, refersTo, required } from './frozen/columns.js';

export async function up(db) {
  const add = (table, name, type) => db.schema.alterTable(table).addColumn(name, type).execute();
  await add('users', 'lastRole', 'text');
  // Not left to `sessions`, which a restore empties.
  await add('users', 'lastUsedAt', 'text');
  // When the account was last taken up again after a long pause.
  await add('users', 'returnedAt', 'text');
  // Null unless a sign-in by number waits for a second proof.
  await add('users', 'proofTries', 'integer');
  // The number with which someone else has started afresh. An operator finds the account by it.
  await add('users', 'formerPhone', 'text');
  await addIndex(db, 'users', ['formerPhone']).where('formerPhone', 'is not', null).execute();
  // Null for older sign-ins, which are not new.
  await add('sessions', 'startedAt', 'text');

  await db
    .updateTable('users')
    .set(({ selectFrom }) => ({
      lastUsedAt: selectFrom('sessions')
        .select(({ fn }) => fn.max('refreshedAt').as('at'))
        .whereRef('userId', '=', 'users.id'),
    }))
    .execute();

  // `former` is null for an added contact, and `undoUntil` unless `former` may take the change back.
  await db.schema
    .createTable('contactChanges')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('serial', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('former', 'text')
    .addColumn('byNewDevice', 'integer', required)
    .addColumn('undoUntil', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'contactChanges', ['userId', 'serial']).execute();
  await addIndex(db, 'contactChanges', ['former']).execute();
}
