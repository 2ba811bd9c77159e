import type { Category } from '../nonterminals.ts';

export const math: Category = {};
