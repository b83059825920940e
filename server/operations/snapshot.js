import { chmod, rm } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { ConfigError } from '../config.js';
import { migrate, sqliteFileIn, withConnection } from '../database/open.js';
import { appliedMigrations, copyTables } from './tables.js';

const PAGES_AT_ONCE = 2000;

async function copySqlite({ dataDir }, folder, progress) {
  const database = new Database(sqliteFileIn(dataDir), { fileMustExist: true });
  try {
    // An open read keeps one moment in view. Without it, each write would start the copy again.
    database.exec('begin; select count(*) from sqlite_schema');
    let left = database.pragma('page_count', { simple: true });
    const advance = progress('Copying the database', left);
    await database.backup(sqliteFileIn(folder), {
      progress({ remainingPages }) {
        advance(left - remainingPages);
        left = remainingPages;
        return PAGES_AT_ONCE;
      },
    });
    advance(left);
  } finally {
    database.close();
  }
}

const copyPostgres = (config, folder, progress) => (live) =>
  live
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((tx) =>
      withConnection({ dataDir: folder }, async (copy) => {
        await migrate(copy, 'sqlite', { names: await appliedMigrations(tx) });
        // A draft that fails is thrown away, and one that succeeds is flushed whole.
        for (const setting of ['foreign_keys = off', 'synchronous = off']) {
          await sql.raw(`pragma ${setting}`).execute(copy);
        }
        await copyTables(tx, copy, { config, progress });
      }),
    );

async function assertSound(copy) {
  const { rows } = await sql`pragma quick_check(1)`.execute(copy);
  const finding = rows[0].quick_check;
  if (finding !== 'ok') throw new ConfigError(`The database is damaged: ${finding}`);
}

/** Writes the configured database, as it is at one moment, to `folder` as a SQLite file. */
export async function takeSnapshot(config, folder, progress) {
  await rm(sqliteFileIn(folder), { force: true });
  if (config.databaseUrl) await withConnection(config, copyPostgres(config, folder, progress));
  else await copySqlite(config, folder, progress);
  await chmod(sqliteFileIn(folder), 0o600);
  progress('Checking the copy');
  await withConnection({ dataDir: folder }, assertSound);
}
