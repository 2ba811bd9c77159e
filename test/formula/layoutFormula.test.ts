import { layoutFormula } from '../../src/components/formula/layoutFormula';
import { tokenize } from '../support/fixtures';

function layOut(formula: string, columnCount: number) {
  return layoutFormula(tokenize(formula), columnCount).map(({ indent, segments }) =>
    (' '.repeat(indent) + segments.map((segment) => segment.text).join('')).trimEnd(),
  );
}

test('a formula that fits stays on one line, with a space after each separator', () => {
  expect(layOut('=SUMIF(A:A,"a,b",B:B)', 30)).toEqual(['=SUMIF(A:A, "a,b", B:B)']);
});

test('arguments fill a line before the next one starts', () => {
  expect(layOut('=SUMIFS(C:C,A:A,"North",B:B,">10")', 30)).toEqual([
    '=SUMIFS(C:C, A:A, "North",',
    '  B:B, ">10")',
  ]);
});

test('a nested call moves to the next line as a whole', () => {
  expect(layOut('=IFNA(INDEX(C:C,MATCH(E2,A:A,0)),"Not found")', 34)).toEqual([
    '=IFNA(',
    '  INDEX(C:C, MATCH(E2, A:A, 0)),',
    '  "Not found")',
  ]);
});

test('the argument after a broken one starts a line of its own', () => {
  expect(layOut('=IF(AND(A2>100,B2>100,C2>100),1,0)', 24)).toEqual([
    '=IF(',
    '  AND(A2>100, B2>100,',
    '    C2>100),',
    '  1, 0)',
  ]);
});

test('a chain of IF calls keeps one indent', () => {
  expect(layOut('=IF(A2>=90,"A",IF(A2>=80,"B",IF(A2>=70,"C",IF(A2>=60,"D","F"))))', 28)).toEqual([
    '=IF(A2>=90, "A",',
    '  IF(A2>=80, "B",',
    '  IF(A2>=70, "C",',
    '  IF(A2>=60, "D", "F"))))',
  ]);
});

test('a long expression breaks before a binary operator, not before a sign', () => {
  expect(layOut('=SUM(A2:A100)*-SUM(B2:B100)', 20)).toEqual(['=SUM(A2:A100)', '  *-SUM(B2:B100)']);
});

test('a string that is wider than a line breaks between its words', () => {
  expect(layOut('=QUERY(A:C,"select A, sum(C) group by A",1)', 20)).toEqual([
    '=QUERY(A:C,',
    '  "select A, sum(C)',
    '  group by A", 1)',
  ]);
});

describe.each([
  ['deep nesting', `=${'IF(A2>1,2,'.repeat(64)}0${')'.repeat(64)}`],
  ['a string without spaces', `="${'x'.repeat(1990)}"`],
  ['a long sum', `=1${'+A1'.repeat(660)}`],
])('%s', (_name, formula) => {
  test.each([12, 27, 60])('fits %d columns and loses no character', (columnCount) => {
    const lines = layOut(formula, columnCount);

    expect(Math.max(...lines.map((line) => line.length))).toBeLessThanOrEqual(columnCount);
    expect(lines.join('').replaceAll(' ', '')).toBe(formula);
  });
});
