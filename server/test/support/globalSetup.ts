import { pino } from 'pino';
import { createThrowawayDatabase, dropDatabase } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

export default async function setUpDatabase(project) {
  const databaseUrl = await createThrowawayDatabase();
  await migrateDatabase(databaseUrl, pino({ level: 'silent' }));
  project.provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
