import type { FormulaNode } from '../syntax/nodes.ts';
import { isComparison } from '../syntax/precedence.ts';

const PREDICATE_FUNCTIONS = `EXACT ISBLANK ISERR ISERROR ISEVEN ISLOGICAL ISNA ISNONTEXT ISNUMBER
  ISODD ISTEXT NOT REGEXMATCH REGEXTEST`.split(/\s+/);

/** True if `node` yields TRUE or FALSE. */
export function isPredicate(node: FormulaNode): boolean {
  return isComparison(node) || (node.type === 'call' && PREDICATE_FUNCTIONS.includes(node.name));
}

/** True for a predicate, and for arithmetic on predicates such as `(A>1)*(B>1)`. */
export function isCondition(node: FormulaNode): boolean {
  if (isPredicate(node)) return true;
  if (node.type === 'unary') return node.operator === '-' && isCondition(node.operand);
  return node.type === 'binary' && isCondition(node.left) && isCondition(node.right);
}
