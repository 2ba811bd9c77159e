import { isFunctionAvailable } from '../../catalog/catalog.ts';
import type { Dialect } from '../../dialect.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { compilePatterns } from '../engine/pattern.ts';
import { applyPasses, restrictToMissingFunctions } from '../engine/rewrite.ts';
import { isArray } from '../engine/sizes.ts';
import { createUnrollingRewrite } from '../common/unrolling.ts';
import { ARRAY_REWRITE } from './arrays.ts';
import { convertToFillDown } from './fillDown.ts';
import { rewriteListSummary } from './listSummaries.ts';
import { inlineVariables, LOGIC_REWRITE } from './logic.ts';
import { LOOKUP_REWRITE } from './lookups.ts';
import { TEXT_REWRITES } from './text.ts';

/** Shorter forms of what the list rewrites would produce. */
const LIST_SHORTCUTS = compilePatterns([
  ['IFERROR(ROWS(UNIQUE(FILTER(values,values<>""))),0)', 'ROWS(UNIQUE(FILTER(values,values<>"")))'],
  ['COUNTA(UNIQUE(FILTER(values,values<>"")))', 'ROWS(UNIQUE(FILTER(values,values<>"")))'],
]);

const FUNCTION_REWRITES = compilePatterns([
  ['PERCENTOF(subset,values)', 'SUM(subset)/SUM(values)'],
]);

const PASSES_WITHOUT_SPILLING = [
  [inlineVariables],
  [
    ...LIST_SHORTCUTS,
    createUnrollingRewrite((functionName) => ['LARGE', 'SMALL'].includes(functionName)),
  ],
];

const PASSES = [
  [rewriteListSummary],
  [
    LOOKUP_REWRITE,
    LOGIC_REWRITE,
    ARRAY_REWRITE,
    ...TEXT_REWRITES,
    ...FUNCTION_REWRITES.map(restrictToMissingFunctions),
  ],
];

/** Each rewrite applies only if the user's version lacks its function. */
export function translateToExcel(canonicalTree: FormulaNode, dialect: Dialect): FormulaNode {
  const canSpill = isFunctionAvailable('SEQUENCE', dialect);
  if (canSpill) return applyPasses(canonicalTree, PASSES, dialect);

  const tree = applyPasses(canonicalTree, PASSES_WITHOUT_SPILLING, dialect);
  return applyPasses(isArray(tree) ? convertToFillDown(tree) : tree, PASSES, dialect);
}
