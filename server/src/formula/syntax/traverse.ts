import type { CallNode, FormulaNode } from './nodes.ts';

export type NodeOfType<Type extends FormulaNode['type']> = Extract<FormulaNode, { type: Type }>;

/** Returns the direct children in source order. */
export function getChildren(node: FormulaNode): FormulaNode[] {
  switch (node.type) {
    case 'array':
      return node.rows.flat();
    case 'call':
      return node.args;
    case 'invocation':
      return [node.callee, ...node.args];
    case 'unary':
    case 'postfix':
      return [node.operand];
    case 'binary':
      return [node.left, node.right];
    default:
      return [];
  }
}

/** Returns `tree` and its descendants in source order, each parent before its children. */
export function listNodes(tree: FormulaNode): FormulaNode[] {
  const nodes: FormulaNode[] = [];
  const stack = [tree];
  for (let node = stack.pop(); node; node = stack.pop()) {
    nodes.push(node);
    stack.push(...getChildren(node).toReversed());
  }
  return nodes;
}

/** Returns the nodes of one `type`, in the order of `listNodes`. */
export function findNodes<Type extends FormulaNode['type']>(
  tree: FormulaNode,
  type: Type,
): NodeOfType<Type>[] {
  return listNodes(tree).filter((node): node is NodeOfType<Type> => node.type === type);
}

export function findCalls(tree: FormulaNode, functionNames: readonly string[]): CallNode[] {
  return findNodes(tree, 'call').filter((call) => functionNames.includes(call.name));
}

/** Returns a copy of `node` in which `transform` has replaced each direct child. */
export function mapChildren(
  node: FormulaNode,
  transform: (child: FormulaNode) => FormulaNode,
): FormulaNode {
  switch (node.type) {
    case 'array':
      return { ...node, rows: node.rows.map((row) => row.map((element) => transform(element))) };
    case 'call':
      return { ...node, args: node.args.map((argument) => transform(argument)) };
    case 'invocation':
      return {
        ...node,
        callee: transform(node.callee),
        args: node.args.map((argument) => transform(argument)),
      };
    case 'unary':
    case 'postfix':
      return { ...node, operand: transform(node.operand) };
    case 'binary':
      return { ...node, left: transform(node.left), right: transform(node.right) };
    default:
      return node;
  }
}

/** Rewrites bottom-up: `transform` receives each node with its children already rewritten. */
export function mapTree(
  tree: FormulaNode,
  transform: (node: FormulaNode) => FormulaNode,
): FormulaNode {
  return transform(mapChildren(tree, (child) => mapTree(child, transform)));
}
