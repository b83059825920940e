import { addIndex, key, refersTo, required, withDefault } from './frozen/columns.js';

export async function up(db) {
  await db.schema.alterTable('users').addColumn('suspendedAt', 'text').execute();
  await db.schema.alterTable('reviews').addColumn('hiddenAt', 'text').execute();

  // `userId` is the account that an act concerns. `actorId` is null for what the clock did.
  await db.schema
    .createTable('deskActs')
    .addColumn('id', 'text', key)
    .addColumn('act', 'text', required)
    .addColumn('userId', 'text')
    .addColumn('actorId', 'text')
    .addColumn('reason', 'text')
    .addColumn('detail', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'deskActs', ['userId', 'createdAt', 'id']).execute();
  await addIndex(db, 'deskActs', ['createdAt', 'id']).execute();

  // A new contact that waits for objections. `id` is the account's: it has one at a time.
  await db.schema
    .createTable('contactRequests')
    .addColumn('id', 'text', key)
    .addColumn('kind', 'text', required)
    .addColumn('value', 'text', required)
    .addColumn('former', 'text')
    .addColumn('adminId', 'text', refersTo('users.id'))
    .addColumn('warningKey', 'text', required)
    .addColumn('dueAt', 'text', required)
    .execute();

  // The approvals that a suspension took, each with the revision that it left.
  await db.schema
    .createTable('suspendedProviders')
    .addColumn('id', 'text', key)
    .addColumn('revision', 'integer', required)
    .execute();

  await db.schema
    .createTable('reviewReports')
    .addColumn('reviewId', 'text', refersTo('reviews.id'))
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('reason', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('reviewReports_key', ['reviewId', 'userId'])
    .execute();

  // Tries to hand a message to a gateway, by the hour. `problem` is that of the hour's last try.
  await db.schema
    .createTable('sendTries')
    .addColumn('channel', 'text', required)
    .addColumn('hour', 'text', required)
    .addColumn('sent', 'integer', withDefault(0))
    .addColumn('failed', 'integer', withDefault(0))
    .addColumn('problem', 'text')
    .addColumn('lastAt', 'text', required)
    .addPrimaryKeyConstraint('sendTries_key', ['channel', 'hour'])
    .execute();
}
