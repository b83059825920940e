import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../domain/refusal.js';
import { lockRow } from '../../database/portable.js';
import { removeStoredFile, writeStoredFile } from './fileStore.js';
import { inspectUpload } from './inspectUpload.js';
import { markUnsettled } from './unsettled.js';

export const fileUrlOf = (id) => id && `/files/${id}`;
export const fileIdOf = (url) => url?.replace('/files/', '') ?? null;

export const describeFile = ({ id, type, previewCount, previewProblem }) => ({
  url: fileUrlOf(id),
  type,
  previews: Array.from({ length: previewCount }, (_, index) => `/files/${id}/pages/${index + 1}`),
  previewProblem,
});

/** The row of a file that this user uploaded: nobody may attach another's. */
export async function findOwnFile(db, ownerId, url) {
  const file = await db
    .selectFrom('files')
    .selectAll()
    .where((eb) => eb.and({ id: fileIdOf(url), ownerId }))
    .executeTakeFirst();
  if (!file) throw new Refusal(400, 'file_missing');
  return file;
}

async function assertRoomFor(app, tx, { ownerId, bytes }) {
  await lockRow(tx, 'users', ownerId);
  const { used } = await tx
    .selectFrom('files')
    .select((eb) => eb.fn.sum('bytes').as('used'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  if (used + bytes > app.config.storagePerAccountMb * 2 ** 20) throw new Refusal(413, 'file_quota');
}

export async function saveUpload(app, ownerId, upload) {
  const { type, bytes, previews, previewProblem } = await inspectUpload(app, upload.bytes);
  const file = {
    id: randomUUID(),
    ownerId,
    type,
    name: upload.name,
    bytes: previews.reduce((sum, { length }) => sum + length, bytes.length),
    previewCount: previews.length,
    previewProblem,
    createdAt: app.clock.now(),
  };
  const settle = await markUnsettled(app, file);
  let mayBeCommitted = false;
  try {
    await writeStoredFile(app.config.dataDir, file.id, bytes, previews);
    await app.transaction(async (tx) => {
      await assertRoomFor(app, tx, file);
      await tx.insertInto('files').values(file).execute();
      mayBeCommitted = true;
    });
  } catch (error) {
    if (!mayBeCommitted) await removeStoredFile(app.config.dataDir, file).then(settle);
    throw error;
  }
  await settle();
  return file;
}
