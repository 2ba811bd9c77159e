import { choice, token, tokenRuns } from '../parser/combinators.ts';
import { createTextLiteral } from '../semantics/values.ts';
import { isTitleCase, type Token } from '../tokens/token.ts';
import {
  KEYWORD_TEXTS,
  NUMBERED_RESULTS,
  RESULT_OPENERS,
  RESULT_PARTICLES,
  RESULT_TERMINATORS,
  RESULT_TEXTS,
  STATUS_TEXTS,
} from '../vocabulary/cellTexts.ts';
import { CONNECTIVES, isReservedWord } from '../vocabulary/reservedWords.ts';
import {
  createTextParser,
  isNameSuffix,
  isNameWord,
  LOWER_CASE_COST,
  MARKED_COST,
  quotedText,
  type WordRun,
} from './texts.ts';

// Unquoted text for a formula to show: "otherwise Over budget".

const MAX_WORD_COUNT = 3;

function continuesResult({ kind, key, isCapitalized }: Token): boolean {
  if ((kind !== 'word' && kind !== 'code') || CONNECTIVES.has(key)) return false;
  if (isCapitalized) return key.length > 1;
  return RESULT_PARTICLES.has(key) || (!RESULT_TERMINATORS.has(key) && !isReservedWord(key));
}

function isListed(keys: string): boolean {
  return STATUS_TEXTS.has(keys) || RESULT_TEXTS.has(keys);
}

/** After a capital, ordinary words continue the text up to the next part of the request. */
function getResultCost({ words, keys }: WordRun): number | null {
  const [first, ...rest] = words;
  // "Empty" and "Today" are texts, while "Blank", "True" and "False" mean the same in any case.
  if (KEYWORD_TEXTS.has(keys))
    return isTitleCase(first) && !/^(blank|true|false)$/.test(keys) ? MARKED_COST : null;

  if (isListed(keys) && first.isCapitalized) return MARKED_COST;
  if (isListed(keys) && first.omittedWord === null) return LOWER_CASE_COST;

  const isOpener = isNameWord(first) || (first.isCapitalized && RESULT_OPENERS.has(first.key));
  if (!isOpener || words.length > MAX_WORD_COUNT) return null;

  const isNumbered =
    rest.length === 1 && NUMBERED_RESULTS.has(first.key) && rest.every(isNameSuffix);
  if (isNumbered || rest.every(isNameWord)) return MARKED_COST;

  const isComplete = rest.every(continuesResult) && !/^(of|off)$/.test(rest.at(-1)?.key ?? '');
  return isComplete ? MARKED_COST + 2 * rest.length : null;
}

/** At the start of a sentence, a capital does not show that words are text. */
function isMarked({ words: [first], keys }: WordRun): boolean {
  return !first.startsSentence || isListed(keys);
}

const pictogram = token(({ text }) =>
  /^[\p{Extended_Pictographic}✓✗✘★]$/u.test(text) ? createTextLiteral(text) : null,
);

/** "A+", "B-". */
const signedGrade = tokenRuns(({ tokens }, index) => {
  const [letter, sign, next] = tokens.slice(index, index + 3);
  const text = `${letter?.text}${sign?.text}`;
  const isGrade =
    /^[A-F][+-]$/.test(text) &&
    letter?.end === sign?.start &&
    (sign?.end !== next?.start || next?.kind === 'symbol');
  return isGrade ? [{ result: createTextLiteral(text), tokenCount: 2 }] : [];
});

export const resultText = choice(
  quotedText,
  pictogram,
  signedGrade,
  createTextParser((run) => (isMarked(run) ? getResultCost(run) : null)),
);

/** "Call home if ...". */
export const unmarkedResultText = createTextParser((run) =>
  isMarked(run) ? null : getResultCost(run),
);
