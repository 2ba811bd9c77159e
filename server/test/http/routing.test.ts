import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';

test('/health succeeds when the database answers', async () => {
  const { anonymous } = await startTestServer();
  expect((await anonymous.get('/health')).status).toBe(200);
});

test('/health fails when the database does not exist', async () => {
  const databaseUrl = new URL('formulark_missing', (await startTestServer()).databaseUrl).href;
  const { anonymous } = await startTestServer({ databaseUrl });
  expect((await anonymous.get('/health')).status).toBe(503);
});

test('an unknown route gets a coded error', async () => {
  const { anonymous } = await startTestServer();
  expect((await anonymous.post('/unknown')).body.code).toBe('not_found');
});

test('a path with a malformed escape is invalid', async () => {
  const { anonymous } = await startTestServer();
  expect((await anonymous.get('/share/%E0%A4%A')).body.code).toBe('invalid');
});
