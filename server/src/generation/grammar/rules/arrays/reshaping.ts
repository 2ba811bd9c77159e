import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phraseTable } from '../../parser/phrase.ts';
import { isVertical, toReferenceNode } from '../../semantics/areas.ts';
import type { ResolvedField } from '../../semantics/bindings.ts';
import { callFunction } from '../../semantics/compileValue.ts';
import { acceptOptions, asSpill, computeDate, computeNumber } from '../../semantics/templates.ts';
import { type Calculation, createScalar, type Value } from '../../semantics/values.ts';
import { createList } from '../equalities.ts';
import { rangeField } from '../fields.ts';
import type { Category } from '../nonterminals.ts';
import { integer } from '../numbers.ts';
import { cellField } from '../operations.ts';

// Lists that change the shape of their ranges, or have no range.

const boundedField = rangeField.map((found): ResolvedField | null =>
  found.area?.lastRow ? { ...found, area: found.area } : null,
);
const boundedColumn = boundedField.filter(({ area }) => isVertical(area));

function toRange({ area, label }: ResolvedField): Value {
  return createScalar('unknown', ({ reading }) => {
    reading.usages.push({ area, label, type: 'unknown' });
    return toReferenceNode(area);
  });
}

function spill(calculation: Calculation): Value {
  return asSpill(acceptOptions(calculation, 'listed'));
}

function callOnRanges(name: string, fields: ResolvedField[]): Calculation {
  return callFunction('unknown', name, fields.map(toRange));
}

const ACROSS =
  '(into|to|as|across) [a] ([horizontal] row|horizontal list|columns)|horizontal|horizontally|sideways|(so it (goes|runs)|to (go|run)) across [(instead of|rather than|not) down]';
const DOWN =
  '(into|to|as|down) [a] ([vertical] (column|list)|rows)|vertical|vertically|(so it (goes|runs)|to (go|run)) down [(instead of|rather than|not) across]';

const transposed = choice(
  wrapped`transpose ${boundedField} [${ACROSS}|${DOWN}]`,
  wrapped`(turn|flip|convert|show|lay out) ${boundedColumn} (${ACROSS})`,
  wrapped`(turn|flip|convert|show|list) ${boundedField.filter(({ area }) => area.firstRow === area.lastRow)} (${DOWN})`,
  wrapped`(flip|turn|rotate|transpose) ${boundedField} [around] so [that] rows become columns`,
  wrapped`(swap|switch|flip) rows and columns (of|in) ${boundedField}`,
).map((range) => callOnRanges('TRANSPOSE', [range]));

const ONE_LIST =
  '(into|in|as) (one|a single) [long] (list|column)|on top of each other|one (under|below|after) (another|other)';
const stackedColumns = createList(boundedColumn, 'and').filter((found) => found.length > 1);

const stacked = choice(
  wrapped`stack ${stackedColumns} [${ONE_LIST}]`,
  wrapped`(combine|merge|put|join) ${stackedColumns} (${ONE_LIST})`,
  pattern`(stack|put) ${boundedColumn} (on top of|above) ${boundedColumn} [${ONE_LIST}]`,
).map((ranges) => callOnRanges('VSTACK', ranges));

const LAST_FIRST =
  '[,] [so] (bottom to top|(last|bottom) [one|row|entry] [is|comes] (first|(at|on) top)) [[,|.] not (sorted|alphabetical|alphabetically) [[,] (flipped|reversed)]]';

const reversed = choice(
  wrapped`(reverse|flip) [order of] ${boundedColumn} [upside down] [${LAST_FIRST}]`,
  wrapped`[list] ${boundedColumn} (in reverse [order]|backwards|upside down|reversed) [${LAST_FIRST}]`,
).map((range) => computeNumber`SORTBY(${toRange(range)},SEQUENCE(ROWS(${toRange(range)})),-1)`);

const sequence =
  pattern`[list [of]|generate|make a list of|sequence of|spill] ([whole|serial|row] numbers [from]|count from) ${integer} (to|through|-) ${integer} ${optional(wrapped`(in steps of|going up (by|in)|step) ${integer}`)}`.map(
    ([first, last, step = 1]) => {
      const count = Math.floor((last - first) / step) + 1;
      if (last <= first || step === 0) return null;
      return first === 1 && step === 1
        ? computeNumber`SEQUENCE(${count})`
        : computeNumber`SEQUENCE(${count},1,${first},${step})`;
    },
  );

const dateSequence =
  pattern`[list [of]] ${integer.filter((count) => count > 1)} [consecutive] (dates|days) [in a column] [[,] one (per|a) day] [,] (starting|beginning) (from|at|on|with) ${cellField}`
    .map(([count, start]) => computeDate`SEQUENCE(${count},1,${{ ...start, type: 'date' }})`)
    .filter((_, { dialect }) => dialect.target !== 'numbers');

const endRows =
  pattern`[list] [only] ${phraseTable({ 1: 'first', '-1': 'last' })} ${integer.filter((count) => count > 1)} (rows|values|entries|items) (of|from|in) ${boundedField}`.map(
    ([sign, count, range]) =>
      acceptOptions(
        computeNumber`TAKE(${toRange(range)},${Number(sign) * count})`,
        'originalOrder',
      ),
  );

export const reshaping: Category = {
  decisions: [choice(transposed, stacked, reversed, sequence, dateSequence, endRows).map(spill)],
};
