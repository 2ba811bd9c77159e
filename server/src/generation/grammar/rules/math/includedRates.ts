import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { createArgument, findRole, getRole } from '../../semantics/roles.ts';
import { computeNumber, deferValue } from '../../semantics/templates.ts';
import { field } from '../fields.ts';
import type { Category } from '../nonterminals.ts';
import { forbidWord, requireWord, source } from '../operations.ts';
import { AMOUNT, reduction, TAX, tax } from './adjustments.ts';
import { asNumber } from './numericSteps.ts';
import { rate } from './rates.ts';

// An amount that already includes a tax or a discount, worked back to the amount before it.

const REMOVE = 'remove|strip [out|off]|back out|take out';
const BEFORE = 'before|without|excluding|excl|ex|net of|pre [-]';

const grossAmount = choice(
  pattern`${field} [already] (includes|include|is (including|inclusive of|inc|incl)|has|contains|(which|that) [already] includes) ${tax} [in it|included|already]`,
  pattern`${field} is [a] (${AMOUNT}) (including|with|inclusive of|inc|incl|that includes) ${tax} [included]`,
).withFacts(([amount, percent]) => [
  createArgument('gross', amount),
  createArgument('taxRate', percent),
]);

const takenOff = choice(reduction, wrapped`${rate} [was|is] taken off`);

const discountedAmount =
  pattern`${field} (is [(${AMOUNT})] after|was after|already (has|includes)) ${takenOff}`.withFacts(
    ([amount, percent]) => [
      createArgument('discounted', amount),
      createArgument('discountRate', percent),
    ],
  );

const netAmount = deferValue(
  'number',
  [],
  (scope) => computeNumber`${getRole('gross', null, scope)}/(1+${getRole('taxRate', null, scope)})`,
);
const fullAmount = deferValue(
  'number',
  [],
  (scope) =>
    computeNumber`${getRole('discounted', null, scope)}/(1-${getRole('discountRate', null, scope)})`,
);
const originalAmount = deferValue('number', [], (scope) =>
  findRole('discounted', null, scope) ? fullAmount : netAmount,
);

const includedTax = deferValue(
  'number',
  [],
  (scope) => computeNumber`${getRole('gross', null, scope)}-${netAmount}`,
);

const question = choice(
  phrase(`[${AMOUNT}|it] (${BEFORE}) (${TAX})|net|(net|pre-tax|ex-vat|pre-vat) (price|amount|figure)
    |(${REMOVE}) (${TAX})|take (${TAX}) (off|out)`).map(() => netAmount),
  phrase(`[${AMOUNT}|it] (${BEFORE}) discount|(pre-discount|full) (price|amount|figure)`).map(
    () => fullAmount,
  ),
  phrase('(it|price) (before|originally)|original (price|amount|figure)').map(() => originalAmount),
  phrase(`how much [of (it|that)] is (${TAX})|how much (${TAX}) is (that|in it|in there|included)
    |[only] (${TAX}) [amount|part|portion|element] [only]`).map(() => includedTax),
);

const amountWithoutTax = choice(
  pattern`(${REMOVE}) ${tax} (from|out of) ${source}`,
  pattern`(${AMOUNT}) (${BEFORE}) ${tax} (from|for|of) ${source}`,
).map(([percent, amount]) => computeNumber`${asNumber(amount)}/(1+${percent})`);

export const includedRates: Category = {
  // Income tax is a share of the gross amount, so it is not divided out.
  requests: [forbidWord(/^(salary|pay|paycheck|wages?|income|earnings|bonus)$/, amountWithoutTax)],
  decisions: [
    requireWord(/^(includes?|including|inclusive|incl?|included|after|has|contains)$/, question),
  ],
  remarks: [grossAmount, discountedAmount],
};
