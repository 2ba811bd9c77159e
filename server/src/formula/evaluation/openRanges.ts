import { GRID_LIMITS } from '../dialect.ts';
import type { FormulaNode, ReferenceNode } from '../syntax/nodes.ts';
import { findNodes, mapTree } from '../syntax/traverse.ts';
import type { SheetLayout } from './engineWorkbook.ts';
import { findReferencedSheet } from './referencedSheet.ts';

const { lastRow: LAST_ROW_INDEX, lastColumn: LAST_COLUMN_INDEX } = GRID_LIMITS.excel;

/** True if `reference` extends to the last row or column of its sheet: `B:B`, `B2:B1048576`. */
function isOpenRange({ end }: ReferenceNode): boolean {
  if (!end) return false;
  if (!end.row || !end.column) return true;
  return end.row.index >= LAST_ROW_INDEX || end.column.index >= LAST_COLUMN_INDEX;
}

export function findOpenRanges(tree: FormulaNode): ReferenceNode[] {
  return findNodes(tree, 'reference').filter(isOpenRange);
}

/** Ends each open range at the end of its sheet: the engine takes seconds for a million rows. */
export function clampOpenRanges(tree: FormulaNode, sheets: SheetLayout[]): FormulaNode {
  return mapTree(tree, (node) => {
    if (node.type !== 'reference' || !node.end) return node;
    const sheet = findReferencedSheet(node, sheets);
    if (!sheet) return node;

    const end = { ...node.end };
    if (end.row && end.row.index >= LAST_ROW_INDEX) {
      end.row = { ...end.row, index: sheet.rowCount };
    }
    if (end.column && end.column.index >= LAST_COLUMN_INDEX) {
      end.column = { ...end.column, index: sheet.columnCount };
    }
    return { ...node, end };
  });
}
