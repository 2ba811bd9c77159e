import { choice, optional } from '../parser/combinators.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phraseTable } from '../parser/phrase.ts';
import { allowArrays, applyOperator, callFunction } from '../semantics/compileValue.ts';
import { type Condition, joinOptional } from '../semantics/conditions.ts';
import type { RowQuery } from '../semantics/rowSet.ts';
import { createImplicitField, type Value } from '../semantics/values.ts';
import { ACTION } from '../vocabulary/phrases.ts';
import { compareWithZero } from './complements.ts';
import { isWithin } from './conditions/dateComplements.ts';
import { period } from './conditions/periods.ts';
import { applyToImplicit } from './conditions/predicates.ts';
import { modifierEquality } from './equalities.ts';
import { rangeField } from './fields.ts';
import { rowFilter } from './nonterminals.ts';
import { rowNoun, statedRows } from './rowFilters.ts';

/** What is aggregated, with a condition that is part of its noun phrase. */
export interface Selection {
  measure: Value;
  condition?: Condition;
}

export const IMPLICIT_MEASURE = createImplicitField('number');

const OF = '[of|in|from|across|for|among|out of|on]';

const sign = phraseTable({
  '>': 'positive|positives',
  '<': 'negative|negatives',
  '<>': 'not zero',
});

const columnOperator = phraseTable({
  '*': '*|x|times|multiplied by',
  '-': '-|minus',
  '+': '+|plus',
});

/** "quantity times price", row by row. */
export const combinedColumns = choice(
  pattern`${rangeField} ${columnOperator} ${rangeField}`,
  pattern`\( ${rangeField} ${columnOperator} ${rangeField} \)`,
).map(([left, operator, right]) => applyOperator('number', operator, left, right));

const leadingCondition = choice(modifierEquality, period.map(isWithin)).map(applyToImplicit);

export const selection = choice<Selection>(
  wrapped`[only] ${rangeField}`.map((measure) => ({ measure })),
  wrapped`${rangeField.filter(({ label }) => label !== null)} [that] [(i|we|they|anyone|anybody) [have|has]] [ever] (${ACTION})`
    .map((measure) => ({ measure }))
    .withCost(2),
  wrapped`absolute (value|values) (of|in) ${rangeField}`.map((range) => ({
    measure: allowArrays(callFunction('number', 'ABS', [range])),
  })),
  combinedColumns.map((measure) => ({ measure })).withCost(-1),
  pattern`[only] [all] ${sign} [numbers|values|ones] [in|from] ${rangeField}`.map(
    ([operator, measure]) => ({
      measure,
      condition: compareWithZero(operator).apply(measure),
    }),
  ),
  // "the values over 100 in B" names the column after its condition.
  pattern`[only] [all] (values|numbers|amounts|cells|everything|anything) ${rowFilter} (in|from) ${rangeField}`
    .map(([condition, measure]) => ({ measure, condition }))
    .withCost(2),
  pattern`[only] [all] ${leadingCondition} ['s] ${rangeField.filter(({ label }) => label !== null)}`
    .map(([condition, measure]) => ({ measure, condition }))
    .withCost(4),
  pattern`[only] [all] ${leadingCondition} ['s] ${rowNoun}`
    .map(([condition]) => ({ measure: IMPLICIT_MEASURE, condition }))
    .withCost(6),
);

export const trailingFilter = choice(
  optional(rowFilter),
  pattern`${statedRows} ${optional(rowFilter)}`.map(([, found]) => found),
);

export function toQuery({ measure, condition }: Selection, filter?: Condition): RowQuery {
  // A measure holds numbers, whatever its noun suggests.
  const values: Value[] = [measure.kind === 'field' ? { ...measure, type: 'number' } : measure];
  return { values, condition: joinOptional([condition, filter]) };
}

/** "of B where A is North", or "for North" if a declaration names the measure. */
export const query = choice(
  pattern`${OF} ${selection} ${trailingFilter}`.map(([found, filter]) => toQuery(found, filter)),
  pattern`${OF} ${rowFilter} (of|in|from) ${rangeField}`
    .map(([filter, measure]) => toQuery({ measure }, filter))
    .withCost(6),
  pattern`[${ACTION}] ${optional(wrapped`[of] ${rowNoun}`)} ${rowFilter}`
    .map(([, filter]) => toQuery({ measure: IMPLICIT_MEASURE }, filter))
    .withCost(3),
);
