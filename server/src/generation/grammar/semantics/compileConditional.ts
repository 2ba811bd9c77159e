import { isDeepStrictEqual } from 'node:util';
import { createCall } from '../../../formula/syntax/builders.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { compileCondition } from './compileCondition.ts';
import { compileValue } from './compileValue.ts';
import {
  type Condition,
  getConditionValues,
  getMembers,
  getTests,
  hasStatedSubjects,
  isOrdering,
  negate,
} from './conditions.ts';
import { findSharedSubject, type Outcome, resolveOutcomes } from './outcomes.ts';
import { assertUnambiguous, assertValid } from './Reading.ts';
import { isSameSubject, resolveCondition } from './resolveCondition.ts';
import { type Scope, withSubject } from './scope.ts';
import { isWithinTier, simplifyTiers, type Tier } from './tiers.ts';
import { type Calculation, EMPTY_TEXT, type Value } from './values.ts';

export interface Branch {
  condition: Condition;
  outcome: Outcome;
  /** True after "but if": it is tested before the branches that precede it. */
  isException?: boolean;
}

export interface Conditional {
  /** The subject of conditions that name none: H2 in "turn H2 into a number: High is 3". */
  subject?: Value;
  /** What "if higher" refers to after "compare B2 with C2". */
  comparison?: Condition;
  branches: Branch[];
  otherwise?: Outcome;
}

function isMeasured(condition: Condition | undefined): boolean {
  return (
    condition !== undefined &&
    getTests(condition).some(
      ({ subject }) => subject.kind === 'calculation' && subject.measuredValue,
    )
  );
}

/** A condition without a subject continues with the subject of the branch before it. */
function resolveConditions({ branches, comparison }: Conditional, scope: Scope): Condition[] {
  let current: Scope = { ...scope, previousCondition: comparison };
  return branches.map(({ condition }) => {
    // After "B2 is over 100", a bare word is not a text that B2 might hold.
    const isBareText = getTests(condition).some(
      ({ subject }) => subject.kind === 'implicit' && subject.type === 'text',
    );
    assertValid(
      !isBareText ||
        !current.previousCondition ||
        !getTests(current.previousCondition).some(isOrdering),
      'text after numbers',
    );

    const resolved = resolveCondition(condition, current);
    assertValid(
      !isMeasured(current.previousCondition) ||
        isMeasured(resolved) ||
        hasStatedSubjects(condition),
      'a bound without its unit',
    );
    const subject = findSharedSubject([resolved], current) ?? scope.subject;
    current = { ...scope, subject, previousCondition: resolved };
    return resolved;
  });
}

function toKey(condition: Condition, scope: Scope): string {
  return JSON.stringify(compileCondition(condition, scope));
}

/** True if `earlier` would take the rows that `later` is meant for. */
function shadows(earlier: Tier, later: Tier, scope: Scope): boolean {
  if (!earlier.condition || !later.condition) return false;
  if (isWithinTier(later, earlier, scope)) return true;

  const laterKeys = getMembers(later.condition, 'and').map((member) => toKey(member, scope));
  const earlierMembers = getMembers(earlier.condition, 'and');
  const isImplied = earlierMembers.every(
    (member) =>
      laterKeys.includes(toKey(member, scope)) ||
      getMembers(later.condition ?? member, 'and').some((condition) =>
        isWithinTier({ ...later, condition }, { ...earlier, condition: member }, scope),
      ) ||
      getMembers(member, 'or').some((term) => laterKeys.includes(toKey(term, scope))),
  );
  if (isImplied) return true;

  // An empty cell passes many comparisons, so it is tested for first.
  const blankSubjects = getMembers(later.condition, 'or').flatMap((member) =>
    member.kind === 'blank' ? member.subject : [],
  );
  const comparedValues = getTests(earlier.condition).flatMap((test) =>
    test.kind === 'blank' ||
    (test.kind === 'comparison' && test.operator === '=' && test.operand.kind === 'text')
      ? []
      : getConditionValues(test),
  );
  return blankSubjects.some((subject) =>
    comparedValues.some((value) => readsField(value, subject, scope)),
  );
}

function readsField(value: Value, field: Value, scope: Scope): boolean {
  if (value.kind === 'calculation')
    return value.operands.some((operand) => readsField(operand, field, scope));
  return isSameSubject(value, field, scope);
}

/** Puts the more specific of two overlapping tiers first, whatever order they were stated in. */
function orderTiers(tiers: Tier[], branches: Branch[], scope: Scope): Tier[] {
  const ordered: Tier[] = [];
  tiers.forEach((tier, tierIndex) => {
    const index = branches[tierIndex]?.isException
      ? 0
      : ordered.findIndex((earlier) => shadows(earlier, tier, scope));
    const displaced = ordered[index];
    assertUnambiguous(
      !displaced || !shadows(tier, displaced, scope) || !shadows(displaced, tier, scope),
      'two results for one condition',
    );
    ordered.splice(index < 0 ? ordered.length : index, 0, tier);
  });
  return ordered;
}

