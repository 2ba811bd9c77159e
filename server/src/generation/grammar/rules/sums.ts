import { choice, optional } from '../parser/combinators.ts';
import { pattern, startingWith, wrapped } from '../parser/pattern.ts';
import { phrase } from '../parser/phrase.ts';
import type { Value } from '../semantics/values.ts';
import { isAdditiveLabel, isUnitLabel } from '../vocabulary/nouns.ts';
import { ACTION } from '../vocabulary/phrases.ts';
import { createAggregate, restrict } from './aggregates.ts';
import { explicitTest } from './conditions/conditions.ts';
import { applyToImplicit } from './conditions/predicates.ts';
import { textEquality } from './equalities.ts';
import {
  combinedColumns,
  IMPLICIT_MEASURE,
  query,
  selection,
  toQuery,
  trailingFilter,
} from './measures.ts';
import { type Category, condition, rowFilter } from './nonterminals.ts';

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
  phrase(`add (them|those|these|it) [all] (up|together)|(them|those) [all] (added up|totalled|summed)
    |what do (they|those|these) (come|add up) to`)
    .map(() => toQuery({ measure: IMPLICIT_MEASURE }))
    .withCost(2),
);

const additiveSelection = selection.filter(
  ({ measure }) =>
    measure.kind === 'field' && measure.label !== null && isAdditiveLabel(measure.label),
);

const PREPOSITION = 'for|from|in|by|on|up|since|before|after|between|this|last';

/** "sales for North". With one matching row, the sum is also what a lookup would return. */
const additiveNoun = choice(
  pattern`${additiveSelection} ${startingWith(PREPOSITION, rowFilter)}`
    .map((parts) => toQuery(...parts))
    .withCost(1),
  pattern`${textEquality} 's ${additiveSelection} ${trailingFilter}`
    .map(([found, measure, filter]) => restrict(toQuery(measure, filter), applyToImplicit(found)))
    .withCost(2),
);

const namedActor = choice(explicitTest, textEquality.map(applyToImplicit));
const actor = choice(
  phrase('i|we').map(() => undefined),
  namedActor,
);

const CAME_IN = `is [there]|was|went|came in|has come in|(was|has been|is) (${ACTION})`;

/** "how much did Ann spend in March". */
const howMuch = choice(
  pattern`how (much|far) ${optional(selection)} (did|do|does|have|has|was|is) ${actor} ${ACTION} [in total|altogether|so far|between them] ${trailingFilter}`.map(
    ([found = { measure: IMPLICIT_MEASURE }, restriction, filter]) =>
      restrict(toQuery(found, filter), restriction),
  ),
  pattern`how many ${additiveSelection} (did|do|does|have|has) ${actor} ${ACTION} [in total|altogether|so far|between them] ${trailingFilter}`.map(
    ([found, restriction, filter]) =>
      found.measure.kind === 'field' && found.measure.label && isUnitLabel(found.measure.label)
        ? restrict(toQuery(found, filter), restriction)
        : null,
  ),
  wrapped`how much [money] ${CAME_IN} ${choice(rowFilter, namedActor)}`
    .map((filter) => toQuery({ measure: IMPLICIT_MEASURE }, filter))
    .withCost(4),
);

/** "multiply B by C and add it all up". */
function sumRows(input: Value): Value | null {
  const isPerRow = input.kind === 'calculation' && input.operands.length > 0;
  return isPerRow ? createAggregate('SUM', { values: [input], condition: undefined }) : null;
}

export const sums: Category = {
  operands: [choice(addition, additiveNoun, howMuch).map((found) => createAggregate('SUM', found))],
  steps: [
    phrase(`(add|sum|total) (it|them|those|results|everything) [all] [up|together]
      |[all] (added up|summed|totalled)`).map(() => sumRows),
  ],
};
