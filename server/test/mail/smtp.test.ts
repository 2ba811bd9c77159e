import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../../src/mail/createSmtpMailer.ts';
import { startTestServer } from '../support/testServer.ts';

/** Starts an SMTP server on loopback, and requests a reset code for a new member. */
async function requestResetOverSmtp({
  language = 'en',
  smtpOptions = {},
  query = '?requireTLS=false',
} = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, finishMessage) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await readText(stream) });
      finishMessage();
    },
    ...smtpOptions,
  });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  const url = `smtp://127.0.0.1:${smtpServer.server.address().port}${query}`;
  const mailer = createSmtpMailer({ url, senderAddress: 'help@formulark.test' });
  const server = await startTestServer({ mailer });
  const { email, post } = await server.createMemberClient();
  const response = await post('/auth/password-reset', { email }, { 'Accept-Language': language });
  return { server, email, response, waitForMessage: () => vi.waitUntil(() => messages[0], 20_000) };
}

test('the mail goes from the configured sender to the member only', async () => {
  const { email, waitForMessage } = await requestResetOverSmtp();
  const { recipients, source } = await waitForMessage();
  expect(recipients).toEqual([email]);
  expect(source).toContain('From: Formulark <help@formulark.test>');
});

test('the delivered code resets the password', async () => {
  const { server, email, waitForMessage } = await requestResetOverSmtp();
  const [code] = (await waitForMessage()).source.match(/^\d{8}$/m);
  const reset = { email, code, newPassword: 'a different passphrase' };
  expect((await server.anonymous.post('/auth/password-reset/confirm', reset)).status).toBe(204);
});

test("the mail is in the request's language", async () => {
  const { waitForMessage } = await requestResetOverSmtp({ language: 'de-AT' });
  expect((await waitForMessage()).source).toContain('Gib diesen Code');
});

test('a refused delivery changes no reply, and is logged without the email', async () => {
  const onRcptTo = ({ address }, _session, finish) => finish(new Error(`${address} is unknown`));
  const { server, email, response } = await requestResetOverSmtp({ smtpOptions: { onRcptTo } });
  await vi.waitUntil(() => server.getLogText().includes('mail delivery failed'), 20_000);
  expect(response.status).toBe(204);
  expect(server.getLogText()).not.toContain(email);
});

test('by default, no mail goes to a server without TLS', async () => {
  const { server } = await requestResetOverSmtp({ query: '' });
  await expect.poll(server.getLogText, { timeout: 20_000 }).toContain('"code":"ETLS"');
});
