import { expect, test } from 'vitest';
import { findFault } from '../../eval/findFault.ts';
import { parseCase } from '../../eval/readCases.ts';
import { inProcessEvaluator } from '../support/generation.ts';

const BASE_CASE = {
  id: 'case',
  category: 'aggregate',
  target: 'sheets',
  description: 'sum B',
  sheets: {
    Orders: [
      ['Date', 'Sales'],
      [{ date: '2024-01-31' }, 10],
      [{ date: '2024-02-29' }, 30],
    ],
  },
  cell: 'D2',
};

function findFaultOf(formula, fields) {
  return findFault(formula, parseCase({ ...BASE_CASE, ...fields }), inProcessEvaluator);
}

test.each([
  ['an equal value', '=SUM(B2:B)', { expected: [[40]] }],
  ['a reference to the first sheet by name', '=SUM(Orders!B:B)', { expected: [[40]] }],
  ['a date', '=MAX(A:A)', { expected: [[{ date: '2024-02-29' }]] }],
  [
    'anchored ranges when filled down',
    '=B2/SUM($B$2:$B$3)',
    { fillDown: true, expected: [[0.25], [0.75]] },
  ],
  ["the reference's values", '=DAYS(TODAY(),A2)', { fillDown: true, reference: '=TODAY()-A2' }],
  ['matching patterns', '=QUERY(A:B,"select sum(B)",1)', { patterns: ['query\\(', 'SUM'] }],
])('accepts %s', async (_, formula, fields) => {
  expect(await findFaultOf(formula, fields)).toBeNull();
});

test.each([
  ['another value', '=MAX(B:B)', { expected: [[40]] }, '[[30]]'],
  ['text in place of a number', '=SUM(B:B)&""', { expected: [[40]] }, '[["40"]]'],
  ['an additional row', '=SORT(B2:B)', { expected: [[10]] }, '[[10],[30]]'],
  [
    'unanchored ranges when filled down',
    '=B2/SUM(B2:B3)',
    { fillDown: true, expected: [[0.25], [0.75]] },
    '[1]',
  ],
  [
    "values other than the reference's",
    '=TODAY()-$A$2',
    { fillDown: true, reference: '=TODAY()-A2' },
    'actual',
  ],
  [
    'a formula that cannot be executed',
    '=QUERY(A:B,"select sum(B)",1)',
    { expected: [[40]] },
    'unavailable',
  ],
  ['a case with nothing to compare', '=SUM(B:B)', {}, 'unavailable'],
  ['a circular reference', '=SUM(B:D)', { expected: [[40]] }, 'own cell'],
  ['a forbidden function', '=SUM(B:B)', { expected: [[40]], forbiddenFunctions: ['sum'] }, 'SUM'],
  ['an unmatched pattern', '=SUM(B:B)', { patterns: ['SUM', 'QUERY'] }, 'QUERY'],
  ['any answer to a refusal case', '=SUM(B:B)', { category: 'refusal' }, 'refusal'],
])('rejects %s', async (_, formula, fields, expectedText) => {
  expect(await findFaultOf(formula, fields)).toContain(expectedText);
});
