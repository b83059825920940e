import { mkdirSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { ConfigError } from '../config.js';
import { sqliteDialect } from './sqlite.js';

const MIGRATIONS = new URL('../migrations/', import.meta.url);

export const sqliteFileIn = (dataDir) => path.join(dataDir, 'database.sqlite');

async function dialectFor({ demo, databaseUrl, dataDir }) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  if (databaseUrl) return (await import('./postgres.js')).postgresDialect(databaseUrl);
  return sqliteDialect(demo ? ':memory:' : sqliteFileIn(dataDir));
}

async function getMigrations() {
  const files = await readdir(MIGRATIONS);
  const load = async (file) => [path.parse(file).name, await import(new URL(file, MIGRATIONS))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

async function migrate(db, dialect) {
  const provider = {
    async getMigrations() {
      const migrations = Object.entries(await getMigrations());
      const withDialect = ([name, { up }]) => [name, { up: (tx) => up(tx, { dialect }) }];
      return Object.fromEntries(migrations.map(withDialect));
    },
  };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new ConfigError('The database was made by a newer version. Upgrade the server.');
  }
  if (error) throw error;
}

/** The configured database, brought up to date. */
export async function openDatabase(config) {
  const db = new Kysely({ dialect: await dialectFor(config) });
  try {
    await migrate(db, config.databaseUrl ? 'postgres' : 'sqlite');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
