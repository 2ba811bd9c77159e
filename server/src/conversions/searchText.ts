/**
 * Normalizes stored text and a search term alike, so that case, quote style, and the separator and
 * spacing with which a formula is displayed do not affect a match.
 */
export function toSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(/[‘’]/g, "'")
    .replaceAll(/[“”„]/g, '"')
    .replaceAll(/\s+/g, ' ')
    .replaceAll(/[,;] ?/g, ',');
}

/** Returns a LIKE pattern that matches `searchTerm` literally, anywhere in the text. */
export function toSearchPattern(searchTerm: string): string {
  return `%${toSearchText(searchTerm).replaceAll(/[\\%_]/g, '\\$&')}%`;
}
