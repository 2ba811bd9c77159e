import { isScalarParameter } from '../catalog/parameters.ts';
import { GRID_LIMITS } from '../dialect.ts';
import type { FormulaNode, ReferenceNode } from '../syntax/nodes.ts';
import { findCalls, findNodes, mapTree } from '../syntax/traverse.ts';
import type { SheetLayout } from './engineWorkbook.ts';
import { findReferencedSheet } from './referencedSheet.ts';

const { lastRow: LAST_ROW_INDEX, lastColumn: LAST_COLUMN_INDEX } = GRID_LIMITS.excel;

/** Empty rows at the end of their ranges cannot change the result of these functions. */
const SIZE_INDEPENDENT_FUNCTIONS = `AVERAGE AVERAGEIF AVERAGEIFS COUNT COUNTA LARGE MATCH MAX MAXIFS
  MEDIAN MIN MINIFS SMALL SUM SUMIF SUMIFS VLOOKUP`.split(/\s+/);

/** True if `reference` extends to the last row or column of its sheet: `B:B`, `B2:B1048576`. */
function isOpenRange({ end }: ReferenceNode): boolean {
  if (!end) return false;
  if (!end.row || !end.column) return true;
  return end.row.index >= LAST_ROW_INDEX || end.column.index >= LAST_COLUMN_INDEX;
}

export function findOpenRanges(tree: FormulaNode): ReferenceNode[] {
  return findNodes(tree, 'reference').filter(isOpenRange);
}

export function canDependOnSheetSize(tree: FormulaNode): boolean {
  const independentRanges = findCalls(tree, SIZE_INDEPENDENT_FUNCTIONS).flatMap((call) =>
    call.args.filter((_, index) => !isScalarParameter(call.name, index, 'excel')),
  );
  return findOpenRanges(tree).some((range) => !independentRanges.includes(range));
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
