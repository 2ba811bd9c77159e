import { getCriteria } from '../../formula/catalog/parameters.ts';
import type { BinaryNode, FormulaNode } from '../../formula/syntax/nodes.ts';
import { isReferenceOperator } from '../../formula/syntax/precedence.ts';
import { printFormula } from '../../formula/syntax/printFormula.ts';
import { getChildren } from '../../formula/syntax/traverse.ts';
import { findRandomCalls } from '../../formula/translation/engine/operands.ts';

export const MAX_PART_COUNT = 12;

/** Calls that read as a value or as a part of their parent. */
const INLINE_FUNCTIONS = ['TODAY', 'NOW', 'TRUE', 'FALSE', 'NA', 'PI', 'LAMBDA', 'REGEX'];
const LITERAL_CONSTRUCTORS = ['DATE', 'TIME', 'CHAR'];
const ARITHMETIC_OPERATORS = ['+', '-', '*', '/', '^'];

type KeyedPart = [key: string, node: FormulaNode];

/** Equal for sub-expressions with the same value: the same text, and no random number in it. */
export function getPartKey(node: FormulaNode): string {
  const text = printFormula(node, 'excel');
  return findRandomCalls(node).length > 0 ? `${text}@${node.sourceRange?.start}` : text;
}

/** True for a criterion such as `">"&B1`, which reads as a part of its SUMIFS. */
function isJoinedCriterion(node: BinaryNode, parent: FormulaNode): boolean {
  return node.operator === '&' && parent.type === 'call' && getCriteria(parent).includes(node);
}

function getOperatorFamily({ operator }: BinaryNode): string {
  return ARITHMETIC_OPERATORS.includes(operator) ? 'arithmetic' : operator;
}

function isWorthStep(node: FormulaNode, parent: FormulaNode): boolean {
  if (node.type === 'call') {
    const hasLiteralArguments = node.args.every((argument) => argument.type === 'number');
    if (hasLiteralArguments && LITERAL_CONSTRUCTORS.includes(node.name)) return false;
    return !INLINE_FUNCTIONS.includes(node.name);
  }
  if (node.type !== 'binary') return node.type === 'invocation';
  if (isReferenceOperator(node.operator) || isJoinedCriterion(node, parent)) return false;
  return parent.type !== 'binary' || getOperatorFamily(parent) !== getOperatorFamily(node);
}

function listDescendantParts(parent: FormulaNode): FormulaNode[] {
  return getChildren(parent).flatMap((child) => {
    const parts = listDescendantParts(child);
    return isWorthStep(child, parent) ? [...parts, child] : parts;
  });
}

/** Orders parts from the first to drop: operators read well inline, and so do short calls. */
function compareImportance([firstKey, first]: KeyedPart, [secondKey, second]: KeyedPart): number {
  const typeOrder = Number(first.type !== 'binary') - Number(second.type !== 'binary');
  return typeOrder || firstKey.length - secondKey.length;
}

/**
 * Returns at most MAX_PART_COUNT sub-expressions, each after those that it contains and `tree`
 * last. A repeated sub-expression is returned at its first occurrence only.
 */
export function selectParts(tree: FormulaNode): FormulaNode[] {
  const partsByKey = new Map<string, FormulaNode>();
  for (const part of listDescendantParts(tree)) {
    const key = getPartKey(part);
    if (!partsByKey.has(key)) partsByKey.set(key, part);
  }

  const droppedParts = [...partsByKey].sort(compareImportance).slice(0, -(MAX_PART_COUNT - 1));
  for (const [key] of droppedParts) partsByKey.delete(key);
  return [...partsByKey.values(), tree];
}
