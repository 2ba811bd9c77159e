import { getCriteria } from '../../catalog/parameters.ts';
import type { CallNode, FormulaNode } from '../../syntax/nodes.ts';
import { findCalls } from '../../syntax/traverse.ts';
import { isOpenEnded, isWholeColumn } from '../engine/ranges.ts';
import { readCriterion } from './criteria.ts';

function matchesEmptyCell(criterion: FormulaNode): boolean {
  const { operator, parts } = readCriterion(criterion);
  return operator === (parts.length === 0 ? '=' : '<>');
}

/**
 * Finds a call that counts the empty rows below the data. Excel has a million of them, a sheet in
 * Sheets about a thousand, and a Numbers table usually none.
 */
export function findGridSizeDependentCall(canonicalTree: FormulaNode): CallNode | undefined {
  return findCalls(canonicalTree, ['ROWS', 'COUNTBLANK', 'COUNTIF', 'COUNTIFS']).find(
    (call) =>
      call.args.some((argument) => isOpenEnded(argument) || isWholeColumn(argument)) &&
      getCriteria(call).every(matchesEmptyCell),
  );
}
