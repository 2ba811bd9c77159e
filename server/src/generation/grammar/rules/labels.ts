import { choice, lookahead, type TokenRun, tokenRuns, typedAs } from '../parser/combinators.ts';
import type { Parser } from '../parser/Parser.ts';
import { after } from '../parser/pattern.ts';
import { phrase } from '../parser/phrase.ts';
import { createLabel } from '../semantics/labels.ts';
import type { Label } from '../semantics/values.ts';
import { isTitleCase, type Token } from '../tokens/token.ts';
import { CALENDAR_WORDS } from '../vocabulary/cellTexts.ts';
import { isKnownLabelWord, isKnownNoun } from '../vocabulary/nouns.ts';
import { isJudgementWord, isQualifierWord, isReservedWord } from '../vocabulary/reservedWords.ts';
import { toSingular } from '../vocabulary/wordSet.ts';
import { quotedText } from './texts.ts';

const MAX_WORD_COUNT = 4;
const KNOWN_WORD_COST = 1;
const UNKNOWN_WORD_COST = 3;

/** Names of columns whose words would otherwise be read as a calculation. */
const compoundName = phrase(`
  (first|last|middle) (name|names)|(order|invoice|line|bill) (total|totals)|date of birth
  |(net|gross) (pay|amount|amounts|sales|profit|price|salary)|(stock|units|quantity) (on hand|in stock)
  |(lap|race|finish|response|handling|wait|waiting|delivery) (time|times)|time (spent|taken)
  |(time|clock|check|money) (in|out)|(price|cost|rate|pay) per (unit|item|hour|night|day|kg|mile|km|person)
  |(look up|search) (value|key|term)|(lower|upper) (limit|limits|bound|bounds|threshold|thresholds)
`);

const compoundLabel = typedAs(compoundName)
  .map(createLabel)
  .withCost(2 * KNOWN_WORD_COST);

/** After "the", "times" is not a multiplication. */
const timesLabel = after(
  lookahead((next) => next?.omittedWord !== null),
  typedAs(phrase('times')),
)
  .map(createLabel)
  .withCost(UNKNOWN_WORD_COST);

function isKnown({ key }: Token): boolean {
  return isKnownLabelWord(key) || isKnownLabelWord(toSingular(key));
}

function isOrdinaryWord({ kind, key }: Token): boolean {
  return kind === 'word' && key.length > 1 && !isReservedWord(key);
}

function getWordCost(word: Token): number {
  return Number(isTitleCase(word)) + (isKnown(word) ? KNOWN_WORD_COST : UNKNOWN_WORD_COST);
}

function createLabelParser(isLabel: (words: Token[]) => boolean): Parser<Label> {
  return tokenRuns(({ tokens, description }, index) => {
    const runs: TokenRun<Label>[] = [];
    const maxCount = Math.min(MAX_WORD_COUNT, tokens.length - index);

    for (let tokenCount = 1; tokenCount <= maxCount; tokenCount += 1) {
      const words = tokens.slice(index, index + tokenCount);
      const isInterrupted = words.slice(1).some((word) => word.omittedWord !== null);
      if (isInterrupted || !isLabel(words)) continue;

      const cost = words.reduce((sum, word) => sum + getWordCost(word), 0);
      const label = createLabel(description.slice(words[0]?.start, words.at(-1)?.end));
      runs.push({ result: label, tokenCount, cost });
    }
    return runs;
  });
}

function isAdjective({ key }: Token): boolean {
  return (
    isJudgementWord(key) || isQualifierWord(key) || CALENDAR_WORDS.has(key) || /(ed|ing)$/.test(key)
  );
}

/** A word before the noun could select rows ("the overdue amounts"), so it must be a known one. */
function canModify(word: Token, head: Token): boolean {
  const isPlural = toSingular(word.key) !== word.key;
  if (isPlural && !/^(sales|maths|hours|units|days|miles|items|points|goals)$/.test(word.key))
    return false;

  // "The total sales" is a sum, and "the Home category" is a text and its column.
  if (word.key === 'total' || (isTitleCase(word) && !isTitleCase(head))) return false;

  // Before these nouns, any noun tells which column is meant: "heart rate".
  const takesAnyNoun = /^(rate|time|size|date|id|code|name|level|type|status)s?$/.test(head.key);
  return isKnown(word) || (takesAnyNoun && !isAdjective(word) && !word.startsSentence);
}

function isColumnLabel(words: Token[]): boolean {
  const head = words.at(-1);
  if (!head || !words.every(isOrdinaryWord)) return false;
  if (!words.slice(0, -1).every((word) => canModify(word, head))) return false;
  if (isKnown(head)) return words.some(({ key }) => isKnownNoun(toSingular(key)));

  // "Bristol (column F)" is what the column holds, not its name.
  return !isTitleCase(head) && !isAdjective(head) && words.length < 3;
}

function isFreeLabel(words: Token[]): boolean {
  return words.every(
    (word, index) =>
      isOrdinaryWord(word) ||
      (/^(of|per)$/.test(word.key) && index > 0 && index < words.length - 1),
  );
}

/** A name from the user's header row, whatever words it has. */
const headerLabel = tokenRuns(({ tokens, description, headerColumns }, index) => {
  const start = tokens[index]?.start;
  if (start === undefined) return [];

  return headerColumns.flatMap(({ name }) => {
    const end = start + name.length;
    const tokenCount = tokens.findLastIndex((current) => current.end === end) + 1 - index;
    const isTyped = description.slice(start, end).toLowerCase() === name.toLowerCase();
    return isTyped && tokenCount > 0
      ? [{ result: createLabel(name), tokenCount, cost: KNOWN_WORD_COST }]
      : [];
  });
});

/** A noun that stands for a column inside a request. */
export const label = choice(
  createLabelParser(isColumnLabel),
  compoundLabel,
  timesLabel,
  headerLabel,
);

/** Any name. It is safe where nothing can be selected: for a cell, or in a declaration. */
export const freeLabel = choice(
  createLabelParser(isFreeLabel),
  compoundLabel,
  headerLabel,
  quotedText.map(({ value }) => createLabel(value)).withCost(4),
);
