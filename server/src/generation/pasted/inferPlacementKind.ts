import type { Target } from '../../formula/dialect.ts';
import { isSpilling } from '../../formula/rules/arrayEvaluation.ts';
import type { FormulaNode, ReferenceNode } from '../../formula/syntax/nodes.ts';
import { findNodes } from '../../formula/syntax/traverse.ts';
import type { PlacementKind } from '../types.ts';

/** True for `B2:B9`, which would move off its data when filled down. */
function isUnanchoredRange({ start, end }: ReferenceNode): boolean {
  return !!end && !!start.row && !start.row.isAbsolute && start.row.index !== end.row?.index;
}

/** A formula is meant to be filled down if all that moves with it is in one row below the header. */
export function inferPlacementKind(tree: FormulaNode, target: Target): PlacementKind {
  if (isSpilling(tree, target)) return 'spill';

  const references = findNodes(tree, 'reference');
  const rows = references.flatMap(({ start, end }) => [start.row, end?.row]);
  const relativeRows = new Set(rows.flatMap((row) => (row && !row.isAbsolute ? row.index : [])));
  const isRowFormula = relativeRows.size === 1 && !relativeRows.has(1);
  return isRowFormula && !references.some(isUnanchoredRange) ? 'fillDown' : 'single';
}
