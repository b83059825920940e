// What differs between SQLite and PostgreSQL, settled once. Columns hold only text and numbers:
// booleans are 0 or 1, dates and instants are ISO text, lists are JSON text.
import { SqliteAdapter } from 'kysely';

export const isUniqueViolation = ({ code }) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(code);

export const isForeignKeyViolation = ({ code }) =>
  ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'].includes(code);

export const isDeadlock = ({ code }) => code === '40P01';

export const isDiskFull = ({ code }) => ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'].includes(code);

export const isUnavailable = ({ code, message }) =>
  /^E(?:CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)/.test(code) ||
  /^(?:SQLITE_BUSY|SQLITE_IOERR|08|25006|53|57P)/.test(code) ||
  /Connection terminated|timeout exceeded when trying to connect|not queryable/.test(message);

/**
 * The row, locked until the transaction ends. Open with this on the parent row before any
 * check-then-write: without it, PostgreSQL lets two transactions pass the same check.
 */
export function lockRow(tx, table, id) {
  const row = tx.selectFrom(table).selectAll().where('id', '=', id);
  // A SQLite transaction already holds the only write lock.
  const isSqlite = tx.getExecutor().adapter instanceof SqliteAdapter;
  return (isSqlite ? row : row.forNoKeyUpdate()).executeTakeFirst();
}

export async function countOf(query) {
  const { count } = await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
  return Number(count);
}

/** How many rows have these values, null included. */
export const countRows = (db, table, columns) =>
  countOf(db.selectFrom(table).where((eb) => eb.and(columns)));

/** Slices that keep a statement under both databases' limits on parameters. */
export function* inChunks(items, size = 500) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
