import { toDateSerial, toIsoDate } from '../../../formula/evaluation/cellValues.ts';
import type { ComputedValue } from '../../../formula/evaluation/types.ts';
import type { BinaryOperator, FormulaNode, ReferenceNode } from '../../../formula/syntax/nodes.ts';

// Computes one row of a formula without the engine, which is asynchronous: to choose the data of
// an example, and to check a worked example in a description. No estimate is ever shown.

/** Undefined for an error, and for a node that is beyond this module. */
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

const MAX_REPEAT_COUNT = 100;

function roundDigits(
  round: (magnitude: number) => number,
  value: number,
  digitCount: number,
): number {
  const scaled = Number((Math.abs(value) * 10 ** digitCount).toPrecision(15));
  return (Math.sign(value) * round(scaled)) / 10 ** digitCount;
}

const NUMERIC_FUNCTIONS: Partial<Record<string, (...values: number[]) => Estimate>> = {
  ABS: Math.abs,
  AVERAGE: (...values) => values.reduce((sum, value) => sum + value, 0) / values.length,
  CEILING: (value, multiple) => Math.ceil(value / multiple) * multiple,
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
  FIXED: (value, decimalCount, omitsCommas) =>
    value.toLocaleString('en-US', {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
      useGrouping: !omitsCommas,
    }),
  FLOOR: (value, multiple) => Math.floor(value / multiple) * multiple,
  INT: Math.floor,
  ISEVEN: (value) => value % 2 === 0,
  ISODD: (value) => value % 2 !== 0,
  MAX: Math.max,
  MIN: Math.min,
  MOD: (value, divisor) => value % divisor,
  MONTH: (date) => getDateParts(date)[1],
  ROUND: (value, digitCount) => roundDigits(Math.round, value, digitCount),
  ROUNDDOWN: (value, digitCount) => roundDigits(Math.floor, value, digitCount),
  ROUNDUP: (value, digitCount) => roundDigits(Math.ceil, value, digitCount),
  TIME: (hour, minute) => (hour + minute / 60) / 24,
  TODAY: getTodaySerial,
  WEEKDAY: (date, type = 1) => ((date - type) % 7) + 1,
  YEAR: (date) => getDateParts(date)[0],
};

/** The text on one side of the `instance`th `delimiter`, which counts from the end if negative. */
function splitText(
  side: 'before' | 'after',
  text: string,
  delimiter: string,
  instance = '1',
): Estimate {
  const parts = text.split(delimiter);
  if (Math.abs(Number(instance)) >= parts.length) return undefined;
  const selected =
    side === 'before' ? parts.slice(0, Number(instance)) : parts.slice(Number(instance));
  return selected.join(delimiter);
}

const TEXT_FUNCTIONS: Partial<Record<string, (...values: string[]) => Estimate>> = {
  EXACT: (first, second) => first === second,
  FIND: (fragment, text) => text.indexOf(fragment) + 1 || null,
  LEFT: (text, count) => text.slice(0, Number(count)),
  LEN: (text) => text.length,
  LOWER: (text) => text.toLowerCase(),
  MID: (text, start, count) => text.slice(Number(start) - 1).slice(0, Number(count)),
  PROPER: (text) =>
    text.toLowerCase().replace(/(?<!\p{L})\p{L}/gu, (letter) => letter.toUpperCase()),
  REGEXEXTRACT: (text, source) => new RegExp(source).exec(text)?.[0],
  REGEXREPLACE: (text, source, replacement) => text.replace(new RegExp(source, 'g'), replacement),
  REPLACE: (text, start, count, insertion) =>
    text.slice(0, Number(start) - 1) + insertion + text.slice(Number(start) - 1 + Number(count)),
  REPT: (text, count) =>
    Number(count) >= 0 && Number(count) < MAX_REPEAT_COUNT ? text.repeat(Number(count)) : undefined,
  RIGHT: (text, count) => text.slice(-Number(count)),
  SEARCH: (fragment, text) => text.toLowerCase().indexOf(fragment.toLowerCase()) + 1 || null,
  SUBSTITUTE: (text, fragment, replacement, instance) =>
    instance === undefined ? text.split(fragment).join(replacement) : undefined,
  TEXT: (text, format) => (/^0+$/.test(format) ? text.padStart(format.length, '0') : undefined),
  TEXTAFTER: (text, delimiter, instance) => splitText('after', text, delimiter, instance),
  TEXTBEFORE: (text, delimiter, instance) => splitText('before', text, delimiter, instance),
  TRIM: (text) => text.trim().replace(/ +/g, ' '),
  UPPER: (text) => text.toUpperCase(),
  VALUE: (text) => (Number.isNaN(Number(text)) ? undefined : Number(text)),
};

const OPERATORS: Partial<Record<BinaryOperator, (left: number, right: number) => Estimate>> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '^': (left, right) => left ** right,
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
  const [first, second, third] = values;
  if (name === 'IF' && first !== undefined) return first ? second : third;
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
