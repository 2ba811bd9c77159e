import type { Diagnostic } from '../diagnostic.ts';
import { getFilterConditions } from './filterArguments.ts';
import type { RuleContext } from './ruleContext.ts';

/** The keys of a lookup and the condition of FILTER must be one row or one column. */
export function checkRequiredVectors(context: RuleContext): Diagnostic[] {
  return context.findCalls('FILTER', 'MATCH', 'XLOOKUP', 'XMATCH').flatMap((call) => {
    const vectors =
      call.name === 'FILTER' ? getFilterConditions(call, context) : call.args.slice(1, 2);
    return vectors
      .filter((vector) => {
        const { rowCount, columnCount } = context.getShape(vector);
        return (rowCount ?? 1) > 1 && (columnCount ?? 1) > 1;
      })
      .map((vector) =>
        context.createDiagnostic(vector, {
          code: 'vector_required',
          message: `${call.name} needs one row or one column here`,
          parameters: { functionName: call.name },
        }),
      );
  });
}
