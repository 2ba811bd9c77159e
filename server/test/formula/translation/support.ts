import { parseValidFormula } from '../../../src/formula/syntax/parseFormula.ts';
import { printFormula } from '../../../src/formula/syntax/printFormula.ts';
import {
  translateFromCanonical,
  translateToCanonical,
} from '../../../src/formula/translation/translateFormula.ts';
import { executeFilledFormula } from '../../../src/generation/verification/executeFormula.ts';
import { createDate, createSheet } from '../../support/cells.ts';
import { inProcessEvaluator } from '../../support/generation.ts';

export const DIALECTS = {
  2016: { target: 'excel', excelVersion: '2016' },
  2019: { target: 'excel', excelVersion: '2019' },
  2021: { target: 'excel', excelVersion: '2021' },
  sheets: { target: 'sheets', excelVersion: '365' },
  numbers: { target: 'numbers', excelVersion: '365' },
};

/** Has repeated keys, ties, an empty cell in each column, negative numbers and wildcard characters. */
const SHEETS = [
  createSheet([
    ['Region', 'Sales', 'Rep', 'Date', 'Text', 'Limit'],
    ['North', 100, 'Ann', createDate('2024-01-31'), 'ann@mail.example.com', 500],
    ['South', -250, 'Bob', createDate('2024-02-29'), 'a--b-c', 0],
    ['axb', 0, 'Ann', createDate('2024-03-05'), 'no delimiter', 1000],
    ['North', null, 'Cara', createDate('2023-12-31'), 'Order #123 of 45', 100],
    ['a*b', 700, null, createDate('2024-03-02'), 'x, y, z', null],
    [null, 100, 'Bob', createDate('2024-11-09'), null, null],
    ['South', -40.5, 'Ann', null, '-edge-', null],
    ['North', 42, 'Bob', createDate('2025-01-01'), 'one', null],
  ]),
  createSheet(
    [
      ['Item', 'Price', 'Stock'],
      ['North', 5, 0],
      ['South', 8, 3],
    ],
    'Price List',
  ),
];

function printResult(result, target) {
  if ('tree' in result) return printFormula(result.tree, target);
  const { code, parameters } = result.diagnostic;
  return { code, name: parameters.functionName ?? parameters.text };
}

/** Returns the translated text, or the code and subject of the diagnostic. */
export function translateText(formula, dialectName) {
  const dialect = DIALECTS[dialectName];
  const result = translateFromCanonical(parseValidFormula(formula, 'excel'), dialect);
  return printResult(result, dialect.target);
}

export function translateTextToCanonical(formula, target) {
  return printResult(translateToCanonical(parseValidFormula(formula, target), target), 'excel');
}

function normalizeValue(value) {
  return typeof value === 'number' ? Number(value.toFixed(9)) + 0 : (value ?? 0);
}

/** Returns the rows that `formula` computes, or "error": programs differ in their error values. */
export async function computeRows(formula, target, filledRowCount = 1) {
  const result = await executeFilledFormula(parseValidFormula(formula, target), filledRowCount, {
    target,
    sheets: SHEETS,
    position: { rowIndex: 2, columnIndex: 10 },
    evaluator: inProcessEvaluator,
  });
  return result.status === 'computed'
    ? result.rows.map((row) => row.map(normalizeValue))
    : result.status;
}
