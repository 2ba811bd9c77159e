import { isConstant, listOperands } from '../../formula/syntax/literals.ts';
import type { BinaryNode, ComparisonOperator, FormulaNode } from '../../formula/syntax/nodes.ts';
import { isComparison } from '../../formula/syntax/precedence.ts';
import { isCondition, isDate, isEmptyString } from '../../formula/translation/engine/operands.ts';
import { readCriterion } from '../../formula/translation/common/criteria.ts';
import { describeValue } from './describeValue.ts';
import { joinPhrases, quoteText, type StepContext } from './phrases.ts';

const RELATIONS: Record<ComparisonOperator, string> = {
  '=': 'is',
  '<>': 'is not',
  '<': 'is less than',
  '>': 'is greater than',
  '<=': 'is at most',
  '>=': 'is at least',
};

const COMPUTED_VALUE_RELATIONS = { ...RELATIONS, '=': 'equals', '<>': 'does not equal' };

const DATE_RELATIONS: Record<ComparisonOperator, string> = {
  ...RELATIONS,
  '<': 'is before',
  '>': 'is after',
  '<=': 'is on or before',
  '>=': 'is on or after',
};

/** The verbs for a pattern with "*" around its text, after it, before it, and nowhere. */
const WILDCARD_VERBS: [pattern: RegExp, verb: string, negatedVerb: string][] = [
  [/^\*((?:~.|[^*?~])+)\*$/s, 'contains', 'does not contain'],
  [/^((?:~.|[^*?~])+)\*$/s, 'starts with', 'does not start with'],
  [/^\*((?:~.|[^*?~])+)$/s, 'ends with', 'does not end with'],
  [/^((?:~.|[^*?~])+)$/s, 'is', 'is not'],
];

/** Stands for a computed part while a joined pattern is matched as text. */
const COMPUTED_PART = '\u0000';

function selectRelations(value: FormulaNode): Record<ComparisonOperator, string> {
  if (isDate(value)) return DATE_RELATIONS;
  return isConstant(value) ? RELATIONS : COMPUTED_VALUE_RELATIONS;
}

function describeRelation(
  operator: ComparisonOperator,
  value: FormulaNode,
  context: StepContext,
): string {
  const relation = selectRelations(value)[operator];
  const isEmptinessTest = isEmptyString(value) && ['=', '<>'].includes(operator);
  return `${relation} ${isEmptinessTest ? 'empty' : describeValue(value, context)}`;
}

export function describeComparison(
  node: BinaryNode & { operator: ComparisonOperator },
  context: StepContext,
): string {
  return `${describeValue(node.left, context)} ${describeRelation(node.operator, node.right, context)}`;
}

/** Returns a predicate, such as `contains “x”`, for text in which "*" and "?" are wildcards. */
export function describePattern(
  parts: FormulaNode[],
  isNegated: boolean,
  context: StepContext,
): string {
  const texts = parts.map((part) => (part.type === 'string' ? part.value : COMPUTED_PART));
  const computedParts = parts.filter((part) => part.type !== 'string');

  for (const [pattern, verb, negatedVerb] of WILDCARD_VERBS) {
    const text = pattern.exec(texts.join(''))?.[1];
    if (text === undefined || (computedParts.length > 0 && text !== COMPUTED_PART)) continue;
    const [computedPart] = computedParts;
    const value = computedPart
      ? describeValue(computedPart, context)
      : quoteText(text.replace(/~(.)/gs, '$1'));
    return `${isNegated ? negatedVerb : verb} ${value}`;
  }
  const pattern = parts.map((part) => describeValue(part, context)).join(' followed by ');
  return `${isNegated ? 'does not match' : 'matches'} the pattern ${pattern}`;
}

/** Returns a clause for a range and its criterion in SUMIFS and its relatives. */
export function describeCriterion(
  range: FormulaNode,
  criterion: FormulaNode,
  context: StepContext,
): string {
  const subject = describeValue(range, context);
  const { operator, parts } = readCriterion(criterion);
  const [value] = parts;
  if (!value) return `${subject} ${RELATIONS[operator]} empty`;
  if (value.type === 'array')
    return `${subject} is each item of ${describeValue(value, context)} in turn`;

  const isTextMatch =
    ['=', '<>'].includes(operator) && parts.some((part) => part.type === 'string');
  if (isTextMatch) return `${subject} ${describePattern(parts, operator === '<>', context)}`;
  if (parts.length === 1) return `${subject} ${describeRelation(operator, value, context)}`;
  return `${subject} meets the condition ${describeValue(criterion, context)}`;
}

/** Returns the conditions that `node` multiplies ("and") or adds ("or"), or null. */
export function splitConditions(
  node: FormulaNode,
): { conditions: FormulaNode[]; conjunction: 'and' | 'or' } | null {
  if (node.type !== 'binary' || (node.operator !== '*' && node.operator !== '+')) return null;
  const conditions = listOperands(node, node.operator);
  const areConditions = conditions.every(
    (operand) => isCondition(operand) || splitConditions(operand),
  );
  return areConditions ? { conditions, conjunction: node.operator === '*' ? 'and' : 'or' } : null;
}

function spellOutCondition(node: FormulaNode, context: StepContext): string | null {
  if (isComparison(node)) return describeComparison(node, context);
  const combination = splitConditions(node);
  if (!combination) return null;

  const clauses = combination.conditions.map((condition) => {
    const clause = spellOutCondition(condition, context) ?? describeCondition(condition, context);
    return splitConditions(condition) ? `(${clause})` : clause;
  });
  const prefix = combination.conjunction === 'or' ? 'either ' : '';
  return prefix + joinPhrases(clauses, combination.conjunction);
}

/** Returns a clause that holds when `node` is TRUE, such as "C2 is at least 60 (step 1)". */
export function describeCondition(node: FormulaNode | undefined, context: StepContext): string {
  const stepNumber = node ? context.getStepNumber(node) : null;
  const clause = node && spellOutCondition(node, context);
  if (stepNumber === null) return clause ?? `${describeValue(node, context)} is TRUE`;
  if (clause)
    return `${clause} (${/step \d+$/.test(clause) ? 'checked in ' : ''}step ${stepNumber})`;

  const isBoolean = node?.type === 'call' && (isCondition(node) || /^(AND|X?OR)$/.test(node.name));
  return isBoolean
    ? `step ${stepNumber} gives TRUE`
    : `step ${stepNumber} gives neither 0 nor FALSE`;
}
