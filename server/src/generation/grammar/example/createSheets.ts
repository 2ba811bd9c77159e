import { formatAddress } from '../../../formula/evaluation/cellAddress.ts';
import { toCellValue } from '../../../formula/evaluation/cellValues.ts';
import type { ComputedValue, SheetData } from '../../../formula/evaluation/types.ts';
import type { Label } from '../semantics/values.ts';
import { isHorizontal, type Series } from './Layout.ts';
import type { Sample } from './samples.ts';

interface FilledSeries {
  series: Series;
  label: Label | null;
  sample: Sample;
  values: ComputedValue[];
}

/** False if a column of data starts in row 1. */
export function hasHeaderRow(filled: FilledSeries[]): boolean {
  return filled.every(({ series }) => series.positions[1]?.rowIndex !== 2 || isHorizontal(series));
}

function getColumnIndex({ series }: FilledSeries): number {
  return series.positions[0]?.columnIndex ?? 0;
}

/** Null for a series that starts in row 1 or shares its column, as input cells do. */
function getHeader(current: FilledSeries, neighbours: FilledSeries[]): string | null {
  const { series, label, sample } = current;
  const isShared = neighbours.some(
    (other) =>
      other !== current &&
      other.series.positions.some(({ columnIndex }) => columnIndex === getColumnIndex(current)),
  );
  if (isShared || isHorizontal(series) || series.positions[0]?.rowIndex === 1) return null;
  if (label) return label.text.charAt(0).toUpperCase() + label.text.slice(1);

  const namesakes = neighbours.filter(
    (other) =>
      !other.label &&
      other.sample.header === sample.header &&
      other.series.positions.length === series.positions.length,
  );
  const position = namesakes.filter(
    (other) => getColumnIndex(other) <= getColumnIndex(current),
  ).length;
  return namesakes.length > 1 ? `${sample.header} ${position}` : sample.header;
}

function createSheet(
  name: string | null,
  filled: FilledSeries[],
  showsHeaders: boolean,
): SheetData {
  const cells: SheetData['cells'] = {};
  for (const current of filled) {
    const header = showsHeaders ? getHeader(current, filled) : null;
    if (header)
      cells[formatAddress({ columnIndex: getColumnIndex(current), rowIndex: 1 })] = {
        type: 'text',
        value: header,
      };

    for (const [index, position] of current.series.positions.entries()) {
      const cell = toCellValue(current.values[index] ?? null, current.sample.type);
      if (cell) cells[formatAddress(position)] = cell;
    }
  }
  return { name, cells };
}

/** The sheet of the formula comes first, even if it holds no data. */
export function createSheets(filled: FilledSeries[]): SheetData[] {
  const names = new Set([null, ...filled.map(({ series }) => series.sheetName)]);
  return [...names].map((name) =>
    createSheet(
      name,
      filled.filter(({ series }) => series.sheetName === name),
      hasHeaderRow(filled),
    ),
  );
}
