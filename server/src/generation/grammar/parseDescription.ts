import { type Match, type ParseInput, type Parser, ParseState } from './parser/Parser.ts';
import { grammar } from './rules/grammar.ts';
import { area } from './rules/references.ts';
import type { Value } from './semantics/values.ts';
import type { Token } from './tokens/token.ts';

export interface ParseResult {
  /** The complete parses, cheapest first. */
  matches: Match<Value>[];
  /** If there is none: the words after the last complete clause, up to where parsing failed. */
  unparsedText?: string;
}

function isClauseBreak({ key }: Token): boolean {
  return key === ',' || key === '.';
}

function findUnparsedText(state: ParseState): string | undefined {
  const { tokens, description } = state.input;
  const parsedCount = Math.max(0, ...grammar.clauses.parse(state, 0).map(({ end }) => end));
  const start = tokens.findIndex(
    (current, index) => index >= parsedCount && !isClauseBreak(current),
  );
  const end = tokens.findIndex(
    (current, index) => index > start && index >= state.furthestIndex && isClauseBreak(current),
  );

  const unparsedTokens = start < 0 ? [] : tokens.slice(start, end < 0 ? undefined : end);
  return unparsedTokens.length > 0
    ? description.slice(unparsedTokens[0]?.start, unparsedTokens.at(-1)?.end)
    : undefined;
}

export function parseDescription(input: ParseInput): ParseResult {
  const state = new ParseState(input);
  const matches = grammar.description
    .parse(state, 0)
    .toSorted((first, second) => first.cost - second.cost);
  return matches.length > 0 ? { matches } : { matches, unparsedText: findUnparsedText(state) };
}

/**
 * Moves each remark in brackets, such as "(dates in A)", to the end, so that no rule has to expect
 * one between its words. Returns null if there is none.
 */
export function moveAsides(input: ParseInput): ParseInput | null {
  const isComplete = (parser: Parser<unknown>, tokens: Token[]): boolean =>
    parser.parse(new ParseState({ ...input, tokens }), 0).some(({ end }) => end === tokens.length);

  const keptTokens: Token[] = [];
  const movedTokens: Token[] = [];

  for (const current of input.tokens) {
    const openIndex = current.key === ')' ? keptTokens.findLastIndex(({ key }) => key === '(') : -1;
    const content = openIndex > 0 ? keptTokens.slice(openIndex + 1) : [];
    // "(col B)" belongs to the noun before it.
    const isAside =
      content.length > 0 && !isComplete(area, content) && isComplete(grammar.aside, content);

    if (isAside) {
      keptTokens.length = openIndex;
      movedTokens.push({ ...current, key: '.' }, ...content);
    } else {
      keptTokens.push(current);
    }
  }
  return movedTokens.length > 0 ? { ...input, tokens: [...keptTokens, ...movedTokens] } : null;
}
