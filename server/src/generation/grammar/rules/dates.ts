import { createCall } from '../../../formula/syntax/builders.ts';
import { choice, token } from '../parser/combinators.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase } from '../parser/phrase.ts';
import { applyOperator, callFunction } from '../semantics/compileValue.ts';
import {
  type Calculation,
  createNumberLiteral,
  createScalar,
  createTextLiteral,
  type Value,
} from '../semantics/values.ts';
import { isValidDate } from '../tokens/lexers.ts';
import { CALENDAR_WORDS, MONTH_NAMES, WEEKDAY_NAMES } from '../vocabulary/cellTexts.ts';
import { integer, ordinal } from './numbers.ts';

const MILLISECONDS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

export const TODAY: Calculation = {
  ...createScalar('date', () => createCall('TODAY')),
  position: { origin: 'today', dayCount: 0 },
};

/** A `month` past 12 falls in the following year. */
export function createDate(year: number, month: number, day: number): Calculation {
  const date = new Date(Date.UTC(year, month - 1, day));
  const parts = [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
  return {
    ...callFunction('date', 'DATE', parts.map(createNumberLiteral)),
    position: { origin: 'epoch', dayCount: date.getTime() / MILLISECONDS_PER_DAY },
  };
}

export function addDays(date: Value, dayCount: number): Value {
  if (dayCount === 0) return date;

  const sum = applyOperator(
    'date',
    dayCount > 0 ? '+' : '-',
    date,
    createNumberLiteral(Math.abs(dayCount)),
  );
  return date === TODAY ? { ...sum, position: { origin: 'today', dayCount } } : sum;
}

/** "30 days" or "6 months". */
export interface Duration {
  unit: 'day' | 'month';
  count: number;
}

const count = choice(
  integer,
  phrase('a').map(() => 1),
);

export const duration = choice<Duration>(
  wrapped`${count} (day|days)`.map((days) => ({ unit: 'day', count: days })),
  wrapped`${count} (week|weeks)`.map((weeks) => ({ unit: 'day', count: weeks * DAYS_PER_WEEK })),
  wrapped`${count} (month|months)`.map((months) => ({ unit: 'month', count: months })),
  wrapped`${count} (year|years|yrs)`.map((years) => ({
    unit: 'month',
    count: years * MONTHS_PER_YEAR,
  })),
);

export function shiftDate(date: Value, { unit, count: unitCount }: Duration, sign: 1 | -1): Value {
  if (unit === 'day') return addDays(date, sign * unitCount);

  const shifted = callFunction('date', 'EDATE', [date, createNumberLiteral(sign * unitCount)]);
  const dayCount = (sign * unitCount * 365.25) / MONTHS_PER_YEAR;
  return date === TODAY ? { ...shifted, position: { origin: 'today', dayCount } } : shifted;
}

/** Months and weekdays are capitalized by convention, so unlike a phrase this adds no cost. */
function createNameParser(names: string[]): typeof integer {
  const numbersByName = new Map(
    names.flatMap((spellings, index) =>
      spellings.split('|').map((name) => [name, index + 1] as const),
    ),
  );
  return token(({ kind, key }) => (kind === 'word' ? (numbersByName.get(key) ?? null) : null));
}

/** 1 for January. */
export const monthName = createNameParser(MONTH_NAMES);

/** A month as the text of a header or key. */
export const monthText = token(({ key, text }) =>
  CALENDAR_WORDS.has(key) ? createTextLiteral(text) : null,
);

/** 1 for Monday. */
export const weekdayName = createNameParser(WEEKDAY_NAMES);

export const year = token((current) =>
  current.kind === 'number' && /^(19|20)\d\d$/.test(current.text) ? current.value : null,
);

export const dayOfMonth = choice(integer, ordinal).filter((day) => day >= 1 && day <= 31);

export function toDate(yearNumber: number, month: number, day: number): Value | null {
  return isValidDate(yearNumber, month, day) ? createDate(yearNumber, month, day) : null;
}

export const dateLiteral = choice<Value>(
  token((current) =>
    current.kind === 'date' ? createDate(current.year, current.month, current.day) : null,
  ),
  pattern`${dayOfMonth} [of] ${monthName} [,] ${year}`.map(([day, month, found]) =>
    toDate(found, month, day),
  ),
  pattern`${monthName} ${dayOfMonth} [,] ${year}`.map(([month, day, found]) =>
    toDate(found, month, day),
  ),
  phrase("today ['s date]|todays date|current date").map(() => TODAY),
  phrase('yesterday').map(() => addDays(TODAY, -1)),
  phrase('tomorrow').map(() => addDays(TODAY, 1)),
  wrapped`${duration} ago`.map((span) => shiftDate(TODAY, span, -1)),
  wrapped`${duration} from now`.map((span) => shiftDate(TODAY, span, 1)),
);

export const timeLiteral = token<Value>((current) =>
  current.kind === 'time'
    ? callFunction('time', 'TIME', [current.hour, current.minute, 0].map(createNumberLiteral))
    : null,
);
