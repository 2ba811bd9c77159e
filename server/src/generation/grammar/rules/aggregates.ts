import { createCall, createNumber } from '../../../formula/syntax/builders.ts';
import { choice, optional } from '../parser/combinators.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase, phraseTable } from '../parser/phrase.ts';
import { isCell, isSingleColumn } from '../semantics/areas.ts';
import {
  compileNumericAggregate,
  compileSelectedValues,
  type NumericFunction,
} from '../semantics/compileAggregate.ts';
import { joinNodes } from '../semantics/compileCondition.ts';
import {
  applyOperator,
  callFunction,
  compileRange,
  compileValue,
  getCurrentRow,
} from '../semantics/compileValue.ts';
import { type Condition, join } from '../semantics/conditions.ts';
import { dependsOnRows } from '../semantics/rangeScope.ts';
import { assertValid } from '../semantics/Reading.ts';
import { getValueType } from '../semantics/resolveField.ts';
import { type RowQuery, selectRows } from '../semantics/rowSet.ts';
import type { Scope } from '../semantics/scope.ts';
import {
  createAreaField,
  createImplicitField,
  createNumberLiteral,
  createScalar,
  type Value,
  type ValueType,
} from '../semantics/values.ts';
import { getLabelType } from '../vocabulary/nouns.ts';
import { compareWith } from './complements.ts';
import { applyToImplicit } from './conditions.ts';
import { createList, textEquality } from './equalities.ts';
import { rangeField } from './fields.ts';
import { type Category, rowFilter, value } from './nonterminals.ts';
import { integer, ordinal } from './numbers.ts';
import { statedRows } from './rowFilters.ts';

const MAX_LISTED_RANK = 10;

export const HIGHEST =
  'highest|biggest|largest|greatest|max|maximum|top|best|most expensive|priciest|dearest|peak|heaviest|hottest';
export const LOWEST = 'lowest|smallest|min|minimum|cheapest|least expensive|worst|lightest|coldest';
export const LATEST = 'latest|most recent|newest';
export const EARLIEST = 'earliest|oldest';

const functionName = phraseTable<NumericFunction>({
  SUM: '[grand|overall|combined] (sum|total) [up|total]|add (up|together|all)|tot up|adding up|summing|adds up|sums|totals [up]|sumif|sumifs',
  AVERAGE: '[overall|class] (average|mean) [out]|averages|averageif|averageifs',
  MAX: `[single] (${HIGHEST})|maxifs`,
  MIN: `[single] (${LOWEST})|minifs`,
  MEDIAN: 'median',
  MODE: 'mode',
  STDEV: '[sample] (standard deviation|std dev|std deviation)',
  STDEVP: 'population (standard deviation|std dev)',
  VAR: 'sample variance',
  PRODUCT: 'product of',
});

const OF = '[of|in|from|across|for|among|out of|on]';

/** A measure holds numbers, whatever its noun suggests. */
function toMeasure(found: Value): Value {
  return found.kind === 'field' ? { ...found, type: 'number' } : found;
}

interface Selection {
  measure: Value;
  condition?: Condition;
}

const ZERO = createNumberLiteral(0);

const sign = phraseTable({
  '>': 'positive|positives',
  '<': 'negative|negatives',
  '<>': 'not zero',
});

const measureValue = value.filter(
  (found) =>
    found.kind === 'calculation' &&
    found.operands.some(
      (operand) => operand.kind === 'field' && !(operand.area && isCell(operand.area)),
    ),
);

const selection = choice<Selection>(
  wrapped`[only] ${rangeField}`.map((measure) => ({ measure })),
  measureValue.map((measure) => ({ measure })).withCost(-1),
  pattern`[only] [all] ${sign} [numbers|values|ones] [in|from] ${rangeField}`.map(
    ([operator, measure]) => ({ measure, condition: compareWith(operator, ZERO).apply(measure) }),
  ),
  // "the values over 100 in B" names the column after its condition.
  pattern`[only] [all] (values|numbers|amounts|cells|everything|anything) ${rowFilter} (in|from) ${rangeField}`
    .map(([condition, measure]) => ({ measure, condition }))
    .withCost(2),
  pattern`[only] [all] ${textEquality} ['s] ${rangeField.filter(({ label }) => label !== null)}`
    .map(([found, measure]) => ({ measure, condition: applyToImplicit(found) }))
    .withCost(4),
);

