import { CANONICAL_DIALECT } from '../../dialect.ts';
import { isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { readNumber } from '../engine/operands.ts';
import { compilePatterns, reversePatterns } from '../engine/pattern.ts';
import { applyRewrites, compileCallRewrites } from '../engine/rewrite.ts';
import { buildTree } from '../engine/template.ts';
import { COMMON_TEXT_REWRITE_TO_CANONICAL } from '../common/textFunctions.ts';
import { DURATION_REWRITES_TO_CANONICAL } from './durations.ts';
import { EQUIVALENT_FORMS } from './equivalents.ts';
import { convertReferencesToCanonical, resolveCurrentRow } from './references.ts';

const FUNCTION_REWRITES = compilePatterns([
  ...reversePatterns(EQUIVALENT_FORMS),
  ['DAYNAME(date)', 'TEXT(date,"dddd")'],
  ['MONTHNAME(MONTH(date))', 'TEXT(date,"mmmm")'],
  ['MONTHNAME(month)', 'TEXT(DATE(2000,month,1),"mmmm")'],
  ['TEXTBETWEEN(text,opening,closing)', 'TEXTBEFORE(TEXTAFTER(text,opening),closing)'],
  ['COUNTMATCHES(text,REGEX(pattern))', 'IFERROR(COLUMNS(TOROW(REGEXEXTRACT(text,pattern,1))),0)'],
  ['ISNUMBERORDATE(value)', 'ISNUMBER(value)'],
  ['PLAINTEXT(value)', 'value&""'],
]);

const rewriteCalls = compileCallRewrites({
  'LAMBDA.APPLY': ([callee], { call }) => ({
    type: 'invocation',
    callee,
    args: call.args.slice(1),
  }),

  'REGEX.EXTRACT'([text, pattern, occurrence, group]) {
    if (readNumber(occurrence, 1) !== 1) return null;
    if (isOmitted(group) || readNumber(group) === 0) {
      return buildTree`REGEXEXTRACT(${text},${pattern})`;
    }
    return buildTree`INDEX(REGEXEXTRACT(${text},${pattern},2),1,${group})`;
  },
});

const REWRITES = [
  ...FUNCTION_REWRITES,
  ...DURATION_REWRITES_TO_CANONICAL,
  COMMON_TEXT_REWRITE_TO_CANONICAL,
  rewriteCalls,
];

export function translateFromNumbers(tree: FormulaNode): FormulaNode {
  const rewrittenTree = applyRewrites(resolveCurrentRow(tree), REWRITES, CANONICAL_DIALECT);
  return convertReferencesToCanonical(rewrittenTree);
}
