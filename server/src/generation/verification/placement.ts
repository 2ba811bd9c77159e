import {
  type CellPosition,
  DEFAULT_POSITION,
  parseAddress,
} from '../../formula/evaluation/cellAddress.ts';
import { toColumnIndex, toColumnLetter } from '../../formula/syntax/columnLetters.ts';
import type { FormulaNode, ReferenceNode } from '../../formula/syntax/nodes.ts';
import { getChildren } from '../../formula/syntax/traverse.ts';
import type { Candidate } from '../types.ts';
import type { Placement } from '../verifiedFormula.ts';

type PlacementHints = Pick<Candidate, 'placementKind' | 'cell'>;

/** These read the address of their argument, not its value, so it can contain their own cell. */
const ADDRESS_FUNCTIONS = new Set(['ROW', 'ROWS', 'COLUMN', 'COLUMNS']);
/** At the root of a spill, these give one result for each input row. */
const ROW_WISE_FUNCTIONS = new Set(['ARRAYFORMULA', 'BYROW', 'IF', 'MAP', 'SCAN']);

/** The references whose values the formula reads from its own sheet. */
function findLocalReferences(node: FormulaNode): ReferenceNode[] {
  if (node.type === 'reference') return node.qualifier ? [] : [node];
  const isAddressCall = node.type === 'call' && ADDRESS_FUNCTIONS.has(node.name);
  if (isAddressCall && node.args[0]?.type === 'reference') return [];
  return getChildren(node).flatMap(findLocalReferences);
}

/** A missing coordinate, as in `B:B` or `B2:B`, leaves that end unbounded. */
function getIndexRange({ start, end = start }: ReferenceNode, axis: 'row' | 'column'): number[] {
  const indexes = [start[axis]?.index ?? 1, end[axis]?.index ?? Infinity];
  return indexes.sort((left, right) => left - right);
}

function containsIndex(reference: ReferenceNode, axis: 'row' | 'column', index: number): boolean {
  const [first = 1, last = Infinity] = getIndexRange(reference, axis);
  return first <= index && index <= last;
}

/** `B3-B2` and `SUM($B$2:B3)` belong in row 3: the last row that moves when filling down. */
function inferFillDownRow(references: ReferenceNode[]): number | null {
  const cells = references.filter((reference) => !reference.end);
  const cellRows = cells.map(({ start }) => start.row);
  const rangeRows = references.map(({ end }) => end?.row);

  for (const rows of [cellRows, rangeRows]) {
    const indexes = rows.flatMap((row) => (row && !row.isAbsolute ? row.index : []));
    if (indexes.length > 0) return Math.max(...indexes);
  }
  return null;
}

/** A spill with one result for each input row belongs beside the first input row. */
function inferSpillRow(tree: FormulaNode, references: ReferenceNode[]): number | null {
  const isRowWise =
    tree.type === 'binary' || (tree.type === 'call' && ROW_WISE_FUNCTIONS.has(tree.name));
  const range = references.find((reference) => reference.end);
  return isRowWise && range ? (range.start.row?.index ?? 1) : null;
}

function getExcludedColumns(references: ReferenceNode[]): Placement['excludedColumns'] {
  const indexes = references
    .flatMap(({ start, end }) => [start.column, end?.column])
    .flatMap((column) => column?.index ?? []);
  if (indexes.length === 0) return null;
  return {
    first: toColumnLetter(Math.min(...indexes)),
    last: toColumnLetter(Math.max(...indexes)),
  };
}

export function getPlacement(
  tree: FormulaNode,
  { placementKind: kind, cell }: PlacementHints,
): Placement {
  const references = findLocalReferences(tree);
  const excludedColumns = getExcludedColumns(references);
  if (kind === 'single') return { kind, firstRow: null, excludedColumns };
  if (kind === 'spill') return { kind, firstRow: inferSpillRow(tree, references), excludedColumns };
  if (!cell) {
    const firstRow = inferFillDownRow(references) ?? DEFAULT_POSITION.rowIndex;
    return { kind, firstRow, excludedColumns };
  }

  const { rowIndex: firstRow, columnIndex } = parseAddress(cell);
  const readsOwnColumn = references.some(
    (reference) => reference.start.column && containsIndex(reference, 'column', columnIndex),
  );
  if (!readsOwnColumn) return { kind, firstRow, excludedColumns };
  return { kind, firstRow, column: toColumnLetter(columnIndex), excludedColumns: null };
}

/** The cell in which a formula with `placement` is evaluated. */
export function getFormulaPosition({ firstRow, column }: Placement): CellPosition {
  return {
    rowIndex: firstRow ?? DEFAULT_POSITION.rowIndex,
    columnIndex: column ? toColumnIndex(column) : DEFAULT_POSITION.columnIndex,
  };
}

/** The evaluator does not detect circular references. */
export function isCircular(tree: FormulaNode, { rowIndex, columnIndex }: CellPosition): boolean {
  return findLocalReferences(tree).some(
    (reference) =>
      containsIndex(reference, 'row', rowIndex) && containsIndex(reference, 'column', columnIndex),
  );
}
