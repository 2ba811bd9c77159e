import { getNumberValue, isOmitted, listOperands } from '../../../formula/syntax/literals.ts';
import type { FormulaNode } from '../../../formula/syntax/nodes.ts';
import {
  isCondition,
  removeCoercion,
  splitPairs,
} from '../../../formula/translation/engine/operands.ts';
import { chooseByMode, readMode } from '../chooseExplanation.ts';
import { describeCondition, describeCriterion } from '../describeCondition.ts';
import { describeValue, describeValues } from '../describeValue.ts';
import { fillExplanation } from '../fillExplanation.ts';
import {
  formatOrdinal,
  joinPhrases,
  type CallExplainer,
  type ExplanationTable,
  type StepContext,
} from '../phrases.ts';

/** The function numbers of SUBTOTAL and AGGREGATE, from 1. */
const SUMMARY_NAMES = [
  'average',
  'count of numbers',
  'count of filled cells',
  'largest number',
  'smallest number',
  'product',
  'sample standard deviation',
  'population standard deviation',
  'total',
  'sample variance',
  'population variance',
  'median',
  'most frequent number',
];
const AGGREGATE_LARGE = 14;
const AGGREGATE_SMALL = 15;

/** What AGGREGATE skips, by its option number modulo 4. */
const SKIPPED_VALUES = [
  '',
  ', skipping hidden rows',
  ', skipping errors',
  ', skipping hidden rows and errors',
];

function describeCriteria(args: FormulaNode[], context: StepContext): string {
  const pairs = splitPairs(args) ?? [];
  return joinPhrases(
    pairs.map(([range, criterion]) => describeCriterion(range, criterion, context)),
  );
}

/** For SUMIF and AVERAGEIF, whose values come last and default to the tested range. */
function explainSingleCriterion(action: string): CallExplainer {
  return ({ args }, context) => {
    const values = describeValue(isOmitted(args[2]) ? args[0] : args[2], context);
    return `${action} ${values} where ${describeCriteria(args.slice(0, 2), context)}.`;
  };
}

function explainCriteria(action: string, ending = ''): CallExplainer {
  return ({ args }, context) =>
    `${action} ${describeValue(args[0], context)} where ${describeCriteria(args.slice(1), context)}${ending}.`;
}

const explainCount: CallExplainer = ({ args }, context) => {
  const isColumn = args[0] && context.getShape(args[0]).columnCount === 1;
  return `Counts the ${isColumn ? 'rows' : 'cells'} where ${describeCriteria(args, context)}.`;
};

const explainSumProduct: CallExplainer = ({ args }, context) => {
  const [values, ...otherValues] = args;
  if (!values || otherValues.length > 0) {
    return `Multiplies ${describeValues(args, context)} item by item, and adds up the products.`;
  }

  // A bare comparison is not converted to numbers, so SUMPRODUCT does not count it.
  const condition = removeCoercion(values);
  const isNumeric = condition !== values || listOperands(values, '*').length > 1;
  return isNumeric && isCondition(condition)
    ? `Counts the entries where ${describeCondition(condition, context)}.`
    : `Adds up all values in ${describeValue(values, context)}.`;
};

function explainExtreme(comparative: string, superlative: string): CallExplainer {
  return ({ args }, context) => {
    const isPair =
      args.length === 2 && args.every((value) => context.getShape(value).kind === 'scalar');
    return `Takes the ${isPair ? `${comparative} of` : `${superlative} value in`} ${describeValues(args, context)}.`;
  };
}

function describeRank(
  rank: FormulaNode | undefined,
  superlative: string,
  context: StepContext,
): string {
  const position = getNumberValue(rank);
  if (position === 1) return `the ${superlative} number`;
  if (position !== null) return `the ${formatOrdinal(position)} ${superlative} number`;
  return `the number whose rank, counting from the ${superlative}, is ${describeValue(rank, context)}`;
}

function explainRankedValue(superlative: string): CallExplainer {
  return ({ args: [values, rank] }, context) =>
    `From ${describeValue(values, context)}, takes ${describeRank(rank, superlative, context)}.`;
}

