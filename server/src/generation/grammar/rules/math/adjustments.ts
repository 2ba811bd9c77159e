import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase, phraseTable } from '../../parser/phrase.ts';
import { applyOperator } from '../../semantics/compileValue.ts';
import { createArgument, findRole, getRole } from '../../semantics/roles.ts';
import { acceptOptions, computeNumber, deferValue } from '../../semantics/templates.ts';
import type { Step, Value } from '../../semantics/values.ts';
import { applyArithmetic, takePercentage } from '../arithmetic.ts';
import { field, isCellField } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import type { Category } from '../nonterminals.ts';
import { number } from '../numbers.ts';
import {
  applyStep,
  defineStep,
  forbidWord,
  IT,
  mergeCategories,
  requireWord,
  restrictStep,
  source,
} from '../operations.ts';
import { asNumber } from './numericSteps.ts';
import { rate } from './rates.ts';

// Prices and other amounts, raised or lowered by a percentage.

export const TAX = 'vat|gst|[sales] tax|hst';
const SURCHARGE = `${TAX}|tip|gratuity|markup|mark up|service (charge|fee)|surcharge|fee|raise|[pay|price] (rise|increase)|pay raise|uplift|bonus|inflation|waste|wastage|contingency|buffer|overhead|shipping|interest|commission|extra`;
const REDUCTION = 'discount|off|reduction|markdown|[pay|price] cut|decrease';
const RAISE = 'increase|raise|bump [up]|put up|mark up|markup|uplift|inflate|boost|grow';
const LOWER = 'decrease|reduce|lower|discount|cut|mark down|drop';
export const AMOUNT =
  '[final|new|sale|discounted|net|gross|total] (price|total|amount|cost|salary|pay|value|bill)';

function raiseBy(percent: Value): Step {
  return restrictStep(['number'], (input) => computeNumber`${asNumber(input)}*(1+${percent})`);
}

function lowerBy(percent: Value): Step {
  return restrictStep(['number'], (input) => computeNumber`${asNumber(input)}*(1-${percent})`);
}

function createNamedRate(names: string): typeof rate {
  return choice(
    wrapped`${rate} [for|in] (${names})`,
    wrapped`[a] (${names}) [at|of] ${rate}`,
    wrapped`(${names}) \( ${rate} \)`,
  );
}

export const tax = createNamedRate(TAX);
const surcharge = createNamedRate(SURCHARGE);
export const reduction = createNamedRate(REDUCTION);
/** "Mark up by 1.5" can be a factor, and "discount by 15" a percentage. */
const plainAmount = number.filter(
  ({ isPercent }, { description }) =>
    !isPercent && !/\b(mark ?up|discount|inflate|uplift) \w+ by \d/i.test(description),
);

const changeBy = choice<{ byRate: (percent: Value) => Step; operator: '+' | '-' }>(
  phrase(RAISE).map(() => ({ byRate: raiseBy, operator: '+' })),
  phrase(LOWER).map(() => ({ byRate: lowerBy, operator: '-' })),
);

/** What follows an amount: "with 20% off", "plus 8% tax". */
const adjustment = choice(
  // "After 10% waste" and "after 3% inflation" can also be less.
  wrapped`after ${forbidWord(/^(waste|wastage|inflation|shipping|overhead)$/, surcharge)} [added [on]]`.map(
    raiseBy,
  ),
  wrapped`(plus|with|including|incl|inc|add [on]|adding|after adding|+) ${surcharge} [added [on]|on top|included|to (${IT})]`.map(
    raiseBy,
  ),
  wrapped`(with|add|plus) ${rate} (added [on]|on top|extra)`.map(raiseBy),
  wrapped`[with|after|less|minus|at|apply|applying|take|taking|knock|give|-] ${reduction} [applied|taken off|(${IT})]`.map(
    lowerBy,
  ),
  wrapped`(after|less|minus|take off|deduct|subtract) ${createNamedRate('[income] tax|fee|fees|commission|deduction')} [is] [deducted|taken (off|out)]`.map(
    lowerBy,
  ),
  wrapped`(with|after) ${rate} (taken off|deducted|knocked off)`.map(lowerBy),
  wrapped`(increased|raised|marked up|bumped up|up|(${RAISE}) [${IT}]) by ${rate}`.map(raiseBy),
  wrapped`(decreased|reduced|lowered|discounted|marked down|down|(${LOWER}) [${IT}]) by ${rate}`.map(
    lowerBy,
  ),
);

