import type { BinaryOperator, FormulaNode } from './nodes.ts';

/** Returns the value of a number literal with an optional sign, or null for any other node. */
export function getNumberValue(node: FormulaNode | undefined): number | null {
  if (node?.type === 'number') return node.value;
  if (node?.type !== 'unary' || node.operand.type !== 'number' || node.operator === '@')
    return null;
  return node.operator === '-' ? -node.operand.value : node.operand.value;
}

export function isConstant(node: FormulaNode): boolean {
  return ['string', 'boolean', 'error'].includes(node.type) || getNumberValue(node) !== null;
}

export function isOmitted(argument: FormulaNode | undefined): boolean {
  return argument === undefined || argument.type === 'empty';
}

/** Returns the operands of a chain of one operator, such as `a&b&c`; otherwise only `node`. */
export function listOperands(node: FormulaNode, operator: BinaryOperator): FormulaNode[] {
  if (node.type !== 'binary' || node.operator !== operator) return [node];
  return [...listOperands(node.left, operator), ...listOperands(node.right, operator)];
}

/** Returns the elements of an array literal; otherwise only `node`. */
export function listElements(node: FormulaNode): FormulaNode[] {
  return node.type === 'array' ? node.rows.flat() : [node];
}
