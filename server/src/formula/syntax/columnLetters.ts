const ALPHABET_LENGTH = 26;
const CODE_BEFORE_A = 'A'.charCodeAt(0) - 1;

/** Converts a one-based `columnIndex`: 1 is "A", 27 is "AA". */
export function toColumnLetter(columnIndex: number): string {
  let letters = '';
  let remainder = columnIndex;
  while (remainder > 0) {
    const digit = ((remainder - 1) % ALPHABET_LENGTH) + 1;
    letters = String.fromCharCode(CODE_BEFORE_A + digit) + letters;
    remainder = (remainder - digit) / ALPHABET_LENGTH;
  }
  return letters;
}

/** Returns the one-based index of `letters`, in either case. */
export function toColumnIndex(letters: string): number {
  let columnIndex = 0;
  for (const letter of letters.toUpperCase()) {
    columnIndex = columnIndex * ALPHABET_LENGTH + letter.charCodeAt(0) - CODE_BEFORE_A;
  }
  return columnIndex;
}
