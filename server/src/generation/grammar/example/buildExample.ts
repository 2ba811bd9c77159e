import type { CellType } from '../../../formula/evaluation/types.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findCalls, findNodes } from '../../../formula/syntax/traverse.ts';
import type { ExampleInput } from '../../types.ts';
import type { CompiledReading } from '../semantics/compileReading.ts';
import { estimateValue } from '../semantics/estimateValue.ts';
import { readsOneCell } from '../semantics/workedExamples.ts';
import { type Constraints, findConstraints } from './constraints.ts';
import { createSheets, hasHeaderRow } from './createSheets.ts';
import { fillSeries } from './fillSeries.ts';
import { Layout, MAX_ROW_COUNT, type Series } from './Layout.ts';
import { normalizeLookups } from './lookups.ts';
import { type Sample, SAMPLES } from './samples.ts';
import { findLabel, selectSamples } from './selectSamples.ts';

/** Enough for a calculation that treats every row alike. */
const MIN_ROW_COUNT = 3;

/** The engine runs neither. */
const UNEVALUATED_FUNCTIONS = ['QUERY', 'IMPORTRANGE'];

const TEXT_FUNCTIONS = [
  'LEFT',
  'RIGHT',
  'MID',
  'LEN',
  'SUBSTITUTE',
  'TEXTBEFORE',
  'TEXTAFTER',
  'TEXTSPLIT',
  'REGEXEXTRACT',
  'REGEXREPLACE',
];

/** The index of the argument whose values, and so whose types, each function returns. */
const RESULT_ARGUMENT_INDEXES = new Map(
  Object.entries({
    0: 'INDEX FILTER SORT SORTBY UNIQUE TAKE IFERROR IFNA MAX MIN MAXIFS MINIFS LARGE SMALL',
    2: 'XLOOKUP',
  }).flatMap(([index, names]) => names.split(' ').map((name) => [name, Number(index)] as const)),
);

/** The series whose values `node` returns unchanged, one for each result column. */
function findResultSeries(node: FormulaNode, layout: Layout): Series[] {
  if (node.type !== 'call') return layout.getSeries(node);
  if (node.name === 'HSTACK') return node.args.flatMap((part) => findResultSeries(part, layout));
  if (node.name === 'IF')
    return node.args
      .slice(1)
      .flatMap((part) => findResultSeries(part, layout))
      .slice(0, 1);

  const argument = node.args[RESULT_ARGUMENT_INDEXES.get(node.name) ?? node.args.length];
  return argument ? findResultSeries(argument, layout) : [];
}

function countFilledRows(tree: FormulaNode, layout: Layout): number {
  const counts = findNodes(tree, 'reference')
    .filter((reference) => layout.isMoving(reference))
    .flatMap((reference) => {
      const firstRow = (reference.end ?? reference.start).row?.index ?? 1;
      return layout
        .getSeries(reference)
        .map(({ positions }) => positions.filter(({ rowIndex }) => rowIndex >= firstRow).length);
    });
  return Math.min(MAX_ROW_COUNT, ...counts);
}

function getRowCount(tree: FormulaNode): number {
  const hasRange = findNodes(tree, 'reference').some(
    ({ start, end }) =>
      end && (!start.row || start.row.index !== end.row?.index || start.row.isAbsolute),
  );
  const hasBranches = findCalls(tree, ['IF', 'IFS', 'AND', 'OR', 'MIN', 'MAX']).length > 0;
  return hasRange || hasBranches ? MAX_ROW_COUNT : MIN_ROW_COUNT;
}

/** A criterion that compares with a number or date never matches an empty cell. */
function countsEmptyCell(test: FormulaNode): boolean {
  const isOrdering = test.type === 'binary' && test.operator !== '=' && test.operator !== '<>';
  return !isOrdering && estimateValue(test, () => null) === true;
}

/** The empty rows below the example would be part of the count, and its result a puzzle. */
function countsUnseenRows(tree: FormulaNode, { tests }: Constraints): boolean {
  const isCount = findCalls(tree, ['COUNTBLANK', 'COUNTIF', 'COUNTIFS']).length > 0;
  const hasUnseenRows = findNodes(tree, 'reference').some(
    ({ start, end }) => (end?.row?.index ?? 0) - (start.row?.index ?? 0) >= MAX_ROW_COUNT,
  );
  return isCount && hasUnseenRows && tests.length > 0 && tests.every(countsEmptyCell);
}

/** "A2 looks like AB-123" is a better example than any other text. */
function getTypedTexts({ tree, reading }: CompiledReading): string[] {
  const readsText = findCalls(tree, TEXT_FUNCTIONS).length > 0;
  return readsText && readsOneCell(tree) ? reading.getFacts('sample').map(({ text }) => text) : [];
}

function getResultTypes(
  compiled: CompiledReading,
  series: Series[],
  samples: Map<Series, Sample>,
): CellType[] {
  const copiedTypes = series.flatMap((found) => samples.get(found)?.type ?? []);
  if (copiedTypes.length > 0) return copiedTypes;
  return [compiled.resultType === 'unknown' ? 'number' : compiled.resultType];
}

/**
 * Builds a small sheet on which the formula of `compiled` shows what it does. `isFillDown` refers
 * to the translated formula, which in old Excel is filled down in place of a spill.
 */
export function buildExample(compiled: CompiledReading, isFillDown: boolean): ExampleInput | null {
  const tree = normalizeLookups(compiled.tree);
  const hasMovingCells = compiled.placementKind === 'fillDown';
  const typedTexts = getTypedTexts(compiled);
  const layout = new Layout(
    tree,
    hasMovingCells,
    Math.min(typedTexts.length || Infinity, getRowCount(tree)),
  );
  const constraints = findConstraints(tree, layout);
  if (findCalls(tree, UNEVALUATED_FUNCTIONS).length > 0 || countsUnseenRows(tree, constraints))
    return null;

  const { usages } = compiled.reading;
  const samples = selectSamples({ tree, layout, constraints, usages });
  const values = fillSeries(samples, { layout, constraints, isFillDown: hasMovingCells });
  const filled = [...samples].map(([series, sample]) => ({
    series,
    label: findLabel(series, usages),
    sample: typedTexts.length > 0 ? SAMPLES.sentence : sample,
    values: typedTexts.length > 0 ? typedTexts : (values.get(series) ?? []),
  }));

  return {
    sheets: createSheets(filled),
    hasHeaderRow: hasHeaderRow(filled),
    resultTypes: getResultTypes(compiled, findResultSeries(tree, layout), samples),
    filledRowCount: isFillDown ? countFilledRows(tree, layout) : 1,
    expectedRows: null,
  };
}
