import { expect, test } from 'vitest';
import { formatFormula } from '../../../src/formula/display/formatFormula.ts';
import { getColumnColorIndex } from '../../../src/formula/display/referenceColors.ts';
import { DEFAULT_NOTATION } from '../../../src/formula/notation.ts';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { FRENCH, GERMAN, MEXICAN, SEMICOLONS, SWISS } from '../syntax/notations.ts';

function getColors(formula, target = 'excel') {
  return formatFormula(formula, target, DEFAULT_NOTATION)
    .tokens.filter((token) => token.colorIndex !== undefined)
    .map((token) => `${token.text} ${token.colorIndex}`);
}

test('splits a formula into tokens in the given notation', () => {
  const { formula, tokens } = formatFormula('=IF(A2>1.5,"a,b",TRUE)', 'excel', GERMAN);
  expect(formula).toBe('=WENN(A2>1,5;"a,b";WAHR)');
  expect(tokens).toEqual([
    { text: '=', kind: 'operator' },
    { text: 'WENN', kind: 'function' },
    { text: '(', kind: 'open' },
    { text: 'A2', kind: 'reference', colorIndex: 0 },
    { text: '>', kind: 'operator' },
    { text: '1,5', kind: 'number' },
    { text: ';', kind: 'separator' },
    { text: '"a,b"', kind: 'string' },
    { text: ';', kind: 'separator' },
    { text: 'WAHR', kind: 'number' },
    { text: ')', kind: 'close' },
  ]);
});

test('maps each localized token to its range in the stored formula', () => {
  const stored = '=SUM(1.5,B:B)';
  const { storedRanges } = formatFormula(stored, 'excel', GERMAN);
  const parts = storedRanges.map(({ start, end }) => stored.slice(start, end));
  expect(parts).toEqual(['=', 'SUM', '(', '1.5', ',', 'B:B', ')']);
});

test('colours references by sheet and columns, in order of first appearance', () => {
  expect(getColors('=B2/SUM($B$2:$B$9,A:B,Data!B:B,data!B5,2:2)')).toEqual([
    'B2 0',
    '$B$2:$B$9 0',
    'A:B 1',
    'Data!B:B 2',
    'data!B5 2',
    '2:2 3',
  ]);
});

test('colours header names but not variables', () => {
  expect(getColors('=LET(total,SUM(Amount),Amount/total)', 'numbers')).toEqual([
    'Amount 0',
    'Amount 0',
  ]);
});

test.each([
  [null, 5, 0],
  ['prices', 1, 2],
  ['Prices', 2, 1],
  [null, 2, null],
])(
  'sheet %s, column %d has the colour %s of its narrowest reference',
  (sheetName, columnIndex, expected) => {
    const tree = parseValidFormula('=VLOOKUP(E2,Prices!A:C,2,FALSE)*COUNTA(Prices!A:A)', 'excel');
    expect(getColumnColorIndex(tree, sheetName, columnIndex)).toBe(expected);
  },
);

test.each([
  ['=COUNTIF(A:A,">1.5")', 'sheets', SEMICOLONS, ['regional_criterion']],
  ['=COUNTIF(A:A,">1.5")', 'excel', SWISS, []],
  ['=COUNTIF(A:A,">"&1.5)', 'excel', GERMAN, []],
  ['=COUNTIF(A:A,">=1/31/2027")', 'excel', SEMICOLONS, ['regional_criterion']],
  ['=COUNTIF(A:A,"TRUE")', 'excel', MEXICAN, ['regional_criterion']],
  ['=TEXT(A2,"dddd")', 'excel', FRENCH, ['regional_format']],
  ['=TEXT(A2,"dddd")', 'excel', MEXICAN, []],
  ['=TEXT(A2,"dddd")', 'sheets', FRENCH, []],
  ['=TEXT(A2,"hh:mm")&TEXT(B2,"000")', 'excel', GERMAN, []],
  ['=TEXT(A2,"0.00")', 'excel', SEMICOLONS, ['regional_format']],
  ['=SUM({1,2})', 'numbers', SEMICOLONS, ['regional_array']],
  ['=SUM({1,2})', 'sheets', SEMICOLONS, []],
  ['=STOCKHISTORY(A2,B2)', 'excel', GERMAN, ['name_not_localized']],
  ['=COUNTIF(A:A,">1.5")&TEXT(A2,"yyyy")', 'excel', DEFAULT_NOTATION, []],
])('%s in %s under notation %$ warns as expected', (formula, target, notation, codes) => {
  const { warnings } = formatFormula(formula, target, notation);
  expect(warnings.map((warning) => warning.code)).toEqual(codes);
});
