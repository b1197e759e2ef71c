import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Migrator } from 'kysely';
import pLimit from 'p-limit';
import { blaming, type StorageSettings } from '../settings';
import { initial } from './migrations/001_initial';
import type { Db } from './schema';
import { connectSqlite, SQLITE_FILE } from './sqlite';

const MIGRATIONS = { '001_initial': initial };

export interface Database {
  /** Sees only what is committed, and never waits for a writer. */
  read: Db;
  /** Runs one at a time across all processes, so a rule may read, decide and write without a race. */
  write<Result>(work: (transaction: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

interface Connections {
  reader: Db;
  writer: Db;
  takeWriteLock?: (transaction: Db) => Promise<void>;
}

async function connect({ DATA_DIR, DATABASE_URL }: StorageSettings): Promise<Connections> {
  if (!DATABASE_URL) {
    const file = join(DATA_DIR, SQLITE_FILE);
    return { writer: connectSqlite(file), reader: connectSqlite(file) };
  }
  const { connectPostgres, takeWriteLock } = await import('./postgres');
  return { writer: connectPostgres(DATABASE_URL, 1), reader: connectPostgres(DATABASE_URL, 10), takeWriteLock };
}

export async function openDatabase(settings: StorageSettings): Promise<Database> {
  await blaming('DATA_DIR', () => mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 }));

  return blaming(settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR', async () => {
    const { reader, writer, takeWriteLock } = await connect(settings);
    const inTurn = pLimit(1);
    const database: Database = {
      read: reader,
      write: (work) =>
        inTurn(() =>
          writer.transaction().execute(async (transaction) => {
            await takeWriteLock?.(transaction);
            return work(transaction);
          }),
        ),
      close: async () => {
        await Promise.all([reader.destroy(), inTurn(() => writer.destroy())]);
      },
    };

    const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
    const { error } = await new Migrator({ db: writer, provider }).migrateToLatest();
    if (!error) return database;
    await database.close();
    throw error;
  });
}
