import { toColumnIndex, toColumnLetter } from '../syntax/columnLetters.ts';

/** Both indexes are one-based. */
export interface CellPosition {
  columnIndex: number;
  rowIndex: number;
}

/** ZZ2: to the right of any example's data. */
export const DEFAULT_POSITION: CellPosition = { columnIndex: 702, rowIndex: 2 };

export const CELL_ADDRESS_PATTERN = /^([A-Z]{1,3})([1-9]\d{0,5})$/;

export function parseAddress(address: string): CellPosition {
  const [, letters, digits] = CELL_ADDRESS_PATTERN.exec(address) ?? [];
  if (!letters || !digits) throw new Error(`address does not match ${CELL_ADDRESS_PATTERN}`);
  return { columnIndex: toColumnIndex(letters), rowIndex: Number(digits) };
}

export function formatAddress({ columnIndex, rowIndex }: CellPosition): string {
  return `${toColumnLetter(columnIndex)}${rowIndex}`;
}
