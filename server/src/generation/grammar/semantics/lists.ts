import { createCall, createNumber } from '../../../formula/syntax/builders.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { buildTree } from '../../../formula/translation/engine/template.ts';
import { type Area, isCell, isSingleColumn } from './areas.ts';
import { isFilled } from './compileAggregate.ts';
import { compileCondition } from './compileCondition.ts';
import { compileValue } from './compileValue.ts';
import { type Condition, getMembers, join } from './conditions.ts';
import { FIRST_DATA_ROW, isUnbounded, needsBoundedRows, toColumnScope } from './rangeScope.ts';
import { assertValid } from './Reading.ts';
import { type ResolvedField, resolveField } from './resolveField.ts';
import { selectRows } from './rowSet.ts';
import { type Scope, toRowScope, withSubject } from './scope.ts';
import { type Calculation, createAreaField, type Value } from './values.ts';
import { isLiteralEquality, isSameSubject } from './resolveCondition.ts';

export interface SortKey {
  key: Value;
  isDescending: boolean;
}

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

export function resolveColumns({ columns }: List, scope: Scope): ResolvedField[] {
  const table = findTable(scope);
  assertValid(columns.length > 0 || table, 'rows of no stated table');
  const firstRow = table?.firstRow ? Math.max(table.firstRow, FIRST_DATA_ROW) : null;
  const fields =
    columns.length === 0 && table ? [createAreaField({ ...table, firstRow })] : columns;
  return fields.map((column) => resolveField(column, toColumnScope(scope)));
}

/** Merges neighbours, so that A and B become the one range A:B. */
function compileColumns(columns: ResolvedField[], rangeScope: Scope): FormulaNode {
  const nodes = columns.map((column) => compileValue(column, rangeScope));
  const [first, last] = [nodes[0], nodes.at(-1)];
  const isContiguous = columns.every(
    ({ area }, index) =>
      index === 0 || area.firstColumn === (columns[index - 1]?.area.lastColumn ?? 0) + 1,
  );
  return isContiguous && first?.type === 'reference' && last?.type === 'reference'
    ? { ...first, end: last.end }
    : createCall('HSTACK', nodes);
}

