import { toDateSerial, toIsoDate } from '../../../formula/evaluation/cellValues.ts';
import { toColumnLetter } from '../../../formula/syntax/columnLetters.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { buildTree } from '../../../formula/translation/engine/template.ts';
import { type Area, isCell, listColumnIndexes } from './areas.ts';
import { compileValue } from './compileValue.ts';
import type { Comparison, Condition, TextMatch } from './conditions.ts';
import { isImported } from './imports.ts';
import { dependsOnRows } from './rangeScope.ts';
import { assertValid, InvalidReadingError } from './Reading.ts';
import { getValueType, resolveField } from './resolveField.ts';
import { type Scope, toRowScope } from './scope.ts';
import type { Value } from './values.ts';

/** The text of a query, or a cell or calculation that is joined into it. */
export type QueryPiece = string | FormulaNode;

export interface QueryContext {
  table: Area;
  /** A column scope. */
  scope: Scope;
}

const MATCH_OPERATORS = { anywhere: 'contains', start: 'starts with', end: 'ends with' };

/** "B", or "B, C" for a block of columns. */
export function getColumnNames(column: Value, { table, scope }: QueryContext): string[] {
  const { area, label } = resolveField(column, scope);
  const isInTable = area.firstColumn >= table.firstColumn && area.lastColumn <= table.lastColumn;
  assertValid(isInTable && !isCell(area), 'a column outside the queried table');
  scope.reading.usages.push({ area, label, type: 'unknown' });

  // Imported data has no column letters.
  const names = listColumnIndexes(area).map((index) =>
    isImported(scope.reading) ? `Col${index - table.firstColumn + 1}` : toColumnLetter(index),
  );
  assertValid(!names.includes('BY'), 'a column letter that is a keyword');
  return names;
}

export function getColumnName(column: Value, context: QueryContext): string {
  const [name, ...others] = getColumnNames(column, context);
  assertValid(name && others.length === 0, 'a block of columns where one is needed');
  return name;
}

function quoteText(text: string): string {
  assertValid(!text.includes("'") || !text.includes('"'), 'a text with both kinds of quotes');
  return text.includes("'") ? `"${text}"` : `'${text}'`;
}

function compileOperand(test: Comparison | TextMatch, context: QueryContext): QueryPiece[] {
  const { subject, operand } = test;
  const { scope } = context;
  if (operand.kind === 'text') return [quoteText(operand.value)];
  if (operand.kind === 'number' || operand.kind === 'boolean') return [String(operand.value)];
  if (dependsOnRows(operand, scope)) return [getColumnName(operand, context)];
  if (operand.kind === 'calculation' && operand.position?.origin === 'epoch') {
    return [`date '${toIsoDate(toDateSerial('1970-01-01') + operand.position.dayCount)}'`];
  }

  const node = compileValue(operand, toRowScope(scope));
  const types = [getValueType(subject, scope), getValueType(operand, toRowScope(scope))];
  assertValid(!types.includes('time'), 'a time of day in a query');
  if (types.includes('date')) return ["date '", buildTree`TEXT(${node},"yyyy-mm-dd")`, "'"];

  const isOrdering = test.kind === 'comparison' && test.operator !== '=' && test.operator !== '<>';
  const isNumeric =
    test.kind === 'comparison' && (types.includes('number') || types.includes('percent'));
  // QUERY matches no row if a date column is compared with a serial number.
  assertValid(isNumeric || !isOrdering, 'a bound that can be a number or a date');
  return isNumeric ? [node] : ["'", node, "'"];
}

function compileTest(test: Comparison | TextMatch, context: QueryContext): QueryPiece[] {
  const column = getColumnName(test.subject, context);
  const operator = test.kind === 'comparison' ? test.operator : MATCH_OPERATORS[test.position];

  // QUERY compares case, and a text typed in lower case says nothing about it.
  const isLowerCase =
    test.operand.kind === 'text' && /^\P{Lu}*\p{Ll}\P{Lu}*$/u.test(test.operand.value);
  const ignoresCase = isLowerCase && !context.scope.reading.takeOption('caseSensitive');
  return [
    `${ignoresCase ? `lower(${column})` : column} ${operator} `,
    ...compileOperand(test, context),
  ];
}

/** `isNested` puts a junction in brackets. */
export function compileWhere(
  condition: Condition,
  context: QueryContext,
  isNested = false,
): QueryPiece[] {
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
    case 'textMatch':
      return compileTest(condition, context);
    default:
      throw new InvalidReadingError('a condition that QUERY cannot state');
  }
}
