import { DAY, later } from '../../../domain/time.js';
import { inChunks } from '../../database/portable.js';
import { removeStoredFile } from './fileStore.js';
import { markUnsettled } from './unsettled.js';

// Long enough for the edit that will name an upload to arrive. A later one uploads it again.
const GRACE = DAY;
const BATCH = 500;

/** A query for the ids of the files that no holder names. */
export const unheldFiles = (app, db) =>
  app.files.holders.reduce(
    (query, { table, column }) =>
      query.where(({ not, exists, selectFrom }) =>
        not(
          exists(selectFrom(table).select(column).whereRef(`${table}.${column}`, '=', 'files.id')),
        ),
      ),
    db.selectFrom('files').select('files.id'),
  );

/** Removes a batch of the unheld files that meet `condition`, and gives their number. */
async function removeUnheld(app, condition) {
  const removed = await app.transaction(async (tx) => {
    const ids = unheldFiles(app, tx).where(condition).limit(BATCH);
    const files = await tx.deleteFrom('files').where('id', 'in', ids).returning('id').execute();
    return Promise.all(files.map(async (file) => [file, await markUnsettled(app, file)]));
  });
  for (const [file, markSettled] of removed) {
    await removeStoredFile(app.config.dataDir, file).then(markSettled);
  }
  return removed.length;
}

const isPastGrace = (eb, now) => eb('createdAt', '<', later(now, -GRACE));

/** Frees what an account has deleted, but no upload that still waits to be named, nor `sparedId`. */
export const freeDeletedFiles = (app, ownerId, sparedId = '') =>
  removeUnheld(app, (eb) =>
    eb.and([
      eb('ownerId', '=', ownerId),
      eb('id', '!=', sparedId),
      eb('wasNamed', '=', 1).or(isPastGrace(eb, app.clock.now())),
    ]),
  );

/** Frees these files at once, unless something else names them. */
export async function freeFiles(app, ids) {
  for (const some of inChunks(ids, BATCH)) await removeUnheld(app, (eb) => eb('id', 'in', some));
}

/** A timed task that walks all files a batch at a time, and removes the unheld ones. */
export function unheldFileClearer(app) {
  let lastId = '';

  return async (now) => {
    const next = app.db.selectFrom('files').select('id').where('id', '>', lastId);
    const ids = (await next.orderBy('id').limit(BATCH).execute()).map(({ id }) => id);
    lastId = ids.length === BATCH ? ids.at(-1) : '';
    if (ids.length === 0) return false;
    await removeUnheld(app, (eb) => eb('id', 'in', ids).and(isPastGrace(eb, now)));
    return lastId !== '';
  };
}