/** "Open if empty, Closed if not empty": the last condition only restates the others. */
function dropRestatedCondition(tiers: Tier[], scope: Scope): Tier[] {
  const last = tiers.at(-1);
  const earlierKeys = tiers
    .slice(0, -1)
    .flatMap(({ condition }) => (condition ? toKey(negate(condition), scope) : []));
  const isRestated =
    last?.condition &&
    (earlierKeys.includes(toKey(last.condition, scope)) ||
      getMembers(last.condition, 'and').every((member) =>
        earlierKeys.includes(toKey(member, scope)),
      ));
  return last && isRestated ? [...tiers.slice(0, -1), { ...last, condition: null }] : tiers;
}

function getDefaultResult(results: Value[], { reading }: Scope): Value {
  // "D2 plus 3% if ..." leaves open whether the other rows get D2, 0 or nothing.
  const isComputed = results.some(({ kind }) => kind === 'calculation');
  assertUnambiguous(!isComputed, 'a calculation without a result for the other rows');
  if (results.every((result) => result.kind === 'boolean' && result.value))
    return { kind: 'boolean', value: false };

  reading.addNote('blank_otherwise');
  return EMPTY_TEXT;
}

function createSwitch(
  pairs: (readonly [FormulaNode, FormulaNode])[],
  finalNode: FormulaNode,
): FormulaNode {
  const equalities = pairs.flatMap(([test, result]) =>
    test.type === 'binary' && test.operator === '=' ? { ...test, result } : [],
  );
  const [first] = equalities;
  assertValid(
    first &&
      equalities.length === pairs.length &&
      equalities.every(({ left }) => isDeepStrictEqual(left, first.left)),
    'not one value to switch on',
  );
  return createCall('SWITCH', [
    first.left,
    ...equalities.flatMap(({ right, result }) => [right, result]),
    finalNode,
  ]);
}

function compileTiers(tiers: Tier[], otherwise: Value | undefined, scope: Scope): FormulaNode {
  const finalIndex = tiers.findIndex(({ condition }) => condition === null);
  assertValid(finalIndex < 0 || finalIndex === tiers.length - 1, 'a tier that no value reaches');
  const finalResult =
    tiers[finalIndex]?.result ??
    otherwise ??
    getDefaultResult(
      tiers.map(({ result }) => result),
      scope,
    );

  const pairs = tiers.flatMap(({ condition, result }) => {
    if (!condition) return [];
    const resultScope = withSubject(scope, findSharedSubject([condition], scope));
    return [[compileCondition(condition, scope), compileValue(result, resultScope)] as const];
  });
  const finalNode = compileValue(finalResult, scope);

  if (scope.reading.isFunctionRequired('SWITCH')) return createSwitch(pairs, finalNode);
  if (scope.reading.isFunctionRequired('IFS')) {
    return createCall('IFS', [...pairs.flat(), { type: 'boolean', value: true }, finalNode]);
  }
  return pairs.reduceRight<FormulaNode>((rest, [test, result]) => {
    const isPlainTest =
      !scope.rows &&
      result.type === 'boolean' &&
      result.value &&
      rest.type === 'boolean' &&
      !rest.value;
    return isPlainTest ? test : createCall('IF', [test, result, rest]);
  }, finalNode);
}

function compileConditional(conditional: Conditional, outerScope: Scope): FormulaNode {
  const { branches, otherwise } = conditional;
  const headerScope = withSubject(outerScope, conditional.subject ?? null);
  const conditions = resolveConditions(conditional, headerScope);
  const scope = withSubject(headerScope, findSharedSubject(conditions, headerScope));

  const outcomes = [...branches.map(({ outcome }) => outcome), otherwise ?? []].flat();
  const results = resolveOutcomes(outcomes, conditions, scope);
  const statedTiers = conditions.map((condition, index) => ({
    condition,
    result: results[index] ?? EMPTY_TEXT,
  }));

  const orderedTiers = orderTiers(statedTiers, branches, scope);
  const tiers = simplifyTiers(orderedTiers, scope);
  return compileTiers(
    otherwise ? tiers : dropRestatedCondition(tiers, scope),
    otherwise && results.at(-1),
    scope,
  );
}

export function createConditional(conditional: Conditional): Calculation {
  const outcomes = [
    ...conditional.branches.map(({ outcome }) => outcome),
    conditional.otherwise ?? [],
  ].flat();
  const results = outcomes.flatMap((outcome) => ('value' in outcome ? outcome.value : []));
  const conditionValues = conditional.branches.flatMap(({ condition }) =>
    getConditionValues(condition),
  );
  const types = results.map((result) =>
    result.kind === 'calculation' ? result.type : result.kind,
  );
  const hasText = types.includes('text') || outcomes.some(({ kind }) => kind === 'letter');

  return {
    kind: 'calculation',
    type: hasText
      ? 'text'
      : (types.find((type) => type === 'date' || type === 'boolean') ?? 'number'),
    operands: [conditional.subject ?? [], conditionValues, results]
      .flat()
      .filter(({ kind }) => kind !== 'implicit'),
    supportsArrays: true,
    compile: (scope) => compileConditional(conditional, scope),
  };
}
