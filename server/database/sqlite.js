import Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
} from 'kysely';

const MAX_CACHED_STATEMENTS = 500;

/** Kysely prepares each query anew, which costs more than running most of them. */
function withStatementCache(database) {
  const statements = new Map();
  return {
    close: () => database.close(),
    prepare(sql) {
      if (!statements.has(sql)) {
        if (statements.size === MAX_CACHED_STATEMENTS) statements.clear();
        statements.set(sql, database.prepare(sql));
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
