import { isMultiValue } from '../../../formula/rules/shape.ts';
import { getNumberValue, isOmitted } from '../../../formula/syntax/literals.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { readFlag, splitPairs } from '../../../formula/translation/engine/operands.ts';
import { selectColumn } from '../../../formula/translation/engine/ranges.ts';
import { readRowSort, type SortKey } from '../../../formula/translation/common/sortKeys.ts';
import { chooseByMode, chooseByTarget, readMode } from '../chooseExplanation.ts';
import { describeCondition } from '../describeCondition.ts';
import { describeValue, describeValues } from '../describeValue.ts';
import { fillExplanation } from '../fillExplanation.ts';
import {
  formatOrdinal,
  joinPhrases,
  type CallExplainer,
  type ExplanationTable,
  type StepContext,
} from '../phrases.ts';

const ASCENDING = 'from low to high (A to Z)';
const DESCENDING = 'from high to low (Z to A)';

function describeSortKey(array: FormulaNode, key: SortKey, context: StepContext): string {
  const direction = key.isAscending ? ASCENDING : DESCENDING;
  const columnNumber = getNumberValue(key.column);
  if (columnNumber === null) {
    const prefix = isMultiValue(context.getShape(key.column)) ? '' : 'the column numbered in ';
    return `by ${prefix}${describeValue(key.column, context)} ${direction}`;
  }
  if (context.getShape(array).columnCount === 1) return direction;

  const column = selectColumn(array, columnNumber);
  const name = column
    ? describeValue(column, context)
    : `its ${formatOrdinal(columnNumber)} column`;
  return `by ${name} ${direction}`;
}

function describeSort(array: FormulaNode, keys: SortKey[], context: StepContext): string {
  const orders = keys.map((key) => describeSortKey(array, key, context));
  return `Sorts ${describeValue(array, context)} ${orders.join(', then ') || ASCENDING}`;
}

/** `firstKeyIndex` is the index of the first of the pairs of a column and is_ascending. */
function describeSheetsSort(
  args: FormulaNode[],
  firstKeyIndex: number,
  context: StepContext,
): string | null {
  const [array] = args;
  const pairs = splitPairs(args.slice(firstKeyIndex));
  if (!array || !pairs || pairs.some(([, order]) => readFlag(order, false) === null)) return null;
  const keys = pairs.map(([column, order]) => ({ column, isAscending: !!readFlag(order, false) }));
  return describeSort(array, keys, context);
}

const explainExcelSort: CallExplainer = (call, context) => {
  const sort = readRowSort(call);
  return sort && `${describeSort(sort.array, sort.keys, context)}.`;
};

const explainSheetsSort: CallExplainer = ({ args }, context) => {
  const sort = describeSheetsSort(args, 1, context);
  return sort && `${sort}.`;
};

const explainTopRows: CallExplainer = (call, context) => {
  const sort = readMode(call, 3, 0) === 0 && describeSheetsSort(call.args, 3, context);
  return sort ? sort + fillExplanation(', and keeps the first {2|1} rows.', call, context) : null;
};

const explainFilter: CallExplainer = (call, context) => {
  const isSheets = context.target === 'sheets';
  const [array, ...conditions] = call.args.slice(0, isSheets ? undefined : 2);
  const isHorizontal = conditions.some((condition) => context.getShape(condition).rowCount === 1);
  const clauses = joinPhrases(conditions.map((condition) => describeCondition(condition, context)));
  const fallback = isSheets
    ? ''
    : fillExplanation('[ If there are none, it gives {3}.]', call, context);
  return `Keeps the ${isHorizontal ? 'columns' : 'rows'} of ${describeValue(array, context)} where ${clauses}.${fallback}`;
};

/** For TAKE and DROP, in which a negative count starts from the end. */
function explainEdge(verb: string): CallExplainer {
  return ({ args: [array, rowCount, columnCount] }, context) => {
    function describeCount(count: FormulaNode | undefined, noun: string): string[] {
      if (isOmitted(count)) return [];
      const value = getNumberValue(count);
      if (value === null) return [`as many ${noun}s as ${describeValue(count, context)}`];
      const edge = value < 0 ? 'the last' : 'the first';
      return [Math.abs(value) === 1 ? `${edge} ${noun}` : `${edge} ${Math.abs(value)} ${noun}s`];
    }
    const parts = [...describeCount(rowCount, 'row'), ...describeCount(columnCount, 'column')];
    return `From ${describeValue(array, context)}, ${verb} ${joinPhrases(parts)}.`;
  };
}

function explainSelection(noun: string): CallExplainer {
  return ({ args: [array, ...positions] }, context) => {
    const countsFromEnd = positions.some((position) => (getNumberValue(position) ?? 0) < 0);
    const ending = countsFromEnd ? '; a negative number counts from the end' : '';
    return `From ${describeValue(array, context)}, takes the ${noun} at ${describeValues(positions, context)}${ending}.`;
  };
}

export const ARRAY_EXPLANATIONS: ExplanationTable = {
  FILTER: explainFilter,
  SORT: chooseByTarget('sheets', explainSheetsSort, explainExcelSort),
  SORTBY: explainExcelSort,
  SORTN: explainTopRows,
  UNIQUE: chooseByMode(3, 0, {
    0: 'Lists each different entry of {1} once, in the order in which they first appear.',
    1: 'Lists the entries that appear exactly once in {1}.',
  }),
  TAKE: explainEdge('keeps'),
  DROP: explainEdge('removes'),
  ARRAY_CONSTRAIN: 'From {1}, keeps at most the first {2} rows and {3} columns.',
  CHOOSEROWS: explainSelection('rows'),
  CHOOSECOLS: explainSelection('columns'),
  HSTACK: 'Puts {1..} side by side.',
  VSTACK: 'Puts {1..} one below the other.',
  TOCOL: 'Lists the values of {1} in one column.',
  FLATTEN: 'Lists the values of {1..} in one column.',
  TOROW: 'Lists the values of {1} in one row.',
  WRAPROWS: 'Arranges {1} in rows of {2} values.',
  WRAPCOLS: 'Arranges {1} in columns of {2} values.',
  TRANSPOSE: 'Turns the rows of {1} into columns, and its columns into rows.',
  SEQUENCE: 'Counts from {3|1} in steps of {4|1}, filling {1|1} rows[ and {2} columns].',
  MMULT: 'Multiplies the matrices {1} and {2}.',
  ARRAYFORMULA: 'Makes Sheets work through every cell of the ranges, not just one, to give {1}.',
  BYROW: 'Goes through {1} row by row, and gives {2} for each row.',
  BYCOL: 'Goes through {1} column by column, and gives {2} for each column.',
  MAP: ({ args }, context) =>
    `Goes through ${describeValues(args.slice(0, -1), context)} value by value, and gives ${describeValue(args.at(-1), context)} for each.`,
  REDUCE: 'Starts with {1} and goes through {2}[, replacing the running value with {3} each time].',
  SCAN: 'Starts with {1} and goes through {2}[, listing {3} as the running value each time].',
  MAKEARRAY: 'Fills {1} rows and {2} columns, each cell with {3}.',
  GROUPBY: 'Groups the rows by {1}, and summarizes {2} for each group with {3}.',
  PIVOTBY:
    'Builds a table with {1} down the side and {2} across the top, summarizing {3} with {4}.',
};
