import { expect, test } from 'vitest';
import { evaluateWorkbook } from '../../../src/formula/evaluation/evaluateWorkbook.ts';
import { createDate, createSheet } from '../../support/cells.ts';

const SHEETS = [
  createSheet([
    ['Region', 'Sales', 'Date', 'Code', 'Flag', 'Note'],
    ['North', 100, createDate('2024-01-31'), '007', true, 'a*b'],
    ['south', 250, createDate('2024-02-29'), '7', false, 'axb'],
    ['North East', 0, createDate('2024-03-15'), 'A1', true, null],
    [null, null, null, null, null, 'what?'],
    ['West', -40.5, createDate('2023-12-31'), 'a10', false, '=1+1'],
    ['NORTH', 100, createDate('2024-03-02'), 'b2', null, '#N/A'],
  ]),
  createSheet(
    [
      ['Item', 'Price'],
      ['North', 5],
      ['West', null],
    ],
    'Price List',
  ),
];

async function evaluateFormula(formula, options = {}) {
  const [result] = await evaluateWorkbook({ formulas: [formula], sheets: SHEETS, ...options });
  return result;
}

async function expectValues(formula, expectedValues) {
  const result = await evaluateFormula(formula);
  expect(result.rows?.flat() ?? result).toEqual(expectedValues);
}

test.each([
  ['=F6', ['=1+1']],
  ['=LEFT(D2,2)', ['00']],
  ['=D2=D3', [false]],
  ['=D3=7', [false]],
  ['=SUM(D:D)', [0]],
  ['="007"', ['007']],
  ['="TRUE"', ['TRUE']],
  ['=IF(B2>1,"10%","x")', ['10%']],
  ['=UNIQUE(D2:D3)', ['007', '7']],
  ['=""""&A2&""""', ['"North"']],
])('cell text stays text: %s', expectValues);

test.each([
  ['=SUMIF(A:A,"north",B:B)', [200]],
  ['=COUNTIF(A:A,"?orth")', [2]],
  ['=COUNTIF(F:F,"a~*b")', [1]],
  ['=COUNTIF(A:A,"*.*")', [0]],
  ['=COUNTIF(A2:A7,"<>*North*")', [3]],
  ['=COUNTIF(A:A,"<>")', [6]],
  ['=COUNTIF(B:B,"<100")', [2]],
  ['=COUNTIF(E:E,FALSE)', [2]],
  ['=SUMIFS(B:B,E:E,"")', [100]],
  ['=SUMIFS(B:B,C:C,">="&DATE(2024,2,1),C:C,"<"&DATE(2024,4,1))', [350]],
  ['=SUM(SUMIF(A:A,{"North","West"},B:B))', [159.5]],
  ['=MAXIFS(B:B,A:A,"West")', [-40.5]],
])('criteria: %s', expectValues);

test.each([
  ['=VLOOKUP("North",\'price list\'!A:B,2,0)', [5]],
  ['=VLOOKUP("*East",A:C,3,FALSE)', [45366]],
  ['=VLOOKUP(75,{0,"F";60,"C";80,"A"},2)', ['C']],
  ['=VLOOKUP("south",A:C,{2,3},0)', [250, 45351]],
  ['=VLOOKUP(A2:A3,A:B,2,0)*2', [200, 500]],
  ['=HLOOKUP("Sales",A1:C4,3,FALSE)', [250]],
  ['=XLOOKUP("N*",A:A,B:B,"no")', ['no']],
  ['=XLOOKUP("North",A:A,C:C,,0,-1)', [45353]],
  ['=XLOOKUP(120,B:B,A:A,,1)', ['south']],
  ['=LOOKUP(2,1/((A2:A99="North")*(B2:B99=100)),D2:D99)', ['b2']],
])('lookups: %s', expectValues);

test.each([
  ['=SUM(IF(A2:A7="North",IF(B2:B7>0,1)))', [2]],
  ['=MEDIAN(IF(A2:A1048576="North",B2:B1048576))', [100]],
  ['=SORT(A2:A7)', ['North', 'NORTH', 'North East', 'south', 'West', null]],
  ['=SORT(B2:B7,1,-1)', [250, 100, 100, 0, -40.5, null]],
  ['=UNIQUE(A2:A7)', ['North', 'south', 'North East', null, 'West']],
  ['=SORTBY(A2:A7,B2:B7,1,C2:C7,-1)', ['West', 'North East', 'NORTH', 'North', 'south', null]],
  ['=ROWS(UNIQUE(FILTER(A2:A1048576,A2:A1048576<>"")))', [4]],
  ['=IF(A2:A1048576="","",B2:B1048576*2)', [200, 500, 0, '', -81, 200]],
  ['=BYROW(B2:C3,LAMBDA(r,SUM(r)))', [45422, 45601]],
  ['=SUM(2:2)', [45422]],
])('arrays: %s', expectValues);

