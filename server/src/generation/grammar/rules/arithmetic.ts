import { assertUnambiguous } from '../semantics/Reading.ts';
import { deferValue } from '../semantics/templates.ts';
import { isDeepStrictEqual } from 'node:util';
import { createBinary, createCall } from '../../../formula/syntax/builders.ts';
import type { ArithmeticOperator } from '../../../formula/syntax/nodes.ts';
import { chain, choice } from '../parser/combinators.ts';
import { after, pattern, startingWith, wrapped } from '../parser/pattern.ts';
import { phrase, phraseTable } from '../parser/phrase.ts';
import { allowArrays, applyOperator, calculate } from '../semantics/compileValue.ts';
import { getValueType } from '../semantics/resolveField.ts';
import { hasTrait } from '../semantics/traits.ts';
import {
  type Calculation,
  createImplicitField,
  createNumberLiteral,
  type Step,
  type Value,
} from '../semantics/values.ts';
import { dateLiteral, timeLiteral } from './dates.ts';
import { field } from './fields.ts';
import { freeLabel } from './labels.ts';
import { type Category, operand, value } from './nonterminals.ts';
import { number, percentage } from './numbers.ts';
import { atStepStart, insideClause } from './punctuation.ts';

const PRECEDENCES: Record<ArithmeticOperator, number> = { '+': 1, '-': 1, '*': 2, '/': 2, '^': 3 };

interface Operation {
  operator: ArithmeticOperator;
  isWord: boolean;
  right: Value;
}

interface Expression {
  first: Value;
  operations: Operation[];
}

/** Numbers has no DAYS in older versions and gives a duration for "-"; translation handles DAYS. */
function subtract(left: Value, right: Value): Calculation {
  return allowArrays(
    calculate('number', [left, right], (nodes, scope) => {
      const isDayCount =
        [left, right].some((side) => getValueType(side, scope) === 'date') &&
        right.kind !== 'number';
      const needsConversion = isDayCount && scope.reading.dialect.target === 'numbers';
      return needsConversion ? createCall('DAYS', nodes) : createBinary('-', ...nodes);
    }),
  );
}

/** "B2 plus 10%" adds 10% of B2, unless B2 is itself a percentage. */
function changeByPercentage(operator: '+' | '-', base: Value, rate: Value): Calculation {
  return allowArrays(
    calculate(
      'number',
      [base, applyOperator('number', operator, createNumberLiteral(1), rate), rate],
      ([baseNode, factor, rateNode], scope) =>
        getValueType(base, scope) === 'percent'
          ? createBinary(operator, baseNode, rateNode)
          : createBinary('*', baseNode, factor),
    ),
  );
}

export function applyArithmetic(
  operator: ArithmeticOperator,
  left: Value,
  right: Value,
): Calculation {
  if (operator !== '+' && operator !== '-') return applyOperator('number', operator, left, right);
  if (right.kind === 'number' && right.isPercent && left.kind !== 'number')
    return changeByPercentage(operator, left, right);

  if (right.kind === 'field' && /^percent(age)?$/.test(right.label?.words.at(-1) ?? '')) {
    return deferValue('number', [left, right], (scope) => {
      assertUnambiguous(
        getValueType(left, scope) === 'percent',
        'a percentage field added to an amount',
      );
      return applyOperator('number', operator, left, right);
    });
  }

  const isShiftedDate =
    left.kind === 'calculation' && left.type === 'date' && right.kind === 'number';
  if (isShiftedDate) return applyOperator('date', operator, left, right);
  return operator === '-' ? subtract(left, right) : applyOperator('number', operator, left, right);
}

/** Splits at the last operator of the lowest precedence. */
function toValue({ first, operations }: Expression): Value {
  const lowest = Math.min(...operations.map(({ operator }) => PRECEDENCES[operator]));
  const index = operations.findLastIndex(({ operator }) => PRECEDENCES[operator] === lowest);
  const split = operations[index];
  if (!split) return first;

  const left = toValue({ first, operations: operations.slice(0, index) });
  const right = toValue({ first: split.right, operations: operations.slice(index + 1) });
  return applyArithmetic(split.operator, left, right);
}

/** "80-89" is a range of values. */
function isInterval({ first, operations: [next] }: Expression): boolean {
  return (
    next?.operator === '-' &&
    first.kind === 'number' &&
    next.right.kind === 'number' &&
    first.value < next.right.value
  );
}

/** People read "B2 minus C2 divided by C2" from left to right, and a spreadsheet does not. */
function hasUnclearGrouping({ operations }: Expression): boolean {
  const precedences = operations.map(({ operator }) => PRECEDENCES[operator]);
  const isSumOfProducts = /^2(12)+$/.test(precedences.join(''));
  const followsWeakerOperator = (index: number): boolean =>
    Math.min(...precedences.slice(0, index)) < (precedences[index] ?? 0);
  return (
    !isSumOfProducts &&
    operations.some(({ isWord }, index) => isWord && followsWeakerOperator(index))
  );
}

/** In "highest B minus lowest B where A is North", the condition can apply to both aggregates. */
function hasUnclearCondition({ first, operations }: Expression): boolean {
  const [leading, trailing] = [first, operations.at(-1)?.right].map((found) =>
    found?.kind === 'calculation' ? found.aggregation : undefined,
  );
  if (!leading || !trailing || leading.isFiltered || !trailing.isFiltered) return false;

  // "The total of B minus the total of B where ..." would be pointless with both filtered.
  return leading.name !== trailing.name || !isDeepStrictEqual(leading.values, trailing.values);
}

