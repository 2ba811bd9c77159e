import type { Step, Value } from '../../semantics/values.ts';
import { restrictStep } from '../operations.ts';

/** Marks a field as holding numbers, whatever its noun suggests. */
export function asNumber(input: Value): Value {
  return input.kind === 'field' ? { ...input, type: 'number' } : input;
}

export function createNumericStep(build: (input: Value) => Value | null): Step {
  return restrictStep(['number', 'percent'], (input) => build(asNumber(input)));
}
