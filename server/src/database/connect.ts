import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

/** Opens one connection. On failure, the error names the address without its password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const address = `${client.user}@${client.host}:${client.port}/${client.database}`;
    throw new Error(
      `Cannot connect to PostgreSQL at ${address} (${message || code}). ` +
        'Start PostgreSQL or set DATABASE_URL.',
      { cause: error },
    );
  }
}
