import type { Dialect } from '../../formula/dialect.ts';
import { getScalarOperands } from '../../formula/rules/arrayEvaluation.ts';
import { inferShapes, isMultiValue } from '../../formula/rules/shape.ts';
import type { CallNode, FormulaNode } from '../../formula/syntax/nodes.ts';
import { parseValidFormula } from '../../formula/syntax/parseFormula.ts';
import { resolveVariables } from '../../formula/syntax/scopes.ts';
import type { StepDraft } from '../types.ts';
import { describeValue, describeValues } from './describeValue.ts';
import { explainOperation } from './explainOperation.ts';
import { applyExplanation, fillExplanation } from './fillExplanation.ts';
import { AGGREGATE_EXPLANATIONS } from './functions/aggregates.ts';
import { ARRAY_EXPLANATIONS } from './functions/arrays.ts';
import { DATE_EXPLANATIONS } from './functions/dates.ts';
import { FINANCE_EXPLANATIONS } from './functions/finance.ts';
import { IMPORT_EXPLANATIONS } from './functions/imports.ts';
import { LOGIC_EXPLANATIONS } from './functions/logic.ts';
import { LOOKUP_EXPLANATIONS } from './functions/lookups.ts';
import { MATH_EXPLANATIONS } from './functions/math.ts';
import { TEXT_EXPLANATIONS } from './functions/text.ts';
import type { StepContext } from './phrases.ts';
import { getPartKey, selectParts } from './selectParts.ts';

const REPETITION_NOTICE = ' It gives one result for each value.';

const EXPLANATIONS = new Map(
  [
    AGGREGATE_EXPLANATIONS,
    ARRAY_EXPLANATIONS,
    DATE_EXPLANATIONS,
    FINANCE_EXPLANATIONS,
    IMPORT_EXPLANATIONS,
    LOGIC_EXPLANATIONS,
    LOOKUP_EXPLANATIONS,
    MATH_EXPLANATIONS,
    TEXT_EXPLANATIONS,
  ]
    .flatMap((table) => Object.entries(table))
    .flatMap(([names, explanation]) =>
      names.split(' ').map((name) => [name, explanation] as const),
    ),
);

function explainCall(call: CallNode, context: StepContext): string {
  const explanation = EXPLANATIONS.get(call.name);
  const text = explanation && applyExplanation(explanation, call, context);
  return text ?? fillExplanation(`Runs the ${call.name} function[ on {1..}].`, call, context);
}

/** The explanation of IF says so itself. */
function isRepeatedPerValue(call: CallNode, { target, getShape }: StepContext): boolean {
  const operands = getScalarOperands(call, target);
  return call.name !== 'IF' && operands.some((operand) => isMultiValue(getShape(operand)));
}

function explainPart(part: FormulaNode, context: StepContext): string {
  switch (part.type) {
    case 'call':
      return (
        explainCall(part, context) + (isRepeatedPerValue(part, context) ? REPETITION_NOTICE : '')
      );
    case 'binary':
      return explainOperation(part, context);
    case 'invocation': {
      const inputs = part.args.length > 0 ? ` with ${describeValues(part.args, context)}` : '';
      const name = part.callee.type === 'name' ? ` ${part.callee.name}` : '';
      return `Runs the custom function${name}${inputs}.`;
    }
    default:
      return `Gives ${describeValue(part, context)}.`;
  }
}

/** Explains a stored `formula` in English, from its innermost part to the whole. */
export function explainFromTree(formula: string, { target }: Dialect): StepDraft[] {
  const tree = parseValidFormula(formula, target);
  const variables = resolveVariables(tree);
  const stepNumbers = new Map<string, number>();
  const context: StepContext = {
    target,
    getShape: inferShapes(tree, target),
    getStepNumber: (node) => stepNumbers.get(getPartKey(node)) ?? null,
    isVariable: (node) => variables.has(node),
  };

  return selectParts(tree).map((part, index) => {
    const text = explainPart(part, context);
    stepNumbers.set(getPartKey(part), index + 1);
    return { sourceRange: part.sourceRange ?? { start: 1, end: formula.length }, text };
  });
}
