import { createBinary, createCall } from '../../../formula/syntax/builders.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { choice, lookahead, optional } from '../parser/combinators.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase, phraseTable } from '../parser/phrase.ts';
import { isCell, isSingleColumn, LAST_ROW } from '../semantics/areas.ts';
import { compileNumericAggregate, type NumericFunction } from '../semantics/compileAggregate.ts';
import {
  callFunction,
  compileRange,
  compileValue,
  getCurrentRow,
  inCurrentRow,
} from '../semantics/compileValue.ts';
import { compare, type Condition, joinOptional } from '../semantics/conditions.ts';
import { MATCHES_DECLARED_CELL } from '../semantics/keyColumns.ts';
import { dependsOnRows, toColumnScope } from '../semantics/rangeScope.ts';
import { assertValid } from '../semantics/Reading.ts';
import { getValueType, resolveField } from '../semantics/resolveField.ts';
import type { RowQuery } from '../semantics/rowSet.ts';
import type { Scope } from '../semantics/scope.ts';
import {
  createAreaField,
  createScalar,
  type Step,
  type Value,
  type ValueType,
} from '../semantics/values.ts';
import {
  getLabelType,
  isAdditiveLabel,
  isEntityLabel,
  isTransactionLabel,
} from '../vocabulary/nouns.ts';
import { ACTION } from '../vocabulary/phrases.ts';
import { applyToImplicit, explicitTest } from './conditions.ts';
import { createList, textEquality } from './equalities.ts';
import { label } from './labels.ts';
import {
  IMPLICIT_MEASURE,
  query,
  type Selection,
  selection,
  toQuery,
  trailingFilter,
} from './measures.ts';
import { type Category, condition, operand, rowFilter } from './nonterminals.ts';

export { trailingFilter };

export const HIGHEST =
  'highest|biggest|largest|greatest|max|maximum|top|best|most expensive|priciest|dearest|peak|heaviest|hottest';
export const LOWEST = 'lowest|smallest|min|minimum|cheapest|least expensive|worst|lightest|coldest';
export const LATEST = 'latest|most recent|newest';
export const EARLIEST = 'earliest|oldest';

export const functionName = phraseTable<NumericFunction>({
  SUM: '[grand|overall|combined] (sum|total) [up|total]|add (up|together|all)|tot up|adding up|summing|adds up|sums|totals [up]',
  AVERAGE: '[overall|class] (average|mean) [out]|averages',
  MAX: `[single] (${HIGHEST})|maxifs`,
  MIN: `[single] (${LOWEST})|minifs`,
  MEDIAN: 'median',
  MODE: 'mode',
  STDEV: '[sample] (standard deviation|std dev|std deviation)',
  STDEVP: 'population (standard deviation|std dev)',
  VAR: 'sample variance|variance of',
  VARP: 'population variance',
  PRODUCT: 'product of',
});

function getResultType(name: NumericFunction, [measure]: Value[]): ValueType {
  const type = measure?.kind === 'field' && measure.label ? getLabelType(measure.label) : 'unknown';
  return name !== 'SUM' && (type === 'date' || type === 'percent') ? type : 'number';
}

/** Filled down, "the total of B to D" means those columns in the current row. */
function toRowValues(values: Value[], scope: Scope): Value[] | null {
  const areas = values.flatMap((found) => (found.kind === 'field' && found.area) || []);
  const spansColumns = areas.length > 1 || areas.some((area) => !isSingleColumn(area));
  const isFilledDown = scope.reading.getFacts('fillDown').length > 0;
  if (!isFilledDown || !spansColumns || areas.length < values.length) return null;

  return areas.map((area) => {
    const row = area.firstRow ?? getCurrentRow(scope);
    return isCell(area)
      ? createAreaField(area)
      : createAreaField({ ...area, firstRow: row, lastRow: row });
  });
}

function compileList(name: NumericFunction, values: Value[], scope: Scope): FormulaNode {
  const args = values.map((found) =>
    dependsOnRows(found, scope)
      ? compileRange(found, scope, 'wholeColumn')
      : compileValue(found, scope),
  );
  return createCall(name, args);
}

/** "The cheapest product" asks for a name, and a column of dates has no sum. */
function assertMeasurable(name: NumericFunction, measure: Value, scope: Scope): void {
  const found = measure.kind === 'field' ? resolveField(measure, toColumnScope(scope)).label : null;
  if (!found) return;

  const type = getLabelType(found);
  const isQuantity =
    name === 'MIN' || name === 'MAX' ? isTransactionLabel(found) : isEntityLabel(found);
  assertValid(type === 'text' ? isQuantity : type !== 'date' || name !== 'SUM', 'not a measure');
}

/** AVERAGE skips empty cells, so this divides by the number of rows instead. */
function compileAverageOfAllRows(found: RowQuery, scope: Scope): FormulaNode {
  const sum = compileNumericAggregate('SUM', found, scope);
  const [range] =
    sum.type === 'call' && sum.name === 'SUM' && sum.args.length === 1 ? sum.args : [];
  assertValid(
    range?.type === 'reference' && range.end?.row && range.end.row.index < LAST_ROW,
    'no bounded range',
  );
  return createBinary(
    '/',
    sum,
    createCall(range.start.row?.index === range.end.row.index ? 'COLUMNS' : 'ROWS', [range]),
  );
}

