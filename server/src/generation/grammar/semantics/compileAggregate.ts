import { createBinary, createCall } from '../../../formula/syntax/builders.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { getLabelType, isEntityLabel, isTransactionLabel } from '../vocabulary/nouns.ts';
import { isSingleColumn, isSingleRow } from './areas.ts';
import { compileCondition, joinNodes, toNumericMask } from './compileCondition.ts';
import { compileRange, compileValue } from './compileValue.ts';
import { type Condition, getMembers, join, negate } from './conditions.ts';
import { compileCriteria, type Criterion, toCriteria } from './criteria.ts';
import { dependsOnRows, getRangeAreas, isUnbounded, toColumnScope } from './rangeScope.ts';
import { assertValid } from './Reading.ts';
import { isSameSubject } from './resolveCondition.ts';
import { resolveField } from './resolveField.ts';
import { compileListAggregate, toRowValues } from './rowAggregates.ts';
import { hasUniformWidth, type RowQuery, type RowSet, selectRows } from './rowSet.ts';
import type { Scope } from './scope.ts';
import { createAreaField, isField, type Value } from './values.ts';

/** The name of the function that aggregates a plain range. */
export type NumericFunction =
  | 'SUM'
  | 'AVERAGE'
  | 'MIN'
  | 'MAX'
  | 'MEDIAN'
  | 'MODE'
  | 'STDEV'
  | 'STDEVP'
  | 'VAR'
  | 'VARP'
  | 'PRODUCT';

const CRITERIA_FUNCTIONS: Partial<Record<NumericFunction, { single?: string; multiple: string }>> =
  {
    SUM: { single: 'SUMIF', multiple: 'SUMIFS' },
    AVERAGE: { single: 'AVERAGEIF', multiple: 'AVERAGEIFS' },
    MIN: { multiple: 'MINIFS' },
    MAX: { multiple: 'MAXIFS' },
  };

export function isFilled(subject: Value): Condition {
  return negate({ kind: 'blank', subject });
}

export function getMeasure(query: RowQuery): Value {
  const [measure] = query.values;
  assertValid(measure && query.values.length === 1, 'conditions on several measures');
  return measure;
}

export function findCriteria(
  rowSet: RowSet,
  functionNames: (string | undefined)[],
): Criterion[][] | null {
  const { condition, columnScope } = rowSet;
  const { reading } = columnScope;
  const isRuledOut =
    reading.isFunctionRequired('SUMPRODUCT') ||
    functionNames.some((name) => name && reading.isFunctionForbidden(name));
  return condition && !isRuledOut && hasUniformWidth(rowSet)
    ? toCriteria(condition, columnScope)
    : null;
}

function compileWithCriteria(
  name: NumericFunction,
  measure: Value,
  rowSet: RowSet,
): FormulaNode | null {
  const names = CRITERIA_FUNCTIONS[name];
  const alternatives =
    names && isField(measure) && findCriteria(rowSet, [names.single, names.multiple]);
  if (!names || !alternatives || (alternatives.length > 1 && name !== 'SUM')) return null;

  const scope = rowSet.createScope('wholeColumn');
  const terms = alternatives.map((criteria) => {
    const pairs = compileCriteria(criteria, scope);
    const range = compileValue(measure, scope);
    const [first] = criteria;
    if (
      !names.single ||
      !first ||
      criteria.length > 1 ||
      scope.reading.isFunctionRequired(names.multiple)
    ) {
      return createCall(names.multiple, [range, ...pairs]);
    }
    return createCall(
      names.single,
      isSameSubject(first.test.subject, measure, scope) ? pairs : [...pairs, range],
    );
  });
  return joinNodes('+', terms);
}

/** The measure in the matching rows and FALSE in the others, which aggregates skip. */
export function compileSelectedValues(measure: Value, rowSet: RowSet): FormulaNode {
  const { condition, columnScope } = rowSet;
  if (!condition && isField(measure))
    return compileValue(measure, rowSet.createScope('wholeColumn'));

  // IF would turn an empty cell into 0.
  const guards = getRangeAreas(measure, columnScope).map((area) => isFilled(createAreaField(area)));
  const scope = rowSet.createScope('belowHeader');
  const mask = compileCondition(join('and', [condition ?? [], guards].flat()), scope);
  return createCall('IF', [mask, compileValue(measure, scope)]);
}

