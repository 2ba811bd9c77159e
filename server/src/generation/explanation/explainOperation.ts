import { isMultiValue } from '../../formula/rules/shape.ts';
import { listOperands } from '../../formula/syntax/literals.ts';
import type { BinaryNode, FormulaNode } from '../../formula/syntax/nodes.ts';
import { isComparison, isReferenceOperator } from '../../formula/syntax/precedence.ts';
import { isCondition } from '../../formula/translation/engine/operands.ts';
import { describeComparison, describeCondition, splitConditions } from './describeCondition.ts';
import { describeOperation, describeValue, describeValues } from './describeValue.ts';
import { joinPhrases, type StepContext } from './phrases.ts';

function isInlineOperation(node: FormulaNode, context: StepContext): boolean {
  return node.type === 'binary' && context.getStepNumber(node) === null;
}

function explainArithmetic(node: BinaryNode, context: StepContext): string {
  const isAssociative = node.operator === '+' || node.operator === '*';
  const operands = isAssociative ? listOperands(node, node.operator) : [node.left, node.right];
  if (operands.some((operand) => isInlineOperation(operand, context))) {
    return `Calculates ${describeOperation(node, context)}`;
  }

  const [left, right] = [describeValue(node.left, context), describeValue(node.right, context)];
  switch (node.operator) {
    case '+':
      return `Adds ${describeValues(operands, context)}`;
    case '-':
      return `Subtracts ${right} from ${left}`;
    case '*':
      return operands.length > 2
        ? `Multiplies ${describeValues(operands, context)}`
        : `Multiplies ${left} by ${right}`;
    case '/':
      return `Divides ${left} by ${right}`;
    default:
      return `Raises ${left} to the power of ${right}`;
  }
}

function explainCombination(node: BinaryNode, context: StepContext): string | null {
  const combination = splitConditions(node);
  if (!combination) return null;

  const clauses = combination.conditions.map((condition) => describeCondition(condition, context));
  if (combination.conjunction === 'or') {
    return `Counts how many of these hold, so that 0 means none: ${clauses.join('; ')}.`;
  }
  const hasSum = combination.conditions.some((condition) => splitConditions(condition));
  return `Gives ${hasSum ? '1 or more' : '1'} where ${joinPhrases(clauses)}, and 0 otherwise.`;
}

function explainCoercion({ operator, left, right }: BinaryNode): string {
  if (operator === '/' && isCondition(right)) {
    return ' Where the test fails, this divides by 0 and gives an error on purpose.';
  }
  const operands = [left, right].flatMap((operand) => listOperands(operand, operator));
  return operands.some(isCondition) ? ' TRUE counts as 1, and FALSE as 0.' : '';
}

export function explainOperation(node: BinaryNode, context: StepContext): string {
  const scope = isMultiValue(context.getShape(node)) ? ', one value at a time' : '';
  if (isReferenceOperator(node.operator)) return `Refers to ${describeOperation(node, context)}.`;
  if (isComparison(node)) return `Checks whether ${describeComparison(node, context)}${scope}.`;
  if (node.operator === '&') {
    return `Joins ${describeValues(listOperands(node, '&'), context)} into one text${scope}.`;
  }
  const combination = explainCombination(node, context);
  return combination ?? `${explainArithmetic(node, context)}${scope}.${explainCoercion(node)}`;
}
