// Whole tables, read from the database's own catalogue, so that a new migration needs nothing here.
import { sql } from 'kysely';
import { ConfigError } from '../config.js';
import { migrationNames } from '../database/open.js';

// With SQLite's 32,766 parameters a statement, this allows 130 columns.
const ROWS_AT_ONCE = 250;
const MIGRATIONS_TABLE = 'kysely_migration';

export async function listTables(db, { databaseUrl }) {
  const query = databaseUrl
    ? sql`select tablename as name from pg_tables where schemaname = current_schema()`
    : sql`select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'`;
  return (await query.execute(db)).rows.map(({ name }) => name).sort();
}

export async function countRows(db, table) {
  const query = db.selectFrom(table).select((eb) => eb.fn.countAll().as('count'));
  return (await query.executeTakeFirst()).count;
}

export async function assertNotNewer(migrations, what) {
  const known = await migrationNames();
  if (migrations.every((name) => known.includes(name))) return;
  throw new ConfigError(`The ${what} was made by a newer version. Upgrade the server.`);
}

export async function appliedMigrations(db) {
  const rows = await db.selectFrom(MIGRATIONS_TABLE).select('name').orderBy('name').execute();
  const names = rows.map(({ name }) => name);
  await assertNotNewer(names, 'database');
  return names;
}

/** Needs a transaction. */
async function* postgresBatches(tx, table) {
  await sql`declare copying no scroll cursor for select * from ${sql.table(table)}`.execute(tx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_AT_ONCE)} from copying`.execute(tx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(tx);
}

async function* sqliteBatches(db, table) {
  let batch = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (batch.push(row) < ROWS_AT_ONCE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/**
 * Replaces the rows of `to` with those of `from`, which has had the same migrations. The caller
 * suspends foreign keys, so the order of tables does not matter. Gives the number of rows.
 */
export async function copyTables(from, to, { config, progress }) {
  const tables = (await listTables(from, config)).filter(
    (name) => !name.startsWith(MIGRATIONS_TABLE),
  );
  const batchesOf = config.databaseUrl ? postgresBatches : sqliteBatches;
  let total = 0;
  for (const table of tables) total += await countRows(from, table);
  const advance = progress(`Copying ${total} rows`, total);
  for (const table of tables) {
    await to.deleteFrom(table).execute();
    for await (const rows of batchesOf(from, table)) {
      await to.insertInto(table).values(rows).execute();
      advance(rows.length);
    }
  }
  return total;
}
