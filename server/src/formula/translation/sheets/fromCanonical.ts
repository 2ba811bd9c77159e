import type { Dialect } from '../../dialect.ts';
import { findUnevaluatedArrayOperations } from '../../rules/arrayEvaluation.ts';
import { createNumber } from '../../syntax/builders.ts';
import { isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { compilePatterns } from '../engine/pattern.ts';
import { isOpenEnded } from '../engine/ranges.ts';
import { applyPasses, compileCallRewrites, type Rewrite } from '../engine/rewrite.ts';
import { isComputedArray, isSingleColumn } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { COMMON_TEXT_REWRITE_FROM_CANONICAL } from '../common/textFunctions.ts';
import { createUnrollingRewrite } from '../common/unrolling.ts';
import { ARRAY_REWRITES, NON_ITERATING_FUNCTIONS } from './arraysFromCanonical.ts';
import { TEXT_REWRITE } from './textFromCanonical.ts';

const DISTINCT_COUNT_REWRITES = compilePatterns(
  [
    ['IFERROR(ROWS(UNIQUE(FILTER(values,values<>""))),0)', 'COUNTUNIQUE(values)'],
    ['ROWS(UNIQUE(FILTER(values,values<>"")))', 'COUNTUNIQUE(values)'],
    ['COUNTA(UNIQUE(FILTER(values,values<>"")))', 'COUNTUNIQUE(values)'],
    // Excel counts the empty cell among the unique values, and Sheets' COUNTA does not.
    ['COUNTA(UNIQUE(values))', 'ROWS(UNIQUE(values))'],
  ],
  (values) => isSingleColumn(values) && !isComputedArray(values),
);

const FUNCTION_REWRITES = compilePatterns([
  ['NUMBERVALUE(text)', 'VALUE(text)'],
  ['PERCENTOF(subset,values)', 'SUM(subset)/SUM(values)'],
  ['AGGREGATE(14,6,values,rank)', 'LARGE(IFERROR(values,""),rank)'],
  ['AGGREGATE(15,6,values,rank)', 'SMALL(IFERROR(values,""),rank)'],
  ['WEEKDAY(date,11)', 'WEEKDAY(date,2)'],
  ['WEEKDAY(date,17)', 'WEEKDAY(date,1)'],
]);

/** An empty result argument gives 0 in Excel and an empty cell in Sheets. */
const fillEmptyResults = compileCallRewrites({
  IF(_, { call }) {
    if (!call.args.some(isOmitted)) return null;
    return buildTree`IF(${call.args.map((value) => (isOmitted(value) ? createNumber(0) : value))})`;
  },
});

const openRange: Rewrite = (node) =>
  isOpenEnded(node) ? { ...node, end: { column: node.end.column } } : null;

const PASSES = [
  [createUnrollingRewrite((functionName) => NON_ITERATING_FUNCTIONS.includes(functionName))],
  [
    ...DISTINCT_COUNT_REWRITES,
    ...FUNCTION_REWRITES,
    ...ARRAY_REWRITES,
    TEXT_REWRITE,
    COMMON_TEXT_REWRITE_FROM_CANONICAL,
    fillEmptyResults,
    openRange,
  ],
];

export function translateToSheets(canonicalTree: FormulaNode, dialect: Dialect): FormulaNode {
  const tree = applyPasses(canonicalTree, PASSES, dialect);
  const needsArrayFormula = findUnevaluatedArrayOperations(tree, 'sheets').length > 0;
  return needsArrayFormula ? buildTree`ARRAYFORMULA(${tree})` : tree;
}
