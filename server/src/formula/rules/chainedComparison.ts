import type { Diagnostic } from '../diagnostic.ts';
import { isComparison } from '../syntax/precedence.ts';
import type { RuleContext } from './ruleContext.ts';

/** `1<A2<5` compares TRUE or FALSE with 5. Comparing two conditions, or one with TRUE, is valid. */
export function checkChainedComparisons(context: RuleContext): Diagnostic[] {
  return context.nodes
    .filter(isComparison)
    .filter(({ left }) => isComparison(left) && !isComparison(left.left))
    .filter(({ operator, right }) => {
      const isEquality = operator === '=' || operator === '<>';
      return !isEquality || ['number', 'string', 'reference'].includes(right.type);
    })
    .map((comparison) =>
      context.createDiagnostic(comparison, {
        code: 'chained_comparison',
        severity: 'hazard',
        message: 'comparisons do not chain; write two of them and combine them with AND or *',
      }),
    );
}
