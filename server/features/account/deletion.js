import { ENDING } from '../../../domain/sessionEndings.js';
import { DAY, later } from '../../../domain/time.js';
import { inChunks, lockRow } from '../../database/portable.js';
import { removeStoredFile } from '../files/fileStore.js';
import { unheldFiles } from '../files/unheld.js';
import { eraseMore } from '../records/removal.js';
import { endSessions } from '../sessions/sessions.js';
import { assertNoUndoAgainst } from './contactChanges.js';

const RETRIED_FOR = 30 * DAY;

/**
 * Removes the records that one transaction had no time for, and gives true if some are left. Then the
 * files: nothing names them any more, so the bytes go first, and a row that is left marks work to finish.
 */
async function clearAway(app, userId) {
  if (await eraseMore(app, userId)) return true;
  const unheld = unheldFiles(app, app.db).where('ownerId', '=', userId);
  for (const files of inChunks(await unheld.execute())) {
    for (const file of files) await removeStoredFile(app.config.dataDir, file);
    const ids = files.map(({ id }) => id);
    await app.db.deleteFrom('files').where('id', 'in', ids).execute();
  }
  return false;
}

/** The `users` row stays, empty, so that other people's bookings and payments stay whole. */
export async function eraseAccount(app, tx, userId) {
  const user = await lockRow(tx, 'users', userId);
  const drivers = await tx
    .selectFrom('vehicleGrants')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleGrants.vehicleId')
    .select('userId')
    .where('ownerId', '=', userId)
    .execute();
  const driverIds = drivers.map((driver) => driver.userId);
  app.events.publish(tx, driverIds, 'record.changed');
  // First, so that whatever a part tells other people carries no name and reaches no contact.
  await tx
    .updateTable('users')
    .set({
      displayName: null,
      phone: null,
      email: null,
      formerPhone: null,
      deletedAt: app.clock.now(),
    })
    .where('id', '=', userId)
    .execute();
  // Notices go first, so that people keep those that the other parts now send them. The vehicle
  // record goes last: other parts may still read it while they let go.
  const { notices, records, ...others } = Object.fromEntries(app.accountData.parts);
  for (const { erase } of [notices, ...Object.values(others), records]) {
    await erase?.(tx, userId, user);
  }
  await tx.deleteFrom('userRoles').where('userId', '=', userId).execute();
  await endSessions(app, tx, { userId }, ENDING.deleted);
}

export async function deleteAccount(app, userId, sessionId) {
  await app.transaction(async (tx) => {
    await lockRow(tx, 'users', userId);
    if (sessionId) await assertNoUndoAgainst(tx, { userId, sessionId }, app.clock.now());
    await eraseAccount(app, tx, userId);
  });
  await clearAway(app, userId).catch((error) =>
    app.log.error({ err: error }, 'the rest of a deleted account is left for the next sweep'),
  );
}

/** Finishes deletions that were too large for one request, or that a crash or a disk error cut short. */
export async function finishDeletions(app, now) {
  const unfinished = await app.db
    .selectFrom('users')
    .select('id')
    .where('deletedAt', '>', later(now, -RETRIED_FOR))
    .where(({ or, exists, selectFrom }) =>
      or(
        ['records', 'purgedIds', 'files'].map((table) =>
          exists(selectFrom(table).select('ownerId').whereRef('ownerId', '=', 'users.id')),
        ),
      ),
    )
    .execute();
  let isSomeLeft = false;
  for (const { id } of unfinished) if (await clearAway(app, id)) isSomeLeft = true;
  return isSomeLeft;
}
