import { createCall, createEmpty, createNumber } from '../../../formula/syntax/builders.ts';
import { getNumberValue } from '../../../formula/syntax/literals.ts';
import type { CallNode, FormulaNode, ReferenceNode } from '../../../formula/syntax/nodes.ts';
import { mapTree } from '../../../formula/syntax/traverse.ts';

/** The one-based `position`th column or row of `table`. */
function sliceTable(table: ReferenceNode, axis: 'column' | 'row', position: number): FormulaNode {
  const coordinate = { isAbsolute: true, index: (table.start[axis]?.index ?? 1) + position - 1 };
  return {
    ...table,
    start: { ...table.start, [axis]: coordinate },
    end: { ...table.end, [axis]: coordinate },
  };
}

function createLookup(args: FormulaNode[], isApproximate: boolean): FormulaNode {
  return createCall('XLOOKUP', isApproximate ? [...args, createEmpty(), createNumber(-1)] : args);
}

function normalizeCall(call: CallNode): FormulaNode {
  const [key, keys, third, fourth] = call.args;
  if (!key || keys?.type !== 'reference' || !third) return call;

  if (call.name === 'LOOKUP') return createLookup([key, keys, third], true);
  if (call.name === 'MATCH')
    return createLookup([key, keys, createEmpty()], getNumberValue(third) !== 0);

  const position = getNumberValue(third);
  if (!/^[VH]LOOKUP$/.test(call.name) || position === null) return call;

  const axis = call.name === 'VLOOKUP' ? 'column' : 'row';
  const args = [key, sliceTable(keys, axis, 1), sliceTable(keys, axis, position)];
  return createLookup(args, fourth?.type === 'boolean' && fourth.value);
}

/** Writes every lookup as XLOOKUP, which names only the ranges that it reads. For analysis only. */
export function normalizeLookups(tree: FormulaNode): FormulaNode {
  return mapTree(tree, (node) => (node.type === 'call' ? normalizeCall(node) : node));
}
