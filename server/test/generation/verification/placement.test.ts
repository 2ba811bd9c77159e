import { expect, test } from 'vitest';
import { parseAddress } from '../../../src/formula/evaluation/cellAddress.ts';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { getPlacement, isCircular } from '../../../src/generation/verification/placement.ts';

function getPlacementOf(formula, placementKind, cell) {
  return getPlacement(parseValidFormula(formula, 'sheets'), { placementKind, cell });
}

test.each([
  ['fillDown', '=B5*$H$9', 5],
  ['fillDown', '=B3-B2', 3],
  ['fillDown', '=SUM($B$2:B2)', 2],
  ['fillDown', '=AVERAGE(B2:B4)', 4],
  ['fillDown', '=B2*Rates!C7', 2],
  ['spill', '=ARRAYFORMULA(IF(A3:A="","",A3:A*2))', 3],
  ['spill', '=SORT(A2:A)', null],
  ['single', '=SUM(B2:B9)', null],
])('the first row of the %s formula %s is %s', (kind, formula, expectedRow) => {
  expect(getPlacementOf(formula, kind).firstRow).toBe(expectedRow);
});

test("the generator's cell decides the first row", () => {
  expect(getPlacementOf('=B3-B2', 'fillDown', 'C2').firstRow).toBe(2);
});

test.each([
  ['=SUMIFS(C:C,A:A,"x")', { first: 'A', last: 'C' }],
  ['=VLOOKUP(E2,Prices!A:B,2,FALSE)', { first: 'E', last: 'E' }],
  ['=SMALL(A:A,ROWS(F$2:F2))', { first: 'A', last: 'A' }],
  ['=SUM(Prices!B:B)', null],
])('%s excludes the columns %j', (formula, expectedColumns) => {
  expect(getPlacementOf(formula, 'single').excludedColumns).toEqual(expectedColumns);
});

test('a formula that reads its own results names its column', () => {
  expect(getPlacementOf('=D2+C3', 'fillDown', 'D3')).toEqual({
    kind: 'fillDown',
    firstRow: 3,
    column: 'D',
    excludedColumns: null,
  });
});

test.each([
  ['=SUM(B:D)', true],
  ['=SUM(5:5)', true],
  ['=SUM(C2:C)', true],
  ['=SUM(D9:A1)', true],
  ['=SUM(C6:C)', false],
  ['=SUM(C1:C4)', false],
  ['=SUM(Other!C:C)', false],
  ['=ROWS(C$5:C5)', false],
])('isCircular of %s in C5 is %s', (formula, expected) => {
  expect(isCircular(parseValidFormula(formula, 'sheets'), parseAddress('C5'))).toBe(expected);
});
