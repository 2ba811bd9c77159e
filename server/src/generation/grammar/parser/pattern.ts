import { extendMatches } from './combinators.ts';
import { type Match, Parser } from './Parser.ts';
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

  return new Parser((state, index) => {
    let matches: Match<unknown[]>[] = [{ result: [], end: index, cost: 0, facts: [] }];
    for (const { parser, hasResult } of elements) {
      matches = extendMatches(state, matches, parser, (results, result) =>
        hasResult ? [...results, result] : results,
      );
      if (matches.length === 0) break;
    }
    return matches as Match<SlotResults<Slots>>[];
  });
}

/** A pattern with one parser, whose result it returns. */
export function wrapped<Slots extends Slot[]>(
  strings: TemplateStringsArray,
  ...slots: Slots
): Parser<SlotResults<Slots>[0]> {
  return pattern(strings, ...slots).map((results) => results[0]);
}
