import { later, toInstant } from '../../../domain/time.js';
import { livingRecords } from './queries.js';

/**
 * A new paper's `createdAt`: after every other paper of its vehicle. Cover depends on which was
 * entered first, and the edits of one sync share an instant.
 */
export async function paperEntryTime(db, vehicleId, now) {
  const last = await livingRecords(db)
    .select('sortKey')
    .where((eb) => eb.and({ vehicleId, resource: 'documents' }))
    .orderBy('sortKey', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.sortKey >= toInstant(now) ? later(last.sortKey, 1) : toInstant(now);
}
