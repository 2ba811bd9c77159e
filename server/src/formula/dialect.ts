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
