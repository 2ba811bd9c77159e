import { createCall, createNumber } from '../../../formula/syntax/builders.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { isIdentifierLabel, isTierLabel } from '../vocabulary/nouns.ts';
import { type Area, isSingleColumn, isSingleRow } from './areas.ts';
import { getBindings, getFieldType, type ResolvedField } from './bindings.ts';
import { compileCondition, toNumericMask } from './compileCondition.ts';
import { compileValue, inCurrentRow } from './compileValue.ts';
import {
  compare,
  type Comparison,
  type Condition,
  getConditionValues,
  getMembers,
  getTests,
  isEquality,
  type TextMatch,
} from './conditions.ts';
import { compileWildcardPattern } from './criteria.ts';
import { findJoin, getApproximation } from './keyColumns.ts';
import { catchError, compileSearch, type Search } from './lookupForms.ts';
import { dependsOnRows, getRangeAreas, needsBoundedRows } from './rangeScope.ts';
import { assertUnambiguous, assertValid, type Reading } from './Reading.ts';
import { isSameSubject } from './resolveCondition.ts';
import { getValueType, resolveField } from './resolveField.ts';
import { type RowQuery, type RowSet, selectRows } from './rowSet.ts';
import { type Scope, toRowScope } from './scope.ts';
import { type Calculation, createScalar, type Field, type Value } from './values.ts';

export interface Lookup {
  /** Its one value is the column to return. */
  query: RowQuery;
  /** Which of the matching rows: 1 for the first. */
  occurrence?: number | 'last';
  /** Without an exact match: the row with the next smaller or next larger key. */
  approximation?: 'smaller' | 'larger';
  fallback?: Value;
  /** True if the words could also ask for the total of several rows. */
  needsUniqueMatch?: boolean;
  /** True if the request asks for the whole row of a block. */
  returnsRow?: boolean;
}

/** A lookup with its parts resolved. */
interface ResolvedLookup extends Lookup {
  result: Value;
  condition: Condition;
  rowSet: RowSet;
}

export function getStatedApproximation(reading: Reading): Lookup['approximation'] {
  const isAscending = reading.takeOption('ascendingKeys');
  if (reading.takeOption('nextLarger')) return 'larger';
  return reading.takeOption('nextSmaller') || isAscending ? 'smaller' : undefined;
}

function isKeyTest(condition: Condition): condition is Comparison | TextMatch {
  return condition.kind === 'textMatch' || isEquality(condition);
}

function getKeyColumns({ condition, rowSet }: ResolvedLookup): ResolvedField[] {
  return getTests(condition).flatMap(({ subject }) =>
    subject.kind === 'field' ? resolveField(subject, rowSet.columnScope) : [],
  );
}

function isIdentifier({ label }: Field): boolean {
  return label !== null && isIdentifierLabel(label);
}

function assertAsksForOneRow(lookup: ResolvedLookup, reading: Reading): void {
  if (reading.takeOption('uniqueMatch') || lookup.occurrence) return;
  assertValid(getMembers(lookup.condition, 'and').some(isKeyTest), 'a list rather than a lookup');

  const hasUniqueKeys = getKeyColumns(lookup).some(
    (column) => isIdentifier(column) || column.area.sheetName !== null,
  );
  assertValid(
    !lookup.needsUniqueMatch || hasUniqueKeys || lookup.fallback,
    'a total rather than a lookup',
  );
}

function assertMatchingShapes({ result, condition, rowSet, returnsRow }: ResolvedLookup): void {
  const getAreas = (value: Value): Area[] => getRangeAreas(value, rowSet.columnScope);
  const keyAreas = getConditionValues(condition).flatMap(getAreas);
  const areas = returnsRow ? keyAreas : [...keyAreas, ...getAreas(result)];
  assertValid(areas.every(isSingleColumn) || areas.every(isSingleRow), 'a lookup in a block');
}

/** What the other clauses and the searched column say about a key that has no exact match. */
function findApproximation(
  lookup: ResolvedLookup,
  { subject, operand }: Comparison,
): Lookup['approximation'] {
  const scope = lookup.rowSet.columnScope;
  const [keyColumn] = getKeyColumns(lookup);
  if (operand.kind !== 'calculation' && getValueType(operand, scope) === 'text') return undefined;

  const approximation =
    getStatedApproximation(scope.reading) ?? getApproximation(keyColumn?.label ?? null);
  const mentionsTiers = getBindings(scope.reading).some(({ label }) => isTierLabel(label));
  const isAmount =
    !(keyColumn && isIdentifier(keyColumn)) && getValueType(subject, scope) !== 'text';
  assertUnambiguous(
    approximation || !mentionsTiers || !isAmount,
    'an exact match in a table of tiers',
  );
  return approximation;
}

