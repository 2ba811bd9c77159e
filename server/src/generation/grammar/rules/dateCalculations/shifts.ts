import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { applyOperator } from '../../semantics/compileValue.ts';
import { assertUnambiguous, assertValid } from '../../semantics/Reading.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeDate, computeNumber, computeTime } from '../../semantics/templates.ts';
import { hasTrait, withTrait } from '../../semantics/traits.ts';
import {
  createAreaField,
  createImplicitField,
  createNumberLiteral,
  type Step,
  type Value,
} from '../../semantics/values.ts';
import { dateLiteral } from '../dates.ts';
import { field } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import { integer } from '../numbers.ts';
import { applyStep, defineStep, IT, mergeCategories } from '../operations.ts';
import { area, cell } from '../references.ts';
import { createDateStep, moment, UNITS_PER_DAY, WORKDAYS } from './dateSteps.ts';
import { callWithHolidays } from './holidays.ts';

type Unit = 'minute' | 'hour' | 'day' | 'workday' | 'week' | 'month' | 'year';
type Sign = '+' | '-';

interface Offset {
  unit: Unit;
  amount: Value;
}

function scale(amount: Value, factor: number): Value {
  return amount.kind === 'number'
    ? createNumberLiteral(amount.value * factor)
    : computeNumber`${amount}*${factor}`;
}

function applySign(amount: Value, sign: Sign): Value {
  if (sign === '+') return amount;
  return amount.kind === 'number' ? scale(amount, -1) : computeNumber`-${amount}`;
}

function shiftTime(time: Value, { unit, amount }: Offset, sign: Sign): Value {
  const unitsPerDay = UNITS_PER_DAY[unit === 'hour' ? 'hour' : 'minute'];
  // TIME wraps around after a day and drops fractions.
  const fitsTime =
    amount.kind === 'number' && Number.isInteger(amount.value) && amount.value < unitsPerDay;
  if (!fitsTime) return applyOperator('time', sign, time, computeNumber`${amount}/${unitsPerDay}`);
  return applyOperator(
    'time',
    sign,
    time,
    unit === 'hour' ? computeTime`TIME(${amount},0,0)` : computeTime`TIME(0,${amount},0)`,
  );
}

function shift(date: Value, offset: Offset, sign: Sign, scope: Scope): Value {
  const { unit, amount } = offset;
  if (unit === 'workday' || (unit === 'day' && scope.reading.takeOption('skipsWeekends'))) {
    return callWithHolidays('WORKDAY', [date, applySign(amount, sign)], scope);
  }

  switch (unit) {
    case 'day':
      return applyOperator('date', sign, date, amount);
    case 'week':
      return applyOperator('date', sign, date, scale(amount, 7));
    case 'month':
      return computeDate`EDATE(${date},${applySign(amount, sign)})`;
    case 'year':
      return computeDate`EDATE(${date},${applySign(scale(amount, 12), sign)})`;
    default:
      return shiftTime(date, offset, sign);
  }
}

/** EDATE keeps the day, so a month after "the end of the month of A2" is no month end. */
function isMonthShiftOfBoundary(date: Value, { unit }: Offset): boolean {
  return unit === 'month' && hasTrait(date, 'named');
}

/** A result that is called "month end" is more than a shifted date. */
function namesPeriod(words: string[]): boolean {
  return words.some((word) => /^(week|month|quarter|year|month-end)$/.test(word));
}

function toStep([found, sign]: readonly [Offset, Sign]): Step {
  const isTime = found.unit === 'hour' || found.unit === 'minute';
  return createDateStep(isTime ? 'time' : 'date', (date, scope) => {
    assertValid(
      !scope.reading.getFacts('title').some(({ label }) => namesPeriod(label.words)),
      'a title that names a period',
    );
    assertUnambiguous(
      !isMonthShiftOfBoundary(date, found),
      'months added to the boundary of a period',
    );

    // "B2 plus 8 hours" may add to a number of hours.
    const isKnownTime = date.kind !== 'field' || date.label !== null;
    assertUnambiguous(
      !isTime || isKnownTime || found.unit === 'minute',
      'hours added to a field of unknown type',
    );
    return shift(
      date.kind === 'field' && isTime ? { ...date, type: 'time' } : date,
      found,
      sign,
      scope,
    );
  });
}

const unit = phraseTable<Unit>({
  minute: 'minute|minutes|min|mins',
  hour: 'hour|hours|hr|hrs',
  day: '[calendar] (day|days)',
  workday: WORKDAYS,
  week: 'week|weeks',
  month: '[calendar] (month|months)',
  year: 'year|years',
});

const amount = choice<Value>(
  integer.map(createNumberLiteral),
  phrase('a|an').map(() => createNumberLiteral(1)),
  cell.map(createAreaField).withCost(1),
);

const offset = choice<Offset>(
  phrase('[a|one] fortnight').map(() => ({ unit: 'week', amount: createNumberLiteral(2) })),
  pattern`[exactly] ${amount} ${unit}`.map(([found, name]) => ({ unit: name, amount: found })),
  pattern`[number of|however many] ${unit} [are|is|given] (in|from) ${area}`
    .map(([name, location]) => ({ unit: name, amount: createAreaField(location) }))
    .withCost(-1),
);

