import type { FormulaNode } from '../../syntax/nodes.ts';
import { joinChain, readFlag, readNumber, type Arguments } from '../engine/operands.ts';
import type { CallRewrite } from '../engine/rewrite.ts';
import { isScalar } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { handleNotFound } from './errorValues.ts';
import { escapeWildcards } from './wildcards.ts';

function buildLength(text: FormulaNode): FormulaNode {
  if (text.type !== 'string') return buildTree`LEN(${text})`;
  return buildTree`${text.value.length}`;
}

export function buildOccurrenceCount(text: FormulaNode, delimiter: FormulaNode): FormulaNode {
  const removedLength = buildTree`LEN(${text})-LEN(SUBSTITUTE(${text},${delimiter},""))`;
  const length = buildLength(delimiter);
  return readNumber(length) === 1 ? removedLength : buildTree`${removedLength}/${length}`;
}

/** Marks one occurrence with a control character, which cell text does not contain. */
export function buildOccurrencePosition(
  text: FormulaNode,
  delimiter: FormulaNode,
  occurrence: FormulaNode,
): FormulaNode {
  return buildTree`FIND(CHAR(1),SUBSTITUTE(${text},${delimiter},CHAR(1),${occurrence}))`;
}

/** Returns the position of the delimiter that TEXTBEFORE or TEXTAFTER selects with `args`. */
function buildDelimiterPosition(args: Arguments): FormulaNode | null {
  const [source, delimiter, instanceNumber, matchMode, matchEnd] = args;
  const instance = readNumber(instanceNumber, 1);
  const ignoresCase = readFlag(matchMode, false);
  const matchesEnd = readFlag(matchEnd, false);
  if (!instance || ignoresCase === null || matchesEnd === null || !isScalar(delimiter)) return null;
  if ((ignoresCase && instance !== 1) || (matchesEnd && instance < 0)) return null;

  const text = matchesEnd ? joinChain([source, delimiter], '&') : source;
  if (ignoresCase) return buildTree`SEARCH(${escapeWildcards(delimiter)},${text})`;
  if (instance === 1) return buildTree`FIND(${delimiter},${text})`;
  if (instance > 1) return buildOccurrencePosition(text, delimiter, instanceNumber);

  const count = buildOccurrenceCount(text, delimiter);
  if (instance === -1) return buildOccurrencePosition(text, delimiter, count);

  // Sheets replaces all occurrences for 0, whereas -1 is an error in every program.
  const occurrence = buildTree`${count}-${-instance - 1}`;
  const positiveOccurrence = buildTree`IF(${occurrence}>0,${occurrence},-1)`;
  return buildOccurrencePosition(text, delimiter, positiveOccurrence);
}

/** TEXTBEFORE and TEXTAFTER through functions that every program has. */
export const TEXT_EXTRACTION_REWRITES = {
  TEXTBEFORE(args, { root }) {
    const [text, , , , , notFoundValue] = args;
    const position = buildDelimiterPosition(args);
    return position && handleNotFound(buildTree`LEFT(${text},${position}-1)`, notFoundValue, root);
  },

  TEXTAFTER(args, { root }) {
    const [text, delimiter, , , , notFoundValue] = args;
    const position = buildDelimiterPosition(args);
    if (!position) return null;
    const remainder = buildTree`MID(${text},${position}+${buildLength(delimiter)},LEN(${text}))`;
    return handleNotFound(remainder, notFoundValue, root);
  },
} satisfies Record<string, CallRewrite>;
