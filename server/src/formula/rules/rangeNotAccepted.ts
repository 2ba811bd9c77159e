import type { Diagnostic } from '../diagnostic.ts';
import { getScalarOperands } from './arrayEvaluation.ts';
import type { RuleContext } from './ruleContext.ts';

/** The former Analysis ToolPak functions return #VALUE! for a range, though not for an array. */
export const RANGE_REJECTING_FUNCTIONS = `CONVERT EDATE EOMONTH ISEVEN ISODD MROUND NETWORKDAYS
  NETWORKDAYS.INTL QUOTIENT RANDBETWEEN WEEKNUM WORKDAY WORKDAY.INTL YEARFRAC`.split(/\s+/);

export function checkRejectedRanges(context: RuleContext): Diagnostic[] {
  if (context.target !== 'excel') return [];
  return context.findCalls(...RANGE_REJECTING_FUNCTIONS).flatMap((call) =>
    getScalarOperands(call, context.target)
      .filter((argument) => context.getShape(argument).kind === 'range')
      .map((argument) =>
        context.createDiagnostic(argument, {
          code: 'range_not_accepted',
          severity: 'hazard',
          message: `${call.name} returns #VALUE! for a range; add +0 to make it an array`,
          parameters: { functionName: call.name },
        }),
      ),
  );
}
