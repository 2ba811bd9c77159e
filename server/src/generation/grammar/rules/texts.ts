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
  STATUS_TEXTS,
} from '../vocabulary/cellTexts.ts';
import { isEntityLabel, isKnownNoun } from '../vocabulary/nouns.ts';
import {
  CONNECTIVES,
  isJudgementWord,
  isQualifierWord,
  isReservedWord,
  isVerb,
} from '../vocabulary/reservedWords.ts';
import { toSingular } from '../vocabulary/wordSet.ts';

const MAX_WORD_COUNT = 5;

export const MARKED_COST = 1;
export const LOWER_CASE_COST = 3;
const SUFFIXED_NAME_COST = 4;
const CONTINUED_NAME_COST = 6;
const LOWER_CASE_PAIR_COST = 8;

export interface WordRun {
  words: [Token, ...Token[]];
  /** The keys, joined by spaces. */
  keys: string;
  next: Token | undefined;
}

/** Unquoted text, as typed. `getCost` returns null for a run of words that is no text. */
export function createTextParser(getCost: (run: WordRun) => number | null): Parser<TextLiteral> {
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

export function isNameWord(word: Token | undefined): boolean {
  if (word?.kind === 'code') return true;
  if (word?.kind !== 'word' || !word.isCapitalized || CONNECTIVES.has(word.key)) return false;

  const isShoutedKeyword =
    word.text === word.text.toUpperCase() && /^(not|both|either|only|all|is)$/.test(word.key);
  return (
    word.key.length > 1 && !isShoutedKeyword && !(word.startsSentence && isReservedWord(word.key))
  );
}

/** The "12" of "Store 12" and the "B" of "Team B". */
export function isNameSuffix({ kind, text, omittedWord }: Token): boolean {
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
  if (words.every(isName))
    return isNameWord(next) && next?.omittedWord === null ? null : MARKED_COST;

  const last = words.at(-1);
  if (!last || words.length < 2 || !words.slice(0, -1).every(isName)) return null;
  if (CALENDAR_WORDS.has(words[0].key) || words[0].kind === 'code') return null;
  if (isNameSuffix(last)) return SUFFIXED_NAME_COST;

  // "Office supplies" is one name, but "North region" is a name and its label.
  const endsPhrase =
    !next || next.kind === 'symbol' || CONNECTIVES.has(next.key) || next.key === 'in';
  const isContinuation =
    endsPhrase &&
    isPlainWord(last) &&
    !isKnownNoun(toSingular(last.key)) &&
    !isJudgementWord(last.key) &&
    !/(ed|ing)$/.test(last.key);
  return isContinuation ? CONTINUED_NAME_COST : null;
}

function getCellTextCost(run: WordRun): number | null {
  const { words, keys, next } = run;
  if (COMPOUND_NAMES.has(keys)) return 0;
  if (STATUS_TEXTS.has(keys) && !isNameWord(next))
    return MARKED_COST + Number(!words[0].isCapitalized);
  return getNameCost(run);
}

/** In "E = prices", the plural describes the column. */
function isColumnPlural(key: string): boolean {
  return toSingular(key) !== key && key !== 'sales' && isKnownNoun(toSingular(key));
}

function isLowerCaseWord(word: Token): boolean {
  const { key, isCapitalized } = word;
  return (
    isPlainWord(word) &&
    !isCapitalized &&
    !isJudgementWord(key) &&
    !CALENDAR_WORDS.has(key) &&
    !isColumnPlural(key)
  );
}

function getLowerCaseCost({ words, keys }: WordRun): number | null {
  if (words.length > 2 || !words.every(isLowerCaseWord) || STATUS_TEXTS.has(keys)) return null;
  return words.length === 1 ? LOWER_CASE_COST : LOWER_CASE_PAIR_COST;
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
    ? LOWER_CASE_COST + 1
    : null,
);

/** A single letter as text: the grade "A", the answer "Y". */
export const letterText = token(({ kind, text }) =>
  kind === 'word' && /^[A-Zb-hj-z]$/.test(text) ? createTextLiteral(text) : null,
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
