import { findFunctionValues } from '../syntax/functionValues.ts';
import type { FormulaNode, ReferenceNode } from '../syntax/nodes.ts';
import { resolveVariables } from '../syntax/scopes.ts';
import { findNodes, listNodes } from '../syntax/traverse.ts';

/**
 * Numbers the references of `tree` by first appearance. References to the same columns of one sheet
 * share an index, whatever their rows. Defined names and header names count as references.
 */
export function assignColorIndexes(tree: FormulaNode): Map<FormulaNode, number> {
  const nodes = listNodes(tree);
  const excludedNames = nodes.some((node) => node.type === 'name')
    ? new Set([...resolveVariables(tree).keys(), ...findFunctionValues(tree)])
    : null;
  const indexesByKey = new Map<string, number>();
  const colorIndexes = new Map<FormulaNode, number>();

  for (const node of nodes) {
    const key = excludedNames?.has(node) ? undefined : getColorKey(node)?.toLowerCase();
    if (key === undefined) continue;
    const colorIndex = indexesByKey.get(key) ?? indexesByKey.size;
    indexesByKey.set(key, colorIndex);
    colorIndexes.set(node, colorIndex);
  }
  return colorIndexes;
}

/** Returns the colour of the narrowest reference that covers the one-based `columnIndex`. */
export function getColumnColorIndex(
  tree: FormulaNode,
  sheetName: string | null,
  columnIndex: number,
): number | null {
  const [narrowest] = findNodes(tree, 'reference')
    .filter(({ qualifier }) => qualifier?.name.toLowerCase() === sheetName?.toLowerCase())
    .map((reference) => ({ reference, ...getColumnSpan(reference) }))
    .filter(({ first, last }) => first <= columnIndex && columnIndex <= last)
    .sort((left, right) => left.last - left.first - (right.last - right.first));
  return narrowest ? (assignColorIndexes(tree).get(narrowest.reference) ?? null) : null;
}

function getColorKey(node: FormulaNode): string | undefined {
  switch (node.type) {
    case 'reference': {
      const { first, last } = getColumnSpan(node);
      const rows = node.start.column ? '' : `${node.start.row?.index}:${node.end?.row?.index}`;
      return `${node.qualifier?.name ?? ''}!${first}:${last}:${rows}`;
    }
    case 'tableReference':
      return `${node.tableName ?? ''}[${node.columnNames.join(':')}]`;
    case 'name':
      return `${node.qualifier?.name ?? ''}::${node.name}`;
    default:
      return undefined;
  }
}

function getColumnSpan({ start, end = start }: ReferenceNode): { first: number; last: number } {
  const startIndex = start.column?.index ?? 1;
  const endIndex = end.column?.index ?? Number.MAX_SAFE_INTEGER;
  return { first: Math.min(startIndex, endIndex), last: Math.max(startIndex, endIndex) };
}
