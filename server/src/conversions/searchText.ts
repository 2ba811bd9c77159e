/** A B-tree entry holds at most 2,704 bytes. The longest ASCII conversion needs 2,501. */
const MAX_SEARCH_TEXT_BYTES = 2600;

/**
 * Normalizes stored text and a search term alike, so that case, quote style, and the separator and
 * spacing with which a formula is displayed do not affect a match.
 */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(/[‘’]/g, "'")
    .replaceAll(/[“”„]/g, '"')
    .replaceAll(/\s+/g, ' ')
    .replaceAll(/[,;] ?/g, ',');
}

export function toSearchText(description: string, formula: string): string {
  const text = normalizeText(`${description} ${formula}`);
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(MAX_SEARCH_TEXT_BYTES));
  return text.slice(0, read);
}

/** Returns a LIKE pattern that matches `searchTerm` literally, anywhere in the text. */
export function toSearchPattern(searchTerm: string): string {
  return `%${normalizeText(searchTerm).replaceAll(/[\\%_]/g, '\\$&')}%`;
}
