import { isSingleColumn } from './areas.ts';
import { type Condition, getConditionValues, getTests, join } from './conditions.ts';
import { findImplicitField } from './inferField.ts';
import {
  createRangeScope,
  dependsOnRows,
  type Extent,
  getRangeAreas,
  toColumnScope,
} from './rangeScope.ts';
import { assertUnambiguous, assertValid } from './Reading.ts';
import { resolveCondition } from './resolveCondition.ts';
import { type Scope, withSubject } from './scope.ts';
import type { Value } from './values.ts';

/** What an aggregate, list or lookup reads, and the rows that it keeps. */
export interface RowQuery {
  /** The first is the subject of a condition that names none, as in "sum B over 100". */
  values: Value[];
  condition: Condition | undefined;
  /** Takes the place of the first value as that subject. */
  subject?: Value;
}

export interface RowSet {
  /** Resolved, and joined with the conditions that stand in clauses of their own. */
  condition: Condition | undefined;
  /** For resolving fields and criteria; compile in the scope of `createScope`. */
  columnScope: Scope;
  /** Every value that is read row by row. */
  rangeValues: Value[];
  createScope(extent: Extent): Scope;
}

function takeSeparateConditions(query: RowQuery, { reading }: Scope): Condition[] {
  const filters = reading.takeFacts('filter');
  if (filters.length > 0) {
    reading.filteredQuery ??= query;
    assertUnambiguous(reading.filteredQuery === query, 'a condition that fits several parts');
  }
  return filters.map((filter) => filter.condition);
}

/** `query` must be the same object each time that one part of a request is compiled. */
export function selectRows(query: RowQuery, scope: Scope): RowSet {
  const columnScope = withSubject(
    toColumnScope({ ...scope, subject: null }),
    query.subject ?? query.values[0] ?? null,
  );
  const conditions = [query.condition ?? [], takeSeparateConditions(query, scope)].flat();
  // The fields that can be inferred on their own go first, and leave the others fewer to choose from.
  const subjects = [...query.values, ...conditions.flatMap(getTests).map(({ subject }) => subject)];
  for (const subject of subjects) {
    if (subject.kind === 'implicit' && subject.type === 'text')
      findImplicitField(subject, columnScope);
  }

  const condition =
    conditions.length > 0 ? resolveCondition(join('and', conditions), columnScope) : undefined;

  const tests = condition ? getTests(condition) : [];
  assertValid(
    tests.every((test) => dependsOnRows(test.subject, columnScope)),
    'a condition on one value cannot select rows',
  );

  const rangeValues = [...(condition ? getConditionValues(condition) : []), ...query.values];
  return {
    condition,
    columnScope,
    rangeValues,
    createScope: (extent) => createRangeScope(columnScope, rangeValues, extent),
  };
}

/** False if a block of columns meets a single column, which SUMIFS and its kin reject. */
export function hasUniformWidth({ rangeValues, columnScope }: RowSet): boolean {
  const areas = rangeValues.flatMap((value) => getRangeAreas(value, columnScope));
  return (
    areas.every(isSingleColumn) ||
    new Set(areas.map((area) => area.lastColumn - area.firstColumn)).size === 1
  );
}
