import { createBinary, createCall, createNumber } from '../../../formula/syntax/builders.ts';
import type { ComparisonOperator, FormulaNode } from '../../../formula/syntax/nodes.ts';
import { choice, lookahead, optional } from '../parser/combinators.ts';
import { pattern, wrapped } from '../parser/pattern.ts';
import { phrase, phraseTable } from '../parser/phrase.ts';
import { isCell } from '../semantics/areas.ts';
import {
  allowArrays,
  applyOperator,
  callFunction,
  compileRange,
} from '../semantics/compileValue.ts';
import {
  compare,
  type FunctionTest,
  join,
  negatePredicate,
  type Predicate,
} from '../semantics/conditions.ts';
import { createOption } from '../semantics/facts.ts';
import { assertUnambiguous } from '../semantics/Reading.ts';
import { resolveField } from '../semantics/resolveField.ts';
import type { Scope } from '../semantics/scope.ts';
import {
  createAreaField,
  createNumberLiteral,
  type Calculation,
  type NumberLiteral,
  type Value,
  type ValueType,
} from '../semantics/values.ts';
import { BLANK } from '../vocabulary/phrases.ts';
import { dateComplement } from './dateComplements.ts';
import { getLiteralType } from './equalities.ts';
import { field } from './fields.ts';
import { areaOnBareSheet } from './references.ts';
import { value } from './nonterminals.ts';
import { integer, number, unit } from './numbers.ts';

const MORE = '(more|greater|higher|bigger|larger|heavier|better)';
const LESS = '(less|fewer|lower|smaller)';
const THAN = '(than|then)';
const EQUAL = '(equal [to]|equals)';

export const orderOperator = phraseTable({
  '>': `>|[strictly] (over|above|${MORE} ${THAN})|exceeding|in excess of|beyond`,
  '>=': `>=|> =|at least|(no|not) ${LESS} ${THAN}|${MORE} [${THAN}] or ${EQUAL}|${EQUAL} or (${MORE} ${THAN}|above|over)
    |(at|on) or (above|over)|(above|over) or (${EQUAL}|at)|[a] (minimum|min) of|same as or ${MORE} ${THAN}`,
  '<': `<|[strictly] (under|below|${LESS} ${THAN})|cheaper than|short of`,
  '<=': `<=|< =|at most|(no|not) ${MORE} ${THAN}|${LESS} [${THAN}] or ${EQUAL}|${EQUAL} or (${LESS} ${THAN}|below|under)
    |(at|on) or (below|under)|(below|under) or (${EQUAL}|at)|up to [and including]|[a] (maximum|max) of|same as or ${LESS} ${THAN}`,
});

const orderSuffix = phraseTable({
  '>=': `(or|and|&) (${MORE}|over|above|up|upwards|better|older|longer|heavier)|upwards`,
  '<=': `(or|and|&) (${LESS}|under|below|younger|shorter|lighter|worse)`,
});

const anyUnit = choice(unit, phrase('hours|hour|hrs|days|day|years [old]|minutes|mins'));
const quantity = choice(
  value,
  wrapped`${value.filter(({ kind }) => kind === 'number')} ${anyUnit}`.withCost(1),
);

function getOrderType(operand: Value): ValueType {
  const type = getLiteralType(operand);
  return type === 'date' || type === 'time' ? type : 'number';
}

export function compareWith(operator: ComparisonOperator, operand: Value): Predicate {
  const isConstant = operand.kind !== 'field' || getLiteralType(operand) === 'date';
  return {
    type: isConstant ? getOrderType(operand) : 'unknown',
    apply: (subject) => compare(subject, operator, operand),
  };
}

function isBetween([low, high]: [Value, Value]): Predicate | null {
  if (low.kind === 'number' && high.kind === 'number') {
    // In "80-90%" and "10 to 20k" the unit belongs to both numbers.
    if (low.value >= high.value || (low.isPercent !== high.isPercent && low.value !== 0))
      return null;
  }

  const resolve = (subject: Value, { reading }: Scope): ReturnType<Predicate['apply']> => {
    const isExclusive = reading.takeOption('exclusive');
    if (!isExclusive && !reading.takeOption('inclusive')) reading.addNote('includes_both_ends');
    return join('and', [
      compare(subject, isExclusive ? '>' : '>=', low),
      compare(subject, isExclusive ? '<' : '<=', high),
    ]);
  };
  return {
    type: compareWith('>=', low).type,
    apply: (subject) => ({
      kind: 'deferred',
      subject,
      resolve: (scope) => resolve(subject, scope),
    }),
  };
}

const constant = quantity.filter(({ kind }) => kind === 'number');

export const INCLUSIVE =
  'inclusive|inclusively|incl|(including|counting) both [ends|dates|days]|both [ends|dates|days] (included|inclusive|count)|ends included|including those (days|dates)';

