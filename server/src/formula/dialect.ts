export const TARGETS = ['excel', 'sheets', 'numbers'] as const;
export type Target = (typeof TARGETS)[number];

/** Ordered from oldest to newest. */
export const EXCEL_VERSIONS = ['2016', '2019', '2021', '2024', '365'] as const;
export type ExcelVersion = (typeof EXCEL_VERSIONS)[number];

export interface Dialect {
  target: Target;
  /** Ignored unless `target` is "excel". */
  excelVersion: ExcelVersion;
}

/** The dialect that translation goes through and that the evaluation engine reads. */
export const CANONICAL_DIALECT: Dialect = { target: 'excel', excelVersion: '365' };

export const TARGET_NAMES: Record<Target, string> = {
  excel: 'Excel',
  sheets: 'Sheets',
  numbers: 'Numbers',
};

export const MAX_FORMULA_LENGTH = 2000;

/** The highest one-based indexes. Sheets limits the cell count, so one column can hold them all. */
export const GRID_LIMITS: Record<Target, { lastRow: number; lastColumn: number }> = {
  excel: { lastRow: 1_048_576, lastColumn: 16_384 },
  sheets: { lastRow: 10_000_000, lastColumn: 18_278 },
  numbers: { lastRow: 1_000_000, lastColumn: 1000 },
};
