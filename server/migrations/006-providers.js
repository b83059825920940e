import { sql } from 'kysely';
import { addIndex, key, mayReferTo, refersTo, required, withDefault } from './frozen/columns.js';

export async function up(db) {
  // Name, address, phone and licence are cleared when the account is deleted.
  await db.schema
    .createTable('providers')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', refersTo('users.id'))
    .addColumn('role', 'text', required)
    .addColumn('businessName', 'text')
    .addColumn('address', 'text')
    .addColumn('phone', 'text')
    .addColumn('searchText', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('band', 'integer', required)
    .addColumn('x', 'double precision', required)
    .addColumn('y', 'double precision', required)
    .addColumn('z', 'double precision', required)
    .addColumn('licenceFileId', 'text', mayReferTo('files.id'))
    .addColumn('licenceClasses', 'text')
    .addColumn('licenceExpiryDate', 'text')
    .addColumn('verification', 'text', required)
    .addColumn('decision', 'text')
    .addColumn('rejectReason', 'text')
    .addColumn('revision', 'integer', withDefault(1))
    .addColumn('starsTotal', 'integer', withDefault(0))
    .addColumn('ratingCount', 'integer', withDefault(0))
    .addColumn('onDuty', 'integer', withDefault(0))
    .addColumn('lastLat', 'double precision')
    .addColumn('lastLng', 'double precision')
    .addColumn('lastSeenAt', 'text')
    .addColumn('appliedAt', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .execute();
  await addIndex(db, 'providers', ['userId', 'role']).unique().execute();
  await addIndex(db, 'providers', ['role', 'verification', 'band', 'lng', 'x', 'y', 'z']).execute();
  await addIndex(db, 'providers', ['verification', 'appliedAt', 'id']).execute();
  await addIndex(db, 'providers', ['licenceFileId']).execute();
  await addIndex(db, 'providers', ['onDuty', 'lastSeenAt'])
    .where(sql.ref('onDuty'), '=', 1)
    .execute();

  await db.schema
    .createTable('providerDecisions')
    .addColumn('providerId', 'text', refersTo('providers.id'))
    .addColumn('revision', 'integer', required)
    .addColumn('decision', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('businessName', 'text')
    .addColumn('decidedBy', 'text', refersTo('users.id'))
    .addColumn('at', 'text', required)
    .addPrimaryKeyConstraint('providerDecisions_key', ['providerId', 'revision'])
    .execute();

  await addIndex(db, 'userRoles', ['role']).execute();
}
