import { createCall } from '../../../formula/syntax/builders.ts';
import { choice, optional } from '../parser/combinators.ts';
import type { ParseInput } from '../parser/Parser.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase } from '../parser/phrase.ts';
import { isSingleColumn } from '../semantics/areas.ts';
import { compileCount, compileDistinctCount } from '../semantics/compileCount.ts';
import { calculate, compileRange, compileValue } from '../semantics/compileValue.ts';
import { type Condition, getTests, joinOptional, type Predicate } from '../semantics/conditions.ts';
import { MATCHES_DECLARED_CELL } from '../semantics/keyColumns.ts';
import { assertUnambiguous } from '../semantics/Reading.ts';
import { isSameSubject } from '../semantics/resolveCondition.ts';
import { resolveField } from '../semantics/resolveField.ts';
import { type RowQuery, selectRows } from '../semantics/rowSet.ts';
import type { Scope } from '../semantics/scope.ts';
import { createImplicitField, createScalar, type Field, type Value } from '../semantics/values.ts';
import { isIdentifierLabel, isKnownNoun, isNameLabel, isUnitLabel } from '../vocabulary/nouns.ts';
import { createAggregate } from './aggregates.ts';
import { compareWithZero, countRowsSoFar, IS_BLANK, IS_FILLED } from './complements.ts';
import { explicitTest } from './conditions/conditions.ts';
import { applyToImplicit } from './conditions/predicates.ts';
import { bareEquality, modifierEquality, textEquality } from './equalities.ts';
import { field, rangeField } from './fields.ts';
import { label } from './labels.ts';
import { trailingFilter } from './measures.ts';
import { type Category, complement, condition, rowFilter } from './nonterminals.ts';
import { rowNoun, statedRows } from './rowFilters.ts';

const HOW_MANY = 'how many [of]|[total] (number|no [.]|#) of';
export const COUNT = `count [up] [of|how many|number of]|${HOW_MANY}|counts|headcount [of]|countif|countifs|counting`;
const ARE_THERE =
  '[are there|there are|is there|do (i|we) have|(i|we) have|have (i|we) got|in total|altogether]';
const IN = '[are [there|listed]|is|do i have] (in|from|across|on|within|under)';

/** "How many miles" is a sum, but "how many of the miles in D are over 100" is a count. */
function asksForSum(query: RowQuery, scope: Scope): boolean {
  const [counted] = query.values;
  const { condition: found, columnScope } = selectRows(query, scope);
  const label = counted && resolveField(counted, columnScope).label;
  if (!counted || !label || !isUnitLabel(label)) return false;

  const isTested =
    found && getTests(found).some(({ subject }) => isSameSubject(subject, counted, columnScope));
  return !isTested;
}

export function createCount(query: RowQuery, canBeSum = false): Value {
  const count = createScalar('number', (scope) => {
    if (!asksForSum(query, scope)) return compileCount(query, scope);

    assertUnambiguous(canBeSum, 'a count of units, which can be their sum');
    return compileValue(createAggregate('SUM', query), scope);
  });
  const isFiltered = query.condition !== undefined;
  return { ...count, aggregation: { name: 'COUNT', values: query.values, isFiltered } };
}

/** "The apples in A" could name the column or the text to count in it. */
export const countedField = rangeField.filter(
  ({ label }) =>
    label === null ||
    (label.words.some(isKnownNoun) &&
      !label.words.includes('word') &&
      !/^\p{Lu}\p{Ll}/u.test(label.text)),
);

const countFilter = choice(
  rowFilter,
  condition.withCost(1),
  wrapped`(did|does|do|was|were|is|are) ${condition}`.withCost(1),
);

const countedNoun = choice<unknown>(rowNoun, phrase('times|time|nights|them|these'));

/** Unlike "refunds", these nouns cannot be the text of the cells to count. */
const listedNoun = choice<unknown>(
  rowNoun,
  label.filter((name) => name.isPlural && (isNameLabel(name) || isIdentifierLabel(name))),
  phrase('dates'),
);

const kindOfCell = choice<Predicate>(
  complement,
  bareEquality.withCost(1),
  phrase('blanks|empties').map(() => IS_BLANK),
  phrase('not (blank|empty|blanks)').map(() => IS_FILLED),
  phrase('zeros|zeroes|0s').map(() => compareWithZero('=')),
  phrase('negatives').map(() => compareWithZero('<')),
  phrase('positives').map(() => compareWithZero('>')),
);

const cellNoun = choice<unknown>(
  rowNoun,
  phrase('numbers|answers|responses|amounts|scores|dates|votes|boxes|checkboxes'),
);

function countIn([found, counted, filter]: [Predicate, Field, Condition | undefined]): RowQuery {
  return { values: [counted], condition: joinOptional([found.apply(counted), filter]) };
}

function countRows(...conditions: (Condition | undefined)[]): RowQuery {
  return { values: [], condition: joinOptional(conditions) };
}

const leadingCondition = choice(
  modifierEquality.map(applyToImplicit).withCost(2),
  explicitTest.withCost(2),
  phrase('their|its')
    .map(() => MATCHES_DECLARED_CELL)
    .withCost(2),
);
const optionalFilter = optional(countFilter);

