import type { NamedColumn } from '../types.ts';

export function findColumnsByName(name: string, headerColumns: NamedColumn[]): NamedColumn[] {
  return headerColumns.filter((column) => column.name.toLowerCase() === name.toLowerCase());
}

/** Describes each of `usedColumns` that the user's header row has under another letter. */
export function findColumnConflicts(
  usedColumns: NamedColumn[],
  headerColumns: NamedColumn[],
): string[] {
  return usedColumns.flatMap(({ name, letter }) => {
    const headerLetters = findColumnsByName(name, headerColumns).map((column) => column.letter);
    if (headerLetters.length === 0 || headerLetters.includes(letter)) return [];
    return `The header row has "${name}" in column ${headerLetters.join(', ')}, not in ${letter}.`;
  });
}
