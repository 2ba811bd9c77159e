import type { Diagnostic } from '../diagnostic.ts';
import type { SourceRange } from '../syntax/nodes.ts';

export const TOKEN_KINDS = [
  'function',
  'reference',
  'name',
  'string',
  'number',
  'operator',
  'separator',
  'open',
  'close',
] as const;

export interface DisplayToken {
  text: string;
  /** Booleans and error literals are "number"; the leading "=" is "operator". */
  kind: (typeof TOKEN_KINDS)[number];
  /** On a reference: its colour, shared with the example's columns. */
  colorIndex?: number;
}

export interface DisplayFormula {
  /** One line: the concatenated text of `tokens`. */
  formula: string;
  tokens: DisplayToken[];
  /** For each token, its range in the stored formula. */
  storedRanges: SourceRange[];
  /** Parts whose meaning depends on the region under this notation, such as TEXT date codes. */
  warnings: Diagnostic[];
}
