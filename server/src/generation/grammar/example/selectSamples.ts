import { getNumberValue } from '../../../formula/syntax/literals.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findCalls, findNodes } from '../../../formula/syntax/traverse.ts';
import { isCompatibleType } from '../semantics/bindings.ts';
import type { FieldUsage } from '../semantics/Reading.ts';
import type { Label, ValueType } from '../semantics/values.ts';
import { getHeadNoun, isGenericLabel } from '../vocabulary/nouns.ts';
import type { Constraints } from './constraints.ts';
import { findHints } from './findHints.ts';
import { isHorizontal, Layout, type Series } from './Layout.ts';
import { createDelimitedSample, type Sample, SAMPLES } from './samples.ts';

export interface ExampleSource {
  tree: FormulaNode;
  layout: Layout;
  constraints: Constraints;
  usages: FieldUsage[];
}

const ALL_SAMPLES: Sample[] = Object.values(SAMPLES);

const DEFAULT_SAMPLES: Record<Exclude<ValueType, 'unknown'>, Sample> = {
  text: SAMPLES.name,
  number: SAMPLES.amount,
  percent: SAMPLES.interest,
  boolean: SAMPLES.checkbox,
  date: SAMPLES.date,
  time: SAMPLES.time,
};

/** These show what a function does, so they replace the sample that a label suggests. */
const DEMONSTRATIVE_SAMPLES = [SAMPLES.untidyName, SAMPLES.numericText, SAMPLES.signed];

/** Realistic texts for common delimiters. */
const DELIMITED_SAMPLES = [
  SAMPLES.name,
  SAMPLES.code,
  SAMPLES.fileName,
  SAMPLES.email,
  SAMPLES.bracketed,
];

/** The index of the delimiter argument; the text is the other one of the first two. */
const DELIMITER_INDEXES: Record<string, number> = {
  FIND: 0,
  SUBSTITUTE: 1,
  TEXTBEFORE: 1,
  TEXTAFTER: 1,
  TEXTSPLIT: 1,
};

function findUsages({ sheetName, positions: [first] }: Series, usages: FieldUsage[]): FieldUsage[] {
  return usages.filter(
    ({ area }) =>
      area.sheetName === sheetName &&
      area.firstColumn === first?.columnIndex &&
      area.firstColumn === area.lastColumn &&
      (area.firstRow !== area.lastRow || (area.firstRow ?? first.rowIndex) === first.rowIndex),
  );
}

export function findLabel(series: Series, usages: FieldUsage[]): Label | null {
  const labels = findUsages(series, usages).flatMap(({ label }) => label ?? []);
  return labels.find((label) => !isGenericLabel(label)) ?? null;
}

function findSampleByLabel(label: Label | null, type: ValueType): Sample | undefined {
  if (!label) return undefined;

  // "Name" and "date" say less than the word before them: "product name", "due date".
  const head = getHeadNoun(label);
  const nouns =
    /^(name|date|time|rate)$/.test(head) || label.words[0] === 'phone'
      ? label.words
      : [head, ...label.words];
  const candidates = ALL_SAMPLES.filter((sample) => isCompatibleType(sample.type, type));
  const matches = nouns.flatMap((noun) =>
    candidates.filter((sample) => sample.nouns.includes(noun)),
  );
  const isRateOfPay = /^(hourly|pay|day|daily)$/.test(label.words[0] ?? '') && head === 'rate';
  if (isRateOfPay) return SAMPLES.cost;
  return matches.find((sample) => sample.type === type) ?? matches[0];
}

/** The sample that holds a text with which `series` is compared: the regions for "North". */
function findSampleByLiteral(
  series: Series,
  { constraints, layout }: ExampleSource,
): Sample | undefined {
  const literals = constraints.tests
    .filter((test) => layout.findSeries(test).includes(series))
    .flatMap((test) => findNodes(test, 'string'))
    .flatMap(({ value }) => [value.toLowerCase(), value.toLowerCase().split(' ')[0]]);
  return ALL_SAMPLES.find(({ values }) =>
    values.some((value) => literals.includes(String(value).toLowerCase())),
  );
}

