import { createCall, createNumber } from '../../../formula/syntax/builders.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { buildTree } from '../../../formula/translation/engine/template.ts';
import { type Area, isCell, isSingleColumn, isSingleRow, listColumnIndexes } from './areas.ts';
import { getFieldType, type ResolvedField } from './bindings.ts';
import { isFilled } from './compileAggregate.ts';
import { compileCondition } from './compileCondition.ts';
import { compileValue } from './compileValue.ts';
import { type Condition, getConditionValues, getMembers, join } from './conditions.ts';
import {
  FIRST_DATA_ROW,
  getRangeAreas,
  isUnbounded,
  needsBoundedRows,
  toColumnScope,
} from './rangeScope.ts';
import { assertValid } from './Reading.ts';
import { isLiteralEquality, isSameSubject } from './resolveCondition.ts';
import { resolveField } from './resolveField.ts';
import { selectRows } from './rowSet.ts';
import { type Scope, toRowScope } from './scope.ts';
import { type ResolvedSortKey, resolveSortKey, type SortKey } from './sortKeys.ts';
import { type Calculation, createAreaField, createImplicitField, type Value } from './values.ts';

export interface Summary {
  name: 'sum' | 'avg' | 'count' | 'min' | 'max';
  /** Null counts the rows of each group. */
  measure: Value | null;
}

/** Rows of a table: filtered, without duplicates, sorted and limited, in that order. */
export interface List {
  /** Empty for all columns of the table. */
  columns: Value[];
  condition?: Condition;
  isDistinct?: boolean;
  sortKeys?: SortKey[];
  limit?: number;
  fallback?: Value;
  isHorizontal?: boolean;
  /** Computed for each distinct row of `columns`. Only QUERY supports them. */
  summaries?: Summary[];
  /** Spreads the summaries over one column for each of its values. */
  pivot?: Value;
  /** The table, if no fact states it. */
  table?: Area;
}

/** A list that later clauses can still refine. */
export interface ListValue extends Calculation {
  list: List;
}

/** A list whose columns, rows and order are resolved. */
interface Selection {
  columns: [ResolvedField, ...ResolvedField[]];
  condition: Condition | undefined;
  sortKeys: ResolvedSortKey[];
  rangeScope: Scope;
}

/** Returns null unless `input` is a list, or a field that can be a range. */
export function toList(input: Value): List | null {
  if ('list' in input) return (input as ListValue).list;

  const isRange =
    input.kind === 'implicit' || (input.kind === 'field' && !(input.area && isCell(input.area)));
  return isRange ? { columns: [input] } : null;
}

export function findTable({ reading }: Scope): Area | undefined {
  const areas = reading.getFacts('table').map(({ area }) => area);
  assertValid(areas.length <= 1, 'several tables');
  return areas[0];
}

function resolveColumns({ columns }: List, scope: Scope): Selection['columns'] {
  const table = findTable(scope);
  const firstRow = table?.firstRow ? Math.max(table.firstRow, FIRST_DATA_ROW) : null;
  const fields =
    columns.length === 0 && table ? [createAreaField({ ...table, firstRow })] : columns;

  const [first, ...others] = fields.map((column) => resolveField(column, toColumnScope(scope)));
  assertValid(
    first && [first, ...others].every(({ area }) => !isSingleRow(area)),
    'a list of no column',
  );
  return [first, ...others];
}

/** "Trips by Mina (B)" does not ask for a column that says Mina in every row. */
function showsOnlyCriterion({ columns, condition, rangeScope }: Selection): boolean {
  const members = condition && columns.length === 1 ? getMembers(condition, 'and') : [];
  return members.some(
    (member) => isLiteralEquality(member) && isSameSubject(member.subject, columns[0], rangeScope),
  );
}

/** A condition without a subject falls on the first column of the list, which can be a block. */
function assertSingleColumnTests(condition: Condition | undefined, scope: Scope): void {
  const areas = (condition ? getConditionValues(condition) : []).flatMap((value) =>
    getRangeAreas(value, scope),
  );
  assertValid(areas.every(isSingleColumn), 'a condition on a block of columns');
}

/** What a condition without a subject tests: the only column, or else a declared one. */
export function getSubject({ columns: [column, ...others], summaries }: List): Value {
  return column && others.length === 0 && !summaries ? column : createImplicitField('unknown');
}

