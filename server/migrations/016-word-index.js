import { sql } from 'kysely';
import { addIndex, required } from './frozen/columns.js';

export async function up(db, { dialect }) {
  // A prefix is a range only in byte order.
  const byteOrdered = dialect === 'sqlite' ? 'text' : sql`text collate "C"`;
  await db.schema
    .createTable('indexedWords')
    .addColumn('scope', 'text', required)
    .addColumn('word', byteOrdered, required)
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('indexedWords_key', ['scope', 'word', 'id'])
    .$call((table) => (dialect === 'sqlite' ? table.modifyEnd(sql`without rowid`) : table))
    .execute();
  await addIndex(db, 'indexedWords', ['id']).execute();
}
