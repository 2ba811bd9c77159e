import { inferShapes, isMultiValue, type Shape } from '../../rules/shape.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { buildTree } from './template.ts';

function getShape(node: FormulaNode): Shape {
  return inferShapes(node, 'excel')(node);
}

/** A defined name is neither a scalar nor an array: its size is unknown. */
export function isScalar(node: FormulaNode): boolean {
  return getShape(node).kind === 'scalar';
}

export function isArray(node: FormulaNode): boolean {
  return isMultiValue(getShape(node));
}

export function isComputedArray(node: FormulaNode): boolean {
  return getShape(node).kind === 'array';
}

export function isSingleColumn(node: FormulaNode): boolean {
  return getShape(node).columnCount === 1;
}

export function isSingleRow(node: FormulaNode): boolean {
  return getShape(node).rowCount === 1;
}

/** Returns a literal if the count is known, and a call of COLUMNS otherwise. */
export function buildColumnCount(node: FormulaNode): FormulaNode {
  const { columnCount } = getShape(node);
  return columnCount === null ? buildTree`COLUMNS(${node})` : buildTree`${columnCount}`;
}
