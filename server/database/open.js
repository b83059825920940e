import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { ConfigError } from '../config.js';
import { sqliteDialect } from './sqlite.js';

const MIGRATIONS = new URL('../migrations/', import.meta.url);

export const sqliteFileIn = (dataDir) => path.join(dataDir, 'database.sqlite');

async function dialectFor({ inMemory, databaseUrl, dataDir }) {
  if (databaseUrl) return (await import('./postgres.js')).postgresDialect(databaseUrl);
  if (inMemory) return sqliteDialect(':memory:');
  const file = sqliteFileIn(dataDir);
  // It holds the signing secret, and SQLite would make it readable by everyone.
  if (!existsSync(file)) appendFileSync(file, '', { mode: 0o600 });
  return sqliteDialect(file);
}

/** The configured database as it is, whichever version made it. */
const connect = async (config) => new Kysely({ dialect: await dialectFor(config) });

/** Runs `work(db)` on that, and closes it. */
export async function withConnection(config, work) {
  const db = await connect(config);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

export const migrationNames = async () =>
  (await readdir(MIGRATIONS))
    .filter((file) => file.endsWith('.js'))
    .map((file) => path.parse(file).name)
    .sort();

/** Runs the migrations that `db` lacks: all of them, or those among `names`. */
export async function migrate(db, dialect, { names, disableTransactions } = {}) {
  async function load(name) {
    const { up } = await import(new URL(`${name}.js`, MIGRATIONS));
    return [name, { up: (tx) => up(tx, { dialect }) }];
  }
  const migrations = Object.fromEntries(
    await Promise.all((names ?? (await migrationNames())).map(load)),
  );
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider, disableTransactions }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new ConfigError('The database was made by a newer version. Upgrade the server.');
  }
  if (error) throw error;
}

/** The configured database, brought up to date. */
export async function openDatabase(config) {
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const db = await connect(config);
  try {
    await migrate(db, config.databaseUrl ? 'postgres' : 'sqlite');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