/** The filled cells of several columns are not the number of their rows. */
function countsRowsOfBlock(
  { values, condition: found }: RowQuery,
  { tokens }: ParseInput,
): boolean {
  const [counted] = values;
  const isBlock = counted?.kind === 'field' && counted.area && !isSingleColumn(counted.area);
  return Boolean(isBlock) && !found && tokens.some(({ key }) => /^(rows|lines|records)$/.test(key));
}

export const countQuery = choice<RowQuery>(
  pattern`[in] ${countedField} ${ARE_THERE} ${choice(trailingFilter, countFilter)} ${ARE_THERE}`.map(
    ([counted, filter]) => ({ values: [counted], condition: filter }),
  ),
  pattern`${label.filter(isUnitLabel)} (are [there]|do i have) in ${rangeField} ${trailingFilter}`.map(
    ([name, counted, filter]) => ({ values: [{ ...counted, label: name }], condition: filter }),
  ),
  pattern`${listedNoun} (are [there|listed]|do i have) in ${rangeField} ${trailingFilter}`.map(
    ([, counted, filter]) => ({ values: [counted], condition: filter }),
  ),
  pattern`${optional(countedNoun)} ${optional(statedRows)} ${ARE_THERE} [:] ${countFilter} ${ARE_THERE}`
    .map(([, , filter]) => countRows(filter))
    .withCost(1),
  pattern`${leadingCondition} ['s] ${rowNoun} ${ARE_THERE} ${optionalFilter}`
    .map(([found, , filter]) => countRows(found, filter))
    .withCost(1),
  pattern`${textEquality} ['s] ${ARE_THERE} ${trailingFilter}`
    .map(([found, filter]) => countRows(applyToImplicit(found), filter))
    .withCost(5),
  pattern`${kindOfCell} ['s] ${optional(cellNoun)} ${IN} ${rangeField} ${ARE_THERE} ${trailingFilter}`.map(
    ([found, , counted, filter]) => countIn([found, counted, filter]),
  ),
).filter((query, input) => !countsRowsOfBlock(query, input));

const APPEAR =
  'appear|appears|occur|occurs|(show|shows|come|comes|turn|turns) up|is [listed|used|found]|listed';

const occurrenceQuery = choice<[Predicate, Field, Condition | undefined]>(
  pattern`(${COUNT}) times [does|do|did|is] [word|value|number] ${bareEquality} [${APPEAR}] (in|across|within) ${rangeField} ${trailingFilter}`,
  pattern`[count] how often [does|do|is] ${bareEquality} [${APPEAR}] in ${rangeField} ${trailingFilter}`,
  pattern`[${COUNT}] (occurrences|instances) of ${bareEquality} in ${rangeField} ${trailingFilter}`,
  pattern`countif [on] ${rangeField} [,|for] ${choice(bareEquality, complement)} ${trailingFilter}`.map(
    ([counted, found, filter]) => [found, counted, filter],
  ),
).map(countIn);

const DISTINCT = 'unique|distinct|different|separate';

const distinctField = choice<Value>(
  wrapped`[of|in] ${rangeField}`,
  pattern`${rangeField.filter(({ area }) => area === null)} (are [there|listed]|appear|do (i|we) have|(i|we) have|(were|have been) (picked|chosen|entered|used)) in ${rangeField}`.map(
    ([{ label }, column]): Field => ({ ...column, label }),
  ),
  phrase('ones|values').map(() => createImplicitField('unknown')),
);

const numericCells = choice(
  wrapped`${COUNT} (numbers|numeric (values|cells|entries)) ${IN} ${rangeField}`,
  wrapped`${COUNT} cells in ${rangeField} [that] [actually] (have|hold) (a number|numbers) [in [them]]`,
);

export const counts: Category = {
  operands: [
    wrapped`${COUNT} [all] ${countQuery}`.map((query) => createCount(query)).withCost(1),
    wrapped`(${HOW_MANY}) [all] ${countQuery}`.map((query) => createCount(query, true)),
    wrapped`[running count of] how many times ${field} has (appeared|come up|occurred) (so far|up to (this|that) (row|point)) [in [that|its] column] [[,] going down]`.map(
      (cell) => calculate('number', [cell], ([node]) => countRowsSoFar(node)),
    ),
    occurrenceQuery.map((query) => createCount(query)),
    pattern`${rowNoun} ${choice(rowFilter, condition)} [,|.] (count [them]|how many)`
      .map(([, filter]) => createCount(countRows(filter)))
      .withCost(2),
    numericCells
      .map((counted) =>
        createScalar('number', (scope) =>
          createCall('COUNT', [compileRange(counted, scope, 'wholeColumn')]),
        ),
      )
      .withCost(-4),
    pattern`((${COUNT}) (${DISTINCT})|(${DISTINCT}) count) ${distinctField} ${ARE_THERE} ${trailingFilter}`.map(
      ([counted, filter]) => {
        const query = { values: [counted], condition: filter };
        return createScalar('number', (scope) => compileDistinctCount(query, scope));
      },
    ),
  ],
};
