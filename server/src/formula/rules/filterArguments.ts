import type { Diagnostic } from '../diagnostic.ts';
import { isConstant } from '../syntax/literals.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import { isCondition } from './conditions.ts';
import type { RuleContext } from './ruleContext.ts';
import { isMultiValue } from './shape.ts';

/** The third argument of FILTER is a condition in Sheets, and the result for no match elsewhere. */
export function checkFilterArguments(context: RuleContext): Diagnostic[] {
  return context
    .findCalls('FILTER')
    .flatMap((call) => [
      ...getFilterConditions(call, context).flatMap(
        (node) => checkCondition(node, call, context) ?? [],
      ),
      ...checkFallback(call, context),
    ]);
}

export function getFilterConditions(call: CallNode, { target }: RuleContext): FormulaNode[] {
  return call.args.slice(1, target === 'sheets' ? undefined : 2);
}

function checkCondition(
  node: FormulaNode,
  call: CallNode,
  context: RuleContext,
): Diagnostic | null {
  const condition = context.resolveValue(node);
  const isValue = isConstant(condition) && condition.type !== 'boolean';
  const [data = condition] = call.args;
  const { rowCount } = context.getShape(data);
  const isReduction = condition.type === 'call' && ['AND', 'OR'].includes(condition.name);
  const isSingleTest = context.getShape(condition).kind === 'scalar' && rowCount !== 1;
  if (!isValue && (!isSingleTest || isReduction)) return null;

  const hint = context.target === 'sheets' ? '; for no match, wrap FILTER in IFNA' : '';
  return context.createDiagnostic(node, {
    code: 'filter_condition_expected',
    severity: isValue ? 'error' : 'hazard',
    message: `FILTER expects a condition with one value per row here${hint}`,
  });
}

function checkFallback(call: CallNode, context: RuleContext): Diagnostic[] {
  const fallback = call.args[2];
  if (!fallback || context.target === 'sheets') return [];
  if (!isMultiValue(context.getShape(fallback))) return [];
  if (!isCondition(context.resolveValue(fallback))) return [];
  return [
    context.createDiagnostic(fallback, {
      code: 'filter_condition_as_fallback',
      message: 'argument 3 of FILTER is the result for no match; multiply the conditions instead',
    }),
  ];
}
