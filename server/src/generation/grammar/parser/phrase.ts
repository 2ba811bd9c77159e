import { isTitleCase } from '../tokens/token.ts';
import { choice } from './combinators.ts';
import { type Match, Parser, type ParseState } from './Parser.ts';

/** A capital inside a sentence suggests a literal: "is Not Started" is no negation. */
const CAPITALIZED_KEYWORD_COST = 3;

/** A token key, or alternatives that are each a sequence. An empty sequence makes them optional. */
type PhraseItem = string | PhraseItem[][];

/** A state of the automaton that recognizes a phrase. */
interface PhraseState {
  transitions: Map<string, PhraseState[]>;
  isFinal: boolean;
}

const FINAL_STATE: PhraseState = { transitions: new Map(), isFinal: true };

const parsersBySource = new Map<string, Parser<true>>();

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

/** The state from which `item` leads to `next`. */
function createState(item: PhraseItem, next: PhraseState): PhraseState {
  if (typeof item === 'string') return { transitions: new Map([[item, [next]]]), isFinal: false };

  const branches = item.map((sequence) =>
    sequence.reduceRight<PhraseState>((rest, member) => createState(member, rest), next),
  );
  const transitions = new Map<string, PhraseState[]>();
  for (const [key, targets] of branches.flatMap((branch) => [...branch.transitions])) {
    transitions.set(key, [...new Set([...(transitions.get(key) ?? []), ...targets])]);
  }
  return { transitions, isFinal: branches.some(({ isFinal }) => isFinal) };
}

function matchPhrase(initial: PhraseState, state: ParseState, index: number): Match<true>[] {
  const matches: Match<true>[] = [];
  let current = [initial];
  let cost = 0;

  for (let end = index; current.length > 0; end += 1) {
    if (current.some(({ isFinal }) => isFinal)) {
      matches.push({ result: true, end, cost, facts: [] });
      if (end > index) state.furthestIndex = Math.max(state.furthestIndex, end);
    }

    const next = state.input.tokens[end];
    if (!next) break;

    const targets: PhraseState[] = [];
    for (const { transitions } of current) targets.push(...(transitions.get(next.key) ?? []));
    current = targets;
    if (targets.length > 0 && isTitleCase(next)) cost += CAPITALIZED_KEYWORD_COST;
  }
  return matches;
}

/**
 * Matches token keys. In `source`, `a b|c` lists alternatives, `(...)` groups, `[...]` is optional
 * and a backslash escapes a bracket. "the", "my" and "our" never reach the parser.
 */
export function phrase(source: string): Parser<true> {
  const parts = source.match(/\\.|[()[\]|]|[^\s()[\]|\\]+/g) ?? [];
  const normalizedSource = parts.join(' ');

  // Rules that share a phrase share its memoized matches.
  let parser = parsersBySource.get(normalizedSource);
  if (!parser) {
    const initial = createState(parseAlternatives(parts, source), FINAL_STATE);
    parser = new Parser(
      (state, index) => matchPhrase(initial, state, index),
      () => ({ keys: new Set(initial.transitions.keys()), canBeEmpty: initial.isFinal }),
    );
    parsersBySource.set(normalizedSource, parser);
  }
  return parser;
}

/** Matches any phrase of `table`, and returns its key. */
export function phraseTable<Key extends string>(table: Record<Key, string>): Parser<Key> {
  const entries = Object.entries(table) as [Key, string][];
  return choice(...entries.map(([key, source]) => phrase(source).map(() => key)));
}
