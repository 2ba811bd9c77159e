import { createCall } from '../../../../formula/syntax/builders.ts';
import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { applyOperator, compileRange } from '../../semantics/compileValue.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { resolveField } from '../../semantics/resolveField.ts';
import { createArgument, findRole, getLabelText, getRole } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeNumber, deferValue } from '../../semantics/templates.ts';
import {
  type Calculation,
  createImplicitField,
  createNumberLiteral,
  createScalar,
  isField,
  type Value,
} from '../../semantics/values.ts';
import { TODAY } from '../dates.ts';
import { field, rangeField } from '../fields.ts';
import { number } from '../numbers.ts';
import { defineOptions, mergeCategories, requireWord } from '../operations.ts';
import { moment, toMoment, WORKDAYS } from './dateSteps.ts';
import { callWithHolidays } from './holidays.ts';
import { freeLabel } from '../labels.ts';
import { createLabel } from '../../semantics/labels.ts';
import { cell } from '../references.ts';

const START_LABELS =
  /\b(start|started|begin|in|order|ordered|hire|hired|opened|created|arrival|check-in|clock-in|birth|invoice|issue|joined)\b/;
const END_LABELS =
  /\b(end|ended|finish|finished|out|delivery|delivered|ship|shipped|closed|resolved|departure|check-out|clock-out|paid|leaving|completed|return)\b/;
const BIRTH_LABELS = /\b(birth|birthday|birthdate|dob|born)\b/;

const UNITS_PER_DAY = { hour: 24, minute: 1440, second: 86_400 };

type TimeUnit = keyof typeof UNITS_PER_DAY;
type Unit = TimeUnit | 'day' | 'workday' | 'week' | 'fullWeek' | 'month' | 'year';

interface Interval {
  start: Value;
  end: Value;
  /** False after "between", which does not say which end comes first. */
  isOrdered: boolean;
}

function getColumnIndex(input: Value, scope: Scope): number {
  return isField(input) ? resolveField(input, scope).area.firstColumn : NaN;
}

/** Nouns order the ends, or else a start usually stands to the left of its end. */
function orderInterval(interval: Interval, scope: Scope): Interval {
  const { start, end } = interval;
  if (interval.isOrdered) return interval;

  const [firstLabel, secondLabel] = [getLabelText(start, scope), getLabelText(end, scope)];
  if (END_LABELS.test(firstLabel) && START_LABELS.test(secondLabel))
    return { start: end, end: start, isOrdered: true };

  const isOrdered =
    START_LABELS.test(firstLabel) ||
    scope.reading.takeOption('endMinusStart') ||
    getColumnIndex(start, scope) <= getColumnIndex(end, scope);
  return { ...interval, isOrdered };
}

function countDays({ start, end, isOrdered }: Interval, { reading }: Scope): Value {
  const days =
    reading.dialect.target === 'numbers'
      ? computeNumber`DAYS(${end},${start})`
      : computeNumber`${end}-${start}`;
  const isSigned = isOrdered && !reading.takeOption('positive');
  if (isSigned) reading.takeOption('signed');

  const count = isSigned ? days : computeNumber`ABS(${days})`;
  if (reading.takeOption('inclusive') || reading.takeOption('countsBothDays'))
    return computeNumber`${count}+1`;
  reading.takeOption('countsOneEnd');
  return count;
}

function countTime(unit: TimeUnit, { start, end }: Interval, scope: Scope): Value {
  const unitsPerDay = UNITS_PER_DAY[unit];
  const elapsed = computeNumber`(${end}-${start})*${unitsPerDay}`;
  const total = scope.reading.takeOption('overnight')
    ? computeNumber`MOD(${elapsed},${unitsPerDay})`
    : elapsed;
  if (!scope.reading.takeOption('overnight')) scope.reading.takeOption('sameDay');

  const breakMinutes = findRole('breakMinutes', /^(break|lunch) minute$/, scope);
  if (!breakMinutes) return total;
  const minutesPerUnit = UNITS_PER_DAY.minute / unitsPerDay;
  const breakLength =
    minutesPerUnit === 1
      ? breakMinutes
      : applyOperator('number', '/', breakMinutes, createNumberLiteral(minutesPerUnit));
  return computeNumber`${total}-${breakLength}`;
}

