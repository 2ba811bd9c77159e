import { createNumber } from '../../syntax/builders.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import {
  applyDefault,
  convertAll,
  getArguments,
  readFlag,
  readNumber,
} from '../engine/operands.ts';
import { isSingleRow } from '../engine/sizes.ts';

export interface SortKey {
  /** A column number of the sorted array, or a column of values. */
  column: FormulaNode;
  isAscending: boolean;
}

export interface RowSort {
  array: FormulaNode;
  keys: SortKey[];
}

function listElements(node: FormulaNode): FormulaNode[] {
  return node.type === 'array' ? node.rows.flat() : [node];
}

function readKey(column: FormulaNode, order: FormulaNode | undefined): SortKey | null {
  const direction = order ? readNumber(order, 1) : 1;
  return direction === 1 || direction === -1 ? { column, isAscending: direction === 1 } : null;
}

/** Reads Excel's SORT or SORTBY. Returns null for a sort of columns and for a computed order. */
export function readRowSort(node: FormulaNode): RowSort | null {
  if (node.type !== 'call') return null;
  const [array, indexes, orders, byColumn] = getArguments(node);

  if (node.name === 'SORT' && readFlag(byColumn, false) === false) {
    const columns = listElements(applyDefault(indexes, createNumber(1)));
    const orderList = listElements(orders);
    const keys = convertAll([...columns.entries()], ([index, column]) =>
      readKey(column, orderList[index] ?? orderList[0]),
    );
    return keys && { array, keys };
  }
  if (node.name !== 'SORTBY') return null;

  const columns = [...node.args.entries()].filter(([index]) => index % 2 === 1);
  const keys = convertAll(columns, ([index, column]) =>
    isSingleRow(column) ? null : readKey(column, node.args[index + 1]),
  );
  return keys && { array, keys };
}
