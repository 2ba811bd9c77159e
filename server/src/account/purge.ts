import type pg from 'pg';
import { UNDO_PERIOD_MINUTES } from '../conversions/conversionRepository.ts';
import type { ServerDependencies } from '../dependencies.ts';
import { describeError } from '../logging.ts';

export const PURGE_INTERVAL_MINUTES = 5;
/** Today and yesterday, so that an instance whose clock lags never loses the current count. */
export const USAGE_RETENTION_DAYS = 2;
const BATCH_SIZE = 1000;

/** The SQL condition of each table's expired rows. Sessions come before the guests that need one. */
const EXPIRY_CONDITIONS = {
  sessions: 'expires_at <= now()',
  email_codes: 'expires_at <= now()',
  rate_limits: 'expires_at <= now()',
  conversions: `deleted_at <= now() - make_interval(mins => ${UNDO_PERIOD_MINUTES})`,
  daily_usage: `day <= (now() AT TIME ZONE 'UTC')::date - ${USAGE_RETENTION_DAYS}`,
  profiles: 'is_guest AND NOT EXISTS (SELECT FROM sessions WHERE user_id = profiles.id)',
};

/** Skips locked rows, so neither a request nor another instance's purge is waited for. */
async function deleteBatch(pool: pg.Pool, table: string, condition: string): Promise<number> {
  const { rowCount } = await pool.query(
    `DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
       SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))`,
  );
  return rowCount ?? 0;
}

export async function purgeExpiredRows(pool: pg.Pool, abortSignal?: AbortSignal): Promise<void> {
  for (const [table, condition] of Object.entries(EXPIRY_CONDITIONS)) {
    let deletedCount = BATCH_SIZE;
    while (deletedCount === BATCH_SIZE && !abortSignal?.aborted) {
      deletedCount = await deleteBatch(pool, table, condition);
    }
  }
}

/** Purges periodically, and returns a function that stops doing so after the current batch. */
export function schedulePurge({ database, logger }: ServerDependencies): () => void {
  const abortController = new AbortController();
  const timer = setInterval(() => {
    purgeExpiredRows(database, abortController.signal).catch((error: unknown) => {
      logger.error({ error: describeError(error) }, 'purge failed');
    });
  }, PURGE_INTERVAL_MINUTES * 60_000);

  return function stopPurge() {
    clearInterval(timer);
    abortController.abort();
  };
}
