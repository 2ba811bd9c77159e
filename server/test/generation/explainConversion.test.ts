import { expect, test, vi } from 'vitest';
import { convertDescription } from '../../src/generation/convertDescription.ts';
import { explainConversion } from '../../src/generation/explainConversion.ts';
import { createDate, createSheet } from '../support/cells.ts';
import { createFakeGenerator } from '../support/fakeGenerator.ts';
import {
  createCandidate,
  createGenerationRequest,
  inProcessEvaluator,
} from '../support/generation.ts';

const SHEETS = [
  createSheet([
    ['Item', 'Price', 'Due', null, 'Find'],
    ['Pen', 2, createDate('2024-01-31'), null, 'Mug'],
    ['Mug', 8, createDate('2024-03-15')],
  ]),
];

async function explainCandidate(candidate, { target = 'excel', editDetails = () => {} } = {}) {
  const evaluator = { evaluateFormulas: vi.fn(inProcessEvaluator.evaluateFormulas) };
  const generator = { ...createFakeGenerator(), generateFormula: async () => candidate };
  const request = createGenerationRequest({ target });
  const { formula, details } = await convertDescription(request, { generator, evaluator });
  editDetails(details);
  evaluator.evaluateFormulas.mockClear();

  const steps = await explainConversion({ ...request, formula }, details, { generator, evaluator });
  const values = steps.map(({ part, exampleValue }) => [part, exampleValue?.value ?? null]);
  return { steps, values, evaluationCount: evaluator.evaluateFormulas.mock.calls.length };
}

test('numbers the steps from the inside out, and computes their values in one request', async () => {
  const { steps, values, evaluationCount } = await explainCandidate(
    createCandidate('=INDEX(B:B,MATCH(E2,A:A,0))*2', SHEETS),
  );
  expect(steps.map((step) => step.order)).toEqual([1, 2, 3]);
  expect(values).toEqual([
    ['MATCH(E2,A:A,0)', 3],
    ['INDEX(B:B,MATCH(E2,A:A,0))', 8],
    ['INDEX(B:B,MATCH(E2,A:A,0))*2', 16],
  ]);
  expect(evaluationCount).toBe(1);
});

test('a filled-down formula has the values of its first row', async () => {
  const { values } = await explainCandidate(
    createCandidate('=IF(B2>5,"High","Low")', SHEETS, { filledRowCount: 2 }),
  );
  expect(values.map(([, value]) => value)).toEqual([false, 'Low']);
});

test.each([
  ['excel', '=SUM(FILTER(B2:B3,B2:B3>1))'],
  ['sheets', '=SUM(FILTER(B2:B,B2:B>1))'],
  ['numbers', '=SUM(FILTER(B,B>1))'],
])('%s: a part with several values has none', async (target, formula) => {
  const { values } = await explainCandidate(createCandidate(formula, SHEETS), { target });
  expect(values.map(([, value]) => value)).toEqual([null, null, 10]);
});

test('a part inside ARRAYFORMULA is evaluated over its arrays', async () => {
  const candidate = createCandidate('=ARRAYFORMULA(SUM(IF(B2:B>1,B2:B)))', SHEETS);
  const { values } = await explainCandidate(candidate, { target: 'sheets' });
  expect(values).toContainEqual(['SUM(IF(B2:B>1,B2:B))', 10]);
});

test('a part that uses a LET variable has no value', async () => {
  const { values } = await explainCandidate(
    createCandidate('=LET(total,SUM(B:B),IFERROR(total/2,0))', SHEETS),
  );
  expect(values.map(([, value]) => value)).toEqual([10, null, null, 5]);
});

test('a part that gives an error has no value', async () => {
  const { values } = await explainCandidate(
    createCandidate('=IFERROR(MATCH("Cup",A:A,0),"None")', SHEETS),
  );
  expect(values.map(([, value]) => value)).toEqual([null, 'None']);
});

test.each([
  ['=YEAR(MAX(C:C))', '2024-03-15'],
  ['=DAY(EOMONTH(C2,1))', '2024-02-29'],
  ['=DAY(C2+30)', '2024-03-01'],
  ['=ABS(C3-C2)', 44],
])('the first part of %s is displayed as %s', async (formula, expectedValue) => {
  const { values } = await explainCandidate(createCandidate(formula, SHEETS));
  expect(values[0][1]).toBe(expectedValue);
});

test('no step has a value if the formula no longer gives the stored result', async () => {
  const { values } = await explainCandidate(createCandidate('=ABS(TODAY()-C2)', SHEETS), {
    editDetails: (details) => (details.example.resultRows[0][0].value -= 7),
  });
  expect(values.map(([, value]) => value)).toEqual([null, null]);
});

test('a conversion without an example is explained without evaluation', async () => {
  const { values, evaluationCount } = await explainCandidate(createCandidate('=SUM(B:B)'));
  expect(values).toEqual([['SUM(B:B)', null]]);
  expect(evaluationCount).toBe(0);
});
