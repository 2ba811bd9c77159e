import { createBinary, createCall, createNumber } from '../../../../formula/syntax/builders.ts';
import type { ComparisonOperator } from '../../../../formula/syntax/nodes.ts';
import { choice, token } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import {
  applyOperator,
  calculate,
  callFunction,
  inCurrentRow,
} from '../../semantics/compileValue.ts';
import { createNoteFact } from '../../semantics/facts.ts';
import { createLabel } from '../../semantics/labels.ts';
import { createNumberLiteral, type Field, type Value } from '../../semantics/values.ts';
import { addDays, createDate, duration, monthName, shiftDate, TODAY, year } from '../dates.ts';
import { cellField, withMention } from '../fields.ts';
import { ordinal } from '../numbers.ts';

/** The dates from `start` up to `end`, which `endOperator` includes or excludes. */
export interface Period {
  start: Value;
  end: Value;
  endOperator: Extract<ComparisonOperator, '<' | '<='>;
}

const MONTHS_PER_QUARTER = 3;
const OFFSETS = { last: -1, this: 0, next: 1 };

function createPeriod(start: Value, end: Value): Period {
  return { start, end, endOperator: '<' };
}

export function createMonths(yearNumber: number, firstMonth: number, monthCount: number): Period {
  return createPeriod(
    createDate(yearNumber, firstMonth, 1),
    createDate(yearNumber, firstMonth + monthCount, 1),
  );
}

function addOffset(part: Value, offset: number): Value {
  if (offset === 0) return part;
  return applyOperator(
    'number',
    offset > 0 ? '+' : '-',
    part,
    createNumberLiteral(Math.abs(offset)),
  );
}

function getMonthStart(date: Value, offset: number): Value {
  const month = addOffset(callFunction('number', 'MONTH', [date]), offset);
  return callFunction('date', 'DATE', [
    callFunction('number', 'YEAR', [date]),
    month,
    createNumberLiteral(1),
  ]);
}

function getYearStart(yearValue: Value, offset: number): Value {
  const one = createNumberLiteral(1);
  return callFunction('date', 'DATE', [addOffset(yearValue, offset), one, one]);
}

function getWeekStart(offset: number): Value {
  const sundayBefore = calculate('date', [TODAY], ([today]) =>
    createBinary('-', today, createCall('WEEKDAY', [today, createNumber(2)])),
  );
  return addDays(sundayBefore, 1 + 7 * offset);
}

function createRelativePeriod(getStart: (offset: number) => Value, offset: number): Period {
  return createPeriod(getStart(offset), getStart(offset + 1));
}

const offset = phraseTable({ last: 'last|previous', this: 'this|current', next: 'next' }).map(
  (name) => OFFSETS[name],
);

const currentYear = callFunction('number', 'YEAR', [TODAY]);

const quarter = choice(
  token(({ key }) => (/^q[1-4]$/.test(key) ? Number(key[1]) : null)),
  wrapped`${ordinal.filter((index) => index <= 4)} quarter`,
);

const calendarPeriod = choice(
  pattern`[month of] ${monthName} [of|,] ${year}`.map(([month, found]) =>
    createMonths(found, month, 1),
  ),
  pattern`${quarter} [of] ${year}`.map(([index, found]) =>
    createMonths(found, (index - 1) * MONTHS_PER_QUARTER + 1, MONTHS_PER_QUARTER),
  ),
  wrapped`first half of ${year}`.map((found) => createMonths(found, 1, 6)),
  wrapped`second half of ${year}`.map((found) => createMonths(found, 7, 6)),
);

const relativePeriod = choice(
  wrapped`${offset} [calendar] month`.map((count) =>
    createRelativePeriod((months) => getMonthStart(TODAY, months), count),
  ),
  wrapped`${offset} [calendar] year`.map((count) =>
    createRelativePeriod((years) => getYearStart(currentYear, years), count),
  ),
  wrapped`${offset} week`
    .map((count) => createRelativePeriod(getWeekStart, count))
    .withFacts(() => createNoteFact('week_starts_on_monday')),
  phrase('year to date|ytd|this year so far|so far this year').map((): Period => ({
    start: getYearStart(currentYear, 0),
    end: TODAY,
    endOperator: '<=',
  })),
  phrase('month to date|this month so far|so far this month').map((): Period => ({
    start: getMonthStart(TODAY, 0),
    end: TODAY,
    endOperator: '<=',
  })),
  wrapped`(same month [and year] as|month of) ${cellField}`.map((date) =>
    createRelativePeriod((months) => getMonthStart(date, months), 0),
  ),
  choice(
    cellField.filter(({ label }) => label?.text === 'year'),
    withMention(
      phrase('that year').map((): Field => ({
        kind: 'field',
        label: createLabel('year'),
        area: null,
      })),
    ),
  ).map((found) => createRelativePeriod((years) => getYearStart(inCurrentRow(found), years), 0)),
  wrapped`same year as ${cellField}`.map((date) =>
    createRelativePeriod((years) => getYearStart(callFunction('number', 'YEAR', [date]), years), 0),
  ),
);

const rollingPeriod = choice<Period>(
  wrapped`(last|past|previous) ${duration}`.map((span) => ({
    start: shiftDate(TODAY, span, -1),
    end: TODAY,
    endOperator: '<=',
  })),
  wrapped`(next|coming) ${duration}`.map((span) => ({
    start: TODAY,
    end: shiftDate(TODAY, span, 1),
    endOperator: '<=',
  })),
).withFacts(() => createNoteFact('period_includes_both_ends'));

/** A bare year is no period here, because its column may hold years instead of dates. */
export const period = choice(calendarPeriod, relativePeriod, rollingPeriod);
