import { createBoolean, createCall, createName } from '../../syntax/builders.ts';
import { isOmitted, listOperands } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { isCondition, matchCall, readFlag, readNumber } from '../engine/operands.ts';
import { compileCallRewrites, type CallRewrite, type Rewrite } from '../engine/rewrite.ts';
import { buildColumnCount, isArray } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { rejectNode } from '../engine/TranslationError.ts';
import { readRowSort, type RowSort } from '../common/sortKeys.ts';
import { findArraySelectors } from '../common/unrolling.ts';

/** Even inside ARRAYFORMULA, these read only the first element of an array of criteria. */
export const NON_ITERATING_FUNCTIONS = ['SUMIFS', 'AVERAGEIF', 'AVERAGEIFS', 'MAXIFS', 'MINIFS'];

function listSortArguments({ keys }: RowSort): FormulaNode[] {
  return keys.flatMap(({ column, isAscending }) => [column, createBoolean(isAscending)]);
}

const rewriteSort: CallRewrite = ([array, index, order, byColumn], { call }) => {
  if (call.name === 'SORT' && call.args.length === 1) return null;

  const isColumnSort = call.name === 'SORT' && readFlag(byColumn, false);
  const sort = readRowSort(
    isColumnSort ? buildTree`SORT(TRANSPOSE(${array}),${index},${order})` : call,
  );
  if (!sort) return rejectNode(call);

  const sortedRows = buildTree`SORT(${sort.array},${listSortArguments(sort)})`;
  return isColumnSort ? buildTree`TRANSPOSE(${sortedRows})` : sortedRows;
};

const rewriteFilter: CallRewrite = ([array, include, emptyValue]) => {
  const factors = listOperands(include, '*');
  const isSplittable = isCondition(include) && factors.every(isArray);
  const filter = buildTree`FILTER(${array},${isSplittable ? factors : include})`;
  return isOmitted(emptyValue) ? filter : buildTree`IFNA(${filter},${emptyValue})`;
};

function buildLastRows(array: FormulaNode, count: number): FormulaNode {
  if (count === 1) return buildTree`CHOOSEROWS(${array},-1)`;
  const rowCount = buildTree`MIN(${count},ROWS(${array}))`;
  return buildTree`CHOOSEROWS(${array},SEQUENCE(${rowCount},1,-${rowCount}))`;
}

/** A computed count is taken to be positive; a negative one gives an error, not a wrong value. */
const rewriteTake: CallRewrite = ([array, rows, columns]) => {
  const rowCount = readNumber(rows) ?? 1;
  if (rowCount < 0) return isOmitted(columns) ? buildLastRows(array, -rowCount) : null;
  if (readNumber(columns) === -1 && isOmitted(rows)) return buildTree`CHOOSECOLS(${array},-1)`;
  if ((readNumber(columns) ?? 1) < 0) return null;

  const sort = isOmitted(columns) && readRowSort(array);
  if (sort) return buildTree`SORTN(${sort.array},${rows},0,${listSortArguments(sort)})`;

  const rowLimit = isOmitted(rows) ? buildTree`ROWS(${array})` : rows;
  const columnLimit = isOmitted(columns) ? buildColumnCount(array) : columns;
  return buildTree`ARRAY_CONSTRAIN(${array},${rowLimit},${columnLimit})`;
};

const rewriteDrop: CallRewrite = ([array, rows, columns]) => {
  const count = readNumber(rows);
  if (count === null || !isOmitted(columns)) return null;
  const rowCount = buildTree`ROWS(${array})-${Math.abs(count)}`;
  return buildTree`CHOOSEROWS(${array},SEQUENCE(${rowCount},1,${Math.max(count, 0) + 1}))`;
};

/** Sheets' INDEX returns one value for an array of positions. */
const rewriteIndex: CallRewrite = ([array, row, column], { call }) => {
  if (isArray(column)) return rejectNode(call);
  if (!isArray(row)) return null;
  const isSequence = matchCall(row, 'SEQUENCE') !== null;
  return isSequence && isOmitted(column)
    ? buildTree`CHOOSEROWS(${array},${row})`
    : rejectNode(call);
};

const mapArrayCriterion: Rewrite = (node) => {
  if (node.type !== 'call' || !NON_ITERATING_FUNCTIONS.includes(node.name)) return null;
  const [index, ...otherIndexes] = findArraySelectors(node);
  const criteria = index === undefined ? undefined : node.args[index];
  if (index === undefined || !criteria) return null;
  if (otherIndexes.length > 0) return rejectNode(node);

  const variable = createName('each_criterion');
  const body = createCall(node.name, node.args.with(index, variable));
  return buildTree`MAP(${criteria},LAMBDA(${variable},${body}))`;
};

export const ARRAY_REWRITES: Rewrite[] = [
  compileCallRewrites({
    SORT: rewriteSort,
    SORTBY: rewriteSort,
    FILTER: rewriteFilter,
    TAKE: rewriteTake,
    DROP: rewriteDrop,
    INDEX: rewriteIndex,
  }),
  mapArrayCriterion,
];
