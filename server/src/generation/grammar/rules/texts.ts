import { choice, token, type TokenRun, tokenRuns } from '../parser/combinators.ts';
import type { Parser } from '../parser/Parser.ts';
import { wrapped } from '../parser/pattern.ts';
import { phraseTable } from '../parser/phrase.ts';
import { createLabel } from '../semantics/labels.ts';
import { createTextLiteral, type TextLiteral } from '../semantics/values.ts';
import type { Token } from '../tokens/token.ts';
import {
  CALENDAR_WORDS,
  COMPOUND_NAMES,
  KEYWORD_TEXTS,
  RESULT_OPENERS,
  RESULT_PARTICLES,
  RESULT_TERMINATORS,
  RESULT_TEXTS,
  STATUS_TEXTS,
} from '../vocabulary/cellTexts.ts';
import { isEntityLabel, isKnownNoun } from '../vocabulary/nouns.ts';
import {
  CONNECTIVES,
  isFunctionWord,
  isJudgementWord,
  isQualifierWord,
  isReservedWord,
  isVerb,
} from '../vocabulary/reservedWords.ts';
import { toSingular } from '../vocabulary/wordSet.ts';

const MAX_WORD_COUNT = 5;
const MAX_RESULT_WORD_COUNT = 3;

interface WordRun {
  words: [Token, ...Token[]];
  /** The keys, joined by spaces. */
  keys: string;
  next: Token | undefined;
}

/** Unquoted text, as typed. `getCost` returns null for a run of words that is no text. */
function createTextParser(getCost: (run: WordRun) => number | null): Parser<TextLiteral> {
  return tokenRuns(({ tokens, description }, index) => {
    const runs: TokenRun<TextLiteral>[] = [];
    const [first, ...rest] = tokens.slice(index, index + MAX_WORD_COUNT);
    if (first?.kind !== 'word' && first?.kind !== 'code') return runs;

    for (let tokenCount = 1; tokenCount <= rest.length + 1; tokenCount += 1) {
      const words: WordRun['words'] = [first, ...rest.slice(0, tokenCount - 1)];
      const keys = words.map(({ key }) => key).join(' ');
      const cost = getCost({ words, keys, next: tokens[index + tokenCount] });
      const text = description.slice(first.start, words.at(-1)?.end);
      if (cost !== null) runs.push({ result: createTextLiteral(text), tokenCount, cost });
    }
    return runs;
  });
}

function isNameWord(word: Token | undefined): boolean {
  if (word?.kind === 'code') return true;
  if (word?.kind !== 'word' || !word.isCapitalized || CONNECTIVES.has(word.key)) return false;

  const isShoutedKeyword =
    word.text === word.text.toUpperCase() && /^(not|both|either|only|all|is)$/.test(word.key);
  return (
    word.key.length > 1 && !isShoutedKeyword && !(word.startsSentence && isReservedWord(word.key))
  );
}

/** The "12" of "Store 12" and the "B" of "Team B". */
function isNameSuffix({ kind, text, omittedWord }: Token): boolean {
  return (
    omittedWord === null && (kind === 'number' || kind === 'word') && /^(\d+|[A-Z])$/.test(text)
  );
}

function isPlainWord({ kind, key, omittedWord }: Token): boolean {
  return (
    kind === 'word' &&
    omittedWord === null &&
    key.length > 1 &&
    !isReservedWord(key) &&
    !isQualifierWord(key) &&
    !isVerb(key)
  );
}

/** "North East", "Store 12", "INV-001". */
function getNameCost({ words, keys, next }: WordRun): number | null {
  if (KEYWORD_TEXTS.has(keys) || CALENDAR_WORDS.has(keys)) return null;
  if (words[0].startsSentence && isEntityLabel(createLabel(words[0].key))) return null;

  const isName = (word: Token, index: number): boolean =>
    isNameWord(word) || (word.key === '&' && index > 0 && isNameWord(words[index + 1]));
  if (words.every(isName)) return isNameWord(next) && next?.omittedWord === null ? null : 1;

  const last = words.at(-1);
  if (!last || words.length < 2 || !words.slice(0, -1).every(isName)) return null;
  if (CALENDAR_WORDS.has(words[0].key) || words[0].kind === 'code') return null;
  if (isNameSuffix(last)) return 4;

  // "Office supplies" is one name, but "North region" is a name and its label.
  const endsPhrase =
    !next || next.kind === 'symbol' || CONNECTIVES.has(next.key) || next.key === 'in';
  const isContinuation =
    endsPhrase &&
    isPlainWord(last) &&
    !isKnownNoun(toSingular(last.key)) &&
    !isJudgementWord(last.key) &&
    !/(ed|ing)$/.test(last.key);
  return isContinuation ? 6 : null;
}

function getCellTextCost(run: WordRun): number | null {
  const { words, keys, next } = run;
  if (COMPOUND_NAMES.has(keys)) return 0;
  if (STATUS_TEXTS.has(keys) && !isNameWord(next)) return words[0].isCapitalized ? 1 : 2;
  return getNameCost(run);
}

