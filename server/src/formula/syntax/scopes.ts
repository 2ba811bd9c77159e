import type { FormulaNode } from './nodes.ts';
import { findCalls, getChildren } from './traverse.ts';

/** Maps an upper-case variable name to its LET value, or to null for a LAMBDA parameter. */
export type Scope = ReadonlyMap<string, FormulaNode | null>;

export const EMPTY_SCOPE: Scope = new Map();

/** Returns the arguments of a LET or LAMBDA call that are in the position of a variable name. */
export function getDeclarations(node: FormulaNode): FormulaNode[] {
  if (node.type !== 'call') return [];
  if (node.name === 'LAMBDA') return node.args.slice(0, -1);
  if (node.name === 'LET') return node.args.slice(0, -1).filter((_, index) => index % 2 === 0);
  return [];
}

/** Returns the upper-case name, or null if `declaration` is not a name. */
export function getDeclaredName(declaration: FormulaNode): string | null {
  if (declaration.type === 'name' && !declaration.qualifier) return declaration.name.toUpperCase();

  // An optional LAMBDA parameter, `[name]`, has the syntax of a structured reference.
  if (declaration.type !== 'tableReference' || declaration.tableName) return null;
  return declaration.specifiers.length === 0
    ? (declaration.columnNames[0]?.toUpperCase() ?? null)
    : null;
}

/** Returns the upper-case names of all variables that `tree` declares, in any scope. */
export function getDeclaredNames(tree: FormulaNode): Set<string> {
  const declarations = findCalls(tree, ['LET', 'LAMBDA']).flatMap(getDeclarations);
  return new Set(declarations.map(getDeclaredName).filter((name) => name !== null));
}

/** Returns the scope of each child of `node`. A declaration is in its own scope. */
export function getChildScopes(node: FormulaNode, scope: Scope): Map<FormulaNode, Scope> {
  const children = getChildren(node);
  const declarations = getDeclarations(node);
  const isLet = node.type === 'call' && node.name === 'LET';
  const childScopes = new Map<FormulaNode, Scope>();
  let currentScope = scope;

  for (const [index, child] of children.entries()) {
    if (childScopes.has(child)) continue;
    const name = declarations.includes(child) ? getDeclaredName(child) : null;
    if (name !== null) {
      const value = isLet ? children[index + 1] : undefined;
      // A LET value cannot refer to its own name.
      if (value) childScopes.set(value, currentScope);
      currentScope = new Map(currentScope).set(name, value ?? null);
    }
    childScopes.set(child, currentScope);
  }
  return childScopes;
}

/** Maps each use and declaration of a variable to its LET value, or to null for a parameter. */
export function resolveVariables(tree: FormulaNode): Map<FormulaNode, FormulaNode | null> {
  const values = new Map<FormulaNode, FormulaNode | null>();
  const stack: [FormulaNode, Scope][] = [[tree, EMPTY_SCOPE]];
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const [node, scope] = entry;
    const isCandidate = node.type === 'name' && !node.qualifier;
    const value = isCandidate ? scope.get(node.name.toUpperCase()) : undefined;
    if (value !== undefined) values.set(node, value);
    stack.push(...getChildScopes(node, scope));
  }
  return values;
}
