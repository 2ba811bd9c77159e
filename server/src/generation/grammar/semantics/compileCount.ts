import {
  createBinary,
  createCall,
  createNumber,
  createString,
} from '../../../formula/syntax/builders.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { isEntityLabel, isGenericLabel } from '../vocabulary/nouns.ts';
import { createColumnArea, formatStart, isSingleColumn } from './areas.ts';
import { findCriteria, getMeasure, isFilled, omitBlankGuard } from './compileAggregate.ts';
import { compileCondition, createNotBlank, joinNodes, toNumericMask } from './compileCondition.ts';
import { compileValue } from './compileValue.ts';
import { type Condition, getTests, isJunction, join } from './conditions.ts';
import { canMatchHeader, compileCriteria } from './criteria.ts';
import { dependsOnRows, findSpan, getRangeAreas, needsBoundedRows } from './rangeScope.ts';
import { assertValid } from './Reading.ts';
import { isSameSubject } from './resolveCondition.ts';
import { resolveField } from './resolveField.ts';
import { type RowQuery, type RowSet, selectRows } from './rowSet.ts';
import type { Scope } from './scope.ts';
import { createAreaField, isField, type Value } from './values.ts';

function matchesEmptyRow(condition: Condition, scope: Scope): boolean {
  if (isJunction(condition)) {
    const results = condition.conditions.map((member) => matchesEmptyRow(member, scope));
    return condition.kind === 'and' ? !results.includes(false) : results.includes(true);
  }
  if (condition.kind === 'not') return condition.condition.kind !== 'blank';
  if (condition.kind !== 'comparison') return condition.kind === 'blank';

  // Two empty cells are equal; an empty cell differs from anything else.
  const { operator, operand } = condition;
  return dependsOnRows(operand, scope) ? operator.includes('=') : operator === '<>';
}

/** The column whose filled cells mark the rows that exist. */
function findRowMarker(condition: Condition, counted: Value | undefined, scope: Scope): Value {
  const tests = getTests(condition);
  const blankTests = tests.filter(({ kind }) => kind === 'blank');
  const candidates = [
    counted ?? [],
    tests.map(({ subject }) => subject),
    createAreaField(createColumnArea(1)),
  ].flat();
  const marker = candidates.find(
    (candidate) =>
      isField(candidate) &&
      !blankTests.some(({ subject }) => isSameSubject(subject, candidate, scope)),
  );
  assertValid(marker, 'no column marks the end of the data');

  scope.reading.addNote('counts_filled_rows', {
    column: formatStart(resolveField(marker, scope).area),
  });
  return marker;
}

/** Adds what keeps the empty rows below the data, and empty cells of `counted`, out of a count. */
function guardCount(rowSet: RowSet, condition: Condition, counted: Value | undefined): RowSet {
  const { columnScope, rangeValues } = rowSet;
  const isOpenEnded = (findSpan(columnScope, rangeValues)?.lastRow ?? null) === null;
  const isTested = (value: Value): boolean =>
    getTests(condition).some(({ subject }) =>
      getRangeAreas(subject, columnScope).some((area) =>
        getRangeAreas(value, columnScope).some((other) => other.firstColumn === area.firstColumn),
      ),
    );

  let marker: Value | undefined;
  if (isOpenEnded && matchesEmptyRow(condition, columnScope)) {
    marker = findRowMarker(condition, counted, columnScope);
  } else if (counted && !isTested(counted)) {
    const { label, area } = resolveField(counted, columnScope);
    const namesRows =
      !isSingleColumn(area) ||
      (label !== null &&
        (isEntityLabel(label) || isGenericLabel(label) || label.words.includes('name')));
    marker = namesRows ? undefined : counted;
  }
  return marker ? { ...rowSet, condition: join('and', [condition, isFilled(marker)]) } : rowSet;
}

function compileCountOfMatches(rowSet: RowSet): FormulaNode {
  const alternatives = findCriteria(rowSet, ['COUNTIF', 'COUNTIFS']);
  if (!alternatives) {
    assertValid(rowSet.condition, 'nothing to count');
    const mask = compileCondition(rowSet.condition, rowSet.createScope('belowHeader'));
    return createCall('SUMPRODUCT', [toNumericMask(mask)]);
  }

  const countsHeader = alternatives.some((criteria) => criteria.every(canMatchHeader));
  const scope = rowSet.createScope(countsHeader ? 'belowHeader' : 'wholeColumn');
  const terms = alternatives.map((criteria) => {
    const pairs = compileCriteria(criteria, scope);
    const [first] = criteria;
    if (criteria.length > 1 || scope.reading.isFunctionRequired('COUNTIFS'))
      return createCall('COUNTIFS', pairs);
    if (first?.test.kind !== 'blank') return createCall('COUNTIF', pairs);
    return createCall(first.isNegated ? 'COUNTA' : 'COUNTBLANK', pairs.slice(0, 1));
  });
  return joinNodes('+', terms);
}

/** Counts the rows that match, or without a condition the filled cells of the query's value. */
export function compileCount(query: RowQuery, scope: Scope): FormulaNode {
  const rowSet = selectRows(query, scope);
  const [counted] = query.values;
  assertValid(!counted || dependsOnRows(counted, rowSet.columnScope), 'a count of one cell');
  if (rowSet.condition) return compileCountOfMatches(guardCount(rowSet, rowSet.condition, counted));

  assertValid(counted, 'nothing to count');
  return createCall('COUNTA', [compileValue(counted, rowSet.createScope('belowHeader'))]);
}

export function compileDistinctCount(query: RowQuery, scope: Scope): FormulaNode {
  const measure = getMeasure(query);
  const rowSet = omitBlankGuard(selectRows(query, scope), measure);
  assertValid(
    getRangeAreas(measure, rowSet.columnScope).every(isSingleColumn) &&
      dependsOnRows(measure, rowSet.columnScope),
    'not one column',
  );

  const rangeScope = rowSet.createScope(needsBoundedRows(scope) ? 'bounded' : 'belowHeader');
  const range = compileValue(measure, rangeScope);
  if (!rowSet.condition && scope.reading.isFunctionForbidden('UNIQUE')) {
    const occurrences = createCall('COUNTIF', [range, createBinary('&', range, createString(''))]);
    return createCall('SUMPRODUCT', [createBinary('/', createNotBlank(range), occurrences)]);
  }

  const mask = compileCondition(
    join('and', [isFilled(measure), rowSet.condition ?? []].flat()),
    rangeScope,
  );
  const count = createCall('ROWS', [createCall('UNIQUE', [createCall('FILTER', [range, mask])])]);
  // FILTER gives an error if no row matches.
  return rowSet.condition ? createCall('IFERROR', [count, createNumber(0)]) : count;
}
