import { assertValid } from '../../semantics/Reading.ts';
import { resolveField } from '../../semantics/resolveField.ts';
import { findRole, getLabelText } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeNumber, deferValue } from '../../semantics/templates.ts';
import { withTrait } from '../../semantics/traits.ts';
import { type Calculation, isField, type Value } from '../../semantics/values.ts';
import { TODAY } from '../dates.ts';
import { toMoment, UNITS_PER_DAY } from './dateSteps.ts';
import { callWithHolidays } from './holidays.ts';

export const START_LABELS =
  /\b(start|started|begin|in|order|ordered|hire|hired|opened|created|arrival|check-in|clock-in|birth|invoice|issue|joined)\b/;
export const END_LABELS =
  /\b(end|ended|finish|finished|out|delivery|delivered|ship|shipped|closed|resolved|departure|check-out|clock-out|paid|leaving|completed|return)\b/;

const RECURRING_LABELS = /\b(birthday|anniversary)\b/;

type TimeUnit = 'hour' | 'minute' | 'second';

export type IntervalUnit = TimeUnit | 'day' | 'workday' | 'week' | 'fullWeek' | 'month' | 'year';

export interface Interval {
  start: Value;
  end: Value;
  /** False after "between", which does not say which end comes first. */
  isOrdered: boolean;
}

export function createInterval(start: Value, end: Value = TODAY): Interval {
  return { start, end, isOrdered: true };
}

function getColumnIndex(input: Value, scope: Scope): number {
  return isField(input) ? resolveField(input, scope).area.firstColumn : NaN;
}

/** Nouns order the ends, or else a start usually stands to the left of its end. */
function orderInterval(interval: Interval, scope: Scope): Interval {
  const { start, end } = interval;
  const isStated = scope.reading.takeOption('endMinusStart');
  if (interval.isOrdered) return interval;

  const [firstLabel, secondLabel] = [getLabelText(start, scope), getLabelText(end, scope)];
  const isLeftToRight = getColumnIndex(start, scope) <= getColumnIndex(end, scope);
  const suggestsReversal = !START_LABELS.test(firstLabel) && START_LABELS.test(secondLabel);
  // "The ship date in C and the arrival in D": nouns alone do not outweigh the columns.
  if (suggestsReversal && END_LABELS.test(firstLabel) && !isLeftToRight)
    return createInterval(end, start);

  const isOrdered =
    isStated ||
    START_LABELS.test(firstLabel) ||
    (isLeftToRight && !suggestsReversal && !/^end\b/.test(firstLabel));
  return { ...interval, isOrdered };
}

function includesBothDays({ reading }: Scope): boolean {
  return reading.takeOption('inclusive') || reading.takeOption('countsBothDays');
}

function countDays({ start, end, isOrdered }: Interval, scope: Scope): Value {
  const { reading } = scope;
  const days =
    reading.dialect.target === 'numbers'
      ? computeNumber`DAYS(${end},${start})`
      : computeNumber`${end}-${start}`;
  const isSigned = !reading.takeOption('positive') && isOrdered;
  if (isSigned) reading.takeOption('signed');

  const count = isSigned ? days : computeNumber`ABS(${days})`;
  if (includesBothDays(scope)) return computeNumber`${count}+1`;

  reading.takeOption('countsOneEnd');
  return count;
}

function countWorkdays({ start, end }: Interval, scope: Scope): Value {
  if (!includesBothDays(scope)) scope.reading.addNote('workdays_include_both_ends');
  return callWithHolidays('NETWORKDAYS', [start, end], scope);
}

/** The minutes since midnight of a time literal, or NaN for any other value. */
function getMinuteOfDay(time: Value): number {
  const [hour, minute] = time.kind === 'calculation' && time.type === 'time' ? time.operands : [];
  return hour?.kind === 'number' && minute?.kind === 'number'
    ? hour.value * 60 + minute.value
    : NaN;
}

