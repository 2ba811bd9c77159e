import { toDateSerial, toIsoDate } from '../../../formula/evaluation/cellValues.ts';
import type { ComputedValue } from '../../../formula/evaluation/types.ts';
import type { BinaryOperator, FormulaNode, ReferenceNode } from '../../../formula/syntax/nodes.ts';

// Predicts which values pass a condition, to choose an example's data. No estimate is ever shown:
// the result of an example comes from the engine.

/** Undefined if the node is beyond this module. */
export type Estimate = ComputedValue | undefined;

type ReadCell = (reference: ReferenceNode) => Estimate;

function toSerial(year: number, month: number, day: number): number {
  return toDateSerial(new Date(Date.UTC(year, month - 1, day)).toJSON() ?? '');
}

function getDateParts(serial: number): [year: number, month: number, day: number] {
  const [year = 0, month = 0, day = 0] = toIsoDate(serial).split('-').map(Number);
  return [year, month, day];
}

export function getTodaySerial(): number {
  return toDateSerial(new Date().toISOString().slice(0, 10));
}

const NUMERIC_FUNCTIONS: Partial<Record<string, (...values: number[]) => Estimate>> = {
  ABS: Math.abs,
  DATE: toSerial,
  DAY: (date) => getDateParts(date)[2],
  DAYS: (end, start) => end - start,
  EDATE(date, monthCount) {
    const [year, month, day] = getDateParts(date);
    return toSerial(year, month + monthCount, day);
  },
  EOMONTH(date, monthCount) {
    const [year, month] = getDateParts(date);
    return toSerial(year, month + monthCount + 1, 0);
  },
  INT: Math.floor,
  ISEVEN: (value) => value % 2 === 0,
  ISODD: (value) => value % 2 !== 0,
  MOD: (value, divisor) => value % divisor,
  MONTH: (date) => getDateParts(date)[1],
  TIME: (hour, minute) => (hour + minute / 60) / 24,
  TODAY: getTodaySerial,
  WEEKDAY: (date, type = 1) => ((date - type) % 7) + 1,
  YEAR: (date) => getDateParts(date)[0],
};

const TEXT_FUNCTIONS: Partial<Record<string, (...values: string[]) => Estimate>> = {
  EXACT: (first, second) => first === second,
  FIND: (fragment, text) => text.indexOf(fragment) + 1 || null,
  LEFT: (text, count) => text.slice(0, Number(count)),
  LEN: (text) => text.length,
  RIGHT: (text, count) => text.slice(-Number(count)),
  SEARCH: (fragment, text) => text.toLowerCase().indexOf(fragment.toLowerCase()) + 1 || null,
  TRIM: (text) => text.trim(),
};

const OPERATORS: Partial<Record<BinaryOperator, (left: number, right: number) => Estimate>> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '<': (left, right) => left < right,
  '<=': (left, right) => left <= right,
  '>': (left, right) => left > right,
  '>=': (left, right) => left >= right,
};

/** Beyond this, a number is no date, and arithmetic on it would overflow `Date`. */
const MAX_MAGNITUDE = 1e7;

function toText(value: Estimate): string {
  return String(value ?? '');
}

function estimateOperation(operator: BinaryOperator, left: Estimate, right: Estimate): Estimate {
  if (left === undefined || right === undefined) return undefined;
  if (operator === '&') return toText(left) + toText(right);
  if (operator !== '=' && operator !== '<>') {
    return OPERATORS[operator]?.(Number(left), Number(right));
  }
  return (toText(left).toLowerCase() === toText(right).toLowerCase()) === (operator === '=');
}

function estimateCall(name: string, values: Estimate[]): Estimate {
  const [first, , third] = values;
  // A condition on a looked-up value is a condition on the column that it comes from.
  if (name === 'XLOOKUP') return third;
  if (name === 'INDEX') return first;
  if (values.includes(undefined)) return undefined;

  if (name === 'NOT') return !first;
  if (name === 'ISNUMBER') return typeof first === 'number';
  if (name in TEXT_FUNCTIONS) return TEXT_FUNCTIONS[name]?.(...values.map(toText));

  const numbers = values.map(Number);
  const isInRange = numbers.every((value) => Math.abs(value) < MAX_MAGNITUDE);
  return isInRange ? NUMERIC_FUNCTIONS[name]?.(...numbers) : undefined;
}

export function estimateValue(node: FormulaNode, readCell: ReadCell): Estimate {
  const estimate = (child: FormulaNode): Estimate => estimateValue(child, readCell);

  switch (node.type) {
    case 'number':
    case 'string':
    case 'boolean':
      return node.value;
    case 'reference':
      return readCell(node);
    case 'unary':
      return estimateOperation('-', 0, estimate(node.operand));
    case 'postfix':
      return estimateOperation('/', estimate(node.operand), 100);
    case 'binary':
      return estimateOperation(node.operator, estimate(node.left), estimate(node.right));
    case 'call':
      return estimateCall(node.name, node.args.map(estimate));
    default:
      return undefined;
  }
}
