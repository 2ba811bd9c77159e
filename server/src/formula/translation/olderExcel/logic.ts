import { isFunctionAvailable } from '../../catalog/catalog.ts';
import { getCriteria } from '../../catalog/parameters.ts';
import { createBinary } from '../../syntax/builders.ts';
import { listOperands } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { resolveVariables } from '../../syntax/scopes.ts';
import { isSameTree, joinChain, readFlag, splitPairs } from '../engine/operands.ts';
import {
  compileCallRewrites,
  restrictToMissingFunctions,
  type CallRewrite,
  type Rewrite,
} from '../engine/rewrite.ts';
import { isArray } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { convertCriteria } from '../common/criteria.ts';

type Branch = [condition: FormulaNode, result: FormulaNode];

function buildNestedIf(branches: Branch[], defaultResult: FormulaNode): FormulaNode {
  return branches.reduceRight(
    (otherwise, [condition, result]) =>
      condition.type !== 'empty' && readFlag(condition, false)
        ? result
        : buildTree`IF(${condition},${result},${otherwise})`,
    defaultResult,
  );
}

/** AGGREGATE skips the errors that the division leaves in the rows that do not match. */
function createExtremeRewrite(aggregateFunctionNumber: number): CallRewrite {
  return ([values], { call }) => {
    const conditions = !getCriteria(call).some(isArray) && convertCriteria(call.args.slice(1));
    if (!conditions) return null;

    const numberTest = buildTree`ISNUMBER(${values})`;
    const otherTests = conditions
      .flatMap((condition) => listOperands(condition, '*'))
      .filter((test) => !isSameTree(test, numberTest));
    const include = joinChain([...otherTests, numberTest], '*');
    return buildTree`IFERROR(AGGREGATE(${aggregateFunctionNumber},6,${values}/${include},1),0)`;
  };
}

export const LOGIC_REWRITE = restrictToMissingFunctions(
  compileCallRewrites({
    IFS(_, { call }) {
      const branches = splitPairs(call.args);
      return branches && buildNestedIf(branches, buildTree`NA()`);
    },

    SWITCH([value], { call }) {
      const defaultResult = call.args.length % 2 === 0 ? call.args.at(-1) : undefined;
      const cases = splitPairs(call.args.slice(1, defaultResult && -1));
      const branches = cases?.map(([caseValue, result]): Branch => [
        createBinary('=', value, caseValue),
        result,
      ]);
      return branches ? buildNestedIf(branches, defaultResult ?? buildTree`NA()`) : null;
    },

    MAXIFS: createExtremeRewrite(14),
    MINIFS: createExtremeRewrite(15),
  }),
);

/** Replaces each LET with its body, and each variable with its value. */
export const inlineVariables: Rewrite = (node, { dialect, root }) => {
  if (isFunctionAvailable('LET', dialect)) return null;
  if (node.type === 'name') return resolveVariables(root).get(node) ?? null;
  return node.type === 'call' && node.name === 'LET' ? (node.args.at(-1) ?? null) : null;
};
