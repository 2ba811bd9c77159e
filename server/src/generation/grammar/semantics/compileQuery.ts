import { toIsoDate, toDateSerial } from '../../../formula/evaluation/cellValues.ts';
import { createNumber, createString } from '../../../formula/syntax/builders.ts';
import { toColumnLetter } from '../../../formula/syntax/columnLetters.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { buildTree } from '../../../formula/translation/engine/template.ts';
import {
  type Area,
  createColumnArea,
  isCell,
  isSameColumn,
  isSingleColumn,
  toReferenceNode,
} from './areas.ts';
import { joinNodes } from './compileCondition.ts';
import { compileValue } from './compileValue.ts';
import {
  type Comparison,
  type Condition,
  getConditionValues,
  type TextMatch,
} from './conditions.ts';
import { isImported } from './imports.ts';
import { findTable, type List, type Summary } from './lists.ts';
import { dependsOnRows, findSpan, getRangeAreas, toColumnScope } from './rangeScope.ts';
import { assertValid } from './Reading.ts';
import { getValueType, resolveField } from './resolveField.ts';
import { selectRows } from './rowSet.ts';
import { type Scope, toRowScope, withSubject } from './scope.ts';
import type { Value } from './values.ts';

/** The text of a query, with the cells and calculations that are joined into it. */
type Piece = string | FormulaNode;

interface QueryContext {
  table: Area;
  scope: Scope;
}

const MATCH_OPERATORS = { anywhere: 'contains', start: 'starts with', end: 'ends with' };

function getColumnName(column: Value, { table, scope }: QueryContext): string {
  const { area, label } = resolveField(column, scope);
  const isInTable = area.firstColumn >= table.firstColumn && area.lastColumn <= table.lastColumn;
  assertValid(isInTable && !isCell(area), 'a column outside the queried table');
  scope.reading.usages.push({ area, label, type: 'unknown' });

  const indexes = Array.from(
    { length: area.lastColumn - area.firstColumn + 1 },
    (_, offset) => area.firstColumn + offset,
  );
  // Imported data has no column letters.
  const names = indexes.map((index) =>
    isImported(scope.reading) ? `Col${index - table.firstColumn + 1}` : toColumnLetter(index),
  );
  assertValid(!names.includes('BY'), 'a column letter that is a keyword');
  return names.join(', ');
}

function quoteText(text: string): string {
  assertValid(!text.includes("'") || !text.includes('"'), 'a text with both kinds of quotes');
  return text.includes("'") ? `"${text}"` : `'${text}'`;
}

function compileOperand(
  { subject, operand, ...test }: Comparison | TextMatch,
  context: QueryContext,
): Piece[] {
  const { scope } = context;
  if (operand.kind === 'text') return [quoteText(operand.value)];
  if (operand.kind === 'number' || operand.kind === 'boolean') return [String(operand.value)];
  if (dependsOnRows(operand, scope)) return [getColumnName(operand, context)];
  if (operand.kind === 'calculation' && operand.position?.origin === 'epoch') {
    return [`date '${toIsoDate(toDateSerial('1970-01-01') + operand.position.dayCount)}'`];
  }

  const node = compileValue(operand, toRowScope(scope));
  const types = [getValueType(subject, scope), getValueType(operand, toRowScope(scope))];
  if (types.includes('date')) return ["date '", buildTree`TEXT(${node},"yyyy-mm-dd")`, "'"];

  const isOrdering = test.kind === 'comparison' && test.operator !== '=' && test.operator !== '<>';
  const isNumeric =
    test.kind === 'comparison' &&
    (isOrdering || types.includes('number') || types.includes('percent'));
  return isNumeric ? [node] : ["'", node, "'"];
}

function compileWhere(condition: Condition, context: QueryContext, isNested = false): Piece[] {
  switch (condition.kind) {
    case 'and':
    case 'or': {
      const members = condition.conditions.flatMap((member, index) => [
        index > 0 ? ` ${condition.kind} ` : '',
        ...compileWhere(member, context, true),
      ]);
      return isNested ? ['(', ...members, ')'] : members;
    }
    case 'blank':
      return [`${getColumnName(condition.subject, context)} is null`];
    case 'not':
      return condition.condition.kind === 'blank'
        ? [`${getColumnName(condition.condition.subject, context)} is not null`]
        : ['not ', ...compileWhere(condition.condition, context, true)];
    case 'comparison':
    case 'textMatch': {
      const { subject, operand } = condition;
      const column = getColumnName(subject, context);
      const operator =
        condition.kind === 'comparison' ? condition.operator : MATCH_OPERATORS[condition.position];
      // QUERY compares case, and a text typed in lower case says nothing about it.
      const ignoresCase =
        operand.kind === 'text' &&
        /^\P{Lu}*\p{Ll}\P{Lu}*$/u.test(operand.value) &&
        !context.scope.reading.takeOption('caseSensitive');
      return [
        `${ignoresCase ? `lower(${column})` : column} ${operator} `,
        ...compileOperand(condition, context),
      ];
    }
    default:
      assertValid(false, 'a condition that QUERY cannot state');
  }
}

