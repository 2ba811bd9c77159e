import type { Target } from '../../formula/dialect.ts';
import type { CellPosition } from '../../formula/evaluation/cellAddress.ts';
import { trimEmptyRows } from '../../formula/evaluation/cellValues.ts';
import type {
  ComputedValue,
  EvaluationResult,
  FormulaEvaluator,
  SheetData,
} from '../../formula/evaluation/types.ts';
import type { FormulaNode } from '../../formula/syntax/nodes.ts';
import { printFormula } from '../../formula/syntax/printFormula.ts';
import { shiftReferences } from '../../formula/syntax/shiftReferences.ts';
import { translateToCanonical } from '../../formula/translation/translateFormula.ts';

interface ExecutionContext {
  target: Target;
  sheets: SheetData[];
  position: CellPosition;
  evaluator: FormulaEvaluator;
  /** Drops the last rows of a list if they only copy the empty rows below the example. */
  omitsEmptyRows?: boolean;
}

/** A reference to an empty cell shows nothing in Sheets, and 0 in Excel and Numbers. */
function resolveEmptyCells(rows: ComputedValue[][], target: Target): ComputedValue[][] {
  if (target === 'sheets') return trimEmptyRows(rows);
  return rows.map((row) => row.map((value) => value ?? 0));
}

/** Evaluates `trees`, which are in the dialect of `target`, in one workbook. */
export async function executeFormulas(
  trees: FormulaNode[],
  { target, sheets, position, evaluator, omitsEmptyRows }: ExecutionContext,
  { isFillDown = false } = {},
): Promise<EvaluationResult[]> {
  const translations = trees.map((tree) => translateToCanonical(tree, target));
  const formulas = translations.flatMap((translation) =>
    'tree' in translation ? printFormula(translation.tree, 'excel') : [],
  );
  const request = { formulas, sheets, position, isFillDown, endsAtLastRow: target === 'numbers' };
  const results = formulas.length > 0 ? await evaluator.evaluateFormulas(request) : [];

  return translations.map((translation) => {
    const result = 'tree' in translation ? results.shift() : undefined;
    if (result?.status !== 'computed') return result ?? { status: 'unavailable' };
    const rows = omitsEmptyRows ? trimEmptyRows(result.rows) : result.rows;
    return { status: 'computed', rows: resolveEmptyCells(rows, target) };
  });
}

/** Evaluates `tree` filled down over `rowCount` rows, and stacks the results. */
export async function executeFilledFormula(
  tree: FormulaNode,
  rowCount: number,
  context: ExecutionContext,
): Promise<EvaluationResult> {
  const trees = Array.from({ length: rowCount }, (_, offset) => shiftReferences(tree, offset));
  const isFillDown = rowCount > 1;
  const rows: ComputedValue[][] = [];

  for (const result of await executeFormulas(trees, context, { isFillDown })) {
    if (result.status !== 'computed') return result;
    // The copy in the next row blocks the spill.
    if (isFillDown && result.rows.length > 1) return { status: 'error', errorValue: '#SPILL!' };
    rows.push(...result.rows);
  }
  return { status: 'computed', rows };
}
