import { toColumnLetter } from '../../src/formula/syntax/columnLetters.ts';

const TYPE_NAMES = { string: 'text', number: 'number', boolean: 'boolean' };

export function createDate(value) {
  return { type: 'date', value };
}

/** Wraps a string, number or boolean in a CellValue; null and a CellValue pass through. */
export function createCellValue(value) {
  return typeof value === 'object' ? value : { type: TYPE_NAMES[typeof value], value };
}

/** `rows` starts at A1; null is an empty cell. */
export function createSheet(rows, name = null) {
  const entries = rows.flatMap((row, rowIndex) =>
    row.map((value, columnIndex) => [
      `${toColumnLetter(columnIndex + 1)}${rowIndex + 1}`,
      createCellValue(value),
    ]),
  );
  return { name, cells: Object.fromEntries(entries.filter(([, cell]) => cell !== null)) };
}
