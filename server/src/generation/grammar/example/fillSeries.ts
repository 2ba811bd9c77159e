import type { ComputedValue } from '../../../formula/evaluation/types.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findNodes } from '../../../formula/syntax/traverse.ts';
import { estimateValue, getTodaySerial } from '../semantics/estimateValue.ts';
import { type Constraints, isBlankTest, type Link } from './constraints.ts';
import { type Layout, MAX_ROW_COUNT, type Series } from './Layout.ts';
import { listCandidates, type Probe } from './listCandidates.ts';
import type { Sample } from './samples.ts';

/** This row passes every test, and it is the one that a lookup finds. */
const FOUND_ROW_INDEX = 2;
/** The rows from which a column of keys copies its values, out of order as real data is. */
const KEY_ROW_INDEXES = [FOUND_ROW_INDEX, 0, 3, 1, 0];
const MISSING_KEY_ROW_INDEX = 2;
const GROUP_INDEXES = [0, 1, 0, 2, 1];

interface Filling {
  layout: Layout;
  constraints: Constraints;
  isFillDown: boolean;
  values: Map<Series, ComputedValue[]>;
  /** The number of series so far that have tests. */
  testedCount: number;
}

/** `rotation` keeps two columns of the same sample apart. */
function getSampleValues({ type, values }: Sample, rotation: number): ComputedValue[] {
  const rotated = GROUP_INDEXES.map(
    (_, index) => values[(index + rotation) % MAX_ROW_COUNT] ?? null,
  );
  if (type === 'date') return rotated.map((offset) => getTodaySerial() + Number(offset));
  if (type !== 'number') return rotated;

  // Otherwise both columns would have the same total.
  const increment = rotation * Math.floor(Math.min(...rotated.map(Number)) / 3);
  return rotated.map((value) => Number(value) + increment);
}

/** Round numbers from zero to at least the highest of `values`. */
function createThresholds(
  values: ComputedValue[],
  { type }: Sample,
  count: number,
): ComputedValue[] {
  const numbers = values.map(Number).sort((left, right) => left - right);
  if (type === 'date') return numbers;

  const interval = Math.max(...numbers) / Math.max(count - 1, 1);
  const unit = 10 ** Math.floor(Math.log10(interval)) / 2;
  return numbers.map((_, index) => Number((index * Math.ceil(interval / unit) * unit).toFixed(4)));
}

function copyKeys({ key, source }: Link, { values, constraints }: Filling): ComputedValue[] {
  const sourceValues = values.get(source) ?? [];
  // A second key of the same column finds another row.
  const offset = constraints.links.filter(
    (link) => link.source === source && values.has(link.key),
  ).length;
  const keys = KEY_ROW_INDEXES.map(
    (index) => sourceValues[(index + offset) % sourceValues.length] ?? null,
  );
  if (!constraints.handlesMissingKey || key.positions.length === 1) return keys;
  return keys.with(MISSING_KEY_ROW_INDEX, typeof keys[0] === 'number' ? 999 : 'Other');
}

/** Groups `candidates` by the tests that they pass, with the group that passes the most first. */
function groupByOutcome(
  candidates: ComputedValue[],
  getOutcomes: (candidate: ComputedValue) => boolean[],
): { passCount: number; members: ComputedValue[] }[] {
  const groups = new Map<string, { passCount: number; members: ComputedValue[] }>();
  for (const candidate of candidates) {
    const outcomes = getOutcomes(candidate);
    const group = groups.get(outcomes.join()) ?? {
      passCount: outcomes.filter(Boolean).length,
      members: [],
    };
    group.members.push(candidate);
    groups.set(outcomes.join(), group);
  }
  return [...groups.values()].sort((left, right) => right.passCount - left.passCount);
}

/** Each of two rows fails the tests of every second series, and the last row fails all tests. */
function shouldPass(series: Series, rowIndex: number, filling: Filling): boolean {
  const foundRowIndex = Math.min(FOUND_ROW_INDEX, series.positions.length - 1);
  if (filling.constraints.keyColumns.has(series)) return rowIndex === foundRowIndex;
  const failingRowIndex = filling.testedCount % 2 === 0 ? 1 : 3;
  return rowIndex !== failingRowIndex && rowIndex !== MAX_ROW_COUNT - 1;
}

