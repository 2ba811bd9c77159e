import { createBinary, createNumber } from '../../syntax/builders.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { isComparison } from '../../syntax/precedence.ts';
import { mapChildren } from '../../syntax/traverse.ts';
import { type Arguments, isDate, joinChain, matchCall, readNumber } from '../engine/operands.ts';
import { compilePatterns } from '../engine/pattern.ts';
import { compileCallRewrites, type Rewrite } from '../engine/rewrite.ts';
import { buildTree } from '../engine/template.ts';
import { rejectNode } from '../engine/TranslationError.ts';

// In Numbers a date minus a date is a duration, and TIME is a date. In Excel both are day counts.

const NUMERIC_FUNCTIONS = ['INT', 'ROUND', 'ROUNDUP', 'ROUNDDOWN', 'TRUNC', 'ABS', 'MOD'];

/** The units of DURATION's arguments, in their order. */
const DURATION_UNITS = ['w', 'd', 'h', 'm', 's', 'ms'];
const UNITS_PER_DAY = [1 / 7, 1, 24, 1440, 86_400, 86_400_000];
const DURATION_TEXT_PATTERN = /^(\d+(\.\d+)?(ms|[wdhms]) ?)+$/;

/** `TODAY()-A2` is a date if A2 is a number, so it counts only where a number is expected. */
function isDateDifference(node: FormulaNode, isNumberExpected: boolean): boolean {
  if (node.type !== 'binary' || node.operator !== '-') return false;
  if (isDate(node.right)) return true;
  return isNumberExpected && isDate(node.left) && node.right.type === 'reference';
}

function expectsNumbers(node: FormulaNode): boolean {
  if (node.type === 'binary' && ['*', '/'].includes(node.operator)) return true;
  if (isComparison(node)) return [node.left, node.right].some((side) => readNumber(side) !== null);
  if (node.type !== 'call') return false;
  const hasNumericBound = node.args.some((argument) => readNumber(argument) !== null);
  return NUMERIC_FUNCTIONS.includes(node.name) || (/^M(AX|IN)$/.test(node.name) && hasNumericBound);
}

/** Wraps each evident difference of dates in DUR2DAYS. */
export function convertDateDifferences(node: FormulaNode, isNumberExpected = false): FormulaNode {
  if (node.type === 'call' && node.name.startsWith('DUR2')) return node;
  const converted = mapChildren(node, (child) =>
    convertDateDifferences(child, expectsNumbers(node)),
  );
  return isDateDifference(node, isNumberExpected) ? buildTree`DUR2DAYS(${converted})` : converted;
}

const rejectTimeOperand: Rewrite = (node, { root }) =>
  node !== root && matchCall(node, 'TIME') ? rejectNode(node) : null;

/** TIME drops fractions and wraps around after a day, and DURATION does neither. */
function buildDuration([hours, minutes, seconds]: Arguments): FormulaNode {
  const [hourCount, minuteCount, secondCount] = [hours, minutes, seconds].map((part) =>
    readNumber(part),
  );
  const totalSeconds = (hourCount ?? NaN) * 3600 + (minuteCount ?? NaN) * 60 + (secondCount ?? NaN);
  const isWithinDay =
    [hourCount, minuteCount, secondCount].every(Number.isInteger) && totalSeconds < 86_400;
  if (isWithinDay) return buildTree`DURATION(0,0,${hours},${minutes},${seconds})`;
  return buildTree`DURATION(0,0,0,0,MOD(TRUNC(${hours})*3600+TRUNC(${minutes})*60+TRUNC(${seconds}),86400))`;
}

const rewriteTimeOffset: Rewrite = (node) => {
  if (node.type !== 'binary' || !['+', '-'].includes(node.operator)) return null;
  const timeArguments = matchCall(node.right, 'TIME');
  return timeArguments && createBinary(node.operator, node.left, buildDuration(timeArguments));
};

export const DURATION_REWRITES_FROM_CANONICAL: Rewrite[] = [
  ...compilePatterns([['DAYS(end,start)', 'DUR2DAYS(end-start)']]),
  rewriteTimeOffset,
  rejectTimeOperand,
];

/** `amounts` are in the order of DURATION_UNITS. */
function buildDayCount(amounts: FormulaNode[]): FormulaNode {
  const terms = amounts.flatMap((amount, index) => {
    const unitsPerDay = UNITS_PER_DAY[index] ?? 1;
    if (readNumber(amount, 0) === 0) return [];
    if (unitsPerDay === 1) return [amount];
    return [unitsPerDay < 1 ? buildTree`${amount}*7` : buildTree`${amount}/${unitsPerDay}`];
  });
  return terms.length > 0 ? joinChain(terms, '+') : createNumber(0);
}

/** Converts text such as "2h 30m" to days, and returns any other `node` as it is. */
function convertDurationText(node: FormulaNode): FormulaNode {
  if (node.type !== 'string' || !DURATION_TEXT_PATTERN.test(node.value)) return node;
  const amounts = DURATION_UNITS.map((unit) => {
    const amount = new RegExp(`([\\d.]+)${unit}(?!s)`).exec(node.value)?.[1];
    return createNumber(Number(amount ?? 0));
  });
  return buildDayCount(amounts);
}

const rewriteDurationOperands: Rewrite = (node) => {
  if (node.type !== 'binary' || ['&', '=', '<>'].includes(node.operator)) return null;
  const left = convertDurationText(node.left);
  const right = convertDurationText(node.right);
  const isUnchanged = left === node.left && right === node.right;
  return isUnchanged ? null : createBinary(node.operator, left, right);
};

export const DURATION_REWRITES_TO_CANONICAL: Rewrite[] = [
  compileCallRewrites({
    DURATION: (args) => buildDayCount(args),
    DUR2WEEKS: ([duration]) => buildTree`${convertDurationText(duration)}/7`,
    DUR2DAYS: ([duration]) => convertDurationText(duration),
    DUR2HOURS: ([duration]) => buildTree`${convertDurationText(duration)}*24`,
    DUR2MINUTES: ([duration]) => buildTree`${convertDurationText(duration)}*1440`,
    DUR2SECONDS: ([duration]) => buildTree`${convertDurationText(duration)}*86400`,
    DUR2MILLISECONDS: ([duration]) => buildTree`${convertDurationText(duration)}*86400000`,
  }),
  rewriteDurationOperands,
];
