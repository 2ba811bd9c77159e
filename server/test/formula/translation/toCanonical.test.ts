import { describe, expect, test } from 'vitest';
import { computeRows, translateTextToCanonical } from './support.ts';

/** The expected values follow from each program's documentation and the data in support.ts. */
const VALUES = {
  sheets: [
    ['=SUM(B2:B)', [[651.5]]],
    ['=COUNTA(B2:2)', [[5]]],
    ['=ARRAYFORMULA(IF(B2:B4>=0,B2:B4*2,))', [[200], [''], [0]]],
    ['=FILTER(B2:B9,A2:A9="North",C2:C9="Bob")', [[42]]],
    ['=IFNA(SORT(FILTER(B2:B9,A2:A9="East")),"none")', [['none']]],
    ['=SORT(C2:C4,B2:B4,TRUE)', [['Bob'], ['Ann'], ['Ann']]],
    ['=INDEX(SORT(A2:C4,3,TRUE,2,TRUE),1,1)', [['axb']]],
    ['=SORTN(F2:F5,2,0,1,FALSE)', [[1000], [500]]],
    ['=SORT(F2:F)', [[0], [100], [500], [1000]]],
    ['=ARRAY_CONSTRAIN(A2:C9,1,2)', [['North', 100]]],
    ['=INDEX(A2:B9,2)', [['South', -250]]],
    ['=VLOOKUP("Cara",{C2:C9,A2:A9},2,FALSE)', [['North']]],
    ['=SUM({B2:B3;F2:F3})', [[350]]],
    ['=FLATTEN(A2:B2)', [['North'], [100]]],
    ['=COUNTUNIQUE(C2:C)', [[3]]],
    ['=COUNTUNIQUE(F6:F9)', [[0]]],
    ['=COUNTUNIQUE(A2:A3,C2:C4)', [[4]]],
    ['=COUNTA(UNIQUE(C2:C9))', [[3]]],
    ['=COUNTUNIQUEIFS(C2:C9,A2:A9,"North",B2:B9,">0")', [[2]]],
    ['=ARRAYFORMULA(COUNTIF(MONTH(D2:D7),3))', [[2]]],
    ['=SPLIT(E3,"-")', [['a', 'b', 'c']]],
    ['=SPLIT("a b,c",", ")', [['a', 'b', 'c']]],
    ['=SPLIT("a b, c",", ",FALSE)', [['a b', 'c']]],
    ['=SUM(SPLIT("1,2,3",","))', [[6]]],
    ['=JOIN("-",C5:C7)', [['Cara--Bob']]],
    ['=CONCATENATE(A2:B2)', [['North100']]],
    ['=CHAR(10003)', [['✓']]],
    ['=REGEXEXTRACT(E5,"#(\\d+)")', [['123']]],
    ['=REGEXMATCH(E5,"(?i)^ORDER")', [[true]]],
    ['=IFERROR(1/0)', [['']]],
    ['=IFNA(FILTER(B2:B9,A2:A9="East"))', [['']]],
    ['=ROUND(B8)', [[-41]]],
    ['=ISBETWEEN(B2,0,100,TRUE,FALSE)', [[false]]],
    ['=AVERAGE.WEIGHTED(B2:B3,F2:F3)', [[100]]],
    ['=MINUS(B2,MINUS(B3,1))', [[351]]],
    ['=ARRAYFORMULA(DAY(EOMONTH(D2:D3,0)))', [[31], [29]]],
  ],
  numbers: [
    ['=SUM(Price List::B)', [[13]]],
    ['=SUM(Price List::Table 1::B2:B3)', [[13]]],
    ['=COUNTA(C)', [[7]]],
    ['=INDEX(A,2)', [['South']]],
    ['=COUNTIF(Price List::A,"<>North")', [[1]]],
    ['=FILTER(A,B>500)', [['a*b']]],
    ['=XLOOKUP(1,(B>500)*(A<>"x"),A)', [['a*b']]],
    ['=INDEX(A,MATCH(TRUE,B>500,0))', [['a*b']]],
    ['=B*F', [[50000]]],
    ['=DUR2HOURS(D3-D2)', [[696]]],
    ['=DUR2DAYS(NETWORKDAYS(D2,D3))', [[22]]],
    ['=DUR2MINUTES(DURATION(1,1,2,30))', [[11670]]],
    ['=HOUR(D2+"2h 30m")', [[2]]],
    ['=DAYNAME(D2)&MONTHNAME(2)', [['WednesdayFebruary']]],
    ['=TEXTBETWEEN(E2,"@",".")', [['mail']]],
    ['=COUNTMATCHES(E5,REGEX("\\d+"))', [[2]]],
    ['=SUBSTITUTE(E5,REGEX("\\D"),"")', [['12345']]],
    ['=REGEX.EXTRACT(E5,"(\\d+) of (\\d+)",1,2)', [['45']]],
    ['=LAMBDA.APPLY(LAMBDA(value,value+1),2)', [[3]]],
  ],
};

describe.each(Object.entries(VALUES))('%s', (target, cases) => {
  test.each(cases)('%s computes %j', async (formula, expectedRows) => {
    expect(await computeRows(formula, target)).toEqual(expectedRows);
  });
});

test.each([
  ['sheets', '=QUERY(A:B,"select A",1)', 'QUERY'],
  ['sheets', '=A2:A9*B2:B9', 'A2:A9*B2:B9'],
  ['sheets', '=ARRAYFORMULA(SUMIFS(B:B,A:A,E2:E4))', 'SUMIFS'],
  ['sheets', '=SORTN(A2:B9,3,1,2,FALSE)', 'SORTN'],
  ['sheets', '=REGEXEXTRACT(A2,B2)', 'REGEXEXTRACT'],
  ['numbers', '=STRIPDURATION(A2)', 'STRIPDURATION'],
  ['numbers', '=Sales::Table 1::A2+Sales::Table 2::A2', 'Sales::Table 2::A2'],
])('refuses the %s formula %s and names %s', (target, formula, expectedName) => {
  expect(translateTextToCanonical(formula, target).name).toBe(expectedName);
});

test('a Numbers column stays a whole column where its header cannot matter', () => {
  expect(translateTextToCanonical('=SUMIF(A,"x",B)', 'numbers')).toBe('=SUMIF(A:A,"x",B:B)');
});

test('a range for an Analysis ToolPak function becomes an array', () => {
  const formula = translateTextToCanonical('=ARRAYFORMULA(EOMONTH(A2:A9,0))', 'sheets');
  expect(formula).toBe('=EOMONTH(A2:A9+0,0)');
});
