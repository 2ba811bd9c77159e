import type { CellType, CellValue, ComputedValue } from './types.ts';

const MILLISECONDS_PER_DAY = 86_400_000;
const UNIX_EPOCH_SERIAL = 25_569;
/** 1900-03-01: the programs number earlier days differently. */
const MIN_DATE_SERIAL = 61;
/** 9999-12-31. */
const MAX_DATE_SERIAL = 2_958_465;
/** Spreadsheet programs keep 15 significant digits, which hides binary rounding errors. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** `isoDate` is YYYY-MM-DD. */
export function toDateSerial(isoDate: string): number {
  return Date.parse(isoDate) / MILLISECONDS_PER_DAY + UNIX_EPOCH_SERIAL;
}

export function toIsoDate(serial: number): string {
  return new Date((serial - UNIX_EPOCH_SERIAL) * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function toComputedValue(cell: CellValue | null): ComputedValue {
  if (cell === null) return null;
  return cell.type === 'date' ? toDateSerial(cell.value) : cell.value;
}

/** `numberType` decides how a number is displayed; it is ignored where it cannot apply. */
export function toCellValue(value: ComputedValue, numberType: CellType): CellValue | null {
  if (value === null) return null;
  if (typeof value === 'string') return { type: 'text', value };
  if (typeof value === 'boolean') return { type: 'boolean', value };

  const isDateSerial =
    Number.isInteger(value) && value >= MIN_DATE_SERIAL && value <= MAX_DATE_SERIAL;
  if (numberType === 'date' && isDateSerial) return { type: 'date', value: toIsoDate(value) };

  const roundedValue = Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  if (numberType === 'percent') return { type: 'percent', value: roundedValue };
  if (numberType === 'time' && value >= 0) return { type: 'time', value: roundedValue };
  return { type: 'number', value: roundedValue };
}

export function isEmptyValue(value: ComputedValue): boolean {
  return value === null || value === '';
}

/** Keeps the first row even if it is empty. */
export function trimEmptyRows(rows: ComputedValue[][]): ComputedValue[][] {
  const lastIndex = rows.findLastIndex((row) => !row.every(isEmptyValue));
  return rows.slice(0, Math.max(lastIndex + 1, 1));
}