const WHEN = '[next (year|month)|this year]';

/** "Rents go up 4%", for the request "the new rent from C2". */
const announcedChange =
  pattern`[all] ${freeLabel} [is|are] (go|goes|going) ${phraseTable({ up: 'up', down: 'down' })} [by] ${rate} ${WHEN}`.withFacts(
    ([, way, percent]) => createArgument(way, percent),
  );

const changedAmount = requireWord(
  /^(up|down)$/,
  pattern`new ${freeLabel} (from|for|based on) ${field}`,
).map(([, amount]) =>
  deferValue('number', [amount], (scope) => {
    const increase = findRole('up', null, scope);
    return increase
      ? computeNumber`${amount}*(1+${increase})`
      : computeNumber`${amount}*(1-${getRole('down', null, scope)})`;
  }),
);

const commands: Category = {
  requests: [
    pattern`${changeBy} ${source} by ${rate}`.map(([{ byRate }, input, percent]) =>
      byRate(percent)(input),
    ),
    pattern`${changeBy} ${source} by ${plainAmount}`.map(([{ operator }, input, amount]) =>
      applyArithmetic(operator, input, amount),
    ),
    pattern`(add [on]|apply|put) ${surcharge.map(raiseBy)} (to|on|onto|on top of) ${source}`.map(
      applyStep,
    ),
    pattern`[take|knock] ${rate.map(lowerBy)} off [of] ${source}`.map(applyStep),
    pattern`(take|apply|give) ${reduction.map(lowerBy)} (to|on|from|off) ${source}`.map(applyStep),
    pattern`(put|bump|move|mark) ${source} up by ${rate}`.map(([input, percent]) =>
      raiseBy(percent)(input),
    ),
    pattern`(put|bring|knock|mark) ${source} down by ${rate}`.map(([input, percent]) =>
      lowerBy(percent)(input),
    ),
    pattern`${phraseTable({ '+': 'add', '-': 'subtract|take' })} ${plainAmount} percentage (point|points) (to|from|off) ${source}`
      .map(([operator, { value }, input]) =>
        applyOperator('percent', operator, input, {
          kind: 'number',
          value: value / 100,
          isPercent: true,
        }),
      )
      .map((sum) => acceptOptions(sum, 'typedAsPercent')),
    pattern`(reduce|cut|lower|scale) ${source} to ${rate} [of (itself|its (value|size)|what it is [now])]`.map(
      ([input, percent]) => applyArithmetic('*', input, percent),
    ),
    pattern`[how much] (${TAX}) [amount] (at|of) ${rate} (on|for) ${source}`.map(
      ([percent, amount]) => takePercentage(percent, amount),
    ),
    pattern`give ${source} ${choice(surcharge.map(raiseBy), reduction.map(lowerBy))}`.map(
      ([input, apply]) => apply(input),
    ),
    pattern`${rate.map(raiseBy)} (more than|above|higher than|on top of) ${source}`.map(applyStep),
    pattern`${rate.map(lowerBy)} (less than|below|lower than) ${source}`.map(applyStep),
    pattern`(${AMOUNT}) ${adjustment} (on|for|to|of|from) ${source}`.map(applyStep),
    // "The total of C" is a sum.
    pattern`(${AMOUNT}) (of|for) ${source.filter((found, { description }) => (found.kind === 'field' && isCellField(found)) || !/\btotal (of|for)\b/i.test(description))} ${adjustment}`.map(
      ([input, apply]) => apply(input),
    ),
  ],
  decisions: [changedAmount],
  remarks: [announcedChange],
};

export const adjustments = mergeCategories(commands, defineStep(adjustment));
