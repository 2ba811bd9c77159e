import { mergeCategories } from '../operations.ts';
import { arrayFormulas } from './arrayFormulas.ts';
import { imports } from './imports.ts';
import { otherTables } from './otherTables.ts';
import { queries } from './queries.ts';

export const sheetsFunctions = mergeCategories(arrayFormulas, imports, otherTables, queries);
