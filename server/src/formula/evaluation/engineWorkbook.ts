import {
  BooleanNumber,
  CellValueType,
  FormulaType,
  type ICellData,
  type IWorkbookData,
  LogLevel,
  Univer,
  UniverInstanceType,
  type Workbook,
} from '@univerjs/core';
import { FUniver } from '@univerjs/core/facade';
import { UniverFormulaEnginePlugin } from '@univerjs/engine-formula';
import '@univerjs/engine-formula/facade';
import { type CellPosition, parseAddress } from './cellAddress.ts';
import { toComputedValue } from './cellValues.ts';
import { DETACH_ARRAY_NAME, DetachArrayFunction } from './DetachArrayFunction.ts';
import type { ComputedValue, SheetData } from './types.ts';

export interface SheetLayout extends SheetData {
  rowCount: number;
  columnCount: number;
}

export interface EngineWorkbook {
  /** Resolves with null if the engine cannot parse `formula`. */
  computeFormula(formula: string, position: CellPosition): Promise<ComputedValue[][] | null>;
  setCellValue(position: CellPosition, value: ComputedValue): void;
  disposeWorkbook(): void;
}

/** Without these flags the engine applies implicit intersection, as Excel 2019 does. */
const DYNAMIC_ARRAY_FLAGS: ICellData = { ft: FormulaType.ARRAY, fd: BooleanNumber.TRUE };

// Creating the instance takes most of an evaluation's time, so workbooks share it.
const univer = new Univer({ logLevel: LogLevel.SILENT });
univer.registerPlugin(UniverFormulaEnginePlugin, {
  function: [[DetachArrayFunction, DETACH_ARRAY_NAME]],
});
const univerApi = FUniver.newAPI(univer);

let workbookCount = 0;

function toEngineCell(value: ComputedValue): ICellData {
  if (value === null) return {};
  // FORCE_STRING keeps "007" and "#N/A" as text.
  if (typeof value === 'string') return { v: value, t: CellValueType.FORCE_STRING };
  if (typeof value === 'boolean') return { v: Number(value), t: CellValueType.BOOLEAN };
  return { v: value, t: CellValueType.NUMBER };
}

function toEngineSheet(sheet: SheetLayout, id: string): IWorkbookData['sheets'][string] {
  const cellData: Record<number, Record<number, ICellData>> = {};
  for (const [address, cell] of Object.entries(sheet.cells)) {
    const { rowIndex, columnIndex } = parseAddress(address);
    const row = (cellData[rowIndex - 1] ??= {});
    row[columnIndex - 1] = toEngineCell(toComputedValue(cell));
  }
  const { name, rowCount, columnCount } = sheet;
  return { id, name: name ?? id, rowCount, columnCount, cellData };
}

/** The first of `sheets` holds the formulas. Dispose of a workbook before creating the next. */
export function createEngineWorkbook(sheets: SheetLayout[]): EngineWorkbook {
  workbookCount += 1;
  const id = `workbook${workbookCount}`;
  const engineSheets = sheets.map((sheet, index) => toEngineSheet(sheet, `${id}_${index}`));
  const workbook = univer.createUnit<IWorkbookData, Workbook>(UniverInstanceType.UNIVER_SHEET, {
    id,
    sheets: Object.fromEntries(engineSheets.map((sheet) => [sheet.id, sheet])),
  });
  const formulaSheet = workbook.getActiveSheet();
  const sheetId = formulaSheet.getSheetId();
  const cellMatrix = formulaSheet.getCellMatrix();

  // `executeFormulas` returns the whole array without writing it, so no cell can block a spill,
  // and it bypasses the debounce timer of a workbook's recalculation.
  async function computeFormula(
    formula: string,
    { rowIndex, columnIndex }: CellPosition,
  ): Promise<ComputedValue[][] | null> {
    const row = rowIndex - 1;
    const column = columnIndex - 1;
    cellMatrix.setValue(row, column, {
      ...cellMatrix.getValue(row, column),
      ...DYNAMIC_ARRAY_FLAGS,
    });
    const results = await univerApi
      .getFormula()
      .executeFormulas({ [id]: { [sheetId]: { [row]: { [column]: [formula] } } } });

    const value = results[id]?.[sheetId]?.[row]?.[column]?.[0]?.value;
    if (value === null || value === undefined) return null;
    return (Array.isArray(value) ? value : [[value]]) as ComputedValue[][];
  }

  return {
    computeFormula,
    setCellValue({ rowIndex, columnIndex }, value) {
      cellMatrix.setValue(rowIndex - 1, columnIndex - 1, toEngineCell(value));
    },
    disposeWorkbook() {
      univerApi.disposeUnit(id);
    },
  };
}
