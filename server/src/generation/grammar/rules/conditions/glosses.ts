import { choice, tokenRuns } from '../../parser/combinators.ts';
import { pattern } from '../../parser/pattern.ts';
import { hasStatedSubjects } from '../../semantics/conditions.ts';
import type { Token } from '../../tokens/token.ts';
import { CALENDAR_WORDS } from '../../vocabulary/cellTexts.ts';
import { CONNECTIVES } from '../../vocabulary/reservedWords.ts';
import { toWordSet } from '../../vocabulary/wordSet.ts';
import { complement, condition } from '../nonterminals.ts';
import { applyToImplicit } from './predicates.ts';

const MAX_WORD_COUNT = 5;

/** Would start a second condition, which the gloss does not define. */
const SEPARATE_CONDITION_WORDS = toWordSet(`
  for from by with that who which this last next today excluding ignoring without only per each every
`);

const NEGATIONS = toWordSet('not no never none');

function isTermWord({ kind, key, isCapitalized }: Token): boolean {
  const isPlain = kind === 'word' && !isCapitalized && key.length > 1;
  return (
    isPlain &&
    !CONNECTIVES.has(key) &&
    !CALENDAR_WORDS.has(key) &&
    !SEPARATE_CONDITION_WORDS.has(key)
  );
}

/** A term that only the user can define, such as "out of stock". True if it is negated. */
const term = tokenRuns(({ tokens }, index) => {
  const words = tokens.slice(index, index + MAX_WORD_COUNT);
  const firstOtherIndex = words.findIndex((word) => !isTermWord(word));
  const wordCount = firstOtherIndex < 0 ? words.length : firstOtherIndex;

  return words.slice(0, wordCount).map((_, offset) => ({
    result: words.slice(0, offset + 1).some(({ key }) => NEGATIONS.has(key)),
    tokenCount: offset + 1,
    cost: offset + 2,
  }));
});

const definition = choice(
  condition.filter(hasStatedSubjects),
  complement
    .filter(({ type }) => type === 'number')
    .map(applyToImplicit)
    .withCost(2),
);

/** "out of stock (F is 0)": the condition that the user gives for a term replaces the term. */
export const glossedTest = choice(
  pattern`${term} [,|\(] (meaning|ie|i . e .|by which i mean) [that] ${condition.filter(hasStatedSubjects)} [\)]`,
  pattern`${term} , (so|that is|that means|which means) ${condition.filter(hasStatedSubjects)}`,
  // After "not late", brackets can define either "late" or "not late".
  pattern`${term.filter((isNegated) => !isNegated)} \( ${definition} \)`,
).map(([, found]) => found);
