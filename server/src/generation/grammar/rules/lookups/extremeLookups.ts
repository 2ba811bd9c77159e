import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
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
import { findField, getValueType } from '../../semantics/resolveField.ts';
import {
  createImplicitField,
  createNamedField,
  createScalar,
  type Field,
  type Value,
} from '../../semantics/values.ts';
import { isEntityLabel, isMoneyLabel, isNameLabel } from '../../vocabulary/nouns.ts';
import { createAggregate, EARLIEST, HIGHEST, LATEST, LOWEST } from '../aggregates.ts';
import { applyToImplicit } from '../conditions/predicates.ts';
import { textEquality } from '../equalities.ts';
import { rangeField } from '../fields.ts';
import { key } from '../keys.ts';
import { label } from '../labels.ts';
import { type Category, rowFilter } from '../nonterminals.ts';
import { ordinal, unit } from '../numbers.ts';
import { rowNoun } from '../rowFilters.ts';
import { createRanked } from '../statistics.ts';
import { PERSON } from './lookups.ts';
import { NO_SUBJECT, singularField } from './resultColumns.ts';

/** The row in which `measure` is highest or lowest. */
interface Extreme {
  name: 'MAX' | 'MIN';
  measure: Value;
  /** 2 for "second highest". */
  rank?: number;
  /** True for "latest" and "earliest", which say nothing about a column of numbers. */
  needsDates?: boolean;
}

function lookUpExtreme(
  result: Value,
  { name, measure, rank = 1, needsDates }: Extreme,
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
    scope.reading.addNote('first_match');
    return compileValue(lookup, scope);
  });
}

const rank = optional(ordinal);
const direction = phraseTable({
  MAX: `${HIGHEST}|most|longest`,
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
  wrapped`[hired|added|opened|joined|ordered] ${phraseTable({ MAX: 'most recently', MIN: 'earliest' })}`.map(
    (name): Extreme => ({ name, measure: DATE }),
  ),
);

const HAS = `with|has|had|have|got|having|where|(that|who|which) (has|had|got|is)
  |is|was|took|scored|sold|made|earns|earned|gave|spent|costs|next to|[sits|is] (above|over)|for|of|on|from`;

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

const question = choice(
  pattern`[which|what] ${resultField} ${rowOwner} ${HAS} ${statedExtreme} ${filter}`.map(
    ([result, , found, condition]) => lookUpExtreme(result, found, condition),
  ),
  pattern`(which|what) ${resultField} ${filter} ${HAS} ${anyExtreme} ${filter}`
    .map((parts) => lookUpBetween(...parts))
    .withCost(1),
  pattern`who ${filter} ${HAS} ${anyExtreme} ${optional(rowNoun)} ${filter}`.map(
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
  pattern`${impliedExtreme} ${kindOfRow} ${namingField} ${filter}`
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
