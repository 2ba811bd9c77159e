import { expect, test } from 'vitest';
import { createGrammarGenerator } from '../../src/generation/grammar/createGrammarGenerator.ts';
import { getRemainingCount } from '../support/fixtures.ts';
import { inProcessEvaluator } from '../support/generation.ts';
import { startTestServer } from '../support/testServer.ts';

async function createGuestWithGrammar() {
  const evaluator = { ...inProcessEvaluator, terminateWorkers: async () => {} };
  const server = await startTestServer({ generator: createGrammarGenerator(), evaluator });
  return server.createGuestClient();
}

test.each([
  ['excel', '=SUMIF(A:A,"North",B:B)'],
  ['sheets', '=SUMIF(A:A,"North",B:B)'],
  ['numbers', '=SUMIF(A,"North",B)'],
])('a description becomes a formula for %s', async (target, expectedFormula) => {
  const guest = await createGuestWithGrammar();
  const { body } = await guest.convert('sum B where A is North', { target });
  expect(body.conversion.formula).toBe(expectedFormula);
});

test('a conversion comes with a computed example', async () => {
  const guest = await createGuestWithGrammar();
  const { body } = await guest.convert('sum B where A is North');
  expect(body.conversion.example.resultRows).toEqual([
    [{ type: 'number', value: expect.any(Number) }],
  ]);
});

test('a description that is not understood asks to rephrase and is not counted', async () => {
  const guest = await createGuestWithGrammar();
  const { body } = await guest.convert('make it pretty');
  expect(body).toMatchObject({ code: 'rephrase', details: { suggestion: expect.any(String) } });
  expect(await getRemainingCount(guest)).toBe(5);
});

test('a pasted formula of another program is translated, and its origin is named', async () => {
  const guest = await createGuestWithGrammar();
  const { body } = await guest.convert('=SORT(A2:B9,2,FALSE)');
  expect(body.conversion).toMatchObject({
    formula: '=SORT(A2:B9,2,-1)',
    minimumVersion: '2021',
    notes: [{ code: 'translated_from', parameters: { program: 'Sheets' } }],
  });
});

test('a broken pasted formula is refused with its diagnostics', async () => {
  const guest = await createGuestWithGrammar();
  const { body } = await guest.convert('=VLOOKUP(E2,A:B,5,FALSE)');
  expect(body.details.diagnostics).toHaveLength(1);
});

test('an old Excel version gets a lookup that it has', async () => {
  const guest = await createGuestWithGrammar();
  const { body } = await guest.convert('=XLOOKUP(E2,A:A,C:C)', { excelVersion: '2016' });
  expect(body.conversion.formula).toBe('=INDEX(C:C,MATCH(E2,A:A,0))');
});

test('a warning names a function in the language of the formula', async () => {
  const guest = await createGuestWithGrammar();
  const { body } = await guest.post('/convert?separator=semicolon&functionLanguage=de', {
    description: '=VLOOKUP(E2,A:B,2)',
    target: 'excel',
  });
  expect(body.conversion.warnings[0].parameters.functionName).toBe('SVERWEIS');
});
