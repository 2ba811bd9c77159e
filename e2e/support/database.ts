import { Client } from 'pg';
import { DATABASE_URL } from './environment';

export async function queryDatabase(sql: string, values: unknown[] = [], url = DATABASE_URL) {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}
