import type { CellType, ComputedValue } from '../../../formula/evaluation/types.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findCalls, findNodes } from '../../../formula/syntax/traverse.ts';
import { type Estimate, getTodaySerial } from '../semantics/estimateValue.ts';
import { isBlankTest } from './constraints.ts';

/** Estimates `node` with `candidate` in the cell that is being filled. */
export type Probe = (node: FormulaNode, candidate: ComputedValue) => Estimate;

/** Distances from a threshold, in steps. The threshold itself comes last, for equalities. */
const STEP_COUNTS = [1, -1, 3, -2, 2, -3, 4, 0.2, 0];
const DAYS_PER_STEP = 5;
const DAYS_PER_YEAR = 365;
const FILLER_WORDS = ['order', 'March', 'extra', 'online', 'weekly'];

/** A round number of about a tenth of `threshold`. */
function getStep(threshold: number, type: CellType): number {
  if (type === 'date') return DAYS_PER_STEP;
  if (type === 'time') return 1 / 48;

  const magnitude = 10 ** Math.floor(Math.log10(Math.abs(threshold)));
  const step = Math.abs(threshold) < 3 * magnitude ? magnitude / 5 : magnitude / 2;
  return Number.isInteger(threshold) ? Math.max(step, 1) : step;
}

/** The value at which both sides of a comparison are equal, if their difference is linear. */
function solveComparison(
  test: FormulaNode,
  start: number,
  type: CellType,
  probe: Probe,
): number | null {
  if (test.type !== 'binary') return null;

  const getDifference = (value: number): number =>
    Number(probe(test.left, value)) - Number(probe(test.right, value));
  const distance = type === 'date' ? DAYS_PER_YEAR : 1;
  const slope = (getDifference(start + distance) - getDifference(start)) / distance;
  const root = start - getDifference(start) / slope;
  return Number.isFinite(root) ? Number(root.toFixed(9)) : null;
}

function listNumbers(
  test: FormulaNode,
  sampleValue: number,
  type: CellType,
  probe: Probe,
): number[] {
  const threshold = solveComparison(test, sampleValue, type, probe);
  if (threshold === null) return [sampleValue, sampleValue + 1];
  const isOrdering = test.type === 'binary' && test.operator !== '=' && test.operator !== '<>';
  if (threshold === 0) return isOrdering ? [sampleValue, -sampleValue, 0] : [sampleValue, 0];

  const decimalCount = { date: 0, time: 9, percent: 4 }[type as string] ?? 2;
  return STEP_COUNTS.map((count) => threshold + count * getStep(threshold, type))
    .filter((value) => Math.sign(value) === Math.sign(threshold))
    .filter((value) => type !== 'percent' || threshold >= 1 || value <= 1)
    .map((value) => Number(value.toFixed(decimalCount)));
}

/** Recent dates on every weekday and in every month, for tests that have no threshold. */
function listCalendarDates(): number[] {
  const today = getTodaySerial();
  const offsets = Array.from({ length: 28 }, (_, index) => index * 13);
  return offsets.map((offset) => today - offset);
}

function listTexts(test: FormulaNode, rowIndex: number): string[] {
  const filler = FILLER_WORDS[rowIndex] ?? '';
  const isPartial = findCalls(test, ['SEARCH', 'FIND', 'LEFT', 'RIGHT']).length > 0;
  const literals = findNodes(test, 'string').flatMap(({ value }) => value || []);
  if (isPartial) {
    return literals.flatMap((literal) => {
      const separator = /^\p{L}{3,}$/u.test(literal) ? ' ' : '';
      return [literal + separator + filler, filler + separator + literal];
    });
  }

  const lengths = findCalls(test, ['LEN']).length > 0 ? findNodes(test, 'number') : [];
  const longText = 'Quarterly report for the northern sales team, with notes on every open order';
  return [
    ...literals,
    ...lengths.flatMap(({ value }) => [6, 0, -2].map((extra) => longText.slice(0, value + extra))),
  ];
}

/** Values on both sides of `test`, most natural first. */
export function listCandidates(
  test: FormulaNode,
  cell: { type: CellType; sampleValue: ComputedValue; rowIndex: number },
  probe: Probe,
): ComputedValue[] {
  const { type, sampleValue, rowIndex } = cell;
  const comparison = test.type === 'call' && test.name === 'NOT' ? (test.args[0] ?? test) : test;
  if (isBlankTest(test)) return [];
  if (typeof sampleValue !== 'number') {
    const otherCell =
      comparison.type === 'binary'
        ? [comparison.left, comparison.right]
            .filter((side) => side.type === 'reference')
            .flatMap((side) => probe(side, null) ?? [])
        : [];
    return [...listTexts(test, rowIndex), ...otherCell];
  }

  const isCyclic = findCalls(test, ['WEEKDAY', 'MONTH', 'DAY']).some(
    (call) => findNodes(call, 'reference').length > 0,
  );
  return isCyclic && type === 'date'
    ? listCalendarDates()
    : listNumbers(comparison, sampleValue, type, probe);
}
