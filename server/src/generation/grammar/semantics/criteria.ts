import { createBinary, createString } from '../../../formula/syntax/builders.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { escapeWildcards, joinNodes } from './compileCondition.ts';
import { compileValue } from './compileValue.ts';
import {
  type BlankTest,
  type Comparison,
  type Condition,
  getMembers,
  type TextMatch,
} from './conditions.ts';
import { dependsOnRows } from './rangeScope.ts';
import { isLiteralEquality, isSameSubject } from './resolveCondition.ts';
import type { Scope } from './scope.ts';

/** Beyond this many SUMIFS terms, one SUMPRODUCT is easier to read. */
const MAX_ALTERNATIVE_COUNT = 4;

/** A test that a range and criterion pair of COUNTIFS can express. */
export interface Criterion {
  test: Comparison | TextMatch | BlankTest;
  isNegated: boolean;
}

function toCriterion(condition: Condition, scope: Scope): Criterion | null {
  const isNegated = condition.kind === 'not';
  const test = isNegated ? condition.condition : condition;
  if (test.kind !== 'comparison' && test.kind !== 'textMatch' && test.kind !== 'blank') return null;
  if (test.subject.kind !== 'field') return null;
  if (test.kind === 'blank') return { test, isNegated };

  // Wildcards do not match numbers, and digits suggest a column of numbers.
  const isDigitPattern =
    test.kind === 'textMatch' && test.operand.kind === 'text' && /^\d+$/.test(test.operand.value);
  // A criterion "007" would also match the number 7.
  const isNumericText = test.operand.kind === 'text' && /^0\d+$|^\d{16,}$/.test(test.operand.value);
  return isDigitPattern || isNumericText || dependsOnRows(test.operand, scope)
    ? null
    : { test, isNegated };
}

/** True if no row can match two of `conditions`: they test one field for different literals. */
function areExclusive(conditions: Condition[], scope: Scope): boolean {
  if (!conditions.every(isLiteralEquality)) return false;

  const operands = conditions.map(({ operand }) => JSON.stringify(operand).toLowerCase());
  const [first] = conditions;
  return (
    new Set(operands).size === conditions.length &&
    conditions.every(({ subject }) => first && isSameSubject(subject, first.subject, scope))
  );
}

/**
 * Returns alternatives that no row matches twice, each a list of criteria that must all hold.
 * Returns null if the resolved `condition` needs an array formula.
 */
export function toCriteria(condition: Condition, scope: Scope): Criterion[][] | null {
  if (scope.reading.hasOption('caseSensitive')) return null;

  let alternatives: Criterion[][] = [[]];
  for (const member of getMembers(condition, 'and')) {
    const terms = getMembers(member, 'or');
    const criteria = terms.map((term) => toCriterion(term, scope));
    if (!criteria.every((criterion) => criterion !== null)) return null;
    if (terms.length > 1 && !areExclusive(terms, scope)) return null;

    alternatives = alternatives.flatMap((head) =>
      criteria.map((criterion) => [...head, criterion]),
    );
    if (alternatives.length > MAX_ALTERNATIVE_COUNT) return null;
  }
  return alternatives;
}

/** The wildcard pattern of `test`, after `prefix`. */
export function compileWildcardPattern(test: TextMatch, scope: Scope, prefix = ''): FormulaNode {
  const opening = prefix + (test.position === 'start' ? '' : '*');
  const closing = test.position === 'end' ? '' : '*';
  if (test.operand.kind === 'text') {
    const pattern = opening + escapeWildcards(test.operand.value) + closing;
    return createString(opening === '' && /^[<>=]/.test(pattern) ? `=${pattern}` : pattern);
  }

  const parts = [createString(opening), compileValue(test.operand, scope), createString(closing)];
  return joinNodes(
    '&',
    parts.filter((part) => part.type !== 'string' || part.value !== ''),
  );
}

function compileComparison({ operator, operand }: Comparison, scope: Scope): FormulaNode {
  if (operand.kind === 'text') {
    const needsOperator = operator !== '=' || /^[<>=]/.test(operand.value);
    return createString((needsOperator ? operator : '') + escapeWildcards(operand.value));
  }

  const node = compileValue(operand, scope);
  if (operator === '=') return node;

  // Inside a string, only an integer reads the same in every locale.
  const isInteger =
    operand.kind === 'number' && !operand.isPercent && Number.isSafeInteger(operand.value);
  return isInteger
    ? createString(operator + operand.value)
    : createBinary('&', createString(operator), node);
}

function compileCriterion({ test, isNegated }: Criterion, scope: Scope): FormulaNode {
  const prefix = isNegated ? '<>' : '';
  if (test.kind === 'blank') return createString(prefix);
  return test.kind === 'textMatch'
    ? compileWildcardPattern(test, scope, prefix)
    : compileComparison(test, scope);
}

/** The range and criterion arguments, in pairs. */
export function compileCriteria(criteria: Criterion[], scope: Scope): FormulaNode[] {
  return criteria.flatMap((criterion) => [
    compileValue(criterion.test.subject, scope),
    compileCriterion(criterion, scope),
  ]);
}

/** True if a text in the header row could satisfy `criterion`. */
export function canMatchHeader({ test }: Criterion): boolean {
  return test.kind !== 'comparison' || test.operator === '<>';
}
