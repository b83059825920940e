import { addIndex, key, refersTo, required, withDefault } from './frozen/columns.js';

export async function up(db) {
  await db.schema
    .createTable('files')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', refersTo('users.id'))
    .addColumn('type', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('previewCount', 'integer', withDefault(0))
    .addColumn('previewProblem', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'files', ['ownerId']).execute();
}
