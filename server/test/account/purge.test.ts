import { expect, onTestFinished, test, vi } from 'vitest';
import { PURGE_INTERVAL_MINUTES, purgeExpiredRows } from '../../src/account/purge.ts';
import { createIsolatedDatabase, startTestServer } from '../support/testServer.ts';
import { copyConversion, readAllTables } from './support.ts';

async function startServerWithMember() {
  const server = await startTestServer({ databaseUrl: await createIsolatedDatabase() });
  const member = await server.createMemberClient();
  await member.convert();
  await member.post('/auth/password-reset', { email: member.email });
  return { server, member, database: server.database };
}

test.each([
  ['sessions', 'expires_at = now()'],
  ['email_codes', 'expires_at = now()'],
  ['rate_limits', 'expires_at = now()'],
  ['conversions', `deleted_at = now() - interval '10 minutes'`],
  ['daily_usage', 'day = day - 2'],
])('rows of %s with %s are erased, and nothing else', async (tableName, assignment) => {
  const { database } = await startServerWithMember();
  await database.query(`UPDATE ${tableName} SET ${assignment}`);
  const tablesBefore = await readAllTables(database);
  await purgeExpiredRows(database);
  expect(tablesBefore[tableName]).not.toEqual([]);
  expect(await readAllTables(database)).toEqual({ ...tablesBefore, [tableName]: [] });
});

test('a conversion in its undo period can be restored after a purge', async () => {
  const { member, database } = await startServerWithMember();
  const [{ id }] = (await member.get('/conversions')).body.conversions;
  await database.query(`UPDATE conversions SET deleted_at = now() - interval '9 minutes'`);
  await purgeExpiredRows(database);
  expect((await member.post(`/conversions/${id}/restore`)).status).toBe(204);
});

test('a guest without a session is erased with its data, and one with a session stays', async () => {
  const { server, database } = await startServerWithMember();
  await (await server.createGuestClient()).convert();
  const tablesBefore = await readAllTables(database);
  const idleGuest = await server.createGuestClient();
  await idleGuest.convert();
  await database.query('UPDATE sessions SET expires_at = now() WHERE user_id = $1', [
    idleGuest.userId,
  ]);

  await purgeExpiredRows(database);

  const { profiles, conversions } = tablesBefore;
  expect(await readAllTables(database)).toMatchObject({ profiles, conversions });
});

test('instances that purge at once erase more rows than one batch holds', async () => {
  const { server, member, database } = await startServerWithMember();
  const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });
  await copyConversion(database, member.userId, 4500);
  await database.query(`UPDATE conversions SET deleted_at = now() - interval '1 hour'`);
  await Promise.all([purgeExpiredRows(database), purgeExpiredRows(otherServer.database)]);
  expect((await readAllTables(database)).conversions).toEqual([]);
});

test('a running server purges on its schedule', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const { database } = await startServerWithMember();
  await database.query('UPDATE email_codes SET expires_at = now()');

  vi.advanceTimersByTime(PURGE_INTERVAL_MINUTES * 60_000);
  vi.useRealTimers();

  const readCodes = async () => (await readAllTables(database)).email_codes;
  await expect.poll(readCodes, { timeout: 20_000 }).toEqual([]);
});
