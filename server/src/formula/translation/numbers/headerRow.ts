import { getCriteria } from '../../catalog/parameters.ts';
import type { CallNode, FormulaNode } from '../../syntax/nodes.ts';
import { isComparison } from '../../syntax/precedence.ts';
import { getChildren, listNodes } from '../../syntax/traverse.ts';
import { matchCall } from '../engine/operands.ts';
import { isWholeColumn } from '../engine/ranges.ts';
import { readCriterion } from '../common/criteria.ts';
import { hasWildcards } from '../common/wildcards.ts';

// A whole column excludes the header row in Numbers and includes it in Excel. The two are equal
// only where a text header cannot change the result.

const NUMERIC_AGGREGATES =
  `AVERAGE AVERAGEIF AVERAGEIFS COLUMN COLUMNS CORREL COUNT FORECAST GEOMEAN
  INTERCEPT IRR LARGE MAX MAXIFS MEDIAN MIN MINIFS MODE NPV PERCENTILE PERCENTRANK PRODUCT QUARTILE
  RANK SLOPE SMALL STDEV STDEVP SUM SUMIF SUMIFS SUMPRODUCT SUMSQ VAR VARP`.split(/\s+/);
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

/** True for `B:B<>"x"` and `B:B>5`, which a header satisfies: text is greater than every number. */
function selectsHeader(condition: FormulaNode): boolean {
  if (condition.type !== 'binary') return false;
  const { operator, left, right } = condition;
  if (operator === '*') return selectsHeader(left) && selectsHeader(right);
  if (operator === '+') return selectsHeader(left) || selectsHeader(right);
  if (!isComparison(condition) || operator === '=') return false;

  const isUpperBound = operator === '<' || operator === '<=';
  return isWholeColumn(right) || (isWholeColumn(left) && !isUpperBound);
}

/** True if `keys` run down whole columns, in which the search cannot stop at the header. */
function searchesBodyRows(keys: FormulaNode | undefined): boolean {
  return !!keys && listNodes(keys).some(isWholeColumn) && !selectsHeader(keys);
}

function isPositionLookup(node: FormulaNode | undefined): node is CallNode {
  const isLookup = node?.type === 'call' && POSITION_LOOKUPS.includes(node.name);
  return isLookup && searchesBodyRows(node.args[1]);
}

/** Returns the operands that still need a check if `call` itself ignores the header; else null. */
function listUncheckedOperands(call: CallNode): FormulaNode[] | null {
  const [firstArgument, secondArgument] = call.args;
  const computedArguments = call.args.filter((argument) => !isWholeColumn(argument));

  if (NUMERIC_AGGREGATES.includes(call.name)) return computedArguments;
  if (VALUE_LOOKUPS.includes(call.name)) {
    return searchesBodyRows(secondArgument) ? listNestedCalls(call.args) : null;
  }
  if (call.name === 'COUNTIF' || call.name === 'COUNTIFS') {
    return getCriteria(call).some(excludesHeader) ? computedArguments : null;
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
