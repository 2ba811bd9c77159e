import type { Target } from '../src/formula/dialect.ts';
import { parseAddress } from '../src/formula/evaluation/cellAddress.ts';
import { toComputedValue } from '../src/formula/evaluation/cellValues.ts';
import type { EvaluationResult, FormulaEvaluator } from '../src/formula/evaluation/types.ts';
import { parseValidFormula } from '../src/formula/syntax/parseFormula.ts';
import { findCalls } from '../src/formula/syntax/traverse.ts';
import { areRowsEqual } from '../src/generation/verification/compareRows.ts';
import { executeFilledFormula } from '../src/generation/verification/executeFormula.ts';
import { isCircular } from '../src/generation/verification/placement.ts';
import { buildSheets, type EvaluationCase } from './readCases.ts';

function getFilledRowCount({ fillDown, expected, sheets, cell }: EvaluationCase): number {
  if (!fillDown) return 1;
  const [firstSheetRows = []] = Object.values(sheets);
  return expected?.length ?? Math.max(1, firstSheetRows.length - parseAddress(cell).rowIndex + 1);
}

function executeOnCase(
  formula: string,
  target: Target,
  evaluationCase: EvaluationCase,
  evaluator: FormulaEvaluator,
): Promise<EvaluationResult> {
  return executeFilledFormula(
    parseValidFormula(formula, target),
    getFilledRowCount(evaluationCase),
    {
      target,
      sheets: buildSheets(evaluationCase),
      position: parseAddress(evaluationCase.cell),
      evaluator,
    },
  );
}

async function getExpectedResult(
  evaluationCase: EvaluationCase,
  evaluator: FormulaEvaluator,
): Promise<EvaluationResult> {
  const { expected, reference } = evaluationCase;
  if (expected)
    return { status: 'computed', rows: expected.map((row) => row.map(toComputedValue)) };
  if (!reference) return { status: 'unavailable' };
  return executeOnCase(reference, 'excel', evaluationCase, evaluator);
}

function formatResult(result: EvaluationResult): string {
  if (result.status === 'computed') return JSON.stringify(result.rows);
  return result.status === 'error' ? result.errorValue : `no value (${result.status})`;
}

/** Returns why `formula` is wrong for the case, or null if it is correct. */
export async function findFault(
  formula: string,
  evaluationCase: EvaluationCase,
  evaluator: FormulaEvaluator,
): Promise<string | null> {
  const { category, target, cell, expected, patterns, forbiddenFunctions } = evaluationCase;
  if (category === 'refusal') return 'expected: a refusal';

  const tree = parseValidFormula(formula, target);
  const [forbiddenCall] = findCalls(
    tree,
    forbiddenFunctions.map((name) => name.toUpperCase()),
  );
  if (forbiddenCall) return `uses the forbidden function ${forbiddenCall.name}`;
  if (isCircular(tree, parseAddress(cell))) return `refers to its own cell ${cell}`;

  const unmatchedPattern = patterns.find((pattern) => !new RegExp(pattern, 'i').test(formula));
  if (unmatchedPattern) return `does not match /${unmatchedPattern}/`;
  if (patterns.length > 0 && !expected) return null;

  const expectedResult = await getExpectedResult(evaluationCase, evaluator);
  const actualResult = await executeOnCase(formula, target, evaluationCase, evaluator);
  const isCorrect =
    actualResult.status === 'computed' &&
    expectedResult.status === 'computed' &&
    areRowsEqual(actualResult.rows, expectedResult.rows);
  if (isCorrect) return null;
  return `expected: ${formatResult(expectedResult)}\nactual:   ${formatResult(actualResult)}`;
}
