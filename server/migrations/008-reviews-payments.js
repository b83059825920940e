import { addIndex, key, refersTo, required } from './frozen/columns.js';

const aboutSubject = (db, table) =>
  db.schema
    .createTable(table)
    .addColumn('id', 'text', key)
    .addColumn('providerId', 'text', refersTo('providers.id'))
    .addColumn('subjectType', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addUniqueConstraint(`${table}_subject`, ['subjectType', 'subjectId']);

export async function up(db) {
  await aboutSubject(db, 'reviews')
    .addColumn('authorId', 'text', refersTo('users.id'))
    .addColumn('stars', 'integer', required)
    .addColumn('comment', 'text')
    .addColumn('reply', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('editedAt', 'text')
    .execute();
  await addIndex(db, 'reviews', ['providerId', 'createdAt', 'id']).execute();
  await addIndex(db, 'reviews', ['authorId', 'createdAt', 'id']).execute();

  await aboutSubject(db, 'payments')
    .addColumn('payerId', 'text', refersTo('users.id'))
    .addColumn('amountTzs', 'bigint', required)
    .addColumn('method', 'text', required)
    .addColumn('recordedBy', 'text', refersTo('users.id'))
    .addColumn('at', 'text', required)
    .execute();
  await addIndex(db, 'payments', ['providerId', 'at', 'id']).execute();
  await addIndex(db, 'payments', ['payerId', 'at', 'id']).execute();
}
