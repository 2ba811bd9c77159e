import { choice, optional } from '../parser/combinators.ts';
import { pattern, startingWith, wrapped } from '../parser/pattern.ts';
import { phrase, phraseTable } from '../parser/phrase.ts';
import { getFieldType } from '../semantics/bindings.ts';
import { compileAggregate, type NumericFunction } from '../semantics/compileAggregate.ts';
import { callFunction, inCurrentRow } from '../semantics/compileValue.ts';
import { compare, type Condition, joinOptional } from '../semantics/conditions.ts';
import { MATCHES_DECLARED_CELL } from '../semantics/keyColumns.ts';
import { toColumnScope } from '../semantics/rangeScope.ts';
import { assertValid } from '../semantics/Reading.ts';
import { getValueType } from '../semantics/resolveField.ts';
import { compileListAggregate } from '../semantics/rowAggregates.ts';
import type { RowQuery } from '../semantics/rowSet.ts';
import {
  createNamedField,
  createScalar,
  type Label,
  type Value,
  type ValueType,
} from '../semantics/values.ts';
import { getLabelType, isDurationLabel, isEntityLabel } from '../vocabulary/nouns.ts';
import { applyToImplicit } from './conditions/predicates.ts';
import { createList, textEquality } from './equalities.ts';
import { isCellField } from './fields.ts';
import { label } from './labels.ts';
import { IMPLICIT_MEASURE, query, selection, toQuery, trailingFilter } from './measures.ts';
import { type Category, operand, rowFilter } from './nonterminals.ts';
import { atClauseEnd } from './punctuation.ts';

export const HIGHEST = `highest|biggest|largest|greatest|max|maximum|top|best|most expensive|priciest
  |dearest|peak|heaviest|hottest`;
export const LOWEST = 'lowest|smallest|min|minimum|cheapest|least expensive|worst|lightest|coldest';
export const LATEST = 'latest|most recent|newest';
export const EARLIEST = 'earliest|oldest';

export const functionName = phraseTable<NumericFunction>({
  SUM: `[grand|overall|combined|lifetime] (sum|total) [up|total]|add (up|together|all)|tot up|tally up|adding up
    |summing|adds up|sums|totals [up]`,
  AVERAGE: '[overall|class] (average|mean) [out]|averages',
  MAX: `[single] (${HIGHEST}) [single]|maxifs`,
  MIN: `[single] (${LOWEST}) [single]|minifs`,
  MEDIAN: 'median|(middle [value]|typical) \\( median \\)',
  MODE: 'mode',
  STDEV: '[sample] (standard deviation|std dev|std deviation)',
  STDEVP: 'population (standard deviation|std dev)',
  VAR: 'sample variance|variance of',
  VARP: 'population variance',
  PRODUCT: 'product of',
});

export function createAggregate(name: NumericFunction, found: RowQuery): Value {
  const [measure] = found.values;
  const measureType = measure?.kind === 'field' ? getFieldType(measure) : 'unknown';
  const keepsType = name !== 'SUM' && (measureType === 'date' || measureType === 'percent');
  return {
    ...createScalar(keepsType ? measureType : 'number', (scope) =>
      compileAggregate(name, found, scope),
    ),
    aggregation: { name, values: found.values, isFiltered: found.condition !== undefined },
  };
}

function toAggregate([name, found]: [NumericFunction, RowQuery]): Value {
  return createAggregate(name, found);
}

export function restrict(found: RowQuery, restriction: Condition | undefined): RowQuery {
  return { ...found, condition: joinOptional([restriction, found.condition]) };
}

const IMPLICIT_QUERY = toQuery({ measure: IMPLICIT_MEASURE });
const optionalQuery = optional(query).map((found = IMPLICIT_QUERY) => found);

const numericNoun = label.filter((name) => getLabelType(name) === 'number');

/** The argument order of SUMIF puts the tested column first, so only "where" shows the measure. */
const namedFunction =
  pattern`${phraseTable({ SUM: 'sumif|sumifs', AVERAGE: 'averageif|averageifs' })} [of|on] ${selection} ${startingWith('where|when|if|for|with', rowFilter)}`.map(
    ([name, found, filter]) => createAggregate(name, toQuery(found, filter)),
  );

const nameFirst = choice(
  pattern`${functionName} ${query}`.map(toAggregate),
  pattern`${numericNoun} ${functionName} [:] ${query}`
    .map(([, name, found]) => createAggregate(name, found))
    .withCost(4),
  wrapped`${functionName} [[of] (them|those|these|it|that|that column|lot|ones (i|we) have)] [all] ${atClauseEnd}`
    .map((name) => createAggregate(name, IMPLICIT_QUERY))
    .withCost(2),
  wrapped`multiply [together] ${query} [together]`
    .map((found) => (found.condition ? null : createAggregate('PRODUCT', found)))
    .withCost(2),
  namedFunction,
);

const nameLast = pattern`${selection} ${functionName} ${trailingFilter}`
  .map(([found, name, filter]) => createAggregate(name, toQuery(found, filter)))
  .withCost(2);

