import {
  createBinary,
  createBoolean,
  createCall,
  createEmpty,
  createNumber,
} from '../../../formula/syntax/builders.ts';
import type { FormulaNode, ReferenceNode } from '../../../formula/syntax/nodes.ts';
import { isSingleColumn, isSingleRow } from './areas.ts';
import { compileCondition, toNumericMask } from './compileCondition.ts';
import { compileValue, inCurrentRow } from './compileValue.ts';
import {
  compare,
  type Comparison,
  type Condition,
  getConditionValues,
  getMembers,
  getTests,
  type TextMatch,
} from './conditions.ts';
import { findJoin, getApproximation } from './keyColumns.ts';
import { getBindings, getValueType, type ResolvedField, resolveField } from './resolveField.ts';
import { compileWildcardPattern } from './criteria.ts';
import { dependsOnRows, getRangeAreas, needsBoundedRows } from './rangeScope.ts';
import { assertUnambiguous, assertValid, type Reading } from './Reading.ts';
import { isSameSubject } from './resolveCondition.ts';
import { type RowQuery, type RowSet, selectRows } from './rowSet.ts';
import { type Scope, toRowScope } from './scope.ts';
import { type Calculation, createScalar, type Value } from './values.ts';
import { getLabelType, isIdentifierLabel, isTierLabel } from '../vocabulary/nouns.ts';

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

const MATCH_MODES = { exact: 0, smaller: -1, larger: 1, wildcard: 2 };

interface Search {
  key: FormulaNode;
  keys: FormulaNode;
  results: FormulaNode;
  mode: keyof typeof MATCH_MODES;
}

function createSearch(lookup: Lookup, result: Value, condition: Condition, rowSet: RowSet): Search {
  const hasKey =
    isKeyTest(condition) &&
    condition.subject.kind === 'field' &&
    !dependsOnRows(condition.operand, rowSet.columnScope);
  const isCaseSensitive = rowSet.columnScope.reading
    .getFacts('option')
    .some(({ name }) => name === 'caseSensitive');

  if (!hasKey || isCaseSensitive) {
    assertValid(!lookup.approximation, 'an approximate match on several conditions');
    const scope = rowSet.createScope(
      needsBoundedRows(rowSet.columnScope) ? 'bounded' : 'belowHeader',
    );
    return {
      key: createNumber(1),
      keys: toNumericMask(compileCondition(condition, scope)),
      results: compileValue(result, scope),
      mode: 'exact',
    };
  }

  assertValid(
    lookup.approximation ||
      !isSameSubject(condition.subject, result, rowSet.columnScope) ||
      condition.kind === 'textMatch',
    'the key column as the result',
  );
  const scope = rowSet.createScope(condition.kind === 'textMatch' ? 'belowHeader' : 'wholeColumn');
  const [keys, results] = [compileValue(condition.subject, scope), compileValue(result, scope)];
  return condition.kind === 'textMatch'
    ? { key: compileWildcardPattern(condition, scope), keys, results, mode: 'wildcard' }
    : {
        key: compileValue(condition.operand, scope),
        keys,
        results,
        mode: lookup.approximation ?? 'exact',
      };
}

function createXlookup(
  { key, keys, results, mode }: Search,
  isLast: boolean,
  fallback?: FormulaNode,
): FormulaNode {
  const args = [
    key,
    keys,
    results,
    fallback ?? createEmpty(),
    createNumber(MATCH_MODES[mode]),
    createNumber(-1),
  ];
  if (isLast) return createCall('XLOOKUP', args);
  if (mode !== 'exact') return createCall('XLOOKUP', args.slice(0, 5));
  return createCall('XLOOKUP', args.slice(0, fallback ? 4 : 3));
}

/** VLOOKUP or HLOOKUP over the block from the keys to the results. */
function createTableLookup(
  name: 'VLOOKUP' | 'HLOOKUP',
  { key, keys, results, mode }: Search,
): FormulaNode {
  assertValid(
    keys.type === 'reference' && results.type === 'reference' && mode !== 'larger',
    `no form of ${name}`,
  );

  const getIndex = ({ start }: ReferenceNode): number =>
    (name === 'VLOOKUP' ? start.column : start.row)?.index ?? 0;
  const offset = getIndex(results) - getIndex(keys);
  assertValid(offset >= 0, `${name} cannot return what precedes its keys`);
  return createCall(name, [
    key,
    { ...keys, end: results.end },
    createNumber(offset + 1),
    createBoolean(mode === 'smaller'),
  ]);
}

function createClassicLookup(search: Search, isLast: boolean, { reading }: Scope): FormulaNode {
  const { key, keys, results, mode } = search;
  if (mode === 'smaller') reading.addNote('needs_ascending_keys');

  const name = (['VLOOKUP', 'HLOOKUP'] as const).find((candidate) =>
    reading.isFunctionRequired(candidate),
  );
  assertValid(
    mode !== 'larger' && !(isLast && (name || mode !== 'exact')),
    'no form without XLOOKUP',
  );
  if (name) return createTableLookup(name, search);

  if (isLast) {
    const mask = keys.type === 'reference' ? createBinary('=', keys, key) : keys;
    return createCall('LOOKUP', [
      createNumber(2),
      createBinary('/', createNumber(1), mask),
      results,
    ]);
  }
  return createCall('INDEX', [
    results,
    createCall('MATCH', [key, keys, createNumber(mode === 'smaller' ? 1 : 0)]),
  ]);
}

function catchError(node: FormulaNode, fallback: FormulaNode | undefined): FormulaNode {
  return fallback ? createCall('IFERROR', [node, fallback]) : node;
}

