import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { ConfigError } from '../config.js';
import { openDatabase, sqliteFileIn, withConnection } from '../database/open.js';
import { filesFolderIn } from '../features/files/fileStore.js';
import { DEADLINES } from '../features/reminders/messages.js';
import { catchUp } from './catchUp.js';
import { damaged, readManifest, readSums } from './backupFormat.js';
import * as disk from './disk.js';
import { assertEmptyPostgres, loadPostgres } from './loadPostgres.js';
import { silently } from './progress.js';
import { isEmptyFolder, movedFileIn } from './storedData.js';

function assertNoData(dataDir) {
  const database = sqliteFileIn(dataDir);
  const hasDatabase = [database, `${database}-wal`, movedFileIn(dataDir)].some(existsSync);
  if (!hasDatabase && isEmptyFolder(filesFolderIn(dataDir))) return;
  throw new ConfigError(
    `${dataDir} already holds data, and nothing is overwritten. Move it aside, or set another DATA_DIR.`,
  );
}

/** The copy is what gets checked, so a fault of either disk shows. */
async function unpack(folder, draft, advance) {
  await disk.makePrivateFolder(filesFolderIn(draft));
  await disk.forEachFile(readSums(folder), async ({ name, sha256 }) => {
    const [from, to] = [path.join(folder, name), path.join(draft, name)];
    if (!existsSync(from)) throw damaged(`${name} is missing`);
    await disk.copyPrivately(from, to);
    if ((await disk.sha256Of(to)) !== sha256) throw damaged(`${name} has changed`);
    await disk.flushFile(to);
    advance();
  });
  if (!existsSync(sqliteFileIn(draft))) throw damaged('it lists no database');
}

const renewSetting = (db, id, bytes) =>
  db
    .updateTable('settings')
    .set({ value: randomBytes(bytes).toString('hex') })
    .where('id', '=', id)
    .execute();

/** Nobody knows which sign-ins ended, codes were used or messages went out after the backup. */
async function forgetWhatMayHaveEnded(db) {
  await renewSetting(db, 'signingSecret', 32);
  for (const table of ['sessions', 'oneTimeCodes']) await db.deleteFrom(table).execute();
  // One about deadlines is worded as it leaves, from what still stands.
  await db
    .deleteFrom('messages')
    .where('status', 'in', ['queued', 'sending'])
    .where((eb) => eb('kind', 'is', null).or('kind', '!=', DEADLINES))
    .execute();
}

async function bringUpToDate(draft, { exact, millis }) {
  const db = await openDatabase({ dataDir: draft });
  try {
    await renewSetting(db, 'syncEpoch', 8);
    if (!exact) await forgetWhatMayHaveEnded(db);
  } finally {
    await db.destroy();
  }
  if (!exact) await catchUp(draft, millis);
}

/** The database comes last: until it is there, the server refuses to start beside the files. */
async function putInPlace(config, draft, progress) {
  const { dataDir, databaseUrl } = config;
  let hasMovedFiles = false;
  async function moveFiles() {
    assertNoData(dataDir);
    await disk.flushFolder(draft, 2);
    await rename(filesFolderIn(draft), filesFolderIn(dataDir));
    hasMovedFiles = true;
    await disk.flushFolder(dataDir);
  }

  try {
    if (databaseUrl) {
      await withConnection({ dataDir: draft }, (sqlite) =>
        loadPostgres(config, sqlite, { progress, beforeCommit: moveFiles }),
      );
    } else {
      await moveFiles();
      await rename(sqliteFileIn(draft), sqliteFileIn(dataDir));
    }
  } catch (error) {
    if (hasMovedFiles) await rename(filesFolderIn(dataDir), filesFolderIn(draft));
    throw error;
  }
  await disk.flushFolder(dataDir);
}

/**
 * Restores into the configured folder and database, which must be empty, and gives the manifest.
 * `exact` is for a backup after which nothing was served. `millis` is the clock.
 */
export async function restore(config, source, { exact, millis, progress = silently } = {}) {
  const folder = path.resolve(source);
  const manifest = await readManifest(folder);
  assertNoData(config.dataDir);
  if (config.databaseUrl) await assertEmptyPostgres(config);

  await disk.withDraftFolder(path.join(config.dataDir, 'restore'), async (draft) => {
    await unpack(folder, draft, progress('Copying and checking', manifest.files + 1));
    progress('Bringing the database up to date');
    await bringUpToDate(draft, { exact, millis });
    await putInPlace(config, draft, progress);
  });
  return manifest;
}