export function createAggregate(statedName: NumericFunction, found: RowQuery): Value {
  return createScalar(getResultType(statedName, found.values), (scope) => {
    const name =
      statedName === 'STDEV' && scope.reading.takeOption('population') ? 'STDEVP' : statedName;
    if (name === 'AVERAGE' && scope.reading.takeOption('blankAsZero'))
      return compileAverageOfAllRows(found, scope);

    const rowValues = found.condition ? null : toRowValues(found.values, scope);
    const node = rowValues
      ? compileList(name, rowValues, scope)
      : compileNumericAggregate(name, found, scope);
    found.values.forEach((measure) => assertMeasurable(name, measure, scope));
    return node;
  });
}

function createListAggregate([name, values]: [NumericFunction, Value[]]): Value {
  return createScalar('number', (scope) => {
    const isOverColumns = values.some((found) => dependsOnRows(found, scope));
    assertValid(
      !isOverColumns || values.every(({ kind }) => kind === 'field'),
      'columns and constants',
    );
    return compileList(name, toRowValues(values, scope) ?? values, scope);
  });
}

/** An aggregate in the list would make "sum of B and average of C" one request. */
const valueList = createList(
  operand.filter(({ kind }) => kind !== 'calculation'),
  'and|&',
).filter((values) => {
  // In "B2 and B3 of Table 2" the sheet can belong to both.
  const [first, last] = [values[0], values.at(-1)].map(
    (found) => found?.kind === 'field' && found.area?.sheetName,
  );
  return values.length > 1 && (Boolean(first) || !last);
});

const comparedList = createList(operand, 'and|or').filter(({ length }) => length > 1);

const dateExtreme = phraseTable({ MAX: `${LATEST}|last`, MIN: `${EARLIEST}|[very] first` });
const lengthExtreme = phraseTable({
  MAX: 'longest|most|oldest',
  MIN: 'shortest|fewest|youngest|least',
});

/** "The latest price" is a lookup, and "the longest name" is not the highest one. */
function createTypedAggregate(type: ValueType): (parts: [NumericFunction, RowQuery]) => Value {
  return ([name, found]) =>
    createScalar(type, (scope) => {
      const types = found.values.map((measure) =>
        getValueType(
          measure.kind === 'field' ? { ...measure, type: undefined } : measure,
          toColumnScope(scope),
        ),
      );
      assertValid(
        types.every((actual) => actual === type),
        `a measure that is not a ${type}`,
      );
      return compileNumericAggregate(name, found, scope);
    });
}

function restrict(found: RowQuery, restriction: Condition | undefined): RowQuery {
  return { ...found, condition: joinOptional([restriction, found.condition]) };
}

function isAdditive({ measure }: Selection): boolean {
  return measure.kind === 'field' && measure.label !== null && isAdditiveLabel(measure.label);
}

const owner = choice(explicitTest, textEquality.map(applyToImplicit));

/** "how much did Ann spend in March". */
const howMuch =
  pattern`how (much|far) ${optional(selection)} (did|do|does|have|has|was|is) ${choice(
    phrase('i|we').map(() => undefined),
    owner,
  )} (${ACTION}) [in total|altogether|so far] ${trailingFilter}`.map(
    ([found = { measure: IMPLICIT_MEASURE }, subject, filter]) =>
      restrict(toQuery(found, filter), subject),
  );

/** "multiply B by C and add it all up". */
const sumOfRows: Step = (input) =>
  input.kind === 'calculation' && input.operands.length > 0
    ? createAggregate('SUM', { values: [input], condition: undefined })
    : null;

