import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { createOption } from '../../semantics/facts.ts';
import type { Scope } from '../../semantics/scope.ts';
import { acceptOptions, computeDate } from '../../semantics/templates.ts';
import {
  type Calculation,
  createNumberLiteral,
  type Step,
  type Value,
} from '../../semantics/values.ts';
import { TODAY, weekdayName } from '../dates.ts';
import { integer, ordinal } from '../numbers.ts';
import { applyStep, defineNoun, mergeCategories } from '../operations.ts';
import { cell } from '../references.ts';
import { getWeekType, SUNDAY } from './calendars.ts';
import { createDateStep, moment, WORKDAYS } from './dateSteps.ts';
import { callWithHolidays } from './holidays.ts';

// The first and last day of the month, quarter, year or week that a date lies in.

/** A number is a day that every month has. */
type Edge = 'start' | 'end' | 'firstWorkday' | 'lastWorkday' | number;

const SHORTEST_MONTH_LENGTH = 28;

function getMonthEdge(date: Value, edge: Edge, monthOffset: number, scope: Scope): Value {
  const end = computeDate`EOMONTH(${date},${monthOffset})`;
  const previousEnd = computeDate`EOMONTH(${date},${monthOffset - 1})`;

  switch (edge) {
    case 'end':
      return end;
    case 'start':
      return monthOffset === 0
        ? computeDate`DATE(YEAR(${date}),MONTH(${date}),1)`
        : computeDate`${previousEnd}+1`;
    case 'firstWorkday':
      return callWithHolidays('WORKDAY', [previousEnd, createNumberLiteral(1)], scope);
    case 'lastWorkday':
      return callWithHolidays('WORKDAY', [computeDate`${end}+1`, createNumberLiteral(-1)], scope);
    default:
      return computeDate`${previousEnd}+${edge}`;
  }
}

const THIS_YEARS = "this (year 's|years)";
const ANNIVERSARY = 'birthday|anniversary';
const START = '(first|1st) [day|date]|start|beginning';
const END = '(last|final) (day|date)|end';

const edge = choice<Edge>(
  wrapped`${ordinal.filter((day) => day > 1 && day <= SHORTEST_MONTH_LENGTH)} [day]`,
  phraseTable({
    start: START,
    end: END,
    firstWorkday: `first (${WORKDAYS})`,
    lastWorkday: `last (${WORKDAYS})`,
  }),
);

const relativeMonth = phraseTable({
  0: '[that|same|its] month',
  1: '(next|following) month',
  '-1': '(previous|prior|preceding) month',
}).map(Number);

function toMonthStep([found, monthOffset]: readonly [Edge, number]): Step {
  return createDateStep('date', (date, scope) => getMonthEdge(date, found, monthOffset, scope));
}

function getWeekStart(date: Value, weekType: number): Value {
  return computeDate`${date}-WEEKDAY(${date},${weekType})+1`;
}

const BOUNDARIES: Record<string, (date: Value, scope: Scope) => Value> = {
  [`${THIS_YEARS} (${ANNIVERSARY}) [date]|[date of] (${ANNIVERSARY}) this year`]: (date) =>
    computeDate`DATE(YEAR(TODAY()),MONTH(${date}),DAY(${date}))`,
  [`(${START}) of [that|its] quarter|quarter start [date]`]: (date) =>
    computeDate`DATE(YEAR(${date}),ROUNDUP(MONTH(${date})/3,0)*3-2,1)`,
  [`(${END}) of [that|its] quarter|quarter end [date]`]: (date) =>
    computeDate`EOMONTH(${date},MOD(-MONTH(${date}),3))`,
  [`(${START}|(1|1st) [of] (january|jan)|(january|jan) (1|1st)) (of|in) [that|its|same] year`]: (
    date,
  ) => computeDate`DATE(YEAR(${date}),1,1)`,
  [`(${END}|(31|31st) [of] (december|dec)|(december|dec) (31|31st)) (of|in) [that|its|same] year`]:
    (date) => computeDate`DATE(YEAR(${date}),12,31)`,
  [`(${START}) of [that|its] week|week (commencing|beginning|starting|start) [date]`]: (
    date,
    scope,
  ) => getWeekStart(date, getWeekType(scope, 2)),
};

/** Whether Sunday ends or starts its week decides the result, so it is left out. */
const dayInWeek =
  wrapped`[date of] ${weekdayName.filter((day) => day !== SUNDAY)} (of|in|that starts) [that|same|its] week`.map(
    (day) =>
      createDateStep('date', (date, { reading }) => {
        if (!reading.takeOption('mondayFirst')) reading.addNote('week_starts_on_monday');
        reading.takeOption('keepsSameDay');
        return computeDate`${date}-WEEKDAY(${date},2)+${day}`;
      }),
  );

