import type { Category } from '../nonterminals.ts';

export const textOperations: Category = {};
