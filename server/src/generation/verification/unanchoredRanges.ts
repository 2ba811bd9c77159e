import { getCriteriaRanges } from '../../formula/catalog/parameters.ts';
import type { CallNode, FormulaNode } from '../../formula/syntax/nodes.ts';
import { printExpression } from '../../formula/syntax/printFormula.ts';
import { findNodes } from '../../formula/syntax/traverse.ts';

const SEARCH_FUNCTIONS = new Set([
  'HLOOKUP',
  'INDEX',
  'LOOKUP',
  'MATCH',
  'RANK',
  'RANK.EQ',
  'VLOOKUP',
  'XLOOKUP',
  'XMATCH',
]);

function getSearchedArguments(call: CallNode): FormulaNode[] {
  return SEARCH_FUNCTIONS.has(call.name) ? call.args : getCriteriaRanges(call);
}

/** False for `$B$2:B2`, which is meant to grow, and for `B2:F2`, which is the current row. */
function isMovingTable(node: FormulaNode): boolean {
  if (node.type !== 'reference') return false;
  const [startRow, endRow] = [node.start.row, node.end?.row];
  if (!startRow || !endRow) return false;
  return !startRow.isAbsolute && !endRow.isAbsolute && startRow.index !== endRow.index;
}

/**
 * Describes each searched range that would move off its data when `tree` is filled down. A small
 * example often gives the expected values all the same.
 */
export function findUnanchoredRanges(tree: FormulaNode): string[] {
  return findNodes(tree, 'call')
    .flatMap(getSearchedArguments)
    .filter(isMovingTable)
    .map(
      (range) =>
        `${printExpression(range, 'excel')} moves when the formula is filled down: anchor its rows with $.`,
    );
}
