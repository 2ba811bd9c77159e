import { describe, expect, test } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../../src/http/rateLimits.ts';
import {
  createEmail,
  createIsolatedDatabase,
  PASSWORD,
  startTestServer,
} from '../support/testServer.ts';

// Addresses from the documentation ranges, sent only as X-Forwarded-For text.
const OWNER_ADDRESS = '198.51.100.1';
const OTHER_ADDRESS = '203.0.113.1';

/** Starts a server behind one proxy, with the production limits except for `maxCounts`. */
async function startLimitedServer(maxCounts = {}, overrides = {}) {
  const rateLimits = { ...DEFAULT_RATE_LIMITS };
  for (const [name, maxCount] of Object.entries(maxCounts)) {
    rateLimits[name] = { ...rateLimits[name], maxCount };
  }
  const databaseUrl = await createIsolatedDatabase();
  const server = await startTestServer({
    databaseUrl,
    trustedProxyCount: 1,
    rateLimits,
    ...overrides,
  });
  const postFrom = (address, url, body) =>
    server.anonymous.post(url, body, { 'X-Forwarded-For': address });
  return { ...server, postFrom };
}

async function collectStatuses(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index += 1) {
    statuses.push((await sendRequest(index)).status);
  }
  return statuses;
}

describe('client addresses', () => {
  test.each([
    ['another IPv4 address', '203.0.113.1', '203.0.113.2', 200],
    ['the same IPv4 address', '203.0.113.1', '203.0.113.1', 429],
    ['its IPv4-mapped form', '203.0.113.1', '::ffff:203.0.113.1', 429],
    ['another IPv4-mapped address', '::ffff:203.0.113.1', '::ffff:203.0.113.2', 200],
    ['the same IPv6 prefix', '2001:db8:0:100::1', '2001:DB8:0:1ff:abcd::2', 429],
    ['another IPv6 prefix', '2001:db8:0:100::1', '2001:db8:0:200::1', 200],
    ['an entry that the client added', '203.0.113.1', '198.51.100.9, 203.0.113.1', 429],
    ['another IPv4 port', '203.0.113.1:1000', '203.0.113.1:2000', 429],
    ['another IPv6 port', '[2001:db8::1]:1000', '[2001:db8::2]:2000', 429],
    ['text that is no address', 'unknown', 'unknown', 429],
  ])('a second guest from %s (%s, then %s) gets %i', async (_name, first, second, status) => {
    const { postFrom } = await startLimitedServer({ guestCreationsPerAddress: 1 });
    await postFrom(first, '/auth/guest');
    expect((await postFrom(second, '/auth/guest')).status).toBe(status);
  });

  test('without a trusted proxy, X-Forwarded-For is ignored', async () => {
    const maxCounts = { guestCreationsPerAddress: 1 };
    const { postFrom } = await startLimitedServer(maxCounts, { trustedProxyCount: 0 });
    await postFrom(OWNER_ADDRESS, '/auth/guest');
    expect((await postFrom(OTHER_ADDRESS, '/auth/guest')).status).toBe(429);
  });
});

test.each([
  ['signUpsPerAddress', '/auth/signup'],
  ['signInsPerAddress', '/auth/signin'],
  ['signInsPerAddress', '/auth/google'],
  ['codeRequestsPerAddress', '/auth/password-reset'],
  ['codeAttemptsPerAddress', '/auth/password-reset/confirm'],
])('%s limits %s across emails, and says when to retry', async (name, url) => {
  const { postFrom } = await startLimitedServer({ [name]: 1 });
  const fields = {
    password: PASSWORD,
    newPassword: PASSWORD,
    code: '1',
    codeVerifier: 'v'.repeat(43),
  };
  const sendRequest = () => postFrom(OTHER_ADDRESS, url, { email: createEmail(), ...fields });
  expect((await sendRequest()).status).not.toBe(429);
  const { body, headers } = await sendRequest();
  expect(body).toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: Number(headers['retry-after']),
  });
});

test.each([
  ['exportsPerUser', (member) => member.get('/me/export')],
  [
    'passwordChangesPerUser',
    (member) => member.post('/me/password', { currentPassword: 'wrong', newPassword: PASSWORD }),
  ],
])('%s is enforced', async (name, sendRequest) => {
  const member = await (await startLimitedServer({ [name]: 1 })).createMemberClient();
  expect((await sendRequest(member)).status).not.toBe(429);
  expect((await sendRequest(member)).status).toBe(429);
});

