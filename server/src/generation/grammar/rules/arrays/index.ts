import type { Category } from '../nonterminals.ts';

export const arrays: Category = {};