const between = choice(
  pattern`[in] between ${quantity} (and|to|-|&) ${quantity}`,
  pattern`(from|in range [of]|within) ${quantity} (to|through|until|-) ${quantity}`,
  pattern`${constant} (to|through|-) ${constant}`,
).map(isBetween);

const halfOpenRange =
  pattern`[from] ${constant} (to|up to|-) (under|below|less than|but not including|<) ${constant}`.map(
    ([low, high]): Predicate => ({
      type: 'number',
      apply: (subject) => join('and', [compare(subject, '>=', low), compare(subject, '<', high)]),
    }),
  );

const MIRRORED_OPERATORS = { '>': '<', '>=': '<=' } as const;
const marginOperator = phraseTable({ '>': `${MORE} ${THAN}|over`, '>=': 'at least' });
const direction = phraseTable({
  '+': `over|above|exceeds|${MORE} ${THAN}`,
  '-': `under|below|${LESS} ${THAN}`,
});

/** "more than 25% over the estimate". */
const margin = choice(
  pattern`${marginOperator} ${number} ${direction} ${value}`,
  pattern`${direction} ${value} by ${marginOperator} ${number}`.map(
    ([sign, base, operator, rate]) => [operator, rate, sign, base] as const,
  ),
).map(([operator, rate, sign, base]) => {
  const factor = applyOperator('number', sign, createNumberLiteral(1), rate);
  const limit = rate.isPercent
    ? applyOperator('number', '*', base, factor)
    : applyOperator('number', sign, base, rate);
  return compareWith(sign === '+' ? operator : MIRRORED_OPERATORS[operator], limit);
});

function createTest(
  type: ValueType,
  needsBlankGuard: boolean,
  compile: FunctionTest['compile'],
): Predicate {
  return { type, apply: (subject) => ({ kind: 'function', subject, needsBlankGuard, compile }) };
}

function testWithFunction(name: string): Predicate {
  return createTest('unknown', false, (subject) => createCall(name, [subject]));
}

function testRemainder(divisor: number, remainder: number): Predicate {
  return createTest('number', true, (subject) =>
    createBinary('=', createCall('MOD', [subject, createNumber(divisor)]), createNumber(remainder)),
  );
}

export const IS_BLANK: Predicate = {
  type: 'unknown',
  apply: (subject) => ({ kind: 'blank', subject }),
};
export const IS_FILLED = negatePredicate(IS_BLANK);

function countOccurrences(subject: FormulaNode, range: Value, scope: Scope): FormulaNode {
  return createCall('COUNTIF', [
    compileRange(range, { ...scope, subject: null }, 'wholeColumn'),
    subject,
  ]);
}

export function isListedIn(range: Value): Predicate {
  return createTest('unknown', false, (subject, scope) =>
    createBinary('>', countOccurrences(subject, range, scope), createNumber(0)),
  );
}

/** Without `range`, the subject is compared with its own column. */
export function isRepeatedIn(range: Value | undefined): Predicate {
  return {
    type: 'unknown',
    apply: (subject) => ({
      kind: 'function',
      subject,
      needsBlankGuard: false,
      compile: (node, scope) => {
        const { area } = resolveField(subject, scope);
        const ownColumn = createAreaField(
          isCell(area) ? { ...area, firstRow: null, lastRow: null } : area,
        );
        // Against another column, "duplicate" can mean one occurrence there or two.
        const isOwnColumn =
          !range ||
          resolveField(range, {
            ...scope,
            rows: { sheetName: null, firstRow: null, lastRow: null },
          }).area.firstColumn === area.firstColumn;
        assertUnambiguous(isOwnColumn, 'a duplicate in another column');
        return createBinary(
          '>',
          countOccurrences(node, range ?? ownColumn, scope),
          createNumber(1),
        );
      },
    }),
  };
}

export const listField = choice(
  field.filter(({ area }) => area !== null && !isCell(area)),
  areaOnBareSheet
    .filter((area) => !isCell(area))
    .map(createAreaField)
    .withCost(2),
);

const lengthOperator = choice(
  orderOperator,
  phraseTable({ '>': 'longer than', '<': 'shorter than', '=': 'exactly' }),
);

export const textLength = choice<readonly [ComparisonOperator, number]>(
  pattern`${lengthOperator} ${integer} (characters|chars|letters|digits) [long]`,
  wrapped`${integer} (characters|chars|letters|digits) [long]`.map(
    (length) => ['=', length] as const,
  ),
).map(([operator, length]): Predicate => ({
  type: 'unknown',
  apply: (subject) =>
    compare(
      { ...allowArrays(callFunction('number', 'LEN', [subject])), measuredValue: subject },
      operator,
      createNumberLiteral(length),
    ),
}));

