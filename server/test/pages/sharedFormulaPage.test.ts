import { expect, test } from 'vitest';
import { createFakeGenerator } from '../support/fakeGenerator.ts';
import { createIsolatedDatabase, PUBLIC_URL, startTestServer } from '../support/testServer.ts';

async function shareFormula({
  formula = '=ROUND(B2*1.5,2)',
  description = 'round B2',
  fields = {},
} = {}) {
  const server = await startTestServer({ generator: createFakeGenerator({ formula }) });
  const owner = await server.createMemberClient();
  const { conversion } = (await owner.convert(description, fields)).body;
  const { slug } = (await owner.post(`/conversions/${conversion.id}/share`)).body;
  const getPage = (query = '', language = 'en') =>
    server.anonymous.get(`/s/${slug}${query}`, { 'Accept-Language': language });
  return { server, owner, conversion, slug, getPage };
}

/** The text content of the formula card, which is what Copy puts on the clipboard. */
function readFormula({ text }) {
  return text.match(/<code [^>]*>(.*)<\/code>/s)[1].replaceAll(/<[^>]+>/g, '');
}

test('the page shows the formula, its target and its description', async () => {
  const page = await (await shareFormula({ fields: { target: 'sheets' } })).getPage();
  expect(readFormula(page)).toBe('=ROUND(B2*1.5,2)');
  expect(page.text).toMatch(/>Sheets<.*>round B2<\/h1>/s);
});

test('the page names the version that the formula needs', async () => {
  const { getPage } = await shareFormula({ formula: '=XLOOKUP(E2,A:A,C:C)' });
  expect((await getPage()).text).toContain('Needs Excel 2021 or later.');
});

test('the page warns of a formula that contacts a URL', async () => {
  const { getPage } = await shareFormula({ formula: '=WEBSERVICE(A2)' });
  expect((await getPage()).text).toMatch(/class="notice warning"((?!<\/p>).)* WEBSERVICE /s);
});

test('the page has link-preview tags', async () => {
  const { getPage, slug } = await shareFormula();
  const tags = (await getPage()).text.matchAll(/<meta property="og:(\w+)" content="([^"]*)"/g);
  expect(Object.fromEntries([...tags].map((match) => match.slice(1)))).toMatchObject({
    title: 'round B2',
    description: 'Excel: =ROUND(B2*1.5,2)',
    url: `${PUBLIC_URL}/s/${slug}`,
  });
});

test('the page holds nothing that identifies the owner', async () => {
  const { getPage, owner, conversion } = await shareFormula();
  const { text } = await getPage();
  expect([owner.userId, owner.email, conversion.id].filter((id) => text.includes(id))).toEqual([]);
});

test('markup and template syntax in user text stay text', async () => {
  const page = await (
    await shareFormula({
      description: `"></title><marquee a='1'> <%= 6*7 %> {{version}} $t(shared.copy)`,
      formula: '=TEXT(A1,"</code><marquee>dd $t(shared.copy)")',
    })
  ).getPage('?functionLanguage=de');
  expect(page.text).not.toContain('<marquee');
  expect(page.text).toContain('&lt;%= 6*7 %&gt; {{version}} $t(shared.copy)</h1>');
  expect(page.text).toMatch(/class="notice warning"((?!<\/p>).)*\$t\(shared\.copy\)/s);
});

test('the page is neither indexed nor cached, and allows no inline or foreign code', async () => {
  const { headers } = await (await shareFormula()).getPage();
  expect(headers).toMatchObject({ 'x-robots-tag': 'noindex', 'cache-control': 'no-store' });
  expect(headers['content-security-policy']).toMatch(
    /^default-src 'none'(;[a-z-]+ '(self|none)')+$/,
  );
});

test('every asset that the page links is served', async () => {
  const { server, getPage } = await shareFormula();
  const paths = (await getPage()).text.match(/\/assets\/[^"]+/g);
  const responses = await Promise.all(paths.map((path) => server.anonymous.get(path)));
  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
});

test.each([
  ['', 'de-DE,de;q=0.9', '=RUNDEN(B2*1,5;2)'],
  ['', 'de-CH', '=RUNDEN(B2*1.5;2)'],
  ['', 'es-MX', '=REDONDEAR(B2*1.5,2)'],
  ['', 'nl', '=ROUND(B2*1,5;2)'],
  ['', '*, not a_tag', '=ROUND(B2*1.5,2)'],
  ['?utm_source=chat', 'fr', '=ARRONDI(B2*1,5;2)'],
  ['?separator=comma', 'de', '=ROUND(B2*1.5,2)'],
  ['?separator=semicolon&functionLanguage=pl', 'en', '=ZAOKR(B2*1.5;2)'],
  ['?decimalMark=comma', 'en', '=ROUND(B2*1.5,2)'],
])('the query %j with the language %s gives %s', async (query, language, expectedFormula) => {
  const { getPage } = await shareFormula();
  expect(readFormula(await getPage(query, language))).toBe(expectedFormula);
});

test('a notation link changes one choice and keeps the other', async () => {
  const { getPage } = await shareFormula();
  const [, link] = (await getPage('', 'de')).text.match(/href="([^"]+)"[^>]*>EN</);
  expect(readFormula(await getPage(link.replaceAll('&amp;', '&'), 'de'))).toBe('=ROUND(B2*1,5;2)');
});

test("the page is in the reader's language", async () => {
  const { text } = await (await shareFormula()).getPage('', 'pl');
  expect(text).toMatch(/<html lang="pl">.*Kopiuj formułę/s);
});

test('the link of a deleted conversion shows "Formula no longer available"', async () => {
  const { owner, conversion, getPage } = await shareFormula();
  await owner.delete(`/conversions/${conversion.id}`);
  const { status, text } = await getPage();
  expect(status).toBe(404);
  expect(text).toContain('<h1>Formula no longer available</h1>');
});

test.each(['short', '%E0%A4%A', '%00'])('the malformed slug %s is a dead link', async (slug) => {
  const { status, text } = await (await startTestServer()).anonymous.get(`/s/${slug}`);
  expect(status).toBe(404);
  expect(text).toContain('<h1>Formula no longer available</h1>');
});

test('a database failure is not reported as a dead link', async () => {
  const server = await startTestServer({ databaseUrl: await createIsolatedDatabase() });
  await server.database.query('DROP TABLE conversions');
  const { status, text } = await server.anonymous.get('/s/AAAAAAAAAA');
  expect(status).toBe(500);
  expect(text).toContain('<h1>Something went wrong</h1>');
});
