import type { CallNode, FormulaNode } from '../../syntax/nodes.ts';
import { getChildren } from '../../syntax/traverse.ts';
import { isEmptyString, matchCall } from '../engine/operands.ts';
import { isWholeColumn } from '../engine/ranges.ts';
import { readCriterion } from '../shared/criteria.ts';
import { hasWildcards } from '../shared/wildcards.ts';

// A whole column excludes the header row in Numbers and includes it in Excel. The two are equal
// only where a text header cannot change the result.

const NUMERIC_AGGREGATES =
  /^(SUM|SUMSQ|PRODUCT|AVERAGE|MEDIAN|MODE|MIN|MAX|COUNT|LARGE|SMALL|RANK|STDEVP?|VARP?|PERCENTILE|PERCENTRANK|QUARTILE|CORREL|SLOPE|INTERCEPT|FORECAST|GEOMEAN|SUMPRODUCT|SUBTOTAL|NPV|IRR|COLUMNS?|(SUM|AVERAGE|MAX|MIN)IFS?)(\.\w+)?$/;
const VALUE_LOOKUPS = ['VLOOKUP', 'LOOKUP', 'XLOOKUP', 'FILTER'];
const POSITION_LOOKUPS = ['MATCH', 'XMATCH'];
const EXISTENCE_TESTS = ['ISNUMBER', 'ISERROR', 'ISNA'];

/** True for `"x"` and `">5"`, and false for `"<>x"` and `"*"`, which a header satisfies. */
function excludesHeader(criterion: FormulaNode): boolean {
  const { operator, parts } = readCriterion(criterion);
  const matchesAnyText = parts.every(
    (part) => part.type === 'string' && /^[*?]+$/.test(part.value),
  );
  return operator !== '<>' && !(hasWildcards(criterion) && matchesAnyText);
}

/** True for `B:B<>""`. */
function selectsHeader(condition: FormulaNode): boolean {
  return (
    condition.type === 'binary' && condition.operator === '<>' && isEmptyString(condition.right)
  );
}

function isPositionLookup(node: FormulaNode | undefined): node is CallNode {
  return node?.type === 'call' && POSITION_LOOKUPS.includes(node.name);
}

/** Returns the operands that still need a check if `call` itself ignores the header; else null. */
function listUncheckedOperands(call: CallNode): FormulaNode[] | null {
  const [firstArgument, secondArgument] = call.args;
  const computedArguments = call.args.filter((argument) => !isWholeColumn(argument));

  if (NUMERIC_AGGREGATES.test(call.name)) return computedArguments;
  if (VALUE_LOOKUPS.includes(call.name)) {
    return secondArgument && selectsHeader(secondArgument) ? null : listNestedCalls(call.args);
  }
  if (call.name === 'COUNTIF' || call.name === 'COUNTIFS') {
    const criteria = call.args.filter((_, index) => index % 2 === 1);
    return criteria.some(excludesHeader) ? computedArguments : null;
  }
  if (EXISTENCE_TESTS.includes(call.name) && isPositionLookup(firstArgument)) {
    return listNestedCalls(firstArgument.args);
  }

  // The header shifts the position and the column by the same row.
  const isIndexMatch = call.name === 'INDEX' && isPositionLookup(secondArgument);
  if (!isIndexMatch || !firstArgument || !isWholeColumn(firstArgument)) return null;
  return [...listNestedCalls(secondArgument.args), ...call.args.slice(2)];
}

/** Skips the operators and row tests in a lookup's arguments, which only select rows. */
function listNestedCalls(nodes: FormulaNode[]): FormulaNode[] {
  return nodes.flatMap((node) => {
    const rowTest = matchCall(node, 'ISNUMBER')?.[0];
    if (rowTest && matchCall(rowTest, 'SEARCH')) return listNestedCalls(getChildren(rowTest));
    return node.type === 'call' ? [node] : listNestedCalls(getChildren(node));
  });
}

/** Returns a whole column whose header cell can change the result of `node`, or null. */
export function findHeaderDependentColumn(node: FormulaNode): FormulaNode | null {
  if (isWholeColumn(node)) return node;
  const operands = (node.type === 'call' && listUncheckedOperands(node)) || getChildren(node);
  return operands.map(findHeaderDependentColumn).find((column) => column !== null) ?? null;
}
