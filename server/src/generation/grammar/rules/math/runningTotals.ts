import type { FormulaNode, ReferenceNode } from '../../../../formula/syntax/nodes.ts';
import { choice, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { isCell } from '../../semantics/areas.ts';
import { callFunction, compileValue } from '../../semantics/compileValue.ts';
import { assertValid } from '../../semantics/Reading.ts';
import { createArgument, findRole, getLabelText } from '../../semantics/roles.ts';
import type { Scope } from '../../semantics/scope.ts';
import { computeNumber, computePercent, deferValue } from '../../semantics/templates.ts';
import { withTrait } from '../../semantics/traits.ts';
import {
  type Calculation,
  createImplicitField,
  createScalar,
  type Value,
} from '../../semantics/values.ts';
import { field } from '../fields.ts';
import type { Category } from '../nonterminals.ts';
import { number } from '../numbers.ts';
import { cellField } from '../operations.ts';
import { cell } from '../references.ts';
import { asNumber } from './numericSteps.ts';
import { PERCENT } from './rates.ts';
import { computeShare } from './ratios.ts';

// Calculations that read the rows above their own.

const OPENING_LABELS =
  /^(opening|starting|start|initial|beginning) (balance|amount|stock|budget)$|^budget$/;
const INCOMING_LABELS = /^(money in|deposit|credit|income|receipt|stock in|paid in)$/;
const OUTGOING_LABELS =
  /^(money out|withdrawal|debit|expense|spend|spending|outgoing|stock out|paid out)$/;

function compileCell(
  input: Value,
  scope: Scope,
): ReferenceNode & { start: { row: { index: number } } } {
  const node = compileValue(asNumber(input), scope);
  const row =
    node.type === 'reference' && !node.end && !node.qualifier ? node.start.row : undefined;
  assertValid(node.type === 'reference' && row, 'a running calculation of no single column');
  return { ...node, start: { ...node.start, row } };
}

/** `$B$2:B2`, which grows as it is filled down. */
export function createGrowingRange(input: Value): Calculation {
  return createScalar('number', (scope): FormulaNode => {
    const current = compileCell(input, scope);
    const { column, row } = current.start;
    const start = {
      column: column && { ...column, isAbsolute: true },
      row: { ...row, isAbsolute: true },
    };
    return { ...current, start, end: current.start };
  });
}

/** The cell above `input`. The formula then starts in the second row of data. */
function createCellAbove(input: Value): Calculation {
  return createScalar('number', (scope) => {
    const current = compileCell(input, scope);
    const { row } = current.start;
    assertValid(scope.reading.rowColumns.length === 0 && row.index > 2, 'no row of data above');
    return { ...current, start: { ...current.start, row: { ...row, index: row.index - 1 } } };
  });
}

const RUNNING = 'running|cumulative|rolling|accumulated';

const runningFunction = phraseTable({
  SUM: `(${RUNNING}) (total|totals|sum|tally)|cumsum|total that (builds up|accumulates|grows) [as it goes down] [,]`,
  AVERAGE: '(running|cumulative) (average|mean)',
  MAX: '(running|cumulative) (max|maximum|high)',
  MIN: '(running|cumulative) (min|minimum|low)',
});

const START = '(starting|start|starts|beginning) (at|from|in|with)|from';
const AS_FILLED = '[down column|going down|as (i|it|you) (go|goes) down|so far]';

const runningAggregate = choice<readonly [string, Value]>(
  pattern`${runningFunction} [of|for|on|in|down|${START}] ${field} ${AS_FILLED}`,
  pattern`${runningFunction} (of|for|on|in) ${field} [,] ${AS_FILLED} (${START}|first (one|value) is in) ${cell}`.map(
    ([name, column, start]) =>
      column.area && column.area.firstColumn !== start.firstColumn
        ? null
        : ([name, { ...column, area: start }] as const),
  ),
  wrapped`${runningFunction} ${AS_FILLED}`
    .map((name) => [name, createImplicitField('number')] as const)
    .withCost(2),
  wrapped`cumulative ${field}`.map((input) => ['SUM', input] as const),
).map(([name, input]) =>
  withTrait(callFunction('number', name, [createGrowingRange(input)]), 'prefixed'),
);

const runningTotalByGroup =
  pattern`(${RUNNING}) (total|sum) [of|for] ${field} (per|by|for each|within each|[separately] for each) ${field}`.map(
    ([amounts, group]) =>
      deferValue('number', [amounts, group], (scope) => {
        // "A running total by date" continues from one date to the next.
        assertValid(
          !/\b(date|day|week|month|year)$/.test(getLabelText(group, scope)),
          'a running total grouped by a period',
        );
        return computeNumber`SUMIF(${createGrowingRange(group)},${group},${createGrowingRange(amounts)})`;
      }),
  );

const cumulativeShare =
  wrapped`(${RUNNING}) (${PERCENT}|share) [of total] (of|for|in) ${field}`.map((input) =>
    computeShare(input, computeNumber`SUM(${createGrowingRange(input)})`),
  );

function computeBalance(scope: Scope): Value {
  const opening = findRole('opening', OPENING_LABELS, scope);
  const incoming = findRole('incoming', INCOMING_LABELS, scope);
  const outgoing = findRole('outgoing', OUTGOING_LABELS, scope);
  assertValid(outgoing && (opening ?? incoming), 'a balance without money in and money out');

  const isOpeningCell = opening?.kind !== 'field' || (opening.area && isCell(opening.area));
  assertValid(isOpeningCell, 'a column of opening balances');
  const fixedOpening =
    opening?.kind === 'field' && opening.area
      ? { ...opening, area: { ...opening.area, isFixed: true } }
      : opening;

  const received = incoming && computeNumber`SUM(${createGrowingRange(incoming)})`;
  const available =
    fixedOpening && received
      ? computeNumber`${fixedOpening}+${received}`
      : (fixedOpening ?? received ?? 0);
  return computeNumber`${available}-SUM(${createGrowingRange(outgoing)})`;
}

const AFTER_EACH = 'after (each|every) (row|line|one|transaction|expense|payment|purchase|entry)';

const balance = phrase(
  `(${RUNNING}) balance [${AFTER_EACH}]|(balance [left|remaining]|remaining (balance|budget)|what is left|how much is left) ${AFTER_EACH}`,
).map(() => deferValue('number', [], computeBalance));

const balanceInput = choice(
  wrapped`[each|every] ${field} (is|are) (money [going] out|spent|spending|an expense|outgoing|outgoings)`.withFacts(
    (found) => createArgument('outgoing', found),
  ),
  wrapped`(starting|start|opening|i start) [balance] (at|from|with|of|is) ${choice<Value>(number, cellField)}`.withFacts(
    (found) => createArgument('opening', found),
  ),
);

const ABOVE =
  '(row|cell|one|value) (above|before) [it]|(previous|prior) (row|one|value|day|week|month|reading)';

const changeFromAbove =
  pattern`${optional(phrase(PERCENT))} (change|difference|increase|growth) (in|of|between|for) ${cellField} (from|and|vs|since|compared (to|with)) (${ABOVE})`.map(
    ([isRelative, current]) => {
      const above = createCellAbove(current);
      return isRelative
        ? computePercent`(${current}-${above})/${above}`
        : computeNumber`${current}-${above}`;
    },
  );

export const runningTotals: Category = {
  operands: [runningAggregate, runningTotalByGroup, cumulativeShare, changeFromAbove],
  decisions: [balance],
  remarks: [balanceInput],
};
