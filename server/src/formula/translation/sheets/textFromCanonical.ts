import { isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { joinChain, readFlag, readNumber } from '../engine/operands.ts';
import { compileCallRewrites, type CallRewrite } from '../engine/rewrite.ts';
import { isArray, isScalar } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { rejectNode } from '../engine/TranslationError.ts';
import {
  applyCaseMode,
  countCaptureGroups,
  removeCaptureGroups,
} from '../common/regularExpressions.ts';
import { TEXT_EXTRACTION_REWRITES } from '../common/textExtraction.ts';

const WHOLE_MATCH_MODE = 0;
const CAPTURE_GROUPS_MODE = 2;

/** Sheets' regular expression functions reject a number, which Excel's convert to text. */
function convertToText(value: FormulaNode): FormulaNode {
  const isText = value.type === 'string' || (value.type === 'binary' && value.operator === '&');
  return isText ? value : buildTree`TO_TEXT(${value})`;
}

const rewriteTextSplit: CallRewrite = (args) => {
  const [text, columnDelimiter, rowDelimiter, ignoreEmpty, matchMode] = args;
  const isVertical = isOmitted(columnDelimiter);
  const delimiter = isVertical ? rowDelimiter : columnDelimiter;
  const ignoresEmpty = readFlag(ignoreEmpty, false);
  if (ignoresEmpty === null || readFlag(matchMode, false) !== false) return null;
  if (isArray(text) || !isScalar(delimiter)) return null;
  if (!isVertical && !isOmitted(rowDelimiter)) return null;

  const parts = ignoresEmpty
    ? buildTree`SPLIT(${text},${delimiter},FALSE)`
    : buildTree`SPLIT(${text},${delimiter},FALSE,FALSE)`;
  return isVertical ? buildTree`TRANSPOSE(${parts})` : parts;
};

/** Sheets returns the capture groups if the pattern has any, and the whole match otherwise. */
function adaptExtractionPattern(pattern: FormulaNode, mode: number | null): FormulaNode | null {
  if (mode === WHOLE_MATCH_MODE) return removeCaptureGroups(pattern);
  return mode === CAPTURE_GROUPS_MODE && countCaptureGroups(pattern) !== 0 ? pattern : null;
}

export const TEXT_REWRITE = compileCallRewrites({
  ...TEXT_EXTRACTION_REWRITES,

  TEXTSPLIT: rewriteTextSplit,

  CONCAT: (_, { call }) =>
    call.args.length > 1 && call.args.every(isScalar)
      ? joinChain(call.args, '&')
      : buildTree`CONCATENATE(${call.args})`,

  REGEXTEST([text, pattern, caseMode]) {
    const fullPattern = applyCaseMode(pattern, caseMode);
    return fullPattern && buildTree`REGEXMATCH(${convertToText(text)},${fullPattern})`;
  },

  REGEXEXTRACT([text, pattern, mode, caseMode], { call }) {
    const adaptedPattern = adaptExtractionPattern(pattern, readNumber(mode, WHOLE_MATCH_MODE));
    const fullPattern = adaptedPattern && applyCaseMode(adaptedPattern, caseMode);
    if (!fullPattern) return rejectNode(call);
    return buildTree`REGEXEXTRACT(${convertToText(text)},${fullPattern})`;
  },

  REGEXREPLACE([text, pattern, replacement, occurrence, caseMode], { call }) {
    const fullPattern = applyCaseMode(pattern, caseMode);
    if (!fullPattern || readNumber(occurrence, 0) !== 0) return rejectNode(call);
    return buildTree`REGEXREPLACE(${convertToText(text)},${fullPattern},${replacement})`;
  },
});
