import { choice, optional } from '../parser/combinators.ts';
import { pattern, startingWith, wrapped } from '../parser/pattern.ts';
import { phrase } from '../parser/phrase.ts';
import { joinOptional } from '../semantics/conditions.ts';
import type { Value } from '../semantics/values.ts';
import { isAdditiveLabel, isUnitLabel } from '../vocabulary/nouns.ts';
import { ACTION } from '../vocabulary/phrases.ts';
import { createAggregate, restrict } from './aggregates.ts';
import { applyToImplicit } from './conditions/predicates.ts';
import { markedEquality, textEquality } from './equalities.ts';
import { impliedField } from './fields.ts';
import {
  combinedColumns,
  IMPLICIT_MEASURE,
  query,
  type Selection,
  selection,
  toQuery,
  trailingFilter,
} from './measures.ts';
import { type Category, condition, rowFilter } from './nonterminals.ts';
import { namedActor, rowNoun } from './rowFilters.ts';

// The ways to ask for a sum without starting with "sum" or "total".

const addition = choice(
  wrapped`add ${query} (up|together)`,
  wrapped`add ${query.filter((found) => found.condition !== undefined)}`,
  pattern`(sumif|sumifs) [:] ${condition} [,] [then] (sum|add up|total) ${selection}`.map(
    ([filter, found]) => toQuery(found, filter),
  ),
  wrapped`${combinedColumns} [,] [all] (added (up|together)|summed|totalled)`.map((measure) =>
    toQuery({ measure }),
  ),
  pattern`${selection} ${rowFilter} [,] (added (up|together)|summed|totalled|in total|total|sum)`
    .map((parts) => toQuery(...parts))
    .withCost(2),
  wrapped`what (do|does) ${query} [all] (come|add up) to`,
  phrase(`add (them|those|these|it) [all] (up|together)|(them|those) [all] (added up|totalled|summed)
    |what do (they|those|these) (come|add up) to`)
    .map(() => toQuery({ measure: IMPLICIT_MEASURE }))
    .withCost(2),
);

const additiveSelection = selection.filter(
  ({ measure }) =>
    measure.kind === 'field' && measure.label !== null && isAdditiveLabel(measure.label),
);

const PREPOSITION = 'for|from|in|by|on|attributable|up|since|before|after|between|this|last';

/** "sales for North". With one matching row, the sum is also what a lookup would return. */
const additiveNoun = choice(
  pattern`${additiveSelection} ${startingWith(PREPOSITION, rowFilter)}`
    .map((parts) => toQuery(...parts))
    .withCost(1),
  pattern`${additiveSelection} [that] ${namedActor} [has|have] ${ACTION} ${trailingFilter}`
    .map(([found, restriction, filter]) => restrict(toQuery(found, filter), restriction))
    .withCost(2),
  pattern`${textEquality} 's ${additiveSelection} ${trailingFilter}`
    .map(([found, measure, filter]) => restrict(toQuery(measure, filter), applyToImplicit(found)))
    .withCost(2),
);

const actor = choice(
  phrase('i|we').map(() => undefined),
  namedActor.withCost(-1),
  pattern`${markedEquality} ['s] ${rowNoun}`.map(([found]) => applyToImplicit(found)).withCost(1),
);

const units = additiveSelection.filter(
  ({ measure }) => measure.kind === 'field' && measure.label !== null && isUnitLabel(measure.label),
);

/** "units", or "units of Gadget". */
const unitSelection = choice(
  units,
  pattern`${units} of ${markedEquality}`.map(([{ measure, condition: stated }, item]) => ({
    measure,
    condition: joinOptional([stated, applyToImplicit(item)]),
  })),
);

const IN_TOTAL = '(in total|altogether)';

const CAME_IN = `is [there|still]|was|went|came in|has come in|(was|has been|is) (${ACTION})`;

/** "how much did Ann spend in March". */
const howMuch = choice(
  pattern`how (much|far) ${optional(selection)} (did|do|does|have|has|was|is) ${actor} ${ACTION} [in total|altogether|so far|between them] ${trailingFilter}`.map(
    ([found = { measure: IMPLICIT_MEASURE }, restriction, filter]) =>
      restrict(toQuery(found, filter), restriction),
  ),
  pattern`how many ${unitSelection} (did|do|does|have|has) ${actor} ${ACTION} [in total|altogether|so far|between them] ${trailingFilter}`.map(
    ([found, restriction, filter]) => restrict(toQuery(found, filter), restriction),
  ),
  // Without "in total", "what did X cost" is a lookup.
  pattern`what (did|has|have) ${actor} (cost ${IN_TOTAL}|(spend|spent|earn|earned) [${IN_TOTAL}]) ${trailingFilter}`.map(
    ([restriction, filter]) =>
      restrict(toQuery({ measure: IMPLICIT_MEASURE }, filter), restriction),
  ),
  wrapped`how much [money] ${CAME_IN} ${choice(rowFilter, namedActor)}`
    .map((filter) => toQuery({ measure: IMPLICIT_MEASURE }, filter))
    .withCost(4),
);

const averagedActor = choice(
  actor,
  wrapped`(a|an|each) ${rowNoun}`.map(() => undefined),
);

const averagedMeasure = choice(
  wrapped`how (much|many) ${additiveSelection}`,
  phrase('how much|what').map((): Selection => ({ measure: IMPLICIT_MEASURE })),
  impliedField({ duration: 'how long', distance: 'how far' }).map((measure) => ({ measure })),
);

const AVERAGED_ACTION = `(${ACTION}|last)`;

/** "how long does Ann take on average". */
const howMuchOnAverage = choice(
  pattern`on average [,] ${averagedMeasure} (did|do|does) ${averagedActor} ${AVERAGED_ACTION} ${trailingFilter}`,
  pattern`${averagedMeasure} (did|do|does) ${averagedActor} ${AVERAGED_ACTION} ${trailingFilter} on average`,
).map(([found, restriction, filter]) =>
  createAggregate('AVERAGE', restrict(toQuery(found, filter), restriction)),
);

/** "multiply B by C and add it all up". */
function sumRows(input: Value): Value | null {
  const isPerRow = input.kind === 'calculation' && input.operands.length > 0;
  return isPerRow ? createAggregate('SUM', { values: [input], condition: undefined }) : null;
}

export const sums: Category = {
  operands: [
    choice(addition, additiveNoun, howMuch).map((found) => createAggregate('SUM', found)),
    howMuchOnAverage,
  ],
  steps: [
    phrase(`(add|sum|total) (it|them|those|results|everything) [all] [up|together]
      |[all] (added up|summed|totalled)`).map(() => sumRows),
  ],
};
