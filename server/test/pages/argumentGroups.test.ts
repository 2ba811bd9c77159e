import { expect, test } from 'vitest';
import { formatFormula } from '../../src/formula/display/formatFormula.ts';
import { DEFAULT_NOTATION } from '../../src/formula/notation.ts';
import { groupArguments } from '../../src/pages/argumentGroups.ts';

function printParts(parts) {
  return parts.map((part) => (Array.isArray(part) ? `‹${printParts(part)}›` : part.text)).join('');
}

test.each([
  ['=A1+B1', '=A1+B1'],
  ['=TODAY()', '=TODAY(‹)›'],
  ['=SUM(A1,B1)+MAX(C1)', '=SUM(‹A1,›‹B1)›+MAX(‹C1)›'],
  ['=IF(SUM(A:A),1,MAX(B1,0))', '=IF(‹SUM(‹A:A),››‹1,›‹MAX(‹B1,›‹0))››'],
  ['=IF(A1,,"a,(b")', '=IF(‹A1,›‹,›‹"a,(b")›'],
  ['=SUM({1,2;3,4})', '=SUM(‹{‹1,›‹2;›‹3,›‹4})››'],
  ['=LAMBDA(x,x)(1)', '=LAMBDA(‹x,›‹x)›(‹1)›'],
])('%s is grouped as %s', (formula, expected) => {
  const { tokens } = formatFormula(formula, 'excel', DEFAULT_NOTATION);
  expect(printParts(groupArguments(tokens))).toBe(expected);
});
