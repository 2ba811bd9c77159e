import { createArray, createString } from '../../syntax/builders.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { matchCall, readFlag } from '../engine/operands.ts';
import { compileCallRewrites, type CallRewrite } from '../engine/rewrite.ts';
import { isArray } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { rejectNode } from '../engine/TranslationError.ts';
import { countCaptureGroups, extractCaseMode } from '../common/regularExpressions.ts';

/** Excel's regular expression functions convert a number to text themselves. */
function removeTextConversion(text: FormulaNode): FormulaNode {
  return matchCall(text, 'TO_TEXT')?.[0] ?? text;
}

function splitDelimiter(delimiter: FormulaNode): FormulaNode | null {
  if (matchCall(delimiter, 'CHAR')) return delimiter;
  if (delimiter.type !== 'string') return null;
  const characters = [...new Set(delimiter.value)];
  return characters.length > 1 ? createArray([characters.map(createString)]) : delimiter;
}

const rewriteSplit: CallRewrite = ([text, delimiter, splitByEach, removeEmpty]) => {
  const splitsByEach = readFlag(splitByEach, true);
  const removesEmpty = readFlag(removeEmpty, true);
  const delimiters = splitsByEach ? splitDelimiter(delimiter) : delimiter;
  if (!delimiters || splitsByEach === null || removesEmpty === null || isArray(text)) return null;

  const parts = removesEmpty
    ? buildTree`TEXTSPLIT(${text},${delimiters},,TRUE)`
    : buildTree`TEXTSPLIT(${text},${delimiters})`;

  // SPLIT converts each part that looks like a number; TEXTSPLIT returns text.
  return buildTree`IFERROR(VALUE(${parts}),${parts})`;
};

export const TEXT_REWRITE = compileCallRewrites({
  SPLIT: rewriteSplit,

  REGEXMATCH([source, sourcePattern]) {
    const text = removeTextConversion(source);
    const { pattern, ignoresCase } = extractCaseMode(sourcePattern);
    return ignoresCase
      ? buildTree`REGEXTEST(${text},${pattern},1)`
      : buildTree`REGEXTEST(${text},${pattern})`;
  },

  REGEXEXTRACT([source, sourcePattern], { call }) {
    const text = removeTextConversion(source);
    const { pattern, ignoresCase } = extractCaseMode(sourcePattern);
    const mode = (countCaptureGroups(pattern) ?? rejectNode(call)) > 0 ? 2 : 0;
    if (ignoresCase) return buildTree`REGEXEXTRACT(${text},${pattern},${mode},1)`;
    return mode === 0
      ? buildTree`REGEXEXTRACT(${text},${pattern})`
      : buildTree`REGEXEXTRACT(${text},${pattern},${mode})`;
  },

  REGEXREPLACE([source, sourcePattern, replacement]) {
    const text = removeTextConversion(source);
    const { pattern, ignoresCase } = extractCaseMode(sourcePattern);
    return ignoresCase
      ? buildTree`REGEXREPLACE(${text},${pattern},${replacement},0,1)`
      : buildTree`REGEXREPLACE(${text},${pattern},${replacement})`;
  },
});
