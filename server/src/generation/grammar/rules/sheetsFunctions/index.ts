import type { Category } from '../nonterminals.ts';

export const sheetsFunctions: Category = {};
