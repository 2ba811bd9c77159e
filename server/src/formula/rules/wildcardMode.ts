import type { Diagnostic } from '../diagnostic.ts';
import { getNumberValue, isOmitted, listOperands } from '../syntax/literals.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

/** Unlike VLOOKUP and MATCH, these expand wildcards only in match mode 2. */
export function checkWildcardModes(context: RuleContext): Diagnostic[] {
  return context
    .findCalls('XLOOKUP', 'XMATCH')
    .filter(({ name, args }) => {
      const mode = args[name === 'XLOOKUP' ? 4 : 2];
      const isExact = isOmitted(mode) || getNumberValue(mode) === 0;
      return isExact && args.slice(0, 1).some((key) => hasWildcard(key, context));
    })
    .map((call) =>
      context.createDiagnostic(call, {
        code: 'wildcard_mode_missing',
        severity: 'hazard',
        message: `${call.name} takes * literally unless its match mode is 2`,
      }),
    );
}

function hasWildcard(key: FormulaNode, context: RuleContext): boolean {
  if (key.type === 'string' && (key.value === '*' || context.isQuotedByUser(key.value)))
    return false;
  const parts = listOperands(key, '&');
  const [first, last] = [parts[0], parts.at(-1)];
  return (
    (first?.type === 'string' && first.value.startsWith('*')) ||
    (last?.type === 'string' && last.value.endsWith('*'))
  );
}
