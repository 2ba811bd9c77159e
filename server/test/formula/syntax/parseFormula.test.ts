import { describe, expect, test } from 'vitest';
import { parseFormula, parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { printFormula } from '../../../src/formula/syntax/printFormula.ts';
import { listNodes } from '../../../src/formula/syntax/traverse.ts';
import { FRENCH, GERMAN, POLISH, SEMICOLONS, SWISS } from './notations.ts';

function normalizeFormula(text, target, notation?) {
  const result = parseFormula(text, target, notation);
  return 'tree' in result ? printFormula(result.tree, target) : result.diagnostic.code;
}

describe('reads', () => {
  test.each([
    ['lower case', 'excel', '=if(a2=true,sum(b:b),#n/a)', '=IF(A2=TRUE,SUM(B:B),#N/A)'],
    ['spaces and line breaks', 'excel', ' = SUM (\n\tA1 : A9 ,\u00A0B1\r\n) ', '=SUM(A1:A9,B1)'],
    ['array-entry braces', 'excel', '{=SUM(A1:A9*2)}', '=SUM(A1:A9*2)'],
    [
      'file-format prefixes',
      'excel',
      '=_xlfn.LET(_xlpm.x,_xlfn._xlws.SORT(A:A),_xlpm.x)',
      '=LET(x,SORT(A:A),x)',
    ],
    ['a function named like a cell', 'excel', '=LOG10(LOG10)', '=LOG10(LOG10)'],
    ['a sheet named like a cell', 'excel', '=SUM(Q1!A1,Q1:Q4!B2)', "=SUM('Q1'!A1,'Q1:Q4'!B2)"],
    ['the long form of "this row"', 'excel', '=T[[#This Row],[Unit Price]]', '=T[@[Unit Price]]'],
    ['typographic operators', 'numbers', '=A2×B2÷−2≠C2', '=A2*B2/-2<>C2'],
    ['typographic comparisons', 'numbers', '=AND(A2≤1,B2≥2)', '=AND(A2<=1,B2>=2)'],
    ['a typed whole column', 'numbers', '=SUM(b:b,Data::c)', '=SUM(B,Data::C)'],
    ['a power chain from the left', 'excel', '=2^3^2', '=(2^3)^2'],
    ['a power chain from the right', 'sheets', '=2^3^2', '=2^(3^2)'],
  ])('%s', (_name, target, text, expected) => {
    expect(normalizeFormula(text, target)).toBe(expected);
  });

  test.each([
    ['excel', SEMICOLONS, '=IF(A2>1,5;"a;b,c";,25)', '=IF(A2>1.5,"a;b,c",0.25)'],
    ['excel', SWISS, '=ROUND(1.5;0)', '=ROUND(1.5,0)'],
    ['sheets', SEMICOLONS, '={1,5\\2;3\\4}', '={1.5,2;3,4}'],
    [
      'excel',
      GERMAN,
      '=wenn(zählenwenn(A:A;wahr);{WAHR.1,5};#NV)',
      '=IF(COUNTIF(A:A,TRUE),{TRUE,1.5},#N/A)',
    ],
    ['excel', GERMAN, '=NACHZEILE(T[[#Daten];[a]];SUMME)', '=BYROW(T[[#Data],[a]],SUM)'],
    ['excel', FRENCH, '=TRIM(A1:A9;1;2)+SUPPRESPACE(A1)', '=MIRR(A1:A9,1,2)+TRIM(A1)'],
    ['excel', POLISH, '=JEŻELI(FAŁSZ;SUM(A1);#N/D!)', '=IF(FALSE,SUM(A1),#N/A)'],
  ])('%s in another notation: %$', (target, notation, text, expected) => {
    expect(normalizeFormula(text, target, notation)).toBe(expected);
  });
});

test.each([
  ['excel', '=B', { type: 'name', name: 'B' }],
  ['numbers', '=B', { type: 'reference', end: { column: { index: 2 } } }],
  ['numbers', '=Age', { type: 'name', name: 'Age' }],
  ['numbers', '=Q1 Sales', { type: 'name', name: 'Q1 Sales' }],
  ['numbers', "='Ann'''s & Bob'", { type: 'name', name: "Ann's & Bob" }],
  ['numbers', '=Jan:Dec', { type: 'binary', left: { name: 'Jan' }, right: { name: 'Dec' } }],
  [
    'numbers',
    '=Sheet 2::Table 1-1::A1',
    { qualifier: { containerName: 'Sheet 2', name: 'Table 1-1' } },
  ],
  ['numbers', '=LET(x,1,x)', { args: [{ type: 'name' }, {}, { type: 'name' }] }],
  ['numbers', '=LET(x,x,1)', { args: [{ type: 'name' }, { type: 'reference' }, {}] }],
  ['excel', '=LET(f,1,F(2))', { args: [{}, {}, { type: 'invocation', callee: { name: 'F' } }] }],
  ['excel', '=LET(sum,1,sum(2))', { args: [{}, {}, { type: 'call', name: 'SUM' }] }],
  ['excel', '=A1:Data!B2', { type: 'binary', right: { qualifier: { name: 'Data' } } }],
  [
    'excel',
    "='C:\\a\\[B.xlsx]It''s'!A1",
    { qualifier: { containerName: 'C:\\a\\B.xlsx', name: "It's" } },
  ],
  ['excel', '=IF(,,)', { args: [{ type: 'empty' }, { type: 'empty' }, { type: 'empty' }] }],
])('%s resolves %s', (target, text, expected) => {
  expect(parseValidFormula(text, target)).toMatchObject(expected);
});

test('a source range includes the parentheses of operands, but not its own', () => {
  const text = '=(A1 + 2) * -SUM(B:B)%';
  const parts = listNodes(parseValidFormula(text, 'excel')).map(({ sourceRange }) =>
    text.slice(sourceRange.start, sourceRange.end),
  );
  expect(parts).toEqual([
    '(A1 + 2) * -SUM(B:B)%',
    'A1 + 2',
    'A1',
    '2',
    '-SUM(B:B)%',
    '-SUM(B:B)',
    'SUM(B:B)',
    'B:B',
  ]);
});

test.each([
  ['=', 'unexpected_end'],
  ['=A1+', 'unexpected_end'],
  ['=SUM(A1', 'unclosed_parenthesis'],
  ['=IF(A1="x,1,2)', 'unclosed_string'],
  ['=SUM(A1))', 'syntax_error'],
  ['=SUM(A1;A2)', 'syntax_error'],
  ['=A1==1', 'syntax_error'],
  ['=A1!=1', 'syntax_error'],
  ['=2(A1+1)', 'syntax_error'],
  ['=(1,5)', 'syntax_error'],
  ['=A1>1 AND (B1>1)', 'syntax_error'],
  ['=$100*2', 'syntax_error'],
  ['=1E999', 'syntax_error'],
  ['=#OOPS!', 'syntax_error'],
  ["=cmd|' /C calc'!A0", 'syntax_error'],
  ['=C2/B2 shows an error when B2 is empty', 'syntax_error'],
  ['=SUM(B:B) but only North', 'syntax_error'],
  ['=A1*2 rounded up', 'syntax_error'],
])('refuses %s with %s', (text, code) => {
  expect(['excel', 'sheets', 'numbers'].map((target) => normalizeFormula(text, target))).toEqual([
    code,
    code,
    code,
  ]);
});

test('the error of an invalid stored formula omits the formula', () => {
  expect(() => parseValidFormula('=SUM("secret"', 'excel')).toThrow(
    /^Formula for target "excel" is invalid: unclosed_parenthesis$/,
  );
});
