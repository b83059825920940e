import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PDF } from '../../../domain/fileContent.js';
import { Refusal } from '../../../domain/refusal.js';
import { later, SECOND } from '../../../domain/time.js';
import { inChunks, lockRow } from '../../database/portable.js';
import { filePath, removeStoredFile, writeStoredFile } from './fileStore.js';
import { inspectUpload } from './inspectUpload.js';
import { PREPARING } from './previews.js';
import { freeDeletedFiles, unheldFiles } from './unheld.js';
import { markUnsettled } from './unsettled.js';

// Other processes leave a new PDF alone for this long, so that its upload can answer with the pages.
const HEAD_START = 10 * SECOND;

export const fileUrlOf = (id) => id && `/files/${id}`;
export const fileIdOf = (url) => url?.replace('/files/', '') ?? null;

export const describeFile = ({ id, type, previewCount, previewProblem }) => ({
  url: fileUrlOf(id),
  type,
  previews: Array.from({ length: previewCount }, (_, index) => `/files/${id}/pages/${index + 1}`),
  previewProblem,
});

/**
 * The row of the file with these columns, which something is about to name. Marking it also locks it,
 * so that no preview can arrive unseen before the transaction ends.
 */
export async function markNamed(db, columns) {
  const file = await db
    .updateTable('files')
    .set({ wasNamed: 1 })
    .where((eb) => eb.and(columns))
    .returningAll()
    .executeTakeFirst();
  if (!file) throw new Refusal(400, 'file_missing');
  return file;
}

/** The same for a file that this user uploaded: nobody may attach another's. */
export const findOwnFile = (db, ownerId, url) => markNamed(db, { id: fileIdOf(url), ownerId });

async function hasRoomFor(app, tx, { ownerId, bytes }, { countDeleted = true } = {}) {
  await lockRow(tx, 'users', ownerId);
  const deleted = unheldFiles(app, tx).where((eb) => eb.and({ ownerId, wasNamed: 1 }));
  const { used } = await tx
    .selectFrom('files')
    .select((eb) => eb.fn.sum('bytes').as('used'))
    .where('ownerId', '=', ownerId)
    .$if(!countDeleted, (query) => query.where('id', 'not in', deleted))
    .executeTakeFirst();
  return used + bytes <= app.config.storagePerAccountMb * 2 ** 20;
}

/** Makes a file another account's, to keep and to count against its storage. */
export async function giveFile(app, tx, { id, bytes }, ownerId) {
  const hasRoom = await hasRoomFor(app, tx, { ownerId, bytes }, { countDeleted: false });
  if (!hasRoom) throw new Refusal(413, 'file_quota');
  await tx.updateTable('files').set({ ownerId }).where('id', '=', id).execute();
}

function nullIfMissing(error) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/**
 * Gives an account its own copy of each file, without the name, and maps each id to its copy's row.
 * The copies stay marked as unsettled, so that those of a transaction that fails are swept.
 * A file that is missing from the disk gets no copy, and missing previews are made again.
 */
export async function copyFiles(app, tx, ids, ownerId) {
  const { dataDir } = app.config;
  const files = [];
  for (const some of inChunks([...new Set(ids)])) {
    files.push(...(await tx.selectFrom('files').selectAll().where('id', 'in', some).execute()));
  }
  const bytes = files.reduce((sum, file) => sum + file.bytes, 0);
  const hasRoom =
    !bytes || (await hasRoomFor(app, tx, { ownerId, bytes }, { countDeleted: false }));
  if (!hasRoom) throw new Refusal(413, 'file_quota');
  const copies = new Map();
  for (const file of files) {
    const name = `file.${file.type.split('/')[1]}`;
    const copy = { ...file, id: randomUUID(), ownerId, name, createdAt: app.clock.now() };
    const read = (_, page) => readFile(filePath(dataDir, file.id, page)).catch(nullIfMissing);
    const contents = await Promise.all(Array.from({ length: file.previewCount + 1 }, read));
    if (!contents[0]) continue;
    if (contents.includes(null)) {
      contents.length = 1;
      Object.assign(copy, {
        previewCount: 0,
        previewProblem: PREPARING,
        previewDueAt: copy.createdAt,
      });
    }
    await markUnsettled(app, copy);
    await writeStoredFile(dataDir, copy.id, contents);
    await tx.insertInto('files').values(copy).execute();
    copies.set(file.id, copy);
  }
  return copies;
}

async function insertIfRoom(app, tx, file) {
  const hasRoom = await hasRoomFor(app, tx, file);
  if (hasRoom) await tx.insertInto('files').values(file).execute();
  return hasRoom;
}

/** Stores `{ name, bytes }`. `sourceId` is a file that it was made from, which no row may name yet. */
export async function saveUpload(app, ownerId, upload) {
  const { type, bytes } = await inspectUpload(upload.bytes);
  const createdAt = app.clock.now();
  const file = {
    id: randomUUID(),
    ownerId,
    type,
    name: upload.name,
    bytes: bytes.length,
    previewCount: 0,
    previewProblem: type === PDF ? PREPARING : null,
    previewDueAt: type === PDF ? later(createdAt, HEAD_START) : null,
    createdAt,
  };
  const markSettled = await markUnsettled(app, file);
  let mayBeCommitted = false;
  const insert = () =>
    app.transaction(async (tx) => (mayBeCommitted = await insertIfRoom(app, tx, file)));
  try {
    await writeStoredFile(app.config.dataDir, file.id, [bytes]);
    // Once more after the last freeing, which an upload at the same moment may have done.
    for (let mayFreeMore = true; !(await insert());) {
      if (!mayFreeMore) throw new Refusal(413, 'file_quota');
      mayFreeMore = (await freeDeletedFiles(app, ownerId, upload.sourceId)) > 0;
    }
  } catch (error) {
    if (!mayBeCommitted) await removeStoredFile(app.config.dataDir, file).then(markSettled);
    throw error;
  }
  await markSettled();
  return file;
}
