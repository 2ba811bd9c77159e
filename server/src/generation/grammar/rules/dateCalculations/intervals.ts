import { createCall } from '../../../../formula/syntax/builders.ts';
import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { compileRange } from '../../semantics/compileValue.ts';
import { createArgument, getRole } from '../../semantics/roles.ts';
import {
  createAreaField,
  createNumberLiteral,
  createScalar,
  type Value,
} from '../../semantics/values.ts';
import { TODAY } from '../dates.ts';
import { field, rangeField } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import { number } from '../numbers.ts';
import { defineOptions, forbidWord, mergeCategories, requireWord } from '../operations.ts';
import { cell } from '../references.ts';
import { moment, WORKDAYS } from './dateSteps.ts';
import {
  createInterval,
  END_LABELS,
  type Interval,
  type IntervalUnit,
  measureInterval,
  START_LABELS,
} from './measureInterval.ts';

// The time between two dates or times.

export const WHOLE = 'full|whole|complete|completed';

export const intervalUnit = choice<IntervalUnit>(
  phraseTable({
    day: '[calendar] days|nights',
    workday: WORKDAYS,
    fullWeek: `(${WHOLE}) weeks`,
    month: `[${WHOLE}] months`,
    year: `[${WHOLE}] years`,
    hour: '[decimal] (hours|hrs)',
    minute: 'minutes|mins',
    second: 'seconds',
  }),
  // Bare weeks may or may not be whole, so another clause has to tell.
  requireWord(
    /^(decimal|decimals|fraction|round|rounded|whole|full|complete)$/,
    phraseTable({ week: 'weeks' }),
  ),
);

const endpoint = choice<Value>(
  moment,
  forbidWord(/^(hours|minutes|seconds)$/, phrase('now')).map(() => TODAY),
);

function toInterval([start, end]: readonly [Value, Value]): Interval {
  return createInterval(start, end);
}

function findExtremeDate(name: 'MIN' | 'MAX', dates: Value): Value {
  return createScalar('date', (scope) =>
    createCall(name, [compileRange(dates, scope, 'wholeColumn')]),
  );
}

const closedInterval = choice<Interval>(
  pattern`between ${endpoint} (and|&) ${endpoint}`.map(([start, end]) => ({
    start,
    end,
    isOrdered: false,
  })),
  pattern`[from] ${endpoint} (to|until|through|up to) ${endpoint}`.map(toInterval),
  wrapped`(between|from) (first|earliest|oldest) [date] (and|to) (last|latest|newest|most recent) ${rangeField}`.map(
    (dates) => createInterval(findExtremeDate('MIN', dates), findExtremeDate('MAX', dates)),
  ),
);

const startUntilToday = choice(
  wrapped`since ${moment} [(until|to|as of) today]`,
  wrapped`(up to|until|as of) today [,] (from|since) ${moment}`,
  wrapped`(overdue|past due) [(as of|as at) today] [,] (going by|based on|from|for|using|is) ${moment}`,
  wrapped`(ago (was|is)|old is) ${moment}`,
);

const interval = choice<Interval>(
  closedInterval,
  startUntilToday.map((start) => createInterval(start)),
  pattern`(since|after|from) ${moment} [,] (as of|as at|until|up to) ${moment}`.map(toInterval),
  wrapped`(until|to go (until|before)|(left|remaining) (before|to)) ${moment} [from today]`.map(
    (end) => createInterval(TODAY, end),
  ),
  pattern`until ${moment} [,] [counting] (from|as of) ${moment}`.map(([end, start]) =>
    createInterval(start, end),
  ),
);

const HOW_MANY =
  '[total] number of|how many|count [of|number of]|no . of|difference in|time in|duration in';
const PASSED = `[are there|there are|is it|are|have (passed|gone by|elapsed)|has it been|it has been|elapsed|passed|worked|it took
  |(did|does) (it|that) (take|run|last)|of (service|tenure|employment|experience)|outstanding|open|stayed] [left|remaining] [,|:]`;

