import type {
  BinaryNode,
  BinaryOperator,
  ComparisonOperator,
  FormulaNode,
  ReferenceOperator,
} from './nodes.ts';

const COMPARISON_OPERATORS: readonly string[] = ['=', '<>', '<', '>', '<=', '>='];

/** A higher value binds tighter. */
export const PRECEDENCE = {
  comparison: 1,
  concatenation: 2,
  addition: 3,
  multiplication: 4,
  power: 5,
  // -(5%) equals (-5)%, so a sign and a percent sign need no parentheses between them.
  unary: 6,
  intersection: 7,
  range: 8,
  primary: 9,
} as const;

export function isComparisonOperator(operator: string): operator is ComparisonOperator {
  return COMPARISON_OPERATORS.includes(operator);
}

export function isComparison(
  node: FormulaNode,
): node is BinaryNode & { operator: ComparisonOperator } {
  return node.type === 'binary' && isComparisonOperator(node.operator);
}

export function isReferenceOperator(operator: string): operator is ReferenceOperator {
  return operator === ':' || operator === ' ' || operator === ',';
}

export function getOperatorPrecedence(operator: BinaryOperator): number {
  switch (operator) {
    case ',':
      // A union is always printed in its own parentheses.
      return PRECEDENCE.primary;
    case ':':
      return PRECEDENCE.range;
    case ' ':
      return PRECEDENCE.intersection;
    case '^':
      return PRECEDENCE.power;
    case '*':
    case '/':
      return PRECEDENCE.multiplication;
    case '+':
    case '-':
      return PRECEDENCE.addition;
    case '&':
      return PRECEDENCE.concatenation;
    default:
      return PRECEDENCE.comparison;
  }
}

export function getNodePrecedence(node: FormulaNode): number {
  if (node.type === 'binary') return getOperatorPrecedence(node.operator);
  const isUnary = node.type === 'unary' || (node.type === 'postfix' && node.operator === '%');
  return isUnary ? PRECEDENCE.unary : PRECEDENCE.primary;
}

/** True if the text of `node` starts with a prefix operator, as in `-5%`. */
export function startsWithPrefix(node: FormulaNode): boolean {
  return node.type === 'unary' || (node.type === 'postfix' && startsWithPrefix(node.operand));
}
