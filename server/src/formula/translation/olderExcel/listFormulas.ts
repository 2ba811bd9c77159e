import { listOperands } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { isSameTree, joinChain } from '../engine/operands.ts';
import { expandToWholeColumns, getFirstCell } from '../engine/ranges.ts';
import { buildTree } from '../engine/template.ts';
import { escapeCellWildcards } from '../common/wildcards.ts';
import type { List } from './readList.ts';

/** Greater than every row number, so that `rank*ROW_FACTOR+row` sorts by rank and then by row. */
const ROW_FACTOR = buildTree`10^7`;

function isNonEmptyCondition({ values, condition }: List): boolean {
  return condition !== undefined && isSameTree(condition, buildTree`${values}<>""`);
}

/** True in the first row of each value, among the rows that the list's condition keeps. */
function buildFirstOccurrenceTest(list: List): FormulaNode {
  const { values, condition } = list;
  const keys =
    condition && !isNonEmptyCondition(list)
      ? buildTree`${values}&"|"&${condition}`
      : buildTree`${values}&""`;
  const positions = buildTree`ROW(${values})-ROW(${getFirstCell(values)})+1`;
  return buildTree`MATCH(${escapeCellWildcards(keys)},${keys},0)=${positions}`;
}

/** Returns TRUE or 1 for each row of `list.values` that is in the list; null if all rows are. */
export function buildRowTest(list: List): FormulaNode | null {
  const tests = list.condition ? [list.condition] : [];
  if (list.isDistinct) tests.push(buildFirstOccurrenceTest(list));
  return tests.length > 0 ? joinChain(tests, '*') : null;
}

/** Counts the rows before `list.maxCount` applies. */
export function buildRowCount(list: List): FormulaNode {
  const { values, condition, isDistinct } = list;
  if (isDistinct && (!condition || isNonEmptyCondition(list))) {
    return buildTree`SUMPRODUCT(${condition ?? 1}/COUNTIF(${values},${values}&""))`;
  }
  const rowTest = buildRowTest(list);
  if (!rowTest) return buildTree`ROWS(${values})`;
  const isProduct = listOperands(rowTest, '*').length > 1;
  return isProduct ? buildTree`SUMPRODUCT(${rowTest})` : buildTree`SUMPRODUCT(--${rowTest})`;
}

/** COUNTIF ranks numbers and text alike. As in SORT, empty cells come last. */
function buildSortValues({ values, order }: List): FormulaNode {
  const rows = buildTree`ROW(${values})`;
  if (!order) return rows;

  const { keys, isAscending } = order;
  const rank = buildTree`COUNTIF(${keys},${isAscending ? '<' : '>'}&${keys})`;
  return buildTree`(${rank}+(${keys}="")*ROWS(${keys}))*${ROW_FACTOR}+${rows}`;
}

/** Returns item `itemNumber` of a list of one column, or an error if the list is shorter. */
export function buildItem(list: List, itemNumber: FormulaNode): FormulaNode {
  const rowTest = buildRowTest(list);
  if (!rowTest && !list.order) return buildTree`INDEX(${list.values},${itemNumber})`;

  // AGGREGATE(15,6,...) is a SMALL that skips the errors of the division and needs no array entry.
  const sortValues = buildSortValues(list);
  const candidates = rowTest ? buildTree`${sortValues}/${rowTest}` : sortValues;
  const sortValue = buildTree`AGGREGATE(15,6,${candidates},${itemNumber})`;
  const row = list.order ? buildTree`MOD(${sortValue},${ROW_FACTOR})` : sortValue;
  return buildTree`INDEX(${expandToWholeColumns(list.values)},${row})`;
}
