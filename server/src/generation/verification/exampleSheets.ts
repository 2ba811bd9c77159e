import { getColumnColorIndex } from '../../formula/display/referenceColors.ts';
import { formatAddress, parseAddress } from '../../formula/evaluation/cellAddress.ts';
import type { SheetData } from '../../formula/evaluation/types.ts';
import { toColumnLetter } from '../../formula/syntax/columnLetters.ts';
import type { FormulaNode } from '../../formula/syntax/nodes.ts';
import type { Example } from '../verifiedFormula.ts';

type ExampleSheet = Example['sheets'][number];

function sortDistinct(indexes: number[]): number[] {
  return [...new Set(indexes)].sort((left, right) => left - right);
}

/** `filledRowNumbers` are shown even if they are empty, because each has a result beside it. */
export function toExampleSheet(
  { name, cells }: SheetData,
  tree: FormulaNode,
  filledRowNumbers: number[],
): ExampleSheet {
  const positions = Object.keys(cells).map(parseAddress);
  const columnIndexes = sortDistinct(positions.map(({ columnIndex }) => columnIndex));
  const rowIndexes = sortDistinct([
    ...positions.map(({ rowIndex }) => rowIndex),
    ...filledRowNumbers,
  ]);

  return {
    name,
    columns: columnIndexes.map((columnIndex) => ({
      letter: toColumnLetter(columnIndex),
      colorIndex: getColumnColorIndex(tree, name, columnIndex),
    })),
    rows: rowIndexes.map((rowIndex) => ({
      rowNumber: rowIndex,
      cells: columnIndexes.map(
        (columnIndex) => cells[formatAddress({ columnIndex, rowIndex })] ?? null,
      ),
    })),
  };
}

export function toSheetData({ name, columns, rows }: ExampleSheet): SheetData {
  const cells: SheetData['cells'] = {};
  for (const row of rows) {
    for (const [index, { letter }] of columns.entries()) {
      const cell = row.cells[index];
      if (cell) cells[`${letter}${row.rowNumber}`] = cell;
    }
  }
  return { name, cells };
}
