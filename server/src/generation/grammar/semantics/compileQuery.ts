import { createString } from '../../../formula/syntax/builders.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { buildTree } from '../../../formula/translation/engine/template.ts';
import { type Area, createColumnArea, isSingleColumn, toReferenceNode } from './areas.ts';
import { isFilled } from './compileAggregate.ts';
import { joinNodes } from './compileCondition.ts';
import { compileValue } from './compileValue.ts';
import { type Condition, getConditionValues, join } from './conditions.ts';
import { findTable, getSubject, type List, type Summary } from './lists.ts';
import {
  compileWhere,
  getColumnName,
  getColumnNames,
  type QueryContext,
  type QueryPiece,
} from './queryConditions.ts';
import { findSpan, getRangeAreas, toColumnScope } from './rangeScope.ts';
import { assertUnambiguous, assertValid } from './Reading.ts';
import { resolveField } from './resolveField.ts';
import { selectRows } from './rowSet.ts';
import { type Scope, toRowScope } from './scope.ts';
import { resolveSortKey, type SortKey } from './sortKeys.ts';
import { createAreaField, type Value } from './values.ts';

/** The stated table, a listed block of columns, or else the span of the columns that are read. */
function getTable(list: List, condition: Condition | undefined, scope: Scope): Area {
  const values = [
    ...list.columns,
    ...(list.pivot ? [list.pivot] : []),
    ...(list.summaries ?? []).flatMap(({ measure }) => measure ?? []),
    ...(list.sortKeys ?? []).flatMap(({ key }) => key ?? []),
    ...(condition ? getConditionValues(condition) : []),
  ];
  const areas = values.flatMap((value) => getRangeAreas(value, scope));
  const stated = list.table ?? findTable(scope) ?? areas.find((area) => !isSingleColumn(area));

  const [sheet] = scope.reading.takeFacts('sheet');
  const sheetName =
    stated?.sheetName ?? areas.find((area) => area.sheetName)?.sheetName ?? sheet?.name ?? null;
  assertValid(!sheet || sheet.name === sheetName, 'a query over several sheets');
  if (stated) return { ...stated, sheetName };

  assertValid(list.columns.length > 0 || list.summaries, 'all columns of no stated table');
  const { firstRow = null, lastRow = null } = findSpan(scope, values) ?? {};
  const indexes = areas.map((area) => area.firstColumn);
  return {
    ...createColumnArea(Math.min(...indexes)),
    lastColumn: Math.max(...indexes),
    sheetName,
    firstRow,
    lastRow,
  };
}

function getSummaryName({ name, measure }: Summary, list: List, context: QueryContext): string {
  const column = measure ?? list.columns[0];
  assertValid(column, 'a count of no column');
  return `${name}(${getColumnName(column, context)})`;
}

function printSelection(list: List, context: QueryContext): string {
  const names = [
    ...list.columns.flatMap((column) => getColumnNames(column, context)),
    ...(list.summaries ?? []).map((summary) => getSummaryName(summary, list, context)),
  ];
  const isWholeTable =
    list.columns.length === 1 &&
    !list.summaries &&
    names.length > 1 &&
    names.length === context.table.lastColumn - context.table.firstColumn + 1;
  if (names.length > 0 && !isWholeTable) return names.join(', ');

  context.scope.reading.usages.push({ area: context.table, label: null, type: 'unknown' });
  return '*';
}

interface Order {
  text: string;
  /** Null if the order is by a summary. */
  column: Value | null;
}

/** In a summary, an order by its measure, or by no stated column, refers to the summarized value. */
function resolveOrder(sortKey: SortKey, list: List, context: QueryContext): Order {
  const { summaries = [] } = list;
  const [onlySummary] = summaries.length === 1 ? summaries : [];
  if (onlySummary && !sortKey.key && sortKey.direction && sortKey.direction.scale !== 'text') {
    assertValid(
      sortKey.direction.scale !== 'date' || ['min', 'max'].includes(onlySummary.name),
      'an order of dates on a total or count',
    );
    const suffix = sortKey.direction.isDescending ? ' desc' : '';
    return { text: getSummaryName(onlySummary, list, context) + suffix, column: null };
  }

  const columns = list.columns.map((column) => resolveField(column, context.scope));
  const { key, isDescending } = resolveSortKey(
    sortKey,
    { columns, condition: list.condition },
    context.scope,
  );
  const name = getColumnName(key, context);
  const summary = summaries.find(
    ({ measure }) => measure && getColumnName(measure, context) === name,
  );
  const text =
    (summary ? getSummaryName(summary, list, context) : name) + (isDescending ? ' desc' : '');
  return { text, column: summary ? null : key };
}

/** The empty rows of an open-ended table would form a group, or come first in an order. */
function findGuardedColumn(
  list: List,
  orders: Order[],
  { table, scope }: QueryContext,
): Value | null {
  const [firstColumn = createAreaField(createColumnArea(table.firstColumn))] = list.columns;
  if (scope.reading.takeOption('skipsBlanks')) return firstColumn;
  if (table.lastRow !== null) return null;
  return (list.summaries ? list.columns[0] : orders[0]?.column) ?? null;
}

function joinPieces(pieces: QueryPiece[]): FormulaNode {
  const merged = pieces.reduce<QueryPiece[]>((result, piece) => {
    const last = result.at(-1);
    return typeof last === 'string' && typeof piece === 'string'
      ? result.with(-1, last + piece)
      : [...result, piece];
  }, []);
  const nodes = merged
    .filter((piece) => piece !== '')
    .map((piece) => (typeof piece === 'string' ? createString(piece) : piece));
  return joinNodes('&', nodes);
}

export function compileQuery(list: List, outerScope: Scope): FormulaNode {
  const scope = toColumnScope(outerScope);
  assertValid(
    scope.reading.dialect.target === 'sheets' && !list.isDistinct,
    'QUERY outside Sheets, or distinct rows',
  );

  const { condition } = selectRows(
    { values: list.columns, condition: list.condition, subject: getSubject(list) },
    scope,
  );
  const table = getTable(list, condition, scope);
  const context = { table, scope };
  const orders = (list.sortKeys ?? []).map((sortKey) => resolveOrder(sortKey, list, context));
  const guardedColumn = findGuardedColumn(list, orders, context);
  const tests = [condition ?? [], guardedColumn ? isFilled(guardedColumn) : []].flat();
  const groupNames = list.summaries
    ? list.columns.map((column) => getColumnName(column, context))
    : [];

  const text = joinPieces([
    `select ${printSelection(list, context)}`,
    ...(tests.length > 0 ? [' where ', ...compileWhere(join('and', tests), context)] : []),
    groupNames.length > 0 ? ` group by ${groupNames.join(', ')}` : '',
    list.pivot ? ` pivot ${getColumnName(list.pivot, context)}` : '',
    orders.length > 0 ? ` order by ${orders.map((order) => order.text).join(', ')}` : '',
    list.limit ? ` limit ${list.limit}` : '',
  ]);
  const headerCount = (table.firstRow ?? 1) === 1 ? 1 : 0;
  const showsHeader = headerCount === 1 || Boolean(list.summaries);
  assertUnambiguous(
    !scope.reading.takeOption('omitsHeader') || !showsHeader,
    'a header that the table or the result may lack',
  );

  const query = buildTree`QUERY(${toReferenceNode(table)},${text},${headerCount})`;
  return list.fallback
    ? buildTree`IFERROR(${query},${compileValue(list.fallback, toRowScope(scope))})`
    : query;
}
