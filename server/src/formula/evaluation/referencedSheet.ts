import type { ReferenceNode } from '../syntax/nodes.ts';
import type { SheetData } from './types.ts';

/** Sheet names are case-insensitive. */
export function findReferencedSheet<Sheet extends SheetData>(
  { qualifier }: ReferenceNode,
  sheets: Sheet[],
): Sheet | undefined {
  return sheets.find(({ name }) => name?.toLowerCase() === qualifier?.name.toLowerCase());
}
