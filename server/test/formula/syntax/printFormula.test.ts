import { expect, test } from 'vitest';
import {
  createBinary,
  createCell,
  createName,
  createNumber,
} from '../../../src/formula/syntax/builders.ts';
import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { printFormula } from '../../../src/formula/syntax/printFormula.ts';
import { shiftReferences } from '../../../src/formula/syntax/shiftReferences.ts';
import { GERMAN, MEXICAN, SEMICOLONS } from './notations.ts';

test.each([
  ['excel', '=((A1*B1))+(C1)', '=A1*B1+C1'],
  ['excel', '=A1-(B1-C1)/(D1*E1)', '=A1-(B1-C1)/(D1*E1)'],
  ['excel', '=(A1>1)=(B1>1)', '=(A1>1)=(B1>1)'],
  ['excel', '=-2^-2', '=(-2)^-2'],
  ['numbers', '=-2^-2', '=(-2)^(-2)'],
  ['numbers', '=-(2^2)', '=-(2^2)'],
  ['numbers', '=LET(x,1,SUM(X:X)*x)', '=LET(x,1,SUM(X:X)*x)'],
  ['excel', '=LET(a,A1,b,B9,SUM((a):(b)))', '=LET(a,A1,b,B9,SUM((a):(b)))'],
  ['excel', '=1.50+.5+007+1e3', '=1.5+0.5+7+1000'],
  [
    'numbers',
    '=12345678901234567890+0.12345678901234567891',
    '=12345678901234567890+0.12345678901234567891',
  ],
])('%s prints %s as %s', (target, text, expected) => {
  expect(printFormula(parseValidFormula(text, target), target)).toBe(expected);
});

test.each([
  [0.1 + 0.2, '=0.3'],
  [4111111111111111, '=4111111111111111'],
  [-0.00000012, '=-1.2E-7'],
  [1e21, '=1E+21'],
])('prints the number %d as %s', (value, expected) => {
  expect(printFormula(createNumber(value), 'excel')).toBe(expected);
});

test.each([
  ['!', 'Data_2', '=Data_2!A1'],
  ['!', "Ann's list", "='Ann''s list'!A1"],
  ['!', '2027', "='2027'!A1"],
  ['!', 'FY27', "='FY27'!A1"],
  ['!', 'RC', "='RC'!A1"],
  ['::', 'Table 1', '=Table 1::A1'],
  ['::', "Ann's P&L", "='Ann'''s P&L'::A1"],
])('quotes the name before %s as needed: %s', (delimiter, name, expected) => {
  const reference = { ...createCell('A1'), qualifier: { delimiter, name } };
  expect(printFormula(reference, delimiter === '!' ? 'excel' : 'numbers')).toBe(expected);
});

test('quotes a Numbers header that would read as a column or a cell', () => {
  const tree = createBinary('&', createName('ID'), createName('Q1'));
  expect(printFormula(tree, 'numbers')).toBe("='ID'&'Q1'");
});

test.each([
  ['excel', GERMAN, '=WENN(A2>1,5;"SUM(1.5,2)";{1.2;WAHR.#NV})'],
  ['excel', MEXICAN, '=SI(A2>1.5,"SUM(1.5,2)",{1,2;VERDADERO,#N/D})'],
  ['excel', SEMICOLONS, '=IF(A2>1,5;"SUM(1.5,2)";{1\\2;TRUE\\#N/A})'],
  ['sheets', GERMAN, '=IF(A2>1,5;"SUM(1.5,2)";{1\\2;TRUE\\#N/A})'],
])('%s converts tokens but not strings: %$', (target, notation, expected) => {
  const tree = parseValidFormula('=IF(A2>1.5,"SUM(1.5,2)",{1,2;TRUE,#N/A})', target);
  expect(printFormula(tree, target, notation)).toBe(expected);
});

test('filling down shifts only relative rows', () => {
  const tree = parseValidFormula('=SUM($B$2:B2,C:C,A2:A,2:$3)', 'sheets');
  expect(printFormula(shiftReferences(tree, 2), 'sheets')).toBe('=SUM($B$2:B4,C:C,A4:A,4:$3)');
});
