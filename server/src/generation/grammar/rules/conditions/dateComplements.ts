import { createBinary, createCall, createNumber } from '../../../../formula/syntax/builders.ts';
import type { ComparisonOperator, FormulaNode } from '../../../../formula/syntax/nodes.ts';
import { choice, list, lookahead, optional, tokenRuns } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { isCell } from '../../semantics/areas.ts';
import {
  compare,
  type Condition,
  join,
  MIRRORED_OPERATORS,
  type Predicate,
} from '../../semantics/conditions.ts';
import { createNoteFact } from '../../semantics/facts.ts';
import { getValueType, resolveField, resolveImplicit } from '../../semantics/resolveField.ts';
import type { Scope } from '../../semantics/scope.ts';
import { createNumberLiteral, createTextLiteral, type Value } from '../../semantics/values.ts';
import { getHeadNoun } from '../../vocabulary/nouns.ts';
import {
  dayOfMonth,
  duration,
  monthName,
  shiftDate,
  toDate,
  TODAY,
  weekdayName,
  year,
} from '../dates.ts';
import { value } from '../nonterminals.ts';
import { createMonths, type Period, period } from './periods.ts';

const FRIDAY = 5;
const WORKING_WEEK = '((monday|mon) (to|-|through) (friday|fri)|mon-fri|monday-friday)';

function createDatePredicate(apply: Predicate['apply']): Predicate {
  return { type: 'date', apply };
}

function compareDate(operator: ComparisonOperator, date: Value): Predicate {
  return createDatePredicate((subject) => compare(subject, operator, date));
}

export function isWithin({ start, end, endOperator }: Period): Predicate {
  return createDatePredicate((subject) =>
    join('and', [compare(subject, '>=', start), compare(subject, endOperator, end)]),
  );
}

function compareWithPeriod(operator: ComparisonOperator, span: Period): Predicate {
  if (operator === '<' || operator === '>=') return compareDate(operator, span.start);
  if (operator === '<=') return compareDate(span.endOperator, span.end);
  return operator === '>'
    ? compareDate(span.endOperator === '<' ? '>=' : '>', span.end)
    : isWithin(span);
}

function hasHeadNoun(subject: Value, noun: string, scope: Scope): boolean {
  const resolved = resolveImplicit(subject, scope);
  const label = resolved.kind === 'field' ? resolveField(resolved, scope).label : null;
  return label !== null && getHeadNoun(label) === noun;
}

/** Compares a column of years with the number, and any other with the year's dates. */
function compareWithYear(operator: ComparisonOperator, yearNumber: number): Predicate {
  return createDatePredicate((subject) => ({
    kind: 'deferred',
    subject,
    resolve: (scope) =>
      subject.kind !== 'implicit' && hasHeadNoun(subject, 'year', scope)
        ? compare(subject, operator, createNumberLiteral(yearNumber))
        : compareWithPeriod(operator, createMonths(yearNumber, 1, 12)).apply(subject),
  }));
}

function testDatePart(build: (date: FormulaNode) => FormulaNode): Predicate {
  return createDatePredicate((subject) => ({
    kind: 'function',
    subject,
    needsBlankGuard: true,
    compile: build,
  }));
}

function testWeekday(operator: ComparisonOperator, weekday: number): Predicate {
  return testDatePart((date) =>
    createBinary(operator, createCall('WEEKDAY', [date, createNumber(2)]), createNumber(weekday)),
  );
}

function testMonth(month: number): Predicate {
  return testDatePart((date) =>
    createBinary('=', createCall('MONTH', [date]), createNumber(month)),
  );
}

interface CalendarName {
  text: string;
  predicate: Predicate;
}

const typedText = tokenRuns(({ tokens }, index) => [
  { result: tokens[index]?.text ?? '', tokenCount: 0 },
]);

const calendarName = choice<CalendarName>(
  pattern`${typedText} ${monthName}`.map(([text, month]) => ({
    text,
    predicate: testMonth(month),
  })),
  pattern`${typedText} ${weekdayName}`.map(([text, weekday]) => ({
    text,
    predicate: testWeekday('=', weekday),
  })),
);

const calendarNames = list(calendarName, wrapped`(,|[,] (or|and)|/) [a|on|in] ${calendarName}`);

/** "March" is a month of a date, or the text in a column of month names. */
function matchCalendarNames(names: CalendarName[], isDateImplied: boolean): Predicate {
  const resolve = (subject: Value, scope: Scope): Condition => {
    const holdsNames =
      subject.kind !== 'implicit' &&
      ['month', 'day'].some((noun) => hasHeadNoun(subject, noun, scope));
    const isDate = !holdsNames && (isDateImplied || getValueType(subject, scope) === 'date');
    if (!isDate) names.forEach(({ text }) => scope.reading.addNote('read_as_text', { text }));

    return join(
      'or',
      names.map(({ text, predicate }) =>
        isDate ? predicate.apply(subject) : compare(subject, '=', createTextLiteral(text)),
      ),
    );
  };
  return createDatePredicate((subject) => ({
    kind: 'deferred',
    subject,
    resolve: (scope) => resolve(subject, scope),
  }));
}

const dateOperator = phraseTable({
  '<': 'before|earlier than|prior to|older than',
  '<=': 'on or before|in or before|no later than|not later than|by|up to [and including]|until',
  '>': 'after|later than|past|newer than|more recent than',
  '>=': 'on or after|in or after|since|no earlier than',
});

const dateSuffix = phraseTable({
  '<=': 'or (before|earlier)',
  '>=': 'or (after|later)|onwards|onward|and later',
});

