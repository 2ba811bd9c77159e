import { expect, test } from 'vitest';
import { createDevSiteSettings } from '../../dev/siteSettings.ts';
import { startTestServer } from '../support/testServer.ts';

async function getWithSettings(path, { provider = 'none', ...settings } = {}) {
  const site = { ...createDevSiteSettings({ provider }), ...settings };
  return (await startTestServer({ site })).anonymous.get(path);
}

test.each(['/privacy', '/terms'])('%s names the configured operator', async (path) => {
  const settings = { operatorName: 'Smith & Sons', operatorEmail: 'data@smith.test' };
  const { text } = await getWithSettings(path, settings);
  expect(text).toMatch(/Smith &amp; Sons.*mailto:data@smith\.test/s);
});

test.each(['/privacy', '/terms', '/delete-account'])('%s prints no missing value', async (path) => {
  const { status, text } = await getWithSettings(path, { provider: 'openai' });
  expect(status).toBe(200);
  expect(text).not.toMatch(/undefined|null|\{\{/);
});

test.each([
  ['anthropic', /Anthropic does not train .* up to\s+30 days/s],
  ['none', /No AI provider sees your descriptions/],
])(
  'with the provider %s, the privacy page says who sees descriptions',
  async (provider, expected) => {
    expect((await getWithSettings('/privacy', { provider })).text).toMatch(expected);
  },
);

test("Apple's association file gives the app the share path", async () => {
  const appleAppId = 'ABCDE12345.app.formulark';
  const { body } = await getWithSettings('/.well-known/apple-app-site-association', { appleAppId });
  expect(body.applinks.details).toEqual([{ appIDs: [appleAppId], components: [{ '/': '/s/*' }] }]);
});

test("Android's asset links name the package and its certificates", async () => {
  const androidApp = { packageName: 'app.formulark', certificateFingerprints: ['AA:BB'] };
  const { body } = await getWithSettings('/.well-known/assetlinks.json', { androidApp });
  expect(body).toMatchObject([
    { target: { package_name: 'app.formulark', sha256_cert_fingerprints: ['AA:BB'] } },
  ]);
});
