import type { Scope } from '../../semantics/scope.ts';
import { deferValue } from '../../semantics/templates.ts';
import type { Step, Value } from '../../semantics/values.ts';
import { restrictStep } from '../operations.ts';

export const CHARACTER = 'character|characters|char|chars|letter|letters|digit|digits';

export function createTextStep(build: (text: Value, scope: Scope) => Value): Step {
  return restrictStep(['text'], (input) =>
    deferValue('text', [input], (scope) => build(input, scope)),
  );
}

export function combineSteps(steps: Step[]): Step {
  return (input) =>
    steps.reduce<Value | null>((current, apply) => current && apply(current), input);
}
