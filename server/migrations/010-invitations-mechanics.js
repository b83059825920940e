import { addIndex, key, refersTo, required } from './frozen/columns.js';

export async function up(db) {
  // Only those that wait for an answer.
  await db.schema
    .createTable('invitations')
    .addColumn('id', 'text', key)
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('inviterId', 'text', refersTo('users.id'))
    .addColumn('contact', 'text', required)
    .addColumn('params', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'invitations', ['subjectId', 'kind', 'contact']).unique().execute();
  await addIndex(db, 'invitations', ['contact', 'createdAt']).execute();
  await addIndex(db, 'invitations', ['inviterId']).execute();
  await addIndex(db, 'invitations', ['expiresAt']).execute();

  await db.schema
    .createTable('mechanics')
    .addColumn('id', 'text', key)
    .addColumn('garageId', 'text', refersTo('providers.id'))
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'mechanics', ['garageId', 'userId']).unique().execute();
  await addIndex(db, 'mechanics', ['userId']).execute();
}
