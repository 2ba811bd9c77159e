import type { Target } from '../../formula/dialect.ts';
import { formatAddress } from '../../formula/evaluation/cellAddress.ts';
import { toCellValue, toComputedValue } from '../../formula/evaluation/cellValues.ts';
import type {
  CellType,
  CellValue,
  ComputedValue,
  FormulaEvaluator,
  SheetData,
} from '../../formula/evaluation/types.ts';
import { findUnevaluatedArrayOperations } from '../../formula/rules/arrayEvaluation.ts';
import { inferShapes, isMultiValue } from '../../formula/rules/shape.ts';
import { createCall } from '../../formula/syntax/builders.ts';
import type { FormulaNode, SourceRange } from '../../formula/syntax/nodes.ts';
import { parseValidFormula } from '../../formula/syntax/parseFormula.ts';
import { getChildren } from '../../formula/syntax/traverse.ts';
import type { ExplanationRequest } from '../types.ts';
import type { FormulaDetails } from '../verifiedFormula.ts';
import { areRowsEqual } from './compareRows.ts';
import { toSheetData } from './exampleSheets.ts';
import { executeFormulas } from './executeFormula.ts';
import { getFormulaPosition } from './placement.ts';

const DATE_FUNCTIONS = new Set(['DATE', 'DATEVALUE', 'EDATE', 'EOMONTH', 'TODAY', 'WORKDAY']);

function findNodeAt(node: FormulaNode, range: SourceRange): FormulaNode | undefined {
  if (node.sourceRange?.start === range.start && node.sourceRange.end === range.end) return node;
  return getChildren(node)
    .map((child) => findNodeAt(child, range))
    .find(Boolean);
}

/** In Sheets, a part can depend on an ARRAYFORMULA or FILTER around it. */
function restoreArrayContext(part: FormulaNode, target: Target): FormulaNode {
  const needsContext =
    target === 'sheets' && findUnevaluatedArrayOperations(part, target).length > 0;
  return needsContext ? createCall('ARRAYFORMULA', [part]) : part;
}

function isDateExpression(node: FormulaNode, sheets: SheetData[]): boolean {
  if (node.type === 'call') return DATE_FUNCTIONS.has(node.name);
  if (node.type === 'reference' && node.start.column && node.start.row) {
    const sheet = sheets.find(({ name }) => name === (node.qualifier?.name ?? null));
    const position = { columnIndex: node.start.column.index, rowIndex: node.start.row.index };
    return sheet?.cells[formatAddress(position)]?.type === 'date';
  }
  if (node.type !== 'binary' || (node.operator !== '+' && node.operator !== '-')) return false;
  // A date plus or minus days is a date; the difference of two dates is not.
  return isDateExpression(node.left, sheets) !== isDateExpression(node.right, sheets);
}

/** A value that a lookup or MAX took from a cell is displayed as that cell is. */
function inferNumberType(value: ComputedValue, knownCells: (CellValue | null)[]): CellType {
  const source = knownCells.find((cell) => toComputedValue(cell) === value);
  // A count of 0 or 1 is not a percentage or a time, even if a cell holds 0% or 100%.
  if (Number.isInteger(value) && source?.type !== 'date') return 'number';
  return source?.type ?? 'number';
}

/**
 * Returns the value in the example of the sub-expression at each of `sourceRanges`; for a
 * filled-down formula, in its first row. An array, an error and a part that uses a LET or LAMBDA
 * variable have none.
 */
export async function computePartValues(
  { formula, dialect: { target } }: ExplanationRequest,
  sourceRanges: SourceRange[],
  { example, placement }: FormulaDetails,
  evaluator: FormulaEvaluator,
): Promise<(CellValue | null)[]> {
  if (!example) return [];

  const tree = parseValidFormula(formula, target);
  const getShape = inferShapes(tree, target);
  // On its own, an array operation can mean the current row, so its shape is taken in context.
  const parts = sourceRanges
    .map((range) => findNodeAt(tree, range))
    .map((part) => (part && isMultiValue(getShape(part)) ? undefined : part));
  const nodes = [tree, ...parts.filter((part) => part !== undefined)];
  const trees = nodes.map((node) => restoreArrayContext(node, target));
  const sheets = example.sheets.map(toSheetData);
  const position = getFormulaPosition(placement);
  const results = await executeFormulas(trees, { target, sheets, position, evaluator });

  // With TODAY(), the values of a later day would contradict the stored result.
  const [wholeResult] = results;
  const storedRow = example.resultRows[0] ?? [];
  if (wholeResult?.status !== 'computed') return [];
  if (!areRowsEqual(wholeResult.rows.slice(0, 1), [storedRow.map(toComputedValue)])) return [];

  const knownCells = [...storedRow, ...sheets.flatMap((sheet) => Object.values(sheet.cells))];
  return parts.map((part) => {
    const result = part && results[nodes.indexOf(part)];
    if (!part || result?.status !== 'computed') return null;
    const [value = null, ...otherValues] = result.rows.flat();
    if (otherValues.length > 0) return null;
    if (part === tree) return storedRow[0] ?? null;
    const numberType = isDateExpression(part, sheets) ? 'date' : inferNumberType(value, knownCells);
    return toCellValue(value, numberType);
  });
}
