import { toColumnLetter } from '../../../formula/syntax/columnLetters.ts';
import type { Endpoint, FormulaNode, ReferenceNode } from '../../../formula/syntax/nodes.ts';
import { findNodes, mapTree } from '../../../formula/syntax/traverse.ts';
import type { PlacementKind } from '../../types.ts';
import { FIRST_DATA_ROW } from './rangeScope.ts';
import { assertValid, type Reading } from './Reading.ts';

function getRow({ start }: ReferenceNode): number {
  return start.row?.index ?? 0;
}

function getColumn({ start }: ReferenceNode): number {
  return start.column?.index ?? 0;
}

function spansOneRow({ start, end = start }: ReferenceNode): boolean {
  return start.row !== undefined && start.row.index === end.row?.index;
}

function hasAnchor({ start, end }: ReferenceNode): boolean {
  return Boolean(start.row?.isAbsolute || end?.row?.isAbsolute);
}

export function anchorEndpoint({ column, row }: Endpoint): Endpoint {
  return {
    ...(column && { column: { ...column, isAbsolute: true } }),
    ...(row && { row: { ...row, isAbsolute: true } }),
  };
}

function anchorReference(reference: ReferenceNode): ReferenceNode {
  const { start, end } = reference;
  return { ...reference, start: anchorEndpoint(start), ...(end && { end: anchorEndpoint(end) }) };
}

function isDeclaredFixed(reference: ReferenceNode, reading: Reading): boolean {
  return reading
    .getFacts('fixedCell')
    .some(
      ({ area }) =>
        area.firstColumn === getColumn(reference) && area.firstRow === getRow(reference),
    );
}

/** In "B times the rate in F2", a cell set apart from the columns is an input for every row. */
function isBesideRowColumns(reference: ReferenceNode, reading: Reading): boolean {
  const columnIndexes = reading.rowColumns.map((area) => area.firstColumn);
  const isDeclaredColumn = reading
    .getFacts('declaration')
    .some(
      ({ area }) => area.firstColumn === getColumn(reference) && area.firstRow !== area.lastRow,
    );
  const isSetApart =
    columnIndexes.length > 0 && getColumn(reference) > Math.max(...columnIndexes) + 1;
  if (!isSetApart || isDeclaredColumn || reference.end) return false;

  reading.addNote('fixed_cell', { cell: toColumnLetter(getColumn(reference)) + getRow(reference) });
  return true;
}

/** In "D2 times H2 if D2 is over H1", the cells at the top of the last column are inputs. */
function omitInputColumns(references: ReferenceNode[]): ReferenceNode[] {
  const lastColumn = Math.max(...references.map(getColumn));
  const others = references.filter((reference) => getColumn(reference) < lastColumn);
  const hasInput = references.some(
    (reference) => !reference.end && getColumn(reference) === lastColumn && getRow(reference) === 1,
  );
  return hasInput && others.some((reference) => getRow(reference) > 1)
    ? omitInputColumns(others)
    : references;
}

function findCurrentRow(references: ReferenceNode[], reading: Reading): number | undefined {
  const columnRow = reading.rowColumns[0]?.firstRow;
  if (columnRow) return columnRow;

  // Beside a cell or another row, a one-row range is more likely part of a table.
  const cellRows = references.filter(({ end }) => !end).map(getRow);
  const rows = cellRows.some((row) => row > 1) ? cellRows : references.map(getRow);
  if (rows.includes(FIRST_DATA_ROW)) return FIRST_DATA_ROW;

  const isOwnRow = cellRows.length > 0 || new Set(rows).size === 1 || isFillDownStated(reading);
  return isOwnRow ? rows.find((row) => row > 1) : undefined;
}

function isFillDownStated(reading: Reading): boolean {
  return reading.getFacts('fillDown').length > 0;
}

function areNeighbours(first: ReferenceNode, second: ReferenceNode): boolean {
  const areCells = !first.end && !second.end;
  return (
    areCells &&
    getColumn(first) === getColumn(second) &&
    Math.abs(getRow(first) - getRow(second)) === 1
  );
}

/** The one-row references that must follow the formula when it is filled down. */
function findMovingReferences(references: ReferenceNode[], reading: Reading): ReferenceNode[] {
  const canMove = (reference: ReferenceNode): boolean =>
    spansOneRow(reference) &&
    !hasAnchor(reference) &&
    !reference.qualifier &&
    !isDeclaredFixed(reference, reading);
  const candidates = omitInputColumns(references.filter(canMove));

  const currentRow = findCurrentRow(candidates, reading);
  const inCurrentRow = candidates.filter(
    (reference) => getRow(reference) === currentRow && !isBesideRowColumns(reference, reading),
  );
  // The cell above or below moves too, as in "B3 minus B2".
  return candidates.filter((reference) =>
    inCurrentRow.some((other) => other === reference || areNeighbours(other, reference)),
  );
}

/** A cell beside the columns that it is looked up in is an input; one among them is a row's own. */
function readsOwnRow(moving: ReferenceNode[], references: ReferenceNode[]): boolean {
  const searchedColumns = references
    .filter((reference) => !spansOneRow(reference) && !reference.qualifier)
    .map(getColumn);
  const lastColumn = searchedColumns.length > 0 ? Math.max(...searchedColumns) : Infinity;
  return moving.some(
    (reference) => getRow(reference) === FIRST_DATA_ROW && getColumn(reference) <= lastColumn,
  );
}

/** `$B$2:B2`. */
function isGrowingRange({ start, end }: ReferenceNode): boolean {
  return start.row?.isAbsolute === true && end?.row?.isAbsolute === false;
}

export interface PlacedFormula {
  tree: FormulaNode;
  placementKind: PlacementKind;
}

/** Decides whether the formula is filled down, and anchors what must then stay in place. */
export function anchorReferences(tree: FormulaNode, reading: Reading): PlacedFormula {
  if (reading.isSpill) return { tree, placementKind: 'spill' };

  const references = findNodes(tree, 'reference');
  const moving = findMovingReferences(references, reading);
  const isGrowing = references.some(isGrowingRange);
  if (moving.length === 0 && !isGrowing) {
    assertValid(!isFillDownStated(reading), 'filled down, but the same in every row');
    return { tree, placementKind: 'single' };
  }

  const isFillDown =
    isFillDownStated(reading) ||
    isGrowing ||
    reading.rowColumns.length > 0 ||
    readsOwnRow(moving, references);
  const anchoredTree = mapTree(tree, (node) => {
    const isKept =
      node.type !== 'reference' || !node.start.row || hasAnchor(node) || moving.includes(node);
    return isKept ? node : anchorReference(node);
  });
  return { tree: anchoredTree, placementKind: isFillDown ? 'fillDown' : 'single' };
}