export const trailingFilter = choice(
  optional(rowFilter),
  pattern`${statedRows} ${optional(rowFilter)}`.map(([, found]) => found),
);

function toQuery({ measure, condition }: Selection, filter: Condition | undefined): RowQuery {
  const conditions = [condition ?? [], filter ?? []].flat();
  return {
    values: [toMeasure(measure)],
    condition: conditions.length > 0 ? join('and', conditions) : undefined,
  };
}

/** "of B where A is North", or "for North" if a declaration names the measure. */
const query = choice(
  pattern`${OF} ${selection} ${trailingFilter}`.map(([found, filter]) => toQuery(found, filter)),
  rowFilter
    .map((filter) => toQuery({ measure: createImplicitField('number') }, filter))
    .withCost(3),
);

function getResultType(name: NumericFunction, [measure]: Value[]): ValueType {
  const type = measure?.kind === 'field' && measure.label ? getLabelType(measure.label) : 'unknown';
  return name !== 'SUM' && (type === 'date' || type === 'percent') ? type : 'number';
}

/** Filled down, "the total of B to D" means those columns in the current row. */
function toRowValues(values: Value[], scope: Scope): Value[] | null {
  const areas = values.flatMap((found) => (found.kind === 'field' && found.area) || []);
  const spansColumns = areas.length > 1 || areas.some((area) => !isSingleColumn(area));
  if (
    scope.reading.getFacts('fillDown').length === 0 ||
    !spansColumns ||
    areas.length < values.length
  )
    return null;

  return areas.map((area) => {
    const row = area.firstRow ?? getCurrentRow(scope);
    return createAreaField({ ...area, firstRow: row, lastRow: row });
  });
}

function compileList(
  name: NumericFunction,
  values: Value[],
  scope: Scope,
): ReturnType<typeof createCall> {
  const args = values.map((found) =>
    found.kind === 'field' && dependsOnRows(found, scope)
      ? compileRange(found, scope, 'wholeColumn')
      : compileValue(found, scope),
  );
  return createCall(name, args);
}

export function createAggregate(name: NumericFunction, found: RowQuery): Value {
  return createScalar(getResultType(name, found.values), (scope) => {
    const rowValues = found.condition ? null : toRowValues(found.values, scope);
    return rowValues
      ? compileList(name, rowValues, scope)
      : compileNumericAggregate(name, found, scope);
  });
}

function createListAggregate([name, values]: [NumericFunction, Value[]]): Value {
  const aggregate = createScalar('number', (scope) => {
    const isOverColumns = values.some((found) => dependsOnRows(found, scope));
    assertValid(
      !isOverColumns || values.every((found) => found.kind === 'field'),
      'columns and constants',
    );
    return compileList(name, toRowValues(values, scope) ?? values, scope);
  });
  return aggregate;
}

const valueList = createList(value, 'and|&').filter((values) => values.length > 1);

const extreme = phraseTable({ LARGE: HIGHEST, SMALL: `${LOWEST}|bottom` });

function createRanked(name: 'LARGE' | 'SMALL', found: RowQuery, rank: number): Value {
  return createScalar('number', (scope) => {
    const [measure] = found.values;
    assertValid(measure && dependsOnRows(measure, scope), 'a rank of one value');
    return createCall(name, [
      compileSelectedValues(measure, selectRows(found, scope)),
      createNumber(rank),
    ]);
  });
}