/** Replaces `sample` unless its texts contain every delimiter that the formula searches for. */
function ensureDelimiters(series: Series, sample: Sample, { tree, layout }: ExampleSource): Sample {
  const searches = findCalls(tree, Object.keys(DELIMITER_INDEXES)).flatMap(({ name, args }) => {
    const index = DELIMITER_INDEXES[name] ?? 0;
    const [delimiter, text] = [args[index], args[1 - index]];
    const isMatch =
      delimiter?.type === 'string' && text && layout.findSeries(text).includes(series);
    return isMatch ? { delimiter: delimiter.value, instance: getNumberValue(args[2]) ?? 1 } : [];
  });
  const delimiters = [...new Set(searches.map(({ delimiter }) => delimiter))];
  const count = Math.max(...searches.map(({ instance }) => Math.abs(instance)));

  const hasDelimiters = ({ values }: Sample): boolean =>
    values.every((value) => delimiters.every((text) => String(value).split(text).length > count));
  return (
    [sample, ...DELIMITED_SAMPLES].find(hasDelimiters) ??
    createDelimitedSample(delimiters.toReversed(), Math.max(count, delimiters.length, 2))
  );
}

/** Returns undefined if nothing is known about `series`. */
function findSample(
  series: Series,
  hintedSamples: Sample[],
  source: ExampleSource,
): Sample | undefined {
  const demonstrative = hintedSamples.find((sample) => DEMONSTRATIVE_SAMPLES.includes(sample));
  if (demonstrative) return demonstrative;

  // Arithmetic also applies to dates and "&" to anything, so those hints yield to a stated type.
  const weakSamples = [
    SAMPLES.amount,
    SAMPLES.value,
    SAMPLES.quantity,
    SAMPLES.firstName,
    SAMPLES.lastName,
  ];
  const strongHint = hintedSamples.find((sample) => !weakSamples.includes(sample));
  const statedTypes = findUsages(series, source.usages).map(({ type }) => type);
  const statedType = statedTypes.find((type) => type !== 'unknown');
  const isComputedText = statedType === 'text' && hintedSamples.includes(SAMPLES.amount);
  const isTime = statedType === 'time' || (statedType === 'date' && !strongHint);
  const type =
    isTime || (statedType && !strongHint && !isComputedText)
      ? statedType
      : (strongHint ?? hintedSamples[0])?.type;

  const hint = [strongHint, ...hintedSamples].find(
    (sample) => sample && type && isCompatibleType(sample.type, type),
  );
  return (
    (type === 'text' ? findSampleByLiteral(series, source) : undefined) ??
    findSampleByLabel(findLabel(series, source.usages), type ?? 'unknown') ??
    hint ??
    (type && DEFAULT_SAMPLES[type])
  );
}

function getFallbackSample(series: Series, { constraints, layout, tree }: ExampleSource): Sample {
  if (constraints.thresholdColumns.has(series)) return SAMPLES.amount;
  if (isHorizontal(series)) return SAMPLES.monthName;
  if (constraints.keyColumns.has(series) || constraints.groupColumns.has(series))
    return SAMPLES.product;
  if (constraints.thresholdColumns.size > 0) return SAMPLES.tier;

  // A list starts with a column of names, and a lookup returns numbers.
  const isList = findCalls(tree, ['FILTER', 'SORT', 'SORTBY', 'COUNTA']).length > 0;
  return isList && layout.findSeries(tree)[0] === series ? SAMPLES.name : SAMPLES.amount;
}

export function selectSamples(source: ExampleSource): Map<Series, Sample> {
  const { tree, layout, constraints } = source;
  const hints = [...constraints.tests, tree].flatMap((node) => findHints(node, layout));
  const knownSamples = new Map(
    layout.series.map((series) => {
      const hintedSamples = hints
        .filter((hint) => hint.series === series)
        .map(({ sample }) => sample);
      return [series, findSample(series, hintedSamples, source)];
    }),
  );

  // Both ends of a link hold the same kind of value.
  for (const { key, source: column } of constraints.links) {
    const sample =
      knownSamples.get(column) ?? knownSamples.get(key) ?? getFallbackSample(column, source);
    knownSamples.set(key, sample).set(column, sample);
  }

  return new Map(
    [...knownSamples].map(([series, sample = getFallbackSample(series, source)]) => [
      series,
      ensureDelimiters(series, sample, source),
    ]),
  );
}
