import { choice } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { computeNumber } from '../../semantics/templates.ts';
import type { Step, Value } from '../../semantics/values.ts';
import { type Category, operand, value } from '../nonterminals.ts';
import { number, UNIT } from '../numbers.ts';
import { cellField, forbidWord, IT } from '../operations.ts';
import { createNumericStep } from './numericSteps.ts';

const NEVER = `[it|result|answer|total] (never|can not|can never|(must|should) (not|never)|(do not|never) let it|not to|without) [be|go|goes|going|drop|drops|dropping|fall|falls|pay|charge|show]`;

const limit = choice<Value>(
  operand.filter((found) => found.kind === 'calculation' && found.percentageBase !== undefined),
  wrapped`${number} [${UNIT}]`,
  // In "hours times rate, max 40 hours", the bound is on a factor.
  forbidWord(/^(times|x|\*|multiply|multiplied)$/, wrapped`${number} (hours|days)`),
  cellField,
);

function capAt(maximum: Value): Step {
  return createNumericStep((input) => computeNumber`MIN(${input},${maximum})`);
}

function floorAt(minimum: Value | number): Step {
  return createNumericStep((input) => computeNumber`MAX(${input},${minimum})`);
}

function clampTo([minimum, maximum]: readonly [Value, Value]): Step {
  return createNumericStep((input) => {
    const isReversed =
      minimum.kind === 'number' && maximum.kind === 'number' && minimum.value > maximum.value;
    return isReversed ? null : computeNumber`MIN(MAX(${input},${minimum}),${maximum})`;
  });
}

const interval = pattern`(between|from|to|within) [range [of]] ${limit} (and|to|-) ${limit}`.map(
  clampTo,
);

const upperBound = choice(
  wrapped`(cap|capped|capping|limit|limited|max|maxed|maxes|maxing|tops|topping) [${IT}] [out] (at|to) [a (max|maximum) of] ${limit}`,
  wrapped`[with|up to] [a] (max|maximum|cap|ceiling|upper limit) [fee|charge|bonus|payout] [of|is] ${limit}`,
  wrapped`(${NEVER}|no|not) ((more|higher|greater|bigger) than|above|over|exceed|exceeds|exceeding|past) ${limit}`,
  wrapped`${limit} (max|maximum|at most|tops)`,
).map(capAt);

const lowerBound = choice(
  wrapped`(floor|floored|stop|stops|stopping) [${IT}] at ${limit}`.map(floorAt),
  wrapped`[with] [a] (min|minimum|floor|lower limit) [fee|charge|payment] [of|is] ${limit}`.map(
    floorAt,
  ),
  wrapped`(${NEVER}|no|not) ((less|lower|smaller) than|below|under) ${limit}`.map(floorAt),
  wrapped`always [be|pay|charge] at least ${limit}`.map(floorAt),
  wrapped`${limit} (min|minimum)`.map(floorAt),
  phrase(`${NEVER} negative|no negatives|[show] (0|zero) (instead of|rather than) [a] (negative|negatives) [number|numbers]
    |[show] (0|zero) if (it is|its|that is|it goes|it would be|result is|it comes out) negative|[show] (0|zero) if negative`).map(
    () => floorAt(0),
  ),
);

/** After a bare column or an aggregate, "not over 100" selects rows instead. */
function onRowValue(apply: Step): Step {
  return (input) =>
    input.kind === 'calculation' && input.operands.length === 0 ? null : apply(input);
}

export const bounds: Category = {
  requests: [
    pattern`(cap|limit) ${value} (at|to) [a (max|maximum) of] ${limit}`.map(([input, maximum]) =>
      capAt(maximum)(input),
    ),
    pattern`(clamp|limit|keep|restrict|constrain|force) ${value} [to (be|stay)|so it (is|stays)] ${interval}`.map(
      ([input, apply]) => apply(input),
    ),
  ],
  steps: [
    choice(upperBound, lowerBound).map(onRowValue).withCost(1),
    wrapped`(capped|cap [${IT}]) at ${limit}`.map(capAt).withCost(2),
    wrapped`(clamp|clamped|limit|limited|keep|kept) [${IT}] ${interval}`,
  ],
};
