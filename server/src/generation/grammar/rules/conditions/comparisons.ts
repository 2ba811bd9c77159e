import type { ComparisonOperator } from '../../../../formula/syntax/nodes.ts';
import { choice, lookahead, optional } from '../../parser/combinators.ts';
import type { ParseInput } from '../../parser/Parser.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { allowArrays, applyOperator, callFunction } from '../../semantics/compileValue.ts';
import {
  compare,
  deferPredicate,
  join,
  joinPredicates,
  MIRRORED_OPERATORS,
  negatePredicate,
  type Predicate,
} from '../../semantics/conditions.ts';
import { createOption } from '../../semantics/facts.ts';
import {
  type Calculation,
  createNumberLiteral,
  type NumberLiteral,
  type Value,
  type ValueType,
} from '../../semantics/values.ts';
import type { Token } from '../../tokens/token.ts';
import { compareWith } from '../complements.ts';
import { value } from '../nonterminals.ts';
import { integer, number, unit } from '../numbers.ts';

const MORE = '(more|greater|higher|bigger|larger|heavier|better)';
const LESS = '(less|fewer|lower|smaller)';
const THAN = '(than|then)';
const EQUAL = '(equal [to]|equals)';

export const INCLUSIVE = `inclusive|inclusively|incl|(including|counting) both [ends|dates|days]
  |both [ends|dates|days] (included|inclusive|count)|ends included|including those (days|dates)`;

const orderOperator = phraseTable({
  '>': `>|[strictly] (over|above|${MORE} ${THAN})|exceeding|in excess of|beyond`,
  '>=': `>=|> =|at least|(no|not) ${LESS} ${THAN}|${MORE} [${THAN}] or ${EQUAL}
    |${EQUAL} or (${MORE} ${THAN}|above|over)|(at|on) or (above|over)|(above|over) or (${EQUAL}|at)
    |[a] (minimum|min) of|same as or ${MORE} ${THAN}`,
  '<': `<|[strictly] (under|below|${LESS} ${THAN})|cheaper than|short of`,
  '<=': `<=|< =|at most|(no|not) ${MORE} ${THAN}|${LESS} [${THAN}] or ${EQUAL}
    |${EQUAL} or (${LESS} ${THAN}|below|under)|(at|on) or (below|under)|(below|under) or (${EQUAL}|at)
    |up to [and including]|[a] (maximum|max) of|same as or ${LESS} ${THAN}`,
});

const orderSuffix = phraseTable({
  '>=': `(or|and|&) (${MORE}|over|above|up|upwards|better|older|longer|heavier)|upwards`,
  '<=': `(or|and|&) (${LESS}|under|below|younger|shorter|lighter|worse)`,
});

/** "The hours in B2" or "duration (minutes)", but not "8 hours". */
const STATED_TIME_UNIT = /(?<!\d ?)\b(hours|hrs|minutes|mins|days)\b/i;

/** A duration is stored in days, or in Numbers as a type of its own, so its unit cannot be dropped. */
function allowsPlainTimeUnit(_: unknown, { description, dialect }: ParseInput): boolean {
  const mayBeDuration = dialect.target === 'numbers' || /\b(durations?|h+:mm)\b/i.test(description);
  return !mayBeDuration || STATED_TIME_UNIT.test(description);
}

const timeUnit = phrase('hours|hour|hrs|days|day|minutes|mins').filter(allowsPlainTimeUnit);
const anyUnit = choice(unit, timeUnit, phrase('years [old]'));

const quantity = choice(value, wrapped`${number} ${anyUnit}`.withCost(1));
const constant = quantity.filter(({ kind }) => kind === 'number');

/** "More than 30 days ago" is an earlier date, not a greater one. */
function isRelativeDate(operand: Value): boolean {
  const position = operand.kind === 'calculation' ? operand.position : undefined;
  return position?.origin === 'today' && Math.abs(position.dayCount) > 1;
}

/** Otherwise "50 plus" starts a sum. */
const beforeNoOperand = lookahead(
  (next) =>
    !next || (next.omittedWord === null && (next.kind === 'word' || /^[,.]$/.test(next.key))),
);

const bound = choice(
  pattern`${orderOperator} ${quantity.filter((operand) => !isRelativeDate(operand))}`,
  pattern`${orderOperator.filter((operator) => operator.endsWith('='))} ${constant} inclusive`,
  pattern`${phraseTable({ '>': 'older than' })} ${constant}`.withCost(2),
  pattern`${phraseTable({ '<': 'younger than' })} ${constant}`,
  pattern`${phraseTable({ '>': 'longer than' })} ${wrapped`${number} ${choice(timeUnit, phrase('miles|km'))}`}`,
  pattern`${phraseTable({ '>=': 'from' })} ${constant}`.withCost(3),
).map(([operator, operand]) => compareWith(operator, operand));

const trailingBound = choice(
  pattern`${quantity} ${orderSuffix} ${optional(anyUnit)}`.map(([operand, operator]) =>
    compareWith(operator, operand),
  ),
  wrapped`${constant} plus ${beforeNoOperand}`
    .map((operand) => compareWith('>=', operand))
    .withCost(3),
);

