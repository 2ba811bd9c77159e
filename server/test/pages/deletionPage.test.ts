import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createEmail, startTestServer } from '../support/testServer.ts';

async function startServerWithMember(overrides = {}) {
  const server = await startTestServer(overrides);
  const member = await server.createMemberClient();
  const submitForm = (path, fields) =>
    supertest(server.url)
      .post(path)
      .type('form')
      .send({ email: member.email, ...fields });
  return {
    server,
    member,
    requestCode: (fields = {}) => submitForm('/delete-account', fields),
    confirmDeletion: (code) => submitForm('/delete-account/confirm', { code }).redirects(1),
  };
}

test('the emailed code deletes the account', async () => {
  const { server, member, requestCode, confirmDeletion } = await startServerWithMember();
  await requestCode({ email: ` ${member.email.toUpperCase()} ` });
  const { text } = await confirmDeletion(server.mailer.getLastCode());
  expect(text).toContain('<h1>Your account is deleted</h1>');
  expect((await member.get('/me')).status).toBe(401);
});

test('a wrong code deletes nothing and shows the form again', async () => {
  const { member, requestCode, confirmDeletion } = await startServerWithMember();
  await requestCode();
  expect((await confirmDeletion('1')).text).toMatch(/name="code".*That code is wrong/s);
  expect((await member.get('/me')).status).toBe(200);
});

test('a password reset code deletes nothing', async () => {
  const { server, member, confirmDeletion } = await startServerWithMember();
  await member.post('/auth/password-reset', { email: member.email });
  await confirmDeletion(server.mailer.getLastCode());
  expect((await member.get('/me')).status).toBe(200);
});

test('an unknown email gets the same page', async () => {
  const { member, requestCode } = await startServerWithMember();
  const email = createEmail();
  const unknownPage = (await requestCode({ email })).text;
  expect(unknownPage.replaceAll(email, member.email)).toBe((await requestCode()).text);
});

test('a malformed email is kept in the field, escaped, beside its error', async () => {
  const { requestCode } = await startServerWithMember();
  const { text } = await requestCode({ email: '"><b>name' });
  expect(text).toMatch(/value="&quot;&gt;&lt;b&gt;name".*Enter an email like/s);
});

test('a rate limit says when to retry', async () => {
  const rateLimits = { codeRequestsPerEmail: { maxCount: 0, windowSeconds: 600 } };
  const { requestCode } = await startServerWithMember({ rateLimits });
  expect((await requestCode()).text).toContain('Try again in 10 min.');
});

test("the page and its mail are in the reader's language", async () => {
  const { server, requestCode } = await startServerWithMember();
  expect((await requestCode().set('Accept-Language', 'es')).text).toContain('Revisa tu correo');
  expect(server.mailer.sentMails[0].subject).toContain('Confirma la eliminación');
});
