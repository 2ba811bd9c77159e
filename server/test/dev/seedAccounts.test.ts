import { expect, test } from 'vitest';
import { seedAccounts } from '../../dev/seedAccounts.ts';
import testLogins from '../../dev/testLogins.json' with { type: 'json' };
import { createFormulaEvaluator } from '../../src/formula/evaluation/createFormulaEvaluator.ts';
import { readAllTables } from '../account/support.ts';
import { createIsolatedDatabase, startTestServer } from '../support/testServer.ts';

async function startSeededServer({ databaseUrl = undefined, ...overrides } = {}) {
  databaseUrl ??= await createIsolatedDatabase();
  const server = await startTestServer({ databaseUrl, ...overrides });
  await seedAccounts(server);
  return server;
}

async function signIn(server, tier) {
  const { body } = await server.anonymous.post('/auth/signin', testLogins[tier]);
  return server.createClient(body.token);
}

test('the free account has 12 conversions and all 5 of today left', async () => {
  const client = await signIn(await startSeededServer(), 'free');
  expect((await client.get('/me/summary')).body.conversionCount).toBe(12);
  expect((await client.get('/me')).body.usage.remainingCount).toBe(5);
});

test('the premium account has evaluated conversions for every target', async () => {
  const server = await startSeededServer({ evaluator: createFormulaEvaluator() });
  const client = await signIn(server, 'premium');
  const { conversions } = (await client.get('/conversions')).body;
  const targets = conversions.filter(({ example }) => example).map(({ target }) => target);
  expect(new Set(targets)).toEqual(new Set(['excel', 'sheets', 'numbers']));
  expect((await client.get('/me')).body.entitlement.tier).toBe('premium');
});

test('seeding again changes no account or conversion', async () => {
  const server = await startSeededServer();
  const { profiles, conversions } = await readAllTables(server.database);
  await seedAccounts(server);
  expect(await readAllTables(server.database)).toMatchObject({ profiles, conversions });
});

test('instances that start together seed once', async () => {
  const databaseUrl = await createIsolatedDatabase();
  const [server] = await Promise.all([
    startSeededServer({ databaseUrl }),
    startSeededServer({ databaseUrl }),
  ]);
  const client = await signIn(server, 'free');
  expect((await client.get('/me/summary')).body.conversionCount).toBe(12);
});
