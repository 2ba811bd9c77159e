import { choice, optional, token } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { callFunction } from '../../semantics/compileValue.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getLabelText } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeNumber, deferValue } from '../../semantics/templates.ts';
import type { Step, Value } from '../../semantics/values.ts';
import {
  cellField,
  defineForm,
  defineStep,
  mergeCategories,
  requireWord,
  restrictStep,
} from '../operations.ts';
import { LIKE } from '../textOperations/rawTexts.ts';
import { createMeasure } from './intervals.ts';
import { createLabel } from '../../semantics/labels.ts';
import { area } from '../references.ts';

// A time or duration as a plain number. Numbers has a type for durations; the others store days.

const UNITS = {
  day: { perDay: 1, numbersFunction: 'DUR2DAYS' },
  hour: { perDay: 24, numbersFunction: 'DUR2HOURS' },
  minute: { perDay: 1440, numbersFunction: 'DUR2MINUTES' },
  second: { perDay: 86_400, numbersFunction: 'DUR2SECONDS' },
};

type Unit = keyof typeof UNITS;

/** "7:30" is a time and "2h 30m" is a duration. */
function findKind(input: Value, scope: Scope): 'time' | 'duration' | null {
  const label = getLabelText(input, scope);
  const samples = scope.reading.getFacts('sample').map(({ text }) => text);
  if (/\btext$/.test(label)) return null;
  if (/\bduration$/.test(label) || samples.some((text) => /^\d+[wdhm]\b/.test(text)))
    return 'duration';
  return /\btime$/.test(label) || samples.some((text) => /^\d+:\d\d/.test(text)) ? 'time' : null;
}

function convertDuration(duration: Value, unit: Unit): Value {
  return deferValue('number', [duration], (scope) => {
    const { perDay, numbersFunction } = UNITS[unit];
    const kind = findKind(duration, scope);
    const input = duration.kind === 'field' ? { ...duration, type: 'time' as const } : duration;

    if (scope.reading.dialect.target === 'numbers') {
      assertValid(kind === 'duration', 'in Numbers, a time of day is no duration');
      return callFunction('number', numbersFunction, [input]);
    }
    // Outside Numbers, "2h 30m" is text.
    const isText = scope.reading.getFacts('sample').some(({ text }) => /[a-z]/i.test(text));
    assertValid(kind && unit !== 'day' && !isText, 'not known to hold a time');
    return computeNumber`${input}*${perDay}`;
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
  pattern`${cellField} (minus|-|less) ${cellField}`.map(([end, start]) => ({ start, end })),
  pattern`(take|subtract) ${cellField} from ${cellField}`.map(([start, end]) => ({ start, end })),
)}`;

const PLAIN_NUMBER = '[a] [plain|normal|regular|actual|real] number [of days]';
const WISH = `(,|.|but|and) [but] [i] [only] (want|need|would like) [only] [(it|days) as] ${PLAIN_NUMBER}`;

/** "D2-C2 gives me 11d, I want a plain number". */
const dayCount = choice(
  pattern`${difference} [,] ${complaint} ${WISH}`.map(([interval]) => interval),
  pattern`${complaint} ${difference} ${WISH}`.map(([, interval]) => interval),
).map((interval) => createMeasure(['day', { ...interval, isOrdered: true }]));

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
  { decisions: [dayCount], remarks: [timeDeclaration, requireWord(/^number$/, complaint)] },
);