function resolveSelection(list: List, scope: Scope): Selection {
  const columns = resolveColumns(list, scope);
  const sortKeys = (list.sortKeys ?? []).map((key) =>
    resolveSortKey(key, { columns, condition: list.condition }, scope),
  );
  const rowSet = selectRows(
    {
      values: [...columns, ...sortKeys.map(({ key }) => key)],
      condition: list.condition,
      subject: getSubject(list),
    },
    scope,
  );
  const rangeScope = rowSet.createScope(needsBoundedRows(scope) ? 'bounded' : 'belowHeader');
  const selection = { columns, condition: rowSet.condition, sortKeys, rangeScope };

  const { area } = columns[0];
  assertValid(
    sortKeys.length === 0 || isSingleColumn(area) || rangeScope.rows?.firstRow !== 1,
    'a header row that may be sorted',
  );
  // "The latest 5 entries in B" can be its last five rows.
  const isRecentList = list.limit && list.sortKeys?.[0]?.direction?.scale === 'date';
  const isOwnOrder = columns.length === 1 && sortKeys[0]?.key.area.firstColumn === area.firstColumn;
  assertValid(
    !isRecentList || !isOwnOrder || !isSingleColumn(area) || getFieldType(columns[0]) !== 'unknown',
    'the latest values of a column of unknown type',
  );
  assertSingleColumnTests(rowSet.condition, rangeScope);
  assertValid(!showsOnlyCriterion(selection), 'a list of one repeated value');
  return selection;
}

/** True if an empty row fails `condition`. compileCondition guards numbers and dates itself. */
function rejectsEmptyRows(condition: Condition): boolean {
  return getMembers(condition, 'and').some((member) => {
    if (member.kind === 'or') return member.conditions.every(rejectsEmptyRows);
    if (member.kind === 'not') return member.condition.kind === 'blank';
    return (
      member.kind === 'textMatch' || (member.kind === 'comparison' && member.operator !== '<>')
    );
  });
}

/** Adds a test that leaves out empty rows, if they are unwanted or the range is open-ended. */
function guardEmptyRows({
  columns: [{ area }],
  condition,
  rangeScope,
}: Selection): Condition | undefined {
  const listsEmptyRows = isUnbounded(rangeScope) && !(condition && rejectsEmptyRows(condition));
  if (!rangeScope.reading.takeOption('skipsBlanks') && !listsEmptyRows) return condition;

  const guard = isFilled(createAreaField({ ...area, lastColumn: area.firstColumn }));
  return condition ? join('and', [condition, guard]) : guard;
}

/** Merges neighbours, so that A and B become the one range A:B. */
function compileColumns({ columns, rangeScope }: Selection): FormulaNode {
  const nodes = columns.map((column) => compileValue(column, rangeScope));
  const [first, last] = [nodes[0], nodes.at(-1)];
  const indexes = columns.flatMap(({ area }) => listColumnIndexes(area));
  const isContiguous = indexes.every(
    (index, offset) => index === columns[0].area.firstColumn + offset,
  );
  return isContiguous && first?.type === 'reference' && last?.type === 'reference'
    ? { ...first, end: last.end }
    : createCall('HSTACK', nodes);
}

function sortRows(
  rows: FormulaNode,
  list: List,
  selection: Selection,
  filter: (range: FormulaNode) => FormulaNode,
): FormulaNode {
  const { columns, sortKeys, rangeScope } = selection;
  const [first] = sortKeys;
  if (!first) return rows;

  // Compiling a key also records that it is used, even if only its position is printed.
  const keyArguments = sortKeys.flatMap(({ key, isDescending }) => [
    filter(compileValue(key, rangeScope)),
    createNumber(isDescending ? -1 : 1),
  ]);
  const position =
    columns.flatMap(({ area }) => listColumnIndexes(area)).indexOf(first.key.area.firstColumn) + 1;
  if (sortKeys.length > 1 || position === 0) {
    assertValid(!list.isDistinct, 'distinct rows sorted by another column');
    return createCall('SORTBY', [rows, ...keyArguments]);
  }

  if (first.isDescending) return buildTree`SORT(${rows},${position},-1)`;
  return position === 1 ? buildTree`SORT(${rows})` : buildTree`SORT(${rows},${position},1)`;
}

/** `use` is "joined" inside TEXTJOIN, which skips empty cells by itself. */
export function compileList(list: List, scope: Scope, use: 'spilled' | 'joined'): FormulaNode {
  assertValid(!list.summaries && !scope.rows, 'a summary without QUERY, or a list in each row');

  const selection = resolveSelection(list, scope);
  const isRefined = selection.condition ?? list.isDistinct ?? list.sortKeys ?? list.limit;
  assertValid(
    isRefined || use === 'joined' || scope.reading.takeOption('skipsBlanks'),
    'a list that only repeats its range',
  );

  const condition = use === 'spilled' ? guardEmptyRows(selection) : selection.condition;
  const mask = condition && compileCondition(condition, selection.rangeScope);
  const filter = (range: FormulaNode): FormulaNode =>
    mask ? buildTree`FILTER(${range},${mask})` : range;

  const filtered = filter(compileColumns(selection));
  const sorted = sortRows(
    list.isDistinct ? buildTree`UNIQUE(${filtered})` : filtered,
    list,
    selection,
    filter,
  );
  const rows = list.limit ? buildTree`TAKE(${sorted},${list.limit})` : sorted;
  if (!list.fallback) return rows;

  assertValid(mask, 'a fallback for a list that is never empty');
  const fallback = compileValue(list.fallback, toRowScope(scope));
  return rows === filtered && rows.type === 'call'
    ? createCall('FILTER', [...rows.args, fallback])
    : buildTree`IFERROR(${rows},${fallback})`;
}
