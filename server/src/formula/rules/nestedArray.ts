import type { Diagnostic } from '../diagnostic.ts';
import { getFunctionArgument } from '../syntax/functionValues.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';
import { isMultiValue } from './shape.ts';

/** Excel has no arrays of arrays: it returns #CALC!, or only the first value of each. */
export function checkNestedArrays(context: RuleContext): Diagnostic[] {
  if (context.target !== 'excel') return [];
  return context
    .findCalls('BYCOL', 'BYROW', 'MAKEARRAY', 'MAP', 'SCAN', 'TEXTSPLIT')
    .filter((call) => {
      const element = getElementSource(call, context);
      return element !== undefined && isMultiValue(context.getShape(element));
    })
    .map((call) =>
      context.createDiagnostic(call, {
        code: 'nested_array',
        severity: 'hazard',
        message: `${call.name} cannot return an array per element; fill down a formula for one row`,
      }),
    );
}

/** Returns the node that must be one value: the body of the LAMBDA, or the text to split. */
function getElementSource(call: CallNode, context: RuleContext): FormulaNode | undefined {
  if (call.name === 'TEXTSPLIT') return call.args[0];
  const argument = getFunctionArgument(call);
  const callback = argument && context.resolveValue(argument);
  return callback?.type === 'call' && callback.name === 'LAMBDA' ? callback.args.at(-1) : undefined;
}
