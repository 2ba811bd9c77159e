import type { HeaderRow } from '../../redux/draftSlice';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface NamedColumn {
  letter: string;
  name: string;
}

/** 1 is "A", 27 is "AA". */
function toColumnLetter(columnNumber: number): string {
  if (columnNumber === 0) return '';
  const index = columnNumber - 1;
  return toColumnLetter(Math.floor(index / ALPHABET.length)) + ALPHABET[index % ALPHABET.length];
}

function toColumnNumber(letters: string): number {
  return [...letters].reduce(
    (total, letter) => total * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
    0,
  );
}

export function assignColumnLetters({ columnNames, startColumn }: HeaderRow): NamedColumn[] {
  const startNumber = toColumnNumber(startColumn);
  return columnNames.map((name, index) => ({ letter: toColumnLetter(startNumber + index), name }));
}
