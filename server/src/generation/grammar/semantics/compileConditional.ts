import { isDeepStrictEqual } from 'node:util';
import { createBoolean, createCall } from '../../../formula/syntax/builders.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findNodes } from '../../../formula/syntax/traverse.ts';
import { compileCondition } from './compileCondition.ts';
import { compileValue } from './compileValue.ts';
import {
  type Condition,
  getConditionValues,
  getTests,
  hasStatedSubjects,
  isOrdering,
} from './conditions.ts';
import { dropRestatedCondition, orderTiers } from './orderTiers.ts';
import { findSharedSubject, type Outcome, resolveOutcomes } from './outcomes.ts';
import { assertUnambiguous, assertValid } from './Reading.ts';
import { resolveCondition } from './resolveCondition.ts';
import { type Scope, withSubject } from './scope.ts';
import { simplifyTiers, type Tier } from './tiers.ts';
import { type Calculation, EMPTY_TEXT, type Value, type ValueType } from './values.ts';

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

interface CompiledTier {
  test: FormulaNode;
  result: FormulaNode;
}

function getOutcomes({ branches, otherwise }: Conditional): Outcome[] {
  return [...branches.map(({ outcome }) => outcome), otherwise ?? []].flat();
}

function isMeasured(condition: Condition): boolean {
  return getTests(condition).some(
    ({ subject }) => subject.kind === 'calculation' && subject.measuredValue,
  );
}

/** Rejects a condition without a subject that cannot be about the subject of `previous`. */
function assertContinues(previous: Condition, stated: Condition, resolved: Condition): void {
  const isBareText = getTests(stated).some(
    ({ subject }) => subject.kind === 'implicit' && subject.type === 'text',
  );
  assertValid(!isBareText || !getTests(previous).some(isOrdering), 'text after numbers');

  // After "longer than 20 characters", "over 10" could be a length or a value.
  assertValid(
    hasStatedSubjects(stated) || !isMeasured(previous) || isMeasured(resolved),
    'a bound without its unit',
  );
}

/** A condition without a subject continues with the subject of the branch before it. */
function resolveConditions({ branches, comparison }: Conditional, scope: Scope): Condition[] {
  let current: Scope = { ...scope, previousCondition: comparison };

  return branches.map(({ condition }) => {
    const resolved = resolveCondition(condition, current);
    if (current.previousCondition) assertContinues(current.previousCondition, condition, resolved);

    const subject = findSharedSubject([resolved], current) ?? scope.subject;
    current = { ...scope, subject, previousCondition: resolved };
    return resolved;
  });
}

function getDefaultResult(tiers: Tier[], { reading }: Scope): Value {
  // "D2 plus 3% if ..." leaves open whether the other rows get D2, 0 or nothing.
  const isComputed = tiers.some(({ result }) => result.kind === 'calculation');
  assertUnambiguous(!isComputed, 'a calculation without a result for the other rows');

  if (tiers.every(({ result }) => result.kind === 'boolean' && result.value)) {
    return { kind: 'boolean', value: false };
  }
  reading.addNote('blank_otherwise');
  return EMPTY_TEXT;
}

function createSwitch(tiers: CompiledTier[], finalResult: FormulaNode): FormulaNode {
  const switched = tiers[0]?.test.type === 'binary' ? tiers[0].test.left : undefined;
  assertValid(switched, 'nothing to switch on');

  const cases = tiers.flatMap(({ test, result }) => {
    const isCase =
      test.type === 'binary' && test.operator === '=' && isDeepStrictEqual(test.left, switched);
    assertValid(isCase, 'a condition that is no case of SWITCH');
    return [test.right, result];
  });
  return createCall('SWITCH', [switched, ...cases, finalResult]);
}

function isBoolean(node: FormulaNode, value: boolean): boolean {
  return node.type === 'boolean' && node.value === value;
}

