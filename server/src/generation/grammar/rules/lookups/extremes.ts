import { choice, optional } from '../../parser/combinators.ts';
import { pattern } from '../../parser/pattern.ts';
import { phraseTable } from '../../parser/phrase.ts';
import { createLookup } from '../../semantics/compileLookup.ts';
import {
  allowArrays,
  applyOperator,
  callFunction,
  compileValue,
} from '../../semantics/compileValue.ts';
import { compare, type Condition, join } from '../../semantics/conditions.ts';
import { createLabel } from '../../semantics/labels.ts';
import { toColumnScope } from '../../semantics/rangeScope.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getValueType, resolveField } from '../../semantics/resolveField.ts';
import type { Scope } from '../../semantics/scope.ts';
import {
  createImplicitField,
  createNamedField,
  createScalar,
  type Field,
  type Value,
} from '../../semantics/values.ts';
import { createAggregate, EARLIEST, HIGHEST, LATEST, LOWEST } from '../aggregates.ts';
import { dateVerb, isDateOf } from '../conditions/datedTests.ts';
import { rangeField } from '../fields.ts';
import { key } from '../keys.ts';
import { ordinal } from '../numbers.ts';
import { createRanked } from '../statistics.ts';
import { inferDate } from './lookups.ts';
import { NO_SUBJECT } from './resultColumns.ts';

/** The row in which `measure` is highest or lowest. */
export interface Extreme {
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

export function lookUpExtreme(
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
export const dateDirection = phraseTable({ MAX: LATEST, MIN: EARLIEST });
export const DATE = createImplicitField('date');
const NUMBER = createImplicitField('number');

export function toNearest([found, range]: [Value, Field]): Extreme {
  return {
    name: 'MIN',
    measure: allowArrays(
      callFunction('number', 'ABS', [applyOperator('number', '-', range, found)]),
    ),
  };
}

/** "the highest score in C". */
export const statedExtreme = choice<Extreme>(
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
export const impliedExtreme = choice<Extreme>(
  pattern`${rank} ${direction} [paid|scoring|selling|priced|earning|rated|performing]`.map(
    ([position, name]) => ({ name, measure: NUMBER, rank: position }),
  ),
  dateDirection.map((name) => ({ name, measure: DATE })),
  phraseTable({ MAX: 'oldest', MIN: 'youngest' }).map((name) => ({
    name,
    measure: createNamedField(createLabel('age')),
  })),
);

export const anyExtreme = choice(
  statedExtreme,
  impliedExtreme.withCost(1),
  phraseTable({ MAX: 'most recently', MIN: 'earliest' }).map((name): Extreme => ({
    name,
    measure: DATE,
  })),
);

/** "was hired first", "ends soonest". */
export const datedExtreme =
  pattern`[is|was] ${dateVerb} ${phraseTable({ MAX: 'most recently|latest|last', MIN: 'earliest|soonest|first' })}`.map(
    ([verb, name]): Extreme => ({ name, measure: inferDate(verb), verb }),
  );
