import { tokenRuns } from '../../parser/combinators.ts';
import { createLabel } from '../../semantics/labels.ts';
import type { Token } from '../../tokens/token.ts';
import { isReservedWord } from '../../vocabulary/reservedWords.ts';
import { toWordSet } from '../../vocabulary/wordSet.ts';

const MAX_WORD_COUNT = 9;

/** Reserved words that state a goal, but neither select rows nor change a result. */
const GOAL_WORDS = toWordSet(`
  how many much what who which did do does have has had is are was were am will should can we i they
  it you a an of to there up out get got need best most check sum long 's still
`);

/** What follows one of these can select rows. */
const PREPOSITIONS = toWordSet('for from in on by at with');

/** True if dropping `words` loses nothing that the request after them does not say again. */
function isRestated(words: Token[], request: Token[]): boolean {
  const firstPreposition = words.findIndex(({ key }) => PREPOSITIONS.has(key));

  return words.every(({ kind, key, isCapitalized, startsSentence }, index) => {
    if (GOAL_WORDS.has(key) || PREPOSITIONS.has(key)) return true;
    if (request.some((later) => later.key === key && later.kind !== 'symbol'))
      return kind !== 'reference' && key.length > 1;

    const canSelectRows =
      (firstPreposition >= 0 && index > firstPreposition) || (isCapitalized && !startsSentence);
    return kind === 'word' && key.length > 1 && !canSelectRows && !isReservedWord(key);
  });
}

function endsHeading(tokens: Token[], index: number): boolean {
  const [text, ...nextKeys] = [tokens[index]?.text, tokens[index + 1]?.key, tokens[index + 2]?.key];
  return (
    text === ':' ||
    text === '?' ||
    (text === ',' && /^(i mean|ie |i \.|that is)/.test(nextKeys.join(' ')))
  );
}

/** "How many have replied?" or "Best month:", before the request that spells the same thing out. */
export const heading = tokenRuns(({ tokens, description }, index) => {
  const wordCount = tokens
    .slice(index, index + MAX_WORD_COUNT + 1)
    .findIndex((_, position) => endsHeading(tokens, position));
  if (index > 0 || wordCount < 1) return [];

  const words = tokens.slice(0, wordCount);
  const label = createLabel(description.slice(words[0]?.start, words.at(-1)?.end));
  return isRestated(words, tokens.slice(wordCount + 1))
    ? [{ result: label, tokenCount: wordCount + 1 }]
    : [];
});
