// Bytes and their row cannot change in one step, so a crash between the two leaves bytes with no row.
// An empty marker names each file that may be in that state. Only marked files are ever swept, so a
// server started on the wrong database cannot empty the folder.
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY } from '../../../domain/time.js';
import { filesFolderIn, removeStoredFile } from './fileStore.js';

// The file's id and the time. Those of 0.1.0 have a count of pages between the two.
const MARKER = /^([\da-f-]{36}).*_(\d+)$/;

const markersIn = (dataDir) => path.join(filesFolderIn(dataDir), 'unsettled');

/** Gives the function to call once bytes and row agree. */
export async function markUnsettled({ config, clock }, { id }) {
  const folder = markersIn(config.dataDir);
  const marker = path.join(folder, `${id}_${clock.millis()}`);
  await mkdir(folder, { recursive: true });
  await writeFile(marker, '');
  // A marker that stays does no harm.
  return () => rm(marker).catch(() => {});
}

export async function clearUnsettled({ config, clock, db }) {
  const folder = markersIn(config.dataDir);
  const names = await readdir(folder).catch((error) => {
    if (error.code !== 'ENOENT') throw error;
    return [];
  });
  for (const name of names) {
    const [, id, markedAt] = MARKER.exec(name) ?? [];
    if (!id || clock.millis() - Number(markedAt) < DAY) continue;
    const row = await db.selectFrom('files').select('id').where('id', '=', id).executeTakeFirst();
    if (!row) await removeStoredFile(config.dataDir, { id });
    await rm(path.join(folder, name), { force: true });
  }
}
