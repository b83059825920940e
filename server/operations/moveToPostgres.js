import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { sql } from 'kysely';
import { ConfigError } from '../config.js';
import { sqliteFileIn, withConnection } from '../database/open.js';
import { assertEmptyPostgres, loadPostgres } from './loadPostgres.js';
import { silently } from './progress.js';
import { movedFileIn } from './storedData.js';

/** Fails while any other process has the database open, and keeps them out until it is closed. */
async function lockOutOthers(sqlite) {
  const statements = [
    'pragma busy_timeout = 200',
    'pragma locking_mode = exclusive',
    'begin exclusive',
    'commit',
  ];
  try {
    for (const statement of statements) await sql.raw(statement).execute(sqlite);
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new ConfigError('Stop the server first: what it stored during the move would be lost.');
  }
}

/** The files stay where they are. Gives `{ rows, keptAs }`. */
export async function moveToPostgres(config, { progress = silently } = {}) {
  const { dataDir, databaseUrl } = config;
  const [file, keptAs] = [sqliteFileIn(dataDir), movedFileIn(dataDir)];
  if (!databaseUrl) throw new ConfigError('Set DATABASE_URL to an empty PostgreSQL database.');
  if (existsSync(keptAs))
    throw new ConfigError(`An earlier move left ${keptAs}. Nothing was done.`);
  if (!existsSync(file)) throw new ConfigError(`There is no ${file} to move. Check DATA_DIR.`);
  await assertEmptyPostgres(config);

  const rows = await withConnection({ dataDir }, async (sqlite) => {
    await lockOutOthers(sqlite);
    return loadPostgres(config, sqlite, { progress });
  });
  // A server started without DATABASE_URL must not carry on with the old copy.
  await rename(file, keptAs);
  return { rows, keptAs };
}
