import { expect, test } from 'vitest';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { printExpression } from '../../../src/formula/syntax/printFormula.ts';
import { MAX_PART_COUNT, selectParts } from '../../../src/generation/explanation/selectParts.ts';

function listParts(formula) {
  const parts = selectParts(parseValidFormula(formula, 'excel'));
  return parts.map((part) => printExpression(part, 'excel'));
}

test('orders parts from the inside out', () => {
  expect(listParts('=IF(SUM(B:B)>5,1,0)')).toEqual([
    'SUM(B:B)',
    'SUM(B:B)>5',
    'IF(SUM(B:B)>5,1,0)',
  ]);
});

test('selects a repeated sub-expression once', () => {
  expect(listParts('=LEN(A2)*LEN(A2)')).toEqual(['LEN(A2)', 'LEN(A2)*LEN(A2)']);
});

test('selects each random number', () => {
  expect(listParts('=RAND()-RAND()')).toHaveLength(3);
});

test.each(['=A2', '=(A2-B2)/B2*100', '=COUNTIFS(A:A,">="&DATE(2027,1,1),B:B,"*"&H1&"*")'])(
  '%s is a single part',
  (formula) => {
    expect(listParts(formula)).toEqual([formula.slice(1)]);
  },
);

test('drops operators before calls when there are too many parts', () => {
  const tiers = Array.from({ length: MAX_PART_COUNT }, (_, index) => `IF(A2>${index},${index},`);
  const parts = listParts(`=${tiers.join('')}0${')'.repeat(MAX_PART_COUNT)}`);
  expect(parts).toHaveLength(MAX_PART_COUNT);
  expect(parts.every((part) => part.startsWith('IF('))).toBe(true);
});
