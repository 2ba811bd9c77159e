import type { CallNode, FormulaNode, NameNode } from './nodes.ts';
import { findNodes } from './traverse.ts';

/** The argument that takes a function, as an index for `Array.prototype.at`. */
const FUNCTION_ARGUMENT_INDEXES = new Map([
  ['BYCOL', 1],
  ['BYROW', 1],
  ['GROUPBY', 2],
  ['MAKEARRAY', 2],
  ['MAP', -1],
  ['PIVOTBY', 3],
  ['REDUCE', -1],
  ['SCAN', -1],
]);

export function getFunctionArgument(call: CallNode): FormulaNode | undefined {
  const index = FUNCTION_ARGUMENT_INDEXES.get(call.name);
  return index === undefined ? undefined : call.args.at(index);
}

/** Returns the bare names that `call` takes as functions, such as SUM in `BYROW(A2:C9,SUM)`. */
export function getFunctionValues(call: CallNode): NameNode[] {
  const argument = getFunctionArgument(call);
  if (!argument) return [];
  const isList = argument.type === 'call' && ['HSTACK', 'VSTACK'].includes(argument.name);
  return (isList ? argument.args : [argument]).filter((node) => node.type === 'name');
}

export function findFunctionValues(tree: FormulaNode): NameNode[] {
  return findNodes(tree, 'call').flatMap(getFunctionValues);
}
