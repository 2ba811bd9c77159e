import { GRID_LIMITS } from '../../dialect.ts';
import type { Coordinate, Endpoint, FormulaNode, ReferenceNode } from '../../syntax/nodes.ts';
import { mapTree } from '../../syntax/traverse.ts';

/** A canonical range that ends in this row or column is open-ended. */
export const { lastRow: LAST_ROW_INDEX, lastColumn: LAST_COLUMN_INDEX } = GRID_LIMITS.excel;

/** A range with both column letters, such as `A2:C9` or `A:C`. */
export interface ColumnRange extends ReferenceNode {
  start: Endpoint & { column: Coordinate };
  end: Endpoint & { column: Coordinate };
}

export function isColumnRange(node: FormulaNode): node is ColumnRange {
  return node.type === 'reference' && !!node.start.column && !!node.end?.column;
}

export function isWholeColumn(node: FormulaNode): node is ColumnRange {
  return isColumnRange(node) && !node.start.row && !node.end.row;
}

export function isOpenEnded(node: FormulaNode): node is ColumnRange {
  return isColumnRange(node) && node.end.row?.index === LAST_ROW_INDEX;
}

export function countRangeColumns({ start, end }: ColumnRange): number {
  return end.column.index - start.column.index + 1;
}

/** Returns column `columnNumber` (one-based) of `range`, or null if it has no such column. */
export function selectColumn(range: FormulaNode, columnNumber: number | null): ColumnRange | null {
  if (!isColumnRange(range) || columnNumber === null) return null;
  if (columnNumber < 1 || columnNumber > countRangeColumns(range)) return null;

  const column = { ...range.start.column, index: range.start.column.index + columnNumber - 1 };
  return { ...range, start: { ...range.start, column }, end: { ...range.end, column } };
}

export function expandToWholeColumns(range: ColumnRange): ColumnRange {
  return { ...range, start: { column: range.start.column }, end: { column: range.end.column } };
}

export function getFirstCell({ qualifier, start }: ColumnRange): ReferenceNode {
  const row = start.row ?? { index: 1, isAbsolute: true };
  return { type: 'reference', qualifier, start: { column: start.column, row } };
}

/** Returns the cells of `range` row by row, or null if there are more than `maxCount`. */
export function listCells(range: FormulaNode, maxCount: number): ReferenceNode[] | null {
  if (!isColumnRange(range) || !range.start.row || !range.end.row) return null;
  const { column, row } = range.start;
  const columnCount = countRangeColumns(range);
  const cellCount = columnCount * (range.end.row.index - row.index + 1);
  if (cellCount < 1 || cellCount > maxCount) return null;

  // In an expanding range, such as A$2:A2, the cell count changes when the formula is filled.
  if (row.isAbsolute !== range.end.row.isAbsolute) return null;

  return Array.from({ length: cellCount }, (_, offset) => ({
    type: 'reference',
    qualifier: range.qualifier,
    start: {
      column: { ...column, index: column.index + (offset % columnCount) },
      row: { ...row, index: row.index + Math.floor(offset / columnCount) },
    },
  }));
}

function anchorEndpoint(endpoint: Endpoint): Endpoint {
  const { column, row } = endpoint;
  if (!row) return endpoint;
  return { column: column && { ...column, isAbsolute: true }, row: { ...row, isAbsolute: true } };
}

/** Makes every reference of `tree` stay the same when the formula is filled down. */
export function anchorReferences(tree: FormulaNode): FormulaNode {
  return mapTree(tree, (node) => {
    if (node.type !== 'reference') return node;
    return {
      ...node,
      start: anchorEndpoint(node.start),
      end: node.end && anchorEndpoint(node.end),
    };
  });
}
