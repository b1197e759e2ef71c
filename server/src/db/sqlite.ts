import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, type SqliteDatabase, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './schema';

export const SQLITE_FILE = 'tenant-resident.sqlite';

// Kysely assumes that SQLite cannot roll back a migration. It can, and then a crash leaves none half applied.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class TransactionalDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }
}

function keepingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    // A plain `begin` takes the write lock late, and fails if the command line has written since.
    memoMethod: (text) => connection.prepare(text === 'begin' ? 'begin immediate' : text),
  });
  return { prepare: (text) => statements.memo(text), close: () => connection.close() };
}

export function connectSqlite(file: string): Db {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  return new Kysely({ dialect: new TransactionalDialect({ database: keepingStatements(connection) }) });
}
