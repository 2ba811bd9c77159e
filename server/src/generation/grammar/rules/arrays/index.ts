import { mergeCategories } from '../operations.ts';
import { lists } from './lists.ts';
import { reshaping } from './reshaping.ts';

export const arrays = mergeCategories(lists, reshaping);
