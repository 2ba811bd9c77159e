import { AGGREGATE_FUNCTIONS } from '../../../formula/catalog/parameters.ts';
import { getNumberValue } from '../../../formula/syntax/literals.ts';
import type { BinaryNode, CallNode, FormulaNode } from '../../../formula/syntax/nodes.ts';
import { findCalls, getChildren } from '../../../formula/syntax/traverse.ts';
import type { Layout, Series } from './Layout.ts';
import { type Sample, SAMPLES } from './samples.ts';

/** What the formula reveals about the contents of a series. */
interface Hint {
  series: Series;
  sample: Sample;
}

const {
  amount,
  birthDate,
  code,
  date,
  dueDate,
  endDate,
  fraction,
  hireDate,
  name,
  quantity,
  time,
} = SAMPLES;

/** The sample for each argument. An argument without one inherits that of the call. */
const ARGUMENT_SAMPLES = new Map<string, (Sample | null)[]>(
  Object.entries({
    'YEAR MONTH DAY WEEKDAY WEEKNUM ISOWEEKNUM': [date],
    'EDATE EOMONTH': [date, SAMPLES.months],
    WORKDAY: [date, quantity, dueDate],
    NETWORKDAYS: [date, endDate, date],
    DAYS: [endDate, date],
    DATE: [SAMPLES.calendarYear, SAMPLES.months, quantity],
    'HOUR MINUTE': [time],
    'ROUND ROUNDUP ROUNDDOWN INT TRUNC': [fraction],
    'MROUND CEILING FLOOR': [SAMPLES.large],
    ABS: [SAMPLES.signed],
    'PMT FV PV': [SAMPLES.interest, SAMPLES.years, SAMPLES.loan],
    'RANK SQRT MOD': [SAMPLES.score, SAMPLES.rating],
    'LEFT RIGHT MID REPLACE REGEXEXTRACT REGEXREPLACE': [code, SAMPLES.rating],
    'LEN SUBSTITUTE TEXTBEFORE TEXTAFTER TEXTSPLIT': [name],
    'FIND SEARCH': [SAMPLES.product, SAMPLES.sentence],
    TRIM: [SAMPLES.untidyName],
    'UPPER LOWER PROPER': [SAMPLES.mixedCaseName],
    VALUE: [SAMPLES.numericText],
    REPT: [null, SAMPLES.rating],
    TEXTJOIN: [null, null, SAMPLES.firstName],
    UNIQUE: [SAMPLES.product],
    'SUMIF AVERAGEIF': [null, null, amount],
    'SUMIFS AVERAGEIFS MAXIFS MINIFS SUMPRODUCT LARGE SMALL': [amount],
    SORTBY: [null, amount],
    IF: [SAMPLES.checkbox],
  }).flatMap(([names, samples]) => names.split(' ').map((key) => [key, samples] as const)),
);

/** The value of these is that of an argument, which therefore inherits their sample. */
const SOURCE_INDEXES: Partial<Record<string, number>> = {
  XLOOKUP: 2,
  INDEX: 0,
  FILTER: 0,
  IFERROR: 0,
};

const RESULT_SAMPLES: Partial<Record<string, Sample>> = {
  TIME: time,
  MONTH: SAMPLES.months,
  YEAR: SAMPLES.calendarYear,
};

const MAX_SMALL_THRESHOLD = 100;

const DATE_FUNCTIONS = ['TODAY', 'DATE', 'EDATE', 'EOMONTH', 'WORKDAY'];

function getFormatSample(format: FormulaNode | undefined): Sample {
  const codes = format?.type === 'string' ? format.value : '';
  if (codes.includes('h')) return time;
  if (/[dmy]/.test(codes)) return date;
  if (codes.includes('%')) return SAMPLES.percent;
  return /^0+$/.test(codes) ? SAMPLES.serial : SAMPLES.large;
}

