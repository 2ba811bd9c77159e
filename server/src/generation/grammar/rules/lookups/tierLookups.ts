import { choice, optional } from '../../parser/combinators.ts';
import type { ParseInput } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { type Area, isCell, isSameColumn, isSingleColumn } from '../../semantics/areas.ts';
import { createLookup, getStatedApproximation } from '../../semantics/compileLookup.ts';
import { compileValue, inCurrentRow } from '../../semantics/compileValue.ts';
import { compare } from '../../semantics/conditions.ts';
import { createOption } from '../../semantics/facts.ts';
import { getApproximation, getDeclaredRanges } from '../../semantics/keyColumns.ts';
import { findByLabel } from '../../semantics/labels.ts';
import { assertValid, type Reading } from '../../semantics/Reading.ts';
import { getBindings } from '../../semantics/resolveField.ts';
import type { Scope } from '../../semantics/scope.ts';
import {
  createAreaField,
  createImplicitField,
  createScalar,
  type Field,
  type Value,
} from '../../semantics/values.ts';
import { getLabelType, isEntityLabel } from '../../vocabulary/nouns.ts';
import { field, rangeField } from '../fields.ts';
import { key } from '../keys.ts';
import { label } from '../labels.ts';
import type { Category } from '../nonterminals.ts';
import { number } from '../numbers.ts';
import { area } from '../references.ts';
import { returnClause, singularField } from './lookups.ts';
import { matchIn, searchedField } from './lookupSearches.ts';

const TIER = 'tier|band|bracket|level|grade|range';

function findTwoColumnTable(reading: Reading): Area | undefined {
  return [...reading.getFacts('declaration'), ...reading.getFacts('table')]
    .map((fact) => fact.area)
    .find((found) => found.lastColumn === found.firstColumn + 1);
}

/** The column of bounds and the column of results, from the declarations. */
function findTierColumns(
  result: Field | undefined,
  reading: Reading,
): [bounds: Field, results: Field] {
  const ranges = getDeclaredRanges(reading);
  const table = findTwoColumnTable(reading);
  const tableColumns =
    table &&
    [table.firstColumn, table.lastColumn].map((index) =>
      createAreaField({ ...table, firstColumn: index, lastColumn: index }),
    );

  const bounds = ranges.find((range) => getApproximation(range.label)) ?? tableColumns?.[0];
  const boundsArea = bounds?.area;
  const hasTiers =
    getStatedApproximation(reading) ??
    getBindings(reading, ['declaration']).find((binding) => getApproximation(binding.label));
  assertValid(bounds && boundsArea && hasTiers, 'no table of tiers');
  if (result?.area) return [bounds, result];

  const others = ranges.filter(
    (range) =>
      range.area.sheetName === boundsArea.sheetName &&
      range.area.lastRow === boundsArea.lastRow &&
      !isSameColumn(range.area, boundsArea),
  );
  const named = result?.label ? findByLabel(result.label, others) : [];
  const [results, ...rest] =
    [named, others, tableColumns?.slice(1) ?? []].find(({ length }) => length > 0) ?? [];
  assertValid(results && rest.length === 0, 'no single column of results');
  return [bounds, results];
}

/** An amount that the request leaves out is the only field outside the table. */
function findAmount(amount: Value, bounds: Field, { reading }: Scope): Value {
  if (amount.kind !== 'implicit') return amount;

  const [found, ...others] = getBindings(reading).filter(
    ({ area: place, label: name }) =>
      place.sheetName === null &&
      getLabelType(name) !== 'text' &&
      (isCell(place) ||
        (bounds.area?.sheetName === null
          ? place.lastRow !== bounds.area.lastRow && !isInTable(place, reading)
          : true)),
  );
  const cells = reading
    .getFacts('mention')
    .flatMap(({ area: place }) => (place && isCell(place) ? createAreaField(place) : []));
  const candidates = found ? [found, ...others] : cells;
  assertValid(candidates[0] && candidates.length === 1, 'no single amount');
  return candidates[0];
}

function isInTable(place: Area, reading: Reading): boolean {
  return reading
    .getFacts('declaration')
    .some(
      ({ area: block }) =>
        !isSingleColumn(block) &&
        block.firstColumn <= place.firstColumn &&
        place.lastColumn <= block.lastColumn,
    );
}

function lookUpTier(result: Field | undefined, amount: Value): Value {
  return createScalar('unknown', (scope) => {
    // One rate applies to the whole amount in any case.
    scope.reading.takeOption('wholeAmount');
    const [bounds, results] = findTierColumns(result, scope.reading);
    const approximation =
      getStatedApproximation(scope.reading) ?? getApproximation(bounds.label) ?? 'smaller';
    const query = {
      values: [results],
      condition: compare(bounds, '=', inCurrentRow(findAmount(amount, bounds, scope))),
    };
    return compileValue(createLookup({ query, approximation }), scope);
  });
}

const amount = wrapped`[each|a] ${choice<Value>(field, number.withCost(4))}`;
const IMPLICIT_AMOUNT = createImplicitField('unknown');

