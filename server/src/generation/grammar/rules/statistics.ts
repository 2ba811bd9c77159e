import { createBinary, createCall, createNumber } from '../../../formula/syntax/builders.ts';
import type { ComparisonOperator, FormulaNode } from '../../../formula/syntax/nodes.ts';
import { choice, optional } from '../parser/combinators.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase, phraseTable } from '../parser/phrase.ts';
import { compileSelectedValues } from '../semantics/compileAggregate.ts';
import { joinNodes } from '../semantics/compileCondition.ts';
import {
  applyOperator,
  callFunction,
  compileRange,
  compileValue,
} from '../semantics/compileValue.ts';
import {
  compare,
  type Condition,
  deferPredicate,
  type Predicate,
} from '../semantics/conditions.ts';
import { createLabel } from '../semantics/labels.ts';
import { createRangeScope, dependsOnRows } from '../semantics/rangeScope.ts';
import { assertValid } from '../semantics/Reading.ts';
import { resolveField } from '../semantics/resolveField.ts';
import { type RowQuery, selectRows } from '../semantics/rowSet.ts';
import { createScalar, type Field, type Label, type Value } from '../semantics/values.ts';
import { getLabelType, isMoneyLabel, isUnitLabel } from '../vocabulary/nouns.ts';
import { createAggregate, functionName, HIGHEST, LOWEST } from './aggregates.ts';
import { rangeField, withMention } from './fields.ts';
import { label } from './labels.ts';
import { combinedColumns, IMPLICIT_MEASURE, query, toQuery, trailingFilter } from './measures.ts';
import type { Category } from './nonterminals.ts';
import { integer, ordinal } from './numbers.ts';
import { rowNoun } from './rowFilters.ts';

const MAX_LISTED_RANK = 10;

type Direction = 'LARGE' | 'SMALL';

/** A function of the selected values and one constant, such as LARGE or PERCENTILE. */
export function createRanked(name: string, found: RowQuery, parameter: number): Value {
  return createScalar('number', (scope) => {
    const [measure] = found.values;
    assertValid(measure && dependsOnRows(measure, scope), 'a rank of one value');
    return createCall(name, [
      compileSelectedValues(measure, selectRows(found, scope)),
      createNumber(parameter),
    ]);
  });
}

