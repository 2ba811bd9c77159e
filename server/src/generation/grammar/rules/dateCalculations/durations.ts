import { choice } from '../../parser/combinators.ts';
import { pattern } from '../../parser/pattern.ts';
import { phraseTable } from '../../parser/phrase.ts';
import { callFunction } from '../../semantics/compileValue.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { getLabelText } from '../../semantics/roles.ts';
import { computeNumber, deferValue } from '../../semantics/templates.ts';
import type { Step, Value } from '../../semantics/values.ts';
import { defineForm, defineStep, mergeCategories, restrictStep } from '../operations.ts';

// A time or duration as a plain number. Numbers has a type for durations; the others store days.

const UNITS = {
  days: { perDay: 1, numbersFunction: 'DUR2DAYS' },
  hours: { perDay: 24, numbersFunction: 'DUR2HOURS' },
  minutes: { perDay: 1440, numbersFunction: 'DUR2MINUTES' },
  seconds: { perDay: 86_400, numbersFunction: 'DUR2SECONDS' },
};

type Unit = keyof typeof UNITS;

function convertDuration(duration: Value, unit: Unit): Value {
  return deferValue('number', [duration], (scope) => {
    const { perDay, numbersFunction } = UNITS[unit];
    const label = getLabelText(duration, scope);
    const isDuration = /\bduration$/.test(label) || scope.reading.takeOption('duration');
    const input = duration.kind === 'field' ? { ...duration, type: 'time' as const } : duration;

    if (scope.reading.dialect.target === 'numbers') {
      assertValid(isDuration, 'in Numbers, a time of day is no duration');
      return callFunction('number', numbersFunction, [input]);
    }
    assertValid(
      unit !== 'days' && (isDuration || /\btime$/.test(label)),
      'not known to hold a time',
    );
    return computeNumber`${input}*${perDay}`;
  });
}

const NUMBER = '[plain|decimal|regular|normal|total] [number of]';

const unit = phraseTable<Unit>({
  days: 'days',
  hours: 'hours|hrs',
  minutes: 'minutes|mins',
  seconds: 'seconds',
});

const durationForm = pattern`${NUMBER} ${unit}`.map(([name]): Step =>
  restrictStep(['time'], (input) => convertDuration(input, name)),
);

export const durations = mergeCategories(
  defineForm(durationForm),
  defineStep(choice(durationForm).withCost(2)),
);
