import { choice, optional } from '../../parser/combinators.ts';
import { pattern, startingWith, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { getFieldType } from '../../semantics/bindings.ts';
import { createLookup } from '../../semantics/compileLookup.ts';
import {
  allowArrays,
  applyOperator,
  callFunction,
  compileValue,
} from '../../semantics/compileValue.ts';
import { compare, type Condition, join, joinOptional } from '../../semantics/conditions.ts';
import { createLabel } from '../../semantics/labels.ts';
import { toColumnScope } from '../../semantics/rangeScope.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { findField, getValueType, resolveField } from '../../semantics/resolveField.ts';
import type { Scope } from '../../semantics/scope.ts';
import {
  createImplicitField,
  createNamedField,
  createScalar,
  type Field,
  type Value,
} from '../../semantics/values.ts';
import { isEntityLabel, isMoneyLabel, isNameLabel, isPersonLabel } from '../../vocabulary/nouns.ts';
import { createAggregate, EARLIEST, HIGHEST, LATEST, LOWEST } from '../aggregates.ts';
import { dateVerb, isDateOf } from '../conditions/datedTests.ts';
import { applyToImplicit } from '../conditions/predicates.ts';
import { textEquality } from '../equalities.ts';
import { rangeField } from '../fields.ts';
import { key } from '../keys.ts';
import { freeLabel, label } from '../labels.ts';
import { type Category, rowFilter } from '../nonterminals.ts';
import { ordinal, unit } from '../numbers.ts';
import { rowNoun } from '../rowFilters.ts';
import { createRanked } from '../statistics.ts';
import { inferDate, PERSON } from './lookups.ts';
import { MATCHING, NO_SUBJECT, RETURN, singularField } from './resultColumns.ts';

/** The row in which `measure` is highest or lowest. */
interface Extreme {
  name: 'MAX' | 'MIN';
  measure: Value;
  /** 2 for "second highest". */
  rank?: number;
  /** True for "latest" and "earliest", which say nothing about a column of numbers. */
  needsDates?: boolean;
  /** The event whose dates `measure` must hold: "hired". */
  verb?: string;
}

function holdsDatesOf(verb: string, measure: Value, scope: Scope): boolean {
  const { label: name } = resolveField(measure, toColumnScope(scope));
  return name !== null && (isDateOf(verb, name) || name.words.join() === 'date');
}

function lookUpExtreme(
  result: Value,
  { name, measure, rank = 1, needsDates, verb }: Extreme,
  filter?: Condition,
): Value {
  const subject: Value = measure.kind === 'field' ? { ...measure, type: 'number' } : NO_SUBJECT;
  const query = { values: [measure], condition: filter, subject };
  const best =
    rank === 1
      ? createAggregate(name, query)
      : createRanked(name === 'MAX' ? 'LARGE' : 'SMALL', query, rank);
  const condition = join('and', [filter ?? [], compare(measure, '=', best)].flat());
  const lookup = createLookup({ query: { values: [result], condition, subject } });

  return createScalar(lookup.type, (scope) => {
    assertValid(
      !needsDates || getValueType(measure, toColumnScope(scope)) === 'date',
      'latest without dates',
    );
    assertValid(!verb || holdsDatesOf(verb, measure, scope), 'dates of another event');
    scope.reading.addNote('first_match');
    return compileValue(lookup, scope);
  });
}

const rank = optional(ordinal);
const direction = phraseTable({
  MAX: `${HIGHEST}|most|longest|furthest|farthest`,
  MIN: `${LOWEST}|least|fewest|shortest`,
});
const dateDirection = phraseTable({ MAX: LATEST, MIN: EARLIEST });
const DATE = createImplicitField('date');
const NUMBER = createImplicitField('number');

function toNearest([found, range]: [Value, Field]): Extreme {
  return {
    name: 'MIN',
    measure: allowArrays(
      callFunction('number', 'ABS', [applyOperator('number', '-', range, found)]),
    ),
  };
}

/** "the highest score in C". */
const statedExtreme = choice<Extreme>(
  pattern`${rank} ${direction} [in|value in|number of] ${rangeField}`.map(
    ([position, name, measure]) => ({ name, measure, rank: position }),
  ),
  pattern`${dateDirection} ${rangeField}`.map(([name, measure]) => ({
    name,
    measure,
    needsDates: true,
  })),
  pattern`${rank} ${direction} \( ${rangeField} \)`.map(([position, name, measure]) => ({
    name,
    measure,
    rank: position,
  })),
  pattern`${rangeField} is ${direction}`.map(([measure, name]) => ({ name, measure })),
  pattern`${rangeField} [that|which] [is] (closest|nearest|most near) to ${key}`.map(
    ([range, { value }]) => toNearest([value, range]),
  ),
  pattern`(closest|nearest) ${rangeField} to ${key}`.map(([range, { value }]) =>
    toNearest([value, range]),
  ),
);

/** "cheapest", "best paid": the only declared column of numbers is the measure. */
const impliedExtreme = choice<Extreme>(
  pattern`${rank} ${direction} [paid|scoring|selling|priced|earning|rated|performing]`.map(
    ([position, name]) => ({ name, measure: NUMBER, rank: position }),
  ),
  dateDirection.map((name) => ({ name, measure: DATE })),
  phraseTable({ MAX: 'oldest', MIN: 'youngest' }).map((name) => ({
    name,
    measure: createNamedField(createLabel('age')),
  })),
);

const anyExtreme = choice(
  statedExtreme,
  impliedExtreme.withCost(1),
  phraseTable({ MAX: 'most recently', MIN: 'earliest' }).map((name): Extreme => ({
    name,
    measure: DATE,
  })),
);

/** "was hired first", "ends soonest". */
const datedExtreme =
  pattern`[is|was] ${dateVerb} ${phraseTable({ MAX: 'most recently|latest|last', MIN: 'earliest|soonest|first' })}`.map(
    ([verb, name]): Extreme => ({ name, measure: inferDate(verb), verb }),
  );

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
