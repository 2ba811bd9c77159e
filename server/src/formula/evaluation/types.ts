import type { CellPosition } from './cellAddress.ts';

export type CellValue =
  | { type: 'text'; value: string }
  | { type: 'number'; value: number }
  /** 0.25 is displayed as 25%. */
  | { type: 'percent'; value: number }
  | { type: 'boolean'; value: boolean }
  /** YYYY-MM-DD. */
  | { type: 'date'; value: string }
  /** A fraction of a day: 0.5 is displayed as 12:00. */
  | { type: 'time'; value: number };

export type CellType = CellValue['type'];

export interface SheetData {
  /** The sheet or Numbers table name; null for the one that holds the formula. */
  name: string | null;
  /** Non-empty cells by address, such as "B2". */
  cells: Record<string, CellValue>;
}

export interface EvaluationRequest {
  /** Canonical-dialect formulas in the default notation, all evaluated in one new workbook. */
  formulas: string[];
  sheets: SheetData[];
  /** The cell that holds the formulas, for ROW() and the like. Defaults to row 2. */
  position?: CellPosition;
  /** True if each formula is one row below the previous one, whose result it can read. */
  isFillDown?: boolean;
  /** True if each sheet ends at its last used row, as a Numbers table does. */
  endsAtLastRow?: boolean;
}

/** A date or time is its serial number; an empty cell is null. */
export type ComputedValue = string | number | boolean | null;

export type EvaluationResult =
  | { status: 'computed'; rows: ComputedValue[][] }
  /** The formula evaluated to an error value, such as "#N/A". */
  | { status: 'error'; errorValue: string }
  /** The result changes with the number of empty rows or columns, as COUNTBLANK(B:B) does. */
  | { status: 'sizeDependent' }
  /** The engine lacks a function or name, or the worker exceeded a limit or terminated. */
  | { status: 'unavailable' };

export interface FormulaEvaluator {
  /** Resolves with one result for each of `request.formulas`; never rejects. */
  evaluateFormulas(request: EvaluationRequest): Promise<EvaluationResult[]>;
  /** Resolves when the workers have started; rejects if one cannot start. */
  waitUntilReady(): Promise<void>;
  terminateWorkers(): Promise<void>;
}
