import type { FormulaNode } from '../../syntax/nodes.ts';
import { getChildren } from '../../syntax/traverse.ts';
import { isSameTree } from './operands.ts';
import type { Rewrite } from './rewrite.ts';
import { fillTemplate, parseTemplate, type Bindings } from './template.ts';

/**
 * Two formulas with equal meaning. A name matches any expression, the same one at each occurrence.
 * A last argument whose name ends in "List" matches all remaining arguments.
 */
export type PatternPair = readonly [pattern: string, replacement: string];

function hasSameRoot(pattern: FormulaNode, node: FormulaNode): boolean {
  if (pattern.type !== node.type) return false;
  if ('operator' in pattern && 'operator' in node) return pattern.operator === node.operator;
  if ('name' in pattern && 'name' in node) return pattern.name === node.name;
  if ('value' in pattern && 'value' in node) return pattern.value === node.value;
  return true;
}

function bindName(name: string, node: FormulaNode, bindings: Bindings): boolean {
  const boundNode = bindings.get(name)?.[0];
  if (boundNode) return isSameTree(boundNode, node);
  bindings.set(name, [node]);
  return node.type !== 'empty';
}

function matchPattern(pattern: FormulaNode, node: FormulaNode, bindings: Bindings): boolean {
  if (pattern.type === 'name') return bindName(pattern.name, node, bindings);
  if (!hasSameRoot(pattern, node)) return false;

  const childPatterns = getChildren(pattern);
  const children = getChildren(node);
  for (const [index, childPattern] of childPatterns.entries()) {
    if (childPattern.type === 'name' && childPattern.name.endsWith('List')) {
      bindings.set(childPattern.name, children.slice(index));
      return true;
    }
    const child = children[index];
    if (!child || !matchPattern(childPattern, child, bindings)) return false;
  }
  return children.length === childPatterns.length;
}

/** `isOperandAllowed` must hold for every expression that a name of the pattern matches. */
export function compilePatterns(
  pairs: readonly PatternPair[],
  isOperandAllowed: (operand: FormulaNode) => boolean = () => true,
): Rewrite[] {
  return pairs.map(([patternText, replacementText]) => {
    const pattern = parseTemplate(patternText);
    const replacement = parseTemplate(replacementText);

    return (node) => {
      const bindings: Bindings = new Map();
      if (!matchPattern(pattern, node, bindings)) return null;
      const isAllowed = [...bindings.values()].flat().every(isOperandAllowed);
      return isAllowed ? fillTemplate(replacement, bindings) : null;
    };
  });
}

export function reversePatterns(pairs: readonly PatternPair[]): PatternPair[] {
  return pairs.map(([pattern, replacement]) => [replacement, pattern]);
}
