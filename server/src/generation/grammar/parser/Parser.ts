import type { Dialect } from '../../../formula/dialect.ts';
import type { NamedColumn } from '../../types.ts';
import type { Fact } from '../semantics/facts.ts';
import type { Token } from '../tokens/token.ts';

/** The cheapest matches are kept for each parser and token span. */
const MAX_MATCHES_PER_SPAN = 6;
/** Bounds the work for one description; ordinary ones need less than a tenth of it. */
const MAX_STEP_COUNT = 400_000;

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
  headerColumns: NamedColumn[];
}

export class ParseState {
  /** The index after the last token that any parser has accepted. */
  furthestIndex = 0;
  readonly memo = new Map<Parser<unknown>, Match<unknown>[][]>();
  private stepCount = 0;

  constructor(readonly input: ParseInput) {}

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

/** A memoized parser that returns every match, so that the order of alternatives never matters. */
export class Parser<Result> {
  constructor(
    private readonly findMatches: (state: ParseState, index: number) => Match<Result>[],
  ) {}

  parse(state: ParseState, index: number): Match<Result>[] {
    let matchesByIndex = state.memo.get(this) as Match<Result>[][] | undefined;
    if (!matchesByIndex) {
      matchesByIndex = [];
      state.memo.set(this, matchesByIndex);
    }

    let matches = matchesByIndex[index];
    if (!matches) {
      matches = pruneMatches(this.findMatches(state, index));
      matchesByIndex[index] = matches;
    }
    state.countSteps(matches.length + 1);
    return matches;
  }

  /** Drops the matches for which `transform` returns null. */
  map<Mapped>(transform: (result: Result, input: ParseInput) => Mapped | null): Parser<Mapped> {
    return new Parser((state, index) =>
      this.parse(state, index).flatMap((match) => {
        const result = transform(match.result, state.input);
        return result === null ? [] : [{ ...match, result }];
      }),
    );
  }

  filter(isAccepted: (result: Result, input: ParseInput) => boolean): Parser<Result> {
    return new Parser((state, index) =>
      this.parse(state, index).filter((match) => isAccepted(match.result, state.input)),
    );
  }

  withCost(cost: number): Parser<Result> {
    return new Parser((state, index) =>
      this.parse(state, index).map((match) => ({ ...match, cost: match.cost + cost })),
    );
  }

  /** Attaches facts to the reading that contains the match. */
  withFacts(createFacts: (result: Result) => Fact | Fact[]): Parser<Result> {
    return new Parser((state, index) =>
      this.parse(state, index).map((match) => ({
        ...match,
        facts: match.facts.concat(createFacts(match.result)),
      })),
    );
  }
}
