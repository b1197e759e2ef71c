import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Db } from './schema';

const WRITE_LOCK = 7_400_001;

export function connectPostgres(connectionString: string, connections: number): Db {
  const pool = new pg.Pool({
    connectionString,
    max: connections,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // Frees the write lock of a process whose machine has gone.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its query and leaves the pool. Unheard, the same event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export async function takeWriteLock(transaction: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(${sql.lit(WRITE_LOCK)})`.execute(transaction);
}
