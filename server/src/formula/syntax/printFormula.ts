import type { Target } from '../dialect.ts';
import { DEFAULT_NOTATION, type Notation } from '../notation.ts';
import type { FormulaNode } from './nodes.ts';
import { printTokens } from './printTokens.ts';

/** Returns one line with the leading "=" and no optional spaces. */
export function printFormula(
  tree: FormulaNode,
  target: Target,
  notation: Notation = DEFAULT_NOTATION,
): string {
  return printTokens(tree, target, notation)
    .map((token) => token.text)
    .join('');
}

/** Prints a sub-expression for a message: in the default notation, without "=". */
export function printExpression(node: FormulaNode, target: Target): string {
  return printFormula(node, target).slice(1);
}