test.each([
  ['=TEXT(C2,"dddd d mmmm yyyy")', ['Wednesday 31 January 2024']],
  ['=EDATE(C2,1)', [45351]],
  ['=NETWORKDAYS(C2,C3)', [22]],
  ['=DATEDIF(C2,C3,"M")', [0]],
  ['=ISOWEEKNUM(C6)', [52]],
  ['=0.1+0.2=0.3', [true]],
  ['=-2^2', [4]],
  ['=ROUNDUP(0.1+0.2,1)', [0.3]],
])('dates and rounding: %s', expectValues);

test.each([
  ['=SUM(B2:B4+B2:B4)', [700]],
  ['=AVERAGE(B2:B3+B2:B3)', [350]],
  ['=SUM((A2:A7="North")+(B2:B7>100))', [3]],
  ['=LET(x,B2:B3+B2:B3,SUM(x))', [700]],
  ['=COUNTIFS(A:A,UNIQUE(A2:A3),B:B,">0")', [2, 1]],
  ['=COUNTIFS(B2:B7,">"&B2:B3)', [1, 0]],
  ['=COUNTIFS(A2:A7,A5)', [0]],
  ['=SUMIFS(B2:B7,E2:E7,A5)', [0]],
  ['=VLOOKUP("West",\'Price List\'!A:B,2,FALSE)&""', ['']],
  ['=HLOOKUP("Price",\'Price List\'!1:3,3,FALSE)&""', ['']],
])('engine workarounds: %s', expectValues);

test('a cell with the text of an error value is text', async () => {
  await expectValues('=LEN(F7)', [4]);
});

test('a spill larger than the sheet has its full size', async () => {
  const { rows } = await evaluateFormula('=SEQUENCE(200,30)');
  expect([rows.length, rows[0].length, rows[199][29]]).toEqual([200, 30, 6000]);
});

test('an empty cell is distinct from 0', async () => {
  await expectValues('=B4:B5', [0, null]);
});

test('an error in any element of a spill is the result', async () => {
  expect(await evaluateFormula('=1/B2:B4')).toEqual({ status: 'error', errorValue: '#DIV/0!' });
});

test('IFERROR does not hide a missing sheet', async () => {
  const result = await evaluateFormula('=IFERROR(SUM(Orders!A:A),0)');
  expect(result).toEqual({ status: 'error', errorValue: '#REF!' });
});

test.each([
  '=IFERROR(QUERY(A:B,"select A",1),0)',
  '=IFERROR(TaxRate,0)',
  '=SUM(Sales[Amount])',
  '=COUNTA(A2:.A9)',
  '=1+',
])('%s is unavailable', async (formula) => {
  expect(await evaluateFormula(formula)).toEqual({ status: 'unavailable' });
});

test.each([
  '=COUNTIF(A:A,"<>North")',
  '=COUNTBLANK(B2:B1048576)',
  '=B2:B1048576*2',
  '=SUMIF(A:A,A2:A1048576,B:B)',
])('%s depends on the sheet size', async (formula) => {
  expect(await evaluateFormula(formula)).toEqual({ status: 'sizeDependent' });
});

test('with endsAtLastRow, an open range ends at the last used row', async () => {
  const result = await evaluateFormula('=COUNTBLANK(B2:B1048576)', { endsAtLastRow: true });
  expect(result.rows).toEqual([[1]]);
});

test('a filled-down formula reads the results above it', async () => {
  const results = await evaluateWorkbook({
    formulas: ['=SUM(H1)+B2', '=SUM(H2)+B3'],
    sheets: SHEETS,
    position: { columnIndex: 8, rowIndex: 2 },
    isFillDown: true,
  });
  expect(results.map((result) => result.rows)).toEqual([[[100]], [[350]]]);
});

test('a request sees no cell of the previous request', async () => {
  await evaluateFormula('=COUNTIF(A:A,"North")');
  const result = await evaluateFormula('=COUNTIF(A:A,"North")', { sheets: [] });
  expect(result.rows).toEqual([[0]]);
});
