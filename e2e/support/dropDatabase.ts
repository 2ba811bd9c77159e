import { escapeIdentifier } from 'pg';
import { queryDatabase } from './database';
import { DATABASE_NAME, getDatabaseUrl } from './environment';

export default async function dropDatabase() {
  const sql = `DROP DATABASE IF EXISTS ${escapeIdentifier(DATABASE_NAME)} WITH (FORCE)`;
  await queryDatabase(sql, [], getDatabaseUrl('postgres'));
}
