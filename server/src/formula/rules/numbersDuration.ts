import type { Diagnostic } from '../diagnostic.ts';
import { DATE_FUNCTIONS } from '../catalog/parameters.ts';
import { getNumberValue } from '../syntax/literals.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import { isComparison } from '../syntax/precedence.ts';
import type { RuleContext } from './ruleContext.ts';

const DAY_COUNT_FUNCTIONS = ['DAYS360', 'NETWORKDAYS'];

/** In Numbers, dates, durations and numbers are three types. */
export function checkNumbersDurations(context: RuleContext): Diagnostic[] {
  if (context.target !== 'numbers') return [];

  const durations = context.nodes
    .flatMap(getNumericOperands)
    .filter((operand) => isDayCount(context.resolveValue(operand)))
    .map((operand) =>
      context.createDiagnostic(operand, {
        code: 'duration_as_number',
        severity: 'hazard',
        message: 'this is a duration in Numbers; convert it with DUR2DAYS or DUR2HOURS',
      }),
    );

  const times = context.nodes
    .flatMap((node) =>
      node.type === 'binary' && node.operator === '+' ? [node.left, node.right] : [],
    )
    .filter((operand) => isCallOf(context.resolveValue(operand), ['TIME']))
    .map((operand) =>
      context.createDiagnostic(operand, {
        code: 'time_as_duration',
        message: 'TIME gives a date in Numbers; add DURATION(0,0,hours,minutes) instead',
      }),
    );

  return [...durations, ...times];
}

/** Returns the operands of `node` that the formula evidently treats as plain numbers. */
function getNumericOperands(node: FormulaNode): FormulaNode[] {
  if (node.type === 'call') {
    const isLimit = ['MAX', 'MIN'].includes(node.name) && node.args.some(isNumber);
    return isLimit ? node.args : [];
  }
  if (node.type !== 'binary') return [];

  const operands = [node.left, node.right];
  if (node.operator === '*') return operands;
  const needsNumbers = isComparison(node) || node.operator === '/';
  return needsNumbers && operands.some(isNumber) ? operands : [];
}

function isNumber(node: FormulaNode): boolean {
  return getNumberValue(node) !== null;
}

/** True for what is a number of days in Excel and Sheets, and not a number in Numbers. */
function isDayCount(node: FormulaNode): boolean {
  if (node.type !== 'binary') return isCallOf(node, DAY_COUNT_FUNCTIONS);
  if (node.operator !== '-') return false;
  return isCallOf(node.left, DATE_FUNCTIONS) || isCallOf(node.right, DATE_FUNCTIONS);
}

function isCallOf(node: FormulaNode, functionNames: string[]): boolean {
  return node.type === 'call' && functionNames.includes(node.name);
}
