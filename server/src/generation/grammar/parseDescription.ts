import { type Match, type ParseInput, type Parser, ParseState } from './parser/Parser.ts';
import { grammar } from './rules/grammar.ts';
import { area } from './rules/references.ts';
import type { Value } from './semantics/values.ts';
import type { Token } from './tokens/token.ts';

export interface ParseResult {
  /** The complete parses, cheapest first. */
  matches: Match<Value>[];
  /** The tokens from the first that no rule accepted. */
  unparsedTokens: Token[];
}

export function parseDescription(input: ParseInput): ParseResult {
  const state = new ParseState(input);
  const matches = grammar.description
    .parse(state, 0)
    .toSorted((first, second) => first.cost - second.cost);
  return { matches, unparsedTokens: input.tokens.slice(state.furthestIndex) };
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
