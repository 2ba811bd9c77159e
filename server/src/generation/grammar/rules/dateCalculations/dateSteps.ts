import { choice } from '../../parser/combinators.ts';
import { wrapped } from '../../parser/pattern.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getValueType } from '../../semantics/resolveField.ts';
import { getLabelText } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { deferValue } from '../../semantics/templates.ts';
import type { Step, Value, ValueType } from '../../semantics/values.ts';
import { restrictStep, source } from '../operations.ts';

export const WORKDAYS =
  '[net] (working|business|work|week|school) (day|days)|workday|workdays|weekday|weekdays';

/** "The month number in A2" and "the ID in A2" hold no date serial. */
const NON_DATE_LABELS = /\b(name|number|id|code|sku|ref|reference|text|string)$/;

/** "20240315", "1430", "2024-Q1", "INV-2024". */
const NON_DATE_SAMPLE = /^\d+(\.\d+)?$|Q\d|^[A-Z]{2,}-?\d/;

type MomentType = 'date' | 'time';

/** Gives a field the role of a date or time, and rejects one whose noun names an amount. */
export function toMoment(input: Value, scope: Scope, type: MomentType = 'date'): Value {
  const moment = input.kind === 'field' ? { ...input, type } : input;
  assertValid(
    ['date', 'time', 'unknown'].includes(getValueType(moment, scope)) &&
      !NON_DATE_LABELS.test(getLabelText(moment, scope)),
    'neither a date nor a time',
  );
  assertValid(
    input.kind === 'calculation' ||
      !scope.reading.getFacts('sample').some(({ text }) => NON_DATE_SAMPLE.test(text)),
    'a sample that is neither a date nor a time',
  );
  return moment;
}

export function createDateStep(
  resultType: ValueType,
  build: (date: Value, scope: Scope) => Value,
): Step {
  return restrictStep(['date', 'time'], (input) =>
    deferValue(resultType, [input], (scope) => build(toMoment(input, scope), scope)),
  );
}

/** A value that can be a date or a time. */
export const moment = choice(source, wrapped`date (of|from) ${source}`.withCost(1)).filter(
  (found) =>
    found.kind === 'field' ||
    found.kind === 'implicit' ||
    (found.kind === 'calculation' && ['date', 'time', 'unknown'].includes(found.type)),
);

export const UNITS_PER_DAY = { day: 1, hour: 24, minute: 1440, second: 86_400 };
