import type { Target } from '../../formula/dialect.ts';
import { isEmptyValue, toCellValue, toComputedValue } from '../../formula/evaluation/cellValues.ts';
import type { CellValue, ComputedValue, FormulaEvaluator } from '../../formula/evaluation/types.ts';
import type { FormulaNode } from '../../formula/syntax/nodes.ts';
import { findNodes } from '../../formula/syntax/traverse.ts';
import type { Candidate, ExampleInput } from '../types.ts';
import type { Example } from '../verifiedFormula.ts';
import { areRowsEqual, isSameNumber } from './compareRows.ts';
import { toExampleSheet } from './exampleSheets.ts';
import { executeFilledFormula } from './executeFormula.ts';
import { getFormulaPosition, getPlacement } from './placement.ts';

/** `problem` is technical English for the repair prompt. */
type ExampleOutcome =
  | { status: 'passed'; example: Example }
  | { status: 'omitted' }
  | { status: 'mismatch'; problem: string }
  | { status: 'inconclusive'; problem: string };

/** A larger result is omitted, because a part of it would misstate the size of the spill. */
const MAX_RESULT_ROW_COUNT = 31;
const MAX_RESULT_COLUMN_COUNT = 12;
const MAX_RESULT_TEXT_LENGTH = 500;

const NONDETERMINISTIC_FUNCTIONS = new Set(['NOW', 'RAND', 'RANDARRAY', 'RANDBETWEEN']);

const EXACT_DECIMAL_COUNT = 4;
const ESTIMATE_TOLERANCE = 1e-4;

/** The AI can only estimate a value with many decimals, such as a loan payment. */
function isAcceptableEstimate(actual: number, expected: number): boolean {
  if (isSameNumber(actual, expected)) return true;
  const hasManyDecimals = !isSameNumber(actual, Number(actual.toFixed(EXACT_DECIMAL_COUNT)));
  return hasManyDecimals && Math.abs(actual - expected) <= ESTIMATE_TOLERANCE * Math.abs(actual);
}

function isDisplayable(rows: ComputedValue[][]): boolean {
  return (
    rows.length <= MAX_RESULT_ROW_COUNT &&
    rows.every((row) => row.length <= MAX_RESULT_COLUMN_COUNT) &&
    rows.flat().every((value) => String(value).length <= MAX_RESULT_TEXT_LENGTH)
  );
}

function toResultRows(
  rows: ComputedValue[][],
  { resultTypes }: ExampleInput,
): Example['resultRows'] {
  const columnCount = Math.max(...rows.map((row) => row.length));
  return rows.map((row) =>
    Array.from({ length: columnCount }, (_, index) =>
      toCellValue(row[index] ?? null, resultTypes[index] ?? resultTypes.at(-1) ?? 'number'),
    ),
  );
}

function formatRows(rows: (CellValue | null)[][]): string {
  return JSON.stringify(rows.map((row) => row.map((cell) => cell?.value ?? null)));
}

function findMismatch(rows: ComputedValue[][], input: ExampleInput): string | null {
  if (!input.expectedRows) return null;
  const expectedRows = input.expectedRows.map((row) => row.map(toComputedValue));
  if (areRowsEqual(rows, expectedRows, isAcceptableEstimate)) return null;

  const actual = isDisplayable(rows)
    ? formatRows(toResultRows(rows, input))
    : `an oversized result of ${rows.length} rows and ${rows[0]?.length} columns`;
  return `On the example the formula gives ${actual}, but ${formatRows(input.expectedRows)} is expected.`;
}

export async function runExample(
  tree: FormulaNode,
  candidate: Candidate,
  target: Target,
  evaluator: FormulaEvaluator,
): Promise<ExampleOutcome> {
  const input = candidate.example;
  const calls = findNodes(tree, 'call');
  if (!input || calls.some((call) => NONDETERMINISTIC_FUNCTIONS.has(call.name))) {
    return { status: 'omitted' };
  }

  const position = getFormulaPosition(getPlacement(tree, candidate));
  const omitsEmptyRows = input.expectedRows === null;
  const context = { target, sheets: input.sheets, position, evaluator, omitsEmptyRows };
  const result = await executeFilledFormula(tree, input.filledRowCount, context);

  if (result.status === 'unavailable') return { status: 'omitted' };
  if (result.status === 'error') {
    const problem = `On the example the formula gives the error ${result.errorValue}.`;
    return { status: 'inconclusive', problem };
  }
  if (result.status === 'sizeDependent') {
    const problem = 'The result changes with the number of empty rows below the data.';
    return { status: 'inconclusive', problem };
  }

  const { rows } = result;
  const problem = findMismatch(rows, input);
  if (problem) return { status: 'mismatch', problem };
  if (!isDisplayable(rows) || rows.flat().every(isEmptyValue)) return { status: 'omitted' };

  const isFillDown = candidate.placementKind === 'fillDown';
  const filledRowNumbers = isFillDown ? rows.map((_, offset) => position.rowIndex + offset) : [];
  const sheets = input.sheets
    .map((sheet) => toExampleSheet(sheet, tree, sheet.name === null ? filledRowNumbers : []))
    .filter((sheet) => sheet.columns.length > 0);
  return {
    status: 'passed',
    example: { sheets, hasHeaderRow: input.hasHeaderRow, resultRows: toResultRows(rows, input) },
  };
}