function createMaskSearch({
  result,
  condition,
  rowSet,
  approximation,
}: ResolvedLookup): Omit<Search, 'findsLast'> {
  assertValid(!approximation, 'an approximate match on several conditions');

  const scope = rowSet.createScope(
    needsBoundedRows(rowSet.columnScope) ? 'bounded' : 'belowHeader',
  );
  const keys = toNumericMask(compileCondition(condition, scope));
  return { key: createNumber(1), keys, results: compileValue(result, scope), mode: 'exact' };
}

function createWildcardSearch(
  { result, rowSet }: ResolvedLookup,
  test: TextMatch,
): Omit<Search, 'findsLast'> {
  const scope = rowSet.createScope('belowHeader');
  const [keys, results] = [compileValue(test.subject, scope), compileValue(result, scope)];
  return { key: compileWildcardPattern(test, scope), keys, results, mode: 'wildcard' };
}

function createSearch(lookup: ResolvedLookup): Omit<Search, 'findsLast'> {
  const { result, condition, rowSet } = lookup;
  const { reading } = rowSet.columnScope;
  const hasOneKey =
    isKeyTest(condition) &&
    condition.subject.kind === 'field' &&
    !dependsOnRows(condition.operand, rowSet.columnScope);
  if (!hasOneKey || reading.hasOption('caseSensitive')) return createMaskSearch(lookup);

  if (condition.kind === 'textMatch') return createWildcardSearch(lookup, condition);
  if (reading.takeOption('partialMatch')) {
    return createWildcardSearch(lookup, { ...condition, kind: 'textMatch', position: 'anywhere' });
  }

  const mode = lookup.approximation ?? findApproximation(lookup, condition) ?? 'exact';
  assertValid(
    mode !== 'exact' || !isSameSubject(condition.subject, result, rowSet.columnScope),
    'the key column as the result',
  );

  const scope = rowSet.createScope('wholeColumn');
  const [keys, results] = [compileValue(condition.subject, scope), compileValue(result, scope)];
  return { key: compileValue(condition.operand, scope), keys, results, mode };
}

function compileNthMatch(
  { result, condition, rowSet }: ResolvedLookup,
  position: number,
): FormulaNode {
  const scope = rowSet.createScope('belowHeader');
  const matches = createCall('FILTER', [
    compileValue(result, scope),
    compileCondition(condition, scope),
  ]);
  return createCall('INDEX', [matches, createNumber(position)]);
}

function compileLookup(stated: Lookup, scope: Scope): FormulaNode {
  const { reading } = scope;
  const rowSet = selectRows(stated.query, { ...scope, readFoundRow: undefined });
  const [result] = stated.query.values;
  assertValid(
    result && rowSet.condition && dependsOnRows(result, rowSet.columnScope),
    'nothing to look up',
  );

  const occurrence = reading.takeOption('lastMatch') ? 'last' : stated.occurrence;
  if (occurrence !== undefined && occurrence !== 1) reading.takeOption('laterMatch');

  const lookup = { ...stated, occurrence, result, condition: rowSet.condition, rowSet };
  assertMatchingShapes(lookup);
  assertAsksForOneRow(lookup, reading);
  if (lookup.returnsRow) {
    assertValid(reading.getFacts('fillDown').length === 0, 'a spill in each row');
    reading.isSpill = true;
  }

  const fallback = lookup.fallback && compileValue(lookup.fallback, toRowScope(scope));
  if (typeof occurrence === 'number' && occurrence > 1) {
    return catchError(compileNthMatch(lookup, occurrence), fallback);
  }
  return compileSearch(
    { ...createSearch(lookup), findsLast: occurrence === 'last' },
    fallback,
    reading,
  );
}

export function createLookup(lookup: Lookup): Calculation {
  const [result] = lookup.query.values;
  const labelType = result?.kind === 'field' ? getFieldType(result) : 'unknown';
  // A column of names, such as "invoice", can hold numbers as well.
  const type = labelType === 'text' ? 'unknown' : labelType;

  return {
    ...createScalar(type, (scope) => compileLookup(lookup, scope)),
    withFallback: (fallback) => (lookup.fallback ? null : createLookup({ ...lookup, fallback })),
  };
}

/** Reads `column` in the row that the declarations link to the current one, if they do. */
export function compileJoin(column: ResolvedField, scope: Scope): FormulaNode | null {
  const link = findJoin(column, scope.reading);
  const condition = link && compare(link.keyColumn, '=', inCurrentRow(link.key));
  return condition && compileLookup({ query: { values: [column], condition } }, scope);
}
