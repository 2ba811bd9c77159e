import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { createArgument, findRole, getRole } from '../../semantics/roles.ts';
import { computeNumber, computePercent, deferValue, withNote } from '../../semantics/templates.ts';
import { createAreaField, type Value } from '../../semantics/values.ts';
import { rangeField } from '../fields.ts';
import type { Category } from '../nonterminals.ts';
import { number, percentage } from '../numbers.ts';
import { cellField, forbidWord, requireWord } from '../operations.ts';
import { cell } from '../references.ts';
import { toWholeRange } from './columns.ts';
import { WITH_INPUTS } from './namedFormulas.ts';
import { rate } from './rates.ts';

// Discounting and depreciation.

const bareCell = cell.map(createAreaField);
const amount = choice<Value>(
  number.filter(({ isPercent }) => !isPercent),
  bareCell,
);
const discountRate = wrapped`[,] [discounted] [annually|yearly] (at|using|with) [a] [discount rate [of]] ${choice<Value>(rate, bareCell)} [discount rate|a year|per year]`;
const cashFlows = wrapped`(of|for|on) [cash flows|cashflows] [in] ${rangeField}`.map(toWholeRange);

const netPresentValue = pattern`(npv|net present value) ${cashFlows} ${discountRate}`.map(
  ([flows, percent]) => withNote(computeNumber`NPV(${percent},${flows})`, 'first_flow_discounted'),
);

const internalRate = wrapped`(irr|internal rate of return) ${cashFlows}`.map(
  (flows) => computePercent`IRR(${flows})`,
);

const presentValue =
  pattern`present value of ${choice(amount, cellField)} [received|paid|due] (in|after) ${amount} years [time] ${discountRate}`.map(
    ([futureAmount, yearCount, percent]) =>
      computeNumber`${futureAmount}/(1+${percent})^${yearCount}`,
  );

const effectiveRate =
  pattern`(effective [annual|yearly] [interest] rate|apy) (for|of|from) ${choice<Value>(percentage, cellField)} [,] compounded ${phraseTable({ 4: 'quarterly', 12: 'monthly', 365: 'daily' })}`.map(
    ([nominalRate, periodCount]) => computePercent`EFFECT(${nominalRate},${Number(periodCount)})`,
  );

const depreciation = phrase(
  `[annual|yearly] (straight-line|straight line) depreciation [per year|each year|a year] ${WITH_INPUTS}`,
).map(() =>
  deferValue('number', [], (scope) => {
    const cost = getRole('assetCost', /\b(cost|price)$/, scope);
    const salvage = findRole('salvage', /^(salvage|residual|scrap)( value)?$/, scope) ?? 0;
    return computeNumber`SLN(${cost},${salvage},${getRole('life', /^(useful )?life$/, scope)})`;
  }),
);

const assetTerm = requireWord(
  /^depreciation$/,
  choice<readonly [role: string, input: Value]>(
    pattern`${phraseTable({ assetCost: 'cost', salvage: '(salvage|residual|scrap) [value]' })} [of|is|=] ${amount}`,
    pattern`${phraseTable({ life: '[useful] life [in years]|over' })} [of|is|=|in] ${amount} [years]`,
  ),
).withFacts(([role, input]) => createArgument(role, input));

export const cashFlowFormulas: Category = {
  // NPV would discount an initial investment by one period.
  decisions: [
    forbidWord(/^(initial|upfront|outlay)$/, netPresentValue),
    internalRate,
    presentValue,
    effectiveRate,
    depreciation,
  ],
  remarks: [assetTerm],
};
