// What the settings point at. Wrong settings must never look like an empty service.
import { existsSync, readdirSync } from 'node:fs';
import { ConfigError } from '../config.js';
import { sqliteFileIn, withConnection } from '../database/open.js';
import { filesFolderIn } from '../features/files/fileStore.js';
import { listTables } from './tables.js';

export const movedFileIn = (dataDir) => `${sqliteFileIn(dataDir)}.moved`;

export const isEmptyFolder = (folder) => !existsSync(folder) || readdirSync(folder).length === 0;

/** Without the address's password. */
export function whereDataIs({ databaseUrl, dataDir }) {
  if (!databaseUrl) return `${dataDir} (SQLite and files)`;
  const { host, pathname } = new URL(databaseUrl);
  return `PostgreSQL at ${host}${pathname}, with files in ${dataDir}`;
}

async function assertFilesAreHere(db, config) {
  if (existsSync(filesFolderIn(config.dataDir))) return;
  if (!(await db.selectFrom('files').select('id').limit(1).executeTakeFirst())) return;
  throw new ConfigError(
    `The database names stored files, but there is no folder ${filesFolderIn(config.dataDir)}. ` +
      'Set DATA_DIR to the folder that holds them.',
  );
}

/** Whether the database exists. One whose files are elsewhere is refused. */
export async function hasDatabase(config) {
  if (!config.databaseUrl && !existsSync(sqliteFileIn(config.dataDir))) return false;
  return withConnection(config, async (db) => {
    if (!(await listTables(db, config)).includes('files')) return false;
    await assertFilesAreHere(db, config);
    return true;
  });
}

function reasonNotToStartEmpty({ databaseUrl, dataDir }) {
  if (databaseUrl && existsSync(sqliteFileIn(dataDir))) {
    return 'holds a SQLite database. Run move-to-postgres, or set another DATA_DIR to start empty';
  }
  if (existsSync(movedFileIn(dataDir))) {
    return 'was moved to PostgreSQL. Set DATABASE_URL to that database';
  }
  if (isEmptyFolder(filesFolderIn(dataDir))) return null;
  return 'holds stored files. Check DATABASE_URL, or set another DATA_DIR to start empty';
}

/** A line that says where the data is. Refuses to begin a database beside the traces of another. */
export async function checkStoredData(config) {
  if (await hasDatabase(config)) return `Data: ${whereDataIs(config)}.`;
  const reason = reasonNotToStartEmpty(config);
  if (reason) {
    const finding = config.databaseUrl ? 'The PostgreSQL database is empty' : 'No database found';
    throw new ConfigError(`${finding}, but ${config.dataDir} ${reason}.`);
  }
  return (
    `Data: a new, empty database in ${whereDataIs(config)}.\n` +
    'If you expected earlier data, stop and check DATA_DIR and DATABASE_URL.'
  );
}
