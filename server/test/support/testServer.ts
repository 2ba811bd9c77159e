import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { inject, onTestFinished } from 'vitest';
import { createThrowawayDatabase, dropDatabase } from '../../dev/databases.ts';
import { fakePurchaseVerifier } from '../../dev/fakePurchaseVerifier.ts';
import { RELAXED_RATE_LIMITS } from '../../dev/rateLimits.ts';
import { createDevSiteSettings } from '../../dev/siteSettings.ts';
import { createApp } from '../../src/createApp.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { createPool } from '../../src/database/pool.ts';
import { startServer } from '../../src/startServer.ts';
import { createApiClient, createGuestClient } from './apiClient.ts';
import { createFakeGenerator, unavailableEvaluator } from './fakeGenerator.ts';
import { createRecordingMailer } from './recordingMailer.ts';

export const PUBLIC_URL = 'https://formulark.test';
export const PASSWORD = 'correct horse battery';
const DAY_MS = 24 * 60 * 60 * 1000;

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function createReceipt(subscriptionId = randomUUID(), durationMs = 30 * DAY_MS) {
  return {
    source: 'app_store',
    receipt: `fake-receipt:${subscriptionId}:${Date.now() + durationMs}`,
  };
}

/** A migrated database of the current test's own, for tests that read or count whole tables. */
export async function createIsolatedDatabase() {
  const databaseUrl = await createThrowawayDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  await migrateDatabase(databaseUrl, pino({ level: 'silent' }));
  return databaseUrl;
}

/**
 * Starts a server on a free port, and stops it when the current test ends. Unless `databaseUrl` is
 * given, it uses the run's throwaway database, which concurrent tests share.
 */
export async function startTestServer({ databaseUrl = inject('databaseUrl'), ...overrides } = {}) {
  const logLines = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const dependencies = {
    database: createPool(databaseUrl, logger),
    logger,
    generator: createFakeGenerator(),
    evaluator: unavailableEvaluator,
    purchaseVerifier: fakePurchaseVerifier,
    mailer: createRecordingMailer(),
    googleProvider: null,
    site: createDevSiteSettings({ provider: 'none' }),
    generationTimeoutMs: 30_000,
    trustedProxyCount: 0,
    getPublicUrl: () => PUBLIC_URL,
    ...overrides,
    rateLimits: { ...RELAXED_RATE_LIMITS, ...overrides.rateLimits },
  };
  const { port, stopServer } = await startServer(createApp(dependencies), 0, dependencies);
  onTestFinished(stopServer);
  const url = `http://127.0.0.1:${port}`;

  return {
    ...dependencies,
    url,
    databaseUrl,
    anonymous: createApiClient(url),
    getLogText: () => logLines.join(''),
    createClient: (token) => createApiClient(url, token),
    createGuestClient: () => createGuestClient(url),
    /** Signs up with `PASSWORD`, and returns a client with the member's `userId` and `email`. */
    async createMemberClient(email = createEmail()) {
      const guest = await createGuestClient(url);
      const { body } = await guest.post('/auth/signup', { email, password: PASSWORD });
      return { ...createApiClient(url, body.token), userId: guest.userId, email };
    },
    async createPremiumClient() {
      const client = await createGuestClient(url);
      await client.post('/billing/purchases', createReceipt());
      return client;
    },
  };
}
