import {
  createBinary,
  createCall,
  createNumber,
  createString,
  createUnary,
} from '../../../formula/syntax/builders.ts';
import type {
  BinaryOperator,
  ComparisonOperator,
  FormulaNode,
} from '../../../formula/syntax/nodes.ts';
import { compileValue } from './compileValue.ts';
import {
  type Condition,
  getMembers,
  getTests,
  isJunction,
  type Test,
  type TextMatch,
} from './conditions.ts';
import { isUnbounded } from './rangeScope.ts';
import { resolveCondition } from './resolveCondition.ts';
import type { Scope } from './scope.ts';
import type { Value } from './values.ts';

export function escapeWildcards(text: string): string {
  return text.replace(/[~*?]/g, '~$&');
}

export function joinNodes(operator: BinaryOperator, nodes: FormulaNode[]): FormulaNode {
  return nodes.reduce((left, right) => createBinary(operator, left, right));
}

export function createNotBlank(node: FormulaNode): FormulaNode {
  return createBinary('<>', node, createString(''));
}

function compileTextMatch({ subject, position, operand }: TextMatch, scope: Scope): FormulaNode {
  const text = compileValue(subject, scope);
  const isCaseSensitive = scope.reading.takeOption('caseSensitive');
  const literal = operand.kind === 'text' ? operand.value : null;
  const fragment = compileValue(operand, scope);

  if (position === 'anywhere') {
    const searchPattern = literal === null ? fragment : createString(escapeWildcards(literal));
    const search = isCaseSensitive
      ? createCall('FIND', [fragment, text])
      : createCall('SEARCH', [searchPattern, text]);
    return createCall('ISNUMBER', [search]);
  }

  const length = literal === null ? createCall('LEN', [fragment]) : createNumber(literal.length);
  const affix = createCall(position === 'start' ? 'LEFT' : 'RIGHT', [text, length]);
  // LEFT and RIGHT return text, which never equals a number.
  const expected = literal === null ? createBinary('&', fragment, createString('')) : fragment;
  return isCaseSensitive
    ? createCall('EXACT', [affix, fragment])
    : createBinary('=', affix, expected);
}

function compileTest(test: Test, scope: Scope): FormulaNode {
  if (test.kind === 'textMatch') return compileTextMatch(test, scope);

  const subject = compileValue(test.subject, scope);
  if (test.kind === 'blank') return createBinary('=', subject, createString(''));
  if (test.kind === 'function') return test.compile(subject, scope);

  const operand = compileValue(test.operand, scope);
  return test.operator === '=' && scope.reading.takeOption('caseSensitive')
    ? createCall('EXACT', [subject, operand])
    : createBinary(test.operator, subject, operand);
}

function holdsForZero(operator: ComparisonOperator, bound: number): boolean {
  if (operator === '<>') return false;
  return (
    (operator.includes('=') && bound === 0) ||
    (operator.startsWith('<') && bound > 0) ||
    (operator.startsWith('>') && bound < 0)
  );
}

/** True if the condition holds for an empty cell although it is about values. */
function passesBlankByAccident(condition: Condition, scope: Scope): boolean {
  const test = condition.kind === 'not' ? condition.condition : condition;
  if (test.kind === 'function') return test.needsBlankGuard;
  if (test.kind !== 'comparison' || test.operand.kind === 'text') return false;

  const { operator, operand, subject } = test;
  if (subject.kind === 'calculation') return isUnbounded(scope) && operator !== '>';
  if (operand.kind === 'number') return holdsForZero(operator, operand.value);

  // An empty cell is below every date, and the empty rows of two open ranges are equal.
  const comparesOpenRanges = isUnbounded(scope) && operand.kind === 'field' && operator === '>=';
  return operator === '<' || operator === '<=' || comparesOpenRanges;
}

/** The field at the bottom of a subject such as WEEKDAY(A). */
function findTestedField(value: Value): Value {
  const [operand] = value.kind === 'calculation' ? value.operands : [];
  return operand ? findTestedField(operand) : value;
}

/** The factors whose product is non-zero in the rows that match `condition`. */
function compileFactors(condition: Condition, scope: Scope): FormulaNode[] {
  return getMembers(condition, 'and').flatMap((member): FormulaNode[] => {
    if (isJunction(member)) {
      const terms = member.conditions.map((term) => joinNodes('*', compileFactors(term, scope)));
      // Without the comparison, a row that matches two terms would count twice.
      return [createBinary('>', joinNodes('+', terms), createNumber(0))];
    }

    const guardedTests = passesBlankByAccident(member, scope) ? getTests(member) : [];
    const guards = guardedTests.map(({ subject }) =>
      createNotBlank(compileValue(findTestedField(subject), scope)),
    );
    return [compileBoolean(member, scope), ...guards];
  });
}

function compileBoolean(condition: Condition, scope: Scope): FormulaNode {
  if (isJunction(condition)) {
    const members = condition.conditions.map((member) => compileBoolean(member, scope));
    return createCall(condition.kind.toUpperCase(), members);
  }
  if (condition.kind === 'deferred') return compileBoolean(condition.resolve(scope), scope);
  if (condition.kind !== 'not') return compileTest(condition, scope);

  const negated = condition.condition;
  if (negated.kind === 'blank') return createNotBlank(compileValue(negated.subject, scope));
  return createCall('NOT', [compileBoolean(negated, scope)]);
}

/** TRUE or FALSE in a row scope; in a range scope, an array that is non-zero in matching rows. */
export function compileCondition(condition: Condition, scope: Scope): FormulaNode {
  const resolved = resolveCondition(condition, scope);
  if (!scope.rows) return compileBoolean(resolved, scope);

  const factors = compileFactors(resolved, scope);
  const uniqueFactors = new Map(factors.map((factor) => [JSON.stringify(factor), factor]));
  return joinNodes('*', [...uniqueFactors.values()]);
}

/** Turns the result of compileCondition in a range scope into ones and zeros. */
export function toNumericMask(mask: FormulaNode): FormulaNode {
  const isProduct = mask.type === 'binary' && mask.operator === '*';
  return isProduct ? mask : createUnary('-', createUnary('-', mask));
}