function compileSumProduct(measure: Value, rowSet: RowSet): FormulaNode {
  const scope = rowSet.createScope('belowHeader');
  const mask = rowSet.condition && compileCondition(rowSet.condition, scope);
  const values = compileValue(measure, scope);
  if (mask && !hasUniformWidth(rowSet))
    return createCall('SUMPRODUCT', [createBinary('*', mask, values)]);

  // As separate arguments, text in a range counts as 0 instead of causing an error.
  const isProductOfRanges =
    values.type === 'binary' &&
    values.operator === '*' &&
    [values.left, values.right].every((factor) => factor.type === 'reference' && factor.end);
  const factors = isProductOfRanges ? [values.left, values.right] : [values];
  return createCall('SUMPRODUCT', mask ? [toNumericMask(mask), ...factors] : factors);
}

/** Aggregates skip empty cells anyway, so "ignoring blanks" needs no condition. */
export function omitBlankGuard(rowSet: RowSet, measure: Value | undefined): RowSet {
  if (!rowSet.condition || !measure) return rowSet;

  const members = getMembers(rowSet.condition, 'and').filter(
    (member) =>
      member.kind !== 'not' ||
      member.condition.kind !== 'blank' ||
      !isSameSubject(member.condition.subject, measure, rowSet.columnScope),
  );
  return { ...rowSet, condition: members.length > 0 ? join('and', members) : undefined };
}

function compileOverRows(name: NumericFunction, query: RowQuery, scope: Scope): FormulaNode {
  const rowSet = omitBlankGuard(selectRows(query, scope), query.values[0]);
  assertValid(
    query.values.every((value) => dependsOnRows(value, rowSet.columnScope)),
    'an aggregate of one value',
  );

  if (!rowSet.condition && query.values.every(isField)) {
    return createCall(
      name,
      query.values.map((value) => compileRange(value, rowSet.columnScope, 'wholeColumn')),
    );
  }

  const measure = getMeasure(query);
  const criteriaCall = compileWithCriteria(name, measure, rowSet);
  if (criteriaCall) return criteriaCall;
  return name === 'SUM'
    ? compileSumProduct(measure, rowSet)
    : createCall(name, [compileSelectedValues(measure, rowSet)]);
}

/** "The cheapest product" asks for a name, and a column of dates has no sum. */
function assertMeasurable(name: NumericFunction, measure: Value, scope: Scope): void {
  const label = measure.kind === 'field' ? resolveField(measure, toColumnScope(scope)).label : null;
  if (!label) return;

  const type = getLabelType(label);
  const holdsNumbers =
    name === 'MIN' || name === 'MAX' ? isTransactionLabel(label) : isEntityLabel(label);
  assertValid(type !== 'text' || holdsNumbers, 'an aggregate of text');
  assertValid(type !== 'date' || name !== 'SUM', 'a sum of dates');
}

/** AVERAGE skips empty cells, so this divides by the number of cells instead. */
function compileAverageOfAllCells(query: RowQuery, scope: Scope): FormulaNode {
  const rowSet = selectRows(query, scope);
  const rangeScope = rowSet.createScope('wholeColumn');
  const { area } = resolveField(getMeasure(query), rangeScope);
  assertValid(!rowSet.condition && !isUnbounded(rangeScope), 'no bounded range');

  const range = compileValue(getMeasure(query), rangeScope);
  assertValid(isSingleRow(area) || isSingleColumn(area), 'a block');
  return createBinary(
    '/',
    createCall('SUM', [range]),
    createCall(isSingleRow(area) ? 'COLUMNS' : 'ROWS', [range]),
  );
}

export function compileAggregate(
  statedName: NumericFunction,
  query: RowQuery,
  scope: Scope,
): FormulaNode {
  const { reading } = scope;
  const name = statedName === 'STDEV' && reading.takeOption('population') ? 'STDEVP' : statedName;
  if (name === 'AVERAGE' && reading.takeOption('blankAsZero'))
    return compileAverageOfAllCells(query, scope);

  const isPerRow = !query.condition && toRowValues(query.values, scope) !== null;
  const node = isPerRow
    ? compileListAggregate(name, query.values, scope)
    : compileOverRows(name, query, scope);
  // Afterwards, so that assumed columns get their letters in the order of the conditions.
  query.values.forEach((measure) => assertMeasurable(name, measure, scope));
  return node;
}