export function getStatedApproximation(reading: Reading): Lookup['approximation'] {
  const isAscending = reading.takeOption('ascendingKeys');
  if (reading.takeOption('nextLarger')) return 'larger';
  return reading.takeOption('nextSmaller') || isAscending ? 'smaller' : undefined;
}

function isKeyTest(condition: Condition): condition is Comparison | TextMatch {
  return (
    condition.kind === 'textMatch' ||
    (condition.kind === 'comparison' && condition.operator === '=')
  );
}

/** Adds what the other clauses and the searched column say about the kind of match. */
function applyMatchOptions(
  lookup: Lookup,
  condition: Condition,
  scope: Scope,
): [Lookup, Condition] {
  const { reading } = scope;
  const occurrence = reading.takeOption('lastMatch') ? 'last' : lookup.occurrence;
  const isUnique = reading.takeOption('uniqueMatch');
  assertValid(
    isUnique || occurrence || getMembers(condition, 'and').some(isKeyTest),
    'a list rather than a lookup',
  );

  const keyColumns = getTests(condition).flatMap(({ subject }) =>
    subject.kind === 'field' ? resolveField(subject, scope) : [],
  );
  const isIdentifier = keyColumns.some(({ label }) => label && isIdentifierLabel(label));
  assertValid(
    !lookup.needsUniqueMatch ||
      isUnique ||
      occurrence ||
      isIdentifier ||
      lookup.fallback ||
      keyColumns.some(({ area }) => area.sheetName !== null),
    'a total rather than a lookup',
  );
  if (condition.kind !== 'comparison' || condition.operator !== '=')
    return [{ ...lookup, occurrence }, condition];

  if (reading.takeOption('partialMatch')) {
    return [
      { ...lookup, occurrence },
      { ...condition, kind: 'textMatch', position: 'anywhere' },
    ];
  }
  const isTextKey =
    condition.operand.kind === 'text' ||
    (condition.operand.kind === 'field' && getValueType(condition.operand, scope) === 'text');
  const approximation =
    lookup.approximation ??
    (isTextKey
      ? undefined
      : (getStatedApproximation(reading) ?? getApproximation(keyColumns[0]?.label ?? null)));
  const mentionsTiers = getBindings(reading, ['declaration', 'mention']).some(({ label }) =>
    isTierLabel(label),
  );
  const isAmount = !isTextKey && !isIdentifier && getValueType(condition.subject, scope) !== 'text';
  assertUnambiguous(
    approximation || !mentionsTiers || !isAmount,
    'an exact match in a table of tiers',
  );
  return [{ ...lookup, occurrence, approximation }, condition];
}

function compileLookup(statedLookup: Lookup, scope: Scope): FormulaNode {
  const { query } = statedLookup;
  const rowSet = selectRows(query, { ...scope, readFoundRow: undefined });
  const [result] = query.values;
  const areas = rowSet.rangeValues.flatMap((value) => getRangeAreas(value, rowSet.columnScope));
  assertValid(
    result && rowSet.condition && dependsOnRows(result, rowSet.columnScope),
    'nothing to look up',
  );
  const isWholeRow = getRangeAreas(result, rowSet.columnScope).some(
    (area) => !isSingleColumn(area) && !isSingleRow(area),
  );
  const keyAreas = getConditionValues(rowSet.condition).flatMap((value) =>
    getRangeAreas(value, rowSet.columnScope),
  );
  assertValid(
    (isWholeRow ? keyAreas : areas).every(isSingleColumn) || areas.every(isSingleRow),
    'a lookup in a block',
  );
  assertValid(!isWholeRow || statedLookup.returnsRow, 'a block as the result');
  scope.reading.isSpill ||= isWholeRow;

  const { reading } = scope;
  const [lookup, condition] = applyMatchOptions(statedLookup, rowSet.condition, rowSet.columnScope);
  const { occurrence = 1 } = lookup;
  const fallback = lookup.fallback && compileValue(lookup.fallback, toRowScope(scope));
  if (occurrence !== 1 && occurrence !== 'last') {
    const rangeScope = rowSet.createScope('belowHeader');
    const matches = createCall('FILTER', [
      compileValue(result, rangeScope),
      compileCondition(rowSet.condition, rangeScope),
    ]);
    return catchError(createCall('INDEX', [matches, createNumber(occurrence)]), fallback);
  }

  const search = createSearch(lookup, result, condition, rowSet);
  const isClassic =
    reading.isFunctionForbidden('XLOOKUP') ||
    ['VLOOKUP', 'HLOOKUP', 'INDEX'].some((name) => reading.isFunctionRequired(name));
  return isClassic
    ? catchError(createClassicLookup(search, occurrence === 'last', scope), fallback)
    : createXlookup(search, occurrence === 'last', fallback);
}

export function createLookup(lookup: Lookup): Calculation {
  const [result] = lookup.query.values;
  const labelType =
    result?.kind === 'field' && result.label ? getLabelType(result.label) : 'unknown';
  return {
    ...createScalar(labelType === 'text' ? 'unknown' : labelType, (scope) =>
      compileLookup(lookup, scope),
    ),
    withFallback: (fallback) => createLookup({ ...lookup, fallback }),
  };
}

/** Reads `column` in the row that the declarations link to the current one, if they do. */
export function compileJoin(column: ResolvedField, scope: Scope): FormulaNode | null {
  const join = findJoin(column, scope.reading);
  const condition = join && compare(join.keyColumn, '=', inCurrentRow(join.key));
  return condition && compileLookup({ query: { values: [column], condition } }, scope);
}
