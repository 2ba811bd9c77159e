import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectClient } from '../src/database/connect.ts';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/formulark_dev';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs statements in the maintenance database of the PostgreSQL server that `databaseUrl` names. */
async function runMaintenance(
  databaseUrl: string,
  runStatements: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await runStatements(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runMaintenance(databaseUrl, async (client) => {
    // Held until the connection ends, so instances that start together create the database once.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });
}

/** Creates an empty database with a random name beside DATABASE_URL's, and returns its URL. */
export async function createThrowawayDatabase(): Promise<string> {
  const name = `formulark_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DATABASE_URL, name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runMaintenance(databaseUrl, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`),
  );
}
