import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { createOption } from '../../semantics/facts.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { createArgument, findRole, getRole } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeNumber } from '../../semantics/templates.ts';
import { createNumberLiteral, type Value } from '../../semantics/values.ts';
import { monthName, weekdayName } from '../dates.ts';
import { defineOptions, mergeCategories } from '../operations.ts';

// The user's own calendar: the day on which a week starts, and the month in which a year starts.

export const FISCAL = 'fiscal|financial|tax|academic|school';

const MONDAY = 1;
export const SUNDAY = 7;

/** The type argument of WEEKDAY and WEEKNUM: 2 if weeks start on Monday, 1 for Sunday. */
export function getWeekType({ reading }: Scope, defaultType: 1 | 2): number {
  if (reading.takeOption('mondayFirst')) return 2;
  if (reading.takeOption('sundayFirst')) return 1;

  reading.addNote(defaultType === 2 ? 'week_starts_on_monday' : 'week_starts_on_sunday');
  return defaultType;
}

export function hasFiscalYear(scope: Scope): boolean {
  return findRole('firstMonth', null, scope) !== null;
}

export function getFiscalYear(date: Value, scope: Scope): Value {
  const firstMonth = getRole('firstMonth', null, scope);
  if (scope.reading.takeOption('namedAfterEnd')) {
    return computeNumber`YEAR(${date})+IF(MONTH(${date})>=${firstMonth},1,0)`;
  }
  assertValid(
    scope.reading.takeOption('namedAfterStart'),
    'a fiscal year that has two possible names',
  );
  return computeNumber`YEAR(${date})-IF(MONTH(${date})<${firstMonth},1,0)`;
}

export function getFiscalMonth(date: Value, scope: Scope): Value {
  return computeNumber`MOD(MONTH(${date})-${getRole('firstMonth', null, scope)},12)+1`;
}

const yearStart =
  wrapped`[(${FISCAL}) year|it] [that|which] (starts|starting|begins|beginning|runs from) [on|in] [1|1st] [of] ${monthName.filter((month) => month > 1)} [1|1st]`.withFacts(
    (month) => createArgument('firstMonth', createNumberLiteral(month)),
  );

const LAST_DAY = 'sunday|sun|saturday|sat';

const weekStart = choice(
  pattern`[with] [week|weeks] (start|starts|starting|begin|begins|beginning) [on] [a] ${weekdayName} ${optional(wrapped`[,] not ${weekdayName}`)}`.map(
    ([day]) => day,
  ),
  wrapped`[with|where] ${weekdayName} (=|is|as|being) [day] (1|first day [of week]|start of week) [[,|and|to|through] (${LAST_DAY}) [=|is|as] 7]`,
  wrapped`1 (=|is|for) ${weekdayName} [[,|and|to|through] 7 (=|is|for) (${LAST_DAY})]`,
)
  .filter((day) => day === MONDAY || day === SUNDAY)
  .withFacts((day) => createOption(day === MONDAY ? 'mondayFirst' : 'sundayFirst'));

const NAMED_AFTER =
  '[it] [is] (named|numbered|labelled|labeled) (after|for|by)|takes (name|number) of';

export const calendars = mergeCategories(
  { remarks: [yearStart, weekStart] },
  defineOptions({
    namedAfterEnd: `(${NAMED_AFTER}) year it ends [in]`,
    namedAfterStart: `(${NAMED_AFTER}) year it (starts|begins) [in]`,
  }),
);
