import type { ComparisonOperator, FormulaNode } from '../../../formula/syntax/nodes.ts';
import type { Scope } from './scope.ts';
import type { Label, Value, ValueType } from './values.ts';

export interface Comparison {
  kind: 'comparison';
  subject: Value;
  operator: ComparisonOperator;
  operand: Value;
}

export interface TextMatch {
  kind: 'textMatch';
  subject: Value;
  position: 'anywhere' | 'start' | 'end';
  operand: Value;
}

export interface BlankTest {
  kind: 'blank';
  subject: Value;
}

/** A test that has no criterion form, such as "is a weekend". */
export interface FunctionTest {
  kind: 'function';
  subject: Value;
  /** True if an empty cell would pass by accident, as it does for WEEKDAY and MONTH. */
  needsBlankGuard: boolean;
  compile(subject: FormulaNode, scope: Scope): FormulaNode;
}

export type Test = Comparison | TextMatch | BlankTest | FunctionTest;

export interface Negation {
  kind: 'not';
  condition: Condition;
}

export interface Junction {
  kind: 'and' | 'or';
  conditions: Condition[];
}

/** A condition whose form depends on what its subject turns out to be, such as "is March". */
export interface DeferredCondition {
  kind: 'deferred';
  subject: Value;
  resolve(scope: Scope): Condition;
}

export type Condition = Test | Negation | Junction | DeferredCondition;

/** A condition without its subject: "over 100". */
export interface Predicate {
  /** The type of subject that it applies to. */
  type: ValueType;
  /** The kind of column that its literal suggests: a status for "Paid". */
  isPreferred?: (label: Label) => boolean;
  apply(subject: Value): Condition;
}

const OPPOSITE_OPERATORS: Record<ComparisonOperator, ComparisonOperator> = {
  '=': '<>',
  '<>': '=',
  '<': '>=',
  '>=': '<',
  '>': '<=',
  '<=': '>',
};

export const MIRRORED_OPERATORS = { '>': '<', '>=': '<=', '<': '>', '<=': '>=' } as const;

export function compare(subject: Value, operator: ComparisonOperator, operand: Value): Comparison {
  return { kind: 'comparison', subject, operator, operand };
}

export function isOrdering(
  condition: Condition,
): condition is Comparison & { operator: '<' | '<=' | '>' | '>=' } {
  return (
    condition.kind === 'comparison' && condition.operator !== '=' && condition.operator !== '<>'
  );
}

export function isJunction(condition: Condition): condition is Junction {
  return condition.kind === 'and' || condition.kind === 'or';
}

/** The members of `condition` if it is a junction of `kind`, otherwise `condition` alone. */
export function getMembers(condition: Condition, kind: Junction['kind']): Condition[] {
  return isJunction(condition) && condition.kind === kind ? condition.conditions : [condition];
}

export function join(kind: Junction['kind'], members: Condition[]): Condition {
  const conditions = members.flatMap((member) => getMembers(member, kind));
  const [first] = conditions;
  return first && conditions.length === 1 ? first : { kind, conditions };
}

/** The conjunction of those of `conditions` that are present. */
export function joinOptional(conditions: (Condition | undefined)[]): Condition | undefined {
  const members = conditions.filter((condition) => condition !== undefined);
  return members.length > 0 ? join('and', members) : undefined;
}

/** Moves the negation down to the tests, where it can become a criterion. */
export function negate(condition: Condition): Condition {
  switch (condition.kind) {
    case 'not':
      return condition.condition;
    case 'comparison':
      return { ...condition, operator: OPPOSITE_OPERATORS[condition.operator] };
    case 'and':
      return join('or', condition.conditions.map(negate));
    case 'or':
      return join('and', condition.conditions.map(negate));
    case 'deferred':
      return { ...condition, resolve: (scope) => negate(condition.resolve(scope)) };
    default:
      return { kind: 'not', condition };
  }
}

export function negatePredicate(predicate: Predicate): Predicate {
  return { ...predicate, apply: (subject) => negate(predicate.apply(subject)) };
}

export function joinPredicates(kind: Junction['kind'], predicates: Predicate[]): Predicate {
  return {
    type: predicates.find(({ type }) => type !== 'unknown')?.type ?? 'unknown',
    apply: (subject) =>
      join(
        kind,
        predicates.map((predicate) => predicate.apply(subject)),
      ),
  };
}

export function getTests(condition: Condition): (Test | DeferredCondition)[] {
  if (isJunction(condition)) return condition.conditions.flatMap(getTests);
  return condition.kind === 'not' ? getTests(condition.condition) : [condition];
}

/** The subjects and operands of every test. */
export function getConditionValues(condition: Condition): Value[] {
  return getTests(condition).flatMap((test) =>
    'operand' in test ? [test.subject, test.operand] : [test.subject],
  );
}

export function hasStatedSubjects(condition: Condition): boolean {
  return getTests(condition).every(({ subject }) => subject.kind !== 'implicit');
}

export function isEquality(condition: Condition): condition is Comparison & { operator: '=' } {
  return condition.kind === 'comparison' && condition.operator === '=';
}

export function defer(subject: Value, resolve: DeferredCondition['resolve']): Condition {
  return { kind: 'deferred', subject, resolve };
}

/** A predicate whose condition depends on the rest of the description. */
export function deferPredicate(
  type: ValueType,
  resolve: (subject: Value, scope: Scope) => Condition,
): Predicate {
  return { type, apply: (subject) => defer(subject, (scope) => resolve(subject, scope)) };
}