const statedInterval = choice<readonly [IntervalUnit, Interval]>(
  pattern`[${HOW_MANY}] ${intervalUnit} ${PASSED} ${interval}`.withCost(-1),
  pattern`(difference|gap|time [elapsed]|duration|how long [is it|it is]) ${interval} [,] in ${intervalUnit}`.map(
    ([found, unit]) => [unit, found],
  ),
  pattern`${optional(freeLabel)} (length|duration) ${closedInterval} [,] in ${intervalUnit}`.map(
    ([, found, unit]) => [unit, found],
  ),
  pattern`${field} (minus|-) ${field} [,] (in|as) [a [plain] number of] ${intervalUnit}`.map(
    ([end, start, unit]) => [unit, createInterval(start, end)],
  ),
).map(([unit, found]) => measureInterval(unit, found));

/** "Hours worked, start in B2 and end in C2". */
const declaredInterval = choice(
  wrapped`[${HOW_MANY}] ${intervalUnit} (worked|taken|elapsed|it took|stayed|between [them|two [dates|times]]|in between|apart)`,
  wrapped`(how long [it took|did it take]|duration|time (taken|worked)|difference) in ${intervalUnit}`,
  pattern`(length|duration) of ${freeLabel} in ${intervalUnit}`.map(([, unit]) => unit),
  pattern`${freeLabel} (length|duration) in ${intervalUnit}`.map(([, unit]) => unit),
  wrapped`(how many|number of) ${intervalUnit} [is that|that is]`,
).map((unit) =>
  measureInterval(unit, (scope) =>
    createInterval(getRole('start', START_LABELS, scope), getRole('end', END_LABELS, scope)),
  ),
);

const breakMinutes = wrapped`(minus|less|subtract|take off|deduct|after) [a|an] ${choice(
  wrapped`${number} [-] (minute|min|minutes|mins)`,
  phraseTable({ 30: 'half [an] hour', 60: '[1|one] hour' }).map((count) =>
    createNumberLiteral(Number(count)),
  ),
)} [of|for] [unpaid] (break|lunch [break])`.withFacts((minutes) =>
  createArgument('breakMinutes', minutes),
);

const breakCell =
  wrapped`(minus|less|subtract|take off|deduct) [unpaid] ((break|lunch) (minutes|mins)|(minutes|mins) of (break|lunch)) in ${cell}`.withFacts(
    (area) => createArgument('breakMinutes', createAreaField(area)),
  );

const BOTH_DAYS = '(start|first) [day|date] and (end|last) [day|days|date|dates]';

export const intervals = mergeCategories(
  { operands: [statedInterval], decisions: [declaredInterval], remarks: [breakMinutes, breakCell] },
  defineOptions({
    countsBothDays: `(counting|count|including|include) (both [days|dates|ends|of them|[of] ${BOTH_DAYS}]|${BOTH_DAYS})
      |both (days|dates|ends) (count|included|counted)|[so] same day (=|is|counts as) 1`,
    countsOneEnd:
      '[so] same day (=|is|counts as) 0|(not counting|do not count|excluding) (start|first) (day|date)',
    endMinusStart: 'end minus start',
    wholeUnits: `[only|in] (${WHOLE}) (years|months|weeks|ones) [only]|(part|partial) (years|months|weeks) do not count`,
    overnight: `[some] [shifts|shift|it|they] [can|may|might|sometimes] (go|goes|run|runs|cross|crosses|end|ends|finish) [past|over|after] midnight
      |[some] [shifts] [are|can be] overnight [shifts]|(including|handle|handles|handling|allow for|works for|has to work for) (overnight|night) [shifts]
      |even (if|when) (it|shift) (goes|runs|crosses) [past|over] midnight`,
    sameDay: '[always|both] [on] same day|no overnight [shifts]',
  }),
);
