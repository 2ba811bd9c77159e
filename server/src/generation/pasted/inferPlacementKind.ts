import type { Target } from '../../formula/dialect.ts';
import { isSpilling } from '../../formula/rules/arrayEvaluation.ts';
import { inferShapes } from '../../formula/rules/shape.ts';
import type { FormulaNode, ReferenceNode } from '../../formula/syntax/nodes.ts';
import { findNodes, listNodes } from '../../formula/syntax/traverse.ts';
import type { PlacementKind } from '../types.ts';

/** True for `B2:B9`, which would move off its data when filled down. */
function isUnanchoredRange({ start, end }: ReferenceNode): boolean {
  return !!end && !!start.row && !start.row.isAbsolute && start.row.index !== end.row?.index;
}

/** True for Excel's `[@Price]`, and for a Numbers column or header that is used as one value. */
export function readsCurrentRow(tree: FormulaNode, target: Target): boolean {
  const getShape = inferShapes(tree, target);
  return listNodes(tree).some((node) => {
    if (node.type === 'tableReference') return node.specifiers.includes('thisRow');
    const isColumn = (node.type === 'reference' && !node.start.row) || node.type === 'name';
    const { kind, isReference } = getShape(node);
    return target === 'numbers' && isColumn && kind === 'scalar' && isReference;
  });
}

/** A formula is meant to be filled down if all that moves with it is in one row below the header. */
export function inferPlacementKind(tree: FormulaNode, target: Target): PlacementKind {
  if (isSpilling(tree, target)) return 'spill';
  if (readsCurrentRow(tree, target)) return 'fillDown';

  const references = findNodes(tree, 'reference');
  const rows = references.flatMap(({ start, end }) => [start.row, end?.row]);
  const relativeRows = new Set(rows.flatMap((row) => (row && !row.isAbsolute ? row.index : [])));
  const isRowFormula = relativeRows.size === 1 && !relativeRows.has(1);
  return isRowFormula && !references.some(isUnanchoredRange) ? 'fillDown' : 'single';
}
