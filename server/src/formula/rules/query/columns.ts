import { toColumnIndex } from '../../syntax/columnLetters.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import type { Shape } from '../shape.ts';
import { PLACEHOLDER, type QueryTerm } from './parseQuery.ts';
import type { QueryProblem } from './QueryProblem.ts';

/** `data` is the first argument of QUERY, and `shape` its shape. */
export function findUnknownColumns(
  terms: QueryTerm[],
  data: FormulaNode,
  shape: Shape,
): QueryProblem[] {
  const expected = shape.isReference ? 'upper-case letters of the range' : 'Col1, Col2 and so on';
  return terms
    .filter((term) => term.type === 'column')
    .filter(({ name }) => !name.includes(PLACEHOLDER) && !isColumnOf(name, data, shape))
    .map(({ name }) => ({
      code: 'query_unknown_column',
      text: name,
      message: `the data has no column ${name}; its columns are ${expected}, never header text, and text takes single quotes`,
    }));
}

function isColumnOf(name: string, data: FormulaNode, shape: Shape): boolean {
  const [, digits] = /^Col([1-9]\d*)$/.exec(name) ?? [];
  if (digits) return Number(digits) <= (shape.columnCount ?? Infinity);
  if (!shape.isReference || !/^[A-Z]{1,3}$/.test(name)) return false;
  if (data.type !== 'reference') return true;

  const { start, end = start } = data;
  const bounds = [start.column?.index ?? 1, end.column?.index ?? Infinity];
  const columnIndex = toColumnIndex(name);
  return Math.min(...bounds) <= columnIndex && columnIndex <= Math.max(...bounds);
}
