import { type Area, isCell, isSameSpan, isSingleRow, type RowSpan } from './areas.ts';
import { assertValid, type Reading } from './Reading.ts';
import { resolveField, resolveImplicit } from './resolveField.ts';
import type { Scope } from './scope.ts';
import type { Value } from './values.ts';

export const FIRST_DATA_ROW = 2;
const ASSUMED_LAST_ROW = 1000;

/** The rows to read when the description states none. */
export type Extent =
  /** `B:B`, where the header cannot change the result. */
  | 'wholeColumn'
  /** From row 2 to the end. */
  | 'belowHeader'
  /** Rows 2 to 1000, where the cost or the size of the result grows with the range. */
  | 'bounded';

/** A scope in which columns are ranges, for resolving fields before their rows are known. */
export function toColumnScope(scope: Scope): Scope {
  return { ...scope, rows: { sheetName: null, firstRow: null, lastRow: null } };
}

/** The columns and ranges that `value` reads row by row. */
export function getRangeAreas(value: Value, scope: Scope): Area[] {
  const columnScope = toColumnScope(scope);
  const resolved = resolveImplicit(value, columnScope);
  if (resolved.kind === 'calculation') {
    return resolved.operands.flatMap((operand) => getRangeAreas(operand, scope));
  }
  if (resolved.kind !== 'field') return [];

  const { area } = resolveField(resolved, columnScope);
  return isCell(area) ? [] : [area];
}

export function dependsOnRows(value: Value, scope: Scope): boolean {
  return getRangeAreas(value, scope).length > 0;
}

function getSharedSheetName(areas: Area[], reading: Reading): string | null {
  const sheetNames = new Set(areas.flatMap((area) => area.sheetName ?? []));
  if (sheetNames.size === 0) reading.getFacts('sheet').forEach(({ name }) => sheetNames.add(name));
  assertValid(sheetNames.size <= 1, 'ranges on several sheets');

  const [sheetName = null] = sheetNames;
  reading
    .getFacts('sheet')
    .filter(({ name }) => name === sheetName)
    .forEach((fact) => reading.takenFacts.add(fact));
  return sheetName;
}

/** The rows that the description states for the data as a whole. */
export function getStatedSpan(reading: Reading, sheetName: string | null): RowSpan | undefined {
  const [rows] = reading.getFacts('rows');
  if (rows && (sheetName === null || reading.getFacts('sheet').length > 0)) return rows;

  const table = reading.getFacts('table').find(({ area }) => area.sheetName === sheetName);
  if (!table || table.area.firstRow === null) return undefined;
  return { firstRow: Math.max(table.area.firstRow, FIRST_DATA_ROW), lastRow: table.area.lastRow };
}

function getDefaultSpan(extent: Extent, reading: Reading): RowSpan {
  if (extent === 'wholeColumn') return { firstRow: null, lastRow: null };

  if (extent === 'belowHeader') {
    // Numbers leaves header rows out of a column by itself.
    if (reading.dialect.target !== 'numbers') reading.addNote('assumed_header_row');
    return { firstRow: FIRST_DATA_ROW, lastRow: null };
  }

  reading.addNote('assumed_rows', {
    firstRow: String(FIRST_DATA_ROW),
    lastRow: String(ASSUMED_LAST_ROW),
  });
  return { firstRow: FIRST_DATA_ROW, lastRow: ASSUMED_LAST_ROW };
}

/** The rows that `values` state, or undefined if they are whole columns. */
export function findSpan(scope: Scope, values: Value[]): RowSpan | undefined {
  const areas = values.flatMap((value) => getRangeAreas(value, scope));
  if (areas.length > 0 && areas.every(isSingleRow)) return areas[0];

  const spans = areas.filter((area) => area.firstRow !== null && !isSingleRow(area));
  const [span] = spans;
  assertValid(!span || spans.every((other) => isSameSpan(other, span)), 'ranges of unequal rows');

  return span ?? getStatedSpan(scope.reading, getSharedSheetName(areas, scope.reading));
}

/** Starts `span` in row 2 if the description says that row 1 is the header. */
export function omitHeader(span: RowSpan, reading: Reading): RowSpan {
  const includesHeader =
    span.firstRow === 1 && span.lastRow !== 1 && reading.getFacts('headerRow').length > 0;
  return includesHeader ? { ...span, firstRow: FIRST_DATA_ROW } : span;
}

/** A scope in which the columns of `values` are ranges over the same rows of the same sheet. */
export function createRangeScope(scope: Scope, values: Value[], extent: Extent): Scope {
  const areas = values.flatMap((value) => getRangeAreas(value, scope));
  const sheetName = getSharedSheetName(areas, scope.reading);
  const span = findSpan(scope, values) ?? getDefaultSpan(extent, scope.reading);
  const { firstRow, lastRow } = extent === 'wholeColumn' ? span : omitHeader(span, scope.reading);
  return { ...scope, rows: { sheetName, firstRow, lastRow } };
}

export function isUnbounded(scope: Scope): boolean {
  return scope.rows?.lastRow === null;
}

/** Before dynamic arrays, the patterns for lists and distinct values take quadratic time. */
export function needsBoundedRows({ reading }: Scope): boolean {
  const { target, excelVersion } = reading.dialect;
  return target === 'excel' && (excelVersion === '2016' || excelVersion === '2019');
}
