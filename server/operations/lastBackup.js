// A file, since a backup only reads the database.
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

const noteIn = (dataDir) => path.join(dataDir, 'last-backup');

export async function noteBackup({ dataDir }, at) {
  const draft = `${noteIn(dataDir)}.${process.pid}`;
  await writeFile(draft, at);
  await rename(draft, noteIn(dataDir));
}

/** When the last whole backup ended, or null. */
export const lastBackupAt = ({ dataDir }) =>
  readFile(noteIn(dataDir), 'utf8').catch((error) =>
    error.code === 'ENOENT' ? null : Promise.reject(error),
  );