export const aggregates: Category = {
  operands: [
    pattern`${functionName} ${query}`.map(([name, found]) => createAggregate(name, found)),
    pattern`${label.filter((name) => getLabelType(name) === 'number')} ${functionName} [:] ${query}`
      .map(([, name, found]) => createAggregate(name, found))
      .withCost(4),
    // The argument order of SUMIF puts the tested column first, so only "where" shows the measure.
    pattern`${phraseTable({ SUM: 'sumif|sumifs', AVERAGE: 'averageif|averageifs' })} [of|on] ${selection} ${lookahead((next) => /^(where|when|if|for|with)$/.test(next?.key ?? ''))} ${rowFilter}`.map(
      ([name, found, , filter]) => createAggregate(name, toQuery(found, filter)),
    ),
    pattern`(sumif|sumifs) [:] ${condition} [,] [then] (sum|add up|total) ${selection}`.map(
      ([filter, found]) => createAggregate('SUM', toQuery(found, filter)),
    ),
    choice(
      pattern`row ${functionName} ${query}`,
      pattern`${functionName} (per|(for|of|across|on) (each|every)) row ${query}`,
    )
      .withFacts(() => ({ kind: 'fillDown' }))
      .map(([name, found]) => createAggregate(name, found)),
    wrapped`add ${query} (up|together)`.map((found) => createAggregate('SUM', found)),
    wrapped`add ${query.filter((found) => found.condition !== undefined)}`.map((found) =>
      createAggregate('SUM', found),
    ),
    pattern`${selection} ${functionName} ${trailingFilter}`
      .map(([found, name, filter]) => createAggregate(name, toQuery(found, filter)))
      .withCost(2),
    pattern`${selection} ${rowFilter} [,] (added (up|together)|summed|totalled|in total|total|sum)`
      .map(([found, filter]) => createAggregate('SUM', toQuery(found, filter)))
      .withCost(2),
    pattern`${textEquality} ['s] ${functionName} ${optional(query)}`
      .map(([found, name, stated = toQuery({ measure: IMPLICIT_MEASURE })]) =>
        createAggregate(name, restrict(stated, applyToImplicit(found))),
      )
      .withCost(4),
    choice(
      wrapped`${functionName} [[of] (them|those|these|it|that|that column|lot|ones (i|we) have)] [all]`,
      phrase(
        'add (them|those|these|it) [all] (up|together)|(them|those) [all] (added up|totalled|summed)|what do (they|those|these) (come|add up) to',
      ).map((): NumericFunction => 'SUM'),
    )
      .map((name) => createAggregate(name, toQuery({ measure: IMPLICIT_MEASURE })))
      .withCost(2),
    // With one matching row, the sum is also what a lookup would return.
    pattern`${selection.filter(isAdditive)} ${lookahead((next) => /^(for|from|in|by|on|up|since|before|after|between|this|last)$/.test(next?.key ?? ''))} ${rowFilter}`
      .map(([found, , filter]) => createAggregate('SUM', toQuery(found, filter)))
      .withCost(1),
    pattern`${textEquality} 's ${selection.filter(isAdditive)} ${trailingFilter}`
      .map(([found, measure, filter]) =>
        createAggregate('SUM', restrict(toQuery(measure, filter), applyToImplicit(found))),
      )
      .withCost(2),
    wrapped`multiply [together] ${query} [together]`
      .filter(({ condition: found }) => !found)
      .map((found) => createAggregate('PRODUCT', found))
      .withCost(2),
    wrapped`add [up|together] ${valueList.filter((values) => values.every((found) => found.kind !== 'field' || (found.area && isCell(found.area))))} [together|up]`
      .map((values) => createListAggregate(['SUM', values]))
      .withCost(1),
    // "I type a region in H1 and want its total".
    pattern`(its|their) ${functionName} ${optional(query)}`.map(
      ([name, stated = toQuery({ measure: IMPLICIT_MEASURE })]) =>
        createAggregate(name, restrict(stated, MATCHES_DECLARED_CELL)),
    ),
    pattern`that ${label} 's ${functionName} ${optional(query)}`.map(
      ([name, found, stated = toQuery({ measure: IMPLICIT_MEASURE })]) => {
        const column: Value = { kind: 'field', label: name, area: null };
        return createAggregate(
          found,
          restrict(stated, compare({ ...column, isColumn: true }, '=', inCurrentRow(column))),
        );
      },
    ),
    howMuch.map((found) => createAggregate('SUM', found)),
    wrapped`how much [money] (is [there]|was|went|came in|has come in|(was|has been|is) (${ACTION})) ${choice(rowFilter, owner)}`
      .map((filter) => createAggregate('SUM', toQuery({ measure: IMPLICIT_MEASURE }, filter)))
      .withCost(4),
    pattern`${functionName} [of|out of|between] [columns|cells] ${valueList} [together|combined]`
      .map(createListAggregate)
      .withCost(1),
    pattern`${dateExtreme} ${query}`.map(createTypedAggregate('date')),
    pattern`${lengthExtreme} ${query.filter(({ values }) => values[0]?.kind === 'field')}`.map(
      createTypedAggregate('number'),
    ),
    wrapped`((${HIGHEST}|higher|larger|bigger|greater|better) of|whichever is (higher|larger|bigger|greater|more) [of|out of|,|:]) ${comparedList}`
      .map((values) => callFunction('number', 'MAX', values))
      .withCost(2),
    wrapped`((${LOWEST}|lower|smaller|lesser|cheaper) of|whichever is (lower|smaller|cheaper|less) [of|out of|,|:]) ${comparedList}`
      .map((values) => callFunction('number', 'MIN', values))
      .withCost(2),
  ],
  requests: [
    wrapped`${comparedList} [,] whichever is (higher|larger|bigger|greater|more)`.map((values) =>
      callFunction('number', 'MAX', values),
    ),
    wrapped`${comparedList} [,] whichever is (lower|smaller|cheaper|less)`.map((values) =>
      callFunction('number', 'MIN', values),
    ),
  ],
  steps: [
    phrase(
      '(add|sum|total) (it|them|those|results|everything) [all] [up|together]|[all] (added up|summed|totalled)',
    ).map(() => sumOfRows),
  ],
};
