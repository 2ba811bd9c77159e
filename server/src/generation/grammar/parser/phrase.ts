import type { Token } from '../tokens/token.ts';
import { choice } from './combinators.ts';
import { Parser } from './Parser.ts';

/** A capital inside a sentence suggests a literal: "is Not Started" is no negation. */
const CAPITALIZED_KEYWORD_COST = 3;

/** A token key, or alternatives that are each a sequence. An empty sequence makes them optional. */
type PhraseItem = string | PhraseItem[][];

interface Position {
  end: number;
  cost: number;
}

function parseAlternatives(parts: string[], source: string, closer?: string): PhraseItem[][] {
  let sequence: PhraseItem[] = [];
  const alternatives = [sequence];

  for (let part = parts.shift(); part !== closer; part = parts.shift()) {
    if (part === undefined || part === ')' || part === ']') {
      throw new Error(`Unbalanced brackets in phrase "${source}"`);
    }

    if (part === '|') {
      sequence = [];
      alternatives.push(sequence);
    } else if (part === '(') {
      sequence.push(parseAlternatives(parts, source, ')'));
    } else if (part === '[') {
      sequence.push([...parseAlternatives(parts, source, ']'), []]);
    } else {
      sequence.push(part.replace(/^\\/, ''));
    }
  }
  return alternatives;
}

function getKeywordCost({ isCapitalized, startsSentence, text }: Token): number {
  const isTitleCase = isCapitalized && /^\p{Lu}\p{Ll}/u.test(text);
  return isTitleCase && !startsSentence ? CAPITALIZED_KEYWORD_COST : 0;
}

function matchItem(item: PhraseItem, tokens: Token[], start: Position): Position[] {
  if (typeof item === 'string') {
    const current = tokens[start.end];
    if (current?.key !== item) return [];
    return [{ end: start.end + 1, cost: start.cost + getKeywordCost(current) }];
  }

  const positions: Position[] = [];
  for (const sequence of item) {
    // Most alternatives fail at their first word; testing it here avoids the allocations below.
    if (typeof sequence[0] === 'string' && sequence[0] !== tokens[start.end]?.key) continue;

    let current = [start];
    for (const next of sequence) {
      current = current.flatMap((position) => matchItem(next, tokens, position));
      if (current.length === 0) break;
    }
    positions.push(...current.filter(({ end }) => !positions.some((known) => known.end === end)));
  }
  return positions;
}

/**
 * Matches token keys. In `source`, `a b|c` lists alternatives, `(...)` groups, `[...]` is optional
 * and a backslash escapes a bracket. "the", "my" and "our" never reach the parser.
 */
export function phrase(source: string): Parser<true> {
  const parts = source.match(/\\.|[()[\]|]|[^\s()[\]|\\]+/g) ?? [];
  const alternatives = parseAlternatives(parts, source);

  return new Parser((state, index) =>
    matchItem(alternatives, state.input.tokens, { end: index, cost: 0 }).map(({ end, cost }) => {
      if (end > index) state.furthestIndex = Math.max(state.furthestIndex, end);
      return { result: true, end, cost, facts: [] };
    }),
  );
}

/** Matches any phrase of `table`, and returns its key. */
export function phraseTable<Key extends string>(table: Record<Key, string>): Parser<Key> {
  const entries = Object.entries(table) as [Key, string][];
  return choice(...entries.map(([key, source]) => phrase(source).map(() => key)));
}
