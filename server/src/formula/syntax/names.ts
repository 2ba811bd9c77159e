import { GRID_LIMITS } from '../dialect.ts';
import { toColumnIndex } from './columnLetters.ts';

const CELL_ADDRESS_PATTERN = /^[A-Z]{1,3}[1-9]\d*$/i;
const R1C1_ADDRESS_PATTERN = /^(R\d*C\d*|R\d*|C\d*)$/i;

export function isCellAddress(text: string): boolean {
  return CELL_ADDRESS_PATTERN.test(text);
}

/** Excel reserves these in the A1 reference style too. */
export function isR1C1Address(text: string): boolean {
  return R1C1_ADDRESS_PATTERN.test(text);
}

/** Numbers writes a column and a header name alike: `B` and `AB` are columns, `Age` and `VAT` not. */
export function isNumbersColumn(word: string): boolean {
  return /^([a-z]|[A-Z]{1,3})$/.test(word) && toColumnIndex(word) <= GRID_LIMITS.numbers.lastColumn;
}

/**
 * True if `word` can start an unquoted Numbers header name of several words. Excluding columns,
 * numbers and cells keeps a request that follows a formula ("=B2 but rounded") from parsing.
 */
export function canStartHeaderName(word: string): boolean {
  const isQuarter = /^Q[1-4]$/.test(word);
  return isQuarter || (/^[\p{L}_]./u.test(word) && !isCellAddress(word));
}
