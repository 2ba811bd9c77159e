import { expect, test } from 'vitest';
import { getSignature } from '../../../src/formula/catalog/catalog.ts';
import signatures from '../../../src/formula/catalog/signatures.json' with { type: 'json' };
import { TARGETS } from '../../../src/formula/dialect.ts';
import { explainFromTree } from '../../../src/generation/explanation/explainFromTree.ts';
import { CANONICAL_FORMULAS } from '../../formula/translation/canonicalFormulas.ts';
import { DIALECTS, translateText } from '../../formula/translation/support.ts';

const LEFTOVER_PATTERN = /undefined|null|NaN|\[object|\{\d/;

function listSteps(formula, target = 'excel') {
  return explainFromTree(formula, { target, excelVersion: '365' }).map(({ text }) => text);
}

function createMinimalCall(name, target) {
  const { minArgs } = getSignature(name, target);
  return `=${name}(${Array.from({ length: minArgs }, (_, index) => `B${index + 2}`).join(',')})`;
}

test('explains a nested lookup from the inside out', () => {
  const formula = '=IFERROR(IF(VLOOKUP(B2,Prices!A:D,4,FALSE)>=C2,"Ship",""),"Unknown")';
  expect(listSteps(formula)).toEqual([
    'Finds the first exact match for B2 in column A on sheet Prices, and returns the value in the same row from column D on sheet Prices.',
    'Checks whether the result of step 1 is at least C2.',
    'If the result of step 1 is at least C2 (step 2), gives “Ship”; otherwise gives empty text.',
    'Gives the result of step 3, or “Unknown” if that is an error.',
  ]);
});

test('each step has the source range of its part', () => {
  const formula = '=ROUND((A2-B2)/B2,2)';
  const parts = explainFromTree(formula, DIALECTS[2021]).map(({ sourceRange }) =>
    formula.slice(sourceRange.start, sourceRange.end),
  );
  expect(parts).toEqual(['(A2-B2)/B2', 'ROUND((A2-B2)/B2,2)']);
});

test.each([
  ['excel', '=SUMIF(A:A,"<>Void",B:B)', 'column B where column A is not “Void”'],
  ['excel', '=COUNTIF(A:A,">="&DATE(2026,1,31))', 'is on or after 31 January 2026'],
  ['excel', '=COUNTIF(A:A,"*"&H1&"*")', 'column A contains H1'],
  ['excel', '=COUNTIF(A:A,"<>a*")', 'does not start with “a”'],
  ['excel', '=COUNTIF(A:A,"a~*")', 'is “a*”'],
  ['excel', '=COUNTIF(A:A,"<>")', 'column A is not empty'],
  ['excel', '=VLOOKUP(A2,D2:E5,2)', 'the largest value in D2:D5 that is at most A2'],
  ['excel', '=VLOOKUP(A2,D2:E5,2,)', 'the first exact match'],
  ['excel', '=MATCH(A2,D2:D5,-1)', 'must be sorted from high to low'],
  ['excel', '=MATCH("*a*",D:D,0)', 'that contains “a”'],
  ['excel', '=XLOOKUP("*a*",D:D,E:E)', 'exact match for “*a*”'],
  ['excel', '=XLOOKUP(A2,D:D,E:E,"none",0,-1)', 'the last exact match'],
  ['excel', '=XLOOKUP(A2,D:D,E:E,,1)', 'the smallest value in column D that is at least A2'],
  ['excel', '=SORT(A2:B9,2,-1)', 'by B2:B9 from high to low'],
  ['sheets', '=SORT(A2:B9,2,-1)', 'by B2:B9 from low to high'],
  ['excel', '=FILTER(A2:A9,B2:B9>5,"none")', 'If there are none, it gives “none”'],
  ['sheets', '=FILTER(A2:A9,B2:B9>5,C2:C9="x")', 'and C2:C9 is “x” (step 2)'],
  ['excel', '=REGEXEXTRACT(A2,"@(.+)")', 'the first part of A2 that matches'],
  ['sheets', '=REGEXEXTRACT(A2,"@(.+)")', 'what its parentheses capture'],
  ['excel', '=IF(A2>1,,2)', 'gives 0'],
  ['sheets', '=IF(A2>1,,2)', 'gives an empty cell'],
  ['sheets', '=SPLIT(A2,", ")', 'at each character of “, ”'],
  [
    'sheets',
    '=QUERY(A:B,"select A where B > 5 order by B desc",1)',
    'column B is greater than 5, sorts by column B from high to low',
  ],
  ['sheets', `=QUERY(A:B,"where A = 'limit 5'",1)`, 'keeps the rows where column A is “limit 5”.'],
  ['numbers', '=DURATION(0,0,2,30)', '2 hours, 30 minutes'],
  ['numbers', '=SUM(Costs::B)', 'column B of table Costs'],
  ['excel', '=EDATE(A2,-1)', '1 month before A2'],
  ['excel', '=ROUNDDOWN(A2,-2)', 'to a multiple of 100'],
  ['excel', '=SUM($B$2:B2)', 'grows as you fill down'],
  ['excel', '=SUBSTITUTE(A2,"{1}","$& 1 rows")', '“{1}” with “$& 1 rows”'],
  ['excel', '=KURT(A2:A9,B2)', 'Runs the KURT function on A2:A9 and B2.'],
])('for %s, the last step of %s says "%s"', (target, formula, expectedText) => {
  expect(listSteps(formula, target).at(-1)).toContain(expectedText);
});

test.each(TARGETS)('every function of %s gets a complete sentence', (target) => {
  const texts = Object.keys(signatures)
    .filter((name) => getSignature(name, target))
    .flatMap((name) => listSteps(createMinimalCall(name, target), target));

  expect(texts.filter((text) => LEFTOVER_PATTERN.test(text) || !text.endsWith('.'))).toEqual([]);
  expect(texts.filter((text) => !text.startsWith('Runs the')).length).toBeGreaterThan(150);
});

test.each(Object.keys(DIALECTS))('the translations for %s need no generic step', (dialectName) => {
  const texts = Object.values(CANONICAL_FORMULAS)
    .flat()
    .map(([formula]) => translateText(formula, dialectName))
    .filter((translation) => typeof translation === 'string')
    .flatMap((translation) => listSteps(translation, DIALECTS[dialectName].target));

  expect(texts.filter((text) => LEFTOVER_PATTERN.test(text) || text.startsWith('Runs'))).toEqual(
    [],
  );
});
