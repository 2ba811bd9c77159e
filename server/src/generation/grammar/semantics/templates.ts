import { findCalls } from '../../../formula/syntax/traverse.ts';
import { buildTree } from '../../../formula/translation/engine/template.ts';
import type { Note } from '../../notes.ts';
import { calculate, compileValue } from './compileValue.ts';
import { assertValid } from './Reading.ts';
import type { Scope } from './scope.ts';
import {
  type Calculation,
  createNumberLiteral,
  createTextLiteral,
  type Value,
  type ValueType,
} from './values.ts';

/** Given a range, these return one value or an error instead of one value for each row. */
export const NON_ELEMENTWISE_FUNCTIONS = `AND OR MIN MAX SUM AVERAGE MEDIAN COUNT COUNTA COUNTBLANK
  PRODUCT SUMPRODUCT LARGE SMALL INDEX FILTER SUMIFS AVERAGEIF AVERAGEIFS MAXIFS MINIFS TEXTJOIN
  TEXTSPLIT EDATE EOMONTH WEEKNUM WORKDAY NETWORKDAYS ISEVEN ISODD CHOOSE`.split(/\s+/);

type Operand = Value | number | string;
type Template = (parts: TemplateStringsArray, ...operands: Operand[]) => Calculation;

function toValue(operand: Operand): Value {
  if (typeof operand === 'number') return createNumberLiteral(operand);
  return typeof operand === 'string' ? createTextLiteral(operand) : operand;
}

function createTemplate(type: ValueType): Template {
  return (parts, ...operands) => {
    const skeleton = buildTree(parts, ...operands.map(() => 0));
    return {
      ...calculate(type, operands.map(toValue), (nodes) => buildTree(parts, ...nodes)),
      supportsArrays: findCalls(skeleton, NON_ELEMENTWISE_FUNCTIONS).length === 0,
    };
  };
}

// Template tags for a calculation in Excel syntax: computeText`LEFT(${text},${count})`. Operands
// are inserted as nodes, so they need no parentheses, and a string always becomes a literal.
export const computeText = createTemplate('text');
export const computeNumber = createTemplate('number');
export const computePercent = createTemplate('percent');
export const computeDate = createTemplate('date');
export const computeTime = createTemplate('time');

/** A calculation whose form depends on the options, labels or dialect of the whole reading. */
export function deferValue(
  type: ValueType,
  operands: Value[],
  select: (scope: Scope) => Value,
): Calculation {
  return {
    kind: 'calculation',
    type,
    operands,
    // The selected calculation is checked for array support when it is compiled.
    supportsArrays: true,
    compile(scope) {
      assertValid(operands.length > 0 || !scope.rows, 'a calculation of one row in a range');
      return compileValue(select(scope), scope);
    },
  };
}

/** Accepts remarks that only restate what `calculation` does anyway. */
export function acceptOptions(calculation: Calculation, ...names: string[]): Calculation {
  return {
    ...calculation,
    compile(scope) {
      names.forEach((name) => scope.reading.takeOption(name));
      return calculation.compile(scope);
    },
  };
}

export function withNote(calculation: Calculation, code: Note['code']): Calculation {
  return {
    ...calculation,
    compile(scope) {
      scope.reading.addNote(code);
      return calculation.compile(scope);
    },
  };
}

export function asSpill(calculation: Calculation): Calculation {
  return {
    ...calculation,
    compile(scope) {
      scope.reading.isSpill = true;
      return calculation.compile(scope);
    },
  };
}
