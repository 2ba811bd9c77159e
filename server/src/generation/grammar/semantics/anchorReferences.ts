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

/** The one-row references that must follow the formula when it is filled down. */
function findMovingReferences(references: ReferenceNode[], reading: Reading): ReferenceNode[] {
  const candidates = references.filter(
    (reference) =>
      spansOneRow(reference) &&
      !hasAnchor(reference) &&
      !reference.qualifier &&
      !isDeclaredFixed(reference, reading),
  );
  // In "D2 times H2 if D2 is over H1", the cells at the top of the last column are inputs.
  const lastColumn = Math.max(...candidates.map(getColumn));
  const hasInputColumn =
    candidates.some(
      (reference) =>
        getColumn(reference) === lastColumn && getRow(reference) === 1 && !reference.end,
    ) && candidates.some((reference) => getColumn(reference) < lastColumn && getRow(reference) > 1);
  if (hasInputColumn)
    return findMovingReferences(
      candidates.filter((reference) => getColumn(reference) < lastColumn),
      reading,
    );

  // Beside a cell, a one-row range is more likely a row of a table than the formula's own row.
  const cells = candidates.filter((reference) => !reference.end);
  const rows = (cells.some((cell) => getRow(cell) > 1) ? cells : candidates).map(getRow);
  const isOwnRow =
    cells.length > 0 || new Set(rows).size === 1 || reading.getFacts('fillDown').length > 0;
  const firstDataRow = rows.includes(FIRST_DATA_ROW)
    ? FIRST_DATA_ROW
    : rows.find((row) => row > 1 && isOwnRow);
  const currentRow = reading.rowColumns[0]?.firstRow ?? firstDataRow;

  const inCurrentRow = candidates.filter(
    (reference) => getRow(reference) === currentRow && !isBesideRowColumns(reference, reading),
  );
  // The cell above or below in the same column moves too, as in "B3 minus B2".
  const isNeighbour = (reference: ReferenceNode): boolean =>
    !reference.end &&
    inCurrentRow.some(
      (other) =>
        !other.end &&
        getColumn(other) === getColumn(reference) &&
        Math.abs(getRow(other) - getRow(reference)) === 1,
    );
  return candidates.filter(
    (reference) => inCurrentRow.includes(reference) || isNeighbour(reference),
  );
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
  const isStated = reading.getFacts('fillDown').length > 0;
  if (moving.length === 0) {
    const isGrowingRange = references.some(
      ({ start, end }) => start.row?.isAbsolute && end?.row?.isAbsolute === false,
    );
    assertValid(isGrowingRange || !isStated, 'filled down, but the same in every row');
    if (!isGrowingRange) return { tree, placementKind: 'single' };
  }

  // A cell beside the columns that it is looked up in is an input; one among them is a row's own.
  const ownColumns = references
    .filter((reference) => !spansOneRow(reference) && !reference.qualifier)
    .map(getColumn);
  const hasOnlyInputs =
    ownColumns.length > 0 &&
    moving.every((reference) => getColumn(reference) > Math.max(...ownColumns));
  const isFillDown =
    isStated ||
    reading.rowColumns.length > 0 ||
    moving.length === 0 ||
    (!hasOnlyInputs && moving.some((reference) => getRow(reference) === FIRST_DATA_ROW));

  const anchoredTree = mapTree(tree, (node) => {
    const isKept =
      node.type !== 'reference' || !node.start.row || hasAnchor(node) || moving.includes(node);
    return isKept ? node : anchorReference(node);
  });
  return { tree: anchoredTree, placementKind: isFillDown ? 'fillDown' : 'single' };
}
