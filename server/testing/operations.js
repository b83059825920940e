import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { millisOf } from '../../domain/time.js';
import { withConnection } from '../database/open.js';
import { fileIdOf } from '../features/files/files.js';
import { filePath, filesFolderIn } from '../features/files/fileStore.js';
import { backUp } from '../operations/backUp.js';
import { sha256Of } from '../operations/disk.js';
import { restore } from '../operations/restore.js';
import { listTables } from '../operations/tables.js';
import { createTestDatabase } from './database.js';

/** A path where nothing is yet, inside a folder that goes when the node:test context `t` ends. */
export async function freePath(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'gari-langu-test-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return path.join(folder, 'Nakala ya Ñ (2)');
}

/** `{ dataDir, databaseUrl }` with nothing in them, on the database that the tests run on. */
export async function emptyPlace(t) {
  const database = await createTestDatabase();
  t.after(() => database?.drop());
  return { dataDir: await freePath(t), databaseUrl: database?.url };
}

/** A place with the data of a backup, which is also a SQLite data folder as the server left it. */
export async function placeWith(t, folder) {
  const place = await emptyPlace(t);
  if (place.databaseUrl) await restore(place, folder, { exact: true });
  else await cp(folder, place.dataDir, { recursive: true });
  return place;
}

/** Removes a file's bytes, and leaves all that names it. */
export const loseFile = (server, url) => rm(filePath(server.config.dataDir, fileIdOf(url)));

/** Restarts a test server on other data, at the same address. */
export function switchTo(server, place) {
  Object.assign(server.config, place);
  return server.restart();
}

/** Every row of every table and the checksum of every file, alike on both databases. */
export async function contentsOf(place) {
  const tables = {};
  await withConnection(place, async (db) => {
    for (const table of await listTables(db, place)) {
      if (table.startsWith('kysely_')) continue;
      const rows = await db.selectFrom(table).selectAll().execute();
      tables[table] = rows.map((row) => JSON.stringify(row)).sort();
    }
  });
  const files = {};
  const folder = filesFolderIn(place.dataDir);
  for (const name of await readdir(folder, { recursive: true })) {
    if (name.includes(path.sep)) files[name] = await sha256Of(path.join(folder, name));
  }
  return { tables, files };
}

/** Backs a test server up. The function that it gives puts the server back, sign-ins too if `exact`. */
export async function rewindPoint(t, server) {
  const [place, folder] = [await emptyPlace(t), await freePath(t)];
  await backUp(server.config, folder);
  return async ({ exact = true } = {}) => {
    await restore(place, folder, { exact, millis: () => millisOf(server.clock.now()) });
    await switchTo(server, place);
  };
}
