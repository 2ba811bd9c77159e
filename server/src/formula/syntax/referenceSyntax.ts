import type { Target } from '../dialect.ts';
import { createRange } from './builders.ts';
import type { FormulaNode, ReferenceNode } from './nodes.ts';
import { isReferenceOperator } from './precedence.ts';

const TRIM_OPERATORS: Record<string, ReferenceNode['trim']> = {
  '.:': 'start',
  ':.': 'end',
  '.:.': 'both',
};

/** True if the addresses `start` and `end` form a range, unlike `A` and `2`. */
export function isRange(start: string, end: string, target: Target): boolean {
  const addresses = [start, end];
  if (addresses.every((address) => /\d/.test(address))) return true;
  if (!addresses.every((address) => /[a-z]/i.test(address))) return false;
  // In Numbers, `Jan:Dec` is a range of header names.
  return target !== 'numbers' || !addresses.some((address) => /[A-Za-z][a-z]$/.test(address));
}

export function readRange(start: string, operator: string, end: string): ReferenceNode {
  const trim = TRIM_OPERATORS[operator];
  return trim ? { ...createRange(start, end), trim } : createRange(start, end);
}

/** True if `node` can be an operand of ":", of a union or of "#". */
export function canBeReference(node: FormulaNode): boolean {
  switch (node.type) {
    case 'binary':
      return isReferenceOperator(node.operator);
    case 'postfix':
      return node.operator === '#';
    default:
      return ['reference', 'tableReference', 'name', 'call', 'invocation'].includes(node.type);
  }
}

/**
 * True if `node` can be an operand of an intersection. Names are excluded: their intersection is
 * rare, and has the same text as a sentence or a Numbers header.
 */
export function isArea(node: FormulaNode): boolean {
  return node.type !== 'name' && canBeReference(node);
}
