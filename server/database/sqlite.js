import Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
} from 'kysely';

const MAX_CACHED_STATEMENTS = 500;
const CHANGES_COLUMNS = /^\s*(?:alter|drop)\b/i;

/** The native module makes arrays much faster than objects, so rows get their names here. */
function withQuickRows(statement) {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values) {
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.raw(true).all(parameters).map(toRow),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
}

/** Kysely prepares each query anew, which costs more than running most of them. */
function withStatementCache(database) {
  const statements = new Map();
  return {
    close: () => database.close(),
    prepare(sql) {
      if (CHANGES_COLUMNS.test(sql)) statements.clear();
      if (!statements.has(sql)) {
        if (statements.size === MAX_CACHED_STATEMENTS) statements.clear();
        statements.set(sql, withQuickRows(database.prepare(sql)));
      }
      return statements.get(sql);
    },
  };
}

class Driver extends SqliteDriver {
  #database;

  constructor(database) {
    super({ database: withStatementCache(database) });
    this.#database = database;
  }

  // Takes the write lock first, so an operator's command beside the server waits and never fails midway.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // SQLite rolls back by itself on a full disk; a second rollback would hide that cause.
  async rollbackTransaction(connection) {
    if (this.#database.inTransaction) await super.rollbackTransaction(connection);
  }
}

class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

// SQLite plans a statement anew each time that a bare parameter is bound as its limit.
class Compiler extends SqliteQueryCompiler {
  visitLimit({ limit }) {
    this.append('limit +');
    this.visitNode(limit);
  }
}

export function sqliteDialect(file) {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new Driver(database),
    createQueryCompiler: () => new Compiler(),
    createAdapter: () => new Adapter(),
  });
}
