import { choice, optional, token } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { callFunction } from '../../semantics/compileValue.ts';
import { createLabel } from '../../semantics/labels.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getLabelText } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeNumber, computeTime, deferValue } from '../../semantics/templates.ts';
import { createNumberLiteral, type Step, type Value } from '../../semantics/values.ts';
import { integer } from '../numbers.ts';
import {
  cellField,
  defineForm,
  defineStep,
  mergeCategories,
  requireWord,
  restrictStep,
  source,
} from '../operations.ts';
import { area } from '../references.ts';
import { LIKE } from '../textOperations/rawTexts.ts';
import { UNITS_PER_DAY } from './dateSteps.ts';
import { createInterval, measureInterval } from './measureInterval.ts';

// A time or duration as a plain number. Numbers has a type for durations; the others store days.

const NUMBERS_FUNCTIONS = {
  day: 'DUR2DAYS',
  hour: 'DUR2HOURS',
  minute: 'DUR2MINUTES',
  second: 'DUR2SECONDS',
};

type Unit = keyof typeof NUMBERS_FUNCTIONS;

/** "7:30" is a time and "2h 30m" is a duration. */
function findKind(input: Value, scope: Scope): 'time' | 'duration' | null {
  const label = getLabelText(input, scope);
  const samples = scope.reading.getFacts('sample').map(({ text }) => text);
  if (/\btext$/.test(label)) return null;
  if (/\bduration$/.test(label) || samples.some((text) => /^\d+[wdhm]\b/.test(text)))
    return 'duration';
  return /\btime$/.test(label) || samples.some((text) => /^\d+:\d\d/.test(text)) ? 'time' : null;
}

function asTime(input: Value): Value {
  return input.kind === 'field' ? { ...input, type: 'time' } : input;
}

function convertDuration(duration: Value, unit: Unit): Value {
  return deferValue('number', [duration], (scope) => {
    const kind = findKind(duration, scope);
    const input = asTime(duration);

    if (scope.reading.dialect.target === 'numbers') {
      assertValid(kind === 'duration', 'in Numbers, a time of day is no duration');
      return callFunction('number', NUMBERS_FUNCTIONS[unit], [input]);
    }
    // Outside Numbers, "2h 30m" is text.
    const isText = scope.reading.getFacts('sample').some(({ text }) => /[a-z]/i.test(text));
    assertValid(kind && unit !== 'day' && !isText, 'not known to hold a time');
    return computeNumber`${input}*${UNITS_PER_DAY[unit]}`;
  });
}

const unit = phraseTable<Unit>({
  day: 'days',
  hour: 'hours|hrs',
  minute: 'minutes|mins',
  second: 'seconds',
});

const durationForm = wrapped`[plain|decimal|regular|normal|total] [number of] ${unit}`.map(
  (name): Step => restrictStep(['time'], (input) => convertDuration(input, name)),
);

const SHOWS =
  '[in numbers|numbers|it] (gives|shows|returns|displays|keeps (showing|giving)|comes (out|up) (as|with)|is (showing|giving)|makes it) [me]';

const durationPart = token(({ key }) => /^\d+[wd]$/.test(key) || null);

const complaint = wrapped`(${SHOWS}) ${choice<unknown>(
  pattern`[${LIKE}] ${durationPart} ${optional(durationPart)}`,
  phrase('a duration|a d (on|at) end|a d after it|weeks and days'),
)}`;

const difference = wrapped`[when i] [do|type|use] [=] ${choice(
  pattern`${cellField} (minus|-|less) ${cellField}`.map(([end, start]) =>
    createInterval(start, end),
  ),
  pattern`(take|subtract) ${cellField} from ${cellField}`.map(([start, end]) =>
    createInterval(start, end),
  ),
)}`;

const PLAIN_NUMBER = '[a] [plain|normal|regular|actual|real] number [of days]';
const WISH = `(,|.|but|and) [but] [i] [only] (want|need|would like) [only] [(it|days) as] ${PLAIN_NUMBER}`;

/** "D2-C2 gives me 11d, I want a plain number". */
const dayCount = choice(
  pattern`${difference} [,] ${complaint} ${WISH}`.map(([interval]) => interval),
  pattern`${complaint} ${difference} ${WISH}`.map(([, interval]) => interval),
).map((interval) => measureInterval('day', interval));

const roundingUnit = choice(
  wrapped`${integer.filter((count) => count > 0)} [-] (minutes|minute|mins|min)`,
  phraseTable({
    1: 'minute',
    15: 'quarter [of an] hour',
    30: 'half [an] hour',
    60: 'hour',
  }).map(Number),
);

const roundingName = phraseTable({
  ROUND: '[off] to nearest',
  ROUNDUP: 'up to (nearest|next)',
  ROUNDDOWN: 'down to (nearest|previous|last)',
});

/** A field of hours or minutes holds plain numbers, so only a stated time is rounded like this. */
const roundedTime = pattern`round ${source} ${roundingName} ${roundingUnit}`.map(
  ([time, name, minuteCount]) =>
    deferValue('time', [time], (scope) => {
      assertValid(
        findKind(time, scope) === 'time' && scope.reading.dialect.target !== 'numbers',
        'not known to hold a time',
      );
      const unitsPerDay = UNITS_PER_DAY.minute / minuteCount;
      // The inner ROUND removes the binary error that would push an exact time to the next unit.
      const units = computeNumber`ROUND(${asTime(time)}*${unitsPerDay},6)`;
      return computeTime`${callFunction('number', name, [units, createNumberLiteral(0)])}/${unitsPerDay}`;
    }),
);

const timeDeclaration = pattern`${area} (is|are|has|holds|contains) [a] ${phraseTable({
  time: '(time|times) [of day|value]',
  timestamp: 'date (and|+|with [a]) time|datetime|date-time',
  duration: 'duration|durations',
})}`.withFacts(([location, noun]) => ({
  kind: 'declaration',
  label: createLabel(noun),
  area: location,
}));

export const durations = mergeCategories(
  defineForm(durationForm),
  defineStep(durationForm.withCost(2)),
  {
    decisions: [dayCount, roundedTime],
    remarks: [timeDeclaration, requireWord(/^number$/, complaint)],
  },
);
