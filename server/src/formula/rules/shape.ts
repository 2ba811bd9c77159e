import { isScalarParameter } from '../catalog/parameters.ts';
import { GRID_LIMITS, type Target } from '../dialect.ts';
import type {
  Coordinate,
  FormulaNode,
  ReferenceNode,
  TableReferenceNode,
} from '../syntax/nodes.ts';
import { isReferenceOperator } from '../syntax/precedence.ts';
import { resolveVariables } from '../syntax/scopes.ts';
import { getChildren } from '../syntax/traverse.ts';
import { inferCallShape } from './callShape.ts';
import {
  broadcastShapes,
  createShape,
  SCALAR_SHAPE,
  stackShapes,
  UNKNOWN_SHAPE,
  type Shape,
  type ShapeGetter,
} from './shapeTypes.ts';

export { isMultiValue, type Shape, type ShapeGetter } from './shapeTypes.ts';

const CELL_SHAPE = createShape(1, 1, true);

/**
 * Returns a function that gives the shape of any node of `tree` under array evaluation. In Numbers,
 * a column that is used as one value (`B*C`) is a scalar: the cell in the formula's own row.
 */
export function inferShapes(tree: FormulaNode, target: Target): ShapeGetter {
  const variables = resolveVariables(tree);
  const currentRowNodes = new Set(target === 'numbers' ? findCurrentRowNodes(tree) : []);
  const shapes = new Map<FormulaNode, Shape>();

  function getShape(node: FormulaNode): Shape {
    const shape = shapes.get(node) ?? inferShape(node);
    shapes.set(node, shape);
    return shape;
  }

  function inferNameShape(node: FormulaNode): Shape {
    const value = variables.get(node);
    if (value) return getShape(value);
    // A header names either a column or a row.
    const isHeaderName = target === 'numbers' && value === undefined;
    return isHeaderName ? createShape(null, null, true) : UNKNOWN_SHAPE;
  }

  function inferShape(node: FormulaNode): Shape {
    if (currentRowNodes.has(node)) return CELL_SHAPE;
    switch (node.type) {
      case 'reference':
        return inferRangeShape(node, target);
      case 'tableReference':
        return inferTableShape(node);
      case 'name':
        return inferNameShape(node);
      case 'array': {
        const rows = node.rows.map((row) => stackShapes(row.map(getShape), 'horizontal'));
        return stackShapes(rows, 'vertical');
      }
      case 'call':
        return inferCallShape(node, target, getShape);
      case 'invocation':
        return UNKNOWN_SHAPE;
      case 'unary':
      case 'postfix':
        if (node.operator === '@') return CELL_SHAPE;
        if (node.operator === '#') return createShape(null, null, true);
        return broadcastShapes([getShape(node.operand)]);
      case 'binary':
        if (node.operator === ' ') return UNKNOWN_SHAPE;
        if (isReferenceOperator(node.operator)) return createShape(null, null, true);
        return broadcastShapes([getShape(node.left), getShape(node.right)]);
      default:
        return SCALAR_SHAPE;
    }
  }

  return getShape;
}

function findCurrentRowNodes(node: FormulaNode): FormulaNode[] {
  if (node.type === 'name') return [node];
  if (node.type === 'reference') {
    const isColumn = !node.start.row && node.start.column?.index === node.end?.column?.index;
    return isColumn ? [node] : [];
  }
  if (node.type === 'binary' && isReferenceOperator(node.operator)) return [];
  return getChildren(node)
    .filter((_, index) => node.type !== 'call' || isScalarParameter(node.name, index, 'numbers'))
    .flatMap(findCurrentRowNodes);
}

function inferRangeShape({ start, end, trim, qualifier }: ReferenceNode, target: Target): Shape {
  if (qualifier?.lastSheetName) return createShape(null, null, true);
  if (!end) return CELL_SHAPE;

  const { lastRow, lastColumn } = GRID_LIMITS[target];
  const columnCount = countIndexes(start.column, end.column, lastColumn);
  if (trim) return createShape(null, columnCount === 1 ? 1 : null, true);
  return createShape(countIndexes(start.row, end.row, lastRow), columnCount, true);
}

/** A missing coordinate extends to `lastIndex`, as in `A:A` and `A2:A`. */
function countIndexes(
  start: Coordinate | undefined,
  end: Coordinate | undefined,
  lastIndex: number,
): number {
  if (start && end) return Math.abs(end.index - start.index) + 1;
  return lastIndex - ((start ?? end)?.index ?? 1) + 1;
}

function inferTableShape({ specifiers, columnNames }: TableReferenceNode): Shape {
  const isOneRow = specifiers.length === 1 && specifiers[0] !== 'all' && specifiers[0] !== 'data';
  return createShape(isOneRow ? 1 : null, columnNames.length === 1 ? 1 : null, true);
}