/** In "80-90%" and "10 to 20k", the suffix can belong to both numbers. */
function canShareSuffix(low: NumberLiteral, high: NumberLiteral, tokens: Token[]): boolean {
  const isInThousands = tokens.some(
    (current) =>
      current.kind === 'number' && current.value === high.value && /k$/i.test(current.text),
  );
  return (
    low.value !== 0 &&
    (low.isPercent !== high.isPercent || (isInThousands && low.value * 1000 < high.value))
  );
}

function isBetween([low, high]: [Value, Value], { tokens }: ParseInput): Predicate | null {
  const areNumbers = low.kind === 'number' && high.kind === 'number';
  if (areNumbers && (low.value >= high.value || canShareSuffix(low, high, tokens))) return null;

  return deferPredicate(compareWith('>=', low).type, (subject, { reading }) => {
    const isExclusive = reading.takeOption('exclusive');
    if (!isExclusive && !reading.takeOption('inclusive')) reading.addNote('includes_both_ends');

    return join('and', [
      compare(subject, isExclusive ? '>' : '>=', low),
      compare(subject, isExclusive ? '<' : '<=', high),
    ]);
  });
}

const between = choice(
  pattern`[in] between ${quantity} (and|to|-|&) ${quantity}`,
  pattern`(from|in range [of]|within) ${quantity} (to|through|until|-) ${quantity}`,
  pattern`${constant} (to|through|-) ${constant}`,
).map(isBetween);

const interval = choice(
  wrapped`${between} [${INCLUSIVE}]`,
  wrapped`strictly ${between}`.withFacts(() => createOption('exclusive')),
  pattern`[from] ${constant} (to|up to|-) (under|below|less than|but not including|<) ${constant}`.map(
    ([low, high]) => joinPredicates('and', [compareWith('>=', low), compareWith('<', high)]),
  ),
  pattern`(outside [of] [range [of]]|out of range) ${quantity} (to|and|-) ${quantity}`
    .map(isBetween)
    .map(negatePredicate),
);

const marginOperator = phraseTable({ '>': `${MORE} ${THAN}|over`, '>=': 'at least' });

const direction = phraseTable({
  '+': `over|above|exceeds|${MORE} ${THAN}`,
  '-': `under|below|${LESS} ${THAN}`,
});

function compareWithMargin(
  operator: '>' | '>=',
  margin: NumberLiteral,
  sign: '+' | '-',
  base: Value,
): Predicate {
  const factor = applyOperator('number', sign, createNumberLiteral(1), margin);
  const limit = margin.isPercent
    ? applyOperator('number', '*', base, factor)
    : applyOperator('number', sign, base, margin);
  return compareWith(sign === '+' ? operator : MIRRORED_OPERATORS[operator], limit);
}

/** "more than 25% over the estimate". */
const margin = choice(
  pattern`${marginOperator} ${number} ${direction} ${value}`.map((parts) =>
    compareWithMargin(...parts),
  ),
  pattern`${direction} ${value} by ${marginOperator} ${number}`.map(
    ([sign, base, operator, amount]) => compareWithMargin(operator, amount, sign, base),
  ),
);

/** Compares a measurement of the subject, such as its length, while "it" still means the subject. */
function compareMeasurement(
  type: ValueType,
  measure: (subject: Value) => Calculation,
  operator: ComparisonOperator,
  limit: Value,
): Predicate {
  return {
    type,
    apply: (subject) =>
      compare({ ...allowArrays(measure(subject)), measuredValue: subject }, operator, limit),
  };
}

function compareDistance(
  centre: Value,
  operator: ComparisonOperator,
  tolerance: NumberLiteral,
): Predicate {
  const limit = tolerance.isPercent ? applyOperator('number', '*', centre, tolerance) : tolerance;
  const getDistance = (subject: Value): Calculation =>
    callFunction('number', 'ABS', [applyOperator('number', '-', subject, centre)]);
  return compareMeasurement('number', getDistance, operator, limit);
}

function isWithinDays([dayCount, centre]: [number, Value]): Predicate {
  const getDistance = (subject: Value): Calculation =>
    callFunction('number', 'ABS', [allowArrays(callFunction('number', 'DAYS', [subject, centre]))]);
  return compareMeasurement('date', getDistance, '<=', createNumberLiteral(dayCount));
}

const EITHER_WAY = '[(in either|either) (direction|way)]';

const distance = choice(
  pattern`(differs|differ|different|off|away|out) (from|to) ${value} by ${marginOperator} ${number} ${EITHER_WAY}`.map(
    (parts) => compareDistance(...parts),
  ),
  pattern`within ${number} of ${value} ${EITHER_WAY}`.map(([tolerance, centre]) =>
    compareDistance(centre, '<=', tolerance),
  ),
  pattern`within ${integer} days of ${value}`.map(isWithinDays),
);

const lengthOperator = choice<ComparisonOperator>(
  orderOperator,
  phraseTable({ '>': 'longer than', '<': 'shorter than', '=': '[exactly]' }),
);

export const textLength =
  pattern`${lengthOperator} ${integer} (characters|chars|letters|digits) [long]`.map(
    ([operator, length]) =>
      compareMeasurement(
        'unknown',
        (subject) => callFunction('number', 'LEN', [subject]),
        operator,
        createNumberLiteral(length),
      ),
  );

export const comparison = choice(bound, trailingBound, interval, margin, distance, textLength);
