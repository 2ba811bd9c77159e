import { createCall } from '../../syntax/builders.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { convertAll, joinChain } from '../engine/operands.ts';
import { countRangeColumns, isOpenEnded, selectColumn } from '../engine/ranges.ts';
import { buildTree } from '../engine/template.ts';

const LIST_FUNCTIONS = ['SORT', 'UNIQUE', 'TAKE'];
const MAX_TESTED_COLUMN_COUNT = 12;

function filterFilledRows(range: FormulaNode): FormulaNode | null {
  if (!isOpenEnded(range) || countRangeColumns(range) > MAX_TESTED_COLUMN_COUNT) return null;
  const columnNumbers = Array.from({ length: countRangeColumns(range) }, (_, index) => index + 1);
  const columns = convertAll(columnNumbers, (columnNumber) => selectColumn(range, columnNumber));
  return columns && buildTree`FILTER(${range},${joinChain(columns, '&')}<>"")`;
}

/** In the result of `SORT(A2:B)`, Sheets shows the rows below the data as empty, and Excel as 0. */
export function removeEmptyRows(canonicalTree: FormulaNode): FormulaNode {
  const isList = canonicalTree.type === 'call' && LIST_FUNCTIONS.includes(canonicalTree.name);
  const [source, ...options] = isList ? canonicalTree.args : [];
  if (!isList || !source) return canonicalTree;

  const rows = filterFilledRows(source) ?? removeEmptyRows(source);
  return createCall(canonicalTree.name, [rows, ...options]);
}