function joinPieces(pieces: Piece[]): FormulaNode {
  const merged = pieces.reduce<Piece[]>((result, piece) => {
    const last = result.at(-1);
    return typeof last === 'string' && typeof piece === 'string'
      ? result.with(-1, last + piece)
      : [...result, piece];
  }, []);
  return joinNodes(
    '&',
    merged
      .filter((piece) => piece !== '')
      .map((piece) => (typeof piece === 'string' ? createString(piece) : piece)),
  );
}

/** The stated table, a listed block of columns, or else the columns that `values` read. */
function getTable(list: List, values: Value[], scope: Scope): Area {
  const areas = values.flatMap((value) => getRangeAreas(value, scope));
  const stated = list.table ?? findTable(scope) ?? areas.find((area) => !isSingleColumn(area));
  const [sheet] = scope.reading.takeFacts('sheet');
  const sheetName =
    stated?.sheetName ?? areas.find((area) => area.sheetName)?.sheetName ?? sheet?.name ?? null;
  assertValid(!sheet || sheet.name === sheetName, 'a query over several sheets');
  if (stated) return { ...stated, sheetName };

  assertValid(list.columns.length > 0, 'all columns of no stated table');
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

/** In a summary, an order by amount, or by no stated column, refers to the summarized value. */
function getOrderName(key: Value, list: List, context: QueryContext): string {
  const { summaries = [], columns } = list;
  const [onlySummary] = summaries.length === 1 ? summaries : [];
  if (key.kind === 'implicit' && key.type !== 'text' && onlySummary)
    return getSummaryName(onlySummary, list, context);

  const subject = columns.length === 1 ? (columns[0] ?? null) : null;
  const name = getColumnName(key, { ...context, scope: withSubject(context.scope, subject) });
  assertValid(!name.includes(','), 'an order by several columns at once');
  const summary = summaries.find(
    ({ measure }) => measure && getColumnName(measure, context) === name,
  );
  return summary ? getSummaryName(summary, list, context) : name;
}

export function compileQuery(list: List, outerScope: Scope): FormulaNode {
  const { columns, summaries = [], sortKeys = [], limit } = list;
  const scope = toColumnScope(outerScope);
  assertValid(
    scope.reading.dialect.target === 'sheets' && !list.isDistinct,
    'QUERY outside Sheets, or distinct rows',
  );

  const { condition } = selectRows({ values: columns, condition: list.condition }, scope);
  const values = [
    ...columns,
    ...(list.pivot ? [list.pivot] : []),
    ...summaries.flatMap(({ measure }) => measure ?? []),
    ...sortKeys.flatMap(({ key }) => (key.kind === 'implicit' ? [] : key)),
    ...(condition ? getConditionValues(condition) : []),
  ];
  const table = getTable(list, values, scope);
  const context = { table, scope };
  if (columns.length + summaries.length === 0)
    scope.reading.usages.push({ area: table, label: null, type: 'unknown' });

  const columnNames = columns.map((column) => getColumnName(column, context)).join(', ');
  const selection = [
    columnNames || [],
    summaries.map((summary) => getSummaryName(summary, list, context)),
  ]
    .flat()
    .join(', ');
  const isWholeTable =
    selection === '' ||
    (summaries.length === 0 &&
      columns.length === 1 &&
      columns.every((column) =>
        isSameColumn({ ...resolveField(column, scope).area, sheetName: table.sheetName }, table),
      ));
  const isGrouped = summaries.length > 0 && columnNames !== '';

  // Empty rows would form a group of their own, or come first in an ascending order.
  const orderNames = sortKeys.map(({ key }) => getOrderName(key, list, context));
  const guardedName = isGrouped ? columnNames.split(', ')[0] : orderNames[0];
  const needsGuard =
    scope.reading.takeOption('skipsBlanks') ||
    (table.lastRow === null && guardedName !== undefined);
  const guard = needsGuard
    ? `${guardedName ?? getColumnName(columns[0] ?? { kind: 'field', label: null, area: table }, context).split(', ')[0]} is not null`
    : null;
  const tests = condition
    ? compileWhere(condition, context, guard !== null && condition.kind === 'or')
    : [];
  const where = [...tests, ...(guard ? [tests.length > 0 ? ' and ' : '', guard] : [])];

  const text = joinPieces([
    `select ${isWholeTable ? '*' : selection}`,
    ...(where.length > 0 ? [' where ', ...where] : []),
    isGrouped ? ` group by ${columnNames}` : '',
    list.pivot ? ` pivot ${getColumnName(list.pivot, context)}` : '',
    sortKeys.length > 0
      ? ` order by ${sortKeys.map(({ isDescending }, index) => orderNames[index] + (isDescending ? ' desc' : '')).join(', ')}`
      : '',
    limit ? ` limit ${limit}` : '',
  ]);
  const headerCount = createNumber((table.firstRow ?? 1) === 1 ? 1 : 0);
  const query = buildTree`QUERY(${toReferenceNode(table)},${text},${headerCount})`;
  return list.fallback
    ? buildTree`IFERROR(${query},${compileValue(list.fallback, toRowScope(scope))})`
    : query;
}