const tierRequest = choice(
  pattern`[look up|assign|matching|right] ${singularField} (for|of|based on|from|that (applies to|goes with)) ${amount}`.map(
    ([result, found]) => lookUpTier(result, found),
  ),
  pattern`(which|what) ${rangeField} (is|does|do) ${amount} [in|(fall|falls|land|lands|go|belong) (in|into|under|to)|get|earn|qualify for]`.map(
    ([result, found]) => lookUpTier(result, found),
  ),
  pattern`(which|what) ${rangeField} ${amount} (is in|(falls|lands) (in|into|under)|gets)`.map(
    ([result, found]) => lookUpTier(result, found),
  ),
  pattern`(give|assign) (each|every) ${label.filter(isEntityLabel)} (their|its|a) ${rangeField}`.map(
    ([, result]) => lookUpTier(result, IMPLICIT_AMOUNT),
  ),
  pattern`(which|what) ${rangeField} (does|do|is) (each|every) ${label.filter(isEntityLabel)} (get|in|earn|fall (in|into))`.map(
    ([result]) => lookUpTier(result, IMPLICIT_AMOUNT),
  ),
  wrapped`[look up] ${singularField.filter(({ area: found }) => !found)}`
    .map((result) => lookUpTier(result, IMPLICIT_AMOUNT))
    .withCost(6),
  wrapped`${rangeField} [that] (it|they) (falls|fall|lands|belongs) (in|into|under|to)`.map(
    (result) => lookUpTier(result, IMPLICIT_AMOUNT),
  ),
  pattern`(turn|convert) ${amount} (into|to) [a] ${rangeField}`.map(([found, result]) =>
    lookUpTier(result, found),
  ),
  wrapped`${rangeField} for (its|their|that) (${TIER})`.map((result) =>
    lookUpTier(result, IMPLICIT_AMOUNT),
  ),
  pattern`(grade|look up) ${amount} (using|from|in|against|with) ${optional(label)} [table] [in] ${area.filter((found) => !isSingleColumn(found) && !isCell(found)).withFacts((found) => ({ kind: 'table', area: found }))}`.map(
    ([found]) => lookUpTier(undefined, found),
  ),
);

const NOT_ABOVE =
  '[that is] on or before|without (going over|exceeding)|[that|which] (is|does) not (over|above|exceed|go over|(more|greater|bigger) than)|[that is] (at or (below|under)|(less|lower|smaller) than or equal to|<=)';
const NOT_BELOW =
  'without going (under|below)|[that is] (at or (above|over)|at least|(more|greater|bigger|larger|higher) than or equal to|equal [to] or (bigger|greater|higher|larger|more) than|>=)';

const boundSearch = choice(
  pattern`(closest|nearest|largest|biggest|highest|latest|most recent) [value|match|one] [in] ${searchedField} (${NOT_ABOVE}) ${key}`.withFacts(
    () => createOption('nextSmaller'),
  ),
  pattern`(closest|nearest|smallest|lowest|first) [value|match|one] [in] ${searchedField} (${NOT_BELOW}) ${key}`.withFacts(
    () => createOption('nextLarger'),
  ),
).map(([place, found]) => matchIn(found, place));

const BOUND = '[one|value|match|threshold|tier|slab|break|band|bracket|row|size]';

const TIER_CUES =
  /^(threshold|cutoff|cut-off|boundar|breakpoint|min$|minimum|max|low|upper|floor|ceiling|tier|band|bracket|ascending|increasing|smallest|approx|next|closest|nearest|start)/;

function mentionsTiers(_result: unknown, { tokens }: ParseInput): boolean {
  return tokens.some(({ key: word }) => TIER_CUES.test(word));
}

export const tierLookups: Category = {
  operands: [
    pattern`${phrase('').filter(mentionsTiers)} ${tierRequest}`
      .map(([, found]) => found)
      .withCost(-3),
    pattern`${boundSearch} ${returnClause}`.map(([search, lookUp]) => lookUp(search)),
    pattern`${rangeField} (for|of|next to) ${boundSearch}`.map(([result, { condition }]) =>
      createLookup({ query: { values: [result], condition } }),
    ),
  ],
  remarks: [
    phrase(`[use|using|with|take|pick|i (want|need)] [an|a] ((approximate|approx) [match|look up]|next (lower|smaller|lowest) ${BOUND}|(closest|nearest) ${BOUND} (below|under|lower|without going over)
      |highest ${BOUND} [that] (it has|its|it|they have) (reached|reaches|passed|meets)|(round|rounding) down to (nearest|next) (tier|band|bracket|threshold))`).withFacts(
      () => createOption('nextSmaller'),
    ),
    phrase(
      `[use|using|with|take|pick|i (want|need)] (next (higher|larger|bigger|highest) ${BOUND}|next ${BOUND} up|(closest|nearest) ${BOUND} (above|over|higher))`,
    ).withFacts(() => createOption('nextLarger')),
  ],
};
