import { isFunctionAvailable } from '../../catalog/catalog.ts';
import { createCall } from '../../syntax/builders.ts';
import { isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { isEmptyString, joinChain, readFlag, readNumber } from '../engine/operands.ts';
import { compileCallRewrites, type CallRewrite, type Rewrite } from '../engine/rewrite.ts';
import { isScalar, isSingleColumn } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { handlesErrors } from '../common/errorValues.ts';
import { buildItem, buildRowCount, buildRowTest } from './listFormulas.ts';
import { isPlainRange, readList, selectListColumn, type List } from './readList.ts';

/** These skip the FALSE that IF leaves in the dropped rows. */
const NUMERIC_AGGREGATES = ['SUM', 'AVERAGE', 'MEDIAN', 'MIN', 'MAX', 'LARGE', 'SMALL', 'STDEV'];
const MAX_UNROLLED_ITEM_COUNT = 5;

function readDerivedList(node: FormulaNode): List | null {
  const list = readList(node);
  return list && !isPlainRange(list) ? list : null;
}

function buildEmptinessTest(list: List): FormulaNode {
  return buildTree`${buildRowCount({ ...list, isDistinct: false })}=0`;
}

/**
 * Without a match, FILTER gives its if_empty argument or an error, where `summary` gives 0 or "".
 * The error matters only to a formula that handles it.
 */
function handleEmptyList(list: List, summary: FormulaNode, root: FormulaNode): FormulaNode {
  if (!list.condition || !handlesErrors(root)) return summary;
  return buildTree`IF(${buildEmptinessTest(list)},NA(),${summary})`;
}

const rewriteCount: CallRewrite = ([array], { call, root }) => {
  const list = call.args.length === 1 && readDerivedList(array);
  if (!list || list.emptyValue) return null;
  const count = buildRowCount(list);
  return handleEmptyList(
    list,
    list.maxCount ? buildTree`MIN(${list.maxCount},${count})` : count,
    root,
  );
};

function listFirstItems(list: List): FormulaNode[] | null {
  const count = list.maxCount && readNumber(list.maxCount);
  if (!count || count > MAX_UNROLLED_ITEM_COUNT || list.condition || list.isDistinct) return null;
  return Array.from({ length: count }, (_, index) => buildItem(list, buildTree`${index + 1}`));
}

const rewriteAggregate: CallRewrite = ([array, rank], { call, root }) => {
  const list = readDerivedList(array);
  const hasRank = call.name === 'LARGE' || call.name === 'SMALL';
  if (!list || !isSingleColumn(list.values) || (!hasRank && !isOmitted(rank))) return null;

  if (list.maxCount) {
    const items = !hasRank && listFirstItems(list);
    return items ? createCall(call.name, items) : null;
  }
  const rowTest = buildRowTest(list);
  const include = rowTest && joinChain([rowTest, buildTree`ISNUMBER(${list.values})`], '*');
  const numbers = include ? buildTree`IF(${include},${list.values})` : list.values;
  const summary = createCall(call.name, call.args.with(0, numbers));

  if (!list.emptyValue) {
    const isZeroIfEmpty = ['SUM', 'MIN', 'MAX'].includes(call.name);
    return isZeroIfEmpty ? handleEmptyList(list, summary, root) : summary;
  }
  const isSumOfZero = call.name === 'SUM' && readNumber(list.emptyValue) === 0;
  return isSumOfZero ? summary : null;
};

const rewriteJoin: CallRewrite = ([delimiter, ignoreEmpty, array], { call, root }) => {
  const list = call.args.length === 3 && readFlag(ignoreEmpty, true) && readDerivedList(array);
  const rowTest = list && !list.order && !list.maxCount && buildRowTest(list);
  if (!list || !rowTest) return null;

  const text = buildTree`TEXTJOIN(${delimiter},TRUE,IF(${rowTest},${list.values}&"",""))`;
  if (!list.emptyValue) return handleEmptyList(list, text, root);
  if (isEmptyString(list.emptyValue)) return text;

  const emptyText =
    list.emptyValue.type === 'string' ? list.emptyValue : buildTree`${list.emptyValue}&""`;
  return buildTree`IF(${buildEmptinessTest(list)},${emptyText},${text})`;
};

function selectItem(list: List, itemNumber: FormulaNode, isEndItem: boolean): FormulaNode | null {
  if (list.maxCount || (list.emptyValue && !isEndItem)) return null;
  const item = buildItem(list, itemNumber);
  return list.emptyValue ? buildTree`IFERROR(${item},${list.emptyValue})` : item;
}

const rewriteIndex: CallRewrite = ([array, row, column]) => {
  const table = readDerivedList(array);
  if (!table || !isScalar(row) || readNumber(row, 0) === 0) return null;
  const list =
    (isSingleColumn(table.values) || !isOmitted(column)) && selectListColumn(table, column);
  return list ? selectItem(list, row, readNumber(row) === 1) : null;
};

const rewriteTake: CallRewrite = ([array, rows, columns]) => {
  const list = readDerivedList(array);
  const count = readNumber(rows);
  if (!list || !isSingleColumn(list.values) || !isOmitted(columns)) return null;
  if (count === 1) return selectItem(list, rows, true);
  return count === -1 ? selectItem(list, buildTree`ROUND(${buildRowCount(list)},0)`, true) : null;
};

const rewriteCalls = compileCallRewrites({
  ...Object.fromEntries(NUMERIC_AGGREGATES.map((name) => [name, rewriteAggregate])),
  ROWS: rewriteCount,
  TEXTJOIN: rewriteJoin,
  INDEX: rewriteIndex,
  TAKE: rewriteTake,
});

/** Replaces a call that reduces a filtered, sorted or distinct list to one value. */
export const rewriteListSummary: Rewrite = (node, context) =>
  isFunctionAvailable('FILTER', context.dialect) ? null : rewriteCalls(node, context);
