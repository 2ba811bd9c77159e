import type { Diagnostic } from '../diagnostic.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import { findNodes } from '../syntax/traverse.ts';
import { getScalarOperands } from './arrayEvaluation.ts';
import { getFilterConditions } from './filterArguments.ts';
import type { RuleContext } from './ruleContext.ts';
import { isMultiValue } from './shape.ts';

/** AND and OR reduce whole ranges to one value, so they cannot test row by row. */
export function checkConditionsPerRow(context: RuleContext): Diagnostic[] {
  return context.calls.flatMap((call) =>
    getRowConditions(call, context).flatMap((condition) =>
      findReductions(context.resolveValue(condition), context).map((reduction) =>
        context.createDiagnostic(reduction, {
          code: 'condition_not_per_row',
          severity: call.name === 'FILTER' && reduction === condition ? 'error' : 'hazard',
          message: `${reduction.name} gives one value for all rows; use * for AND and + for OR`,
        }),
      ),
    ),
  );
}

/** Returns the arguments of `call` that should have one value per row. */
function getRowConditions(call: CallNode, context: RuleContext): FormulaNode[] {
  switch (call.name) {
    case 'FILTER':
      return getFilterConditions(call, context);
    case 'SUMPRODUCT':
      return call.args;
    case 'LOOKUP':
    case 'MATCH':
    case 'XLOOKUP':
    case 'XMATCH':
      return call.args.slice(1, 2);
    case 'IF':
      return isPerRowSelection(call, context) ? call.args.slice(0, 1) : [];
    default:
      return [];
  }
}

/** `IF(OR(A2:A9="x"),"yes","no")` is a valid test for any match, so more evidence is needed. */
function isPerRowSelection(call: CallNode, context: RuleContext): boolean {
  const [test, ...branches] = call.args;
  const rangeTests = test?.type === 'call' ? getRangeTests(test, context) : [];
  const [firstTest] = rangeTests;
  if (!firstTest) return false;

  const { rowCount } = context.getShape(firstTest);
  const hasBranchPerRow = branches
    .filter((branch) => !isWholeArrayCall(branch, context))
    .some(
      (branch) =>
        rowCount !== 1 && rowCount !== null && context.getShape(branch).rowCount === rowCount,
    );
  const isArrayFormulaBody = context
    .findCalls('ARRAYFORMULA')
    .some(({ args }) => args.includes(call));
  const isBranchPerRow = context
    .findCalls('IF')
    .some(({ args }) => args.includes(call) && args[0] && isMultiValue(context.getShape(args[0])));
  return hasBranchPerRow || isBranchPerRow || (isArrayFormulaBody && rangeTests.length > 1);
}

/** True for a call such as SORT, whose rows do not correspond to those of its input. */
function isWholeArrayCall(node: FormulaNode, { target }: RuleContext): boolean {
  return node.type === 'call' && getScalarOperands(node, target).length === 0;
}

function findReductions(node: FormulaNode, context: RuleContext): CallNode[] {
  if (node.type === 'call' && ['AND', 'OR', 'XOR'].includes(node.name)) {
    return getRangeTests(node, context).length > 0 ? [node] : [];
  }
  return getScalarOperands(node, context.target).flatMap((operand) =>
    findReductions(operand, context),
  );
}

/** `OR(A2={"x","y"})` tests one cell against a list, which is what OR is for. */
function getRangeTests(call: CallNode, context: RuleContext): FormulaNode[] {
  return call.args.filter((argument) => {
    if (!isMultiValue(context.getShape(argument))) return false;
    const hasList = findNodes(argument, 'array').length > 0;
    const references = findNodes(argument, 'reference');
    return !hasList || references.some((reference) => isMultiValue(context.getShape(reference)));
  });
}