describe('sign-in', () => {
  async function startSignInServer() {
    const server = await startLimitedServer({ signInsPerEmailAndAddress: 2, signInsPerEmail: 3 });
    const { email } = await server.createMemberClient();
    const signInFrom = (address, password, fields = {}) =>
      server.postFrom(address, '/auth/signin', { email, password, ...fields });
    return { ...server, email, signInFrom };
  }

  test('known and unknown emails are limited alike', async () => {
    const { email, signInFrom } = await startSignInServer();
    for (const fields of [{ email }, { email: createEmail() }]) {
      const statuses = await collectStatuses(3, () => signInFrom(OTHER_ADDRESS, 'wrong', fields));
      expect(statuses).toEqual([400, 400, 429]);
    }
  });

  test('concurrent guesses cannot exceed the limit', async () => {
    const { signInFrom } = await startSignInServer();
    const guesses = Array.from({ length: 8 }, () => signInFrom(OTHER_ADDRESS, 'wrong'));
    expect((await Promise.all(guesses)).filter(({ status }) => status === 400)).toHaveLength(2);
  });

  test('guessing from many addresses leaves each of them one attempt', async () => {
    const { signInFrom } = await startSignInServer();
    await collectStatuses(3, (index) => signInFrom(`192.0.2.${index}`, 'wrong'));
    expect(await collectStatuses(2, () => signInFrom(OTHER_ADDRESS, 'wrong'))).toEqual([400, 429]);
  });

  test('guessing from many addresses does not lock the owner out', async () => {
    const { signInFrom } = await startSignInServer();
    await collectStatuses(6, (index) => signInFrom(`192.0.2.${index}`, 'wrong'));
    const statuses = await collectStatuses(3, () => signInFrom(OWNER_ADDRESS, PASSWORD));
    expect(statuses).toEqual([200, 200, 200]);
  });

  test('the limit ends with its window', async () => {
    const { signInFrom, database } = await startSignInServer();
    await collectStatuses(3, () => signInFrom(OWNER_ADDRESS, 'wrong'));
    await database.query('UPDATE rate_limits SET expires_at = now()');
    expect((await signInFrom(OWNER_ADDRESS, PASSWORD)).status).toBe(200);
  });

  test('a password reset lifts the limit', async () => {
    const { email, signInFrom, postFrom, mailer } = await startSignInServer();
    await collectStatuses(3, () => signInFrom(OWNER_ADDRESS, 'wrong'));
    await postFrom(OWNER_ADDRESS, '/auth/password-reset', { email });
    const reset = { email, code: mailer.getLastCode(), newPassword: PASSWORD };
    await postFrom(OWNER_ADDRESS, '/auth/password-reset/confirm', reset);
    expect((await signInFrom(OWNER_ADDRESS, PASSWORD)).status).toBe(200);
  });
});

describe('emailed codes', () => {
  async function startCodeServer(maxCounts = {}) {
    const server = await startLimitedServer(maxCounts);
    const { email } = await server.createMemberClient();
    return {
      mailer: server.mailer,
      requestFrom: (address) => server.postFrom(address, '/auth/password-reset', { email }),
      confirmFrom: (address, code) =>
        server.postFrom(address, '/auth/password-reset/confirm', {
          email,
          code,
          newPassword: PASSWORD,
        }),
    };
  }

  test('after 5 wrong attempts even a new, correct code is refused', async () => {
    const { mailer, requestFrom, confirmFrom } = await startCodeServer();
    await collectStatuses(5, () => confirmFrom(OTHER_ADDRESS, '1'));
    await requestFrom(OTHER_ADDRESS);
    expect((await confirmFrom(OTHER_ADDRESS, mailer.getLastCode())).status).toBe(429);
  });

  test("one address cannot exhaust the owner's requests or attempts", async () => {
    const { mailer, requestFrom, confirmFrom } = await startCodeServer();
    await collectStatuses(15, () => requestFrom(OTHER_ADDRESS));
    await collectStatuses(35, () => confirmFrom(OTHER_ADDRESS, '1'));
    expect((await requestFrom(OWNER_ADDRESS)).status).toBe(204);
    expect((await confirmFrom(OWNER_ADDRESS, mailer.getLastCode())).status).toBe(204);
  });

  test('many addresses cannot flood one mailbox', async () => {
    const { mailer, requestFrom } = await startCodeServer({ codeRequestsPerEmail: 2 });
    await collectStatuses(4, (index) => requestFrom(`192.0.2.${index}`));
    expect(mailer.sentMails).toHaveLength(2);
  });

  test('many addresses share the attempts on one email', async () => {
    const { confirmFrom } = await startCodeServer({ codeAttemptsPerEmail: 2 });
    const statuses = await collectStatuses(3, (index) => confirmFrom(`192.0.2.${index}`, '1'));
    expect(statuses).toEqual([400, 400, 429]);
  });
});
