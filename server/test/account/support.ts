import pg from 'pg';
import { vi } from 'vitest';

/** Returns the rows of every table in PostgreSQL's catalog, as sorted text, by table name. */
export async function readAllTables(database) {
  const { rows: tables } = await database.query(
    `SELECT schemaname, tablename FROM pg_catalog.pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const rowsByTable = {};
  for (const { schemaname, tablename } of tables) {
    const identifier = `${pg.escapeIdentifier(schemaname)}.${pg.escapeIdentifier(tablename)}`;
    const { rows } = await database.query(
      `SELECT stored::text AS text FROM ${identifier} AS stored ORDER BY 1`,
    );
    rowsByTable[tablename] = rows.map(({ text }) => text);
  }
  return rowsByTable;
}

/** Adds `rowCount` copies of the user's only conversion, several of them in each millisecond. */
export async function copyConversion(database, userId, rowCount) {
  await database.query(
    `INSERT INTO conversions
       (user_id, description, target, excel_version, formula, search_text, details, created_at)
     SELECT user_id, description, target, excel_version, formula, search_text, details,
       created_at - (copy_index / 7) * interval '1 millisecond'
     FROM conversions, generate_series(1, $2) AS copy_index WHERE user_id = $1`,
    [userId, rowCount],
  );
}

/**
 * Makes requests race in a fixed order: each passes authentication, then waits for a lock on the
 * user's profile, which is released once all of them wait. Needs an isolated database.
 */
export async function raceOnProfileLock({ database }, userId, requestSenders) {
  async function countWaitingQueries() {
    const { rowCount } = await database.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount;
  }

  const lockHolder = await database.connect();
  await lockHolder.query('BEGIN');
  await lockHolder.query('SELECT FROM profiles WHERE id = $1 FOR UPDATE', [userId]);
  const responses = [];
  try {
    for (const sendRequest of requestSenders) {
      responses.push(sendRequest());
      await vi.waitUntil(async () => (await countWaitingQueries()) === responses.length, 20_000);
    }
  } finally {
    await lockHolder.query('COMMIT');
    lockHolder.release();
  }
  return Promise.all(responses);
}
