import pg from 'pg';
import type { Logger } from 'pino';
import { describeError } from '../logging.ts';

/** The pool, or the client of an open transaction. */
export type Database = pg.Pool | pg.PoolClient;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An "error" event without a listener would end the process when PostgreSQL restarts.
  // The pool repeats the event of an idle client, so only the client's listener logs it.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      logger.warn({ error: describeError(error) }, 'database connection lost');
    });
  });
  return pool;
}
