import { isSameArea } from './areas.ts';
import {
  type Comparison,
  type Condition,
  getMembers,
  getTests,
  isJunction,
  isOrdering,
  join,
  type Negation,
  type Test,
  type TextMatch,
} from './conditions.ts';
import { assertUnambiguous, assertValid } from './Reading.ts';
import { getValueType, resolveField, resolveImplicit } from './resolveField.ts';
import { getLabelText } from './roles.ts';
import type { Scope } from './scope.ts';
import { isField, type Value } from './values.ts';

/** True if both are the same field, or the very same calculation. */
export function isSameSubject(first: Value, second: Value, scope: Scope): boolean {
  if (!isField(first) || !isField(second)) return first === second;

  const [firstValue, secondValue] = [resolveImplicit(first, scope), resolveImplicit(second, scope)];
  if (firstValue.kind !== 'field' || secondValue.kind !== 'field')
    return firstValue === secondValue;
  return isSameArea(resolveField(first, scope).area, resolveField(second, scope).area);
}

export function isLiteralEquality(condition: Condition): condition is Comparison {
  return (
    condition.kind === 'comparison' &&
    condition.operator === '=' &&
    (condition.operand.kind === 'text' || condition.operand.kind === 'number')
  );
}

function isRestrictive(condition: Condition): condition is Comparison | TextMatch {
  return (
    condition.kind === 'textMatch' ||
    (condition.kind === 'comparison' && condition.operator !== '<>')
  );
}

/** A text and a second test cannot both hold for one cell, so one of them has another subject. */
function assertSatisfiable(condition: Condition, scope: Scope): void {
  const members = getMembers(condition, 'and').map((member) => getMembers(member, 'or'));
  const restrictions = members.flatMap((terms) => {
    const [first] = terms;
    const isOnOneSubject =
      first &&
      isRestrictive(first) &&
      terms.every(
        (term) => isRestrictive(term) && isSameSubject(term.subject, first.subject, scope),
      );
    return isOnOneSubject
      ? { subject: first.subject, isEquality: terms.every(isLiteralEquality) }
      : [];
  });

  const isContradictory = restrictions.some(
    (restriction) =>
      restriction.isEquality &&
      restrictions.some(
        (other) =>
          other !== restriction && isSameSubject(other.subject, restriction.subject, scope),
      ),
  );
  assertValid(!isContradictory, 'contradictory conditions');
}

function assertComparable(comparison: Comparison, scope: Scope): void {
  const { subject, operand } = comparison;
  const subjectType = getValueType(subject, scope);

  assertValid(!isSameSubject(subject, operand, scope), 'a field compared with itself');
  if (operand.kind === 'text' && operand.value !== '' && subject.kind === 'calculation') {
    assertValid(subjectType !== 'number', 'a computed number compared with text');
  }
  if (
    operand.kind === 'calculation' &&
    operand.type === 'date' &&
    operand.position?.origin !== 'epoch'
  ) {
    // "A birthday this month" ignores the year that the cell holds.
    assertUnambiguous(
      !/\b(birthday|anniversary)$/.test(getLabelText(subject, scope)),
      'a recurring date compared with the current date',
    );
  }
  if (operand.kind === 'number') {
    assertValid(subjectType !== 'date' && subjectType !== 'time', 'a date compared with a number');
  }
  if (operand.kind === 'text')
    assertValid(!isOrdering(comparison) && subjectType !== 'date', 'text in order');
}

function resolveTest(test: Test, scope: Scope): Test {
  const resolved = { ...test, subject: resolveImplicit(test.subject, scope) };
  assertValid(
    isField(resolved.subject) || resolved.subject.kind === 'calculation',
    'a constant subject',
  );
  if (resolved.kind === 'comparison') assertComparable(resolved, scope);
  return resolved;
}

/** Gives every test its subject and its final form, and rejects tests that make no sense. */
export function resolveCondition(condition: Condition, scope: Scope): Condition {
  if (condition.kind === 'deferred') return resolveCondition(condition.resolve(scope), scope);

  if (condition.kind === 'not') {
    return {
      kind: 'not',
      condition: resolveCondition(condition.condition, scope),
    } satisfies Negation;
  }
  if (!isJunction(condition)) return resolveTest(condition, scope);

  const members: Condition[] = [];
  for (const member of condition.conditions) {
    // In "over 100 in B but under 500", the second bound is on B too.
    const previous = members.flatMap(getTests).at(-1);
    const continuesBounds =
      previous &&
      isOrdering(previous) &&
      isOrdering(member) &&
      member.subject.kind === 'implicit' &&
      previous.operand.kind === member.operand.kind;
    members.push(
      resolveCondition(continuesBounds ? { ...member, subject: previous.subject } : member, scope),
    );
  }
  const junction = join(condition.kind, members);
  assertSatisfiable(junction, scope);
  return junction;
}