/** One term for each rank, since an array literal is written differently in each locale. */
function aggregateRanks([name, [direction, count], found]: [
  string,
  readonly [Direction, number],
  RowQuery,
]): Value | null {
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

const direction = phraseTable({ LARGE: `${HIGHEST}|longest`, SMALL: `${LOWEST}|bottom|shortest` });

const rankCount = choice<readonly [Direction, number]>(
  pattern`${direction} ${integer}`,
  pattern`${integer} ${direction}`.map(([count, found]) => [found, count]),
);

function createSpread(found: RowQuery): Value {
  return applyOperator('number', '-', createAggregate('MAX', found), createAggregate('MIN', found));
}

const droppedExtremes = phraseTable({
  MIN: LOWEST,
  MAX: HIGHEST,
  'MIN MAX': `(${HIGHEST}) and (${LOWEST})|(${LOWEST}) and (${HIGHEST})`,
}).map((names) => names.split(' '));

function dropExtremes([name, range, dropped]: [string, Field, string[]]): Value | null {
  if (name !== 'SUM' && name !== 'AVERAGE') return null;

  return createScalar('number', (scope) => {
    const aggregate = (functionName: string): FormulaNode =>
      createCall(functionName, [compileRange(range, scope, 'wholeColumn')]);
    const sum = joinNodes('-', ['SUM', ...dropped].map(aggregate));
    const count = createBinary('-', aggregate('COUNT'), createNumber(dropped.length));
    return name === 'SUM' ? sum : createBinary('/', sum, count);
  });
}

function createWeightedAverage(measure: Value, weights: Value, condition?: Condition): Value {
  const products = { values: [applyOperator('number', '*', measure, weights)], condition };
  return applyOperator(
    'number',
    '/',
    createAggregate('SUM', products),
    createAggregate('SUM', { values: [weights], condition }),
  );
}

const declaredWeights = withMention(
  phrase('').map((): Field => ({ kind: 'field', label: createLabel('weights'), area: null })),
);

const weightedAverage = choice<[Field | undefined, Field, Condition | undefined]>(
  pattern`[weighted] [average|mean] [of] ${rangeField} [,] weighted (by|with|on) ${rangeField} ${trailingFilter}`,
  pattern`weighted (average|mean) [of] ${rangeField} [,] (by|using|with) [weights] [in|from] ${rangeField} [as [a] (weight|weights)] ${trailingFilter}`,
  pattern`weighted (average|mean) [of] ${optional(rangeField)} ${declaredWeights} ${trailingFilter}`.withCost(
    2,
  ),
).map(([measure, weights, filter]) =>
  createWeightedAverage(measure ?? IMPLICIT_MEASURE, weights, filter),
);

/** Unlike MODE, this also works on text. */
function createMostCommon(range: Field): Value {
  return createScalar('unknown', (scope) => {
    if (range.label && getLabelType(range.label) === 'number')
      return createCall('MODE', [compileRange(range, scope, 'wholeColumn')]);

    const values = compileRange(range, scope, 'bounded');
    const counts = createCall('COUNTIF', [values, values]);
    return createCall('INDEX', [
      values,
      createCall('MATCH', [createCall('MAX', [counts]), counts, createNumber(0)]),
    ]);
  });
}

function inferMeasure(isPreferred: (name: Label) => boolean): Value {
  return { ...IMPLICIT_MEASURE, isPreferred };
}

const MOST_OFTEN =
  '(appears|occurs|(comes|shows|turns) up) most [often|frequently]|is most (common|frequent|popular)';

const rankedQuery = choice(
  query,
  optional(rowNoun)
    .map(() => toQuery({ measure: IMPLICIT_MEASURE }))
    .withCost(2),
);

const rankStatistic = choice(
  pattern`${ordinal} ${direction} ${query}`.map(([rank, name, found]) =>
    createRanked(name, found, rank),
  ),
  pattern`${functionName} [of] [only] ${rankCount} ${rankedQuery}`.map(aggregateRanks),
  pattern`${ordinal} percentile ${query}`.map(([rank, found]) =>
    rank < 100 ? createRanked('PERCENTILE', found, rank / 100) : null,
  ),
);

const BOTH_ENDS = `(${HIGHEST}) [value] and (${LOWEST})|(${LOWEST}) [value] and (${HIGHEST})`;
const HIGH_MINUS_LOW = `(${HIGHEST}) [one] (minus|-|take away) (${LOWEST}|bottom) [one]`;

const spread = choice(
  wrapped`((difference|gap|range|spread) between ${BOTH_ENDS}|${HIGH_MINUS_LOW}) ${query}`,
  wrapped`(range|spread) ${query} [,|:|\(] ${HIGH_MINUS_LOW} [\)]`,
).map(createSpread);

const DROPPING =
  '[,] [but|and|after] (drop|dropping|without|except|minus|excluding|ignoring|leaving out) [single]';

const trimmedAggregate =
  pattern`${functionName} [of] ${rangeField} ${DROPPING} ${droppedExtremes} [one|score|value|mark|grade]`.map(
    dropExtremes,
  );

const GRAND_TOTAL =
  '(of|for) (everything|all [stock|items|products|rows|orders|inventory]) (:|,|=|is|-)';
const STOCK_VALUE =
  'total (value of [all] (stock|inventory)|(stock|inventory) value)|value of all (stock|inventory)';

const products = choice<Value>(
  pattern`sumproduct [of] ${rangeField} (and|,|with|x|times) ${rangeField}`.map((factors) =>
    applyOperator('number', '*', ...factors),
  ),
  pattern`[grand|overall] total ${optional(label)} ${GRAND_TOTAL} ${combinedColumns}`.map(
    ([, found]) => found,
  ),
  phrase(STOCK_VALUE).map(() =>
    applyOperator('number', '*', inferMeasure(isUnitLabel), inferMeasure(isMoneyLabel)),
  ),
);

const sumOfProducts = pattern`${products} ${trailingFilter}`.map(([measure, condition]) =>
  createAggregate('SUM', { values: [measure], condition }),
);

function createCorrelation(columns: Field[]): Value {
  return createScalar('number', (scope) => {
    const rangeScope = createRangeScope(scope, columns, 'belowHeader');
    return createCall(
      'CORREL',
      columns.map((column) => compileValue(column, rangeScope)),
    );
  });
}

const correlation =
  pattern`correlation [coefficient] (between|of) ${rangeField} (and|with) ${rangeField}`.map(
    createCorrelation,
  );

const mostCommon = choice(
  wrapped`most (common|frequent|popular|repeated|frequently occurring) [in|of] ${rangeField}`,
  wrapped`(which|what) ${rangeField} ${MOST_OFTEN}`,
  pattern`(which|what) ${optional(label)} ${MOST_OFTEN} in ${rangeField}`.map(([, range]) => range),
).map(createMostCommon);

/** "The scores in C that are above average" are compared with the average of their own column. */
function compareWithAverage(operator: ComparisonOperator): Predicate {
  return deferPredicate('number', (subject, scope) => {
    assertValid(scope.rows, 'an average of one value');

    const measure = resolveField(subject, scope);
    return compare(subject, operator, createAggregate('AVERAGE', toQuery({ measure })));
  });
}

const side = phraseTable({ '>': 'above|over|higher than', '<': 'below|under|lower than' });

const averageComparison = wrapped`${side} [overall] (average|mean) [(of|for) [that] column]`
  .map(compareWithAverage)
  .withCost(3);

export const statistics: Category = {
  complements: [averageComparison],
  operands: [
    rankStatistic,
    spread,
    trimmedAggregate,
    sumOfProducts,
    weightedAverage,
    correlation,
    mostCommon,
  ],
};
