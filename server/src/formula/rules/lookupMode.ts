import type { Diagnostic } from '../diagnostic.ts';
import type { RuleContext } from './ruleContext.ts';

/** These match approximately, and need sorted keys, if the mode argument is missing. */
const ARGUMENT_COUNTS_WITHOUT_MODE = new Map([
  ['HLOOKUP', 3],
  ['MATCH', 2],
  ['VLOOKUP', 3],
]);

export function checkLookupModes(context: RuleContext): Diagnostic[] {
  return context.calls
    .filter((call) => {
      const argumentCount = ARGUMENT_COUNTS_WITHOUT_MODE.get(call.name);
      if (argumentCount === undefined) return false;
      // An empty mode is exact, but does not say so to the reader.
      const hasEmptyMode = call.args[argumentCount]?.type === 'empty';
      return call.args.length === argumentCount || (hasEmptyMode && context.origin === 'generated');
    })
    .map((call) =>
      context.createDiagnostic(call, {
        code: 'lookup_mode_missing',
        severity: 'hazard',
        message: `state the match mode: ${call.name === 'MATCH' ? '0' : 'FALSE'} is an exact match`,
      }),
    );
}
