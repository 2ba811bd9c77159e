import { assertUnambiguous } from '../../semantics/Reading.ts';
import { getValueType } from '../../semantics/resolveField.ts';
import { getLabelText } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { deferValue } from '../../semantics/templates.ts';
import type { Step, Value } from '../../semantics/values.ts';
import { restrictStep } from '../operations.ts';

export const CHARACTER = 'character|characters|char|chars|letter|letters|digit|digits';

/** Text functions see the serial number of a date or time, unless the cell is known to hold text. */
export function assertNoSerial(input: Value, scope: Scope): void {
  const { reading } = scope;
  const isText = reading.getFacts('sample').length > 0 || reading.hasOption('storedAsText');
  const isMoment =
    getValueType(input, scope) === 'date' || /\btime$/.test(getLabelText(input, scope));
  assertUnambiguous(isText || !isMoment, 'a text operation on a date or time');
}

export function createTextStep(build: (text: Value, scope: Scope) => Value): Step {
  return restrictStep(['text'], (input) =>
    deferValue('text', [input], (scope) => {
      assertNoSerial(input, scope);
      return build(input, scope);
    }),
  );
}

export function combineSteps(steps: Step[]): Step {
  return (input) =>
    steps.reduce<Value | null>((current, apply) => current && apply(current), input);
}
