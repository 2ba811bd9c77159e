import { getSignature, isVersionAvailable } from '../catalog/catalog.ts';
import type { Dialect, Target } from '../dialect.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import { listNodes } from '../syntax/traverse.ts';
import { findUnevaluatedArrayOperations } from './arrayEvaluation.ts';
import { inferShapes, isMultiValue } from './shape.ts';

export interface Requirements {
  /** "2021", "2024" or "365" for Excel, "14.4" for Numbers; null if no such version is needed. */
  minimumVersion: string | null;
  /** True if the user's Excel version needs Ctrl+Shift+Enter. */
  needsArrayEntry: boolean;
}

const DYNAMIC_ARRAY_VERSIONS = { excel: '2021', sheets: null, numbers: '14.4' };
/** Oldest first within each program. */
const REPORTED_VERSIONS = ['2021', '2024', '365', '14.4'];

export function hasDynamicArrays(dialect: Dialect): boolean {
  return isVersionAvailable(DYNAMIC_ARRAY_VERSIONS[dialect.target], dialect);
}

/** Returns the first version of `target` that reads the operator of `node`; null if all do. */
export function getSyntaxVersion(node: FormulaNode, target: Target): string | null {
  if (node.type === 'reference' && node.trim) return '365';
  const isArrayOperator = 'operator' in node && (node.operator === '#' || node.operator === '@');
  return isArrayOperator ? DYNAMIC_ARRAY_VERSIONS[target] : null;
}

export function getRequirements(tree: FormulaNode, dialect: Dialect): Requirements {
  const { target } = dialect;
  if (target === 'sheets') return { minimumVersion: null, needsArrayEntry: false };

  const getShape = inferShapes(tree, target);
  const usesArrays =
    isMultiValue(getShape(tree)) ||
    findUnevaluatedArrayOperations(tree, target, getShape).length > 0;
  if (!hasDynamicArrays(dialect)) return { minimumVersion: null, needsArrayEntry: usesArrays };

  const versions = listNodes(tree).map((node) =>
    node.type === 'call'
      ? (getSignature(node.name, target)?.since ?? null)
      : getSyntaxVersion(node, target),
  );
  if (usesArrays) versions.push(DYNAMIC_ARRAY_VERSIONS[target]);

  const minimumVersion = REPORTED_VERSIONS.findLast((version) => versions.includes(version));
  return { minimumVersion: minimumVersion ?? null, needsArrayEntry: false };
}
