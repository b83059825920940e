// The owner's list of who did what. An owner who works alone needs none, and pays for none.
import { later, MINUTE } from '../../../domain/time.js';
import { inChunks } from '../../database/portable.js';
import { recordIn } from '../records/rows.js';
import { managerIdsOf } from './queries.js';

const KEPT = 5000;
const PAGE_SIZE = 50;

function actionOf({ deletedAt, createdAt, updatedAt }) {
  if (deletedAt) return 'delete';
  return createdAt === updatedAt ? 'create' : 'update';
}

function changeIn(row, now) {
  const { vehicleId, resource, id: recordId, deletion } = row;
  const record = recordIn({ ...row, body: row.body ?? deletion?.body ?? null });
  if (!record) return null;
  const made = row.body
    ? { userId: record.updatedBy, at: record.updatedAt, action: actionOf(record) }
    : { userId: deletion.userId, at: now, action: 'delete' };
  // The server also rewrites old entries by itself, such as to add a PDF's pages.
  if (!made.userId || made.at < later(now, -MINUTE)) return null;
  const { title, description, preset, type, bookingId, garageName } = record;
  const name = (title ?? description ?? record.name)?.slice(0, 80);
  const byGarage = bookingId && made.userId === record.createdBy ? garageName : undefined;
  const about = { name, preset, type, byGarage };
  return { vehicleId, resource, recordId, about, ...made };
}

/** A follower of the record: see records/plugin.js. */
export async function noteChanges({ app, tx, lockOwner }, ownerId, rows) {
  const now = app.clock.now();
  const recent = rows.slice(-KEPT).map((row) => changeIn(row, now));
  const made = recent.filter(Boolean);
  const isAlone = made.every(({ userId, about }) => userId === ownerId || about.byGarage);
  if (made.length === 0 || (isAlone && (await managerIdsOf(tx, ownerId)).length === 0)) return;

  // Each row has raised the owner's counter, so these numbers are unused and in order.
  const { recordVersion } = await lockOwner(ownerId);
  const first = recordVersion - made.length + 1;
  const toRow = (one, at) => ({
    ...one,
    about: JSON.stringify(one.about),
    ownerId,
    serial: first + at,
  });
  for (const chunk of inChunks(made.map(toRow))) {
    await tx
      .insertInto('recordChanges')
      .values(chunk)
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
  await tx
    .deleteFrom('recordChanges')
    .where('ownerId', '=', ownerId)
    .where('serial', '<=', recordVersion - KEPT)
    .execute();
}

function describeChange({ serial, about: stored, displayName, ...change }) {
  const { byGarage, ...about } = JSON.parse(stored);
  return { ...change, id: String(serial), about, displayName: byGarage ?? displayName };
}

export async function readChanges(db, ownerId, before) {
  const rows = await db
    .selectFrom('recordChanges')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['serial', 'at', 'userId', 'displayName', 'vehicleId', 'plate'])
    .select(['resource', 'recordId', 'action', 'about'])
    .where('recordChanges.ownerId', '=', ownerId)
    .$if(before !== undefined, (query) => query.where('serial', '<', before))
    .orderBy('serial', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE).map(describeChange);
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1).id : null };
}
