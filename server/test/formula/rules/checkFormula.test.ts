import { describe, expect, test } from 'vitest';
import { CANONICAL_DIALECT } from '../../../src/formula/dialect.ts';
import { checkFormula } from '../../../src/formula/rules/checkFormula.ts';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { toDialects } from './ruleTester.ts';

function checkText(formula, dialect = CANONICAL_DIALECT, origin = 'generated') {
  const tree = parseValidFormula(formula, dialect.target);
  return checkFormula(tree, { dialect, origin, description: '' });
}

describe.each([
  ['excel', 'an open-ended range', '=SUM(A2:A)', '=SUM(A2:A1048576)'],
  ['excel', 'a missing digit count', '=ROUND(A2)', '=ROUND(A2,0)'],
  ['excel', 'a missing fallback', '=IFERROR(A2/B2)', '=IFERROR(A2/B2,"")'],
  [
    'excel',
    'a second condition in place of the fallback',
    '=FILTER(A2:C9,B2:B9>5,C2:C9="x")',
    '=FILTER(A2:C9,(B2:B9>5)*(C2:C9="x"),"")',
  ],
  ['excel', 'a boolean sort order', '=SORT(A2:B9,2,FALSE)', '=SORT(A2:B9,2,-1)'],
  [
    'excel',
    'references in an array literal',
    '=VLOOKUP(E2,{B2:B9,A2:A9},2,FALSE)',
    '=INDEX(A2:A9,MATCH(E2,B2:B9,0))',
  ],
  [
    'excel',
    "Sheets' distinct count",
    '=COUNTUNIQUE(A2:A9)',
    '=SUMPRODUCT((A2:A9<>"")/COUNTIF(A2:A9,A2:A9&""))',
  ],
  ['excel', "Sheets' regex test", '=REGEXMATCH(A2,"\\d")', '=REGEXTEST(A2,"\\d")'],
  [
    'excel',
    'a computed criteria range',
    '=SUMIF(MONTH(A2:A9),1,B2:B9)',
    '=SUMPRODUCT((MONTH(A2:A9)=1)*(A2:A9<>""),B2:B9)',
  ],
  [
    'sheets',
    'a fallback in place of a condition',
    '=FILTER(A2:B9,B2:B9>5,"none")',
    '=IFNA(FILTER(A2:B9,B2:B9>5),"none")',
  ],
  ['sheets', 'a negative sort order', '=SORT(A2:B9,2,-1)', '=SORT(A2:B9,2,FALSE)'],
  ['sheets', 'sorting by another range', '=SORTBY(A2:A9,B2:B9,-1)', '=SORT(A2:A9,B2:B9,FALSE)'],
  ['sheets', 'taking the top rows', '=TAKE(SORT(A2:B9,2,FALSE),3)', '=SORTN(A2:B9,3,0,2,FALSE)'],
  ['sheets', 'joining three values', '=CONCAT(A2," ",B2)', '=A2&" "&B2'],
  ['sheets', 'text after a delimiter', '=TEXTAFTER(A2,"@")', '=REGEXEXTRACT(A2,"@(.*)")'],
  ['sheets', 'range arithmetic', '=A2:A*B2:B', '=ARRAYFORMULA(IF(A2:A="",,A2:A*B2:B))'],
  [
    'sheets',
    'a total for each row',
    '=ARRAYFORMULA(SUM(A2:A9,B2:B9))',
    '=BYROW(A2:B9,LAMBDA(values,SUM(values)))',
  ],
  ['sheets', 'lookbehind', '=REGEXEXTRACT(A2,"(?<=#)\\d+")', '=REGEXEXTRACT(A2,"#(\\d+)")'],
  [
    'sheets',
    'a date in a query',
    '=QUERY(A:B,"where A > \'2025-01-31\'",1)',
    '=QUERY(A:B,"where A > date \'2025-01-31\'",1)',
  ],
  [
    'sheets',
    'an aggregate without grouping',
    '=QUERY(A:B,"select A, sum(B)",1)',
    '=QUERY(A:B,"select A, sum(B) where A is not null group by A",1)',
  ],
  [
    'sheets',
    'column letters on imported data',
    '=QUERY(IMPORTRANGE(E1,"Data!A:B"),"select B",1)',
    '=QUERY(IMPORTRANGE(E1,"Data!A:B"),"select Col2",1)',
  ],
  [
    'sheets',
    'an unquoted import range',
    '=IMPORTRANGE(E1,Data!A1:B9)',
    '=IMPORTRANGE(E1,"Data!A1:B9")',
  ],
  ['numbers', 'a sheet prefix', '=SUM(Sales!B2:B9)', '=SUM(Sales::Table 1::B2:B9)'],
  ['numbers', 'a structured reference', '=SUM(Sales[Amount])', '=SUM(Sales::Amount)'],
  ['numbers', 'a weekday name', '=TEXT(A2,"dddd")', '=DAYNAME(A2)'],
  ['numbers', 'a month name', '=TEXT(A2,"mmmm yyyy")', '=MONTHNAME(MONTH(A2))&" "&YEAR(A2)'],
  [
    'numbers',
    'a duration compared with a number',
    '=IF(TODAY()-A2>30,"late","")',
    '=IF(DUR2DAYS(TODAY()-A2)>30,"late","")',
  ],
  [
    'numbers',
    'working days times a rate',
    '=NETWORKDAYS(A2,B2)*C2',
    '=DUR2DAYS(NETWORKDAYS(A2,B2))*C2',
  ],
  ['numbers', 'adding a time of day', '=A2+TIME(2,30,0)', '=A2+DURATION(0,0,2,30)'],
  [
    'numbers',
    'a fallback for no match',
    '=IFNA(VLOOKUP(E2,A:B,2,FALSE),"")',
    '=XLOOKUP(E2,A,B,"")',
  ],
  ['numbers', 'a regex test', '=REGEXMATCH(A2,"\\d")', '=COUNTMATCHES(A2,REGEX("\\d"))>0'],
  [
    'numbers',
    'a regex replacement',
    '=REGEXREPLACE(A2,"\\D","")',
    '=SUBSTITUTE(A2,REGEX("\\D"),"")',
  ],
  [
    'numbers',
    'range arithmetic before spilling',
    '=SUMPRODUCT((A2:A9="x")*B2:B9)',
    '=SUMIF(A2:A9,"x",B2:B9)',
  ],
  ['numbers', 'a dotted statistical name', '=STDEV.S(B2:B9)', '=STDEV(B2:B9)'],
  ['numbers', 'an ISO week type', '=WEEKNUM(A2,21)', '=ISOWEEKNUM(A2)'],
  ['all', 'an unstated match mode', '=VLOOKUP(E2,A2:B9,2)', '=VLOOKUP(E2,A2:B9,2,FALSE)'],
  ['all', 'a cell inside a criterion string', '=COUNTIF(A2:A9,">B1")', '=COUNTIF(A2:A9,">"&B1)'],
  [
    'all',
    'AND as a row condition',
    '=FILTER(A2:A9,AND(B2:B9>1,C2:C9>1))',
    '=FILTER(A2:A9,(B2:B9>1)*(C2:C9>1))',
  ],
])('%s, %s', (program, _kind, defectiveFormula, correctFormula) => {
  test('rejects the defective formula', () => {
    for (const dialect of toDialects(program)) {
      const severities = checkText(defectiveFormula, dialect).map(({ severity }) => severity);
      expect(severities).toContain('error');
    }
  });

  test('accepts the correct formula', () => {
    for (const dialect of toDialects(program)) {
      expect(checkText(correctFormula, dialect)).toEqual([]);
    }
  });
});

