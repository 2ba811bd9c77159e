import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { expect, inject, onTestFinished, test } from 'vitest';
import { getDailyUsageCount } from '../../src/conversions/dailyUsage.ts';
import { createIsolatedDatabase, startTestServer } from '../support/testServer.ts';

const CLIENT_COUNT = 8;
const OUTAGE_COUNT = 5;
const PHASE_DURATION_MS = 100;
const MAX_ATTEMPT_COUNT = 500;

/** What a restart does to clients: sessions are terminated, and new ones refused for a while. */
async function causeOutages(databaseUrl) {
  const name = new URL(databaseUrl).pathname.slice(1);
  const administrator = new pg.Client(inject('databaseUrl'));
  await administrator.connect();
  onTestFinished(() => administrator.end());

  for (let index = 0; index < OUTAGE_COUNT; index += 1) {
    await sleep(PHASE_DURATION_MS);
    await administrator.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await administrator.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [name],
    );
    await sleep(PHASE_DURATION_MS);
    await administrator.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
}

/** Retries as the app does, with one requestId. Returns the conversion's id and the failures. */
async function convertUntilAnswered(client) {
  const requestId = crypto.randomUUID();
  for (let failureCount = 0; failureCount < MAX_ATTEMPT_COUNT; failureCount += 1) {
    const { status, body } = await client.convert('sum B', { requestId });
    if (status === 200) return { id: body.conversion.id, failureCount };
    await sleep(20);
  }
  throw new Error(`No answer after ${MAX_ATTEMPT_COUNT} attempts`);
}

test('database outages under load lose no conversion and count each once', async () => {
  const server = await startTestServer({ databaseUrl: await createIsolatedDatabase() });
  const premium = await server.createPremiumClient();
  const results = [];
  let isLoadRunning = true;

  const clients = Array.from({ length: CLIENT_COUNT }, async () => {
    while (isLoadRunning) results.push(await convertUntilAnswered(premium));
  });
  await causeOutages(server.databaseUrl).finally(() => (isLoadRunning = false));
  await Promise.all(clients);

  const { rows } = await server.database.query('SELECT id FROM conversions');
  expect(results.some(({ failureCount }) => failureCount > 0)).toBe(true);
  expect(rows.map(({ id }) => id).toSorted()).toEqual(results.map(({ id }) => id).toSorted());
  expect(await getDailyUsageCount(server.database, premium.userId)).toBe(results.length);
});
