// A deleted record's row tells other phones of the deletion. Once the account has moved far enough
// on, the row goes, and only its id is kept for much longer, to refuse a create that is sent again.
import { conflict, Refusal } from '../../../domain/refusal.js';
import { MINUTE } from '../../../domain/time.js';
import { countRows, lockRow } from '../../database/portable.js';

/** For how many further changes to the account each is kept. */
export const KEPT_FOR = { row: 50_000, id: 1_000_000 };
const STEP = 1000;

async function sweep(tx, { id: ownerId }) {
  const { recordVersion, sweptUpTo: from, purgedUpTo } = await lockRow(tx, 'users', ownerId);
  const sweptUpTo = from + STEP;
  if (sweptUpTo > recordVersion - KEPT_FOR.row) return false;
  const ofOwnerUpTo = (table, version) =>
    tx.deleteFrom(table).where('ownerId', '=', ownerId).where('version', '<=', version);
  const purged = await ofOwnerUpTo('records', sweptUpTo)
    .where('version', '>', from)
    .where('body', 'is', null)
    .returning(['id', 'ownerId', 'version'])
    .execute();
  if (purged.length > 0) {
    await tx
      .insertInto('purgedIds')
      .values(purged)
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
  await ofOwnerUpTo('purgedIds', sweptUpTo + KEPT_FOR.row - KEPT_FOR.id).execute();
  await tx
    .updateTable('users')
    .set({ sweptUpTo, purgedUpTo: Math.max(purgedUpTo, ...purged.map(({ version }) => version)) })
    .where('id', '=', ownerId)
    .execute();
  return true;
}

export const purgingTombstones = (app) => ({
  everyMs: 10 * MINUTE,
  due: () =>
    app.db
      .selectFrom('users')
      .select('id')
      .where('deletedAt', 'is', null)
      .where((eb) => eb(eb('recordVersion', '-', eb.ref('sweptUpTo')), '>=', KEPT_FOR.row + STEP)),
  handle: sweep,
});

export async function assertNotPurged({ tx, lockOwner }, ownerId, id) {
  const { purgedUpTo } = await lockOwner(ownerId);
  if (purgedUpTo > 0 && (await countRows(tx, 'purgedIds', { id, ownerId })))
    throw conflict('deleted');
}

/**
 * Refuses a position from which a purged deletion would be missed. Call it after reading the stream,
 * so that a purge in between is seen.
 */
export async function assertNothingMissed(db, { ownerId, latest }, { papers, history, heldAfter }) {
  const knownUpTo = Math.max(heldAfter, Math.min(papers, history));
  if (latest - knownUpTo < KEPT_FOR.row / 2) return;
  const owner = db.selectFrom('users').select('purgedUpTo').where('id', '=', ownerId);
  if (knownUpTo < (await owner.executeTakeFirstOrThrow()).purgedUpTo) {
    throw new Refusal(400, 'bad_cursor', { params: { cause: 'too_old' } });
  }
}