const perRow = choice(
  pattern`row ${functionName} ${query}`,
  pattern`${functionName} (per|(for|of|across|on) (each|every)) row ${query}`,
)
  .withFacts(() => ({ kind: 'fillDown' }))
  .map(toAggregate);

/** The rows with the current row's value in the column called `name`. */
function matchCurrentRow(name: Label): Condition {
  const column = createNamedField(name);
  return compare({ ...column, isColumn: true }, '=', inCurrentRow(column));
}

/** "Ann's", "its", "that donor's". */
const owner = choice(
  wrapped`${textEquality} ['s]`.map(applyToImplicit).withCost(4),
  phrase('its|their').map(() => MATCHES_DECLARED_CELL),
  wrapped`that ${label} 's`.map(matchCurrentRow),
  // After "that", a plural is a possessive without its apostrophe.
  wrapped`that ${label.filter((name) => name.isPlural && isEntityLabel(name))}`.map(
    matchCurrentRow,
  ),
);

const owned = pattern`${owner} ${functionName} ${optionalQuery}`.map(([restriction, name, found]) =>
  createAggregate(name, restrict(found, restriction)),
);

/** In "B2 and B3 of Table 2", the sheet can belong to both. */
function hasUnambiguousSheets(values: Value[]): boolean {
  const sheetNames = values.map((found) => found.kind === 'field' && found.area?.sheetName);
  return Boolean(sheetNames[0]) || !sheetNames.at(-1);
}

/** "Total cost, cost in B and quantity in C" is a noun and its declarations. */
function isFollowedByDeclarations(values: Value[]): boolean {
  const areLocated = values.map((found) => found.kind !== 'field' || found.area !== null);
  return !areLocated[0] && areLocated.includes(true);
}

/** A calculation in the list would make "sum of B and average of C" one request. */
const valueList = createList(
  operand.filter(({ kind }) => kind !== 'calculation'),
  'and|&',
).filter(
  (values) =>
    values.length > 1 && hasUnambiguousSheets(values) && !isFollowedByDeclarations(values),
);

const cellList = valueList.filter((values) =>
  values.every((found) => found.kind !== 'field' || isCellField(found)),
);

function aggregateList(name: NumericFunction, values: Value[]): Value {
  return createScalar('number', (scope) => compileListAggregate(name, values, scope));
}

const listed = choice(
  pattern`${functionName} [of|out of|between|across] [columns|cells] ${valueList} [together|combined]`.map(
    (parts) => aggregateList(...parts),
  ),
  wrapped`add [up|together] ${cellList} [together|up]`.map((values) =>
    aggregateList('SUM', values),
  ),
).withCost(1);

/** "The latest price" is a lookup, and "the longest name" is not the highest one. */
function aggregateOnly(type: ValueType, [name, found]: [NumericFunction, RowQuery]): Value {
  return createScalar(type, (scope) => {
    // The type that its role gave the measure says nothing here.
    const measures = found.values.map((measure) =>
      measure.kind === 'field' ? { ...measure, type: undefined } : measure,
    );
    assertValid(
      measures.every((measure) => getValueType(measure, toColumnScope(scope)) === type),
      `a measure that is not a ${type}`,
    );
    return compileAggregate(name, found, scope);
  });
}

const dateExtreme = phraseTable({ MAX: `${LATEST}|last`, MIN: `${EARLIEST}|[very] first` });
const sizeExtreme = phraseTable({
  MAX: 'longest|most|oldest',
  MIN: 'shortest|fewest|youngest|least',
});
const statedQuery = query.filter(({ values }) => values[0]?.kind === 'field');

const durationExtreme = phraseTable({ MAX: 'longest|slowest', MIN: 'shortest|fastest|quickest' });

const durationQuery = query.filter(
  ({ values: [measure] }) =>
    measure?.kind === 'field' && measure.label !== null && isDurationLabel(measure.label),
);

const typedExtreme = choice(
  pattern`${durationExtreme} ${durationQuery}`.map(toAggregate),
  pattern`${dateExtreme} ${query}`.map((parts) => aggregateOnly('date', parts)),
  pattern`${sizeExtreme} ${statedQuery}`.map((parts) => aggregateOnly('number', parts)),
);

const HIGHER = 'higher|larger|bigger|greater|more';
const LOWER = 'lower|smaller|lesser|cheaper|less';

const comparedValues = createList(operand, 'and|or').filter(({ length }) => length > 1);
const whichever = phraseTable({ MAX: `whichever is (${HIGHER})`, MIN: `whichever is (${LOWER})` });
const extremeOf = phraseTable({
  MAX: `(${HIGHEST}|${HIGHER}|better) of`,
  MIN: `(${LOWEST}|${LOWER}) of`,
});

const extremeValue =
  pattern`${choice(extremeOf, wrapped`${whichever} [of|out of|,|:]`)} ${comparedValues}`
    .map(([name, values]) => callFunction('number', name, values))
    .withCost(2);

export const aggregates: Category = {
  operands: [nameFirst, nameLast, perRow, owned, listed, typedExtreme, extremeValue],
  requests: [
    pattern`${comparedValues} [,] ${whichever}`.map(([values, name]) =>
      callFunction('number', name, values),
    ),
  ],
};
