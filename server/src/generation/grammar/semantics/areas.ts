import { toColumnLetter } from '../../../formula/syntax/columnLetters.ts';
import type { Endpoint, ReferenceNode } from '../../../formula/syntax/nodes.ts';

/** Translation turns a range that ends here into the target's open-ended range. */
export const LAST_ROW = 1_048_576;

export interface RowSpan {
  /** Null for whole columns. */
  firstRow: number | null;
  /** Null if the span is open-ended. */
  lastRow: number | null;
}

/** A cell, column or range of the description. Indexes are one-based. */
export interface Area extends RowSpan {
  sheetName: string | null;
  firstColumn: number;
  lastColumn: number;
  /** True for a cell that the user anchored with "$". */
  isFixed: boolean;
}

export function createColumnArea(columnIndex: number): Area {
  return {
    sheetName: null,
    firstColumn: columnIndex,
    lastColumn: columnIndex,
    firstRow: null,
    lastRow: null,
    isFixed: false,
  };
}

export function toWholeColumn(area: Area): Area {
  return { ...area, firstRow: null, lastRow: null };
}

export function isSingleColumn(area: Area): boolean {
  return area.firstColumn === area.lastColumn;
}

export function isSingleRow(area: Area): boolean {
  return area.firstRow !== null && area.firstRow === area.lastRow;
}

export function isCell(area: Area): boolean {
  return isSingleColumn(area) && isSingleRow(area);
}

/** True for `B:B` and `B2:B9`. */
export function isVertical(area: Area): boolean {
  return isSingleColumn(area) && !isSingleRow(area);
}

export function isSameColumn(first: Area, second: Area): boolean {
  return (
    first.sheetName === second.sheetName &&
    first.firstColumn === second.firstColumn &&
    first.lastColumn === second.lastColumn
  );
}

export function includesColumns(outer: Area, inner: Area): boolean {
  return (
    outer.sheetName === inner.sheetName &&
    outer.firstColumn <= inner.firstColumn &&
    inner.lastColumn <= outer.lastColumn
  );
}

export function isSameSpan(first: RowSpan, second: RowSpan): boolean {
  return first.firstRow === second.firstRow && first.lastRow === second.lastRow;
}

export function isSameArea(first: Area, second: Area): boolean {
  return isSameColumn(first, second) && isSameSpan(first, second);
}

/** "B" for a column or vertical range, "B2" for a cell. */
export function formatStart(area: Area): string {
  return toColumnLetter(area.firstColumn) + (isSingleRow(area) ? String(area.firstRow) : '');
}

export function toReferenceNode(area: Area): ReferenceNode {
  const createEndpoint = (columnIndex: number, rowIndex: number): Endpoint => ({
    column: { index: columnIndex, isAbsolute: area.isFixed },
    ...(area.firstRow !== null && { row: { index: rowIndex, isAbsolute: area.isFixed } }),
  });

  return {
    type: 'reference',
    ...(area.sheetName !== null && { qualifier: { delimiter: '!', name: area.sheetName } }),
    start: createEndpoint(area.firstColumn, area.firstRow ?? 1),
    ...(!isCell(area) && { end: createEndpoint(area.lastColumn, area.lastRow ?? LAST_ROW) }),
  };
}

export function listColumnIndexes({ firstColumn, lastColumn }: Area): number[] {
  return Array.from({ length: lastColumn - firstColumn + 1 }, (_, offset) => firstColumn + offset);
}