function solveTests(
  series: Series,
  tests: FormulaNode[],
  sample: { type: Sample['type']; values: ComputedValue[] },
  filling: Filling,
): ComputedValue[] {
  const chosen: ComputedValue[] = [];
  const useCounts = { passing: 0, failing: 0 };

  for (const [rowIndex, sampleValue] of sample.values.entries()) {
    const probe: Probe = (node, candidate) =>
      estimateValue(node, (reference) => {
        const block = filling.layout.getSeries(reference);
        const [referenced] = block;
        if (!referenced || block.includes(series)) return candidate;
        return filling.values.get(referenced)?.[referenced.positions.length > 1 ? rowIndex : 0];
      });

    const constructed = tests.flatMap((test) =>
      listCandidates(test, { type: sample.type, sampleValue, rowIndex }, probe),
    );
    // A sample that lies on both sides of a test has the right scale: ratings stay from 1 to 5.
    const isSampleSuitable = tests.some(
      (test) => new Set(sample.values.map((value) => probe(test, value))).size > 1,
    );
    const candidates = [
      ...(isSampleSuitable ? [] : constructed),
      sampleValue,
      ...sample.values,
      ...constructed,
      ...(tests.some(isBlankTest) ? [null] : []),
    ];
    // Filled down, an empty cell is the exception even if the condition asks for one.
    const groups = groupByOutcome(candidates, (candidate) =>
      tests.map((test) =>
        filling.isFillDown && isBlankTest(test)
          ? candidate !== null
          : probe(test, candidate) === true,
      ),
    );

    const kind = shouldPass(series, rowIndex, filling) ? 'passing' : 'failing';
    const suitable = groups.filter(
      ({ passCount }) => (passCount === groups[0]?.passCount) === (kind === 'passing'),
    );
    const hasTiers = filling.isFillDown && groups.length > 3;
    const group = hasTiers
      ? groups[rowIndex % groups.length]
      : suitable[useCounts[kind] % suitable.length];
    useCounts[kind] += 1;

    const members = group?.members ?? [sampleValue];
    const isNew = (member: ComputedValue): boolean =>
      chosen.every((earlier) => String(earlier).toLowerCase() !== String(member).toLowerCase());
    chosen.push(members.find(isNew) ?? members[0] ?? null);
  }
  filling.testedCount += 1;
  return chosen;
}

function createValues(
  series: Series,
  sample: Sample,
  rotation: number,
  filling: Filling,
): ComputedValue[] {
  const { layout, constraints, values } = filling;
  const link = constraints.links.find(({ key }) => key === series);
  if (link && !link.isApproximate) return copyKeys(link, filling);

  const sampleValues = getSampleValues(sample, rotation);
  if (constraints.thresholdColumns.has(series)) {
    return createThresholds(sampleValues, sample, series.positions.length);
  }

  // A test is solved for the last of its series, when the others have their values, and for each
  // column of a block.
  const tests = constraints.tests.filter((test) => {
    const unfilled = layout.findSeries(test).filter((other) => !values.has(other));
    const isBlockTest = findNodes(test, 'reference').some(
      (node) => layout.getSeries(node).length > 1,
    );
    return unfilled.includes(series) && (unfilled.length === 1 || isBlockTest);
  });
  const baseValues = constraints.groupColumns.has(series)
    ? GROUP_INDEXES.map((index) => sampleValues[index] ?? null)
    : sampleValues;
  const needsSolving = tests.some(
    (test) => !isBlankTest(test) || !constraints.groupColumns.has(series),
  );
  return needsSolving
    ? solveTests(series, tests, { type: sample.type, values: baseValues }, filling)
    : baseValues;
}

/** Chooses the values of each series, so that the formula shows what it does. */
export function fillSeries(
  samples: Map<Series, Sample>,
  source: Pick<Filling, 'layout' | 'constraints' | 'isFillDown'>,
): Map<Series, ComputedValue[]> {
  const filling: Filling = { ...source, values: new Map(), testedCount: 0 };
  const isKey = (series: Series): boolean =>
    source.constraints.links.some(({ key }) => key === series);
  const getOrder = (series: Series): number =>
    isKey(series) ? 2 : Number(series.positions.length > 1);
  const entries = [...samples].sort(([left], [right]) => getOrder(left) - getOrder(right));

  entries.forEach(([series, sample], index) => {
    const rotation = entries.slice(0, index).filter(([, earlier]) => earlier === sample).length;
    const values = createValues(series, sample, rotation, filling);
    filling.values.set(series, values.slice(0, series.positions.length));
  });
  return filling.values;
}
