import { addIndex, mayReferTo, refersTo, required } from './frozen/columns.js';

export async function up(db) {
  await db.schema
    .createTable('notices')
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('key', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('params', 'text', required)
    .addColumn('link', 'text')
    .addColumn('fromUserId', 'text', mayReferTo('users.id'))
    .addColumn('createdAt', 'text', required)
    .addColumn('readAt', 'text')
    .addPrimaryKeyConstraint('notices_key', ['userId', 'key'])
    .execute();
  await addIndex(db, 'notices', ['userId', 'createdAt', 'id']).execute();
  await addIndex(db, 'notices', ['userId', 'readAt']).where('readAt', 'is', null).execute();
  await addIndex(db, 'notices', ['fromUserId']).where('fromUserId', 'is not', null).execute();
  await addIndex(db, 'notices', ['createdAt']).execute();
}
