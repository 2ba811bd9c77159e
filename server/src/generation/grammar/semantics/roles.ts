import type { Fact } from './facts.ts';
import { assertValid } from './Reading.ts';
import { resolveField, resolveImplicit } from './resolveField.ts';
import type { Scope } from './scope.ts';
import type { Field, Value } from './values.ts';

// A named formula, such as a loan payment, finds its inputs by role in any clause and any order.

/** States the input for a role in words of its own: "over 30 years". */
export function createArgument(role: string, value: Value): Fact {
  return { kind: 'argument', role, value };
}

/** The singular words of the label of `value`, or "" if it has none. */
export function getLabelText(value: Value, scope: Scope): string {
  const resolved = resolveImplicit(value, scope);
  if (resolved.kind !== 'field') return '';
  return resolveField(resolved, scope).label?.words.join(' ') ?? '';
}

/** The stated argument for `role`, or the one declared field whose label matches `labels`. */
export function findRole(role: string, labels: RegExp | null, { reading }: Scope): Value | null {
  const stated = reading.getFacts('argument').filter((fact) => fact.role === role);
  stated.forEach((fact) => reading.takenFacts.add(fact));

  const declared = reading
    .getFacts('declaration')
    .filter(({ label }) => label && labels?.test(label.words.join(' ')))
    .map(({ label, area }): Field => ({ kind: 'field', label, area }));
  const candidates = stated.length > 0 ? stated.map(({ value }) => value) : declared;
  assertValid(candidates.length <= 1, `several inputs for the role ${role}`);
  return candidates[0] ?? null;
}

export function getRole(role: string, labels: RegExp | null, scope: Scope): Value {
  const value = findRole(role, labels, scope);
  assertValid(value, `no input for the role ${role}`);
  return value;
}
