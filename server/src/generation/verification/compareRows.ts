import { isEmptyValue } from '../../formula/evaluation/cellValues.ts';
import type { ComputedValue } from '../../formula/evaluation/types.ts';

const ROUNDING_TOLERANCE = 1e-9;

type NumberComparison = (actual: number, expected: number) => boolean;

export function isSameNumber(actual: number, expected: number): boolean {
  return Math.abs(actual - expected) <= ROUNDING_TOLERANCE * Math.max(1, Math.abs(expected));
}

/** An empty cell, empty text and a missing cell are equal: they look the same in a sheet. */
export function areRowsEqual(
  actualRows: ComputedValue[][],
  expectedRows: ComputedValue[][],
  areNumbersEqual: NumberComparison = isSameNumber,
): boolean {
  function isCellEqual(rowIndex: number, columnIndex: number): boolean {
    const actual = actualRows[rowIndex]?.[columnIndex] ?? null;
    const expected = expectedRows[rowIndex]?.[columnIndex] ?? null;
    if (typeof actual === 'number' && typeof expected === 'number') {
      return areNumbersEqual(actual, expected);
    }
    return actual === expected || (isEmptyValue(actual) && isEmptyValue(expected));
  }

  return [actualRows, expectedRows].every((rows) =>
    rows.every((row, rowIndex) =>
      row.every((_, columnIndex) => isCellEqual(rowIndex, columnIndex)),
    ),
  );
}
