import type { Diagnostic } from '../diagnostic.ts';
import type { BinaryNode, FormulaNode } from '../syntax/nodes.ts';
import type { RuleContext } from './ruleContext.ts';

/**
 * `-A2^2` is `(-A2)^2`, unlike in mathematics, and the programs group `2^3^2` differently.
 * Parentheses have no node, so an operand without them is one that touches an end of its parent.
 */
export function checkAmbiguousPowers(context: RuleContext): Diagnostic[] {
  return context.nodes
    .filter(isPower)
    .filter(({ left, right, sourceRange }) => {
      if (!sourceRange) return false;
      const isBaseBare = left.sourceRange?.start === sourceRange.start;
      const isExponentBare = right.sourceRange?.end === sourceRange.end;
      return (
        (isBaseBare && (isNegation(left) || isPower(left))) || (isExponentBare && isPower(right))
      );
    })
    .slice(0, 1)
    .map((power) =>
      context.createDiagnostic(power, {
        code: 'ambiguous_power',
        severity: 'hazard',
        message: 'this is how the power was read; write the intended parentheses, as in -(A2^2)',
      }),
    );
}

function isPower(node: FormulaNode): node is BinaryNode {
  return node.type === 'binary' && node.operator === '^';
}

function isNegation(node: FormulaNode): boolean {
  return node.type === 'unary' && node.operator === '-' && !isNegation(node.operand);
}
