import { isFunctionAvailable } from '../../catalog/catalog.ts';
import { createArray, createNumber } from '../../syntax/builders.ts';
import { isOmitted } from '../../syntax/literals.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { readNumber } from '../engine/operands.ts';
import { selectColumn } from '../engine/ranges.ts';
import { compileCallRewrites, restrictToMissingFunctions } from '../engine/rewrite.ts';
import { buildColumnCount, isSingleColumn } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';
import { readRowSort } from '../common/sortKeys.ts';

function selectRows(array: FormulaNode, count: FormulaNode, firstRow?: FormulaNode): FormulaNode {
  const rows = firstRow
    ? buildTree`SEQUENCE(${count},1,${firstRow})`
    : buildTree`SEQUENCE(${count})`;
  return isSingleColumn(array)
    ? buildTree`INDEX(${array},${rows})`
    : buildTree`INDEX(${array},${rows},SEQUENCE(1,${buildColumnCount(array)}))`;
}

function selectRow(array: FormulaNode, row: FormulaNode): FormulaNode {
  return isSingleColumn(array)
    ? buildTree`INDEX(${array},${row})`
    : buildTree`INDEX(${array},${row},0)`;
}

/** The array functions of Excel 2024 and 2021 through INDEX, CHOOSE and ROW. */
export const ARRAY_REWRITE = restrictToMissingFunctions(
  compileCallRewrites({
    TAKE([array, rows, columns], { dialect }) {
      if (isOmitted(rows) || !isOmitted(columns)) return null;
      const count = readNumber(rows);
      const rowCount = buildTree`ROWS(${readRowSort(array)?.array ?? array})`;
      if (count === 1) return selectRow(array, rows);
      if (count === -1) return selectRow(array, rowCount);
      if (!isFunctionAvailable('SEQUENCE', dialect)) return null;
      if (count === null || count > 0)
        return selectRows(array, buildTree`MIN(${rows},${rowCount})`);

      const firstRow = buildTree`MAX(${rowCount}-${-count - 1},1)`;
      return selectRows(array, buildTree`MIN(${-count},${rowCount})`, firstRow);
    },

    DROP([array, rows, columns], { dialect }) {
      const count = readNumber(rows);
      if (!count || !isOmitted(columns) || !isFunctionAvailable('SEQUENCE', dialect)) return null;
      const remainingCount = buildTree`ROWS(${array})-${Math.abs(count)}`;
      return selectRows(array, remainingCount, createNumber(Math.max(count, 0) + 1));
    },

    CHOOSECOLS([array, column], { call }) {
      const columnNumber = readNumber(column);
      if (call.args.length > 2 || columnNumber === null || columnNumber < 1) return null;
      return selectColumn(array, columnNumber) ?? buildTree`INDEX(${array},0,${column})`;
    },

    CHOOSEROWS([array, row], { call }) {
      const isOneRow = call.args.length === 2 && (readNumber(row) ?? 0) >= 1;
      return isOneRow ? selectRow(array, row) : null;
    },

    HSTACK(_, { call }) {
      if (!call.args.every(isSingleColumn)) return null;
      const columnNumbers = createArray([call.args.map((__, index) => createNumber(index + 1))]);
      return buildTree`CHOOSE(${columnNumbers},${call.args})`;
    },

    SEQUENCE([rowCount, ...options]) {
      if (isOmitted(rowCount) || options.some((option) => readNumber(option, 1) !== 1)) return null;
      return buildTree`ROW(INDIRECT("1:"&${rowCount}))`;
    },
  }),
);
