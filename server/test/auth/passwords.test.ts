import { describe, expect, test } from 'vitest';
import { raceOnProfileLock } from '../account/support.ts';
import {
  createEmail,
  createIsolatedDatabase,
  PASSWORD,
  startTestServer,
} from '../support/testServer.ts';

const NEW_PASSWORD = 'a different passphrase';

async function startServerWithMember(overrides = {}) {
  const server = await startTestServer(overrides);
  const member = await server.createMemberClient();
  const { email } = member;
  const { post } = server.anonymous;
  return {
    server,
    member,
    signIn: (password) => post('/auth/signin', { email, password }),
    confirmReset: (code, newPassword = NEW_PASSWORD) =>
      post('/auth/password-reset/confirm', { email, code, newPassword }),
    async requestCode() {
      await post('/auth/password-reset', { email });
      return server.mailer.getLastCode();
    },
  };
}

describe('password reset', () => {
  test('the emailed code replaces the password', async () => {
    const { requestCode, confirmReset, signIn } = await startServerWithMember();
    expect((await confirmReset(await requestCode())).status).toBe(204);
    expect((await signIn(PASSWORD)).status).toBe(400);
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  test('it revokes every session', async () => {
    const { member, requestCode, confirmReset } = await startServerWithMember();
    await confirmReset(await requestCode());
    expect((await member.get('/me')).status).toBe(401);
  });

  test('a code pasted with spaces or a hyphen is accepted', async () => {
    const { requestCode, confirmReset } = await startServerWithMember();
    const code = await requestCode();
    expect((await confirmReset(` ${code.slice(0, 4)}-${code.slice(4)}\n`)).status).toBe(204);
  });

  test('a code works once, also for concurrent requests', async () => {
    const { requestCode, confirmReset } = await startServerWithMember();
    const code = await requestCode();
    const responses = await Promise.all([confirmReset(code), confirmReset(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 400]);
  });

  test('an expired code is refused', async () => {
    const { server, member, requestCode, confirmReset } = await startServerWithMember();
    const code = await requestCode();
    await server.database.query('UPDATE email_codes SET expires_at = now() WHERE user_id = $1', [
      member.userId,
    ]);
    expect((await confirmReset(code)).body.code).toBe('invalid_code');
  });

  test('a new code replaces the earlier one', async () => {
    const { requestCode, confirmReset } = await startServerWithMember();
    const earlierCode = await requestCode();
    await requestCode();
    expect((await confirmReset(earlierCode)).body.code).toBe('invalid_code');
  });

  test("another member's code is refused", async () => {
    const { server, requestCode, confirmReset } = await startServerWithMember();
    await requestCode();
    const { email } = await server.createMemberClient();
    await server.anonymous.post('/auth/password-reset', { email });
    expect((await confirmReset(server.mailer.getLastCode())).body.code).toBe('invalid_code');
  });

  test('a weak password does not consume the code', async () => {
    const { requestCode, confirmReset } = await startServerWithMember();
    const code = await requestCode();
    expect((await confirmReset(code, 'password123')).body.code).toBe('weak_password');
    expect((await confirmReset(code)).status).toBe(204);
  });

  test('an unknown email gets the same reply and no mail', async () => {
    const server = await startTestServer();
    const response = await server.anonymous.post('/auth/password-reset', { email: createEmail() });
    expect(response.status).toBe(204);
    expect(server.mailer.sentMails).toEqual([]);
  });

  test('the reply does not wait for the delivery', async () => {
    const mailer = { sendMail: () => new Promise(() => {}) };
    const { member } = await startServerWithMember({ mailer });
    expect((await member.post('/auth/password-reset', { email: member.email })).status).toBe(204);
  });

  test('a sign-in with the old password that is in flight gets no session', async () => {
    const { server, member, requestCode, confirmReset, signIn } = await startServerWithMember({
      databaseUrl: await createIsolatedDatabase(),
    });
    const code = await requestCode();
    const requests = [() => confirmReset(code), () => signIn(PASSWORD)];
    const responses = await raceOnProfileLock(server, member.userId, requests);
    expect(responses.map(({ status }) => status)).toEqual([204, 400]);
  });
});

describe('password change', () => {
  const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };

  test('it replaces the password', async () => {
    const { member, signIn } = await startServerWithMember();
    await member.post('/me/password', change);
    expect((await signIn(PASSWORD)).status).toBe(400);
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  test('it revokes every session but the current one', async () => {
    const { server, member, signIn } = await startServerWithMember();
    const otherDevice = server.createClient((await signIn(PASSWORD)).body.token);
    await member.post('/me/password', change);
    expect((await otherDevice.get('/me')).status).toBe(401);
    expect((await member.get('/me')).status).toBe(200);
  });

  test.each([
    [{ currentPassword: 'not the password' }, 'invalid_credentials'],
    [{ newPassword: 'password123' }, 'weak_password'],
  ])('%j gives %s', async (fields, expectedCode) => {
    const { member } = await startServerWithMember();
    const { body } = await member.post('/me/password', { ...change, ...fields });
    expect(body.code).toBe(expectedCode);
  });

  test('a guest has no password to change', async () => {
    const guest = await (await startTestServer()).createGuestClient();
    expect((await guest.post('/me/password', change)).body.code).toBe('invalid_credentials');
  });
});
