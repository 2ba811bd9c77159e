import type { Token } from '../tokens/token.ts';
import {
  type Match,
  type ParseInput,
  Parser,
  type ParseState,
  pruneMatches,
  type Start,
} from './Parser.ts';

export function uniteStarts(starts: Start[]): Start {
  if (!starts.every((start) => start !== null)) return null;
  return {
    keys: new Set(starts.flatMap(({ keys }) => [...keys])),
    canBeEmpty: starts.some(({ canBeEmpty }) => canBeEmpty),
  };
}

function parseAlternatives<Result>(
  alternatives: Parser<Result>[],
  state: ParseState,
  index: number,
): Match<Result>[] {
  let matches: Match<Result>[] = [];
  for (const parser of alternatives) {
    const found = parser.parse(state, index);
    if (found.length > 0) matches = matches.length === 0 ? found : matches.concat(found);
  }
  return matches;
}

export function choice<Result>(...alternatives: Parser<Result>[]): Parser<Result> {
  return new Parser(
    (state, index) => parseAlternatives(alternatives, state, index),
    () => uniteStarts(alternatives.map((parser) => parser.getStart())),
  );
}

const nothing = new Parser(
  (_state, index) => [{ result: undefined, end: index, cost: 0, facts: [] }],
  () => ({ keys: new Set(), canBeEmpty: true }),
);

export function optional<Result>(parser: Parser<Result>): Parser<Result | undefined> {
  return choice<Result | undefined>(parser, nothing);
}

/** Continues each of `matches` with `parser`. `combine` returns null to reject a pair. */
export function extendMatches<Head, Tail, Result>(
  state: ParseState,
  matches: Match<Head>[],
  parser: Parser<Tail>,
  combine: (head: Head, tail: Tail) => Result | null,
): Match<Result>[] {
  const extendedMatches: Match<Result>[] = [];
  for (const head of matches) {
    for (const tail of parser.parse(state, head.end)) {
      const result = combine(head.result, tail.result);
      if (result === null) continue;

      const facts = tail.facts.length === 0 ? head.facts : head.facts.concat(tail.facts);
      extendedMatches.push({ result, end: tail.end, cost: head.cost + tail.cost, facts });
    }
  }
  return pruneMatches(extendedMatches);
}

/** `first`, then any number of `next`, folded from the left. It replaces left recursion. */
export function chain<Result, Tail>(
  first: Parser<Result>,
  next: Parser<Tail>,
  combine: (result: Result, tail: Tail) => Result | null,
): Parser<Result> {
  const findMatches = (state: ParseState, index: number): Match<Result>[] => {
    const firstMatches = first.parse(state, index);
    if (firstMatches.length === 0) return firstMatches;

    const pendingByEnd: Match<Result>[][] = [];
    const addMatches = (matches: Match<Result>[]): void => {
      for (const match of matches) (pendingByEnd[match.end] ??= []).push(match);
    };

    // Visiting the end indexes in order extends each span once, however many paths lead to it.
    const completed: Match<Result>[] = [];
    addMatches(firstMatches);
    for (let end = index; end < pendingByEnd.length; end += 1) {
      const matches = pruneMatches(pendingByEnd[end] ?? []);
      if (matches.length === 0) continue;

      completed.push(...matches);
      addMatches(extendMatches(state, matches, next, combine).filter((match) => match.end > end));
    }
    return completed;
  };
  return new Parser(findMatches, () => first.getStart());
}

/** `first`, then any number of `next`, as a list. */
export function list<Item>(first: Parser<Item>, next: Parser<Item>): Parser<Item[]> {
  return chain(
    first.map((item) => [item]),
    next,
    (items, item) => [...items, item],
  );
}

export interface TokenRun<Result> {
  result: Result;
  tokenCount: number;
  cost?: number;
}

/** For open-class words: `readRuns` inspects the tokens from `index` and lists its readings. */
export function tokenRuns<Result>(
  readRuns: (input: ParseInput, index: number) => TokenRun<Result>[],
): Parser<Result> {
  return new Parser((state, index) =>
    readRuns(state.input, index).map(({ result, tokenCount, cost = 0 }) => ({
      result,
      end: index + tokenCount,
      cost,
      facts: [],
    })),
  );
}

/** One token, if `readToken` returns a result for it. */
export function token<Result>(readToken: (current: Token) => Result | null): Parser<Result> {
  return new Parser((state, index) => {
    const current = state.input.tokens[index];
    const result = current ? readToken(current) : null;
    if (result === null) return [];

    state.furthestIndex = Math.max(state.furthestIndex, index + 1);
    return [{ result, end: index + 1, cost: 0, facts: [] }];
  });
}

/** Consumes nothing; matches if `isAccepted` holds for the next token, undefined at the end. */
export function lookahead(
  isAccepted: (next: Token | undefined, afterNext: Token | undefined) => boolean,
): Parser<true> {
  return tokenRuns(({ tokens }, index) =>
    isAccepted(tokens[index], tokens[index + 1]) ? [{ result: true, tokenCount: 0 }] : [],
  );
}

/** Like lookahead, for the token before. */
export function lookbehind(isAccepted: (previous: Token | undefined) => boolean): Parser<true> {
  return tokenRuns(({ tokens }, index) =>
    isAccepted(tokens[index - 1]) ? [{ result: true, tokenCount: 0 }] : [],
  );
}

/** The results of `parser`, without consuming its tokens. */
export function peek<Result>(parser: Parser<Result>): Parser<Result> {
  return new Parser((state, index) =>
    parser.parse(state, index).map(({ result }) => ({ result, end: index, cost: 0, facts: [] })),
  );
}

/** A parser that rules can refer to before its alternatives exist, which recursion needs. */
export class Nonterminal<Result> extends Parser<Result> {
  private readonly alternatives: Parser<Result>[];

  constructor() {
    const alternatives: Parser<Result>[] = [];
    super((state, index) => parseAlternatives(alternatives, state, index));
    this.alternatives = alternatives;
  }

  define(...alternatives: Parser<Result>[]): void {
    this.alternatives.push(...alternatives);
  }
}

/** Consumes nothing; matches if the description has a token for which `isAccepted` holds. */
export function requireToken(isAccepted: (candidate: Token) => boolean): Parser<unknown> {
  return nothing.filter((_result, { tokens }) => tokens.some(isAccepted));
}

export function requireKey(keyPattern: RegExp): Parser<unknown> {
  return requireToken(({ key }) => keyPattern.test(key));
}

/** The text that `parser` matches, as it was typed. */
export function typedAs(parser: Parser<unknown>): Parser<string> {
  const findMatches = (state: ParseState, index: number): Match<string>[] => {
    const { tokens, description } = state.input;
    return parser.parse(state, index).map((match) => ({
      ...match,
      result: description.slice(tokens[index]?.start, tokens[match.end - 1]?.end),
    }));
  };
  return new Parser(findMatches, () => parser.getStart());
}