function getArgumentSamples(call: CallNode, inherited: Sample | null): (Sample | null)[] {
  const [, second, third] = call.args;
  const sourceIndex = SOURCE_INDEXES[call.name];
  if (sourceIndex !== undefined)
    return call.args.map((_, index) => (index === sourceIndex ? inherited : null));

  if (call.name === 'VALUE' && call.args[0]?.type === 'call') return [SAMPLES.numberedCode];
  if (call.name === 'TEXT') return [getFormatSample(second)];
  if (call.name === 'DATEDIF') {
    return [third?.type === 'string' && third.value === 'Y' ? birthDate : hireDate, endDate];
  }
  if (call.name.startsWith('ROUND') && (getNumberValue(second) ?? 0) < 0) return [SAMPLES.large];

  if (inherited === SAMPLES.numberedCode) return [inherited];

  const samples = ARGUMENT_SAMPLES.get(call.name);
  if (samples) return samples;
  const isNumeric =
    AGGREGATE_FUNCTIONS.has(call.name) && !/^(AND|OR|COUNTA|COUNTBLANK)$/.test(call.name);
  return isNumeric ? call.args.map(() => inherited ?? amount) : [];
}

/** The sample for a value that is compared with `node`, or subtracted from it. */
function getCounterpartSample(node: FormulaNode): Sample | null {
  if (node.type === 'string') return node.value === '' ? null : SAMPLES.other;
  if (node.type === 'boolean') return SAMPLES.checkbox;
  if (node.type === 'postfix') return SAMPLES.percent;
  if (node.type === 'call' && node.name in RESULT_SAMPLES) return RESULT_SAMPLES[node.name] ?? null;

  const root = node.type === 'binary' ? node.left : node;
  if (root.type === 'call' && DATE_FUNCTIONS.includes(root.name)) return date;
  const threshold = getNumberValue(node);
  if (threshold === null) return null;
  return threshold > MAX_SMALL_THRESHOLD ? amount : SAMPLES.value;
}

function getOperandSamples(
  { operator, left, right }: BinaryNode,
  inherited: Sample | null,
): (Sample | null)[] {
  if (operator === '&') return [SAMPLES.firstName, SAMPLES.lastName];
  if (operator === '^') return [SAMPLES.value, SAMPLES.years];
  if (operator === '/' && (getNumberValue(right) ?? 0) > MAX_SMALL_THRESHOLD)
    return [SAMPLES.large];
  if (operator === '/' && getNumberValue(right) !== null) return [SAMPLES.value];
  if (operator === '*' || operator === '/') return [amount, quantity];

  const [leftSample, rightSample] = [getCounterpartSample(right), getCounterpartSample(left)];
  if (operator === '=' || operator === '<>') return [leftSample, rightSample];
  const isGrowthFactor = (operator === '+' || operator === '-') && getNumberValue(left) === 1;
  if (isGrowthFactor) return [null, SAMPLES.interest];
  if (operator === '+') return [inherited ?? amount, amount];
  if (operator === '-' && findCalls(right, ['TODAY']).length > 0) return [dueDate];
  if (operator === '-' && getNumberValue(right) !== null)
    return [inherited?.type === 'date' ? inherited : leftSample];
  return [leftSample ?? amount, rightSample ?? amount];
}

function getChildSamples(node: FormulaNode, inherited: Sample | null): (Sample | null)[] {
  if (node.type === 'call') return getArgumentSamples(node, inherited);
  return node.type === 'binary' ? getOperandSamples(node, inherited) : [inherited];
}

/** `inherited` is the sample for the value of `node`. */
export function findHints(
  node: FormulaNode,
  layout: Layout,
  inherited: Sample | null = null,
): Hint[] {
  if (node.type === 'reference') {
    return inherited ? layout.getSeries(node).map((series) => ({ series, sample: inherited })) : [];
  }
  const samples = getChildSamples(node, inherited);
  return getChildren(node).flatMap((child, index) =>
    findHints(child, layout, samples[index] ?? null),
  );
}
