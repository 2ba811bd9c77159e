import { expect, test } from 'vitest';
import { GenerationError } from '../../src/generation/GenerationError.ts';
import { createFakeGenerator, createPausableGenerator } from '../support/fakeGenerator.ts';
import { expireEntitlement } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';

const FORMULA = '=ROUND(SUM(B2:B9)*1.5,2)';

async function startWithConversion(generator = createFakeGenerator({ formula: FORMULA })) {
  const server = await startTestServer({ generator });
  const premium = await server.createPremiumClient();
  const { conversion } = (await premium.convert()).body;
  return { server, premium, conversion, explainUrl: `/conversions/${conversion.id}/explain` };
}

test('steps are numbered from the innermost part to the whole formula', async () => {
  const { premium, explainUrl } = await startWithConversion();
  const { steps } = (await premium.post(explainUrl)).body;
  expect(steps[0]).toMatchObject({ order: 1, part: 'SUM(B2:B9)' });
  expect(steps.at(-1)).toMatchObject({ order: steps.length, part: FORMULA.slice(1) });
});

test("a step's token range selects its part from the conversion's tokens", async () => {
  const { premium, conversion, explainUrl } = await startWithConversion();
  const [{ tokenRange }] = (await premium.post(explainUrl)).body.steps;
  const tokens = conversion.tokens.slice(tokenRange.start, tokenRange.end);
  expect(tokens.map(({ text }) => text).join('')).toBe('SUM(B2:B9)');
});

test('parts are printed in the requested notation', async () => {
  const { premium, explainUrl } = await startWithConversion();
  const { body } = await premium.post(
    `${explainUrl}?separator=semicolon&decimalMark=comma&functionLanguage=de`,
  );
  expect(body.steps.at(-1).part).toBe('RUNDEN(SUMME(B2:B9)*1,5;2)');
});

test('reopening an explanation returns the stored steps without a generator call', async () => {
  const { server, premium, explainUrl } = await startWithConversion();
  const first = await premium.post(explainUrl);
  const second = await premium.post(explainUrl);
  expect(second.body).toEqual(first.body);
  expect(server.generator.explainFormula).toHaveBeenCalledOnce();
});

test('concurrent requests on two instances cause one generator call', async () => {
  const generator = createPausableGenerator();
  const { premium, explainUrl } = await startWithConversion(generator);
  const secondClient = (await startTestServer({ generator })).createClient(premium.token);

  generator.pauseCalls();
  const requests = [premium, secondClient, premium].map((client) => client.post(explainUrl));
  await generator.waitForBlockedCalls();
  generator.resumeCalls();
  const statuses = (await Promise.all(requests)).map(({ status }) => status);

  expect(statuses).toEqual([200, 200, 200]);
  expect(generator.explainFormula).toHaveBeenCalledOnce();
});

test('a failed explanation can be retried at once', async () => {
  const { server, premium, explainUrl } = await startWithConversion();
  server.generator.explainFormula.mockRejectedValueOnce(
    new GenerationError('generation_failed', 'Scripted failure'),
  );
  expect((await premium.post(explainUrl)).status).toBe(502);
  expect((await premium.post(explainUrl)).status).toBe(200);
});

test('the lease of a crashed instance is taken over after it expires', async () => {
  const { server, premium, conversion, explainUrl } = await startWithConversion();
  await server.database.query(
    `UPDATE conversions SET explanation_lease_expires_at = now() + interval '200 ms' WHERE id = $1`,
    [conversion.id],
  );
  expect((await premium.post(explainUrl)).status).toBe(200);
});

test('a free user is refused', async () => {
  const guest = await (await startTestServer()).createGuestClient();
  const { conversion } = (await guest.convert()).body;
  const { body } = await guest.post(`/conversions/${conversion.id}/explain`);
  expect(body.code).toBe('premium_required');
});

test('stored steps are refused after the entitlement expires', async () => {
  const { server, premium, explainUrl } = await startWithConversion();
  await premium.post(explainUrl);
  await expireEntitlement(server.database, premium.userId);
  expect((await premium.post(explainUrl)).status).toBe(403);
});

test('the history, the conversion and its link do not contain the steps', async () => {
  const { premium, conversion, explainUrl } = await startWithConversion();
  const [{ text }] = (await premium.post(explainUrl)).body.steps;
  const { slug } = (await premium.post(`/conversions/${conversion.id}/share`)).body;
  for (const url of ['/conversions', `/conversions/${conversion.id}`, `/share/${slug}`]) {
    expect((await premium.get(url)).text).not.toContain(text);
  }
});
