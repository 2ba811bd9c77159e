import { createString } from '../../syntax/builders.ts';
import { listOperands } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { convertAll, isComparison, readNumber } from '../engine/operands.ts';
import { isColumnRange } from '../engine/ranges.ts';
import { compileCallRewrites } from '../engine/rewrite.ts';
import { buildTree } from '../engine/template.ts';

/** Text that a criterion cannot read as a wildcard, an operator, a number, a date or a boolean. */
const PLAIN_TEXT_PATTERN = /^(?!(true|false)$)\p{L}[\p{L} ]*$/iu;

function removeCoercion(node: FormulaNode): FormulaNode {
  const isNegation = node.type === 'unary' && node.operator === '-';
  const operand = isNegation ? node.operand : null;
  return operand?.type === 'unary' && operand.operator === '-' ? operand.operand : node;
}

/** Returns a range and its criterion if they select exactly the cells that `condition` does. */
function convertToCriterion(condition: FormulaNode): FormulaNode[] | null {
  if (!isComparison(condition) || !isColumnRange(condition.left)) return null;
  const { operator, left: range, right: value } = condition;

  if (value.type === 'string' && PLAIN_TEXT_PATTERN.test(value.value)) {
    if (operator === '=') return [range, value];
    return operator === '<>' ? [range, createString(`<>${value.value}`)] : null;
  }
  return operator === '=' && readNumber(value) && value.type !== 'boolean' ? [range, value] : null;
}

/** Arithmetic on ranges needs Numbers 14.4, whereas these forms work in every version. */
export const CONDITIONAL_SUM_REWRITE = compileCallRewrites({
  SUMPRODUCT(_, { call }) {
    // A comparison that is a whole argument is not converted to numbers, and sums to 0.
    if (call.args.some(isComparison)) return null;

    const factors = call.args
      .flatMap((argument) => listOperands(argument, '*'))
      .map(removeCoercion);
    const ranges = factors.filter(isColumnRange);
    const conditions = factors.filter((factor) => !isColumnRange(factor));
    const criteria = convertAll(conditions, convertToCriterion)?.flat();
    if (!criteria) return null;

    if (conditions.length === 0) return buildTree`SUMPRODUCT(${ranges})`;
    if (ranges.length === 0) return buildTree`COUNTIFS(${criteria})`;
    return ranges.length === 1 ? buildTree`SUMIFS(${ranges},${criteria})` : null;
  },
});
