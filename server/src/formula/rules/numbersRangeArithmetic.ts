import type { Diagnostic } from '../diagnostic.ts';
import { getNumberValue, listOperands } from '../syntax/literals.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import { isComparison } from '../syntax/precedence.ts';
import type { RuleContext } from './ruleContext.ts';

/**
 * Numbers has no arithmetic on ranges before version 14.4. `getRequirements` reports that version
 * for any such formula; this rule finds those that SUMIFS or COUNTIFS can do in every version.
 */
export function checkNumbersRangeArithmetic(context: RuleContext): Diagnostic[] {
  if (context.target !== 'numbers') return [];
  return context
    .findCalls('SUMPRODUCT')
    .filter((call) => {
      const factors = call.args.flatMap((argument) => listOperands(argument, '*')).map(removeSigns);
      const values = factors.filter((factor) => !isPlainCondition(factor, context));
      const hasCondition = values.length < factors.length;
      return hasCondition && values.length <= 1 && values.every((value) => isRange(value, context));
    })
    .map((call) =>
      context.createDiagnostic(call, {
        code: 'range_arithmetic',
        severity: 'hazard',
        message: 'this fails before Numbers 14.4; SUMIFS and COUNTIFS work in every version',
      }),
    );
}

/** Removes the `--` that converts a condition to a number. */
function removeSigns(node: FormulaNode): FormulaNode {
  return node.type === 'unary' && node.operand.type === 'unary' ? node.operand.operand : node;
}

/** A criterion reads digits and wildcards differently, and never treats an empty cell as 0. */
function isPlainCondition(node: FormulaNode, context: RuleContext): boolean {
  if (!isComparison(node) || !isRange(node.left, context)) return false;
  const { operator, right } = node;
  if (right.type === 'string') return operator === '=' && /^\p{L}[\p{L} ]*$/u.test(right.value);
  return ['=', '>', '>='].includes(operator) && (getNumberValue(right) ?? 0) > 0;
}

function isRange(node: FormulaNode, context: RuleContext): boolean {
  const { kind, columnCount } = context.getShape(node);
  return kind === 'range' && (columnCount ?? 1) === 1;
}
