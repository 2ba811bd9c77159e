import { compileCondition } from './compileCondition.ts';
import {
  type Condition,
  getConditionValues,
  getMembers,
  getTests,
  isEquality,
  negate,
} from './conditions.ts';
import { assertUnambiguous } from './Reading.ts';
import { isSameSubject } from './resolveCondition.ts';
import type { Scope } from './scope.ts';
import { isWithinInterval, type Tier } from './tiers.ts';
import type { Value } from './values.ts';

/** Two conditions are the same if they compile to the same tree. */
function toKey(condition: Condition, scope: Scope): string {
  return JSON.stringify(compileCondition(condition, scope));
}

function implies(premise: Condition, conclusion: Condition, scope: Scope): boolean {
  const premiseKey = toKey(premise, scope);
  const alternatives = [conclusion, ...getMembers(conclusion, 'or')];
  return (
    alternatives.some((term) => toKey(term, scope) === premiseKey) ||
    isWithinInterval(premise, conclusion, scope)
  );
}

function readsField(value: Value, field: Value, scope: Scope): boolean {
  if (value.kind !== 'calculation') return isSameSubject(value, field, scope);
  return value.operands.some((operand) => readsField(operand, field, scope));
}

/** An empty cell passes many comparisons, but it equals no text. */
function comparesBlankField(earlier: Condition, later: Condition, scope: Scope): boolean {
  const blankFields = getMembers(later, 'or').flatMap((test) =>
    test.kind === 'blank' ? test.subject : [],
  );
  const comparedValues = getTests(earlier)
    .filter((test) => test.kind !== 'blank' && !(isEquality(test) && test.operand.kind === 'text'))
    .flatMap(getConditionValues);
  return blankFields.some((field) =>
    comparedValues.some((value) => readsField(value, field, scope)),
  );
}

/** True if `earlier` would take the rows that `later` is meant for. */
function shadows(earlier: Condition, later: Condition, scope: Scope): boolean {
  const isImplied = getMembers(earlier, 'and').every((conclusion) =>
    getMembers(later, 'and').some((premise) => implies(premise, conclusion, scope)),
  );
  return (
    isWithinInterval(later, earlier, scope) ||
    isImplied ||
    comparesBlankField(earlier, later, scope)
  );
}

export interface StatedTier extends Tier {
  condition: Condition;
  /** True after "but if": it is tested before the tiers that precede it. */
  isException?: boolean;
}

/** Puts the more specific of two overlapping tiers first, whatever order they were stated in. */
export function orderTiers(tiers: StatedTier[], scope: Scope): StatedTier[] {
  const ordered: StatedTier[] = [];

  for (const tier of tiers) {
    const shadowingIndex = ordered.findIndex((earlier) =>
      shadows(earlier.condition, tier.condition, scope),
    );
    const shadowing = ordered[shadowingIndex];
    assertUnambiguous(
      !shadowing || !shadows(tier.condition, shadowing.condition, scope),
      'two results for one condition',
    );

    const index = shadowing ? shadowingIndex : ordered.length;
    ordered.splice(tier.isException ? 0 : index, 0, tier);
  }
  return ordered;
}

/** "Open if empty, Closed if not empty": the last condition only restates the others. */
export function dropRestatedCondition(tiers: Tier[], scope: Scope): Tier[] {
  const earlierTiers = tiers.slice(0, -1);
  const last = tiers.at(-1);
  if (!last?.condition) return tiers;

  const negatedKeys = earlierTiers.flatMap(({ condition }) =>
    condition ? toKey(negate(condition), scope) : [],
  );
  const isNegation = (condition: Condition): boolean =>
    negatedKeys.includes(toKey(condition, scope));
  const isRestated =
    isNegation(last.condition) || getMembers(last.condition, 'and').every(isNegation);
  return isRestated ? [...earlierTiers, { ...last, condition: null }] : tiers;
}
