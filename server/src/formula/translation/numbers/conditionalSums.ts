import { createString } from '../../syntax/builders.ts';
import { getNumberValue, listOperands } from '../../syntax/literals.ts';
import type { ComparisonOperator, FormulaNode } from '../../syntax/nodes.ts';
import { isComparison } from '../../syntax/precedence.ts';
import { convertAll, removeCoercion } from '../engine/operands.ts';
import { isColumnRange } from '../engine/ranges.ts';
import { compileCallRewrites } from '../engine/rewrite.ts';
import { buildTree } from '../engine/template.ts';

/** Text that a criterion cannot read as a wildcard, an operator, a number, a date or a boolean. */
const PLAIN_TEXT_PATTERN = /^(?!(true|false)$)\p{L}[\p{L} ]*$/iu;

/** An operator reads an empty cell as 0, whereas a criterion skips it. */
const HOLDS_FOR_ZERO: Record<ComparisonOperator, (bound: number) => boolean> = {
  '=': (bound) => bound === 0,
  '<>': () => true,
  '<': (bound) => bound > 0,
  '<=': (bound) => bound >= 0,
  '>': (bound) => bound < 0,
  '>=': (bound) => bound <= 0,
};

/** Returns a range and its criterion if they select the cells that `condition` does. */
function convertToCriterion(condition: FormulaNode): FormulaNode[] | null {
  if (!isComparison(condition) || !isColumnRange(condition.left)) return null;
  const { operator, left: range, right: value } = condition;

  if (value.type === 'string' && PLAIN_TEXT_PATTERN.test(value.value)) {
    if (operator === '=') return [range, value];
    return operator === '<>' ? [range, createString(`<>${value.value}`)] : null;
  }
  const bound = getNumberValue(value);
  if (bound === null || HOLDS_FOR_ZERO[operator](bound)) return null;
  if (operator === '=') return [range, value];

  // A decimal mark inside a string would depend on the region.
  const isInteger = Number.isSafeInteger(bound);
  return [range, isInteger ? createString(`${operator}${bound}`) : buildTree`${operator}&${value}`];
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
