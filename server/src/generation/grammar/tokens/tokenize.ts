import type { Notation } from '../../../formula/notation.ts';
import { LEXERS } from './lexers.ts';
import { getSymbolKey, getWordKeys } from './spelling.ts';
import type { Token, TokenContent } from './token.ts';

/** Words that never change a calculation. Omitting them keeps them out of every phrase. */
const OMITTED_WORDS = new Set(
  'the my our please pls plz kindly just simply actually basically'.split(' '),
);

function scanContent(
  description: string,
  offset: number,
  notation: Notation,
): { content: TokenContent; text: string } {
  for (const { pattern, readContent } of LEXERS) {
    pattern.lastIndex = offset;
    const match = pattern.exec(description);
    const content = match && readContent(match.groups ?? {}, notation);
    if (content) return { content, text: match[0] };
  }
  throw new Error(`No lexer matched at offset ${offset}`);
}

/** "90+ A" is a threshold and a grade, while "90+A2" and "90 + A2" are sums. */
function isThresholdSuffix(description: string, offset: number): boolean {
  return /^[\d%k]\+(\s|[,.;:=)?!]|->|$)/i.test(
    description.slice(Math.max(offset - 1, 0), offset + 3),
  );
}

function getKeys(content: TokenContent, text: string): string[] {
  if (content.kind === 'word') return getWordKeys(text);
  if (content.kind === 'symbol') return [getSymbolKey(text)];
  return [text.toLowerCase()];
}

export function tokenize(description: string, notation: Notation): Token[] {
  const hasLowerCase = /\p{Ll}/u.test(description);
  const tokens: Token[] = [];
  let omittedWord: string | null = null;
  let startsSentence = true;
  let start = 0;

  while (start < description.length) {
    if (/[^\S\n]/.test(description.charAt(start))) {
      start += 1;
      continue;
    }

    const { content, text } = scanContent(description, start, notation);
    const end = start + text.length;
    const isCapitalized = hasLowerCase && /^\p{Lu}/u.test(text);

    const isOrMore = tokens.at(-1)?.kind === 'number' && isThresholdSuffix(description, start);
    for (const key of isOrMore ? ['or', 'more'] : getKeys(content, text)) {
      // A capital inside a sentence marks a name, such as "The Hub".
      if (OMITTED_WORDS.has(key) && (startsSentence || !isCapitalized)) {
        omittedWord = key;
      } else {
        tokens.push({
          ...content,
          key,
          text,
          start,
          end,
          omittedWord,
          startsSentence,
          isCapitalized,
        });
        omittedWord = null;
      }
      startsSentence = key === '.';
    }
    start = end;
  }
  return tokens;
}
