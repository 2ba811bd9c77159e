import { isFunctionAvailable } from '../../catalog/catalog.ts';
import { MAX_FORMULA_LENGTH, type Dialect } from '../../dialect.ts';
import type { CallNode, FormulaNode } from '../../syntax/nodes.ts';
import { getChildren, listNodes, mapChildren } from '../../syntax/traverse.ts';
import { findRandomCalls, getArguments, type Arguments } from './operands.ts';
import { rejectNode, TranslationError } from './TranslationError.ts';

interface RewriteContext {
  /** The destination dialect. */
  dialect: Dialect;
  /** The whole formula before this pass. */
  root: FormulaNode;
}

/** Returns the replacement of `node`, which must not contain `node`, or null if it does not apply. */
export type Rewrite = (node: FormulaNode, context: RewriteContext) => FormulaNode | null;

export type CallRewrite = (
  args: Arguments,
  context: RewriteContext & { call: CallNode },
) => FormulaNode | null;

export function compileCallRewrites(rewritesByName: Record<string, CallRewrite>): Rewrite {
  return (node, context) => {
    if (node.type !== 'call') return null;
    return rewritesByName[node.name]?.(getArguments(node), { ...context, call: node }) ?? null;
  };
}

/** Limits `rewrite` to calls of functions that the destination dialect lacks. */
export function restrictToMissingFunctions(rewrite: Rewrite): Rewrite {
  return (node, context) => {
    const isMissing = node.type === 'call' && !isFunctionAvailable(node.name, context.dialect);
    return isMissing ? rewrite(node, context) : null;
  };
}

/** Rewrites repeat operands, so nested ones share subtrees whose printed size is exponential. */
function countPrintedNodes(node: FormulaNode, counts = new Map<FormulaNode, number>()): number {
  const count =
    counts.get(node) ??
    getChildren(node).reduce((total, child) => total + countPrintedNodes(child, counts), 1);
  counts.set(node, count);
  return count;
}

function checkRepetition(root: FormulaNode, result: FormulaNode): void {
  if (countPrintedNodes(result) > MAX_FORMULA_LENGTH) throw new TranslationError('too_long', root);

  // A repeated random operand would take a different value at each occurrence.
  if (findRandomCalls(result).length > findRandomCalls(root).length) rejectNode(root);
}

/**
 * One pass from the root down, in which the first rewrite that applies to a node wins. Nodes that
 * a rewrite constructs are in the destination dialect already, so they are not rewritten again.
 */
export function applyRewrites(
  root: FormulaNode,
  rewrites: readonly Rewrite[],
  dialect: Dialect,
): FormulaNode {
  const sourceNodes = new Set(listNodes(root));
  const results = new Map<FormulaNode, FormulaNode>();

  function rewriteNode(node: FormulaNode): FormulaNode {
    for (const rewrite of sourceNodes.has(node) ? rewrites : []) {
      const replacement = rewrite(node, { dialect, root });
      if (replacement) return visitNode(replacement);
    }
    return mapChildren(node, visitNode);
  }

  function visitNode(node: FormulaNode): FormulaNode {
    const result = results.get(node) ?? rewriteNode(node);
    results.set(node, result);
    return result;
  }

  const result = visitNode(root);
  checkRepetition(root, result);
  return result;
}

export function applyPasses(
  root: FormulaNode,
  passes: readonly (readonly Rewrite[])[],
  dialect: Dialect,
): FormulaNode {
  return passes.reduce((tree, rewrites) => applyRewrites(tree, rewrites, dialect), root);
}