// The wrong forms of these are valid formulas: only the request or the cell types reveal them.
test.each([
  ['excel', 'a capture group', '=REGEXEXTRACT(A2,"@(.+)",2)'],
  ['sheets', 'a delimiter of two characters', '=SPLIT(A2,", ",FALSE)'],
  ['sheets', 'a pattern on a number', '=REGEXEXTRACT(TO_TEXT(A2),"\\d{3}")'],
  ['sheets', 'a month in a query', '=QUERY(A:B,"where month(A)=2",1)'],
  ['numbers', 'hours times a rate', '=DUR2HOURS(B2-A2)*C2'],
])('%s accepts the correct formula for %s', (program, _kind, formula) => {
  expect(checkText(formula, toDialects(program)[0])).toEqual([]);
});

test('locates a diagnostic and gives the parameters of its sentence', () => {
  expect(checkText('=1+ROUND(A2)')).toMatchObject([
    {
      code: 'too_few_arguments',
      parameters: { functionName: 'ROUND', program: 'Excel', minCount: '2' },
      sourceRange: { start: 3, end: 12 },
    },
  ]);
});

test('reports a repeated defect once', () => {
  expect(checkText('=SUM(A2:A)/COUNT(A2:A)')).toHaveLength(1);
});

test('reports a function once, whatever its arguments', () => {
  expect(checkText('=COUNTUNIQUE(A2:A9)+COUNTUNIQUE(B2:B9)')).toHaveLength(1);
});
