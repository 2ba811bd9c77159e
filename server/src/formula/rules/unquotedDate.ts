import type { Diagnostic } from '../diagnostic.ts';
import { getNumberValue, listOperands } from '../syntax/literals.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import { isComparison } from '../syntax/precedence.ts';
import type { RuleContext } from './ruleContext.ts';

/** In a comparison, `1/31/2027` is a division, `2027-01-31` a subtraction and `9:30` a row range. */
export function checkUnquotedDates(context: RuleContext): Diagnostic[] {
  return context.nodes
    .flatMap((node) => {
      if (isComparison(node)) return [node.left, node.right];
      const isCriterion =
        node.type === 'binary' && node.operator === '&' && isOperatorText(node.left);
      return isCriterion ? [node.right] : [];
    })
    .filter((operand) => isArithmeticDate(operand) || isRowRangeTime(operand))
    .map((operand) =>
      context.createDiagnostic(operand, {
        code: 'unquoted_date',
        severity: 'hazard',
        message: 'this is not read as a date or a time; use DATE() or TIME()',
      }),
    );
}

function isOperatorText(node: FormulaNode): boolean {
  return node.type === 'string' && /^[<>=]+$/.test(node.value);
}

function isArithmeticDate(node: FormulaNode): boolean {
  if (node.type !== 'binary' || (node.operator !== '/' && node.operator !== '-')) return false;
  const parts = listOperands(node, node.operator).map(getNumberValue);
  if (parts.length !== 3 || !parts.every(Number.isInteger)) return false;

  const [first = 0, second = 0, third = 0] = parts.map(Number);
  const isYearLast =
    isYear(third) && Math.min(first, second) <= 12 && Math.max(first, second) <= 31;
  // 2000/12/30 is a plausible daily rate, so a leading year counts only with hyphens.
  return isYearLast || (node.operator === '-' && isYear(first) && second <= 12 && third <= 31);
}

function isYear(value: number): boolean {
  return value >= 1900 && value <= 2100;
}

function isRowRangeTime(node: FormulaNode): boolean {
  if (node.type !== 'reference' || node.start.column || node.qualifier) return false;
  const [hour, minute] = [node.start.row, node.end?.row];
  if (!hour || !minute || hour.isAbsolute) return false;
  return hour.index <= 24 && [15, 30, 45, 59].includes(minute.index) && hour.index !== minute.index;
}
