import { isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { getArguments, isCondition, isSameTree, readFlag, readNumber } from '../engine/operands.ts';
import { isColumnRange, selectColumn, type ColumnRange } from '../engine/ranges.ts';
import { isSingleColumn, isSingleRow } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { readRowSort, type SortKey } from '../common/sortKeys.ts';

/** What nested calls of FILTER, UNIQUE, SORT, SORTBY and TAKE do to the rows of one range. */
export interface List {
  values: ColumnRange;
  /** One value for each row of `values`: TRUE or 1 to keep it, FALSE or 0 to drop it. */
  condition?: FormulaNode;
  /** The result if `condition` keeps no row. */
  emptyValue?: FormulaNode;
  isDistinct?: boolean;
  order?: { keys: ColumnRange; isAscending: boolean };
  maxCount?: FormulaNode;
}

function readFilter(list: List, include: FormulaNode, emptyValue: FormulaNode): List | null {
  if (!isPlainRange(list) || isSingleRow(include) || !isSingleColumn(include)) return null;
  const condition = isCondition(include) ? include : buildTree`${include}*1<>0`;
  return { ...list, condition, emptyValue: isOmitted(emptyValue) ? undefined : emptyValue };
}

function readSortColumn(list: List, { column }: SortKey): ColumnRange | null {
  const columnNumber = readNumber(column);
  if (columnNumber !== null) return selectColumn(list.values, columnNumber);
  if (list.isDistinct) return null;
  if (!list.condition) return isColumnRange(column) ? column : null;

  // SORTBY(FILTER(values,include),FILTER(keys,include))
  const keyList = readList(column);
  const hasSameRows = keyList?.condition && isSameTree(keyList.condition, list.condition);
  return hasSameRows && !keyList.order && !keyList.isDistinct ? keyList.values : null;
}

function readSort(list: List, keys: SortKey[]): List | null {
  const [key, ...otherKeys] = keys;
  const column = key && readSortColumn(list, key);
  if (!column || otherKeys.length > 0 || list.order) return null;
  return { ...list, order: { keys: column, isAscending: key.isAscending } };
}

function readUnique(list: List, options: FormulaNode[]): List | null {
  const hasOptions = options.some((option) => readFlag(option, false) !== false);
  const isSortedByOtherColumn = list.order && !isSameTree(list.order.keys, list.values);
  if (hasOptions || isSortedByOtherColumn || !isSingleColumn(list.values)) return null;
  return { ...list, isDistinct: true };
}

export function selectListColumn(list: List, columnNumber: FormulaNode): List | null {
  const values = selectColumn(list.values, readNumber(columnNumber, 1));
  return values && { ...list, values };
}

export function isPlainRange({ condition, isDistinct, order, maxCount }: List): boolean {
  return !condition && !isDistinct && !order && !maxCount;
}

/** Returns null if `node` does anything else to the rows, or sorts them by several keys. */
export function readList(node: FormulaNode): List | null {
  if (isColumnRange(node)) return { values: node };
  if (node.type !== 'call') return null;

  const [source, second, third] = getArguments(node);
  const list = readList(source);
  if (!list) return null;
  if (node.name === 'CHOOSECOLS') return isOmitted(third) ? selectListColumn(list, second) : null;
  if (list.maxCount) return null;

  switch (node.name) {
    case 'FILTER':
      return readFilter(list, second, third);
    case 'UNIQUE':
      return readUnique(list, [second, third]);
    case 'SORT':
    case 'SORTBY': {
      const sort = readRowSort(node);
      return sort && readSort(list, sort.keys);
    }
    case 'TAKE': {
      const takesFirstRows = !isOmitted(second) && (readNumber(second) ?? 1) > 0;
      return takesFirstRows && isOmitted(third) ? { ...list, maxCount: second } : null;
    }
    default:
      return null;
  }
}
