import { randomBytes } from 'node:crypto';
import { addIndex, key, refersTo, required, withDefault } from './frozen/columns.js';

export async function up(db) {
  await db.schema
    .createTable('settings')
    .addColumn('id', 'text', key)
    .addColumn('value', 'text', required)
    .execute();
  await db
    .insertInto('settings')
    .values([
      { id: 'signingSecret', value: randomBytes(32).toString('hex') },
      // Part of every sync cursor. A restore changes it, so that phones pull everything again.
      { id: 'syncEpoch', value: randomBytes(8).toString('hex') },
    ])
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('displayName', 'text')
    .addColumn('phone', 'text', (column) => column.unique())
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('language', 'text', withDefault('en'))
    .addColumn('reminderLeadDays', 'integer', withDefault(14))
    .addColumn('remindersOnDevice', 'integer', withDefault(1))
    .addColumn('remindersBySms', 'integer', withDefault(1))
    .addColumn('remindersByEmail', 'integer', withDefault(1))
    .addColumn('updatesBySms', 'integer', withDefault(0))
    .addColumn('requestsBySms', 'integer', withDefault(1))
    .addColumn('recordVersion', 'bigint', withDefault(0))
    .addColumn('recordCount', 'integer', withDefault(0))
    .addColumn('createdAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .execute();

  await db.schema
    .createTable('userRoles')
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('role', 'text', required)
    .addPrimaryKeyConstraint('userRoles_key', ['userId', 'role'])
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('generation', 'integer', withDefault(0))
    .addColumn('refreshedAt', 'text', required)
    .addColumn('revokedAt', 'text')
    .execute();
  await addIndex(db, 'sessions', ['userId']).execute();
  await addIndex(db, 'sessions', ['revokedAt']).execute();
}