const ZERO = createNumberLiteral(0);

function isChecked(isTrue: boolean): Predicate {
  return {
    type: 'boolean',
    apply: (subject) => compare(subject, '=', { kind: 'boolean', value: isTrue }),
  };
}

function compareDistance(
  centre: Value,
  operator: ComparisonOperator,
  tolerance: NumberLiteral,
): Predicate {
  const limit = tolerance.isPercent ? applyOperator('number', '*', centre, tolerance) : tolerance;
  const getDistance = (subject: Value): Calculation =>
    allowArrays(callFunction('number', 'ABS', [applyOperator('number', '-', subject, centre)]));
  return {
    type: 'number',
    apply: (subject) =>
      compare({ ...getDistance(subject), measuredValue: subject }, operator, limit),
  };
}

/** "More than 30 days ago" is an earlier date, not a greater one. */
function isRelativeDate(operand: Value): boolean {
  const position = operand.kind === 'calculation' ? operand.position : undefined;
  return position?.origin === 'today' && Math.abs(position.dayCount) > 1;
}

const order = choice(
  pattern`${orderOperator} ${quantity.filter((operand) => !isRelativeDate(operand))}`.map(
    ([operator, operand]) => compareWith(operator, operand),
  ),
  pattern`${quantity} ${orderSuffix} ${optional(anyUnit)}`.map(([operand, operator]) =>
    compareWith(operator, operand),
  ),
  wrapped`older than ${constant}`.map((age) => compareWith('>', age)).withCost(2),
  pattern`longer than ${number} (hours|hrs|minutes|mins|days|miles|km)`.map(([limit]) =>
    compareWith('>', limit),
  ),
  pattern`(differs|differ|different|off|away|out) (from|to) ${value} by ${marginOperator} ${number} [(in either|either) (direction|way)]`.map(
    ([centre, operator, tolerance]) => compareDistance(centre, operator, tolerance),
  ),
  wrapped`younger than ${constant}`.map((age) => compareWith('<', age)),
  wrapped`${between} [${INCLUSIVE}]`,
  halfOpenRange,
  wrapped`from ${constant}`.map((bound) => compareWith('>=', bound)).withCost(3),
  pattern`${orderOperator.filter((operator) => operator.endsWith('='))} ${constant} inclusive`.map(
    ([operator, bound]) => compareWith(operator, bound),
  ),
  pattern`${constant} plus ${lookahead((next) => !next || (next.omittedWord === null && /^[a-z,.]/.test(next.key) && next.kind !== 'reference'))}`
    .map(([bound]) => compareWith('>=', bound))
    .withCost(3),
  wrapped`strictly ${between}`.withFacts(() => createOption('exclusive')),
  pattern`within ${integer} days of ${value}`.map(([dayCount, centre]): Predicate => ({
    type: 'date',
    apply: (subject) =>
      compare(
        allowArrays(
          callFunction('number', 'ABS', [
            allowArrays(callFunction('number', 'DAYS', [subject, centre])),
          ]),
        ),
        '<=',
        createNumberLiteral(dayCount),
      ),
  })),
  pattern`(outside [of] [range [of]]|out of range) ${quantity} (to|and|-) ${quantity}`
    .map(isBetween)
    .map(negatePredicate),
  pattern`within ${number} of ${value}`.map(([tolerance, centre]) =>
    compareDistance(centre, '<=', tolerance),
  ),
  margin,
);

/** The complements that need no verb before them: "B over 100", "G2 empty". */
export const coreComplements = [
  order,
  dateComplement,
  textLength,
  phrase(`[still|left] (${BLANK})`).map(() => IS_BLANK),
  phrase('filled [in|out]|populated|entered').map(() => IS_FILLED),
  phrase('[a] positive [number]').map(() => compareWith('>', ZERO)),
  phrase('[a] negative [number]').map(() => compareWith('<', ZERO)),
  phrase('[an] even [number]').map(() => testRemainder(2, 0)),
  phrase('[an] odd [number]').map(() => testRemainder(2, 1)),
  wrapped`(divisible by|a multiple of) ${integer.filter((divisor) => divisor > 0)}`.map((divisor) =>
    testRemainder(divisor, 0),
  ),
  phrase('a whole number|an integer').map(() => testRemainder(1, 0)),
  phrase('a number|numeric|numbers').map(() => testWithFunction('ISNUMBER')),
  phrase('text').map(() => testWithFunction('ISTEXT')),
  phrase('an error|errors').map(() => testWithFunction('ISERROR')),
  phrase('ticked|checked [off]').map(() => isChecked(true)),
  phrase('unticked|unchecked').map(() => isChecked(false)),
];