const explainAggregate: CallExplainer = (call, context) => {
  const functionNumber = readMode(call, 1, 0) ?? 0;
  const option = readMode(call, 2, 0);
  if (option === null) return null;

  const skipped = SKIPPED_VALUES[option % SKIPPED_VALUES.length] ?? '';
  const [, , values, rank] = call.args;
  if (functionNumber === AGGREGATE_LARGE || functionNumber === AGGREGATE_SMALL) {
    const superlative = functionNumber === AGGREGATE_LARGE ? 'largest' : 'smallest';
    return `From ${describeValue(values, context)}, takes ${describeRank(rank, superlative, context)}${skipped}.`;
  }
  const summary = SUMMARY_NAMES[functionNumber - 1];
  return summary
    ? fillExplanation(`Finds the ${summary} of {3..}${skipped}.`, call, context)
    : null;
};

const explainSubtotal: CallExplainer = (call, context) => {
  const functionNumber = readMode(call, 1, 0) ?? 0;
  const summary = SUMMARY_NAMES[(functionNumber % 100) - 1];
  const skippedRows = functionNumber > 100 ? 'hidden or filtered out' : 'filtered out';
  const template = `Finds the ${summary} of {2..}, skipping rows that are ${skippedRows}.`;
  return summary ? fillExplanation(template, call, context) : null;
};

export const AGGREGATE_EXPLANATIONS: ExplanationTable = {
  SUM: 'Adds up {1..}.',
  SUMSQ: 'Adds up the squares of {1..}.',
  PRODUCT: 'Multiplies together all numbers in {1..}.',
  AVERAGE: 'Averages {1..}, leaving out empty cells and text.',
  AVERAGEA: 'Averages {1..}, counting text as 0.',
  'AVERAGE.WEIGHTED': (call, context) =>
    call.args.length === 2
      ? fillExplanation('Averages {1}, weighted by {2}.', call, context)
      : null,
  GEOMEAN: 'Finds the geometric mean of {1..}.',
  MEDIAN: 'Finds the middle value of {1..}.',
  'MODE MODE.SNGL': 'Finds the most frequent number in {1..}.',
  MAX: explainExtreme('larger', 'largest'),
  MIN: explainExtreme('smaller', 'smallest'),
  LARGE: explainRankedValue('largest'),
  SMALL: explainRankedValue('smallest'),
  COUNT: 'Counts the numbers in {1..}.',
  COUNTA: 'Counts the entries in {1..} that are not empty.',
  COUNTBLANK: 'Counts the empty cells in {1..}.',
  COUNTUNIQUE: 'Counts the different values in {1..}, leaving out empty cells.',
  'STDEV STDEV.S': 'Finds the standard deviation of {1..}, treated as a sample.',
  'STDEVP STDEV.P': 'Finds the standard deviation of {1..}, treated as a whole population.',
  'VAR VAR.S': 'Finds the variance of {1..}, treated as a sample.',
  'VARP VAR.P': 'Finds the variance of {1..}, treated as a whole population.',
  'PERCENTILE PERCENTILE.INC':
    'Finds the value below which a share of {2} of the numbers in {1} fall.',
  'QUARTILE QUARTILE.INC': 'Finds quartile {2} of {1}.',
  'PERCENTRANK PERCENTRANK.INC': 'Finds where {2} stands in {1}, from 0 (lowest) to 1 (highest).',
  'CORREL PEARSON': 'Measures how closely {1} and {2} move together, from -1 to 1.',
  SLOPE: 'Finds the slope of the straight line that best predicts {1} from {2}.',
  INTERCEPT: 'Finds the value at 0 of the straight line that best predicts {1} from {2}.',
  'FORECAST FORECAST.LINEAR':
    'Predicts the value at {1} from the straight-line trend of {2} against {3}.',
  FREQUENCY: 'Counts how many numbers in {1} fall in each interval that ends at a value of {2}.',
  'RANK RANK.EQ': chooseByMode(3, 0, {
    0: 'Ranks {1} within {2}: the largest is 1, and equal values share a rank.',
    1: 'Ranks {1} within {2}: the smallest is 1, and equal values share a rank.',
  }),

  SUMIF: explainSingleCriterion('Adds up'),
  AVERAGEIF: explainSingleCriterion('Averages'),
  SUMIFS: explainCriteria('Adds up'),
  AVERAGEIFS: explainCriteria('Averages'),
  MAXIFS: explainCriteria('Finds the largest value in', ', or 0 if there is none'),
  MINIFS: explainCriteria('Finds the smallest value in', ', or 0 if there is none'),
  COUNTUNIQUEIFS: explainCriteria('Counts the different values in'),
  'COUNTIF COUNTIFS': explainCount,

  SUMPRODUCT: explainSumProduct,
  SUBTOTAL: explainSubtotal,
  AGGREGATE: explainAggregate,
};
