import { createCall, createNumber } from '../../syntax/builders.ts';
import { isConstant, isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import {
  applyDefault,
  joinChain,
  matchCall,
  readFlag,
  readNumber,
  splitPairs,
} from '../engine/operands.ts';
import { isColumnRange, selectColumn } from '../engine/ranges.ts';
import { compileCallRewrites, type Rewrite } from '../engine/rewrite.ts';
import { isArray, isComputedArray, isSingleColumn, isSingleRow } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { rejectNode } from '../engine/TranslationError.ts';
import { convertCriteria } from '../common/criteria.ts';
import { testsErrorType } from '../common/errorValues.ts';
import { findArraySelectors } from '../common/unrolling.ts';
import { NON_ITERATING_FUNCTIONS } from './arraysFromCanonical.ts';

function convertOrder(isAscending: FormulaNode): FormulaNode {
  const flag = readFlag(isAscending, false);
  if (flag === null) return buildTree`IF(${isAscending},1,-1)`;
  return createNumber(flag ? 1 : -1);
}

/** `keyArguments` are Sheets' pairs of a column, as a number or as values, and is_ascending. */
function buildSort(array: FormulaNode, keyArguments: FormulaNode[]): FormulaNode | null {
  const keys = splitPairs(keyArguments);
  if (!keys) return null;
  const [firstKey] = keys;
  if (!firstKey) return buildTree`SORT(${array})`;
  if (keys.length === 1 && !isArray(firstKey[0])) {
    return buildTree`SORT(${array},${firstKey[0]},${convertOrder(firstKey[1])})`;
  }

  const sortArguments = keys.flatMap(([column, isAscending]) => {
    const values = isArray(column) ? column : selectColumn(array, readNumber(column));
    return [values ?? buildTree`INDEX(${array},0,${column})`, convertOrder(isAscending)];
  });
  return buildTree`SORTBY(${array},${sortArguments})`;
}

function listFilterArguments(filter: FormulaNode): FormulaNode[] | null {
  if (filter.type !== 'call' || filter.name !== 'FILTER') return null;
  const [array, ...conditions] = filter.args;
  return array && conditions.length > 0 ? [array, joinChain(conditions, '*')] : null;
}

function buildDistinctCount(values: FormulaNode, conditions: FormulaNode[]): FormulaNode {
  const include = joinChain([buildTree`${values}<>""`, ...conditions], '*');
  return buildTree`IFERROR(ROWS(UNIQUE(FILTER(${values},${include}))),0)`;
}

function buildColumn(arrays: FormulaNode[]): FormulaNode {
  const columns = arrays.map((array) =>
    isSingleColumn(array) ? array : buildTree`TOCOL(${array})`,
  );
  return stackArrays('VSTACK', columns);
}

function stackArrays(functionName: string, arrays: FormulaNode[]): FormulaNode {
  return arrays.length === 1 && arrays[0] ? arrays[0] : createCall(functionName, arrays);
}

const rewriteArrayCalls = compileCallRewrites({
  // Without a match, Sheets' FILTER gives #N/A and Excel's gives #CALC!.
  FILTER(_, { call, root }) {
    const filterArguments = listFilterArguments(call) ?? rejectNode(call);
    return testsErrorType(root)
      ? buildTree`FILTER(${filterArguments},NA())`
      : buildTree`FILTER(${filterArguments})`;
  },

  IFNA([value, emptyValue]) {
    const filterArguments = listFilterArguments(value);
    return filterArguments && buildTree`FILTER(${filterArguments},${emptyValue})`;
  },

  SORT: ([array], { call }) => buildSort(array, call.args.slice(1)) ?? rejectNode(call),

  SORTN([array, count, tiesMode], { call }) {
    const sortedRows = readNumber(tiesMode, 0) === 0 && buildSort(array, call.args.slice(3));
    if (!sortedRows) return null;
    return buildTree`TAKE(${sortedRows},${applyDefault(count, createNumber(1))})`;
  },

  ARRAY_CONSTRAIN: ([array, rows, columns]) =>
    isSingleColumn(array)
      ? buildTree`TAKE(${array},${rows})`
      : buildTree`TAKE(${array},${rows},${columns})`,

  FLATTEN: (_, { call }) => buildColumn(call.args),

  COUNTUNIQUE([values], { call }) {
    // An empty FILTER result is an error value, which COUNTUNIQUE counts.
    if (matchCall(values, 'FILTER')) {
      return buildTree`IFERROR(ROWS(UNIQUE(TOCOL(${values},1))),1)`;
    }
    return buildDistinctCount(buildColumn(call.args), []);
  },

  COUNTA([values], { call }) {
    const unique = matchCall(values, 'UNIQUE');
    const countsUniqueCells = call.args.length === 1 && unique?.slice(1).every(isOmitted);
    if (!unique || !countsUniqueCells || !isColumnRange(unique[0])) return null;
    return isSingleColumn(unique[0]) ? buildDistinctCount(unique[0], []) : null;
  },

  // Excel's COUNTIF takes a range only.
  COUNTIF([values, criterion], { call }) {
    if (!isComputedArray(values) || isArray(criterion)) return null;
    const conditions = convertCriteria(call.args);
    return conditions && buildTree`SUM(${joinChain(conditions, '*')}*1)`;
  },

  COUNTUNIQUEIFS([values], { call }) {
    const conditions = isSingleColumn(values) && convertCriteria(call.args.slice(1));
    return conditions ? buildDistinctCount(values, conditions) : null;
  },

  // Sheets reads only the first of an array of positions, where Excel reads them all.
  INDEX([array, row, column], { call }) {
    if (isArray(row) || isArray(column)) return rejectNode(call);
    if (isOmitted(row) && isOmitted(column)) return array;

    // One position selects a row of a table in Sheets, and is an error in Excel.
    const isTable = isColumnRange(array) && !isSingleColumn(array) && !isSingleRow(array);
    return isTable && call.args.length === 2 ? buildTree`INDEX(${array},${row},0)` : null;
  },
});

const rewriteArrayLiteral: Rewrite = (node) => {
  if (node.type !== 'array' || node.rows.flat().every(isConstant)) return null;
  const rows = node.rows.map((row) => stackArrays('HSTACK', row));
  return stackArrays('VSTACK', rows);
};

const rejectArrayCriterion: Rewrite = (node) => {
  const isNonIterating = node.type === 'call' && NON_ITERATING_FUNCTIONS.includes(node.name);
  return isNonIterating && findArraySelectors(node).length > 0 ? rejectNode(node) : null;
};

export const ARRAY_REWRITES = [rewriteArrayCalls, rewriteArrayLiteral, rejectArrayCriterion];
