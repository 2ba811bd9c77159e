import { createCall } from '../../syntax/builders.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { joinChain } from '../engine/operands.ts';
import type { Rewrite } from '../engine/rewrite.ts';
import { isArray } from '../engine/sizes.ts';
import { listConstantElements } from './sequences.ts';

/** For each function, the index of its first criterion; every second argument after it is one. */
const FIRST_CRITERION_INDEXES: Record<string, number> = {
  COUNTIF: 1,
  COUNTIFS: 1,
  SUMIFS: 2,
  AVERAGEIFS: 2,
  MAXIFS: 2,
  MINIFS: 2,
};
const FUNCTIONS_WITH_ONE_SELECTOR = ['SUMIF', 'AVERAGEIF', 'LARGE', 'SMALL'];

/** Returns the indexes of the criteria or ranks of `node` that are arrays. */
export function findArraySelectors(node: FormulaNode): number[] {
  if (node.type !== 'call') return [];
  const firstIndex = FIRST_CRITERION_INDEXES[node.name];

  function isSelector(index: number): boolean {
    if (firstIndex !== undefined) return index >= firstIndex && (index - firstIndex) % 2 === 0;
    return index === 1 && node.type === 'call' && FUNCTIONS_WITH_ONE_SELECTOR.includes(node.name);
  }
  return node.args.flatMap((argument, index) =>
    isSelector(index) && isArray(argument) ? [index] : [],
  );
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
