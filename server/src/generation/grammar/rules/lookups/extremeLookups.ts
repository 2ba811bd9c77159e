import { choice, optional } from '../../parser/combinators.ts';
import { pattern, startingWith, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { getFieldType } from '../../semantics/bindings.ts';
import { compileValue } from '../../semantics/compileValue.ts';
import { type Condition, joinOptional } from '../../semantics/conditions.ts';
import { toColumnScope } from '../../semantics/rangeScope.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { findField } from '../../semantics/resolveField.ts';
import {
  createImplicitField,
  createNamedField,
  createScalar,
  type Field,
  type Value,
} from '../../semantics/values.ts';
import { isEntityLabel, isMoneyLabel, isNameLabel, isPersonLabel } from '../../vocabulary/nouns.ts';
import { createAggregate } from '../aggregates.ts';
import { applyToImplicit } from '../conditions/predicates.ts';
import { textEquality } from '../equalities.ts';
import { rangeField } from '../fields.ts';
import { key } from '../keys.ts';
import { freeLabel, label } from '../labels.ts';
import { type Category, rowFilter } from '../nonterminals.ts';
import { unit } from '../numbers.ts';
import { rowNoun } from '../rowFilters.ts';
import {
  anyExtreme,
  DATE,
  datedExtreme,
  dateDirection,
  type Extreme,
  impliedExtreme,
  lookUpExtreme,
  statedExtreme,
  toNearest,
} from './extremes.ts';
import { PERSON } from './lookups.ts';
import { MATCHING, RETURN, singularField } from './resultColumns.ts';

const HAS = `with|has|had|have|got|having|where|(that|who|which) (has|had|got|is)
  |is|was|(took|takes|cost|costs) [us|me]|scored|sold|sells|made|earns|earned|gave|spent|brought [in]
  |paid|owes|worked|drove|ran|won|raised|donated|ordered|bought|logged|billed
  |next to|[sits|is] (above|over)|for|of|on|from`;

const filter = optional(wrapped`[,] ${rowFilter}`);

const resultField = choice(
  singularField,
  pattern`${singularField.filter(({ area }) => area === null)} \( [headers|names|labels] ${rangeField} \)`.map(
    ([{ label: name }, { area }]): Field => ({ kind: 'field', label: name, area }),
  ),
);

/** "the cheapest product" is a name if products have a column, and otherwise the price itself. */
function describeExtreme([found, noun, condition]: [Extreme, Field, Condition | undefined]): Value {
  return createScalar('unknown', (scope) => {
    const placed = noun.area ? noun : noun.label && findField(noun.label, toColumnScope(scope));
    const named = placed && getFieldType(placed) !== 'number' && placed;
    const hasNames = scope.reading
      .getFacts('declaration')
      .some((fact) => fact.label && isNameLabel(fact.label));
    const query = { values: [found.measure], condition };
    assertValid(named || hasNames || found.rank === undefined, 'a rank without names');
    return compileValue(
      named || hasNames
        ? lookUpExtreme(named || PERSON, found, condition)
        : createAggregate(found.name, query),
      scope,
    );
  });
}

const namingField = choice(singularField, label.map(createNamedField)).filter(
  ({ label: name }) =>
    name !== null && !name.isPlural && (isEntityLabel(name) || isNameLabel(name)),
);

const rowOwner = optional(wrapped`(of|for|from|in|on) ${rowNoun}`);

/** The condition can stand before or after the extreme, but not on both sides. */
function lookUpBetween(
  result: Value,
  before: Condition | undefined,
  found: Extreme,
  following: Condition | undefined,
): Value | null {
  return before && following ? null : lookUpExtreme(result, found, before ?? following);
}

const performer = choice(rowNoun, phrase('scorer|earner|seller|spender|performer'));

const namedResult = choice(
  wrapped`[,|.] [and] [then] (${RETURN}) ${MATCHING} ${singularField} [next to it|(from|in|on) (that|same) row]`,
  wrapped`[,|.] [and] (tell|show) me (which|what) ${singularField} (it is|that is|has it)`,
);

/** "I want the name from A, not the number". */
const restatedPerson =
  pattern`${startingWith(',|.', namedResult)} ${optional(wrapped`[,] not ${freeLabel}`)}`
    .map(([result]) => result)
    .filter(({ label: name }) => name !== null && isPersonLabel(name));

const question = choice(
  pattern`[[on|in] (which|what)|who (is|was)] ${resultField} ${rowOwner} ${HAS} ${statedExtreme} ${filter}`.map(
    ([result, , found, condition]) => lookUpExtreme(result, found, condition),
  ),
  pattern`(which|what) ${resultField} ${filter} ${HAS} ${anyExtreme} ${filter}`
    .map((parts) => lookUpBetween(...parts))
    .withCost(1),
  pattern`(which|what) ${resultField} did (i|we) (do|score|get|spend|sell) ${anyExtreme} (in|on|at|of)`.map(
    (parts) => lookUpExtreme(...parts),
  ),
  pattern`[which|what] ${resultField} ${optional(wrapped`whose ${freeLabel}`)} [that|who] ${datedExtreme}`
    .map(([result, , found]) => lookUpExtreme(result, found))
    .withCost(1),
  wrapped`who ${datedExtreme}`.map((found) => lookUpExtreme(PERSON, found)),
  pattern`who ${filter} ${HAS} ${anyExtreme} ${optional(performer)} ${filter} ${restatedPerson}`.map(
    ([before, found, , following, result]) => lookUpBetween(result, before, found, following),
  ),
  pattern`when (is|was) ${statedExtreme} ${filter}`.map((parts) =>
    lookUpExtreme(createImplicitField('date'), ...parts),
  ),
  pattern`(find|look up|locate) ${statedExtreme} ${filter} ${startingWith(',|.|and', namedResult)}`.map(
    ([found, condition, result]) => lookUpExtreme(result, found, condition),
  ),
  pattern`who ${filter} ${HAS} ${anyExtreme} ${optional(performer)} ${filter}`.map(
    ([before, found, , following]) => lookUpBetween(PERSON, before, found, following),
  ),
);

const extremeNoun = choice<unknown>(
  label.filter((name) => isEntityLabel(name) || isMoneyLabel(name)).withCost(2),
  phrase('one'),
);
const kindOfRow = optional(textEquality.map(applyToImplicit).withCost(2));
const dateColumn = optional(wrapped`[going|based] (by|on) ${rangeField}`);

/** "the name of the cheapest product", "the amount of Birch's newest invoice". */
const superlative = choice(
  pattern`${resultField} (of|for) ${impliedExtreme} ${extremeNoun} ${filter}`
    .map(([result, found, , condition]) => lookUpExtreme(result, found, condition))
    .withCost(2),
  pattern`${impliedExtreme} ${kindOfRow} ${namingField} [called] ${filter}`
    .map(([found, kind, noun, condition]) =>
      describeExtreme([found, noun, joinOptional([kind, condition])]),
    )
    .withCost(2),
  pattern`${resultField} (of|for|on|from) ${textEquality} 's ${dateDirection} ${label} ${dateColumn}`.map(
    ([result, owner, name, , measure = DATE]) =>
      lookUpExtreme(result, { name, measure }, applyToImplicit(owner)),
  ),
  pattern`${dateDirection} ${singularField} ${rowFilter}`
    .map(([name, result, condition]) => lookUpExtreme(result, { name, measure: DATE }, condition))
    .withCost(4),
);

const nearest = choice(
  pattern`${resultField} (of|for) ${rowNoun} (closest|nearest) to ${key} ${optional(unit)} in ${rangeField}`.map(
    ([result, , { value }, , range]) => lookUpExtreme(result, toNearest([value, range])),
  ),
  pattern`${rangeField} [that|which] [is] (closest|nearest|most near) to ${key}`.map(
    ([range, { value }]) => lookUpExtreme(range, toNearest([value, range])),
  ),
  pattern`(closest|nearest) [value|number] to ${key} in ${rangeField}`.map(([{ value }, range]) =>
    lookUpExtreme(range, toNearest([value, range])),
  ),
);

export const extremeLookups: Category = { operands: [question, superlative, nearest] };
