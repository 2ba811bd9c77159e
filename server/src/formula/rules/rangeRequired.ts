import type { Diagnostic } from '../diagnostic.ts';
import { getCriteriaRanges } from '../catalog/parameters.ts';
import type { Target } from '../dialect.ts';
import { isConstant } from '../syntax/literals.ts';
import type { CallNode, FormulaNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

/** Some parameters take only a reference to cells, not a computed array. */
export function checkRequiredRanges(context: RuleContext): Diagnostic[] {
  return context.calls.flatMap((call) => {
    const referenceArguments = getReferenceArguments(call, context.target);
    return call.args
      .filter((argument) => argument.type !== 'empty' && !context.getShape(argument).isReference)
      .filter(
        (argument) =>
          referenceArguments.includes(argument) ||
          // A value in the position of a range shows that the arguments are in the wrong order.
          (isConstant(argument) && getCriteriaRanges(call).includes(argument)),
      )
      .map((argument) =>
        context.createDiagnostic(argument, {
          code: 'range_required',
          severity: isToleratedBySheets(argument, call, context.target) ? 'hazard' : 'error',
          message: `${call.name} needs a cell range here; check the argument order, or use SUMPRODUCT for computed values`,
          parameters: { functionName: call.name },
        }),
      );
  });
}

function getReferenceArguments(call: CallNode, target: Target): FormulaNode[] {
  if (call.name === 'OFFSET') return call.args.slice(0, 1);
  if (target === 'numbers') return [];
  if (target === 'sheets') return call.name === 'SUMIF' ? getCriteriaRanges(call) : [];

  if (['COLUMN', 'COUNTBLANK', 'ROW'].includes(call.name)) return call.args;
  if (['RANK', 'RANK.AVG', 'RANK.EQ'].includes(call.name)) return call.args.slice(1, 2);
  return call.name === 'SUBTOTAL' ? call.args.slice(1) : getCriteriaRanges(call);
}

/** Google documents a range for the tested argument of SUMIF, but arrays there are widely used. */
function isToleratedBySheets(argument: FormulaNode, call: CallNode, target: Target): boolean {
  const isTested = call.name === 'SUMIF' && argument === call.args[0] && call.args.length === 3;
  return target === 'sheets' && isTested && !isConstant(argument);
}
