// The server enforces these limits; the app applies them to answer without a request.

export const FREE_DAILY_LIMIT = 5;
export const MIN_DESCRIPTION_LENGTH = 3;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_COLUMN_COUNT = 100;
export const MAX_COLUMN_NAME_LENGTH = 100;

/** Counts as the server does: code points, without surrounding whitespace. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
