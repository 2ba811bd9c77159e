import { createCall } from '../../../formula/syntax/builders.ts';
import { choice, optional } from '../parser/combinators.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase } from '../parser/phrase.ts';
import { compileCount, compileDistinctCount } from '../semantics/compileCount.ts';
import { compileRange } from '../semantics/compileValue.ts';
import { type Condition, join, type Predicate } from '../semantics/conditions.ts';
import type { RowQuery } from '../semantics/rowSet.ts';
import { createImplicitField, createScalar, type Field, type Value } from '../semantics/values.ts';
import { isKnownNoun } from '../vocabulary/nouns.ts';
import { trailingFilter } from './aggregates.ts';
import { applyToImplicit } from './conditions.ts';
import { IS_BLANK, IS_FILLED } from './complements.ts';
import { bareEquality, textEquality } from './equalities.ts';
import { rangeField } from './fields.ts';
import { type Category, complement, condition, rowFilter } from './nonterminals.ts';
import { rowNoun, statedRows } from './rowFilters.ts';

const COUNT = `count [up] [of|how many|number of]|how many [of]|[total] (number|no .|#) of|counts|tally [up]
  |headcount [of]|countif|countifs|counting`;

const ARE_THERE =
  '[are there|there are|is there|do (i|we) have|(i|we) have|have (i|we) got|in total|altogether]';

function createCount(query: RowQuery): Value {
  return createScalar('number', (scope) => compileCount(query, scope));
}

function joinOptional(conditions: (Condition | undefined)[]): Condition | undefined {
  const members = conditions.filter((found) => found !== undefined);
  return members.length > 0 ? join('and', members) : undefined;
}

/** "The apples in A" could name the column or the text to count in it. */
const countedField = rangeField.filter(
  ({ label }) =>
    label === null || (label.words.some(isKnownNoun) && !/^\p{Lu}\p{Ll}/u.test(label.text)),
);

const countFilter = choice(rowFilter, condition.withCost(1));

const kindOfCell = choice<Predicate>(
  complement,
  textEquality.withCost(1),
  phrase('blanks|empties').map(() => IS_BLANK),
  phrase('not (blank|empty)').map(() => IS_FILLED),
);

const IN = '[are [there]|is|do i have] (in|from|across|on|within|under)';

/** "the blank cells in B", "the Yes answers in C". */
const countedByKind =
  pattern`${kindOfCell} ['s] ${optional(choice<unknown>(rowNoun, phrase('numbers|answers|responses|amounts|scores|dates|votes')))} ${IN} ${rangeField} ${ARE_THERE} ${trailingFilter}`.map(
    ([found, , counted, filter]): RowQuery => ({
      values: [counted],
      condition: joinOptional([found.apply(counted), filter]),
    }),
  );

export const countQuery = choice<RowQuery>(
  pattern`[in] ${countedField} ${ARE_THERE} ${choice(trailingFilter, condition.withCost(1))} ${ARE_THERE}`.map(
    ([counted, filter]) => ({ values: [counted], condition: filter }),
  ),
  pattern`${rowNoun} (are [there]|do i have) in ${rangeField} ${trailingFilter}`.map(
    ([, counted, filter]) => ({ values: [counted], condition: filter }),
  ),
  pattern`${optional(choice<unknown>(rowNoun, phrase('times')))} ${optional(statedRows)} ${ARE_THERE} [:] ${countFilter} ${ARE_THERE}`
    .map(([, , filter]) => ({ values: [], condition: filter }))
    .withCost(1),
  pattern`${textEquality} ${rowNoun} ${ARE_THERE} ${trailingFilter}`
    .map(([found, , filter]) => ({
      values: [],
      condition: joinOptional([applyToImplicit(found), filter]),
    }))
    .withCost(3),
  countedByKind,
);

const APPEAR =
  'appear|appears|occur|occurs|(show|shows|come|comes|turn|turns) up|is [listed|used|found]|listed';

const occurrenceQuery = choice(
  pattern`(${COUNT}) times [does|do|did|is] [word|value|number] ${bareEquality} [${APPEAR}] (in|across|within) ${rangeField} ${trailingFilter}`,
  pattern`[count] how often [does|do|is] ${bareEquality} [${APPEAR}] in ${rangeField} ${trailingFilter}`,
  pattern`[${COUNT}] (occurrences|instances) of ${bareEquality} in ${rangeField} ${trailingFilter}`,
).map(([found, counted, filter]): RowQuery => ({
  values: [counted],
  condition: joinOptional([found.apply(counted), filter]),
}));

const DISTINCT = 'unique|distinct|different|separate';

const distinctField = choice<Value>(
  wrapped`[of|in] ${rangeField}`,
  pattern`${rangeField.filter(({ area }) => area === null)} (are [there]|appear|do (i|we) have|(i|we) have) in ${rangeField}`.map(
    ([{ label }, column]): Field => ({ ...column, label }),
  ),
  phrase('ones|values').map(() => createImplicitField('unknown')),
);

export const counts: Category = {
  operands: [
    wrapped`${COUNT} [all] ${countQuery}`.map(createCount),
    occurrenceQuery.map(createCount),
    wrapped`${COUNT} (numbers|numeric (values|cells|entries)) ${IN} ${rangeField}`
      .map((counted) =>
        createScalar('number', (scope) =>
          createCall('COUNT', [compileRange(counted, scope, 'wholeColumn')]),
        ),
      )
      .withCost(-2),
    pattern`((${COUNT}) (${DISTINCT})|(${DISTINCT}) count) ${distinctField} ${ARE_THERE} ${trailingFilter}`.map(
      ([counted, filter]) => {
        const query = { values: [counted], condition: filter };
        return createScalar('number', (scope) => compileDistinctCount(query, scope));
      },
    ),
  ],
};
