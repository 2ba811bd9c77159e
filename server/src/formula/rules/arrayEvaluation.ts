import { isScalarParameter } from '../catalog/parameters.ts';
import type { Target } from '../dialect.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import { isReferenceOperator } from '../syntax/precedence.ts';
import { getChildren } from '../syntax/traverse.ts';
import { isBranch } from './callShape.ts';
import { inferShapes, isMultiValue, type ShapeGetter } from './shape.ts';

const SHEETS_ARRAY_CONTEXTS = ['ARRAYFORMULA', 'FILTER', 'INDEX', 'SORT', 'SORTN', 'SUMPRODUCT'];

/** The parameters that Excel 2019 evaluates as arrays without Ctrl+Shift+Enter; null is all. */
const EXCEL_ARRAY_CONTEXTS = new Map([
  ['AGGREGATE', [2]],
  ['FREQUENCY', null],
  ['INDEX', [0]],
  ['LOOKUP', [1, 2]],
  ['MMULT', null],
  ['SUMPRODUCT', null],
]);

/** These need Ctrl+Shift+Enter even inside SUMPRODUCT. */
const EXCEL_CONTEXT_BARRIERS = ['CHOOSE', 'IF', 'IFERROR', 'IFNA', 'IFS', 'SWITCH'];

/** Returns the operands and arguments of which `node` processes one value at a time. */
export function getScalarOperands(node: FormulaNode, target: Target): FormulaNode[] {
  switch (node.type) {
    case 'call':
      return node.args.filter(
        (_, index) => isScalarParameter(node.name, index, target) && !isBranch(node, index),
      );
    case 'binary':
      return isReferenceOperator(node.operator) ? [] : [node.left, node.right];
    case 'unary':
    case 'postfix':
      return node.operator === '@' || node.operator === '#' ? [] : [node.operand];
    default:
      return [];
  }
}

/**
 * Returns the operations on several values that the program would apply to one value only: without
 * ARRAYFORMULA in Sheets, without Ctrl+Shift+Enter in Excel 2019, and before version 14.4 in Numbers.
 * They are in source order, each outer operation before those inside it.
 */
export function findUnevaluatedArrayOperations(
  tree: FormulaNode,
  target: Target,
  getShape: ShapeGetter = inferShapes(tree, target),
): FormulaNode[] {
  const isBareRange = tree.type === 'reference' || tree.type === 'tableReference';
  if (isBareRange) return isMultiValue(getShape(tree)) ? [tree] : [];

  const operations: FormulaNode[] = [];
  function visitNode(node: FormulaNode, isInArrayContext: boolean): void {
    const isBarrier =
      target === 'excel' && node.type === 'call' && EXCEL_CONTEXT_BARRIERS.includes(node.name);
    const isEvaluated = isInArrayContext && !isBarrier;
    if (!isEvaluated && isArrayOperation(node, target, getShape)) operations.push(node);
    for (const [index, child] of getChildren(node).entries()) {
      visitNode(child, isEvaluated || opensArrayContext(node, index, target));
    }
  }
  visitNode(tree, false);
  return operations;
}

/** True if the result fills several cells. */
export function isSpilling(tree: FormulaNode, target: Target): boolean {
  return isMultiValue(inferShapes(tree, target)(tree));
}

function isArrayOperation(node: FormulaNode, target: Target, getShape: ShapeGetter): boolean {
  if (!isMultiValue(getShape(node))) return false;
  const functionName = node.type === 'call' ? node.name : null;
  if (target === 'excel' && functionName === 'TRANSPOSE') return true;

  // IFERROR passes the result of a function through, and Excel always iterates over a constant.
  const isErrorHandler = functionName === 'IFERROR' || functionName === 'IFNA';
  return getScalarOperands(node, target)
    .filter((operand) => !isErrorHandler || operand.type !== 'call')
    .map(getShape)
    .some((shape) => (target === 'excel' ? shape.kind === 'range' : isMultiValue(shape)));
}

function opensArrayContext(node: FormulaNode, index: number, target: Target): boolean {
  if (node.type !== 'call' || target === 'numbers') return false;
  if (target === 'sheets') return SHEETS_ARRAY_CONTEXTS.includes(node.name);
  const indexes = EXCEL_ARRAY_CONTEXTS.get(node.name);
  return indexes === null || (indexes?.includes(index) ?? false);
}