function crossesMidnight({ start, end }: Interval): boolean {
  const isReversed = getMinuteOfDay(end) < getMinuteOfDay(start);
  // "9:00 to 5:00" can end in the afternoon.
  assertValid(!isReversed || getMinuteOfDay(start) >= 13 * 60, 'an end on a 12-hour clock');
  return isReversed;
}

function countTime(unit: TimeUnit, interval: Interval, scope: Scope): Value {
  const { start, end } = interval;
  assertValid(start !== TODAY && end !== TODAY, 'TODAY has no time of day');

  // A break can be in minutes, in hours or a time, so only the breakMinutes role may read it.
  const mentionsBreak = scope.reading
    .getFacts('mention')
    .some(({ label }) => /\b(break|lunch)( minute| time)?$/.test(label?.words.join(' ') ?? ''));
  assertValid(!mentionsBreak, 'a break in an unknown unit');

  const unitsPerDay = UNITS_PER_DAY[unit];
  const elapsed = computeNumber`(${end}-${start})*${unitsPerDay}`;
  const isOvernight = scope.reading.takeOption('overnight') || crossesMidnight(interval);
  if (!isOvernight) scope.reading.takeOption('sameDay');

  const total = isOvernight ? computeNumber`MOD(${elapsed},${unitsPerDay})` : elapsed;
  const breakMinutes =
    unit === 'second' ? null : findRole('breakMinutes', /^(break|lunch) minute$/, scope);
  if (!breakMinutes) return total;
  return unit === 'hour'
    ? computeNumber`${total}-${breakMinutes}/60`
    : computeNumber`${total}-${breakMinutes}`;
}

function countCompletePeriods(
  unit: 'month' | 'year',
  { start, end }: Interval,
  { reading }: Scope,
): Value {
  if (!reading.takeOption('wholeUnits')) reading.addNote('counts_complete_periods');
  return computeNumber`DATEDIF(${start},${end},${unit === 'year' ? 'Y' : 'M'})`;
}

function measure(unit: IntervalUnit, stated: Interval, scope: Scope): Value {
  const { start, end, isOrdered } = orderInterval(stated, scope);
  // A guest arrives before departing, and a flight departs before arriving.
  const isJourney =
    /\barrival\b/.test(getLabelText(start, scope)) &&
    getColumnIndex(start, scope) > getColumnIndex(end, scope);
  assertValid(!isJourney, 'an arrival that may be the end of the interval');

  const isRecurring =
    RECURRING_LABELS.test(getLabelText(end, scope)) ||
    /^last (birthday|anniversary)/.test(getLabelText(start, scope));
  assertValid(!isRecurring, 'an interval to a date that recurs each year');

  const type = unit === 'hour' || unit === 'minute' || unit === 'second' ? 'time' : 'date';
  const interval = {
    start: toMoment(start, scope, type),
    end: toMoment(end, scope, type),
    isOrdered,
  };

  if (unit === 'day' && !scope.reading.takeOption('skipsWeekends'))
    return countDays(interval, scope);
  if (unit === 'week' || unit === 'fullWeek') {
    const weeks = computeNumber`${countDays(interval, scope)}/7`;
    return scope.reading.takeOption('wholeUnits') || unit === 'fullWeek'
      ? computeNumber`INT(${weeks})`
      : weeks;
  }

  assertValid(isOrdered || end === TODAY, 'an interval whose start is unknown');
  if (unit === 'day' || unit === 'workday') return countWorkdays(interval, scope);
  if (unit === 'month' || unit === 'year') return countCompletePeriods(unit, interval, scope);
  return countTime(unit, interval, scope);
}

/** `interval` is a function if its ends are found by their roles, once all clauses are known. */
export function measureInterval(
  unit: IntervalUnit,
  interval: Interval | ((scope: Scope) => Interval),
): Calculation {
  const count =
    typeof interval === 'function'
      ? deferValue('number', [], (scope) => measure(unit, interval(scope), scope))
      : deferValue('number', [interval.start, interval.end], (scope) =>
          measure(unit, interval, scope),
        );
  // Complete months and years have no fraction left to round or to show.
  return ['fullWeek', 'month', 'year'].includes(unit) ? withTrait(count, 'roundedDown') : count;
}
