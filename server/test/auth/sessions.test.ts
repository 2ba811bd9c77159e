import { verify } from '@node-rs/argon2';
import { expect, test, vi } from 'vitest';
import { createEmail, PASSWORD, startTestServer } from '../support/testServer.ts';

vi.mock('@node-rs/argon2', async (importOriginal) => {
  const argon2 = await importOriginal();
  return { ...argon2, verify: vi.fn(argon2.verify) };
});

function signIn(server, email, password = PASSWORD) {
  return server.anonymous.post('/auth/signin', { email, password });
}

function setSessionLifetime({ database }, userId, interval) {
  return database.query('UPDATE sessions SET expires_at = now() + $2 WHERE user_id = $1', [
    userId,
    interval,
  ]);
}

test("signing in ignores the email's case and surrounding spaces", async () => {
  const server = await startTestServer();
  const member = await server.createMemberClient();
  const { token } = (await signIn(server, `\u00a0${member.email.toUpperCase()} `)).body;
  expect((await server.createClient(token).get('/me')).body.id).toBe(member.userId);
});

test('a password matches whether its accents are composed or decomposed', async () => {
  const server = await startTestServer();
  const email = createEmail();
  await server.anonymous.post('/auth/signup', { email, password: 'crème brûlée'.normalize('NFD') });
  expect((await signIn(server, email, 'crème brûlée'.normalize('NFC'))).status).toBe(200);
});

test('an unknown email gets the reply of a wrong password', async () => {
  const server = await startTestServer();
  const { email } = await server.createMemberClient();
  const wrongPassword = await signIn(server, email, 'not the password');
  expect(wrongPassword.body.code).toBe('invalid_credentials');
  expect((await signIn(server, createEmail())).body).toEqual(wrongPassword.body);
});

test('an unknown email costs one hash verification, as a wrong password does', async () => {
  const server = await startTestServer();
  verify.mockClear();
  await signIn(server, createEmail());
  const expectedHash = expect.stringContaining('m=19456,t=2,p=1');
  expect(verify).toHaveBeenCalledExactlyOnceWith(expectedHash, PASSWORD);
});

test('signing out revokes that session and no other', async () => {
  const server = await startTestServer();
  const member = await server.createMemberClient();
  const otherDevice = server.createClient((await signIn(server, member.email)).body.token);
  await member.post('/auth/signout');
  expect((await member.get('/me')).status).toBe(401);
  expect((await otherDevice.get('/me')).status).toBe(200);
});

test('an expired session is refused', async () => {
  const server = await startTestServer();
  const member = await server.createMemberClient();
  await setSessionLifetime(server, member.userId, '0 seconds');
  expect((await member.get('/me')).status).toBe(401);
});

test('using a session restarts its idle timeout', async () => {
  const server = await startTestServer();
  const member = await server.createMemberClient();
  await setSessionLifetime(server, member.userId, '1 hour');
  await member.get('/me');
  const { rowCount } = await server.database.query(
    `SELECT FROM sessions WHERE user_id = $1 AND expires_at > now() + interval '89 days'`,
    [member.userId],
  );
  expect(rowCount).toBe(1);
});

test('GET /me runs one query', async () => {
  const server = await startTestServer();
  const member = await server.createMemberClient();
  const querySpy = vi.spyOn(server.database, 'query');
  await member.get('/me');
  expect(querySpy).toHaveBeenCalledOnce();
});
