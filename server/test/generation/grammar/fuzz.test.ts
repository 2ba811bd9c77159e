import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { generate } from './support.ts';

const SETTINGS = { seed: 1, numRuns: 400 };
const MAX_DESCRIPTION_LENGTH = 500;

const FRAGMENTS =
  `sum|count|average of|look up|in|and return|where|is|is not|if|then|otherwise|over|between|and|or|for|it|times|minus
  |A|B|column C|B2|H1|B2:B9|A1:D9|North|"x"|5|10%|blank|today|March|the total|dates in D|names in A|,|.|(|)`
    .split('|')
    .map((fragment) => fragment.trim());

async function expectFormulaOrRefusal(description) {
  const { status, formula } = await generate(description.slice(0, MAX_DESCRIPTION_LENGTH));
  if (status === 'answered') expect(parseFormula(formula, 'excel')).toHaveProperty('tree');
  else expect(status).toBe('refused');
}

test('any sequence of request fragments gives a formula or a refusal', async () => {
  const description = fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength: 10 })
    .map((fragments) => fragments.join(' '));
  await fc.assert(fc.asyncProperty(description, expectFormulaOrRefusal), SETTINGS);
});

test('any text gives a formula or a refusal', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 60 }), expectFormulaOrRefusal),
    SETTINGS,
  );
});

test.each([
  '(',
  'B2 + ',
  'sum of ',
  'B is 1 or ',
  'if B2 is 1 then ',
  'A, ',
  'the total of B minus ',
])('"%s" repeated to the length limit gives a formula or a refusal', (fragment) =>
  expectFormulaOrRefusal(
    `${fragment.repeat(Math.floor((MAX_DESCRIPTION_LENGTH - 2) / fragment.length))}B2`,
  ),
);

test('steps that double the formula each time are refused', async () => {
  const { status } = await generate(`B2 times 2${', but 0 if it is 1'.repeat(25)}`);
  expect(status).toBe('refused');
});
