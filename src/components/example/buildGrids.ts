import type { Example, ExampleSheet, Placement } from '../../services/api/schema';
import type { CellValue } from '../formula/formatCellValue';

export interface GridColumn {
  letter: string;
  colorIndex: number | null;
  /** One for each of the grid's row numbers. */
  cells: CellValue[];
}

export interface Grid {
  /** Null for the sheet that holds the formula. */
  sheetName: string | null;
  rowNumbers: number[];
  columns: GridColumn[];
  /** A filled-down formula's value in each row; undefined in a row that it does not reach. */
  filledCells: (CellValue | undefined)[] | null;
}

function buildGrid(sheet: ExampleSheet, filledCellsByRow: Map<number, CellValue> | null): Grid {
  const cellsByRow = new Map(sheet.rows.map((row) => [row.rowNumber, row.cells]));
  const rowNumbers = [...new Set([...cellsByRow.keys(), ...(filledCellsByRow?.keys() ?? [])])].sort(
    (left, right) => left - right,
  );

  return {
    sheetName: sheet.name,
    rowNumbers,
    columns: sheet.columns.map((column, index) => ({
      ...column,
      cells: rowNumbers.map((rowNumber) => cellsByRow.get(rowNumber)?.[index] ?? null),
    })),
    filledCells: filledCellsByRow && rowNumbers.map((rowNumber) => filledCellsByRow.get(rowNumber)),
  };
}

/** One grid for each sheet. A filled-down result sits beside the rows of the formula's sheet. */
export function buildGrids({ sheets, resultRows }: Example, placement: Placement): Grid[] {
  const { kind, firstRow } = placement;
  const isFilledColumn =
    kind === 'fillDown' && firstRow !== null && resultRows.every((row) => row.length === 1);
  const filledCellsByRow = isFilledColumn
    ? new Map(resultRows.map(([cell = null], index) => [firstRow + index, cell]))
    : null;

  return sheets
    .filter((sheet) => sheet.columns.length > 0)
    .map((sheet) => buildGrid(sheet, sheet.name === null ? filledCellsByRow : null));
}
