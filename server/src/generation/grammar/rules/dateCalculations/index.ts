import type { Category } from '../nonterminals.ts';

export const dateCalculations: Category = {};