const relation = phraseTable<Sign>({
  '+': 'after|from|later than|on from|past',
  '-': 'before|prior to|earlier than|ahead of',
});
const operator = phraseTable<Sign>({
  '+': 'plus|+|add [on]',
  '-': 'minus|-|less|subtract|take off',
});
const direction = phraseTable<Sign>({
  '+': 'later|after (that|it)|forward',
  '-': 'earlier|before (that|it)',
});

const DATE =
  '[(what|which) date (is|will it be|falls)|[due|new|end|expiry|renewal|delivery] date [that is|which is|that falls]|same (day|date)]';

const trailingOffset = choice(
  pattern`${operator} ${offset} [to (${IT})]`.map(([sign, found]) => toStep([found, sign])),
  pattern`${DATE} ${offset} ${direction}`.map(toStep),
);

const HAPPENS =
  'is|(runs|lasts) [for]|is valid [for|until]|ends|expires|starts|begins|renews|falls|(is|are) due|(has|have|needs|need) to (go out|be (sent|paid|done|given|returned|submitted|made|renewed))|close|closes|expire|runs out|arrives|ships|goes out';

function isComputedMoment(found: Value): boolean {
  return found.kind === 'calculation' && (found.type === 'date' || found.type === 'time');
}

const computedDate = moment.filter(isComputedMoment);

/** "Probation ends three months after E2" names the result and states it. */
const statedDate =
  pattern`[a|an|each] ${freeLabel.filter(({ words }) => !namesPeriod(words))} (${HAPPENS}) [on|at] ${computedDate}`.map(
    ([, date]) => date,
  );

const plannedDate =
  pattern`(i|we) (send|post|need|pay|do|book|schedule|review) [out] [a|an] ${freeLabel} [on] ${computedDate}`.map(
    ([, date]) => date,
  );

/** "The date on which they turn 65". */
const birthday =
  pattern`([on] (what|which) date|when|date [when|on which]) [does|do|will] (they|he|she|someone|each (person|employee|one)) [will] (turn|turns) ${integer} ${optional(wrapped`(from|given|based on|using) ${field}`)}`.map(
    ([age, birthDate = createImplicitField('date')]) =>
      toStep([{ unit: 'year', amount: createNumberLiteral(age) }, '+'])(birthDate),
  );

const ON_WEEKEND =
  '(if|when) (that|it) (lands|falls|is) [on] a (weekend|(saturday|sat) or [a] (sunday|sun))';
const MOVE = '[,] (move|push|bump|roll|use|make it|go|bring|pull) [it] [forward|on|back] [to]';

const weekendRule = wrapped`(${ON_WEEKEND}) ${MOVE} ${phraseTable({
  1: `[next|following] monday [after]|(next|following) (${WORKDAYS})`,
  '-1': `friday before|previous (friday|${WORKDAYS})`,
})}`.map((sign) =>
  createDateStep('date', (date) =>
    Number(sign) > 0 ? computeDate`WORKDAY(${date}-1,1)` : computeDate`WORKDAY(${date}+1,-1)`,
  ),
);

const dateQuestion = phrase(
  `when is (that|it) [due]|when does (it|that) (end|expire|finish|run out)|(what|which) date|(what|which) (date|day|time) (is (that|it)|(would|will) (that|it) be|does that (make it|give))|[what is|[i] (need|want)|give me|work out|calculate] ([that] [due|end|finish|expiry|renewal|delivery] date|deadline)`,
).map((): Step => (input) => (isComputedMoment(input) ? input : null));

export const shifts = mergeCategories(
  {
    operands: [
      pattern`${DATE} ${choice(
        pattern`${offset} ${relation}`,
        wrapped`after ${offset} from`.map((found): [Offset, Sign] => [found, '+']),
      ).map(toStep)} ${moment.filter((date) => !hasTrait(date, 'shifted'))}`.map(applyStep),
      pattern`${field} ${pattern`${operator} ${offset}`.map(([sign, found]) => toStep([found, sign]))}`
        .map(([date, apply]) => withTrait(apply(date), 'shifted'))
        .withCost(-1),
      pattern`(next|first|following) (${WORKDAYS}) (after|following) ${moment}`.map(([date]) =>
        toStep([{ unit: 'workday', amount: createNumberLiteral(1) }, '+'])(date),
      ),
      pattern`(previous|last) (${WORKDAYS}) before ${moment}`.map(([date]) =>
        toStep([{ unit: 'workday', amount: createNumberLiteral(1) }, '-'])(date),
      ),
    ],
    decisions: [statedDate, plannedDate, birthday, wrapped`date (of|for) ${dateLiteral}`],
    steps: [dateQuestion, weekendRule],
    requests: [
      pattern`same (date|day) as ${moment} [,] [but] ${offset} ${direction}`.map(
        ([date, found, sign]) => toStep([found, sign])(date),
      ),
      pattern`add ${offset} (to|onto|on to) ${moment}`
        .map(([found, date]) => toStep([found, '+'])(date))
        .withCost(-1),
      pattern`(subtract|take [away]|deduct|go back) ${offset} (from|off) ${moment}`
        .map(([found, date]) => toStep([found, '-'])(date))
        .withCost(-1),
      pattern`(postpone|delay|extend|push) ${moment} [back] by ${offset} [[,] so later]`.map(
        ([date, found]) => toStep([found, '+'])(date),
      ),
      pattern`(move|push|shift) ${moment} ${phraseTable<Sign>({ '+': 'forward|out|on', '-': 'earlier' })} [by] ${offset}`.map(
        ([date, sign, found]) => toStep([found, sign])(date),
      ),
    ],
  },
  defineStep(trailingOffset),
);
