import { dateInTanzania } from '../../domain/time.js';
import { buildApp } from '../buildApp.js';
import { readConfig } from '../config.js';
import * as told from '../features/reminders/told.js';

/**
 * Runs what came due since the backup with no sender set, so that it shows in the app and is not sent
 * twice. A deadline that is still ahead is left to be sent: a repeat costs less than a missed renewal.
 */
export async function catchUp(dataDir, millis) {
  const app = await buildApp(readConfig({ DATA_DIR: dataDir }), { millis });
  try {
    const now = app.clock.now();
    const rows = app.db.selectFrom('toldDeadlines').select(['userId', 'key', 'said']);
    const waiting = await rows.where('dueAt', 'is not', null).execute();
    await app.timedWork.runDue();
    const noted = await rows.where('createdAt', '>=', now).execute();
    const isAhead = (row) => told.itemOf(row).params.dueDate >= dateInTanzania(now);
    await app.transaction(async (tx) => {
      for (const { userId, key } of [...waiting, ...noted].filter(isAhead)) {
        await told.change(tx, userId, [key], { dueAt: now });
      }
    });
  } finally {
    await app.close();
  }
}
