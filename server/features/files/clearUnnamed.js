import { DAY, later } from '../../../domain/time.js';
import { removeStoredFile } from './fileStore.js';
import { markUnsettled } from './unsettled.js';

// Long enough for the edit that will name an upload to arrive. A later one uploads it again.
const GRACE = DAY;
const BATCH = 500;

/** A timed task that walks all files a batch at a time, and removes those that no holder names. */
export function unnamedFileClearer(app) {
  let lastId = '';

  return async (now) => {
    const next = app.db.selectFrom('files').select('id').where('id', '>', lastId);
    const ids = (await next.orderBy('id').limit(BATCH).execute()).map(({ id }) => id);
    lastId = ids.length === BATCH ? ids.at(-1) : '';
    if (ids.length === 0) return false;

    const removed = await app.transaction(async (tx) => {
      let unnamed = tx
        .deleteFrom('files')
        .where('id', 'in', ids)
        .where('createdAt', '<', later(now, -GRACE));
      for (const { table, column } of app.files.holders) {
        unnamed = unnamed.where(
          'id',
          'not in',
          tx.selectFrom(table).select(column).where(column, 'in', ids),
        );
      }
      const files = await unnamed.returning(['id', 'previewCount']).execute();
      return Promise.all(files.map(async (file) => [file, await markUnsettled(app, file)]));
    });
    for (const [file, settle] of removed) {
      await removeStoredFile(app.config.dataDir, file).then(settle);
    }
    return lastId !== '';
  };
}
