import { isFunctionAvailable } from '../../catalog/catalog.ts';
import type { Dialect } from '../../dialect.ts';
import { isSpilling } from '../../rules/arrayEvaluation.ts';
import { createCall } from '../../syntax/builders.ts';
import { isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { findNodes } from '../../syntax/traverse.ts';
import { readFlag, readNumber } from '../engine/operands.ts';
import { compilePatterns } from '../engine/pattern.ts';
import { anchorReferences } from '../engine/ranges.ts';
import {
  applyPasses,
  compileCallRewrites,
  type CallRewrite,
  type Rewrite,
} from '../engine/rewrite.ts';
import { isScalar } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { rejectNode } from '../engine/TranslationError.ts';
import { countCaptureGroups } from '../common/regularExpressions.ts';
import { TEXT_EXTRACTION_REWRITES } from '../common/textExtraction.ts';
import { COMMON_TEXT_REWRITE_FROM_CANONICAL } from '../common/textFunctions.ts';
import { createUnrollingRewrite } from '../common/unrolling.ts';
import { CONDITIONAL_SUM_REWRITE } from './conditionalSums.ts';
import { convertDateDifferences, DURATION_REWRITES_FROM_CANONICAL } from './durations.ts';
import { EQUIVALENT_FORMS } from './equivalents.ts';
import { NOT_AVAILABLE_REWRITE } from './notAvailable.ts';
import { convertReferencesFromCanonical } from './references.ts';
import { rewriteTextFormat } from './textFormats.ts';

/** Numbers has these functions under the names that Excel used before 2010. */
const LEGACY_NAMES: Record<string, string> = {
  'STDEV.S': 'STDEV',
  'STDEV.P': 'STDEVP',
  'VAR.S': 'VAR',
  'VAR.P': 'VARP',
  'RANK.EQ': 'RANK',
  'MODE.SNGL': 'MODE',
  'PERCENTILE.INC': 'PERCENTILE',
  'PERCENTRANK.INC': 'PERCENTRANK',
  'QUARTILE.INC': 'QUARTILE',
  'COVARIANCE.P': 'COVAR',
  'FORECAST.LINEAR': 'FORECAST',
  'NORM.DIST': 'NORMDIST',
  'NORM.INV': 'NORMINV',
  'NORM.S.INV': 'NORMSINV',
  'BINOM.DIST': 'BINOMDIST',
  'POISSON.DIST': 'POISSON',
  'EXPON.DIST': 'EXPONDIST',
  'CONFIDENCE.NORM': 'CONFIDENCE',
  'T.TEST': 'TTEST',
  'Z.TEST': 'ZTEST',
  'CHISQ.TEST': 'CHITEST',
  PEARSON: 'CORREL',
};

const FUNCTION_REWRITES = compilePatterns([
  ...EQUIVALENT_FORMS,
  ['CEILING.MATH(value)', '-INT(-value)'],
  ['CEILING.MATH(value,multiple)', '-INT(-value/ABS(multiple))*ABS(multiple)'],
  ['FLOOR.MATH(value)', 'INT(value)'],
  ['FLOOR.MATH(value,multiple)', 'INT(value/ABS(multiple))*ABS(multiple)'],
  ['WEEKNUM(date,21)', 'ISOWEEKNUM(date)'],
  ['WEEKNUM(date,11)', 'WEEKNUM(date,2)'],
  ['WEEKDAY(date,11)', 'WEEKDAY(date,2)'],
  ['WEEKDAY(date,17)', 'WEEKDAY(date,1)'],
  ['NORM.S.DIST(value,TRUE)', 'NORMSDIST(value)'],
  ['RSQ(first,second)', 'CORREL(first,second)^2'],
  ['RRI(periods,present,future)', '(future/present)^(1/periods)-1'],
  ['ISNONTEXT(value)', 'NOT(ISTEXT(value))'],
  // Numbers' LOOKUP does not skip errors, on which this idiom for the last match relies.
  ['LOOKUP(2,1/(keys=value),results)', 'XLOOKUP(value,keys,results,,0,-1)'],
  ['LOOKUP(2,1/condition,results)', 'XLOOKUP(TRUE,condition*1<>0,results,,0,-1)'],
  ['NUMBERVALUE(text)', 'VALUE(text)'],
  ['PERCENTOF(subset,values)', 'SUM(subset)/SUM(values)'],
]);

const SCALAR_REWRITES = compilePatterns(
  [['XOR(first,second)', 'NOT(first)<>NOT(second)']],
  isScalar,
);

const renameFunction: Rewrite = (node) => {
  const legacyName = node.type === 'call' && LEGACY_NAMES[node.name];
  return legacyName ? createCall(legacyName, node.args) : null;
};

const applyLambda: Rewrite = (node) =>
  node.type === 'invocation' ? createCall('LAMBDA.APPLY', [node.callee, ...node.args]) : null;

/** Numbers' TEXTBEFORE and TEXTAFTER take an occurrence only, and may ignore case. */
function createExtractionRewrite(name: 'TEXTBEFORE' | 'TEXTAFTER'): CallRewrite {
  return (args, context) => {
    const [text, delimiter, instance, matchMode, matchEnd, notFoundValue] = args;
    const hasNoCase = delimiter.type === 'string' && !/\p{L}/u.test(delimiter.value);
    const usesModes = [matchMode, matchEnd].some((mode) => readFlag(mode, false) !== false);
    if (!hasNoCase || usesModes) {
      return TEXT_EXTRACTION_REWRITES[name](args, context) ?? rejectNode(context.call);
    }
    const call = createCall(name, isOmitted(instance) ? [text, delimiter] : args.slice(0, 3));
    return isOmitted(notFoundValue) ? call : buildTree`IFERROR(${call},${notFoundValue})`;
  };
}

const rewriteTextCalls = compileCallRewrites({
  TEXT: rewriteTextFormat,
  TEXTBEFORE: createExtractionRewrite('TEXTBEFORE'),
  TEXTAFTER: createExtractionRewrite('TEXTAFTER'),

  REGEXEXTRACT([text, pattern, mode], { call }) {
    const isSingleGroup = readNumber(mode) === 2 && countCaptureGroups(pattern) === 1;
    if (!isSingleGroup || call.args.length > 3) return null;
    return buildTree`REGEX.EXTRACT(${text},${pattern},1,1)`;
  },
});

const PASSES = [
  [NOT_AVAILABLE_REWRITE, CONDITIONAL_SUM_REWRITE, createUnrollingRewrite(() => true)],
  [
    ...FUNCTION_REWRITES,
    ...SCALAR_REWRITES,
    ...DURATION_REWRITES_FROM_CANONICAL,
    renameFunction,
    applyLambda,
    rewriteTextCalls,
    COMMON_TEXT_REWRITE_FROM_CANONICAL,
  ],
];

export function translateToNumbers(canonicalTree: FormulaNode, dialect: Dialect): FormulaNode {
  const rewrittenTree = convertDateDifferences(applyPasses(canonicalTree, PASSES, dialect));

  // A missing function explains a refusal better than a reference among its arguments does.
  const missingCall = findNodes(rewrittenTree, 'call').find(
    ({ name }) => !isFunctionAvailable(name, dialect),
  );
  const tree = missingCall
    ? rejectNode(missingCall)
    : convertReferencesFromCanonical(rewrittenTree);

  // `B*H1` computes the current row only, so the user fills it down and H1 must not move.
  const losesSpill = isSpilling(canonicalTree, 'excel') && !isSpilling(tree, 'numbers');
  return losesSpill ? anchorReferences(tree) : tree;
}
