import { sql } from 'kysely';
import { ConfigError } from '../config.js';
import { migrate, withConnection } from '../database/open.js';
import { appliedMigrations, copyTables, listTables } from './tables.js';

export async function assertEmptyPostgres(config) {
  const tables = await withConnection(config, (db) => listTables(db, config));
  if (tables.length === 0) return;
  throw new ConfigError(
    'The database at DATABASE_URL already has tables, and nothing is overwritten. Name a new database.',
  );
}

/** Adding the keys again checks every row, in any order of tables and through cycles. */
async function withoutForeignKeys(db, progress, work) {
  const { rows: keys } = await sql`
    select relname as "table", conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and connamespace = (select oid from pg_namespace where nspname = current_schema())
  `.execute(db);
  const alter = (table, change) => sql`alter table ${sql.id(table)} ${change}`.execute(db);
  for (const { table, name } of keys) await alter(table, sql`drop constraint ${sql.id(name)}`);
  const result = await work();
  const advance = progress('Checking references', keys.length);
  for (const { table, name, definition } of keys) {
    await alter(table, sql`add constraint ${sql.id(name)} ${sql.raw(definition)}`);
    advance();
  }
  return result;
}

/**
 * Fills an empty PostgreSQL database from an open SQLite one, tables and all in one transaction.
 * Gives the number of rows.
 */
export function loadPostgres(config, sqlite, { progress, beforeCommit }) {
  // Kysely's migrator takes a connection but no transaction. Closing the connection rolls back.
  async function load(db) {
    await sql`begin`.execute(db);
    const names = await appliedMigrations(sqlite);
    await migrate(db, 'postgres', { names, disableTransactions: true });
    const rows = await withoutForeignKeys(db, progress, () =>
      copyTables(sqlite, db, { config: {}, progress }),
    );
    // Without statistics the first queries would scan whole tables.
    const tables = await listTables(db, config);
    await sql`analyze ${sql.join(tables.map((name) => sql.id(name)))}`.execute(db);
    await beforeCommit?.();
    await sql`commit`.execute(db);
    return rows;
  }
  return withConnection(config, (pool) => pool.connection().execute(load));
}