function measure(unit: Unit, stated: Interval, scope: Scope): Value {
  const { reading } = scope;
  const ordered = orderInterval(stated, scope);
  const type = unit in UNITS_PER_DAY ? 'time' : 'date';
  const interval = {
    ...ordered,
    start: toMoment(ordered.start, scope, type),
    end: toMoment(ordered.end, scope, type),
  };
  const { start, end } = interval;
  reading.takeOption('endMinusStart');

  const countsWorkdays =
    unit === 'workday' || (unit === 'day' && reading.takeOption('skipsWeekends'));
  if (countsWorkdays) {
    if (!reading.takeOption('inclusive') && !reading.takeOption('countsBothDays'))
      reading.addNote('workdays_include_both_ends');
    return callWithHolidays('NETWORKDAYS', [start, end], scope);
  }
  if (unit === 'day') return countDays(interval, scope);
  if (unit === 'week' || unit === 'fullWeek') {
    const weeks = computeNumber`${countDays(interval, scope)}/7`;
    return reading.takeOption('wholeUnits') || unit === 'fullWeek'
      ? computeNumber`INT(${weeks})`
      : weeks;
  }

  assertValid(interval.isOrdered || end === TODAY, 'an interval whose start is unknown');
  if (unit !== 'month' && unit !== 'year') return countTime(unit, interval, scope);
  reading.takeOption('wholeUnits');
  return computeNumber`DATEDIF(${start},${end},${unit === 'year' ? 'Y' : 'M'})`;
}

export function createMeasure([unit, interval]: readonly [Unit, Interval]): Calculation {
  return deferValue('number', [interval.start, interval.end], (scope) =>
    measure(unit, interval, scope),
  );
}

function findExtremeDate(name: 'MIN' | 'MAX', dates: Value): Value {
  return createScalar('date', (scope) =>
    createCall(name, [compileRange(dates, scope, 'wholeColumn')]),
  );
}

const WHOLE = 'full|whole|complete|completed';

const unit = choice<Unit>(
  // Bare weeks may or may not be whole, so another clause has to tell.
  requireWord(
    /^(decimal|decimals|fraction|round|rounded|whole|full|complete)$/,
    phraseTable({ week: 'weeks' }),
  ),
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
);

const endpoint = choice<Value>(
  moment,
  phrase('now')
    .map(() => TODAY)
    .filter((_, { tokens }) => !tokens.some(({ key }) => /^(hours|minutes|seconds)$/.test(key))),
);

const closedInterval = choice<Interval>(
  pattern`between ${endpoint} (and|&) ${endpoint}`.map(([start, end]) => ({
    start,
    end,
    isOrdered: false,
  })),
  pattern`[from] ${endpoint} (to|until|through|up to) ${endpoint}`.map(([start, end]) => ({
    start,
    end,
    isOrdered: true,
  })),
);

const interval = choice<Interval>(
  closedInterval,
  wrapped`since ${moment} [(until|to|as of) today]`.map((start) => ({
    start,
    end: TODAY,
    isOrdered: true,
  })),
  pattern`(since|after|from) ${moment} [,] (as of|as at|until|up to) ${moment}`.map(
    ([start, end]) => ({
      start,
      end,
      isOrdered: true,
    }),
  ),
  wrapped`(until|to go (until|before)|left (before|to)|remaining (before|to)) ${moment} [from today]`.map(
    (end) => ({ start: TODAY, end, isOrdered: true }),
  ),
  pattern`until ${moment} [,] [counting] (from|as of) ${moment}`.map(([end, start]) => ({
    start,
    end,
    isOrdered: true,
  })),
);

const HOW_MANY =
  '[total] number of|how many|count [of|number of]|no . of|difference in|time in|duration in';
const PASSED =
  '[are there|there are|is it|are|have (passed|gone by|elapsed)|has it been|it has been|elapsed|passed|worked|it took|(did|does) (it|that) (take|run|last)|of (service|tenure|employment|experience)|outstanding|open|stayed] [left|remaining] [,|:]';

/** "Hours worked, start in B2 and end in C2". */
const declaredInterval = choice(
  wrapped`[${HOW_MANY}] ${unit} (worked|taken|elapsed|it took|stayed|between [them|two [dates|times]]|in between|apart)`,
  wrapped`(how long [it took|did it take]|duration|length of (stay|shift)|shift length|time (taken|worked)|difference) in ${unit}`,
  pattern`(length|duration) of ${freeLabel} in ${unit}`.map(([, name]) => name),
  pattern`${freeLabel} (length|duration) in ${unit}`.map(([, name]) => name),
  wrapped`(how many|number of) ${unit} [is that|that is]`,
).map((found) =>
  deferValue('number', [], (scope) =>
    measure(
      found,
      {
        start: getRole('start', START_LABELS, scope),
        end: getRole('end', END_LABELS, scope),
        isOrdered: true,
      },
      scope,
    ),
  ),
);

const SOMEONE =
  'someone|[each] (person|employee|student|child|member|pupil|patient|kid)|he|she|they|everyone';
const AGE = `[current|their|his|her|(${SOMEONE}) 's] age [[at] last birthday]|how old [(${SOMEONE}) (is|are|was|will be)|(is|are|was|were) (${SOMEONE})|will (${SOMEONE}) be]`;
const IN_YEARS = `[in [${WHOLE}] years]`;

const birthDate = choice<Value>(
  wrapped`[,] (from|for|of|given|using|based on|if born on|[of someone] born on) [a] ${field}`,
  wrapped`(from|for|given|using|based on) date of birth ${cell}`.map((area) => ({
    kind: 'field',
    label: createLabel('date of birth'),
    area,
  })),
  phrase('').map(() => createImplicitField('date')),
);

