import { getNumberValue } from '../../../formula/syntax/literals.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findCalls } from '../../../formula/syntax/traverse.ts';
import type { Layout, Series } from './Layout.ts';
import { type Sample, SAMPLES } from './samples.ts';

// Texts that contain what a formula searches for.

/** The index of the delimiter argument; the text is the other one of the first two. */
const DELIMITER_INDEXES: Record<string, number> = {
  FIND: 0,
  SUBSTITUTE: 1,
  TEXTBEFORE: 1,
  TEXTAFTER: 1,
  TEXTSPLIT: 1,
};

const REALISTIC_SAMPLES = [
  SAMPLES.name,
  SAMPLES.code,
  SAMPLES.fileName,
  SAMPLES.email,
  SAMPLES.bracketed,
  SAMPLES.surnameFirst,
  SAMPLES.url,
];

const TEXT_PARTS = [
  ['red', 'large', 'cotton', 'new'],
  ['blue', 'small', 'wool', 'sale'],
  ['green', 'medium', 'linen', 'new'],
  ['black', 'large', 'silk', 'used'],
  ['white', 'small', 'denim', 'sale'],
];

/** Texts in which `delimiters` occur in turn, `occurrenceCount` times in all. */
function createDelimitedSample(delimiters: string[], occurrenceCount: number): Sample {
  const values = TEXT_PARTS.map(([first = '', ...others]) => {
    const parts = Array.from({ length: occurrenceCount }, (_, index) => {
      const delimiter = delimiters[index % delimiters.length] ?? '';
      const separator = /^\p{L}+$/u.test(delimiter) ? ` ${delimiter} ` : delimiter;
      return separator + others[index % others.length];
    });
    return first + parts.join('');
  });
  return { ...SAMPLES.sentence, values };
}

/** Replaces `sample` unless its texts contain every delimiter that `tree` searches `series` for. */
export function ensureDelimiters(
  series: Series,
  sample: Sample,
  tree: FormulaNode,
  layout: Layout,
): Sample {
  const searches = findCalls(tree, Object.keys(DELIMITER_INDEXES)).flatMap(({ name, args }) => {
    const index = DELIMITER_INDEXES[name] ?? 0;
    const [delimiter, text] = [args[index], args[1 - index]];
    // Ordinary text has single letters anyway.
    const isSearched =
      delimiter?.type === 'string' &&
      !/^\p{L}$/u.test(delimiter.value) &&
      text &&
      layout.findSeries(text).includes(series);
    return isSearched ? { delimiter: delimiter.value, instance: getNumberValue(args[2]) ?? 1 } : [];
  });
  const delimiters = [...new Set(searches.map(({ delimiter }) => delimiter))];
  const count = Math.max(...searches.map(({ instance }) => Math.abs(instance)));

  const hasDelimiters = ({ values }: Sample): boolean =>
    values.every((value) => delimiters.every((text) => String(value).split(text).length > count));
  return (
    [sample, ...REALISTIC_SAMPLES].find(hasDelimiters) ??
    createDelimitedSample(delimiters.toReversed(), Math.max(count, delimiters.length, 2))
  );
}