/** The day itself counts, so a date on that weekday stays. */
const weekEnding = choice(
  wrapped`${weekdayName} (that ends|at end of|ending) [that|its] week`,
  wrapped`week ending [date] [on] ${weekdayName} [date]`,
)
  .filter((day) => day === SUNDAY)
  .map((day) =>
    createDateStep('date', (date) =>
      acceptOptions(findWeekday(date, day, 'after', true), 'keepsSameDay'),
    ),
  );

const weekdayInMonth =
  pattern`${phraseTable({ start: 'first|1st', end: 'last|final' })} ${weekdayName} (of|in) ${relativeMonth}`.map(
    ([side, day, monthOffset]) =>
      createDateStep('date', (date, scope) =>
        findWeekday(
          getMonthEdge(date, side, monthOffset, scope),
          day,
          side === 'start' ? 'after' : 'before',
          true,
        ),
      ),
  );

const boundary = choice(
  weekdayInMonth,
  weekEnding,
  pattern`${edge} of ${relativeMonth} [date]`.map(toMonthStep),
  phraseTable({ start: 'month start [date]', end: 'month end [date]|month-end [date]' }).map(
    (found) => toMonthStep([found, 0]),
  ),
  dayInWeek,
  ...Object.entries(BOUNDARIES).map(([names, build]) =>
    phrase(names).map(() => createDateStep('date', build)),
  ),
);

const monthOffset = choice(
  phraseTable({
    1: 'month (after|following)|(next|following) month after',
    '-1': 'month before|(previous|prior) month (before|to)',
  }).map(Number),
  wrapped`month [that is] ${integer} (months|month) (after|from)`,
);

function findWeekday(
  date: Value,
  day: number,
  direction: 'after' | 'before',
  includesDate: boolean,
): Calculation {
  if (direction === 'after') {
    return includesDate
      ? computeDate`${date}+MOD(${day}-WEEKDAY(${date},2),7)`
      : computeDate`${date}+7-MOD(WEEKDAY(${date},2)-${day},7)`;
  }
  return includesDate
    ? computeDate`${date}-MOD(WEEKDAY(${date},2)-${day},7)`
    : computeDate`${date}-7+MOD(${day}-WEEKDAY(${date},2),7)`;
}

const nearestWeekday =
  pattern`[date of] [next|first|last|previous|most recent] ${weekdayName} ${choice(
    phrase('on or').map(() => true),
    phrase('[strictly]').map(() => false),
  )} ${phraseTable({ after: 'after|following', before: 'before' })}`.map(
    ([day, includesDate, direction]) =>
      createDateStep('date', (date, { reading }) => {
        const keepsDate = reading.takeOption('keepsSameDay') || includesDate;
        if (!keepsDate) reading.takeOption('skipsSameDay');
        return findWeekday(date, day, direction, keepsDate);
      }),
  );

const sameDayRemark =
  pattern`(if|when) ${choice<unknown>(phrase('it is|its'), wrapped`${cell} is`)} [already] a ${weekdayName} [already|itself] [,] ${phraseTable(
    {
      keepsSameDay: 'keep it|leave it|use (it|that [day|date])|same (day|date)|that counts',
      skipsSameDay: '[go to|give|use|i want] (week after|(next|following) (one|week)|one after)',
    },
  )}`.withFacts(([, , name]) => createOption(name));

const currentMonth = phraseTable({
  0: '(this|current) month',
  1: 'next month',
  '-1': 'last month',
}).map(Number);

export const boundaries = mergeCategories(
  defineNoun(boundary, 'of|for|from|in|containing|based on'),
  {
    remarks: [sameDayRemark],
    operands: [
      pattern`${boundary} in which ${moment} (is|falls|lies)`.map(applyStep),
      pattern`${boundary} [that] ${moment} (is|falls) in`.map(applyStep),
      pattern`${pattern`${edge} of ${monthOffset}`.map(toMonthStep)} ${moment}`.map(applyStep),
      pattern`${edge.map((found) => toMonthStep([found, 0]))} of ${moment} 's month`.map(applyStep),
      pattern`(month end|month-end|end of month) [date] [,] ${integer} (months|month) (after|from) ${moment}`.map(
        ([monthCount, date]) => toMonthStep(['end', monthCount])(date),
      ),
      pattern`${pattern`${edge} of ${currentMonth}`.map(toMonthStep)} [,] (counting from|relative to) ${moment}`.map(
        applyStep,
      ),
      pattern`${nearestWeekday} ${moment}`.map(applyStep),
      pattern`${edge} of ${currentMonth}`.map((found) => toMonthStep(found)(TODAY)).withCost(4),
    ],
  },
);
