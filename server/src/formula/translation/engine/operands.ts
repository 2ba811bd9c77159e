import { DATE_FUNCTIONS } from '../../catalog/parameters.ts';
import { createBinary, createEmpty } from '../../syntax/builders.ts';
import { getNumberValue, isOmitted, listOperands } from '../../syntax/literals.ts';
import type { BinaryOperator, CallNode, FormulaNode } from '../../syntax/nodes.ts';
import { isComparison } from '../../syntax/precedence.ts';
import { printFormula } from '../../syntax/printFormula.ts';
import { findCalls } from '../../syntax/traverse.ts';

type Node = FormulaNode;

/** The first six arguments of a call, with an empty node for each omitted one. */
export type Arguments = [Node, Node, Node, Node, Node, Node];

const PREDICATE_PATTERN = /^(IS(?!OWEEKNUM|O\.CEILING|PMT).+|NOT|EXACT|REGEXTEST|REGEXMATCH)$/;

export function getArguments({ args }: CallNode): Arguments {
  const getArgument = (index: number): FormulaNode => args[index] ?? createEmpty();
  return [0, 1, 2, 3, 4, 5].map(getArgument) as Arguments;
}

/** Returns the arguments of `node` if it is a call of `functionName`. */
export function matchCall(node: FormulaNode, functionName: string): Arguments | null {
  return node.type === 'call' && node.name === functionName ? getArguments(node) : null;
}

export function applyDefault(node: FormulaNode, defaultNode: FormulaNode): FormulaNode {
  return isOmitted(node) ? defaultNode : node;
}

/** Returns the value of a literal, `defaultValue` if `node` is omitted, and null if it is computed. */
export function readNumber(node: FormulaNode, defaultValue: number | null = null): number | null {
  if (node.type === 'empty') return defaultValue;
  return node.type === 'boolean' ? Number(node.value) : getNumberValue(node);
}

/** As `readNumber`, for a switch: every number but 0 is true. */
export function readFlag(node: FormulaNode, defaultValue: boolean): boolean | null {
  const value = readNumber(node, Number(defaultValue));
  return value === null ? null : value !== 0;
}

export function isEmptyString(node: FormulaNode): boolean {
  return node.type === 'string' && node.value === '';
}

export function isSameTree(first: FormulaNode, second: FormulaNode): boolean {
  return first === second || printFormula(first, 'excel') === printFormula(second, 'excel');
}

/** `operands` must not be empty. */
export function joinChain(operands: FormulaNode[], operator: BinaryOperator): FormulaNode {
  return operands
    .flatMap((operand) => listOperands(operand, operator))
    .reduce((left, right) => createBinary(operator, left, right));
}

/** True if each element of `node` is TRUE, FALSE, 1 or 0. */
export function isCondition(node: FormulaNode): boolean {
  return listOperands(node, '*').every(
    (factor) =>
      isComparison(factor) || (factor.type === 'call' && PREDICATE_PATTERN.test(factor.name)),
  );
}

/** True if `node` is certainly a date; the content of a cell is unknown. */
export function isDate(node: FormulaNode): boolean {
  if (node.type === 'call') return DATE_FUNCTIONS.includes(node.name);
  const isOffset = node.type === 'binary' && ['+', '-'].includes(node.operator);
  return isOffset && isDate(node.left) && readNumber(node.right) !== null;
}

export function findRandomCalls(tree: FormulaNode): CallNode[] {
  return findCalls(tree, ['RAND', 'RANDBETWEEN', 'RANDARRAY']);
}

/** Removes the `--` that converts a condition to a number. */
export function removeCoercion(node: FormulaNode): FormulaNode {
  const operand = node.type === 'unary' && node.operator === '-' ? node.operand : null;
  return operand?.type === 'unary' && operand.operator === '-' ? operand.operand : node;
}

/** Returns null if `nodes` has an odd length. */
export function splitPairs(nodes: FormulaNode[]): [FormulaNode, FormulaNode][] | null {
  const [first, second, ...remainingNodes] = nodes;
  if (!first) return [];
  const remainingPairs = splitPairs(remainingNodes);
  return second && remainingPairs ? [[first, second], ...remainingPairs] : null;
}

/** Returns null unless `convert` succeeds for every item. */
export function convertAll<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result | null,
): Result[] | null {
  const results = items.map((item) => convert(item)).filter((result) => result !== null);
  return results.length === items.length ? results : null;
}
