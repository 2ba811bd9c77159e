import { extendMatches, peek, uniteStarts } from './combinators.ts';
import { type Match, Parser, type ParseState, type Start } from './Parser.ts';
import { phrase } from './phrase.ts';

/** A string is phrase source and has no result. */
type Slot = Parser<unknown> | string;

type SlotResults<Slots> = Slots extends [infer First, ...infer Rest]
  ? First extends Parser<infer Result>
    ? [Result, ...SlotResults<Rest>]
    : SlotResults<Rest>
  : [];

interface Element {
  parser: Parser<unknown>;
  hasResult: boolean;
}

function toElements(strings: readonly string[], slots: Slot[]): Element[] {
  const elements: Element[] = [];
  let source = '';

  strings.forEach((text, index) => {
    const slot = slots[index];
    source += text;
    if (typeof slot === 'string') {
      source += ` (${slot}) `;
      return;
    }

    if (source.trim() !== '') elements.push({ parser: phrase(source), hasResult: false });
    if (slot) elements.push({ parser: slot, hasResult: true });
    source = '';
  });
  return elements;
}

function getSequenceStart([first, ...rest]: Element[]): Start {
  const start = first ? first.parser.getStart() : { keys: new Set<string>(), canBeEmpty: true };
  if (!first || !start?.canBeEmpty) return start;
  return uniteStarts([{ ...start, canBeEmpty: false }, getSequenceStart(rest)]);
}

function appendResult(results: unknown[], result: unknown): unknown[] {
  return [...results, result];
}

function keepResults(results: unknown[]): unknown[] {
  return results;
}

/**
 * A sequence of phrases and parsers, with the parsers' results as a tuple:
 * pattern`(look up|find) ${value} in ${field}`.map(([key, searchField]) => ...).
 * A parser cannot stand inside brackets: wrap it in optional() or choice() instead.
 */
export function pattern<Slots extends Slot[]>(
  strings: TemplateStringsArray,
  ...slots: Slots
): Parser<SlotResults<Slots>> {
  const elements = toElements(strings.raw, slots);

  const findMatches = (state: ParseState, index: number): Match<unknown[]>[] => {
    // Most patterns fail at their first element.
    if (elements[0]?.parser.parse(state, index).length === 0) return [];

    let matches: Match<unknown[]>[] = [{ result: [], end: index, cost: 0, facts: [] }];
    for (const { parser, hasResult } of elements) {
      matches = extendMatches(state, matches, parser, hasResult ? appendResult : keepResults);
      if (matches.length === 0) break;
    }
    return matches;
  };
  return new Parser(findMatches, () => getSequenceStart(elements)) as Parser<SlotResults<Slots>>;
}

/** A pattern with one parser, whose result it returns. */
export function wrapped<Slots extends Slot[]>(
  strings: TemplateStringsArray,
  ...slots: Slots
): Parser<SlotResults<Slots>[0]> {
  return pattern(strings, ...slots).map((results) => results[0]);
}

/** `parser`, where `guard` matches without consuming anything. */
export function after<Result>(guard: Parser<unknown>, parser: Parser<Result>): Parser<Result> {
  return pattern`${guard} ${parser}`.map(([, result]) => result);
}

/** The matches of `parser` that start with a phrase of `source`. */
export function startingWith<Result>(source: string, parser: Parser<Result>): Parser<Result> {
  return after(peek(phrase(source)), parser);
}