const referenceDate = choice(
  wrapped`(as of|as at|on|at) ${moment}`,
  phrase('today|now').map(() => TODAY),
);

const age = choice<readonly [Value, Value | undefined]>(
  pattern`(${AGE}) ${IN_YEARS} ${birthDate} ${IN_YEARS} ${optional(wrapped`[,] ${referenceDate}`)} ${IN_YEARS}`,
  pattern`(${AGE}) ${IN_YEARS} ${referenceDate} ${IN_YEARS} ${birthDate}`.map(
    ([end, start]) => [start, end] as const,
  ),
).map(([start, end = TODAY]) =>
  deferValue('number', [], (scope) => {
    const label = getLabelText(start, scope);
    // The age of an invoice is counted in days.
    assertValid(
      BIRTH_LABELS.test(label) || /^(date)?$/.test(label),
      'the age of something other than a person',
    );
    return measure('year', { start, end, isOrdered: true }, scope);
  }),
);

const breakLength = choice(
  wrapped`(minus|less|subtract|take off|deduct|after) [a|an] ${number} [-] (minute|min|minutes|mins) [of|for] [unpaid] (break|lunch [break])`,
  phrase(
    '(minus|less|subtract|take off|deduct|after) [a] half [an] hour [for] [unpaid] (break|lunch [break])',
  ).map(() => createNumberLiteral(30)),
  phrase(
    '(minus|less|subtract|take off|deduct|after) (an|a 1|1|one) hour [for] [unpaid] (break|lunch [break])',
  ).map(() => createNumberLiteral(60)),
).withFacts((minutes) => createArgument('breakMinutes', minutes));

export const intervals = mergeCategories(
  {
    operands: [
      pattern`[${HOW_MANY}] ${unit} ${PASSED} ${interval}`.map(createMeasure).withCost(-1),
      pattern`(difference|gap|time [elapsed]|duration|how long [is it|it is]) ${interval} [,] in ${unit}`.map(
        ([found, name]) => createMeasure([name, found]),
      ),
      pattern`[${HOW_MANY}] ${unit} (overdue|past due) [(as of|as at) today] [,] (going by|based on|from|for|using|is) ${moment}`.map(
        ([name, start]) => createMeasure([name, { start, end: TODAY, isOrdered: true }]),
      ),
      pattern`[${HOW_MANY}] ${unit} ${PASSED} (between|from) (first|earliest|oldest) [date] (and|to) (last|latest|newest|most recent) ${rangeField}`.map(
        ([name, dates]) =>
          createMeasure([
            name,
            {
              start: findExtremeDate('MIN', dates),
              end: findExtremeDate('MAX', dates),
              isOrdered: true,
            },
          ]),
      ),
      pattern`${optional(freeLabel)} (length|duration) ${closedInterval} [,] in ${unit}`.map(
        ([, found, name]) => createMeasure([name, found]),
      ),
      pattern`how many ${unit} (ago (was|is)|old is) ${moment}`.map(([name, start]) =>
        createMeasure([name, { start, end: TODAY, isOrdered: true }]),
      ),
      pattern`${field} (minus|-) ${field} [,] (in|as) [a [plain] number of] ${unit}`.map(
        ([end, start, name]) => createMeasure([name, { start, end, isOrdered: true }]),
      ),
    ],
    decisions: [
      declaredInterval,
      age,
      pattern`age in ${unit} (from|of|for|since) ${field}`
        .map(([name, start]) => createMeasure([name, { start, end: TODAY, isOrdered: true }]))
        .withCost(1),
    ],
    remarks: [breakLength],
  },
  defineOptions({
    countsBothDays: `(counting|count|including|include) (both [days|dates|ends|of them|[of] (start|first) [day|date] and (end|last) [day|days|date|dates]]|(start|first) [day|date] and (end|last) [day|days|date|dates])
      |both (days|dates|ends) (count|included|counted)|[so] same day (=|is|counts as) 1`,
    countsOneEnd:
      '[so] same day (=|is|counts as) 0|(not counting|do not count|excluding) (start|first) (day|date)',
    endMinusStart: 'end minus start',
    wholeUnits: `[only|in] (${WHOLE}) (years|months|weeks|ones) [only]|(part|partial) (years|months|weeks) do not count`,
    overnight: `[some] [shifts|shift|it|they] [can|may|might|sometimes] (go|goes|run|runs|cross|crosses|end|ends|finish) [past|over|after] midnight|[some] [shifts] [are|can be] overnight [shifts]
      |(including|handle|handles|handling|allow for|works for|has to work for) (overnight|night) [shifts]|even (if|when) (it|shift) (goes|runs|crosses) [past|over] midnight`,
    sameDay: '[always|both] [on] same day|no overnight [shifts]',
  }),
);
