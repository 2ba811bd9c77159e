import { getCriteria } from '../../catalog/parameters.ts';
import { createCall } from '../../syntax/builders.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { joinChain } from '../engine/operands.ts';
import type { Rewrite } from '../engine/rewrite.ts';
import { isArray } from '../engine/sizes.ts';
import { listConstantElements } from './sequences.ts';

/** Returns the indexes of the criteria, or of the rank of LARGE or SMALL, that are arrays. */
export function findArraySelectors(node: FormulaNode): number[] {
  if (node.type !== 'call') return [];
  const hasRank = node.name === 'LARGE' || node.name === 'SMALL';
  const selectors = hasRank ? node.args.slice(1) : getCriteria(node);
  return selectors.filter(isArray).map((selector) => node.args.lastIndexOf(selector));
}

function unrollCall(node: FormulaNode): FormulaNode[] | null {
  const [index, ...otherIndexes] = findArraySelectors(node);
  if (node.type !== 'call' || index === undefined || otherIndexes.length > 0) return null;

  const selector = node.args[index];
  const elements = selector && listConstantElements(selector);
  return elements?.map((element) => createCall(node.name, node.args.with(index, element))) ?? null;
}

/** `SUM(SUMIFS(B:B,A:A,{"a","b"}))` and `AVERAGE(LARGE(B:B,SEQUENCE(3)))` without an array. */
export function createUnrollingRewrite(isUnrolled: (functionName: string) => boolean): Rewrite {
  return (node) => {
    if (node.type !== 'call' || node.args.length !== 1) return null;
    const [operand] = node.args;
    const terms = operand?.type === 'call' && isUnrolled(operand.name) && unrollCall(operand);
    if (!terms) return null;

    if (node.name === 'SUM' || node.name === 'SUMPRODUCT') return joinChain(terms, '+');
    return ['AVERAGE', 'MAX', 'MIN'].includes(node.name) ? createCall(node.name, terms) : null;
  };
}
