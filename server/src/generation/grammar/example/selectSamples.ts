import type { CellType } from '../../../formula/evaluation/types.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findCalls, findNodes } from '../../../formula/syntax/traverse.ts';
import { isCompatibleType } from '../semantics/bindings.ts';
import type { FieldUsage } from '../semantics/Reading.ts';
import type { Label } from '../semantics/values.ts';
import { isGenericLabel } from '../vocabulary/nouns.ts';
import type { Constraints } from './constraints.ts';
import { findHints } from './findHints.ts';
import { isHorizontal, type Layout, type Series } from './Layout.ts';
import { type Sample, SAMPLES } from './samples.ts';
import { ensureDelimiters } from './sampleTexts.ts';

interface ExampleSource {
  tree: FormulaNode;
  layout: Layout;
  constraints: Constraints;
  usages: FieldUsage[];
}

const ALL_SAMPLES: Sample[] = Object.values(SAMPLES);

const DEFAULT_SAMPLES: Record<CellType, Sample> = {
  text: SAMPLES.name,
  number: SAMPLES.amount,
  percent: SAMPLES.interest,
  boolean: SAMPLES.checkbox,
  date: SAMPLES.date,
  time: SAMPLES.time,
};

/** These show what a function does, so they replace the sample that a label suggests. */
const DEMONSTRATIVE_SAMPLES = [
  SAMPLES.untidyName,
  SAMPLES.numericText,
  SAMPLES.numberedCode,
  SAMPLES.signed,
];

/** Arithmetic also applies to dates, and "&" to anything, so these hints prove no type. */
const WEAK_HINTS = [
  SAMPLES.amount,
  SAMPLES.value,
  SAMPLES.quantity,
  SAMPLES.firstName,
  SAMPLES.lastName,
];

/** These say less than the other words of their label: "product name", "due date". */
const VAGUE_NOUNS = ['name', 'date', 'time', 'rate'];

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

/** The samples for the nouns of `label`, from the most telling noun to the least. */
function listSamplesByLabel(label: Label | null): Sample[] {
  const words = label?.words.toReversed() ?? [];
  const isVague = (word: string): boolean =>
    VAGUE_NOUNS.includes(word) || (word === 'number' && words.includes('phone'));
  const nouns = [...words.filter((word) => !isVague(word)), ...words.filter(isVague)];
  return nouns.flatMap((noun) => ALL_SAMPLES.filter((sample) => sample.nouns.includes(noun)));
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

/** What the formula does with a series outweighs its noun, unless that fits any type. */
function inferType(series: Series, hints: Sample[], usages: FieldUsage[]): CellType | undefined {
  const [statedType] = findUsages(series, usages).flatMap(({ type }) =>
    type === 'unknown' ? [] : type,
  );
  const strongHint = hints.find((sample) => !WEAK_HINTS.includes(sample));
  if (statedType === 'time') return statedType;
  if (strongHint) return strongHint.type;

  const isCalculatedWith = hints.some(({ type }) => type === 'number');
  return statedType === 'text' && isCalculatedWith ? 'number' : (statedType ?? hints[0]?.type);
}

/** Returns undefined if nothing is known about `series`. */
function findSample(series: Series, hints: Sample[], source: ExampleSource): Sample | undefined {
  const demonstrative = hints.find((sample) => DEMONSTRATIVE_SAMPLES.includes(sample));
  if (demonstrative) return demonstrative;

  const type = inferType(series, hints, source.usages);
  // "Start" and "end" name times only where the formula treats them so.
  const labelled = listSamplesByLabel(findLabel(series, source.usages)).filter(
    (sample) => (sample.type === 'time') === (type === 'time'),
  );
  if (!type) return labelled[0];

  const fits = (sample: Sample): boolean => isCompatibleType(sample.type, type);
  return (
    (type === 'text' ? findSampleByLiteral(series, source) : undefined) ??
    labelled.find((sample) => sample.type === type) ??
    labelled.find((sample) => fits(sample) || hints.length === 0) ??
    hints.find((sample) => fits(sample) && !WEAK_HINTS.includes(sample)) ??
    hints.find(fits) ??
    DEFAULT_SAMPLES[type]
  );
}

function getFallbackSample(series: Series, { constraints, layout, tree }: ExampleSource): Sample {
  if (constraints.thresholdColumns.has(series)) return SAMPLES.amount;
  if (constraints.keyColumns.has(series) || constraints.groupColumns.has(series))
    return SAMPLES.product;
  if (constraints.thresholdColumns.size > 0) return SAMPLES.tier;

  // A list starts with a column of names, and a lookup returns numbers.
  const isList = findCalls(tree, ['FILTER', 'SORT', 'SORTBY', 'COUNTA']).length > 0;
  const isRanking =
    layout.series.length === 1 && findCalls(tree, ['SORT']).some(({ args }) => args.length > 1);
  return isList && !isRanking && layout.findSeries(tree)[0] === series
    ? SAMPLES.name
    : SAMPLES.amount;
}

export function selectSamples(source: ExampleSource): Map<Series, Sample> {
  const { tree, layout, constraints } = source;
  const hints = [...constraints.tests, tree].flatMap((node) => findHints(node, layout));
  const knownSamples = new Map(
    layout.series.map((series) => {
      const isHeaderRow = isHorizontal(series) && !constraints.thresholdColumns.has(series);
      const ownHints = hints.filter((hint) => hint.series === series).map(({ sample }) => sample);
      const sample = isHeaderRow ? SAMPLES.monthName : findSample(series, ownHints, source);
      const isUnordered = sample?.type === 'text' || sample?.type === 'boolean';
      return [
        series,
        isUnordered && constraints.thresholdColumns.has(series) ? SAMPLES.amount : sample,
      ];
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
      ensureDelimiters(series, sample, tree, layout),
    ]),
  );
}
