import type { FormulaNode } from '../syntax/nodes.ts';

export interface Shape {
  /** A "range" is several cells, an "array" several computed values. A cell is a "scalar". */
  kind: 'scalar' | 'range' | 'array' | 'unknown';
  /** True if the node is, or may be, a reference to cells. */
  isReference: boolean;
  /** Null if it depends on the data. A whole column has all rows of the grid. */
  rowCount: number | null;
  columnCount: number | null;
}

export type ShapeGetter = (node: FormulaNode) => Shape;

export const SCALAR_SHAPE: Shape = createShape(1, 1);

export const UNKNOWN_SHAPE: Shape = {
  kind: 'unknown',
  isReference: true,
  rowCount: null,
  columnCount: null,
};

export function createShape(
  rowCount: number | null,
  columnCount: number | null,
  isReference = false,
): Shape {
  const multiValueKind = isReference ? 'range' : 'array';
  const kind = rowCount === 1 && columnCount === 1 ? 'scalar' : multiValueKind;
  return { kind, isReference, rowCount, columnCount };
}

export function isMultiValue(shape: Shape): boolean {
  return shape.kind === 'range' || shape.kind === 'array';
}

/** Returns the shape of an operation that is applied to each element of `operands`. */
export function broadcastShapes(operands: Shape[]): Shape {
  if (operands.every((shape) => shape.kind === 'scalar')) return SCALAR_SHAPE;
  if (!operands.some(isMultiValue)) return { ...UNKNOWN_SHAPE, isReference: false };

  // An operand of unknown shape is nearly always a named cell or a LAMBDA parameter.
  const multiValueShapes = operands.filter(isMultiValue);
  return createShape(
    broadcastCounts(multiValueShapes.map((shape) => shape.rowCount)),
    broadcastCounts(multiValueShapes.map((shape) => shape.columnCount)),
  );
}

function broadcastCounts(counts: (number | null)[]): number | null {
  const maximum = Math.max(...counts.map((count) => count ?? 1));
  return maximum === 1 && counts.includes(null) ? null : maximum;
}

/** Returns the shape of `parts` placed side by side, or one below the other. */
export function stackShapes(parts: Shape[], direction: 'horizontal' | 'vertical'): Shape {
  const rowCounts = parts.map((shape) => shape.rowCount);
  const columnCounts = parts.map((shape) => shape.columnCount);
  return direction === 'horizontal'
    ? createShape(broadcastCounts(rowCounts), addCounts(columnCounts))
    : createShape(addCounts(rowCounts), broadcastCounts(columnCounts));
}

function addCounts(counts: (number | null)[]): number | null {
  return counts.reduce((sum, count) => (sum === null || count === null ? null : sum + count), 0);
}
