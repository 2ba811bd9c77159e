import { choice, tokenRuns } from '../../parser/combinators.ts';
import type { ParseInput, Parser } from '../../parser/Parser.ts';
import { wrapped } from '../../parser/pattern.ts';
import { createNoteFact, type Fact } from '../../semantics/facts.ts';
import type { Token } from '../../tokens/token.ts';
import { CALENDAR_WORDS } from '../../vocabulary/cellTexts.ts';
import {
  isJudgementWord,
  isQualifierWord,
  isReservedWord,
} from '../../vocabulary/reservedWords.ts';
import { toSingular, toWordSet } from '../../vocabulary/wordSet.ts';
import { PREPOSITIONS } from './headings.ts';

// Sentences that say why the user asks. They are skipped, and a note quotes them.

const MAX_WORD_COUNT = 20;

/** Reserved words that neither select rows nor change a result. */
const NEUTRAL_WORDS = toWordSet(`
  i we they it them our us me you he she his her their its this these that a an of to for from in on
  at by with and is are am was were be been being has have had having do does did doing can will 's
  there here up out go goes going get gets got keep keeps make makes use uses using send put see
  what who which how many much still now few know print sheet formula own
`);

/** Not reserved, but they state a period, a quantity, a unit or a rule. */
const SIGNIFICANT_WORDS = toWordSet(`
  day week month quarter year hour minute one two three four five six seven eight nine ten dozen
  hundred thousand million percent percentage cent pence penny inclusive exclusive cap capped limit
  free extra exempt stored formatted entered mixed subtotal refund cancelled canceled void live
  matter care interested focus focusing looking checking counting comparing reviewing analysing
  analyzing colour color night overnight midnight golf race marathon monthly weekly fiscal
`);

const SUBJECTS = toWordSet('i we this it there');
const FINITE_VERBS = toWordSet('is are was were has have');
const AGGREGATE_WORDS = toWordSet(`
  sum total add count many much number average mean median max min highest lowest biggest smallest
  largest list all
`);
const CONDITION_WORDS = toWordSet('where whose');
const DOCUMENTS = toWordSet(`
  report review form slip newsletter dashboard presentation accountant boss audit
`);

function createBackgroundNote(text: string): Fact {
  return createNoteFact('background_ignored', { text });
}

function hasKey(tokens: Token[], keys: ReadonlySet<string>): boolean {
  return tokens.some(({ key }) => keys.has(key));
}

/** True if `token` cannot affect the formula, or `otherTokens` say it again. */
function isSkippable(token: Token, otherTokens: Token[]): boolean {
  const { kind, key, isCapitalized, startsSentence } = token;
  if (kind !== 'word') return false;
  if (key.length === 1) return key === 'i' || token.text === 'a';
  if (NEUTRAL_WORDS.has(key)) return true;

  const singular = toSingular(key);
  const isSignificant =
    isReservedWord(key) ||
    isQualifierWord(key) ||
    isJudgementWord(key) ||
    CALENDAR_WORDS.has(key) ||
    SIGNIFICANT_WORDS.has(singular);
  if (isSignificant) return false;

  const isName = isCapitalized && !startsSentence;
  return !isName || otherTokens.some((other) => other.key === key);
}

/** False for a command ("email my boss") and for a unit ("weights are in grams"). */
function isStatement(words: Token[], request: Token[]): boolean {
  const [first, second] = words;
  const keys = words.map(({ key }) => key).join(' ');
  if (!first || !second || /\b(is|are) in\b/.test(keys)) return false;
  if (SUBJECTS.has(first.key) || first.omittedWord !== null) return true;

  const isCommand = second.omittedWord !== null || /^(it|me|them|a|an|up|out)$/.test(second.key);
  // Before an aggregate, a fragment such as "Food expenses" can select rows.
  return !isCommand && (hasKey(words, FINITE_VERBS) || !hasKey(request, AGGREGATE_WORDS));
}

function canPrecede(words: Token[], [mark, ...request]: Token[]): boolean {
  // A loose question is replaced only by a request that states its own condition.
  return mark?.text === '?' ? hasKey(request, CONDITION_WORDS) : isStatement(words, request);
}

/** The skippable words from `index` on that `isComplete` accepts, as typed. */
function createBackground(
  isComplete: (words: Token[], followingTokens: Token[]) => boolean,
): Parser<string> {
  return tokenRuns(({ tokens, description }: ParseInput, index) => {
    const candidates = tokens.slice(index, index + MAX_WORD_COUNT);
    const wordCount = candidates.findIndex(({ kind, key }) => kind !== 'word' || key === 'so');
    const words = wordCount < 0 ? candidates : candidates.slice(0, wordCount);
    const followingTokens = tokens.slice(index + words.length);
    const otherTokens = [...tokens.slice(0, index), ...followingTokens];

    const isBackground =
      words.length > 1 &&
      isComplete(words, followingTokens) &&
      words.every((word) => isSkippable(word, otherTokens));
    const text = description.slice(words[0]?.start, words.at(-1)?.end);
    return isBackground ? [{ result: text, tokenCount: words.length }] : [];
  }).withFacts(createBackgroundNote);
}

/** "the annual report": a document or its reader, which is no row of the sheet. */
const documentName = tokenRuns(({ tokens, description }, index) =>
  [1, 2].flatMap((tokenCount) => {
    const words = tokens.slice(index, index + tokenCount);
    const [first, last] = [words[0], words[tokenCount - 1]];
    const isDocument =
      first?.omittedWord &&
      last &&
      DOCUMENTS.has(last.key) &&
      (first === last || isSkippable(first, []));
    return isDocument ? [{ result: description.slice(first.start, last.end), tokenCount }] : [];
  }),
).withFacts(createBackgroundNote);

/** "I help at the school fair." before the request. */
export const leadingBackground = wrapped`${createBackground(canPrecede)} (.|[,] so)`;

/** "so I can plan the rota", "for the annual report". */
export const purpose = choice(
  wrapped`so [that] (i|we) (can|know) ${createBackground((words) => !hasKey(words, PREPOSITIONS))}`,
  wrapped`for ${documentName}`,
);
