import { createBinary, createCall, createNumber } from '../../../formula/syntax/builders.ts';
import type { ComparisonOperator, FormulaNode } from '../../../formula/syntax/nodes.ts';
import { choice } from '../parser/combinators.ts';
import { wrapped } from '../parser/pattern.ts';
import { phrase, phraseTable } from '../parser/phrase.ts';
import { anchorEndpoint } from '../semantics/anchorReferences.ts';
import { isCell, toWholeColumn } from '../semantics/areas.ts';
import { compileRange } from '../semantics/compileValue.ts';
import {
  compare,
  deferPredicate,
  type FunctionTest,
  negatePredicate,
  type Predicate,
} from '../semantics/conditions.ts';
import { toColumnScope } from '../semantics/rangeScope.ts';
import { assertUnambiguous, assertValid } from '../semantics/Reading.ts';
import { resolveField } from '../semantics/resolveField.ts';
import {
  createAreaField,
  createNumberLiteral,
  type Value,
  type ValueType,
} from '../semantics/values.ts';
import { BLANK } from '../vocabulary/phrases.ts';
import { getLiteralType } from './equalities.ts';
import { field } from './fields.ts';
import { integer } from './numbers.ts';
import { areaOnBareSheet } from './references.ts';

// Predicates that need no verb before them ("G2 empty"), and those that search a list.

const ZERO = createNumberLiteral(0);

export const IS_BLANK: Predicate = {
  type: 'unknown',
  apply: (subject) => ({ kind: 'blank', subject }),
};

export const IS_FILLED = negatePredicate(IS_BLANK);

export function compareWith(operator: ComparisonOperator, operand: Value): Predicate {
  const operandType = getLiteralType(operand);
  const numberType = operand.kind === 'field' ? 'unknown' : 'number';
  return {
    type: operandType === 'date' || operandType === 'time' ? operandType : numberType,
    apply: (subject) => compare(subject, operator, operand),
  };
}

export function compareWithZero(operator: ComparisonOperator): Predicate {
  return compareWith(operator, ZERO);
}

function createTest(
  type: ValueType,
  compile: FunctionTest['compile'],
  needsBlankGuard = false,
): Predicate {
  return { type, apply: (subject) => ({ kind: 'function', subject, needsBlankGuard, compile }) };
}

function testWithFunction(name: string): Predicate {
  return createTest('unknown', (subject) => createCall(name, [subject]));
}

function testRemainder(divisor: number, remainder: number): Predicate {
  const compile = (subject: FormulaNode): FormulaNode =>
    createBinary('=', createCall('MOD', [subject, createNumber(divisor)]), createNumber(remainder));
  return createTest('number', compile, true);
}

export function isMultipleOf(divisor: number): Predicate | null {
  return divisor > 0 ? testRemainder(divisor, 0) : null;
}

function isChecked(isTrue: boolean): Predicate {
  return {
    type: 'boolean',
    apply: (subject) => compare(subject, '=', { kind: 'boolean', value: isTrue }),
  };
}

function occursMoreThan(count: number, range: Value): Predicate {
  return createTest('unknown', (subject, scope) => {
    const rangeNode = compileRange(range, { ...scope, subject: null }, 'wholeColumn');
    return createBinary('>', createCall('COUNTIF', [rangeNode, subject]), createNumber(count));
  });
}

export function isListedIn(range: Value): Predicate {
  return occursMoreThan(0, range);
}

/** Without `range`, the subject is compared with its own column. */
export function isRepeatedIn(range: Value | undefined): Predicate {
  return deferPredicate('unknown', (subject, scope) => {
    const { area } = resolveField(subject, scope);
    const searched = range ?? createAreaField(isCell(area) ? toWholeColumn(area) : area);

    // Against another column, "duplicate" can mean one occurrence there or two.
    const { firstColumn } = resolveField(searched, toColumnScope(scope)).area;
    assertUnambiguous(firstColumn === area.firstColumn, 'a duplicate in another column');
    return occursMoreThan(1, searched).apply(subject);
  });
}

/** Counts the value of `cell` from the first row down to the current one. */
export function countRowsSoFar(cell: FormulaNode): FormulaNode {
  assertValid(cell.type === 'reference' && !cell.end && cell.start.row, 'not a cell');

  const rowsSoFar = { ...cell, start: anchorEndpoint(cell.start), end: cell.start };
  return createCall('COUNTIF', [rowsSoFar, cell]);
}

export const IS_SEEN_BEFORE = createTest('unknown', (cell) =>
  createBinary('>', countRowsSoFar(cell), createNumber(1)),
);

/** A column or range whose location is stated. */
export const listField = choice(
  field.filter(({ area }) => area !== null && !isCell(area)),
  areaOnBareSheet
    .filter((area) => !isCell(area))
    .map(createAreaField)
    .withCost(2),
);

export const cellState = choice(
  phrase(`[still|left] (${BLANK})`).map(() => IS_BLANK),
  phrase('filled [in|out]|populated|entered').map(() => IS_FILLED),
  phraseTable({ '>': '[a] positive [number]', '<': '[a] negative [number]' }).map(compareWithZero),
  phrase('[an] even [number]').map(() => testRemainder(2, 0)),
  phrase('[an] odd [number]').map(() => testRemainder(2, 1)),
  phrase('a whole number|an integer').map(() => testRemainder(1, 0)),
  wrapped`(divisible by|a multiple of) ${integer}`.map(isMultipleOf),
  phraseTable({
    ISNUMBER: 'a number|numeric|numbers',
    ISTEXT: 'text',
    ISERROR: 'an error|errors',
  }).map(testWithFunction),
  phrase('ticked|checked [off]').map(() => isChecked(true)),
  phrase('unticked|unchecked').map(() => isChecked(false)),
);