function getLowerCaseCost({ words, keys }: WordRun): number | null {
  const isText = (word: Token): boolean =>
    isPlainWord(word) &&
    !word.isCapitalized &&
    !isJudgementWord(word.key) &&
    !CALENDAR_WORDS.has(word.key);
  if (words.length > 2 || !words.every(isText) || STATUS_TEXTS.has(keys)) return null;
  // "E = prices" describes a column.
  if (
    words.some(
      ({ key }) => toSingular(key) !== key && key !== 'sales' && isKnownNoun(toSingular(key)),
    )
  )
    return null;
  return words.length === 1 ? 3 : 8;
}

function continuesResult({ kind, key, isCapitalized }: Token): boolean {
  if (kind !== 'word' && kind !== 'code') return false;
  return (
    !CONNECTIVES.has(key) &&
    (isCapitalized
      ? key.length > 1
      : RESULT_PARTICLES.has(key) || (!RESULT_TERMINATORS.has(key) && !isReservedWord(key)))
  );
}

/** "Over budget": after a capital, any words up to the next part of the request. */
function getResultCost({ words, keys }: WordRun): number | null {
  const [first, ...rest] = words;
  if (
    KEYWORD_TEXTS.has(keys) &&
    !(keys === 'empty' && first.isCapitalized && !first.startsSentence)
  ) {
    return /^(today|tomorrow|zero)$/.test(keys) && first.isCapitalized && !first.startsSentence
      ? 1
      : null;
  }
  if (
    words.length === 2 &&
    isNameWord(first) &&
    /^(top|tier|band|level|grade|group|zone|class|phase|set|stage|year|room|table)$/.test(
      first.key,
    ) &&
    rest.every(isNameSuffix)
  )
    return 1;

  const isListed = STATUS_TEXTS.has(keys) || RESULT_TEXTS.has(keys);
  if (!isListed && words.length > MAX_RESULT_WORD_COUNT) return null;
  if (isListed && (first.isCapitalized || first.omittedWord === null))
    return first.isCapitalized ? 1 : 3;

  const last = words.at(-1);
  const isUnfinished =
    rest.length > 0 &&
    last &&
    !last.isCapitalized &&
    isFunctionWord(last.key) &&
    !/^(up|out|now|yet|more)$/.test(last.key);
  const isOpener = first.isCapitalized && RESULT_OPENERS.has(first.key);
  if (words.every(isNameWord)) return 1;
  return (isNameWord(first) || isOpener) && rest.every(continuesResult) && !isUnfinished
    ? 2 * words.length - 1
    : null;
}

function isMarkedResult({ words: [first], keys }: WordRun): boolean {
  return !first.startsSentence || STATUS_TEXTS.has(keys) || RESULT_TEXTS.has(keys);
}

export const quotedText = token((current) =>
  current.kind === 'quoted' ? createTextLiteral(current.content) : null,
);

/** Text that is marked as such: quoted, capitalized, a code, or a common status. */
export const markedText = choice(quotedText, createTextParser(getCellTextCost));

/** One or two ordinary words in lower case. Only their position makes them text. */
export const lowerCaseText = createTextParser(getLowerCaseCost);

export const cellText = choice(markedText, lowerCaseText);

/** "high", "overdue": a status in one sheet, something to work out in another. */
export const judgementText = createTextParser(({ words: [first, second] }) =>
  !second && !first.isCapitalized && first.omittedWord === null && isJudgementWord(first.key)
    ? 4
    : null,
);

/** A single letter as text: the grade "A", the answer "Y". */
export const letterText = token(({ kind, text }) =>
  kind === 'word' && /^[A-Zb-hj-z]$/.test(text) ? createTextLiteral(text) : null,
);

/** Text for a formula to show. */
export const resultText = choice(
  quotedText,
  token(({ text }) =>
    /^[\p{Extended_Pictographic}✓✗✘★]$/u.test(text) ? createTextLiteral(text) : null,
  ),
  createTextParser((run) => (isMarkedResult(run) ? getResultCost(run) : null)),
);

/** "Call home if ...": at the start of a sentence, a capital does not show that words are text. */
export const unmarkedResultText = createTextParser((run) =>
  isMarkedResult(run) ? null : getResultCost(run),
);

/** A number as it was typed, for searching inside text. */
export const digitsText = token(({ kind, text }) =>
  kind === 'number' && /^\d+$/.test(text) ? createTextLiteral(text) : null,
);

const namedSymbol = phraseTable({
  '-': 'dash|hyphen',
  ',': 'comma',
  '/': '[forward] slash',
  _: 'underscore',
  '@': 'at (sign|symbol)',
  '*': 'asterisk',
  '?': 'question mark',
  '.': 'dot|full stop',
  '#': 'hash',
});

/** A punctuation character, typed or named. */
export const symbolText = choice(
  wrapped`${token(({ kind, text }) => (kind === 'symbol' && /^[@#*/_%$&+-]$/.test(text) ? text : null))} [sign|symbol]`,
  namedSymbol,
).map(createTextLiteral);

/** "INV-": the start of a code, up to its hyphen. */
export const prefixText = tokenRuns(({ tokens }, index) => {
  const [word, hyphen] = tokens.slice(index, index + 2);
  const isPrefix = word?.isCapitalized && hyphen?.text === '-' && hyphen.start === word.end;
  return isPrefix ? [{ result: createTextLiteral(`${word.text}-`), tokenCount: 2 }] : [];
});