/** The one-based position of `key` among the columns of the result, or 0 if it is not shown. */
function findColumnPosition(key: ResolvedField, columns: ResolvedField[]): number {
  const indexes = columns.flatMap(({ area }) =>
    Array.from(
      { length: area.lastColumn - area.firstColumn + 1 },
      (_, offset) => area.firstColumn + offset,
    ),
  );
  return indexes.indexOf(key.area.firstColumn) + 1;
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

/** "Trips by Mina (B)" does not ask for a column that says Mina in every row. */
function showsOnlyCriterion(
  [column, ...others]: ResolvedField[],
  condition: Condition | undefined,
  scope: Scope,
): boolean {
  if (!column || others.length > 0 || !condition) return false;
  return getMembers(condition, 'and').some(
    (member) => isLiteralEquality(member) && isSameSubject(member.subject, column, scope),
  );
}

interface ResolvedSortKey extends SortKey {
  key: ResolvedField;
}

/** An order without a key, such as "A to Z", refers to the only column or to a declared one. */
export function resolveSortKeys(
  list: List,
  columns: ResolvedField[],
  scope: Scope,
): ResolvedSortKey[] {
  const [onlyColumn = null] =
    columns.length === 1 ? columns.filter(({ area }) => isSingleColumn(area)) : [];
  const keyScope = withSubject(toColumnScope(scope), onlyColumn);

  return (list.sortKeys ?? []).map(({ key, isDescending }) => {
    const resolved = resolveField(key, keyScope);
    assertValid(
      isSingleColumn(resolved.area) && !isCell(resolved.area),
      'a sort key that is no column',
    );
    return { key: resolved, isDescending };
  });
}

function sortRows(
  rows: FormulaNode,
  keys: { position: number; range: () => FormulaNode; isDescending: boolean }[],
): FormulaNode {
  const [first] = keys;
  if (!first) return rows;
  if (keys.length > 1 || first.position === 0) {
    return createCall('SORTBY', [
      rows,
      ...keys.flatMap((key) => [key.range(), createNumber(key.isDescending ? -1 : 1)]),
    ]);
  }
  if (first.isDescending) return buildTree`SORT(${rows},${first.position},-1)`;
  return first.position === 1
    ? buildTree`SORT(${rows})`
    : buildTree`SORT(${rows},${first.position},1)`;
}

/** `use` is "joined" inside TEXTJOIN, which skips empty cells by itself. */
export function compileList(list: List, scope: Scope, use: 'spilled' | 'joined'): FormulaNode {
  const { reading } = scope;
  assertValid(!list.summaries && !scope.rows, 'a summary without QUERY, or a list in each row');

  const columns = resolveColumns(list, scope);
  const sortKeys = resolveSortKeys(list, columns, scope);
  const [firstColumn] = columns;
  assertValid(firstColumn && columns.every(({ area }) => !isCell(area)), 'a list of one cell');
  assertValid(
    sortKeys.length === 0 || isSingleColumn(firstColumn.area) || firstColumn.area.firstRow !== 1,
    'a header row that may be sorted',
  );

  const rowSet = selectRows(
    { values: [...columns, ...sortKeys.map(({ key }) => key)], condition: list.condition },
    scope,
  );
  assertValid(
    !showsOnlyCriterion(columns, rowSet.condition, rowSet.columnScope),
    'a list of one repeated value',
  );
  const rangeScope = rowSet.createScope(needsBoundedRows(scope) ? 'bounded' : 'belowHeader');
  const isRefined =
    rowSet.condition !== undefined || list.isDistinct || sortKeys.length > 0 || list.limit;
  const skipsBlanks = reading.takeOption('skipsBlanks');
  assertValid(isRefined || skipsBlanks || use === 'joined', 'a list that only repeats its range');

  const hasEmptyRows =
    (isUnbounded(rangeScope) || firstColumn.area.firstRow === null) &&
    findTable(scope)?.lastRow == null &&
    reading.getFacts('rows').length === 0;
  const needsGuard =
    (skipsBlanks || hasEmptyRows) &&
    use === 'spilled' &&
    !(rowSet.condition && !skipsBlanks && rejectsEmptyRows(rowSet.condition));
  const guardedColumn = createAreaField({
    ...firstColumn.area,
    lastColumn: firstColumn.area.firstColumn,
  });
  const conditions = [rowSet.condition ?? [], needsGuard ? isFilled(guardedColumn) : []].flat();
  const mask = conditions.length > 0 ? compileCondition(join('and', conditions), rangeScope) : null;
  const filter = (range: FormulaNode): FormulaNode =>
    mask ? buildTree`FILTER(${range},${mask})` : range;

  const keys = sortKeys.map(({ key, isDescending }) => ({
    position: findColumnPosition(key, columns),
    range: () => filter(compileValue(key, rangeScope)),
    isDescending,
  }));
  // A sort key that is only read by its position still counts as used.
  sortKeys.forEach(({ key }) => compileValue(key, rangeScope));
  assertValid(
    !list.isDistinct || (keys.length <= 1 && keys.every(({ position }) => position > 0)),
    'distinct rows sorted by another column',
  );

  const filtered = filter(compileColumns(columns, rangeScope));
  const sorted = sortRows(list.isDistinct ? buildTree`UNIQUE(${filtered})` : filtered, keys);
  const limited = list.limit ? buildTree`TAKE(${sorted},${list.limit})` : sorted;
  if (!list.fallback) return limited;

  assertValid(mask, 'a fallback for a list that is never empty');
  const fallback = compileValue(list.fallback, toRowScope(scope));
  return limited === filtered && limited.type === 'call'
    ? createCall('FILTER', [...limited.args, fallback])
    : buildTree`IFERROR(${limited},${fallback})`;
}
