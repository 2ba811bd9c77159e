import { expect, test } from 'vitest';
import { readConfiguration } from '../src/configuration.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://formulark@db.test/formulark',
  PUBLIC_URL: 'https://formulark.test/',
  TRUSTED_PROXY_COUNT: '1',
  SMTP_URL: 'smtps://user:secret@smtp.test',
  OPERATOR_NAME: 'Example Ltd',
  OPERATOR_EMAIL: 'privacy@formulark.test',
  AI_PROVIDER: 'none',
};

const COMPATIBLE_PROVIDER = {
  AI_PROVIDER: 'openai-compatible',
  AI_MODEL: 'model',
  AI_BASE_URL: 'https://ai.test/v1',
  AI_TRAINING_DISABLED: 'true',
};

function readWith(variables) {
  return readConfiguration({ ...REQUIRED_VARIABLES, ...variables });
}

test('the required variables are enough, and leave Google off', () => {
  expect(readWith({})).toMatchObject({
    port: 3000,
    publicUrl: 'https://formulark.test',
    google: null,
    smtp: { senderAddress: 'privacy@formulark.test' },
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('an empty %s is named', (name) => {
  expect(() => readWith({ [name]: '' })).toThrow(name);
});

test.each([
  ['PUBLIC_URL', 'http://formulark.test'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['GOOGLE_CLIENT_ID', 'an id without a secret'],
  ['APPLE_APP_ID', 'app.formulark'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AA:BB'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readWith({ [name]: value })).toThrow(name);
});

test('an error does not quote the value, which can hold a password', () => {
  expect(() => readWith({ SMTP_URL: 'imap://user:secret@mail.test' })).toThrow(
    /^Invalid configuration: SMTP_URL: must be an smtp:\/\/ or smtps:\/\/ URL$/,
  );
});

test('fingerprints are a comma-separated list in any case', () => {
  const [first, second] = ['ab', 'CD'].map((byte) => Array(32).fill(byte).join(':'));
  const { site } = readWith({ ANDROID_CERTIFICATE_FINGERPRINTS: `${first}, ${second}` });
  expect(site.androidApp.certificateFingerprints).toEqual([first.toUpperCase(), second]);
});

test('an openai-compatible provider needs the facts that the privacy page states', () => {
  expect(() => readWith(COMPATIBLE_PROVIDER)).toThrow('AI_PROVIDER_NAME and AI_RETENTION_DAYS');
  const { site } = readWith({
    ...COMPATIBLE_PROVIDER,
    AI_PROVIDER_NAME: 'Acme',
    AI_RETENTION_DAYS: '0',
  });
  expect(site.ai).toEqual({ provider: 'openai-compatible', name: 'Acme', retentionDays: 0 });
});
