import { choice, list, optional } from '../../parser/combinators.ts';
import { pattern, wrapped } from '../../parser/pattern.ts';
import { phrase } from '../../parser/phrase.ts';
import { applyOperator, callFunction } from '../../semantics/compileValue.ts';
import { createLabel } from '../../semantics/labels.ts';
import {
  createImplicitField,
  createNamedField,
  createNumberLiteral,
  type Field,
  type Value,
} from '../../semantics/values.ts';
import { field } from '../fields.ts';
import { freeLabel } from '../labels.ts';
import { type Category, operand } from '../nonterminals.ts';
import { number, UNIT } from '../numbers.ts';

/** A rate that applies to one part of an amount. */
interface Bracket {
  rate: Value;
  /** Absent if the part starts where the one before ends. */
  start?: number;
  /** "the next 500" gives a size, "up to 2000" an end; the last part has neither. */
  size?: number;
  end?: number;
  subject?: Field;
}

type Part = Omit<Bracket, 'rate'>;

const ZERO = createNumberLiteral(0);
const UNITS = `[${UNIT}|hours|hrs|minutes|days]`;

const limit = wrapped`${number.filter(({ isPercent }) => !isPercent)} ${UNITS}`.map(
  ({ value }) => value,
);

const SLICE = `[part|portion|bit|amount|anything|everything|whatever is|any] ${UNITS}`;

const boundedPart = choice<Part>(
  pattern`[only] (first|next) ${limit} ${optional(wrapped`(in|of) ${field}`)}`.map(
    ([size, subject]) => ({
      size,
      subject,
    }),
  ),
  pattern`${SLICE} (between|from) ${limit} (and|to|up to) ${limit}`.map(([start, end]) => ({
    start,
    end,
  })),
  wrapped`(part|portion) up to ${limit}`.map((end) => ({ end })),
);

const part = choice<Part>(
  boundedPart,
  wrapped`${SLICE} (above|over|beyond|after|past) ${limit}`.map((start) => ({ start })),
  phrase(
    `rest|remainder|${SLICE} (above|over|beyond|after) [that]|(extra|additional|remaining) ${UNITS}`,
  ).map(() => ({})),
);

const rate = choice<Value>(
  number,
  phrase('nothing|free|tax free|no tax').map(() => ZERO),
);

const PER_UNIT = '[each|(per|a|an) (unit|mile|km|hour|kwh|item|minute|day)]';

const bracket = choice<Bracket>(
  pattern`${rate} ${PER_UNIT} (on|for|of) [(each|every) [one] [of]] ${part}`.map(
    ([found, span]) => ({
      ...span,
      rate: found,
    }),
  ),
  pattern`${part} [is|are] [paid|taxed|charged|billed] [at|costs|cost|=|:] ${rate} ${PER_UNIT}`.map(
    ([span, found]) => ({ ...span, rate: found }),
  ),
);

function getSlice(subject: Value, start: number, end: number): Value {
  const capped =
    end === Infinity ? subject : callFunction('number', 'MIN', [subject, createNumberLiteral(end)]);
  if (start === 0) return capped;
  return callFunction('number', 'MAX', [
    applyOperator('number', '-', capped, createNumberLiteral(start)),
    ZERO,
  ]);
}

/** Returns null unless the brackets follow each other from 0 without a gap or an upper end. */
function sumBrackets(brackets: Bracket[], statedSubject: Value | undefined): Value | null {
  const subject = statedSubject ?? brackets[0]?.subject ?? createImplicitField('number');
  const terms: Value[] = [];
  let previousEnd = 0;

  for (const {
    rate: factor,
    start = previousEnd,
    size = Infinity,
    end = start + size,
  } of brackets) {
    if (start !== previousEnd || end <= start) return null;

    const isFree = factor.kind === 'number' && factor.value === 0;
    if (!isFree) terms.push(applyOperator('number', '*', getSlice(subject, start, end), factor));
    previousEnd = end;
  }

  // Only "the first ..." shows that each rate applies to a part and not to the whole amount.
  const isMarginal = brackets[0]?.start === undefined && brackets.length > 1;
  if (!isMarginal || previousEnd !== Infinity || terms.length === 0) return null;
  return terms.reduce((sum, term) => applyOperator('number', '+', sum, term));
}

const header =
  pattern`[progressive|tiered|marginal] ${freeLabel} (on|for) ${field} [in (brackets|bands|tiers)] (:|,|.|-|is)`.map(
    ([, subject]) => subject,
  );

const overtimeFactor = choice(
  phrase('time and a half').map(() => 1.5),
  phrase('double [time|pay|rate]').map(() => 2),
  wrapped`${number.filter(({ isPercent }) => !isPercent)} (x|times) [rate|pay]`.map(
    ({ value }) => value,
  ),
);

const overtimeStart = wrapped`[for|on] [any|anything|all] [hours] (over|above|after|beyond|past) ${limit}`;

/** The fields come from declarations: "hours in B2, rate in C2". */
function payOvertime([factor, start]: [number, number]): Value {
  const [hours, hourlyRate] = [
    createNamedField(createLabel('hours')),
    createNamedField(createLabel('rate')),
  ];
  const regularPay = applyOperator('number', '*', getSlice(hours, 0, start), hourlyRate);
  const overtimeHours = applyOperator('number', '*', getSlice(hours, start, Infinity), hourlyRate);
  return applyOperator(
    'number',
    '+',
    regularPay,
    applyOperator('number', '*', overtimeHours, createNumberLiteral(factor)),
  );
}

const ABOVE = '[is|that is|goes] (above|over|beyond|past)';

/** "however much D2 is above E2", which is never negative. */
const excess = choice(
  pattern`(however much|how much|whatever|amount [that|by which]) ${field} (is (above|over)|exceeds|goes over) ${operand}`,
  pattern`((whatever|any) (part|portion|amount) of|(part|portion|amount) of|anything in|whatever in) ${field} ${ABOVE} ${operand}`,
).map(([subject, start]) =>
  callFunction('number', 'MAX', [applyOperator('number', '-', subject, start), ZERO]),
);

const ZERO_OTHERWISE =
  '[[,|.] [and|or] ((zero|0|nothing) (if (none|not|below|under|there is none|it is (not [above|over]|below|under))|otherwise)|(otherwise|else) (zero|0|nothing))]';

export const brackets: Category = {
  operands: [wrapped`${excess} ${ZERO_OTHERWISE}`.withCost(-1)],
  decisions: [
    pattern`${optional(header)} ${list(bracket, wrapped`[,|.] [and|then|plus] ${bracket}`)}`.map(
      ([subject, found]) => sumBrackets(found, subject),
    ),
    pattern`[with] [overtime [is|at]] ${overtimeFactor} [overtime] ${overtimeStart}`.map(
      payOvertime,
    ),
    pattern`[overtime] ${overtimeStart} [is|are] [paid] [at] ${overtimeFactor}`.map(
      ([start, factor]) => payOvertime([factor, start]),
    ),
  ],
};
