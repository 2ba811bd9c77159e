import { getCriteria } from '../catalog/parameters.ts';
import { createCall, createNumber } from '../syntax/builders.ts';
import { isConstant, isOmitted } from '../syntax/literals.ts';
import type { BinaryNode, CallNode, FormulaNode } from '../syntax/nodes.ts';
import { mapTree } from '../syntax/traverse.ts';
import { DETACH_ARRAY_NAME } from './DetachArrayFunction.ts';

function detachArray(node: FormulaNode): FormulaNode {
  return createCall(DETACH_ARRAY_NAME, [node]);
}

/** The engine's SUM and AVERAGE would use one element of a sum of two arrays. */
function detachAddition(node: BinaryNode): FormulaNode {
  return node.operator === '+' ? detachArray(node) : node;
}

/**
 * The engine's COUNTIFS would use one element of a computed array of criteria, and its functions
 * for several criteria read an empty criterion cell as "is empty", where Excel reads it as 0.
 */
function rewriteCriteria(call: CallNode): FormulaNode {
  const criteria = getCriteria(call);
  const args = call.args.map((argument) => {
    if (!criteria.includes(argument) || isConstant(argument) || isOmitted(argument))
      return argument;
    const isBlank = createCall('ISBLANK', [argument]);
    return detachArray(createCall('IF', [isBlank, createNumber(0), argument]));
  });
  return { ...call, args };
}

function toMatchType(isApproximate: FormulaNode | undefined): FormulaNode {
  if (!isApproximate) return createNumber(1);
  if (isApproximate.type === 'empty') return createNumber(0);
  return createCall('IF', [isApproximate, createNumber(1), createNumber(0)]);
}

/** The engine's VLOOKUP and HLOOKUP return 0 for an empty cell, which `&""` and `=""` reveal. */
function toIndexMatch(call: CallNode): FormulaNode {
  const [key, table, index, isApproximate] = call.args;
  if (!key || !table || !index || index.type === 'array') return call;

  function createIndex(array: FormulaNode, along: FormulaNode, across: FormulaNode): FormulaNode {
    const indexes = call.name === 'VLOOKUP' ? [along, across] : [across, along];
    return createCall('INDEX', [array, ...indexes]);
  }

  const keys = createIndex(table, createNumber(0), createNumber(1));
  return createIndex(table, createCall('MATCH', [key, keys, toMatchType(isApproximate)]), index);
}

/** Replaces the calls on which the engine differs from Excel without reporting an error. */
export function applyEngineWorkarounds(tree: FormulaNode): FormulaNode {
  return mapTree(tree, (node) => {
    if (node.type === 'binary') return detachAddition(node);
    if (node.type !== 'call') return node;
    if (node.name.endsWith('IFS')) return rewriteCriteria(node);
    return node.name === 'VLOOKUP' || node.name === 'HLOOKUP' ? toIndexMatch(node) : node;
  });
}