/** QUERY needs to know that the bare cell of "before H1" holds a date. */
function asDate(found: Value): Value {
  const isBareCell = found.kind === 'field' && !found.label && found.area && isCell(found.area);
  return isBareCell ? { ...found, type: 'date' } : found;
}

const dateValue = value.filter(({ kind }) => kind !== 'number').map(asDate);

const ageOperator = phraseTable({
  '>': 'more than|over|>',
  '>=': 'at least|>=',
  '<': 'less than|under|fewer than|<',
  '<=': 'at most|no more than|<=',
});

export const IS_PAST = compareDate('<', TODAY);

const AGO = 'ago|old|overdue|past due|late|in past|before today';

const relativeToToday = choice(
  pattern`${ageOperator} ${duration} ${AGO}`.map(([operator, span]) =>
    compareDate(MIRRORED_OPERATORS[operator], shiftDate(TODAY, span, -1)),
  ),
  wrapped`older than ${duration}`.map((span) => compareDate('<', shiftDate(TODAY, span, -1))),
  wrapped`${duration} (or more ${AGO}|${AGO} or (more|older|longer))`.map((span) =>
    compareDate('<=', shiftDate(TODAY, span, -1)),
  ),
  pattern`${ageOperator} ${duration} (away|from (now|today)|in future)`.map(([operator, span]) =>
    compareDate(operator, shiftDate(TODAY, span, 1)),
  ),
  phrase('in past|already (past|gone|passed)')
    .map(() => IS_PAST)
    .withCost(1),
  phrase('[still] in future').map(() => compareDate('>', TODAY)),
);

const bound = choice<Period>(period, year.map((found) => createMonths(found, 1, 12)).withCost(1));

const dateSpan = choice(
  pattern`(between|from) ${period} (and|to|through|until) ${bound}`.map(([first, last]) =>
    isWithin({ ...last, start: first.start }),
  ),
  pattern`[between|from|in] ${monthName} (and|to|through|until|-) ${monthName} ${year}`
    .map(([first, last, found]) =>
      first < last ? isWithin(createMonths(found, first, last - first + 1)) : null,
    )
    .withCost(1),
  choice(
    pattern`(between|from) ${dayOfMonth} ${optional(monthName)} (and|to|through|until|-) ${dayOfMonth} ${monthName} [,] ${year}`,
    pattern`(between|from) ${monthName} ${dayOfMonth} (and|to|through|until|-) ${monthName} ${dayOfMonth} [,] ${year}`.map(
      ([firstMonth, firstDay, lastMonth, lastDay, found]) =>
        [firstDay, firstMonth, lastDay, lastMonth, found] as [
          number,
          number | undefined,
          number,
          number,
          number,
        ],
    ),
  )
    .map(([firstDay, firstMonth, lastDay, lastMonth, found]) => {
      const [start, end] = [
        toDate(found, firstMonth ?? lastMonth, firstDay),
        toDate(found, lastMonth, lastDay),
      ];
      return start && end && (firstMonth ?? lastMonth) <= lastMonth
        ? isWithin({ start, end, endOperator: '<=' })
        : null;
    })
    .withFacts(() => createNoteFact('includes_both_ends')),
);

const IN = 'in|during|within|for|from|over';

export const dateComplement = choice(
  pattern`${dateOperator} ${dateValue}`.map(([operator, date]) => compareDate(operator, date)),
  wrapped`(since|from|on or after) ${dateValue} [,] (inclusive|including that (day|date))`.map(
    (date) => compareDate('>=', date),
  ),
  wrapped`(until|up to|through|on or before) ${dateValue} [,] (inclusive|including that (day|date))`.map(
    (date) => compareDate('<=', date),
  ),
  pattern`${dateOperator} ${period}`.map(([operator, span]) => compareWithPeriod(operator, span)),
  pattern`${dateOperator} ${year}`.map(([operator, found]) => compareWithYear(operator, found)),
  pattern`[on|from] ${dateValue} ${dateSuffix}`.map(([date, operator]) =>
    compareDate(operator, date),
  ),
  pattern`[in|from] ${period} ${dateSuffix}`.map(([span, operator]) =>
    compareWithPeriod(operator, span),
  ),
  pattern`[in|from] ${year} ${dateSuffix}`.map(([found, operator]) =>
    compareWithYear(operator, found),
  ),
  wrapped`on ${dateValue.filter((date) => date.kind === 'calculation' && date.type === 'date')}`.map(
    (date) => compareDate('=', date),
  ),
  pattern`${choice(
    phrase(IN),
    lookahead((next) => next?.key !== 'year'),
  )} ${period}`.map(([, span]) => isWithin(span)),
  wrapped`(in|during|for|from) [year] ${year}`.map((found) => compareWithYear('=', found)),
  wrapped`(in [month of]|during|on [a]|a|[for|in] any) ${calendarNames}`.map((names) =>
    matchCalendarNames(names, true),
  ),
  wrapped`[for] ${calendarNames}`
    .map((names) =>
      matchCalendarNames(
        names,
        names.some(({ text }) => /days$/i.test(text)),
      ),
    )
    .withCost(1),
  phrase('[on|at] [a] (weekend|weekends) [day]').map(() => testWeekday('>', FRIDAY)),
  phrase(`[on] [a] (weekday|weekdays) [[only] (, ${WORKING_WEEK}|\\( ${WORKING_WEEK} \\))]`).map(
    () => testWeekday('<=', FRIDAY),
  ),
  relativeToToday,
  dateSpan,
);