/** One term for each rank, since an array literal is written differently in each locale. */
function aggregateRanks(
  name: NumericFunction,
  direction: 'LARGE' | 'SMALL',
  count: number,
  found: RowQuery,
): Value | null {
  if (count < 2 || count > MAX_LISTED_RANK || (name !== 'SUM' && name !== 'AVERAGE')) return null;

  const terms = Array.from({ length: count }, (_, index) =>
    createRanked(direction, found, index + 1),
  );
  if (name === 'AVERAGE') return callFunction('number', name, terms);
  return createScalar('number', (scope) =>
    joinNodes(
      '+',
      terms.map((term) => compileValue(term, scope)),
    ),
  );
}

const extremeCount = choice(
  pattern`${extreme} ${integer}`,
  pattern`${integer} ${extreme}`.map(([count, direction]) => [direction, count] as const),
);

function createSpread(found: RowQuery): Value {
  return applyOperator('number', '-', createAggregate('MAX', found), createAggregate('MIN', found));
}

const dateExtreme = phraseTable({ MAX: `${LATEST}|last`, MIN: `${EARLIEST}|first` });

function createDateAggregate([name, found, isDateStated]: readonly [
  'MAX' | 'MIN',
  RowQuery,
  boolean,
]): Value {
  return createScalar('date', (scope) => {
    // "The latest price" is a lookup, not the highest price.
    const isDate =
      isDateStated ||
      found.values.every(
        (measure) =>
          getValueType(measure, {
            ...scope,
            rows: { sheetName: null, firstRow: null, lastRow: null },
          }) === 'date',
      );
    assertValid(isDate, 'latest or earliest of something other than dates');
    return compileNumericAggregate(name, found, scope);
  });
}

export const aggregates: Category = {
  operands: [
    pattern`${functionName} ${query}`.map(([name, found]) => createAggregate(name, found)),
    pattern`add ${query} (up|together)`.map(([found]) => createAggregate('SUM', found)),
    pattern`add ${query.filter(({ condition }) => condition !== undefined)}`.map(([found]) =>
      createAggregate('SUM', found),
    ),
    pattern`${rangeField} ${functionName} ${trailingFilter}`
      .map(([measure, name, filter]) => createAggregate(name, toQuery({ measure }, filter)))
      .withCost(2),
    pattern`${textEquality} ['s] ${functionName}`
      .map(([found, name]) =>
        createAggregate(
          name,
          toQuery({ measure: createImplicitField('number') }, applyToImplicit(found)),
        ),
      )
      .withCost(3),
    pattern`${textEquality} 's ${functionName} ${query}`.map(
      ([found, name, { values, condition }]) =>
        createAggregate(name, {
          values,
          condition: join('and', [applyToImplicit(found), condition ?? []].flat()),
        }),
    ),
    pattern`${functionName} [of|out of|between] ${valueList}`.map(createListAggregate).withCost(1),
    pattern`${ordinal} ${extreme} ${query}`.map(([rank, direction, found]) =>
      createRanked(direction, found, rank),
    ),
    pattern`${functionName} [of] [only] ${extremeCount} ${query}`.map(
      ([name, [direction, count], found]) => aggregateRanks(name, direction, count, found),
    ),
    wrapped`(difference|gap|range|spread) between (${HIGHEST}) [value] and (${LOWEST}) ${query}`.map(
      createSpread,
    ),
    wrapped`(${HIGHEST}) (minus|-) (${LOWEST}) ${query}`.map(createSpread),
    pattern`${dateExtreme} ${query}`.map(([name, found]) =>
      createDateAggregate([name, found, false]),
    ),
    pattern`${dateExtreme} ${phrase('date')} ${query}`
      .map(([name, , found]) =>
        found.values[0]?.kind === 'implicit' ? null : createDateAggregate([name, found, true]),
      )
      .withCost(2),
    pattern`(${HIGHEST}|higher|larger|bigger|greater) of ${valueList}`
      .map(([values]) => callFunction('number', 'MAX', values))
      .withCost(2),
    pattern`(${LOWEST}|lower|smaller|lesser|cheaper) of ${valueList}`
      .map(([values]) => callFunction('number', 'MIN', values))
      .withCost(2),
  ],
};
