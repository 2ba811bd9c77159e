import { formatAddress } from '../../../formula/evaluation/cellAddress.ts';
import { toCellValue } from '../../../formula/evaluation/cellValues.ts';
import type { CellType, SheetData } from '../../../formula/evaluation/types.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findCalls, findNodes } from '../../../formula/syntax/traverse.ts';
import type { ExampleInput } from '../../types.ts';
import type { CompiledReading } from '../semantics/compileReading.ts';
import type { Label } from '../semantics/values.ts';
import { findConstraints } from './constraints.ts';
import { fillSeries } from './fillSeries.ts';
import { isHorizontal, Layout, MAX_ROW_COUNT, type Series } from './Layout.ts';
import { normalizeLookups } from './lookups.ts';
import type { Sample } from './samples.ts';
import { findLabel, selectSamples } from './selectSamples.ts';

/** Enough for a calculation that treats every row alike. */
const MIN_ROW_COUNT = 3;

/** The engine runs neither. */
const UNEVALUATED_FUNCTIONS = ['QUERY', 'IMPORTRANGE'];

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

function toHeader(label: Label | null, sample: Sample): string {
  return label ? label.text.charAt(0).toUpperCase() + label.text.slice(1) : sample.header;
}

/** Row 1 gets a header above each column of data, and above an input cell that is alone in row 2. */
function needsHeader(series: Series, layout: Layout): boolean {
  const [first] = series.positions;
  const isShared = layout.series.some(
    (other) =>
      other !== series &&
      other.sheetName === series.sheetName &&
      other.positions.some(({ columnIndex }) => columnIndex === first?.columnIndex),
  );
  return !isShared && !isHorizontal(series) && first?.rowIndex !== 1;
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

/**
 * Builds a small sheet on which the formula of `reading` shows what it does. `isFillDown` refers
 * to the translated formula, which in old Excel is filled down in place of a spill.
 */
export function buildExample(compiled: CompiledReading, isFillDown: boolean): ExampleInput | null {
  const tree = normalizeLookups(compiled.tree);
  if (findCalls(tree, UNEVALUATED_FUNCTIONS).length > 0) return null;

  const hasMovingCells = compiled.placementKind === 'fillDown';
  const layout = new Layout(tree, hasMovingCells, getRowCount(tree));
  const constraints = findConstraints(tree, layout);
  const { usages } = compiled.reading;
  const samples = selectSamples({ tree, layout, constraints, usages });
  const values = fillSeries(samples, { layout, constraints, isFillDown: hasMovingCells });
  const hasHeaderRow = layout.series.every(
    (series) => series.positions[1]?.rowIndex !== 2 || isHorizontal(series),
  );

  const sheets: SheetData[] = [
    null,
    ...new Set(layout.series.flatMap(({ sheetName }) => sheetName ?? [])),
  ].map((name) => ({ name, cells: {} }));
  for (const [series, sample] of samples) {
    const cells = sheets.find(({ name }) => name === series.sheetName)?.cells ?? {};
    series.positions.forEach((position, index) => {
      const cell = toCellValue(values.get(series)?.[index] ?? null, sample.type);
      if (cell) cells[formatAddress(position)] = cell;
      if (index === 0 && hasHeaderRow && needsHeader(series, layout)) {
        const value = toHeader(findLabel(series, usages), sample);
        cells[formatAddress({ ...position, rowIndex: 1 })] = { type: 'text', value };
      }
    });
  }

  const copiedTypes = findResultSeries(tree, layout).flatMap(
    (series) => samples.get(series)?.type ?? [],
  );
  const statedType: CellType = compiled.resultType === 'unknown' ? 'number' : compiled.resultType;
  return {
    sheets,
    hasHeaderRow,
    resultTypes: copiedTypes.length > 0 ? copiedTypes : [statedType],
    filledRowCount: isFillDown ? countFilledRows(tree, layout) : 1,
    expectedRows: null,
  };
}
