import pg from 'pg';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { createThrowawayDatabase, dropDatabase } from '../../dev/databases.ts';
import { createApiClient, createGuestClient } from '../support/apiClient.ts';
import { getRemainingCount } from '../support/fixtures.ts';
import { createFormulaReply, startMockAiProvider } from '../support/mockAiProvider.ts';
import { PRODUCTION_ENVIRONMENT, startServerProcess } from '../support/serverProcess.ts';

const REPLY = createFormulaReply('=SUM(B:B)');
const WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

async function startProductionEntry(environment = {}) {
  const server = await startServerProcess('src/main.ts', {
    ...PRODUCTION_ENVIRONMENT,
    DATABASE_URL: inject('databaseUrl'),
    ...environment,
  });
  onTestFinished(() => server.stopProcess());
  return server;
}

/** Starts an instance on an empty database, and a conversion that waits for `firstReply`. */
async function startWithRunningConversion(firstReply) {
  const databaseUrl = await createThrowawayDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const provider = await startMockAiProvider({ defaultReply: REPLY });
  onTestFinished(provider.stopServer);
  provider.queueReplies(firstReply);

  const environment = { ...provider.getEnvironment(), DATABASE_URL: databaseUrl };
  const server = await startProductionEntry(environment);
  const guest = await createGuestClient(server.url);
  const response = guest.convert('sum B', { requestId: 'first' }).catch((error) => error);
  await vi.waitUntil(() => provider.calls.length > 0, WAIT_OPTIONS);
  return { server, environment, guest, response };
}

test('SIGTERM lets a running conversion finish', async () => {
  const { server, response } = await startWithRunningConversion({ ...REPLY, delayMs: 1000 });
  const exitCode = await server.stopProcess('SIGTERM');
  expect((await response).body.conversion.formula).toBe('=SUM(B:B)');
  expect(exitCode).toBe(0);
});

test('a retry after the server was killed mid-conversion counts once', async () => {
  const { server, environment, guest } = await startWithRunningConversion({ fault: 'silence' });
  await server.stopProcess('SIGKILL');

  const client = createApiClient((await startProductionEntry(environment)).url, guest.token);
  await client.convert('sum B', { requestId: 'first' });

  expect((await client.get('/conversions')).body.conversions).toHaveLength(1);
  expect(await getRemainingCount(client)).toBe(4);
});

test('two instances that start at once apply each migration once', async () => {
  const environment = { DATABASE_URL: await createThrowawayDatabase() };
  onTestFinished(() => dropDatabase(environment.DATABASE_URL));
  await Promise.all([startProductionEntry(environment), startProductionEntry(environment)]);

  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  const { rows } = await client.query(
    'SELECT DISTINCT count(*)::integer AS "runCount" FROM migrations GROUP BY name',
  );
  await client.end();
  expect(rows).toEqual([{ runCount: 1 }]);
});

test.each(['src/main.ts', 'dev/main.ts'])(
  '%s names a refused database address in one line, without its password',
  async (entryPath) => {
    const databaseUrl = new URL(inject('databaseUrl'));
    databaseUrl.username = 'unknown_role';
    databaseUrl.password = 'secret-password';
    const environment = { ...PRODUCTION_ENVIRONMENT, NODE_ENV: '', DATABASE_URL: databaseUrl.href };

    const { message } = await startServerProcess(entryPath, environment).catch((error) => error);

    expect(message).toMatch(/^Cannot connect to PostgreSQL at unknown_role@.*DATABASE_URL\.\n$/);
    expect(message).not.toContain('secret-password');
  },
);

test('the dev entry refuses NODE_ENV=production', async () => {
  await expect(startServerProcess('dev/main.ts', PRODUCTION_ENVIRONMENT)).rejects.toThrow(
    'NODE_ENV=production',
  );
});