/** In "the square root of A2 plus B2" and "to the power of 1/3", the argument can continue. */
function hasUnclearArgument({ first, operations }: Expression): boolean {
  return operations.some(({ operator }, index) => {
    const previous = operations[index - 1];
    const continuesExponent = previous?.operator === '^' && previous.isWord && operator === '/';
    return continuesExponent || hasTrait(previous?.right ?? first, 'prefixed');
  });
}

function isAmbiguous(found: Expression): boolean {
  return (
    isInterval(found) ||
    hasUnclearArgument(found) ||
    hasUnclearGrouping(found) ||
    hasUnclearCondition(found)
  );
}

const symbolOperator = phraseTable({ '+': '+', '-': '-', '*': '*|x', '/': '/', '^': '^' });

const wordOperator = phraseTable({
  '+': 'plus|added to',
  '-': 'minus|less|take away|subtract',
  '*': 'times [by]|multiplied (by|with)',
  '/': 'divided by',
  '^': '[raised] to power [of]',
});

const operation = choice<Operation>(
  pattern`${symbolOperator} ${operand}`.map(([operator, right]) => ({
    operator,
    right,
    isWord: false,
  })),
  pattern`${wordOperator} ${operand}`.map(([operator, right]) => ({
    operator,
    right,
    isWord: true,
  })),
);

function isArithmeticOperand(found: Value): boolean {
  return found.kind !== 'calculation' || found.type !== 'text';
}

export const expression = chain(
  operand.map((first): Expression => ({ first, operations: [] })),
  operation.filter(({ right }) => isArithmeticOperand(right)),
  ({ first, operations }, next) =>
    isArithmeticOperand(first) ? { first, operations: [...operations, next] } : null,
).map((found) => (isAmbiguous(found) ? null : toValue(found)));

export function takePercentage(rate: Value, base: Value): Value {
  return { ...applyOperator('number', '*', base, rate), percentageBase: base };
}

/** "it" is the value that the request has named before. */
export const pronoun = phrase('it|that|that (value|number|amount)').map(() =>
  createImplicitField('unknown'),
);

const base = choice<Value>(operand, pronoun);

function toStep(operator: ArithmeticOperator): (right: Value) => Step {
  return (right) => (input) =>
    isArithmeticOperand(input) ? applyArithmetic(operator, input, right) : null;
}

const IT = '[it|that|this|result|total|answer]';

/** "Add B2 to B10" can also be the sum of B2:B10. */
function canSpanColumn(first: Value, last: Value): boolean {
  const [start, end] = [first, last].map((found) =>
    found.kind === 'field' && !found.label ? found.area : null,
  );
  if (!start?.firstRow || !end?.firstRow) return false;
  return start.firstColumn === end.firstColumn && end.firstRow - start.firstRow > 1;
}

const operationStep = choice(
  wrapped`((multiply|multiplied|times) ${IT} by|times|x|*) ${operand}`.map(toStep('*')),
  wrapped`(divide|divided) ${IT} by ${operand}`.map(toStep('/')),
  wrapped`(add [on]|plus) ${value} [to (it|that)]`.map(toStep('+')),
  wrapped`(subtract|minus|less|deduct|take away) ${value} [from (it|that)]`.map(toStep('-')),
);

/** Without a comma, "then" or a command, a step could regroup "B2 plus C2 times D2". */
const separatedStep = choice(
  after(atStepStart, operationStep),
  after(insideClause, startingWith('multiply|divide|add|subtract|deduct', operationStep)),
  wrapped`all ${operationStep}`,
);

export const arithmetic: Category = {
  operands: [
    field,
    number,
    dateLiteral,
    timeLiteral,
    wrapped`\( ${value} \)`.withCost(1),
    pattern`[a] ${percentage} of ${base}`.map(([rate, found]) => takePercentage(rate, found)),
    pattern`[a] ${percentage} ${freeLabel.filter(({ words }) => /^(commission|bonus|fee|tip|tax|vat|gst|deposit|interest|penalty)$/.test(words.at(-1) ?? ''))} (on|of) ${base}`.map(
      ([rate, , found]) => takePercentage(rate, found),
    ),
    pattern`${number.filter(({ isPercent }) => !isPercent)} (per|a|an|for (each|every)) (mile|km|hour|unit|item|day|night|kg|person|guest|point) (in|on|for|of) ${field}`.map(
      ([rate, quantity]) => applyArithmetic('*', quantity, rate),
    ),
    wrapped`half [of] ${base}`.map((found) => applyArithmetic('/', found, createNumberLiteral(2))),
    wrapped`(double|twice) ${base}`.map((found) =>
      applyArithmetic('*', found, createNumberLiteral(2)),
    ),
  ],
  requests: [
    pattern`multiply ${value} (by|and|with|times) ${operand}`.map(([left, right]) =>
      applyArithmetic('*', left, right),
    ),
    pattern`divide ${value} by ${operand}`.map(([left, right]) =>
      applyArithmetic('/', left, right),
    ),
    pattern`(subtract|take [away]|deduct) ${value} [away] from ${value}`.map(([right, left]) =>
      applyArithmetic('-', left, right),
    ),
    pattern`add ${value} (to|onto) ${value}`.map(([right, left]) =>
      canSpanColumn(right, left) ? null : applyArithmetic('+', left, right),
    ),
  ],
  steps: [separatedStep.withCost(2)],
};
