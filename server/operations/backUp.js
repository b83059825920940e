// The server may remove a file at any moment, but never changes one. So the files are gathered
// first, then the database is copied, and then come the few files that arrived in between.
import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { ConfigError } from '../config.js';
import { sqliteFileIn, withConnection } from '../database/open.js';
import { filePath, filesFolderIn } from '../features/files/fileStore.js';
import { version } from '../version.js';
import { manifestFileIn, sumLineFor, sumsFileIn, writeManifest } from './backupFormat.js';
import * as disk from './disk.js';
import { silently } from './progress.js';
import { takeSnapshot } from './snapshot.js';
import { hasDatabase, isEmptyFolder, whereDataIs } from './storedData.js';
import { appliedMigrations, countRows } from './tables.js';

const BATCH = 500;
const MAX_SNAPSHOTS = 5;

/** Each stored file and preview page that `db` names. */
async function* storedPages(db, label, progress) {
  const advance = progress(label, await countRows(db, 'files'));
  let lastId = '';
  do {
    const files = await db
      .selectFrom('files')
      .innerJoin('users', 'users.id', 'files.ownerId')
      .select(['files.id', 'previewCount', 'deletedAt as ownerDeletedAt'])
      .where('files.id', '>', lastId)
      .orderBy('files.id')
      .limit(BATCH)
      .execute();
    for (const file of files) {
      for (let page = 0; page <= file.previewCount; page += 1) yield { ...file, page };
      advance();
    }
    lastId = files[BATCH - 1]?.id;
  } while (lastId);
}

/** Copies into `pool` what it lacks. Gives the paths that were not there to copy. */
async function gather(pages, dataDir, pool) {
  const absent = new Set();
  await disk.forEachFile(pages, async ({ id, page }) => {
    const [from, to] = [filePath(dataDir, id, page), filePath(pool, id, page)];
    if (existsSync(to)) return;
    await disk.copyPrivately(from, to).catch((error) => {
      if (error.code !== 'ENOENT' || existsSync(from)) throw error;
      absent.add(from);
    });
  });
  return absent;
}

/** Ends with a snapshot in `draft`, and in `pool` every file that existed at its moment. */
async function copyOneMoment(config, { draft, pool, progress, snapshot }) {
  const gatherFor = (source, label) =>
    withConnection(source, (db) => gather(storedPages(db, label, progress), config.dataDir, pool));
  let absentBefore = await gatherFor(config, 'Copying files');
  for (let attempt = 0; attempt < MAX_SNAPSHOTS; attempt += 1) {
    const createdAt = new Date().toISOString();
    await snapshot(config, draft, progress);
    const absent = await gatherFor({ dataDir: draft }, 'Copying new files');
    if ([...absent].every((file) => absentBefore.has(file))) return createdAt;
    absentBefore = absent;
  }
  throw new ConfigError(
    'Files kept going missing during the backup. Check DATA_DIR and try again.',
  );
}

/** Takes from `pool` just the files that the snapshot names, and lists their checksums. */
async function sealFiles(db, sums, { dataDir, draft, pool, progress }) {
  const lost = [];
  let files = 0;
  const pages = storedPages(db, 'Writing checksums', progress);
  await disk.forEachFile(pages, async ({ id, page, ownerDeletedAt }) => {
    const [from, to] = [filePath(pool, id, page), filePath(draft, id, page)];
    if (!existsSync(from)) {
      // A deletion removes the bytes first, and the server finishes it after a restore too.
      if (!ownerDeletedAt) lost.push(filePath(dataDir, id, page));
      return;
    }
    await disk.makePrivateFolder(path.dirname(to));
    await rename(from, to);
    await disk.flushFile(to);
    await sums.appendFile(await sumLineFor(draft, to));
    files += 1;
  });
  return { files, lost };
}

async function seal(job) {
  const { draft } = job;
  const sums = await open(sumsFileIn(draft), 'ax', 0o600);
  try {
    await disk.flushFile(sqliteFileIn(draft));
    await sums.appendFile(await sumLineFor(draft, sqliteFileIn(draft)));
    const facts = await withConnection({ dataDir: draft }, async (db) => ({
      migrations: await appliedMigrations(db),
      accounts: await countRows(db, 'users'),
      ...(await sealFiles(db, sums, job)),
    }));
    await sums.sync();
    return facts;
  } finally {
    await sums.close();
  }
}

async function publish(draft, folder) {
  if (path.dirname(draft) === folder) {
    for (const fileIn of [filesFolderIn, sqliteFileIn, sumsFileIn, manifestFileIn]) {
      await rename(fileIn(draft), fileIn(folder));
    }
  } else {
    await rename(draft, folder);
  }
  await disk.flushFolder(path.dirname(draft));
}

/** Gives `{ folder, accounts, files, lost }`; `lost` are files that the data folder itself lacks. */
export async function backUp(config, target, options = {}) {
  const { progress = silently, snapshot = takeSnapshot } = options;
  const folder = path.resolve(target);
  if (!isEmptyFolder(folder)) {
    throw new ConfigError(`${folder} is not empty, and nothing is overwritten. Name a new folder.`);
  }
  if (!(await hasDatabase(config))) {
    throw new ConfigError(`There is no database in ${whereDataIs(config)}. Check the settings.`);
  }
  await withConnection(config, appliedMigrations);

  // A folder that is there already may be a mount, which nothing can be renamed onto.
  const prefix = existsSync(folder) ? path.join(folder, 'backup') : folder;
  return disk.withDraftFolder(prefix, async (draft) => {
    const job = { dataDir: config.dataDir, draft, pool: path.join(draft, 'pool'), progress };
    const createdAt = await copyOneMoment(config, { ...job, snapshot });
    await disk.makePrivateFolder(filesFolderIn(draft));
    const { lost, ...facts } = await seal(job);
    await rm(job.pool, { recursive: true, force: true });
    await writeManifest(draft, { version, createdAt, ...facts });
    await disk.flushFolder(draft, 2);
    await publish(draft, folder);
    return { folder, lost, ...facts };
  });
}
