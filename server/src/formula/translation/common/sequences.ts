import { createNumber } from '../../syntax/builders.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { matchCall, readNumber } from '../engine/operands.ts';

const MAX_ELEMENT_COUNT = 10;

/** Returns the elements of a short array literal or of a short, constant SEQUENCE. */
export function listConstantElements(node: FormulaNode): FormulaNode[] | null {
  if (node.type === 'array') {
    const elements = node.rows.flat();
    return elements.length <= MAX_ELEMENT_COUNT ? elements : null;
  }
  const sequence = matchCall(node, 'SEQUENCE');
  if (!sequence) return null;

  const [rowCount, columnCount, start, step] = sequence.map((argument) => readNumber(argument, 1));
  if (!rowCount || !columnCount || typeof start !== 'number' || !step) return null;
  const length = rowCount * columnCount;
  if (length < 1 || length > MAX_ELEMENT_COUNT) return null;
  return Array.from({ length }, (_, index) => createNumber(start + index * step));
}
