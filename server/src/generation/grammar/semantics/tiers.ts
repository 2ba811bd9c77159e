import {
  compare,
  type Comparison,
  type Condition,
  getMembers,
  joinOptional,
} from './conditions.ts';
import { assertUnambiguous } from './Reading.ts';
import { isSameSubject } from './resolveCondition.ts';
import type { Scope } from './scope.ts';
import type { Value } from './values.ts';

export interface Tier {
  /** Null for a tier that takes whatever the earlier ones leave. */
  condition: Condition | null;
  result: Value;
}

interface Bound {
  /** An excluded bound is moved inwards by EPSILON, so that bounds compare as plain numbers. */
  position: number;
  comparison?: Comparison;
}

interface Interval {
  subject: Value;
  /** Positions with different origins, such as a date and "30 days ago", cannot be compared. */
  origin: string;
  low: Bound;
  high: Bound;
}

const EPSILON = 1e-6;
const SHIFTS = { '>': EPSILON, '<': -EPSILON, '>=': 0, '<=': 0, '=': 0 };

function getPosition(operand: Value): { origin: string; value: number } | null {
  if (operand.kind === 'number') return { origin: 'number', value: operand.value };

  const position = operand.kind === 'calculation' ? operand.position : undefined;
  return position ? { origin: position.origin, value: position.dayCount } : null;
}

function toInterval(condition: Condition | null, scope: Scope): Interval | null {
  let interval: Interval | null = null;

  for (const comparison of condition ? getMembers(condition, 'and') : []) {
    if (comparison.kind !== 'comparison' || comparison.operator === '<>') return null;

    const { subject, operator, operand } = comparison;
    const position = getPosition(operand);
    if (!position) return null;

    interval ??= {
      subject,
      origin: position.origin,
      low: { position: -Infinity },
      high: { position: Infinity },
    };
    if (position.origin !== interval.origin || !isSameSubject(subject, interval.subject, scope))
      return null;

    const bound = { position: position.value + SHIFTS[operator], comparison };
    if (!operator.startsWith('<')) interval.low = bound;
    if (!operator.startsWith('>')) interval.high = bound;
  }
  return interval;
}

function isOnSameScale(first: Interval, second: Interval, scope: Scope): boolean {
  return first.origin === second.origin && isSameSubject(first.subject, second.subject, scope);
}

function isBounded({ low, high }: Interval): boolean {
  return (
    Number.isFinite(low.position) && Number.isFinite(high.position) && low.position < high.position
  );
}

/** True if `outer`, tested first, would leave nothing or only a shared bound for `inner` to decide. */
export function isWithinInterval(inner: Condition, outer: Condition, scope: Scope): boolean {
  const [innerInterval, outerInterval] = [toInterval(inner, scope), toInterval(outer, scope)];
  if (!innerInterval || !outerInterval || !isOnSameScale(innerInterval, outerInterval, scope))
    return false;

  const { low, high } = innerInterval;
  const sharesOnlyBound =
    low.position === outerInterval.high.position || high.position === outerInterval.low.position;
  if (sharesOnlyBound && isBounded(outerInterval)) {
    // "0 to 10" and "10 to 20" both claim 10, but "10 or more" claims it explicitly.
    assertUnambiguous(!isBounded(innerInterval), 'two tiers share a bound');
    return true;
  }
  return low.position >= outerInterval.low.position && high.position <= outerInterval.high.position;
}

/** "1 to 9" before "10 or more" is meant to cover 9.5 as well. */
function closeGap(interval: Interval, intervals: Interval[]): Interval {
  const { high, subject } = interval;
  const limit = high.comparison?.operator === '<=' ? high.comparison.operand : null;
  if (limit?.kind !== 'number') return interval;

  const maxGap = limit.isPercent || !Number.isInteger(limit.value) ? 0.1 : 1;
  const unit = limit.isPercent ? 0.01 : maxGap;
  const next = intervals.find(
    ({ low }) =>
      low.comparison?.operator === '>=' &&
      low.position > high.position &&
      low.position - high.position <= unit + EPSILON,
  );
  if (!next?.low.comparison) return interval;

  const comparison = compare(subject, '<', next.low.comparison.operand);
  return { ...interval, high: { position: next.low.position - EPSILON, comparison } };
}

/** Drops the bounds that earlier tiers have already decided, if the last tiers share one scale. */
export function simplifyTiers(tiers: Tier[], scope: Scope): Tier[] {
  const tierIntervals = tiers.map(({ condition }) => toInterval(condition, scope));
  const firstIndex = tierIntervals.findIndex((interval) => interval !== null);
  const intervals = tierIntervals.slice(firstIndex);
  const [first] = intervals;
  if (!first || !intervals.every((interval) => interval !== null)) return tiers;
  if (!intervals.every((interval) => isOnSameScale(interval, first, scope))) return tiers;

  let [remainingLow, remainingHigh] = [-Infinity, Infinity];
  return tiers.map((tier, index): Tier => {
    const interval = intervals[index - firstIndex];
    if (!interval) return tier;

    const { low, high } = closeGap(interval, intervals);
    const needsLow = low.position > remainingLow + EPSILON / 2;
    const needsHigh = high.position < remainingHigh - EPSILON / 2;
    if (!needsLow) remainingLow = Math.max(remainingLow, high.position + EPSILON);
    if (!needsHigh) remainingHigh = Math.min(remainingHigh, low.position - EPSILON);

    // An equality is both bounds of its interval.
    const bounds = new Set([
      needsLow ? low.comparison : undefined,
      needsHigh ? high.comparison : undefined,
    ]);
    return { condition: joinOptional([...bounds]) ?? null, result: tier.result };
  });
}