function createDecision(
  tiers: CompiledTier[],
  finalResult: FormulaNode,
  scope: Scope,
): FormulaNode {
  if (scope.reading.isFunctionRequired('SWITCH')) return createSwitch(tiers, finalResult);
  if (scope.reading.isFunctionRequired('IFS')) {
    const pairs = tiers.flatMap(({ test, result }) => [test, result]);
    return createCall('IFS', [...pairs, createBoolean(true), finalResult]);
  }

  return tiers.reduceRight((rest, { test, result }) => {
    const isPlainTest = !scope.rows && isBoolean(result, true) && isBoolean(rest, false);
    return isPlainTest ? test : createCall('IF', [test, result, rest]);
  }, finalResult);
}

/** Without a match, FILTER gives an error and not empty text, also inside TEXTJOIN. */
function testsFilterForBlank(condition: Condition, test: FormulaNode): boolean {
  return (
    getTests(condition).some(({ kind }) => kind === 'blank') &&
    findNodes(test, 'call').some(({ name }) => name === 'FILTER')
  );
}

function compileTiers(tiers: Tier[], otherwise: Value | undefined, scope: Scope): FormulaNode {
  const finalTier = tiers.find(({ condition }) => condition === null);
  assertValid(!finalTier || finalTier === tiers.at(-1), 'a tier that no value reaches');
  const finalResult = finalTier?.result ?? otherwise ?? getDefaultResult(tiers, scope);

  const compiledTiers = tiers.flatMap(({ condition, result }) => {
    if (!condition) return [];

    const resultScope = withSubject(scope, findSharedSubject([condition], scope));
    const test = compileCondition(condition, scope);
    assertValid(!testsFilterForBlank(condition, test), 'a blank test on a FILTER that can fail');
    return { test, result: compileValue(result, resultScope) };
  });
  return createDecision(compiledTiers, compileValue(finalResult, scope), scope);
}

function containsList(value: Value): boolean {
  return 'list' in value || (value.kind === 'calculation' && value.operands.some(containsList));
}

function compileConditional(conditional: Conditional, outerScope: Scope): FormulaNode {
  const headerScope = withSubject(outerScope, conditional.subject ?? null);
  const conditions = resolveConditions(conditional, headerScope);
  const scope = withSubject(headerScope, findSharedSubject(conditions, headerScope));
  // IF would test each element, and would fail on a list without matches.
  assertValid(!conditions.flatMap(getConditionValues).some(containsList), 'a test on a list');

  const results = resolveOutcomes(getOutcomes(conditional), conditions, scope);
  const statedTiers = conditions.map((condition, index) => ({
    condition,
    result: results[index] ?? EMPTY_TEXT,
    isException: conditional.branches[index]?.isException,
  }));

  const tiers = simplifyTiers(orderTiers(statedTiers, scope), scope);
  if (conditional.otherwise) return compileTiers(tiers, results.at(-1), scope);
  return compileTiers(dropRestatedCondition(tiers, scope), undefined, scope);
}

function getResultType(outcomes: Outcome[], results: Value[]): ValueType {
  const types = results.map((result) =>
    result.kind === 'calculation' ? result.type : result.kind,
  );
  if (types.includes('text') || outcomes.some(({ kind }) => kind === 'letter')) return 'text';
  return types.find((type) => type === 'date' || type === 'boolean') ?? 'number';
}

export function createConditional(conditional: Conditional): Calculation {
  const outcomes = getOutcomes(conditional);
  const results = outcomes.flatMap((outcome) => ('value' in outcome ? outcome.value : []));
  const testedValues = conditional.branches.flatMap(({ condition }) =>
    getConditionValues(condition),
  );
  const operands = [conditional.subject ?? [], testedValues, results].flat();

  return {
    kind: 'calculation',
    type: getResultType(outcomes, results),
    operands: operands.filter(({ kind }) => kind !== 'implicit'),
    supportsArrays: true,
    compile: (scope) => compileConditional(conditional, scope),
  };
}
