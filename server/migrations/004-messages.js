import { addIndex, key, required, withDefault } from './frozen/columns.js';

export async function up(db) {
  // Counts that start again at `lapsesAt`: guesses, codes asked for, and the daily SMS caps.
  await db.schema
    .createTable('allowances')
    .addColumn('id', 'text', key)
    .addColumn('used', 'integer', required)
    .addColumn('lapsesAt', 'text', required)
    .execute();
  await addIndex(db, 'allowances', ['lapsesAt']).execute();

  // Neither a code nor its contact is stored, only their keyed hashes.
  await db.schema
    .createTable('oneTimeCodes')
    .addColumn('id', 'text', key)
    .addColumn('addressee', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('guesses', 'integer', withDefault(0))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'oneTimeCodes', ['addressee']).execute();
  await addIndex(db, 'oneTimeCodes', ['expiresAt']).execute();

  // `dueAt` is null unless the message waits to be sent. A finished row keeps only its key.
  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text')
    .addColumn('channel', 'text', required)
    .addColumn('recipient', 'text')
    .addColumn('subject', 'text')
    .addColumn('text', 'text')
    .addColumn('status', 'text', required)
    .addColumn('attempts', 'integer', withDefault(0))
    .addColumn('dueAt', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'messages', ['channel', 'dueAt']).where('dueAt', 'is not', null).execute();
  await addIndex(db, 'messages', ['userId']).execute();
  await addIndex(db, 'messages', ['expiresAt']).execute();

  await addIndex(db, 'users', ['deletedAt']).where('deletedAt', 'is not', null).execute();
}
