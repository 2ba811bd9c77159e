import { isEntityLabel, isPropertyLabel } from '../vocabulary/nouns.ts';
import { assertUnambiguous, assertValid } from './Reading.ts';
import { resolveField, resolveImplicit } from './resolveField.ts';
import type { Scope } from './scope.ts';
import type { Value } from './values.ts';

// An unknown lower-case word can describe what the rows stand for, and then it is no cell text.

const REASON = 'a description of the rows';

/** Rejects the `subject` of "the tenants in B who are noisy". */
export function assertPredicateSubject(subject: Value, scope: Scope): void {
  const resolved = resolveImplicit(subject, scope);
  if (resolved.kind !== 'field' || !resolved.label) return;

  const namesRows = resolved.label.isPlural || (scope.rows !== null && resolved === scope.subject);
  assertValid(!namesRows || isPropertyLabel(resolved.label), REASON);
}

/** Rejects the `subject` of "noisy tenants" if it is the column of the tenants. */
export function assertModifierSubject(subject: Value, scope: Scope): void {
  const { label } = resolveField(subject, scope);
  assertUnambiguous(!label?.isPlural || !isEntityLabel(label), REASON);
}
