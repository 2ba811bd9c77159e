import type { Scope } from '../../semantics/scope.ts';
import { deferValue } from '../../semantics/templates.ts';
import type { Calculation, Step, Value } from '../../semantics/values.ts';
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

interface Join extends Calculation {
  isJoin: true;
}

export function asJoin(calculation: Calculation): Join {
  return { ...calculation, isJoin: true };
}

export function isJoin(input: Value): boolean {
  return 'isJoin' in input;
}
