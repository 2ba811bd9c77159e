import type { Dialect } from '../../../formula/dialect.ts';
import type { Notation } from '../../../formula/notation.ts';
import type { NamedColumn } from '../../types.ts';
import type { Fact } from '../semantics/facts.ts';
import type { Token } from '../tokens/token.ts';

/** The cheapest matches are kept for each parser and token span. */
const MAX_MATCHES_PER_SPAN = 10;
/** Bounds the work for one description; long ordinary ones need a third of it. */
const MAX_STEP_COUNT = 300_000;

export class StepLimitError extends Error {}

/** One way to read the tokens from a start index up to `end`, which is exclusive. */
export interface Match<Result> {
  result: Result;
  end: number;
  /** Grows with each guess, such as taking a word for a literal. The cheapest reading wins. */
  cost: number;
  facts: readonly Fact[];
}

export interface ParseInput {
  description: string;
  tokens: Token[];
  dialect: Dialect;
  notation: Notation;
  headerColumns: NamedColumn[];
}

export class ParseState {
  /** The index after the last token that any parser has accepted. */
  furthestIndex = 0;
  readonly memosByIndex: Map<Parser<unknown>, Match<unknown>[]>[] = [];
  private stepCount = 0;

  constructor(readonly input: ParseInput) {}

  /** Empty after the last token. */
  getKey(index: number): string {
    return this.input.tokens[index]?.key ?? '';
  }

  countSteps(count: number): void {
    this.stepCount += count;
    if (this.stepCount > MAX_STEP_COUNT) {
      throw new StepLimitError(`Parsing exceeded MAX_STEP_COUNT (${MAX_STEP_COUNT})`);
    }
  }
}

export function pruneMatches<Result>(matches: Match<Result>[]): Match<Result>[] {
  if (matches.length <= MAX_MATCHES_PER_SPAN) return matches;

  const countsByEnd: number[] = [];
  return matches
    .toSorted((first, second) => first.cost - second.cost)
    .filter(({ end }) => {
      const count = (countsByEnd[end] ?? 0) + 1;
      countsByEnd[end] = count;
      return count <= MAX_MATCHES_PER_SPAN;
    });
}

/** The token keys that a match can start with, and whether it can be empty. Null allows any key. */
export type Start = { keys: ReadonlySet<string>; canBeEmpty: boolean } | null;

type MatchFinder<Result> = (state: ParseState, index: number) => Match<Result>[];

const NO_MATCHES: never[] = [];

/** A memoized parser that returns every match, so that the order of alternatives never matters. */
export class Parser<Result> {
  private start: Start | undefined;

  constructor(
    private readonly findMatches: MatchFinder<Result>,
    private readonly computeStart: () => Start = () => null,
  ) {}

  /** Computed on first use, when every nonterminal is defined. */
  getStart(): Start {
    if (this.start === undefined) this.start = this.computeStart();
    return this.start;
  }

  canStartWith(key: string): boolean {
    const start = this.getStart();
    return start === null || start.canBeEmpty || start.keys.has(key);
  }

  /** The returned array is shared, so callers must not change it. */
  parse(state: ParseState, index: number): Match<Result>[] {
    if (!this.canStartWith(state.getKey(index))) return NO_MATCHES;

    const memo = (state.memosByIndex[index] ??= new Map());
    let matches = memo.get(this) as Match<Result>[] | undefined;
    if (!matches) {
      matches = pruneMatches(this.findMatches(state, index));
      memo.set(this, matches);
    }
    state.countSteps(matches.length + 1);
    return matches;
  }

  /** Drops the matches for which `transform` returns null. */
  map<Mapped>(transform: (result: Result, input: ParseInput) => Mapped | null): Parser<Mapped> {
    return this.mapMatches(({ result, end, cost, facts }, input) => {
      const mapped = transform(result, input);
      return mapped === null ? null : { result: mapped, end, cost, facts };
    });
  }

  filter(isAccepted: (result: Result, input: ParseInput) => boolean): Parser<Result> {
    return this.mapMatches((match, input) => (isAccepted(match.result, input) ? match : null));
  }

  /** `cost` can depend on the result. */
  withCost(cost: number | ((result: Result, input: ParseInput) => number)): Parser<Result> {
    return this.mapMatches(({ result, end, cost: previousCost, facts }, input) => {
      const addedCost = typeof cost === 'number' ? cost : cost(result, input);
      return { result, end, cost: previousCost + addedCost, facts };
    });
  }

  /** Attaches facts to the reading that contains the match. */
  withFacts(createFacts: (result: Result) => Fact | Fact[]): Parser<Result> {
    return this.mapMatches(({ result, end, cost, facts }) => ({
      result,
      end,
      cost,
      facts: facts.concat(createFacts(result)),
    }));
  }

  private mapMatches<Mapped>(
    transform: (match: Match<Result>, input: ParseInput) => Match<Mapped> | null,
  ): Parser<Mapped> {
    const findMatches: MatchFinder<Mapped> = (state, index) => {
      const matches = this.parse(state, index);
      if (matches.length === 0) return NO_MATCHES;
      return matches
        .map((match) => transform(match, state.input))
        .filter((match) => match !== null);
    };
    return new Parser(findMatches, () => this.getStart());
  }
}
