import type { Endpoint, FormulaNode } from './nodes.ts';
import { mapTree } from './traverse.ts';

/** Returns `tree` as it reads after being filled down by `rowCount` rows (0 or more). */
export function shiftReferences(tree: FormulaNode, rowCount: number): FormulaNode {
  return mapTree(tree, (node) => {
    if (node.type !== 'reference') return node;
    const shifted = { ...node, start: shiftEndpoint(node.start, rowCount) };
    return node.end ? { ...shifted, end: shiftEndpoint(node.end, rowCount) } : shifted;
  });
}

function shiftEndpoint(endpoint: Endpoint, rowCount: number): Endpoint {
  const { row } = endpoint;
  if (!row || row.isAbsolute) return endpoint;
  return { ...endpoint, row: { ...row, index: row.index + rowCount } };
}
